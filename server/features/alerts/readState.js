import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {readAlerts} from './alertRecords.js';

/** Resolves to the updated Alert record. */
export async function setAlertRead({transaction, actor, recordChange}, {id, isRead}) {
    const rows = await queryInScope(transaction, actor, {
        text: (formatScopeSql) =>
            `INSERT INTO alert_read_flags (user_id, alert_id, is_read) SELECT $2, id, $4 FROM alerts WHERE ${formatScopeSql('alerts')} AND id = $3
             ON CONFLICT (user_id, alert_id) DO UPDATE SET is_read = excluded.is_read, revision = excluded.revision RETURNING alert_id`,
        values: [actor.userId, id, isRead],
    });

    if (rows.length === 0) {
        throw createNotFoundError('id', id);
    }

    recordChange({resource: 'alerts', ids: [id]});

    return (await readAlerts(transaction, actor, [id]))[0];
}

/** Writes one row, however many alerts are unread. */
export async function markAllAlertsRead({transaction, actor: {accountId, userId}, recordChange}) {
    await transaction.query(
        `WITH deleted_flags AS (DELETE FROM alert_read_flags WHERE user_id = $2)
         INSERT INTO alert_read_watermarks (user_id, sequence_number)
         SELECT id, (SELECT coalesce(max(sequence_number), 0) FROM alerts WHERE account_id = $1) FROM users WHERE id = $2
         ON CONFLICT (user_id) DO UPDATE SET sequence_number = excluded.sequence_number, revision = excluded.revision`,
        [accountId, userId],
    );
    recordChange({resource: 'alerts', userId});
}

export async function countUnreadAlerts(executor, user) {
    const text = (formatScopeSql) =>
        `SELECT count(*) + (SELECT count(*) FROM alert_read_flags JOIN alerts ON alerts.id = alert_id
                            WHERE user_id = $2 AND NOT is_read AND ${formatScopeSql('alerts')}) AS count
         FROM alerts
         WHERE ${formatScopeSql('alerts')}
             AND sequence_number > coalesce((SELECT sequence_number FROM alert_read_watermarks WHERE user_id = $2), 0)
             AND NOT EXISTS (SELECT FROM alert_read_flags WHERE user_id = $2 AND alert_id = alerts.id)`;
    const [{count}] = await queryInScope(executor, user, {text, values: [user.userId]});

    return count;
}
