import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SPACING} from 'app/theme';
import {RecyclingKeyContext} from '../basics/Picture';
import {Stack} from '../basics/Stack';
import {LoadFallback} from '../feedback/LoadFallback';
import {CardSegment} from '../rows/RowGroup';
import {ScrollToTopContext, useScrollContentStyle} from './pageLayout';
import {PullToRefresh} from './PullToRefresh';

// FlashList's default follows the first visible row, which scrolls the list away when a live update moves that row.
const FIXED_SCROLL_OFFSET = {disabled: true};
// Rows per layout pass before the first paint. The default of 2 takes more passes, and a larger batch mounts rows below the viewport.
const OVERRIDE_PROPS = {initialDrawBatchSize: 5};
// The distance beyond the viewport within which rows are mounted.
const DRAW_DISTANCE = 250;
const GRID_CELL_PADDING = SPACING.md / 2;

function getItemKey(item) {
    return item.id ?? item;
}

/**
 * Renders new `children` synchronously after the parent's commit. FlashList mutates its row indexes while it renders, so a low-priority
 * render that React discards, such as that of a deferred search, would leave it with indexes beyond the committed `data`.
 */
function SynchronousUpdates({children}) {
    const [committedChildren, setCommittedChildren] = useState(children);

    useLayoutEffect(() => setCommittedChildren(children), [children]);

    return committedChildren;
}

/**
 * A virtualized list, as the body of `<Page scrollable={false}>` or `<Sheet tall>`. Also takes FlashList's props. Rows are recycled, so
 * they keep no state of their own.
 *
 * @param {object} props
 * @param {Array} props.data Records or ids, unless `keyExtractor` is given.
 * @param {(info: {item: *, index: number}) => object} props.renderItem
 * @param {'card' | 'grid' | 'plain' | 'edgeToEdge'} [props.variant] `card` joins the rows into one card, `grid` spaces `numColumns` cells,
 *     `plain` gives only the page's edge padding, and `edgeToEdge` gives none.
 * @param {LoadState & Refresh} [props.loadState] Gives pull-to-refresh, and a skeleton or an error until there is data.
 * @param {string} [props.skeleton] A Skeleton variant, unless the list is a grid.
 * @param {object} [props.emptyState]
 * @param {ReactNode} [props.header] Scrolls with the rows.
 * @param {*} [props.scrollResetKey] A change, such as a new search or filter, scrolls to the top.
 */
export function List({
    data,
    renderItem,
    keyExtractor = getItemKey,
    variant = 'card',
    loadState,
    skeleton = 'rows',
    emptyState,
    header,
    scrollResetKey,
    ...listProps
}) {
    const listRef = useRef(null);
    const isGrid = variant === 'grid';
    // FlashList does not render a cell again when only its index changes, so the ends of the card are identified by their keys.
    const hasCardEnds = variant === 'card' && data.length > 0;
    const [firstKey, lastKey] = [0, data.length - 1].map((index) => (hasCardEnds ? keyExtractor(data[index], index) : null));
    const scrollToTop = useCallback(() => listRef.current.scrollToOffset({offset: 0, animated: false}), []);

    useEffect(() => {
        scrollToTop();
    }, [scrollResetKey, scrollToTop]);

    const renderCell = useCallback(
        (info) => {
            const key = keyExtractor(info.item, info.index);

            return (
                <RecyclingKeyContext value={key}>
                    {variant === 'card' ? (
                        <CardSegment isFirst={key === firstKey} isLast={key === lastKey}>
                            {renderItem(info)}
                        </CardSegment>
                    ) : (
                        <View style={variant === 'grid' && styles.gridCell}>{renderItem(info)}</View>
                    )}
                </RecyclingKeyContext>
            );
        },
        [firstKey, keyExtractor, lastKey, renderItem, variant],
    );

    const list = (
        <FlashList
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
            drawDistance={DRAW_DISTANCE}
            overrideProps={OVERRIDE_PROPS}
            {...listProps}
            ref={listRef}
            data={data}
            keyExtractor={keyExtractor}
            renderItem={renderCell}
            refreshControl={loadState && <PullToRefresh loadState={loadState} />}
            contentContainerStyle={StyleSheet.flatten([useScrollContentStyle(), contentStyles[variant]])}
            ListHeaderComponent={
                header && (
                    <Stack style={[styles.header, isGrid && styles.gridCell]}>
                        <ScrollToTopContext value={scrollToTop}>{header}</ScrollToTopContext>
                    </Stack>
                )
            }
            ListEmptyComponent={
                <View style={[styles.empty, isGrid && styles.gridCell]}>
                    {loadState?.hasData === false ? (
                        <LoadFallback loadState={loadState} variant={isGrid ? 'grid' : skeleton} columnCount={listProps.numColumns} />
                    ) : (
                        emptyState
                    )}
                </View>
            }
        />
    );

    return <SynchronousUpdates>{list}</SynchronousUpdates>;
}

const contentStyles = StyleSheet.create({grid: {paddingHorizontal: SPACING.lg - GRID_CELL_PADDING}, edgeToEdge: {paddingHorizontal: 0}});

const styles = StyleSheet.create({
    header: {paddingBottom: SPACING.md},
    empty: {flexGrow: 1},
    gridCell: {paddingHorizontal: GRID_CELL_PADDING, paddingBottom: SPACING.md},
});
