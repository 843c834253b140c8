import {computeBackoffMs} from '@vitrina/contract';

/** An exponential backoff per id. Calls `onDelayEnd` whenever one ends. */
export function createRetryDelays(onDelayEnd) {
    const delayById = new Map();
    const getRetryCount = (id) => delayById.get(id)?.retryCount ?? 0;

    function resetDelay(id) {
        clearTimeout(delayById.get(id)?.timer);
        delayById.delete(id);
    }

    return {
        getRetryCount,
        isDelayed: (id) => Boolean(delayById.get(id)?.timer),
        startDelay(id) {
            const retryCount = getRetryCount(id) + 1;

            function endDelay() {
                delayById.set(id, {retryCount});
                onDelayEnd();
            }

            resetDelay(id);
            delayById.set(id, {retryCount, timer: setTimeout(endDelay, computeBackoffMs(retryCount - 1))});
        },
        resetDelay,
        resetAllDelays: () => [...delayById.keys()].forEach(resetDelay),
    };
}
