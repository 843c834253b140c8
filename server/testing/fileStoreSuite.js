import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {buffer, text} from 'node:stream/consumers';
import {describe, test} from 'node:test';

const KEY = 'public/clip.mp4';
const OTHER_KEY = 'public/clip.jpg';
const CONTENT = '0123456789';

/**
 * Defines the tests that every FileStore must pass.
 *
 * @param {(context: import('node:test').TestContext) => Promise<import('../platform/storage/fileStore.js').FileStore>} openEmptyStore
 */
export function describeFileStore(name, openEmptyStore) {
    const testStore = (title, runTest) => test(title, async (context) => runTest(await openEmptyStore(context)));
    const writeText = (store, key, content) => store.writeStream(key, [Buffer.from(content)]);

    describe(name, () => {
        testStore('a large stream is read back whole, with its metadata', async (store) => {
            const chunks = Array.from({length: 20}, () => randomBytes(1_000_000));

            assert.deepEqual(await store.writeStream(KEY, chunks), {key: KEY, sizeBytes: 20_000_000});

            const {sizeBytes, modifiedAt} = await store.readMetadata(KEY);

            assert.ok((await buffer(store.readStream(KEY))).equals(Buffer.concat(chunks)));
            assert.equal(sizeBytes, 20_000_000);
            assert.ok(Math.abs(Date.now() - modifiedAt.getTime()) < 600_000);
            assert.deepEqual(await store.listKeys(), [KEY]);
        });

        testStore('a range includes both of its ends', async (store) => {
            await writeText(store, KEY, CONTENT);

            for (const range of [
                {start: 0, end: 0},
                {start: 2, end: 4},
                {start: 9, end: 9},
                {start: 0, end: 9},
            ]) {
                assert.equal(await text(store.readStream(KEY, range)), CONTENT.slice(range.start, range.end + 1));
            }
        });

        testStore('a missing file has no metadata and cannot be read', async (store) => {
            const stream = store.readStream(KEY);

            assert.equal(await store.readMetadata(KEY), null);
            await assert.rejects(text(stream));
            await assert.rejects(store.withLocalFile(KEY, async () => {}));
        });

        testStore('a write replaces a file only when it completes', async (store) => {
            const expectedError = new Error('connection reset');

            async function* generateChunks() {
                yield Buffer.from('new');
                assert.equal(await text(store.readStream(KEY)), CONTENT);
                throw expectedError;
            }

            await writeText(store, KEY, CONTENT);
            await assert.rejects(store.writeStream(KEY, generateChunks()), (error) => error === expectedError);
            assert.equal(await text(store.readStream(KEY)), CONTENT);
            assert.deepEqual(await store.listKeys(), [KEY]);

            await writeText(store, KEY, 'new');
            assert.equal(await text(store.readStream(KEY)), 'new');
        });

        testStore('local files have the extensions of their keys, for writing and for reading', async (store) => {
            const files = await store.writeLocalFiles([KEY, OTHER_KEY], (filePaths) =>
                Promise.all(filePaths.map((filePath) => fs.writeFile(filePath, path.extname(filePath)))),
            );
            const describeFile = async (filePath) => [path.extname(filePath), await fs.readFile(filePath, 'utf8')];

            assert.deepEqual(files, [
                {key: KEY, sizeBytes: 4},
                {key: OTHER_KEY, sizeBytes: 4},
            ]);
            assert.deepEqual(await store.withLocalFile(KEY, describeFile), ['.mp4', '.mp4']);
            assert.deepEqual(await store.withLocalFile(OTHER_KEY, describeFile), ['.jpg', '.jpg']);
            assert.equal(await text(store.readStream(KEY)), '.mp4');
        });

        testStore('no local file is stored when its writer fails', async (store) => {
            const writePromise = store.writeLocalFiles([KEY, OTHER_KEY], async ([filePath]) => {
                await fs.writeFile(filePath, CONTENT);
                throw new Error('encoder failed');
            });

            await assert.rejects(writePromise, /encoder failed/);
            assert.deepEqual(await store.listKeys(), []);
        });

        testStore('deleteFiles deletes only its keys, and ignores missing ones', async (store) => {
            await Promise.all([KEY, OTHER_KEY].map((key) => writeText(store, key, CONTENT)));
            await store.deleteFiles([]);
            await store.deleteFiles([...Array.from({length: 1_000}, (_, index) => `originals/${index}.jpg`), KEY]);

            assert.deepEqual(await store.listKeys(), [OTHER_KEY]);
        });
    });
}
