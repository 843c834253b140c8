import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {SYSTEM_CLOCK} from '../platform/clock.js';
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
import {createAccountFixture, createRouteExamples, ROUTE_SERVER_ENVIRONMENT, sendRequest} from './routeExamples.js';

// The other public routes may respond without the database.
const DATABASE_ROUTE_PATTERN = /^(GET \/health|POST \/(auth|player)\/)/;

const storage = await createTestStorage();
const server = await startServerProcess(storage, ROUTE_SERVER_ENVIRONMENT);
const operator = await server.createOperator();
const uploadForm = createUploadForm(await createTestImage());

after(async () => {
    await server.stop();
    await storage.destroy();
});

test('without its database connections a process returns 503, revokes no session, and recovers by itself', async (context) => {
    const examples = createRouteExamples(await createAccountFixture({...server, database: storage.database, clock: SYSTEM_CLOCK}));
    const player = await pairTestPlayer(operator);
    const returningPlayer = await pairTestPlayer(operator);
    const events = await openEventSocket(operator);
    const screenPath = `/screens/${player.screen.id}`;
    const {accessToken, refreshToken} = operator.session;

    await storage.runDuringOutage(async () => {
        for (const [routeName, {access, client, requests}] of examples) {
            await context.test(routeName, async () => {
                const [request] = requests;
                const response = await sendRequest(access === 'public' ? server.anonymous : client, request);

                if (access === 'public' && response.status !== 503 && !DATABASE_ROUTE_PATTERN.test(routeName)) {
                    assert.ok(response.status === request.expectedStatus || response.status < 400, `status is ${response.status}`);
                } else {
                    const hasJsonBody = response.headers.get('content-type').includes('json') && !routeName.startsWith('HEAD ');

                    assertApiError(response, 503, hasJsonBody ? 'service_unavailable' : undefined);
                }
            });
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
