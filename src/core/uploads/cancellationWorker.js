import {isTransientError} from 'core/api/ApiError';
import {combineCleanups} from 'core/primitives/observable';
import {createRetryDelays} from 'core/uploads/retryDelays';

// The server can still be storing a file whose request was aborted, so one `not_found` is not final.
const MAX_NOT_FOUND_RETRY_COUNT = 6;

/** Deletes the item that each cancelled upload may have created, and then removes the upload. Returns a function that stops it. */
export function startCancellationWorker({uploadStore, currentStore, connection}) {
    const {cancelledUploads, removeUploads} = uploadStore;
    const retryDelays = createRetryDelays(sendDueRequests);
    const runningIds = new Set();
    let isStopped = false;

    function isFinalError(id, error) {
        return error.code === 'not_found'
            ? retryDelays.getRetryCount(id) >= MAX_NOT_FOUND_RETRY_COUNT
            : error.code !== 'unauthorized' && !isTransientError(error);
    }

    async function sendRequest(upload) {
        const {id, idempotencyKey} = upload;
        const {api} = currentStore.getValue();

        runningIds.add(id);

        const isFinished = await api.deleteUpload(idempotencyKey).then(
            () => true,
            (error) => isFinalError(id, error),
        );

        runningIds.delete(id);

        if (isFinished) {
            retryDelays.resetDelay(id);
            removeUploads([upload]);
        } else if (!isStopped) {
            retryDelays.startDelay(id);
        }
    }

    function sendDueRequests() {
        if (connection.isOnline()) {
            cancelledUploads
                .getValue()
                .filter(({id}) => !runningIds.has(id) && !retryDelays.isDelayed(id))
                .forEach(sendRequest);
        }
    }

    sendDueRequests();

    return combineCleanups(cancelledUploads.subscribe(sendDueRequests), connection.status.subscribe(sendDueRequests), () => {
        isStopped = true;
        retryDelays.resetAllDelays();
    });
}
