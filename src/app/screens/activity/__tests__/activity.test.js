import {screen} from '@testing-library/react-native';
import {pressControl} from 'app/__tests__/interactions';
import {buildMedia, buildPlaylist, buildScreen, buildUser, createId, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const dan = buildUser({displayName: 'Dan Pop', email: 'dan@example.com'});
const media = buildMedia();
const [everyday, winter] = ['Everyday', 'Winter menu'].map((name) => buildPlaylist({name, items: [{mediaId: media.id}]}));
const screens = Array.from({length: 11}, (_, index) => buildScreen({name: `Till ${index + 1}`, playlistId: everyday.id}));
const screenIds = screens.map(({id}) => id);

function createServer(userFields) {
    const server = createInMemoryServer({users: [buildUser(userFields), dan], screens, media: [media], playlists: [everyday, winter]});
    const {accessToken} = server.createSession(server.users[1]);

    /** Sends a write as Dan, and resolves to the id of its entry. */
    async function sendWrite(method, path, body) {
        const id = createId();

        await server.sendRequest({method, path, body, headers: {authorization: `Bearer ${accessToken}`, 'activity-id': id}});

        return id;
    }

    return {server, sendWrite, rotateScreens: (ids, rotation) => sendWrite('PATCH', '/screens', {screenIds: ids, changes: {rotation}})};
}

const listValues = (server, field) => server.listRecords('screens').map((record) => record[field]);

test('Undo names what it skipped, and the entry then says who undid it', async () => {
    const {server, rotateScreens} = createServer({displayName: 'Ana Marin'});
    const id = await rotateScreens(screenIds.slice(0, 2), 90);

    await rotateScreens([screenIds[1]], 180);
    await renderApp({server, path: 'settings'});
    await pressControl('settings-activity');
    expect(screen.getByTestId(`activity-${id}`)).toHaveTextContent(/2 screens rotated0° → 90°Dan Pop/);

    await pressControl(`activity-undo-${id}`);
    expect(screen.getByText('Undone, except where something has changed since: Till 2')).toBeOnTheScreen();
    expect(listValues(server, 'rotation').slice(0, 2)).toEqual([0, 180]);
    expect(screen.getByTestId(`activity-${id}`)).toHaveTextContent(/undone by Ana Marin/);
    expect(screen.queryByTestId(`activity-undo-${id}`)).toBeNull();
});

test('Retry after a lost reply reports the first attempt', async () => {
    const {server, rotateScreens} = createServer();
    const id = await rotateScreens([screenIds[0]], 90);

    await renderApp({server, path: 'activity'});
    server.dropResponse('POST /activity/:id/revert');
    await pressControl(`activity-undo-${id}`);
    await pressControl('toast-action');
    expect(screen.getByText('Undone')).toBeOnTheScreen();
});

test("a screen's activity has only its entries, and a viewer gets no Undo", async () => {
    const {server, rotateScreens} = createServer({role: 'viewer'});
    const [id, otherId] = [await rotateScreens([screenIds[0]], 90), await rotateScreens([screenIds[1]], 90)];

    await renderApp({server, path: `screens/${screenIds[0]}`});
    await pressControl('screen-activity');
    expect(screen.getByTestId('activity-filter-screens')).toHaveTextContent('Till 1');
    expect(screen.getByTestId(`activity-${id}`)).toBeOnTheScreen();
    expect(screen.queryByTestId(`activity-${otherId}`)).toBeNull();
    expect(screen.queryByTestId(`activity-undo-${id}`)).toBeNull();
});

test('a deleted playlist returns to the app with its screens, after a question', async () => {
    const {server, sendWrite} = createServer();

    await renderApp({server, path: 'settings'});

    const id = await sendWrite('DELETE', `/playlists/${everyday.id}`);

    await pressControl('settings-activity');
    await pressControl(`activity-undo-${id}`);
    expect(screen.getByText('Undo this on 11 screens?')).toBeOnTheScreen();
    await pressControl('dialog-confirm');
    expect(new Set(listValues(server, 'playlistId'))).toEqual(new Set([everyday.id]));
});

test('a change to more than 10 screens first says what it replaces', async () => {
    const {server} = createServer();

    async function chooseWinterMenu() {
        await pressControl('screens-bulk-playlist');
        await pressControl(`option-${winter.id}`);
    }

    await renderApp({server, path: 'screens'});
    await pressControl('screens-select');
    await pressControl('screens-select-all');
    await chooseWinterMenu();
    expect(screen.getByTestId('replaced-values')).toHaveTextContent('Everyday → Winter menuPlaylist · 11 screens');

    await pressControl('dialog-cancel');
    expect(server.listRequests('PATCH /screens')).toEqual([]);
    expect(screen.queryByTestId('toast')).toBeNull();

    await chooseWinterMenu();
    await pressControl('dialog-confirm');
    expect(new Set(listValues(server, 'playlistId'))).toEqual(new Set([winter.id]));

    await pressControl('toast-action');
    expect(new Set(listValues(server, 'playlistId'))).toEqual(new Set([everyday.id]));
    expect(server.listRequests('PATCH /screens')).toHaveLength(1);
});

test('a changed access discards the loaded entries, and hides Undo for a playlist that the user may not delete', async () => {
    const {server, sendWrite} = createServer();
    const id = await sendWrite('POST', '/playlists', {name: 'Lunch', items: [{mediaId: media.id}]});

    await renderApp({server, path: 'activity'});
    expect(screen.getByTestId(`activity-undo-${id}`)).toBeOnTheScreen();

    const requestCount = server.listRequests('GET /activity').length;

    await runAndFlush(() => server.updateUserAccess(server.users[0].id, {groupIds: []}));
    expect(server.listRequests('GET /activity')).toHaveLength(requestCount + 1);
    expect(screen.getByTestId(`activity-${id}`)).toBeOnTheScreen();
    expect(screen.queryByTestId(`activity-undo-${id}`)).toBeNull();
});
