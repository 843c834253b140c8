import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {describeFileStore} from '../../../testing/fileStoreSuite.js';
import {BUCKET_TEST_OPTIONS, startTestObjectStore} from '../../../testing/testObjectStore.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {deleteStaleTemporaryDirectories, runWithTemporaryDirectory} from '../temporaryDirectories.js';

const KEY = 'originals/clip.mp4';
const LARGE_CONTENT = randomBytes(12_000_000);
const UNAVAILABLE_ERROR = {code: 'storage_unavailable', statusCode: 503};

describe('SeaweedFS', BUCKET_TEST_OPTIONS, () => {
    let objectStore;

    before(async () => (objectStore = await startTestObjectStore()));
    after(() => objectStore.stop());

    describeFileStore('the bucket store', async () => (await objectStore.createBucket()).store);

    test('the parts of an interrupted write are deleted with its key, or by the next write of it', async () => {
        const {store, listMultipartKeys} = await objectStore.createBucket();
        const otherKey = 'originals/other.mp4';

        async function* generateChunks(key) {
            yield LARGE_CONTENT;
            await waitUntil(async () => (await listMultipartKeys()).includes(key));
            throw new Error('connection reset');
        }

        await Promise.all([KEY, otherKey].map((key) => assert.rejects(store.writeStream(key, generateChunks(key)), /connection reset/)));
        await store.deleteFiles([KEY]);
        assert.deepEqual(await listMultipartKeys(), [otherKey]);

        await store.writeStream(otherKey, [LARGE_CONTENT]);
        assert.deepEqual([await listMultipartKeys(), await store.listKeys()], [[], [otherKey]]);
    });

    for (const outageMode of ['reset', 'stall']) {
        test(`every operation rejects with storage_unavailable during a ${outageMode}`, async () => {
            const store = (await objectStore.createBucket()).openStore({timeoutMs: 200});
            const listOperations = () => [
                store.writeStream(KEY, [Buffer.from('small')]),
                store.writeStream(KEY, [LARGE_CONTENT]),
                store.writeLocalFiles([KEY], ([filePath]) => fs.writeFile(filePath, 'small')),
                buffer(store.readStream(KEY)),
                store.withLocalFile(KEY, async () => {}),
                store.readMetadata(KEY),
                store.deleteFiles([KEY]),
                store.listKeys(),
            ];

            await objectStore.runDuringOutage(outageMode, () =>
                Promise.all(listOperations().map((operation) => assert.rejects(operation, UNAVAILABLE_ERROR))),
            );
        });
    }

    test('a download outlasts a pause of its consumer, and fails when the store stalls in its body', async () => {
        const {store, openStore} = await objectStore.createBucket();
        const timeoutMs = 1_500;

        await store.writeStream(KEY, [LARGE_CONTENT]);

        const pausedChunks = openStore({timeoutMs}).readStream(KEY)[Symbol.asyncIterator]();
        const {value: firstChunk} = await pausedChunks.next();

        await delay(timeoutMs + 200);
        assert.ok(Buffer.concat([firstChunk, await buffer(pausedChunks)]).equals(LARGE_CONTENT));

        const stalledChunks = openStore({timeoutMs}).readStream(KEY)[Symbol.asyncIterator]();

        await stalledChunks.next();
        await objectStore.runDuringOutage('stall', () => assert.rejects(buffer(stalledChunks), UNAVAILABLE_ERROR));
    });

    test('wrong settings make the store unavailable with their cause, and a missing file does not', async () => {
        const {environment, store, openStore} = await objectStore.createBucket();
        const refusedStore = openStore({credentials: {accessKeyId: 'unknown', secretAccessKey: 'unknown'}});

        await assert.rejects(refusedStore.writeStream(KEY, [Buffer.from('small')]), {...UNAVAILABLE_ERROR, message: /InvalidAccessKeyId/});

        for (const [options, message] of [
            [{credentials: {accessKeyId: 'unknown', secretAccessKey: 'unknown'}}, /InvalidAccessKeyId/],
            [{credentials: {accessKeyId: environment.AWS_ACCESS_KEY_ID, secretAccessKey: 'unknown'}}, /SignatureDoesNotMatch/],
            [{bucket: 'unknown'}, /NoSuchBucket/],
        ]) {
            await assert.rejects(openStore(options).readMetadata(KEY), {...UNAVAILABLE_ERROR, message});
        }

        await assert.rejects(buffer(store.readStream(KEY)), (error) => !error.code && error.message.includes('is missing from S3_BUCKET'));
    });
});

test('only temporary directories that are older than a day are stale', () =>
    runWithTemporaryDirectory((recentDirectory) =>
        runWithTemporaryDirectory(async (staleDirectory) => {
            await fs.writeFile(path.join(staleDirectory, 'clip.mp4'), '');
            await fs.utimes(staleDirectory, 0, 0);
            await deleteStaleTemporaryDirectories();

            await assert.rejects(fs.access(staleDirectory), {code: 'ENOENT'});
            await fs.access(recentDirectory);
        }),
    ));
