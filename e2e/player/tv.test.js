import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';
import {readPixels, recordCenterColors} from './pixels.js';
import {installTvLimits, TV_USER_AGENTS} from './tvStandIn.js';

const harness = await setUpHarness();
const operator = await harness.server.createOperator();

function openTv(mediaItems, userAgent = TV_USER_AGENTS.Tizen) {
    const preparePage = (page) => page.addInitScript(installTvLimits);

    return openPairedPlayer(harness, operator, {items: createItems(mediaItems), width: 480, height: 270, userAgent, preparePage});
}

/** Runs in the page. */
function isVideoUncovered() {
    const layer = document.querySelector('[data-testid=current-item]');

    return layer.querySelector('video')?.currentTime > 0 && !layer.querySelector('img').checkVisibility({visibilityProperty: true});
}

test('each brand of TV plays consecutive videos with one decoder and no black frame', VIDEO_TEST_OPTIONS, async () => {
    const videos = await Promise.all(['red', 'lime'].map((color) => uploadTestVideo(operator, {color, durationSec: 0.5})));

    async function checkTransitions([brand, userAgent]) {
        const {page} = await openTv(videos, userAgent);
        const colors = await recordCenterColors(page);

        await page.waitForFunction(isVideoUncovered);
        await waitUntil(() => colors.length > 4);
        assert.deepEqual(new Set(colors), new Set(['red', 'lime']), `${brand} presented ${colors}`);
    }

    await Promise.all(Object.entries(TV_USER_AGENTS).map(checkTransitions));
});

test('the screenshot of a video shows the server’s frame', VIDEO_TEST_OPTIONS, async () => {
    const player = await openTv([await uploadTestVideo(operator, {color: 'blue', durationSec: 600, frameRate: 1})]);

    await player.waitForScreenshot(async (screenshot) => assert.equal((await readPixels(screenshot)).getColor(0.5, 0.5), 'blue'));
});
