import {buildMedia, buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {buildFile, enqueueFiles, listMediaNames, listStatuses, listUploads, retryUploads, UPLOAD_ROUTE} from './uploadFixtures';

const listReasons = (app) => listUploads(app).map(({error}) => error?.details.reason);

test('a user who becomes a viewer has the running and the queued uploads stopped, and can send them once allowed again', async () => {
    const app = await launchServices();
    const setRole = (role) => app.server.updateUserAccess(app.server.users[0].id, {role, isOwner: false});
    const releaseRequest = app.server.holdRequest(UPLOAD_ROUTE);

    await enqueueFiles(app, [buildFile('first.mp4'), buildFile('second.mp4')]);
    setRole('viewer');
    await advanceTime();
    expect(listReasons(app)).toEqual(['read_only', 'read_only']);
    expect(app.device.fileUploader.uploadFile.mock.calls.map(([{signal}]) => signal.aborted)).toEqual([true]);

    releaseRequest();
    await advanceTime();
    setRole('editor');
    await advanceTime();
    await retryUploads(app);
    expect(listStatuses(app)).toEqual(['processing', 'processing']);
    expect(listMediaNames(app)).toEqual(['first.mp4', 'second.mp4']);
});

test("a limited user's replacement stops when its item starts to play on another screen", async () => {
    const media = buildMedia({isUsedOnOtherScreens: false});
    const app = await launchServices({data: {users: [buildUser({groupIds: []})], media: [media]}});

    app.server.holdRequest('PUT /media/:id/file');
    await enqueueFiles(app, [buildFile('new.jpg')], {replacedMedia: media});
    expect(listStatuses(app)).toEqual(['queued']);

    app.server.updateRecord('media', media.id, {isUsedOnOtherScreens: true});
    await advanceTime();
    expect(listReasons(app)).toEqual(['affects_other_screens']);
});
