import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {uploadTestImage} from '../server/testing/testMedia.js';
import {pairTestPlayer, registerTestPlayer} from '../server/testing/testPlayer.js';
import {insertScreen} from '../server/testing/testRecords.js';
import {createTestPage, startTestSite} from '../server/testing/testSite.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {clickControls} from './support/clickControls.js';
import {expireRequests, installClock} from './support/requestTimeout.js';
import {setUpHarness} from './support/setUpHarness.js';
import {EVENTS_ROUTE, startUnreliableProxy} from './support/unreliableProxy.js';
import {waitForText} from './support/waiting.js';

const SEED = 8;
const RENAME_COUNT = 30;

const site = await startTestSite();
const harness = await setUpHarness({
    startProxy: startUnreliableProxy,
    environment: site.environment,
    chromiumArguments: [site.trustArgument],
});
const {server, proxy} = harness;

afterEach(proxy.clearFaults);
after(site.stop);

/** Opens the Screens list on the screens "Version 0" and "Cellar". `readVersions` resolves to each version that was rendered, in order. */
async function openVersionedScreen() {
    const user = await server.createOperator();
    const [screen, cellar] = await Promise.all(
        ['Version 0', 'Cellar'].map((name) => insertScreen(server.database, user, {name, lastSeenAt: new Date('2999-01-01')})),
    );
    const app = await harness.openApp({user, path: '/screens'});

    await app.getByText('Version 0').waitFor();

    const versionsHandle = await app.page.evaluateHandle(() => {
        const versions = [];
        const recordVersion = () => versions.push(Number(document.body.textContent.match(/Version (\d+)/)?.[1] ?? -1));

        recordVersion();
        new MutationObserver(recordVersion).observe(document.body, {subtree: true, childList: true, characterData: true});

        return versions;
    });

    return {
        app,
        saveVersion: (version) => user.patch(`/screens/${screen.id}`, {name: `Version ${version}`}),
        deleteCellar: () => user.delete(`/screens/${cellar.id}`),
        async assertVersionsAscend() {
            const versions = await versionsHandle.jsonValue();

            assert.deepEqual(
                versions,
                versions.toSorted((first, second) => first - second),
            );
        },
    };
}

test(`with requests and replies reordered, and replies cut, by seed ${SEED}, a screen never goes back to an older version`, async () => {
    const {app, saveVersion, assertVersionsAscend} = await openVersionedScreen();

    proxy.startRandomFaults(SEED);

    for (let version = 1; version <= RENAME_COUNT; version += 1) {
        await saveVersion(version);
        // A return to the foreground reconnects the socket and refetches every list.
        await (version % 10 === 5 ? app.cycleAppState() : app.pullToRefresh());
    }

    proxy.clearFaults();
    await app.getByText(`Version ${RENAME_COUNT}`).waitFor();
    await app.getByTestId('refresh-indicator').waitFor({state: 'detached'});
    await app.getByTestId('connection-banner').waitFor({state: 'detached'});
    await assertVersionsAscend();
});

test('a late list and late events undo neither a rename nor a deletion', async () => {
    const {app, saveVersion, deleteCellar, assertVersionsAscend} = await openVersionedScreen();

    await saveVersion(1);
    await app.getByText('Version 1').waitFor();

    const heldLists = proxy.holdReplies('GET /screens');
    const heldEvents = proxy.holdReplies(EVENTS_ROUTE);

    await saveVersion(2);
    await app.pullToRefresh();
    await waitUntil(() => heldLists.length > 0 && heldEvents.length > 0);
    proxy.clearFaults();
    await Promise.all([saveVersion(3), deleteCellar()]);
    await app.getByText('Version 3').waitFor();
    await app.getByText('Cellar').waitFor({state: 'detached'});

    [...heldEvents, ...heldLists].forEach((releaseReply) => releaseReply());
    await app.getByTestId('refresh-indicator').waitFor({state: 'detached'});
    await saveVersion(4);
    await app.getByText('Version 4').waitFor();
    assert.equal(await app.getByText('Cellar').count(), 0);
    await assertVersionsAscend();
});

test('a refresh and a write that get no reply end with a message, and the form keeps its text', async () => {
    const user = await server.createOperator();
    const app = await harness.openApp({user, path: '/settings', preparePage: installClock});

    await app.getByTestId('settings-account').waitFor();
    ['GET /me', 'PATCH /me', EVENTS_ROUTE].forEach(proxy.holdReplies);
    await app.pullToRefresh();
    await app.getByTestId('refresh-indicator').waitFor();
    await app.getByTestId('settings-account').click();
    await app.getByTestId('dialog-input').fill('Ioana');
    await Promise.all([app.page.waitForRequest((request) => request.method() === 'PATCH'), app.getByTestId('dialog-confirm').click()]);
    await expireRequests(app);

    await waitForText(app, 'dialog-input-error', 'The server took too long to answer.');
    await app.page.getByTestId('refresh-indicator').waitFor({state: 'detached'});
    proxy.clearFaults();
    await app.getByTestId('dialog-confirm').click();
    await app.getByTestId('dialog').waitFor({state: 'detached'});
    await waitForText(app, 'settings-account', 'Ioana');
});

/**
 * Double-taps the last of `testIds` while the replies of `route` are cut, and repeats the whole sequence once they are delivered again.
 * The server receives both attempts.
 */
async function submitWithLostReply(app, route, ...testIds) {
    async function submitTwice() {
        const control = app.getByTestId(testIds.at(-1));

        await clickControls(app, ...testIds.slice(0, -1));
        await control.click({trial: true});
        await control.evaluate((element) => [element, element].forEach((target) => target.click()));
    }

    proxy.cutReplies(route);
    await Promise.all([submitTwice(), app.getByText('Check your connection and try again.').waitFor()]);
    proxy.clearFaults();
    await submitTwice();
}

/** Hides the effect of a write to the record `id` from events and reads. */
function hideRecordChanges(collectionName, id) {
    [EVENTS_ROUTE, `GET /${collectionName}`].forEach(proxy.holdReplies);
    proxy.cutReplies(`GET /${collectionName}/${id}`);
}

const listNames = async (user, path) => (await user.listAll(path)).map(({name}) => name);

test('a double tap and a retry pair one screen', async () => {
    const user = await server.createOperator();
    const app = await harness.openApp({user});

    await clickControls(app, 'setup-pair');
    await app.getByTestId('pair-code').fill((await registerTestPlayer(server.url)).pairingCode);
    await submitWithLostReply(app, 'POST /screens/pair', 'pair-submit');
    await app.getByTestId('screen-detail').waitFor();
    assert.deepEqual(await listNames(user, '/screens'), ['Screen 1']);
});

test('a double tap and a retry create one playlist', async () => {
    const user = await server.createOperator();
    const photo = await uploadTestImage(user);
    const app = await harness.openApp({user, path: '/playlists'});

    await clickControls(app, 'playlists-create', 'playlist-add-items', `media-item-${photo.id}`, 'picker-confirm');
    await submitWithLostReply(app, 'POST /playlists', 'playlist-save');
    await app.page.getByTestId('playlist-editor').waitFor({state: 'detached'});
    assert.deepEqual(await listNames(user, '/playlists'), ['Playlist 1']);
});

test('a retried save of a playlist does not conflict with its own first attempt', async () => {
    const user = await server.createOperator();
    const {id} = await user.post('/playlists', {name: 'Waiting room', items: [{mediaId: (await uploadTestImage(user)).id}]});
    const app = await harness.openApp({user, path: '/playlists'});

    await app.getByText('Waiting room').click();
    await app.getByTestId('item-duration').fill('20');
    [EVENTS_ROUTE, 'GET /playlists'].forEach(proxy.holdReplies);
    await submitWithLostReply(app, `PATCH /playlists/${id}`, 'playlist-save');
    await app.page.getByTestId('playlist-editor').waitFor({state: 'detached'});
    await app.getByText('1 item · 20 s').waitFor();
});

test('a double tap and a retry create one folder', async () => {
    const user = await server.createOperator();
    const app = await harness.openApp({user, path: '/media'});

    await clickControls(app, 'media-new-folder');
    await app.getByTestId('dialog-input').fill('Notices');
    await submitWithLostReply(app, 'POST /folders', 'dialog-confirm');
    await app.getByTestId('dialog').waitFor({state: 'detached'});
    assert.deepEqual(await listNames(user, '/folders'), ['Notices']);
});

test('a double tap and a retry add one web page', async () => {
    const user = await server.createOperator();
    const app = await harness.openApp({user, path: '/add-web-page'});

    await app.getByTestId('add-web-page-url').fill(site.servePage('/hours', {body: createTestPage('')}));
    await submitWithLostReply(app, 'POST /media', 'add-web-page-submit');
    await app.getByTestId('media-rename').waitFor();
    assert.deepEqual(await listNames(user, '/media'), ['Hours – 127.0.0.1']);
});

test('a double tap and a retry add a photo to a playlist once', async () => {
    const user = await server.createOperator();
    const [poster, photo] = await Promise.all([uploadTestImage(user), uploadTestImage(user)]);
    const {id} = await user.post('/playlists', {name: 'Waiting room', items: [{mediaId: poster.id}]});
    const listMediaIds = async () => (await user.get(`/playlists/${id}`)).items.map(({mediaId}) => mediaId);
    const app = await harness.openApp({user, path: `/media/${photo.id}`});

    await clickControls(app, 'media-add-to-playlist');
    await app.getByTestId(`option-${id}`).waitFor();
    await clickControls(app, 'sheet-close');
    hideRecordChanges('playlists', id);
    await submitWithLostReply(app, `PATCH /playlists/${id}`, 'media-add-to-playlist', `option-${id}`);
    await waitForText(app, 'toast', 'Undo');
    assert.deepEqual(await listMediaIds(), [poster.id, photo.id]);
});

test('a double tap and a retry rotate a photo once, and a rotation after a visible one is new', async () => {
    const user = await server.createOperator();
    const {id} = await uploadTestImage(user, {width: 64, height: 48});
    const countRotations = async () =>
        (await server.database.query("SELECT FROM command_results WHERE record_id = $1 AND action = 'media.rotate'", [id])).rowCount;
    const app = await harness.openApp({user, path: `/media/${id}`});

    await app.getByTestId('media-rotate').waitFor();
    hideRecordChanges('media', id);
    await submitWithLostReply(app, `POST /media/${id}/rotate`, 'media-rotate', 'action-90');
    await waitForText(app, 'toast', 'Undo');
    assert.equal(await countRotations(), 1);
    await waitForText(app, 'media-fact-dimensions', '48 × 64');

    proxy.cutReplies(`POST /media/${id}/rotate`);

    for (const expectedDimensions of ['64 × 48', '48 × 64']) {
        await clickControls(app, 'media-rotate', 'action-90');
        await waitForText(app, 'media-fact-dimensions', expectedDimensions);
    }
});

test('a double tap and a retry restart a player once', async () => {
    const user = await server.createOperator();
    const player = await pairTestPlayer(user);
    const screenPath = `/screens/${player.screen.id}`;
    const app = await harness.openApp({user, path: screenPath});

    await Promise.all([
        player.takeMessage(({name}) => name === 'restart').then(({commandId}) => player.sendMessage({type: 'commandConfirmed', commandId})),
        app.getByText('Restarting Window').waitFor(),
        submitWithLostReply(app, `POST ${screenPath}/restart`, 'screen-restart', 'dialog-confirm'),
    ]);
    // Commands arrive in order, so a second restart would precede this one.
    await user.post(`${screenPath}/identify`);
    await player.takeMessage(({name}) => name === 'identify');
    assert.equal(player.messages.filter(({name}) => name === 'restart').length, 0);
});
