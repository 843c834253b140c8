import {runBackgroundPoll} from 'app/composition/services';
import {buildAlert, buildScreen, buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const terrace = buildScreen({name: 'Terrace'});
const buildOfflineAlert = (fields) => buildAlert({screenId: terrace.id, ...fields});

async function launchWithListener(data) {
    const app = await launchServices({data: {screens: [terrace], ...data}});
    const batches = [];

    app.notifications.subscribeToAnnouncements((batch) => batches.push(batch.map(({alertId}) => alertId)));

    return {
        ...app,
        batches,
        async raiseAlert(alert = buildOfflineAlert()) {
            app.server.insertRecord('alerts', alert);
            await advanceTime();

            return alert.id;
        },
        receivePush: ({id}) => app.device.emitPushEvent({notification: {type: 'screen_offline', alertId: id}, isOpened: false}),
    };
}

test.each([
    ['raiseAlert', 'receivePush'],
    ['receivePush', 'raiseAlert'],
])('an alert is announced once after %s and %s', async (firstDelivery, secondDelivery) => {
    const app = await launchWithListener();
    const alert = buildOfflineAlert();

    await app[firstDelivery](alert);
    await advanceTime(60_000);
    await app[secondDelivery](alert);

    expect(app.batches).toEqual([[alert.id]]);
});

test('alerts of one outage join a batch, whose combined notification is dropped', async () => {
    const {batches, raiseAlert, receivePush} = await launchWithListener();
    const firstId = await raiseAlert();

    await advanceTime(9_000);

    const secondId = await raiseAlert();

    await advanceTime(40_000);
    receivePush({id: null});

    const thirdId = await raiseAlert();

    expect(batches).toEqual([[firstId], [firstId, secondId], [thirdId]]);
});

describe('a power cut whose screens pass the offline threshold 14 s apart', () => {
    const screens = [0, 14, 28].map((offsetSec) =>
        buildScreen({isConnected: false, lastSeenAt: new Date(offsetSec * 1_000).toISOString()}),
    );
    const alerts = screens.map(({id, lastSeenAt}) => buildAlert({screenId: id, offlineSince: lastSeenAt}));
    const alertIds = alerts.map(({id}) => id);

    async function launchWithTwoAlerts() {
        const app = await launchWithListener({screens: [...screens, buildScreen({isConnected: false})]});

        for (const alert of alerts.slice(0, 2)) {
            await app.raiseAlert(alert);
            await advanceTime(14_000);
        }

        return app;
    }

    test('is announced once, with its last alert', async () => {
        const {batches, raiseAlert, receivePush} = await launchWithTwoAlerts();

        await raiseAlert(alerts[2]);
        expect(batches).toEqual([alertIds]);

        receivePush({id: null});
        await advanceTime(60_000);
        expect(batches).toHaveLength(1);
    });

    test('leaves out the screens that are back', async () => {
        const {batches, server} = await launchWithTwoAlerts();

        server.updateRecord('alerts', alertIds[0], {resolvedAt: new Date().toISOString()});
        server.updateRecord('screens', screens[2].id, {isConnected: true});
        await advanceTime();
        expect(batches).toEqual([[alertIds[1]]]);
    });

    test('waits 40 s at most for a screen that raises no alert', async () => {
        const {batches} = await launchWithTwoAlerts();

        await advanceTime(12_000);
        expect(batches).toEqual([alertIds.slice(0, 2)]);
    });

    test('is left to the system notification when the app goes to the background', async () => {
        const {batches, device, preferences} = await launchWithTwoAlerts();

        device.setForeground(false);
        await advanceTime(60_000);
        expect([batches, preferences.getPreference('alertsAnnouncedUntil')]).toEqual([[], null]);
    });
});

test("the phone's registration has its own language, also after a change", async () => {
    const {server, preferences} = await launchServices({data: {screens: [terrace]}, languageTag: 'hu-HU'});

    await preferences.setPreference('language', 'ro');
    await advanceTime();
    expect(server.listRequests('PUT /push/devices/:id').map(({body}) => body.locale)).toEqual(['hu', 'ro']);
});

test('a combined notification is announced when its alerts were not', async () => {
    const {batches, receivePush} = await launchWithListener({alerts: [buildOfflineAlert(), buildOfflineAlert()]});

    receivePush({id: null});

    expect(batches).toEqual([[null]]);
});

test('a response announces an alert from the foreground, but none from the background', async () => {
    const {server, device, batches, raiseAlert} = await launchWithListener();

    device.setForeground(false);
    await advanceTime(1_000);
    await raiseAlert();
    device.setForeground(true);
    await advanceTime(1_000);
    server.closeSockets();

    const alertId = await raiseAlert();

    await advanceTime(20_000);
    expect(batches).toEqual([[alertId]]);
});

test('changed, read, resolved and muted alerts are not announced', async () => {
    const knownAlert = buildOfflineAlert();
    const users = [buildUser({notificationPrefs: {offline: true, playerUpdate: false, storageLow: true}})];
    const {server, batches, raiseAlert} = await launchWithListener({users, alerts: [knownAlert]});

    server.updateRecord('alerts', knownAlert.id, {screenName: 'Patio'});

    for (const fields of [{read: true}, {resolvedAt: knownAlert.createdAt}, {type: 'player_update'}]) {
        await raiseAlert(buildOfflineAlert(fields));
    }

    expect(batches).toEqual([]);
});

test('a later background poll asks only for the alerts after the newest announced one', async () => {
    const {server, device, raiseAlert, relaunchServices} = await launchWithListener();
    const createdAt = '2020-03-05T09:30:00.000Z';

    await raiseAlert(buildOfflineAlert({createdAt}));
    await raiseAlert(buildOfflineAlert({createdAt: '2020-03-05T09:29:50.000Z'}));
    await relaunchServices(() => runBackgroundPoll(device.createAdapters()));

    expect(server.listRequests('GET /push/devices/:id/notifications').map(({query}) => query)).toEqual([{announcedUntil: createdAt}]);
});
