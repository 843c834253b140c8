import {computeBackoffMs} from '@vitrina/contract';

const IDLE_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 10;

/** A captive portal or a proxy can answer any request with a page of its own, also with status 200. */
function assertMediaResponse(path, {status, headers}, expectedStatus) {
    const contentType = headers.get('Content-Type');

    if (status !== expectedStatus || !/^(image|video)\//.test(contentType)) {
        const message = `GET ${path} responded with status ${status} and type ${contentType}, expected ${expectedStatus} and an image or video`;

        throw Object.assign(new Error(message), {status});
    }
}

/**
 * Downloads an immutable image or video. When the connection fails, is idle or ends before Content-Length, it continues with a range
 * request, so a large file arrives over a network that drops often. It fails after MAX_RETRY_COUNT consecutive retries without a byte.
 *
 * @param {string} path
 * @param {{signal: AbortSignal, cache?: string, onProgress?: () => void}} options `cache` is the option of fetch.
 * @returns {Promise<Blob>} Rejects with a QuotaExceededError when the browser has no room for the Blob.
 */
export async function fetchResumable(path, {signal, cache, onProgress}) {
    let controller;
    let reader = null;
    let receivedBytes = 0;
    // Null when the response does not state the length of its decoded body.
    let expectedBytes = null;
    let transferError = null;

    function runWithIdleTimeout(promise) {
        const timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);

        return promise.finally(() => clearTimeout(timer));
    }

    async function sendRequest() {
        const [headers, expectedStatus] = receivedBytes > 0 ? [{Range: `bytes=${receivedBytes}-`}, 206] : [{}, 200];

        controller = new AbortController();

        const response = await runWithIdleTimeout(fetch(path, {cache, headers, signal: controller.signal}));

        try {
            assertMediaResponse(path, response, expectedStatus);
        } catch (error) {
            controller.abort();
            throw error;
        }

        reader = response.body.getReader();

        return response;
    }

    async function readChunk(retryCount = 0) {
        try {
            if (retryCount > 0 && !signal.aborted) {
                await sendRequest();
            }

            const chunk = await runWithIdleTimeout(reader.read());

            if (chunk.done && receivedBytes < (expectedBytes ?? 1)) {
                throw new Error(`GET ${path} ended after ${receivedBytes} bytes`);
            }

            return chunk;
        } catch (error) {
            if (signal.aborted || error.status < 500 || retryCount === MAX_RETRY_COUNT) {
                throw error;
            }

            await new Promise((resolve) => setTimeout(resolve, computeBackoffMs(retryCount)));

            return readChunk(retryCount + 1);
        }
    }

    async function forwardChunk(streamController) {
        const {done, value} = await readChunk();

        if (done) {
            streamController.close();
        } else if (receivedBytes + value.length > (expectedBytes ?? Infinity)) {
            throw new Error(`GET ${path} sent more than its Content-Length of ${expectedBytes}`);
        } else {
            receivedBytes += value.length;
            streamController.enqueue(value);
            onProgress?.();
        }
    }

    function recordTransferError(error) {
        transferError = error;
        throw error;
    }

    signal.addEventListener('abort', () => controller.abort());

    const {headers} = await sendRequest();

    expectedBytes = headers.has('Content-Encoding') ? null : Number(headers.get('Content-Length')) || null;

    const body = new ReadableStream({pull: (streamController) => forwardChunk(streamController).catch(recordTransferError)});

    // The browser streams a large body to disk. It rejects with the same TypeError when the body fails and when it has no room.
    return new Response(body, {headers}).blob().catch(() => {
        throw transferError ?? new DOMException(`No room for a Blob of ${path} after ${receivedBytes} bytes`, 'QuotaExceededError');
    });
}
