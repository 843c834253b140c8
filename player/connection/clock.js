const STORE_KEY = 'clock';

/** Returns a clock that follows the server's time, also offline and after a reload. */
export async function loadClock(store) {
    let lastSync = (await store.get(STORE_KEY)) ?? {serverTimeMs: 0, offsetMs: 0};
    let syncedAtMs = performance.now();

    return {
        // The monotonic term is a lower bound for a TV whose own clock resets when it loses power.
        getTime: () => Math.max(Date.now() + lastSync.offsetMs, Math.floor(lastSync.serverTimeMs + performance.now() - syncedAtMs)),

        setServerTime(serverTime) {
            const serverTimeMs = Date.parse(serverTime);

            lastSync = {serverTimeMs, offsetMs: serverTimeMs - Date.now()};
            syncedAtMs = performance.now();
            store.setEntries([[STORE_KEY, lastSync]]);
        },
    };
}
