import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LATEST_PLAYER_VERSION} from '../../screens/latestPlayerVersion.js';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {assertApiError} from '../../../testing/apiClient.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {raiseOfflineAlerts, raiseUpdateAlerts, resolveOfflineAlerts} from '../screenAlerts.js';

const MS_PER_HOUR = 3_600_000;
const server = await startTestServer();
const {clock, database} = server;

after(() => server.stop());

const listValues = (alerts, field) => alerts.map((alert) => alert[field]);
const takeAlertEvent = async (events) => (await events.takeMessage(({collection}) => collection === 'alerts')).records[0];

test('an outage raises one alert after 2 minutes, a return resolves it once, and the next outage raises another', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);
    const screen = await addScreen();
    const events = await openEventSocket(operator);

    assert.deepEqual(await checkAlerts(119_000), []);

    const [alert] = await checkAlerts(2_000);

    assert.deepEqual(alert, {
        id: alert.id,
        revision: 1,
        type: 'screen_offline',
        screenId: screen.id,
        screenName: 'Lobby',
        offlineSince: '2025-06-02T09:00:00.000Z',
        storagePercent: null,
        message: 'Lobby is offline',
        createdAt: '2025-06-02T09:02:01.000Z',
        resolvedAt: null,
        read: false,
    });
    assert.deepEqual(await takeAlertEvent(events), alert);
    assert.deepEqual(await checkAlerts(479_000), [alert]);

    const resolvedAlert = {...alert, revision: 2, resolvedAt: '2025-06-02T09:10:00.000Z'};

    await screen.setLastSeenAt(clock.now());
    assert.deepEqual(await checkAlerts(1_000), [resolvedAlert]);
    assert.deepEqual(await takeAlertEvent(events), resolvedAlert);

    await screen.setLastSeenAt(clock.now());
    assert.deepEqual(await checkAlerts(), [resolvedAlert]);
    assert.deepEqual(listValues(await checkAlerts(121_000), 'resolvedAt'), [null, resolvedAlert.resolvedAt]);
});

test('reading the list as a real player passes 2 minutes still alerts, and its return with a new version resolves both alerts', async () => {
    const {operator, checkAlerts} = await createAlertScenario(server);
    const player = await pairTestPlayer(operator, {playerVersion: '0.1.0'});

    await checkAlerts();
    await player.disconnect();
    clock.advanceTime(121_000);
    assert.deepEqual(listValues(await operator.listAll('/screens'), 'status'), ['offline']);
    assert.deepEqual(listValues(await checkAlerts(), 'type'), ['screen_offline', 'player_update']);

    await player.connect({playerVersion: LATEST_PLAYER_VERSION});
    await waitForScreen(operator, player.screen.id, ({status, updateAvailable}) => status === 'online' && !updateAvailable);
    assert.deepEqual(listValues(await checkAlerts(), 'resolvedAt'), Array(2).fill(clock.now().toISOString()));

    await operator.delete(`/screens/${player.screen.id}`);
    assert.deepEqual(listValues(await checkAlerts(), 'screenId'), [null, null]);
});

test('concurrent checks raise and resolve each alert once', async () => {
    const {addScreen, checkAlerts} = await createAlertScenario(server);
    const screen = await addScreen({playerVersion: '0.1.0', lastSeenAt: '2025-06-02T08:00:00Z'});
    const runConcurrently = (check) => Promise.all(Array.from({length: 4}, () => check(server.context, clock.now())));

    await runConcurrently(raiseOfflineAlerts);
    await runConcurrently(raiseUpdateAlerts);
    await screen.setLastSeenAt(clock.now());
    await runConcurrently(resolveOfflineAlerts);

    assert.deepEqual((await checkAlerts()).map(({type, revision}) => `${type} ${revision}`).sort(), [
        'player_update 1',
        'screen_offline 2',
    ]);
});

test('a TV that is off for the night alerts just after opening, once, unless it is switched on in time', async () => {
    const {addScreen, checkAlerts} = await createAlertScenario(server, {startTime: '2025-06-02T21:00:00+03:00'});
    const operatingHours = {startDate: null, endDate: null, days: [1, 2, 3, 4, 5, 6, 7], startTime: '08:00', endTime: '20:00'};
    const startedScreen = await addScreen({name: 'Switched on', timeZone: 'Europe/Bucharest', operatingHours});

    await addScreen({name: 'Still off', timeZone: 'Europe/Bucharest', operatingHours});
    await addScreen({name: 'London', timeZone: 'Europe/London', operatingHours});
    await addScreen({name: 'Sundays', timeZone: 'Europe/Bucharest', operatingHours: {...operatingHours, days: [7]}});

    assert.deepEqual(await checkAlerts(5 * MS_PER_HOUR), []);
    assert.deepEqual(await checkAlerts(6 * MS_PER_HOUR + 60_000), []);

    await startedScreen.setLastSeenAt(clock.now());

    assert.deepEqual(listValues(await checkAlerts(60_000), 'screenName'), ['Still off']);
    assert.deepEqual(listValues(await checkAlerts(24 * MS_PER_HOUR), 'screenName'), ['Switched on', 'Still off']);
});

test('a TV that is off for the lunch break alerts only after the break', async () => {
    const {addScreen, checkAlerts} = await createAlertScenario(server, {startTime: '2025-06-02T12:00:00Z'});
    const additionalWindows = [{days: [1], startTime: '13:00', endTime: '18:00'}];

    await addScreen({name: 'Shop', operatingHours: {days: [1], startTime: '08:00', endTime: '12:00', additionalWindows}});

    assert.deepEqual(await checkAlerts(MS_PER_HOUR), []);
    assert.deepEqual(listValues(await checkAlerts(120_000), 'screenName'), ['Shop']);
});

test('an outdated player alerts once per new version, and its update resolves the alerts', async () => {
    const {addScreen, checkAlerts} = await createAlertScenario(server);
    const screen = await addScreen({playerVersion: '0.1.0'});
    const setPlayerVersion = (version) =>
        database.query('UPDATE players SET player_version = $2 WHERE screen_id = $1', [screen.id, version]);

    await addScreen({name: 'Newer', playerVersion: '999.0.0'});
    await checkAlerts();
    assert.deepEqual(listValues(await checkAlerts(), 'message'), ['Player update for Lobby']);

    // The first alert now belongs to an earlier release.
    await database.query("UPDATE alerts SET available_version = '0.2.0' WHERE screen_id = $1", [screen.id]);
    assert.deepEqual(listValues(await checkAlerts(), 'resolvedAt'), [null, null]);

    await setPlayerVersion(LATEST_PLAYER_VERSION);
    assert.deepEqual(listValues(await checkAlerts(), 'resolvedAt'), Array(2).fill(clock.now().toISOString()));

    await setPlayerVersion('0.1.0');
    assert.equal((await checkAlerts()).length, 2);
});

test('storage alerts once per crossing of 90 %', async () => {
    const {adjustStorage, checkAlerts} = await createAlertScenario(server);
    const readStatesAfter = async (...deltas) => {
        await Promise.all(deltas.map(adjustStorage));

        return (await checkAlerts()).map(({storagePercent, resolvedAt}) => `${storagePercent} ${resolvedAt ? 'resolved' : 'open'}`);
    };

    assert.deepEqual(await readStatesAfter(899), []);
    assert.deepEqual(await readStatesAfter(1), ['90 open']);
    assert.deepEqual(await readStatesAfter(20, 20, 19), ['95 open']);
    assert.deepEqual(await readStatesAfter(-60), ['95 resolved']);
    assert.deepEqual(await readStatesAfter(101), ['100 open', '95 resolved']);
});

test("an alert follows its screen's renaming, and keeps the name after unpairing", async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);
    const screen = await addScreen();
    const events = await openEventSocket(operator);
    const [alert] = await checkAlerts(121_000);
    const renamedAlert = {...alert, revision: 2, screenName: 'Bar', message: 'Bar is offline'};

    await takeAlertEvent(events);
    await operator.patch(`/screens/${screen.id}`, {name: 'Bar'});
    assert.deepEqual(await takeAlertEvent(events), renamedAlert);

    await operator.delete(`/screens/${screen.id}`);
    assert.deepEqual(await takeAlertEvent(events), {...renamedAlert, revision: 3, screenId: null});
});

test('read is per user, a viewer may set it, and each change raises the revision', async () => {
    const {operator, addScreen, adjustStorage, checkAlerts} = await createAlertScenario(server);
    const viewer = await server.addUser(operator, 'viewer');
    const readState = async (client) => [
        listValues(await client.listAll('/alerts'), 'read'),
        (await client.get('/dashboard')).unreadAlertCount,
    ];

    await Promise.all([addScreen(), addScreen()]);

    const [alert] = await checkAlerts(121_000);
    const versions = [alert, await viewer.patch(`/alerts/${alert.id}`, {read: true})];
    const events = await openEventSocket(viewer);

    assert.deepEqual(await readState(viewer), [[true, false], 1]);

    await viewer.post('/alerts/read-all');
    await events.takeMessage(({resource}) => resource === 'alerts');
    assert.deepEqual(await readState(viewer), [[true, true], 0]);

    versions.push((await viewer.listAll('/alerts'))[0], await viewer.patch(`/alerts/${alert.id}`, {read: false}));
    await adjustStorage(950);

    assert.deepEqual(await readState(viewer), [[false, false, true], 2]);
    assert.deepEqual(await readState(operator), [[false, false, false], 3]);
    assert.ok(versions.slice(1).every(({revision}, index) => revision > versions[index].revision));
    assertApiError(await (await server.createOperator()).request('PATCH', `/alerts/${alert.id}`, {read: true}), 404, 'not_found');
});

test('pages are newest first and hold each alert once, also when alerts share an instant', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);

    await Promise.all(['Till 10', 'Till 2', 'Till 1'].map((name) => addScreen({name})));
    await checkAlerts(121_000);
    await addScreen({name: 'Window'});
    await checkAlerts(121_000);

    assert.deepEqual(listValues(await operator.listAll('/alerts', 1), 'screenName'), ['Window', 'Till 1', 'Till 2', 'Till 10']);
    assertApiError(await operator.request('GET', '/alerts?cursor=abc'), 400, 'validation_failed');
});

test('cleanup deletes alerts that ended 90 days ago and keeps open ones', async () => {
    const {addScreen, adjustStorage, checkAlerts} = await createAlertScenario(server);

    await addScreen();
    await adjustStorage(950);
    await adjustStorage(-950);

    const [openAlert] = await checkAlerts(121_000);

    assert.equal((await checkAlerts(91 * 24 * MS_PER_HOUR)).length, 2);
    await server.context.scheduler.runTask('deleteExpiredAlerts');
    assert.deepEqual(await checkAlerts(), [openAlert]);
});
