import {screen, waitFor, within} from '@testing-library/react-native';
import {pressControl, pressControls} from 'app/__tests__/interactions';
import {PALETTES} from 'app/theme/tokens';
import {buildAlert, buildMedia, buildScreen, buildUser, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const lobby = buildScreen({name: 'Lobby'});
const terrace = buildScreen({name: 'Terrace', status: 'offline'});
const data = {
    screens: [lobby, terrace, buildScreen({name: 'Till'})],
    alerts: Array.from({length: 7}, (_, index) => buildAlert({screenId: terrace.id, read: index === 0})),
    playsPerHour: Array(24).fill(100),
};

test('shows the figures, the latest 5 alerts and the unread count from the cache before any response arrives', async () => {
    const {server, relaunchApp} = await renderApp({data});
    const releaseFunctions = ['dashboard', 'screens', 'alerts', 'me'].map((name) => server.holdRequest(`GET /${name}`));

    await relaunchApp();

    expect(screen.getByTestId('dashboard-screens-value')).toHaveTextContent('2 / 3');
    expect(screen.getByTestId('dashboard-offline')).toHaveTextContent('1 offline');
    expect(screen.getByTestId('dashboard-plays-value')).toHaveTextContent('2,400');
    expect(within(screen.getByTestId('dashboard-alerts')).getAllByRole('button')).toHaveLength(5);
    expect(screen.getByLabelText('Alerts, 6')).toBeOnTheScreen();
    expect(screen.getByTestId('last-updated')).toHaveTextContent(/^Last updated /);

    await runAndFlush(() => releaseFunctions.forEach((releaseRequest) => releaseRequest()));
    expect(screen.queryByTestId('last-updated')).not.toBeOnTheScreen();
});

test('follows a screen that comes back', async () => {
    const {server} = await renderApp({data});

    await runAndFlush(() => server.updateRecord('screens', terrace.id, {status: 'online'}));

    await waitFor(() => expect(screen.getByTestId('dashboard-screens-value')).toHaveTextContent('3 / 3'), {timeout: 20_000});
    expect(screen.getByText('All online')).toBeOnTheScreen();
});

test('shows newer screen records before its own refetch completes', async () => {
    const {server} = await renderApp({data});
    const releaseRequest = server.holdRequest('GET /dashboard');

    await runAndFlush(() => {
        server.updateRecord('screens', lobby.id, {name: 'Reception'});
        server.deleteRecord('screens', terrace.id);
    });
    expect(screen.getByTestId(`dashboard-screen-${lobby.id}`)).toHaveAccessibleName('Reception');
    expect(screen.queryByTestId(`dashboard-screen-${terrace.id}`)).not.toBeOnTheScreen();
    expect(screen.getByTestId('dashboard-screens-value')).toHaveTextContent('2 / 3');

    await runAndFlush(releaseRequest);
    await waitFor(() => expect(screen.getByTestId('dashboard-screens-value')).toHaveTextContent('2 / 2'), {timeout: 20_000});
});

test.each([
    [250_000_000, '250 MB of 5 GB', '4.7 GB free', 'accent'],
    [4_499_999_999, '4.5 of 5 GB', '500 MB free', 'accent'],
    [4_500_000_000, '4.5 of 5 GB', 'Almost full', 'warningFill'],
    [5_000_000_000, '5 of 5 GB', 'Full', 'warningFill'],
])('%i bytes of storage read "%s" and "%s" beside a bar in %s', async (storageUsedBytes, expectedValue, expectedNote, expectedColor) => {
    await renderApp({data: {users: [buildUser({storageUsedBytes, storageQuotaBytes: 5_000_000_000})]}});

    expect(screen.getByTestId('dashboard-storage')).toHaveTextContent(`Storage${expectedValue}${expectedNote}`);
    expect(screen.getByTestId('dashboard-storage-bar').children[0].children[0]).toHaveStyle({
        backgroundColor: PALETTES.light[expectedColor],
    });
});

test.each([
    ['dashboard-screens', 'Screens'],
    [`dashboard-screen-${lobby.id}`, 'Lobby'],
    ['dashboard-plays', 'Reports'],
    ['dashboard-storage', 'Media'],
    ['dashboard-all-alerts', 'Alerts'],
    ['dashboard-pair', 'Pair screen'],
])('%s opens %s', async (testID, expectedTitle) => {
    await renderApp({data});
    await pressControl(testID);

    expect(screen.getByTestId('page-title')).toHaveTextContent(expectedTitle);
});

test('"1 offline" opens the list already filtered', async () => {
    await renderApp({data});
    await pressControl('dashboard-offline');

    expect(screen.getByTestId(/^screen-row-/)).toHaveTextContent(/^Terrace/);
});

test('the third step shows the chosen item and ends the setup', async () => {
    const poster = buildMedia();
    const {server} = await renderApp({data: {screens: [lobby], media: [poster]}});

    await pressControls('setup-show', `media-item-${poster.id}`);

    expect(server.getRecord('screens', lobby.id).contentOverride.mediaId).toBe(poster.id);
    await waitFor(() => expect(screen.queryByTestId('setup')).not.toBeOnTheScreen(), {timeout: 20_000});
});

test('a failed first load offers Retry', async () => {
    const server = createInMemoryServer(data);
    const stopFailing = server.failRequest('GET /dashboard', {code: 'internal_error', count: Infinity});

    await renderApp({server});
    stopFailing();
    await pressControl('retry');

    expect(screen.getByTestId('dashboard-screens-value')).toHaveTextContent('2 / 3');
});

test('a new account has three steps in place of zeros', async () => {
    const {server} = await renderApp();

    expect(screen.getByTestId('setup')).toHaveTextContent(/3 quick steps.+Pair a screen.+Upload something.+Show it/);
    expect(screen.queryAllByTestId(/^dashboard-(screens|plays|storage)$/)).toEqual([]);

    await runAndFlush(() => server.insertRecord('media', buildMedia()));
    await waitFor(() => expect(screen.getByTestId('setup-upload')).toHaveTextContent(/Done$/), {timeout: 20_000});
});
