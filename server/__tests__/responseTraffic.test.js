import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {formatKnownDigests, KNOWN_DIGESTS_HEADER, OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {insertScreens} from '../testing/testRecords.js';
import {startTestServer} from '../testing/testServer.js';

const server = await startTestServer();

after(server.stop);

test('a list is compressed for a client that accepts it', async () => {
    const operator = await server.createOperator();
    const readEncoding = async (encoding) =>
        (await operator.request('GET', '/screens', undefined, {headers: {'accept-encoding': encoding}})).headers.get('content-encoding');

    await insertScreens(server.database, {accountId: operator.accountId, count: 5});
    assert.deepEqual([await readEncoding('gzip'), await readEncoding('identity')], ['gzip', null]);
});

test('Known-Digests omits a screen after a heartbeat, and reports its change to offline and its deletion', async (context) => {
    const operator = await server.createOperator();
    const {screen} = await pairTestPlayer(operator);
    const readDelta = async (digests) =>
        (
            await operator.request('GET', '/screens', undefined, {
                headers: {[KNOWN_DIGESTS_HEADER]: formatKnownDigests(Object.entries(digests))},
            })
        ).body;
    const {items, changedDigests} = await readDelta({});
    const lastSeenAt = new Date(Date.parse(screen.lastSeenAt) + 1).toISOString();

    context.after(server.clock.resetTime);
    assert.deepEqual(items, [screen]);

    await server.database.query('UPDATE players SET last_seen_at = $2 WHERE screen_id = $1', [screen.id, lastSeenAt]);
    assert.deepEqual(await readDelta(changedDigests), {items: [], nextCursor: null, changedDigests: {}});

    server.clock.setTime(Date.now() + 2 * OFFLINE_THRESHOLD_MS);

    const [offlineScreen] = (await readDelta(changedDigests)).items;

    assert.deepEqual([offlineScreen.status, offlineScreen.lastSeenAt], ['offline', lastSeenAt]);

    await operator.request('DELETE', `/screens/${screen.id}`);
    assert.deepEqual((await readDelta(changedDigests)).changedDigests, {[screen.id.slice(-2)]: null});
});
