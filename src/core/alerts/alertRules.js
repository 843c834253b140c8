import {OUTAGE_SPREAD_MS} from '@vitrina/contract';

export function isScreenUnpaired({screenId, screenName}) {
    return screenId === null && screenName !== null;
}

export function isAlertOpen(alert) {
    return !alert.resolvedAt && !isScreenUnpaired(alert);
}

/** Returns the time from the player's last heartbeat until its return, for a resolved `screen_offline` alert. */
export function computeOutageDurationSec({offlineSince, createdAt, resolvedAt}) {
    return (Date.parse(resolvedAt) - Date.parse(offlineSince ?? createdAt)) / 1000;
}

/** True while one of `screens` disconnected together with those of `outageAlerts` and its own alert can still follow. */
export function isOutageIncomplete(outageAlerts, screens) {
    const alertedIds = new Set(outageAlerts.map(({screenId}) => screenId));
    const startMs = Math.min(...outageAlerts.map(({offlineSince}) => Date.parse(offlineSince)));
    const isWithinOutage = (instantMs) => instantMs >= startMs && instantMs <= startMs + OUTAGE_SPREAD_MS;

    return screens.some(({id, isConnected, lastSeenAt}) => !isConnected && !alertedIds.has(id) && isWithinOutage(Date.parse(lastSeenAt)));
}
