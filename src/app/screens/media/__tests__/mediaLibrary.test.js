import {screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {enterText, expectToast, pressControls, pullToRefresh} from 'app/__tests__/interactions';
import {buildFolder} from '../../../../../dev/inMemoryServer';
import {runAndFlush, setLaunchPath} from '../../../../../dev/testing/renderApp';
import {cafeFolder, emptyFolder, lunchMenu, menusFolder, playlist, poster, renderMediaPath, video} from './mediaFixtures';

const listFolderIds = (server) => [poster, video].map(({id}) => server.getRecord('media', id).folderId);

function expectOpenFolder(name) {
    expect(screen.getByTestId('breadcrumb-current')).toHaveTextContent(name);
}

test('the list view outlasts a relaunch', async () => {
    const {relaunchApp} = await renderMediaPath('media');

    await pressControls('media-view-mode');
    await relaunchApp(() => setLaunchPath('media'));
    expect(screen.getByTestId(`media-item-${video.id}`)).toHaveTextContent(/Video · 5\sMB/);
});

test("the header's and Android's back actions go up one folder before they leave", async () => {
    await renderMediaPath('media');

    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

    await pressControls(`folder-${cafeFolder.id}`, `folder-${menusFolder.id}`);
    await runAndFlush(addBackListener.mock.lastCall[1]);
    platform.restore();
    expectOpenFolder('Café');

    await pressControls('page-back');
    expectOpenFolder('All media');

    await pressControls('page-back');
    expect(screen.queryByTestId('media-library')).toBeNull();
});

test('a search spans folders, ignores accents and names the folder of each result', async () => {
    await renderMediaPath(`media?folderId=${emptyFolder.id}`);
    await pressControls('media-open-search');
    await enterText('media-search', 'PRANZ');
    expect(screen.getByTestId(/^media-item-/)).toHaveTextContent('PrânzCafé › Menus');

    await enterText('media-search', 'menus');
    await pressControls(`folder-${menusFolder.id}`);
    expectOpenFolder('Menus');
});

test('the order by size includes every folder, with sizes and the storage used', async () => {
    await renderMediaPath('media?sort=size');
    expect(screen.getAllByTestId(/^media-item-/).map(({props}) => props.testID)).toEqual(
        [lunchMenu, video, poster].map(({id}) => `media-item-${id}`),
    );
    expect(screen.getByTestId(`media-item-${lunchMenu.id}`)).toHaveTextContent(/9\sMB/);
    expect(screen.getByTestId('media-storage')).toHaveTextContent('15 MB of 1 GB used');
});

test('pull-to-refresh fetches a change that the socket missed', async () => {
    const {server} = await renderMediaPath('media');

    server.dropSockets();
    await runAndFlush(() => server.updateRecord('media', video.id, {name: 'Garden'}));
    expect(screen.queryByText('Garden')).toBeNull();

    await pullToRefresh('media-library');
    expect(screen.getByText('Garden')).toBeOnTheScreen();
});

describe('folders', () => {
    test('a renamed folder is saved and shows its new name', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls(`folder-options-${cafeFolder.id}`, 'action-rename');
        await enterText('dialog-input', 'Bistro');
        await pressControls('dialog-confirm');
        expect(server.getRecord('folders', cafeFolder.id).name).toBe('Bistro');
        expect(screen.getByTestId(`folder-${cafeFolder.id}`)).toHaveTextContent('Bistro1 item');
    });

    test('Rename starts from a name that was changed elsewhere while the options were open', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls(`folder-options-${cafeFolder.id}`);
        await runAndFlush(() => server.updateRecord('folders', cafeFolder.id, {name: 'Bistro'}));
        await pressControls('action-rename');
        expect(screen.getByTestId('dialog-input')).toHaveDisplayValue('Bistro');
    });

    test('a folder with items cannot be deleted, and says why', async () => {
        await renderMediaPath('media');
        expect(screen.getByTestId(`folder-${cafeFolder.id}`)).toHaveTextContent('Café1 item');

        await pressControls(`folder-options-${cafeFolder.id}`);
        expect(screen.getByTestId('action-delete')).toBeDisabled();
        expect(screen.getByTestId('action-delete')).toHaveTextContent(/isn't empty/);
    });

    test('deleting the open folder opens its parent', async () => {
        const {server} = await renderMediaPath(`media?folderId=${menusFolder.id}`, {data: {media: []}});

        await pressControls(`folder-options-${menusFolder.id}`, 'action-delete', 'dialog-confirm');
        expectOpenFolder('Café');
        expect(server.listRecords('folders')).toEqual([cafeFolder, emptyFolder]);
    });

    test('a folder that is deleted elsewhere says so', async () => {
        const {server} = await renderMediaPath(`media?folderId=${emptyFolder.id}`);

        await runAndFlush(() => server.deleteRecord('folders', emptyFolder.id));
        await screen.findByText('This folder was deleted', {}, {timeout: 30_000});
        await pressControls('media-reset');
        expectOpenFolder('All media');
    });

    test('a moved folder is not offered as its own destination, and Undo moves it back', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls(`folder-options-${cafeFolder.id}`, 'action-move');
        expect(screen.queryByTestId(`folder-${cafeFolder.id}`)).toBeNull();
        expect(screen.getByTestId('folder-picker-confirm')).toBeDisabled();

        await pressControls(`folder-${emptyFolder.id}`, 'folder-picker-confirm');
        expect(server.getRecord('folders', cafeFolder.id).parentId).toBe(emptyFolder.id);

        await pressControls('toast-action');
        expect(server.getRecord('folders', cafeFolder.id).parentId).toBeNull();
    });

    test('the depth limit is reported before a name is asked for', async () => {
        const folders = [];

        while (folders.length < 10) {
            folders.push(buildFolder({parentId: folders.at(-1)?.id ?? null}));
        }

        await renderMediaPath(`media?folderId=${folders.at(-1).id}`, {data: {folders}});
        await pressControls('media-new-folder');
        expectToast('Folders can be nested up to 10 levels deep.');
        expect(screen.queryByTestId('dialog')).toBeNull();
    });
});

describe('a selection', () => {
    const moveAllItems = () =>
        pressControls('media-select', 'media-select-all', 'selection-move', `folder-${emptyFolder.id}`, 'folder-picker-confirm');

    test('a failed move keeps the selection, and the next one is a single request that can be undone', async () => {
        const {server} = await renderMediaPath('media');

        server.failRequest('POST /media/move', {code: 'internal_error'});
        await moveAllItems();
        expectToast('The server ran into a problem.');
        expect(listFolderIds(server)).toEqual([null, null]);

        await pressControls('selection-move', `folder-${emptyFolder.id}`, 'folder-picker-confirm');
        expect(listFolderIds(server)).toEqual([emptyFolder.id, emptyFolder.id]);
        expect(server.listRequests('POST /media/move')).toHaveLength(2);

        await pressControls('toast-action');
        expect(listFolderIds(server)).toEqual([null, null]);
    });

    test.each([
        ['media', video.id, 'folderId', ['media-select', 'media-select-all', 'selection-move']],
        ['folders', cafeFolder.id, 'parentId', [`folder-options-${cafeFolder.id}`, 'action-move']],
    ])("Undo of a move of %s keeps another user's later move", async (collectionName, id, field, testIds) => {
        const otherFolder = buildFolder();
        const {server} = await renderMediaPath('media', {data: {folders: [cafeFolder, menusFolder, emptyFolder, otherFolder]}});

        await pressControls(...testIds, `folder-${emptyFolder.id}`, 'folder-picker-confirm');
        await runAndFlush(() => server.updateRecord(collectionName, id, {[field]: otherFolder.id}));
        await pressControls('toast-action');

        expectToast('has changed since');
        expect(server.getRecord(collectionName, id)[field]).toBe(otherFolder.id);
    });

    test('Undo returns each item to its own folder, also when one has been deleted since', async () => {
        const {server} = await renderMediaPath('media?sort=size');

        await moveAllItems();
        await runAndFlush(() => server.deleteRecord('media', video.id));
        await pressControls('toast-action');
        expect(server.listRecords('media').map(({folderId}) => folderId)).toEqual([null, menusFolder.id]);
    });

    test('the unused items of every folder are deleted in one request, which names the storage that it frees', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls('media-type-filter', 'option-unused', 'media-select', 'media-select-all', 'selection-delete');
        expect(screen.getByTestId('dialog')).toHaveTextContent(/frees up 14 MB/);

        await pressControls('dialog-confirm');
        expect([server.listRecords('media'), server.listRequests('POST /media/delete').length]).toEqual([[poster], 1]);
        expect(screen.getByText('Everything here is in use')).toBeOnTheScreen();
    });

    test('the items stay selected after a refusal', async () => {
        const {server} = await renderMediaPath('media');

        server.users[0].role = 'viewer';
        await moveAllItems();
        expectToast('You can view this account but not change it.');
        expect(screen.getByTestId('page-title')).toHaveTextContent('2 selected');
    });

    test('an item that a filter hides is not deleted', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls('media-select', 'media-select-all', 'media-type-filter', 'option-video', 'selection-delete', 'dialog-confirm');
        expect(server.listRecords('media')).toEqual([poster, lunchMenu]);
        expect(screen.getByTestId('page-title')).toHaveTextContent('Media');
    });

    test('keeps its items across searches, and names them before a deletion', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls('media-open-search');
        await enterText('media-search', 'tour');
        await pressControls('media-select', `media-item-${video.id}`);
        await enterText('media-search', 'pranz');
        await pressControls(`media-item-${lunchMenu.id}`, 'selection-delete');
        expect(screen.getByTestId('deletion-items')).toHaveTextContent('Tour, Prânz');

        await pressControls('dialog-confirm');
        expect(server.listRecords('media')).toEqual([poster]);
    });

    test.each([
        ['selection-move', [`folder-${emptyFolder.id}`, 'folder-picker-confirm'], 'Moved 1 item to Spa'],
        ['selection-delete', ['dialog-confirm'], 'Deleted 1 item'],
    ])('%s does not count an item that is deleted elsewhere meanwhile', async (actionTestID, confirmTestIDs, expectedText) => {
        const {server} = await renderMediaPath('media');

        await pressControls('media-select', 'media-select-all', actionTestID);
        await runAndFlush(() => server.deleteRecord('media', video.id));
        await pressControls(...confirmTestIDs);
        expectToast(expectedText);
    });

    test('is added to a playlist', async () => {
        const {server} = await renderMediaPath('media');

        await pressControls('media-select', `media-item-${video.id}`, 'selection-add-to-playlist', `option-${playlist.id}`);
        expect(server.getRecord('playlists', playlist.id).items.map(({mediaId}) => mediaId)).toEqual([poster.id, video.id]);
    });
});

test('a folder name that a sibling has gets a warning', async () => {
    await renderMediaPath('media');
    await pressControls(`folder-options-${emptyFolder.id}`, 'action-rename');
    expect(screen.queryByTestId('dialog-input-warning')).toBeNull();

    await enterText('dialog-input', ' café');
    expect(screen.getByTestId('dialog-input-warning')).toHaveTextContent(/already a folder with this name/);

    await enterText('dialog-input', menusFolder.name);
    expect(screen.queryByTestId('dialog-input-warning')).toBeNull();

    await pressControls('dialog-confirm', 'media-new-folder');
    await enterText('dialog-input', cafeFolder.name);
    expect(screen.getByTestId('dialog-input-warning')).toBeOnTheScreen();
});

test('offline, every write is disabled', async () => {
    const {device} = await renderMediaPath('media');

    await runAndFlush(() => device.setConnected(false));
    ['media-upload', 'media-new-folder'].forEach((testID) => expect(screen.getByTestId(testID)).toBeDisabled());

    await pressControls('media-select', 'media-select-all');
    screen.getAllByTestId(/^selection-/).forEach((button) => expect(button).toBeDisabled());
});

test('a tablet shows the detail beside the library, and closes it after a deletion', async () => {
    await renderMediaPath('media', {width: 1024});
    await pressControls(`media-item-${video.id}`);
    expect(screen.getByTestId('media-library')).toBeOnTheScreen();

    await pressControls('media-delete', 'dialog-confirm');
    expect(screen.getByTestId('media-placeholder')).toBeOnTheScreen();
});
