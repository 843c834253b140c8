import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {database} = server;
const [operator, otherOperator] = await Promise.all([server.createOperator(), server.createOperator()]);
const {accountId} = operator;
const OPERATING_HOURS = {startDate: null, endDate: null, days: [1, 2], startTime: '08:00', endTime: '20:00'};

after(() => server.stop());

async function createScreenPath() {
    return `/screens/${await insertScreens(database, {accountId, count: 1})}`;
}

test('the list pages in natural order and has an ETag', async () => {
    const owner = await server.createOperator();
    const [screenId] = await insertScreens(database, {accountId: owner.accountId, count: 11});
    const options = {headers: {'if-none-match': (await owner.request('GET', '/screens')).headers.get('etag')}};

    assert.deepEqual(
        (await owner.listAll('/screens', 4)).map(({name}) => name),
        Array.from({length: 11}, (_, index) => `Till ${index + 1}`),
    );
    assert.equal((await owner.request('GET', '/screens', undefined, options)).status, 304);

    await owner.patch(`/screens/${screenId}`, {rotation: 90});
    assert.equal((await owner.request('GET', '/screens', undefined, options)).status, 200);
});

test('each setting reaches the player and raises configVersion once, however often it is saved', async () => {
    const player = await pairTestPlayer(operator);
    const path = `/screens/${player.screen.id}`;
    const [playlistId, ...additionalPlaylistIds] = await createTestPlaylists(database, operator, 3);
    const settings = {
        name: 'Bar "ő" 🍰',
        rotation: 90,
        resizeMode: 'fill',
        soundEnabled: true,
        timeZone: 'Europe/Rome',
        playlistId,
        additionalPlaylistIds,
        contentOverride: {mediaId: await insertMediaRow(database, operator), expiresAt: '2999-01-02T03:04:05.678Z'},
    };
    let {configVersion} = player.screen;

    for (const [field, value] of Object.entries(settings)) {
        const screen = await operator.patch(path, {[field]: value});

        configVersion += 1;
        assertFields(screen, {[field]: value, configVersion});
        assertFields(await player.takeConfig(), {[field]: value, configVersion});
        assert.deepEqual(await operator.patch(path, {[field]: value}), screen);
    }

    assertFields(await operator.patch(path, settings), {...settings, configVersion});
    assertFields(await operator.patch(path, {}), {configVersion});
});

test('operatingHours raise the revision and send an event, but leave configVersion', async () => {
    const path = await createScreenPath();
    const events = await openEventSocket(operator);
    const screen = await operator.patch(path, {operatingHours: OPERATING_HOURS});

    assertFields(screen, {operatingHours: OPERATING_HOURS, revision: 2, configVersion: 1});
    await events.takeMessage(({records}) => records?.some(({id, revision}) => id === screen.id && revision === 2));
    assertFields(await operator.patch(path, {operatingHours: null}), {operatingHours: null, revision: 3, configVersion: 1});
});

test('operators who change different fields at once all keep their change', async () => {
    const path = await createScreenPath();
    const changes = {name: 'Door', rotation: 180, resizeMode: 'stretch', soundEnabled: true};

    await Promise.all(Object.entries(changes).map(([field, value]) => operator.patch(path, {[field]: value})));

    assertFields(await operator.get(path), {...changes, configVersion: 5});
});

test('choosing a playlist ends an override, unless the same request sets one', async () => {
    const path = await createScreenPath();
    const [playlistId] = await createTestPlaylists(database, operator, 1);
    const contentOverride = {mediaId: await insertMediaRow(database, operator), expiresAt: null};

    assertFields(await operator.patch(path, {playlistId, contentOverride}), {contentOverride});
    assertFields(await operator.patch(path, {rotation: 90}), {contentOverride});
    assertFields(await operator.patch(path, {playlistId}), {playlistId, contentOverride: null, configVersion: 4});
});

test('playlistId never changes additionalPlaylistIds, and a playlist that is in both lists the screen once', async () => {
    const path = await createScreenPath();
    const additionalPlaylistIds = await createTestPlaylists(database, operator, 2);
    const {id: screenId} = await operator.patch(path, {additionalPlaylistIds});

    for (const playlistId of [...additionalPlaylistIds, null]) {
        assertFields(await operator.patch(path, {playlistId}), {playlistId, additionalPlaylistIds});
        assertFields(await operator.get(`/playlists/${additionalPlaylistIds[0]}`), {screenIds: [screenId]});
    }
});

test("another account's ids are 404 and change nothing", async () => {
    const path = await createScreenPath();
    const [playlistId] = await createTestPlaylists(database, otherOperator, 1);
    const mediaId = await insertMediaRow(database, otherOperator);
    const overrideChanges = [{mediaId}, {mediaIds: [mediaId]}, {playlistId}].map((contentOverride) => ({contentOverride}));

    for (const changes of [{playlistId}, {additionalPlaylistIds: [playlistId]}, ...overrideChanges]) {
        assertApiError(await operator.request('PATCH', path, {rotation: 90, ...changes}), 404, 'not_found');
    }

    assertApiError(await otherOperator.request('PATCH', path, {operatingHours: OPERATING_HOURS}), 404, 'not_found');
    assertApiError(await otherOperator.request('POST', `${path}/restart`), 404, 'not_found');
    assertFields(await operator.get(path), {revision: 1});
});

test('a bulk change applies to all screens or to none', async () => {
    const screenIds = await insertScreens(database, {accountId, count: 501});
    const foreignIds = await insertScreens(database, {accountId: otherOperator.accountId, count: 1});
    const events = await openEventSocket(operator);

    assertApiError(
        await operator.request('PATCH', '/screens', {screenIds: [...screenIds, ...foreignIds], changes: {rotation: 90}}),
        404,
        'not_found',
    );
    assertApiError(await operator.request('PATCH', '/screens', {screenIds, changes: {name: 'Till'}}), 400, 'validation_failed');

    const {items} = await operator.patch('/screens', {screenIds, changes: {resizeMode: 'fill'}});

    assert.deepEqual(items.map(({id}) => id).sort(), screenIds.sort());
    items.forEach((screen) => assertFields(screen, {rotation: 0, resizeMode: 'fill', configVersion: 2}));
    await events.takeMessage(({type, resource}) => type === 'invalidated' && resource === 'screens');
});

test('a screen that was changed twice while disconnected comes back with the last change', async () => {
    const player = await pairTestPlayer(operator);

    await player.disconnect();
    await operator.patch(`/screens/${player.screen.id}`, {rotation: 90});
    await operator.patch(`/screens/${player.screen.id}`, {rotation: 180});
    await player.connect();

    assertFields(await player.takeConfig(), {rotation: 180, configVersion: 3});
});

test('a command reaches the player once, and is not repeated after it reconnects', async () => {
    const player = await pairTestPlayer(operator);

    for (const name of ['restart', 'identify', 'stop-identify', 'screenshot']) {
        assert.equal((await operator.request('POST', `/screens/${player.screen.id}/${name}`)).status, 204);
        assert.deepEqual(await player.takeMessage(({type}) => type === 'command'), {type: 'command', name});
        await player.disconnect();
        assert.deepEqual(player.messages, []);
        await player.connect();
        await player.takeConfig();
    }
});

test('an offline screen refuses commands, and a bulk restart skips it', async () => {
    const player = await pairTestPlayer(operator);
    const offlineScreenIds = await insertScreens(database, {accountId, count: 1, now: new Date(0)});

    for (const name of ['restart', 'identify', 'stop-identify', 'screenshot']) {
        assertApiError(await operator.request('POST', `/screens/${offlineScreenIds}/${name}`), 409, 'screen_offline');
    }

    assert.deepEqual(await operator.post('/screens/restart', {screenIds: [player.screen.id, ...offlineScreenIds]}), {
        restartedScreenIds: [player.screen.id],
        offlineScreenIds,
    });
    await player.takeMessage(({name}) => name === 'restart');
});

test('after a bulk change each player gets its own name, version and settings, as it does when it reconnects', async () => {
    const names = ['Till "1" \\', 'Vitrină, 😀', 'Window'];
    const players = await Promise.all(names.map((name) => pairTestPlayer(operator, {name})));

    await operator.patch(`/screens/${players[1].screen.id}`, {rotation: 90, timeZone: 'Europe/Bucharest'});
    await players[1].takeConfig();
    await operator.patch('/screens', {screenIds: players.map(({screen}) => screen.id), changes: {soundEnabled: true}});

    for (const [index, player] of players.entries()) {
        const config = await player.takeConfig();

        assertFields(config, {name: names[index], soundEnabled: true, rotation: [0, 90, 0][index], configVersion: [2, 3, 2][index]});
        await player.connect();
        assert.deepEqual({...(await player.takeConfig()), serverTime: config.serverTime}, config);
    }
});
