import {screen} from '@testing-library/react-native';
import {expectToast, pressControl, pressControls} from 'app/__tests__/interactions';
import {DEFAULT_SCHEDULE} from 'core/schedule/weeklySchedule';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {LOBBY, LUNCH, POSTER, renderAtPath} from './screenFixtures';

const days = [1, 2, 3, 4, 5];
const operatingHours = {
    ...DEFAULT_SCHEDULE,
    days,
    startTime: '08:00',
    endTime: '12:10',
    additionalWindows: [{days, startTime: '13:00', endTime: '18:00'}],
};
const playback = {state: 'closed', storedFileCount: 2, fileCount: 2, failedMediaIds: [], failures: [], isStorageFull: false};

function renderAtLocalTime(localTime, path) {
    jest.setSystemTime(Date.parse(`${localTime}+02:00`));

    return renderAtPath(path, {lobbyFields: {operatingHours, closedBehavior: 'black', playback}});
}

test.each([
    ['2027-01-04T07:00', 'Closed until 08:00 · Breakfast'],
    ['2027-01-04T12:10', 'Closed until 13:00 · Breakfast'],
    ['2027-01-04T13:00', 'Breakfast'],
    ['2027-01-04T22:00', 'Closed until 08:00 · Breakfast'],
    ['2027-01-08T22:00', 'Closed until Monday, 08:00 · Breakfast'],
])('at %s the list says "%s"', async (localTime, expectedText) => {
    await renderAtLocalTime(localTime, 'screens');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Screen detail shows the closed hours, and Play it now lights the screen until the playlist is due', async () => {
    const {getLobby} = await renderAtLocalTime('2027-01-04T07:00', `screens/${LOBBY.id}`);

    expect(screen.getByTestId('screen-closed')).toHaveTextContent('Closed until 08:00');
    expect(await screen.findByTestId('today-timeline')).toHaveTextContent(
        /NowClosed until 08:00.*Breakfast08:00–12:10LaterClosed12:10–13:00/,
    );

    await pressControls('screen-playlist', `option-${LUNCH.id}`);
    expectToast('Closed until 08:00.');
    await pressControl('toast-secondary-action');
    expectToast('“Lunch” is set to play until 08:00.');
    expect(getLobby().contentOverride).toEqual({playlistId: LUNCH.id, expiresAt: '2027-01-04T06:00:00.000Z', showWhenClosed: true});
});

test('Show on screen says that a closed screen stays dark, and offers Also when closed', async () => {
    const {getLobby} = await renderAtLocalTime('2027-01-04T22:00', `media/${POSTER.id}`);

    await pressControl('media-show-on-screen');
    expectToast('Set for Lobby, for the rest of today. The screen is closed now, and stays dark.');
    await pressControl('toast-secondary-action');
    expect(getLobby().contentOverride).toEqual({mediaId: POSTER.id, expiresAt: '2027-01-04T22:00:00.000Z', showWhenClosed: true});

    await pressControls('toast-secondary-action', 'show-when-closed', 'picker-confirm');
    expect(getLobby().contentOverride).toEqual({mediaId: POSTER.id, expiresAt: '2027-01-04T22:00:00.000Z'});
});

test('Dark when closed shows in its row and in the preview, and is saved without the hours', async () => {
    jest.setSystemTime(Date.parse('2027-01-04T07:00+02:00'));

    const {listBodies} = await renderAtPath(`screens/${LOBBY.id}/settings`, {lobbyFields: {operatingHours}});

    await pressControls('setting-operating-hours', 'dark-when-closed', 'schedule-done');
    expect(screen.getByTestId('setting-operating-hours')).toHaveTextContent(/Dark when closedMon–Fri, 08:00–12:10, 13:00–18:00/);
    expect(screen.getByTestId('preview-caption')).toHaveTextContent(/Closed until 08:00/);

    await pressControl('screen-settings-save');
    expect(listBodies('PATCH /screens/:id')).toEqual([{closedBehavior: 'black'}]);
});

test('Dark when closed in bulk leaves each screen its own hours', async () => {
    const {listBodies} = await renderAtPath('screens', {
        lobbyFields: {operatingHours},
        otherScreens: [buildScreen({operatingHours: DEFAULT_SCHEDULE})],
    });

    await pressControls('screens-select', 'screens-select-all', 'screens-bulk-settings');
    await pressControls('setting-operating-hours', 'dark-when-closed', 'schedule-done', 'bulk-settings-save');
    expect(listBodies('PATCH /screens').map(({changes}) => changes)).toEqual([{closedBehavior: 'black'}]);
});
