import {
    buildAlert,
    buildMedia,
    buildPlaylist,
    buildPlayRecord,
    buildScreen,
    buildUser,
    createInMemoryServer,
} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const screens = [buildScreen({name: 'Bar'}), buildScreen({name: 'Lobby', status: 'offline'})];
const screenIds = screens.map(({id}) => id);
const [screenId, offlineScreenId] = screenIds;
const image = buildMedia();
const playlist = buildPlaylist({items: [{mediaId: image.id}]});

/** Launches with the socket refused, so that only the actions can update the store. */
async function launchWithoutEvents(users) {
    const server = createInMemoryServer({users, screens, media: [image], playlists: [playlist], alerts: [buildAlert(), buildAlert()]});

    server.setSocketsEnabled(false);

    const {getStore, getActions} = await launchServices({server});
    const {collections, resources} = getStore();

    return {
        server,
        actions: getActions(),
        resources,
        listValues: (name, field) => collections[name].recordSet.getRecords().map((record) => record[field]),
    };
}

describe('screens', () => {
    test('an update shows at once and is rolled back when it is refused', async () => {
        const {actions, listValues} = await launchWithoutEvents([buildUser({role: 'viewer'})]);
        const update = actions.updateScreens(screenIds, {rotation: 90});

        expect(listValues('screens', 'rotation')).toEqual([90, 90]);
        await expect(update).rejects.toMatchObject({code: 'forbidden', status: 403});
        expect(listValues('screens', 'rotation')).toEqual([0, 0]);
    });

    test('writes to one record are sent in order, and do not delay another record', async () => {
        const {server, actions, listValues} = await launchWithoutEvents();
        const releaseRequest = server.holdRequest('PATCH /screens/:id');
        const updates = [actions.updateScreen(screenId, {rotation: 90}), actions.updateScreens([screenId], {rotation: 180})];

        await actions.updateScreen(offlineScreenId, {rotation: 270});
        expect(server.listRequests('PATCH /screens')).toEqual([]);
        expect(listValues('screens', 'rotation')).toEqual([180, 270]);
        releaseRequest();
        await Promise.all(updates);
        expect(server.getRecord('screens', screenId).rotation).toBe(180);
    });

    test('a failed write does not roll back a later one', async () => {
        const {server, actions, listValues} = await launchWithoutEvents();

        server.failRequest('PATCH /screens/:id', {code: 'internal_error'});
        await Promise.allSettled([actions.updateScreen(screenId, {rotation: 90}), actions.updateScreen(screenId, {soundEnabled: true})]);
        expect([listValues('screens', 'rotation')[0], listValues('screens', 'soundEnabled')[0]]).toEqual([0, true]);
    });

    test("a write whose response was lost ends in the server's state", async () => {
        const {server, actions, listValues} = await launchWithoutEvents();

        server.dropResponse('PATCH /screens/:id');
        await expect(actions.updateScreen(screenId, {rotation: 90})).rejects.toMatchObject({code: 'network_unavailable'});
        await advanceTime();
        expect(listValues('screens', 'rotation')).toEqual([90, 0]);
    });

    test.each([
        ['restartScreen', 'restart'],
        ['identifyScreen', 'identify'],
        ['stopIdentifyingScreen', 'stop-identify'],
        ['requestScreenshot', 'screenshot'],
    ])('a double tap on %s sends one command', async (actionName, commandName) => {
        const {server, actions} = await launchWithoutEvents();

        await Promise.all([actions[actionName](screenId), actions[actionName](screenId)]);
        expect(server.listRequests(`POST /screens/:id/${commandName}`)).toHaveLength(1);
        await expect(actions[actionName](offlineScreenId)).rejects.toMatchObject({code: 'screen_offline'});
    });

    test('a bulk restart reports the offline screens', async () => {
        const {actions} = await launchWithoutEvents();

        expect(await actions.restartScreens(screenIds)).toEqual({
            restartedScreenIds: [screenId],
            offlineScreenIds: [offlineScreenId],
            unconfirmedScreenIds: [],
        });
    });

    test('pairing that is retried with its key gives one screen', async () => {
        const {server, actions, listValues} = await launchWithoutEvents();
        const pairScreen = () => actions.pairScreen({code: 'AB23', name: 'Cafe'}, 'pairing-key');

        server.addPairingCode('AB23');
        server.dropResponse('POST /screens/pair');
        await expect(pairScreen()).rejects.toMatchObject({code: 'network_unavailable'});
        await pairScreen();
        expect(listValues('screens', 'name')).toEqual(['Bar', 'Cafe', 'Lobby']);
    });

    test('deleting a screen that is already gone succeeds', async () => {
        const {server, actions, listValues} = await launchWithoutEvents();

        server.deleteRecord('screens', screenId);
        await actions.deleteScreen(screenId);
        expect(listValues('screens', 'name')).toEqual(['Lobby']);
    });
});

describe('playlists and media', () => {
    test('assigning and deleting a playlist update its screens', async () => {
        const {actions, listValues} = await launchWithoutEvents();
        const {id} = await actions.createPlaylist({name: 'Lunch', items: [{mediaId: image.id}], screenIds});

        await advanceTime();
        expect(listValues('screens', 'playlistId')).toEqual([id, id]);
        await actions.deletePlaylist(id);
        await advanceTime();
        expect(listValues('screens', 'playlistId')).toEqual([null, null]);
    });

    test("a conflict loads the other operator's version", async () => {
        const {server, actions, listValues} = await launchWithoutEvents();

        server.updateRecord('playlists', playlist.id, {name: 'Brunch', updatedAt: '2999-01-01T00:00:00.000Z'});
        await expect(actions.updatePlaylist(playlist.id, {name: 'Dinner', updatedAt: playlist.updatedAt})).rejects.toMatchObject({
            code: 'playlist_conflict',
        });
        expect(listValues('playlists', 'name')).toEqual(['Brunch']);
    });

    test('media in use is deleted only once its playlists are confirmed, and leaves them', async () => {
        const {actions, listValues} = await launchWithoutEvents();

        await expect(actions.deleteMedia([image.id])).rejects.toMatchObject({
            details: {playlists: [{id: playlist.id, name: playlist.name}]},
        });
        await actions.deleteMedia([image.id], [playlist.id]);
        await advanceTime();
        expect([listValues('media', 'id'), listValues('playlists', 'items')]).toEqual([[], [[]]]);
    });

    test('the responses of folder and media writes are merged', async () => {
        const {actions, listValues} = await launchWithoutEvents();
        const folder = await actions.createFolder({name: ' Offers '});
        const webPage = await actions.createWebPage({name: 'Weather', url: 'example.com', folderId: folder.id});

        await Promise.all([
            actions.rotateMedia(image.id, 90),
            actions.retryMedia(webPage.id),
            actions.updateFolder(folder.id, {name: 'Sale'}),
        ]);
        expect(listValues('folders', 'name')).toEqual(['Sale']);
        expect(listValues('media', 'updatePending')).toEqual(listValues('media', 'id').map((id) => id === image.id));
        expect(listValues('media', 'status')).toEqual(listValues('media', 'id').map((id) => (id === image.id ? 'ready' : 'processing')));
        await expect(actions.deleteFolder(folder.id)).rejects.toMatchObject({code: 'folder_not_empty'});
        await actions.updateMedia(webPage.id, {folderId: null});
        await actions.deleteFolder(folder.id);
        expect(listValues('folders', 'name')).toEqual([]);
    });
});

describe('alerts and user', () => {
    test('reading alerts updates the unread count', async () => {
        const {actions, resources, listValues} = await launchWithoutEvents();
        const getUnreadCount = () => resources.dashboard.loader.state.getValue().data.unreadAlertCount;

        await actions.markAlertRead(listValues('alerts', 'id')[0]);
        await advanceTime();
        expect([listValues('alerts', 'read'), getUnreadCount()]).toEqual([[true, false], 1]);
        await actions.markAllAlertsRead();
        await advanceTime();
        expect([listValues('alerts', 'read'), getUnreadCount()]).toEqual([[true, true], 0]);
    });

    test('of three quick preference changes, only the failed one is rolled back', async () => {
        const {server, actions, resources} = await launchWithoutEvents();
        const expectedPrefs = {offline: true, playerUpdate: false, storageLow: false};

        server.failRequest('PUT /me/notification-prefs', {code: 'internal_error'});
        await Promise.allSettled(Object.keys(expectedPrefs).map((key) => actions.updateNotificationPrefs({[key]: false})));
        expect([resources.notificationPrefs.loader.state.getValue().data, server.users[0].notificationPrefs]).toEqual([
            expectedPrefs,
            expectedPrefs,
        ]);
    });

    test('a password change keeps the session', async () => {
        const {server, actions, resources} = await launchWithoutEvents();

        await actions.changePassword({currentPassword: server.users[0].password, newPassword: 'another-password'});
        expect([server.users[0].password, await resources.me.loader.refreshData()]).toEqual(['another-password', null]);
    });
});

test('play records are read as CSV, with null filters omitted', async () => {
    const plays = [buildPlayRecord({date: '2026-03-02', screen: screens[0], media: image})];
    const query = {from: '2026-03-01', to: '2026-03-03', screenId: null};
    const {api} = await launchServices({data: {plays}});

    expect(await api.getReportFile('plays.csv', query)).toContain(`"2026-03-02","${screenId}","Bar"`);
});
