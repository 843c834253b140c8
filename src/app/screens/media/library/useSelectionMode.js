import {useCallback, useState} from 'react';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useCheckedIds} from '../browser/useCheckedIds';

/** `selectedIds` holds only members of `visibleIds`, so that no action affects an item that a filter hides or that was deleted. */
export function useSelectionMode(visibleIds) {
    const {haptics} = useAdapters();
    const [isSelecting, setIsSelecting] = useState(false);
    const {checkedIds, setCheckedIds, toggleId, selectAllAction} = useCheckedIds(visibleIds);
    const selectedIds = isSelecting ? visibleIds.filter((id) => checkedIds.has(id)) : [];

    const selectIds = useCallback(
        (ids) => {
            setCheckedIds(new Set(ids));
            setIsSelecting(ids.length > 0);
        },
        [setCheckedIds],
    );

    const handleLongPress = useCallback(
        (id) => {
            haptics.triggerFeedback('impact');
            selectIds([id]);
        },
        [haptics, selectIds],
    );

    return {
        isSelecting,
        selectedIds,
        selectAllAction,
        startSelecting: () => setIsSelecting(true),
        stopSelecting: () => selectIds([]),
        getCellProps: (id) => (isSelecting ? {checked: checkedIds.has(id), onPress: toggleId} : {onLongPress: handleLongPress}),
    };
}
