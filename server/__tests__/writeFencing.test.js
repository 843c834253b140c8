import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError, createApiClient, createSignedInClient} from '../testing/apiClient.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {waitUntil} from '../testing/waitUntil.js';
import {createAccountFixture, createRouteExamples, ROUTE_SERVER_ENVIRONMENT, sendRequest, startRouteServer} from './routeExamples.js';

const server = await startRouteServer();
const childServer = await startServerProcess(server.storage, ROUTE_SERVER_ENVIRONMENT);

after(async () => {
    await childServer.stop();
    await server.stop();
});

const createOptions = (epoch, headers) => ({headers: {'write-epoch': String(epoch), ...headers}});
const commitEpoch = (client, epoch) => client.patch('/me', {displayName: `Epoch ${epoch}`}, createOptions(epoch));

function assertStaleEpoch(response, currentEpoch) {
    assertApiError(response, 409, 'write_epoch_stale');
    assert.deepEqual(response.body.error.details, {currentEpoch});
}

/** Starts creating a folder at epoch 1, and runs `operation` while its transaction waits for the account's lock. Resolves to the response. */
async function createFolderAround(operator, operation) {
    let pendingResponse;

    await server.database.runAccountTransaction(operator.accountId, async (transaction) => {
        const {pid} = await transaction.queryRow('SELECT pg_backend_pid() AS pid');

        pendingResponse = operator.request('POST', '/folders', {name: 'Menus'}, createOptions(1));
        await waitUntil(() => server.database.queryRow('SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))', [pid]));
        await operation(createApiClient(childServer.url, operator.token));
    });

    return pendingResponse;
}

test('every write of a session refuses a stale epoch, except a file upload', async (context) => {
    const fixture = await createAccountFixture(server);
    const requests = [...createRouteExamples(fixture).values()]
        .flatMap((example) => (['user', 'operator'].includes(example.access) ? example.requests : []))
        .filter(({expectedStatus}) => !expectedStatus);
    const isExempt = ({routeName, upload}) =>
        routeName.startsWith('GET ') || routeName.includes(' /uploads') || routeName === 'POST /signs/preview' || upload;
    const sendStaleRequest = (request) =>
        sendRequest(fixture.operator, {...request, headers: {...request.headers, ...createOptions(9).headers}});

    await commitEpoch(fixture.operator, 10);

    for (const request of requests.filter((other) => !isExempt(other))) {
        await context.test(request.routeName, async () => assertStaleEpoch(await sendStaleRequest(request), 10));
    }

    for (const request of requests.filter(isExempt)) {
        assert.ok((await sendStaleRequest(request)).status < 300, request.routeName);
    }
});

test('a stale write to another process reaches neither the record nor the player', async () => {
    const operator = await server.createOperator();
    const childClient = createApiClient(childServer.url, operator.token);
    const player = await pairTestPlayer(operator, {url: childServer.url});
    const path = `/screens/${player.screen.id}`;

    await operator.patch(path, {rotation: 180}, createOptions(2));
    assertStaleEpoch(await childClient.request('PATCH', path, {rotation: 90}, createOptions(1)), 2);
    assertStaleEpoch(await childClient.request('POST', `${path}/identify`, {}, createOptions(1)), 2);
    assert.equal((await operator.patch(path, {soundEnabled: true}, createOptions(2))).rotation, 180);
    await player.takeConfig(({soundEnabled}) => soundEnabled);
    assert.deepEqual(
        player.messages.filter(({rotation, name}) => rotation === 90 || name === 'identify'),
        [],
    );
});

test('a write in progress rolls back when another process commits a higher epoch', async () => {
    const operator = await server.createOperator();

    assertStaleEpoch(await createFolderAround(operator, (childClient) => commitEpoch(childClient, 2)), 2);
    assert.deepEqual(await operator.listAll('/folders'), []);
});

test('a write in progress rolls back when its session is revoked', async () => {
    const operator = await server.createOperator();

    assertApiError(await createFolderAround(operator, (childClient) => childClient.post('/auth/logout')), 401, 'unauthorized');
    assert.deepEqual(await (await operator.signIn()).listAll('/folders'), []);
});

test('of concurrent writes to two processes, the one with the highest epoch stays', async () => {
    const operator = await server.createOperator();
    const clients = [operator, createApiClient(childServer.url, operator.token)];
    const epochs = Array.from({length: 40}, (_, index) => (index * 13) % 40);
    const responses = await Promise.all(
        epochs.map((epoch, index) => clients[index % 2].request('PATCH', '/me', {displayName: `Epoch ${epoch}`}, createOptions(epoch))),
    );

    responses.filter(({status}) => status !== 200).forEach((response) => assertApiError(response, 409, 'write_epoch_stale'));
    assert.equal((await operator.get('/me')).displayName, 'Epoch 39');
});

test('the epoch outlasts a token refresh, and does not apply to /auth, another session or a request without the header', async () => {
    const operator = await server.createOperator();

    await commitEpoch(operator, 5);
    operator.token = (await operator.post('/auth/refresh', {refreshToken: operator.session.refreshToken}, createOptions(1))).accessToken;
    await commitEpoch(await createSignedInClient(server.url, operator.credentials), 0);
    assert.equal((await operator.patch('/me', {displayName: 'Ana'})).displayName, 'Ana');
    assertStaleEpoch(await operator.request('PATCH', '/me', {locale: 'hu'}, createOptions(4)), 5);
    await operator.post('/auth/logout', {}, createOptions(1));
    assertApiError(await operator.request('GET', '/me'), 401, 'unauthorized');
});

test('a refused attempt does not use up its Idempotency-Key', async () => {
    const operator = await server.createOperator();
    const createFolder = (name, epoch) => operator.request('POST', '/folders', {name}, createOptions(epoch, {'idempotency-key': 'key'}));

    await commitEpoch(operator, 2);
    assertStaleEpoch(await createFolder('First', 1), 2);

    const {body: folder} = await createFolder('Second', 2);

    assert.equal(folder.name, 'Second');
    assert.deepEqual((await createFolder('Third', 3)).body, folder);
    assert.deepEqual(await operator.listAll('/folders'), [folder]);
});

test('Write-Epoch must be an integer of 1 to 15 digits', async () => {
    const operator = await server.createOperator();

    for (const epoch of ['', '-1', '+1', '1.5', '1e3', '0x10', 'NaN', '1, 2', '1'.repeat(16)]) {
        const response = await operator.request('POST', '/folders', {name: 'Menus'}, createOptions(epoch));

        assertApiError(response, 400, 'validation_failed');
        assert.equal(response.body.error.details.issues[0].field, 'write-epoch');
    }

    await commitEpoch(operator, 999_999_999_999_999);
    assertStaleEpoch(await operator.request('POST', '/folders', {name: 'Menus'}, createOptions(0)), 999_999_999_999_999);
    assert.deepEqual(await operator.listAll('/folders'), []);
});

test('CORS allows Write-Epoch, and OpenAPI lists it', async () => {
    const {headers} = await server.anonymous.request('OPTIONS', '/folders', undefined, {
        headers: {origin: 'http://localhost', 'access-control-request-method': 'POST', 'access-control-request-headers': 'write-epoch'},
    });
    const {parameters} = (await server.anonymous.get('/openapi.json')).paths['/folders'].post;

    assert.equal(headers.get('access-control-allow-headers'), 'write-epoch');
    assert.deepEqual(parameters.map(({name}) => name).sort(), ['activity-id', 'idempotency-key', 'write-epoch']);
});
