import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {listReferencedKeys} from '../admin/referencedKeys.js';
import {createTusClient, NOISE_PNG} from '../features/media/__tests__/tusFixtures.js';
import {runAdminProcess} from '../testing/adminCommand.js';
import {assertApiError, createApiClient} from '../testing/apiClient.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {runWithTemporaryPath} from '../testing/temporaryPath.js';
import {createTestDocument} from '../testing/testDocuments.js';
import {
    createTestImage,
    createUploadForm,
    uploadTestFile,
    uploadTestVideo,
    VIDEO_TEST_OPTIONS,
    waitUntilProcessed,
} from '../testing/testMedia.js';
import {BUCKET_TEST_OPTIONS, startTestObjectStore} from '../testing/testObjectStore.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {startTestServer} from '../testing/testServer.js';
import {createTestStorage} from '../testing/testStorage.js';
import {waitUntil} from '../testing/waitUntil.js';

const JPEG = await createTestImage({format: 'jpeg'});

const getFileKey = ({url}) => `public/${path.basename(url)}`;
const requestFile = (server, {url}, headers) => server.anonymous.request('GET', new URL(url).pathname, undefined, {headers});
const postScreenshot = (client) => client.request('POST', '/player/screenshot', JPEG, {headers: {'content-type': 'image/jpeg'}});
const addBucket = (storage, bucket) => ({...storage, environment: {...storage.environment, ...bucket.environment}});

describe('processes that share only PostgreSQL and a bucket', BUCKET_TEST_OPTIONS, () => {
    const servers = [];
    let objectStore, bucket, storage, apiServer, jobServer, operator, player, picture;

    /** Each process has a MEDIA_DIRECTORY of its own. */
    async function startProcess(environment) {
        const mediaDirectory = path.join(storage.mediaDirectory, randomBytes(4).toString('hex'));
        const server = await startServerProcess(storage, {MEDIA_DIRECTORY: mediaDirectory, ...environment});

        servers.push(server);

        return server;
    }

    /** Ends the delay of each scheduled deletion, and waits until the bucket holds exactly the files in use. */
    async function waitUntilBucketMatchesRows() {
        await waitUntil(async () => {
            await storage.database.query('UPDATE unreferenced_files SET delete_after = now() WHERE owner_id IS NULL');

            const [expectedKeys, actualKeys] = await Promise.all([listReferencedKeys(storage.database), bucket.store.listKeys()]);

            return String(expectedKeys.sort()) === String(actualKeys.sort()) && (await bucket.listMultipartKeys()).length === 0;
        });
        assert.deepEqual(await storage.listFileKeys(), []);
    }

    before(async () => {
        objectStore = await startTestObjectStore();
        bucket = await objectStore.createBucket();
        storage = addBucket(await createTestStorage(), bucket);
        [apiServer, jobServer] = await Promise.all([startProcess({JOBS_ENABLED: 'false'}), startProcess()]);
        operator = await apiServer.createOperator();
        player = await pairTestPlayer(operator);
        picture = await uploadTestFile(operator, JPEG);
    });

    after(async () => {
        await Promise.all(servers.map((server) => server.stop('SIGKILL')));
        await Promise.all([storage.destroy(), objectStore.stop()]);
    });

    test('they take turns on a resumable upload, and one converts it', async () => {
        const [firstTus, secondTus] = [operator, createApiClient(jobServer.url, operator.token)].map(createTusClient);
        const url = await firstTus.createUpload();

        await firstTus.sendChunk(url, 0, 300_000);
        await secondTus.sendChunk(url, 300_000, 700_000);

        const id = (await firstTus.sendChunk(url, 700_000)).headers.get('media-id');
        const {key} = await storage.database.queryRow("SELECT key FROM renditions WHERE media_id = $1 AND kind = 'original'", [id]);

        assert.equal((await waitUntilProcessed(operator, {id})).status, 'ready');
        assert.ok(NOISE_PNG.equals(await buffer(bucket.store.readStream(key))));
    });

    test('both serve byte ranges of a converted video, with one ETag', VIDEO_TEST_OPTIONS, async () => {
        const video = await uploadTestVideo(operator);
        const {body, headers} = await requestFile(apiServer, video);
        const response = await requestFile(jobServer, video, {range: 'bytes=4-99', 'if-range': headers.get('etag')});

        assert.deepEqual([response.status, response.body], [206, body.subarray(4, 100)]);
        assert.equal(body.toString('latin1', 4, 8), 'ftyp');
    });

    test('a PDF and a sign are converted', async () => {
        const items = await Promise.all([
            operator.post('/media', createUploadForm(await createTestDocument(['red', 'blue']))),
            operator.post('/media', {type: 'sign', sign: {template: 'notice', headline: 'Open'}}),
        ]);

        for (const item of items) {
            assert.equal((await requestFile(apiServer, await waitUntilProcessed(operator, item))).status, 200);
        }
    });

    test('one serves the screenshot that the other received', async () => {
        assert.equal((await postScreenshot(player.client)).status, 204);

        const {screenshotUrl: url} = await operator.get(`/screens/${player.screen.id}`);

        assert.deepEqual((await requestFile(jobServer, {url})).body, await buffer(bucket.store.readStream(getFileKey({url}))));
    });

    test('during a stall, uploads get 503 and continue afterwards, and requests without files succeed', async () => {
        const server = await startProcess({JOBS_ENABLED: 'false', S3_TIMEOUT_MS: '1000'});
        const client = createApiClient(server.url, operator.token);
        const tus = createTusClient(operator);
        const url = await tus.createUpload();
        const deletedItem = await uploadTestFile(operator, JPEG);

        await tus.sendChunk(url, 0, 500_000);
        await objectStore.runDuringOutage('stall', async () => {
            const fileRequests = [
                // More than the process has database connections.
                ...Array.from({length: 8}, () => client.request('POST', '/media', createUploadForm(JPEG))),
                createTusClient(client).sendChunk(url, 500_000),
                postScreenshot(createApiClient(server.url, player.client.token)),
                requestFile(server, picture),
            ];

            await client.delete(`/media/${deletedItem.id}`);
            await client.post('/playlists', {name: 'Lunch', items: [{mediaId: picture.id}], screenIds: [player.screen.id]});
            assert.equal(getFileKey((await player.takeConfig()).playlists[0].items[0]), getFileKey(picture));
            (await Promise.all(fileRequests)).forEach((response) => assertApiError(response, 503, 'storage_unavailable'));
        });
        await server.stop('SIGKILL');

        assert.equal((await tus.readState(url)).offset, 500_000);
        assert.equal(
            (await waitUntilProcessed(operator, {id: (await tus.sendChunk(url, 500_000)).headers.get('media-id')})).status,
            'ready',
        );
        await waitUntilBucketMatchesRows();
    });

    test('a conversion waits for more outages than it has attempts', async () => {
        await jobServer.stop();

        const item = await operator.post('/media', createUploadForm(JPEG));

        await objectStore.runDuringOutage('reset', async () => {
            jobServer = await startProcess();
            await waitUntil(async () => {
                await storage.database.query(
                    'UPDATE graphile_worker._private_jobs SET run_at = now(); NOTIFY "jobs:insert", \'{"count": 1}\'',
                );

                return jobServer.getOutput().match(/convert\w+ runs again/g)?.length > 5;
            });
            assert.equal((await operator.get(`/media/${item.id}`)).status, 'processing');
        });
        await storage.database.query('UPDATE graphile_worker._private_jobs SET run_at = now()');

        assert.equal((await waitUntilProcessed(operator, item)).status, 'ready');
    });

    test('the multipart upload of a killed process is aborted by the other', async () => {
        const partHeader = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="large.jpg"\r\n\r\n';
        const bytes = Buffer.concat([Buffer.from(partHeader), JPEG, Buffer.alloc(12_000_000)]);
        const body = new ReadableStream({start: (controller) => controller.enqueue(bytes)});
        const headers = {'content-type': 'multipart/form-data; boundary=boundary'};
        const refusal = assert.rejects(createApiClient(jobServer.url, operator.token).request('POST', '/media', body, {headers}));

        await waitUntil(async () => (await bucket.listMultipartKeys()).length > 0);
        await jobServer.stop('SIGKILL');
        await refusal;
        await waitUntilBucketMatchesRows();
    });

    test('a backup is restored into another bucket, where check-media finds a lost file', async (context) => {
        const targetBucket = await objectStore.createBucket();
        const target = addBucket(await createTestStorage(), targetBucket);

        context.after(target.destroy);
        await runWithTemporaryPath('backup', async (directory) => {
            await runAdminProcess(storage, ['backup', '--directory', directory]);
            await runAdminProcess(target, ['restore', '--directory', directory]);
        });

        const keys = await listReferencedKeys(storage.database);

        assert.deepEqual((await targetBucket.store.listKeys()).sort(), keys.sort());

        for (const key of keys) {
            assert.ok((await buffer(targetBucket.store.readStream(key))).equals(await buffer(bucket.store.readStream(key))), key);
        }

        await targetBucket.store.deleteFiles([getFileKey(picture)]);
        await assert.rejects(runAdminProcess(target, ['check-media']), {
            code: 1,
            stdout: new RegExp(`lacks ${getFileKey(picture)}\n1 of `),
        });
    });

    test('a server without media logs a missing bucket at its start, and nothing but JSON', async (context) => {
        const emptyStorage = addBucket(await createTestStorage(), bucket);

        context.after(emptyStorage.destroy);

        const server = await startServerProcess(emptyStorage, {S3_BUCKET: 'unknown', JOBS_ENABLED: 'false'});

        await server.stop();

        const entries = server
            .getOutput()
            .trim()
            .split('\n')
            .map((line) => JSON.parse(line));

        assert.match(entries.find(({msg}) => msg === 'Could not check S3_BUCKET (unknown)').err.message, /NoSuchBucket/);
    });

    test('copy-media moves an installation, and its repetition copies, repairs and deletes what changed', async (context) => {
        const server = await startTestServer();
        const owner = await server.createOperator();
        const targetBucket = await objectStore.createBucket();
        const target = addBucket(server.storage, targetBucket);
        const {database} = server;

        context.after(() => server.stop());

        const [keptItem, deletedItem] = await Promise.all([uploadTestFile(owner, JPEG), uploadTestFile(owner, JPEG)]);
        const expectedResponse = await requestFile(server, keptItem);
        const fileCount = (await listReferencedKeys(database)).length;
        const {stdout, stderr} = await runAdminProcess(target, ['copy-media']);

        assert.match(stdout, new RegExp(`^Copied and verified ${fileCount} files`));
        assert.match(stderr, new RegExp(`^${fileCount} of ${fileCount} files$`, 'm'));

        await owner.delete(`/media/${deletedItem.id}`);
        await database.query('UPDATE unreferenced_files SET delete_after = now()');

        const lostKey = getFileKey(await uploadTestFile(owner, JPEG));

        await fs.rm(path.join(server.storage.mediaDirectory, lostKey));
        await targetBucket.store.writeStream(getFileKey(keptItem), [Buffer.alloc(expectedResponse.body.length)]);
        await targetBucket.store.writeStream('public/foreign.txt', [JPEG]);
        await assert.rejects(runAdminProcess(target, ['copy-media']), {
            code: 1,
            stdout: new RegExp(`^${lostKey} is in neither[^]*Missing: 1`),
        });

        const expectedKeys = [...(await listReferencedKeys(database)).filter((key) => key !== lostKey), 'public/foreign.txt'];
        const movedServer = await startServerProcess(target, {JOBS_ENABLED: 'false'});
        const response = await requestFile(movedServer, keptItem).finally(() => movedServer.stop());

        assert.deepEqual((await targetBucket.store.listKeys()).sort(), expectedKeys.sort());
        assert.deepEqual([response.body, response.headers.get('etag')], [expectedResponse.body, expectedResponse.headers.get('etag')]);
    });
});
