import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestVideo, createUploadForm, uploadTestFile, VIDEO_TEST_OPTIONS, waitUntilProcessed} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {createPaddedJpeg} from './fixtures.js';

const JPEG = await createPaddedJpeg(2_000);
const NEWER_JPEG = await createPaddedJpeg(3_000);
const CORRUPT_JPEG = Buffer.concat([JPEG.subarray(0, 4)], 3_000);

const server = await startTestServer();
const operator = await server.createOperator();

afterEach(() => server.storage.waitUntilFilesMatchRows());
after(() => server.stop());

const putFile = ({id, revision}, bytes, options) =>
    operator.request('PUT', `/media/${id}/file?baseRevision=${revision}`, createUploadForm(bytes), options);
const replaceFile = async (item, bytes, options) => waitUntilProcessed(operator, (await putFile(item, bytes, options)).body);
const createPlaylist = ({id}, durations) =>
    operator.post('/playlists', {name: 'Lunch', items: durations.map((durationSec) => ({mediaId: id, durationSec}))});
const readItems = async ({id}) => (await operator.get(`/playlists/${id}`)).items;
const readDurations = async (...playlists) => (await Promise.all(playlists.map(readItems))).flat().map(({durationSec}) => durationSec);

test(
    'a video plays in full in place of a picture, whose untouched durations return with the next picture',
    VIDEO_TEST_OPTIONS,
    async () => {
        const picture = await uploadTestFile(operator, JPEG);
        const playlists = [await createPlaylist(picture, [45]), await createPlaylist(picture, [600, 1, 20])];
        const video = await replaceFile(picture, await createTestVideo({durationSec: 3}));
        const [longItem, shortItem, editedItem] = await readItems(playlists[1]);

        assert.deepEqual(await readDurations(...playlists), [3, 3, 3, 3]);
        await operator.patch(`/playlists/${playlists[0].id}`, {items: [{mediaId: video.id}, {mediaId: video.id}]});
        await operator.patch(`/playlists/${playlists[1].id}`, {items: [shortItem, longItem, {...editedItem, durationSec: 2}]});
        await replaceFile(video, JPEG);
        assert.deepEqual(await readDurations(...playlists), [45, 3, 1, 600, 2]);
    },
);

test('a trimmed duration returns after a shorter video', VIDEO_TEST_OPTIONS, async () => {
    const longVideo = await createTestVideo({durationSec: 3});
    const item = await uploadTestFile(operator, longVideo);
    const playlist = await createPlaylist(item, [2, 3]);
    const shortItem = await replaceFile(item, await createTestVideo({durationSec: 1}));

    assert.deepEqual(await readDurations(playlist), [1, 1]);
    await replaceFile(shortItem, longVideo);
    assert.deepEqual(await readDurations(playlist), [2, 3]);
});

test('a replacement with an outdated baseRevision is refused, unless it repeats the accepted one', async () => {
    const retryOptions = {headers: {'idempotency-key': 'replacement'}};
    const item = await uploadTestFile(operator, JPEG);
    const newerItem = await replaceFile(item, NEWER_JPEG, retryOptions);
    const response = await putFile(item, JPEG);

    assertApiError(response, 409, 'media_conflict');
    assert.deepEqual(response.body.error.details, {revision: newerItem.revision});
    assert.deepEqual((await putFile(item, NEWER_JPEG, retryOptions)).body, newerItem);
    assertFields(await replaceFile(newerItem, JPEG), {sizeBytes: JPEG.length});
});

test('only one of several concurrent replacements of a revision is accepted', async () => {
    const item = await uploadTestFile(operator, JPEG);
    const responses = await Promise.all([1, 2, 3].map(() => putFile(item, NEWER_JPEG)));

    assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409, 409]);
    assertFields(await waitUntilProcessed(operator, item), {sizeBytes: NEWER_JPEG.length});
});

test('a rename, a rotation and a failed replacement cause no conflict', async () => {
    const item = await uploadTestFile(operator, JPEG);

    await operator.patch(`/media/${item.id}`, {name: 'Prices'});
    await operator.post(`/media/${item.id}/rotate`, {degrees: 90});
    await replaceFile(item, CORRUPT_JPEG);

    assertFields(await replaceFile(item, NEWER_JPEG), {name: 'Prices', sizeBytes: NEWER_JPEG.length, failureCode: null});
});

test('the failureCode of a replacement can be cleared, and that of a failed item cannot', async () => {
    const readyItem = await replaceFile(await uploadTestFile(operator, JPEG), CORRUPT_JPEG);
    const failedItem = await waitUntilProcessed(operator, await operator.post('/media', createUploadForm(CORRUPT_JPEG)));

    assertFields(await operator.patch(`/media/${readyItem.id}`, {name: 'Prices'}), {failureCode: 'file_corrupt'});
    assertFields(await operator.patch(`/media/${readyItem.id}`, {failureCode: null}), {failureCode: null, url: readyItem.url});
    assertFields(await operator.patch(`/media/${failedItem.id}`, {failureCode: null}), {failureCode: 'file_corrupt'});
});
