import {publishIds} from '../database/changeBus.js';
import {createNotFoundError} from '../http/apiError.js';
import {getOfflineCutoff} from './screenRecords.js';

/** Resolves to those of `screenIds` whose latest restart was not `commandId`, and records it for them. */
async function claimRestart(transaction, screenIds, commandId) {
    const rows = await transaction.queryRows(
        'UPDATE screens SET restart_id = $2 WHERE id = ANY($1) AND restart_id IS DISTINCT FROM $2 RETURNING id',
        [screenIds, commandId],
    );

    return rows.map(({id}) => id);
}

/**
 * Sends the command `name` to those of `screenIds` that are online or, except for a restart, just paired. It is not stored, so a player that
 * reconnects cannot run it again. A restart with the `commandId` of the previous one is not sent.
 *
 * @returns {Promise<{sentIds: string[], offlineIds: string[]}>}
 */
export async function sendCommand({clock, database}, {accountId, screenIds, name, commandId}) {
    const rows = await database.queryRows(
        `SELECT screen_id AS id, last_seen_at >= $2 AND NOT (is_pending AND $4) AS "isReachable"
         FROM players WHERE account_id = $1 AND screen_id = ANY($3)`,
        [accountId, getOfflineCutoff(clock.now()), screenIds, name === 'restart'],
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const missingId = screenIds.find((id) => !rowsById.has(id));
    const isReachable = (id) => rowsById.get(id).isReachable;

    if (missingId) {
        throw createNotFoundError('screenId', missingId);
    }

    const sentIds = screenIds.filter(isReachable);

    const publishCommand = (executor, ids) => publishIds(executor, 'playersCommanded', {name, ids});

    if (name === 'restart') {
        await database.runAccountTransaction(accountId, async (transaction) =>
            publishCommand(transaction, await claimRestart(transaction, sentIds, commandId)),
        );
    } else {
        await database.runSingleWrite((executor) => publishCommand(executor, sentIds));
    }

    return {sentIds, offlineIds: screenIds.filter((id) => !isReachable(id))};
}
