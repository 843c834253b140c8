import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';
import {recordCenterColors} from './pixels.js';

// A name other than localhost makes the page an insecure context, as on a local network without HTTPS.
const LAN_HOST = 'signs.test';

const harness = await setUpHarness({
    chromiumArguments: [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`],
});
const {server} = harness;
const operator = await server.createOperator();
const [red, lime, blue] = await Promise.all(['red', 'lime', 'blue'].map((color) => uploadTestImage(operator, {color})));

/** Pictures last 1 s. `requestedPaths` lists the page's requests for media, and `waitForStatus` tests its latest status message. */
async function openPlayer(mediaItems, options) {
    const requestedPaths = [];
    let status;

    function recordMessage({payload}) {
        status = JSON.parse(payload).type === 'status' ? JSON.parse(payload) : status;
    }

    function preparePage(page) {
        page.on('websocket', (socket) => socket.on('framesent', recordMessage));
        page.on('request', (request) => request.url().includes('/files/') && requestedPaths.push(new URL(request.url()).pathname));
    }

    const player = await openPairedPlayer(harness, operator, {
        items: createItems(mediaItems, 1),
        width: 320,
        height: 180,
        preparePage,
        ...options,
    });

    return Object.assign(player, {
        requestedPaths,
        waitForStatus: (matchesStatus) => waitUntil(() => status && matchesStatus(status) && status),
    });
}

async function waitForColors(player, colors) {
    for (const color of colors) {
        await player.waitForCenterColor(color);
    }
}

const listPaths = (mediaItems) => mediaItems.map(({url}) => new URL(url).pathname);

test('the old content loops while the new download fails and then hangs, and the status says so', async () => {
    const player = await openPlayer([red, lime], {serviceWorkers: 'block'});
    const routes = [];

    await player.waitForStatus(({playback}) => playback.state === 'playing' && playback.storedFileCount === 2);

    const colors = await recordCenterColors(player.page);

    await player.page.route(blue.url, (route) => routes.push(route));
    await operator.patch(`/playlists/${player.playlist.id}`, {items: createItems([blue])});
    await player.waitForStatus(
        ({playback}) => playback.state === 'downloading' && playback.storedFileCount === 0 && playback.fileCount === 1,
    );
    await (await waitUntil(() => routes[0])).abort();

    const {playback: failingPlayback} = await player.waitForStatus(({playback}) => playback.state === 'failing');

    assert.deepEqual(failingPlayback.failures, [{mediaId: blue.id, reason: 'download_failed'}]);
    await waitUntil(() => routes[1] && colors.length > 2);
    await routes[1].continue();
    await player.waitUntilApplied();
    await player.waitForStatus(({playback}) => playback.state === 'playing' && playback.failedMediaIds.length === 0);
    await waitUntil(() => colors.includes('blue'));
    assert.deepEqual(new Set(colors), new Set(['red', 'lime', 'blue']));
});

test('over plain HTTP each file is downloaded once, also across loops and a reload', VIDEO_TEST_OPTIONS, async () => {
    const video = await uploadTestVideo(operator, {color: 'yellow', durationSec: 1});
    const player = await openPlayer([video, blue], {serverUrl: `http://${LAN_HOST}:${new URL(server.url).port}`});

    player.allowError(/Cross-Origin-Opener-Policy header has been ignored/);
    await waitForColors(player, ['blue', 'yellow']);

    const {device, offlineCapable} = await player.waitForStatus(({playback}) => playback.storedFileCount === 2);

    await player.page.reload();
    await waitForColors(player, ['yellow', 'blue']);
    await player.waitForScreen(({screenshotUrl}) => screenshotUrl);
    await player.waitForStatus((status) => status.device.startedAt > device.startedAt);

    assert.deepEqual(player.requestedPaths, listPaths([video, blue]));
    assert.equal(offlineCapable, false);
    assert.ok(device.storageUsedBytes > 0 && device.storageQuotaBytes > device.storageUsedBytes, JSON.stringify(device));
});

test('a video that exceeds the quota loops from one download, and the status says so', VIDEO_TEST_OPTIONS, async () => {
    const video = await uploadTestVideo(operator, {color: 'yellow', durationSec: 1});
    const player = await openPlayer([blue], {serviceWorkers: 'block'});
    const session = await player.context.newCDPSession(player.page);

    await session.send('Storage.overrideQuotaForOrigin', {origin: server.url, quotaSize: 1});
    await player.updatePlaylist({items: createItems([blue, video], 1)});
    await waitForColors(player, ['yellow', 'blue', 'yellow']);

    const {playback, offlineCapable} = await player.waitForStatus((status) => status.playback.isStorageFull);

    assert.deepEqual([playback.state, playback.storedFileCount, playback.fileCount, offlineCapable], ['playing', 1, 2, false]);
    assert.deepEqual(player.requestedPaths, listPaths([blue, video]));
});
