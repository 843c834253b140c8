import assert from 'node:assert/strict';
import {afterEach, test} from 'node:test';
import {uploadTestImage} from '../server/testing/testMedia.js';
import {pairTestPlayer} from '../server/testing/testPlayer.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {clickControls} from './support/clickControls.js';
import {expireRequests, installClock} from './support/requestTimeout.js';
import {setUpHarness} from './support/setUpHarness.js';
import {startUnreliableProxy} from './support/unreliableProxy.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness({startProxy: startUnreliableProxy});
const {server, proxy} = harness;

afterEach(proxy.clearFaults);

async function createAccount(playlistNames) {
    const user = await server.createOperator();
    const items = [{mediaId: (await uploadTestImage(user)).id}];

    return {user, playlists: await Promise.all(playlistNames.map((name) => user.post('/playlists', {name, items})))};
}

const openApp = (user, path) => harness.openApp({user, path, preparePage: installClock});

/** Runs in the page. Returns a live array of the distinct playlist names that the screen has shown, in order. */
function recordPlaylistNames() {
    const names = [];

    new MutationObserver(() => {
        const name = document.querySelector('[data-testid="screen-playlist"]').textContent.match(/Lunch|Dinner/)?.[0];

        if (name !== names.at(-1)) {
            names.push(name);
        }
    }).observe(document.body, {subtree: true, childList: true, characterData: true});

    return names;
}

/** Resolves to the id of the playlist in each config that `player` has received, without consecutive duplicates. */
async function listReceivedPlaylistIds(player) {
    await player.sendHeartbeat();

    return player.messages
        .filter(({type}) => type === 'config')
        .map(({playlists}) => playlists[0]?.id)
        .filter((id, index, ids) => id !== ids[index - 1]);
}

for (const isAfterTimeout of [false, true]) {
    test(`of two choices for a screen, the last stays when the first arrives ${isAfterTimeout ? 'after' : 'before'} its timeout, until another operator repeats the first`, async () => {
        const {user, playlists} = await createAccount(['Lunch', 'Dinner']);
        const [lunch, dinner] = playlists;
        const player = await pairTestPlayer(user);
        const otherOperator = await server.addUser(user, 'operator');
        const screenPath = `/screens/${player.screen.id}`;
        const waitForDinner = () => waitUntil(async () => (await user.get(screenPath)).playlistId === dinner.id);
        const app = await openApp(user, screenPath);
        const heldRequest = proxy.holdRequest(`PATCH ${screenPath}`);

        await clickControls(app, 'screen-playlist', `option-${lunch.id}`);

        const forwardRequest = await heldRequest;
        const namesHandle = await app.page.evaluateHandle(recordPlaylistNames);

        await clickControls(app, 'screen-playlist', `option-${dinner.id}`);
        await waitForText(app, 'screen-playlist', 'Dinner');

        if (isAfterTimeout) {
            await expireRequests(app);
            await waitForDinner();
        }

        assert.equal(await forwardRequest(), isAfterTimeout ? 409 : 200);
        await waitForDinner();
        // Events arrive in order, so the app has received both changes once it shows this one.
        await user.patch(screenPath, {name: 'Terrace'});
        await app.getByText('Terrace').first().waitFor();
        assert.deepEqual(await namesHandle.jsonValue(), ['Lunch', 'Dinner']);
        assert.deepEqual(await listReceivedPlaylistIds(player), isAfterTimeout ? [dinner.id] : [lunch.id, dinner.id]);

        await otherOperator.patch(screenPath, {playlistId: lunch.id});
        await otherOperator.patch(screenPath, {name: 'Garden'});
        await app.getByText('Garden').first().waitFor();
        assert.deepEqual(await namesHandle.jsonValue(), ['Lunch', 'Dinner', 'Lunch']);
        assert.equal((await user.get(screenPath)).playlistId, lunch.id);
        assert.equal((await listReceivedPlaylistIds(player)).at(-1), lunch.id);
        await player.disconnect();
    });
}

/** Opens a screen that plays Dinner. `clickWithHeldRequest` holds the resulting request past its timeout. */
async function openAssignedScreen() {
    const {user, playlists} = await createAccount(['Lunch', 'Dinner']);
    const player = await pairTestPlayer(user, {playlistId: playlists[1].id});
    const screenPath = `/screens/${player.screen.id}`;

    await player.disconnect();

    const app = await openApp(user, screenPath);

    return {
        playlists,
        readScreen: () => user.get(screenPath),
        async clickWithHeldRequest(...testIds) {
            const [forwardRequest] = await Promise.all([proxy.holdRequest(`PATCH ${screenPath}`), clickControls(app, ...testIds)]);

            await expireRequests(app);
            await waitForText(app, 'toast', 'The server took too long to answer.');

            return forwardRequest;
        },
        clickAndAwaitResponse: (...testIds) =>
            Promise.all([app.page.waitForResponse((response) => response.request().method() === 'PATCH'), clickControls(app, ...testIds)]),
    };
}

test("choosing a screen's current playlist again makes the server refuse the choice that timed out", async () => {
    const {playlists, readScreen, clickWithHeldRequest, clickAndAwaitResponse} = await openAssignedScreen();
    const [lunch, dinner] = playlists;
    const forwardRequest = await clickWithHeldRequest('screen-playlist', `option-${lunch.id}`);

    await clickAndAwaitResponse('screen-playlist', `option-${dinner.id}`);
    assert.deepEqual([await forwardRequest(), (await readScreen()).playlistId], [409, dinner.id]);
});

test("saving a screen's original settings again makes the server refuse the save that timed out", async () => {
    const {readScreen, clickWithHeldRequest, clickAndAwaitResponse} = await openAssignedScreen();
    const forwardRequest = await clickWithHeldRequest('screen-open-settings', 'rotation-90', 'screen-settings-save');

    await clickAndAwaitResponse('rotation-0', 'screen-settings-save');
    assert.deepEqual([await forwardRequest(), (await readScreen()).rotation], [409, 0]);
});

/** Opens a playlist, and saves the duration 20 s with a request that is held past its timeout. */
async function saveWithHeldRequest() {
    const {user, playlists} = await createAccount(['Lunch']);
    const playlistPath = `/playlists/${playlists[0].id}`;
    const app = await openApp(user, '/playlists');
    const heldRequest = proxy.holdRequest(`PATCH ${playlistPath}`);

    await app.getByText('Lunch').click();
    await app.getByTestId('item-duration').fill('20');
    await clickControls(app, 'playlist-save');

    const forwardRequest = await heldRequest;

    await expireRequests(app);
    await app.getByText('The server took too long to answer.').first().waitFor();

    return {app, forwardRequest, readDurationSec: async () => (await user.get(playlistPath)).items[0].durationSec};
}

test('a save of a playlist that arrives after the next one is refused', async () => {
    const {app, forwardRequest, readDurationSec} = await saveWithHeldRequest();

    await app.getByTestId('item-duration').fill('30');
    await clickControls(app, 'playlist-save');
    await app.page.getByTestId('playlist-editor').waitFor({state: 'detached'});
    assert.deepEqual([await forwardRequest(), await readDurationSec()], [409, 30]);
    await app.getByText('1 item · 30 s').waitFor();
});

test('a save of a playlist that arrives during the next edit keeps that edit, and is no conflict', async () => {
    const {app, forwardRequest, readDurationSec} = await saveWithHeldRequest();

    await app.getByTestId('item-duration').fill('30');
    assert.equal(await forwardRequest(), 200);
    await clickControls(app, 'playlist-save');
    await app.page.getByTestId('playlist-editor').waitFor({state: 'detached'});
    assert.equal(await readDurationSec(), 30);
    await app.getByText('1 item · 30 s').waitFor();
});

test('a write that is refused after a sign-out shows no error to the next user', async () => {
    const user = await server.createOperator();
    const otherOperator = await server.addUser(user, 'operator');
    const player = await pairTestPlayer(user);
    const screenPath = `/screens/${player.screen.id}`;
    const app = await openApp(user, screenPath);
    // The second write waits for the first, so it is rejected last.
    const [forwardRequest] = await Promise.all([
        proxy.holdRequest(`PATCH ${screenPath}`),
        clickControls(app, 'screen-sound', 'screen-sound'),
    ]);

    await app.openPath('/settings');
    await clickControls(app, 'sign-out', 'dialog-confirm');
    await app.signIn(otherOperator.credentials);
    await app.openPath(screenPath);
    assert.equal(await forwardRequest(), 401);
    await otherOperator.patch(screenPath, {name: 'Terrace'});
    await app.getByText('Terrace').first().waitFor();
    assert.equal(await app.getByText('Your session has ended.').count(), 0);
    await player.disconnect();
});

test("saving a playlist's original content again makes the server refuse the save that timed out", async () => {
    const {app, forwardRequest, readDurationSec} = await saveWithHeldRequest();
    const originalDurationSec = await readDurationSec();

    await app.getByTestId('item-duration').fill(String(originalDurationSec));
    await clickControls(app, 'playlist-save');
    await app.page.getByTestId('playlist-editor').waitFor({state: 'detached'});
    assert.deepEqual([await forwardRequest(), await readDurationSec()], [409, originalDurationSec]);
});
