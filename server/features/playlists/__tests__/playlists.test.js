import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {database} = server;
const operator = await server.createOperator();
const {accountId} = operator;
const imageId = await insertMediaRow(database, {accountId});
const videoId = await insertMediaRow(database, {accountId, type: 'video', durationSec: 12.2});
const SCHEDULE = {startDate: '2027-03-01', endDate: null, days: [5], startTime: '16:00', endTime: '01:00'};
const MENU = {name: 'Menu', items: [{mediaId: imageId}]};

after(() => server.stop());

function listDurations({items}) {
    return items.map(({mediaId, durationSec}) => ({mediaId, durationSec}));
}

test('items get default durations, and their order holds after an edit', async () => {
    const {status, body: playlist} = await operator.request('POST', '/playlists', {
        name: ' Lunch ',
        items: [{mediaId: imageId}, {mediaId: videoId}],
        schedule: SCHEDULE,
    });
    const items = [
        {mediaId: videoId, durationSec: 1},
        {mediaId: imageId, durationSec: 3_600},
        {mediaId: videoId, durationSec: 13},
    ];

    assert.equal(status, 201);
    assertFields(playlist, {name: 'Lunch', schedule: SCHEDULE, screenIds: []});
    assert.deepEqual(
        playlist.items.map(({durationSec}) => durationSec),
        [10, 13],
    );

    await operator.patch(`/playlists/${playlist.id}`, {items});

    const reopened = await operator.get(`/playlists/${playlist.id}`);

    assertFields(reopened, {name: 'Lunch', schedule: SCHEDULE});
    assert.deepEqual(listDurations(reopened), items);
    assert.deepEqual(
        reopened.items.map(({position}) => position),
        [0, 1, 2],
    );
});

test('an item keeps the id that is sent, and one without an id keeps that of the stored item with its media', async () => {
    const {id, items} = await operator.post('/playlists', {...MENU, items: [5, 6].map((durationSec) => ({mediaId: imageId, durationSec}))});
    const [first, second] = items;
    const added = {id: randomUUID(), mediaId: videoId};
    const saveItems = async (newItems) => (await operator.patch(`/playlists/${id}`, {items: newItems})).items.map((item) => item.id);

    assert.deepEqual(await saveItems([second, added, first]), [second.id, added.id, first.id]);
    assert.deepEqual(await saveItems([...listDurations({items}), {mediaId: videoId, durationSec: 2}]), [first.id, second.id, added.id]);

    const ids = await saveItems([{mediaId: imageId, durationSec: 5}, first, first, second]);

    assert.deepEqual([ids[1], ids[3]], [first.id, second.id]);
    assert.equal(new Set(ids).size, 4);
});

test("an item id of another playlist or account leaves that playlist's item unchanged", async () => {
    const otherOperator = await server.createOperator();
    const playlist = await operator.post('/playlists', MENU);
    const [{id}] = playlist.items;

    for (const [author, mediaId] of [
        [operator, videoId],
        [otherOperator, await insertMediaRow(database, otherOperator)],
    ]) {
        assertFields((await author.post('/playlists', {name: 'Copy', items: [{id, mediaId}]})).items[0], {id, mediaId});
    }

    assert.deepEqual(await operator.get(`/playlists/${playlist.id}`), playlist);
});

test('an invalid playlist is refused with the name of the field', async () => {
    const invalidFields = [
        ['items', {items: []}],
        ['items', {items: Array(LIMITS.playlistItems + 1).fill({mediaId: imageId})}],
        ['items.0.id', {items: [{id: 'first', mediaId: imageId}]}],
        ['items.0.durationSec', {items: [{mediaId: imageId, durationSec: 0}]}],
        ['items.0.durationSec', {items: [{mediaId: imageId, durationSec: 3_601}]}],
        ['items.1.durationSec', {items: [{mediaId: imageId}, {mediaId: videoId, durationSec: 14}]}],
        ['schedule.endTime', {schedule: {...SCHEDULE, endTime: SCHEDULE.startTime}}],
    ];

    for (const [expectedField, fields] of invalidFields) {
        const response = await operator.request('POST', '/playlists', {...MENU, ...fields});

        assertApiError(response, 400, 'validation_failed');
        assert.equal(response.body.error.details.issues[0].field, expectedField);
    }
});

test("another account's ids are 404, and the save is atomic", async () => {
    const otherOperator = await server.createOperator();
    const playlist = await operator.post('/playlists', MENU);
    const path = `/playlists/${playlist.id}`;
    const items = [{mediaId: await insertMediaRow(database, otherOperator)}];
    const screenIds = await insertScreens(database, {accountId: otherOperator.accountId, count: 1});

    assertApiError(await operator.request('PATCH', path, {name: 'Other', items}), 404, 'not_found');
    assertApiError(await operator.request('PATCH', path, {name: 'Other', items: [{mediaId: videoId}], screenIds}), 404, 'not_found');
    assertApiError(await otherOperator.request('PATCH', path, {items}), 404, 'not_found');
    assertApiError(await otherOperator.request('DELETE', path), 404, 'not_found');
    assert.deepEqual(await operator.get(path), playlist);
});

test('updatedAt rises although the clock does not, so only one of two saves of a version succeeds', async (context) => {
    server.clock.advanceTime(0);
    context.after(() => server.clock.resetTime());

    const {id, updatedAt} = await operator.post('/playlists', MENU);
    const responses = await Promise.all(
        ['First', 'Second'].map((name) => operator.request('PATCH', `/playlists/${id}`, {name, updatedAt})),
    );
    const [accepted, refused] = responses.sort((left, right) => left.status - right.status);

    assertApiError(refused, 409, 'playlist_conflict');
    assert.ok(accepted.body.updatedAt > updatedAt);
    assert.deepEqual(await operator.get(`/playlists/${id}`), accepted.body);
});

test('an account holds 2,000 playlists in natural order, and a retry of the last creation is not refused', async () => {
    const owner = await server.createOperator();
    const body = {name: 'Menu 2000', items: [{mediaId: await insertMediaRow(database, owner)}]};
    const createLastPlaylist = () => owner.post('/playlists', body, {headers: {'idempotency-key': 'last'}});

    await database.query("INSERT INTO playlists (account_id, name, updated_at) SELECT $1, 'Menu ' || generate_series(1, $2), now()", [
        owner.accountId,
        LIMITS.playlistsPerAccount - 1,
    ]);

    assert.deepEqual(...(await Promise.all([createLastPlaylist(), createLastPlaylist()])));
    assertApiError(await owner.request('POST', '/playlists', body), 409, 'limit_exceeded');
    assert.deepEqual(
        (await owner.listAll('/playlists')).map(({name}) => name),
        Array.from({length: LIMITS.playlistsPerAccount}, (_, index) => `Menu ${index + 1}`),
    );
});

test('screenIds is the whole set: removed, retained and added screens each get one new config', async () => {
    const [removed, retained, added] = await Promise.all([1, 2, 3].map(() => pairTestPlayer(operator)));
    const {id} = await operator.post('/playlists', {...MENU, screenIds: [removed.screen.id]});
    const screenIds = [retained.screen.id, added.screen.id].sort();
    const items = [{mediaId: videoId, durationSec: 5}];

    await operator.patch(`/screens/${retained.screen.id}`, {additionalPlaylistIds: [id]});
    await operator.patch(`/screens/${added.screen.id}`, {contentOverride: {mediaId: imageId}});
    assertFields(await operator.patch(`/playlists/${id}`, {items, screenIds}), {screenIds});

    const [removedConfig, keptConfig, addedConfig] = await Promise.all(
        [removed, retained, added].map((player) => player.takeConfig(({configVersion}) => configVersion === 3)),
    );

    assertFields(removedConfig, {playlistId: null, playlists: []});
    assertFields(keptConfig, {playlistId: null, additionalPlaylistIds: [id], playlists: addedConfig.playlists});
    assertFields(addedConfig, {playlistId: id, contentOverride: null, overrideItem: null});
    assert.deepEqual(addedConfig.playlists.map(listDurations), [items]);
});

test('a screen that loses or keeps a playlist keeps its override and its other playlists', async () => {
    const [removed, retained] = await Promise.all([1, 2].map(() => pairTestPlayer(operator)));
    const screenIds = [removed.screen.id, retained.screen.id];
    const {id} = await operator.post('/playlists', {...MENU, screenIds, keepExisting: true});
    const {id: playlistId} = await operator.post('/playlists', {...MENU, screenIds});
    const contentOverride = {mediaId: imageId, expiresAt: '2999-01-01T00:00:00.000Z'};

    await operator.patch('/screens', {screenIds, changes: {contentOverride}});
    await operator.patch(`/playlists/${id}`, {schedule: SCHEDULE, screenIds: [retained.screen.id], keepExisting: true});

    assertFields(await operator.get(`/screens/${removed.screen.id}`), {playlistId, contentOverride, additionalPlaylistIds: []});
    assertFields(await operator.get(`/screens/${retained.screen.id}`), {playlistId, contentOverride, additionalPlaylistIds: [id]});
});

test('only a change of the items or the schedule raises configVersion', async () => {
    const screenIds = await insertScreens(database, {accountId, count: 1});
    const {id} = await operator.post('/playlists', {...MENU, schedule: SCHEDULE, screenIds});

    for (const [changes, configVersion] of [
        [{...MENU, name: 'Renamed', schedule: SCHEDULE, screenIds}, 2],
        [{schedule: null}, 3],
        [{items: [{mediaId: imageId, durationSec: 11}]}, 4],
    ]) {
        await operator.patch(`/playlists/${id}`, changes);
        assertFields(await operator.get(`/screens/${screenIds}`), {configVersion});
    }
});

test('keepExisting adds the first additional playlist, and leaves the main playlist and the override of each screen', async () => {
    const screenIds = await insertScreens(database, {accountId, count: 3});
    const [mainId, lunchId] = await createTestPlaylists(database, operator, 2);
    const settings = [
        {playlistId: mainId, additionalPlaylistIds: [lunchId], contentOverride: {mediaId: imageId, expiresAt: null}},
        {playlistId: lunchId, additionalPlaylistIds: [], contentOverride: null},
        {playlistId: null, additionalPlaylistIds: [mainId], contentOverride: null},
    ];

    await Promise.all(screenIds.map((screenId, index) => operator.patch(`/screens/${screenId}`, settings[index])));

    const {id} = await operator.post('/playlists', {...MENU, schedule: SCHEDULE, screenIds, keepExisting: true});

    for (const [index, {additionalPlaylistIds, ...fields}] of settings.entries()) {
        assertFields(await operator.get(`/screens/${screenIds[index]}`), {
            ...fields,
            additionalPlaylistIds: [id, ...additionalPlaylistIds],
        });
    }
});

test('at the limit, keepExisting displaces an ended playlist, or names the full screens and changes nothing', async () => {
    const screenIds = await insertScreens(database, {accountId, count: 3});
    const [emptyScreenId, ...fullScreenIds] = screenIds;
    const [extraId, ...additionalPlaylistIds] = await createTestPlaylists(database, operator, LIMITS.additionalPlaylists + 1);

    await operator.patch('/screens', {screenIds: fullScreenIds, changes: {additionalPlaylistIds}});

    const response = await operator.request('PATCH', `/playlists/${extraId}`, {screenIds, keepExisting: true});

    assertApiError(response, 409, 'limit_exceeded');
    assertFields(response.body.error.details, {limitName: 'additionalPlaylists', screenIds: fullScreenIds.toSorted()});
    assertFields(await operator.get(`/screens/${emptyScreenId}`), {additionalPlaylistIds: []});

    await operator.patch(`/playlists/${additionalPlaylistIds[3]}`, {schedule: {...SCHEDULE, startDate: null, endDate: '2020-01-31'}});
    await operator.patch(`/playlists/${extraId}`, {screenIds, keepExisting: true});
    assertFields(await operator.get(`/screens/${fullScreenIds[0]}`), {
        additionalPlaylistIds: [extraId, ...additionalPlaylistIds.toSpliced(3, 1)],
    });
});

test('replacedPlaylistIds leave only the added screens, and make room at the limit', async () => {
    const screenIds = await insertScreens(database, {accountId, count: 3});
    const [addedId, retainedId, unlistedId] = screenIds;
    const [id, playlistId, ...additionalPlaylistIds] = await createTestPlaylists(database, operator, LIMITS.additionalPlaylists + 2);
    const replacedPlaylistIds = [playlistId, additionalPlaylistIds[3]];

    await operator.patch('/screens', {screenIds, changes: {playlistId, additionalPlaylistIds}});
    await operator.patch(`/screens/${retainedId}`, {playlistId: id});
    await operator.patch(`/playlists/${id}`, {screenIds: [addedId, retainedId], keepExisting: true, replacedPlaylistIds});

    assertFields(await operator.get(`/screens/${addedId}`), {
        playlistId: null,
        additionalPlaylistIds: [id, ...additionalPlaylistIds.toSpliced(3, 1)],
    });
    assertFields(await operator.get(`/screens/${retainedId}`), {playlistId: id, additionalPlaylistIds});
    assertFields(await operator.get(`/screens/${unlistedId}`), {playlistId, additionalPlaylistIds});
});

test('deleting a playlist unassigns it and notifies the apps', async () => {
    const [playlistId, otherId] = await createTestPlaylists(database, operator, 2);
    const player = await pairTestPlayer(operator, {playlistId});
    const [screenId] = await insertScreens(database, {accountId, count: 1});
    const events = await openEventSocket(operator);

    assert.deepEqual(
        player.config.playlists.map(({id}) => id),
        [playlistId],
    );
    await operator.patch(`/screens/${screenId}`, {additionalPlaylistIds: [playlistId, otherId]});
    await operator.delete(`/playlists/${playlistId}`);

    assertFields(await player.takeConfig(), {playlistId: null, playlists: []});
    assertFields(await operator.get(`/screens/${screenId}`), {additionalPlaylistIds: [otherId]});
    assertFields(await events.takeMessage(({type}) => type === 'deleted'), {collection: 'playlists', ids: [playlistId]});
});
