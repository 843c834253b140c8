/** Returns an exponential retry delay, of which the upper half is jitter. `retryCount` starts at 0. */
export function computeBackoffMs(retryCount, {baseMs = 1_000, maxMs = 30_000} = {}) {
    return (Math.min(maxMs, baseMs * 2 ** retryCount) * (1 + Math.random())) / 2;
}
