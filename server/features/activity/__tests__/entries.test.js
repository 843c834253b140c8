import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {ACTIVITY_RETENTION_MS} from '@vitrina/contract';
import {runAdminCommand} from '../../../admin/runAdminCommand.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestPlaylists, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {deleteUser} from '../../accounts/users.js';
import {deleteExpiredEntries} from '../retention.js';
import {readEntry, readUserId, sendLoggedWrite, updateScreens} from './support.js';

const server = await startTestServer();
const {database, clock} = server;

after(() => server.stop());
afterEach(() => clock.resetTime());

async function createAccount(screenCount = 3) {
    const ana = await server.createOperator();

    return {ana, bela: await server.addUser(ana, 'operator'), screenIds: await insertScreens(database, {...ana, count: screenCount})};
}

const listIds = async (client, query = '', limit = 2) => (await client.listAll(`/activity?${query}`, limit)).map(({id}) => id);

test('an entry says who changed what, with the names of the records', async () => {
    const {ana, screenIds} = await createAccount(5);
    const [firstId, secondId] = await createTestPlaylists(database, ana, 2);

    await updateScreens(ana, screenIds.slice(0, 4), {playlistId: firstId});

    const entry = await readEntry(ana, await updateScreens(ana, screenIds, {playlistId: secondId, rotation: 0}));

    assertFields(entry, {userId: await readUserId(ana), userName: 'Ana Pop', action: 'screens.update', targetCount: 5, isRevertible: true});
    assert.deepEqual(
        entry.changes.map(({targetCount, targetIds, before, after: values}) => [targetCount, targetIds.length, before, values]),
        [
            [4, 3, {playlistId: firstId}, {playlistId: secondId}],
            [1, 1, {playlistId: null}, {playlistId: secondId}],
        ],
    );
    assertFields(entry.names, {[secondId]: 'Menu', [screenIds[4]]: 'Till 5'});
});

test('pages by screen and by user, and logs no write that changed nothing', async () => {
    const {ana, bela, screenIds} = await createAccount();
    const [screenId, otherId] = screenIds;
    const ids = [
        await updateScreens(ana, screenIds, {rotation: 90}),
        await updateScreens(bela, [screenId], {rotation: 180}),
        await updateScreens(bela, [otherId], {rotation: 180}),
        await updateScreens(ana, [screenId], {rotation: 270}),
    ];

    await updateScreens(ana, [screenId], {rotation: 270});
    assert.deepEqual((await listIds(ana)).slice(0, 4), ids.toReversed());
    assert.deepEqual(await listIds(ana, `screenId=${screenId}`), [ids[3], ids[1], ids[0]]);
    assert.deepEqual(await listIds(ana, `userId=${await readUserId(bela)}`), [ids[2], ids[1]]);
    assert.deepEqual(await listIds(ana, `userId=${await readUserId(ana)}&screenId=${screenId}`, 1), [ids[3], ids[0]]);
});

test("a playlist's edit is in the activity of its screens, which are not its targets", async () => {
    const {ana, screenIds} = await createAccount();
    const [playlistId] = await createTestPlaylists(database, ana, 1);
    const {items} = await ana.patch(`/playlists/${playlistId}`, {screenIds});
    const id = await sendLoggedWrite(ana, ['patch', `/playlists/${playlistId}`, {items: [...items, {mediaId: items[0].mediaId}]}]);
    const [entry] = await ana.listAll(`/activity?screenId=${screenIds[0]}`);

    assertFields(entry, {id, targetCount: 1});
    assert.deepEqual(entry.changes[0].after, {itemCount: 2, exclusiveItemCount: 1});
});

test("writes with one Activity-Id form one entry, but never join another user's", async () => {
    const {ana, bela, screenIds} = await createAccount();
    const id = await updateScreens(ana, [screenIds[0]], {rotation: 90});

    await updateScreens(ana, screenIds.slice(0, 2), {rotation: 180}, id);
    await updateScreens(bela, [screenIds[2]], {rotation: 180}, id);

    const [otherEntry, entry] = await ana.listAll('/activity');

    assertFields(entry, {id, targetCount: 2});
    assertFields(entry.changes[0], {before: {rotation: 0}, after: {rotation: 180}});
    assertFields(otherEntry, {userName: 'Kovács Béla', targetCount: 1});
});

test('a playlist conflict names the other user', async () => {
    const {ana, bela} = await createAccount();
    const path = `/playlists/${(await createTestPlaylists(database, ana, 1))[0]}`;
    const {updatedAt} = await ana.get(path);

    assert.equal((await bela.patch(path, {name: 'Lunch'})).updatedBy, await readUserId(bela));

    const response = await ana.request('PATCH', path, {name: 'Dinner', updatedAt});

    assertApiError(response, 409, 'playlist_conflict');
    assert.equal(response.body.error.details.userName, 'Kovács Béla');
});

test('a removed user keeps their name, and one who deletes themselves leaves none', async () => {
    const {ana, bela, screenIds} = await createAccount();
    const dan = await server.addUser(ana, 'operator');
    const {accountId} = ana;
    const [belaId, danId] = await Promise.all([bela, dan].map(readUserId));

    await dan.patch('/me', {displayName: 'Dan Erased'});

    const belaEntryId = await updateScreens(bela, screenIds, {rotation: 90});
    const danEntryId = await updateScreens(dan, screenIds, {rotation: 180});
    const actor = {type: 'user', accountId, userId: danId, role: 'operator'};

    await runAdminCommand(server.context, {accountId, action: 'users.delete'}, (command) => deleteUser(command, belaId));
    await runCommand(server.context, {actor, action: 'me.update'}, (command) => deleteUser(command, danId));
    assertFields(await readEntry(ana, belaEntryId), {userId: belaId, userName: 'Kovács Béla'});
    assertFields(await readEntry(ana, danEntryId), {userId: danId, userName: null});
    assert.deepEqual((await ana.get('/activity/users')).items, [{id: belaId, name: 'Kovács Béla'}]);

    for (const table of ['activity_entries', 'activity_changes', 'activity_names']) {
        const text = `SELECT FROM ${table} WHERE ${table}::text LIKE ANY(ARRAY['%Erased%', '%' || $1 || '%'])`;

        assert.deepEqual(await database.queryRows(text, [dan.credentials.email]), []);
    }
});

test('an entry is kept for a year, and so is what it refers to', async () => {
    const {ana, screenIds} = await createAccount();
    const {accountId} = ana;

    await updateScreens(ana, screenIds, {rotation: 90});
    await updateScreens(ana, [screenIds[0]], {rotation: 180});
    clock.advanceTime(60_000);

    const keptId = await updateScreens(ana, screenIds, {rotation: 270});

    await deleteExpiredEntries({database, clock: {now: () => new Date(clock.now().getTime() + ACTIVITY_RETENTION_MS - 1)}});
    assert.deepEqual(await listIds(ana), [keptId]);
    assert.deepEqual(
        await database.queryRows('SELECT record_count FROM activity_record_sets WHERE account_id = $1 ORDER BY 1', [accountId]),
        [{record_count: 1}, {record_count: 2}],
    );
});
