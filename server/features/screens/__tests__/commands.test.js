import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {pairTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {insertScreen} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const otherServer = await startServerProcess(server.storage);
const operator = await server.createOperator();

after(async () => {
    await otherServer.stop();
    await server.stop();
});

/** The player uses another process than the operator. */
async function pairPlayer({confirmsCommands}) {
    const player = await pairTestPlayer(operator, {url: otherServer.url});

    await player.disconnect();
    await player.connect({confirmsCommands});
    await player.takeConfig();

    return player;
}

function requestCommand({screen}, name, idempotencyKey = randomUUID()) {
    return operator.request('POST', `/screens/${screen.id}/${name}?confirm=true`, {}, {headers: {'idempotency-key': idempotencyKey}});
}

const takeCommand = (player) => player.takeMessage(({type}) => type === 'command');

async function confirmCommand(player) {
    const {name, commandId} = await takeCommand(player);

    player.sendMessage({type: 'commandConfirmed', commandId});

    return name;
}

test('each command succeeds once the player has confirmed it', async () => {
    const player = await pairPlayer({confirmsCommands: true});

    for (const name of ['restart', 'identify', 'stop-identify', 'screenshot']) {
        const [response, receivedName] = await Promise.all([requestCommand(player, name), confirmCommand(player)]);

        assert.deepEqual([response.status, receivedName], [204, name]);
    }
});

test('a retry of a confirmed restart succeeds without a second command', async () => {
    const player = await pairPlayer({confirmsCommands: true});

    await Promise.all([requestCommand(player, 'restart', 'retried-key'), confirmCommand(player)]);
    assert.equal((await requestCommand(player, 'restart', 'retried-key')).status, 204);
    await operator.post(`/screens/${player.screen.id}/identify`);
    assert.deepEqual(await takeCommand(player), {type: 'command', name: 'identify'});
});

test('a player that sends no confirmations proves Identify by its pong, and a restart by its reconnection to any process', async () => {
    const player = await pairPlayer({confirmsCommands: undefined});

    assert.equal((await requestCommand(player, 'identify')).status, 204);
    assertFields(await takeCommand(player), {name: 'identify'});

    const pendingResponse = requestCommand(player, 'restart');

    await takeCommand(player);
    await player.disconnect();
    await player.connect({url: server.url});
    assert.equal((await pendingResponse).status, 204);
});

// One test for all cases, since each waits for the response timeout.
test('a closed socket, a dead socket and a frozen page leave a command unconfirmed', async () => {
    const [activePlayer, closedPlayer, frozenPlayer, deadPlayer, reconnectingPlayer] = await Promise.all(
        [true, true, true, false, false].map((confirmsCommands) => pairPlayer({confirmsCommands})),
    );
    const offlineScreen = await insertScreen(server.database, operator, {lastSeenAt: new Date(0)});
    const unresponsivePlayers = [closedPlayer, frozenPlayer, deadPlayer];
    const unconfirmedScreenIds = [...unresponsivePlayers, reconnectingPlayer].map(({screen}) => screen.id);
    const deadSockets = [deadPlayer.socket, reconnectingPlayer.socket];

    await closedPlayer.disconnect();
    deadSockets.forEach((socket) => socket.pause());

    const pendingResponses = Promise.all([
        operator.post('/screens/restart?confirm=true', {screenIds: [activePlayer.screen.id, offlineScreen.id, ...unconfirmedScreenIds]}),
        ...unresponsivePlayers.map((player) => requestCommand(player, 'identify')),
    ]);

    await confirmCommand(activePlayer);
    // A new connection alone is no proof: this player has not received the restart.
    await reconnectingPlayer.connect();

    const [bulkResult, ...identifyResponses] = await pendingResponses;

    assert.deepEqual(bulkResult, {
        restartedScreenIds: [activePlayer.screen.id],
        offlineScreenIds: [offlineScreen.id],
        unconfirmedScreenIds,
    });
    identifyResponses.forEach((response) => assertApiError(response, 409, 'command_unconfirmed'));
    assertFields(await waitForScreen(operator, deadPlayer.screen.id, ({isConnected}) => !isConnected), {status: 'online'});
    deadSockets.forEach((socket) => socket.terminate());
});

test('without confirm, a command to an online screen is accepted although it has no socket', async () => {
    const player = await pairPlayer({confirmsCommands: true});

    await player.disconnect();
    assert.equal((await operator.request('POST', `/screens/${player.screen.id}/restart`)).status, 204);
});
