import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestImage, createUploadForm, uploadTestImage, waitUntilProcessed} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';

const INSETS = {top: 0.1, right: 0, bottom: 0.02, left: 0.5};

const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

test('cropAllowed and focalPoint reach the player; the point turns with its picture and ends with its file', async () => {
    const image = await uploadTestImage(operator);
    const player = await pairTestPlayer(operator);
    const changes = {cropAllowed: false, focalPoint: {x: 0.25, y: 0}};

    assertFields(image, {cropAllowed: true, focalPoint: null});
    await operator.patch(`/screens/${player.screen.id}`, {contentOverride: {mediaId: image.id}});
    await operator.patch(`/media/${image.id}`, changes);
    assertFields((await player.takeMessage(({overrideItem}) => overrideItem?.focalPoint)).overrideItem, changes);

    await operator.post(`/media/${image.id}/rotate`, {degrees: 90});
    assert.deepEqual((await waitUntilProcessed(operator, image)).focalPoint, {x: 1, y: 0.25});

    await operator.put(`/media/${image.id}/file`, createUploadForm(await createTestImage({color: 'blue'})));
    assertFields(await waitUntilProcessed(operator, image), {cropAllowed: false, focalPoint: null});
});

test('pairing takes every display setting', async () => {
    const settings = {rotation: 90, background: 'auto', insets: INSETS, transition: 'fade', syncEnabled: true, uhdVideoEnabled: true};
    const {config, screen} = await pairTestPlayer(operator, settings);

    assertFields(config, settings);
    assertFields(screen, settings);
});

test('calibrate sends its insets to the player and stores nothing', async () => {
    const {screen, takeMessage} = await pairTestPlayer(operator);

    await operator.post(`/screens/${screen.id}/calibrate`, {insets: INSETS});

    assert.deepEqual(await takeMessage(({type}) => type === 'command'), {type: 'command', name: 'calibrate', insets: INSETS});
    assertFields(await operator.get(`/screens/${screen.id}`), {insets: screen.insets, configVersion: screen.configVersion});
});
