import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    CHUNK_ROUTE,
    countAttempts,
    enqueueFiles,
    launchWithQuota,
    listMediaNames,
    listStatuses,
    listUploads,
    retryUploads,
    UPLOAD_ROUTE,
} from './uploadFixtures';

test('of three 4 MB photos with 10 MB left, the third is refused before it starts, and a smaller one still goes', async () => {
    const app = await launchWithQuota(10);

    await enqueueFiles(app, [buildFile('a.jpg', 4), buildFile('b.jpg', 4), buildFile('c.jpg', 4), buildFile('d.jpg', 2)]);
    expect([listMediaNames(app), countAttempts(app)]).toEqual([['a.jpg', 'b.jpg', 'd.jpg'], 3]);
    expect(listUploads(app)[2].error).toMatchObject({code: 'quota_exceeded', details: {freeBytes: 2_000_000}});
});

test.each([
    ['is being sent', (server) => server.holdRequest(CHUNK_ROUTE)],
    ['has just arrived', () => {}],
])('counts a file that %s exactly once', async (_, prepareServer) => {
    const app = await launchWithQuota(10);

    prepareServer(app.server);
    await enqueueFiles(app, [buildFile('a.mp4', 6)]);
    await enqueueFiles(app, [buildFile('b.jpg', 5), buildFile('c.jpg', 4)]);
    expect([listStatuses(app).slice(1), countAttempts(app)]).toEqual([['quota_exceeded', 'processing'], 2]);
});

test('sends a small photo that fits the stored figures without waiting for GET /me, but not a larger batch', async () => {
    const app = await launchWithQuota(10);

    app.server.holdRequest('GET /me');
    await enqueueFiles(app, [buildFile('a.jpg', 1)], {isCapture: true});
    expect(listMediaNames(app)).toEqual(['a.jpg']);

    app.server.users[0].storageQuotaBytes = 2_000_000;
    await enqueueFiles(app, [buildFile('b.jpg', 3), buildFile('c.jpg', 3)]);
    expect([listStatuses(app), countAttempts(app)]).toEqual([['processing', 'quota_exceeded', 'quota_exceeded'], 1]);
});

test("reports the server's refusal of a small photo that fits only the stored figures", async () => {
    const app = await launchWithQuota(10);

    app.server.users[0].storageQuotaBytes = 500_000;
    await enqueueFiles(app, [buildFile('a.jpg', 1)], {isCapture: true});
    expect(listUploads(app)).toMatchObject([{error: {code: 'quota_exceeded', details: {freeBytes: 500_000}}, localUri: 'file:///a.jpg'}]);
});

test('does not count a file twice after its response was lost', async () => {
    const app = await launchWithQuota(10);

    app.server.dropResponse(UPLOAD_ROUTE);
    await enqueueFiles(app, [buildFile('a.jpg', 4)]);
    await enqueueFiles(app, [buildFile('b.jpg', 6)]);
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
