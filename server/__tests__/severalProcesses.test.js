import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {OFFLINE_THRESHOLD_MS, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {assertApiError, createApiClient, createSignedInClient} from '../testing/apiClient.js';
import {assertFields} from '../testing/assertFields.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {openEventSocket, openSocket} from '../testing/socketClient.js';
import {createTestImage, uploadTestImage} from '../testing/testMedia.js';
import {pairTestPlayer, waitForScreen} from '../testing/testPlayer.js';
import {startTestServer} from '../testing/testServer.js';

// The tests act as the reverse proxy: they connect from loopback and set X-Forwarded-For.
const ENVIRONMENT = {TRUSTED_PROXIES: '127.0.0.1'};

// One server runs in this process, so that the tests control its clock.
const server = await startTestServer(ENVIRONMENT);
const childServer = await startServerProcess(server.storage, {...ENVIRONMENT, LOG_LEVEL: 'debug', SIGNUP_ENABLED: 'true'});

after(async () => {
    await childServer.stop();
    await server.stop();
});

/** Returns a function that sends each request to the other process than the previous one. */
function createAlternatingSender(token) {
    const clients = [server, childServer].map(({url}) => createApiClient(url, token));

    return (forwardedFor, path, body) => clients.reverse()[0].request('POST', path, body, {headers: {'x-forwarded-for': forwardedFor}});
}

/** Calls `countEvent`, then sets the counter that it created for the limit `limitName` to `eventCount`. */
async function presetRateLimit(limitName, eventCount, countEvent) {
    await server.database.query('DELETE FROM rate_limits');
    await countEvent();
    await server.database.query('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [`${limitName}:`, eventCount]);
}

test('a change made through one process reaches a player and an app on the other', async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator, {url: childServer.url});
    const events = await openEventSocket(createApiClient(childServer.url, operator.token));
    const image = await uploadTestImage(operator);
    const playlist = await operator.post('/playlists', {name: 'Lunch', items: [{mediaId: image.id}], screenIds: [player.screen.id]});

    assert.equal((await player.takeConfig()).playlists[0].items[0].mediaId, image.id);
    assert.deepEqual((await events.takeMessage(({collection}) => collection === 'playlists')).records, [playlist]);
    await events.takeMessage(({records}) => records?.[0].id === image.id && records[0].status === 'ready');
    await events.takeMessage(({records}) => records?.[0].playlistId === playlist.id);
});

test('sign-out, a password change and unpairing close their sockets on the other process', async () => {
    const operator = await server.createOperator();
    const {credentials} = operator;
    const clients = await Promise.all([0, 1].map(() => createSignedInClient(childServer.url, credentials)));
    const eventSockets = await Promise.all(clients.map(openEventSocket));
    const player = await pairTestPlayer(operator, {url: childServer.url});

    await createApiClient(server.url, clients[0].token).post('/auth/logout');
    assert.equal(await eventSockets[0].waitForClose(), UNAUTHORIZED_CLOSE_CODE);

    await operator.delete(`/screens/${player.screen.id}`);
    assert.equal(await player.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    await eventSockets[1].takeMessage(({type}) => type === 'deleted');

    await operator.post('/me/password', {currentPassword: credentials.password, newPassword: randomUUID()});
    assert.equal(await eventSockets[1].waitForClose(), UNAUTHORIZED_CLOSE_CODE);
});

for (const {kind, network, getLimitedAddress, getOtherAddress} of [
    {
        kind: 'IPv4 address',
        network: '203.0.113.1',
        getLimitedAddress: (index) => `${['', '::ffff:', '64:ff9b::'][index % 3]}203.0.113.1`,
        getOtherAddress: (index) => `${['::ffff:', '64:ff9b::', ''][index % 3]}203.0.113.2`,
    },
    {
        kind: 'IPv6 /64 prefix',
        network: '2001:db8:0:2::/64',
        getLimitedAddress: (index) => `2001:db8:0:2:${9_000 - index * 500}::${index}`,
        getOtherAddress: (index) => `2001:db8:0:3::${index}`,
    },
]) {
    test(`sign-in failures count across processes, by the ${kind} that the proxy appended`, async () => {
        const {credentials} = await server.createOperator();
        const sendRequest = createAlternatingSender();

        for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
            const forwardedFor = `198.51.100.${attemptIndex}, ${getLimitedAddress(attemptIndex)}`;

            assertApiError(await sendRequest(forwardedFor, '/auth/login', {...credentials, password: 'wrong'}), 401, 'invalid_credentials');
        }

        const refusal = await sendRequest(getLimitedAddress(10), '/auth/login', credentials);

        assertApiError(refusal, 429, 'rate_limited');
        assert.equal(Number(refusal.headers.get('retry-after')), refusal.body.error.details.retryAfterSec);
        assertApiError(await sendRequest(getLimitedAddress(11), '/auth/login', credentials), 429, 'rate_limited');
        assert.equal((await sendRequest(getOtherAddress(0), '/auth/login', credentials)).status, 200);
    });

    test(`sign-ups count by the ${kind}`, async () => {
        const {credentials} = await server.createOperator();
        const form = new URLSearchParams({displayName: 'Ana', ...credentials});
        const submitForm = (address) => childServer.anonymous.request('POST', '/signup', form, {headers: {'x-forwarded-for': address}});

        for (let attemptIndex = 0; attemptIndex <= 10; attemptIndex += 1) {
            assert.equal((await submitForm(getLimitedAddress(attemptIndex))).status, attemptIndex < 10 ? 409 : 429);
        }

        assert.equal((await submitForm(getOtherAddress(0))).status, 409);
    });

    test(`a site pairs its screens from one ${kind}, although another site behind the same proxy is at its limit`, async () => {
        const sendRequest = createAlternatingSender((await server.createOperator()).token);
        const registerPlayer = (address) => sendRequest(address, '/player/register', {playerVersion: '999.0.0', resolution: '1920x1080'});

        await server.database.query(
            `INSERT INTO player_registrations
             SELECT gen_random_uuid(), uuid_send(gen_random_uuid()), sha256($1), '1.0.0', '1x1', now() + interval '10 minutes'
             FROM generate_series(1, 1000)`,
            [network],
        );
        assertApiError(await registerPlayer(getLimitedAddress(1)), 429, 'rate_limited');

        for (const {body} of await Promise.all(Array.from({length: 40}, (_, index) => registerPlayer(getOtherAddress(index))))) {
            assert.equal((await sendRequest(getOtherAddress(0), '/screens/pair', {code: body.pairingCode, name: 'Till'})).status, 201);
        }
    });
}

test('an email gets 100 sign-in failures across addresses', async () => {
    const {credentials} = await server.createOperator();
    const sendRequest = createAlternatingSender();
    const sendWrongPassword = (address) => sendRequest(address, '/auth/login', {...credentials, password: 'wrong'});

    await presetRateLimit('loginFailuresPerEmail', 99, () => sendWrongPassword('203.0.113.1'));
    assertApiError(await sendWrongPassword('203.0.113.2'), 401, 'invalid_credentials');
    assertApiError(await sendRequest('203.0.113.3', '/auth/login', credentials), 429, 'rate_limited');
});

test('a network gets 500 sign-in failures across emails, and its players can still register', async () => {
    const sendRequest = createAlternatingSender();
    const sendUnknownEmail = (address) => sendRequest(address, '/auth/login', {email: `${randomUUID()}@example.com`, password: 'wrong'});

    await presetRateLimit('loginFailuresPerAddress', 499, () => sendUnknownEmail('2001:db8::1'));
    assertApiError(await sendUnknownEmail('2001:db8::2'), 401, 'invalid_credentials');
    assertApiError(await sendUnknownEmail('2001:db8::3'), 429, 'rate_limited');
    assert.equal((await sendRequest('2001:db8::3', '/player/register', {playerVersion: '1.0.0', resolution: '800x600'})).status, 201);
});

test('wrong current passwords count across processes and addresses', async () => {
    const sendRequest = createAlternatingSender((await server.createOperator()).token);

    for (let attemptIndex = 0; attemptIndex < 12; attemptIndex += 1) {
        const {body} = await sendRequest(`203.0.113.${attemptIndex}`, '/me/password', {
            currentPassword: 'wrong',
            newPassword: randomUUID(),
        });

        assert.equal(body.error.code, attemptIndex < 10 ? 'password_incorrect' : 'rate_limited');
    }
});

test('a screen gets 120 screenshots a minute across processes, and does not limit another at its address', async () => {
    const operator = await server.createOperator();
    const [player, otherPlayer] = await Promise.all([0, 1].map(() => pairTestPlayer(operator)));
    const jpeg = new Blob([await createTestImage({format: 'jpeg'})], {type: 'image/jpeg'});
    const sendScreenshot = ({url}, {playerToken}) => createApiClient(url, playerToken).request('POST', '/player/screenshot', jpeg);

    await presetRateLimit('screenshots', 119, () => sendScreenshot(server, player));
    assert.equal((await sendScreenshot(childServer, player)).status, 204);
    assertApiError(await sendScreenshot(server, player), 429, 'rate_limited');
    assert.equal((await sendScreenshot(server, otherPlayer)).status, 204);
});

test('no address from the proxy causes a server error', async () => {
    const {credentials} = await server.createOperator();
    const sendRequest = createAlternatingSender();

    for (const address of [
        'unknown',
        '203.0.113.9:4711',
        '[2001:db8::1]:4711',
        'fe80::1%eth0',
        'fe80::1%a/b',
        '::',
        ':::',
        '::ffff:999.0.0.1',
    ]) {
        assert.equal((await sendRequest(address, '/auth/login', credentials)).status, 200, address);
    }
});

test('wrong pairing codes count across processes and addresses', async () => {
    const sendRequest = createAlternatingSender((await server.createOperator()).token);

    for (let attemptIndex = 0; attemptIndex < 22; attemptIndex += 1) {
        const {body} = await sendRequest(`203.0.113.${attemptIndex}`, '/screens/pair', {code: '0000', name: 'Window'});

        assert.equal(body.error.code, attemptIndex < 20 ? 'pairing_code_invalid' : 'rate_limited');
    }
});

test('the debug log holds no token or password', async () => {
    const operator = await childServer.createOperator();
    const {credentials, session} = operator;
    const player = await pairTestPlayer(operator);
    const [newPassword, pushToken] = [randomUUID(), randomUUID()];
    const jsonOptions = {headers: {'content-type': 'application/json'}};

    await openEventSocket(operator);
    await operator.put('/push/devices/phone', {platform: 'ios', token: pushToken});
    await operator.post('/signup', new URLSearchParams({displayName: 'Ana', email: 'ana@example.com', password: newPassword}));
    await operator.request('POST', '/auth/login', JSON.stringify(credentials).slice(0, -1), jsonOptions);
    await operator.request('POST', '/auth/login', {...credentials, password: newPassword});
    await operator.post('/me/password', {currentPassword: credentials.password, newPassword});
    await player.client.request('POST', '/player/screenshot', {});

    // A client may put its token in the URL by mistake.
    for (const path of ['/events', '/health']) {
        await operator.request('GET', `${path}?accessToken=${operator.token}`);
        await openSocket(childServer.url, `${path}?accessToken=${operator.token}`).catch(() => {});
    }

    const nextSession = await operator.post('/auth/refresh', session);
    const secrets = [session, nextSession].flatMap(({accessToken, refreshToken}) => [accessToken, refreshToken]);

    for (const secret of [...secrets, credentials.password, newPassword, pushToken, player.playerToken]) {
        assert.deepEqual(
            childServer
                .getOutput()
                .split('\n')
                .filter((line) => line.includes(secret)),
            [],
        );
    }
});

test("a killed process's players move over with no alert, and the one that does not alerts and notifies once", async () => {
    const {clock, context} = server;
    const operator = await server.createOperator();
    const absentPlayer = await pairTestPlayer(operator, {url: childServer.url, name: 'Absent'});
    const players = await Promise.all([0, 1, 2].map(() => pairTestPlayer(operator, {url: childServer.url})));

    await operator.put('/push/devices/tablet', {platform: 'android', token: 'tablet'});
    await childServer.stop('SIGKILL');
    clock.setTime(Date.parse(absentPlayer.screen.lastSeenAt) + OFFLINE_THRESHOLD_MS - 1_000);
    await operator.patch('/screens', {screenIds: players.map(({screen}) => screen.id), changes: {rotation: 90}});

    for (const player of players) {
        await player.waitForClose();
        await player.connect({url: server.url});
        assertFields(await player.takeConfig(), {rotation: 90});
        await waitForScreen(operator, player.screen.id, ({lastSeenAt}) => lastSeenAt === clock.now().toISOString());
    }

    clock.advanceTime(OFFLINE_THRESHOLD_MS - 1_000);
    await context.scheduler.runTask('checkAlerts');
    await context.scheduler.runTask('checkAlerts');

    for (const path of ['/alerts', '/push/devices/tablet/notifications']) {
        assert.deepEqual(
            (await operator.get(path)).items.map(({screenId}) => screenId),
            [absentPlayer.screen.id],
        );
    }
});
