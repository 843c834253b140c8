import {MS_PER_MINUTE} from '@vitrina/contract';
import {isTransientError} from 'core/api/ApiError';
import {combineCleanups} from 'core/primitives/observable';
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

function isMediaPending({status, updatePending}) {
    return status === 'uploading' || status === 'processing' || updatePending;
}

/** Polls the media that is being processed, a few items at a time in rotation. */
function startMediaPolling(media) {
    let queuedIds = [];

    return startInterval(() => {
        queuedIds = queuedIds.filter((id) => isMediaPending(media.getRecord(id) ?? {}));

        if (queuedIds.length === 0) {
            queuedIds = media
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
        store.listSources().forEach((source) => source.invalidate());
        store.prefetchDefaultReport();
        store.alertReadQueue.flushReads();
    }

    function pollSources() {
        for (const source of store.listSources()) {
            const {error} = source.state.getValue();

            if (!source.isFetching() && (source.isAlwaysPolled || !isLive.getValue() || (error && isTransientError(error)))) {
                source.invalidate();
            }
        }
    }

    function retryLostResponses() {
        const hasLostResponse = (source) => source.state.getValue().error?.status === null && !source.isFetching();

        store
            .listSources()
            .filter(hasLostResponse)
            .forEach((source) => source.invalidate());
    }

    function handleMessage(message) {
        if (message.type === 'ready') {
            isLive.setValue(true);
            refetchAll();
        } else if (message.type === 'changed') {
            collections[message.collection].mergeEvent(message.records);
        } else if (message.type === 'deleted') {
            collections[message.collection].removeRecords(message.ids);
        } else {
            store.getSource(message.resource)?.invalidate();
        }
    }

    function handleDisconnect() {
        // These requests also reveal at once whether the server is still reachable.
        if (isLive.getValue() || socketWaitTimer !== null) {
            isLive.setValue(false);
            refetchAll();
        }
    }

    resources.dashboard.invalidate();

    return combineCleanups(
        startEventStream({openSocket, credentialSource, onMessage: handleMessage, onDisconnect: handleDisconnect}),
        startSummarySync(store),
        startMediaPolling(collections.media),
        startInterval(pollSources, POLL_INTERVAL_MS),
        startInterval(retryLostResponses, LOST_RESPONSE_RETRY_INTERVAL_MS),
        startInterval(store.alertReadQueue.flushReads, POLL_INTERVAL_MS),
        startInterval(resources.dashboard.invalidate, MS_PER_MINUTE),
        () => {
            clearTimeout(socketWaitTimer);
            isLive.setValue(false);
            Object.values(collections).forEach((collection) => collection.flushBatch());
            store.flushCache();
        },
    );
}
