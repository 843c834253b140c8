import {screen} from '@testing-library/react-native';
import {LIMITS} from '@vitrina/contract';
import {pressControl, pressControls} from 'app/__tests__/interactions';
import {renderWithProviders} from 'app/__tests__/renderWithProviders';
import {Button} from 'app/components';
import {buildGroup, buildMedia, buildPlaylist, buildScreen, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {useAddToPlaylist} from 'app/screens/playlists/picker/useAddToPlaylist';

const poster = buildMedia();
const video = buildMedia({type: 'video', durationSec: 30});
const lobby = buildScreen();

function AddButton() {
    const addToPlaylist = useAddToPlaylist();

    return <Button label="Add" onPress={() => addToPlaylist([video.id])} testID="add" />;
}

async function openPicker(itemCount = 1, screens = [], groups = []) {
    const playlist = buildPlaylist({items: Array(itemCount).fill({mediaId: poster.id})});
    const server = createInMemoryServer({media: [poster, video], playlists: [playlist], screens, groups});
    const listDurations = () => server.listRecords('playlists').map(({items}) => items.map(({durationSec}) => durationSec));

    await renderWithProviders(<AddButton />, server);
    await pressControl('add');

    return {server, playlist, listDurations};
}

test('appends to the newest version of a playlist, and Undo restores it', async () => {
    const {server, playlist, listDurations} = await openPicker();

    server.dropSockets();
    server.updateRecord('playlists', playlist.id, {items: [{...playlist.items[0], durationSec: 5}], updatedAt: '2999-01-01T00:00:00.000Z'});
    await pressControl(`option-${playlist.id}`);
    expect(listDurations()).toEqual([[5, 30]]);

    await pressControl('toast-action');
    expect(listDurations()).toEqual([[5]]);
});

test("Undo keeps the items after another user's save", async () => {
    const {server, playlist, listDurations} = await openPicker();
    const [otherItem] = buildPlaylist({items: [{mediaId: video.id, durationSec: 7}]}).items;

    await pressControl(`option-${playlist.id}`);

    const [firstItem, addedItem] = server.getRecord('playlists', playlist.id).items;

    server.dropSockets();
    server.updateRecord('playlists', playlist.id, {items: [addedItem, firstItem, otherItem], updatedAt: '2999-01-01T00:00:00.000Z'});
    await pressControl('toast-action');

    expect(listDurations()).toEqual([[30, 10, 7]]);
    expect(screen.getByText('Not undone, because it has changed since.')).toBeOnTheScreen();
});

test('creates a playlist with a suggested name, and Undo deletes it', async () => {
    const {listDurations} = await openPicker();

    await pressControl('picker-new-playlist');
    await pressControl('dialog-confirm');
    expect(screen.getByText('Added 1 item to “Playlist 1”')).toBeOnTheScreen();
    expect(screen.queryByText('Put on a screen')).toBeNull();
    expect(listDurations()).toEqual([[10], [30]]);

    await pressControl('toast-action');
    expect(listDurations()).toEqual([[10]]);
});

test('offers to put a new playlist on a screen', async () => {
    const {server} = await openPicker(1, [buildScreen()]);

    await pressControl('picker-new-playlist');
    await pressControl('dialog-confirm');
    expect(screen.getByTestId('toast-secondary-action')).toHaveTextContent('Put on a screen');

    await pressControl('toast-secondary-action');
    await pressControl('picker-confirm');
    expect(server.listRecords('screens')[0].playlistId).toBe(server.listRecords('playlists')[1].id);
});

test("Undo reverts a new playlist's assignment to a group", async () => {
    const group = buildGroup();
    const {server} = await openPicker(1, [buildScreen({groupIds: [group.id]}), lobby], [group]);

    await pressControls('picker-new-playlist', 'dialog-confirm', 'toast-secondary-action', `group-chip-${group.id}`, 'picker-confirm');
    expect(server.listRecords('playlists')[1].groupIds).toEqual([group.id]);

    await pressControl('toast-action');
    expect(server.listRecords('playlists')[1].groupIds).toEqual([]);
});

test.each([
    ['assigned', (playlistId) => ['screens', lobby.id, {playlistId}]],
    ['edited', (playlistId) => ['playlists', playlistId, {name: 'Offers', updatedAt: '2999-01-01T00:00:00.000Z'}]],
])('Undo keeps a new playlist that has been %s since', async (_, getUpdateArguments) => {
    const {server, listDurations} = await openPicker(1, [lobby]);

    await pressControl('picker-new-playlist');
    await pressControl('dialog-confirm');
    await runAndFlush(() => server.updateRecord(...getUpdateArguments(server.listRecords('playlists').at(-1).id)));
    await pressControl('toast-action');

    expect(screen.getByText('Not undone, because it has changed since.')).toBeOnTheScreen();
    expect(listDurations()).toEqual([[10], [30]]);
});

test('names the limit of a full playlist', async () => {
    const {playlist} = await openPicker(LIMITS.playlistItems);

    await pressControl(`option-${playlist.id}`);

    expect(screen.getByText('A playlist can have up to 500 items.')).toBeOnTheScreen();
});
