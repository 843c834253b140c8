import {screen} from '@testing-library/react-native';
import {IDENTIFY_DURATION_MS} from '@vitrina/contract';
import {enterText, pressControl, pressControls, setWindowWidth} from 'app/__tests__/interactions';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {advanceTime, LOBBY, LUNCH, renderAtPath} from './screenFixtures';

const renderSettings = (lobbyFields) => renderAtPath(`screens/${LOBBY.id}/settings`, {lobbyFields});

test('the effect line follows the rotation, the resize mode and the previewed item', async () => {
    await renderSettings();
    await pressControls('rotation-90', 'resize-mode-fill');
    expect(screen.getByText('Preview · portrait, 1080 × 1920')).toBeOnTheScreen();
    expect(screen.getByText('Crops 68% of this picture.')).toBeOnTheScreen();

    await pressControl('preview-previous');
    expect(screen.getByText('2 of 2 · Menu')).toBeOnTheScreen();
    expect(screen.getByText(/has the screen's shape/)).toBeOnTheScreen();
});

test('a screen without content previews the test pattern', async () => {
    await renderSettings({playlistId: null});

    expect(screen.getByText('Test pattern')).toBeOnTheScreen();
    expect(screen.queryByTestId('preview-next')).toBeNull();
});

test('a field changed elsewhere updates unless it was edited, and only edited fields are sent', async () => {
    const {updateLobby, listBodies} = await renderSettings();

    await pressControls('rotation-90', 'resize-mode-fill', 'resize-mode-fit');
    await updateLobby({rotation: 180, resizeMode: 'stretch', name: 'Hall'});
    expect(screen.getByTestId('rotation-90')).toBeChecked();
    expect(screen.getByTestId('resize-mode-stretch')).toBeChecked();
    expect(screen.getByText('Hall')).toBeOnTheScreen();

    await pressControl('screen-settings-save');
    expect(listBodies('PATCH /screens/:id')).toEqual([{rotation: 90}]);
    expect(screen.queryByTestId('screen-settings')).toBeNull();
});

test('a refused save keeps the edits, and leaving then asks first', async () => {
    const {server} = await renderSettings();

    server.failRequest('PATCH /screens/:id', {code: 'forbidden'});
    await pressControls('rotation-270', 'screen-settings-save');
    expect(screen.getByText("You don't have permission for this.")).toBeOnTheScreen();
    expect(screen.getByTestId('rotation-270')).toBeChecked();

    await pressControl('page-back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit made during a save that fails does not drop the earlier edits', async () => {
    const {server} = await renderSettings();
    const releaseRequest = server.holdRequest('PATCH /screens/:id');

    await pressControls('rotation-270', 'screen-settings-save', 'resize-mode-fill');
    server.users[0].role = 'viewer';
    await runAndFlush(releaseRequest);

    expect(screen.getByTestId('rotation-270')).toBeChecked();
    expect(screen.getByTestId('resize-mode-fill')).toBeChecked();
});

test('an edit made during a save that succeeds keeps the page open', async () => {
    const {server, listBodies} = await renderSettings();
    const releaseRequest = server.holdRequest('PATCH /screens/:id');

    await pressControls('rotation-270', 'screen-settings-save', 'resize-mode-fill');
    await runAndFlush(releaseRequest);
    await pressControl('screen-settings-save');

    expect(listBodies('PATCH /screens/:id')).toEqual([{rotation: 270}, {resizeMode: 'fill'}]);
});

test('name, time zone and opening hours are saved together', async () => {
    const {listBodies} = await renderSettings({additionalPlaylistIds: [LUNCH.id]});

    await pressControl('setting-name');
    await enterText('dialog-input', '  Recepție ');
    await pressControls('dialog-confirm', 'setting-time-zone');
    await enterText('picker-search', 'hungary');
    await pressControls('option-Europe/Budapest', 'setting-operating-hours', 'schedule-done');
    await pressControl('screen-settings-save');
    expect(listBodies('PATCH /screens/:id')).toEqual([
        {
            name: 'Recepție',
            timeZone: 'Europe/Budapest',
            operatingHours: expect.objectContaining({days: expect.any(Array)}),
        },
    ]);
});

test('"Which side is up?" keeps the marks on the TV while it is open, and its answer replaces an edited rotation', async () => {
    const {server, listBodies} = await renderSettings();
    const countCommands = () => server.listRequests('POST /screens/:id/identify').length;

    await pressControls('rotation-90', 'which-side-is-up');
    await advanceTime(IDENTIFY_DURATION_MS - 1);
    expect(countCommands()).toBe(2);

    await pressControl('edge-mark-star');
    expect(listBodies('PATCH /screens/:id')).toEqual([{rotation: 270}]);
    expect(screen.getByTestId('rotation-270')).toBeChecked();

    await advanceTime(IDENTIFY_DURATION_MS);
    expect(countCommands()).toBe(2);
    expect(server.listRequests('POST /screens/:id/stop-identify')).toHaveLength(1);
});

test('dismissing "Which side is up?" removes the marks, but not before the command that shows them has arrived', async () => {
    const {server} = await renderSettings();
    const releaseRequest = server.holdRequest('POST /screens/:id/identify');

    await pressControls('which-side-is-up', 'sheet-close');
    expect(server.listRequests('POST /screens/:id/stop-identify')).toHaveLength(0);

    await runAndFlush(releaseRequest);
    expect(server.listRequests('POST /screens/:id/stop-identify')).toHaveLength(1);
});

test.each([390, 1024])('unpairing at width %i names the screen and returns to the list with no other question', async (width) => {
    setWindowWidth(width);

    const {server} = await renderAtPath('screens');

    await pressControls(`screen-row-${LOBBY.id}`, 'screen-open-settings', 'rotation-90', 'unpair-screen');
    expect(screen.getByText('Unpair Lobby?')).toBeOnTheScreen();

    await pressControl('dialog-confirm');
    expect(server.listRecords('screens')).toEqual([]);
    expect(screen.getByText('No screens yet')).toBeOnTheScreen();
    expect(screen.queryByTestId('screen-missing')).toBeNull();
});

test('a screen that is unpaired elsewhere says so', async () => {
    const {server} = await renderSettings();

    await pressControl('rotation-90');
    await runAndFlush(() => server.deleteRecord('screens', LOBBY.id));
    expect(screen.getByText('This screen is no longer paired')).toBeOnTheScreen();

    await pressControl('screen-missing-close');
    expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
});

test('opening hours saved elsewhere survive an untouched sheet, and an edited one reports the conflict', async () => {
    const createHours = (endTime) => ({startDate: null, endDate: null, days: [1], startTime: '08:00', endTime});
    const {updateLobby, listBodies} = await renderSettings({operatingHours: createHours('16:00')});

    await pressControl('setting-operating-hours');
    await updateLobby({operatingHours: createHours('18:00')});
    await pressControl('schedule-done');
    expect(screen.getByTestId('setting-operating-hours')).toHaveTextContent(/18:00/);

    await pressControls('setting-operating-hours', 'schedule-day-2');
    await updateLobby({operatingHours: createHours('20:00')});
    await pressControl('schedule-done');
    expect(screen.getByTestId('settings-conflict')).toHaveTextContent(/Opening hours/);

    await pressControls('settings-keep-theirs', 'screen-settings-save');
    expect(listBodies('PATCH /screens/:id')).toEqual([]);
});

test("the name dialog warns of another screen's name", async () => {
    await renderAtPath(`screens/${LOBBY.id}/settings`, {otherScreens: [buildScreen({name: 'Café'})]});
    await pressControl('setting-name');
    expect(screen.queryByTestId('dialog-input-warning')).toBeNull();

    await enterText('dialog-input', ' cafe');
    expect(screen.getByText('Another screen already has this name.')).toBeOnTheScreen();
});

test('an offline TV is not said to stop, and an offline phone promises nothing', async () => {
    const {device} = await renderSettings({status: 'offline', isConnected: false});

    await pressControl('unpair-screen');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/may keep playing/);
    await pressControl('dialog-cancel');
    expect(screen.getByText('Will apply when online.')).toBeOnTheScreen();

    await runAndFlush(() => device.setConnected(false));
    expect(screen.queryByText('Will apply when online.')).toBeNull();
});
