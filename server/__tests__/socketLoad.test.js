import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LIMITS, ROTATIONS} from '@vitrina/contract';
import {LATEST_PLAYER_VERSION} from '../features/screens/latestPlayerVersion.js';
import {assertFields} from '../testing/assertFields.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {openEventSocket, openSocket} from '../testing/socketClient.js';
import {pairTestPlayer, waitForScreen} from '../testing/testPlayer.js';
import {insertMediaRow, insertScreens} from '../testing/testRecords.js';
import {createTestStorage} from '../testing/testStorage.js';
import {waitUntil} from '../testing/waitUntil.js';

// Each change sends over 300 kB, so this many far exceed the kernel's socket buffers.
const MAX_CHANGE_COUNT = 300;

const storage = await createTestStorage();
const {database} = storage;
const server = await startServerProcess(storage);

after(async () => {
    await server.stop();
    await storage.destroy();
});

/** Stops reading `socket`, and rotates the screens until the server drops it. Resolves to the screens' last configVersion. */
async function rotateUntilDisconnected(operator, screenIds, {socket}) {
    let configVersion;

    // A paused socket learns of the disconnection only when a write fails.
    socket.on('error', () => {}).pause();

    for (let changeCount = 1; socket.readyState === socket.OPEN; changeCount += 1) {
        assert.ok(changeCount < MAX_CHANGE_COUNT, 'The server keeps buffering for a socket that is not read');
        [{configVersion}] = (await operator.patch('/screens', {screenIds, changes: {rotation: ROTATIONS[changeCount % 4]}})).items;
        socket.pong();
    }

    return configVersion;
}

test('200 players that reconnect at once each get their config, and are then online and accept a command', async () => {
    const operator = await server.createOperator();
    const screenIds = await insertScreens(database, {accountId: operator.accountId, count: 200, now: new Date(0)});
    const items = [{mediaId: await insertMediaRow(database, operator)}];
    const playlist = await operator.post('/playlists', {name: 'Lunch', items, screenIds});
    const players = await Promise.all(screenIds.map(() => openSocket(server.url, '/player/socket')));

    await Promise.all(
        players.map(async (player, index) => {
            player.sendMessage({type: 'hello', playerToken: screenIds[index], playerVersion: LATEST_PLAYER_VERSION, resolution: '800x600'});
            assertFields(await player.takeMessage(Boolean), {type: 'config', playlistId: playlist.id});
            await operator.post(`/screens/${screenIds[index]}/restart`);
            assert.deepEqual(await player.takeMessage(Boolean), {type: 'command', name: 'restart'});
        }),
    );

    assertFields(await operator.get('/dashboard'), {screensOnline: screenIds.length});
});

test('a player that stops reading is disconnected, and gets the current config when it reconnects', async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const screenIds = [player.screen.id];
    const items = Array(LIMITS.playlistItems).fill({mediaId: await insertMediaRow(database, operator)});

    await Promise.all([...'ABCDEFGH'].map((name) => operator.post('/playlists', {name, items, screenIds, keepExisting: true})));

    const configVersion = await rotateUntilDisconnected(operator, screenIds, player);

    await player.connect();
    assertFields(await player.takeConfig(), {configVersion});
});

test("an app that stops reading is disconnected, and the account's other app misses nothing", async () => {
    const operator = await server.createOperator();
    const screenIds = await insertScreens(database, {accountId: operator.accountId, count: 500});
    const events = await openEventSocket(operator);
    const configVersion = await rotateUntilDisconnected(operator, screenIds, await openEventSocket(operator));

    await events.takeMessage(({records}) => records?.[0].configVersion === configVersion);
});

test('pongs are not queued for a player that pings without reading', async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const {socket} = player;
    const pingCount = 150_000;
    const pongSizes = [];

    socket.on('pong', (data) => pongSizes.push(data.length)).pause();
    Array(pingCount)
        .fill(Buffer.alloc(125))
        .forEach((data) => socket.ping(data));
    player.sendMessage({type: 'status', resolution: '800x600', soundBlocked: false, offlineCapable: true});
    await waitForScreen(operator, player.screen.id, ({resolution}) => resolution === '800x600');

    socket.resume();
    await waitUntil(() => {
        socket.ping();

        return pongSizes.includes(0);
    });

    assert.ok(pongSizes.indexOf(0) < pingCount);
});
