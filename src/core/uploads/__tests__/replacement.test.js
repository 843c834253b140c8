import {BYTES_PER_MEGABYTE, MS_PER_MINUTE} from '@vitrina/contract';
import {buildMedia} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    enqueueFiles,
    launchWithQuota,
    listMediaNames,
    listStatuses,
    listStoredKeys,
    listUploads,
    retryUploads,
    updateAllMedia,
} from './uploadFixtures';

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

test("the user's own accepted replacement causes no conflict", async () => {
    const app = await launchServices({data: {media: [media]}});

    await enqueueFiles(app, [buildFile('first.jpg', 1)], {replacedMedia: media});
    await enqueueFiles(app, [buildFile('second.jpg', 2)], {replacedMedia: media});
    expect(listStatuses(app)).toEqual(['processing', 'processing']);
});

test('an entry that was stored without a revision is sent', async () => {
    const app = await launchServices({isConnected: false, data: {media: [media]}});
    const {storedEntries} = app.device.state;

    await enqueueFiles(app, [buildFile('new.jpg', 2)], {replacedMedia: media});

    const [key] = listStoredKeys(app);

    storedEntries.set(key, JSON.stringify({...JSON.parse(storedEntries.get(key)), mediaRevision: null}));
    expect(listStatuses(await app.relaunchServices(() => app.device.setConnected(true)))).toEqual(['processing']);
});

test('becomes a new item on retry when its target was deleted', async () => {
    const app = await launchServices();

    await enqueueFiles(app, [buildFile('new.jpg')], {replacedMedia: media});
    expect(listStatuses(app)).toEqual(['not_found']);
    await retryUploads(app);
    expect(listMediaNames(app)).toEqual(['new.jpg']);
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
