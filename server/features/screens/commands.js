import {setTimeout as sleep} from 'node:timers/promises';
import {MS_PER_HOUR} from '@vitrina/contract';
import {publishIds} from '../../platform/database/changeBus.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {RESPONSE_TIMEOUT_MS} from '../players/playerConnection.js';
import {getOfflineCutoff} from './screenRecords.js';

// For a player that has received a restart. Shorter than the app's request timeout of 15 s.
const RECONNECTION_TIMEOUT_MS = 12_000;
const POLL_INTERVAL_MS = 50;
// For this long, a retry of a restart gets the result of the first request.
const COMMAND_RETENTION_MS = MS_PER_HOUR;

/**
 * @typedef {object} Command
 * @property {string} accountId
 * @property {string[]} screenIds
 * @property {'restart' | 'identify' | 'stop-identify' | 'screenshot'} name
 * @property {string} commandId
 * @property {boolean} needsConfirmation
 */

/** Resolves to those of `screenIds` whose latest restart was not `commandId`, and records it for them. */
async function claimRestart(transaction, screenIds, commandId) {
    const rows = await transaction.queryRows(
        'UPDATE screens SET restart_id = $2 WHERE id = ANY($1) AND restart_id IS DISTINCT FROM $2 RETURNING id',
        [screenIds, commandId],
    );

    return rows.map(({id}) => id);
}

async function publishCommand(transaction, {screenIds, name, commandId, needsConfirmation}, now) {
    const ids = name === 'restart' ? await claimRestart(transaction, screenIds, commandId) : screenIds;

    if (needsConfirmation) {
        await transaction.query(
            `INSERT INTO awaited_commands (screen_id, command_id, name, sent_at) SELECT id, $2, $3, $4 FROM screens WHERE id = ANY($1)
             ON CONFLICT (screen_id, command_id) DO UPDATE SET sent_at = $4, is_received = DEFAULT, is_executed = DEFAULT`,
            [ids, commandId, name, now],
        );
    }

    await publishIds(transaction, 'playersCommanded', {name, ids, commandId: needsConfirmation ? commandId : undefined});
}

/** Resolves to the ids of the screens that confirmed `commandId`, once no other can still do so in time. */
async function waitForConfirmations(database, commandId) {
    const startMs = performance.now();
    const hasAwaitedScreen = (elapsedMs) =>
        elapsedMs < RECONNECTION_TIMEOUT_MS &&
        database.queryRow(
            'SELECT FROM awaited_commands WHERE command_id = $1 AND CASE WHEN is_received THEN NOT is_executed ELSE $2 END LIMIT 1',
            [commandId, elapsedMs < RESPONSE_TIMEOUT_MS],
        );

    while (await hasAwaitedScreen(performance.now() - startMs)) {
        await sleep(POLL_INTERVAL_MS);
    }

    const rows = await database.queryRows('SELECT screen_id FROM awaited_commands WHERE command_id = $1 AND is_received AND is_executed', [
        commandId,
    ]);

    return rows.map((row) => row.screen_id);
}

/**
 * Sends `command` to those of its screens that are online or, except for a restart, just paired. It is not queued, so a player that
 * reconnects cannot run it again. A restart with the `commandId` of the previous one is not sent.
 *
 * @param {Command} command
 * @returns {Promise<{succeededIds: string[], unconfirmedIds: string[], offlineIds: string[]}>} Without `needsConfirmation`, sending counts
 *     as success.
 */
export async function sendCommand({clock, database}, command) {
    const {accountId, screenIds, name, commandId, needsConfirmation} = command;
    const now = clock.now();
    const rows = await database.queryRows(
        `SELECT screen_id AS id, last_seen_at >= $2 AND NOT (is_pending AND $4) AS "isReachable"
         FROM players WHERE account_id = $1 AND screen_id = ANY($3)`,
        [accountId, getOfflineCutoff(now), screenIds, name === 'restart'],
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const missingId = screenIds.find((id) => !rowsById.has(id));
    const isReachable = (id) => rowsById.get(id).isReachable;

    if (missingId) {
        throw createNotFoundError('screenId', missingId);
    }

    const sentIds = screenIds.filter(isReachable);

    await database.runAccountTransaction(accountId, (transaction) => publishCommand(transaction, {...command, screenIds: sentIds}, now));

    const succeededIds = new Set(needsConfirmation ? await waitForConfirmations(database, commandId) : sentIds);

    return {
        succeededIds: sentIds.filter((id) => succeededIds.has(id)),
        unconfirmedIds: sentIds.filter((id) => !succeededIds.has(id)),
        offlineIds: screenIds.filter((id) => !isReachable(id)),
    };
}

export function deleteExpiredCommands(executor, now) {
    return executor.query(
        `DELETE FROM awaited_commands
         WHERE (screen_id, command_id) IN (SELECT screen_id, command_id FROM awaited_commands WHERE sent_at < $1 FOR UPDATE SKIP LOCKED)`,
        [new Date(now - COMMAND_RETENTION_MS)],
    );
}
