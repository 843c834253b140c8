import {useCallback, useState} from 'react';
import {useTranslation} from 'app/i18n';

function toggleMember(ids, id) {
    const nextIds = new Set(ids);

    return nextIds.delete(id) ? nextIds : nextIds.add(id);
}

/**
 * Holds a Set of ids in the order in which they were checked. `getSelectAllAction(visibleIds, {testID})` returns the props of a Button:
 * "Select all" adds `visibleIds`, and "Deselect all" clears every id, including those that a search or a filter hides.
 */
export function useCheckedIds(initialIds) {
    const {t} = useTranslation();
    const [checkedIds, setCheckedIds] = useState(() => new Set(initialIds));

    function getSelectAllAction(visibleIds, {testID}) {
        return checkedIds.size > 0 && visibleIds.every((id) => checkedIds.has(id))
            ? {label: t('common.deselectAll'), onPress: () => setCheckedIds(new Set()), testID}
            : {label: t('common.selectAll'), onPress: () => setCheckedIds((ids) => new Set([...ids, ...visibleIds])), testID};
    }

    return {
        checkedIds,
        setCheckedIds,
        toggleId: useCallback((id) => setCheckedIds((ids) => toggleMember(ids, id)), []),
        getSelectAllAction,
    };
}
