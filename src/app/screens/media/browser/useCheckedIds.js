import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Holds a Set of ids in the order in which they were checked. `selectAllAction` has the props of a Button that acts on `visibleIds`. */
export function useCheckedIds(visibleIds) {
    const {t} = useTranslation();
    const [checkedIds, setCheckedIds] = useState(() => new Set());

    const toggleIds = useCallback((ids) => {
        setCheckedIds((currentIds) => {
            const nextIds = new Set(currentIds);
            const areAllChecked = ids.every((id) => currentIds.has(id));

            ids.forEach((id) => (areAllChecked ? nextIds.delete(id) : nextIds.add(id)));

            return nextIds;
        });
    }, []);

    return {
        checkedIds,
        setCheckedIds,
        toggleId: useCallback((id) => toggleIds([id]), [toggleIds]),
        selectAllAction: visibleIds.length > 0 && {
            label: visibleIds.every((id) => checkedIds.has(id)) ? t('common.deselectAll') : t('common.selectAll'),
            onPress: () => toggleIds(visibleIds),
            testID: 'media-select-all',
        },
    };
}
