export function hasOutages({outageCount, failureCount}) {
    return outageCount + failureCount > 0;
}

/** Sums an uptime report's `items`. They share the server's downtime, so `serverDownSec` is their maximum. */
export function sumUptime(items) {
    return items.reduce(
        (totals, {openSec, offlineSec, serverDownSec}) => ({
            openSec: totals.openSec + openSec,
            offlineSec: totals.offlineSec + offlineSec,
            serverDownSec: Math.max(totals.serverDownSec, serverDownSec),
        }),
        {openSec: 0, offlineSec: 0, serverDownSec: 0},
    );
}
