import {screen} from '@testing-library/react-native';
import {pressControls} from 'app/__tests__/interactions';
import {DEFAULT_SCHEDULE} from 'core/schedule/weeklySchedule';
import {buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {LOBBY, MENU, POSTER, renderAtPath} from './screenFixtures';

function createPlaylist(name, startTime, endTime, dates) {
    return buildPlaylist({
        name,
        items: [{mediaId: POSTER.id}],
        schedule: startTime ? {...DEFAULT_SCHEDULE, startTime, endTime, ...dates} : null,
    });
}

const [WELCOME, OFFERS] = ['Welcome', 'Offers'].map((name) => createPlaylist(name));
const BREAKFAST = createPlaylist('Breakfast', '07:00', '11:00');
const LUNCH = createPlaylist('Lunch', '11:00', '15:00');
const BRUNCH = createPlaylist('Brunch', '10:00', '13:00');
const DINNER = createPlaylist('Dinner', '18:00', '22:00');
const SALE = createPlaylist('Sale', '00:00', '24:00', {endDate: '2027-01-10'});
const EASTER = createPlaylist('Easter', '00:00', '24:00', {startDate: '2027-03-26', endDate: '2027-03-29'});
const ADVENT = createPlaylist('Advent', '00:00', '24:00', {endDate: '2026-12-24'});
const playlists = [WELCOME, OFFERS, BREAKFAST, BRUNCH, LUNCH, DINNER, SALE, EASTER, ADVENT];
const MENU_OVERRIDE = {mediaId: MENU.id, expiresAt: null};

const listIds = (...records) => records.map(({id}) => id);
const getRow = ({id}) => screen.getByTestId(`additional-playlist-${id}`);
const createFields = (main, ...others) => ({timeZone: 'UTC', playlistId: main.id, additionalPlaylistIds: listIds(...others)});
const renderDetail = (lobbyFields) => renderAtPath(`screens/${LOBBY.id}`, {lobbyFields, data: {playlists}});

// A Monday.
beforeEach(() => jest.setSystemTime(Date.parse('2027-01-04T12:00:00Z')));

describe('Screen detail', () => {
    test('says when each playlist plays, and "Now" only while the player confirms it', async () => {
        const {updateLobby} = await renderDetail(createFields(WELCOME, SALE, LUNCH, EASTER, ADVENT, OFFERS));

        expect(getRow(SALE)).toHaveTextContent('SaleNow · until Sunday');
        expect(getRow(LUNCH)).toHaveTextContent('LunchStarts 11 Jan, 11:00');
        expect(getRow(EASTER)).toHaveTextContent('EasterStarts 26 Mar');
        expect(getRow(ADVENT)).toHaveTextContent('AdventEnded 24 Dec 2026');
        expect(getRow(OFFERS)).toHaveTextContent(/another playlist comes first/);

        await updateLobby({playerVersion: '1.0.0'});
        expect(getRow(SALE)).toHaveTextContent('SaleDue now · until Sunday');
        expect(screen.getByTestId('apply-status')).toHaveTextContent(/^Restart the player to apply/);
    });

    test('choosing Lunch and then Breakfast keeps Lunch, says what plays, and offers "Play it now"', async () => {
        const {getLobby} = await renderDetail(createFields(WELCOME, BREAKFAST, LUNCH, DINNER));

        await pressControls('screen-playlist', `option-${LUNCH.id}`, 'screen-playlist', `option-${BREAKFAST.id}`);
        expect(getLobby()).toMatchObject(createFields(BREAKFAST, BREAKFAST, LUNCH, DINNER));
        expect(screen.getAllByTestId(/^additional-playlist-/)).toEqual([LUNCH, DINNER].map(getRow));
        expect(screen.getByTestId('toast')).toHaveTextContent(/“Lunch” plays until 15:00\.Play it now/);

        await pressControls('toast-secondary-action');
        expect(getLobby().contentOverride).toEqual({playlistId: BREAKFAST.id, expiresAt: '2027-01-05T00:00:00.000Z'});
        expect(screen.getByTestId('content-override')).toHaveTextContent(/^Showing until midnightBreakfast/);
    });

    test('"Play it now" ends when the playlist starts by itself', async () => {
        const {getLobby} = await renderDetail(createFields(WELCOME, DINNER));

        await pressControls(`additional-playlist-${DINNER.id}`, 'action-play');

        expect(getLobby().contentOverride).toEqual({playlistId: DINNER.id, expiresAt: '2027-01-04T18:00:00.000Z'});
    });

    test('adding names the overlaps and keeps the override, and Undo of a removal restores the order', async () => {
        const contentOverride = {mediaId: MENU.id, expiresAt: null};
        const {getLobby} = await renderDetail({...createFields(WELCOME, LUNCH, EASTER), contentOverride});

        await pressControls('additional-playlists-add', `option-${SALE.id}`);
        expect(screen.getByText('Where their hours overlap, it plays instead of: Lunch.')).toBeOnTheScreen();

        await pressControls('dialog-confirm', `additional-playlist-${LUNCH.id}`, 'action-remove');
        expect(getLobby()).toMatchObject({...createFields(WELCOME, SALE, EASTER), contentOverride});

        await pressControls('toast-action');
        expect(getLobby()).toMatchObject(createFields(WELCOME, SALE, LUNCH, EASTER));
    });

    test('"Put it first" is offered only where the order decides', async () => {
        const {getLobby} = await renderDetail(createFields(WELCOME, LUNCH, DINNER, BRUNCH));

        await pressControls(`additional-playlist-${BRUNCH.id}`, 'action-up', `additional-playlist-${DINNER.id}`);

        expect(getLobby()).toMatchObject(createFields(WELCOME, BRUNCH, LUNCH, DINNER));
        expect(screen.queryByTestId('action-up')).toBeNull();
    });

    test('the toast and the override row give the same end', async () => {
        await renderDetail({...createFields(WELCOME), contentOverride: {mediaId: MENU.id, expiresAt: '2027-01-04T12:33:16.000Z'}});
        await pressControls('additional-playlists-add', `option-${DINNER.id}`);

        expect(screen.getByTestId('content-override')).toHaveTextContent(/until 12:33/);
        expect(screen.getByTestId('toast')).toHaveTextContent(/until 12:33/);
    });

    test('ending an override says that a disconnected TV has not applied it', async () => {
        await renderDetail({...createFields(WELCOME), isConnected: false, contentOverride: MENU_OVERRIDE});
        await pressControls('back-to-playlist');

        expect(screen.getByTestId('toast')).toHaveTextContent(/The TV isn't connected/);
    });

    test('an appended override of several files shows with each playlist that it joins', async () => {
        await renderDetail({
            ...createFields(WELCOME, LUNCH),
            contentOverride: {mediaIds: listIds(MENU, POSTER), mode: 'append', expiresAt: null},
        });

        expect(screen.getByTestId('content-override')).toHaveTextContent(/Menu and 1 moreTakes turns with “Lunch”Stop showing/);
        expect(screen.getByTestId('timeline-segment-0')).toHaveTextContent('NowMenu and 1 more + Lunch12:00–15:00');
        expect(screen.getByTestId('timeline-segment-1')).toHaveTextContent('NextMenu and 1 more + Welcome15:00–24:00');
    });
});

describe('several screens', () => {
    async function renderSelection(lobbyFields, cafeFields) {
        const cafe = buildScreen({name: 'Café', ...cafeFields});
        const app = await renderAtPath('screens', {lobbyFields, otherScreens: [cafe], data: {playlists}});

        await pressControls('screens-select', 'screens-select-all');

        return {...app, cafe};
    }

    test('a new everyday playlist keeps the campaigns, also one that was the main playlist', async () => {
        const {server, cafe} = await renderSelection(createFields(WELCOME, SALE), {...createFields(EASTER), playerVersion: '1.0.0'});

        await pressControls('screens-bulk-playlist', `option-${OFFERS.id}`);

        expect(server.listRecords('screens')).toMatchObject([createFields(OFFERS, SALE), createFields(OFFERS, EASTER)]);
        expect(screen.getByTestId('toast')).toHaveTextContent(/Updated 2 screens\. Restart the player.*Lobby: “Sale” plays until Sunday/);
        expect(screen.getByTestId(`screen-row-${LOBBY.id}`)).toHaveTextContent(/Sale · everyday: Offers/);

        await runAndFlush(() => server.updateRecord('screens', cafe.id, {appliedConfigVersion: cafe.configVersion + 1}));
        expect(screen.getByTestId(`screen-row-${cafe.id}`)).toHaveTextContent(/Restart the player to apply/);
    });

    test('a new everyday playlist names the screens whose override it ends', async () => {
        await renderSelection({...createFields(WELCOME), contentOverride: MENU_OVERRIDE}, createFields(WELCOME));
        await pressControls('screens-bulk-playlist', `option-${OFFERS.id}`);

        expect(screen.getByText('Updated 2 screens. Lobby: what is shown temporarily ends.')).toBeOnTheScreen();
    });

    test('a change that fails after its first request reports the saved part, with Undo', async () => {
        const {server, cafe} = await renderSelection(createFields(WELCOME), createFields(EASTER));
        const releaseRequest = server.holdRequest('PATCH /screens/:id');

        await pressControls('screens-bulk-playlist', `option-${OFFERS.id}`);
        server.failRequest('PATCH /screens/:id', {code: 'internal_error'});
        await runAndFlush(releaseRequest);
        expect(server.listRecords('screens').filter(({playlistId}) => playlistId === OFFERS.id)).toHaveLength(1);
        expect(screen.getByTestId('toast')).toHaveTextContent(/^Updated only 1 of 2 screens\./);

        await pressControls('toast-action');
        expect(server.listRecords('screens')).toMatchObject([createFields(WELCOME), {...createFields(EASTER), id: cafe.id}]);
    });

    test('the toast counts only the screens that changed', async () => {
        await renderSelection(createFields(WELCOME), createFields(OFFERS));
        await pressControls('screens-bulk-playlist', `option-${OFFERS.id}`);

        expect(screen.getByText('Updated 1 screen.')).toBeOnTheScreen();
    });

    test("Add and Remove edit each screen's own list, with what another user added meanwhile", async () => {
        const {server, updateLobby} = await renderSelection(createFields(WELCOME, LUNCH, SALE), createFields(WELCOME, DINNER));
        const releaseRequest = server.holdRequest('PATCH /screens');

        await pressControls('screens-bulk-settings', 'additional-playlists-add', `option-${BREAKFAST.id}`);
        await pressControls(`additional-playlist-${SALE.id}`, 'action-remove', 'bulk-settings-save');
        await updateLobby(createFields(WELCOME, EASTER, LUNCH, SALE));
        await runAndFlush(releaseRequest);

        expect(server.listRecords('screens')).toMatchObject([
            createFields(WELCOME, BREAKFAST, EASTER, LUNCH),
            createFields(WELCOME, BREAKFAST, DINNER),
        ]);
    });

    test('every edit can go back to "Leave as is"', async () => {
        await renderSelection(createFields(WELCOME, LUNCH), {...createFields(WELCOME), rotation: 90, soundEnabled: true});
        await pressControls('screens-bulk-settings', 'additional-playlists-add', `option-${SALE.id}`);
        expect(getRow(SALE)).toHaveTextContent(/^SaleAll day, until 10 Jan/);
        await pressControls(`additional-playlist-${LUNCH.id}`, 'action-remove', 'rotation-180', 'bulk-sound-true');
        await pressControls('setting-operating-hours', 'schedule-done');
        expect(screen.getByTestId('bulk-settings-save')).toBeEnabled();

        await pressControls(`additional-playlist-${SALE.id}`, 'action-remove', `additional-playlist-${LUNCH.id}`, 'action-reset');
        await pressControls('bulk-reset-rotation', 'bulk-reset-soundEnabled', 'bulk-reset-operatingHours');
        expect(screen.getByTestId('bulk-settings-save')).toBeDisabled();
    });
});

test('taking an item off an offline screen says that it applies later', async () => {
    await renderAtPath(`media/${MENU.id}`, {lobbyFields: {status: 'offline', contentOverride: MENU_OVERRIDE}});
    await pressControls('media-show-on-screen', `option-${LOBBY.id}`, 'picker-confirm');

    expect(screen.getByText('Back to the playlist. Will apply when online.')).toBeOnTheScreen();
});
