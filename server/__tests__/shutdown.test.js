import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertFields} from '../testing/assertFields.js';
import {startRawUpload} from '../testing/rawUpload.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {createTestImage, createUploadForm, uploadTestFile, waitUntilProcessed} from '../testing/testMedia.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {createTestStorage} from '../testing/testStorage.js';
import {waitUntil} from '../testing/waitUntil.js';

const IMAGE = await createTestImage({width: 640, height: 480, format: 'jpeg'});
// Enough for the server to recognize the format and start writing.
const PARTIAL_BYTE_COUNT = 1_000;

const storage = await createTestStorage();
const {database} = storage;
let server = await startServerProcess(storage);

after(async () => {
    await server.stop();
    await storage.destroy();
});

/** Resolves to a new account, and a function for each kind of write. Equal keys repeat the same write. */
async function createWriteScenario() {
    const operator = await server.createOperator();
    const {id: mediaId} = await uploadTestFile(operator, IMAGE);
    const player = await pairTestPlayer(operator);
    const startedAt = new Date().toISOString();
    const date = startedAt.slice(0, 10);
    const createOptions = (key) => ({headers: {'idempotency-key': key}});
    const playlist = {items: [{mediaId}, {mediaId}], screenIds: [player.screen.id]};

    return {
        operator,
        player,
        uploadImage: (key) => operator.post('/media', createUploadForm(IMAGE, {name: key}), createOptions(key)),
        savePlaylist: (key) => operator.post('/playlists', {...playlist, name: key}, createOptions(key)),
        sendPlays: (key) => player.client.post('/player/plays', {batchId: key, plays: [{mediaId, startedAt, durationMs: 1_000}]}),

        async startNextServer() {
            server = await startServerProcess(storage);
            [operator, player.client].forEach((client) => (client.baseUrl = server.url));
        },

        /** Checks that storage, files and playlists are consistent, and resolves to the number of stored writes of each kind. */
        async countStoredWrites() {
            const items = await Promise.all((await operator.listAll('/media')).map((item) => waitUntilProcessed(operator, item)));
            const playlists = await operator.listAll('/playlists');
            const {totals} = await operator.get(`/reports/summary?from=${date}&to=${date}`);

            items.forEach((item) => assertFields(item, {status: 'ready', sizeBytes: IMAGE.length}));
            playlists.forEach((stored) => assert.equal(stored.items.length, playlist.items.length));
            assertFields(await operator.get('/dashboard'), {storageUsedBytes: items.length * IMAGE.length, playsLast24h: totals.plays});
            await storage.waitUntilFilesMatchRows();

            return {uploadImage: items.length - 1, savePlaylist: playlists.length, sendPlays: totals.plays};
        },
    };
}

/** Calls `operation` while an upload is half written, and a playlist save and a batch of plays are in their transactions. */
async function runDuringWrites({operator, player, savePlaylist, sendPlays}, operation) {
    const initialKeys = await storage.listFileKeys();
    const upload = await startRawUpload(operator, {idempotencyKey: 'interrupted'});

    await upload.sendBytes(IMAGE.subarray(0, PARTIAL_BYTE_COUNT));
    await waitUntil(async () => (await storage.listFileKeys()).some((key) => !initialKeys.includes(key)));
    await sendPlays('acknowledged');

    return database.runTransaction(async (transaction) => {
        // Each write needs one of these rows for its last statement.
        await transaction.query('SELECT FROM screens JOIN minute_plays USING (account_id) WHERE id = $1 FOR NO KEY UPDATE', [
            player.screen.id,
        ]);

        const writesPromise = Promise.allSettled([savePlaylist('interrupted'), sendPlays('interrupted')]);

        await waitUntil(() =>
            database.queryRow(
                "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' HAVING count(*) >= 2",
            ),
        );
        await operation();

        return {upload, writesPromise};
    });
}

test('SIGKILL during an upload, a playlist save and a batch of plays leaves no part of them, and each retry counts once', async () => {
    const scenario = await createWriteScenario();

    await runDuringWrites(scenario, () => server.stop('SIGKILL'));
    await scenario.startNextServer();
    assert.deepEqual(await scenario.countStoredWrites(), {uploadImage: 0, savePlaylist: 0, sendPlays: 1});

    await Promise.all([scenario.uploadImage, scenario.savePlaylist, scenario.sendPlays].map((sendWrite) => sendWrite('interrupted')));
    assert.deepEqual(await scenario.countStoredWrites(), {uploadImage: 1, savePlaylist: 1, sendPlays: 2});
});

test('SIGKILL amid continuous writes loses none that was acknowledged, and repeating all of them duplicates none', async () => {
    const scenario = await createWriteScenario();
    const sentCounts = {uploadImage: 0, savePlaylist: 0, sendPlays: 0};
    const writeNames = Object.keys(sentCounts);
    const writesPromise = Promise.allSettled(
        writeNames.map(async (name) => {
            for (;;) {
                sentCounts[name] += 1;
                await scenario[name](`write ${sentCounts[name]}`);
            }
        }),
    );

    await waitUntil(() => Object.values(sentCounts).every((count) => count > 5));
    await server.stop('SIGKILL');
    await writesPromise;
    await scenario.startNextServer();

    const storedCounts = await scenario.countStoredWrites();

    for (const name of writeNames) {
        // Only the last write had no acknowledgement.
        assert.ok(storedCounts[name] >= sentCounts[name] - 1, `${name}: sent ${sentCounts[name]}, stored ${storedCounts[name]}`);
        await Promise.all(Array.from({length: sentCounts[name]}, (_, index) => scenario[name](`write ${index + 1}`)));
    }

    assert.deepEqual(await scenario.countStoredWrites(), sentCounts);
});

test('SIGTERM closes the sockets and finishes the requests in flight', async () => {
    const scenario = await createWriteScenario();
    let exitPromise;
    const {upload, writesPromise} = await runDuringWrites(scenario, async () => {
        exitPromise = server.stop();
        await scenario.player.waitForClose();
        await waitUntil(() => server.anonymous.get('/health').then(() => false, Boolean));
    });

    await upload.sendBytes(IMAGE.subarray(PARTIAL_BYTE_COUNT));
    await upload.end();

    assert.equal((await upload.readResponse()).status, 201);
    (await writesPromise).forEach((result) => assert.ifError(result.reason));
    assert.equal(await exitPromise, 0);

    await scenario.startNextServer();
    assert.deepEqual(await scenario.countStoredWrites(), {uploadImage: 1, savePlaylist: 1, sendPlays: 2});
});
