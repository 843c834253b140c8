import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import fc from 'fast-check';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {startRawUpload} from '../../../testing/rawUpload.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {createUploadForm, uploadTestFile, waitUntilProcessed} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {readStorageUsed} from './assertions.js';
import {createPaddedJpeg} from './fixtures.js';

const JPEG = await createPaddedJpeg(2_000);

const server = await startTestServer();
const operator = await server.createOperator();

afterEach(() => server.storage.waitUntilFilesMatchRows());
after(() => server.stop());

const postFile = (client, bytes, {headers, ...formOptions} = {}) =>
    client.request('POST', '/media', createUploadForm(bytes, formOptions), {headers});

/** Sends JPEG without ending the request, and resolves once the server has created its file. */
async function startPartialUpload(client, options) {
    const initialKeys = await server.storage.listFileKeys();
    const upload = await startRawUpload(client, options);

    await upload.sendBytes(JPEG);
    await waitUntil(async () => (await server.storage.listFileKeys()).some((key) => !initialKeys.includes(key)));

    return upload;
}

async function assertEarlyRefusal(upload, expectedStatus, expectedCode) {
    const response = await upload.readResponse().finally(upload.abort);

    assertApiError(response, expectedStatus, expectedCode);
}

test('an upload is processing, then ready, and counts its bytes', async () => {
    const client = await server.createOperator();
    const events = await openEventSocket(client);
    const {status, body: item} = await postFile(client, JPEG, {fileName: 'menu.mp4'});
    const {records} = await events.takeMessage((message) => message.records?.[0].status === 'ready');

    assert.equal(status, 201);
    assertFields(item, {name: 'menu.mp4', type: 'image', status: 'processing', updatePending: false, sizeBytes: 2_000, url: null});
    assert.deepEqual(records, [await client.get(`/media/${item.id}`)]);
    assert.ok(records[0].revision > item.revision);
    assert.equal(await readStorageUsed(client), 2_000);
});

test('a name comes back as typed', async () => {
    for (const name of ['ședință ő.png', '50% off #1?.JPG', '../a.png', '../a.png', '24" menu; v2.png', 'C:\\photos\\🍰.png']) {
        assert.equal((await uploadTestFile(operator, JPEG, {fileName: name})).name, name);
        assert.equal((await postFile(operator, JPEG, {name: ` ${name} `})).body.name, name);
    }
});

test('a long name is shortened, a decomposed one is composed, and a blank one falls back', async () => {
    for (const [options, expectedName] of [
        [{fileName: '🍰'.repeat(200)}, '🍰'.repeat(120)],
        [{name: 'é'.repeat(10_000)}, 'é'.repeat(120)],
        [{fileName: 'o\u030b.png'}, 'ő.png'],
        [{name: ' ', folderId: '', fileName: 'a.png'}, 'a.png'],
        [{fileName: ' '}, 'upload.jpg'],
    ]) {
        assert.equal((await postFile(operator, JPEG, options)).body.name, expectedName);
    }
});

test('fields that follow the file also apply', async () => {
    const folder = await operator.post('/folders', {name: 'Menus'});
    const form = createUploadForm(JPEG);

    form.append('name', 'Lunch');
    form.append('folderId', folder.id);

    assertFields(await operator.post('/media', form), {name: 'Lunch', folderId: folder.id});
});

test("a deleted folder puts the file at the top level, and another account's folder is not found", async () => {
    const folder = await operator.post('/folders', {name: 'Offers'});

    assertApiError(await postFile(await server.createOperator(), JPEG, {folderId: folder.id}), 404, 'not_found');

    const upload = await startPartialUpload(operator);

    await upload.sendBytes(`\r\n--boundary\r\nContent-Disposition: form-data; name="folderId"\r\n\r\n${folder.id}`);
    await operator.delete(`/folders/${folder.id}`);
    await upload.end();

    assert.equal((await upload.readResponse()).body.folderId, null);
    assert.equal((await postFile(operator, JPEG, {folderId: folder.id})).body.folderId, null);
});

test('content of another type is refused whatever its name', async () => {
    const client = await server.createOperator();

    for (const content of [
        '',
        'Soup of the day',
        '<!DOCTYPE html><html><svg xmlns="http://www.w3.org/2000/svg"/></html>',
        '#EXTM3U\nvideo.ts',
        'PK\x03\x04',
    ]) {
        assertApiError(await postFile(client, Buffer.from(content), {fileName: 'photo.jpg'}), 415, 'unsupported_media_type');
    }

    assert.deepEqual([await client.listAll('/media'), await readStorageUsed(client)], [[], 0]);
});

test('no content after a known signature causes a server error', async () => {
    const signatures = fc.constantFrom('504b0304', '1f8b08', '494433', '49492a00', '1a45dfa3', '89504e470d0a1a0a', '3026b2758e66cf11a6d9');

    await fc.assert(
        fc.asyncProperty(signatures, fc.uint8Array({maxLength: 700, size: 'max'}), async (signature, content) => {
            assert.ok([201, 415].includes((await postFile(operator, Buffer.concat([Buffer.from(signature, 'hex'), content]))).status));
        }),
        {seed: 1, numRuns: 60},
    );
});

test('an invalid form names its field', async () => {
    const twoFileForm = createUploadForm(JPEG);
    const multipartHeaders = {'content-type': 'multipart/form-data; boundary=x'};

    twoFileForm.append('file', new Blob([JPEG]));

    for (const [body, expectedField, headers] of [
        [createUploadForm(JPEG, {folderId: 'menus'}), 'folderId'],
        [createUploadForm(JPEG, {name: 'a\0b'}), 'name'],
        [twoFileForm, 'body'],
        ['--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\na\r\n--x--', 'file', multipartHeaders],
        [new Blob(['--x\r\nContent-Disposition: form-data; name="file"\r\n\r\n', JPEG]), 'body', multipartHeaders],
        ['text', 'body', {'content-type': 'multipart/form-data'}],
    ]) {
        const response = await operator.request('POST', '/media', body, {headers});

        assertApiError(response, 400, 'validation_failed');
        assert.equal(response.body.error.details.issues[0].field, expectedField);
    }
});

test('Content-Length or the first bytes are enough for a refusal', async () => {
    const client = await server.createOperator({quotaBytes: 10_000_000});
    const textUpload = await startRawUpload(client);

    await textUpload.sendBytes('text '.repeat(1_000));

    await assertEarlyRefusal(textUpload, 415, 'unsupported_media_type');
    await assertEarlyRefusal(await startRawUpload(client, {fileBytes: 501_000_000}), 413, 'file_too_large');
    await assertEarlyRefusal(await startRawUpload(client, {fileBytes: 50_000_000}), 409, 'quota_exceeded');
});

test('a chunked upload is refused as it passes the quota, and can still send its remaining bytes', async () => {
    const upload = await startPartialUpload(await server.createOperator({quotaBytes: 1_000_000}));

    await upload.sendZeros(1_100_000);
    assertFields((await upload.readResponse()).body.error, {code: 'quota_exceeded', details: {freeBytes: 1_000_000}});

    await upload.sendZeros(50_000_000);
    await upload.end();
});

test('exactly 500,000,000 bytes are accepted, and one more is refused', async () => {
    const client = await server.createOperator();

    for (const [sizeBytes, expectedStatus] of [
        [LIMITS.fileBytes + 1, 413],
        [LIMITS.fileBytes, 201],
    ]) {
        const upload = await startPartialUpload(client, {fileBytes: sizeBytes});

        await upload.sendZeros(sizeBytes - JPEG.length);
        await upload.end();
        assert.equal((await upload.readResponse()).status, expectedStatus);
    }

    assert.equal(await readStorageUsed(client), 500_000_000);
});

test('of three parallel 4 MB photos with 10 MB left, two are stored', async () => {
    const client = await server.createOperator({quotaBytes: 10_000_000});
    const photo = await createPaddedJpeg(4_000_000);
    const responses = await Promise.all([1, 2, 3].map(() => postFile(client, photo)));

    assert.deepEqual(responses.map(({status}) => status).sort(), [201, 201, 409]);
    assert.equal(await readStorageUsed(client), 8_000_000);
});

test('an aborted upload leaves nothing, and its retry makes one item', async () => {
    const client = await server.createOperator();

    (await startPartialUpload(client, {idempotencyKey: 'photo'})).abort();
    await server.storage.waitUntilFilesMatchRows();
    assert.deepEqual([await client.listAll('/media'), await readStorageUsed(client)], [[], 0]);

    const {body: item} = await postFile(client, JPEG, {headers: {'idempotency-key': 'photo'}});

    assert.equal((await waitUntilProcessed(client, item)).status, 'ready');
    assert.equal(await readStorageUsed(client), JPEG.length);
});

test('requests with one Idempotency-Key make one item, also when it fills the quota', async () => {
    const client = await server.createOperator({quotaBytes: JPEG.length});
    const postWithKey = () => postFile(client, JPEG, {headers: {'idempotency-key': 'photo'}});
    const slowUpload = await startPartialUpload(client, {idempotencyKey: 'photo'});
    const responses = await Promise.all([1, 2, 3].map(postWithKey));

    await slowUpload.end();
    responses.push(await slowUpload.readResponse(), await postWithKey());

    const items = await client.listAll('/media');

    assert.equal(items.length, 1);
    responses.forEach(({status, body}) => assert.deepEqual([status, body.id], [201, items[0].id]));
    assert.equal(await readStorageUsed(client), JPEG.length);
    assertApiError(await postFile(client, JPEG), 409, 'quota_exceeded');
});

test('an account holds 20,000 items and no more', async () => {
    const client = await server.createOperator();

    await server.database.query(
        "INSERT INTO media (account_id, name, type, status, uploaded_at) SELECT $1, 'Menu', 'image', 'failed', now() FROM generate_series(2, $2)",
        [client.accountId, LIMITS.mediaPerAccount],
    );

    const slowUpload = await startPartialUpload(client);

    assert.equal((await postFile(client, JPEG)).status, 201);
    await slowUpload.end();
    assert.deepEqual((await slowUpload.readResponse()).body.error.details, {limitName: 'mediaPerAccount', limit: 20_000});
    await assertEarlyRefusal(await startRawUpload(client), 409, 'limit_exceeded');
});
