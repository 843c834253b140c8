import {MS_PER_MINUTE} from '@vitrina/contract';
import {buildMedia} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    countAttempts,
    enqueueFiles,
    listMediaNames,
    listStoredKeys,
    listUploads,
    retryUploads,
    startManualTransfer,
    updateAllMedia,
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

test('cancelling the retry of a failed conversion deletes the item', async () => {
    const app = await launchServices();

    await enqueueFiles(app, [buildFile('a.jpg')]);
    await updateAllMedia(app, {status: 'failed', failureCode: 'processing_failed'});
    app.server.holdResponse('PUT /media/:id/file');
    await retryUploads(app);
    await app.uploadQueue.cancelUploads(listUploads(app));
    await advanceTime();
    expect([listMediaNames(app), listStoredKeys(app)]).toEqual([[], []]);
});

describe('a cancelled replacement', () => {
    const replacedMedia = buildMedia({sizeBytes: 5});

    /** `faultName` is a function of the server that applies to the upload's request. */
    async function cancelReplacement(faultName, {isConnected = true} = {}) {
        const app = await launchServices({data: {media: [replacedMedia]}});
        const endFault = app.server[faultName]('PUT /media/:id/file');

        await enqueueFiles(app, [buildFile('new.jpg')], {replacedMedia});
        app.device.setConnected(isConnected);
        await app.uploadQueue.cancelUploads(listUploads(app));
        await advanceTime();

        return {...app, endFault};
    }

    test('that never arrived leaves the old file', async () => {
        const app = await cancelReplacement('failRequest');

        await advanceTime(2 * MS_PER_MINUTE);
        expect([app.server.listRecords('media'), listUploads(app), listStoredKeys(app)]).toEqual([[replacedMedia], [], []]);
    });

    test('that the server stores after the abort returns as accepted', async () => {
        const app = await cancelReplacement('holdRequest');

        app.endFault();
        await advanceTime(5_000);
        expect(listUploads(app)).toMatchObject([{status: 'processing', isCancelledLate: true}]);
    });

    test('whose response was lost returns as accepted once online, after a restart too', async () => {
        const firstApp = await cancelReplacement('dropResponse', {isConnected: false});
        const app = await firstApp.relaunchServices(() => firstApp.device.setConnected(true));

        await updateAllMedia(app);
        expect([listUploads(app), countAttempts(app)]).toMatchObject([[{status: 'ready', isCancelledLate: true}], 1]);
    });

    test('that is accepted but cannot be converted is removed', async () => {
        const app = await cancelReplacement('holdResponse');

        await updateAllMedia(app, {updatePending: false, failureCode: 'processing_failed'});
        expect([listUploads(app), listStoredKeys(app)]).toEqual([[], []]);
    });
});
