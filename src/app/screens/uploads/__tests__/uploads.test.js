import {screen} from '@testing-library/react-native';
import {expectToast} from 'app/__tests__/interactions';
import {buildMedia, buildPlaylist, buildScreen, buildUser} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';
import {pressControl, signIn} from 'app/__tests__/interactions';

const PICKER_NAMES = {photo: 'takePhoto', video: 'recordVideo', library: 'pickFromLibrary'};
const PHOTO = {uri: 'file:///photo.jpg', name: null, type: 'image', sizeBytes: 4_000_000};

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 14, 32)}));
afterEach(() => jest.useRealTimers());

async function openPicker({device}, source, result, triggerTestId = 'dashboard-upload') {
    device.mediaPicker[PICKER_NAMES[source]].mockResolvedValueOnce(result);
    await pressControl(triggerTestId);
    await pressControl(`action-${source}`);
}

const pickFiles = (app, source, files, triggerTestId) => openPicker(app, source, {status: 'picked', files}, triggerTestId);
const listOverrides = ({server}) => server.listRecords('screens').map(({contentOverride}) => contentOverride);
const expectStatus = (text) => expect(screen.getByTestId('upload-status')).toHaveTextContent(text);

function finishProcessing({server}, changes = {status: 'ready', updatePending: false}) {
    return runAndFlush(() => server.listRecords('media').forEach(({id}) => server.updateRecord('media', id, changes)));
}

test('a capture gets a readable name and moves from uploading through processing to ready', async () => {
    const app = await renderApp();
    const releaseRequest = app.server.holdRequest('POST /media');

    await pickFiles(app, 'photo', [PHOTO]);
    expect(screen.getByText('Photo 7 Jan, 14:32')).toBeOnTheScreen();
    expectStatus('2 of 4 MB');
    await runAndFlush(releaseRequest);
    expectStatus('Processing…');
    await finishProcessing(app, {conversionProgress: 0.42});
    expectStatus('Processing · 42%');
    expect(screen.getByTestId('conversion-progress')).toHaveAccessibilityValue({now: 42});
    await finishProcessing(app, {status: 'ready', conversionProgress: undefined});
    expectStatus('Ready');
    expect(screen.queryByTestId('toast')).toBeNull();
    await pressControl('uploads-dismiss');
    expect(screen.queryByTestId('upload-queue')).toBeNull();
});

test.each([
    ['photo', 'camera', 'Camera access is off'],
    ['video', 'microphone', 'Microphone access is off'],
    ['library', 'photos', 'Photo access is off'],
])('a refused permission for %s explains itself and opens the system settings', async (source, permission, expectedTitle) => {
    const app = await renderApp();

    await openPicker(app, source, {status: 'denied', permission});
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressControl('dialog-confirm');
    expect(app.device.systemLinks.openAppSettings).toHaveBeenCalledTimes(1);
});

test('uploads the files that loaded, and offers to choose the others again', async () => {
    const app = await renderApp();

    await openPicker(app, 'library', {status: 'picked', files: [{...PHOTO, name: 'a.jpg'}], failedCount: 2});
    expect(screen.getByText("2 files couldn't be opened")).toBeOnTheScreen();
    expect(app.server.listRecords('media')).toHaveLength(1);

    app.device.mediaPicker.pickFromLibrary.mockResolvedValueOnce({status: 'picked', files: [{...PHOTO, name: 'b.jpg'}], failedCount: 0});
    await pressControl('dialog-confirm');
    expect(app.server.listRecords('media')).toHaveLength(2);
    expect(screen.queryByText(/couldn't be opened/)).toBeNull();
});

test('says why no picker opens while an earlier selection loads', async () => {
    await openPicker(await renderApp(), 'photo', {status: 'busy'});
    expectToast('The phone is still preparing what you chose earlier. Try again when it starts uploading.');
});

test('a capture over quota stays with the numbers, and discarding it asks first', async () => {
    const app = await renderApp({data: {users: [buildUser({storageQuotaBytes: 1_000_000})]}});

    await pickFiles(app, 'photo', [PHOTO]);
    expectStatus(/this needs 4 MB and 1 MB is free/);
    await pressControl('upload-remove');
    await pressControl('dialog-cancel');
    expect(app.device.state.files.size).toBe(1);
    await pressControl('upload-remove');
    await pressControl('dialog-confirm');
    expect([app.device.state.files.size, screen.queryByTestId('upload-queue')]).toEqual([0, null]);
});

test('sign-out warns of a capture that was refused', async () => {
    await pickFiles(await renderApp({data: {users: [buildUser({storageQuotaBytes: 1})]}}), 'photo', [PHOTO]);
    await pressControl('open-settings');
    await pressControl('sign-out');
    expect(screen.getByTestId('sign-out-uploads')).toHaveTextContent(/^1 photo or video you took couldn't be uploaded/);
});

test('a capture that arrives while its discard question is open is still discarded', async () => {
    const app = await renderApp();
    const releaseRequest = app.server.holdRequest('POST /media');

    await pickFiles(app, 'photo', [PHOTO]);
    await pressControl('upload-remove');
    await runAndFlush(releaseRequest);
    await finishProcessing(app);
    await pressControl('dialog-confirm');
    expect(app.server.listRecords('media')).toEqual([]);
});

test('a full phone says how much space it needs, and the upload continues on return to the app', async () => {
    const app = await renderApp();

    app.device.fileUploader.uploadFile.mockRejectedValueOnce(Object.assign(new Error('ENOSPC'), {isStorageFull: true}));
    await pickFiles(app, 'photo', [PHOTO]);
    expectStatus(/Your phone needs 4 MB of free space/);
    await runAndFlush(() => app.device.setForeground(false));
    await runAndFlush(() => app.device.setForeground(true));
    expectStatus('Processing…');
});

test('a photo is kept when the session ends while the camera is open', async () => {
    const app = await renderApp();
    let closeCamera;

    await openPicker(app, 'photo', new Promise((resolve) => (closeCamera = resolve)));
    await runAndFlush(app.services.session.signOut);
    await runAndFlush(() => closeCamera({status: 'picked', files: [PHOTO]}));
    await signIn(app.server.users[0]);
    expect(app.server.listRecords('media')).toMatchObject([{name: 'Photo 7 Jan, 14:32'}]);
});

test('a damaged file offers no retry, and discarding it deletes its item', async () => {
    const app = await renderApp();

    await pickFiles(app, 'library', [PHOTO]);
    await finishProcessing(app, {status: 'failed', failureCode: 'file_corrupt'});
    expectStatus(/damaged or incomplete/);
    expect(screen.queryByTestId('upload-retry')).toBeNull();
    await pressControl('upload-remove');
    expect(app.server.listRecords('media')).toEqual([]);
});

test('a batch of 100 files takes one row, and one action adds them to a playlist in their order', async () => {
    const playlist = buildPlaylist();
    const app = await renderApp({data: {playlists: [playlist]}});
    const files = Array.from({length: 100}, (_, index) => ({...PHOTO, name: `${100 - index}.jpg`}));

    await pickFiles(app, 'library', files);
    await finishProcessing(app);
    expect(screen.getByTestId('upload-batch')).toHaveTextContent('100 files are ready');
    expect(screen.queryByTestId('upload-row')).toBeNull();
    await pressControl('uploads-add-to-playlist');
    await pressControl(`option-${playlist.id}`);

    const {items} = app.server.getRecord('playlists', playlist.id);

    expect(items.map(({mediaId}) => app.server.getRecord('media', mediaId).name)).toEqual(files.map(({name}) => name));
    expect(screen.queryByTestId('upload-queue')).toBeNull();
});

test.each([
    [1, {status: 'ready'}, '“menu.jpg” is ready.'],
    [1, {status: 'failed', failureCode: 'file_corrupt'}, "“menu.jpg” wasn't uploaded. This file is damaged"],
    [2, {status: 'ready'}, '2 files are ready'],
])('on another page, %i uploads that end as %j are reported in a toast', async (fileCount, changes, expectedText) => {
    const app = await renderApp();

    await pickFiles(app, 'library', Array(fileCount).fill({...PHOTO, name: 'menu.jpg'}));
    await pressControl('open-settings');
    await finishProcessing(app, changes);
    expectToast(expectedText);
});

describe('cancelling a replacement', () => {
    const route = 'PUT /media/:id/file';
    const expectedNotice = 'It was too late to cancel. The file was replaced with “Photo 7 Jan, 14:32”.';

    async function startReplacement(source, holdName) {
        const media = buildMedia();
        const app = await renderApp({path: `media/${media.id}`, data: {media: [media]}});
        const releaseUpload = app.server[holdName](route);

        await pickFiles(app, source, [PHOTO], 'media-replace');

        return {...app, releaseUpload};
    }

    test('removes its row only once the server confirms that it has no file', async () => {
        const app = await startReplacement('library', 'holdRequest');
        const releaseCheck = app.server.holdRequest(route);

        await pressControl('upload-remove');
        expect(screen.getByTestId('upload-cancelling')).toBeOnTheScreen();
        await runAndFlush(releaseCheck);
        expect(screen.queryByTestId('upload-queue')).toBeNull();
    });

    test('says that the file was replaced when the server already had it', async () => {
        const app = await startReplacement('library', 'holdResponse');

        await pressControl('upload-remove');
        expectStatus('Too late to cancel. Processing…');
        await finishProcessing(app);
        expectStatus('Replaced');
        expectToast(expectedNotice);
    });

    test('says that the file was replaced when that happened during the discard question', async () => {
        const app = await startReplacement('photo', 'holdRequest');

        await pressControl('upload-remove');
        await runAndFlush(app.releaseUpload);
        await finishProcessing(app);
        await pressControl('dialog-confirm');
        expectToast(expectedNotice);
    });

    test('is not offered after the last byte', async () => {
        const app = await startReplacement('library', 'holdResponse');

        await runAndFlush(() => {
            app.device.fileUploader.uploadFile.mock.lastCall[0].onProgress({sentBytes: 1, totalBytes: 1});
            jest.advanceTimersByTime(250);
        });
        expect(screen.queryByTestId('upload-remove')).toBeNull();
        await runAndFlush(app.releaseUpload);
        expectStatus('Processing…');
        expect(screen.queryByTestId('upload-remove')).toBeNull();
    });
});

describe('Show on screen', () => {
    test('goes to the only screen at once, before processing ends, and its duration can be changed', async () => {
        const app = await renderApp({data: {screens: [buildScreen()]}});

        await pickFiles(app, 'photo', [PHOTO]);
        await pressControl('upload-show');

        const [{id: mediaId}] = app.server.listRecords('media');

        expectToast("Set for Window, for the rest of today. It starts as soon as it's ready.");
        expect(listOverrides(app)).toEqual([{mediaId, expiresAt: expect.stringMatching(/T22:00:00.000Z$/)}]);
        await pressControl('toast-secondary-action');
        await pressControl('duration-indefinite');
        await pressControl('picker-confirm');
        expect(listOverrides(app)).toEqual([{mediaId, expiresAt: null}]);
        await finishProcessing(app);
        expectStatus('Sending to Window…');

        const [{id, configVersion}] = app.server.listRecords('screens');

        await runAndFlush(() => app.server.updateRecord('screens', id, {appliedConfigVersion: configVersion}));
        await runAndFlush(() => jest.advanceTimersByTimeAsync(250));
        expectStatus('On Window');
        await runAndFlush(() => app.server.updateRecord('screens', id, {playerVersion: '1.0.0'}));
        await runAndFlush(() => jest.advanceTimersByTimeAsync(250));
        expectStatus('Set for Window · Restart the player to apply');
    });

    test('does not report the file as shown while the write is in flight', async () => {
        const app = await renderApp({data: {screens: [buildScreen()]}});

        await pickFiles(app, 'photo', [PHOTO]);
        await finishProcessing(app);
        app.server.holdRequest('PATCH /screens');
        await pressControl('upload-show');

        expectStatus('Sending to Window…');
    });

    test('shows a whole batch, in its order', async () => {
        const app = await renderApp({data: {screens: [buildScreen()]}});

        await pickFiles(app, 'library', [PHOTO, PHOTO]);
        await finishProcessing(app);
        await pressControl('uploads-show-on-screen');
        await pressControl('picker-confirm');

        expect(listOverrides(app)).toMatchObject([{mediaIds: app.server.listRecords('media').map(({id}) => id)}]);
    });

    test('an expired override leaves the upload status, and its item becomes unused', async () => {
        const app = await renderApp({path: 'media?type=unused', data: {screens: [buildScreen()]}});

        await pickFiles(app, 'photo', [PHOTO], 'media-upload');
        await finishProcessing(app);

        const [{id: mediaId}] = app.server.listRecords('media');
        const [{id: screenId}] = app.server.listRecords('screens');
        const contentOverride = {mediaId, expiresAt: new Date(2027, 0, 7, 14, 33).toISOString()};

        await runAndFlush(() => app.server.updateRecord('screens', screenId, {contentOverride}));
        await runAndFlush(() => jest.advanceTimersByTimeAsync(59_000));
        expectStatus('On Window');
        expect(screen.queryByTestId(`media-item-${mediaId}`)).toBeNull();

        await runAndFlush(() => jest.advanceTimersByTimeAsync(1_000));
        expectStatus('Ready');
        expect(screen.getByTestId(`media-item-${mediaId}`)).toBeOnTheScreen();
    });

    test('a checked screen that is unpaired meanwhile no longer counts', async () => {
        const screens = [buildScreen(), buildScreen()];
        const app = await renderApp({data: {screens}});

        await pickFiles(app, 'photo', [PHOTO]);
        await pressControl('upload-show');
        await pressControl(`option-${screens[0].id}`);
        await runAndFlush(() => app.server.deleteRecord('screens', screens[0].id));
        expect(screen.getByText('0 selected')).toBeOnTheScreen();
        expect(screen.getByTestId('picker-confirm')).toBeDisabled();
    });

    test('asks which of several screens, mentions an offline one, and Undo restores what each showed', async () => {
        const media = buildMedia();
        const contentOverride = {mediaId: media.id, expiresAt: null};
        const app = await renderApp({data: {media: [media], screens: [buildScreen({contentOverride}), buildScreen({status: 'offline'})]}});

        await pickFiles(app, 'photo', [PHOTO]);
        await finishProcessing(app);

        for (const testID of ['upload-show', 'picker-select-all', 'duration-hour', 'picker-confirm']) {
            await pressControl(testID);
        }

        expectToast('Set for 2 screens, for 1 hour. It replaces “Poster.jpg”. 1 is offline and will show it when online.');
        expect(listOverrides(app)).toMatchObject(Array(2).fill({expiresAt: new Date(2027, 0, 7, 15, 32).toISOString()}));
        await pressControl('toast-action');
        expect(listOverrides(app)).toEqual([contentOverride, null]);
    });
});
