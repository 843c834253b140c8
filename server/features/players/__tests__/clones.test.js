import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {pairTestPlayer, registerTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const otherServer = await startServerProcess(server.storage);
const operator = await server.createOperator();

after(async () => {
    await otherServer.stop();
    await server.stop();
});

const takeMessageOfType = (player, expectedType) => player.takeMessage(({type}) => type === expectedType);

/** Connects to the other process with the token of `original`. */
async function connectCopy({playerToken}) {
    const copy = await registerTestPlayer(otherServer.url);

    await copy.connect({playerToken});
    await copy.takeConfig();

    return copy;
}

async function markStorage(player, uptimeMs) {
    const markerId = randomUUID();

    player.sendMessage({type: 'storageMarked', markerId, uptimeMs});
    await player.sendHeartbeat();

    return markerId;
}

async function answerMarkerCheck(player, markerId, isFound) {
    await player.takeMessage((message) => message.markerId === markerId);
    player.sendMessage({type: 'markerChecked', markerId, isFound});
}

/** Resolves to the config of the new connection. */
async function followReconnect(player) {
    player.playerToken = (await takeMessageOfType(player, 'reconnect')).playerToken ?? player.playerToken;
    await player.connect({playerToken: player.playerToken});

    return player.takeConfig();
}

async function createClonedScreen() {
    const original = await pairTestPlayer(operator);
    const clone = await connectCopy(original);
    const screenId = original.screen.id;

    await markStorage(original, 600_000);
    await answerMarkerCheck(original, await markStorage(clone, 1_000), false);

    const {cloneCode} = await followReconnect(clone);

    assert.equal((await followReconnect(original)).cloneCode, undefined);
    assert.deepEqual((await waitForScreen(operator, screenId, ({cloneCodes}) => cloneCodes.length > 0)).cloneCodes, [cloneCode]);

    return {original, clone, screenId, cloneCode};
}

test('a clone follows the screen until its own account pairs it as a new screen', async () => {
    const {clone, screenId, cloneCode} = await createClonedScreen();
    const otherOperator = await server.createOperator();

    await operator.patch(`/screens/${screenId}`, {rotation: 90});
    assertFields(await clone.takeConfig(), {rotation: 90, cloneCode});
    assertApiError(await otherOperator.request('POST', '/screens/pair', {code: cloneCode, name: 'Other'}), 400, 'pairing_code_invalid');

    const {id} = await operator.post('/screens/pair', {code: cloneCode, name: 'Bar'});

    assertFields(await followReconnect(clone), {name: 'Bar', rotation: 0, cloneCode: undefined});
    await waitForScreen(operator, id, ({status}) => status === 'online');
    assertFields(await operator.get(`/screens/${screenId}`), {cloneCodes: [], status: 'online'});
});

test('giving the screen to the clone makes the original a clone, and any other replacement revokes both', async () => {
    const {original, clone, screenId, cloneCode} = await createClonedScreen();

    await operator.post('/screens/pair', {code: cloneCode, screenId});
    assert.equal((await followReconnect(clone)).cloneCode, undefined);
    assert.match((await followReconnect(original)).cloneCode, /^\w{4}$/);

    await operator.post('/screens/pair', {code: (await registerTestPlayer(server.url)).pairingCode, screenId});
    await Promise.all([original, clone].map((player) => takeMessageOfType(player, 'unpaired')));
});

test('the device that started later is the clone, whichever connected later, and unpairing revokes it', async () => {
    const laterDevice = await pairTestPlayer(operator);
    const earlierDevice = await connectCopy(laterDevice);

    await markStorage(laterDevice, 1_000);
    await answerMarkerCheck(laterDevice, await markStorage(earlierDevice, 600_000), false);

    assert.match((await followReconnect(laterDevice)).cloneCode, /^\w{4}$/);
    assert.deepEqual(await takeMessageOfType(earlierDevice, 'reconnect'), {type: 'reconnect'});
    await operator.delete(`/screens/${laterDevice.screen.id}`);
    await takeMessageOfType(laterDevice, 'unpaired');
});

test('a tab that finds the marker, a socket that never replies and an unrequested reply make no clone', async () => {
    const firstTab = await pairTestPlayer(operator);
    const [deadSocket, secondTab] = await Promise.all([connectCopy(firstTab), connectCopy(firstTab)]);

    await markStorage(firstTab, 600_000);
    await markStorage(deadSocket, 300_000);

    const markerId = await markStorage(secondTab, 1_000);

    await answerMarkerCheck(firstTab, markerId, true);
    firstTab.sendMessage({type: 'markerChecked', markerId, isFound: false});
    await firstTab.sendHeartbeat();
    await operator.patch(`/screens/${firstTab.screen.id}`, {rotation: 90});

    assertFields(await secondTab.takeConfig(), {rotation: 90, cloneCode: undefined});
    await secondTab.sendHeartbeat();
    assert.deepEqual(
        await server.database.queryRows('SELECT FROM player_registrations WHERE cloned_screen_id = $1', [firstTab.screen.id]),
        [],
    );
});

test("a clone's messages do not change the screen, so a dead original does not look online", async () => {
    const {original, clone, screenId} = await createClonedScreen();

    await original.disconnect();
    await clone.disconnect();

    const {lastSeenAt} = await waitForScreen(operator, screenId, ({isConnected}) => !isConnected);

    await clone.connect({url: server.url, playerToken: clone.playerToken, resolution: '640x480'});
    await clone.sendHeartbeat();
    await server.context.scheduler.runTask('flushPlayerReports');
    assertFields(await operator.get(`/screens/${screenId}`), {isConnected: false, lastSeenAt, resolution: '1920x1080'});
});
