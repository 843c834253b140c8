import {publishIds} from '../database/changeBus.js';
import {createNotFoundError} from '../http/apiError.js';
import {getOfflineCutoff, SCREEN_STATUS} from './screenRecords.js';

/**
 * Sends the command `name` to those of `screenIds` that are online or, except for a restart, pending. It is not stored, so a player that
 * reconnects cannot run it again.
 *
 * @returns {Promise<{sentIds: string[], offlineIds: string[]}>}
 */
export async function sendCommand({clock, database}, {accountId, screenIds, name}) {
    const rows = await database.queryRows(
        `SELECT screen_id AS id, ${SCREEN_STATUS} AS status FROM players WHERE account_id = $1 AND screen_id = ANY($3)`,
        [accountId, getOfflineCutoff(clock.now()), screenIds],
    );
    const statusesById = new Map(rows.map(({id, status}) => [id, status]));
    const missingId = screenIds.find((id) => !statusesById.has(id));
    const isReachable = (id) => (name === 'restart' ? statusesById.get(id) === 'online' : statusesById.get(id) !== 'offline');
    const sentIds = screenIds.filter(isReachable);

    if (missingId) {
        throw createNotFoundError('screenId', missingId);
    }

    await publishIds(database, 'playersCommanded', {name, ids: sentIds});

    return {sentIds, offlineIds: screenIds.filter((id) => !isReachable(id))};
}
