import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_PLAYS_PER_MESSAGE, MS_PER_DAY, playerServerMessageSchema} from '@vitrina/contract';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const operator = await server.createOperator();

after(server.stop);

test('the largest batch counts once, however often it arrives on the socket and by POST', async () => {
    const player = await pairTestPlayer(operator, {timeZone: 'UTC'});
    const startedAt = new Date().toISOString();
    const date = startedAt.slice(0, 10);
    const play = {
        mediaId: await insertMediaRow(server.database, operator),
        startedAt,
        durationMs: MS_PER_DAY,
        isContinuation: false,
        fileRevision: 2 ** 31 - 1,
    };
    const batch = {
        batchId: Array(4)
            .fill(2 ** 32 - 1)
            .join('-'),
        plays: Array(MAX_PLAYS_PER_MESSAGE).fill(play),
    };
    const countPlays = async () => (await operator.get(`/reports/summary?from=${date}&to=${date}`)).totals.plays;

    async function sendOnSocket() {
        player.sendMessage({type: 'plays', ...batch});
        assert.equal((await player.takeMessage(({type}) => type === 'playsAck')).batchId, batch.batchId);
    }

    await sendOnSocket();
    assert.equal(await countPlays(), MAX_PLAYS_PER_MESSAGE);

    await sendOnSocket();
    await player.client.post('/player/plays', batch);
    assert.equal(await countPlays(), MAX_PLAYS_PER_MESSAGE);
});

test('a reconnection gets its config only when the content differs, also at the same configVersion', async () => {
    const player = await pairTestPlayer(operator);

    async function reconnectPlayer(configDigest) {
        await player.disconnect();
        await player.connect({configDigest});

        return player.takeMessage(({type}) => type.startsWith('config'));
    }

    const {digest, configVersion} = await reconnectPlayer('');

    assert.equal((await reconnectPlayer(digest)).type, 'configUnchanged');
    await player.sendHeartbeat();
    await server.database.query("UPDATE screens SET name = 'Restored' WHERE id = $1", [player.screen.id]);

    const config = await reconnectPlayer(digest);

    assert.deepEqual([config.name, config.configVersion], ['Restored', configVersion]);
});

test('players that accept updates get equal ones whatever their names and versions, and a whole config after a rename', async () => {
    const [playlistId] = await createTestPlaylists(server.database, operator, 1);
    const players = await Promise.all(['Door', 'Till', 'Window'].map((name) => pairTestPlayer(operator, {name})));
    const [door, till, release1Player] = players;
    const takeConfigMessage = (player) => player.takeMessage(({type}) => type.startsWith('config'));

    for (const player of [door, till]) {
        await player.disconnect();
        await player.connect({acceptsConfigUpdates: true});
        await player.takeConfig();
    }

    await operator.patch(`/screens/${till.screen.id}`, {name: 'Counter'});
    assertFields(await takeConfigMessage(till), {type: 'config', name: 'Counter', configVersion: till.config.configVersion + 1});

    // A version that no notification announces, as when two changes are read together.
    await server.database.query('UPDATE screens SET config_version = config_version + 1 WHERE id = $1', [door.screen.id]);
    await operator.patch('/screens', {screenIds: players.map(({screen}) => screen.id), changes: {playlistId}});

    const [doorUpdate, tillUpdate] = await Promise.all([door, till].map(takeConfigMessage));
    const {name, configVersion, ...sharedFields} = await release1Player.takeConfig();

    assert.equal(sharedFields.playlists[0].id, playlistId);
    assert.deepEqual(doorUpdate, {...sharedFields, type: 'configUpdate', serverTime: doorUpdate.serverTime, versionStep: 2});
    assert.deepEqual(tillUpdate, {...doorUpdate, versionStep: 1});
    assert.deepEqual(tillUpdate, playerServerMessageSchema.parse(tillUpdate));
});
