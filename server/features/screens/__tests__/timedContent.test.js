import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const SCHEDULE = {
    startDate: null,
    endDate: '2999-01-05',
    days: [1, 2],
    startTime: '08:00',
    endTime: '12:00',
    additionalWindows: [{days: [6], startTime: '22:00', endTime: '02:00'}],
};
const server = await startTestServer();

after(() => server.stop());

async function createAccount(screenCount) {
    const operator = await server.createOperator();
    const mediaIds = await Promise.all(
        ['Notice', 'Menu'].map((name) => insertMediaRow(server.database, {accountId: operator.accountId, name})),
    );
    const players = await Promise.all(Array.from({length: screenCount}, () => pairTestPlayer(operator)));

    return {operator, mediaIds, players, screenIds: players.map(({screen}) => screen.id)};
}

test('opening hours reach the player once it is dark when closed', async () => {
    const {
        operator,
        players: [player],
    } = await createAccount(1);
    const path = `/screens/${player.screen.id}`;

    assertFields(await operator.patch(path, {operatingHours: SCHEDULE}), {
        closedBehavior: 'play',
        configVersion: player.screen.configVersion,
    });
    await operator.patch(path, {closedBehavior: 'black'});
    assertFields(await player.takeConfig(), {closedBehavior: 'black', operatingHours: SCHEDULE});
    await operator.patch(path, {operatingHours: null});
    assertFields(await player.takeConfig(), {operatingHours: null});
});

test('an item keeps its schedule through writes that omit it, and loses it to null', async () => {
    const {
        operator,
        mediaIds,
        screenIds,
        players: [player],
    } = await createAccount(1);
    const [notice, menu] = mediaIds.map((mediaId) => ({mediaId}));
    const playlist = await operator.post('/playlists', {name: 'Shop', screenIds, items: [{...notice, schedule: SCHEDULE}, menu]});
    const path = `/playlists/${playlist.id}`;
    const listSchedules = ({items}) => items.map(({schedule}) => schedule);
    const saveItems = async (items) => listSchedules(await operator.patch(path, {items}));

    assert.deepEqual(listSchedules((await player.takeConfig()).playlists[0]), [SCHEDULE, undefined]);
    assert.deepEqual(await saveItems([menu, {...notice, durationSec: 20}]), [undefined, SCHEDULE]);
    assert.deepEqual(await saveItems([notice, {...notice, id: playlist.items[0].id}]), [undefined, SCHEDULE]);
    assert.deepEqual(await saveItems([{...playlist.items[0], schedule: null}]), [undefined]);
    assertApiError(
        await operator.request('PATCH', path, {items: [{...notice, schedule: {...SCHEDULE, days: []}}]}),
        400,
        'validation_failed',
    );
});

test('the Dashboard groups running overrides by content, and stopping or restoring one leaves a newer one alone', async () => {
    const {operator, mediaIds, screenIds} = await createAccount(4);
    const notice = {mediaId: mediaIds[0], expiresAt: null};
    const datedNotice = {mediaIds: [mediaIds[0]], expiresAt: '2999-01-01T00:00:00.000Z', showWhenClosed: true};
    const menu = {mediaId: mediaIds[1], expiresAt: null};
    const setOverride = (index, contentOverride) => operator.patch(`/screens/${screenIds[index]}`, {contentOverride});
    const readOverrides = () =>
        Promise.all(screenIds.slice(0, 3).map(async (id) => (await operator.get(`/screens/${id}`)).contentOverride));

    await Promise.all(
        [notice, notice, datedNotice, {...menu, expiresAt: '2001-01-01T00:00:00Z'}].map((value, index) => setOverride(index, value)),
    );

    const {overrides} = await operator.get('/dashboard');
    const contentOverrides = overrides[0].usages.map(({contentOverride}) => contentOverride);

    assert.deepEqual(
        overrides.map(({name, usages}) => [name, usages.map(({screenCount}) => screenCount).sort()]),
        [['Notice', [1, 2]]],
    );

    await setOverride(1, menu);
    assert.deepEqual((await operator.post('/screens/stop-overrides', {contentOverrides})).items, [
        {contentOverride: notice, screenIds: [screenIds[0]]},
        {contentOverride: datedNotice, screenIds: [screenIds[2]]},
    ]);
    assert.deepEqual(await readOverrides(), [null, menu, null]);
    assert.deepEqual(await operator.post('/screens/stop-overrides', {contentOverrides}), {items: []});
});

test('the Dashboard names an override of a playlist after the playlist', async () => {
    const {operator, mediaIds, screenIds} = await createAccount(1);
    const playlist = await operator.post('/playlists', {name: 'Sale', items: mediaIds.map((mediaId) => ({mediaId}))});

    await operator.patch('/screens', {screenIds, changes: {contentOverride: {playlistId: playlist.id}}});
    assert.deepEqual(
        (await operator.get('/dashboard')).overrides.map(({name}) => name),
        ['Sale'],
    );
});
