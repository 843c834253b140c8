import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {
    createTestImage,
    createTestVideo,
    createUploadForm,
    uploadTestFile,
    uploadTestImage,
    uploadTestVideo,
    VIDEO_TEST_OPTIONS,
    waitUntilProcessed,
} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {assertColor, assertQuadrantColors, readStorageUsed} from './assertions.js';
import {BLUE, createPaddedJpeg, rotateQuadrantColors} from './fixtures.js';

const JPEG = await createPaddedJpeg(2_000);
const CORRUPT_JPEG = Buffer.concat([JPEG.subarray(0, 4)], 3_000);
const RETRY_OPTIONS = {headers: {'idempotency-key': 'operation'}};

const server = await startTestServer();
const operator = await server.createOperator();

afterEach(() => server.storage.waitUntilFilesMatchRows());
after(() => server.stop());

const putFile = (client, {id}, bytes, options) => client.request('PUT', `/media/${id}/file`, createUploadForm(bytes), options);

async function replaceFile(client, item, bytes) {
    return waitUntilProcessed(client, (await putFile(client, item, bytes)).body);
}

async function playOnNewScreen(client, item, durationSec = 10) {
    const playlist = await client.post('/playlists', {name: 'Lunch', items: [{mediaId: item.id, durationSec}]});

    return {playlist, player: await pairTestPlayer(client, {playlistId: playlist.id})};
}

test('the list is in natural order across pages, and filters by folder and type', async () => {
    const client = await server.createOperator();
    const folder = await client.post('/folders', {name: 'Tills'});
    const listNames = async (query) => (await client.listAll(`/media${query}`, 2)).map(({name}) => name);

    for (const [name, folderId] of [['Till 10', folder.id], ['till 2', folder.id], ['Álom'], ['till 2']]) {
        await uploadTestImage(client, {name, folderId});
    }

    assert.deepEqual(await listNames(''), ['Álom', 'till 2', 'till 2', 'Till 10']);
    assert.deepEqual(await listNames(`?folderId=${folder.id}&type=image`), ['till 2', 'Till 10']);
    assert.deepEqual(await listNames('?type=video'), []);
});

test('an item is renamed and moved, and keeps the fields that a change omits', async () => {
    const folder = await operator.post('/folders', {name: 'Menus'});
    const {id} = await uploadTestImage(operator, {name: 'Draft'});

    assertFields(await operator.patch(`/media/${id}`, {folderId: folder.id}), {name: 'Draft', folderId: folder.id});
    assertFields(await operator.patch(`/media/${id}`, {name: ' Prețuri '}), {name: 'Prețuri', folderId: folder.id});
    assertFields(await operator.patch(`/media/${id}`, {folderId: null}), {name: 'Prețuri', folderId: null});
    assertApiError(await operator.request('PATCH', `/media/${id}`, {hideOverlays: true}), 400, 'validation_failed');
    assertApiError(await operator.request('PATCH', `/media/${id}`, {url: 'https://example.com'}), 400, 'validation_failed');
});

test("another account's item or folder is not found", async () => {
    const client = await server.createOperator();
    const ownItem = await uploadTestImage(client);
    const {id} = await uploadTestImage(operator);
    const {id: folderId} = await operator.post('/folders', {name: 'Private'});

    for (const request of [
        ['GET', `/media/${id}`],
        ['GET', `/media?folderId=${folderId}`],
        ['PATCH', `/media/${id}`, {name: 'Mine'}],
        ['PATCH', `/media/${ownItem.id}`, {folderId}],
        ['PUT', `/media/${id}/file`, createUploadForm(JPEG)],
        ['POST', `/media/${id}/rotate`, {degrees: 90}],
        ['DELETE', `/media/${id}?force=true`],
    ]) {
        assertApiError(await client.request(...request), 404, 'not_found');
    }
});

test('deleting an item in use lists its playlists, and force removes it everywhere', async () => {
    const client = await server.createOperator();
    const item = await uploadTestImage(client);
    const {playlist, player} = await playOnNewScreen(client, item);
    const events = await openEventSocket(client);
    const response = await client.request('DELETE', `/media/${item.id}?force=false`);

    assertApiError(response, 409, 'media_in_use');
    assert.deepEqual(response.body.error.details.playlists, [{id: playlist.id, name: 'Lunch'}]);

    assert.equal((await client.request('DELETE', `/media/${item.id}?force=true`)).status, 204);
    assert.deepEqual(
        (await player.takeConfig()).playlists.flatMap(({items}) => items),
        [],
    );
    assert.deepEqual((await events.takeMessage(({type}) => type === 'deleted')).ids, [item.id]);
    assert.equal(await readStorageUsed(client), 0);
});

test('several items are moved together, and none when one is missing', async () => {
    const client = await server.createOperator();
    const {id: folderId} = await client.post('/folders', {name: 'Menus'});
    const mediaIds = [(await uploadTestImage(client)).id, (await uploadTestImage(client)).id];
    const {items} = await client.post('/media/move', {mediaIds, folderId});

    assert.deepEqual(
        items.map((item) => item.folderId),
        [folderId, folderId],
    );

    await client.request('DELETE', `/media/${mediaIds[1]}`);
    assertApiError(await client.request('POST', '/media/move', {mediaIds, folderId: null}), 404, 'not_found');
    assertFields(await client.get(`/media/${mediaIds[0]}`), {folderId});
});

test('several items are deleted only once each of their playlists is confirmed, with one config for the player', async () => {
    const client = await server.createOperator();
    const [keptItem, ...items] = await Promise.all([1, 2, 3, 4].map(() => uploadTestFile(client, JPEG)));
    const mediaIds = items.map(({id}) => id);
    const playlist = await client.post('/playlists', {
        name: 'Lunch',
        items: [mediaIds[0], keptItem.id, mediaIds[1]].map((mediaId) => ({mediaId})),
    });
    const player = await pairTestPlayer(client, {playlistId: playlist.id});
    const deleteItems = (confirmedPlaylistIds) => client.request('POST', '/media/delete', {mediaIds, confirmedPlaylistIds});

    assertApiError(await deleteItems(), 409, 'media_in_use');
    assert.equal(await readStorageUsed(client), 4 * JPEG.length);

    assert.equal((await deleteItems([playlist.id])).status, 204);
    assert.equal((await deleteItems([playlist.id])).status, 204);
    assert.deepEqual(
        (await player.takeConfig()).playlists[0].items.map(({mediaId}) => mediaId),
        [keptItem.id],
    );
    assert.deepEqual([await client.listAll('/media'), await readStorageUsed(client)], [[keptItem], JPEG.length]);
});

test('an upload is deleted by its idempotency key, only by its own account', async () => {
    const client = await server.createOperator();

    await client.post('/media', createUploadForm(JPEG), RETRY_OPTIONS);
    assertApiError(await operator.request('DELETE', '/media/uploads/operation'), 404, 'not_found');
    assert.equal((await client.request('DELETE', '/media/uploads/operation')).status, 204);
    assert.deepEqual([await client.listAll('/media'), await readStorageUsed(client)], [[], 0]);
});

test('a replacement keeps the id, the name and the playlists, and reaches the player', async () => {
    const client = await server.createOperator();
    const item = await uploadTestFile(client, JPEG, {name: 'Prices'});
    const {player} = await playOnNewScreen(client, item);
    const bytes = await createTestImage({width: 30, height: 40, color: 'blue'});

    assertFields((await putFile(client, item, bytes)).body, {status: 'ready', updatePending: true, url: item.url, sizeBytes: JPEG.length});

    const replacedItem = await waitUntilProcessed(client, item);

    assertFields(replacedItem, {name: 'Prices', width: 30, height: 40, sizeBytes: bytes.length, failureCode: null});
    assertFields((await player.takeConfig()).playlists[0].items[0], {mediaId: item.id, url: replacedItem.url});
    await assertColor(await client.get(replacedItem.url), BLUE);
    assert.equal(await readStorageUsed(client), bytes.length);
});

test('a failed replacement keeps the old file and returns its quota', async () => {
    const client = await server.createOperator();
    const item = await uploadTestFile(client, JPEG);

    assertFields(await replaceFile(client, item, CORRUPT_JPEG), {
        status: 'ready',
        failureCode: 'file_corrupt',
        url: item.url,
        sizeBytes: JPEG.length,
    });
    assert.equal(await readStorageUsed(client), JPEG.length);
});

test('a replacement needs quota only for its growth, and its retries change nothing', async () => {
    const client = await server.createOperator({quotaBytes: 3_000});
    const item = await uploadTestFile(client, JPEG);
    const bytes = await createPaddedJpeg(3_000);

    assertApiError(await putFile(client, item, await createPaddedJpeg(3_001)), 409, 'quota_exceeded');

    const responses = await Promise.all([1, 2, 3].map(() => putFile(client, item, bytes, RETRY_OPTIONS)));
    const replacedItem = await waitUntilProcessed(client, item);

    assert.deepEqual(
        responses.map(({status}) => status),
        [200, 200, 200],
    );
    assert.equal(replacedItem.revision, item.revision + 2);
    assert.deepEqual((await putFile(client, item, bytes, RETRY_OPTIONS)).body, replacedItem);
    assert.equal(await readStorageUsed(client), 3_000);
});

test('a failed item cannot be rotated, and a replacement repairs it', async () => {
    const item = await waitUntilProcessed(operator, await operator.post('/media', createUploadForm(CORRUPT_JPEG)));

    assertApiError(await operator.request('POST', `/media/${item.id}/rotate`, {degrees: 90}), 409, 'media_not_ready');
    assertFields(await replaceFile(operator, item, JPEG), {status: 'ready', failureCode: null, sizeBytes: JPEG.length});
});

test('a video cannot be rotated, and can be replaced by a longer one or by an image', VIDEO_TEST_OPTIONS, async () => {
    const item = await uploadTestVideo(operator, {durationSec: 2});
    const {player} = await playOnNewScreen(operator, item, 2);

    assertApiError(await operator.request('POST', `/media/${item.id}/rotate`, {degrees: 90}), 400, 'validation_failed');

    await replaceFile(operator, item, await createTestVideo({durationSec: 3}));
    assert.equal((await player.takeConfig()).playlists[0].items[0].durationSec, 3);
    assertFields(await replaceFile(operator, item, JPEG), {type: 'image', durationSec: null});
});

test('rotations accumulate and render from the original, and a replacement resets them', async () => {
    const item = await uploadTestFile(operator, JPEG);
    const initialRendition = await operator.get(item.url);
    const rotateItem = (degrees, options) => operator.post(`/media/${item.id}/rotate`, {degrees}, options);
    const downloadRendition = async () => operator.get((await waitUntilProcessed(operator, item)).url);

    await Promise.all([rotateItem(90, RETRY_OPTIONS), rotateItem(90, RETRY_OPTIONS), rotateItem(180)]);
    await assertQuadrantColors(await downloadRendition(), rotateQuadrantColors(270));
    assertFields(await rotateItem(90, RETRY_OPTIONS), {width: 32, height: 64, updatePending: false, sizeBytes: JPEG.length});

    await rotateItem(90);
    assert.deepEqual(await downloadRendition(), initialRendition);

    await rotateItem(90);
    await replaceFile(operator, item, JPEG);
    assert.deepEqual(await downloadRendition(), initialRendition);
});
