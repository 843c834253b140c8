import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestImage, createTestVideo, uploadTestFile, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {runSweep, showMedia, takeRendition, waitUntilIdle} from './support.js';

const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

/** Resolves to an item as the migration from 1.0 leaves it, whose `url` serves `bytes`. */
async function createMigratedItem(bytes) {
    const {id} = await uploadTestFile(operator, bytes);
    const {keys} = await server.database.queryRow('UPDATE media SET backdrop_color = NULL WHERE id = $1 RETURNING keys_by_kind AS keys', [
        id,
    ]);

    await server.context.mediaStore.writeStream(keys.primary, [bytes]);
    await server.database.query("DELETE FROM renditions WHERE media_id = $1 AND kind = 'frame'", [id]);
    await server.database.query('UPDATE renditions SET (width, height, size_bytes) = (NULL, NULL, NULL) WHERE media_id = $1', [id]);

    return operator.get(`/media/${id}`);
}

test('a migrated picture gets its backdrop and its rendition once a screen has it, and keeps its url', async () => {
    const photo = await createMigratedItem(await createTestImage({width: 3_840, height: 20, color: 'white'}));
    const player = await pairTestPlayer(operator);

    await runSweep(server);
    assert.equal((await operator.get(`/media/${photo.id}`)).backdrop, null);

    await server.database.query('UPDATE screens SET content_override = $2 WHERE id = $1', [
        player.screen.id,
        {mediaId: photo.id, expiresAt: null},
    ]);
    await runSweep(server);

    for (const {url, backdrop} of [(await takeRendition(player, '1920x10@0')).item, await operator.get(`/media/${photo.id}`)]) {
        assert.deepEqual({url, backdrop}, {url: photo.url, backdrop: {color: '#ffffff'}});
    }
});

for (const [name, options, format, expected] of [
    ['that suits a TV stays as it is', {}, '64x48@0', {keepsUrl: true, playsUrl: true}],
    [
        'that is too loud keeps its url, and screens get a level copy',
        {hasAudio: true, outputOptions: {af: 'volume=10dB'}},
        '64x48@0',
        {keepsUrl: true, playsUrl: false},
    ],
    ['in 4K gets a Full HD url', {width: 3_840, height: 32}, '1920x16@0', {keepsUrl: false, playsUrl: true}],
]) {
    test(`a migrated video ${name}, and its former url works`, VIDEO_TEST_OPTIONS, async () => {
        const bytes = await createTestVideo(options);
        const clip = await createMigratedItem(bytes);
        const player = await pairTestPlayer(operator);

        await showMedia(operator, player, clip);

        const {item, rendition} = await takeRendition(player, format);

        await waitUntilIdle(server.database);
        assert.deepEqual({keepsUrl: item.url === clip.url, playsUrl: rendition.url === item.url}, expected);
        assert.deepEqual(await server.anonymous.get(clip.url), bytes);
        assert.deepEqual(await server.database.queryRows('SELECT key FROM unreferenced_files'), []);
        assert.ok(item.frameUrl && item.backdrop.color);
    });
}
