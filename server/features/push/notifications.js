import {MS_PER_DAY} from '@vitrina/contract';
import {formatNotificationText} from '../alerts/messages.js';
import {formatOpenAlertsJoinSql} from './recipients.js';

/** How long a notification waits for a phone that is unreachable. */
export const NOTIFICATION_TTL_MS = 3 * MS_PER_DAY;
// Android shows a limited number of notifications per app and drops the rest.
const MAX_PENDING_COUNT = 20;

/**
 * Selects the newest notifications that still have an open alert. Alerts created up to
 * `announcedUntil` are left out. `values` are numbered from $2.
 */
function selectNotifications(executor, condition, values, announcedUntil = '-infinity') {
    return executor.queryRows(
        `SELECT notifications.id, type, coalesce(push_devices.locale, users.locale) AS locale, token, open_alerts.alerts
         FROM notifications JOIN push_devices ON push_devices.id = device_id JOIN sessions ON sessions.id = session_id
         JOIN users ON users.id = user_id
         ${formatOpenAlertsJoinSql('alert_ids', '$1')}
         WHERE ${condition} ORDER BY sequence_number DESC LIMIT ${MAX_PENDING_COUNT}`,
        [announcedUntil, ...values],
    );
}

function convertRow({id, type, locale, alerts}) {
    const onlyAlert = alerts.length === 1 ? alerts[0] : {id: null, screenId: null};

    return {id, type, ...formatNotificationText(alerts, locale), alertId: onlyAlert.id, screenId: onlyAlert.screenId};
}

/** Resolves to the device's notifications after `afterId`, oldest first. An unknown `afterId` selects all of them. */
export async function listPendingNotifications(executor, {deviceId, afterId, announcedUntil}) {
    const rows = await selectNotifications(
        executor,
        'device_id = $2 AND sequence_number > coalesce((SELECT sequence_number FROM notifications WHERE id = $3 AND device_id = $2), 0)',
        [deviceId, afterId],
        announcedUntil && new Date(announcedUntil),
    );

    return rows.map(convertRow).reverse();
}

/** Resolves to `{notification, token}`, or undefined when there is no longer anything to deliver. */
export async function findDelivery(executor, notificationId) {
    const [row] = await selectNotifications(executor, 'notifications.id = $2', [notificationId]);

    return row && {notification: convertRow(row), token: row.token};
}

export async function deleteNotification(executor, notificationId) {
    await executor.query('DELETE FROM notifications WHERE id = $1', [notificationId]);
}

export async function deleteExpiredNotifications(executor, now) {
    await executor.query('DELETE FROM notifications WHERE created_at < $1', [new Date(now - NOTIFICATION_TTL_MS)]);
}
