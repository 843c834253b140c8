import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {test} from 'node:test';
import {assertApiError} from '../testing/apiClient.js';
import {assertFields} from '../testing/assertFields.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {createTestImage, createUploadForm, uploadTestFile} from '../testing/testMedia.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {createTestStorage} from '../testing/testStorage.js';
import {waitUntil} from '../testing/waitUntil.js';

test('while the media directory cannot be written, each file is refused with the cause and the rest keeps working', async (context) => {
    const storage = await createTestStorage();
    const {mediaDirectory} = storage;
    const server = await startServerProcess(storage);

    context.after(() => server.stop().then(storage.destroy));

    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const jpeg = await createTestImage({format: 'jpeg'});
    const [keptItem, deletedItem] = await Promise.all([uploadTestFile(operator, jpeg), uploadTestFile(operator, jpeg)]);

    // A file in place of the directory also stops root, which ignores permissions.
    await fs.rename(mediaDirectory, `${mediaDirectory}.moved`);
    await fs.writeFile(mediaDirectory, '');

    for (const response of [
        await operator.request('POST', '/media', createUploadForm(Buffer.concat([jpeg, Buffer.alloc(5_000_000)]))),
        await operator.request('PUT', `/media/${keptItem.id}/file`, createUploadForm(jpeg)),
        await player.client.request('POST', '/player/screenshot', jpeg, {headers: {'content-type': 'image/jpeg'}}),
    ]) {
        assertApiError(response, 503, 'storage_unavailable');
        assert.match(response.body.error.message, /^MEDIA_DIRECTORY .*ENOTDIR/);
    }

    await operator.delete(`/media/${deletedItem.id}`);
    await operator.post('/playlists', {name: 'Lunch', items: [{mediaId: keptItem.id}], screenIds: [player.screen.id]});
    assert.equal((await player.takeConfig()).playlists[0].items[0].url, keptItem.url);
    assert.deepEqual(await operator.listAll('/media'), [keptItem]);
    assertFields(await operator.get('/me'), {storageUsedBytes: jpeg.length});

    await fs.rm(mediaDirectory);
    await fs.rename(`${mediaDirectory}.moved`, mediaDirectory);

    await uploadTestFile(operator, jpeg);
    await waitUntil(async () => (await operator.request('GET', deletedItem.url)).status === 404);
    await storage.waitUntilFilesMatchRows();
});
