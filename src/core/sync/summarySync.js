import isEqual from 'fast-deep-equal/es6';
import {combineCleanups} from 'core/primitives/observable';
import {createThrottle} from 'core/primitives/tasks';

const REFETCH_INTERVAL_MS = 1_000;

const isFailing = (screen) => screen?.playback?.state === 'failing';
const readValue = (record, field) => (typeof field === 'function' ? field(record) : record?.[field]);

/** For each resource that summarizes collections, the record fields that it depends on, as names or as functions of the record. */
const DEPENDENCIES = {
    dashboard: {
        screens: ['status', 'name', 'playlistId', 'additionalPlaylistIds', 'groupPlaylistIds', 'contentOverride', isFailing],
        media: ['status', 'sizeBytes'],
        alerts: ['read'],
    },
    me: {media: ['status', 'sizeBytes']},
};

/** Refetches the dashboard and the user's storage figures when a record that they count changes. Returns a function that stops it. */
export function startSummarySync({collections, resources}) {
    const cleanups = Object.entries(DEPENDENCIES).flatMap(([resourceName, fieldsByCollection]) => {
        const throttle = createThrottle(resources[resourceName].loader.invalidateData, REFETCH_INTERVAL_MS);

        const subscriptions = Object.entries(fieldsByCollection).map(([collectionName, fields]) => {
            const collection = collections[collectionName];
            const isRelevant = ({previous, record}) =>
                fields.some((field) => !isEqual(readValue(previous, field), readValue(record, field)));

            return collection.recordSet.subscribeToConfirmedChanges(({changes, source}) => {
                const isInitialLoad = source === 'cache' || (source === 'response' && !collection.loader.state.getValue().hasData);

                if (!isInitialLoad && changes.some(isRelevant)) {
                    throttle.requestCall();
                }
            });
        });

        return [...subscriptions, throttle.cancelPendingCall];
    });

    return combineCleanups(...cleanups);
}
