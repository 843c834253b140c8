import {computeBackoffMs} from '@vitrina/contract';

/** Tracks, for each key that failed, when it may be tried again. `backoffOptions` are those of computeBackoffMs. */
export function createRetryTracker(backoffOptions) {
    const failures = new Map();

    return {
        isAllowed: (key) => !failures.has(key) || failures.get(key).retryAtMs <= performance.now(),

        recordFailure(key) {
            const retryCount = failures.get(key)?.retryCount ?? 0;

            failures.set(key, {retryCount: retryCount + 1, retryAtMs: performance.now() + computeBackoffMs(retryCount, backoffOptions)});
        },

        clearFailures: () => failures.clear(),
    };
}
