// The limits on files, records per account and folder depth are tested with their features.

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MS_PER_DAY} from '@vitrina/contract';
import {createPaddedJpeg} from '../features/media/__tests__/fixtures.js';
import {assertApiError} from '../testing/apiClient.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {createTestPlaylists, insertMediaRow, insertScreens} from '../testing/testRecords.js';
import {createAccountFixture, createRouteExamples, listFields, replaceField, sendRequest, startRouteServer} from './routeExamples.js';

const server = await startRouteServer();
const fixture = await createAccountFixture(server);
const {operator} = fixture;
const playlistIds = await createTestPlaylists(server.database, operator, 11);
const mediaIds = await Promise.all(Array.from({length: 51}, () => insertMediaRow(server.database, operator)));

after(() => server.stop());

const isInOverride = (path) => path.includes('contentOverride') || path.includes('contentOverrides');

for (const {fieldName, limit, createValue, isOverrideField = false} of [
    {fieldName: 'name', limit: 120, createValue: (length) => ` ${'😀'.repeat(length)} `},
    {fieldName: 'displayName', limit: 120, createValue: (length) => 'o\u030b'.repeat(length)},
    {fieldName: 'url', limit: 2_048, createValue: (length) => 'https://127.0.0.1/'.padEnd(length, 'a')},
    {fieldName: 'limit', limit: 1_000, createValue: String},
    {fieldName: 'plays', limit: 1_000, createValue: (count) => Array(count).fill(fixture.plays[0])},
    {fieldName: 'items', limit: 500, createValue: (count) => Array(count).fill({mediaId: fixture.ids.imageId})},
    {fieldName: 'durationSec', limit: 3_600, createValue: Number},
    {fieldName: 'screenIds', limit: 10_000, createValue: (count) => Array(count).fill(fixture.ids.screenId)},
    {
        fieldName: 'to',
        limit: 366,
        createValue: (dayCount) =>
            new Date(Date.parse(fixture.plays[0].startedAt) + (dayCount - 1) * MS_PER_DAY).toISOString().slice(0, 10),
    },
    {fieldName: 'additionalPlaylistIds', limit: 10, createValue: (count) => playlistIds.slice(0, count)},
    {fieldName: 'mediaIds', limit: 20_000, createValue: (count) => Array(count).fill(fixture.ids.webPageId)},
    {fieldName: 'mediaIds', isOverrideField: true, limit: 50, createValue: (count) => mediaIds.slice(0, count)},
    {fieldName: 'confirmedPlaylistIds', limit: 2_000, createValue: (count) => Array(count).fill(fixture.ids.playlistId)},
    {fieldName: 'newPassword', limit: 1_024, createValue: (length) => 'a'.repeat(length)},
]) {
    test(`every route accepts ${fieldName} at ${limit}, and refuses it above with the limit`, async () => {
        const targets = [...createRouteExamples(fixture).values()]
            .flatMap(({client, requests}) =>
                requests.flatMap((request) => listFields(request).map((field) => ({client, request, ...field}))),
            )
            .filter(({request, value}) => !request.expectedStatus && value !== undefined)
            .filter(({path}) => ['body', 'query'].includes(path[0]) && path.at(-1) === fieldName && isInOverride(path) === isOverrideField);

        assert.ok(targets.length > 0);
        // An example with addPlaylistIds needs room on the screen, which an earlier case can have filled.
        await operator.patch(`/screens/${fixture.ids.screenId}`, {additionalPlaylistIds: []});

        for (const {client, request, path} of targets) {
            const refusal = await sendRequest(client, replaceField(request, path, createValue(limit + 1)));
            const {status} = await sendRequest(client, replaceField(request, path, createValue(limit)));

            assertApiError(refusal, 400, 'validation_failed');
            assert.match(refusal.body.error.message, new RegExp(`${fieldName}: .*\\b${limit}\\b`));
            assert.ok(status < 300, `${request.routeName} returned ${status}`);
        }
    });
}

test('a JSON body, a screenshot and a socket message are accepted at their size limits, and refused with one more byte', async () => {
    const player = await pairTestPlayer(await server.createOperator());
    const sendJson = (sizeBytes) =>
        operator.request('POST', '/folders', '{"name":"Menus"}'.padEnd(sizeBytes), {headers: {'content-type': 'application/json'}});
    const sendScreenshot = async (sizeBytes) =>
        player.client.request('POST', '/player/screenshot', await createPaddedJpeg(sizeBytes), {headers: {'content-type': 'image/jpeg'}});

    assert.equal((await sendJson(1_000_000)).status, 201);
    assertApiError(await sendJson(1_000_001), 413, 'body_too_large');
    assert.equal((await sendScreenshot(5_000_000)).status, 204);
    assertApiError(await sendScreenshot(5_000_001), 413, 'body_too_large');

    player.socket.send('{"type":"heartbeat"}'.padEnd(4_096));
    await player.takeMessage(({type}) => type === 'heartbeatAck');
    player.socket.send('{"type":"heartbeat"}'.padEnd(4_097));
    assert.equal(await player.waitForClose(), 1009);
});

test('a page has 200 items by default, and one request can name all 10,000 screens', async () => {
    const screenIds = [fixture.ids.screenId, ...(await insertScreens(server.database, {accountId: operator.accountId, count: 9_999}))];

    assert.equal((await operator.get('/screens')).items.length, 200);
    assert.equal((await operator.patch('/screens', {screenIds, changes: {rotation: 180}})).items.length, 10_000);
    assert.equal((await operator.patch(`/playlists/${playlistIds[10]}`, {screenIds})).screenIds.length, 10_000);
});
