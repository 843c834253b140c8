import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, test} from 'node:test';
import fc from 'fast-check';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestPlaylists, insertMediaRow, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {readEntry, readScreenField, readUserId, revertEntry, sendLoggedWrite, updateScreens} from './support.js';

const server = await startTestServer();
const {database, clock} = server;
const ana = await server.createOperator();
const bela = await server.addUser(ana, 'operator');
const createScreens = (count) => insertScreens(database, {...ana, count});

after(() => server.stop());
afterEach(() => clock.resetTime());

test('restores each screen to its own value, and skips one whose field was touched, even back to the same value', async () => {
    const screenIds = await createScreens(3);

    await updateScreens(ana, [screenIds[0]], {rotation: 180});

    const id = await updateScreens(ana, screenIds, {rotation: 90});

    await updateScreens(bela, [screenIds[1]], {rotation: 270});
    await updateScreens(bela, [screenIds[1]], {rotation: 90});
    await updateScreens(bela, [screenIds[2]], {resizeMode: 'stretch'});
    assert.deepEqual(await revertEntry(bela, id), [2, 1]);
    assert.deepEqual(await readScreenField(ana, screenIds, 'rotation'), [180, 90, 0]);
    assert.equal((await readScreenField(ana, screenIds, 'resizeMode'))[2], 'stretch');
    assertFields(await readEntry(ana, id), {isRevertible: false, revertedBy: {userId: await readUserId(bela), userName: 'Kovács Béla'}});
    assertFields((await ana.get('/activity')).items[0], {action: 'activity.revert', targetCount: 2, isRevertible: false});
});

test('a request that is repeated after a lost reply gets the same counts, and overwrites nothing', async () => {
    const screenIds = await createScreens(2);
    const id = await updateScreens(ana, screenIds, {rotation: 90});
    const options = {headers: {'idempotency-key': randomUUID()}};

    assert.deepEqual(await Promise.all([revertEntry(ana, id, options), revertEntry(ana, id, options)]), [
        [2, 0],
        [2, 0],
    ]);
    await updateScreens(bela, screenIds, {rotation: 90});
    assert.deepEqual(await revertEntry(ana, id, options), [2, 0]);
    assert.deepEqual(await revertEntry(ana, id), [0, 2]);
    assert.deepEqual(await readScreenField(ana, screenIds, 'rotation'), [90, 90]);
    assert.equal((await ana.listAll(`/activity?screenId=${screenIds[0]}`)).length, 3);
});

test('restoring a playlist leaves a later override, and an expired override is not restored', async () => {
    const screenIds = await createScreens(2);
    const [playlistId, otherId] = await createTestPlaylists(database, ana, 2);
    const expiresAt = new Date(Date.now() + 60_000).toISOString();

    await updateScreens(ana, [screenIds[0]], {contentOverride: {playlistId: otherId, expiresAt}});

    const id = await updateScreens(ana, screenIds, {playlistId});

    await updateScreens(bela, [screenIds[1]], {contentOverride: {playlistId: otherId}});
    clock.advanceTime(120_000);
    assert.deepEqual(await revertEntry(ana, id), [2, 0]);
    assert.deepEqual(await readScreenField(ana, screenIds, 'playlistId'), [null, null]);
    assert.deepEqual(await readScreenField(ana, screenIds, 'contentOverride'), [null, {playlistId: otherId, expiresAt: null}]);
});

test('skips a screen that was unpaired, or whose former playlist was deleted', async () => {
    const screenIds = await createScreens(3);
    const [playlistId, deletedId] = await createTestPlaylists(database, ana, 2);

    await updateScreens(ana, [screenIds[0]], {playlistId: deletedId});

    const id = await updateScreens(ana, screenIds, {playlistId});
    const unpairingId = await sendLoggedWrite(ana, ['delete', `/screens/${screenIds[1]}`]);

    await ana.delete(`/playlists/${deletedId}`);
    assert.deepEqual(await revertEntry(ana, id), [1, 2]);
    assertFields(await readEntry(ana, unpairingId), {isRevertible: false, names: {[screenIds[1]]: 'Till 2', [playlistId]: 'Menu'}});
    assertApiError(await ana.request('POST', `/activity/${unpairingId}/revert`), 409, 'not_revertible');
});

test('restores the edit of a playlist, and a deleted one with its id, items and screens', async () => {
    const screenIds = await createScreens(2);
    const mediaId = await insertMediaRow(database, ana);
    const schedule = {days: [1], startTime: '08:00', endTime: '10:00'};
    const items = [{mediaId, durationSec: 7, schedule}, {mediaId}];
    const playlist = await ana.post('/playlists', {name: 'Lunch', items, schedule, screenIds});
    const path = `/playlists/${playlist.id}`;
    const editId = await sendLoggedWrite(ana, ['patch', path, {name: 'Dinner', schedule: null, items: [{mediaId, durationSec: 30}]}]);
    const deletionId = await sendLoggedWrite(bela, ['delete', path]);

    assert.deepEqual(await revertEntry(ana, editId), [0, 1]);
    assert.deepEqual(await revertEntry(ana, deletionId), [3, 0]);
    assert.deepEqual(await revertEntry(ana, editId), [1, 0]);

    const restored = await ana.get(path);

    assertFields(restored, {name: 'Lunch', items: playlist.items, schedule: playlist.schedule, screenIds: playlist.screenIds});
    assert.ok(restored.revision > playlist.revision + 2);
});

test('deletes a created playlist, unless a screen has got it since', async () => {
    const screenIds = await createScreens(2);
    const body = {name: 'New', items: [{mediaId: await insertMediaRow(database, ana)}], screenIds: [screenIds[0]]};
    const id = await sendLoggedWrite(ana, ['post', '/playlists', body]);
    const [playlistId] = await readScreenField(ana, screenIds, 'playlistId');
    const assignmentId = await updateScreens(bela, [screenIds[1]], {playlistId});

    assert.deepEqual(await revertEntry(ana, id), [1, 1]);
    await revertEntry(bela, assignmentId);
    assert.deepEqual(await revertEntry(ana, id), [1, 1]);
    assertApiError(await ana.request('GET', `/playlists/${playlistId}`), 404, 'not_found');
});

test('restores the edit of a sign, and moves items and a folder back', async () => {
    const sign = {template: 'offer', headline: 'Cheese pie', price: '11 lei'};
    const item = await ana.post('/media', {type: 'sign', sign});
    const folder = await ana.post('/folders', {name: 'Signs'});
    const parent = await ana.post('/folders', {name: 'Archive'});
    const ids = [
        await sendLoggedWrite(ana, ['patch', `/media/${item.id}`, {sign: {...sign, headline: 'Pie', price: '12 lei'}}]),
        await sendLoggedWrite(ana, ['post', '/media/move', {mediaIds: [item.id], folderId: folder.id}]),
        await sendLoggedWrite(ana, ['patch', `/folders/${folder.id}`, {parentId: parent.id}]),
    ];

    for (const id of ids) {
        assert.deepEqual(await revertEntry(ana, id), [1, 0]);
    }

    assertFields(await ana.get(`/media/${item.id}`), {name: item.name, sign: item.sign, folderId: null});
    assert.equal((await ana.listAll('/folders')).find(({id}) => id === folder.id).parentId, null);
});

test('any sequence of writes and reverts agrees with a model in which each field is a stack of writes', async () => {
    const VALUES = {rotation: [0, 90, 180], resizeMode: ['fit', 'fill', 'stretch']};
    const fields = Object.keys(VALUES);
    const changesArbitrary = fc
        .record(Object.fromEntries(fields.map((field) => [field, fc.constantFrom(...VALUES[field])])), {requiredKeys: []})
        .filter((changes) => Object.keys(changes).length > 0);
    const writeArbitrary = fc.record({screenIndexes: fc.subarray([0, 1, 2], {minLength: 1}), changes: changesArbitrary});
    const stepsArbitrary = fc.array(fc.oneof(writeArbitrary, fc.record({entryIndex: fc.nat()})), {minLength: 10, maxLength: 16});

    async function checkSteps(steps) {
        const screenIds = await createScreens(3);
        const initialScreen = await ana.get(`/screens/${screenIds[0]}`);
        const stacks = screenIds.map(() => Object.fromEntries(fields.map((field) => [field, [{value: initialScreen[field]}]])));
        const entries = [];

        for (const {screenIndexes, changes, entryIndex} of steps) {
            if (changes) {
                const selectedIds = screenIndexes.map((index) => screenIds[index]);
                const id = await updateScreens(ana, selectedIds, {...changes});
                const listDifferences = (index) =>
                    Object.entries(changes).filter(([field, value]) => stacks[index][field].at(-1).value !== value);
                const targets = screenIndexes
                    .map((index) => listDifferences(index).map(([field, value]) => ({stack: stacks[index][field], value})))
                    .filter((writes) => writes.length > 0);

                targets.flat().forEach(({stack, value}) => stack.push({id, value}));
                entries.push(...(targets.length > 0 ? [{id, targets}] : []));
            } else if (entries.length > 0) {
                const {id, targets} = entries[entryIndex % entries.length];
                const restorable = targets.filter((writes) => writes.every(({stack}) => stack.at(-1).id === id));

                restorable.flat().forEach(({stack}) => stack.pop());
                assert.deepEqual(await revertEntry(bela, id), [restorable.length, targets.length - restorable.length]);
            }
        }

        for (const field of fields) {
            const expectedValues = stacks.map((stackByField) => stackByField[field].at(-1).value);

            assert.deepEqual(await readScreenField(ana, screenIds, field), expectedValues);
        }
    }

    await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {seed: 19, numRuns: 15});
});
