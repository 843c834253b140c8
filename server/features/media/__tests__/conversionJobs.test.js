import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, afterEach, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {
    createTestImage,
    createTestVideo,
    createUploadForm,
    uploadTestImage,
    uploadTestVideo,
    VIDEO_TEST_OPTIONS,
    waitUntilProcessed,
} from '../../../testing/testMedia.js';
import {createTestStorage} from '../../../testing/testStorage.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {assertConversionFails, readStorageUsed} from './assertions.js';
import {createBlockingFfmpeg} from './blockingFfmpeg.js';

const storage = await createTestStorage();
const wrapperDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-ffmpeg-'));
const ffmpeg = await createBlockingFfmpeg(wrapperDirectory);
let server = await startServerProcess(storage, ffmpeg.environment);
const client = await server.createOperator();

afterEach(async () => {
    const items = await client.listAll('/media');

    assert.equal(
        await readStorageUsed(client),
        items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0),
    );
    await storage.waitUntilFilesMatchRows();
});
after(async () => {
    await server.stop();
    await storage.destroy();
    await fs.rm(wrapperDirectory, {recursive: true});
});

async function startNextServer(environment = ffmpeg.environment) {
    server = await startServerProcess(storage, environment);
    client.baseUrl = server.url;
}

/** Resolves once the item's transcode is running. It runs until it is killed. */
async function startBlockedTranscode() {
    const form = createUploadForm(await createTestVideo({outputOptions: {pix_fmt: 'yuv444p'}}));
    const transcode = await ffmpeg.blockNextTranscode();
    const item = await client.post('/media', form);

    await waitUntil(() => transcode.pid);

    return {item, transcode, waitForExit: () => waitUntil(() => transcode.hasExited)};
}

function markAttemptsAsLast() {
    return storage.database.query('UPDATE graphile_worker._private_jobs SET attempts = max_attempts WHERE locked_at IS NOT NULL');
}

test('a transcode delays neither a photo nor a remux, and ends when its item is deleted', VIDEO_TEST_OPTIONS, async () => {
    const {item, waitForExit} = await startBlockedTranscode();

    await Promise.all([uploadTestImage(client), uploadTestVideo(client)]);
    assert.equal((await client.get(`/media/${item.id}`)).status, 'processing');

    await client.delete(`/media/${item.id}`);
    await waitForExit();
});

test('a long transcode reports its progress, until a replacement supersedes it', VIDEO_TEST_OPTIONS, async () => {
    const {item, waitForExit} = await startBlockedTranscode();

    assert.equal(item.conversionProgress, undefined);
    assert.equal(await waitUntil(async () => (await client.get(`/media/${item.id}`)).conversionProgress), 0.25);

    const replaced = await client.put(`/media/${item.id}/file`, createUploadForm(await createTestImage()));

    assert.equal(replaced.conversionProgress, undefined);
    assertFields(await waitUntilProcessed(client, item), {status: 'ready', conversionProgress: undefined});
    await waitForExit();
});

test('a replacement ends the transcode that it supersedes', VIDEO_TEST_OPTIONS, async () => {
    const {item, waitForExit} = await startBlockedTranscode();

    await client.put(`/media/${item.id}/file`, createUploadForm(await createTestImage()));
    await waitForExit();

    assertFields(await waitUntilProcessed(client, item), {status: 'ready', type: 'image'});
});

for (const [signalName, isLastAttempt, expectedFields] of [
    ['SIGTERM', true, {status: 'ready'}],
    ['SIGKILL', false, {status: 'ready'}],
    ['SIGKILL', true, {status: 'failed', failureCode: 'processing_failed', sizeBytes: 0}],
]) {
    const name = `${signalName} during the ${isLastAttempt ? 'last' : 'first'} attempt ends ffmpeg, and the item becomes ${expectedFields.status}`;

    test(name, VIDEO_TEST_OPTIONS, async () => {
        const {item, waitForExit} = await startBlockedTranscode();

        if (isLastAttempt) {
            await markAttemptsAsLast();
        }

        await server.stop(signalName);
        await waitForExit();
        await startNextServer();

        assertFields(await waitUntilProcessed(client, item), expectedFields);
    });
}

test('SIGKILL before the conversion of an acknowledged JPEG commits leaves it to the next process', async () => {
    const form = createUploadForm(await createTestImage({format: 'jpeg'}));
    const item = await storage.database.runTransaction(async (transaction) => {
        // The transaction that completes a conversion reads this table, and that of an upload does not.
        await transaction.query('LOCK TABLE playlist_items');

        const acknowledgedItem = await client.post('/media', form);

        await waitUntil(() =>
            storage.database.queryRow("SELECT FROM pg_locks WHERE relation = 'playlist_items'::regclass AND NOT granted"),
        );
        await server.stop('SIGKILL');

        return acknowledgedItem;
    });

    assertFields(await storage.database.queryRow('SELECT status FROM media WHERE id = $1', [item.id]), {status: 'processing'});
    await startNextServer();
    assertFields(await waitUntilProcessed(client, item), {status: 'ready'});
});

test('a transcode that dies during a database outage runs again afterwards', VIDEO_TEST_OPTIONS, async () => {
    const {item, transcode} = await startBlockedTranscode();

    await storage.runDuringOutage(async () => {
        process.kill(transcode.pid);
        await waitUntil(() => server.getOutput().includes('Failed task'));
    });

    await waitUntil(async () => (await client.request('GET', `/media/${item.id}`)).body.status === 'ready');
});

test('a media directory that cannot be written refuses uploads and nothing else', async () => {
    await server.stop();
    await startNextServer({MEDIA_DIRECTORY: path.join(wrapperDirectory, 'media')});
    await fs.writeFile(path.join(wrapperDirectory, 'media'), '');

    assertApiError(await client.request('POST', '/media', createUploadForm(await createTestImage())), 503, 'storage_unavailable');
    assert.equal((await client.post('/folders', {name: 'Menus'})).name, 'Menus');
});

test('without ffmpeg a video fails as video_unavailable, and images still work', async () => {
    await server.stop();
    await startNextServer({PATH: path.join(wrapperDirectory, 'missing')});

    await assertConversionFails(client, Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom'), 'video_unavailable');
    await uploadTestImage(client, {format: 'avif'});
});
