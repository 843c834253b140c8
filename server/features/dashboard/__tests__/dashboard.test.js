import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {clock, database} = server;

after(() => server.stop());

test('it counts screens by status, lists online ones first, and has the latest 5 alerts', async () => {
    const {operator, addScreen, adjustStorage, checkAlerts} = await createAlertScenario(server);
    const mediaId = await insertMediaRow(database, operator);
    const [pendingScreen, ...onlineScreens] = await Promise.all(['Atrium', 'Till 10', 'Till 2'].map((name) => addScreen({name})));
    const setOverride = (screen, expiresAt) =>
        database.query('UPDATE screens SET content_override = $2 WHERE id = $1', [screen.id, {mediaId, expiresAt}]);

    await Promise.all([...'BCDEFG'].map((name) => addScreen({name, lastSeenAt: new Date(clock.now() - 121_000)})));
    await database.query('UPDATE players SET is_pending = true WHERE screen_id = $1', [pendingScreen.id]);
    await Promise.all([setOverride(onlineScreens[0], null), setOverride(onlineScreens[1], clock.now()), adjustStorage(250)]);

    const alerts = await checkAlerts();
    const {screens, ...dashboard} = await operator.get('/dashboard');

    assert.deepEqual(
        screens.map(({name}) => name),
        ['Till 2', 'Till 10', 'Atrium', ...'BCDEF'],
    );
    assert.deepEqual(dashboard, {
        screensTotal: 9,
        screensOnline: 2,
        screensOffline: 6,
        screensFailing: 0,
        assignedScreenCount: 1,
        mediaCount: 1,
        overrides: [
            {name: 'Menu', thumbnailUrl: null, usages: [{contentOverride: {mediaId, expiresAt: null}, screenCount: 1, timeZone: 'UTC'}]},
        ],
        playsLast24h: 0,
        playsPerHour: Array(24).fill(0),
        storageUsedBytes: 250,
        storageQuotaBytes: 1_000,
        unreadAlertCount: 6,
        latestAlerts: alerts.slice(0, 5),
    });
});

test('an open outage precedes newer ones that have ended', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);

    await addScreen({name: 'Window'});
    await checkAlerts(121_000);

    const screens = await Promise.all([...'ABCDE'].map((name) => addScreen({name})));

    await checkAlerts(121_000);
    await Promise.all(screens.map((screen) => screen.setLastSeenAt(clock.now())));
    await checkAlerts();
    assert.deepEqual(
        (await operator.get('/dashboard')).latestAlerts.map(({screenName}) => screenName),
        ['Window', ...'ABCD'],
    );
});

test('the 24 hours of plays roll by the minute', async () => {
    const {operator, addScreen} = await createAlertScenario(server, {startTime: '2025-06-02T09:20:30Z'});
    const [screen, mediaId] = await Promise.all([addScreen(), insertMediaRow(database, operator)]);
    // The last one comes from a clock that runs ahead.
    const startTimes = ['01T09:20:00', '01T09:21:00', '02T08:21:00', '02T09:20:00', '02T09:50:00'];
    const readPlays = async () => {
        const {playsLast24h, playsPerHour} = await operator.get('/dashboard');

        return [playsLast24h, playsPerHour];
    };

    await screen.player.post('/player/plays', {
        batchId: '1',
        plays: startTimes.map((time) => ({mediaId, startedAt: `2025-06-${time}Z`, durationMs: 10_000})),
    });
    assert.deepEqual(await readPlays(), [4, [1, ...Array(22).fill(0), 3]]);

    clock.advanceTime(60_000);
    assert.deepEqual(await readPlays(), [3, [...Array(22).fill(0), 1, 2]]);
});

test('a new account sees nothing of the others', async () => {
    const {playsPerHour, storageQuotaBytes, ...dashboard} = await (await server.createOperator({quotaBytes: 5})).get('/dashboard');

    assert.deepEqual(new Set([...playsPerHour, ...Object.values(dashboard).flat()]), new Set([0]));
    assert.equal(storageQuotaBytes, 5);
});
