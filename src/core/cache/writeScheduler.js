import {clampValue} from '@vitrina/contract';

const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
// About one page of a collection each second.
const CHARACTERS_PER_MS = 128;

/**
 * Delays and merges the writes of each source. After a large write, that source waits longer, so that a steady stream of changes does not
 * rewrite most of a large collection every few seconds.
 *
 * @param {(source: Function) => Promise<?number>} writeSource Resolves to the number of characters written, and never rejects.
 */
export function createWriteScheduler(writeSource) {
    const timerBySource = new Map();
    const nextWriteMsBySource = new WeakMap();

    async function runWrite(source) {
        clearTimeout(timerBySource.get(source));
        timerBySource.delete(source);

        const characterCount = (await writeSource(source)) ?? 0;

        nextWriteMsBySource.set(source, Date.now() + characterCount / CHARACTERS_PER_MS);
    }

    return {
        scheduleWrite(source) {
            if (!timerBySource.has(source)) {
                const delayMs = clampValue((nextWriteMsBySource.get(source) ?? 0) - Date.now(), MIN_DELAY_MS, MAX_DELAY_MS);

                timerBySource.set(source, setTimeout(runWrite, delayMs, source));
            }
        },
        /** Starts every scheduled write now. */
        flushWrites: () => [...timerBySource.keys()].forEach(runWrite),
    };
}
