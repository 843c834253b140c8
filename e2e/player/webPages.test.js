import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uploadTestImage} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {openPairedPlayer} from './pairedPlayer.js';
import {readPixels, recordCenterColors} from './pixels.js';

const PAGE_URL = 'https://menu.test/today';
// A red bar at the top, on yellow in landscape and on cyan in portrait.
const PAGE_HTML = `<style>
    body {margin: 0; border-top: 10vh solid red; background: yellow}
    @media (orientation: portrait) {body {background: cyan}}
</style>`;

const harness = await setUpHarness();
const {database} = harness.server;
const operator = await harness.server.createOperator();

/** Stands in for a render by the server. */
async function setSnapshots(mediaId, [landscapeColor, portraitColor]) {
    const landscape = await uploadTestImage(operator, {color: landscapeColor, width: 160, height: 90});
    const portrait = await uploadTestImage(operator, {color: portraitColor, width: 90, height: 160});

    await database.query('DELETE FROM renditions WHERE media_id = $1', [mediaId]);
    await database.query(
        `UPDATE renditions SET media_id = $1, version = (SELECT version FROM media WHERE id = $1),
                               kind = CASE media_id WHEN $2 THEN 'landscape_snapshot' ELSE 'portrait_snapshot' END
         WHERE media_id IN ($2, $3) AND kind = 'primary'`,
        [mediaId, landscape.id, portrait.id],
    );
}

/** The page's picture is lime in landscape and blue in portrait. */
async function openPlayerWithPage(displayMode, handlePageRequest = (route) => route.fulfill({contentType: 'text/html', body: PAGE_HTML})) {
    const player = await openPairedPlayer(harness, operator, {width: 480, height: 270, serviceWorkers: 'block'});
    const {id: mediaId} = await database.queryRow(
        `INSERT INTO media (account_id, name, type, status, uploaded_at, page_url, display_mode)
         VALUES ($1, 'Menu', 'webpage', 'ready', now(), $2, $3) RETURNING id`,
        [operator.accountId, PAGE_URL, displayMode],
    );

    await setSnapshots(mediaId, ['lime', 'blue']);
    await player.context.route(PAGE_URL, handlePageRequest);
    await player.updateScreen({contentOverride: {mediaId}});

    return Object.assign(player, {mediaId});
}

test('a zoomed live page is laid out for a smaller viewport, and still covers the screen', async () => {
    const player = await openPlayerWithPage('live');

    await player.waitForCenterColor('yellow');
    await database.query('UPDATE media SET zoom = 2 WHERE id = $1', [player.mediaId]);
    await player.updateScreen({resizeMode: 'fill'});

    const frame = player.page.locator('iframe');

    await waitUntil(() => frame.evaluate(({offsetWidth}) => offsetWidth === 960));
    assert.deepEqual(await frame.boundingBox(), {x: 0, y: 0, width: 480, height: 270});
});

test('a live page at rotation 90 turns and is laid out in portrait, and its screenshot is the server’s picture', async () => {
    const player = await openPlayerWithPage('live');

    await player.waitForCenterColor('yellow');
    await player.updateScreen({rotation: 90});
    await player.waitForCenterColor('cyan');

    const {getColor} = await readPixels(await player.page.screenshot());

    assert.deepEqual([getColor(0.01, 0.01), getColor(0.99, 0.01), getColor(0.99, 0.99)], ['cyan', 'red', 'red']);
    assert.equal(await player.page.locator('iframe').getAttribute('sandbox'), 'allow-scripts allow-same-origin');
    await player.waitForScreenshot(async (screenshot) => assert.equal((await readPixels(screenshot)).getColor(0.5, 0.5), 'blue'));
});

test('a live page gives way to its picture while the player is offline', async () => {
    const player = await openPlayerWithPage('live');

    await player.waitForCenterColor('yellow');
    await player.context.setOffline(true);
    await player.waitForCenterColor('lime');
    await player.context.setOffline(false);
    await player.waitForCenterColor('yellow');
});

test('a live page that is down shows its picture, not the browser’s error page, and is reported', async () => {
    let isRefused = false;
    const player = await openPlayerWithPage('live', (route) => route.abort('connectionrefused').then(() => (isRefused = true)));

    await waitUntil(() => isRefused);
    await player.updateScreen({rotation: 270});

    assert.equal(await player.readCenterColor(), 'blue');
    assert.equal(await player.page.locator('iframe').count(), 0);

    const {playback} = await player.waitForScreen((screen) => screen.playback?.state === 'playing' && screen.playback.failures.length > 0);

    assert.deepEqual(playback.failures, [{mediaId: player.mediaId, reason: 'page_unreachable'}]);
});

test('a page on which the server got an HTTP error is reported, until it loads again', async () => {
    const player = await openPlayerWithPage('snapshot');

    for (const [failureCode, expectedIds] of [
        ['page_http_error', [player.mediaId]],
        [null, []],
    ]) {
        await database.query('UPDATE media SET failure_code = $2 WHERE id = $1', [player.mediaId, failureCode]);
        await player.updateScreen({soundEnabled: failureCode !== null});
        await player.waitForScreen(
            ({playback}) => playback?.state === 'playing' && String(playback.failedMediaIds) === String(expectedIds),
        );
    }
});

test('a live page that does not finish loading in its turn is reported', async () => {
    const player = await openPlayerWithPage('live', (route) => route.request().method() === 'HEAD' && route.fulfill());
    const image = await uploadTestImage(operator);
    const items = [player.mediaId, image.id].map((mediaId) => ({mediaId, durationSec: 3}));

    await player.updateScreen({playlistId: (await operator.post('/playlists', {name: 'Menu loop', items})).id});
    await player.waitForScreen(({playback}) => playback?.failedMediaIds.includes(player.mediaId));
});

test('a live page is confined to the area inside the insets', async () => {
    const player = await openPlayerWithPage('live');

    await player.waitForCenterColor('yellow');
    await player.updateScreen({insets: {top: 0.2, right: 0.1, bottom: 0, left: 0}});

    const {getColor} = await readPixels(await player.page.screenshot());

    assert.deepEqual(
        [getColor(0.5, 0.18), getColor(0.5, 0.22), getColor(0.88, 0.99), getColor(0.92, 0.99)],
        ['black', 'red', 'yellow', 'black'],
    );
});

test('a new picture replaces the old one without a flash, and one that fails to load leaves it', async () => {
    const player = await openPlayerWithPage('snapshot');
    const colors = await recordCenterColors(player.page);

    await setSnapshots(player.mediaId, ['magenta', 'blue']);
    await player.updateScreen({resizeMode: 'fill'});
    await waitUntil(() => colors.includes('magenta'));

    await player.page.route('**/files/*', (route) => route.abort());
    await setSnapshots(player.mediaId, ['red', 'blue']);
    await player.updateScreen({resizeMode: 'fit'});

    assert.equal(await player.readCenterColor(), 'magenta');
    assert.deepEqual(colors, ['lime', 'magenta']);
});
