import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createSystemActor} from '../../../platform/commands/actors.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {database} = server;
const operator = await server.createOperator();
const {accountId} = operator;

after(() => server.stop());

function finishVideoProcessing(mediaId, {durationSec, previousDurationSec}) {
    const media = {type: 'video', status: 'ready', durationSec};
    const before = {...media, durationSec: previousDurationSec};

    return runCommand(
        server.context,
        {actor: createSystemActor(accountId), action: 'media.convert'},
        async ({transaction, recordChange}) => {
            await transaction.query("UPDATE media SET status = 'ready', duration_sec = $2 WHERE id = $1", [mediaId, durationSec]);
            recordChange({resource: 'media', ids: [mediaId], before, after: media, affectsPlayers: true});
        },
    );
}

function listDurations({items}) {
    return items.map(({durationSec}) => durationSec);
}

test('a video joins the config when it is ready, and item durations follow its length', async () => {
    const mediaId = await insertMediaRow(database, {accountId, type: 'video', status: 'processing'});
    const draft = await operator.post('/playlists', {
        name: 'Promo',
        items: [undefined, 5, 600].map((durationSec) => ({mediaId, durationSec})),
    });
    const playlist = await operator.patch(`/playlists/${draft.id}`, {items: draft.items});
    const player = await pairTestPlayer(operator, {playlistId: playlist.id});

    assert.deepEqual(player.config.playlists, [{id: playlist.id, schedule: null, items: []}]);

    for (const [change, expectedDurations] of [
        [{durationSec: 29.5}, [30, 5, 30]],
        [{durationSec: 44.1, previousDurationSec: 29.5}, [45, 5, 45]],
        [{durationSec: 3, previousDurationSec: 44.1}, [3, 3, 3]],
    ]) {
        await finishVideoProcessing(mediaId, change);
        assert.deepEqual((await player.takeConfig()).playlists.map(listDurations), [expectedDurations]);
    }

    assertFields(await operator.get(`/playlists/${playlist.id}`), {updatedAt: playlist.updatedAt, revision: playlist.revision + 3});
});

test('an override starts when its media is ready', async () => {
    const mediaId = await insertMediaRow(database, {accountId, type: 'video', status: 'processing'});
    const player = await pairTestPlayer(operator);

    await operator.patch(`/screens/${player.screen.id}`, {contentOverride: {mediaId}});
    assertFields(await player.takeConfig(), {overrideItem: null});

    await finishVideoProcessing(mediaId, {durationSec: 7.5});
    assertFields((await player.takeConfig()).overrideItem, {mediaId, type: 'video', durationSec: 8});
});

test('removing media renumbers or empties its playlists, and clears only its own overrides', async () => {
    const [mediaId, keptId] = await Promise.all([insertMediaRow(database, operator), insertMediaRow(database, operator)]);
    const mixed = await operator.post('/playlists', {
        name: 'Menu 10',
        items: [mediaId, keptId, mediaId, keptId].map((id) => ({mediaId: id})),
    });
    const single = await operator.post('/playlists', {name: 'Menu 2', items: [{mediaId}]});
    const [playlistPlayer, overridePlayer] = await Promise.all([
        pairTestPlayer(operator, {playlistId: single.id}),
        pairTestPlayer(operator),
    ]);
    const keptOverride = {mediaId: keptId, expiresAt: '2999-01-01T00:00:00.000Z'};
    const takeLastConfig = (player) => player.takeConfig(({configVersion}) => configVersion === 3);

    await operator.patch(`/screens/${playlistPlayer.screen.id}`, {contentOverride: keptOverride});
    await operator.patch(`/screens/${overridePlayer.screen.id}`, {contentOverride: {mediaId}});
    assert.deepEqual(
        (await operator.request('DELETE', `/media/${mediaId}`)).body.error.details.playlists,
        [single, mixed].map(({id, name}) => ({id, name})),
    );

    await operator.delete(`/media/${mediaId}?force=true`);

    const {items, updatedAt} = await operator.get(`/playlists/${mixed.id}`);

    assert.deepEqual(
        items,
        [mixed.items[1], mixed.items[3]].map((item, position) => ({...item, position})),
    );
    assert.ok(updatedAt > mixed.updatedAt);
    assertFields(await takeLastConfig(playlistPlayer), {
        contentOverride: keptOverride,
        playlists: [{id: single.id, schedule: null, items: []}],
    });
    assertFields(await takeLastConfig(overridePlayer), {contentOverride: null, overrideItem: null});
});
