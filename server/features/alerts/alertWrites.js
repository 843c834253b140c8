import {groupByKey, MS_PER_DAY} from '@vitrina/contract';
import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {LATEST_PLAYER_VERSION} from '../screens/latestPlayerVersion.js';

export const ALERT_RETENTION_MS = 90 * MS_PER_DAY;

/** Runs an INSERT, UPDATE or DELETE on `alerts`, and records the Change. */
export async function writeAlerts(command, statement, values) {
    const rows = await command.transaction.queryRows(`${statement} RETURNING alerts.id`, values);

    command.recordChange({resource: 'alerts', ids: rows.map(({id}) => id)});
}

/**
 * Runs `statement` in a command for each `account_id` in `rows`.
 *
 * @param {(accountId: string, accountRows: object[]) => Array} getValues
 */
export async function writeAlertsPerAccount(context, rows, statement, getValues) {
    for (const [accountId, accountRows] of groupByKey(rows, (row) => row.account_id)) {
        await runCommand(context, {actor: createSystemActor(accountId), action: 'alerts.update'}, (command) =>
            writeAlerts(command, statement, getValues(accountId, accountRows)),
        );
    }
}

/** Applies a Change of screens to their alerts. Those of a deleted screen end, and keep its name. */
export async function updateScreenAlerts(command, {ids, before, after}) {
    if (after === null) {
        await writeAlerts(command, 'UPDATE alerts SET screen_id = NULL, revision = revision + 1 WHERE screen_id = ANY($1)', [ids]);
    } else if (before?.name) {
        await writeAlerts(command, 'UPDATE alerts SET screen_name = $2, revision = revision + 1 WHERE screen_id = ANY($1)', [
            ids,
            after.name,
        ]);
    }
}

/** An open alert stays, since it would be raised again, unless a newer player version has superseded it. */
export async function deleteExpiredAlerts(context) {
    const {clock, database} = context;
    const condition = 'coalesce(resolved_at, created_at) < $1 AND (NOT is_open OR available_version <> $2)';
    const values = [new Date(clock.now() - ALERT_RETENTION_MS), LATEST_PLAYER_VERSION];

    await writeAlertsPerAccount(
        context,
        await database.queryRows(`SELECT DISTINCT account_id FROM alerts WHERE ${condition}`, values),
        `DELETE FROM alerts WHERE ${condition} AND account_id = $3`,
        (accountId) => [...values, accountId],
    );
}
