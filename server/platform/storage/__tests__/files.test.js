import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';

const server = await startTestServer();
const {files, database} = server.context;

after(() => server.stop());

const hasFile = async (key) => (await server.storage.listFileKeys()).includes(key);

function storeFile(area, beforeCommit) {
    return files.runWithFiles(async (fileWriter) => {
        const {key} = await fileWriter.writeStream(area, 'mp4', [Buffer.from('0123456789')]);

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

test('a file has validators, which conditional and range requests are checked against', async () => {
    const url = files.getFileUrl(await storeFile('public'));
    const {headers: fileHeaders} = await fetch(url, {method: 'HEAD'});
    const [etag, lastModified] = ['etag', 'last-modified'].map((name) => fileHeaders.get(name));
    const earlierDate = new Date(0).toUTCString();

    assert.deepEqual(
        ['content-type', 'content-length', 'accept-ranges'].map((name) => fileHeaders.get(name)),
        ['video/mp4', '10', 'bytes'],
    );

    for (const [headers, expectedStatus, expectedRange = null] of [
        [{'if-none-match': etag}, 304],
        [{'if-none-match': '"other"'}, 200],
        [{'if-modified-since': lastModified}, 304],
        [{'if-modified-since': earlierDate}, 200],
        [{'if-match': etag}, 200],
        [{'if-match': '"other"'}, 412],
        [{'if-unmodified-since': earlierDate}, 412],
        [{range: 'bytes=-3'}, 206, 'bytes 7-9/10'],
        [{range: 'bytes=5-99', 'if-range': etag}, 206, 'bytes 5-9/10'],
        [{range: 'bytes=5-', 'if-range': lastModified}, 206, 'bytes 5-9/10'],
        [{range: 'bytes=5-', 'if-range': '"2999"'}, 200],
        [{range: 'bytes=0-1,5-6'}, 200],
    ]) {
        // Without a Cache-Control header, fetch adds `no-cache` to a conditional request.
        const response = await fetch(url, {headers: {...headers, 'cache-control': 'max-age=0'}});

        await response.arrayBuffer();
        assert.deepEqual(
            [response.status, response.headers.get('content-range')],
            [expectedStatus, expectedRange],
            JSON.stringify(headers),
        );
    }
});

test('a file cannot be retained once its deletion has begun, also when the store reports a failure', async (context) => {
    const {mediaStore} = server.context;
    const {deleteFiles} = mediaStore;

    context.mock.method(mediaStore, 'deleteFiles', (keys) => deleteFiles(keys).then(() => Promise.reject(new Error('response lost'))));

    await files.runWithFiles(async (fileWriter) => {
        const {key} = await fileWriter.writeStream('originals', 'mp4', [Buffer.from('content')]);

        await database.query("UPDATE unreferenced_files SET owner_id = 'presumed-dead' WHERE key = $1", [key]);
        await waitUntil(async () => !(await hasFile(key)));
        await assert.rejects(
            database.runTransaction((transaction) => files.retainFiles(transaction, [key])),
            {code: 'service_unavailable'},
        );
    });
});

test('a read that fails in the store gets an error response that no cache keeps', async (context) => {
    const url = files.getFileUrl(await storeFile('public'));
    const {mediaStore} = server.context;
    const {readStream} = mediaStore;

    context.mock.method(mediaStore, 'readStream', () => readStream('public/missing.mp4'));

    const response = await server.anonymous.request('GET', url, undefined, {headers: {range: 'bytes=0-1'}});

    assertApiError(response, 503, 'storage_unavailable');
    assert.doesNotMatch(String(response.headers.get('cache-control')), /max-age/);
    assert.equal(response.headers.get('content-range'), null);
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
