import {useCallback, useState} from 'react';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useCheckedIds} from './useCheckedIds';

const NO_IDS = [];

/** `selectedIds` holds only members of `selectableIds`, so that no action affects a record that left the list after it was checked. */
export function useSelectionMode(selectableIds) {
    const {haptics} = useAdapters();
    const [isSelecting, setIsSelecting] = useState(false);
    const {checkedIds, setCheckedIds, toggleId, getSelectAllAction} = useCheckedIds();

    const selectedIds = checkedIds.size === 0 ? NO_IDS : selectableIds.filter((id) => checkedIds.has(id));

    const startSelectingWith = useCallback(
        (id) => {
            haptics.triggerFeedback('impact');
            setCheckedIds(new Set([id]));
            setIsSelecting(true);
        },
        [haptics, setCheckedIds],
    );

    return {
        isSelecting,
        checkedIds,
        selectedIds,
        toggleId,
        getSelectAllAction,
        startSelecting: () => setIsSelecting(true),
        startSelectingWith,

        stopSelecting() {
            setCheckedIds(new Set());
            setIsSelecting(false);
        },
    };
}
