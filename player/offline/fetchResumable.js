import {computeBackoffMs} from '@vitrina/contract';

const IDLE_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 10;

/**
 * Fetches an immutable file. When the connection fails or is idle, the body continues with a range request, so a large file arrives over
 * a network that drops often. The body fails after MAX_RETRY_COUNT consecutive retries without a byte.
 */
export async function fetchResumable(path, signal) {
    let controller;
    let reader = null;
    let receivedBytes = 0;

    function runWithIdleTimeout(promise) {
        const timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);

        return promise.finally(() => clearTimeout(timer));
    }

    async function sendRequest() {
        const [headers, expectedStatus] = receivedBytes > 0 ? [{Range: `bytes=${receivedBytes}-`}, 206] : [{}, 200];

        controller = new AbortController();

        const response = await runWithIdleTimeout(fetch(path, {headers, signal: controller.signal}));

        if (response.status !== expectedStatus) {
            controller.abort();
            throw Object.assign(new Error(`GET ${path} responded with status ${response.status}, expected ${expectedStatus}`), {
                status: response.status,
            });
        }

        reader = response.body.getReader();

        return response;
    }

    async function readChunk(retryCount = 0) {
        try {
            if (retryCount > 0 && !signal.aborted) {
                await sendRequest();
            }

            return await runWithIdleTimeout(reader.read());
        } catch (error) {
            if (signal.aborted || error.status < 500 || retryCount === MAX_RETRY_COUNT) {
                throw error;
            }

            await new Promise((resolve) => setTimeout(resolve, computeBackoffMs(retryCount)));

            return readChunk(retryCount + 1);
        }
    }

    signal.addEventListener('abort', () => controller.abort());

    const {headers} = await sendRequest();
    const body = new ReadableStream({
        async pull(streamController) {
            const {done, value} = await readChunk();

            if (done) {
                streamController.close();
            } else {
                receivedBytes += value.length;
                streamController.enqueue(value);
            }
        },
    });

    return new Response(body, {headers});
}
