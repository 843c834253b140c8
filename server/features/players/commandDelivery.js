import {createSerialTask} from './serialTask.js';

const RETRY_INTERVAL_MS = 500;

// A receipt without a commandId is a new connection, which applies to every restart of its screen.
const STORE_RECEIPTS = `
    UPDATE awaited_commands SET is_received = is_received OR matches."isReceived", is_executed = is_executed OR matches."isExecuted"
    FROM (
        SELECT screen_id, command_id, bool_or("isReceived") AS "isReceived", bool_or("isExecuted") AS "isExecuted"
        FROM (
            SELECT screen_id, command_id, "isReceived", "isExecuted"
            FROM json_to_recordset($1) AS receipts("tokenHash" text, "commandId" uuid, "isReceived" boolean, "isExecuted" boolean)
            JOIN players ON token_hash = decode("tokenHash", 'hex') JOIN awaited_commands AS stored USING (screen_id)
            WHERE coalesce(command_id = "commandId", stored.name = 'restart') AND NOT (is_received AND is_executed)
            ORDER BY screen_id, command_id FOR NO KEY UPDATE OF stored
        ) AS locked
        GROUP BY screen_id, command_id
    ) AS matches
    WHERE (awaited_commands.screen_id, awaited_commands.command_id) = (matches.screen_id, matches.command_id)`;

/**
 * Sends commands to this process's players, and stores their receipts in `awaited_commands`, where any process can read it.
 *
 * A player whose hello has `confirmsCommands` sends `commandConfirmed`. For any other, the pong to a ping that follows the command proves its
 * receipt, and a restart also needs a new connection.
 */
export function createCommandDelivery({bus, database, logger, scheduler}, {registry}) {
    let unstoredReceipts = [];

    const flushReceipts = createSerialTask(async () => {
        const receipts = unstoredReceipts;

        if (receipts.length === 0) {
            return;
        }

        unstoredReceipts = [];

        try {
            await database.query(STORE_RECEIPTS, [JSON.stringify(receipts)]);
        } catch (error) {
            logger.warn({err: error}, 'Could not store command confirmations');
            unstoredReceipts = unstoredReceipts.concat(receipts);
        }
    });

    function queueReceipt({tokenHash}, {commandId, isReceived, isExecuted}) {
        unstoredReceipts.push({tokenHash, commandId, isReceived, isExecuted});
        flushReceipts();
    }

    async function deliverCommand(connection, {name, parameters, commandId}) {
        connection.sendMessage({type: 'command', name, commandId, ...parameters});

        if (!commandId) {
            return;
        }

        const probeResult = await connection.probeSocket();

        // A player that restarts can close its socket before it has sent the pong.
        if (!connection.confirmsCommands && probeResult !== 'timeout') {
            queueReceipt(connection, {commandId, isReceived: true, isExecuted: probeResult === 'pong' && name !== 'restart'});
        }
    }

    bus.subscribe('playersCommanded', ({ids, ...command}) =>
        Promise.all(ids.flatMap(registry.findConnections).map((connection) => deliverCommand(connection, command))),
    );
    scheduler.addTask('retryCommandConfirmations', RETRY_INTERVAL_MS, flushReceipts);

    return {
        reportConfirmation: (connection, commandId) => queueReceipt(connection, {commandId, isReceived: true, isExecuted: true}),
        reportNewConnection: (connection) => queueReceipt(connection, {isReceived: false, isExecuted: true}),
    };
}
