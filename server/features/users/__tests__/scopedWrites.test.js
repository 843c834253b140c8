import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {assertApiError} from '../../../testing/apiClient.js';
import {createScopeScenario} from '../../../testing/scopeScenario.js';
import {createTestImage, createUploadForm, uploadTestImage} from '../../../testing/testMedia.js';
import {registerTestPlayer} from '../../../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();

after(() => server.stop());

async function assertDenied(pendingResponse, reason) {
    const {status, body} = await pendingResponse;

    assert.deepEqual({status, details: body.error?.details}, {status: 403, details: {reason}});
}

test('content that reaches another screen in any way is marked, and cannot be changed until it no longer does', async () => {
    const {owner, manager, otherShop} = await createScopeScenario(server);
    const {id: mediaId} = await uploadTestImage(manager);
    const {id: playlistId} = await manager.post('/playlists', {name: 'Lunch', items: [{mediaId}]});
    const {id: signId} = await owner.post('/media', {type: 'sign', sign: {template: 'caption', headline: 'Soup', photoMediaId: mediaId}});
    const mediaPath = `/media/${mediaId}`;
    const playlistPath = `/playlists/${playlistId}`;
    const usages = [
        [otherShop.path, {playlistId}, true],
        [otherShop.path, {additionalPlaylistIds: [playlistId]}, true],
        [otherShop.path, {contentOverride: {playlistId}}, true],
        [playlistPath, {groupIds: [otherShop.groupId]}, true],
        [otherShop.path, {contentOverride: {mediaId}}, false],
        [otherShop.path, {contentOverride: {mediaIds: [signId]}}, false],
    ];

    for (const [path, changes, usesPlaylist] of usages) {
        const requests = [
            ['PATCH', mediaPath, {cropAllowed: false}],
            ['POST', `${mediaPath}/rotate`, {degrees: 90}],
            ['PUT', `${mediaPath}/file`, createUploadForm(await createTestImage())],
            ['DELETE', mediaPath],
            ['POST', '/media/delete', {mediaIds: [mediaId], confirmedPlaylistIds: [playlistId], confirmedSignIds: [signId]}],
            ...(usesPlaylist
                ? [
                      ['PATCH', playlistPath, {items: [{mediaId, durationSec: 77}]}],
                      ['DELETE', playlistPath],
                  ]
                : []),
        ];

        await owner.patch(path, changes);

        for (const request of requests) {
            await assertDenied(manager.request(...request), 'affects_other_screens');
        }

        assert.equal((await manager.get(playlistPath)).isUsedOnOtherScreens, usesPlaylist);
        assert.equal((await manager.post('/media/move', {mediaIds: [mediaId], folderId: null})).items[0].isUsedOnOtherScreens, true);
        await owner.patch(otherShop.path, {playlistId: null, additionalPlaylistIds: [], contentOverride: null});
        await owner.patch(playlistPath, {groupIds: []});
        assert.equal((await manager.patch(mediaPath, {name: 'Soup'})).isUsedOnOtherScreens, false);
    }

    await owner.patch(otherShop.path, {contentOverride: {playlistId}});
    await server.database.query(
        `UPDATE screens SET content_override = content_override || '{"expiresAt": "2020-01-01T00:00:00Z"}' WHERE id = $1`,
        [otherShop.id],
    );
    assert.equal((await manager.request('DELETE', playlistPath)).status, 204);
});

test('a limited user deletes only the playlists, media and folders that they created', async () => {
    const {owner, manager} = await createScopeScenario(server, 'editor');

    async function createRecords(client) {
        const {id: mediaId} = await uploadTestImage(client);
        const playlist = await client.post('/playlists', {name: 'Lunch', items: [{mediaId}]});

        return [`/playlists/${playlist.id}`, `/media/${mediaId}`, `/folders/${(await client.post('/folders', {name: 'Menus'})).id}`];
    }

    for (const path of await createRecords(owner)) {
        await assertDenied(manager.request('DELETE', path), 'not_creator');
        assert.equal((await manager.patch(path, {name: 'Dinner'})).createdBy, owner.session.userId);
    }

    for (const path of await createRecords(manager)) {
        assert.equal((await manager.request('DELETE', path)).status, 204);
    }
});

test("a limited user's screenIds and groupIds leave the hidden ones alone", async () => {
    const {owner, manager, ownShop, otherShop} = await createScopeScenario(server);
    const [playlistId] = await createTestPlaylists(server.database, owner, 1);
    const path = `/playlists/${playlistId}`;
    const pickAssignments = ({screenIds, groupIds}) => ({screenIds, groupIds});
    const [ownAssignments, otherAssignments] = [ownShop, otherShop].map(({id, groupId}) => ({screenIds: [id], groupIds: [groupId]}));
    const {name, items} = await owner.patch(path, otherAssignments);

    assert.deepEqual(pickAssignments(await manager.patch(path, {name, items, ...ownAssignments})), ownAssignments);
    assert.equal((await owner.get(path)).screenIds.length, 2);
    await manager.patch(path, {screenIds: [], groupIds: []});
    assert.deepEqual(pickAssignments(await owner.get(path)), otherAssignments);

    await owner.patch(ownShop.path, {groupIds: [otherShop.groupId, ownShop.groupId]});
    assert.deepEqual((await manager.patch(ownShop.path, {rotation: 90, groupIds: [ownShop.groupId]})).groupIds, [ownShop.groupId]);
    await assertDenied(manager.request('PATCH', ownShop.path, {groupIds: []}), 'all_screens_required');
    assert.deepEqual((await owner.get(ownShop.path)).groupIds, [otherShop.groupId, ownShop.groupId]);
});

test('a screen that a limited user pairs must join one of their groups, and a refusal keeps the code', async () => {
    const {manager, ownShop, otherShop} = await createScopeScenario(server);
    const {pairingCode: code} = await registerTestPlayer(server.url);
    const pairScreen = (fields) => manager.request('POST', '/screens/pair', {code, name: 'Till', ...fields});

    await assertDenied(pairScreen(), 'group_required');
    assertApiError(await pairScreen({groupIds: [otherShop.groupId]}), 404, 'not_found');
    assertApiError(await pairScreen({screenId: otherShop.id}), 404, 'not_found');
    assert.deepEqual((await pairScreen({groupIds: [ownShop.groupId]})).body.groupIds, [ownShop.groupId]);
});

test('deleting the last group of a user or an invitation leaves no screens', async () => {
    const {owner, manager, ownShop} = await createScopeScenario(server);

    await owner.post('/invitations', {role: 'editor', groupIds: [ownShop.groupId]});
    await owner.delete(`/groups/${ownShop.groupId}`);

    assert.deepEqual((await manager.get('/me')).groupIds, []);
    assert.deepEqual(await manager.listAll('/screens'), []);
    assert.deepEqual((await owner.get('/invitations')).items[0].groupIds, []);
});

test('after any sequence of writes, isUsedOnOtherScreens agrees with the screens', async () => {
    const {owner, manager, ownShop, otherShop} = await createScopeScenario(server);
    const playlistIds = await createTestPlaylists(server.database, owner, 2);
    const mediaId = await insertMediaRow(server.database, owner);
    const groupIds = fc.subarray([ownShop.groupId, otherShop.groupId]);
    const playlistId = fc.constantFrom(...playlistIds);
    const contentOverride = fc.oneof(fc.constantFrom(null, {mediaId}), fc.record({playlistId}));
    const screenChanges = fc.record(
        {groupIds, playlistId: fc.option(playlistId), additionalPlaylistIds: fc.subarray(playlistIds), contentOverride},
        {requiredKeys: [], noNullPrototype: true},
    );
    const write = fc.oneof(
        fc.tuple(
            fc.constant('/screens'),
            fc.record({screenIds: fc.subarray([ownShop.id, otherShop.id], {minLength: 1}), changes: screenChanges}),
        ),
        fc.tuple(
            playlistId.map((id) => `/playlists/${id}`),
            fc.record({groupIds}),
        ),
    );

    for (const [path, body] of fc.sample(write, {seed: 19, numRuns: 40})) {
        await owner.patch(path, {...body});

        const hiddenScreens = (await owner.listAll('/screens')).filter((screen) => !screen.groupIds.includes(ownShop.groupId));

        for (const record of [...(await manager.listAll('/playlists')), await manager.get(`/media/${mediaId}`)]) {
            assert.equal(record.isUsedOnOtherScreens, JSON.stringify(hiddenScreens).includes(record.id));
        }
    }
});

test('a limited user deletes their own user, and their content stays', async () => {
    const {owner, manager} = await createScopeScenario(server);
    const {id: folderId} = await manager.post('/folders', {name: 'Offers'});

    await manager.post('/me/delete', {password: manager.credentials.password});

    assert.ok((await owner.listAll('/users')).every(({id}) => id !== manager.session.userId));
    assert.ok((await owner.listAll('/folders')).some(({id}) => id === folderId));
});
