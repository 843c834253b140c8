import {screen} from '@testing-library/react-native';
import {expectToast, pressControls} from 'app/__tests__/interactions';
import {REPORT_TIMEOUT_MS} from 'core/screens/applyState';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {advanceTime, LOBBY, LUNCH, MENU, POSTER, renderAtPath} from './screenFixtures';

const PLAYING = {state: 'playing', failedMediaIds: [], storedFileCount: 9, fileCount: 9, failures: [], isStorageFull: false};
const DOWNLOADING = {...PLAYING, state: 'downloading', storedFileCount: 1};

function buildFailedPlayback(state, reason, mediaItems = [POSTER, MENU]) {
    return {...PLAYING, state, failedMediaIds: mediaItems.map(({id}) => id), failures: mediaItems.map(({id}) => ({mediaId: id, reason}))};
}

const FAILING = buildFailedPlayback('failing', 'download_failed');
const renderDetail = (lobbyFields) => renderAtPath(`screens/${LOBBY.id}`, {lobbyFields});
const expectText = (testID, expectedText) => expect(screen.getByTestId(testID)).toHaveTextContent(expectedText);
const expectAbsent = (...testIDs) => testIDs.forEach((testID) => expect(screen.queryByTestId(testID)).toBeNull());

test("Screen detail shows the TV's files and details, and claims no playback while it does not answer", async () => {
    const device = {browser: 'LG webOS', startedAt: new Date().toISOString(), storageUsedBytes: 0, storageQuotaBytes: 500_000_000};
    const {updateLobby} = await renderDetail({playback: PLAYING, device});

    expectText('screen-status', 'Online · playing');
    expectText('screen-files', 'All 9 files are on the TV');
    expectText('screen-browser', /LG webOS/);
    expectText('screen-started-at', /12:00/);
    expectText('screen-storage', /0\s\w+ of 500\sMB/);

    await updateLobby({isConnected: false});
    expectText('screen-status', 'Online · not answering');
    expectAbsent('screen-files', 'apply-status');
});

test('Screen detail says so while videos wait for their baked rotation', async () => {
    const {updateLobby} = await renderDetail({playback: {...PLAYING, isRotationPending: true}});

    expectText('rotation-pending', /face the wrong way/);
    await updateLobby({playback: PLAYING});
    expectAbsent('rotation-pending');
});

test('a long download is never unconfirmed, and ends with "Now playing"', async () => {
    const {updateLobby} = await renderDetail({playback: PLAYING});

    await pressControls('screen-playlist', `option-${LUNCH.id}`);
    await updateLobby({playback: DOWNLOADING});
    await advanceTime(2 * REPORT_TIMEOUT_MS);
    expectText('apply-status', 'Downloading…');
    expectText('screen-files', 'Downloading 2 of 9');

    await updateLobby({playback: PLAYING});
    await advanceTime(1_000);
    expectText('apply-status', 'Applying…');

    await updateLobby({appliedConfigVersion: 2});
    expectToast(/Now playing/);
});

test.each([
    [FAILING, 'Not playing', /Won't download: Poster, Menu\. Check the TV's internet/],
    [{...FAILING, failures: []}, 'Not playing', /Won't play: Poster, Menu/],
    [buildFailedPlayback('failing', 'newer_reason'), 'Not playing', /Won't play: Poster, Menu/],
    [buildFailedPlayback('playing', 'decode_failed', [MENU]), 'Online · playing', /being skipped.*Won't open on this TV: Menu\./],
    [buildFailedPlayback('playing', 'page_unreachable', [MENU]), 'Online · playing', /web page has stopped loading.*Menu/],
    [{...PLAYING, isStorageFull: true}, 'Online · playing', /storage is full.*fewer or shorter videos/],
])('Screen detail explains playback problem %#', async (playback, expectedStatus, expectedNotice) => {
    await renderDetail({playback, offlineCapable: !playback.isStorageFull});
    expectText('screen-status', expectedStatus);
    expectText('playback-problem', expectedNotice);
    expectAbsent('no-offline-playback');
});

test('the Dashboard counts a failing screen, and the list puts it first', async () => {
    const bar = buildScreen({name: 'Bar', playback: DOWNLOADING});
    const {updateLobby} = await renderAtPath('', {otherScreens: [bar]});

    expect(screen.getByText('All online')).toBeOnTheScreen();
    await updateLobby({playback: FAILING});
    await advanceTime(1_000);
    expectText('dashboard-failing', '1 not playing');
    expect(screen.queryByText('All online')).toBeNull();

    await pressControls('dashboard-failing');

    const [firstRow, secondRow] = screen.getAllByTestId(/^screen-row-/);

    expect(firstRow).toHaveTextContent(/Lobby.*Not playing · files won't load/);
    expect(secondRow).toHaveTextContent(/Bar.*Online · downloading 2 of 9/);
});

test('a 1.0 player that needs a restart has one notice about it', async () => {
    await renderDetail({playerVersion: '1.0.0', updateAvailable: true, contentOverride: {playlistId: LUNCH.id, expiresAt: null}});
    expectText('apply-status', /Restart the player to apply/);
    expectAbsent('player-update');
});

test('one of several clones can take the screen', async () => {
    const {listBodies} = await renderDetail({cloneCodes: ['AB34', 'CD56']});

    expectText('screen-cloned', /2 other devices.*AB34, CD56/);
    await pressControls('resolve-clone', 'action-CD56', 'action-transfer');
    expect(listBodies('POST /screens/pair')).toEqual([{code: 'CD56', screenId: LOBBY.id}]);
    expectText('screen-cloned', /Another device.*AB34/);
});

test('a clone is paired as a new screen without typing its code', async () => {
    const {listBodies, getLobby} = await renderDetail({cloneCodes: ['AB34']});

    await pressControls('resolve-clone', 'action-pair', 'pair-submit');
    expect(listBodies('POST /screens/pair')).toEqual([expect.objectContaining({code: 'AB34', name: expect.any(String)})]);
    expect(getLobby()).toMatchObject({status: 'online', cloneCodes: []});
});
