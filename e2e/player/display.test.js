import assert from 'node:assert/strict';
import {test} from 'node:test';
import {IDENTIFY_DURATION_MS, RESIZE_MODES, ROTATIONS} from '@vitrina/contract';
import sharp from 'sharp';
import {uploadTestFile, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';
import {assertPatternLayout, createPatternImage, createPatternVideo, readPixels, rotateUpright} from './pixels.js';

const PANEL_SIZES = {
    landscape: {width: 480, height: 270},
    portrait: {width: 270, height: 480},
    '4:3': {width: 400, height: 300},
    ultrawide: {width: 630, height: 270},
};
const START_POSITION_SEC = 300;

const harness = await setUpHarness();
const operator = await harness.server.createOperator();

async function openPlayerWithFile(bytes, panelSize) {
    return openPairedPlayer(harness, operator, {items: createItems([await uploadTestFile(operator, bytes)]), ...panelSize});
}

async function checkEveryLayout(mediaItem, panelName) {
    const player = await openPairedPlayer(harness, operator, {items: createItems([mediaItem]), ...PANEL_SIZES[panelName]});
    const element = await player.page.getByTestId('current-item').locator('img, video').elementHandle();

    // A video changes to a baked rendition at each rotation, and has to keep this position through that.
    await element.evaluate((node, positionSec) => (node.currentTime = positionSec), START_POSITION_SEC);

    for (const rotation of ROTATIONS) {
        for (const resizeMode of RESIZE_MODES) {
            await player.updateScreen({rotation, resizeMode});

            const panelImage = await rotateUpright(await player.page.screenshot(), rotation);
            const {width, height} = await readPixels(panelImage);

            await assertPatternLayout(panelImage, {resizeMode}, `${panelName} panel at ${rotation}`);
            await player.waitForScreenshot(async (screenshot) => {
                const metadata = await sharp(screenshot).metadata();

                assert.deepEqual(
                    [metadata.width, metadata.height],
                    [width, height].map((side) => Math.round(side * Math.min(1, 640 / Math.max(width, height)))),
                );
                await assertPatternLayout(screenshot, {resizeMode}, `${panelName} screenshot at ${rotation}`);
            });
        }
    }

    await player.page.waitForFunction((node) => !node.isConnected || node.readyState !== 0, element);
    assert.ok(
        await element.evaluate((node, positionSec) => node.isConnected && node.currentTime >= positionSec, START_POSITION_SEC),
        'The item was restarted',
    );
}

async function checkEveryPanel(bytes) {
    const mediaItem = await uploadTestFile(operator, bytes);

    await Promise.all(Object.keys(PANEL_SIZES).map((panelName) => checkEveryLayout(mediaItem, panelName)));
}

test('an image and its screenshots follow all 12 combinations on every panel shape, without a restart', async () => {
    await checkEveryPanel(await createPatternImage());
});

test('a video and its screenshots follow all 12 combinations on every panel shape, without a restart', VIDEO_TEST_OPTIONS, async () => {
    await checkEveryPanel(await createPatternVideo());
});

test('a 1080×1920 image covers a 1920×1080 panel exactly at rotation 90, fit', async () => {
    const player = await openPlayerWithFile(await createPatternImage({width: 1080, height: 1920}), {width: 1920, height: 1080});

    await player.updateScreen({rotation: 90});

    const {getColor} = await readPixels(await player.page.screenshot());

    // The pattern's corners, clockwise from its top left, are red, cyan, lime and blue.
    assert.deepEqual([getColor(0.9999, 0), getColor(0.9999, 0.9999), getColor(0, 0.9999), getColor(0, 0)], ['red', 'cyan', 'lime', 'blue']);
});

test('a 640×480 image is enlarged to 1440×1080 on a 1920×1080 panel, fit', async () => {
    const player = await openPlayerWithFile(await createPatternImage({width: 640, height: 480}), {width: 1920, height: 1080});
    const {info} = await sharp(await player.page.screenshot())
        .trim({background: 'black'})
        .toBuffer({resolveWithObject: true});

    assert.deepEqual([info.width, info.height, info.trimOffsetLeft], [1440, 1080, -240]);
});

test('reports its resolution in device pixels, and sends a screenshot on command', async () => {
    const player = await openPairedPlayer(harness, operator, {width: 1280, height: 720, deviceScaleFactor: 2});
    const firstScreenshotUrl = (await player.waitForScreen(({screenshotUrl}) => screenshotUrl)).screenshotUrl;

    assert.equal(player.screen.resolution, '2560x1440');
    await player.sendCommand('screenshot');
    await player.waitForScreen(({screenshotUrl}) => screenshotUrl !== firstScreenshotUrl);
    await player.waitForScreenshot(async (screenshot) => assert.equal((await readPixels(screenshot)).width, 1920));
    await player.page.setViewportSize({width: 512, height: 384});
    await player.waitForScreen(({resolution}) => resolution === '1024x768');
});

test('the idle screen rotates, and its screenshot matches the panel', async () => {
    const player = await openPairedPlayer(harness, operator);
    const readTrimBox = async (image) => (await sharp(image).trim({threshold: 60}).toBuffer({resolveWithObject: true})).info;

    // The name is wider than any time or date, so the bounding box does not depend on the clock.
    await player.updateScreen({rotation: 270, name: 'Recepție și cafenea, parter, lângă lift'});
    await player.page.getByRole('heading', {name: 'Recepție și cafenea'}).waitFor();
    await player.page.evaluate(() => document.fonts.ready);

    const panelBox = await readTrimBox(await rotateUpright(await player.page.screenshot(), 270));

    await player.sendCommand('screenshot');
    await player.waitForScreenshot(async (screenshot) => {
        const screenshotBox = await readTrimBox(screenshot);

        for (const field of ['trimOffsetLeft', 'trimOffsetTop', 'width', 'height']) {
            assert.ok(
                Math.abs(screenshotBox[field] - panelBox[field]) <= 8,
                `${field} is ${screenshotBox[field]}, expected ${panelBox[field]}`,
            );
        }
    });
});

test('Identify rotates the name and keeps each mark on its own edge of the panel, until it is stopped', async () => {
    const {page, updateScreen, sendCommand} = await openPairedPlayer(harness, operator, {width: 800, height: 400});

    await updateScreen({rotation: 90});
    await sendCommand('identify');

    const nameBox = await page.getByTestId('identify-screen').getByText('Lobby').boundingBox();
    const {getColor} = await readPixels(await page.screenshot());

    assert.ok(nameBox.height > nameBox.width);
    assert.deepEqual(
        [getColor(0.5, 0.12), getColor(0.94, 0.5), getColor(0.5, 0.88), getColor(0.06, 0.5)],
        ['red', 'cyan', 'lime', 'yellow'],
    );

    await sendCommand('stop-identify');
    await page.getByTestId('identify-screen').waitFor({state: 'hidden', timeout: IDENTIFY_DURATION_MS / 2});
});

test('a key press requests full screen, and a browser shortcut does not', async () => {
    const {page, readPairingCode} = await harness.openPlayer();

    await page.addInitScript(() => {
        window.requestCount = 0;
        Element.prototype.requestFullscreen = async () => (window.requestCount += 1);
    });
    await page.reload();
    await readPairingCode();

    for (const key of ['Control+1', 'Meta+1', 'Alt+1', 'Escape', 'Enter']) {
        await page.keyboard.press(key);
    }

    assert.equal(await page.evaluate(() => window.requestCount), 1);
});
