import {HEARTBEAT_INTERVAL_MS, OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {
    raiseOfflineAlerts,
    raisePlaybackAlerts,
    raiseUpdateAlerts,
    resolveOfflineAlerts,
    resolvePlaybackAlerts,
    resolveUpdateAlerts,
} from './screenAlerts.js';

const MAX_CHECK_GAP_MS = 2 * HEARTBEAT_INTERVAL_MS;

/**
 * Returns the periodic task that raises and resolves screen alerts, and then emits the local event `alertsChecked`.
 *
 * No heartbeat is stored while the server or its database is down. So after each downtime, players get one OFFLINE_THRESHOLD_MS to send
 * a heartbeat before this process raises an offline alert.
 */
export function createAlertMonitor(context) {
    const {bus, clock, localEvents} = context;
    let recoveredAt = clock.now();
    let lastSuccessMs = Date.now();

    bus.subscribe('reconnected', () => (recoveredAt = clock.now()));

    function isRecovering(now) {
        // A suspended machine or a stalled database loses no connection; it shows only as a gap in system time between two checks.
        if (Date.now() - lastSuccessMs > MAX_CHECK_GAP_MS) {
            recoveredAt = clock.now();
        }

        lastSuccessMs = Date.now();

        // Also false when the clock has since been set back, which must not suspend alerts.
        return recoveredAt <= clock.now() && now - recoveredAt <= OFFLINE_THRESHOLD_MS;
    }

    async function checkAlerts() {
        const now = clock.now();

        await resolveOfflineAlerts(context);
        await resolvePlaybackAlerts(context, now);
        await resolveUpdateAlerts(context, now);
        await raisePlaybackAlerts(context, now);
        await raiseUpdateAlerts(context, now);

        const includesOutages = !isRecovering(now);

        if (includesOutages) {
            await raiseOfflineAlerts(context, now);
        }

        await localEvents.emitEvent('alertsChecked', {now, includesOutages});
    }

    return () =>
        checkAlerts().catch((error) => {
            // The next check can succeed before the listening connection is back.
            if (error.code === 'service_unavailable') {
                lastSuccessMs = -Infinity;
            }

            throw error;
        });
}
