import {MS_PER_MINUTE} from '@vitrina/contract';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    countAttempts,
    enqueueFiles,
    listMediaNames,
    listStatuses,
    listUploads,
    startManualTransfer,
    UPLOAD_ROUTE,
} from './uploadFixtures';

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
