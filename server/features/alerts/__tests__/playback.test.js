import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer, registerTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';

const MEDIA_ID = randomUUID();
const PLAYING = {state: 'playing', failedMediaIds: [], storedFileCount: 1, fileCount: 1, failures: [], isStorageFull: false};
const FAILING = {...PLAYING, state: 'failing', failedMediaIds: [MEDIA_ID], failures: [{mediaId: MEDIA_ID, reason: 'decode_failed'}]};
const DEVICE = {startedAt: '2025-06-02T08:00:00.000Z', storageUsedBytes: 5_000_000, storageQuotaBytes: null};
const server = await startTestServer();

after(() => server.stop());

async function createPlaybackScenario() {
    const scenario = await createAlertScenario(server);
    const player = await pairTestPlayer(scenario.operator);
    const readScreen = () => scenario.operator.get(`/screens/${player.screen.id}`);

    /** Resolves to the Screen. */
    async function reportStatus(fields) {
        player.sendMessage({type: 'status', resolution: '1920x1080', soundBlocked: false, offlineCapable: true, ...fields});
        await player.sendHeartbeat();
        await server.context.scheduler.runTask('flushPlayerReports');

        return readScreen();
    }

    return {...scenario, player, readScreen, reportStatus};
}

test('playback is null until it is reported, and only a changed report raises the revision', async () => {
    const {player, reportStatus} = await createPlaybackScenario();
    const screen = await reportStatus({playback: PLAYING});

    assertFields(player.screen, {playback: null, device: null});
    assert.deepEqual(screen.playback, PLAYING);
    assert.ok(screen.revision > player.screen.revision);
    assert.equal((await reportStatus({playback: PLAYING})).revision, screen.revision);
});

test('playback does not outlast an outage or the player that reported it', async () => {
    const {operator, player, readScreen, reportStatus, checkAlerts} = await createPlaybackScenario();

    await reportStatus({playback: FAILING});
    assert.ok((await checkAlerts(121_000)).every(({type}) => type !== 'playback_failed'));
    assertFields(await readScreen(), {status: 'offline', playback: null});
    assertFields(await operator.get('/dashboard'), {screensOffline: 1, screensFailing: 0});

    await player.connect();
    assert.equal((await waitForScreen(operator, player.screen.id, ({status}) => status === 'online')).playback, null);

    await reportStatus({playback: FAILING, device: {...DEVICE, userAgent: ''}});
    await operator.post('/screens/pair', {code: (await registerTestPlayer(server.url)).pairingCode, screenId: player.screen.id});
    assertFields(await readScreen(), {playback: null, device: null});
    assert.ok((await checkAlerts(61_000)).every(({type}) => type !== 'playback_failed'));
});

test('the device names its browser', async () => {
    const {reportStatus} = await createPlaybackScenario();
    const engine = 'AppleWebKit/537.36 (KHTML, like Gecko)';

    for (const [userAgent, browser] of [
        [`Mozilla/5.0 (SMART-TV; LINUX; Tizen 6.0) ${engine} 76.0.3809.146/6.0 TV Safari/537.36`, 'Samsung Tizen 6.0 · Chromium 76'],
        [`Mozilla/5.0 (Web0S; Linux/SmartTV) ${engine} Chrome/68.0.3440.106 Safari/537.36 WebAppManager`, 'LG webOS · Chromium 68'],
        [`Mozilla/5.0 (Windows NT 10.0) ${engine} Chrome/120.0.0.0 Safari/537.36 Edg/121.0.0.0`, 'Edge 121'],
        ['Mozilla/5.0 (X11; Linux aarch64; rv:128.0) Gecko/20100101 Firefox/128.0', 'Firefox 128'],
        ['custom-player', null],
    ]) {
        assert.deepEqual((await reportStatus({device: {...DEVICE, userAgent}})).device, {...DEVICE, browser});
    }
});

test('60 s of uninterrupted failing raise one alert, which only playing resolves', async () => {
    const {operator, player, reportStatus, checkAlerts} = await createPlaybackScenario();

    await reportStatus({playback: FAILING});
    assert.deepEqual(await checkAlerts(59_000), []);
    await reportStatus({playback: PLAYING});
    await reportStatus({playback: FAILING});
    assert.deepEqual(await checkAlerts(59_000), []);
    await reportStatus({playback: {...FAILING, fileCount: 2}});

    const [alert] = await checkAlerts(1_000);

    assertFields(alert, {type: 'playback_failed', screenId: player.screen.id, message: 'Window is not playing', resolvedAt: null});
    assertFields(await operator.get('/dashboard'), {screensOnline: 1, screensFailing: 1, latestAlerts: [alert]});
    await reportStatus({playback: {...PLAYING, state: 'downloading'}});
    assert.deepEqual(await checkAlerts(1_000), [alert]);
    await reportStatus({playback: PLAYING});
    assert.deepEqual(await checkAlerts(), [{...alert, revision: 2, resolvedAt: server.clock.now().toISOString()}]);
    assert.equal((await operator.get('/dashboard')).screensFailing, 0);
});

test('a failure outside the opening hours raises no alert', async () => {
    const {operator, player, reportStatus, checkAlerts} = await createPlaybackScenario();
    const operatingHours = {startDate: null, endDate: null, days: [1, 2, 3, 4, 5], startTime: '15:00', endTime: '18:00'};

    await operator.patch(`/screens/${player.screen.id}`, {operatingHours});
    await reportStatus({playback: FAILING});
    assert.deepEqual(await checkAlerts(61_000), []);
    await operator.patch(`/screens/${player.screen.id}`, {operatingHours: null});
    assert.equal((await checkAlerts()).length, 1);
});

for (const [offline, expectedTitles] of [
    [true, ['Window: leállt a lejátszás']],
    [false, []],
]) {
    test(`the notification follows the preference offline = ${offline}`, async () => {
        const {operator, reportStatus, checkAlerts} = await createPlaybackScenario();
        const devicePath = `/push/devices/${randomUUID()}`;

        await operator.put(devicePath, {platform: 'android', token: randomUUID(), locale: 'hu'});
        await operator.put('/me/notification-prefs', {offline, playerUpdate: true, storageLow: true});
        await reportStatus({playback: FAILING});
        await checkAlerts(61_000);

        const {items} = await operator.get(`${devicePath}/notifications`);

        assert.deepEqual(
            items.map(({title}) => title),
            expectedTitles,
        );
    });
}
