/** Returns a function that runs `task`. Calls made during a run cause one more run after it. A failed run is logged. */
export function createSerialTask(task) {
    let isRunning = false;
    let isRequested = false;

    return async function requestRun() {
        isRequested = true;

        while (isRequested && !isRunning) {
            isRequested = false;
            isRunning = true;
            await task().catch(console.warn);
            isRunning = false;
        }
    };
}
