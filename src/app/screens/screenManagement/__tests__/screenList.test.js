import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import {enterText, pressControl} from 'app/__tests__/interactions';
import {List} from 'app/components';
import {buildScreen, buildUser} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {advanceTime, BREAKFAST, LOBBY, LUNCH, renderAtPath, SCREENSHOT_FIELDS} from './screenFixtures';

const CAFE = buildScreen({name: 'Café', rotation: 90});
const TERRACE = buildScreen({name: 'Terrace', status: 'offline', lastSeenAt: new Date(2027, 0, 4, 11, 52).toISOString()});

const renderList = (path = 'screens') => renderAtPath(path, {otherScreens: [CAFE, TERRACE]});
const getRow = ({id}) => screen.getByTestId(`screen-row-${id}`);
const listRowIds = () => screen.queryAllByTestId(/^screen-row-/).map(({props}) => props.testID.replace('screen-row-', ''));
// FlashList moves a row by its style, so after a change the order of the rendered rows is not their visible order.
const getRowOrder = () => screen.UNSAFE_getByType(List).props.data;

async function renderWithAllSelected() {
    const app = await renderList();

    await pressControl('screens-select');
    await pressControl('screens-select-all');

    return app;
}

test('offline screens come first, and status and counts are live', async () => {
    const {updateLobby} = await renderList();

    expect(listRowIds()).toEqual([TERRACE.id, CAFE.id, LOBBY.id]);
    expect(getRow(TERRACE)).toHaveTextContent(/No playlist.*Offline · seen 8 min ago/);

    await updateLobby({lastSeenAt: '2020-01-01T00:00:00Z'});
    expect(getRow(LOBBY)).toHaveTextContent(/Breakfast.*Online · seen just now/);

    await updateLobby({status: 'offline'});
    await advanceTime(1_000);
    expect(screen.getByTestId('screens-filter-offline')).toHaveTextContent('Offline 2');
    expect(getRowOrder()).toEqual([LOBBY.id, TERRACE.id, CAFE.id]);
});

test('a screen that goes offline during a touch shows it at once, and moves only when the list is idle', async () => {
    const {updateLobby} = await renderList();

    await runAndFlush(() => fireEvent(getRow(CAFE), 'pressIn'));
    await updateLobby({status: 'offline'});
    await advanceTime(3_000);
    await runAndFlush(() => fireEvent(getRow(CAFE), 'pressIn'));
    await advanceTime(3_000);
    expect(getRow(LOBBY)).toHaveTextContent(/Offline/);
    expect(getRowOrder()).toEqual([TERRACE.id, CAFE.id, LOBBY.id]);

    await advanceTime(1_000);
    expect(getRowOrder()).toEqual([LOBBY.id, TERRACE.id, CAFE.id]);
});

test("a row shows the screenshot's thumbnail", async () => {
    await renderAtPath('screens', {lobbyFields: SCREENSHOT_FIELDS});

    expect(within(getRow(LOBBY)).UNSAFE_getByType(Image).props.source).toEqual({uri: SCREENSHOT_FIELDS.screenshotThumbnailUrl});
});

test('a long press starts a selection with that screen', async () => {
    await renderList();
    await runAndFlush(() => fireEvent(getRow(CAFE), 'longPress'));

    expect(getRow(CAFE)).toBeChecked();
    expect(getRow(LOBBY)).not.toBeChecked();
});

test('the route sets the filter, and the search ignores case and accents', async () => {
    await renderList('screens?filter=offline');
    expect(listRowIds()).toEqual([TERRACE.id]);

    await enterText('screens-search', ' CAFE');
    expect(screen.getByTestId('no-search-results')).toBeOnTheScreen();

    await pressControl('screens-filter-all');
    expect(listRowIds()).toEqual([CAFE.id]);
});

test('"+" opens Pair screen', async () => {
    await renderList();
    await pressControl('screens-pair');

    expect(screen.getByTestId('page-title')).toHaveTextContent('Pair screen');
});

test('an account without screens is offered pairing', async () => {
    await renderAtPath('screens', {data: {screens: []}});
    await pressControl('screens-empty-pair');

    expect(screen.getByTestId('pair-name')).toHaveDisplayValue('Screen 1');
});

test('one request sets the playlist of the selection, and Undo gives each screen its own back', async () => {
    const {server, listBodies} = await renderWithAllSelected();

    await pressControl('screens-bulk-playlist');
    await pressControl(`option-${LUNCH.id}`);
    expect(listBodies('PATCH /screens')).toEqual([{screenIds: [TERRACE.id, CAFE.id, LOBBY.id], changes: {playlistId: LUNCH.id}}]);
    expect(screen.getByText('Updated 3 screens. 1 will apply it when online.')).toBeOnTheScreen();
    expect(getRow(TERRACE)).toHaveTextContent(/Lunch.*Will apply when online\./);

    await pressControl('toast-action');
    expect(server.listRecords('screens').map(({playlistId}) => playlistId)).toEqual([BREAKFAST.id, null, null]);
});

test('Undo skips a screen that was unpaired meanwhile', async () => {
    const {server} = await renderWithAllSelected();

    await pressControl('screens-bulk-playlist');
    await pressControl(`option-${LUNCH.id}`);
    await runAndFlush(() => server.deleteRecord('screens', TERRACE.id));
    await pressControl('toast-action');

    expect(server.listRecords('screens').map(({playlistId}) => playlistId)).toEqual([BREAKFAST.id, null]);
});

test('bulk settings send only what was chosen, survive a failure and skip a screen unpaired meanwhile', async () => {
    const {server, listBodies} = await renderWithAllSelected();

    await pressControl('screens-bulk-settings');
    expect(screen.getByTestId('rotation-0')).not.toBeChecked();
    expect(screen.getByTestId('resize-mode-fit')).toBeChecked();

    await pressControl('rotation-0');
    await pressControl('bulk-sound-true');
    server.failRequest('PATCH /screens', {code: 'internal_error'});
    await pressControl('bulk-settings-save');
    await runAndFlush(() => server.deleteRecord('screens', TERRACE.id));
    await pressControl('bulk-settings-save');

    expect(listBodies('PATCH /screens')[1]).toEqual({screenIds: [CAFE.id, LOBBY.id], changes: {rotation: 0, soundEnabled: true}});
    expect(screen.getByTestId('screens-select')).toBeOnTheScreen();
});

test('a bulk restart asks first and says which screens it skips', async () => {
    const {listBodies} = await renderWithAllSelected();

    await pressControl('screens-bulk-restart');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/Restart 2 players\?.*1 screen isn't online/);
    expect(listBodies('POST /screens/restart')).toEqual([]);

    await pressControl('dialog-confirm');
    expect(screen.getByText('Restarting 2 players')).toBeOnTheScreen();
});

test.each(['', 'screens'])('at "/%s", a user without a group is told so, and is not asked to pair a first screen', async (path) => {
    await renderAtPath(path, {data: {users: [buildUser({isOwner: false, role: 'operator', groupIds: []})], screens: []}});

    expect(screen.getByText('You have access to no screens')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^(setup|screens-empty-pair)$/)).toBeNull();
});
