import {MS_PER_MINUTE} from '@vitrina/contract';
import {advanceTime, launchServices} from '../../../../../dev/testing/launchServices';
import {
    buildFile,
    countAttempts,
    enqueueFiles,
    listMediaNames,
    listStoredKeys,
    listUploads,
    startManualTransfer,
    UPLOAD_ROUTE,
} from './uploadFixtures';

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
