import {useCallback, useState} from 'react';
import {useTranslation} from 'app/i18n';

function areAllChecked(checkedIds, ids) {
    return ids.length > 0 && ids.every((id) => checkedIds.has(id));
}

function toggleIds(checkedIds, ids) {
    const nextIds = new Set(checkedIds);
    const shouldUncheck = areAllChecked(checkedIds, ids);

    ids.forEach((id) => (shouldUncheck ? nextIds.delete(id) : nextIds.add(id)));

    return nextIds;
}

/** Holds a Set of ids in the order in which they were checked. `getSelectAllAction(ids, {testID})` returns the props of a Button. */
export function useCheckedIds(initialIds) {
    const {t} = useTranslation();
    const [checkedIds, setCheckedIds] = useState(() => new Set(initialIds));

    return {
        checkedIds,
        setCheckedIds,
        toggleId: useCallback((id) => setCheckedIds((currentIds) => toggleIds(currentIds, [id])), []),
        getSelectAllAction: (ids, {testID}) => ({
            label: areAllChecked(checkedIds, ids) ? t('common.deselectAll') : t('common.selectAll'),
            onPress: () => setCheckedIds((currentIds) => toggleIds(currentIds, ids)),
            testID,
        }),
    };
}
