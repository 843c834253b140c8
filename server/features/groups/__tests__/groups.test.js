import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow, insertScreen} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const operator = await server.createOperator();
const mediaId = await insertMediaRow(server.database, operator);

after(() => server.stop());

const createGroup = async (screenIds) => (await operator.post('/groups', {name: 'Cluj', screenIds})).id;
const createScreen = async () => (await insertScreen(server.database, operator)).id;
const createPlaylist = async (fields) => (await operator.post('/playlists', {name: 'Menu', items: [{mediaId}], ...fields})).id;
const readScreen = (screenId) => operator.get(`/screens/${screenId}`);

async function readIndexedGroupIds(screenId) {
    const rows = await server.database.queryRows('SELECT group_id AS id FROM screen_groups WHERE screen_id = $1', [screenId]);

    return rows.map(({id}) => id).sort();
}

test('groups are listed in natural order, renamed, and limited per account', async () => {
    const owner = await server.createOperator();
    const group = await owner.post('/groups', {name: '  Shop 10 '});

    await owner.post('/groups', {name: 'shop 9'});
    assert.deepEqual(
        (await owner.listAll('/groups', 1)).map(({name}) => name),
        ['shop 9', 'Shop 10'],
    );
    assert.deepEqual(await owner.patch(`/groups/${group.id}`, {name: 'Cluj'}), {id: group.id, revision: 2, name: 'Cluj'});

    await server.database.query("INSERT INTO groups (account_id, name) SELECT $1, 'Shop' FROM generate_series(3, $2)", [
        owner.accountId,
        LIMITS.groupsPerAccount,
    ]);
    assertApiError(await owner.request('POST', '/groups', {name: 'Excess'}), 409, 'limit_exceeded');
});

test("addGroupIds and removeGroupIds edit each screen's own groups, keep the index, and do not reconfigure the player", async () => {
    const screenIds = [await createScreen(), await createScreen()];
    const [cluj, sibiu, windows] = [await createGroup([screenIds[0]]), await createGroup([screenIds[1]]), await createGroup()];

    await operator.patch('/screens', {screenIds, changes: {addGroupIds: [windows], removeGroupIds: [sibiu, randomUUID()]}});

    assertFields(await readScreen(screenIds[0]), {groupIds: [cluj, windows], configVersion: 1});
    assertFields(await readScreen(screenIds[1]), {groupIds: [windows], configVersion: 1});
    assert.deepEqual(await Promise.all(screenIds.map(readIndexedGroupIds)), [[cluj, windows].sort(), [windows]]);
});

test('a screen at the group limit makes the whole write fail, and is named', async () => {
    const [fullId, otherId] = [await createScreen(), await createScreen()];
    const groupIds = await Promise.all(Array.from({length: LIMITS.groupsPerScreen}, () => createGroup([fullId])));
    const response = await operator.request('POST', '/groups', {name: 'Excess', screenIds: [fullId, otherId]});

    assertApiError(response, 409, 'limit_exceeded');
    assert.deepEqual(response.body.error.details, {limitName: 'groupsPerScreen', limit: 20, screenIds: [fullId]});
    assert.deepEqual(await readIndexedGroupIds(fullId), groupIds.sort());
    assert.deepEqual((await readScreen(otherId)).groupIds, []);
    assert.ok(!(await operator.listAll('/groups')).some(({name}) => name === 'Excess'));
});

test("a screen has its groups' playlists, the latest assigned first, also when it joins later", async () => {
    const screenId = await createScreen();
    const [cluj, windows] = [await createGroup([screenId]), await createGroup()];
    const [first, second, third] = await createTestPlaylists(server.database, operator, 3);
    const assignGroups = (playlistId, groupIds) => operator.patch(`/playlists/${playlistId}`, {groupIds});

    await assignGroups(first, [cluj]);
    await assignGroups(second, [windows]);
    assertFields(await assignGroups(third, [cluj]), {groupIds: [cluj], screenIds: []});
    // A repeated assignment keeps its precedence.
    await assignGroups(first, [cluj]);
    assertFields(await readScreen(screenId), {groupPlaylistIds: [third, first], playlistId: null, configVersion: 3});

    assertFields(await operator.patch(`/screens/${screenId}`, {groupIds: [cluj, windows], rotation: 90}), {
        groupPlaylistIds: [third, second, first],
        configVersion: 4,
    });

    await assignGroups(first, [cluj, windows]);
    await assignGroups(second, []);
    await operator.delete(`/playlists/${third}`);
    assertFields(await readScreen(screenId), {groupPlaylistIds: [first], configVersion: 7});
});

test("a new member's first config has the group's playlist after its own, and follows edits and the group's deletion", async () => {
    const groupId = await createGroup();
    const [ownId, sharedId] = [await createPlaylist(), await createPlaylist({groupIds: [groupId]})];
    const player = await pairTestPlayer(operator, {playlistId: ownId, groupIds: [groupId]});
    const listPlaylistIds = ({playlists}) => playlists.map(({id}) => id);

    assertFields(player.config, {configVersion: 1, playlistId: ownId, additionalPlaylistIds: [sharedId]});
    assert.deepEqual(listPlaylistIds(player.config), [ownId, sharedId]);

    await operator.patch(`/playlists/${sharedId}`, {items: [{mediaId, durationSec: 42}]});
    assert.equal((await player.takeConfig()).playlists[1].items[0].durationSec, 42);

    await operator.delete(`/groups/${groupId}`);
    assert.deepEqual(listPlaylistIds(await player.takeConfig()), [ownId]);
    assertFields(await readScreen(player.screen.id), {groupIds: [], groupPlaylistIds: [], playlistId: ownId});
    assert.deepEqual((await operator.get(`/playlists/${sharedId}`)).groupIds, []);
});

test('clearedPlaylistIds reaches only the named playlists of the added groups, and ends no override', async () => {
    const screenIds = [await createScreen(), await createScreen(), await createScreen()];
    const [earlierGroupId, addedGroupId] = [await createGroup([screenIds[0]]), await createGroup([screenIds[1]])];
    const [ownId, lunchId] = [await createPlaylist(), await createPlaylist()];
    const playlistId = await createPlaylist({groupIds: [earlierGroupId]});
    const content = {playlistId: ownId, additionalPlaylistIds: [lunchId], contentOverride: {mediaId, expiresAt: null}};

    await operator.patch('/screens', {screenIds, changes: content});
    await operator.patch(`/playlists/${playlistId}`, {groupIds: [earlierGroupId, addedGroupId], clearedPlaylistIds: [ownId]});

    assertFields(await readScreen(screenIds[0]), content);
    assertFields(await readScreen(screenIds[1]), {...content, playlistId: null, groupPlaylistIds: [playlistId]});
    assertFields(await readScreen(screenIds[2]), content);
});

test("a playlist's screenIds are independent of its groups", async () => {
    const screenId = await createScreen();
    const playlistId = await createPlaylist({groupIds: [await createGroup([screenId])]});

    assert.deepEqual((await operator.patch(`/playlists/${playlistId}`, {screenIds: [screenId]})).screenIds, [screenId]);
    await operator.patch(`/playlists/${playlistId}`, {screenIds: []});
    assertFields(await readScreen(screenId), {playlistId: null, groupPlaylistIds: [playlistId]});
});

test("reports with groupId count the group's current members", async () => {
    const screens = [await insertScreen(server.database, operator), await insertScreen(server.database, operator)];
    const [groupId, emptyGroupId] = [await createGroup([screens[0].id]), await createGroup()];
    const startedAt = server.clock.now().toISOString();
    const range = `from=${startedAt.slice(0, 10)}&to=${startedAt.slice(0, 10)}`;

    for (const {player} of screens) {
        await player.post('/player/plays', {batchId: 'first', plays: [{mediaId, startedAt, durationMs: 5_000, isContinuation: false}]});
    }

    assert.deepEqual((await operator.get(`/reports/summary?${range}&groupId=${groupId}`)).totals, {plays: 1, secondsPlayed: 5});
    assert.equal((await operator.get(`/reports/summary?${range}&groupId=${emptyGroupId}`)).totals.plays, 0);
    assert.deepEqual(
        (await operator.listAll(`/reports/plays?${range}&groupId=${groupId}`)).map(({screenId}) => screenId),
        [screens[0].id],
    );
    assertApiError(await operator.request('GET', `/reports/summary?${range}&groupId=${randomUUID()}`), 404, 'not_found');
});
