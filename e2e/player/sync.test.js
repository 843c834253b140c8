import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';

const SLOT_DURATION_SEC = 600;

const harness = await setUpHarness();
const {server} = harness;
const operator = await server.createOperator();

/** Opens a synchronized player, with the server's time fixed at `positionSec` in a loop of three slots. */
async function openPlayerAt(positionSec, mediaItems) {
    const loopDurationMs = 3 * SLOT_DURATION_SEC * 1_000;

    server.clock.setTime(Math.ceil(Date.now() / loopDurationMs) * loopDurationMs + positionSec * 1_000);
    await operator.signIn();

    const player = await openPairedPlayer(harness, operator, {items: createItems(mediaItems, SLOT_DURATION_SEC), width: 160, height: 120});

    await player.updateScreen({syncEnabled: true});

    return player;
}

const [red, lime, blue] = await Promise.all(['red', 'lime', 'blue'].map((color) => uploadTestImage(operator, {color})));

test('shows the item of the server’s time, also after an edit and after a reload without a network', async () => {
    const player = await openPlayerAt(1.5 * SLOT_DURATION_SEC, [red, lime, blue]);

    await player.waitForCenterColor('lime');
    await player.updatePlaylist({items: createItems([lime, blue, red], SLOT_DURATION_SEC)});
    await player.waitForCenterColor('blue');
    await player.waitForCachedMedia([red, lime, blue]);
    await player.context.setOffline(true);
    await player.page.reload();

    assert.equal(await player.page.getByTestId('current-item').getAttribute('data-media-id'), blue.id);
});

test('joins a video at the position of the server’s time', VIDEO_TEST_OPTIONS, async () => {
    const video = await uploadTestVideo(operator, {durationSec: SLOT_DURATION_SEC, frameRate: 1});
    const {page} = await openPlayerAt(1.5 * SLOT_DURATION_SEC, [red, video, blue]);

    await page.waitForFunction(() => {
        const element = document.querySelector('[data-testid=current-item] video');

        return element?.currentTime > 300 && element.currentTime < 360 && !element.paused;
    });
});
