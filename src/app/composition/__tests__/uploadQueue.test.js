import {BYTES_PER_MEGABYTE, MS_PER_MINUTE} from '@vitrina/contract';
import fc from 'fast-check';
import {buildFolder, buildMedia, buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const UPLOAD_ROUTE = 'POST /media';

function buildFile(name, sizeMegabytes = 1) {
    return {uri: `file:///${name}`, name, type: name.endsWith('.mp4') ? 'video' : 'image', sizeBytes: sizeMegabytes * BYTES_PER_MEGABYTE};
}

const launchWithQuota = (megabytes, data) =>
    launchServices({data: {users: [buildUser({storageQuotaBytes: megabytes * BYTES_PER_MEGABYTE})], ...data}});
const listUploads = (app) => app.uploadQueue.userUploads.getValue();
const listStatuses = (app) => listUploads(app).map(({status, error}) => error?.code ?? status);
const listMediaNames = (app) => app.server.listRecords('media').map(({name}) => name);
const countAttempts = (app) => app.device.fileUploader.uploadFile.mock.calls.length;
const listStoredKeys = (app) => [...app.device.state.storedEntries.keys()].filter((key) => key.startsWith('uploads:'));

async function enqueueFiles(app, files, options) {
    await app.uploadQueue.enqueueFiles(files, {userId: app.server.users[0].id, ...options});
    await advanceTime();
}

async function retryUploads(app) {
    app.uploadQueue.retryUploads(listUploads(app));
    await advanceTime();
}

async function updateAllMedia(app, changes = {status: 'ready', updatePending: false, failureCode: null}) {
    app.server.listRecords('media').forEach(({id}) => app.server.updateRecord('media', id, changes));
    await advanceTime();
}

async function signIn(app, userIndex = 0) {
    const {email, password} = app.server.users[userIndex];

    await app.session.signIn({email, password});
    await advanceTime();
}

/** Starts a 100 MB upload that gets no response, and resolves to its UploadRequest with `reportPercent`. */
async function startManualTransfer(app) {
    app.device.fileUploader.uploadFile.mockImplementationOnce(() => new Promise(() => {}));
    await enqueueFiles(app, [buildFile('long.mp4', 100)]);

    const [request] = app.device.fileUploader.uploadFile.mock.lastCall;

    return {...request, reportPercent: (sentBytes) => request.onProgress({sentBytes, totalBytes: 100})};
}

// Fixes the jitter of every retry delay.
beforeAll(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterAll(() => jest.restoreAllMocks());

describe('lifecycle', () => {
    test('sends a file, keeps the phone awake meanwhile, and deletes its copy once it is ready', async () => {
        const folder = buildFolder();
        const app = await launchServices({data: {folders: [folder]}});
        const releaseRequest = app.server.holdRequest(UPLOAD_ROUTE);

        await enqueueFiles(app, [buildFile('50% ședință ő #1?.JPG')], {folderId: folder.id});
        expect(app.uploadQueue.getProgress(listUploads(app)[0].id)).toEqual({ratio: 0.5, remainingSec: null});
        expect(app.device.wakeLock.setActive.mock.calls).toEqual([[true]]);

        releaseRequest();
        await advanceTime();
        expect(listStatuses(app)).toEqual(['processing']);
        expect(app.device.wakeLock.setActive.mock.calls).toEqual([[true], [false]]);
        expect(app.server.listRecords('media')).toMatchObject([{name: '50% ședință ő #1?.JPG', folderId: folder.id}]);

        await updateAllMedia(app);
        expect([listStatuses(app), app.device.state.files.size, listStoredKeys(app)]).toEqual([['ready'], 0, []]);
    });

    test('removes a ready upload at the next pick, or else after 10 minutes', async () => {
        const app = await launchServices();

        for (const name of ['a.jpg', 'b.jpg']) {
            await enqueueFiles(app, [buildFile(name)]);
            await updateAllMedia(app);
        }

        expect(listUploads(app)).toMatchObject([{name: 'b.jpg'}]);
        await advanceTime(10 * MS_PER_MINUTE);
        expect(listUploads(app)).toEqual([]);
    });

    test('retries a failed conversion into the same item', async () => {
        const app = await launchServices();

        await enqueueFiles(app, [buildFile('a.jpg')]);
        await updateAllMedia(app, {status: 'failed', failureCode: 'processing_failed'});
        expect(listStatuses(app)).toEqual(['conversion_failed']);

        await retryUploads(app);
        await updateAllMedia(app);
        expect([listStatuses(app), listMediaNames(app)]).toEqual([['ready'], ['a.jpg']]);
        expect(app.server.listRequests('PUT /media/:id/file')).toHaveLength(1);
    });

    test.each(['processing', 'ready'])('removes an upload whose item is deleted while it is %s', async (status) => {
        const app = await launchServices();

        await enqueueFiles(app, [buildFile('a.jpg')]);
        await updateAllMedia(app, {status});
        app.server.deleteRecord('media', listUploads(app)[0].mediaId);
        await advanceTime();
        expect([listUploads(app), app.device.state.files.size]).toEqual([[], 0]);
    });

    test('aborts a removed upload and deletes its copy', async () => {
        const app = await launchServices();
        const {signal} = await startManualTransfer(app);

        await app.uploadQueue.cancelUploads(listUploads(app));
        await advanceTime(2 * MS_PER_MINUTE);
        expect([signal.aborted, countAttempts(app), app.device.state.files.size, listStoredKeys(app)]).toEqual([true, 1, 0, []]);
    });

    test('cancelling offline after a lost response deletes the item once online, after a restart too', async () => {
        const app = await launchServices();

        app.server.dropResponse(UPLOAD_ROUTE);
        await enqueueFiles(app, [buildFile('a.jpg')]);
        app.device.setConnected(false);
        await app.uploadQueue.cancelUploads(listUploads(app));
        expect([listMediaNames(app), listUploads(app), app.device.state.files.size]).toEqual([['a.jpg'], [], 0]);

        const relaunchedApp = await app.relaunchServices();

        relaunchedApp.device.setConnected(true);
        await advanceTime(MS_PER_MINUTE);
        expect([listMediaNames(relaunchedApp), listStoredKeys(relaunchedApp)]).toEqual([[], []]);
    });

    test('cancelling deletes an item that the server stores only after the abort', async () => {
        const app = await launchServices();
        const releaseRequest = app.server.holdRequest(UPLOAD_ROUTE);

        await enqueueFiles(app, [buildFile('a.jpg')]);
        await app.uploadQueue.cancelUploads(listUploads(app));
        await advanceTime();
        releaseRequest();
        await advanceTime();
        expect(listMediaNames(app)).toEqual(['a.jpg']);

        await advanceTime(MS_PER_MINUTE);
        expect([listMediaNames(app), listUploads(app), listStoredKeys(app)]).toEqual([[], [], []]);
    });

    test.each([false, true])('an interrupted replacement never overwrites a later one (isCapture: %s)', async (isCapture) => {
        const replacedMedia = buildMedia();
        const app = await launchServices({data: {media: [replacedMedia]}});
        const restoreNetwork = app.server.failRequest('PUT /media/:id/file', {count: Infinity});

        await enqueueFiles(app, [buildFile('old.jpg', 2)], {replacedMedia, isCapture});
        await advanceTime(5 * MS_PER_MINUTE);
        restoreNetwork();
        await enqueueFiles(app, [buildFile('new.jpg', 3)], {replacedMedia});
        app.device.setForeground(false);
        app.device.setForeground(true);
        await advanceTime(MS_PER_MINUTE);
        expect(app.server.getRecord('media', replacedMedia.id).sizeBytes).toBe(3 * BYTES_PER_MEGABYTE);
        expect(listStatuses(app)).toEqual(isCapture ? ['transfer_failed', 'processing'] : ['processing']);
    });

    test.each([false, true])('keeps the copy of an unsupported file only for a capture (isCapture: %s)', async (isCapture) => {
        const app = await launchServices();

        app.server.failRequest(UPLOAD_ROUTE, {code: 'unsupported_media_type'});
        await enqueueFiles(app, [buildFile('a.jpg')], {isCapture});
        expect([listStatuses(app), app.device.state.files.size]).toEqual([['unsupported_media_type'], Number(isCapture)]);
    });

    test('sends photos past a long video, and a capture before a batch', async () => {
        const app = await launchServices();

        await startManualTransfer(app);

        const releaseFunctions = [app.server.holdResponse(UPLOAD_ROUTE), app.server.holdResponse(UPLOAD_ROUTE)];

        await enqueueFiles(
            app,
            ['second.mp4', 'a.jpg', 'b.jpg', 'c.jpg'].map((name) => buildFile(name)),
        );
        await enqueueFiles(app, [buildFile('capture.jpg')], {isCapture: true});
        releaseFunctions[0]();
        await advanceTime();
        expect(app.server.listRequests(UPLOAD_ROUTE).map(({body}) => body.name)).toEqual(['a.jpg', 'b.jpg', 'capture.jpg', 'c.jpg']);
    });
});

describe('progress and timeouts', () => {
    test('a transfer that takes 60 s and keeps moving is not timed out, and reports its remaining time four times a second', async () => {
        const app = await launchServices();
        const {reportPercent, signal} = await startManualTransfer(app);
        const [progressListener, listListener] = [jest.fn(), jest.fn()];

        app.uploadQueue.subscribeToProgress(progressListener);
        app.uploadQueue.userUploads.subscribe(listListener);

        for (let elapsedMs = 0; elapsedMs < MS_PER_MINUTE; elapsedMs += 100) {
            reportPercent(elapsedMs / 1_000);
            jest.advanceTimersByTime(100);
        }

        expect(signal.aborted).toBe(false);
        expect(app.uploadQueue.getProgress(listUploads(app)[0].id).remainingSec).toBe(40);
        expect(progressListener).toHaveBeenCalledTimes(241);
        expect(listListener).not.toHaveBeenCalled();
    });

    test.each([
        ['before the first report', [], 120_000],
        ['in the middle', [0, 50], 15_000],
        ['after the last byte', [0, 100], 60_000],
    ])('a stall %s is aborted and retried', async (_, percents, timeoutMs) => {
        const app = await launchServices();
        const {reportPercent, signal} = await startManualTransfer(app);

        percents.forEach(reportPercent);
        await advanceTime(timeoutMs - 1);
        expect(signal.aborted).toBe(false);
        await advanceTime(1_001);
        expect([signal.aborted, listMediaNames(app)]).toEqual([true, ['long.mp4']]);
    });

    test('stops after 8 failed attempts, and resumes when the app returns to the foreground', async () => {
        const app = await launchServices();

        app.server.failRequest(UPLOAD_ROUTE, {code: 'storage_unavailable', count: 8});
        await enqueueFiles(app, [buildFile('a.jpg')]);
        await advanceTime(3 * MS_PER_MINUTE);
        expect([listStatuses(app), countAttempts(app)]).toEqual([['storage_unavailable'], 8]);

        [false, true].forEach(app.device.setForeground);
        await advanceTime();
        expect(listStatuses(app)).toEqual(['processing']);
    });
});

describe('limits', () => {
    test('of three 4 MB photos with 10 MB left, the third is refused before it starts, and a smaller one still goes', async () => {
        const app = await launchWithQuota(10);

        await enqueueFiles(app, [buildFile('a.jpg', 4), buildFile('b.jpg', 4), buildFile('c.jpg', 4), buildFile('d.jpg', 2)]);
        expect([listMediaNames(app), countAttempts(app)]).toEqual([['a.jpg', 'b.jpg', 'd.jpg'], 3]);
        expect(listUploads(app)[2].error).toMatchObject({code: 'quota_exceeded', details: {freeBytes: 2_000_000}});
    });

    test.each([
        ['is being sent', (server) => server.holdRequest(UPLOAD_ROUTE)],
        ['has just arrived', () => {}],
    ])('counts a file that %s exactly once', async (_, prepareServer) => {
        const app = await launchWithQuota(10);

        prepareServer(app.server);
        await enqueueFiles(app, [buildFile('a.mp4', 6)]);
        await enqueueFiles(app, [buildFile('b.jpg', 5), buildFile('c.jpg', 4)]);
        expect([listStatuses(app).slice(1), countAttempts(app)]).toEqual([['quota_exceeded', 'processing'], 2]);
    });

    test('does not count a file twice after its response was lost', async () => {
        const app = await launchWithQuota(10);

        app.server.dropResponse(UPLOAD_ROUTE);
        await enqueueFiles(app, [buildFile('a.jpg', 6)]);
        await enqueueFiles(app, [buildFile('b.jpg', 4)]);
        await advanceTime(5_000);
        expect([listStatuses(app), listMediaNames(app)]).toEqual([
            ['processing', 'processing'],
            ['a.jpg', 'b.jpg'],
        ]);
    });

    test('keeps a refused capture through a restart, and checks current figures on retry', async () => {
        const firstApp = await launchWithQuota(1);

        await enqueueFiles(firstApp, [buildFile('a.jpg', 4)], {isCapture: true});

        const app = await firstApp.relaunchServices();

        expect(listUploads(app)).toMatchObject([{error: {code: 'quota_exceeded'}, localUri: 'file:///a.jpg'}]);
        app.server.users[0].storageQuotaBytes = 4_000_000;
        app.server.failRequest('GET /me');
        await retryUploads(app);
        await advanceTime(1_000);
        expect(listMediaNames(app)).toEqual(['a.jpg']);
    });

    test.each([false, true])('refuses a file over 500 MB even offline, and keeps only a capture (isCapture: %s)', async (isCapture) => {
        const app = await launchServices({isConnected: false});

        await enqueueFiles(app, [buildFile('a.mp4', 501)], {isCapture});
        expect([listStatuses(app), app.device.state.files.size]).toEqual([['file_too_large'], Number(isCapture)]);
    });
});

describe('replacement', () => {
    const media = buildMedia({sizeBytes: 8_000_000});

    test('needs only the growth in size, and reports a failure that leaves the old file', async () => {
        const app = await launchWithQuota(10, {media: [media]});

        await enqueueFiles(app, [buildFile('new.jpg', 10)], {replacedMedia: media});
        expect(listStatuses(app)).toEqual(['processing']);
        await updateAllMedia(app, {updatePending: false, failureCode: 'file_corrupt'});
        expect(listUploads(app)[0].error.details).toEqual({failureCode: 'file_corrupt'});
    });

    test('of two replacements of one item, the later one stays', async () => {
        const app = await launchServices({data: {media: [media]}});

        app.server.failRequest('PUT /media/:id/file');
        await enqueueFiles(app, [buildFile('first.jpg', 1)], {replacedMedia: media});
        await enqueueFiles(app, [buildFile('second.jpg', 2)], {replacedMedia: media});
        await advanceTime(1_000);
        expect([listStatuses(app), app.server.getRecord('media', media.id).sizeBytes]).toEqual([['processing', 'processing'], 2_000_000]);
    });

    test('becomes a new item on retry when its target was deleted', async () => {
        const app = await launchServices();

        await enqueueFiles(app, [buildFile('new.jpg')], {replacedMedia: media});
        expect(listStatuses(app)).toEqual(['not_found']);
        await retryUploads(app);
        expect(listMediaNames(app)).toEqual(['new.jpg']);
    });
});

describe('durability', () => {
    const createUsers = () => [buildUser(), buildUser({email: 'second@example.com'})];

    test('a capture that returns after the session expired waits for its own user', async () => {
        const app = await launchServices({data: {users: createUsers()}});

        app.server.revokeSessions();
        await advanceTime(5_000);
        await enqueueFiles(app, [buildFile('a.jpg')], {isCapture: true});
        await signIn(app, 1);
        expect([listUploads(app), countAttempts(app)]).toEqual([[], 0]);

        await app.session.signOut();
        await signIn(app);
        expect(listMediaNames(app)).toEqual(['a.jpg']);
    });

    test('a capture that returns to a locked app is sent after the unlock', async () => {
        const app = await launchServices({biometricEnabled: true});

        await enqueueFiles(app, [buildFile('a.jpg')], {isCapture: true});
        expect(countAttempts(app)).toBe(0);
        await app.session.unlockSession({});
        await advanceTime();
        expect(listMediaNames(app)).toEqual(['a.jpg']);
    });

    test('retries a failed import, and repeats a failed write when the app leaves the foreground', async () => {
        const app = await launchServices({isConnected: false});

        app.device.fileStore.importFile.mockRejectedValueOnce(new Error('No space left on device'));
        await enqueueFiles(app, [buildFile('a.jpg')], {isCapture: true});
        expect(listStatuses(app)).toEqual(['import_failed']);

        await app.device.keyValueStore.writeEntries.withImplementation(
            () => Promise.reject(new Error('Database is full')),
            () => retryUploads(app),
        );
        app.device.setForeground(false);
        await app.relaunchServices(() => [app.device.setForeground(true), app.device.setConnected(true)]);
        expect(listMediaNames(app)).toEqual(['a.jpg']);
    });

    test('reports a queued file that has disappeared', async () => {
        const app = await launchServices({isConnected: false});

        await enqueueFiles(app, [buildFile('a.jpg')]);
        app.device.state.files.clear();
        app.device.setConnected(true);
        await advanceTime();
        expect([listStatuses(app), countAttempts(app)]).toEqual([['file_missing'], 0]);
    });

    test.each([
        ['deletes a file that no upload refers to', [], 0],
        ['keeps every file while an entry has an unknown format version', ['uploads:v2:id'], 1],
    ])('%s', async (_, foreignKeys, expectedFileCount) => {
        const app = await launchServices();

        app.device.state.files.set('orphan', buildFile('a.jpg'));
        foreignKeys.forEach((key) => app.device.state.storedEntries.set(key, '{}'));
        await app.relaunchServices();
        expect([app.device.state.files.size, listStoredKeys(app)]).toEqual([expectedFileCount, foreignKeys]);
    });

    test('any order of drops, restarts, refreshes and sign-outs gives exactly one item per file', async () => {
        const faults = {
            dropResponse: ({server}) => server.dropResponse(UPLOAD_ROUTE),
            stallResponse: ({server}) => server.holdResponse(UPLOAD_ROUTE),
            failRequest: ({server}) => server.failRequest(UPLOAD_ROUTE),
            expireToken: ({server}) => server.expireAccessTokens(),
            revokeSession: ({server}) => server.revokeSessions(),
            disconnect: ({device}) => device.setConnected(false),
            reconnect: ({device}) => device.setConnected(true),
            enterBackground: ({device}) => device.setForeground(false),
            enterForeground: ({device}) => device.setForeground(true),
            signOut: ({session}) => session.signOut(),
            signInFirst: (app) => app.session.signOut().then(() => signIn(app, 0).catch(() => {})),
            signInSecond: (app) => app.session.signOut().then(() => signIn(app, 1).catch(() => {})),
            wait: () => advanceTime(3_000),
        };
        const stepArbitrary = fc.constantFrom(...Object.keys(faults), 'restart', 'restart', 'capture', 'capture', 'capture', 'capture');

        async function runSteps(steps) {
            const expectedNames = steps.flatMap((step, index) => (step === 'capture' ? [`${index}.jpg`] : []));
            // The files fill the quota exactly, so one that is counted twice is refused.
            const users = createUsers().map((user) => ({...user, storageQuotaBytes: expectedNames.length * BYTES_PER_MEGABYTE}));
            let app = await launchServices({data: {users}});

            for (const [index, step] of [...steps, 'reconnect', 'enterForeground', 'signInFirst'].entries()) {
                if (step === 'capture') {
                    await enqueueFiles(app, [buildFile(`${index}.jpg`)], {isCapture: true});
                } else if (step === 'restart') {
                    app = await app.relaunchServices();
                } else {
                    await faults[step](app);
                }
            }

            for (let waitCount = 0; waitCount < 100 && listStatuses(app).some((status) => status !== 'processing'); waitCount += 1) {
                // Resumes an upload that has reached the retry limit.
                [false, true].forEach(app.device.setForeground);
                await advanceTime(5_000);
            }

            await updateAllMedia(app);
            // The event socket may be reconnecting.
            await advanceTime(5_000);
            expect(listMediaNames(app).sort()).toEqual(expectedNames.sort());
            expect([listStatuses(app), app.device.state.files.size, listStoredKeys(app)]).toEqual([
                expectedNames.map(() => 'ready'),
                0,
                [],
            ]);
            await app.session.signOut();
        }

        await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, {minLength: 8, maxLength: 20}), runSteps), {seed: 4, numRuns: 60});
    });
});
