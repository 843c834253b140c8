import {publishIds} from '../database/changeBus.js';
import {createNotFoundError} from '../http/apiError.js';
import {getOfflineCutoff} from './screenRecords.js';

/**
 * Sends the command `name` to those of `screenIds` that are online or, except for a restart, just paired. It is not stored, so a player that
 * reconnects cannot run it again.
 *
 * @returns {Promise<{sentIds: string[], offlineIds: string[]}>}
 */
export async function sendCommand({clock, database}, {accountId, screenIds, name}) {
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

    await publishIds(database, 'playersCommanded', {name, ids: sentIds});

    return {sentIds, offlineIds: screenIds.filter((id) => !isReachable(id))};
}
