import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_PLAYS_PER_MESSAGE, MS_PER_DAY} from '@vitrina/contract';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow} from '../../../testing/testRecords.js';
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
