import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {TRY_AGAIN_CLOSE_CODE} from '../platform/events/accountChannel.js';
import {assertApiError, createApiClient} from '../testing/apiClient.js';
import {assertFields} from '../testing/assertFields.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {openEventSocket, openSocket} from '../testing/socketClient.js';
import {createTestImage, createUploadForm, uploadTestImage} from '../testing/testMedia.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {createTestStorage} from '../testing/testStorage.js';
import {waitUntil} from '../testing/waitUntil.js';
import {startDatabaseProxy} from './databaseProxy.js';

const storage = await createTestStorage();
const server = await startServerProcess(storage);
const operator = await server.createOperator();
const uploadForm = createUploadForm(await createTestImage());

after(async () => {
    await server.stop();
    await storage.destroy();
});

test('without its database connections a process returns 503, revokes no session, and recovers by itself', async () => {
    const player = await pairTestPlayer(operator);
    const returningPlayer = await pairTestPlayer(operator);
    const events = await openEventSocket(operator);
    const screenPath = `/screens/${player.screen.id}`;
    const {accessToken, refreshToken} = operator.session;

    await storage.runDuringOutage(async () => {
        for (const [client, ...request] of [
            [operator, 'GET', '/health'],
            [operator, 'POST', '/auth/login', operator.credentials],
            [operator, 'POST', '/auth/refresh', {refreshToken}],
            [operator, 'PATCH', screenPath, {rotation: 180}],
            [operator, 'POST', '/media', uploadForm],
            [player.client, 'POST', '/player/plays', {batchId: 'first', plays: []}],
        ]) {
            assertApiError(await client.request(...request), 503, 'service_unavailable');
        }

        const lateEvents = await openSocket(server.url, '/events');

        await returningPlayer.connect();
        lateEvents.sendMessage({accessToken});
        assert.equal(await lateEvents.waitForClose(), TRY_AGAIN_CLOSE_CODE);
    });

    assert.equal(await events.waitForClose(), TRY_AGAIN_CLOSE_CODE);
    assertFields(await returningPlayer.takeMessage(Boolean), {type: 'config'});

    const nextEvents = await openEventSocket(operator);

    await operator.patch(screenPath, {rotation: 90});
    assertFields(await player.takeConfig(), {rotation: 90, configVersion: 2});
    await nextEvents.takeMessage(({records}) => records?.some(({rotation}) => rotation === 90));
    await uploadTestImage(operator);

    for (const secret of [accessToken, refreshToken, operator.credentials.password, player.playerToken]) {
        assert.ok(!server.getOutput().includes(secret));
    }
});

test('when its database stops responding in a transaction, a process returns 503, blocks no other process, and misses no change', async (context) => {
    const proxy = await startDatabaseProxy(storage.environment.DATABASE_URL);
    const isolatedServer = await startServerProcess(storage, {DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: '5000'});

    context.after(() => isolatedServer.stop('SIGKILL').then(proxy.stop));

    const isolatedClient = createApiClient(isolatedServer.url, operator.token);
    const player = await pairTestPlayer(operator, {url: isolatedServer.url});
    const events = await openEventSocket(isolatedClient);
    const screenPath = `/screens/${player.screen.id}`;

    proxy.stallAfter('UPDATE screens');
    assertApiError(await isolatedClient.request('PATCH', screenPath, {soundEnabled: true}), 503, 'service_unavailable');
    assertApiError(await isolatedClient.request('GET', '/health'), 503, 'service_unavailable');
    // The timed-out transaction held the account's lock.
    await operator.patch(screenPath, {rotation: 270});
    assert.equal(await server.stop(), 0);

    proxy.acceptConnections();
    assertFields(await player.takeConfig(), {rotation: 270, soundEnabled: false});
    assert.equal(await events.waitForClose(), TRY_AGAIN_CLOSE_CODE);

    // The job workers have recovered too. A repeated upload returns the item's current state.
    await waitUntil(
        async () =>
            (await isolatedClient.request('POST', '/media', uploadForm, {headers: {'idempotency-key': 'upload'}})).body.status === 'ready',
        {intervalMs: 200},
    );
});
