import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertFields} from '../../../testing/assertFields.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer, registerTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';

const server = await startTestServer();
const otherServer = await startServerProcess(server.storage);
const operator = await server.createOperator();
const {runTask} = server.context.scheduler;

after(async () => {
    await otherServer.stop();
    await server.stop();
});

const readScreen = ({screen}) => operator.get(`/screens/${screen.id}`);

function waitForOwnerCount({screen}, expectedCount) {
    return waitUntil(async () => {
        await runTask('flushPlayerReports');

        return server.database.queryRow('SELECT FROM players WHERE screen_id = $1 AND cardinality(connection_owner_ids) = $2', [
            screen.id,
            expectedCount,
        ]);
    });
}

async function takeScreenEvent(events, {screen}, expectedIsConnected) {
    const matchesRecord = ({id, isConnected, revision}) =>
        id === screen.id && isConnected === expectedIsConnected && revision > screen.revision;

    return (await events.takeMessage(({records}) => records?.some(matchesRecord))).records.find(matchesRecord);
}

test('a disconnection and a reconnection are events, and leave the status online', async () => {
    const player = await pairTestPlayer(operator);
    const events = await openEventSocket(operator);

    assert.equal(player.screen.isConnected, true);
    await player.disconnect();
    await waitForOwnerCount(player, 0);

    const screen = await takeScreenEvent(events, player, false);

    assertFields(screen, {status: 'online', lastSeenAt: player.screen.lastSeenAt});
    await player.connect();
    assert.ok((await takeScreenEvent(events, player, true)).revision > screen.revision);
});

test('a screen is connected until the last of its sockets closes, on any process', async () => {
    const player = await pairTestPlayer(operator, {url: otherServer.url});
    const sockets = [player.socket];

    for (let socketIndex = 0; socketIndex < 2; socketIndex += 1) {
        await player.connect({url: server.url});
        await player.takeConfig();
        sockets.push(player.socket);
    }

    await waitForOwnerCount(player, 2);
    await player.disconnect();
    sockets[0].close();
    await waitForOwnerCount(player, 1);
    assertFields(await readScreen(player), {isConnected: true, revision: player.screen.revision});

    sockets[1].close();
    await waitForOwnerCount(player, 0);
    assertFields(await readScreen(player), {isConnected: false});
});

test('after Replace player only the new socket counts, also while the screen is pending', async () => {
    const {screen} = await pairTestPlayer(operator);
    const [unconnectedPlayer, connectedPlayer] = await Promise.all([registerTestPlayer(server.url), registerTestPlayer(server.url)]);
    const replacePlayer = ({pairingCode}) => operator.post('/screens/pair', {code: pairingCode, screenId: screen.id});

    assertFields(await replacePlayer(unconnectedPlayer), {status: 'pending', isConnected: false});

    await connectedPlayer.connect();
    await connectedPlayer.sendHeartbeat();
    await replacePlayer(connectedPlayer);
    assertFields(await waitForScreen(operator, screen.id, ({isConnected}) => isConnected), {status: 'pending'});
});

// One test for both faults, since each waits for a timeout.
test('a half-open socket and a killed process disconnect their screens, and no other', async () => {
    const [deadPlayer, idlePlayer, orphanedPlayer] = await Promise.all(
        [server, server, otherServer].map(({url}) => pairTestPlayer(operator, {url})),
    );
    const events = await openEventSocket(operator);
    const hasDisconnectionEvent = ({screen}) =>
        events.messages.some(({records}) => records?.some(({id, isConnected}) => id === screen.id && !isConnected));

    deadPlayer.socket.pause();
    await otherServer.stop('SIGKILL');

    for (let checkIndex = 0; checkIndex < 4; checkIndex += 1) {
        await runTask('closeIdlePlayerSockets');
    }

    await waitUntil(() => [deadPlayer, orphanedPlayer].every(hasDisconnectionEvent));
    assertFields(await readScreen(idlePlayer), {isConnected: true});
    deadPlayer.socket.terminate();
});
