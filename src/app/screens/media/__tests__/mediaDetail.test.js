import {fireEvent, screen} from '@testing-library/react-native';
import {expectToast, pressControls} from 'app/__tests__/interactions';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {emptyFolder, lunchMenu, playlist, poster, renderMediaPath, video} from './mediaFixtures';

test('shows the facts of a video, and loads it only when it is played', async () => {
    await renderMediaPath(`media/${video.id}`);
    ['Video', '5 MB', '1920 × 1080', '30 s', 'All media', 'Not in any playlist yet'].forEach((text) =>
        expect(screen.getByText(text)).toBeOnTheScreen(),
    );
    expect(screen.queryByTestId('media-video')).toBeNull();

    await pressControls('media-preview-button');
    expect(screen.getByTestId('media-video')).toHaveProp('uri', video.url);

    await runAndFlush(() => fireEvent(screen.getByTestId('media-video'), 'error'));
    expectToast("The video couldn't be loaded.");
    expect(screen.getByLabelText('Play video')).toBeOnTheScreen();
});

test.each([
    ['On 2 screens now', [2, 2]],
    ['On 1 screen now', [2, 1]],
    ['Sending to 2 screens…', [1, 1]],
])('reads "%s" when the screens have applied the config versions %j of 2', async (expectedText, appliedVersions) => {
    const screens = appliedVersions.map((appliedConfigVersion) =>
        buildScreen({playlistId: playlist.id, configVersion: 2, appliedConfigVersion}),
    );

    await renderMediaPath(`media/${poster.id}`, {data: {screens}});
    expect(screen.getByTestId('media-showing')).toHaveTextContent(expectedText);
});

test('shows the upload date', async () => {
    const media = buildMedia({uploadedAt: new Date(2020, 2, 5, 9, 30).toISOString()});

    await renderMediaPath(`media/${media.id}`, {data: {media: [media]}});
    expect(screen.getByTestId('media-fact-uploadedAt')).toHaveTextContent('Uploaded5 Mar 2020, 09:30');
});

test('moves the file to the chosen folder', async () => {
    const {server} = await renderMediaPath(`media/${poster.id}`);

    await pressControls('media-move', `folder-${emptyFolder.id}`, 'folder-picker-confirm');
    expect(server.getRecord('media', poster.id).folderId).toBe(emptyFolder.id);
    expect(screen.getByTestId('media-fact-folder')).toHaveTextContent('FolderSpa');
});

test('follows an item through processing, an update and their failures', async () => {
    const media = buildMedia({status: 'processing'});
    const {server} = await renderMediaPath(`media/${media.id}`, {data: {media: [media]}});
    const applyChanges = (changes) => runAndFlush(() => server.updateRecord('media', media.id, changes));

    expect(screen.getByTestId('media-processing')).toHaveTextContent(/once it's ready/);
    expect(screen.getByTestId('media-add-to-playlist')).toBeDisabled();
    expect(screen.queryByTestId('media-rotate')).toBeNull();

    await applyChanges({status: 'failed', failureCode: 'file_corrupt'});
    expect(screen.getByTestId('media-failure')).toHaveTextContent(/damaged or incomplete.*Choose another file/);
    expect(screen.queryByTestId('media-show-on-screen')).toBeNull();

    await applyChanges({status: 'ready', updatePending: true});
    expect(screen.getByTestId('media-processing')).toHaveTextContent(/This version plays until/);

    await applyChanges({updatePending: false});
    expect(screen.getByTestId('media-failure')).toHaveTextContent(/the previous version staysThe new file was damaged/);

    await pressControls('media-failure-dismiss');
    expect([screen.queryByTestId('media-failure'), server.getRecord('media', media.id).failureCode]).toEqual([null, null]);
});

test('Undo of a rotation reverts its activity entry', async () => {
    const {server} = await renderMediaPath(`media/${poster.id}`);

    await pressControls('media-rotate', 'action-90', 'toast-action');

    const [{headers}] = server.listRequests('POST /media/:id/rotate');

    expect(server.listRequests('POST /activity/:id/revert')).toMatchObject([{path: `/activity/${headers['activity-id']}/revert`}]);
});

test.each([
    [390, ['File']],
    [1024, ['Media', 'File']],
])('at width %d, an item that is deleted elsewhere says so, and Close returns to the library', async (width, expectedTitles) => {
    const {server} = await renderMediaPath('media', {width});
    const listTitles = () => screen.getAllByTestId('page-title').map(({props}) => props.children);

    await pressControls(`media-item-${video.id}`);
    await runAndFlush(() => server.deleteRecord('media', video.id));
    expect(screen.getByText('This file was deleted')).toBeOnTheScreen();
    expect(listTitles()).toEqual(expectedTitles);

    await pressControls('media-missing-close');
    expect(listTitles()).toEqual(['Media']);
});

test('deleting an item in use names its playlists and screens first', async () => {
    const {server} = await renderMediaPath(`media/${poster.id}`);

    await pressControls('media-delete');
    expect(screen.getByTestId('deletion-playlists')).toHaveTextContent('BreakfastWill be left empty');
    expect(screen.getByTestId('deletion-screens')).toHaveTextContent('1 screen will have nothing to playWindow');
    expect(screen.getByTestId('deletion-remaining-none')).toHaveTextContent('1 screen will have nothing to playWindow');
    expect(server.listRequests('POST /media/delete')).toEqual([]);

    await pressControls('dialog-confirm');
    expect(server.getRecord('playlists', playlist.id).items).toEqual([]);
    expectToast('Deleted “Poster”');
    expect(screen.queryByTestId('media-detail')).toBeNull();
});

test('confirming a deletion triggers haptic feedback, and cancelling does not', async () => {
    const {device} = await renderMediaPath(`media/${video.id}`);

    await pressControls('media-delete', 'dialog-cancel');
    expect(device.haptics.triggerFeedback).not.toHaveBeenCalled();

    await pressControls('media-delete', 'dialog-confirm');
    expect(device.haptics.triggerFeedback.mock.calls).toEqual([['warning']]);
});

test.each([
    ['no known playlist', 'dialog-confirm', video, [poster, lunchMenu]],
    ['another known playlist', 'dialog-confirm', poster, [video, lunchMenu]],
    ['another known playlist', 'dialog-cancel', poster, [poster, video, lunchMenu]],
])('a playlist that only the server knows asks again, with %s and then %s', async (_, buttonTestID, media, expectedMedia) => {
    const {server} = await renderMediaPath(`media/${media.id}`);

    server.dropSockets();
    server.insertRecord('playlists', buildPlaylist({name: 'Dinner', items: [{mediaId: media.id}]}));
    await pressControls('media-delete', 'dialog-confirm');
    expect(screen.getByTestId('deletion-playlists')).toHaveTextContent(/DinnerWill be left empty/);
    expect(server.listRecords('media')).toHaveLength(3);

    await pressControls(buttonTestID);
    expect(server.listRecords('media')).toEqual(expectedMedia);
});

test('leads to each playlist that uses the item', async () => {
    await renderMediaPath(`media/${poster.id}`);
    await pressControls(`media-playlist-${playlist.id}`);
    expect(screen.getByDisplayValue('Breakfast')).toBeOnTheScreen();
});
