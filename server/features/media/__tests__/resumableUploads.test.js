import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, test} from 'node:test';
import {LIMITS, MS_PER_DAY, TUS_HEADERS} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {createTestImage, createUploadForm, uploadTestImage, waitUntilProcessed} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {assertStoredOnce, createTusClient, NOISE_PNG, readUsedBytes, uploadWithStockClient} from './tusFixtures.js';

const server = await startTestServer();
const SIZE_BYTES = NOISE_PNG.length;

after(() => server.stop());
afterEach(() => server.storage.waitUntilFilesMatchRows());

async function createAccount(options) {
    const operator = await server.createOperator(options);

    return {operator, tus: createTusClient(operator)};
}

test('OPTIONS names the version, the extensions and the size limit', async () => {
    const {status, headers} = await server.anonymous.request('OPTIONS', '/uploads');

    assert.deepEqual(
        [status, ...['tus-version', 'tus-extension', 'tus-max-size'].map((name) => headers.get(name))],
        [204, '1.0.0', 'creation,termination,expiration', String(LIMITS.fileBytes)],
    );
});

test('tus-js-client creates one item with its name and folder, and raises one storage alert', async () => {
    const {operator, tus} = await createAccount({quotaBytes: SIZE_BYTES});
    const metadata = {name: 'ședință, ő 🥐.png', folderId: (await operator.post('/folders', {name: 'Menus'})).id};
    const {url, mediaId} = await uploadWithStockClient(operator, NOISE_PNG, {metadata, chunkSize: 400_000});
    const {name, folderId, status} = await waitUntilProcessed(operator, {id: mediaId});

    assert.deepEqual({name, folderId, status}, {...metadata, status: 'ready'});
    assert.deepEqual(await tus.readState(url), {status: 200, offset: SIZE_BYTES, mediaId});
    assert.equal((await tus.sendChunk(url, SIZE_BYTES)).headers.get('media-id'), mediaId);
    assert.equal((await operator.get('/alerts')).items.length, 1);
    assert.equal((await tus.terminateUpload(url)).status, 204);
    await assertStoredOnce(server, operator, mediaId);
});

test('creation checks the size, the quota, the metadata and the version', async () => {
    const {operator, tus} = await createAccount({quotaBytes: SIZE_BYTES});
    const foreignOperator = await server.createOperator();

    for (const [options, status, code] of [
        [{sizeBytes: LIMITS.fileBytes + 1}, 413, 'file_too_large'],
        [{sizeBytes: SIZE_BYTES + 1}, 409, 'quota_exceeded'],
        [{sizeBytes: 0}, 415, 'unsupported_media_type'],
        [{sizeBytes: -1}, 400, 'validation_failed'],
        [{metadata: {name: 'a\0'}}, 400, 'validation_failed'],
        [{metadata: {mediaId: 'poster'}}, 400, 'validation_failed'],
        [{metadata: {mediaId: (await uploadTestImage(foreignOperator)).id}}, 404, 'not_found'],
        [{metadata: {folderId: (await foreignOperator.post('/folders', {name: 'Menus'})).id}}, 404, 'not_found'],
        [{headers: {'Upload-Metadata': 'name not base64'}}, 400, 'validation_failed'],
        [{headers: {'Tus-Resumable': '0.2.2'}}, 412, 'validation_failed'],
    ]) {
        assertApiError(await tus.requestCreation(options), status, code);
    }

    assert.equal(await readUsedBytes(operator), 0);
});

test('a chunk at another offset, of another type or beyond the length changes nothing', async () => {
    const {operator, tus} = await createAccount();
    const url = await tus.createUpload({sizeBytes: 2_000});
    const headers = {...TUS_HEADERS, 'Upload-Offset': '1000', 'Content-Type': 'text/plain'};

    await tus.sendChunk(url, 0, 1_000);
    assertApiError(await tus.sendChunk(url, 500, 1_500), 409, 'upload_offset_mismatch');
    assertApiError(await operator.request('PATCH', url, 'text', {headers}), 415, 'unsupported_media_type');
    assertApiError(await tus.sendChunk(url, 1_000), 413, 'body_too_large');
    assertApiError(await tus.sendBody(url, 1_000, new Blob([NOISE_PNG]).stream()), 413, 'body_too_large');
    assert.deepEqual(await tus.readState(url), {status: 200, offset: 1_000, mediaId: null});
});

test("another user's upload is not found, in the same account or another", async () => {
    const {operator, tus} = await createAccount();
    const url = await tus.createUpload();

    for (const otherTus of [await server.addUser(operator, 'operator'), await server.createOperator()].map(createTusClient)) {
        assert.equal((await otherTus.readState(url)).status, 404);
        assertApiError(await otherTus.sendChunk(url, 0), 404, 'not_found');
        assertApiError(await otherTus.terminateUpload(url), 404, 'not_found');
    }

    assert.deepEqual(await tus.readState(url), {status: 200, offset: 0, mediaId: null});
});

for (const [cause, endUpload] of Object.entries({
    termination: ({tus, url}) => tus.terminateUpload(url),
    'deletion by its Idempotency-Key': ({operator, idempotencyKey}) => operator.delete(`/media/uploads/${idempotencyKey}`),
    async expiry({expiresAtMs}) {
        assert.ok(Math.abs(expiresAtMs - Date.now() - MS_PER_DAY) < MS_PER_DAY / 24);
        server.clock.setTime(expiresAtMs + 1_000);
        await server.context.scheduler.runTask('deleteExpiredUploads').finally(server.clock.resetTime);
    },
})) {
    test(`an unfinished upload reserves quota until its ${cause}`, async () => {
        const {operator, tus} = await createAccount({quotaBytes: SIZE_BYTES});
        const idempotencyKey = randomUUID();
        const url = await tus.createUpload({idempotencyKey});
        const expiresAtMs = Date.parse((await tus.sendChunk(url, 0, 1_000)).headers.get('upload-expires'));

        assertApiError(await tus.requestCreation({sizeBytes: 1}), 409, 'quota_exceeded');
        assertApiError(await operator.request('POST', '/media', createUploadForm(await createTestImage())), 409, 'quota_exceeded');
        await endUpload({operator, tus, url, idempotencyKey, expiresAtMs});
        assert.deepEqual([await readUsedBytes(operator), (await tus.readState(url)).status], [0, 404]);
    });
}

test("a deleted user's upload releases its quota", async () => {
    const {operator} = await createAccount();
    const otherUser = await server.addUser(operator, 'operator');
    const tus = createTusClient(otherUser);

    await tus.sendChunk(await tus.createUpload(), 0, 1_000);
    await server.database.query('DELETE FROM users WHERE id = $1', [otherUser.session.userId]);
    await server.context.scheduler.runTask('deleteExpiredUploads');

    assert.equal(await readUsedBytes(operator), 0);
});

test('an unsupported file is refused at its first chunk, and reserves nothing', async () => {
    const {operator, tus} = await createAccount();
    const url = await tus.createUpload();

    assertApiError(await tus.sendBody(url, 0, Buffer.alloc(200_000, 'Opening hours')), 415, 'unsupported_media_type');
    assert.deepEqual([await readUsedBytes(operator), (await tus.readState(url)).status], [0, 404]);
});

test('a repeated Idempotency-Key returns the state of the same upload', async () => {
    const {operator, tus} = await createAccount({quotaBytes: SIZE_BYTES});
    const options = {idempotencyKey: randomUUID()};
    const [url, repeatedUrl] = await Promise.all([tus.createUpload(options), tus.createUpload(options)]);
    const id = url.split('/').at(-1);

    assert.equal(repeatedUrl, url);
    await tus.sendChunk(url, 0, 1_000);
    assert.deepEqual((await tus.requestCreation(options)).body, {id, offset: 1_000, mediaId: null});

    const mediaId = (await tus.sendChunk(url, 1_000)).headers.get('media-id');

    assert.deepEqual((await tus.requestCreation(options)).body, {id, offset: SIZE_BYTES, mediaId});
    await assertStoredOnce(server, operator, mediaId);
});

test('an Idempotency-Key that multipart requests use too creates one item, in either order', async () => {
    for (const isMultipartFirst of [true, false]) {
        const {operator, tus} = await createAccount();
        const idempotencyKey = randomUUID();
        const url = !isMultipartFirst && (await tus.createUpload({idempotencyKey}));
        const {id} = await operator.post('/media', createUploadForm(NOISE_PNG), {headers: {'Idempotency-Key': idempotencyKey}});
        const {headers} = await (url ? tus.sendChunk(url, 0) : tus.requestCreation({idempotencyKey}));

        assert.equal(headers.get('media-id'), id);
        await assertStoredOnce(server, operator, id);
    }
});

test('a replacement reserves only its growth, and keeps the name', async () => {
    const {operator} = await createAccount({quotaBytes: SIZE_BYTES});
    const {id, revision} = await uploadTestImage(operator, {name: 'Poster'});
    const {mediaId} = await uploadWithStockClient(operator, NOISE_PNG, {metadata: {name: 'new.png', mediaId: id, baseRevision: revision}});

    assert.deepEqual([mediaId, (await operator.get(`/media/${id}`)).name], [id, 'Poster']);
    await assertStoredOnce(server, operator, id);
});

test('baseRevision is checked at creation and again at the last byte', async () => {
    const {operator, tus} = await createAccount();
    const {id: mediaId, revision: baseRevision} = await uploadTestImage(operator);
    const url = await tus.createUpload({metadata: {mediaId, baseRevision}});
    const newerBytes = await createTestImage({color: 'blue'});

    await waitUntilProcessed(operator, await operator.put(`/media/${mediaId}/file`, createUploadForm(newerBytes)));

    assertApiError(await tus.requestCreation({metadata: {mediaId, baseRevision}}), 409, 'media_conflict');
    assertApiError(await tus.sendChunk(url, 0), 409, 'media_conflict');
    assert.equal(await readUsedBytes(operator), newerBytes.length);
});
