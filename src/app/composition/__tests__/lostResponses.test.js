import {buildAlert, buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const screen = buildScreen();
const alert = buildAlert();
const [poster, photo, menu] = [buildMedia(), buildMedia(), buildMedia()];
const playlist = buildPlaylist({items: [{mediaId: poster.id}]});
const data = {screens: [screen], alerts: [alert], media: [poster, photo, menu], playlists: [playlist]};

const expectLostResponse = (pendingWrite) => expect(pendingWrite).rejects.toMatchObject({code: 'network_unavailable'});

describe.each([
    ['restartScreen', 'POST /screens/:id/restart', [screen.id]],
    ['restartScreens', 'POST /screens/restart', [[screen.id]]],
    ['rotateMedia', 'POST /media/:id/rotate', [photo.id, 90]],
])('%s', (actionName, route, args) => {
    test.each([
        [119_000, [0, 0, 2]],
        [120_000, [0, 1, 2]],
    ])('called twice %i ms after a lost response sends the keys of the requests %j', async (elapsedMs, expectedIndexes) => {
        const {server, getActions} = await launchServices({data});
        const action = getActions()[actionName];

        server.dropResponse(route);
        await expectLostResponse(action(...args));
        await advanceTime(elapsedMs);
        await action(...args);
        await action(...args);

        const keys = server.listRequests(route).map(({headers}) => headers['idempotency-key']);

        expect(keys.map((key) => keys.indexOf(key))).toEqual(expectedIndexes);
    });
});

describe('appendPlaylistItems, while no event arrives', () => {
    async function launchWithDeadSocket() {
        const {server, getActions} = await launchServices({data});
        const actions = getActions();

        server.dropSockets();

        return {
            server,
            appendMedia: ({id}) => actions.appendPlaylistItems(playlist.id, [id]),
            listMediaIds: () => server.getRecord('playlists', playlist.id).items.map(({mediaId}) => mediaId),
        };
    }

    test('appends once for a retry, and again for a new call', async () => {
        const {server, appendMedia, listMediaIds} = await launchWithDeadSocket();

        server.dropResponse('PATCH /playlists/:id');
        await expectLostResponse(appendMedia(poster));
        await appendMedia(poster);
        expect(listMediaIds()).toEqual([poster.id, poster.id]);
        await appendMedia(poster);
        expect(listMediaIds()).toEqual([poster.id, poster.id, poster.id]);
    });

    test('keeps the items of a version that it has not seen', async () => {
        const {server, appendMedia, listMediaIds} = await launchWithDeadSocket();

        server.dropResponse('PATCH /playlists/:id');
        await expectLostResponse(appendMedia(menu));
        await appendMedia(photo);
        expect(listMediaIds()).toEqual([poster.id, menu.id, photo.id]);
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
    expect([getStore().collections.alerts.getRecord(alert.id).read, server.getRecord('alerts', alert.id).read]).toEqual([true, false]);
    await advanceTime(60_000);
    expect([server.getRecord('alerts', alert.id).read, server.listRequests('PATCH /alerts/:id').length]).toEqual([true, 2]);
});
