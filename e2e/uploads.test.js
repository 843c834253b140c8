import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {test} from 'node:test';
import sharp from 'sharp';
import {runWithTemporaryPath} from '../server/testing/temporaryPath.js';
import {createTestImage, uploadTestImage, VIDEO_TEST_OPTIONS} from '../server/testing/testMedia.js';
import {pairTestPlayer} from '../server/testing/testPlayer.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {createItems, openPairedPlayer} from './player/pairedPlayer.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();

const listMedia = async (operator) => (await operator.get('/media')).items;
const readUsedBytes = async (operator) => (await operator.get('/me')).storageUsedBytes;
const createFile = (name, buffer) => ({name, mimeType: 'image/png', buffer});
const waitForStatus = (app, text) => waitForText(app, 'upload-status', text);

async function chooseFromLibrary(app, files, triggerTestId = 'media-upload') {
    await app.getByTestId(triggerTestId).click();
    await app.chooseFiles(app.getByTestId('action-library'), files);
}

function interceptUploads(app, handleRoute) {
    return app.page.route(`${harness.server.url}/media`, (route) =>
        route.request().method() === 'POST' ? handleRoute(route) : route.fallback(),
    );
}

/** The server handles each upload, and its response never reaches the page until the returned session is detached. */
async function dropUploadResponses(app) {
    const devTools = await app.context.newCDPSession(app.page);

    devTools.on('Fetch.requestPaused', ({requestId, request}) => {
        const [method, options] =
            request.method === 'POST' ? ['Fetch.failRequest', {errorReason: 'ConnectionReset'}] : ['Fetch.continueRequest'];

        devTools.send(method, {requestId, ...options}).catch(() => {});
    });
    await devTools.send('Fetch.enable', {patterns: [{urlPattern: `${harness.server.url}/media`, requestStage: 'Response'}]});

    return devTools;
}

async function openMediaLibrary(accountOptions) {
    const operator = await harness.server.createOperator(accountOptions);

    return {operator, app: await harness.openApp({user: operator, path: '/media'})};
}

/** Opens a real player that shows a blue poster. */
async function openPosterPlayer() {
    const operator = await harness.server.createOperator();
    const poster = await uploadTestImage(operator, {color: 'blue'});
    const player = await openPairedPlayer(harness, operator, {items: createItems([poster])});

    // In this zone the day has at least 6 hours left, so an override for the rest of it outlasts the test.
    await player.updateScreen({timeZone: new Date().getUTCHours() < 18 ? 'UTC' : 'America/Los_Angeles'});

    return {operator, poster, player};
}

/** Resolves to the mean difference per channel, from 0 to 255, of two pictures at a small size. */
async function measureDifference(...pictures) {
    const [first, second] = await Promise.all(
        pictures.map((bytes) => sharp(bytes).resize(32, 18, {fit: 'fill'}).removeAlpha().raw().toBuffer()),
    );

    return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

/** Runs in the page. */
function countTapsOutsideCamera() {
    window.tapCount = 0;
    document.addEventListener('pointerdown', ({target}) => (window.tapCount += target.closest('dialog.camera') ? 0 : 1), true);
}

test('acceptance check 7: Upload', async () => {
    const {operator, app} = await openMediaLibrary();
    const bytes = await createTestImage();
    let releaseUploads;
    const release = new Promise((resolve) => (releaseUploads = resolve));

    await interceptUploads(app, (route) => release.then(() => route.continue()));
    await chooseFromLibrary(app, [createFile('ședință ő 50% #1?.png', bytes)]);
    await waitForStatus(app, `of ${bytes.length} B`);
    await app.getByTestId('upload-progress').waitFor();
    releaseUploads();
    await waitForStatus(app, 'Ready');
    await app.checkScreen();

    assert.deepEqual(
        (await listMedia(operator)).map(({name, status}) => [name, status]),
        [['ședință ő 50% #1?.png', 'ready']],
    );
    assert.equal(await readUsedBytes(operator), bytes.length);
});

test('acceptance check 8: Quota check', async () => {
    const {operator, app} = await openMediaLibrary({quotaBytes: 10_000_000});
    const heldRoutes = [];

    await interceptUploads(app, (route) => heldRoutes.push(route));
    await app.page.route(`${harness.server.url}/uploads`, (route) => heldRoutes.push(route));
    await runWithTemporaryPath('tour.mp4', async (filePath) => {
        await fs.writeFile(filePath, Buffer.alloc(50_000_000));
        await chooseFromLibrary(app, [filePath]);
        await waitForStatus(app, 'Not enough storage: this needs 50 MB and 10 MB is free.');
        await app.checkScreen();
        await app.getByTestId('upload-remove').click();
    });

    assert.deepEqual([heldRoutes.length, await listMedia(operator)], [0, []]);
});

test('an upload that loses its response and its connection finishes by itself after a restart, and is counted once', async () => {
    const {operator, app} = await openMediaLibrary();
    const bytes = await createTestImage();
    const devTools = await dropUploadResponses(app);

    await chooseFromLibrary(app, [createFile('menu.png', bytes)]);
    await waitUntil(async () => (await listMedia(operator)).length > 0);
    await app.setControls({isAirplaneMode: true});
    await waitForStatus(app, 'Waiting for a connection');
    await devTools.detach();
    await app.relaunchApp('/media');
    await waitForStatus(app, 'Waiting for a connection');
    await app.setControls({isAirplaneMode: false});
    await waitForStatus(app, 'Ready');

    assert.deepEqual([(await listMedia(operator)).length, await readUsedBytes(operator)], [1, bytes.length]);
});

test('cancelling an upload that the server already has removes it from the library', async () => {
    const {operator, app} = await openMediaLibrary();

    await dropUploadResponses(app);
    await chooseFromLibrary(app, [createFile('menu.png', await createTestImage())]);
    await app.getByTestId(/^media-item-/).waitFor();
    await app.getByTestId('upload-remove').click();
    await app.getByText('No media yet').waitFor();

    assert.equal(await readUsedBytes(operator), 0);
});

test('a text file, an empty file and half a photo each end in a reason, and use no storage', async () => {
    const {operator, app} = await openMediaLibrary();
    const bytes = await createTestImage({width: 800, height: 600});

    await chooseFromLibrary(app, [
        createFile('text.jpg', Buffer.from('Opening hours')),
        createFile('empty.jpg', Buffer.alloc(0)),
        createFile('half.png', bytes.subarray(0, bytes.length / 2)),
    ]);
    await waitForStatus(app, 'damaged or incomplete');
    await app.getByText("This isn't a supported photo, video or document.").nth(1).waitFor();

    assert.equal(await readUsedBytes(operator), 0);
});

for (const [screenCount, expectedTapCount] of [
    [1, 3],
    [2, 5],
]) {
    test(`a new photo is on the player after ${expectedTapCount} taps, with a screen count of ${screenCount}`, async () => {
        const {operator, player} = await openPosterPlayer();
        const pickerTestIds = screenCount > 1 ? [`option-${player.screen.id}`, 'picker-confirm'] : [];

        if (screenCount > 1) {
            await pairTestPlayer(operator);
        }

        const app = await harness.openApp({user: operator});

        await app.page.evaluate(countTapsOutsideCamera);

        for (const testId of ['dashboard-upload', 'action-photo', 'camera-shutter', 'upload-show', ...pickerTestIds]) {
            await app.getByTestId(testId).click();
        }

        await waitForStatus(app, 'On Lobby');

        const photo = (await listMedia(operator)).find(({name}) => name.startsWith('Photo '));
        const photoBytes = await operator.get(photo.url);

        await waitUntil(async () => (await measureDifference(await player.page.screenshot(), photoBytes)) < 4);
        assert.equal(await app.page.evaluate(() => window.tapCount), expectedTapCount);
    });
}

test('on a small phone, the page scrolls to a new upload', async () => {
    const app = await harness.openApp({user: await harness.server.createOperator(), width: 320, height: 480});

    await chooseFromLibrary(app, [createFile('menu.png', await createTestImage())], 'dashboard-upload');
    await waitForStatus(app, 'Ready');

    assert.equal(await app.getByTestId('dashboard-scroll').evaluate(({scrollTop}) => scrollTop), 0);
});

test('a recorded video becomes ready', VIDEO_TEST_OPTIONS, async () => {
    const {operator, app} = await openMediaLibrary();

    await app.getByTestId('media-upload').click();
    await app.getByTestId('action-video').click();
    await app.page.getByLabel('Start recording').click();
    await app.page.getByLabel('Stop recording').click();
    await waitForStatus(app, 'Ready');

    assert.deepEqual(
        (await listMedia(operator)).map(({type, width, height}) => [type, width, height]),
        [['video', 1280, 720]],
    );
});

test('a replaced file reaches a player that has the old one in its playlist', async () => {
    const {operator, poster, player} = await openPosterPlayer();
    const app = await harness.openApp({user: operator, path: `/media/${poster.id}`});

    await chooseFromLibrary(app, [createFile('prices.png', await createTestImage({color: 'red'}))], 'media-replace');
    await waitForStatus(app, 'Replaced');
    await player.waitForCenterColor('red');

    assert.deepEqual(
        (await listMedia(operator)).map(({id}) => id),
        [poster.id],
    );
});
