import {MS_PER_DAY} from '@vitrina/contract';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {LATEST_PLAYER_VERSION} from '../players/latestVersion.js';

const ALERT_RETENTION_MS = 90 * MS_PER_DAY;

/** Runs an INSERT, UPDATE or DELETE on `alerts` and announces the affected records. `transaction` must be an account transaction. */
export async function writeAlerts(transaction, accountId, statement, values) {
    const rows = await transaction.queryRows(`${statement} RETURNING alerts.id`, values);

    await publishRecordChanges(transaction, {accountId, collection: 'alerts', ids: rows.map(({id}) => id)});
}

/**
 * Runs `statement` in an account transaction for each `account_id` in `rows`.
 *
 * @param {(accountId: string, accountRows: object[]) => Array} getValues
 */
export async function writeAlertsPerAccount(database, rows, statement, getValues) {
    const rowsByAccountId = new Map(rows.map((row) => [row.account_id, []]));

    rows.forEach((row) => rowsByAccountId.get(row.account_id).push(row));

    for (const [accountId, accountRows] of rowsByAccountId) {
        await database.runAccountTransaction(accountId, (transaction) =>
            writeAlerts(transaction, accountId, statement, getValues(accountId, accountRows)),
        );
    }
}

export function renameScreenAlerts(transaction, {accountId, screenIds, name}) {
    return writeAlerts(
        transaction,
        accountId,
        'UPDATE alerts SET screen_name = $3, revision = revision + 1 WHERE account_id = $1 AND screen_id = ANY($2) AND screen_name <> $3',
        [accountId, screenIds, name],
    );
}

/** Call it before the screen is deleted. Its alerts end, and keep its name. */
export function detachScreenAlerts(transaction, {accountId, screenId}) {
    return writeAlerts(transaction, accountId, 'UPDATE alerts SET screen_id = NULL, revision = revision + 1 WHERE screen_id = $1', [
        screenId,
    ]);
}

/** An open alert stays, since it would be raised again, unless a newer player version has superseded it. */
export async function deleteExpiredAlerts(database, now) {
    const condition = 'coalesce(resolved_at, created_at) < $1 AND (NOT is_open OR available_version <> $2)';
    const values = [new Date(now - ALERT_RETENTION_MS), LATEST_PLAYER_VERSION];

    await writeAlertsPerAccount(
        database,
        await database.queryRows(`SELECT DISTINCT account_id FROM alerts WHERE ${condition}`, values),
        `DELETE FROM alerts WHERE ${condition} AND account_id = $3`,
        (accountId) => [...values, accountId],
    );
}
