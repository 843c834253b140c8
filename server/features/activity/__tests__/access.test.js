import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestPlaylists, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {readEntry, readScreenField, revertEntry, sendLoggedWrite, updateScreens} from './support.js';

const server = await startTestServer();
const owner = await server.createOperator();
const screenIds = await insertScreens(server.database, {...owner, count: 3});
const [ownId, ...hiddenIds] = screenIds;
const group = await owner.post('/groups', {name: 'Cluj', screenIds: [ownId]});
const hiddenGroup = await owner.post('/groups', {name: 'Windows', screenIds});
const limitedUser = await server.addUser(owner, 'operator', [group.id]);

after(() => server.stop());

test('a limited user reads and reverts only their part of an entry', async () => {
    const hiddenEntryId = await updateScreens(owner, hiddenIds, {soundEnabled: true});
    const id = await updateScreens(owner, screenIds, {rotation: 90});
    const text = JSON.stringify(await limitedUser.listAll('/activity'));

    assert.deepEqual(
        [...hiddenIds, hiddenGroup.id, hiddenEntryId].filter((hiddenId) => text.includes(hiddenId)),
        [],
    );
    assertFields(await readEntry(limitedUser, id), {targetCount: 1, targetCounts: {screens: 1}});
    assertApiError(await limitedUser.request('GET', `/activity?screenId=${hiddenIds[0]}`), 404, 'not_found');
    assertApiError(await limitedUser.request('POST', `/activity/${hiddenEntryId}/revert`), 404, 'not_found');

    assert.deepEqual(await revertEntry(limitedUser, id), [1, 0]);
    assert.deepEqual(await readScreenField(owner, screenIds, 'rotation'), [0, 90, 90]);
    assert.equal((await readEntry(limitedUser, id)).isRevertible, false);
    assert.equal((await readEntry(owner, id)).isRevertible, true);
    assert.deepEqual(await revertEntry(owner, id), [2, 1]);
});

test("a limited user cannot revert another user's deletion, or an edit that plays on a hidden screen", async () => {
    const [deletedId, editedId] = await createTestPlaylists(server.database, owner, 2);

    await updateScreens(owner, hiddenIds, {addPlaylistIds: [editedId]});

    for (const write of [
        ['delete', `/playlists/${deletedId}`],
        ['patch', `/playlists/${editedId}`, {name: 'Lunch'}],
    ]) {
        assertApiError(await limitedUser.request('POST', `/activity/${await sendLoggedWrite(owner, write)}/revert`), 403, 'forbidden');
    }
});

test('a limited user reverts an assignment to groups only when all of them are theirs', async () => {
    const [playlistId] = await createTestPlaylists(server.database, owner, 1);
    const assignGroups = (client, groupIds) => sendLoggedWrite(client, ['patch', `/playlists/${playlistId}`, {groupIds}]);
    const id = await assignGroups(owner, [group.id, hiddenGroup.id]);

    assert.equal((await readEntry(limitedUser, id)).isRevertible, false);
    assertApiError(await limitedUser.request('POST', `/activity/${id}/revert`), 403, 'forbidden');
    assert.deepEqual(await revertEntry(limitedUser, await assignGroups(limitedUser, [])), [1, 0]);
    assert.deepEqual(await revertEntry(owner, id), [1, 0]);
    assert.deepEqual((await owner.get(`/playlists/${playlistId}`)).groupIds, []);
});

test('an editor reverts what a screen plays, and not its settings', async () => {
    const editor = await server.addUser(owner, 'editor');
    const [playlistId] = await createTestPlaylists(server.database, owner, 1);
    const settingsId = await updateScreens(owner, screenIds, {rotation: 180});

    assertApiError(await editor.request('POST', `/activity/${settingsId}/revert`), 403, 'forbidden');
    assert.deepEqual(await revertEntry(editor, await updateScreens(owner, screenIds, {playlistId})), [3, 0]);
});

test("reverts a playlist's assignment to a group, and a screen's groups", async () => {
    const [playlistId] = await createTestPlaylists(server.database, owner, 1);
    const assignmentId = await sendLoggedWrite(owner, ['patch', `/playlists/${playlistId}`, {groupIds: [group.id]}]);

    assert.deepEqual(await revertEntry(owner, await updateScreens(owner, hiddenIds, {addGroupIds: [group.id]})), [2, 0]);
    assert.deepEqual(await revertEntry(owner, await sendLoggedWrite(owner, ['delete', `/playlists/${playlistId}`])), [1, 0]);
    assert.deepEqual(await readScreenField(owner, screenIds, 'groupPlaylistIds'), [[playlistId], [], []]);
    assert.deepEqual(await revertEntry(owner, assignmentId), [1, 0]);
    assert.deepEqual(await readScreenField(owner, screenIds, 'groupPlaylistIds'), [[], [], []]);
});

test('only owners read the entries of users and invitations, which hold no email or label', async () => {
    const {token} = await owner.post('/invitations', {role: 'operator', label: 'Weekend help'});
    const email = `${randomUUID()}@example.com`;
    const {userId} = await server.anonymous.post('/auth/accept-invitation', {token, email, displayName: 'Dan', password: randomUUID()});
    const entries = await owner.listAll('/activity');
    const otherEntries = await (await server.addUser(owner, 'operator')).listAll('/activity');

    assertFields(entries[0], {action: 'invitations.accept', userId, userName: 'Dan'});
    assert.doesNotMatch(JSON.stringify(entries), /Weekend help|@example/);
    assert.deepEqual(
        otherEntries.filter(({action}) => /^(users|invitations)\./.test(action)),
        [],
    );
});
