import {setImmediate as waitForImmediate} from 'node:timers/promises';

/**
 * Returns a function that requests a run of `execute` and resolves when that run has ended. Runs never overlap, and all requests made before
 * a run starts share it, so work is done at once when idle and in batches under load. `execute` must not reject.
 */
export function createSerialTask(execute) {
    let lastRun = Promise.resolve();
    let isQueued = false;

    return () => {
        if (!isQueued) {
            isQueued = true;
            lastRun = lastRun.then(async () => {
                await waitForImmediate();
                isQueued = false;
                await execute();
            });
        }

        return lastRun;
    };
}
