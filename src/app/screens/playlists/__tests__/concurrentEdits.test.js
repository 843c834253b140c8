import {screen} from '@testing-library/react-native';
import {enterText, pressControl, pressControls} from 'app/__tests__/interactions';
import {buildPlaylist, buildUser} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {chooseItemAction, listDurations, listItemNames, lobby, lunch, media, openEditor} from './playlistFixtures';

const [soup, cake, promo] = lunch.items;
const [secondSoup] = buildPlaylist({items: [{mediaId: media[0].id, durationSec: 5}]}).items;
const weekendSchedule = {...lunch.schedule, days: [6, 7]};

jest.useFakeTimers();

function saveRemoteChanges(server, changes) {
    const updatedAt = new Date(Date.parse(server.getRecord('playlists', lunch.id).updatedAt) + 1).toISOString();

    return runAndFlush(() => server.updateRecord('playlists', lunch.id, {...changes, updatedAt}));
}

// Events reach the rendered draft in batches.
const waitForEventBatch = () => runAndFlush(() => jest.advanceTimersByTimeAsync(250));

test("a save keeps another user's added item and name", async () => {
    const {server} = await openEditor();

    await chooseItemAction(2, 'moveToStart');
    server.dropSockets();
    await saveRemoteChanges(server, {name: 'Theirs', items: [...lunch.items, secondSoup]});
    await pressControl('playlist-save');

    expect(server.getRecord('playlists', lunch.id)).toMatchObject({
        name: 'Theirs',
        items: [promo, soup, cake, secondSoup].map(({id}) => ({id})),
    });
});

test('a save shows both values of each conflict, and saves the chosen ones with all other edits', async () => {
    const {server} = await openEditor();

    await enterText('playlist-name', 'Mine');
    await chooseItemAction(1, 'remove');
    await saveRemoteChanges(server, {name: 'Theirs', items: [soup, {...cake, durationSec: 45}, promo, secondSoup]});
    await pressControls('playlist-save', 'conflict-name-local');
    expect(screen.getByTestId('conflict-sheet')).toHaveTextContent(
        /NameYour changeMineTheir changeTheirsItem: CakeYour changeRemoved from the playlistTheir change45 s/,
    );
    expect(screen.getByTestId('conflict-confirm')).toBeDisabled();

    await pressControls(`conflict-${cake.id}-remote`, 'conflict-confirm');
    expect(server.getRecord('playlists', lunch.id)).toMatchObject({
        name: 'Mine',
        items: [10, 45, 24, 5].map((durationSec) => ({durationSec})),
    });
});

test('a conflict names the other user', async () => {
    const {server} = await openEditor();
    const dan = buildUser({displayName: 'Dan Pop'});
    const headers = {authorization: `Bearer ${server.createSession(dan).accessToken}`};

    await enterText('playlist-name', 'Mine');
    await runAndFlush(() => server.sendRequest({method: 'PATCH', path: `/playlists/${lunch.id}`, headers, body: {name: 'Theirs'}}));
    await waitForEventBatch();

    expect(screen.getByTestId('playlist-conflict')).toHaveTextContent(/^Dan Pop changed this playlist/);
});

test('a conflict outlasts further edits, and a choice does not apply to a value that was saved while the sheet was open', async () => {
    const {server} = await openEditor();

    await enterText('playlist-name', 'Mine');
    await saveRemoteChanges(server, {name: 'Theirs'});
    await chooseItemAction(0, 'moveDown');
    await pressControls('playlist-conflict-resolve', 'conflict-name-local');
    await saveRemoteChanges(server, {name: 'Newest'});
    await pressControls('conflict-confirm', 'playlist-conflict-resolve', 'conflict-name-remote', 'conflict-confirm');

    expect(screen.getByTestId('playlist-name')).toHaveDisplayValue('Newest');
    expect(screen.queryByTestId('playlist-conflict')).toBeNull();
});

test('Done in an unedited Schedule sheet keeps a schedule that was saved while it was open', async () => {
    const {server} = await openEditor();

    await pressControl('playlist-schedule');
    await saveRemoteChanges(server, {schedule: weekendSchedule});
    await pressControls('schedule-done', 'playlist-save');

    expect(server.getRecord('playlists', lunch.id).schedule).toEqual(weekendSchedule);
    expect(screen.queryByTestId('conflict-sheet')).toBeNull();
});

test('an edit in the Schedule sheet conflicts with a schedule that was saved while it was open', async () => {
    const {server} = await openEditor();

    await pressControl('playlist-schedule');
    await saveRemoteChanges(server, {schedule: weekendSchedule});
    await pressControls('schedule-remove', 'playlist-save');

    expect(screen.getByTestId('conflict-schedule-remote')).toHaveTextContent(/Sat, Sun, 11:30–15:00/);
    expect(server.getRecord('playlists', lunch.id).schedule).toEqual(weekendSchedule);
});

test('the duration of all images conflicts with one that was saved while its dialog was open', async () => {
    const {server} = await openEditor();

    await pressControls('playlist-menu', 'action-setImageDurations');
    await enterText('dialog-input', '7');
    await saveRemoteChanges(server, {items: [soup, {...cake, durationSec: 45}, promo]});
    await pressControls('dialog-confirm', 'playlist-conflict-resolve', `conflict-${cake.id}-remote`, 'conflict-confirm');

    expect(listDurations()).toEqual(['7 s', '45 s', '24 s']);
});

test('the Assign sheet keeps a screen that was assigned while it was open', async () => {
    const {server} = await openEditor();
    const [counterId] = server.getRecord('playlists', lunch.id).screenIds;

    await pressControl('playlist-assign');
    await runAndFlush(() => server.updateRecord('screens', lobby.id, {additionalPlaylistIds: [lunch.id]}));
    await pressControls(`option-${counterId}`, 'picker-confirm', 'playlist-save');

    expect(server.getRecord('playlists', lunch.id).screenIds).toEqual([lobby.id]);
});

test("Remove and Undo follow their item through another user's saves", async () => {
    const {server} = await openEditor();

    await chooseItemAction(1, 'remove', () => saveRemoteChanges(server, {items: [secondSoup, ...lunch.items]}));
    expect(listItemNames()).toEqual(['Soup', 'Soup', 'Promo']);

    await saveRemoteChanges(server, {items: [soup, {...cake, durationSec: 45}, promo]});
    await pressControl('toast-action');
    await waitForEventBatch();
    expect(listDurations()).toEqual(['10 s', '45 s', '24 s']);
    expect(screen.queryByTestId('playlist-conflict')).toBeNull();
});

test('an order conflict lists only the items whose index differs', async () => {
    const {server} = await openEditor();

    await chooseItemAction(0, 'moveDown');
    await saveRemoteChanges(server, {items: [soup, promo, cake, secondSoup]});
    await pressControl('playlist-save');

    expect(screen.getByTestId('conflict-order-local')).toHaveTextContent('Your change1. Cake 2. Soup 3. Promo');
    expect(screen.getByTestId('conflict-order-remote')).toHaveTextContent('Their change1. Soup 2. Promo 3. Cake');
});
