import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {assertFields} from '../../../testing/assertFields.js';
import {decodeImage, readColorName} from '../../../testing/pixels.js';
import {createTestDocument} from '../../../testing/testDocuments.js';
import {createTestImage, createTestVideo, VIDEO_TEST_OPTIONS, waitUntilProcessed} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {createTestPage, startTestSite} from '../../../testing/testSite.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {enqueueRenderJob, RENDER_JOB_KEY_PREFIX} from '../../media/index.js';

const [RED_IMAGE, BLUE_IMAGE] = await Promise.all(['red', 'blue'].map((color) => createTestImage({color})));

const site = await startTestSite();
const server = await startTestServer(site.environment);
const operator = await server.createOperator();

after(async () => {
    await server.stop();
    await site.stop();
});

const serveFile = (path, type, body, headers) => site.servePage(path, {body, headers: {'content-type': type, ...headers}});
const addLink = async (url, {client = operator, ...fields} = {}) =>
    waitUntilProcessed(client, await client.post('/media', {type: 'webpage', name: 'Menu', url, ...fields}));
const readFileColor = async ({linkedFile}) => readColorName(await server.anonymous.get(linkedFile.url));

/** Runs the job of a periodic refresh, and resolves to the item. */
async function refreshLink({id}, {isRateReset = true} = {}) {
    if (isRateReset) {
        await server.database.query('UPDATE media SET download_allowed_at = NULL WHERE id = $1', [id]);
    }

    await enqueueRenderJob(server.database, {accountId: operator.accountId, id});
    await waitUntil(() =>
        server.database.queryRow(
            'SELECT FROM media WHERE id = $1 AND conversion_id IS NULL AND NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE key = $2)',
            [id, `${RENDER_JOB_KEY_PREFIX}${id}`],
        ),
    );

    return operator.get(`/media/${id}`);
}

// An account renders 2 pages at once, so further tests would only wait in its queue.
describe('links', {concurrency: 2}, () => {
    test('a PDF behind a redirect stays a web page in the API, and reaches a screen as a document', async () => {
        const body = await createTestDocument(['red', 'blue']);
        const location = serveFile('/menu.pdf', 'application/pdf', body);
        const url = site.servePage('/menu', {status: 302, headers: {location}});
        const item = await addLink(url);

        assertFields(item, {type: 'webpage', url, status: 'ready', pageCount: 2, sizeBytes: body.length, cropAllowed: false});
        assert.deepEqual(item.linkedFile, {type: 'document', url: item.pageUrls[0]});

        const playlist = await operator.post('/playlists', {name: 'Menu', items: [{mediaId: item.id}]});
        const player = await pairTestPlayer(operator);

        await operator.patch(`/screens/${player.screen.id}`, {playlistId: playlist.id});

        const config = await player.takeConfig(({playlists}) => playlists[0]?.items[0].renditions.length === 4);

        assertFields(config.playlists[0].items[0], {type: 'document', url: item.linkedFile.url, pageCount: 2, durationSec: 20});
        await player.disconnect();
    });

    test('a video that is served as a download plays in full', VIDEO_TEST_OPTIONS, async () => {
        const url = serveFile('/clip', 'application/octet-stream', await createTestVideo({durationSec: 3}));
        const {id} = await operator.post('/media', {type: 'webpage', name: 'Clip', url});
        const playlist = await operator.post('/playlists', {name: 'Clips', items: [{mediaId: id}]});
        const item = await waitUntilProcessed(operator, {id});

        assert.deepEqual([item.linkedFile.type, item.durationSec], ['video', 3]);
        assert.equal((await operator.get(`/playlists/${playlist.id}`)).items[0].durationSec, 3);
    });

    test('a picture follows its address, with conditional requests and no new version for the same bytes', async () => {
        const item = await addLink(serveFile('/daily.png', 'image/png', RED_IMAGE, {etag: '"1"'}));

        assert.equal(await readFileColor(item), 'red');

        site.servePage('/daily.png', {status: 304});
        assert.deepEqual(await refreshLink(item), item);
        assert.equal(site.listRequests('/daily.png').at(-1).headers['if-none-match'], '"1"');

        serveFile('/daily.png', 'image/png', RED_IMAGE, {etag: '"2"'});
        assert.deepEqual((await refreshLink(item)).linkedFile, item.linkedFile);

        serveFile('/daily.png', 'image/png', BLUE_IMAGE.subarray(0, 60), {etag: '"3"'});
        assertFields(await refreshLink(item), {status: 'ready', failureCode: 'file_corrupt', linkedFile: item.linkedFile});

        serveFile('/daily.png', 'image/png', BLUE_IMAGE);
        await server.database.query("UPDATE media SET download_allowed_at = now() + interval '1 hour' WHERE id = $1", [item.id]);
        assert.equal(await readFileColor(await refreshLink(item, {isRateReset: false})), 'red');
        assert.equal(await readFileColor(await refreshLink(item)), 'blue');

        // `localhost` is the test site under a name that is not allowed.
        site.servePage('/daily.png', {status: 302, headers: {location: `https://localhost:${site.port}/private.png`}});
        serveFile('/private.png', 'image/png', RED_IMAGE);

        const blockedItem = await refreshLink(item);

        assert.deepEqual([blockedItem.failureCode, await readFileColor(blockedItem)], ['page_address_blocked', 'blue']);
        assert.deepEqual(site.listRequests('/private.png'), []);

        site.servePage('/daily.png');
        assertFields(await refreshLink(item), {linkedFile: undefined, displayMode: 'live', failureCode: null, sizeBytes: 0, width: null});
        assert.equal(
            await server.database.queryRow("SELECT FROM renditions WHERE media_id = $1 AND kind = 'original'", [item.id]),
            undefined,
        );
    });

    test('a file over the size limit or the quota, an incomplete one and one of another format each fail with their code', async () => {
        const client = await server.createOperator();
        const serveBytes = (path, body, headers) => serveFile(path, 'application/octet-stream', body, headers);
        const incompleteHeaders = (sizeBytes) => ({'content-length': sizeBytes, connection: 'close'});
        const largeImage = Buffer.concat([RED_IMAGE], 3_000_000);

        await server.database.query('UPDATE accounts SET storage_quota_bytes = 2000000 WHERE id = $1', [client.accountId]);

        const items = await Promise.all([
            addLink(serveBytes('/huge', largeImage, incompleteHeaders(LIMITS.fileBytes + 1))),
            addLink(serveBytes('/chunked', largeImage, {'transfer-encoding': 'chunked'}), {client}),
            addLink(serveBytes('/incomplete', largeImage, incompleteHeaders(4_000_000))),
            addLink(serveBytes('/archive', Buffer.from('PK\x03\x04')), {client}),
        ]);

        assert.deepEqual(
            items.map(({status, failureCode}) => `${status} ${failureCode}`),
            ['failed file_too_large', 'failed quota_exceeded', 'failed page_unreachable', 'failed unsupported_media_type'],
        );
        assert.equal((await client.get('/me')).storageUsedBytes, 0);
    });

    test('zoom enlarges a page in a picture of the same size', async () => {
        const body = createTestPage('<div style="width: 400px; height: 400px; background: red"></div>');
        const item = await addLink(site.servePage('/zoomed', {body}), {zoom: 2.7});
        const snapshot = await server.anonymous.get(item.snapshotUrls.landscape);

        assert.equal(item.zoom, 2.7);
        assertFields(await decodeImage(snapshot), {width: 1_920, height: 1_080});
        assert.deepEqual([await readColorName(snapshot, 0.55), await readColorName(snapshot, 0.575)], ['red', 'lime']);
        assert.equal((await operator.request('PATCH', `/media/${item.id}`, {zoom: 3.1})).status, 400);

        const resetItem = await waitUntilProcessed(operator, await operator.patch(`/media/${item.id}`, {zoom: 1}));

        assert.equal(await readColorName(await server.anonymous.get(resetItem.snapshotUrls.landscape), 0.55), 'lime');
    });
});
