import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {FILE_RETENTION_DAYS, MS_PER_DAY} from '@vitrina/contract';
import {listReferencedKeys} from '../../../admin/referencedKeys.js';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {
    createTestImage,
    createUploadForm,
    uploadTestFile,
    uploadTestImage,
    uploadTestVideo,
    VIDEO_TEST_OPTIONS,
    waitUntilProcessed,
} from '../../../testing/testMedia.js';
import {insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {deleteExpiredMedia} from '../../media/retainedMedia.js';
import {readEntry, readScreenField, revertEntry, sendLoggedWrite, updateScreens} from './support.js';

const server = await startTestServer();
const {database, storage} = server;

after(() => server.stop());

const deleteItem = (client, {id}) => sendLoggedWrite(client, ['delete', `/media/${id}?force=true`]);
const readUsedBytes = async (client) => (await client.get('/me')).storageUsedBytes;

async function replaceItem(client, {id}) {
    const entryId = await sendLoggedWrite(client, ['put', `/media/${id}/file`, createUploadForm(await createTestImage({width: 320}))]);

    await waitUntilProcessed(client, {id});

    return entryId;
}

async function listRetainedKeys({accountId}) {
    const rows = await database.queryRows('SELECT original_key AS key FROM retained_media WHERE account_id = $1', [accountId]);

    return rows.map(({key}) => key);
}

test('a deleted file is backed up, not served and outside the quota, and returns to its playlist, override and sign', async () => {
    const ana = await server.createOperator();
    const [image, other] = [await uploadTestImage(ana, {name: 'Soup'}), await uploadTestImage(ana)];
    const screenIds = await insertScreens(database, {...ana, count: 1});
    const items = [{mediaId: image.id, durationSec: 4}, {mediaId: other.id}, {mediaId: image.id}];
    const playlist = await ana.post('/playlists', {name: 'Lunch', items});
    const sign = await ana.post('/media', {type: 'sign', sign: {template: 'caption', headline: 'Soup', photoMediaId: image.id}});

    await updateScreens(ana, screenIds, {contentOverride: {mediaId: image.id}});
    await ana.post(`/media/${image.id}/rotate`, {degrees: 90});
    await waitUntilProcessed(ana, image);

    const {url} = await ana.patch(`/media/${image.id}`, {focalPoint: {x: 0.2, y: 0.4}});
    const usedBytes = await readUsedBytes(ana);
    const id = await deleteItem(ana, image);
    const [key] = await listRetainedKeys(ana);

    assert.equal(await readUsedBytes(ana), usedBytes - image.sizeBytes);
    assert.ok((await listReferencedKeys(database)).includes(key));
    assert.equal((await ana.request('GET', `/files/${key.split('/')[1]}`)).status, 404);
    await waitUntil(async () => (await ana.request('GET', url)).status === 404);

    assert.deepEqual(await revertEntry(ana, id), [4, 0]);
    assertFields(await waitUntilProcessed(ana, image), {name: 'Soup', status: 'ready', width: 48, focalPoint: {x: 0.2, y: 0.4}});
    assert.deepEqual((await ana.get(`/playlists/${playlist.id}`)).items, playlist.items);
    assert.deepEqual(await readScreenField(ana, screenIds, 'contentOverride'), [{mediaId: image.id, expiresAt: null}]);
    assert.equal((await waitUntilProcessed(ana, sign)).sign.photoMediaId, image.id);
    assert.equal(await readUsedBytes(ana), usedBytes);

    assert.deepEqual(await revertEntry(ana, await deleteItem(ana, sign)), [1, 0]);
    assertFields(await waitUntilProcessed(ana, sign), {status: 'ready', sign: sign.sign});
});

test('replacements and a rotation are reverted newest first', async () => {
    const ana = await server.createOperator();
    const image = await uploadTestImage(ana, {width: 64});
    const path = `/media/${image.id}`;
    const ids = [];

    await ana.patch(path, {focalPoint: {x: 0.2, y: 0.4}});

    for (const write of [
        ['put', `${path}/file`, createUploadForm(await createTestImage({width: 80}))],
        ['put', `${path}/file`, createUploadForm(await createTestImage({width: 96}))],
        ['post', `${path}/rotate`, {degrees: 90}],
    ]) {
        ids.push(await sendLoggedWrite(ana, write));
        await waitUntilProcessed(ana, image);
    }

    assert.deepEqual(await revertEntry(ana, ids[0]), [0, 1]);

    for (const expectedWidth of [96, 80, 64]) {
        assert.deepEqual(await revertEntry(ana, ids.pop()), [1, 0]);
        assert.equal((await waitUntilProcessed(ana, image)).width, expectedWidth);
    }

    assert.deepEqual((await ana.get(path)).focalPoint, {x: 0.2, y: 0.4});
    assert.equal(await readUsedBytes(ana), image.sizeBytes);
});

test('a deleted file returns with its crop, which can then be reverted too', async () => {
    const ana = await server.createOperator();
    const image = await uploadTestImage(ana, {width: 640, height: 480});
    const editId = await sendLoggedWrite(ana, ['patch', `/media/${image.id}/edits`, {crop: {x: 0, y: 0, width: 0.5, height: 1}}]);
    const {edits} = await waitUntilProcessed(ana, image);

    await revertEntry(ana, await deleteItem(ana, image));
    assertFields(await waitUntilProcessed(ana, image), {width: 320, edits});
    assert.deepEqual(await revertEntry(ana, editId), [1, 0]);
    assert.equal((await waitUntilProcessed(ana, image)).width, 640);
});

test('a restored file is never playable without its edits', VIDEO_TEST_OPTIONS, async () => {
    const ana = await server.createOperator();
    const crop = {x: 0, y: 0, width: 0.5, height: 1};
    const readVersion = async ({id}) => (await database.queryRow('SELECT version FROM media WHERE id = $1', [id])).version;

    for (const [item, changes, removeFile] of [
        [await uploadTestImage(ana, {width: 640, height: 480}), {crop}, replaceItem],
        [await uploadTestVideo(ana, {durationSec: 3}), {trim: {startSec: 1, endSec: 3}, isMuted: true}, deleteItem],
    ]) {
        await ana.patch(`/media/${item.id}/edits`, changes);

        const {edits, unedited, width, durationSec} = await waitUntilProcessed(ana, item);
        const editedVersion = await readVersion(item);

        await revertEntry(ana, await removeFile(ana, item));

        const restored = await waitUntilProcessed(ana, item);

        assertFields(restored, {edits, width, durationSec, unedited: {...unedited, url: restored.unedited.url}});
        assert.notEqual(restored.unedited.url, restored.url);
        assert.equal((await ana.request('GET', restored.unedited.url)).status, 200);
        // Players receive every version, so the restoration must store only one.
        assert.equal(await readVersion(item), editedVersion + (removeFile === replaceItem ? 2 : 1));
    }
});

test("keeps the newest files up to the quota's size, and restores none of an entry unless all fit", async () => {
    const bytes = await createTestImage();
    const ana = await server.createOperator({quotaBytes: bytes.length * 2});
    const oldestId = await deleteItem(ana, await uploadTestFile(ana, bytes));
    const mediaIds = [(await uploadTestFile(ana, bytes)).id, (await uploadTestFile(ana, bytes)).id];
    const id = await sendLoggedWrite(ana, ['post', '/media/delete', {mediaIds}]);

    assert.equal((await readEntry(ana, oldestId)).isRevertible, false);
    assert.deepEqual(await revertEntry(ana, oldestId), [0, 1]);

    await uploadTestFile(ana, bytes);
    assertApiError(await ana.request('POST', `/activity/${id}/revert`), 409, 'quota_exceeded');
    assert.equal((await ana.listAll('/media')).length, 1);
    assert.equal((await listRetainedKeys(ana)).length, 2);
    assert.equal((await readEntry(ana, id)).isRevertible, true);
});

test('skips a deleted or replaced file while the store lacks it', async () => {
    const ana = await server.createOperator();
    const {mediaStore} = server.context;
    const bytes = await createTestImage();
    const [deletedItem, replacedItem] = [await uploadTestFile(ana, bytes), await uploadTestFile(ana, bytes)];
    const ids = [await deleteItem(ana, deletedItem), await replaceItem(ana, replacedItem)];
    const keys = await listRetainedKeys(ana);
    const revertEntries = () => Promise.all(ids.map((id) => revertEntry(ana, id)));

    await mediaStore.deleteFiles(keys);
    assert.deepEqual(await revertEntries(), Array(2).fill([0, 1]));

    await Promise.all(keys.map((key) => mediaStore.writeStream(key, [bytes])));
    assert.deepEqual(await revertEntries(), Array(2).fill([1, 0]));
    await Promise.all([deletedItem, replacedItem].map((item) => waitUntilProcessed(ana, item)));
});

test("a replacement and a revert do not hold the account's lock while they wait for the store", async (context) => {
    const ana = await server.createOperator();
    const {mediaStore} = server.context;
    const {readMetadata, readStream} = mediaStore;
    const image = await uploadTestImage(ana);
    const statuses = [];
    const writeToAccount = async () => statuses.push((await ana.request('POST', '/folders', {name: 'Menus'})).status);

    context.mock.method(mediaStore, 'readMetadata', (key) => writeToAccount().then(() => readMetadata(key)));
    context.mock.method(mediaStore, 'readStream', async function* (key) {
        await writeToAccount();
        yield* readStream(key);
    });

    await replaceItem(ana, image);
    assert.deepEqual(statuses.splice(0), [201]);
    assert.deepEqual(await revertEntry(ana, await deleteItem(ana, image)), [1, 0]);
    assert.deepEqual(statuses, [201]);
    await waitUntilProcessed(ana, image);
});

test('a retained file is deleted with its account, or after 7 days', async () => {
    const [ana, dan] = [await server.createOperator(), await server.createOperator()];
    const expireAfter = (days) => deleteExpiredMedia({database, clock: {now: () => new Date(Date.now() + days * MS_PER_DAY)}});
    const id = await deleteItem(ana, await uploadTestImage(ana));

    await deleteItem(dan, await uploadTestImage(dan));

    const keys = [...(await listRetainedKeys(ana)), ...(await listRetainedKeys(dan))];

    await database.query('DELETE FROM accounts WHERE id = $1', [dan.accountId]);
    await expireAfter(FILE_RETENTION_DAYS - 0.01);
    assert.equal((await readEntry(ana, id)).isRevertible, true);
    await expireAfter(FILE_RETENTION_DAYS);
    assert.equal((await readEntry(ana, id)).isRevertible, false);
    await waitUntil(async () => (await storage.listFileKeys()).every((key) => !keys.includes(key)));
});
