import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {formatNotificationText} from '../../alerts/messages.js';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {assertApiError, createSignedInClient} from '../../../testing/apiClient.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {clock, database} = server;

after(() => server.stop());

async function registerPhone(client, {installationId = randomUUID(), platform = 'android', token = installationId, locale} = {}) {
    const path = `/push/devices/${installationId}`;
    const listNotifications = async (query = {}) => (await client.get(`${path}/notifications?${new URLSearchParams(query)}`)).items;
    const device = {platform, token, ...(locale && {locale})};

    assert.deepEqual(await client.put(path, device), device);

    return {
        installationId,
        path,
        listNotifications,
        listTitles: async () => (await listNotifications()).map(({title}) => title),
        isRegistered: async () => Boolean(await database.queryRow('SELECT FROM push_devices WHERE installation_id = $1', [installationId])),
    };
}

test('a power cut that takes 40 screens makes 40 alerts and one notification', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);
    const phone = await registerPhone(operator);
    const alertCounts = [];

    await Promise.all(
        Array.from({length: 40}, (_, index) => addScreen({name: `Till ${index + 1}`, lastSeenAt: new Date(clock.now() - index * 769)})),
    );

    for (const elapsedMs of [91_000, 10_000, 10_000, 10_000, 60_000]) {
        alertCounts.push((await checkAlerts(elapsedMs)).length);
    }

    const notifications = await phone.listNotifications();

    assert.deepEqual(alertCounts, [2, 15, 28, 40, 40]);
    assert.deepEqual(notifications, [
        {
            id: notifications[0].id,
            type: 'screen_offline',
            title: '40 screens are offline',
            body: 'Till 1, Till 2, Till 3, and 37 more',
            alertId: null,
            screenId: null,
        },
    ]);
});

test('a single outage notifies at once, and is no longer delivered after the screen is back', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);
    const phone = await registerPhone(operator);

    await addScreen({name: 'Online', lastSeenAt: new Date(clock.now() - 30_000)});

    const screen = await addScreen({lastSeenAt: new Date(clock.now() - 121_000)});
    const [alert] = await checkAlerts();
    const [{title, alertId, screenId}] = await phone.listNotifications();

    assert.deepEqual([title, alertId, screenId], ['Lobby is offline', alert.id, screen.id]);

    await screen.setLastSeenAt(clock.now());
    await checkAlerts();
    assert.deepEqual(await phone.listNotifications(), []);
});

test('each phone of a user is notified in the locale of its latest registration', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);
    const phones = [await registerPhone(operator, {locale: 'en'}), await registerPhone(operator, {locale: 'en'})];

    await registerPhone(operator, {installationId: phones[1].installationId, locale: 'hu'});
    await operator.patch('/me', {locale: 'ro'});
    await addScreen({lastSeenAt: new Date(clock.now() - 121_000)});
    await checkAlerts();
    assert.deepEqual(await Promise.all(phones.map((phone) => phone.listTitles())), [['Lobby is offline'], ['Lobby: a kijelző offline']]);
});

test('a poll leaves out the alerts that the app has announced', async () => {
    const {operator, addScreen, checkAlerts} = await createAlertScenario(server);
    const phone = await registerPhone(operator);
    const listTitles = async ({createdAt}) => (await phone.listNotifications({announcedUntil: createdAt})).map(({title}) => title);

    // In the reverse order, a periodic check between the two inserts would create a notification for Bar alone.
    await addScreen({name: 'Spa', lastSeenAt: new Date(clock.now() - 111_000)});
    await addScreen({name: 'Bar', lastSeenAt: new Date(clock.now() - 121_000)});
    await checkAlerts();

    const [spaAlert, barAlert] = await checkAlerts(10_000);

    assert.deepEqual(
        [await phone.listTitles(), await listTitles(barAlert), await listTitles(spaAlert)],
        [['2 screens are offline'], ['Spa is offline'], []],
    );
});

test("each user is notified in their language and by their preferences, and only of their account's alerts", async () => {
    const {operator, addScreen, adjustStorage, checkAlerts} = await createAlertScenario(server, {locale: 'ro'});
    const viewer = await server.addUser(operator, 'viewer');
    const phones = await Promise.all([operator, viewer, await server.createOperator()].map((client) => registerPhone(client)));
    const events = await openEventSocket(viewer);
    const preferences = {offline: true, playerUpdate: false, storageLow: true};

    await viewer.patch('/me', {locale: 'hu'});
    assert.deepEqual(await viewer.put('/me/notification-prefs', preferences), preferences);
    assert.deepEqual(await viewer.get('/me/notification-prefs'), preferences);
    assert.deepEqual(await operator.get('/me/notification-prefs'), {...preferences, playerUpdate: true});
    await events.takeMessage(({resource}) => resource === 'notificationPrefs');

    await adjustStorage(925);
    await checkAlerts();
    await addScreen({name: 'Bar', playerVersion: '0.1.0'});
    await checkAlerts();

    assert.deepEqual(await Promise.all(phones.map((phone) => phone.listTitles())), [
        ['Spațiul de stocare este 92% ocupat', 'Actualizare de player pentru „Bar”'],
        ['A tárhely 92%-a foglalt'],
        [],
    ]);
});

test("counts follow each language's plural rules", () => {
    const formatText = (count, locale) => formatNotificationText(Array(count).fill({type: 'screen_offline', screenName: 'A'}), locale);

    assert.deepEqual(
        [2, 19, 20, 101].map((count) => formatText(count, 'ro').title),
        ['2 ecrane sunt offline', '19 ecrane sunt offline', '20 de ecrane sunt offline', '101 ecrane sunt offline'],
    );
    assert.deepEqual(formatText(5, 'hu'), {title: '5 kijelző offline', body: 'A, A, A és további 2'});
});

test('a poll has nothing from before the registration, continues from `after`, and accepts an unknown `after`', async () => {
    const {operator, addScreen, adjustStorage, checkAlerts} = await createAlertScenario(server);

    await addScreen({playerVersion: '0.1.0'});
    await checkAlerts();

    const phone = await registerPhone(operator);

    await adjustStorage(900);
    await checkAlerts(121_000);
    // The app registers again at each launch.
    await registerPhone(operator, phone);

    const notifications = await phone.listNotifications();

    assert.deepEqual(await phone.listTitles(), ['Storage is 90% full', 'Lobby is offline']);
    assert.deepEqual(await phone.listNotifications({after: notifications[0].id}), [notifications[1]]);
    assert.deepEqual(await phone.listNotifications({after: notifications[1].id}), []);

    for (const unknownId of [randomUUID(), 'not an id\0', '']) {
        assert.deepEqual(await phone.listNotifications({after: unknownId}), notifications);
    }

    await checkAlerts(4 * 86_400_000);
    await server.context.scheduler.runTask('deleteExpiredNotifications');
    assert.deepEqual(await phone.listNotifications(), []);
});

test('sign-out, a password change on another phone, and DELETE each remove a registration', async () => {
    const operator = await server.createOperator();
    const otherClients = await Promise.all([1, 2].map(() => createSignedInClient(server.url, operator.credentials)));
    const phones = await Promise.all([operator, ...otherClients].map((client) => registerPhone(client)));
    const readRegistrations = () => Promise.all(phones.map((phone) => phone.isRegistered()));

    await otherClients[0].post('/auth/logout');
    assert.deepEqual(await readRegistrations(), [true, false, true]);

    await operator.post('/me/password', {currentPassword: operator.credentials.password, newPassword: randomUUID()});
    assert.deepEqual(await readRegistrations(), [true, false, false]);

    await operator.delete(phones[0].path);
    assert.deepEqual(await readRegistrations(), [false, false, false]);
});

test("the next user of a phone gets none of the previous user's notifications", async () => {
    const {operator, adjustStorage, checkAlerts} = await createAlertScenario(server);
    const nextOperator = await server.createOperator();
    const phone = await registerPhone(operator);

    await adjustStorage(900);
    await checkAlerts();
    assertApiError(await nextOperator.request('GET', `${phone.path}/notifications`), 404, 'not_found');
    assertApiError(await nextOperator.request('DELETE', phone.path), 404, 'not_found');

    assert.deepEqual(await (await registerPhone(nextOperator, phone)).listNotifications(), []);
    assertApiError(await operator.request('GET', `${phone.path}/notifications`), 404, 'not_found');
});

test('a reinstall replaces the registration of its token, and without APNs settings nothing is queued', async () => {
    const {operator, adjustStorage, checkAlerts} = await createAlertScenario(server);
    const oldPhone = await registerPhone(operator, {platform: 'ios', token: 'a1b2'});
    const newPhone = await registerPhone(operator, {platform: 'ios', token: 'a1b2'});

    await adjustStorage(900);
    await checkAlerts();

    assert.deepEqual([await oldPhone.isRegistered(), await newPhone.isRegistered()], [false, true]);
    assert.deepEqual(await database.queryRows('SELECT FROM graphile_worker.jobs'), []);
});
