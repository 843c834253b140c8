import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CALIBRATION_FRAMES, MS_PER_MINUTE} from '@vitrina/contract';
import sharp from 'sharp';
import {decodeImage} from '../../server/testing/pixels.js';
import {uploadTestFile, uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';
import {assertPatternLayout, createPatternImage, createPatternVideo, observeFrames, readPixels, rotateUpright} from './pixels.js';
import {installTvLimits, TV_USER_AGENTS} from './tvStandIn.js';

const PANEL_SIZE = {width: 600, height: 300};
const INSETS = {top: 0.1, right: 0.3, bottom: 0.2, left: 0.05};
const DISPLAY_RECT = {left: 30, top: 30, width: 390, height: 210};
const TV_OPTIONS = {userAgent: TV_USER_AGENTS.Tizen, preparePage: (page) => page.addInitScript(installTvLimits)};

const harness = await setUpHarness();
const operator = await harness.server.createOperator();

let videoPromise;

const uploadPatternVideo = () => (videoPromise ??= createPatternVideo(120).then((bytes) => uploadTestFile(operator, bytes)));
const openPlayer = (items, options) => openPairedPlayer(harness, operator, {items, ...PANEL_SIZE, ...options});
const uploadPattern = async () => uploadTestFile(operator, await createPatternImage());

/** Asserts that the panel is black outside DISPLAY_RECT, and resolves to the picture inside it. */
async function captureDisplayArea({page}) {
    const panelImage = await page.screenshot();
    const mask = {input: {create: {...DISPLAY_RECT, channels: 3, background: 'black'}}, left: DISPLAY_RECT.left, top: DISPLAY_RECT.top};
    const outsideBytes = await sharp(panelImage).composite([mask]).removeAlpha().raw().toBuffer();

    assert.ok(
        outsideBytes.every((value) => value === 0),
        'The insets are not black',
    );

    return sharp(panelImage).extract(DISPLAY_RECT).toBuffer();
}

/** Runs `assertImage` on the panel and on the screenshot that the player uploads. */
async function checkPanelAndScreenshot(player, assertImage) {
    await assertImage(await player.page.screenshot());
    await player.waitForScreenshot(assertImage);
}

async function checkInsets(player) {
    for (const settings of [
        {rotation: 0, resizeMode: 'fill'},
        {rotation: 90, resizeMode: 'fit'},
    ]) {
        await player.updateScreen({...settings, insets: INSETS});
        await player.page.waitForFunction(() => !document.querySelector('video')?.style.transform);
        await assertPatternLayout(await rotateUpright(await captureDisplayArea(player), settings.rotation), settings, 'Panel');
        await player.waitForScreenshot((screenshot) => assertPatternLayout(screenshot, settings, 'Screenshot'));
    }
}

test('a picture and its screenshot use the area inside the insets, which does not rotate', async () => {
    await checkInsets(await openPlayer(createItems([await uploadPattern()])));
});

test('so does a video on a TV', VIDEO_TEST_OPTIONS, async () => {
    await checkInsets(await openPlayer(createItems([await uploadPatternVideo()]), TV_OPTIONS));
});

test('the idle picture and Identify stay inside the insets', async () => {
    const player = await openPlayer();

    await player.updateScreen({insets: INSETS});
    assert.ok((await sharp(await captureDisplayArea(player)).stats()).channels.every(({min, max}) => min > 0 && max > 200));

    await player.sendCommand('identify');

    const {getColor} = await readPixels(await captureDisplayArea(player));

    assert.deepEqual(
        [getColor(0.5, 0.12), getColor(0.935, 0.5), getColor(0.5, 0.88), getColor(0.065, 0.5)],
        ['red', 'cyan', 'lime', 'yellow'],
    );
});

test('the idle picture shows the name and the mark only in the first minutes after pairing', async (testContext) => {
    const {page, updateScreen} = await openPlayer();
    const idleScreen = page.getByTestId('idle-screen');

    assert.match(await idleScreen.innerText(), /Lobby\s+Vitrina/);
    harness.server.clock.advanceTime(6 * MS_PER_MINUTE);
    testContext.after(harness.server.clock.resetTime);
    await updateScreen({rotation: 180});
    assert.doesNotMatch(await idleScreen.innerText(), /Lobby|Vitrina/);
});

test('the background is the edge colour of a picture with uniform edges, and black when it is off', async () => {
    const player = await openPlayer(createItems([await uploadTestImage(operator, {color: 'yellow'})]));

    for (const [background, expectedColor] of [
        ['auto', 'yellow'],
        ['black', 'black'],
    ]) {
        await player.updateScreen({background});
        await checkPanelAndScreenshot(player, async (image) => assert.equal((await readPixels(image)).getColor(0.02, 0.5), expectedColor));
    }
});

async function checkBlurredBackground(player) {
    await player.updateScreen({background: 'auto'});
    await checkPanelAndScreenshot(player, async (image) => {
        const {getPixel} = await decodeImage(image);
        const edgePixels = [0.02, 0.98].flatMap((x) => [0.1, 0.5, 0.9].map((y) => [...getPixel(x, y)].slice(0, 3)));

        assert.ok(
            edgePixels.every((pixel) => Math.max(...pixel) > 25 && Math.max(...pixel) < 200),
            `Not dim: ${edgePixels.join(' ')}`,
        );
        assert.ok(new Set(edgePixels.map(String)).size > 2, 'The edges have one colour');
        assert.equal((await readPixels(image)).getColor(0.2, 0.1), 'red');
    });
}

test('the background of another picture is a dim copy', async () => {
    await checkBlurredBackground(await openPlayer(createItems([await uploadPattern()])));
});

test('so is that of a video, also on a TV', VIDEO_TEST_OPTIONS, async () => {
    const items = createItems([await uploadPatternVideo()]);

    await Promise.all([{}, TV_OPTIONS].map(async (options) => checkBlurredBackground(await openPlayer(items, options))));
});

test('Fill keeps the focal point in view, and fits a file that must not be cropped', async () => {
    const media = await uploadPattern();
    const player = await openPlayer(createItems([media]));

    async function updateMedia(changes) {
        await operator.patch(`/media/${media.id}`, changes);
        await player.waitUntilApplied();
    }

    await player.updateScreen({resizeMode: 'fill'});
    await updateMedia({focalPoint: {x: 0.5, y: 1}});
    // The panel shows the lowest 4.5 of the pattern's 6 rows.
    await checkPanelAndScreenshot(player, async (image) => {
        const {getColor} = await readPixels(image);

        assert.deepEqual(
            [0.05, 0.15, 0.8, 0.98].map((y) => getColor(0.05, y)),
            ['yellow', 'magenta', 'blue', 'blue'],
        );
    });
    await updateMedia({cropAllowed: false});
    await checkPanelAndScreenshot(player, (image) => assertPatternLayout(image, {resizeMode: 'fit'}));
});

test('calibration draws its frames on the whole panel, previews insets, and saves nothing', async () => {
    const player = await openPlayer(createItems([await uploadTestImage(operator, {color: 'blue'})]), {width: 1_000, height: 600});
    const startCalibration = (body) => operator.post(`/screens/${player.screen.id}/calibrate?confirm=true`, body);
    const readColors = async (...points) => {
        const {getColor} = await readPixels(await player.page.screenshot());

        return points.map((point) => getColor(...point));
    };

    await player.updateScreen({resizeMode: 'stretch', rotation: 90, insets: INSETS});
    await startCalibration({});

    const {getPixel} = await decodeImage(await player.page.screenshot());

    for (const {color, insets} of CALIBRATION_FRAMES) {
        for (const point of [
            [insets.left + 0.0015, 0.12],
            [0.12, 0.9975 - insets.bottom],
        ]) {
            assert.equal(
                `#${Buffer.from(getPixel(...point))
                    .toString('hex', 0, 3)
                    .toUpperCase()}`,
                color,
            );
        }
    }

    await startCalibration({insets: {top: 0, right: 0, bottom: 0, left: 0.5}});
    assert.deepEqual(await readColors([0.4, 0.5], [0.502, 0.5], [0.9, 0.5]), ['black', 'yellow', 'blue']);
    await player.sendCommand('stop-calibrate');
    assert.deepEqual(await readColors([0.4, 0.5], [0.502, 0.5], [0.9, 0.5]), ['blue', 'blue', 'black']);
});

/** Resolves to the centre pixel of each frame presented from the start of a fading loop until `isComplete(pixels)`. */
async function recordFades(mediaItems, isComplete, options) {
    const player = await openPlayer(createItems(mediaItems, 1), {width: 160, height: 120, ...options});
    const pixels = [];

    await player.updateScreen({transition: 'fade'});
    await observeFrames(player.page, async (frame) => pixels.push((await decodeImage(frame)).getPixel(0.5, 0.5)));
    await waitUntil(() => isComplete(pixels));
    await harness.closeDevices([player]);
    // Every item is yellow or magenta, so a mix with black has less red.
    assert.deepEqual(
        pixels.filter(([red]) => red < 235),
        [],
    );

    return pixels;
}

const isMixed = ([, green, blue]) => green > 40 && blue > 40;
const countSwitches = (pixels) => pixels.filter(([, green], index) => index > 0 && green > 127 !== pixels[index - 1][1] > 127).length;

test('a fade mixes two items without black, and a TV cuts to and from video', VIDEO_TEST_OPTIONS, async () => {
    const [yellow, magenta, video] = await Promise.all([
        uploadTestImage(operator, {color: 'yellow'}),
        uploadTestImage(operator, {color: 'magenta'}),
        uploadTestVideo(operator, {color: 'magenta', durationSec: 1}),
    ]);
    const hasFaded = (pixels) => countSwitches(pixels) >= 2 && pixels.some(isMixed);
    const [tvPixels] = await Promise.all([
        recordFades([yellow, video], (pixels) => countSwitches(pixels) >= 2, TV_OPTIONS),
        recordFades([yellow, magenta], hasFaded, TV_OPTIONS),
        recordFades([yellow, video], hasFaded),
    ]);

    assert.deepEqual(tvPixels.filter(isMixed), []);
});
