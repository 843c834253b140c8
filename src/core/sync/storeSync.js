import {isMediaPending} from 'core/media/mediaState';
import {MS_PER_MINUTE} from '@vitrina/contract';
import {isTransientError} from 'core/api/ApiError';
import {combineCleanups} from 'core/primitives/observable';
import {startAccessSync} from './accessSync';
import {startEventStream} from 'core/sync/eventStream';
import {startSummarySync} from 'core/sync/summarySync';

// The first full fetch waits this long for the socket, because it must be repeated once the socket is ready.
const SOCKET_WAIT_MS = 2_000;
const POLL_INTERVAL_MS = 15_000;
const LOST_RESPONSE_RETRY_INTERVAL_MS = 3_000;
const MEDIA_POLL_INTERVAL_MS = 2_000;
const MEDIA_POLL_BATCH_SIZE = 5;

function startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);

    return () => clearInterval(timer);
}

/** Polls the media that is being processed, a few items at a time in rotation. */
function startMediaPolling(media) {
    let queuedIds = [];

    return startInterval(() => {
        queuedIds = queuedIds.filter((id) => isMediaPending(media.recordSet.getRecord(id) ?? {}));

        if (queuedIds.length === 0) {
            queuedIds = media.recordSet
                .getRecords()
                .filter(isMediaPending)
                .map(({id}) => id);
        }

        queuedIds.splice(0, MEDIA_POLL_BATCH_SIZE).forEach((id) => media.refreshRecord(id));
    }, MEDIA_POLL_INTERVAL_MS);
}

/** Keeps `store` current, from events or else by polling, until the returned function is called. */
export function startStoreSync({store, openSocket, credentialSource}) {
    const {collections, resources, isLive} = store;
    let socketWaitTimer = setTimeout(refetchAll, SOCKET_WAIT_MS);

    function refetchAll() {
        clearTimeout(socketWaitTimer);
        socketWaitTimer = null;
        store.listSources().forEach((source) => source.loader.invalidateData());
        store.prefetchDefaultReport();
        store.alertReadQueue.flushReads();
    }

    function pollSources() {
        for (const source of store.listSources()) {
            const {error} = source.loader.state.getValue();

            if (!source.loader.isFetching() && (source.isAlwaysPolled || !isLive.getValue() || (error && isTransientError(error)))) {
                source.loader.invalidateData();
            }
        }
    }

    function retryLostResponses() {
        const hasLostResponse = (source) => source.loader.state.getValue().error?.status === null && !source.loader.isFetching();

        store
            .listSources()
            .filter(hasLostResponse)
            .forEach((source) => source.loader.invalidateData());
    }

    function handleMessage(message) {
        if (message.type === 'ready') {
            isLive.setValue(true);
            refetchAll();
        } else if (message.type === 'changed') {
            collections[message.collection].recordSet.mergeEvent(message.records);
        } else if (message.type === 'deleted') {
            collections[message.collection]?.recordSet.removeRecords(message.ids);
        } else {
            store.getSource(message.resource)?.loader.invalidateData();
        }
    }

    function handleDisconnect() {
        // These requests also reveal at once whether the server is still reachable.
        if (isLive.getValue() || socketWaitTimer !== null) {
            isLive.setValue(false);
            refetchAll();
        }
    }

    resources.dashboard.loader.invalidateData();

    return combineCleanups(
        startEventStream({openSocket, credentialSource, onMessage: handleMessage, onDisconnect: handleDisconnect}),
        startAccessSync(store),
        startSummarySync(store),
        startMediaPolling(collections.media),
        startInterval(pollSources, POLL_INTERVAL_MS),
        startInterval(retryLostResponses, LOST_RESPONSE_RETRY_INTERVAL_MS),
        startInterval(store.alertReadQueue.flushReads, POLL_INTERVAL_MS),
        startInterval(resources.dashboard.loader.invalidateData, MS_PER_MINUTE),
        () => {
            clearTimeout(socketWaitTimer);
            isLive.setValue(false);
            Object.values(collections).forEach((collection) => collection.recordSet.flushBatch());
            store.flushCache();
        },
    );
}
