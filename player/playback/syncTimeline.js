// A clock that is set back by less than this stands still instead, so that no item boundary is crossed twice.
const MAX_IGNORED_STEP_MS = 1_000;

/**
 * @typedef {object} SyncPosition
 * @property {number} index The item that is due or, if that is not playable, the nearest playable one before it. -1 when there is none.
 * @property {number} [startTimeMs] The Unix time at which the item at `index` became due.
 * @property {number} remainingMs Until the next item is due.
 */

/** Locates `getTime()`, the server's Unix time, in a loop that has repeated since time 0. */
export function createSyncTimeline(getTime) {
    let timeMs = 0;

    /** @returns {SyncPosition} */
    return function findSyncPosition(items, isPlayable) {
        const clockTimeMs = getTime();
        let totalSec = 0;
        // Rounding the sums, not the durations, keeps the pages of a document from changing the loop's length.
        const offsetsMs = [0, ...items.map(({durationSec}) => Math.round((totalSec += durationSec) * 1_000))];
        const loopDurationMs = offsetsMs[items.length];

        timeMs = timeMs - clockTimeMs < MAX_IGNORED_STEP_MS ? Math.max(timeMs, clockTimeMs) : clockTimeMs;

        const loopStartTimeMs = timeMs - (timeMs % loopDurationMs);
        const dueIndex = offsetsMs.findIndex((offsetMs) => loopStartTimeMs + offsetMs > timeMs) - 1;

        for (let step = 0; step < items.length; step++) {
            const index = (dueIndex - step + items.length) % items.length;

            if (isPlayable(items[index])) {
                return {
                    index,
                    startTimeMs: loopStartTimeMs + offsetsMs[index] - (index > dueIndex ? loopDurationMs : 0),
                    remainingMs: loopStartTimeMs + offsetsMs[dueIndex + 1] - clockTimeMs,
                };
            }
        }

        return {index: -1, remainingMs: Infinity};
    };
}
