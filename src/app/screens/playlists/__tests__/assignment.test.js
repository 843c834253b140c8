import {fireEvent, screen} from '@testing-library/react-native';
import {LIMITS} from '@vitrina/contract';
import {pressControl, pressControls} from 'app/__tests__/interactions';
import {buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {chooseItemAction, counter, lobby, lunch, media, openEditor, openPath, welcome} from './playlistFixtures';

const buildScheduled = (name, fields) => buildPlaylist({name, items: [{mediaId: media[0].id}], schedule: {...lunch.schedule, ...fields}});
const oldLunch = buildScheduled('Old lunch');
const dinner = buildScheduled('Dinner', {startTime: '18:00', endTime: '22:00'});

jest.useFakeTimers();

// A Friday, before the hours of lunch.
beforeEach(() => jest.setSystemTime(Date.parse('2027-01-08T06:00:00Z')));

/** Opens lunch, with `playlists` as the additional ones of the lobby. */
function openWithLobby(playlists, lobbyFields) {
    return openEditor({
        playlists: [lunch, welcome, ...playlists],
        screens: [counter, {...lobby, additionalPlaylistIds: playlists.map(({id}) => id), ...lobbyFields}],
    });
}

const selectLobby = (...modeTestIDs) => pressControls('playlist-assign', `option-${lobby.id}`, ...modeTestIDs, 'picker-confirm');

test('a scheduled playlist is added beside the everyday one, leaves an override, and says what it overlaps', async () => {
    const contentOverride = {mediaId: media[1].id, expiresAt: null};
    const {server} = await openWithLobby([dinner, oldLunch], {contentOverride});

    await selectLobby();
    expect(screen.getByTestId('playlist-affected')).toHaveTextContent(
        /Lobby: it plays instead of “Old lunch” where their hours overlap\.$/,
    );

    await pressControl('playlist-save');
    expect(server.getRecord('screens', lobby.id)).toMatchObject({
        playlistId: welcome.id,
        additionalPlaylistIds: [lunch.id, dinner.id, oldLunch.id],
        contentOverride,
    });
});

test('Replace removes the playlist that it overlaps and no other', async () => {
    const {server} = await openWithLobby([dinner, oldLunch]);

    await selectLobby('assign-mode-replace');
    expect(screen.getByTestId('playlist-affected')).toHaveTextContent('When you saveLobby: it replaces “Old lunch”.');

    await pressControl('playlist-save');
    expect(server.getRecord('screens', lobby.id)).toMatchObject({playlistId: welcome.id, additionalPlaylistIds: [lunch.id, dinner.id]});
});

test('without its schedule, it names the everyday playlist that it replaces', async () => {
    const {server} = await openWithLobby([dinner]);

    await selectLobby();
    expect(screen.queryByTestId('playlist-affected')).toBeNull();

    await pressControls('playlist-schedule', 'schedule-remove');
    expect(screen.getByTestId('playlist-affected')).toHaveTextContent('When you saveLobby: it replaces “Welcome”.');

    await pressControl('playlist-save');
    expect(server.getRecord('screens', lobby.id)).toMatchObject({playlistId: lunch.id, additionalPlaylistIds: [dinner.id]});
});

test('a new everyday playlist keeps a main playlist that has a schedule', async () => {
    const {server} = await openPath(`playlists/${welcome.id}`);

    await pressControls('playlist-assign', `option-${counter.id}`, 'picker-confirm');
    expect(screen.queryByTestId('playlist-affected')).toBeNull();

    await pressControl('playlist-save');
    expect(server.getRecord('screens', counter.id)).toMatchObject({playlistId: welcome.id, additionalPlaylistIds: [lunch.id]});
});

test('a playlist that does not play yet names the one that does, before the screens are fetched, and offers "Play it now"', async () => {
    const {server} = await openWithLobby([], {timeZone: 'UTC'});

    server.dropSockets();
    server.failRequest('GET /screens', {count: Infinity});
    await selectLobby();
    await pressControl('playlist-save');
    expect(screen.getByTestId('toast')).toHaveTextContent(/^Playlist saved.+“Welcome”.+until 11:30/);

    await runAndFlush(() => fireEvent.press(screen.getByText('Play it now')));
    expect(server.getRecord('screens', lobby.id)).toMatchObject({playlistId: welcome.id, contentOverride: {playlistId: lunch.id}});
});

test('a screen without room is named before the save and in its refusal', async () => {
    await openWithLobby(Array.from({length: LIMITS.additionalPlaylists}, () => buildScheduled('Weekend', {days: [6]})));
    await selectLobby();
    expect(screen.getByTestId('playlist-affected')).toHaveTextContent(/Lobby: no room/);

    await pressControl('playlist-save');
    expect(screen.getByTestId('toast')).toHaveTextContent(/10 .+ Lobby/);
});

test('an emptied playlist can be removed from a screen, but not added to one', async () => {
    const {server} = await openEditor({playlists: [{...lunch, items: []}, welcome]});

    await selectLobby();
    expect(screen.getByTestId('playlist-save')).toBeDisabled();

    await selectLobby(`option-${counter.id}`);
    await pressControl('playlist-save');
    expect(server.getRecord('screens', counter.id).playlistId).toBeNull();
    expect(screen.getByText("Playlist saved. It's no longer on any screen.")).toBeOnTheScreen();
});

test('a new total duration warns of the screens that are in step through a playlist of the stored one', async () => {
    const twinPlaylist = buildPlaylist({items: lunch.items});
    const buildOtherScreen = (name, playlistId, syncEnabled = true) => buildScreen({name, playlistId, syncEnabled});

    await openEditor({
        playlists: [lunch, welcome, twinPlaylist],
        screens: [
            {...counter, syncEnabled: true},
            buildOtherScreen('Right board', twinPlaylist.id),
            buildOtherScreen('Same playlist', lunch.id),
            buildOtherScreen('Other duration', welcome.id),
            buildOtherScreen('Not in step', twinPlaylist.id, false),
        ],
    });
    await chooseItemAction(0, 'moveDown');
    expect(screen.queryByTestId('playlist-sync-warning')).toBeNull();

    await chooseItemAction(0, 'remove');
    expect(screen.getByTestId('playlist-sync-warning')).toHaveTextContent(/with Right board, keep the total at 44\ss /);
});
