import {MS_PER_MINUTE} from '@vitrina/contract';
import {ApiError, createResponseError, createSessionEndedError} from 'core/api/ApiError';
import {retryUnauthorized} from 'core/api/retryUnauthorized';

// The uploader writes a request body before its first progress report.
const PREPARATION_TIMEOUT_MS = 2 * MS_PER_MINUTE;
const IDLE_TIMEOUT_MS = 15_000;
// After the last report, the socket's buffer drains and the server stores the file.
const RESPONSE_TIMEOUT_MS = MS_PER_MINUTE;
// Native progress reports are throttled, so the last one can fall short of the total.
const FINAL_PROGRESS_RATIO = 0.95;

/** Settles at a timeout or an abort even when `sendRequest` does not. */
function sendWithTimeouts(sendRequest, {signal, onProgress, ...request}) {
    const controller = new AbortController();
    let isSettled = false;
    let timer;
    let handleAbort;

    return new Promise((resolve, reject) => {
        function failRequest(message, code = 'transfer_failed') {
            reject(new ApiError({code, message: `${request.method} ${request.url} failed: ${message}`}));
            controller.abort();
        }

        function restartTimer(timeoutMs) {
            clearTimeout(timer);
            timer = setTimeout(() => failRequest(`no progress for ${timeoutMs} ms`), timeoutMs);
        }

        function handleProgress(progress) {
            if (!isSettled) {
                restartTimer(progress.sentBytes >= progress.totalBytes * FINAL_PROGRESS_RATIO ? RESPONSE_TIMEOUT_MS : IDLE_TIMEOUT_MS);
                onProgress(progress);
            }
        }

        if (signal.aborted) {
            failRequest('aborted before the request');

            return;
        }

        handleAbort = () => failRequest('aborted');
        signal.addEventListener('abort', handleAbort);
        restartTimer(PREPARATION_TIMEOUT_MS);
        sendRequest({...request, onProgress: handleProgress, signal: controller.signal}).then(resolve, (error) =>
            failRequest(error.message, error.isStorageFull ? 'device_storage_full' : undefined),
        );
    }).finally(() => {
        isSettled = true;
        clearTimeout(timer);
        signal.removeEventListener('abort', handleAbort);
    });
}

/**
 * Sends `request` as `userId`, and once more after a token refresh. Resolves to a 2xx UploadResponse and rejects with an ApiError.
 *
 * @param {(request: UploadRequest) => Promise<UploadResponse>} sendRequest A function of the FileUploader.
 * @param {UploadRequest} request
 * @param {{userId: string, credentialSource: CredentialSource}} options
 */
export async function sendFileRequest(sendRequest, request, {userId, credentialSource}) {
    const credentials = credentialSource.getCredentials();
    const sendWithToken = ({accessToken}) =>
        sendWithTimeouts(sendRequest, {...request, headers: {...request.headers, Authorization: `Bearer ${accessToken}`}});

    if (credentials?.userId !== userId) {
        throw createSessionEndedError();
    }

    const response = await retryUnauthorized(await sendWithToken(credentials), {
        credentials,
        credentialSource,
        resendRequest: sendWithToken,
    });

    if (response.status >= 300) {
        throw createResponseError(response.status, response.bodyText);
    }

    return response;
}
