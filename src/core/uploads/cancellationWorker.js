import {isTransientError} from 'core/api/ApiError';
import {combineCleanups} from 'core/primitives/observable';
import {createRetryDelays} from 'core/uploads/retryDelays';
import {createLateCancellation, isReplacement, isResumable} from 'core/uploads/upload';

// With these codes the server reports that it has no file for an Idempotency-Key: of a new item, and of a replacement.
const ABSENT_FILE_CODES = {newItem: 'not_found', replacement: 'unsupported_media_type'};
// The server can still be storing a file whose request was aborted, so one such report is not final.
const MAX_ABSENT_FILE_RETRY_COUNT = 6;

const isFileAbsent = (upload, {code}) => code === ABSENT_FILE_CODES[isReplacement(upload) ? 'replacement' : 'newItem'];

/**
 * Deletes the reservation or the item that each cancelled upload may have created, and then removes the upload. A replacement that the
 * server has accepted cannot be reverted, and returns to the queue as accepted. Returns a function that stops it.
 */
export function startCancellationWorker({uploadStore, currentStore, connection}) {
    const {cancelledUploads, addUploads, removeUploads} = uploadStore;
    const retryDelays = createRetryDelays(sendDueRequests);
    const runningIds = new Set();
    let isStopped = false;

    function isFinalError(upload, error) {
        return isFileAbsent(upload, error)
            ? retryDelays.getRetryCount(upload.id) >= MAX_ABSENT_FILE_RETRY_COUNT
            : error.code !== 'unauthorized' && !isTransientError(error);
    }

    /** Resolves to the MediaItem of an accepted replacement, and otherwise to undefined. */
    async function sendCancellation(api, upload) {
        const {mediaId, idempotencyKey} = upload;

        // With the key of a replacement, this call deletes no item.
        if (mediaId && isResumable(upload)) {
            await api.deleteUpload(idempotencyKey).catch((error) => error.code === 'not_found' || Promise.reject(error));
        }

        if (isReplacement(upload)) {
            return api.confirmReplacement(mediaId, idempotencyKey);
        }

        // After a retried conversion, idempotencyKey is no longer the one that created the item.
        return mediaId ? api.deleteMedia([mediaId]) : api.deleteUpload(idempotencyKey);
    }

    async function sendRequest(upload) {
        const {id} = upload;
        const {api, collections} = currentStore.getValue();

        runningIds.add(id);

        const [{value: media, reason: error}] = await Promise.allSettled([sendCancellation(api, upload)]);

        runningIds.delete(id);

        if (isStopped) {
            return;
        }

        if (error && !isFinalError(upload, error)) {
            retryDelays.startDelay(id);

            if (isFileAbsent(upload, error)) {
                addUploads([{...upload, isAbsentFromServer: true}]);
            }

            return;
        }

        retryDelays.resetDelay(id);

        if (media) {
            collections.media.recordSet.mergeWritten([media]);
            addUploads([{...upload, ...createLateCancellation(), mediaRevision: media.revision}]);
        } else {
            removeUploads([upload]);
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
