import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {assertApiError, createApiClient, createSignedInClient} from '../../../testing/apiClient.js';
import {openEventSocket, openSocket} from '../../../testing/socketClient.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();

after(() => server.stop());
afterEach(() => server.clock.resetTime());

const requestLogin = (credentials, headers) => server.anonymous.request('POST', '/auth/login', credentials, {headers});
const requestRefresh = (refreshToken, idempotencyKey) =>
    server.anonymous.request('POST', '/auth/refresh', {refreshToken}, {headers: idempotencyKey && {'idempotency-key': idempotencyKey}});
const requestUser = (accessToken) => createApiClient(server.url, accessToken).request('GET', '/me');

test('login ignores the case of the email and spaces around it', async () => {
    const {credentials} = await server.createOperator({quotaBytes: 1_000});
    const {body: session} = await requestLogin({...credentials, email: ` ${credentials.email.toUpperCase()} `});

    assert.deepEqual((await requestUser(session.accessToken)).body, {
        id: session.userId,
        revision: 2,
        email: credentials.email,
        displayName: 'Ana Pop',
        locale: 'en',
        role: 'operator',
        isOwner: true,
        groupIds: null,
        isEmailConfirmed: true,
        pendingEmail: null,
        isAlertMailEnabled: false,
        storageQuotaBytes: 1_000,
        storageUsedBytes: 0,
    });
});

test('a wrong password and an unknown email get the same response', async () => {
    const {credentials} = await server.createOperator();
    const wrongPasswordResponse = await requestLogin({...credentials, password: 'incorrect'});

    assertApiError(wrongPasswordResponse, 401, 'invalid_credentials');
    assert.deepEqual((await requestLogin({...credentials, email: 'unknown@example.com'})).body, wrongPasswordResponse.body);
});

test('ten failures block that email only', async () => {
    const [blockedUser, otherUser] = await Promise.all([server.createOperator(), server.createOperator()]);

    for (let attempt = 0; attempt < 10; attempt += 1) {
        assert.equal((await requestLogin({...blockedUser.credentials, password: 'incorrect'})).status, 401);
    }

    const response = await requestLogin(blockedUser.credentials);

    assertApiError(response, 429, 'rate_limited');
    assert.equal(Number(response.headers.get('retry-after')), response.body.error.details.retryAfterSec);
    assert.equal((await requestLogin(otherUser.credentials)).status, 200);
});

/** Sends ten incorrect passwords for one forwarded address, then resolves to the status of a correct one for each of `forwardedHeaders`. */
async function listStatusesAfterFailures({anonymous, createOperator}, forwardedHeaders) {
    const {credentials} = await createOperator();
    const requestStatus = async (password, header) =>
        (await anonymous.request('POST', '/auth/login', {...credentials, password}, {headers: {'x-forwarded-for': header}})).status;

    await Promise.all(Array.from({length: 10}, () => requestStatus('incorrect', '203.0.113.1')));

    return Promise.all(forwardedHeaders.map((header) => requestStatus(credentials.password, header)));
}

test('by default, failures behind a proxy on loopback block only the address that the proxy appended', async () => {
    assert.deepEqual(await listStatusesAfterFailures(server, ['203.0.113.1', '203.0.113.2, 203.0.113.1', '203.0.113.2']), [429, 429, 200]);
});

test('X-Forwarded-For is ignored from a peer that TRUSTED_PROXIES does not list', async (context) => {
    const proxiedServer = await startTestServer({TRUSTED_PROXIES: '192.0.2.1'});

    context.after(() => proxiedServer.stop());
    assert.deepEqual(await listStatusesAfterFailures(proxiedServer, ['203.0.113.2']), [429]);
});

test('a refresh token works once, also in parallel', async () => {
    const {session} = await server.createOperator();
    const responses = await Promise.all([1, 2, 3].map(() => requestRefresh(session.refreshToken)));

    assert.deepEqual(responses.map(({status}) => status).sort(), [200, 401, 401]);
    assert.equal((await requestUser(responses.find(({status}) => status === 200).body.accessToken)).status, 200);
});

test('a retry with the same Idempotency-Key replaces the lost pair', async () => {
    const {session} = await server.createOperator();
    const {body: lostPair} = await requestRefresh(session.refreshToken, 'first');

    assertApiError(await requestRefresh(session.refreshToken, 'second'), 401, 'unauthorized');

    const {body: retriedPair} = await requestRefresh(session.refreshToken, 'first');

    assert.equal((await requestUser(retriedPair.accessToken)).status, 200);
    assert.equal((await requestUser(lostPair.accessToken)).status, 401);
    assert.equal((await requestRefresh(lostPair.refreshToken)).status, 401);
});

test('an expired access token is refused and closes its socket, and the refresh token still works', async () => {
    const operator = await server.createOperator();
    const events = await openEventSocket(operator);

    server.clock.setTime(operator.session.expiresAt);
    await server.context.scheduler.runTask('pingEventSockets');

    assertApiError(await requestUser(operator.token), 401, 'unauthorized');
    assert.equal(await events.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    assert.equal((await requestRefresh(operator.session.refreshToken)).status, 200);
});

test('logout revokes both tokens and closes the socket of that session only', async () => {
    const operator = await server.createOperator();
    const otherDevice = await createSignedInClient(server.url, operator.credentials);
    const events = await openEventSocket(operator);

    await operator.post('/auth/logout', undefined, {headers: {'content-type': 'application/json'}});

    assert.equal(await events.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    assert.equal((await requestUser(operator.token)).status, 401);
    assert.equal((await requestRefresh(operator.session.refreshToken)).status, 401);
    assert.equal((await requestUser(otherDevice.token)).status, 200);
});

test('logout works after a refresh whose response was lost', async () => {
    const {session} = await server.createOperator();
    const {body: lostPair} = await requestRefresh(session.refreshToken);

    await server.anonymous.post('/auth/logout', {refreshToken: session.refreshToken});

    assert.equal((await requestUser(lostPair.accessToken)).status, 401);
});

test('a password change keeps the calling session and revokes the others', async () => {
    const viewer = await server.addUser(await server.createOperator(), 'viewer');
    const otherEvents = await openEventSocket(await createSignedInClient(server.url, viewer.credentials));
    const newPassword = 'ședință nouă';

    assertApiError(await viewer.request('POST', '/me/password', {currentPassword: 'incorrect', newPassword}), 400, 'password_incorrect');
    await viewer.post('/me/password', {currentPassword: viewer.credentials.password, newPassword});

    assert.equal(await otherEvents.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    assert.equal((await requestUser(viewer.token)).status, 200);
    assert.equal((await requestLogin(viewer.credentials)).status, 401);
    assert.equal((await requestLogin({...viewer.credentials, password: newPassword.normalize('NFD')})).status, 200);
});

test('/events also accepts the token in the field token, or bare', async () => {
    const {token} = await server.createOperator();

    for (const text of [JSON.stringify({type: 'auth', token}), JSON.stringify(token), token]) {
        const events = await openSocket(server.url, '/events');

        events.socket.send(text);
        assert.deepEqual(await events.takeMessage(Boolean), {type: 'ready'});
    }
});

test('/events closes on a first message without a valid token', async () => {
    for (const message of [{accessToken: 'unknown'}, {}, null]) {
        const events = await openSocket(server.url, '/events');

        events.sendMessage(message);
        assert.equal(await events.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    }
});

test('the database holds no token or password', async () => {
    const {session, credentials} = await server.createOperator();
    const row = await server.database.queryRow('SELECT * FROM sessions JOIN users ON users.id = user_id WHERE user_id = $1', [
        session.userId,
    ]);
    const storedText = Object.values(row).join();

    assert.match(row.password_hash, /^\$argon2id\$/);
    assert.deepEqual(
        [session.accessToken, session.refreshToken, credentials.password].filter((secret) => storedText.includes(secret)),
        [],
    );
});
