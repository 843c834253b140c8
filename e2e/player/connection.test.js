import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HEARTBEAT_INTERVAL_MS, PAIRING_CODE_TTL_MS} from '@vitrina/contract';
import {uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';

const harness = await setUpHarness();
const {server} = harness;
const operator = await server.createOperator();
const [red, blue] = await Promise.all(['red', 'blue'].map((color) => uploadTestImage(operator, {color})));

const openPlayer = (mediaItems, durationSec) => openPairedPlayer(harness, operator, {items: createItems(mediaItems, durationSec)});

async function checkOfflineStart(mediaItems, expectedColors) {
    const player = await openPlayer(mediaItems, 1);

    await player.waitForScreen(({offlineCapable}) => offlineCapable);
    await player.waitForCachedMedia(mediaItems);
    await server.restart(async () => {
        await player.page.goto('about:blank');
        await (await player.context.newCDPSession(player.page)).send('Network.clearBrowserCache');
        await player.page.goto(`${server.url}/player`);

        for (const color of expectedColors) {
            await player.waitForCenterColor(color);
        }
    });
    await player.updateScreen({rotation: 180});
}

test('the code on the panel still pairs after two reloads', async () => {
    const {page, readPairingCode, pairScreen} = await harness.openPlayer();
    const code = await readPairingCode();

    await page.reload();
    await page.reload();

    assert.equal(await page.getByTestId('pairing-code').innerText(), code);
    assert.equal(await page.title(), `${code} · Vitrina`);
    await pairScreen(operator);
    await page.getByRole('heading', {name: 'Lobby'}).waitFor();
    assert.equal(await page.title(), 'Lobby · Vitrina');
});

test('replaces a code that has expired by the server’s clock', async (testContext) => {
    testContext.after(server.clock.resetTime);
    server.clock.advanceTime(-2 * PAIRING_CODE_TTL_MS);

    const {page, readPairingCode, pairScreen} = await harness.openPlayer();
    const expiredCode = await readPairingCode();

    server.clock.resetTime();
    await page.reload();
    await waitUntil(async () => (await readPairingCode()) !== expiredCode);
    await pairScreen(operator);
    await page.getByTestId('idle-screen').waitFor();
});

test('uses the browser’s language before pairing and the operator’s after', async () => {
    const {page, pairScreen} = await harness.openPlayer({locale: 'ro-RO'});

    await page.getByRole('heading', {name: 'Asociază acest ecran'}).waitFor();
    await pairScreen(await server.createOperator({locale: 'hu'}));
    await page.getByText(/hétfő|kedd|szerda|csütörtök|péntek|szombat|vasárnap/).waitFor();
});

test('says so while the server is unreachable before pairing, then shows the code again', async () => {
    const {page, readPairingCode} = await harness.openPlayer();
    const code = await readPairingCode();

    await page.evaluate(() => navigator.serviceWorker.ready);
    await server.restart(() => page.getByText('Waiting for a connection').waitFor());

    assert.equal(await readPairingCode(), code);
});

test('Restart loads the page once, from the server and not from the cache, and stays paired', async () => {
    const player = await openPlayer([red]);
    const readRestartCount = () => player.page.evaluate(() => sessionStorage.length);

    await player.waitForCachedMedia([red]);
    await player.page.addInitScript(() => sessionStorage.setItem(sessionStorage.length, 'loaded'));
    await player.page.evaluate(async () => {
        const precache = await caches.open((await caches.keys()).find((name) => name.includes('precache')));

        await precache.put((await precache.keys('/player', {ignoreSearch: true}))[0], new Response('An outdated version'));
    });
    await Promise.all([player.page.waitForEvent('load'), player.sendCommand('restart')]);
    await player.updatePlaylist({items: createItems([blue])});

    assert.equal(await player.readCenterColor(), 'blue');
    assert.equal(await readRestartCount(), 1);
});

test('notices a socket that died without a close frame, and shows the change made meanwhile', async () => {
    const player = await openPlayer([red]);
    const serverSockets = [];

    await player.page.clock.install();
    await player.page.routeWebSocket('**/player/socket', (socket) => serverSockets.push(socket.connectToServer()));
    await player.page.reload();
    await player.updateScreen({resizeMode: 'fill'});

    const connectionCount = serverSockets.length;

    serverSockets.at(-1).onMessage(() => {});
    await operator.patch(`/playlists/${player.playlist.id}`, {items: createItems([blue])});
    await waitUntil(async () => {
        await player.page.clock.fastForward(HEARTBEAT_INTERVAL_MS / 6);

        return serverSockets.length > connectionCount;
    });
    await player.waitUntilApplied();

    assert.equal(await player.readCenterColor(), 'blue');
});

test('comes back at 180 after rotation was set to 90 and then 180 while it was offline', async () => {
    const {page, screen, waitUntilApplied} = await openPlayer([red]);

    await page.goto('about:blank');
    await operator.patch(`/screens/${screen.id}`, {rotation: 90});
    await operator.patch(`/screens/${screen.id}`, {rotation: 180});
    await page.goto(`${server.url}/player`);
    await waitUntilApplied();

    assert.equal(await page.locator('#viewport').evaluate(({style}) => style.transform), 'rotate(180deg)');
});

test('starts with no network, plays its cached images, and reconnects', () => checkOfflineStart([red, blue], ['red', 'blue', 'red']));

test('starts with no network and plays its cached video', VIDEO_TEST_OPTIONS, async () => {
    await checkOfflineStart([await uploadTestVideo(operator, {color: 'lime', durationSec: 1}), blue], ['lime', 'blue', 'lime']);
});

test('evicts media that it no longer needs, and erases the rest when unpaired', async () => {
    const player = await openPlayer([red, blue]);

    await player.waitForCachedMedia([red, blue]);
    await player.updatePlaylist({items: createItems([blue])});
    await player.waitForCachedMedia([blue]);
    await operator.delete(`/screens/${player.screen.id}`);
    await player.waitForCachedMedia([]);

    assert.match(await player.readPairingCode(), /^[A-Z2-9]{4}$/);
    assert.equal(await player.page.locator('img').count(), 0);
});
