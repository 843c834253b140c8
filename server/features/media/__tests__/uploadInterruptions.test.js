import assert from 'node:assert/strict';
import net from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {after, afterEach, test} from 'node:test';
import {assertApiError, createApiClient} from '../../../testing/apiClient.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {assertStoredOnce, createTusClient, NOISE_PNG, readUsedBytes} from './tusFixtures.js';

const server = await startTestServer();

after(() => server.stop());
afterEach(() => server.storage.waitUntilFilesMatchRows());

const readRow = (url) => server.database.queryRow('SELECT * FROM uploads WHERE id = $1', [url.split('/').at(-1)]);

async function createUpload() {
    const operator = await server.createOperator();
    const tus = createTusClient(operator);

    return {operator, tus, url: await tus.createUpload()};
}

/** Sends the first `byteCount` bytes in a request that stays open. Resolves to a function that drops its connection. */
async function startStalledChunk(tus, url, byteCount) {
    const controller = new AbortController();
    const body = new ReadableStream({start: (stream) => stream.enqueue(NOISE_PNG.subarray(0, byteCount))});

    tus.sendBody(url, 0, body, controller.signal).catch(() => {});
    await waitUntil(async () => (await readRow(url)).lock_id);

    return () => controller.abort();
}

async function assertContinuesFrom({operator, tus, url}, offset) {
    assert.deepEqual(await tus.readState(url), {status: 200, offset, mediaId: null});
    await assertStoredOnce(server, operator, (await tus.sendChunk(url, offset)).headers.get('media-id'));
}

test('keeps the bytes of a request whose connection is dropped', async () => {
    const upload = await createUpload();
    const dropConnection = await startStalledChunk(upload.tus, upload.url, 10_001);

    dropConnection();
    await assertContinuesFrom(upload, 10_001);
});

test('takes over from a request whose connection is silent, and keeps its bytes', async () => {
    const upload = await createUpload();
    const dropConnection = await startStalledChunk(upload.tus, upload.url, 101);

    await assertContinuesFrom(upload, 101).finally(dropConnection);
});

test('terminates an upload whose request is still open', async () => {
    const {operator, tus, url} = await createUpload();
    const dropConnection = await startStalledChunk(tus, url, 10_001);
    const {status} = await tus.terminateUpload(url).finally(dropConnection);

    assert.deepEqual([status, await readUsedBytes(operator)], [204, 0]);
});

test('closes the connection of a chunk with an outdated offset without waiting for its body', async () => {
    const {operator, url} = await createUpload();
    const {hostname, port} = new URL(server.url);
    const socket = net.connect(port, hostname);
    const headerLines = [
        `PATCH ${url} HTTP/1.1`,
        `Host: ${hostname}`,
        `Authorization: Bearer ${operator.token}`,
        'Accept-Encoding: gzip',
        'Tus-Resumable: 1.0.0',
        'Upload-Offset: 5',
        'Content-Type: application/offset+octet-stream',
        'Content-Length: 500000',
    ];

    socket.setTimeout(30_000, () => socket.destroy(new Error('The connection is still open')));
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n`);

    assert.match(await readText(socket), /^HTTP\/1.1 409 .*upload_offset_mismatch/s);
});

test('of concurrent requests with the whole file, one is stored', async () => {
    const {operator, tus, url} = await createUpload();

    await Promise.allSettled([1, 2, 3].map(() => tus.sendChunk(url, 0)));

    const {offset} = await tus.readState(url);

    assert.ok(offset > 0);
    await assertStoredOnce(server, operator, (await tus.sendChunk(url, offset)).headers.get('media-id'));
});

test('continues on another process after the receiving one is killed', async () => {
    const upload = await createUpload();
    const childServer = await startServerProcess(server.storage);

    try {
        await startStalledChunk(createTusClient(createApiClient(childServer.url, upload.operator.token)), upload.url, 250_000);
        await waitUntil(async () => (await readRow(upload.url)).received_bytes > 0);
    } finally {
        await childServer.stop('SIGKILL');
    }

    await assertContinuesFrom(upload, 250_000);
});

test('HEAD completes an upload whose parts could not be joined', async ({mock}) => {
    const {operator, tus, url} = await createUpload();

    await tus.sendChunk(url, 0, 500_000);
    mock.method(server.context.mediaStore, 'readStream', () => assert.fail(Object.assign(new Error('I/O error'), {code: 'EIO'})), {
        times: 1,
    });
    assertApiError(await tus.sendChunk(url, 500_000), 503, 'storage_unavailable');

    await assertStoredOnce(server, operator, (await tus.readState(url)).mediaId);
});
