// Who hears of which alert, by push and by mail alike. Both conditions are on a row of `users`.

import {formatGroupScopeSql} from '../../platform/database/scopedQuery.js';

const USER_SCOPE_SQL = {accountIdSql: 'users.account_id', groupIdsSql: 'users.group_ids'};

/** Whether the user is notified of a new alert of the type in the account. */
export function formatRecipientSql(accountIdSql, typeSql) {
    return `users.account_id = ${accountIdSql} AND ${typeSql} <> ALL(users.muted_alert_types)`;
}

/**
 * Joins `open_alerts.alerts`: those of `alertIdsSql` that are still open, are in the user's groups and were created after `createdAfterSql`.
 * It drops a row that has none, so that a late delivery never reports a screen that is back.
 */
export function formatOpenAlertsJoinSql(alertIdsSql, createdAfterSql = "'-infinity'") {
    return `JOIN LATERAL (
                SELECT json_agg(alert ORDER BY "screenName") AS alerts FROM (
                    SELECT id, type, screen_id AS "screenId", screen_name AS "screenName", storage_percent AS "storagePercent"
                    FROM unnest(${alertIdsSql}) AS alert_id, LATERAL (SELECT * FROM alerts WHERE id = alert_id LIMIT 1) AS alerts
                    WHERE is_open AND account_id = users.account_id AND alerts.created_at > ${createdAfterSql}
                        AND (users.group_ids IS NULL OR ${formatGroupScopeSql('alerts', USER_SCOPE_SQL)})
                ) AS alert
            ) AS open_alerts ON open_alerts.alerts IS NOT NULL`;
}
