/** Measures the time since `restart`, without the time during which it was paused. */
export function createStopwatch() {
    let isPaused = false;
    let elapsedMs = 0;
    let measuredAtMs = performance.now();

    function getElapsedMs() {
        const nowMs = performance.now();

        elapsedMs += isPaused ? 0 : nowMs - measuredAtMs;
        measuredAtMs = nowMs;

        return elapsedMs;
    }

    return {
        getElapsedMs,
        isPaused: () => isPaused,

        restart() {
            elapsedMs = 0;
            measuredAtMs = performance.now();
        },

        setPaused(nextIsPaused) {
            getElapsedMs();
            isPaused = nextIsPaused;
        },
    };
}
