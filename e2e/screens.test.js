import assert from 'node:assert/strict';
import {test} from 'node:test';
import {OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {uploadTestFile} from '../server/testing/testMedia.js';
import {registerTestPlayer} from '../server/testing/testPlayer.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {createItems, openPairedPlayer} from './player/pairedPlayer.js';
import {assertPatternLayout, createPatternImage, rotateUpright} from './player/pixels.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForAssertion, waitForText} from './support/waiting.js';

const SMALL_PHONE = {width: 320, height: 568};
const PANEL_SIZE = {width: 480, height: 270};

const harness = await setUpHarness();

async function createAccount() {
    const operator = await harness.server.createOperator();
    const items = createItems([await uploadTestFile(operator, await createPatternImage())]);

    return {operator, items, playlist: await operator.post('/playlists', {name: 'Lunch', items})};
}

function waitForPattern(player, rotation) {
    return waitForAssertion(async () =>
        assertPatternLayout(await rotateUpright(await player.page.screenshot(), rotation), {resizeMode: 'fit'}),
    );
}

async function clickWithoutScrolling(locator) {
    function isAtOwnCenter(element) {
        const {x, y, width, height} = element.getBoundingClientRect();

        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    }

    await waitUntil(() => locator.evaluate(isAtOwnCenter));
    await locator.click();
}

test('an operator signs in, pairs a player with a playlist and rotates it, and all of it survives a server restart', async () => {
    const {operator, playlist} = await createAccount();
    const app = await harness.openApp();
    const player = await harness.openPlayer(PANEL_SIZE);

    await app.signIn(operator.credentials);
    await app.getByTestId('setup-pair').click();
    await app.getByTestId('pair-code').fill(await player.readPairingCode());
    await app.getByTestId('pair-playlist').click();
    await app.getByTestId(`option-${playlist.id}`).click();
    await app.getByTestId('pair-submit').click();
    await waitForPattern(player, 0);
    await waitForText(app, 'apply-status', 'Applied');
    await app.checkScreen();

    await app.getByTestId('screen-open-settings').click();
    await app.getByTestId('rotation-90').click();
    await app.getByTestId('screen-settings-save').click();
    await waitForPattern(player, 90);
    await waitForText(app, 'apply-status', 'Applied');

    await harness.server.restart();
    await player.page.reload();
    await waitForPattern(player, 90);

    const [screen] = await operator.listAll('/screens');

    assert.deepEqual([screen.name, screen.playlistId, screen.rotation], ['Screen 1', playlist.id, 90]);

    // Only a player and an app that have both reconnected can confirm a new change.
    await app.getByTestId('screen-sound').click();
    await waitForText(app, 'screen-sound', 'Applied');
});

test('acceptance check 3: Pairing validation', async () => {
    const app = await harness.openApp({user: await harness.server.createOperator(), path: '/screens/pair', ...SMALL_PHONE});

    await app.getByTestId('pair-code').and(app.page.locator(':focus')).waitFor();
    await app.page.keyboard.type('ab1');
    assert.equal(await app.getByTestId('pair-submit').isDisabled(), true);

    await app.page.keyboard.type('2');
    assert.equal(await app.getByTestId('pair-code').inputValue(), 'AB12');
    assert.equal(await app.getByTestId('pair-submit').isDisabled(), false);

    await app.getByTestId('pair-submit').click();
    await waitForText(app, 'pair-code-error', 'No screen is showing this code.');
    await app.checkScreen();
});

test('acceptance check 4: Playlist change in place', async () => {
    const {operator, items, playlist} = await createAccount();
    const {screen} = await openPairedPlayer(harness, operator, {items, ...PANEL_SIZE});
    const app = await harness.openApp({user: operator, path: '/screens'});
    const rowTestId = `screen-row-${screen.id}`;

    await waitForText(app, rowTestId, 'Lobby loop');
    await app.getByTestId(rowTestId).click();
    await app.getByTestId('screen-playlist').click();
    await app.getByTestId(`option-${playlist.id}`).click();
    await waitForText(app, 'screen-playlist', /Lunch.*Applied/);
    await app.getByTestId('page-back').click();
    await Promise.all([app.page.waitForResponse(/\/screens\?/), app.pullToRefresh()]);
    await app.getByTestId('refresh-indicator').waitFor({state: 'detached'});

    await waitForText(app, rowTestId, 'Lunch');
    await app.checkScreen();
});

test('a double tap does not close the sheet that it opens', async () => {
    const {operator, items} = await createAccount();
    const {screen} = await openPairedPlayer(harness, operator, {items, ...PANEL_SIZE});
    const app = await harness.openApp({user: operator, path: `/screens/${screen.id}`});

    await app.page.clock.setFixedTime(Date.now());
    await app.getByTestId('screen-playlist').dblclick();
    await app.getByTestId('option-null').click();
    await waitForText(app, 'screen-playlist', 'No playlist');
});

test('acceptance check 5: Restart on offline screen', async () => {
    const operator = await harness.server.createOperator();
    const {pairingCode} = await registerTestPlayer(harness.server.url);
    const screen = await operator.post('/screens/pair', {code: pairingCode, name: 'Terrace'});
    const lastSeenAt = new Date(Date.now() - 2 * OFFLINE_THRESHOLD_MS);

    await harness.server.database.queryRows('UPDATE players SET is_pending = false, last_seen_at = $2 WHERE screen_id = $1', [
        screen.id,
        lastSeenAt,
    ]);

    const app = await harness.openApp({user: operator, path: `/screens?selectedId=${screen.id}`, width: 1024, colorScheme: 'dark'});

    await waitForText(app, 'screen-offline', 'Offline since');
    assert.equal(await app.getByTestId('screen-restart').isDisabled(), true);
    await app.checkScreen();

    await app.page.setViewportSize(SMALL_PHONE);
    await app.getByTestId('screen-sound').click();
    await waitForText(app, 'apply-status', 'Will apply when online.');
    await clickWithoutScrolling(app.getByTestId('screen-open-settings'));
});

test('acceptance check 6: Rotation change, in 4 taps from the Dashboard with no scrolling on a small phone', async () => {
    const {operator, items} = await createAccount();
    const {screen} = await openPairedPlayer(harness, operator, {items, ...PANEL_SIZE});
    const app = await harness.openApp({user: operator, ...SMALL_PHONE});

    await clickWithoutScrolling(app.getByTestId(`dashboard-screen-${screen.id}`));
    await clickWithoutScrolling(app.getByTestId('screen-open-settings'));
    await clickWithoutScrolling(app.getByTestId('rotation-90'));
    await app.checkScreen();
    await clickWithoutScrolling(app.getByTestId('screen-settings-save'));

    await waitForText(app, 'screen-rotation', '90°');
    await waitForText(app, 'apply-status', 'Applied');
});

test('"Replace player" moves a screen to another TV, and unpairing returns that TV to a code', async () => {
    const {operator, items} = await createAccount();
    const oldPlayer = await openPairedPlayer(harness, operator, {items, ...PANEL_SIZE});
    const newPlayer = await harness.openPlayer(PANEL_SIZE);
    const app = await harness.openApp({user: operator, path: `/screens/${oldPlayer.screen.id}/settings`});

    await oldPlayer.updateScreen({rotation: 180});
    await app.getByTestId('replace-player').click();
    await app.getByTestId('pair-code').fill(await newPlayer.readPairingCode());
    await app.getByTestId('pair-submit').click();
    await waitForPattern(newPlayer, 180);
    assert.match(await oldPlayer.readPairingCode(), /^\w{4}$/);

    await app.getByTestId('unpair-screen').click();
    await app.getByTestId('dialog-confirm').click();
    assert.match(await newPlayer.readPairingCode(), /^\w{4}$/);
    await app.getByTestId('dashboard').waitFor();
});
