import {useCallback, useState} from 'react';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useCheckedIds} from './useCheckedIds';

const NO_IDS = [];

function intersectIds(orderedIds, otherIds) {
    return [...orderedIds].filter((id) => otherIds.has(id));
}

/**
 * `selectedIds` is in the order of checking, and holds only members of `selectableIds`, so that no action affects a deleted record.
 *
 * @param {string[]} selectableIds Includes the records that a search or a filter hides, so that they stay selected.
 */
export function useSelectionMode(selectableIds) {
    const {haptics} = useAdapters();
    const [isSelecting, setIsSelecting] = useState(false);
    const {checkedIds, setCheckedIds, toggleId, getSelectAllAction} = useCheckedIds();

    const selectedIds = checkedIds.size === 0 ? NO_IDS : intersectIds(checkedIds, new Set(selectableIds));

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
