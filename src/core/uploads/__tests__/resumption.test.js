import {BYTES_PER_MEGABYTE, MS_PER_MINUTE} from '@vitrina/contract';
import fc from 'fast-check';
import {buildFolder, buildMedia} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    CHUNK_ROUTE,
    countAttempts,
    enqueueFiles,
    launchWithQuota,
    listMediaNames,
    listStatuses,
    listStoredKeys,
    listUploads,
    retryUploads,
    UPLOAD_ROUTE,
} from './uploadFixtures';

const VIDEO = buildFile('ședință ő 🥐.mp4', 10);

const listOffsetsInMegabytes = ({server}) =>
    server.listRequests(CHUNK_ROUTE).map(({headers}) => headers['upload-offset'] / BYTES_PER_MEGABYTE);
const getUsedBytes = ({server}) => server.serializeUser(server.users[0]).storageUsedBytes;
const getServerUpload = ({server}) => [...server.unfinishedUploadByKey.values()][0];

/** Queues VIDEO, and lets the server store its first chunk. Resolves to the function that delivers that chunk's response. */
async function sendFirstChunk(app, options) {
    const releaseResponse = app.server.holdResponse(CHUNK_ROUTE);

    await enqueueFiles(app, [VIDEO], options);

    return releaseResponse;
}

test('sends a large file in chunks, and a small one as multipart', async () => {
    const folder = buildFolder();
    const app = await launchServices({data: {folders: [folder]}});

    await enqueueFiles(app, [buildFile('a.jpg', 4), VIDEO], {folderId: folder.id});

    expect([listOffsetsInMegabytes(app), app.server.listRequests(UPLOAD_ROUTE).length]).toEqual([[0, 4, 8], 1]);
    expect(app.server.getRecord('media', listUploads(app)[1].mediaId)).toMatchObject({name: VIDEO.name, folderId: folder.id});
});

test.each([
    ['a lost network', ({device}) => [false, true].forEach(device.setConnected)],
    ['a restart', (app) => app.relaunchServices()],
    [
        'a suspension in the background',
        ({device}) => {
            device.setForeground(false);
            jest.advanceTimersByTime(10 * MS_PER_MINUTE);
            device.setForeground(true);
        },
    ],
])("continues from the server's last byte after %s", async (_, interruptUpload) => {
    const app = await launchWithQuota(10);

    await sendFirstChunk(app);
    getServerUpload(app).offset = 2.5 * BYTES_PER_MEGABYTE;
    await interruptUpload(app);
    await advanceTime(2_000);

    expect([listOffsetsInMegabytes(app), listMediaNames(app), getUsedBytes(app)]).toEqual([[0, 2.5, 6.5], [VIDEO.name], VIDEO.sizeBytes]);
});

test.each([
    ['an expired token', (app) => app.server.expireAccessTokens(), [0, 4, 4, 8]],
    ['another offset on the server', (app) => (getServerUpload(app).offset = 7 * BYTES_PER_MEGABYTE), [0, 4, 7]],
    ['an expired upload', (app) => app.server.unfinishedUploadByKey.clear(), [0, 4, 0, 4, 8]],
])('recovers from %s between two chunks', async (_, changeServer, expectedOffsets) => {
    const app = await launchServices();
    const releaseResponse = await sendFirstChunk(app);

    changeServer(app);
    releaseResponse();
    await advanceTime(2_000);

    expect([listOffsetsInMegabytes(app), listStatuses(app)]).toEqual([expectedOffsets, ['processing']]);
});

test('goes on for as long as each failed attempt makes progress', async () => {
    const app = await launchServices();

    for (let failureCount = 0; failureCount < 30; failureCount += 1) {
        app.device.fileUploader.uploadChunk.mockImplementationOnce(async () => {
            getServerUpload(app).offset += 1_000;
            throw new Error('Connection was reset');
        });
    }

    await enqueueFiles(app, [VIDEO]);
    await advanceTime(MS_PER_MINUTE);

    expect([listStatuses(app), countAttempts(app)]).toEqual([['processing'], 31]);
});

test.each([
    ['a reset connection', () => Promise.reject(new Error('Connection was reset'))],
    ["a captive portal's page", async () => ({status: 200, headers: {}, bodyText: '<html>'})],
])('fails after 8 attempts that end in %s, and a retry continues although the file fills the quota', async (_, sendChunk) => {
    const app = await launchWithQuota(10);
    const releaseResponse = await sendFirstChunk(app);

    await app.device.fileUploader.uploadChunk.withImplementation(sendChunk, async () => {
        releaseResponse();
        await advanceTime(5 * MS_PER_MINUTE);
    });
    expect([listStatuses(app), countAttempts(app)]).toEqual([['transfer_failed'], 8]);

    await retryUploads(app);
    expect([listOffsetsInMegabytes(app), listStatuses(app)]).toEqual([[0, 4, 8], ['processing']]);
});

test.each([
    ['a new file', []],
    ['a replacement', [buildMedia({sizeBytes: 5})]],
])('cancelling %s releases its reservation', async (_, media) => {
    const app = await launchServices({data: {media}});

    await sendFirstChunk(app, {replacedMedia: media[0]});
    expect(getUsedBytes(app)).toBe(VIDEO.sizeBytes);

    await app.uploadQueue.cancelUploads(listUploads(app));
    await advanceTime();
    expect(getUsedBytes(app)).toBe(media.length * 5);

    await advanceTime(2 * MS_PER_MINUTE);
    expect([app.server.listRecords('media'), listStoredKeys(app), app.device.state.files.size]).toEqual([media, [], 0]);
});

test('discarding a file whose chunk a proxy refused releases its reservation', async () => {
    const app = await launchServices();

    app.server.failRequest(CHUNK_ROUTE, {code: 'body_too_large'});
    await enqueueFiles(app, [VIDEO]);
    expect([listStatuses(app), getUsedBytes(app)]).toEqual([['body_too_large'], VIDEO.sizeBytes]);

    await app.uploadQueue.cancelUploads(listUploads(app));
    await advanceTime();
    expect(getUsedBytes(app)).toBe(0);
});

test('a replacement does not overwrite a file that arrived during its transfer, until it is retried', async () => {
    const replacedMedia = buildMedia();
    const app = await launchServices({data: {media: [replacedMedia]}});
    const releaseResponse = await sendFirstChunk(app, {replacedMedia});
    const headers = {Authorization: `Bearer ${app.server.createSession().accessToken}`};

    await app.server.sendRequest({method: 'PUT', path: `/media/${replacedMedia.id}/file`, headers, file: buildFile('newer.jpg')});
    releaseResponse();
    await advanceTime();
    expect([listStatuses(app), getUsedBytes(app)]).toEqual([['media_conflict'], BYTES_PER_MEGABYTE]);

    await retryUploads(app);
    expect([listStatuses(app), getUsedBytes(app)]).toEqual([['processing'], VIDEO.sizeBytes]);
});

test('does not send a file again that version 1.0 sent as multipart without getting the response', async () => {
    const app = await launchServices({isConnected: false});

    await enqueueFiles(app, [VIDEO]);

    const headers = {
        Authorization: `Bearer ${app.server.createSession().accessToken}`,
        'Idempotency-Key': listUploads(app)[0].idempotencyKey,
    };

    await app.server.sendRequest({method: 'POST', path: '/media', headers, file: VIDEO});
    app.device.setConnected(true);
    await advanceTime();

    expect([listOffsetsInMegabytes(app), listMediaNames(app), listStatuses(app)]).toEqual([[], [VIDEO.name], ['processing']]);
});

test('no photo waits for the import or the transfer of a video', async () => {
    const app = await launchServices();
    const importFile = app.device.fileStore.importFile.getMockImplementation();

    await sendFirstChunk(app);
    app.device.fileStore.importFile.mockImplementation((file) => (file.type === 'video' ? new Promise(() => {}) : importFile(file)));
    enqueueFiles(app, [buildFile('second.mp4'), buildFile('a.jpg'), buildFile('panorama.jpg', 30)]);
    await advanceTime();

    expect(listMediaNames(app)).toEqual(['a.jpg', 'panorama.jpg']);
});

test('any order of faults gives one item that is counted once', async () => {
    const faultArbitrary = fc.record({
        faultName: fc.constantFrom('dropResponse', 'failRequest', 'holdRequest', 'holdResponse'),
        route: fc.constantFrom('POST /uploads', CHUNK_ROUTE, CHUNK_ROUTE, 'GET /media/:id'),
        restartsApp: fc.boolean(),
    });

    async function runFaults(faults) {
        let app = await launchWithQuota(10);

        faults.forEach(({faultName, route}) => app.server[faultName](route));
        await enqueueFiles(app, [VIDEO]);

        for (const {restartsApp} of faults) {
            app = restartsApp ? await app.relaunchServices() : app;
            await advanceTime(2 * MS_PER_MINUTE);
        }

        expect([listStatuses(app), listMediaNames(app), getUsedBytes(app)]).toEqual([['processing'], [VIDEO.name], VIDEO.sizeBytes]);
        await app.session.signOut();
    }

    await fc.assert(fc.asyncProperty(fc.array(faultArbitrary, {maxLength: 6}), runFaults), {seed: 17, numRuns: 20});
});
