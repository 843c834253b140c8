// Records are read by subscription and not through one atom each, because recoil never releases an atom.
// `name` is 'screens', 'playlists', 'groups', 'folders', 'media' or 'alerts'. Lists are in name order; media and alerts are newest first.

import isEqual from 'fast-deep-equal/es6';
import {useCallback, useRef} from 'react';
import {useRecordSubscription} from 'app/store/BatchedRecordUpdates';
import {useStoreContext} from 'app/store/StoreProvider';
import {useObservable} from 'app/store/useObservable';
import {combineCleanups} from 'core/primitives/observable';
import {groupScreenIdsByPlaylist} from 'core/sync/selectors';

function useRecordSet(name) {
    return useStoreContext().store.collections[name].recordSet;
}

/** Returns a function that returns its previous result in place of an equal value. */
function useStabilizer() {
    const valueRef = useRef();

    return (value) => {
        if (!isEqual(valueRef.current, value)) {
            valueRef.current = value;
        }

        return valueRef.current;
    };
}

function useSelectedRecord(name, id, selectValue) {
    const recordSet = useRecordSet(name);
    const subscribe = useCallback((listener) => recordSet.subscribeToRecords(id ? [id] : [], listener), [recordSet, id]);

    return useRecordSubscription(subscribe, () => selectValue(recordSet.getRecord(id)));
}

/** Returns one record with its optimistic changes, or undefined. `id` may be null. Renders only when that record changes. */
export function useRecord(name, id) {
    return useSelectedRecord(name, id, (record) => record);
}

/** Like `useRecord`, with only `fields`. Renders only when one of them changes. */
export function useRecordFields(name, id, fields) {
    const stabilizeValue = useStabilizer();

    return useSelectedRecord(
        name,
        id,
        (record) => record && stabilizeValue(Object.fromEntries(fields.map((field) => [field, record[field]]))),
    );
}

/** Returns the records of `ids` that exist, in that order. Renders only when one of them changes. */
export function useRecordsById(name, ids) {
    const recordSet = useRecordSet(name);
    const stableIds = useStabilizer()(ids);
    const stabilizeRecords = useStabilizer();
    const subscribe = useCallback((listener) => recordSet.subscribeToRecords(stableIds, listener), [recordSet, stableIds]);

    return useRecordSubscription(subscribe, () => stabilizeRecords(stableIds.map(recordSet.getRecord).filter(Boolean)));
}

/** Returns every record, sorted. Renders on any change, so a long list uses `useRecordIds` or `useDerivedValue`. */
export function useRecords(name) {
    const {subscribeToList, getRecords} = useRecordSet(name);

    return useRecordSubscription(subscribeToList, getRecords);
}

/** Returns every id, sorted. Renders only when a record is added or removed, or its sort key changes. */
export function useRecordIds(name) {
    const {subscribeToList, getIds} = useRecordSet(name);

    return useRecordSubscription(subscribeToList, getIds);
}

/**
 * Returns `computeValue(...lists)`, with the sorted records of each of `names`. Renders only when the result differs by deep equality.
 * With `computeValue` memoized, it runs once per batch of changes and not on each render.
 *
 * @param {string | string[]} names
 * @example useDerivedValue('screens', useCallback((screens) => screens.filter(isMatch).map(({id}) => id), [isMatch]))
 */
export function useDerivedValue(names, computeValue) {
    const {collections} = useStoreContext().store;
    const stableNames = useStabilizer()([names].flat());
    const stabilizeValue = useStabilizer();
    const memoRef = useRef({inputs: []});

    const subscribe = useCallback(
        (listener) => combineCleanups(...stableNames.map((name) => collections[name].recordSet.subscribeToList(listener))),
        [collections, stableNames],
    );

    return useRecordSubscription(subscribe, () => {
        const inputs = [computeValue, subscribe, ...stableNames.map((name) => collections[name].recordSet.getListVersion())];

        if (inputs.some((input, index) => input !== memoRef.current.inputs[index])) {
            const lists = stableNames.map((name) => collections[name].recordSet.getRecords());

            memoRef.current = {inputs, value: stabilizeValue(computeValue(...lists))};
        }

        return memoRef.current.value;
    });
}

/** Returns the ids of the screens that have a playlist, in name order. Use it in place of `Playlist.screenIds`, which can be outdated. */
export function usePlaylistScreenIds(playlistId) {
    return useDerivedValue(
        'screens',
        useCallback((screens) => groupScreenIdsByPlaylist(screens).get(playlistId) ?? [], [playlistId]),
    );
}

/** True from a failed write to the screen until the next write, or until its config changes. */
export function useHasFailedWrite({id, configVersion}) {
    return useObservable(useStoreContext().actions.failedScreenVersions).get(id) === configVersion;
}

/** Returns `getRecord(name, id)`, for event handlers. It subscribes to nothing. */
export function useRecordGetter() {
    const {collections} = useStoreContext().store;

    return useCallback((name, id) => collections[name].recordSet.getRecord(id), [collections]);
}

/** Returns `getRecords(name)`, for event handlers, which returns `{records, isLoaded}`. Until `isLoaded`, records can be missing. */
export function useRecordsGetter() {
    const {collections} = useStoreContext().store;

    return useCallback(
        (name) => ({records: collections[name].recordSet.getRecords(), isLoaded: collections[name].loader.state.getValue().hasData}),
        [collections],
    );
}
