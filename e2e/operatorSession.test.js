import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient} from '../server/testing/apiClient.js';
import {createTestPlaylists, insertScreen} from '../server/testing/testRecords.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();
const {server} = harness;
const operator = await server.createOperator();
const terrace = await insertScreen(server.database, operator, {name: 'Terrace', lastSeenAt: new Date('2999-01-01')});
const [playlistId] = await createTestPlaylists(server.database, operator, 1);

await operator.patch(`/screens/${terrace.id}`, {playlistId});

/** Resolves to everything in the phone's key-value store, as one string. */
function readStoredText({page}) {
    return page.evaluate(async () => {
        const {keyValueStore} = window.standIns.adapters;

        return (await keyValueStore.readValues(await keyValueStore.listKeys())).join();
    });
}

const waitForCachedDashboard = (app) => waitUntil(async () => (await readStoredText(app)).includes('screensOnline'));

test('acceptance check 1: Sign-in', async () => {
    const app = await harness.openApp();

    await app.signIn(operator.credentials, {biometricOffer: 'ignore'});
    await app.getByText('Enable biometric unlock?').waitFor();
    await app.getByTestId('dialog-cancel').click();
    await waitForText(app, 'dashboard-screens-value', '1 / 1');
    await app.checkScreen();
});

test('acceptance check 2: Biometric unlock', async () => {
    const app = await harness.openApp({controls: {biometricResult: 'pending'}});

    await app.signIn(operator.credentials, {biometricOffer: 'accept'});
    await app.relaunchApp();
    await app.getByTestId('lock').waitFor();
    assert.equal(await app.page.getByTestId('dashboard').count(), 0);

    await app.setControls({biometricResult: 'success'});
    await waitForText(app, 'dashboard-screens-value', '1 / 1');
});

test('acceptance check 12: Offline launch', async () => {
    const app = await harness.openApp({user: operator, biometricEnabled: true});
    const readDisabledStates = () =>
        Promise.all(['dashboard-pair', 'dashboard-upload'].map((testId) => app.getByTestId(testId).isDisabled()));

    await waitForCachedDashboard(app);
    await app.setControls({isAirplaneMode: true});
    await app.relaunchApp();
    await waitForText(app, 'dashboard-screens-value', '1 / 1');
    await waitForText(app, 'connection-banner', /^You're offline\.Last updated .*\d\d:\d\d$/);
    assert.deepEqual(await readDisabledStates(), [true, true]);

    await app.setControls({isAirplaneMode: false});
    await app.getByTestId('connection-banner').waitFor({state: 'detached'});
    assert.deepEqual(await readDisabledStates(), [false, false]);
});

test('after 5 minutes away, the lock hides the app from screen readers and keeps an open form', async () => {
    const app = await harness.openApp({user: operator, biometricEnabled: true, path: '/settings'});
    const cdpSession = await app.context.newCDPSession(app.page);

    await app.getByTestId('settings-account').click();
    await app.getByTestId('dialog-input').fill('Ana Marin');
    await app.setControls({biometricResult: 'pending'});
    await app.cycleAppState(5 * 60_000);
    await app.getByTestId('lock').waitFor();

    const {nodes} = await cdpSession.send('Accessibility.getFullAXTree');
    const exposedTexts = nodes.filter(({ignored, role}) => !ignored && role.value === 'StaticText').map(({name}) => name.value);

    assert.deepEqual(exposedTexts.sort(), ['Unlock', 'Unlock to get back to your screens.', 'Use password', 'Vitrina is locked']);

    await app.setControls({biometricResult: 'success'});
    await app.getByTestId('lock').waitFor({state: 'detached'});
    assert.equal(await app.getByTestId('dialog-input').inputValue(), 'Ana Marin');
});

test("a second user on the phone revokes the first one's tokens and push registration, and erases their data", async () => {
    const [firstUser, secondUser] = await Promise.all([server.addUser(operator, 'operator'), server.createOperator()]);
    const app = await harness.openApp({user: firstUser, biometricEnabled: true});
    const findPushDevice = ({session}) =>
        server.database.queryRow('SELECT FROM push_devices JOIN sessions ON sessions.id = session_id WHERE user_id = $1', [session.userId]);

    await waitForCachedDashboard(app);
    await waitUntil(() => findPushDevice(firstUser));

    const {session} = await app.page.evaluate(() => window.standIns.adapters.secureStore.readValue());

    await app.setControls({biometricResult: 'failure'});
    await app.relaunchApp();
    await app.signIn(secondUser.credentials);
    await app.getByTestId('setup').waitFor();

    await waitUntil(async () => (await createApiClient(server.url, session.accessToken).request('GET', '/me')).status === 401);
    await waitUntil(async () => !(await readStoredText(app)).includes('Terrace'));
    await waitUntil(() => findPushDevice(secondUser));
    assert.equal(await findPushDevice(firstUser), undefined);
    assert.doesNotMatch(await app.page.content(), /Terrace/);
});

test('an unreachable server is told apart from being offline, and a form keeps its text until the server is back', async () => {
    const user = await server.addUser(operator, 'operator');
    const app = await harness.openApp({user, path: '/settings'});

    await app.getByTestId('settings-account').click();
    await app.getByTestId('dialog-input').fill('Ana Marin');

    await server.restart(async () => {
        await app.getByTestId('dialog-confirm').click();
        await waitForText(app, 'dialog-input-error', "Can't reach the server.");
        await waitForText(app, 'connection-banner', "Can't reach the server.");
        await app.setControls({isAirplaneMode: true});
        await waitForText(app, 'connection-banner', "You're offline.");
        await app.setControls({isAirplaneMode: false});
        await waitForText(app, 'connection-banner', "Can't reach the server.");
    });

    await app.getByTestId('connection-banner').waitFor({state: 'detached'});
    await app.getByTestId('dialog-confirm').click();
    await waitUntil(async () => (await user.get('/me')).displayName === 'Ana Marin');
});

test("the language starts as the device's, switches at once and reaches the server", async () => {
    const user = await server.addUser(operator, 'viewer');
    const app = await harness.openApp({user, path: '/settings', locale: 'ro-RO', width: 320});

    await waitForText(app, 'page-title', 'Setări');
    await app.getByTestId('settings-language').click();
    await app.getByTestId('option-hu').click();
    await waitForText(app, 'page-title', 'Beállítások');
    await app.checkScreen();
    await app.getByTestId('page-back').click();
    await app.getByText('Online kijelzők').waitFor();
    await app.checkScreen();
    await waitUntil(async () => (await user.get('/me')).locale === 'hu');
});

/** react-native-web has no system text size, so this doubles the size in each style rule that it has not yet doubled. */
function doubleTextSizes() {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);

    for (const {style} of rules.filter((rule) => rule.style)) {
        for (const property of ['font-size', 'line-height']) {
            style.setProperty(property, style.getPropertyValue(property).replace(/^\d+px$/, 'calc($& * var(--text-scale, 2))'));
        }
    }
}

async function checkScreenWithLargeText(app) {
    await app.page.evaluate(doubleTextSizes);
    await app.checkScreen();
}

test('at 200% text on a small phone, no page overflows in Romanian', async () => {
    const app = await harness.openApp({locale: 'ro-RO', width: 320, height: 568});

    await app.getByTestId('sign-in-submit').waitFor();
    await checkScreenWithLargeText(app);
    assert.equal(await app.getByText('Conectează-te').evaluate((element) => getComputedStyle(element).fontSize), '30px');
    await app.signIn((await server.addUser(operator, 'operator')).credentials);
    await app.getByTestId('dashboard-screens').waitFor();
    await checkScreenWithLargeText(app);

    for (const area of ['alerts', 'settings']) {
        await app.getByTestId(`open-${area}`).click();
        await app.getByTestId(area).waitFor();
        await checkScreenWithLargeText(app);
        await app.getByTestId('page-back').click();
    }
});
