import {useCallback, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {Stack, useScrollContentStyle} from 'app/components';
import {useAdapters} from 'app/providers/ServicesProvider';
import {SPACING} from 'app/theme';
import {moveItem, setItemDurations} from 'core/playlists/draftItems';
import {PlaylistItemRow, useItemRowLayout} from './PlaylistItemRow';
import {useItemMenu} from './useItemMenu';

// Above the touch slop of both platforms, so that a swipe outside a handle scrolls the list.
const ACTIVATION_DISTANCE = 12;
const AUTOSCROLL_THRESHOLD = 48;
// The rows that fit below the header on a phone.
const INITIAL_ROW_COUNT = 6;
// The default of 10 blocks input for too long while the rest of the window mounts.
const BATCH_ROW_COUNT = 4;
// In viewport heights. A dragged row stays mounted only within this window.
const RENDER_WINDOW_SIZE = 9;
// The order changes when the drop animation ends, so the spring is stiff and stops early.
const DROP_ANIMATION = {mass: 0.2, stiffness: 300, damping: 15, energyThreshold: 1e-4};

function getItemKey({key}) {
    return key;
}

/** The reorderable items of a draft, between `header` and `footer`. `ref` has `scrollToStart` and `scrollToEndAfterLayout`. */
export function PlaylistItemList({ref, editor, items, isReadOnly, header, footer}) {
    const {haptics} = useAdapters();
    const layout = useItemRowLayout();
    const openItemMenu = useItemMenu(editor);
    const listRef = useRef(null);
    const isEndScrollPendingRef = useRef(false);
    // The list abandons a drag without calling onRelease when its data changes.
    const [itemsAtDragStart, setItemsAtDragStart] = useState(null);
    const [headerHeight, setHeaderHeight] = useState(0);

    const changeDuration = useCallback(
        (itemKey, durationSec, invalidText) =>
            editor.updateItems((current) => setItemDurations(current, ({key}) => key === itemKey, durationSec, invalidText)),
        [editor],
    );

    const renderItem = useCallback(
        ({item, drag, isActive}) => (
            <PlaylistItemRow
                itemKey={item.key}
                mediaId={item.mediaId}
                durationSec={item.durationSec}
                schedule={item.schedule}
                invalidDurationText={item.invalidDurationText}
                layout={layout}
                isReadOnly={isReadOnly}
                isDragged={isActive}
                onDrag={drag}
                onOpenMenu={openItemMenu}
                onChangeDuration={changeDuration}
            />
        ),
        [layout, isReadOnly, openItemMenu, changeDuration],
    );

    useImperativeHandle(ref, () => ({
        scrollToStart: () => listRef.current.scrollToOffset({offset: 0}),
        scrollToEndAfterLayout: () => (isEndScrollPendingRef.current = true),
    }));

    function handleContentSizeChange() {
        if (isEndScrollPendingRef.current) {
            isEndScrollPendingRef.current = false;
            listRef.current.scrollToEnd({animated: false});
        }
    }

    function handleDragBegin() {
        haptics.triggerFeedback('impact');
        setItemsAtDragStart(items);
    }

    return (
        <DraggableFlatList
            ref={listRef}
            data={items}
            keyExtractor={getItemKey}
            renderItem={renderItem}
            getItemLayout={(_, index) => ({index, length: layout.height, offset: headerHeight + index * layout.height})}
            initialNumToRender={INITIAL_ROW_COUNT}
            maxToRenderPerBatch={BATCH_ROW_COUNT}
            windowSize={RENDER_WINDOW_SIZE}
            activationDistance={ACTIVATION_DISTANCE}
            autoscrollThreshold={AUTOSCROLL_THRESHOLD}
            animationConfig={DROP_ANIMATION}
            // The scroll view's own gesture handler would cancel a drag whose first movement is fast.
            enabled={items !== itemsAtDragStart}
            onDragBegin={handleDragBegin}
            onRelease={() => setItemsAtDragStart(null)}
            onPlaceholderIndexChange={() => haptics.triggerFeedback('selection')}
            onDragEnd={({from, to}) => editor.updateItems((current) => moveItem(current, items[from]?.key, to))}
            onContentSizeChange={handleContentSizeChange}
            keyboardShouldPersistTaps="handled"
            containerStyle={styles.fill}
            style={styles.fill}
            contentContainerStyle={useScrollContentStyle()}
            ListHeaderComponent={
                <Stack onLayout={({nativeEvent}) => setHeaderHeight(nativeEvent.layout.height)} style={styles.header}>
                    {header}
                </Stack>
            }
            ListFooterComponent={footer}
            testID="playlist-items"
        />
    );
}

const styles = StyleSheet.create({fill: {flex: 1}, header: {paddingBottom: SPACING.md}});
