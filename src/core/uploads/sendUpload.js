import {retryUnauthorized} from 'core/api/retryUnauthorized';
import {getTolerantSchema} from 'core/api/tolerantSchema';
import {mediaItemSchema, MS_PER_MINUTE} from '@vitrina/contract';
import {ApiError, createResponseError, createSessionEndedError} from 'core/api/ApiError';
import {parseJson} from 'core/primitives/parseJson';

// The uploader copies the file into a request body before its first progress report.
const PREPARATION_TIMEOUT_MS = 2 * MS_PER_MINUTE;
const IDLE_TIMEOUT_MS = 15_000;
// After the last report, the socket's buffer drains and the server flushes the file to disk.
const RESPONSE_TIMEOUT_MS = MS_PER_MINUTE;
// Native progress reports are throttled, so the last one can fall short of the total.
const FINAL_PROGRESS_RATIO = 0.95;

export function isFinalProgress({sentBytes, totalBytes}) {
    return sentBytes >= totalBytes * FINAL_PROGRESS_RATIO;
}

function describeRequest({mediaId, mediaRevision, name, folderId}, apiUrl) {
    return mediaId
        ? {method: 'PUT', url: `${apiUrl}/media/${mediaId}/file?baseRevision=${mediaRevision ?? 0}`, fields: {}}
        : {method: 'POST', url: `${apiUrl}/media`, fields: {name, ...(folderId && {folderId})}};
}

/** Settles at a timeout or an abort even when the uploader does not. */
function sendRequest(upload, {accessToken}, {adapters: {fileUploader, apiUrl}, signal, onProgress}) {
    const controller = new AbortController();
    let isSettled = false;
    let timer;

    return new Promise((resolve, reject) => {
        function failRequest(message, code = 'transfer_failed') {
            reject(new ApiError({code, message: `Upload ${upload.id} failed: ${message}`}));
            controller.abort();
        }

        function restartTimer(timeoutMs) {
            clearTimeout(timer);
            timer = setTimeout(() => failRequest(`no progress for ${timeoutMs} ms`), timeoutMs);
        }

        function handleProgress(progress) {
            if (!isSettled) {
                restartTimer(isFinalProgress(progress) ? RESPONSE_TIMEOUT_MS : IDLE_TIMEOUT_MS);
                onProgress(progress);
            }
        }

        if (signal.aborted) {
            failRequest('aborted before the request');

            return;
        }

        signal.addEventListener('abort', () => failRequest('aborted'));
        restartTimer(PREPARATION_TIMEOUT_MS);
        fileUploader
            .uploadFile({
                ...describeRequest(upload, apiUrl),
                headers: {Authorization: `Bearer ${accessToken}`, 'Idempotency-Key': upload.idempotencyKey},
                fileId: upload.fileId,
                onProgress: handleProgress,
                signal: controller.signal,
            })
            .then(resolve, (error) => failRequest(error.message, error.isStorageFull ? 'device_storage_full' : undefined));
    }).finally(() => {
        isSettled = true;
        clearTimeout(timer);
    });
}

/**
 * Sends the file of `upload`, and once more after a token refresh. Resolves to the MediaItem and rejects with an ApiError.
 *
 * @param {object} upload
 * @param {{adapters: Adapters, credentialSource: CredentialSource, signal: AbortSignal, onProgress: Function}} options
 */
export async function sendUpload(upload, options) {
    const {adapters, credentialSource} = options;

    if ((await adapters.fileStore.getFileUri(upload.fileId).catch(() => undefined)) === null) {
        throw new ApiError({code: 'file_missing', message: `No stored file has fileId ${upload.fileId}`});
    }

    const credentials = credentialSource.getCredentials();

    if (credentials?.userId !== upload.userId) {
        throw createSessionEndedError();
    }

    const sendFile = (requestCredentials) => sendRequest(upload, requestCredentials, options);
    const response = await retryUnauthorized(await sendFile(credentials), {credentials, credentialSource, resendRequest: sendFile});
    const media = response.status < 300 && parseJson(response.bodyText, getTolerantSchema(mediaItemSchema));

    if (!media) {
        throw createResponseError(response.status, response.bodyText);
    }

    return media;
}
