import {fireEvent, screen} from '@testing-library/react-native';
import {CALIBRATION_FRAMES, ZERO_INSETS} from '@vitrina/contract';
import {enterText, pressControl, pressControls} from 'app/__tests__/interactions';
import {buildGroup, buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {advanceTime, BREAKFAST, LOBBY, LUNCH, MENU, POSTER, renderAtPath} from './screenFixtures';

const CALIBRATE_ROUTE = 'POST /screens/:id/calibrate';
const STOP_ROUTE = 'POST /screens/:id/stop-calibrate';
const {insets: FRAME_INSETS} = CALIBRATION_FRAMES[2];
const COPIED_SETTINGS = {rotation: 90, background: 'auto', insets: FRAME_INSETS, syncEnabled: true};
const BAR = buildScreen({name: 'Bar', playlistId: LUNCH.id, ...COPIED_SETTINGS});

const renderSettings = (options) => renderAtPath(`screens/${LOBBY.id}/settings`, options);

test('the TV shows the frames, then the chosen one, and returns to its saved insets when the edit is discarded', async () => {
    const {listBodies} = await renderSettings();

    await pressControls('setting-insets', 'inset-frame-3');
    expect(listBodies(CALIBRATE_ROUTE)).toEqual([{}, {insets: FRAME_INSETS}]);

    await pressControl('insets-done');
    expect(screen.getByTestId('setting-insets')).toHaveTextContent(/3% margin/);
    expect([listBodies(CALIBRATE_ROUTE).length, listBodies(STOP_ROUTE).length]).toEqual([3, 1]);

    await pressControls('page-back', 'dialog-confirm');
    await advanceTime(60_000);
    expect([listBodies(CALIBRATE_ROUTE).length, listBodies(STOP_ROUTE).length]).toEqual([3, 2]);
    expect(listBodies('PATCH /screens/:id')).toEqual([]);
});

test("the top edge of an offline TV at 90° is the panel's right edge", async () => {
    const {listBodies} = await renderSettings({lobbyFields: {rotation: 90, status: 'offline'}});

    await pressControls('setting-insets', 'inset-top-increase', 'insets-done', 'screen-settings-save');

    expect(listBodies('PATCH /screens/:id')).toEqual([{insets: {...ZERO_INSETS, right: 5 / 1920}}]);
    expect(listBodies(CALIBRATE_ROUTE)).toEqual([]);
});

test('an LED panel takes its size in pixels, and an offset that is too large names its range', async () => {
    await renderSettings();
    await pressControls('setting-insets', 'insets-mode');
    await enterText('inset-pixels-width', '768');
    await enterText('inset-pixels-x', '1200');
    expect(screen.getByText('Enter a whole number from 0 to 1152.')).toBeOnTheScreen();
    expect(screen.getByText('From the left: Enter a whole number from 0 to 1152.', {includeHiddenElements: true})).toBeOnTheScreen();
    expect(screen.getByTestId('insets-done')).toBeDisabled();

    await enterText('inset-pixels-x', '12');
    await pressControl('insets-done');
    expect(screen.getByText('Preview · portrait, 768 × 1080')).toBeOnTheScreen();
});

test("an LED panel at 90° stays at the video signal's top left, and an offset without room names its cause", async () => {
    const {listBodies} = await renderSettings({lobbyFields: {rotation: 90}});

    await pressControls('setting-insets', 'insets-mode');
    await enterText('inset-pixels-x', '10');
    expect(screen.getByText(/no room to move it/)).toBeOnTheScreen();

    await enterText('inset-pixels-x', '0');
    await enterText('inset-pixels-width', '480');
    await enterText('inset-pixels-height', '540');
    await pressControls('insets-done', 'screen-settings-save');

    expect(listBodies('PATCH /screens/:id')).toEqual([{insets: {top: 0, right: 0.75, bottom: 0.5, left: 0}}]);
});

test('the background shows in the preview, and Playback warns of loops of another length', async () => {
    const shortPlaylist = buildPlaylist({id: LUNCH.id, items: [{mediaId: MENU.id}]});
    const data = {media: [{...POSTER, backdrop: {color: '#123456'}}, MENU], playlists: [BREAKFAST, shortPlaylist]};
    const {listBodies} = await renderSettings({otherScreens: [BAR], data});

    await pressControl('setting-background');
    expect(screen.getAllByTestId('preview-backdrop', {includeHiddenElements: true})[0]).toHaveStyle({backgroundColor: '#123456'});

    await pressControls('setting-playback', 'setting-transition', 'setting-syncEnabled');
    expect(screen.getByTestId('loop-mismatch')).toHaveTextContent(/20\ss here.*Bar \(10\ss\)/);

    await pressControl('playback-done');
    expect(screen.getByText('Fade · lengths differ')).toBeOnTheScreen();

    await pressControl('screen-settings-save');
    expect(listBodies('PATCH /screens/:id')).toEqual([{background: 'auto', transition: 'fade', syncEnabled: true}]);
});

test('a crop warning offers a point to keep in view and "Never crop"', async () => {
    const {listBodies} = await renderSettings({lobbyFields: {rotation: 90, resizeMode: 'fill'}});

    await pressControl('preview-focal-point');
    await fireEvent(screen.getByTestId('focal-point-picture').parent, 'layout', {nativeEvent: {layout: {width: 320}}});
    await fireEvent(screen.getByTestId('focal-point-picture'), 'responderRelease', {nativeEvent: {locationX: 80, locationY: 900}});
    await pressControls('focal-point-save', 'preview-never-crop');

    expect(listBodies('PATCH /media/:id')).toEqual([{focalPoint: {x: 0.25, y: 1}}, {cropAllowed: false}]);
    expect(screen.getByTestId('resize-effect')).toHaveTextContent(/shows whole in every mode/);
});

test('"Copy settings from…" saves only the settings that differ', async () => {
    const {listBodies} = await renderSettings({otherScreens: [BAR]});

    await pressControls('copy-settings', `option-${BAR.id}`, 'screen-settings-save');

    expect(listBodies('PATCH /screens/:id')).toEqual([COPIED_SETTINGS]);
});

test('"Copy settings from…" narrows its screens to a group', async () => {
    const group = buildGroup({name: 'Cluj'});
    const hall = buildScreen({name: 'Hall', groupIds: [group.id], rotation: 180});
    const {listBodies} = await renderSettings({otherScreens: [BAR, hall], data: {groups: [group]}});

    await pressControls('copy-settings', 'group-filter', `option-${group.id}`);
    expect(screen.queryByTestId(`option-${BAR.id}`)).toBeNull();
    await pressControls(`option-${hall.id}`, 'screen-settings-save');

    expect(listBodies('PATCH /screens/:id')).toEqual([{rotation: 180}]);
});

test('"Copy settings from…" also aligns the settings in which several screens differ', async () => {
    const hall = buildScreen({name: 'Hall', transition: 'fade'});
    const {listBodies} = await renderAtPath('screens', {otherScreens: [BAR, hall]});

    await pressControls('screens-select', `screen-row-${LOBBY.id}`, `screen-row-${hall.id}`, 'screens-bulk-settings');
    await pressControls('copy-settings', `option-${BAR.id}`, 'bulk-settings-save');

    expect(listBodies('PATCH /screens')[0].changes).toEqual({...COPIED_SETTINGS, transition: 'cut'});
});

test('"Pair another" takes two taps, and keeps what the last screen has by then', async () => {
    const {server} = await renderAtPath('screens/pair');
    const findScreen = (name) => server.listRecords('screens').find((record) => record.name === name);
    const keptFields = {...COPIED_SETTINGS, playlistId: BREAKFAST.id, additionalPlaylistIds: [LUNCH.id]};

    ['K7M4', 'K7M5'].forEach((code) => server.addPairingCode(code));
    await enterText('pair-code', 'K7M4');
    await enterText('pair-name', 'Menu 1');
    await pressControl('pair-submit');
    await runAndFlush(() => server.updateRecord('screens', findScreen('Menu 1').id, keptFields));

    await pressControl('pair-another');
    await enterText('pair-code', 'K7M5');
    await pressControl('pair-submit');

    expect(findScreen('Menu 2')).toMatchObject({...keptFields, transition: 'fade'});
    expect(screen.getByTestId('pair-another')).toBeOnTheScreen();
});

test('the text below the test pattern follows "Colour the empty edges"', async () => {
    await renderSettings({lobbyFields: {playlistId: null, rotation: 90}});
    expect(screen.getByTestId('resize-effect')).toHaveTextContent(/Black bars cover/);

    await pressControl('setting-background');
    expect(screen.getByTestId('resize-effect')).toHaveTextContent(/Coloured edges cover/);
});
