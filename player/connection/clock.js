const STORE_KEY = 'clock';
// A TV clock counts as corrected when its error is below this fraction of the measured offset.
const CORRECTED_ERROR_RATIO = 0.01;

/** Returns a clock that follows the server's time, also offline and after a reload. */
export async function loadClock(store) {
    let lastSync = (await store.getValue(STORE_KEY)) ?? {serverTimeMs: 0, offsetMs: 0};
    let syncedAtMs = performance.now();

    return {
        getTime() {
            // Excludes standby and downtime, so it is a lower bound. It holds for a TV whose own clock resets when it loses power.
            const monotonicTimeMs = Math.floor(lastSync.serverTimeMs + performance.now() - syncedAtMs);
            const isCorrected = Math.abs(Date.now() - monotonicTimeMs) < Math.abs(lastSync.offsetMs) * CORRECTED_ERROR_RATIO;

            return Math.max(Date.now() + (isCorrected ? 0 : lastSync.offsetMs), monotonicTimeMs);
        },

        setServerTime(serverTime) {
            const serverTimeMs = Date.parse(serverTime);

            lastSync = {serverTimeMs, offsetMs: serverTimeMs - Date.now()};
            syncedAtMs = performance.now();
            store.setEntries([[STORE_KEY, lastSync]]);
        },
    };
}
