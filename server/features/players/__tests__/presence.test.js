import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertFields} from '../../../testing/assertFields.js';
import {openEventSocket, openSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer, registerTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {clock} = server;
const {runTask} = server.context.scheduler;

clock.advanceTime(0);
after(() => server.stop());

async function createOnlineScreen(options) {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator, options);

    return {operator, player, path: `/screens/${player.screen.id}`};
}

async function takeScreenEvent(events, matchesScreen) {
    return (await events.takeMessage(({collection, records}) => collection === 'screens' && matchesScreen(records[0]))).records[0];
}

test('a screen is online 119 s after its last message and offline after 121 s, and each transition is an event', async () => {
    const {operator, player, path} = await createOnlineScreen();
    const events = await openEventSocket(operator);

    clock.advanceTime(119_000);
    assert.deepEqual(await operator.get(path), player.screen);

    clock.advanceTime(2_000);

    const offlineScreen = await operator.get(path);

    assertFields(offlineScreen, {status: 'offline', revision: player.screen.revision + 1});
    await runTask('publishOfflineScreens');
    assert.deepEqual(await takeScreenEvent(events, ({status}) => status === 'offline'), offlineScreen);

    await player.sendHeartbeat();
    await player.sendHeartbeat();

    const onlineScreen = await takeScreenEvent(events, ({revision}) => revision > offlineScreen.revision);

    assertFields(onlineScreen, {status: 'online', lastSeenAt: clock.now().toISOString(), revision: offlineScreen.revision + 1});
    await runTask('flushPlayerReports');
    assert.deepEqual(await operator.get(path), onlineScreen);
});

test('a screen whose player never connects turns offline after 2 minutes, and is counted and alerted until it sends a message', async () => {
    const operator = await server.createOperator();
    const player = await registerTestPlayer(server.url);
    const screen = await operator.post('/screens/pair', {code: player.pairingCode, name: 'Window'});
    const events = await openEventSocket(operator);

    clock.advanceTime(119_000);
    await runTask('checkAlerts');
    assertFields(await operator.get(`/screens/${screen.id}`), {status: 'pending', isConnected: false});
    assert.deepEqual(await operator.listAll('/alerts'), []);

    clock.advanceTime(2_000);
    await Promise.all([runTask('checkAlerts'), runTask('publishOfflineScreens')]);
    assertFields(await takeScreenEvent(events, ({status}) => status === 'offline'), {revision: screen.revision + 1});

    const {screensOffline, latestAlerts} = await operator.get('/dashboard');

    assert.equal(screensOffline, 1);
    assertFields(latestAlerts[0], {type: 'screen_offline', screenId: screen.id, resolvedAt: null});
    assert.equal((await operator.request('POST', `/screens/${screen.id}/identify`)).body.error.code, 'screen_offline');

    await player.connect();
    await player.takeConfig();
    assertFields(await operator.get(`/screens/${screen.id}`), {status: 'online', isConnected: true});
    await runTask('checkAlerts');
    assertFields((await operator.listAll('/alerts'))[0], {resolvedAt: clock.now().toISOString()});
});

test('a heartbeat changes only lastSeenAt', async () => {
    const {operator, player, path} = await createOnlineScreen();

    clock.advanceTime(30_000);

    const {serverTime} = await player.sendHeartbeat();

    await runTask('flushPlayerReports');
    assert.equal(serverTime, clock.now().toISOString());
    assert.deepEqual(await operator.get(path), {...player.screen, lastSeenAt: serverTime});
});

test('messages that follow the hello at once are all handled, and the config precedes the acknowledgement', async () => {
    const {operator, player, path} = await createOnlineScreen({playerVersion: '0.1.0'});
    const status = {resolution: '1080x1920', soundBlocked: true, offlineCapable: false};

    await player.disconnect();

    const {configVersion} = await operator.patch(path, {rotation: 90});

    await player.connect({playerVersion: '999.0.0'});
    player.sendMessage({type: 'heartbeat'});
    player.sendMessage({type: 'status', ...status});
    player.sendMessage({type: 'configApplied', configVersion});

    const screen = await waitForScreen(operator, player.screen.id, ({appliedConfigVersion}) => appliedConfigVersion === configVersion);

    assertFields(screen, {...status, playerVersion: '999.0.0', updateAvailable: false});
    assertFields(await player.takeMessage(Boolean), {type: 'config'});
    assertFields(await player.takeMessage(Boolean), {type: 'heartbeatAck'});
});

test('configApplied reaches the app, and ignores an older or unsent version and invalid messages', async () => {
    const {operator, player, path} = await createOnlineScreen();
    const events = await openEventSocket(operator);

    await operator.patch(path, {rotation: 90});
    player.sendMessage({type: 'configApplied', configVersion: 2});

    const screen = await takeScreenEvent(events, ({appliedConfigVersion}) => appliedConfigVersion === 2);

    for (const configVersion of [1, 3, 2 ** 31, 'latest']) {
        player.sendMessage({type: 'configApplied', configVersion});
        player.socket.send('{');
        await player.sendHeartbeat();
        await runTask('flushPlayerReports');
        assert.deepEqual(await operator.get(path), screen);
    }
});

test('a socket is dropped after 10 s without a hello, or 5 minutes without a message', async () => {
    const anonymousSocket = await openSocket(server.url, '/player/socket');
    const [{player: unresponsivePlayer}, {player: activePlayer}] = await Promise.all([createOnlineScreen(), createOnlineScreen()]);

    await runTask('closeIdlePlayerSockets');
    await runTask('closeIdlePlayerSockets');
    await anonymousSocket.waitForClose();
    await unresponsivePlayer.sendHeartbeat();

    for (let checkIndex = 0; checkIndex <= 30; checkIndex += 1) {
        await runTask('closeIdlePlayerSockets');
        await activePlayer.sendHeartbeat();
    }

    await unresponsivePlayer.waitForClose();
});
