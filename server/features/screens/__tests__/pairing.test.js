import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, test} from 'node:test';
import {LIMITS, PAIRING_CODE_TTL_MS, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer, registerTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
// Codes contain no 0.
const UNKNOWN_CODE = '0000';

afterEach(() => server.clock.resetTime());
after(() => server.stop());

function requestPairing(operator, code, fields, options) {
    return operator.request('POST', '/screens/pair', {code, name: 'Window', ...fields}, options);
}

async function assertUnpaired(player) {
    await player.takeMessage(({type}) => type === 'unpaired');
    assert.equal(await player.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
}

test('a waiting player gets its config at pairing, and is pending until its next message', async () => {
    const operator = await server.createOperator({locale: 'ro'});
    const player = await registerTestPlayer(server.url, {playerVersion: '0.9.0'});

    assert.match(player.pairingCode, /^[2-9A-HJ-NP-Z]{4}$/);

    // Two reloads keep the code valid.
    await player.connect();
    await player.disconnect();
    await player.connect({resolution: '3840x2160'});
    await player.sendHeartbeat();

    const {status, body: screen} = await requestPairing(operator, ` ${player.pairingCode.toLowerCase()} `, {timeZone: 'Europe/Bucharest'});
    const expectedConfig = {name: 'Window', rotation: 0, resizeMode: 'fit', soundEnabled: false, timeZone: 'Europe/Bucharest'};

    assert.equal(status, 201);
    assertFields(screen, {...expectedConfig, status: 'pending', updateAvailable: true, configVersion: 1, appliedConfigVersion: 0});
    assertFields(await player.takeConfig(), {...expectedConfig, locale: 'ro', playlists: [], overrideItem: null});

    await server.context.scheduler.runTask('flushPlayerReports');
    assert.equal((await operator.get(`/screens/${screen.id}`)).status, 'pending');
    assertApiError(await operator.request('POST', `/screens/${screen.id}/restart`), 409, 'screen_offline');
    await operator.post(`/screens/${screen.id}/identify`);
    await player.takeMessage(({name}) => name === 'identify');

    await player.sendHeartbeat();
    assertFields(await waitForScreen(operator, screen.id, (current) => current.status === 'online'), {resolution: '3840x2160'});
});

test('two operators who send one code at once create one screen', async () => {
    const operators = await Promise.all([server.createOperator(), server.createOperator()]);
    const {pairingCode} = await registerTestPlayer(server.url);
    const responses = await Promise.all(operators.map((operator) => requestPairing(operator, pairingCode)));
    const screens = await Promise.all(operators.map((operator) => operator.listAll('/screens')));

    assertApiError(
        responses.find(({status}) => status !== 201),
        400,
        'pairing_code_invalid',
    );
    assert.equal(screens.flat().length, 1);
});

test('a refused pairing keeps the code, and a retry with its Idempotency-Key returns the same screen', async () => {
    const operator = await server.createOperator();
    const {pairingCode} = await registerTestPlayer(server.url);
    const options = {headers: {'idempotency-key': 'first'}};

    assertApiError(await requestPairing(operator, pairingCode, {playlistId: randomUUID()}, options), 404, 'not_found');
    assertApiError(await requestPairing(operator, pairingCode, {screenId: randomUUID()}, options), 404, 'not_found');

    const responses = await Promise.all([1, 2].map(() => requestPairing(operator, pairingCode, {}, options)));
    const [screen, ...otherScreens] = await operator.listAll('/screens');

    assert.deepEqual(
        responses.map(({body}) => body),
        [screen, screen],
    );
    assert.deepEqual(otherScreens, []);
});

test('a code expires after 10 minutes, and is purged a day later', async () => {
    server.clock.advanceTime(0);

    const operator = await server.createOperator();
    const [firstPlayer, secondPlayer] = await Promise.all([registerTestPlayer(server.url), registerTestPlayer(server.url)]);

    server.clock.advanceTime(PAIRING_CODE_TTL_MS - 1);
    assert.equal((await requestPairing(await operator.signIn(), firstPlayer.pairingCode)).status, 201);

    for (const [durationMs, expectedCode] of [
        [1, 'pairing_code_expired'],
        [86_400_000, 'pairing_code_expired'],
        [1, 'pairing_code_invalid'],
    ]) {
        server.clock.advanceTime(durationMs);
        await server.context.scheduler.runTask('purgePlayerRegistrations');
        assertApiError(await requestPairing(await operator.signIn(), secondPlayer.pairingCode), 400, expectedCode);
    }

    await secondPlayer.connect();
    await secondPlayer.takeMessage(({type}) => type === 'unknownToken');
});

test('wrong codes are rate limited for each user, also when they are sent in parallel', async () => {
    const operator = await server.createOperator();
    const {pairingCode} = await registerTestPlayer(server.url);
    const responses = await Promise.all(Array.from({length: 25}, () => requestPairing(operator, UNKNOWN_CODE)));

    assert.deepEqual(responses.map(({status}) => status).sort(), [...Array(20).fill(400), ...Array(5).fill(429)]);
    assertApiError(await requestPairing(operator, pairingCode), 429, 'rate_limited');
    assert.equal((await requestPairing(await server.addUser(operator, 'operator'), pairingCode)).status, 201);
});

test('an address may hold 1,000 unpaired registrations, and pairing one frees its slot', async (context) => {
    const operator = await server.createOperator();
    const deleteRegistrations = () => server.database.query('DELETE FROM player_registrations');
    const requestRegistration = () => server.anonymous.request('POST', '/player/register', {playerVersion: '1.0.0', resolution: '1x1'});

    context.after(deleteRegistrations);
    await deleteRegistrations();
    await requestRegistration();
    await server.database.query(
        `INSERT INTO player_registrations
         SELECT code, code::text::bytea, address_hash, player_version, resolution, expires_at
         FROM player_registrations, generate_series(1, 998) AS code`,
    );

    const {pairingCode} = await registerTestPlayer(server.url);

    assertApiError(await requestRegistration(), 429, 'rate_limited');
    await requestPairing(operator, pairingCode);
    assert.equal((await requestRegistration()).status, 201);
});

test('an account holds 10,000 screens and no more, and can still replace a player', async () => {
    const operator = await server.createOperator();

    await insertScreens(server.database, {accountId: operator.accountId, count: LIMITS.screensPerAccount - 1});

    const {screen} = await pairTestPlayer(operator);
    const {pairingCode} = await registerTestPlayer(server.url);

    assertApiError(await requestPairing(operator, pairingCode), 409, 'limit_exceeded');
    assert.equal((await requestPairing(operator, pairingCode, {screenId: screen.id})).status, 201);
});

test('replacing a player keeps the settings and unpairs the previous player', async () => {
    const operator = await server.createOperator();
    const previousPlayer = await pairTestPlayer(operator, {name: 'Lobby'});
    const {id} = await operator.patch(`/screens/${previousPlayer.screen.id}`, {rotation: 270});
    const player = await registerTestPlayer(server.url, {resolution: '1280x720'});
    const replacePlayer = () => requestPairing(operator, player.pairingCode, {screenId: id}, {headers: {'idempotency-key': 'replace'}});
    const {body: screen} = await replacePlayer();

    assertFields(screen, {id, name: 'Lobby', rotation: 270, status: 'pending', resolution: '1280x720', appliedConfigVersion: 0});
    assert.deepEqual((await replacePlayer()).body, screen);
    await assertUnpaired(previousPlayer);
    assertApiError(await previousPlayer.client.request('POST', '/player/screenshot'), 401, 'unauthorized');

    await player.connect();
    assertFields(await player.takeConfig(), {name: 'Lobby', rotation: 270, configVersion: screen.configVersion});
});

test('unpairing notifies the player and the apps, and a later hello is refused', async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const events = await openEventSocket(operator);
    const path = `/screens/${player.screen.id}`;

    assertApiError(await (await server.createOperator()).request('DELETE', path), 404, 'not_found');
    assert.equal((await operator.request('DELETE', path)).status, 204);
    await assertUnpaired(player);
    assertFields(await events.takeMessage(({type}) => type === 'deleted'), {collection: 'screens', ids: [player.screen.id]});
    assertApiError(await operator.request('GET', path), 404, 'not_found');

    await player.connect();
    await assertUnpaired(player);
});
