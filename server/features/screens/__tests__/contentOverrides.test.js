import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {createSystemActor} from '../../../platform/commands/actors.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {readCommandMediaRow, updateMediaRow} from '../../media/index.js';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const {database} = server;
const operator = await server.createOperator();
const {accountId} = operator;

after(() => server.stop());

const insertMedia = (...statuses) => Promise.all(statuses.map((status) => insertMediaRow(database, {accountId, status})));
const listMediaIds = (items) => items.map(({mediaId}) => mediaId);

function setMediaStatus(mediaId, status) {
    return runCommand(server.context, {actor: createSystemActor(accountId), action: 'media.convert'}, async (command) =>
        updateMediaRow(command, await readCommandMediaRow(command, mediaId), {status}),
    );
}

async function pairPlayerWithOverride(contentOverride) {
    const player = await pairTestPlayer(operator);
    const screen = await operator.patch(`/screens/${player.screen.id}`, {contentOverride});

    return {player, screen, config: await player.takeConfig()};
}

test('an override needs exactly one source, of at most 50 items, and a known mode', async () => {
    const {screen} = await pairTestPlayer(operator);
    const mediaId = randomUUID();
    const mediaIds = Array.from({length: LIMITS.overrideMedia + 1}, () => randomUUID());

    for (const contentOverride of [{}, {mediaIds: []}, {mediaIds}, {mediaId, playlistId: mediaId}, {mediaId, mode: 'merge'}]) {
        assertApiError(await operator.request('PATCH', `/screens/${screen.id}`, {contentOverride}), 400, 'validation_failed');
    }
});

test('expiresAt is stored in UTC, so the same instant with another offset is no change', async () => {
    const [mediaId] = await insertMedia('ready');
    const {screen} = await pairPlayerWithOverride({mediaId, expiresAt: '2999-01-01T02:00:00+02:00'});
    const contentOverride = {mediaId, expiresAt: '2999-01-01T00:00:00.000Z'};

    assert.deepEqual(screen.contentOverride, contentOverride);
    assertFields(await operator.patch(`/screens/${screen.id}`, {contentOverride}), {configVersion: screen.configVersion});
});

test('an override of several files follows them as they become ready, fail and are deleted', async () => {
    const mediaIds = await insertMedia('processing', 'ready', 'processing');
    const [lateId, readyId, failingId] = mediaIds;
    const {player, config} = await pairPlayerWithOverride({mediaIds, mode: 'append'});

    assert.deepEqual(listMediaIds(config.overrideItems), [readyId]);

    await setMediaStatus(lateId, 'ready');
    assert.deepEqual(listMediaIds((await player.takeConfig()).overrideItems), [lateId, readyId]);

    await setMediaStatus(failingId, 'failed');
    assert.deepEqual((await player.takeConfig()).contentOverride, {mediaIds: [lateId, readyId], mode: 'append', expiresAt: null});

    await operator.post('/media/delete', {mediaIds: [readyId]});
    assert.deepEqual(listMediaIds((await player.takeConfig()).overrideItems), [lateId]);

    await operator.post('/media/delete', {mediaIds: [lateId]});
    assertFields(await player.takeConfig(), {contentOverride: null});
});

test('a file that fails ends its override, whether it fails before or after the write', async () => {
    const [mediaId] = await insertMedia('processing');
    const {player, screen} = await pairPlayerWithOverride({mediaId});

    await setMediaStatus(mediaId, 'failed');
    assertFields(await player.takeConfig(), {contentOverride: null});
    assertFields(await operator.patch(`/screens/${screen.id}`, {contentOverride: {mediaId}}), {contentOverride: null});
});

test('a playlist override follows its playlist without being assigned to it, and ends with it', async () => {
    const [readyId, lateId] = await insertMedia('ready', 'processing');
    const {id: playlistId} = await operator.post('/playlists', {name: 'Event', items: [{mediaId: readyId}]});
    const path = `/playlists/${playlistId}`;
    const {player, config} = await pairPlayerWithOverride({playlistId});
    const takeMediaIds = async () => listMediaIds((await player.takeConfig()).playlists[0].items);

    assert.deepEqual(listMediaIds(config.playlists[0].items), [readyId]);

    assertFields(await operator.patch(path, {items: [{mediaId: lateId}]}), {screenIds: []});
    assert.deepEqual(await takeMediaIds(), []);

    await setMediaStatus(lateId, 'ready');
    assert.deepEqual(await takeMediaIds(), [lateId]);

    await operator.patch(path, {items: [{mediaId: lateId}, {mediaId: readyId}], screenIds: []});
    assert.deepEqual(await takeMediaIds(), [lateId, readyId]);

    await operator.post('/media/delete', {mediaIds: [lateId], confirmedPlaylistIds: [playlistId]});
    assert.deepEqual(await takeMediaIds(), [readyId]);

    await operator.request('DELETE', path);
    assertFields(await player.takeConfig(), {contentOverride: null, playlists: []});
});
