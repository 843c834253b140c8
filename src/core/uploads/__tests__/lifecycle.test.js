import {MS_PER_MINUTE} from '@vitrina/contract';
import {buildFolder} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    enqueueFiles,
    listMediaNames,
    listStatuses,
    listStoredKeys,
    listUploads,
    retryUploads,
    startManualTransfer,
    updateAllMedia,
    UPLOAD_ROUTE,
} from './uploadFixtures';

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
