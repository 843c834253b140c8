import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import {pressControl} from 'app/__tests__/interactions';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush, setLaunchPath} from '../../../../../dev/testing/renderApp';
import {advanceTime, BREAKFAST, DINNER, LOBBY, LUNCH, MENU, renderAtPath, SCREENSHOT_FIELDS} from './screenFixtures';

const CONTENT_OVERRIDE = {mediaId: MENU.id, expiresAt: null};

const renderDetail = (lobbyFields, options) => renderAtPath(`screens/${LOBBY.id}`, {lobbyFields, ...options});
const getApplyStatus = () => screen.getByTestId('apply-status');

test("the screenshot's thumbnail shows until the full size has loaded", async () => {
    const {screenshotUrl, screenshotThumbnailUrl} = SCREENSHOT_FIELDS;
    const listImages = () => within(screen.getByTestId('screenshot')).UNSAFE_getAllByType(Image);
    const listUris = () => listImages().map(({props}) => props.source.uri);

    await renderDetail(SCREENSHOT_FIELDS);
    expect(listUris()).toEqual([screenshotThumbnailUrl, screenshotUrl]);

    await runAndFlush(() => fireEvent(listImages()[1], 'load'));
    expect(listUris()).toEqual([screenshotUrl]);
});

test('shows the resolution that the player reported', async () => {
    await renderDetail({resolution: '3840x2160'});

    expect(screen.getByTestId('screen-resolution')).toHaveTextContent('Resolution3840 × 2160');
});

test('a change is "Applying…", unconfirmed after 15 s, and "Applied" at the report', async () => {
    const {server, getLobby, updateLobby} = await renderDetail();
    const releaseRequest = server.holdRequest('PATCH /screens/:id');

    await pressControl('screen-sound');
    expect(screen.getByTestId('screen-sound')).toBeChecked();
    expect(getApplyStatus()).toHaveTextContent('Applying…');

    await runAndFlush(releaseRequest);
    await advanceTime(14_900);
    expect(getApplyStatus()).toHaveTextContent('Applying…');

    await advanceTime(100);
    expect(getApplyStatus()).toHaveTextContent(/hasn't confirmed/);

    await updateLobby({appliedConfigVersion: getLobby().configVersion});
    expect(getApplyStatus()).toHaveTextContent('Applied');
});

test('a pending screen stops saying "Connecting…" after 15 s', async () => {
    await renderDetail({status: 'pending', appliedConfigVersion: 0, configChangedAt: new Date().toISOString()});
    expect(screen.getByTestId('screen-status')).toHaveTextContent('Connecting…');

    await advanceTime(15_000);
    expect(screen.getByTestId('screen-status')).toHaveTextContent('Not connected yet');
});

test('an offline screen says since when, queues a change, and gets a new 15 s when it reconnects', async () => {
    const {updateLobby} = await renderDetail({status: 'offline', lastSeenAt: new Date(2027, 0, 3, 22, 4).toISOString()});

    expect(screen.getByText('Offline since 3 Jan, 22:04')).toBeOnTheScreen();
    ['screen-restart', 'screen-identify', 'screenshot-refresh'].forEach((testID) => expect(screen.getByTestId(testID)).toBeDisabled());

    await pressControl('screen-sound');
    await advanceTime(16_000);
    expect(getApplyStatus()).toHaveTextContent('Will apply when online.');

    await updateLobby({status: 'online'});
    await advanceTime(1_000);
    expect(getApplyStatus()).toHaveTextContent('Applying…');
});

test('"Now playing" waits for the player, and Undo also restores the override', async () => {
    const initialFields = {playlistId: BREAKFAST.id, additionalPlaylistIds: [LUNCH.id, DINNER.id], contentOverride: CONTENT_OVERRIDE};
    const {listBodies, getLobby, updateLobby} = await renderDetail(initialFields);

    await pressControl('screen-playlist');
    await pressControl(`option-${LUNCH.id}`);
    expect(screen.getByText('Playlist changed to “Lunch”')).toBeOnTheScreen();

    await updateLobby({appliedConfigVersion: getLobby().configVersion});
    expect(screen.getByText('Now playing “Lunch”')).toBeOnTheScreen();
    expect(screen.queryByTestId('content-override')).toBeNull();

    await pressControl('toast-action');
    expect(listBodies('PATCH /screens/:id')).toEqual([{playlistId: LUNCH.id}]);
    expect(getLobby()).toMatchObject(initialFields);
});

test('"Back to playlist" ends the override, and "No playlist" clears the playlist', async () => {
    const {listBodies} = await renderDetail({contentOverride: CONTENT_OVERRIDE});

    expect(screen.getByTestId('content-override')).toHaveTextContent(/until you stop it.*Menu.*Back to playlist/);
    await pressControl('back-to-playlist');
    await pressControl('screen-playlist');
    await pressControl('option-null');

    expect(listBodies('PATCH /screens/:id')).toEqual([{contentOverride: null}, {playlistId: null}]);
    expect(screen.getByTestId('screen-playlist')).toHaveTextContent(/No playlist/);
});

test.each([
    [[DINNER.id], /^BreakfastEveryday playlistEnded 1 JanApplied$/],
    [[], /^Breakfast.*Playlist.*Ended 1 Jan.*Not playing now, so the screen shows a clock\./],
])(
    'a playlist outside its schedule says so, and mentions the clock only when nothing replaces it (%#)',
    async (additionalPlaylistIds, expectedText) => {
        const schedule = {startDate: null, endDate: '2027-01-01', days: [1, 2, 3, 4, 5, 6, 7], startTime: '06:00', endTime: '11:00'};

        await renderDetail({additionalPlaylistIds}, {data: {playlists: [{...BREAKFAST, schedule}, DINNER]}});

        expect(screen.getByTestId('screen-playlist')).toHaveTextContent(expectedText);
    },
);

test('Identify can be stopped from its toast', async () => {
    const {server} = await renderDetail();

    await pressControl('screen-identify');
    await pressControl('toast-action');

    expect(server.listRequests('POST /screens/:id/stop-identify')).toHaveLength(1);
});

test('a refused change is rolled back with the permission message', async () => {
    const {server} = await renderDetail();

    server.users[0].role = 'viewer';
    await pressControl('screen-sound');

    expect(screen.getByText('You can view this account but not change it.')).toBeOnTheScreen();
    expect(screen.getByTestId('screen-sound')).not.toBeChecked();
    expect(getApplyStatus()).toHaveTextContent('Not saved');
});

test('a save that failed in Settings leaves "Not saved" until the next change', async () => {
    const {server} = await renderDetail();

    server.failRequest('PATCH /screens/:id', {code: 'internal_error'});

    for (const testID of ['screen-open-settings', 'rotation-90', 'screen-settings-save', 'page-back', 'dialog-confirm']) {
        await pressControl(testID);
    }

    expect(getApplyStatus()).toHaveTextContent('Not saved');

    await pressControl('screen-sound');
    expect(getApplyStatus()).toHaveTextContent('Applying…');
});

test('a playlist chosen for a TV that has just dropped is unconfirmed at once', async () => {
    await renderDetail({isConnected: false});
    await pressControl('screen-playlist');
    await pressControl(`option-${LUNCH.id}`);

    expect(getApplyStatus()).toHaveTextContent(/hasn't confirmed/);
    expect(screen.queryByText(/Now playing/)).toBeNull();
});

test('an override that cannot play is named and can be stopped', async () => {
    const {getLobby} = await renderDetail(
        {contentOverride: CONTENT_OVERRIDE},
        {data: {media: [{...MENU, type: 'webpage', status: 'failed'}]}},
    );

    expect(screen.getByTestId('unplayable-override')).toHaveTextContent(/“Menu” is set to show here/);
    await pressControl('stop-override');
    expect(getLobby().contentOverride).toBeNull();
});

test('every write is disabled while the phone is offline', async () => {
    const {device} = await renderDetail({contentOverride: CONTENT_OVERRIDE});

    await runAndFlush(() => device.setConnected(false));

    for (const testID of [
        'back-to-playlist',
        'screen-playlist',
        'screen-sound',
        'screen-restart',
        'screen-identify',
        'screenshot-refresh',
    ]) {
        expect(screen.getByTestId(testID)).toBeDisabled();
    }
});

test("the player's limitations are explained, and Restart asks first", async () => {
    const {server} = await renderDetail({
        playerVersion: '0.9.2',
        updateAvailable: true,
        soundEnabled: true,
        soundBlocked: true,
        offlineCapable: false,
    });

    expect(screen.getByText('0.9.2 · outdated')).toBeOnTheScreen();
    expect(screen.getByText(/browser is blocking sound/)).toBeOnTheScreen();
    expect(screen.getByText("This screen can't start offline")).toBeOnTheScreen();

    for (const testID of ['screen-restart', 'dialog-cancel', 'screen-restart', 'dialog-confirm']) {
        await pressControl(testID);
    }

    expect(server.listRequests('POST /screens/:id/restart')).toHaveLength(1);
});

test('a screenshot refresh ends with the new screenshot, or with a message after 15 s', async () => {
    const {updateLobby} = await renderDetail();

    await pressControl('screenshot-refresh');
    expect(screen.getByTestId('screenshot-refresh')).toBeBusy();

    await updateLobby({screenshotAt: new Date().toISOString()});
    expect(screen.getByText('Screenshot 12:00')).toBeOnTheScreen();

    await pressControl('screenshot-refresh');
    await advanceTime(15_000);
    expect(screen.getByText(/didn't send a new screenshot/)).toBeOnTheScreen();
    expect(screen.getByTestId('screenshot-refresh')).toBeEnabled();
});

test('an offline launch at a screen that is not cached shows an error and no skeleton', async () => {
    const {device, relaunchApp} = await renderAtPath('screens');

    await advanceTime(2_000);
    setLaunchPath(`screens/${buildScreen().id}`);
    await relaunchApp(() => device.setConnected(false));
    expect(screen.queryByTestId('skeleton')).toBeNull();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
