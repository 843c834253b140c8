import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient, createSignedInClient} from '../../server/testing/apiClient.js';
import {readColorName} from '../../server/testing/pixels.js';
import {waitUntilProcessed} from '../../server/testing/testMedia.js';
import {registerTestPlayer, waitForScreen} from '../../server/testing/testPlayer.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {readRecordedFile, readRecording, restartOnRecording, restoreBrowserStorage} from './releasedStorage.js';

const harness = await setUpHarness();
const {server} = harness;
const {recordedAt, responses, session, keyedWrites, ...recording} = await readRecording('server', server.url);
const operator = createApiClient(server.url, session.accessToken);

const findByName = (records, name) => records.find((record) => record.name === name);
const findRecorded = (path, name) => findByName(responses[path].items, name);

// A migration may raise these.
const VOLATILE_FIELDS = new Set(['revision', 'configVersion', 'configChangedAt']);

/** Returns `value` with only the fields that `shape` has, at every depth, so that a field added since the release is ignored. */
function pickRecordedFields(value, shape) {
    if (Array.isArray(value)) {
        return value.map((element, index) => pickRecordedFields(element, shape?.[index]));
    }

    if (value?.constructor !== Object || !shape) {
        return value;
    }

    const fields = Object.keys(shape).filter((field) => !VOLATILE_FIELDS.has(field));

    return Object.fromEntries(fields.map((field) => [field, pickRecordedFields(value[field], shape[field])]));
}

/** Returns the recorded responses with the changes that CHANGELOG.md announces, and with the results of the queued conversions. */
function createExpectedResponses() {
    const expected = structuredClone(responses);
    const [everydayId, lunchId, campaignId] = ['Everyday', 'Lunch', 'Campaign'].map((name) => findRecorded('/playlists', name).id);
    const convertedFields = {Logo: {width: 80, height: 40}, Unconverted: {width: 64, height: 48}};

    Object.assign(findByName(expected['/screens'].items, 'Counter'), {
        playlistId: everydayId,
        additionalPlaylistIds: [lunchId, campaignId],
    });
    expected['/media'].items = expected['/media'].items.map(({id, name, ...fields}) =>
        name in convertedFields ? {id, name, status: 'ready', failureCode: null, ...convertedFields[name]} : {id, name, ...fields},
    );
    expected['/screens'].items.forEach((screen) => (screen.updateAvailable = true));
    delete expected['/me'].storageUsedBytes;

    return expected;
}

await restartOnRecording(server, recordedAt);
// The tests below see the records and files as they are once the screens' media has its renditions.
await server.context.scheduler.runTask('enqueueRenditionSweeps');
await waitUntil(async () => {
    await server.context.scheduler.runTask('publishRenditions');

    return !(await server.database.queryRow(
        `SELECT FROM graphile_worker.jobs WHERE task_identifier LIKE '%Rendition%'
         UNION ALL SELECT FROM rendition_requests WHERE status = 'rendered'`,
    ));
});

test('every record is intact, and the conversions that were queued finish', async () => {
    await Promise.all(['Logo', 'Unconverted'].map((name) => waitUntilProcessed(operator, findRecorded('/media', name))));

    const expectedResponses = createExpectedResponses();
    const uhdVideo = expectedResponses['/media'].items.find(({type, width}) => type === 'video' && width === 3_840);
    const fullHdRendition = await server.database.queryRow(
        "SELECT key FROM renditions WHERE media_id = $1 AND kind = 'primary' AND width = 1920",
        [uhdVideo.id],
    );

    // The next test covers its former URL.
    uhdVideo.url = server.context.files.getFileUrl(fullHdRendition.key);

    for (const [path, expected] of Object.entries(expectedResponses)) {
        const actual = await operator.get(path);

        // The new player version raises alerts of its own.
        actual.items &&= actual.items.filter(({type}) => type !== 'player_update');
        assert.deepEqual(pickRecordedFields(actual, expected), pickRecordedFields(expected, expected));
    }

    assert.equal(
        (await operator.get('/me')).storageUsedBytes,
        (await operator.listAll('/media')).reduce((sum, {sizeBytes}) => sum + sizeBytes, 0),
    );
});

test("stored plays keep their totals, and those from before an item's latest upload belong to a replaced file", async () => {
    const path = '/reports/summary?from=2027-01-07&to=2027-01-07';
    const {totals, topMedia} = await operator.get(path);
    const summaries = await Promise.all(topMedia.map(({mediaId}) => operator.get(`${path}&mediaId=${mediaId}`)));
    const versions = summaries.flatMap((summary) => summary.versions ?? []);

    assert.deepEqual(totals, {plays: 3, secondsPlayed: 30});
    assert.deepEqual(
        summaries.map((summary) => summary.totals.plays),
        [2, 1],
    );
    assert.deepEqual(
        versions.map(({fileRevision, plays}) => [fileRevision, plays]),
        [[-1, 2]],
    );
});

test('every file is served unchanged at its URL', async () => {
    const fileUrls = JSON.stringify(createExpectedResponses()).match(/http:[^"]+\/files\/[^"]+/g);

    assert.equal(fileUrls.length, 17);

    for (const url of fileUrls) {
        assert.deepEqual(await server.anonymous.get(url), await readRecordedFile(`media/public/${url.split('/').at(-1)}`));
    }
});

test('a write that is repeated with its Idempotency-Key from before the upgrade changes nothing', async () => {
    const player = await registerTestPlayer(server.url);
    const readRecords = () => Promise.all(['/playlists', '/folders', '/media'].map((path) => operator.listAll(path)));
    const expectedRecords = await readRecords();

    await player.connect({playerToken: recording.counterPlayerToken});
    assert.equal((await player.takeConfig()).name, 'Counter');

    for (const {method, path, body, key, status} of keyedWrites) {
        assert.equal((await operator.request(method, path, body, {headers: {'idempotency-key': key}})).status, status, path);
    }

    await operator.post(`/screens/${findRecorded('/screens', 'Counter').id}/identify`);

    assert.equal((await player.takeMessage(({type}) => type === 'command')).name, 'identify');
    assert.deepEqual(pickRecordedFields(await readRecords(), expectedRecords), pickRecordedFields(expectedRecords, expectedRecords));
    assert.equal((await operator.listAll('/screens')).length, responses['/screens'].items.length);
    await player.disconnect();
});

test('passwords, originals and unused pairing codes still work', async () => {
    const viewer = await createSignedInClient(server.url, recording.viewerCredentials);
    const image = findRecorded('/media', 'Rotated');
    const rotatedImage = await waitUntilProcessed(operator, await operator.post(`/media/${image.id}/rotate`, {degrees: 90}));

    assert.equal((await viewer.get('/me')).role, 'viewer');
    assert.deepEqual([rotatedImage.width, rotatedImage.height, rotatedImage.failureCode], [image.height, image.width, null]);
    assert.equal((await operator.post('/screens/pair', {code: recording.unpairedCode, name: 'Bar'})).status, 'pending');
});

test('a player plays its stored files without a download, keeps its screen and delivers its stored plays', async () => {
    const screen = findRecorded('/screens', 'Window');
    const playerRecording = await readRecording('player', server.url);
    const [storedPlay] = playerRecording.stores.find(({storeName}) => storeName === 'plays').entries[0].value;
    const date = storedPlay.startedAt.slice(0, 10);
    const player = await harness.openPlayer({
        async preparePage(page) {
            await restoreBrowserStorage(page, {origin: server.url, recording: playerRecording, recordedAt});
            // A TV has had a service worker since its first start.
            await page.evaluate(async () => {
                const {installing} = await navigator.serviceWorker.register('/player/service-worker.js', {scope: '/player'});

                await new Promise((resolve) => (installing.onstatechange = () => installing.state === 'activated' && resolve()));
            });
            await page.context().route('**/files/*', () => {});
        },
    });

    await waitUntil(async () => (await readColorName(await player.page.screenshot())) === 'blue');
    await waitForScreen(operator, screen.id, ({playerVersion}) => playerVersion !== screen.playerVersion);

    const [row] = await waitUntil(async () => {
        const rows = await operator.listAll(`/reports/plays?from=${date}&to=${date}&screenId=${screen.id}`);

        return rows[0]?.secondsPlayed >= Math.round(storedPlay.durationMs / 1_000) && rows;
    });

    assert.equal(row.mediaId, storedPlay.mediaId);
    assert.equal(await player.page.getByTestId('pairing-code').filter({visible: true}).count(), 0);
});

test('a phone unlocks its session, shows its cache offline, and then sends each queued upload once', async () => {
    const phoneRecording = await readRecording('phone', server.url);
    const app = await harness.openApp({
        controls: {isAirplaneMode: true, biometricResult: 'pending'},
        preparePage: (page) => restoreBrowserStorage(page, {origin: harness.previewUrl, recording: phoneRecording, recordedAt}),
    });

    // The cache names the files that the tests above have superseded.
    app.allowError(/404/);
    await app.getByTestId('lock').waitFor();
    await app.setControls({biometricResult: 'success'});
    await app.getByTestId('dashboard').getByText('Terrace').first().waitFor();

    for (const [path, texts] of Object.entries({
        '/screens': ['Counter', 'Terrace', 'Window'],
        '/playlists': ['Campaign', 'Everyday', 'Lunch'],
        '/alerts': ['Terrace'],
        '/media': ['Meniuri', 'Queued photo.png', 'Menu page'],
    })) {
        await app.openPath(path);
        await Promise.all(texts.map((text) => app.getByText(text).first().waitFor()));
    }

    await app.setControls({isAirplaneMode: false});

    const photo = await waitUntil(async () => findByName(await operator.listAll('/media'), 'Queued photo.png'));
    const {url} = await waitUntilProcessed(operator, photo);

    assert.equal(await readColorName(await operator.get(url)), 'lime');
    await waitUntil(() => app.page.evaluate(async () => (await window.standIns.adapters.fileStore.listFileIds()).length === 0));
    assert.equal((await operator.listAll('/media')).length, responses['/media'].items.length + 1);
});

test('a refresh token still renews its session', async () => {
    const {accessToken} = await server.anonymous.post('/auth/refresh', {refreshToken: session.refreshToken});

    assert.equal((await createApiClient(server.url, accessToken).get('/me')).email, recording.credentials.email);
});
