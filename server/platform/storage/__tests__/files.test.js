import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';

const server = await startTestServer();
const {files, database} = server.context;

after(() => server.stop());

const hasFile = async (key) => (await server.storage.listFileKeys()).includes(key);

function storeFile(area, beforeCommit) {
    return files.runWithFiles(async (reserveFile) => {
        const key = await reserveFile(area, 'mp4');

        await fs.writeFile(files.getFilePath(key), '0123456789');
        await files.syncFiles([key]);
        await database.runTransaction(async (transaction) => {
            await files.retainFiles(transaction, [key]);
            beforeCommit?.();
        });

        return key;
    });
}

test('a file whose transaction rolls back is deleted', async () => {
    await assert.rejects(
        storeFile('public', () => assert.fail('rollback')),
        /rollback/,
    );
    assert.deepEqual(await server.storage.listFileKeys(), []);
});

test('a public file is immutable and serves byte ranges until it is released', async () => {
    const key = await storeFile('public');
    const requestRange = (range) => server.anonymous.request('GET', files.getFileUrl(key), undefined, {headers: {range}});
    const response = await requestRange('bytes=2-4');

    assert.deepEqual([response.status, response.body.toString()], [206, '234']);
    assert.match(response.headers.get('cache-control'), /immutable/);
    assert.equal((await requestRange('bytes=50-')).status, 416);

    await database.runTransaction((transaction) => files.releaseFiles(transaction, [key, null]));
    assertApiError(await requestRange('bytes=2-4'), 404, 'not_found');
});

test('an original is not served', async () => {
    const key = await storeFile('originals');

    for (const name of [key.split('/')[1], encodeURIComponent(`../${key}`)]) {
        assertApiError(await server.anonymous.request('GET', `/files/${name}`), 404, 'not_found');
    }
});

test("cleanup deletes a dead process's reserved file and no other", async () => {
    const [orphanedKey, retainedKey] = await Promise.all([storeFile('originals'), storeFile('originals')]);

    await database.query("INSERT INTO unreferenced_files VALUES ($1, 'dead-process', now() + interval '1 day')", [orphanedKey]);
    await waitUntil(async () => !(await hasFile(orphanedKey)));

    assert.equal(await hasFile(retainedKey), true);
});
