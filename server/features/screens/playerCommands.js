import {setTimeout as sleep} from 'node:timers/promises';
import {canReceiveCommand, MS_PER_HOUR} from '@vitrina/contract';
import {runCommand} from '../../platform/commands/runCommand.js';
import {publishIds} from '../../platform/database/changeBus.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {getOfflineCutoff, SCREEN_STATUS} from './screenRecords.js';

/** How long a player may take to respond to a ping or to confirm a command. */
export const RESPONSE_TIMEOUT_MS = 4_000;
// For a player that has received a restart. Shorter than the app's request timeout of 15 s.
const RECONNECTION_TIMEOUT_MS = 12_000;
const POLL_INTERVAL_MS = 50;
// For this long, a retry of a restart gets the result of the first request.
const COMMAND_RETENTION_MS = MS_PER_HOUR;

async function publishPlayerCommand({id: commandId, targetIds: ids, transaction, now}, {name, parameters, needsConfirmation}) {
    if (needsConfirmation) {
        await transaction.query(
            `INSERT INTO awaited_commands (screen_id, command_id, name, sent_at) SELECT id, $2, $3, $4 FROM screens WHERE id = ANY($1)
             ON CONFLICT (screen_id, command_id) DO UPDATE SET sent_at = $4, is_received = DEFAULT, is_executed = DEFAULT`,
            [ids, commandId, name, now],
        );
    }

    await publishIds(transaction, 'playersCommanded', {name, parameters, ids, commandId: needsConfirmation ? commandId : undefined});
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
 * Sends a command to the players of those of `screenIds` that can receive it. It is not queued, so a player that reconnects cannot run it
 * again. A restart with the Idempotency-Key of the screen's previous one is not sent.
 *
 * @param {import('../../platform/commands/runCommand.js').CommandOptions} options
 * @param {{screenIds: string[], name: string, parameters?: object, needsConfirmation: boolean}} playerCommand
 *     `name` is one of PLAYER_COMMAND_NAMES, and `parameters` are further fields of its message.
 * @returns {Promise<{succeededIds: string[], unconfirmedIds: string[], offlineIds: string[]}>} Without `needsConfirmation`, sending counts
 *     as success.
 */
export async function sendPlayerCommand(context, options, playerCommand) {
    const {clock, database} = context;
    const {screenIds, name, needsConfirmation} = playerCommand;
    const rows = await queryInScope(database, options.actor, {
        text: (formatScopeSql) =>
            `SELECT screen_id AS id, ${SCREEN_STATUS} AS status FROM players WHERE ${formatScopeSql('players')} AND screen_id = ANY($3)`,
        values: [getOfflineCutoff(clock.now()), screenIds],
    });
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const missingId = screenIds.find((id) => !rowsById.has(id));
    const isReachable = (id) => canReceiveCommand(rowsById.get(id), name);

    if (missingId) {
        throw createNotFoundError('screenId', missingId);
    }

    const sentIds = screenIds.filter(isReachable);
    const idempotencyOptions = name === 'restart' ? {keepsLatestKeyOnly: true} : {isIdempotent: false};

    await runCommand(context, {...options, ...idempotencyOptions, targetIds: sentIds}, (command) =>
        publishPlayerCommand(command, playerCommand),
    );

    const succeededIds = new Set(needsConfirmation ? await waitForConfirmations(database, options.id) : sentIds);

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
