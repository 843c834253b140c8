import {buildAlert, buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const screen = buildScreen();
const offlineScreen = buildScreen({status: 'offline'});
const alert = buildAlert();
const [poster, photo, menu] = [buildMedia(), buildMedia(), buildMedia()];
const playlist = buildPlaylist({items: [{mediaId: poster.id}]});
const data = {screens: [screen, offlineScreen], alerts: [alert], media: [poster, photo, menu], playlists: [playlist]};

const expectLostResponse = (pendingWrite) => expect(pendingWrite).rejects.toMatchObject({code: 'network_unavailable'});

/** Launches with a socket that delivers no event. */
async function launchApp() {
    const {server, getActions, getStore} = await launchServices({data});

    server.dropSockets();

    return {
        server,
        actions: getActions(),
        refreshCollection: (name) => getStore().collections[name].loader.refreshData(),
        /** Returns, for each request of `route`, the index of the first one with its key. */
        listKeyIndexes(route) {
            const keys = server.listRequests(route).map(({headers}) => headers['idempotency-key']);

            return keys.map((key) => keys.indexOf(key));
        },
    };
}

describe.each([
    ['restartScreen', 'POST /screens/:id/restart', screen.id],
    ['restartScreens', 'POST /screens/restart', [screen.id, offlineScreen.id]],
])('%s', (actionName, route, argument) => {
    test.each([
        [119_000, {name: 'Renamed'}, [0, 0, 2]],
        [120_000, {}, [0, 1, 2]],
        [0, {screenshotAt: '2999-01-01T00:00:00.000Z'}, [0, 1, 2]],
        [0, {playerVersion: '9.0.0'}, [0, 1, 2]],
    ])('called twice %i ms after a lost response and the change %j sends the keys %j', async (elapsedMs, changes, expectedIndexes) => {
        const {server, actions, refreshCollection, listKeyIndexes} = await launchApp();
        const restartPlayer = () => actions[actionName](argument);

        server.dropResponse(route);
        await expectLostResponse(restartPlayer());
        server.updateRecord('screens', screen.id, changes);
        await Promise.all([refreshCollection('screens'), advanceTime(elapsedMs)]);
        await restartPlayer();
        await restartPlayer();
        expect(listKeyIndexes(route)).toEqual(expectedIndexes);
    });
});

describe('rotateMedia', () => {
    const route = 'POST /media/:id/rotate';

    test.each([
        [{name: 'Renamed'}, [0, 0, 2]],
        [{url: 'https://vitrina.test/files/rotated.jpg'}, [0, 1, 2]],
        [{updatePending: true}, [0, 1, 2]],
        [{failureCode: 'processing_failed'}, [0, 1, 2]],
    ])('called twice after no response and the change %j sends the keys %j', async (changes, expectedIndexes) => {
        const {server, actions, refreshCollection, listKeyIndexes} = await launchApp();

        server.failRequest(route);
        await expectLostResponse(actions.rotateMedia(photo.id, 90));
        server.updateRecord('media', photo.id, changes);
        await refreshCollection('media');
        await actions.rotateMedia(photo.id, 90);
        await actions.rotateMedia(photo.id, 90);
        expect(listKeyIndexes(route)).toEqual(expectedIndexes);
    });

    test.each([
        [undefined, [0, 0]],
        ['media_not_ready', [0, 1]],
    ])('called 5 minutes after the error code %p sends the keys %j', async (code, expectedIndexes) => {
        const {server, actions, listKeyIndexes} = await launchApp();

        server.failRequest(route, {code});
        await expect(actions.rotateMedia(photo.id, 90)).rejects.toThrow();
        await advanceTime(300_000);
        await actions.rotateMedia(photo.id, 90);
        expect(listKeyIndexes(route)).toEqual(expectedIndexes);
    });

    test('succeeds without a response when the item shows the rotation, and the next call is a new one', async () => {
        const {server, actions, listKeyIndexes} = await launchApp();

        server.dropResponse(route);
        expect(await actions.rotateMedia(photo.id, 90)).toBe(server.listRequests(route)[0].headers['activity-id']);
        await actions.rotateMedia(photo.id, 90);
        expect(listKeyIndexes(route)).toEqual([0, 1]);
    });
});

describe('appendPlaylistItems', () => {
    const appendMedia = ({actions}, {id}) => actions.appendPlaylistItems(playlist.id, [id]);
    const listMediaIds = ({server}) => server.getRecord('playlists', playlist.id).items.map(({mediaId}) => mediaId);

    async function appendWithUnknownOutcome(media) {
        const app = await launchApp();

        app.server.dropResponse('PATCH /playlists/:id');
        app.server.failRequest('GET /playlists/:id');
        await expectLostResponse(appendMedia(app, media));

        return app;
    }

    test('appends once for a retry, and again for a new call', async () => {
        const app = await appendWithUnknownOutcome(poster);

        await appendMedia(app, poster);
        expect(listMediaIds(app)).toEqual([poster.id, poster.id]);
        await appendMedia(app, poster);
        expect(listMediaIds(app)).toEqual([poster.id, poster.id, poster.id]);
    });

    test('appends again once the first attempt is visible', async () => {
        const app = await appendWithUnknownOutcome(photo);

        await app.refreshCollection('playlists');
        await appendMedia(app, photo);
        expect(listMediaIds(app)).toEqual([poster.id, photo.id, photo.id]);
    });

    test('succeeds without a response when the playlist has the item', async () => {
        const app = await launchApp();

        app.server.dropResponse('PATCH /playlists/:id');
        expect(await app.actions.revertActivity(await appendMedia(app, photo))).toMatchObject({revertedCount: 1});
    });

    test('keeps the items of a version that it has not seen', async () => {
        const app = await appendWithUnknownOutcome(menu);

        await appendMedia(app, photo);
        expect(listMediaIds(app)).toEqual([poster.id, menu.id, photo.id]);
    });
});

test.each([
    [undefined, 'fulfilled'],
    ['wrong-password', 'rejected'],
])('a retried password change with wrongPassword %p is %s', async (wrongPassword, expectedStatus) => {
    const {server, getActions} = await launchServices({data});
    const {changePassword} = getActions();
    const passwords = {currentPassword: wrongPassword ?? server.users[0].password, newPassword: 'another-password'};

    server.dropResponse('POST /me/password');
    await expectLostResponse(changePassword(passwords));
    expect(await Promise.allSettled([changePassword(passwords)])).toMatchObject([{status: expectedStatus}]);
});

test('an alert whose request is lost stays read, and is sent again', async () => {
    const {server, getActions, getStore} = await launchServices({data});

    server.failRequest('PATCH /alerts/:id');
    await getActions().markAlertRead(alert.id);
    expect([getStore().collections.alerts.recordSet.getRecord(alert.id).read, server.getRecord('alerts', alert.id).read]).toEqual([
        true,
        false,
    ]);
    await advanceTime(60_000);
    expect([server.getRecord('alerts', alert.id).read, server.listRequests('PATCH /alerts/:id').length]).toEqual([true, 2]);
});
