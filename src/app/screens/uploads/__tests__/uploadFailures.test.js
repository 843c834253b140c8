import {fireEvent, screen} from '@testing-library/react-native';
import {expectToast, pressControls} from 'app/__tests__/interactions';
import {buildMedia, buildScreen, buildUser} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const buildFile = (name, sizeBytes = 2_010_000) => ({uri: `file:///${name}`, name, type: 'image', sizeBytes});
const expectStatus = (text) => expect(screen.getByTestId('upload-status')).toHaveTextContent(text);
const advanceTime = (durationMs) => runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function enqueueFiles({services, server}, files, options) {
    return runAndFlush(() => services.uploadQueue.enqueueFiles(files, {userId: server.users[0].id, ...options}));
}

test('a refused upload follows the free storage, which never reads the same as its size', async () => {
    const media = [buildMedia({sizeBytes: 990_000}), buildMedia({sizeBytes: 8_010_000})];
    const app = await renderApp({data: {media, users: [buildUser({storageQuotaBytes: 10_000_000})]}});

    await enqueueFiles(app, [buildFile('menu.jpg')]);
    expectStatus(/needs 2.1 MB and 1 MB is free/);

    for (const [{id}, expectedText] of [
        [media[0], /needs 2.1 MB and 1.9 MB is free/],
        [media[1], /but there is now/],
    ]) {
        await runAndFlush(() => app.server.deleteRecord('media', id));
        await advanceTime(2_000);
        expectStatus(expectedText);
    }
});

test('a double tap cancels one upload, and a later tap the next', async () => {
    const app = await renderApp();
    const pressFirstRemoveButton = () =>
        runAndFlush(() => {
            fireEvent.press(screen.getAllByTestId('upload-remove')[0]);
        });

    await runAndFlush(() => app.device.setConnected(false));
    await enqueueFiles(app, [buildFile('first.jpg'), buildFile('second.jpg')]);
    await pressFirstRemoveButton();
    await advanceTime(200);
    await pressFirstRemoveButton();
    expect(screen.getByTestId('upload-row')).toHaveTextContent(/second.jpg/);

    await advanceTime(300);
    await pressFirstRemoveButton();
    expect(screen.queryByTestId('upload-row')).toBeNull();
});

test('a replacement overwrites a newer file only after "Replace anyway"', async () => {
    const replacedMedia = buildMedia();
    const app = await renderApp({data: {media: [replacedMedia]}});
    const getStoredSize = () => app.server.getRecord('media', replacedMedia.id).sizeBytes;

    await enqueueFiles(app, [buildFile('newer.jpg', 2_000)], {replacedMedia});
    await runAndFlush(() => app.server.updateRecord('media', replacedMedia.id, {updatePending: false}));
    await pressControls('upload-remove');
    await advanceTime(1_000);
    await enqueueFiles(app, [buildFile('older.jpg', 1_000)], {replacedMedia});
    expectStatus(/Someone replaced this file after you chose yours/);
    expect(screen.getByTestId('upload-retry')).toHaveTextContent('Replace anyway');

    await runAndFlush(() => [false, true].forEach(app.device.setForeground));
    expect(getStoredSize()).toBe(2_000);

    await pressControls('upload-retry');
    expect(getStoredSize()).toBe(1_000);
});

test('a failed replacement names the new file, and discarding it leaves no notice', async () => {
    const replacedMedia = buildMedia({name: 'Poster'});
    const app = await renderApp({path: `media/${replacedMedia.id}`, data: {media: [replacedMedia]}});

    await enqueueFiles(app, [buildFile('damaged.jpg')], {replacedMedia});
    await runAndFlush(() => app.server.updateRecord('media', replacedMedia.id, {updatePending: false, failureCode: 'file_corrupt'}));
    expect(screen.getByTestId('upload-row')).toHaveTextContent(/^damaged.jpgThis file is damaged.*The previous file stays/);

    await pressControls('upload-remove');
    expect([screen.queryByTestId('upload-row'), screen.queryByTestId('media-failure')]).toEqual([null, null]);
});

test('the failure of a file that a screen waits for is reported at once, also after its override has ended', async () => {
    const targetScreen = buildScreen({name: 'Window'});
    const app = await renderApp({data: {screens: [targetScreen]}});
    const setOverride = (contentOverride) => runAndFlush(() => app.server.updateRecord('screens', targetScreen.id, {contentOverride}));

    await enqueueFiles(app, [buildFile('offer.jpg'), buildFile('other.jpg')]);

    const {id: mediaId} = app.server.listRecords('media').find(({name}) => name === 'offer.jpg');

    await setOverride({mediaId, expiresAt: null});
    await setOverride(null);
    await runAndFlush(() => app.server.updateRecord('media', mediaId, {status: 'failed', failureCode: 'file_corrupt'}));
    expectToast("“offer.jpg” wasn't uploaded. It won't show on Window. This file is damaged");
});
