import {screen} from '@testing-library/react-native';
import {LIMITS} from '@vitrina/contract';
import {enterText, pressControl, pressControls} from 'app/__tests__/interactions';
import {advanceTime, BREAKFAST, DINNER, LOBBY, LUNCH, POSTER, renderAtPath} from 'app/screens/screenManagement/__tests__/screenFixtures';
import {buildAlert, buildGroup, buildScreen} from '../../../../../dev/inMemoryServer';

const [CLUJ, WINDOWS] = ['Cluj', 'Windows'].map((name) => buildGroup({name}));
const BAR = buildScreen({name: 'Bar', groupIds: [CLUJ.id]});
const TERRACE = buildScreen({name: 'Terrace'});

/** Lobby is in both groups and has the own playlist Breakfast. Bar is in Cluj. */
function renderWithGroups(path, data) {
    return renderAtPath(path, {
        lobbyFields: {groupIds: [CLUJ.id, WINDOWS.id]},
        otherScreens: [BAR, TERRACE],
        data: {groups: [CLUJ, WINDOWS], ...data},
    });
}

const CLUJ_LUNCH = {playlists: [BREAKFAST, {...LUNCH, groupIds: [CLUJ.id]}, DINNER]};
const listGroupIds = (server) => server.listRecords('screens').map(({groupIds}) => groupIds);

test('an account without groups has no filter, and its first group is made from a selection', async () => {
    const {server} = await renderAtPath('screens', {otherScreens: [TERRACE]});

    expect(screen.queryByTestId('group-filter')).toBeNull();
    await pressControls('screens-select', `screen-row-${LOBBY.id}`, 'screens-bulk-groups');
    await enterText('dialog-input', ' Cluj ');
    await pressControl('dialog-confirm');

    const [group] = server.listRecords('groups');

    expect(group.name).toBe('Cluj');
    expect(listGroupIds(server)).toEqual([[group.id], []]);

    await advanceTime(1_000);
    await pressControls('group-filter', `option-${group.id}`);
    expect(screen.getByTestId('screens-filter-all')).toHaveTextContent('All 1');
    expect(screen.queryByTestId(`screen-row-${TERRACE.id}`)).toBeNull();
});

test("a selection's untouched groups stay as they are, and a typed name reuses its group", async () => {
    const {server} = await renderWithGroups('screens');

    await pressControls('screens-select', 'screens-select-all', 'screens-bulk-groups');
    expect(screen.getByTestId(`group-${CLUJ.id}`)).toBePartiallyChecked();

    await pressControl('group-new');
    await enterText('dialog-input', 'windows');
    await pressControls('dialog-confirm', 'groups-confirm');

    expect(server.listRecords('groups')).toHaveLength(2);
    expect(listGroupIds(server)).toEqual([[CLUJ.id, WINDOWS.id], [CLUJ.id, WINDOWS.id], [WINDOWS.id]]);
});

test('a group is renamed, and its deletion names the playlists that stop', async () => {
    const {server, getLobby} = await renderWithGroups(`screens?selectedId=${LOBBY.id}`, CLUJ_LUNCH);

    await pressControls('screen-groups', `group-menu-${WINDOWS.id}`, 'action-rename');
    await enterText('dialog-input', 'Vitrine');
    await pressControls('dialog-confirm', `group-menu-${CLUJ.id}`, 'action-delete');
    expect(screen.getByTestId('dialog')).toHaveTextContent(
        /Its 2 screens stay paired\.\s+These playlists will no longer play through it: Lunch\./,
    );

    await pressControl('dialog-confirm');
    expect(server.listRecords('groups')).toMatchObject([{name: 'Vitrine'}]);
    expect(getLobby()).toMatchObject({groupIds: [WINDOWS.id], groupPlaylistIds: []});
});

test('Screen detail names the source of a hidden playlist, and can follow the group', async () => {
    const {getLobby} = await renderWithGroups(`screens?selectedId=${LOBBY.id}`, CLUJ_LUNCH);
    const getRow = () => screen.getByTestId(`group-playlist-${LUNCH.id}`);

    expect(getRow()).toHaveTextContent("LunchHidden by this screen's own playlistFrom the group Cluj");

    await pressControls(`group-playlist-${LUNCH.id}`, 'action-reveal');
    expect(getLobby().playlistId).toBeNull();
    expect(getRow()).not.toHaveTextContent(/Hidden/);

    await pressControls('screen-playlist', `option-${DINNER.id}`);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Lobby: the screen's own playlist hides the group's \(Lunch\)\./);
});

test.each([
    ['clear', null],
    ['keep', BREAKFAST.id],
])("an everyday playlist for a group offers to clear the members' own: %s", async (choice, expectedPlaylistId) => {
    const {server, getLobby} = await renderWithGroups(`playlists/${LUNCH.id}`);

    await pressControls('playlist-assign', `group-chip-${CLUJ.id}`);
    expect(screen.getByTestId(`option-${BAR.id}`)).toBeChecked();

    await pressControl('picker-confirm');
    expect(screen.getByTestId('playlist-assign')).toHaveTextContent(/Cluj/);
    expect(screen.getByTestId('playlist-affected')).toHaveTextContent(/Lobby: without a schedule it won't play/);

    await pressControls('playlist-save', `action-${choice}`);
    expect(server.getRecord('playlists', LUNCH.id)).toMatchObject({groupIds: [CLUJ.id], screenIds: []});
    expect(getLobby()).toMatchObject({playlistId: expectedPlaylistId, groupPlaylistIds: [LUNCH.id]});
});

test("a later everyday playlist says that it replaces the group's, and keeps a group that another user added", async () => {
    const {server} = await renderAtPath(`playlists/${DINNER.id}`, {otherScreens: [BAR], data: {groups: [CLUJ, WINDOWS], ...CLUJ_LUNCH}});

    await pressControls('playlist-assign', `group-chip-${CLUJ.id}`, 'picker-confirm');
    expect(screen.getByTestId('playlist-affected')).toHaveTextContent(/Bar: it plays instead of “Lunch”, which comes from a group\./);

    server.updateRecord('playlists', DINNER.id, {groupIds: [WINDOWS.id], updatedAt: '2030-01-01T00:00:00.000Z'});
    await pressControl('playlist-save');
    expect(server.getRecord('playlists', DINNER.id).groupIds).toEqual([WINDOWS.id, CLUJ.id]);
});

test("a group's chip checks its screens in Show on screen", async () => {
    const {server} = await renderWithGroups(`media?selectedId=${POSTER.id}`);

    await pressControls('media-show-on-screen', `group-chip-${CLUJ.id}`, 'picker-confirm');
    expect(server.listRecords('screens').map(({contentOverride}) => contentOverride?.mediaId)).toEqual([POSTER.id, POSTER.id, undefined]);
});

test("a paired screen joins the chosen group and has the group's playlist", async () => {
    const {server} = await renderWithGroups('screens/pair', CLUJ_LUNCH);

    server.addPairingCode('K7M4');
    await enterText('pair-code', 'K7M4');
    await pressControls('pair-groups', `group-${CLUJ.id}`, 'groups-confirm', 'pair-submit');

    expect(server.listRecords('screens').at(-1).groupIds).toEqual([CLUJ.id]);
    expect(screen.getByTestId(`group-playlist-${LUNCH.id}`)).toHaveTextContent(/From the group Cluj/);
});

test("Alerts shows and marks only the group's alerts", async () => {
    const alerts = [BAR, TERRACE].map(({id, name}) => buildAlert({screenId: id, screenName: name}));
    const {server} = await renderWithGroups('alerts', {alerts});

    await pressControls('group-filter', `option-${CLUJ.id}`);
    expect(screen.getByTestId('alerts-list')).not.toHaveTextContent(/Terrace/);

    await pressControl('mark-all-read');
    expect(server.listRecords('alerts').map(({read}) => read)).toEqual([true, false]);
});

test("Alerts finds a group's alert without loading the other screens' newer ones", async () => {
    const createAlert = ({id, name}, ageMs) =>
        buildAlert({screenId: id, screenName: name, createdAt: new Date(Date.now() - ageMs).toISOString()});
    const alerts = [
        ...Array.from({length: 2 * LIMITS.defaultPageSize}, (_, index) => createAlert(TERRACE, index)),
        createAlert(BAR, 60_000),
    ];
    const {server} = await renderWithGroups('alerts', {alerts});

    await pressControls('group-filter', `option-${CLUJ.id}`);
    expect(server.listRequests('GET /alerts').filter(({query}) => query.cursor)).toEqual([]);
    expect(screen.getByTestId('alerts-list')).toHaveTextContent(/Bar/);
    expect(screen.getByTestId('alerts-summary')).toHaveTextContent(/1 unread/);

    await pressControl('mark-all-read');
    expect(screen.getByTestId('alerts-summary')).toHaveTextContent(/No unread alerts/);
});

test("Reports requests the group's totals", async () => {
    const {server} = await renderWithGroups('reports');

    await pressControls('group-filter', `option-${CLUJ.id}`);
    expect(server.listRequests('GET /reports/summary').at(-1).query.groupId).toBe(CLUJ.id);
});
