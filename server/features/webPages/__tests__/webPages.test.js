import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {assertApiError} from '../../../testing/apiClient.js';
import {readColorName} from '../../../testing/pixels.js';
import {uploadTestImage, waitUntilProcessed} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {createTestPage, startTestSite} from '../../../testing/testSite.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {enqueueDueRefreshes} from '../renderQueue.js';

const RED_PAGE = {body: createTestPage('<style>body {background: red}</style>')};

const site = await startTestSite();
const server = await startTestServer(site.environment);
const operator = await server.createOperator();

after(async () => {
    await server.stop();
    await site.stop();
});

const createRequest = (url, fields) => ({type: 'webpage', name: 'Menu', url, ...fields});
const addPage = async (url, fields) => waitUntilProcessed(operator, await operator.post('/media', createRequest(url, fields)));
const readSnapshotColor = async ({snapshotUrls}) => readColorName(await server.anonymous.get(snapshotUrls.landscape));
const waitUntilQueueEmpty = () => waitUntil(async () => !(await server.database.queryRow('SELECT FROM graphile_worker.jobs')));

/** Makes every page due, and runs the periodic task as three processes would. */
async function refreshPages() {
    await waitUntilQueueEmpty();
    await server.database.query("UPDATE media SET render_queued_at = render_queued_at - interval '1 minute'");
    await Promise.all([1, 2, 3].map(() => enqueueDueRefreshes(server.context)));
    await server.context.scheduler.runTask('refreshWebPages');
    await waitUntilQueueEmpty();
}

test('renders a typed address in both orientations, once for each Idempotency-Key', async () => {
    const url = site.servePage('/Menu', {headers: {'set-cookie': 'visited=1; Max-Age=3600'}});
    const folder = await operator.post('/folders', {name: 'Café'});
    const request = createRequest(` ${url.replace('https://', '')} `, {folderId: folder.id});
    const [created, repeated] = await Promise.all(
        [1, 2].map(() => operator.post('/media', request, {headers: {'idempotency-key': 'menu'}})),
    );
    const item = await waitUntilProcessed(operator, created);

    assert.deepEqual([created.status, created.url, created.folderId, repeated.id], ['processing', url, folder.id, created.id]);
    assert.deepEqual([item.status, item.displayMode, item.sizeBytes], ['ready', 'live', 0]);

    for (const [imageUrl, expected] of [
        [item.snapshotUrls.landscape, [1_920, 1_080, 'lime']],
        [item.snapshotUrls.portrait, [1_080, 1_920, 'blue']],
        [item.thumbnailUrl, [480, 270, 'lime']],
    ]) {
        const image = await server.anonymous.get(imageUrl);
        const {width, height} = await sharp(image).metadata();

        assert.deepEqual([width, height, await readColorName(image)], expected);
    }

    assert.equal((await operator.patch(`/media/${item.id}`, {name: 'Lunch', url, hideOverlays: false})).updatePending, false);

    const changedItem = await waitUntilProcessed(operator, await operator.patch(`/media/${item.id}`, {hideOverlays: true}));

    assert.deepEqual([changedItem.displayMode, changedItem.failureCode], ['snapshot', null]);
    assert.deepEqual(
        site.listRequests('/Menu').map(({headers}) => headers.cookie),
        Array(5).fill(undefined),
    );
});

test('refuses an invalid address, a viewer, and the ids of another account', async () => {
    const otherOperator = await server.createOperator();
    const viewer = await server.addUser(operator, 'viewer');
    const folder = await otherOperator.post('/folders', {name: 'Other'});
    const image = await uploadTestImage(otherOperator);
    const url = site.servePage('/refused');

    for (const invalidUrl of [url.replace('https', 'http'), 'data:text/html,menu', '']) {
        assertApiError(await operator.request('POST', '/media', createRequest(invalidUrl)), 400, 'validation_failed');
    }

    assertApiError(await viewer.request('POST', '/media', createRequest(url)), 403, 'forbidden');
    assertApiError(await operator.request('POST', '/media', createRequest(url, {folderId: folder.id})), 404, 'not_found');
    assertApiError(await operator.request('POST', `/media/${image.id}/retry`), 404, 'not_found');
    assertApiError(await otherOperator.request('POST', `/media/${image.id}/retry`), 400, 'validation_failed');
});

test('fails a page that never loaded, and retries it', async () => {
    const item = await addPage(site.servePage('/retry', {status: 503}));

    assert.deepEqual([item.status, item.failureCode, item.snapshotUrls], ['failed', 'page_http_error', null]);
    site.servePage('/retry', {headers: {'content-security-policy': "frame-ancestors 'self'"}});

    const pendingItem = await operator.post(`/media/${item.id}/retry`);
    const readyItem = await waitUntilProcessed(operator, item);

    assert.deepEqual([pendingItem.status, pendingItem.failureCode], ['processing', null]);
    assert.deepEqual([readyItem.status, readyItem.displayMode], ['ready', 'snapshot']);
});

test('discards a render whose address has changed meanwhile', async () => {
    let sendResponse;
    const item = await operator.post('/media', createRequest(site.servePage('/old', new Promise((resolve) => (sendResponse = resolve)))));

    await waitUntil(() => site.listRequests('/old').length > 0);
    await waitUntilProcessed(operator, await operator.patch(`/media/${item.id}`, {url: site.servePage('/new', RED_PAGE)}));
    sendResponse({});
    await waitUntilQueueEmpty();

    assert.equal(await readSnapshotColor(await operator.get(`/media/${item.id}`)), 'red');
});

test('refreshes a page while an online screen uses it', async (context) => {
    server.clock.setTime(Date.now());
    context.after(server.clock.resetTime);

    const {id, revision, snapshotUrls} = await addPage(site.servePage('/daily'));
    const playlist = await operator.post('/playlists', {name: 'Daily', items: [{mediaId: id, durationSec: 10}]});
    const readItem = () => operator.get(`/media/${id}`);
    const countRenders = () => site.listRequests('/daily').filter(({headers}) => headers['sec-fetch-dest'] === 'document').length / 2;

    await refreshPages();
    assert.equal(countRenders(), 1, 'no screen uses it');

    const player = await pairTestPlayer(operator, {playlistId: playlist.id, timeZone: 'Europe/Bucharest'});
    const takePlayerItem = async () => (await player.takeConfig()).playlists[0].items[0];

    // The page is still due.
    await server.context.scheduler.runTask('refreshWebPages');
    await waitUntilQueueEmpty();
    assert.deepEqual([countRenders(), (await readItem()).revision], [2, revision], 'an unchanged page causes no write');

    site.servePage('/daily', RED_PAGE);
    await refreshPages();

    const changedItem = await takePlayerItem();
    const releasedKey = `public/${snapshotUrls.landscape.split('/').at(-1)}`;

    assert.equal(await readSnapshotColor(changedItem), 'red');
    await server.database.query('UPDATE unreferenced_files SET delete_after = now() WHERE key = $1', [releasedKey]);
    await waitUntil(async () => (await server.anonymous.request('GET', snapshotUrls.landscape)).status === 404);

    site.servePage('/daily', {status: 500});
    await refreshPages();
    assert.deepEqual(await takePlayerItem(), {...changedItem, displayMode: 'snapshot', isPageFailing: true});
    assert.equal((await readItem()).failureCode, 'page_http_error');

    site.servePage('/daily', RED_PAGE);
    await operator.patch(`/screens/${player.screen.id}`, {playlistId: null, contentOverride: {mediaId: id}});
    await refreshPages();
    await player.takeConfig(({overrideItem}) => overrideItem?.displayMode === 'live' && !overrideItem.isPageFailing);
    assert.equal((await readItem()).failureCode, null);

    // A failed render may end before its second orientation has sent a request, so the total so far varies.
    const onlineRenderCount = countRenders();

    await player.disconnect();
    server.clock.advanceTime(121_000);
    await refreshPages();
    assert.equal(countRenders(), onlineRenderCount, 'the screen is offline');
});

test('defers the picture of a page that has used its rate, but not for an operator who asks', async (context) => {
    server.clock.setTime(Date.now());
    context.after(server.clock.resetTime);

    const {id} = await addPage(site.servePage('/clock'));
    const playlist = await operator.post('/playlists', {name: 'Clock', items: [{mediaId: id, durationSec: 10}]});
    const player = await pairTestPlayer(operator, {playlistId: playlist.id});
    const readState = async () => [
        await readSnapshotColor(await operator.get(`/media/${id}`)),
        (await operator.get(`/screens/${player.screen.id}`)).configVersion - player.screen.configVersion,
    ];
    const exhaustRate = () =>
        server.database.query('UPDATE media SET snapshot_allowed_at = $2 WHERE id = $1', [
            id,
            new Date(server.clock.now().getTime() + 1_000),
        ]);

    await exhaustRate();
    site.servePage('/clock', RED_PAGE);
    await refreshPages();
    assert.deepEqual(await readState(), ['lime', 0]);

    server.clock.advanceTime(1_000);
    await refreshPages();
    assert.deepEqual(await readState(), ['red', 1]);

    await exhaustRate();
    site.servePage('/clock');
    await waitUntilProcessed(operator, await operator.post(`/media/${id}/retry`));
    assert.deepEqual(await readState(), ['lime', 2]);
    await operator.delete(`/screens/${player.screen.id}`);
});

test('repeats a render that a restart interrupts', async () => {
    const item = await operator.post('/media', createRequest(site.servePage('/interrupted', new Promise(() => {}))));

    await waitUntil(() => site.listRequests('/interrupted').length > 0);
    await server.restart(() => site.servePage('/interrupted'));

    assert.equal((await waitUntilProcessed(operator, item)).status, 'ready');
});

test('reports a missing Chromium', async (context) => {
    const bareServer = await startTestServer({CHROMIUM_PATH: `${site.environment.CHROMIUM_PATH}-missing`});

    context.after(bareServer.stop);

    const client = await bareServer.createOperator();
    const item = await waitUntilProcessed(client, await client.post('/media', createRequest(site.servePage('/unrendered'))));

    assert.deepEqual([item.status, item.failureCode], ['failed', 'renderer_unavailable']);
});
