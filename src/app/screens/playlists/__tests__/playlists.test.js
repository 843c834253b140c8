import {fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions, Image} from 'react-native';
import {enterText, pressControl, pressControls, pullToRefresh} from 'app/__tests__/interactions';
import {buildMedia, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush, setLaunchPath} from '../../../../../dev/testing/renderApp';
import {chooseItemAction, listDurations, listItemNames, lobby, lunch, media, openEditor, openPath, welcome} from './playlistFixtures';

const phoneWindow = Dimensions.get('window');

// VirtualizedList renders further rows on a timer.
jest.useFakeTimers();

beforeEach(() => Dimensions.set({window: phoneWindow}));

describe('list', () => {
    test('summarizes each playlist and searches without accents', async () => {
        await openPath('playlists');
        await enterText('playlists-search', 'pranz');

        expect(screen.getByTestId(/^playlist-row-/)).toHaveTextContent('Prânz3 items · 44 s1 screenMon–Fri, 11:30–15:00');
    });

    test('pull-to-refresh fetches a change that the socket missed', async () => {
        const {server} = await openPath('playlists');

        server.dropSockets();
        await runAndFlush(() => server.updateRecord('playlists', lunch.id, {name: 'Brunch'}));
        expect(screen.queryByText('Brunch')).toBeNull();

        await pullToRefresh('playlists');
        expect(screen.getByText('Brunch')).toBeOnTheScreen();
    });

    test('a duplicate has the items and the schedule, and no screens', async () => {
        const {server} = await openPath('playlists');

        await pressControls(`playlist-menu-${lunch.id}`, 'action-duplicate');

        expect(server.listRecords('playlists').at(-1)).toMatchObject({name: 'Prânz (copy)', schedule: lunch.schedule, screenIds: []});
        expect(listItemNames()).toEqual(['Soup', 'Cake', 'Promo']);
    });

    test('the actions of an open menu include a change that is made elsewhere', async () => {
        const {server} = await openPath('playlists');

        await pressControl(`playlist-menu-${lunch.id}`);
        await runAndFlush(() => server.updateRecord('screens', lobby.id, {playlistId: lunch.id}));
        await pressControl('action-delete');
        expect(screen.getByTestId('dialog')).toHaveTextContent(/2 screens\..+Counter, Lobby/);

        await pressControls('dialog-cancel', `playlist-menu-${lunch.id}`);
        await runAndFlush(() => server.updateRecord('playlists', lunch.id, {name: 'Brunch', schedule: null}));
        await pressControl('action-duplicate');
        expect(server.listRecords('playlists').at(-1)).toMatchObject({name: 'Brunch (copy)', schedule: null});
    });

    test('delete names the affected screens', async () => {
        await openPath('playlists');
        await pressControls(`playlist-menu-${lunch.id}`, 'action-delete');
        expect(screen.getByTestId('dialog')).toHaveTextContent(/It will stop playing on 1 screen\./);
        expect(screen.getByTestId('deletion-remaining-none')).toHaveTextContent('1 screen will have nothing to playCounter');

        await pressControl('dialog-confirm');
        expect(screen.getByTestId(/^playlist-row-/)).toHaveTextContent(/^Welcome/);
    });

    test('on a tablet, choosing another playlist with unsaved changes asks first', async () => {
        Dimensions.set({window: {...phoneWindow, width: 1024}});
        await openPath(`playlists?selectedId=${lunch.id}`);
        await enterText('playlist-name', 'Brunch');
        await pressControls(`playlist-row-${welcome.id}`, 'dialog-cancel');
        expect(screen.getByTestId('playlist-name')).toHaveDisplayValue('Brunch');

        await pressControls(`playlist-row-${welcome.id}`, 'dialog-confirm');
        expect(screen.getByTestId('playlist-name')).toHaveDisplayValue('Welcome');
    });
});

describe('editor', () => {
    test('reorders without a drag, repeats an item and undoes a removal', async () => {
        await openEditor();
        await chooseItemAction(2, 'moveToStart');
        await chooseItemAction(1, 'duplicate');
        await chooseItemAction(0, 'remove');
        expect(listItemNames()).toEqual(['Soup', 'Soup', 'Cake']);

        await pressControl('toast-action');
        expect(listItemNames()).toEqual(['Promo', 'Soup', 'Soup', 'Cake']);
    });

    test.each([
        ['Soup', '7200', '1–3600', [20, 10, 24]],
        ['Soup', '0', '1–3600', [20, 10, 24]],
        ['Cake', '1h', '1–3600', [10, 20, 24]],
        ['Promo', '45', '1–24', [10, 10, 20]],
    ])('for %s, the duration %j blocks Save until it is corrected, which needs no blur', async (name, text, range, expectedDurations) => {
        const {server} = await openEditor();
        const getInput = () => screen.getByLabelText(`Duration of ${name}`);

        for (let length = 1; length <= text.length; length++) {
            await runAndFlush(() => fireEvent.changeText(getInput(), text.slice(0, length)));
        }

        await runAndFlush(() => fireEvent(getInput(), 'blur'));
        expect(getInput()).toHaveDisplayValue(text);
        expect(screen.getByText(`Only ${range} s`)).toBeOnTheScreen();
        expect(screen.getByTestId('playlist-invalid-reason')).toHaveTextContent(`The duration of “${name}” must be ${range} s.`);
        expect(screen.getByTestId('playlist-save')).toBeDisabled();

        await runAndFlush(() => fireEvent.changeText(getInput(), '20'));
        await pressControl('playlist-save');
        expect(server.getRecord('playlists', lunch.id).items.map(({durationSec}) => durationSec)).toEqual(expectedDurations);
    });

    test("warns of another playlist's name without blocking Save", async () => {
        await openEditor();
        await enterText('playlist-name', ' welcome ');
        expect(screen.getByTestId('playlist-name-warning')).toHaveTextContent('Another playlist already has this name.');
        expect(screen.getByTestId('playlist-save')).toBeEnabled();

        await enterText('playlist-name', 'Pranz');
        expect(screen.queryByTestId('playlist-name-warning')).toBeNull();
    });

    test('one action sets the duration of all images', async () => {
        await openEditor();
        await pressControls('playlist-menu', 'action-setImageDurations');
        await enterText('dialog-input', '7');
        await pressControl('dialog-confirm');

        expect(listDurations()).toEqual(['7 s', '7 s', '24 s']);
    });

    test('says that a saved playlist has no screen', async () => {
        await openEditor({screens: []});
        await pressControl('playlist-save');

        expect(screen.getByText("Playlist saved. It isn't on any screen yet.")).toBeOnTheScreen();
    });

    test('the preview steps back from the first item to the last, and reports a video that fails to load', async () => {
        await openEditor();
        await pressControls('playlist-preview', 'preview-previous');
        expect(screen.getByTestId('preview-item-name')).toHaveTextContent('Promo');

        await runAndFlush(() => fireEvent(screen.getByTestId('preview-video'), 'error'));
        expect(screen.getByText("This item didn't load. Check your connection.")).toBeOnTheScreen();
    });

    test('the preview shows a live web page as a screen lays it out', async () => {
        const snapshotUrls = {landscape: 'https://vitrina.test/files/landscape.jpg', portrait: 'https://vitrina.test/files/portrait.jpg'};

        await openEditor({media: [buildMedia({id: media[0].id, type: 'webpage', displayMode: 'live', snapshotUrls}), ...media.slice(1)]});
        await pressControl('playlist-preview');

        const images = within(screen.getByTestId('playlist-preview-overlay')).UNSAFE_getAllByType(Image);

        expect(images.map(({props}) => props.source.uri)).toContain(snapshotUrls.landscape);
    });

    test('offers Retry when the media of its items failed to load', async () => {
        const server = createInMemoryServer({media, playlists: [lunch]});
        const endFailure = server.failRequest('GET /media', {count: Infinity});

        setLaunchPath(`playlists/${lunch.id}`);
        await renderApp({server});
        endFailure();
        await pressControl('playlist-retry');

        expect(listItemNames()).toEqual(['Soup', 'Cake', 'Promo']);
    });

    test('a draft of a playlist that was deleted elsewhere is saved as a new one', async () => {
        const {server} = await openEditor({screens: []});

        await enterText('playlist-name', 'Mine');
        await runAndFlush(() => server.deleteRecord('playlists', lunch.id));
        expect(screen.getByText('This playlist was deleted')).toBeOnTheScreen();

        await pressControl('playlist-save');
        expect(server.listRecords('playlists').at(-1)).toMatchObject({name: 'Mine', items: media.map(({id}) => ({mediaId: id}))});
    });

    test.each([390, 1024])('at width %d, a playlist that is deleted elsewhere says so, and Close returns to the list', async (width) => {
        Dimensions.set({window: {...phoneWindow, width}});

        const {server} = await openPath('playlists', {screens: []});

        await pressControl(`playlist-row-${lunch.id}`);
        await runAndFlush(() => server.deleteRecord('playlists', lunch.id));
        expect(screen.getByTestId('playlist-missing')).toHaveTextContent(/^PlaylistThis playlist was deleted/);

        await pressControl('playlist-missing-close');
        expect(screen.getByTestId('page-title')).toHaveTextContent('Playlists');
    });

    test.each([
        ['an offline device', ({device}) => device.setConnected],
        ['an unreachable server', ({server}) => server.setReachable],
    ])('with %s, a playlist that is newer than the cache shows a load error', async (_, getConnectionSetter) => {
        const app = await openPath('playlists', {playlists: [welcome], screens: []});
        const setConnected = getConnectionSetter(app);

        await runAndFlush(() => jest.advanceTimersByTimeAsync(5_000));
        await app.relaunchApp(() => {
            app.server.insertRecord('playlists', lunch);
            setConnected(false);
            setLaunchPath(`playlists/${lunch.id}`);
        });
        expect(screen.getByTestId('error-state')).toBeOnTheScreen();

        await runAndFlush(() => setConnected(true));
        await runAndFlush(() => jest.advanceTimersByTimeAsync(5_000));
        expect(screen.getByTestId('playlist-name')).toHaveDisplayValue('Prânz');
    });

    test('a new playlist has a name and cannot be saved empty', async () => {
        await openPath('playlists/new');

        expect(screen.getByTestId('playlist-name')).toHaveDisplayValue('Playlist 1');
        expect(screen.getByTestId('playlist-save')).toBeDisabled();
        expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
    });

    test('a refused save keeps the draft, and Save is disabled offline', async () => {
        const {server, device} = await openEditor();

        server.users[0].role = 'viewer';
        await enterText('playlist-name', 'Mine');
        await pressControl('playlist-save');
        expect(screen.getByText('You can view this account but not change it.')).toBeOnTheScreen();
        expect(server.getRecord('playlists', lunch.id).name).toBe(lunch.name);

        await runAndFlush(() => device.setConnected(false));
        expect(screen.getByTestId('playlist-save')).toBeDisabled();
        expect(screen.getByTestId('playlist-name')).toHaveDisplayValue('Mine');
    });
});
