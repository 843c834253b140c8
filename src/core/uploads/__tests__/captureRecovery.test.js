import {buildFolder, buildMedia, buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {buildFile, countAttempts, launchWithQuota, listMediaNames, listStatuses, listUploads, signIn} from './uploadFixtures';

/** Opens the camera, which writes its file and returns no result to this process. */
function startCapture({device, server, uploadQueue}, {sizeMegabytes, ...options} = {}) {
    device.mediaPicker.takePhoto.mockImplementationOnce((context) => {
        const file = {...buildFile('capture.jpg', sizeMegabytes), name: null};

        device.state.pendingCapture = {file, context: JSON.parse(JSON.stringify(context))};

        return new Promise(() => {});
    });
    uploadQueue.captureFile('image', {name: 'Photo 7 Jan', userId: server.users[0].id, ...options});
}

test('uploads the capture to its folder, once', async () => {
    const folder = buildFolder();
    const app = await launchServices({data: {folders: [folder]}});

    startCapture(app, {folderId: folder.id});
    await (await app.relaunchServices()).relaunchServices();
    expect(app.server.listRecords('media')).toMatchObject([{name: 'Photo 7 Jan', folderId: folder.id}]);
});

test('replaces the file of the item that it was taken for', async () => {
    const replacedMedia = buildMedia({sizeBytes: 8_000_000});
    const app = await launchWithQuota(10, {media: [replacedMedia]});

    startCapture(app, {replacedMedia, sizeMegabytes: 9});
    await app.relaunchServices();
    expect(app.server.listRecords('media')).toMatchObject([{id: replacedMedia.id, sizeBytes: 9_000_000}]);
});

test.each([
    [11, 'quota_exceeded'],
    [501, 'file_too_large'],
])('refuses a capture of %i MB with %s, and keeps its file', async (sizeMegabytes, expectedCode) => {
    const firstApp = await launchWithQuota(10);

    startCapture(firstApp, {sizeMegabytes});

    const app = await firstApp.relaunchServices();

    expect([listStatuses(app), countAttempts(app), app.device.state.files.size]).toEqual([[expectedCode], 0, 1]);
});

test('waits for the user who opened the camera', async () => {
    const firstApp = await launchServices({data: {users: [buildUser(), buildUser({email: 'second@example.com'})]}});

    startCapture(firstApp);
    await firstApp.session.signOut();
    await signIn(firstApp, 1);

    const app = await firstApp.relaunchServices();

    expect([listUploads(app), countAttempts(app)]).toEqual([[], 0]);
    await app.session.signOut();
    await signIn(app);
    expect(listMediaNames(app)).toEqual(['Photo 7 Jan']);
});

test('a recovery that is itself interrupted ends with one upload', async () => {
    const firstApp = await launchServices();

    startCapture(firstApp);
    firstApp.device.fileStore.importFile.mockImplementationOnce(() => new Promise(() => {}));

    const app = await (await firstApp.relaunchServices()).relaunchServices();

    expect(listStatuses(app)).toEqual(['processing']);
});

test('a second start of the queue in one process does not recover again', async () => {
    const app = await launchServices();

    app.uploadQueue.startUploads()();
    await advanceTime();
    expect(app.device.mediaPicker.recoverCapture).toHaveBeenCalledTimes(1);
});
