import {OUTAGE_SPREAD_MS} from '@vitrina/contract';
import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {enqueueJob} from '../../platform/jobs/enqueueJob.js';
import {getOfflineCutoff} from '../screens/screenRecords.js';
import {formatRecipientSql} from './recipients.js';

const MAX_GROUPING_DELAY_MS = 2 * OUTAGE_SPREAD_MS;
// With the queue's exponential backoff, the last attempt is about half an hour after the first.
const MAX_APNS_ATTEMPTS = 8;

/** True while a screen whose last heartbeat is about as old as the alerted screens' has yet to pass the offline threshold. */
async function isOutageIncomplete(database, {accountId, firstCreatedAt, lastOfflineSince}, now) {
    if (now - firstCreatedAt >= MAX_GROUPING_DELAY_MS) {
        return false;
    }

    const inactivePlayer = await database.queryRow('SELECT FROM players WHERE account_id = $1 AND last_seen_at BETWEEN $2 AND $3 LIMIT 1', [
        accountId,
        getOfflineCutoff(now),
        new Date(lastOfflineSince.getTime() + OUTAGE_SPREAD_MS),
    ]);

    return Boolean(inactivePlayer);
}

async function notifyDevices({transaction, recordChange}, {accountId, type}, {now, isApnsEnabled}) {
    const claimedAlerts = await transaction.queryRows(
        'UPDATE alerts SET is_notified = true WHERE account_id = $1 AND type = $2 AND is_open AND NOT is_notified RETURNING id',
        [accountId, type],
    );
    const alertIds = claimedAlerts.map(({id}) => id);
    const iosNotifications = await transaction.queryRows(
        `WITH devices AS (
             SELECT push_devices.id, platform FROM push_devices JOIN sessions ON sessions.id = session_id JOIN users ON users.id = user_id
             WHERE ${formatRecipientSql('$1', '$2')} AND (platform = 'android' OR $4)
             FOR KEY SHARE OF push_devices
         ), created AS (
             INSERT INTO notifications (device_id, type, created_at, alert_ids)
             SELECT id, $2, $3, $5 FROM devices WHERE cardinality($5::uuid[]) > 0
             RETURNING id, device_id
         )
         SELECT created.id FROM created JOIN devices ON devices.id = device_id WHERE platform = 'ios'`,
        [accountId, type, now, isApnsEnabled, alertIds],
    );

    recordChange({resource: 'notifiedAlerts', ids: alertIds, after: {type}});

    for (const {id} of iosNotifications) {
        await enqueueJob(transaction, 'sendApnsNotification', {notificationId: id}, {accountId, maxAttempts: MAX_APNS_ATTEMPTS});
    }
}

/**
 * Turns each account's new alerts of one type into one notification for each device whose user has that type switched on.
 * `includesOutages` states that every offline alert due at `now` has been raised; without it, offline alerts wait.
 */
export async function createNotifications(context, {now, includesOutages}) {
    const {config, database} = context;
    const groups = await database.queryRows(
        `SELECT account_id AS "accountId", type, min(created_at) AS "firstCreatedAt", max(offline_since) AS "lastOfflineSince"
         FROM alerts WHERE is_open AND NOT is_notified GROUP BY 1, 2 ORDER BY 3`,
    );

    for (const group of groups) {
        if (group.type !== 'screen_offline' || (includesOutages && !(await isOutageIncomplete(database, group, now)))) {
            await runCommand(context, {actor: createSystemActor(group.accountId), action: 'notifications.create'}, (command) =>
                notifyDevices(command, group, {now, isApnsEnabled: Boolean(config.apns)}),
            );
        }
    }
}
