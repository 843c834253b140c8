import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LIMITS, ROTATIONS} from '@vitrina/contract';
import {publishIds} from '../../../platform/database/changeBus.js';
import {createApiClient} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {pairTestPlayer, registerTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {insertMediaRow, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {PlayerConnection} from '../playerConnection.js';

const server = await startTestServer({LOG_LEVEL: 'silent'});
const otherServer = await startServerProcess(server.storage);
const {database} = server;
const operator = await server.createOperator();

after(async () => {
    await otherServer.stop();
    await server.stop();
});

function rotateWithoutNotification(screenId) {
    return database.query('UPDATE screens SET settings = $2, config_version = config_version + 1 WHERE id = $1', [
        screenId,
        {rotation: 90},
    ]);
}

test('pairing, changes, commands and unpairing reach a player on another process', async () => {
    const player = await registerTestPlayer(otherServer.url);

    await player.connect();
    await player.sendHeartbeat();

    const {id} = await operator.post('/screens/pair', {code: player.pairingCode, name: 'Window'});

    assertFields(await player.takeConfig(), {name: 'Window', configVersion: 1});
    await player.sendHeartbeat();
    await waitForScreen(operator, id, ({status}) => status === 'online');

    await operator.patch(`/screens/${id}`, {rotation: 90});
    assertFields(await player.takeConfig(), {rotation: 90, configVersion: 2});

    const screenIds = [id, ...(await insertScreens(database, {accountId: operator.accountId, count: 500}))];

    await operator.patch('/screens', {screenIds, changes: {rotation: 180}});
    assertFields(await player.takeConfig(), {rotation: 180, configVersion: 3});

    await operator.post('/screens/restart', {screenIds});
    await operator.delete(`/screens/${id}`);
    await player.waitForClose();
    assert.deepEqual(player.messages, [{type: 'command', name: 'restart'}, {type: 'unpaired'}]);
});

test('concurrent writes, reports and reconnections on two processes end with every player on the last version', async () => {
    const clients = [operator, createApiClient(otherServer.url, operator.token)];
    const players = await Promise.all(Array.from({length: 8}, (_, index) => pairTestPlayer(operator, {url: clients[index % 2].baseUrl})));
    const screenIds = players.map(({screen}) => screen.id);

    async function reconnectRepeatedly(player) {
        for (const {baseUrl} of [...clients, ...clients]) {
            await player.connect({url: baseUrl});
            await player.sendHeartbeat();
        }
    }

    await Promise.all([
        ...players.map(reconnectRepeatedly),
        ...Array.from({length: 24}, (_, index) =>
            clients[index % 2].patch('/screens', {screenIds, changes: {rotation: ROTATIONS[index % 4]}}),
        ),
    ]);

    for (const player of players) {
        const {rotation, configVersion} = await operator.get(`/screens/${player.screen.id}`);

        assertFields(await waitUntil(() => player.messages.find((config) => config.configVersion === configVersion)), {rotation});

        const versions = player.messages.map((config) => config.configVersion);

        assert.deepEqual(
            versions,
            [...new Set(versions)].sort((left, right) => left - right),
        );
    }
});

test('a change whose notification was lost arrives when the listening connection is back', async () => {
    const player = await pairTestPlayer(operator);

    await rotateWithoutNotification(player.screen.id);
    await database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_locks JOIN pg_stat_activity USING (pid)
         WHERE datname = current_database() AND locktype = 'advisory' AND mode = 'ShareLock'`,
    );

    assertFields(await player.takeConfig(), {rotation: 90});
});

test('a failed read of a config is repeated', async (context) => {
    const player = await pairTestPlayer(operator);
    const {mock} = context.mock.method(server.context.database, 'queryRows', () => Promise.reject(new Error('Connection lost')));

    await rotateWithoutNotification(player.screen.id);
    await publishIds(database, 'playersChanged', {ids: [player.screen.id]});
    await waitUntil(() => mock.calls.some((call) => String(call.arguments[0]).includes('tokenHash')));
    mock.restore();

    assertFields(await player.takeConfig(), {rotation: 90});
});

test('a failed write of a report is repeated', async (context) => {
    const player = await pairTestPlayer(operator);
    const {mock} = context.mock.method(server.context.database, 'runTransaction', () => Promise.reject(new Error('Connection lost')));

    player.sendMessage({type: 'status', resolution: '800x600', soundBlocked: false, offlineCapable: true});
    await player.sendHeartbeat();
    await server.context.scheduler.runTask('flushPlayerReports');
    mock.restore();

    await waitForScreen(operator, player.screen.id, ({resolution}) => resolution === '800x600');
});

test('a change whose commit succeeded without a reply still reaches the player', async (context) => {
    const player = await pairTestPlayer(operator);

    context.mock.method(server.context.database, 'runAccountTransaction', async (accountId, operation) => {
        await database.runAccountTransaction(accountId, (transaction) => operation({...transaction, afterCommit: () => {}}));
        throw new Error('Connection lost');
    });
    await operator.request('PATCH', `/screens/${player.screen.id}`, {rotation: 270});

    assertFields(await player.takeConfig(), {rotation: 270});
});

test('a change whose commit fails never reaches the player', async (context) => {
    const player = await pairTestPlayer(operator);

    await database.query(
        `CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'The commit failed'; END $$;
         CREATE CONSTRAINT TRIGGER fail_commit AFTER UPDATE ON screens INITIALLY DEFERRED
         FOR EACH ROW WHEN (NEW.settings -> 'rotation' = '180') EXECUTE FUNCTION fail_commit()`,
    );
    context.after(() => database.query('DROP FUNCTION fail_commit CASCADE'));

    assert.equal((await operator.request('PATCH', `/screens/${player.screen.id}`, {rotation: 180})).status, 500);
    await operator.patch(`/screens/${player.screen.id}`, {rotation: 90});
    assertFields(await player.takeConfig(), {rotation: 90, configVersion: 2});
});

test('the largest config arrives whole', async () => {
    const player = await pairTestPlayer(operator);
    const items = Array(LIMITS.playlistItems).fill({mediaId: await insertMediaRow(database, operator)});
    const playlists = await Promise.all(
        Array.from({length: LIMITS.additionalPlaylists + 1}, () => operator.post('/playlists', {name: 'Menu', items})),
    );
    const [playlistId, ...additionalPlaylistIds] = playlists.map(({id}) => id);

    await operator.patch(`/screens/${player.screen.id}`, {playlistId, additionalPlaylistIds});
    await player.sendHeartbeat();

    assert.deepEqual(
        (await player.takeConfig()).playlists.map((playlist) => [playlist.id, playlist.items.length]),
        playlists.map(({id}) => [id, items.length]),
    );
});

test('a player that stops reading is disconnected, but not for one large config in transit', (context) => {
    const socket = {
        OPEN: 1,
        readyState: 1,
        bufferedAmount: 0,
        send: (data) => (socket.bufferedAmount += data.length),
        terminate: context.mock.fn(() => (socket.readyState = 2)),
    };
    const connection = new PlayerConnection(socket);
    const name = 'a'.repeat(2_000_000);

    connection.sendConfig({configVersion: 1, name});
    connection.sendMessage({type: 'command', name: 'identify'});
    assert.equal(socket.terminate.mock.callCount(), 0);

    [2, 3, 4].forEach((configVersion) => connection.sendConfig({configVersion, name}));
    assert.ok(socket.terminate.mock.callCount() > 0);
    assert.ok(socket.bufferedAmount < 5_000_000);
});
