import {setTimeout as delay} from 'node:timers/promises';

/** Polls `readValue` and resolves to its first truthy result. */
export async function waitUntil(readValue, {timeoutMs = 60_000, intervalMs = 25} = {}) {
    const deadlineMs = performance.now() + timeoutMs;

    do {
        const value = await readValue();

        if (value) {
            return value;
        }

        await delay(intervalMs);
    } while (performance.now() < deadlineMs);

    throw new Error(`Condition was not met within ${timeoutMs} ms: ${readValue}`);
}
