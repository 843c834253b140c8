import {screen} from '@testing-library/react-native';
import {enterText, pressControls} from 'app/__tests__/interactions';
import {buildMedia} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {cafeFolder, lunchMenu, menusFolder, playlist, poster, renderMediaPath, video} from './mediaFixtures';

test('items are picked across folders in the order of their selection, and an upload is checked once it is ready', async () => {
    const failedMedia = buildMedia({status: 'failed'});
    const {server, device} = await renderMediaPath(`playlists/${playlist.id}`, {data: {media: [poster, video, lunchMenu, failedMedia]}});

    await pressControls('playlist-add-items', `folder-${cafeFolder.id}`, `folder-${menusFolder.id}`, `media-item-${lunchMenu.id}`);
    await pressControls('breadcrumb-root', `media-item-${video.id}`);
    expect(screen.queryByTestId(`media-item-${failedMedia.id}`)).toBeNull();

    device.mediaPicker.pickFromLibrary.mockResolvedValueOnce({
        status: 'picked',
        files: [{uri: 'file:///special.jpg', name: 'Special', type: 'image', sizeBytes: 1_000}],
    });
    await pressControls('picker-upload', 'action-library');

    const uploadedId = server.listRecords('media').at(-1).id;

    await runAndFlush(() => server.updateRecord('media', uploadedId, {status: 'ready'}));
    await screen.findByText('Add 3 items', {}, {timeout: 30_000});
    await pressControls('picker-confirm', 'playlist-save');
    expect(server.getRecord('playlists', playlist.id).items.map(({mediaId}) => mediaId)).toEqual([
        poster.id,
        lunchMenu.id,
        video.id,
        uploadedId,
    ]);
});

test('uploads keep the order in which they were picked, and checked items outlast a search', async () => {
    const {server, device} = await renderMediaPath(`playlists/${playlist.id}`);
    const files = ['First', 'Second'].map((name) => ({uri: `file:///${name}.jpg`, name, type: 'image', sizeBytes: 1_000}));

    device.mediaPicker.pickFromLibrary.mockResolvedValueOnce({status: 'picked', files});
    await pressControls('playlist-add-items', 'picker-upload', 'action-library', `media-item-${video.id}`);
    await enterText('picker-search', 'pranz');
    await pressControls(`media-item-${lunchMenu.id}`);

    for (const name of ['Second', 'First']) {
        const {id} = server.listRecords('media').find((media) => media.name === name);

        await runAndFlush(() => server.updateRecord('media', id, {status: 'ready'}));
    }

    await screen.findByText('Add 4 items', {}, {timeout: 30_000});
    await pressControls('picker-confirm', 'playlist-save');

    const {items} = server.getRecord('playlists', playlist.id);

    expect(items.map(({mediaId}) => server.getRecord('media', mediaId).name)).toEqual(['Poster', 'First', 'Second', 'Tour', 'Prânz']);
});

test('a checked item that is deleted elsewhere is no longer counted', async () => {
    const {server} = await renderMediaPath(`playlists/${playlist.id}`);

    await pressControls('playlist-add-items', 'media-select-all');
    expect(screen.getByTestId('picker-confirm')).toHaveTextContent('Add 2 items');

    await runAndFlush(() => server.deleteRecord('media', video.id));
    expect(screen.getByTestId('picker-confirm')).toHaveTextContent('Add 1 item');
});
