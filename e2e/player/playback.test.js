import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {createTestImage, uploadTestFile, uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';
import {readPixels, recordCenterColors} from './pixels.js';

const harness = await setUpHarness({chromiumArguments: ['--autoplay-policy=document-user-activation-required']});
const {server} = harness;
const operator = await server.createOperator();
const [red, lime, blue] = await Promise.all(['red', 'lime', 'blue'].map((color) => uploadTestImage(operator, {color})));

const openPlayer = (items, options) => openPairedPlayer(harness, operator, {items, width: 320, height: 180, ...options});

/** Watches `transitionCount` transitions and each of `expectedColors`, and asserts that no presented frame had another colour. */
async function assertLoopColors({page}, expectedColors, transitionCount) {
    const colors = await recordCenterColors(page);

    await waitUntil(() => colors.length > transitionCount && expectedColors.every((color) => colors.includes(color)));
    assert.deepEqual(new Set(colors), new Set(expectedColors));
}

/** Fixes the server's clock until the end of the test. */
async function setServerTime(testContext, instant) {
    server.clock.setTime(instant);
    await operator.signIn();
    testContext.after(() => {
        server.clock.resetTime();

        return operator.signIn();
    });
}

test('presents no black frame between two videos, or between a video and an image', VIDEO_TEST_OPTIONS, async () => {
    const videos = await Promise.all(['red', 'lime'].map((color) => uploadTestVideo(operator, {color, durationSec: 0.3})));

    await assertLoopColors(await openPlayer(createItems([...videos, ...videos, ...videos, blue], 1)), ['red', 'lime', 'blue'], 14);
});

test('repeats a single video without a flicker', VIDEO_TEST_OPTIONS, async () => {
    const {page} = await openPlayer(createItems([await uploadTestVideo(operator, {durationSec: 0.5})]));
    const colors = await recordCenterColors(page);
    const video = await page.locator('video').elementHandle();

    for (let repetitionIndex = 0; repetitionIndex < 3; repetitionIndex++) {
        await video.evaluate((node) => new Promise((resolve) => node.addEventListener('seeked', () => resolve())));
    }

    assert.deepEqual(colors, ['red']);
});

test('an animated GIF animates, and the next item follows', async () => {
    const frames = await Promise.all(['red', 'lime'].map((color) => createTestImage({color})));
    const gif = await sharp(frames, {join: {animated: true}})
        .gif({delay: [200, 200]})
        .toBuffer();
    const player = await openPlayer(createItems([await uploadTestFile(operator, gif), blue], 2));

    for (const color of ['lime', 'red', 'blue']) {
        await player.waitForCenterColor(color);
    }
});

test('an edit keeps the position, and an item of 3600 s leaves when it is removed', async () => {
    const player = await openPlayer(createItems([red, blue]));

    await player.updatePlaylist({items: createItems([lime, red, blue])});
    assert.equal(await player.readCenterColor(), 'red');
    await player.updatePlaylist({items: createItems([lime, blue])});
    assert.equal(await player.readCenterColor(), 'blue');
});

test('a picture that has left the screen is garbage collected', async () => {
    const player = await openPlayer(createItems([red]));
    const session = await player.context.newCDPSession(player.page);
    const imageReference = await player.page
        .getByTestId('current-item')
        .locator('img')
        .evaluateHandle((image) => new WeakRef(image));

    await player.updatePlaylist({items: createItems([lime])});
    await waitUntil(async () => {
        await session.send('HeapProfiler.collectGarbage');

        return imageReference.evaluate((reference) => reference.deref() === undefined);
    });
});

test('skips an item that fails to load', async () => {
    const player = await openPlayer(createItems([red]), {serviceWorkers: 'block'});

    await player.page.route(lime.url, (route) => route.abort());
    await player.updatePlaylist({items: createItems([red, lime, blue], 1)});

    await assertLoopColors(player, ['red', 'blue'], 3);
});

test('skips a video that stops advancing', VIDEO_TEST_OPTIONS, async () => {
    const player = await openPlayer(createItems([await uploadTestVideo(operator, {durationSec: 600, frameRate: 1}), blue]));

    await player.page
        .getByTestId('current-item')
        .locator('video')
        .evaluate((video) => (video.playbackRate = 0));
    await player.waitForCenterColor('blue');
});

test('confirms a change in a background tab, which gets no animation frames', async () => {
    const player = await openPlayer(createItems([red]));

    await player.page.evaluate(() => {
        Object.defineProperty(document, 'hidden', {value: true});
        window.requestAnimationFrame = () => 0;
    });
    await player.updateScreen({contentOverride: {mediaId: blue.id}});

    assert.equal(await player.page.getByTestId('current-item').getAttribute('data-media-id'), blue.id);
});

test('the screenshot shows a video that a background tab does not load', VIDEO_TEST_OPTIONS, async () => {
    const video = await uploadTestVideo(operator, {color: 'blue'});
    const player = await openPlayer(createItems([red]), {serviceWorkers: 'block'});

    await player.page.evaluate(() => Boolean(Object.defineProperty(HTMLMediaElement.prototype, 'src', {set() {}})));
    await player.page.evaluate(() => Object.defineProperty(document, 'hidden', {value: true}).hidden);
    await player.updateScreen({contentOverride: {mediaId: video.id}});

    await player.waitForScreenshot(async (screenshot) => assert.equal((await readPixels(screenshot)).getColor(0.5, 0.5), 'blue'));
});

test('an override ends and a schedule starts by the server’s clock in the screen’s time zone', async (testContext) => {
    await setServerTime(testContext, '2001-06-04T10:20:00+02:00');

    const player = await openPlayer(createItems([red]), {timezoneId: 'America/Detroit'});
    const brunch = await operator.post('/playlists', {
        name: 'Brunch',
        items: createItems([lime]),
        schedule: {days: [1], startTime: '10:30', endTime: '12:00'},
    });

    await player.page.clock.install();
    await player.updateScreen({
        timeZone: 'Europe/Rome',
        additionalPlaylistIds: [brunch.id],
        contentOverride: {mediaIds: [blue.id], expiresAt: '2001-06-04T10:25:00+02:00'},
    });
    assert.equal(await player.readCenterColor(), 'blue');
    await player.waitForCachedMedia([red, lime, blue]);

    await server.restart(async () => {
        for (const color of ['red', 'lime']) {
            await player.page.clock.fastForward('05:00');
            await player.waitForCenterColor(color);
        }
    });
});

test('without a network, goes black at closing, and wakes after a daylight saving change without the ended item', async (testContext) => {
    await setServerTime(testContext, '2001-03-24T19:58:00+01:00');

    const daily = {days: [1, 2, 3, 4, 5, 6, 7], startTime: '08:00', endTime: '20:00'};
    const [redItem, limeItem] = createItems([red, lime], 3_600);
    const player = await openPlayer([{...redItem, schedule: {...daily, endDate: '2001-03-24'}}, limeItem]);

    await player.page.clock.install();
    await player.updateScreen({timeZone: 'Europe/Rome', closedBehavior: 'black', operatingHours: {...daily, endTime: '19:00'}});
    await player.waitForScreen(({playback}) => playback?.state === 'closed');
    // JPEG quantization turns 0 into 1.
    await player.waitForScreenshot(async (screenshot) => assert.ok((await sharp(screenshot).stats()).channels.every(({max}) => max <= 1)));
    await player.updateScreen({operatingHours: daily});
    await player.waitForCenterColor('red');
    await player.waitForCachedMedia([red, lime]);

    await server.restart(async () => {
        // The night is 11 hours long.
        for (const duration of ['03:00', '10:57:00']) {
            await player.page.clock.fastForward(duration);
            await player.waitForCenterColor('black');
            assert.equal(await player.page.locator('#idle').isVisible(), false);
        }

        await player.page.clock.fastForward('02:00');
        await player.waitForCenterColor('lime');
    });
    await player.page.clock.fastForward('01:00');

    const {secondsPlayed} = await waitUntil(async () => {
        const {totals} = await operator.get(`/reports/summary?from=2001-03-24&to=2001-03-25&screenId=${player.screen.id}`);

        return totals.secondsPlayed >= 60 && totals;
    });

    assert.ok(secondsPlayed < 600, `The night counts as played: secondsPlayed is ${secondsPlayed}`);
});

test('an appended override joins the loop, and leaves it when it expires', async (testContext) => {
    await setServerTime(testContext, '2001-06-04T10:20:00Z');

    const player = await openPlayer(createItems([red, lime], 1));

    await player.page.clock.install();
    await player.updateScreen({contentOverride: {mediaId: blue.id, mode: 'append', expiresAt: '2001-06-04T10:25:00Z'}});
    await player.waitForCenterColor('blue');
    await player.waitForCachedMedia([red, lime, blue]);

    await server.restart(async () => {
        await player.page.clock.fastForward('05:00');
        await player.waitForCenterColor('red');
        await assertLoopColors(player, ['red', 'lime'], 2);
    });
});

test('its plays appear in the report, also the one that a restart interrupts', async (testContext) => {
    await setServerTime(testContext, '2040-06-04T12:00:00Z');

    const {screen, waitForCenterColor, sendCommand} = await openPlayer([...createItems([red], 1), ...createItems([blue])]);

    await waitForCenterColor('blue');
    await sendCommand('restart');

    const topMedia = await waitUntil(async () => {
        const summary = await operator.get(`/reports/summary?from=2040-06-04&to=2040-06-04&screenId=${screen.id}`);

        return summary.topMedia.length === 2 && summary.topMedia;
    });

    assert.deepEqual(topMedia.map(({mediaId}) => mediaId).sort(), [red.id, blue.id].sort());
});

test('plays muted and reports it while the browser blocks sound, until a key is pressed', VIDEO_TEST_OPTIONS, async () => {
    const video = await uploadTestVideo(operator, {hasAudio: true});
    const {page, updateScreen, waitForScreen} = await openPlayer(createItems([video]));

    // Playwright's scripts count as a user gesture, which a page keeps until it leaves the site.
    await updateScreen({soundEnabled: true});
    await page.goto('about:blank');
    await page.goto(`${server.url}/player`);
    await waitForScreen(({soundBlocked}) => soundBlocked);
    await page.waitForFunction(() => document.querySelector('video').muted && !document.querySelector('video').paused);

    await page.keyboard.press('Enter');
    await waitForScreen(({soundBlocked}) => !soundBlocked);
    await page.waitForFunction(() => !document.querySelector('video').muted && !document.querySelector('video').paused);
    await page.waitForFunction(() => document.fullscreenElement);
});

test('a download that breaks continues from the last byte, and the stored file is intact', async () => {
    const player = await openPlayer(createItems([red]));

    await player.page.evaluate(() => {
        const fetchIntact = window.fetch;

        // Every response without a range breaks after 10 bytes.
        window.fetch = async (path, options) => {
            const response = await fetchIntact(path, options);

            if (!path.startsWith('/files/') || options.headers.Range) {
                return response;
            }

            const chunks = [new Uint8Array(await response.arrayBuffer(), 0, 10)];
            const pull = (controller) =>
                chunks.length > 0 ? controller.enqueue(chunks.pop()) : controller.error(new TypeError('Network error'));

            return new Response(new ReadableStream({pull}, {highWaterMark: 0}), response);
        };
    });
    await player.updatePlaylist({items: createItems([red, blue])});
    await player.waitForCachedMedia([red, blue]);

    const storedBytes = await player.page.evaluate(async (url) => {
        const response = await caches.match(url, {ignoreVary: true});

        return [...new Uint8Array(await response.arrayBuffer())];
    }, blue.url);

    assert.deepEqual(Buffer.from(storedBytes), await operator.get(blue.url));
});
