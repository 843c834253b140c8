import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const operator = await server.createOperator();
const mediaId = await insertMediaRow(server.database, {accountId: operator.accountId});

after(() => server.stop());

async function createPlaylist(schedule) {
    return (await operator.post('/playlists', {name: 'Menu', items: [{mediaId}], schedule})).id;
}

const createPlaylists = (count) => createTestPlaylists(server.database, operator, count);
const readLists = (screenIds) => Promise.all(screenIds.map(async (id) => (await operator.get(`/screens/${id}`)).additionalPlaylistIds));

async function createScreen(additionalPlaylistIds) {
    const {screen} = await pairTestPlayer(operator);

    return (await operator.patch(`/screens/${screen.id}`, {additionalPlaylistIds})).id;
}

test("addPlaylistIds and removePlaylistIds edit each screen's own list, and a repeat changes nothing", async () => {
    const [lunch, promo, dinner, sale] = await createPlaylists(4);
    const screenIds = [await createScreen([lunch, promo]), await createScreen([dinner])];
    const request = {screenIds, changes: {addPlaylistIds: [sale], removePlaylistIds: [promo, randomUUID()]}};
    const sendRequest = async () => (await operator.patch('/screens', request)).items.map(({configVersion}) => configVersion);

    assert.deepEqual(await sendRequest(), await sendRequest());
    assert.deepEqual(await readLists(screenIds), [
        [sale, lunch],
        [sale, dinner],
    ]);
});

test('concurrent additions all stay', async () => {
    const playlistIds = await createPlaylists(4);
    const screenId = await createScreen([]);

    await Promise.all(playlistIds.map((id) => operator.patch(`/screens/${screenId}`, {addPlaylistIds: [id]})));

    assert.deepEqual((await readLists([screenId]))[0].sort(), playlistIds.sort());
});

test('an unknown playlist cannot be added', async () => {
    assertApiError(
        await operator.request('PATCH', `/screens/${await createScreen([])}`, {addPlaylistIds: [randomUUID()]}),
        404,
        'not_found',
    );
});

test('at the limit an ended playlist makes room, and otherwise the refusal names the full screens', async () => {
    const [addedId, ...currentIds] = await createPlaylists(LIMITS.additionalPlaylists + 1);
    const endedId = await createPlaylist({endDate: '2020-01-06', days: [1], startTime: '00:00', endTime: '24:00'});
    const screenIds = [await createScreen([endedId, ...currentIds.slice(1)]), await createScreen(currentIds)];
    const changes = {addPlaylistIds: [addedId]};
    const response = await operator.request('PATCH', '/screens', {screenIds, changes});

    assertApiError(response, 409, 'limit_exceeded');
    assert.deepEqual(response.body.error.details.screenIds, [screenIds[1]]);
    assert.equal((await readLists(screenIds))[0][0], endedId);

    await operator.patch(`/screens/${screenIds[0]}`, changes);
    assert.deepEqual(await readLists(screenIds), [[addedId, ...currentIds.slice(1)], currentIds]);
});
