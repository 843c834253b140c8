import {useCallback, useMemo, useState} from 'react';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordIds} from 'app/store';

function updateIdSet(idSet, ids, isChecked) {
    const nextIdSet = new Set(idSet);

    ids.forEach((id) => (isChecked ? nextIdSet.add(id) : nextIdSet.delete(id)));

    return nextIdSet;
}

/** `checkedIdSet` is null outside selection mode. `checkedIds` omits the screens that were unpaired after they were checked. */
export function useScreenSelection() {
    const {haptics} = useAdapters();
    const [checkedIdSet, setCheckedIdSet] = useState(null);
    const screenIds = useRecordIds('screens');

    const startSelectionWith = useCallback(
        (id) => {
            haptics.triggerFeedback('impact');
            setCheckedIdSet(new Set([id]));
        },
        [haptics],
    );

    return {
        checkedIdSet,
        checkedIds: useMemo(() => (checkedIdSet ? screenIds.filter((id) => checkedIdSet.has(id)) : []), [screenIds, checkedIdSet]),
        startSelection: () => setCheckedIdSet(new Set()),
        startSelectionWith,
        endSelection: () => setCheckedIdSet(null),
        setChecked: (ids, isChecked) => setCheckedIdSet((idSet) => updateIdSet(idSet, ids, isChecked)),
        toggleChecked: useCallback((id) => setCheckedIdSet((idSet) => updateIdSet(idSet, [id], !idSet.has(id))), []),
    };
}
