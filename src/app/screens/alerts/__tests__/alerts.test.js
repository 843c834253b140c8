import {screen} from '@testing-library/react-native';
import {pressControl, pullToRefresh} from 'app/__tests__/interactions';
import {buildAlert, buildMedia, buildScreen, buildUser} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const terrace = buildScreen({name: 'Terrace', status: 'offline'});
const buildTerraceAlert = (fields) => buildAlert({screenId: terrace.id, screenName: 'Terrace', ...fields});
const getLocalInstant = (dateTime) => new Date(dateTime).toISOString();

const offlineAlert = buildTerraceAlert({createdAt: getLocalInstant('2020-03-05T09:30')});
const resolvedAlert = buildTerraceAlert({
    offlineSince: getLocalInstant('2020-03-05T08:00'),
    createdAt: getLocalInstant('2020-03-05T08:02'),
    resolvedAt: getLocalInstant('2020-03-05T08:14'),
    read: true,
});
const storageAlert = buildAlert({
    type: 'storage_low',
    screenName: null,
    storagePercent: 92,
    createdAt: getLocalInstant('2020-03-04T23:59'),
});
const unpairedAlert = buildAlert({screenName: 'Cellar', createdAt: getLocalInstant('2020-03-04T07:00')});
const alerts = [offlineAlert, resolvedAlert, storageAlert, unpairedAlert];

async function openAlerts(data) {
    const app = await renderApp({data: {screens: [terrace], alerts, ...data}});

    await pressControl('open-alerts');

    return app;
}

describe('Alerts list', () => {
    test('groups alerts by day, newest first, and says how each ended', async () => {
        await openAlerts();

        expect(screen.getByTestId('alerts-summary')).toHaveTextContent(/^3 unread/);
        expect(screen.getByTestId('alerts-list')).toHaveTextContent(
            [
                ['5 Mar 2020'],
                ['Terrace is offline', '09:30'],
                ['Terrace was offline', '08:02', 'Back online after 14 min'],
                ['4 Mar 2020'],
                ['Storage is 92% full', '23:59'],
                ['Cellar was offline', '07:00', 'This screen has been unpaired'],
            ]
                .flat()
                .join(''),
        );
    });

    test('"Mark all read" works for a viewer, at once, and rolls back when it fails', async () => {
        const {server} = await openAlerts({users: [buildUser({role: 'viewer'})]});

        server.failRequest('POST /alerts/read-all', {code: 'internal_error'});
        await pressControl('mark-all-read');
        expect(screen.getByTestId('toast')).toHaveTextContent(/^The server ran into a problem/);
        expect(screen.getByTestId('alerts-summary')).toHaveTextContent(/^3 unread/);

        const releaseRequest = server.holdRequest('POST /alerts/read-all');

        await pressControl('mark-all-read');
        expect(screen.getByTestId('alerts-summary')).toHaveTextContent('No unread alerts');
        await runAndFlush(releaseRequest);
        expect(server.listRecords('alerts').filter(({read}) => !read)).toEqual([]);
    });

    test('the unread count includes alerts beyond the first page', async () => {
        await openAlerts({alerts: Array.from({length: 450}, () => buildTerraceAlert())});

        expect(screen.getByTestId('alerts-summary')).toHaveTextContent(/^450 unread/);
    });

    test('an alert of an unpaired screen is marked read and says why it opens nothing', async () => {
        const {server} = await openAlerts();

        await pressControl(`alert-${unpairedAlert.id}`);

        expect(screen.getByTestId('toast')).toHaveTextContent('Cellar has been unpaired.');
        expect(server.getRecord('alerts', unpairedAlert.id).read).toBe(true);
    });

    test('an alert opened offline is read at once and after a relaunch, and the server learns of it later', async () => {
        const {server, device, relaunchApp} = await openAlerts();

        await runAndFlush(() => device.setConnected(false));
        await pressControl(`alert-${unpairedAlert.id}`);
        expect(screen.getByTestId('alerts-summary')).toHaveTextContent(/^2 unread/);

        await relaunchApp();
        expect(screen.getByTestId('open-alerts')).toHaveAccessibleName('Alerts, 2');
        expect(server.getRecord('alerts', unpairedAlert.id).read).toBe(false);

        await runAndFlush(() => device.setConnected(true));
        expect(server.getRecord('alerts', unpairedAlert.id).read).toBe(true);
    });

    test('a storage alert opens Media with the largest file first', async () => {
        await openAlerts({media: [2_000_000, 9_000_000, 5_000_000].map((sizeBytes) => buildMedia({sizeBytes}))});
        await pressControl(`alert-${storageAlert.id}`);

        expect(screen.getByTestId('media-library')).toHaveTextContent(/9\sMB.*5\sMB.*2\sMB/);
    });

    test('pull-to-refresh fetches an alert that the socket missed', async () => {
        const {server} = await openAlerts({alerts: [offlineAlert]});

        server.dropSockets();
        await runAndFlush(() => server.insertRecord('alerts', storageAlert));
        expect(screen.queryByTestId(`alert-${storageAlert.id}`)).toBeNull();

        await pullToRefresh('alerts');
        expect(screen.getByTestId(`alert-${storageAlert.id}`)).toBeOnTheScreen();
    });

    test('has an empty state', async () => {
        await openAlerts({alerts: []});

        expect(screen.getByTestId('empty-state')).toHaveTextContent(/^No alerts/);
    });
});

describe('while the app is open', () => {
    test('several alerts share one toast, which opens the list', async () => {
        const {server} = await renderApp({data: {screens: [terrace]}});

        await runAndFlush(() => Array.from({length: 40}, () => server.insertRecord('alerts', buildTerraceAlert())));
        expect(screen.getByTestId('toast')).toHaveTextContent(/^40 screens are offline/);

        await pressControl('toast-action');
        expect(screen.getByTestId('page-title')).toHaveTextContent('Alerts');
    });
});
