const STORE_KEY = 'clock';
// A TV clock counts as corrected when its error is below this fraction of the measured offset.
const CORRECTED_ERROR_RATIO = 0.01;
// The worst drift of a TV's oscillator, by which the error of a measurement grows with its age.
const MAX_DRIFT_RATIO = 0.0001;
// The error assumed for a server time that came without a measured round trip.
const UNMEASURED_ERROR_MS = 2_000;
// Both clocks count whole milliseconds.
const ROUNDING_ERROR_MS = 2;

/** Returns a clock that follows the server's time, also offline and after a reload. */
export async function loadClock(store) {
    let lastSync = (await store.getValue(STORE_KEY)) ?? {serverTimeMs: 0, offsetMs: 0};
    let syncedAtMs = performance.now();

    function getTime() {
        // Excludes standby and downtime, so it is a lower bound. It holds for a TV whose own clock resets when it loses power.
        const monotonicTimeMs = Math.floor(lastSync.serverTimeMs + performance.now() - syncedAtMs);
        const isCorrected = Math.abs(Date.now() - monotonicTimeMs) < Math.abs(lastSync.offsetMs) * CORRECTED_ERROR_RATIO;

        return Math.max(Date.now() + (isCorrected ? 0 : lastSync.offsetMs), monotonicTimeMs);
    }

    /** True when a measurement is at least as exact as the clock, or proves it wrong. A reply that was delayed in a queue is neither. */
    function isBetterMeasurement(serverTimeMs, errorMs) {
        const timeMs = getTime();
        const clockErrorMs = (lastSync.errorMs ?? Infinity) + (timeMs - lastSync.serverTimeMs) * MAX_DRIFT_RATIO;

        return errorMs <= clockErrorMs || Math.abs(serverTimeMs - timeMs) > errorMs + clockErrorMs + ROUNDING_ERROR_MS;
    }

    return {
        getTime,

        /** `roundTripMs` is the time since the request to which `serverTime` is the reply, if there was one. */
        setServerTime(serverTime, roundTripMs) {
            const serverTimeMs = Date.parse(serverTime) + Math.round((roundTripMs ?? 0) / 2);
            const errorMs = roundTripMs === undefined ? UNMEASURED_ERROR_MS : roundTripMs / 2;

            if (!isBetterMeasurement(serverTimeMs, errorMs)) {
                return;
            }

            lastSync = {serverTimeMs, offsetMs: serverTimeMs - Date.now(), errorMs};
            syncedAtMs = performance.now();
            store.setEntries([[STORE_KEY, lastSync]]);
        },
    };
}
