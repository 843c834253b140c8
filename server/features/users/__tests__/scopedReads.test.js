import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MS_PER_HOUR, MS_PER_MINUTE, TUS_HEADERS, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {createApiClient} from '../../../testing/apiClient.js';
import {createScopeScenario} from '../../../testing/scopeScenario.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {uploadTestImage} from '../../../testing/testMedia.js';
import {createTestPlaylists, insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';

const server = await startTestServer();

after(() => server.stop());
server.clock.setTime(new Date());

const listIds = (records) => records.map(({id}) => id);

test("the dashboard, the reports and the CSV count only the plays of a limited user's screens", async () => {
    const {owner, manager, ownShop, otherShop, setAccess} = await createScopeScenario(server, 'viewer');
    const mediaId = await insertMediaRow(server.database, owner);
    const formatInstant = (ageMs) => new Date(server.clock.now() - ageMs).toISOString();
    const sendPlays = ({player}, batchId, agesMs) =>
        player.post('/player/plays', {
            batchId,
            plays: agesMs.map((ageMs) => ({mediaId, startedAt: formatInstant(ageMs), durationMs: 1_000})),
        });
    const query = `from=${formatInstant(48 * MS_PER_HOUR).slice(0, 10)}&to=${formatInstant(0).slice(0, 10)}`;

    await sendPlays(ownShop, 'first', [0, 59 * MS_PER_MINUTE, MS_PER_HOUR, 25 * MS_PER_HOUR]);
    await sendPlays(ownShop, 'second', [0]);
    await sendPlays(otherShop, 'first', [0, 0, 2 * MS_PER_HOUR]);
    await owner.patch(otherShop.path, {contentOverride: {mediaId}});

    const {screensTotal, assignedScreenCount, overrides, playsPerHour} = await manager.get('/dashboard');
    const summary = await manager.get(`/reports/summary?${query}`);
    const csv = String(await manager.get(`/reports/plays.csv?${query}`));

    assert.deepEqual([screensTotal, assignedScreenCount, overrides, playsPerHour.slice(-3)], [1, 0, [], [0, 1, 3]]);
    assert.deepEqual([summary.totals.plays, summary.topMedia[0].plays, summary.screens.length], [5, 5, 1]);
    assert.deepEqual([csv.includes('Cluj'), csv.includes('Arad')], [true, false]);

    await setAccess({groupIds: [ownShop.groupId, otherShop.groupId]});
    assert.deepEqual((await manager.get('/dashboard')).playsPerHour, (await owner.get('/dashboard')).playsPerHour);
});

test('a socket on another process follows a membership, an access and a removal', async (context) => {
    const {owner, manager, ownShop, otherShop, setAccess} = await createScopeScenario(server);
    const otherProcess = await startServerProcess(server.storage, {CHROMIUM_PATH: '/missing/chromium'});

    context.after(() => otherProcess.stop());

    const events = await openEventSocket(createApiClient(otherProcess.url, manager.token));

    /** Renames both screens, and resolves to the ids of those whose new name the socket reports. */
    async function listReportedIds(name) {
        await Promise.all([ownShop, otherShop].map(({path}) => owner.patch(path, {name})));
        await owner.post('/folders', {name});
        await events.takeMessage(({collection}) => collection === 'folders');

        return [...new Set(listIds(events.messages.flatMap(({records = []}) => records).filter((record) => record.name === name)))].sort();
    }

    assert.deepEqual(await listReportedIds('Initial'), [ownShop.id]);

    await owner.patch(otherShop.path, {addGroupIds: [ownShop.groupId]});
    await events.takeMessage(({resource}) => resource === 'screens');
    assert.deepEqual(await listReportedIds('Joined'), [ownShop.id, otherShop.id].sort());

    await setAccess({groupIds: [otherShop.groupId]});
    assert.deepEqual((await events.takeMessage(({type}) => type === 'deleted')).ids, [ownShop.id]);
    assert.deepEqual(await listReportedIds('Moved'), [otherShop.id]);

    await owner.delete(otherShop.path);
    assert.deepEqual((await events.takeMessage(({type}) => type === 'deleted')).ids, [otherShop.id]);

    await owner.delete(`/users/${manager.session.userId}`);
    assert.equal(await events.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
});

test('a limited user is told when a playlist and its media start to play on another screen', async () => {
    const {owner, manager, otherShop} = await createScopeScenario(server);
    const [playlistId] = await createTestPlaylists(server.database, owner, 1);
    const events = await openEventSocket(manager);

    await owner.patch(otherShop.path, {playlistId});

    for (const name of ['playlists', 'media']) {
        await events.takeMessage(({collection, records}) => collection === name && records[0].isUsedOnOtherScreens);
    }

    assert.ok(!JSON.stringify(events.messages).includes(otherShop.id));
});

test('an unfinished upload that its user may no longer complete releases its storage', async () => {
    const {owner, manager, otherShop, setAccess} = await createScopeScenario(server);
    const {id: mediaId, sizeBytes} = await uploadTestImage(owner);
    const createUpload = (headers) => manager.post('/uploads', undefined, {headers: {...TUS_HEADERS, 'upload-length': 50_000, ...headers}});
    const waitForUsedBytes = (expectedBytes) => waitUntil(async () => (await owner.get('/me')).storageUsedBytes === expectedBytes);

    await createUpload();
    await createUpload({'upload-metadata': `mediaId ${btoa(mediaId)}`});
    await waitForUsedBytes(100_000);
    await owner.patch(otherShop.path, {contentOverride: {mediaId}});
    await waitForUsedBytes(sizeBytes + 50_000);
    await setAccess({role: 'viewer'});
    await waitForUsedBytes(sizeBytes);

    await setAccess({role: 'editor'});
    await createUpload();
    await owner.delete(`/users/${manager.session.userId}`);
    await waitForUsedBytes(sizeBytes);
});

test('a command uses the access that its user has once it holds the lock', async () => {
    const {manager, setAccess} = await createScopeScenario(server);
    const actor = {type: 'user', accountId: manager.accountId, userId: manager.session.userId, role: 'operator', groupIds: null};

    await setAccess({role: 'viewer'});
    await assert.rejects(runCommand(server.context, {actor, action: 'folders.create'}, assert.fail), {code: 'forbidden'});
});
