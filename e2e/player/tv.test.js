import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uploadTestFile, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';
import {assertPatternLayout, createPatternVideo, recordCenterColors, rotateUpright} from './pixels.js';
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

    return layer.querySelector('video')?.currentTime > 0 && getComputedStyle(layer.querySelector('img')).zIndex === 'auto';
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

test(
    'a video follows each rotation through a baked rendition, and its screenshot shows the server’s frame',
    VIDEO_TEST_OPTIONS,
    async () => {
        const {page, updateScreen, waitForScreenshot} = await openTv([await uploadTestFile(operator, await createPatternVideo(120))]);

        for (const settings of [
            {rotation: 90, resizeMode: 'fit'},
            {rotation: 180, resizeMode: 'stretch'},
            {rotation: 270, resizeMode: 'fill'},
        ]) {
            await updateScreen(settings);
            await page.waitForFunction(() => document.querySelector('video').style.transform === '');
            await page.waitForFunction(isVideoUncovered);
            // Otherwise the first frame, which has the same pixels, would pass for a missing video.
            await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
            await assertPatternLayout(await rotateUpright(await page.screenshot(), settings.rotation), settings, 'Panel');
            await waitForScreenshot((screenshot) => assertPatternLayout(screenshot, settings, 'Screenshot'));
        }
    },
);

test('another browser presents no black frame when a video changes to its baked rendition', VIDEO_TEST_OPTIONS, async () => {
    const video = await uploadTestVideo(operator, {durationSec: 600, frameRate: 1});
    const {page, updateScreen} = await openPairedPlayer(harness, operator, {items: createItems([video]), width: 320, height: 180});
    const colors = await recordCenterColors(page);

    await updateScreen({rotation: 90});
    await page.waitForFunction(() => document.querySelector('video').style.transform === '' && !document.querySelector('.layer canvas'));

    assert.deepEqual(colors, ['red']);
});
