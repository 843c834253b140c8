import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildPreview} from '../dev/preview/buildPreview.js';
import {insertScreen} from '../server/testing/testRecords.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();
const {server} = harness;

/** Resolves to a new account with one screen, and a phone that is registered for its notifications. */
async function openRegisteredApp(options) {
    const user = await server.createOperator();
    const {id: screenId} = await insertScreen(server.database, user, {name: 'Terrace', lastSeenAt: new Date('2999-01-01')});
    const app = await harness.openApp({user, ...options});

    await waitUntil(() => app.fetchNotifications().catch(() => null));

    /** Resolves to the alert that the server raises for an outdated player. */
    async function raiseUpdateAlert() {
        await server.database.query("UPDATE players SET player_version = '0.0.1' WHERE screen_id = $1", [screenId]);
        await server.context.scheduler.runTask('checkAlerts');

        return (await user.listAll('/alerts'))[0];
    }

    return {
        app,
        screenId,
        raiseUpdateAlert,
        async waitForOpenedAlert() {
            await waitForText(app, 'screen-detail', 'Terrace');
            await waitUntil(async () => (await user.listAll('/alerts'))[0].read);
        },
    };
}

test('a notification tapped at cold start opens its screen through the lock', async () => {
    const {app, raiseUpdateAlert, waitForOpenedAlert} = await openRegisteredApp({biometricEnabled: true});

    await app.setControls({isForeground: false, biometricResult: 'pending'});
    await raiseUpdateAlert();

    const notifications = await app.fetchNotifications();

    assert.deepEqual(
        notifications.map(({title}) => title),
        ['Player update for Terrace'],
    );
    await app.launchFromNotification(notifications[0]);
    await app.getByTestId('lock').waitFor();
    await app.setControls({biometricResult: 'success'});
    await waitForOpenedAlert();
    await app.getByTestId('page-back').click();
    await app.getByTestId('dashboard').waitFor();
});

test('a new alert gets a toast, a badge and a row that opens its screen', async () => {
    const {app, raiseUpdateAlert, waitForOpenedAlert} = await openRegisteredApp();
    const [alert] = await Promise.all([raiseUpdateAlert(), waitForText(app, 'toast', 'Player update for Terrace')]);

    await app.page.getByRole('button', {name: 'Alerts, 1'}).click();
    await app.getByText('1 unread').waitFor();
    await app.checkScreen();
    await app.getByTestId(`alert-${alert.id}`).click();
    await waitForOpenedAlert();
});

test('a notification that arrives in the open app is a toast, and a tapped one opens its route', async () => {
    const {app, screenId} = await openRegisteredApp();

    await app.getByTestId('dashboard').waitFor();
    await app.receiveNotification({type: 'screen_offline', title: 'Terrace is offline', screenId});
    await app.getByTestId('toast').filter({hasText: 'Terrace is offline'}).getByRole('button', {name: 'View'}).click();
    await app.getByTestId('screen-detail').waitFor();

    await app.tapNotification({type: 'screen_offline'});
    await app.getByTestId('alerts').waitFor();

    await app.launchFromNotification({type: 'storage_low'});
    await app.page.waitForURL('/media?sort=size');
});

test('the dev tools page delivers notifications and refuses the permission', async () => {
    const {app, raiseUpdateAlert} = await openRegisteredApp({width: 1400, height: 1000});
    const {page} = app;
    const appFrame = page.getByTitle('The app').contentFrame();

    async function sendNotification(typeLabel, deliveryLabel) {
        await page.getByRole('button', {name: deliveryLabel}).click();
        await page.getByRole('group', {name: typeLabel}).getByRole('button').click();
    }

    // A cold build can outlast the timeout of a navigation.
    await Promise.all([buildPreview('development', 'devTools'), raiseUpdateAlert()]);
    await page.goto('/dev-tools');
    await appFrame.getByTestId('dashboard-screens').waitFor();

    for (const [typeLabel, hasText] of [
        ['Player update', 'Player update for Terrace'],
        ['Screen offline', /2 new alerts|Screen offline/],
        ['Storage low', /\d new alerts|Storage/],
    ]) {
        await sendNotification(typeLabel, 'Arrives');
        await waitForText(appFrame, 'toast', hasText);
    }

    for (const deliveryLabel of ['Is tapped', 'Launches app']) {
        await sendNotification('Player update', deliveryLabel);
        await appFrame.getByTestId('screen-detail').getByTestId('page-back').click();
    }

    await appFrame.getByTestId('open-settings').click();
    // Not check(), which expects the new state at once: the checkbox follows a storage event from the app's frame.
    await page.getByRole('checkbox', {name: 'Notifications'}).click();
    await page.getByRole('checkbox', {name: 'Notifications', checked: true}).waitFor();
    await appFrame.getByText('Notifications are off').waitFor();
});
