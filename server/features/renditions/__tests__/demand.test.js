import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {MS_PER_DAY} from '@vitrina/contract';
import sharp from 'sharp';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestImage, createUploadForm, uploadTestFile, uploadTestImage} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {BLUE, drawImage, RED} from '../../media/__tests__/fixtures.js';
import {listConfigItems, listFormats, runSweep, showMedia, takeRendition, waitUntilIdle} from './support.js';

const PHOTO = {width: 4_032, height: 3_024, format: 'jpeg'};
const STATUS = {type: 'status', resolution: '1920x1080', soundBlocked: false, offlineCapable: true};

const server = await startTestServer();

afterEach(async () => {
    server.clock.resetTime();
    await waitUntilIdle(server.database);
    await server.storage.waitUntilFilesMatchRows();
});
after(() => server.stop());

async function createPhotoPlaylist() {
    const operator = await server.createOperator();
    const photo = await uploadTestImage(operator, PHOTO);
    const {id: playlistId} = await operator.post('/playlists', {name: 'Menu', items: [{mediaId: photo.id}]});

    return {operator, photo, playlistId};
}

test('pairing, the resize mode and the rotation each get a picture in the size that they need, at no cost in quota', async () => {
    const {operator, photo, playlistId} = await createPhotoPlaylist();
    const player = await pairTestPlayer(operator, {playlistId});
    const {item, rendition} = await takeRendition(player, '1440x1080@0');
    const bytes = await server.anonymous.get(rendition.url);

    assert.deepEqual([item.url, listFormats(item)], [photo.url, ['1440x1080@0', '4032x3024@0']]);
    assertFields(await sharp(bytes).metadata(), {width: 1_440, height: 1_080, size: rendition.sizeBytes});

    await operator.patch(`/screens/${player.screen.id}`, {resizeMode: 'fill'});
    await takeRendition(player, '1920x1440@0');
    await operator.patch(`/screens/${player.screen.id}`, {rotation: 90});
    await takeRendition(player, '2560x1920@0');

    assert.equal((await operator.get('/me')).storageUsedBytes, photo.sizeBytes);
});

test('an assignment, an override and a new file each get their rendition', async () => {
    const {operator, photo, playlistId} = await createPhotoPlaylist();
    const player = await pairTestPlayer(operator);

    await operator.patch(`/screens/${player.screen.id}`, {playlistId});
    await takeRendition(player, '1440x1080@0');
    await operator.put(`/media/${photo.id}/file`, createUploadForm(await createTestImage({width: 2_000, height: 2_000})));
    assert.deepEqual(listFormats((await takeRendition(player, '1080x1080@0')).item), ['1080x1080@0', '2000x2000@0']);

    await showMedia(operator, player, await uploadTestImage(operator, {width: 8_192, height: 512}));
    assertFields((await takeRendition(player, '1920x120@0')).item, {width: 4_096, height: 256});
});

test('the rendition of an animation keeps its frames and timing', async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const frames = drawImage({width: 3_840, height: 8, pageHeight: 4}, (_x, y) => (y < 4 ? RED : BLUE));

    await showMedia(operator, player, await uploadTestFile(operator, await frames.gif({delay: [100, 200]}).toBuffer()));

    const bytes = await server.anonymous.get((await takeRendition(player, '1920x2@0')).rendition.url);

    assertFields(await sharp(bytes).metadata(), {width: 1_920, height: 2, delay: [100, 200]});
});

test('nothing is made for a picture that is on no screen, or that is small enough', async () => {
    const {operator} = await createPhotoPlaylist();

    await showMedia(operator, await pairTestPlayer(operator), await uploadTestImage(operator, {width: 1_920, height: 1_080}));
    await runSweep(server);

    assert.deepEqual(await server.database.queryRows('SELECT id FROM rendition_requests WHERE account_id = $1', [operator.accountId]), []);
});

test('a new resolution gets its rendition, also one that was made for another screen, which alone got a config for it', async () => {
    const {operator, playlistId} = await createPhotoPlaylist();
    const players = [await pairTestPlayer(operator, {playlistId}), await pairTestPlayer(operator, {playlistId})];
    const readConfigVersion = async () => (await operator.get(`/screens/${players[1].screen.id}`)).configVersion;

    await waitUntilIdle(server.database);

    const configVersion = await readConfigVersion();

    for (const player of players) {
        assert.equal(await readConfigVersion(), configVersion);
        player.sendMessage({...STATUS, resolution: '3840x2160'});
        await takeRendition(player, '2880x2160@0');
    }
});

test('a resolution that keeps changing leaves 8 unused files, and the file of another screen', async () => {
    const operator = await server.createOperator();
    const strip = await uploadTestImage(operator, {width: 4_096, height: 8});
    const [steadyPlayer, resizedPlayer] = [await pairTestPlayer(operator), await pairTestPlayer(operator)];

    await showMedia(operator, steadyPlayer, strip);
    await takeRendition(steadyPlayer, '1920x4@0');
    await showMedia(operator, resizedPlayer, strip);

    let item;

    for (let width = 3_900; width <= 3_910; width++) {
        resizedPlayer.sendMessage({...STATUS, resolution: `${width}x2160`});
        ({item} = await takeRendition(resizedPlayer, `${width}x8@0`));
    }

    const latestFormats = Array.from({length: 9}, (_, index) => `${3_902 + index}x8@0`);

    assert.deepEqual(listFormats(item), ['1920x4@0', ...latestFormats, '4096x8@0']);
});

test('a TV whose storage is full also gets a 720p file', async () => {
    const {operator, playlistId} = await createPhotoPlaylist();
    const player = await pairTestPlayer(operator, {playlistId});

    player.sendMessage({
        ...STATUS,
        playback: {state: 'playing', failedMediaIds: [], storedFileCount: 0, fileCount: 1, isStorageFull: true},
    });

    assert.equal(
        (await sharp(await server.anonymous.get((await takeRendition(player, '960x720@0')).rendition.url)).metadata()).height,
        720,
    );
});

test('a long playlist sends few configs', async () => {
    const operator = await server.createOperator();
    const photos = await Promise.all(Array.from({length: 12}, () => uploadTestImage(operator, {width: 2_000, height: 10})));
    const {id: playlistId} = await operator.post('/playlists', {name: 'Menu', items: photos.map(({id}) => ({mediaId: id}))});
    const player = await pairTestPlayer(operator);
    const {configVersion} = await operator.patch(`/screens/${player.screen.id}`, {playlistId});
    const config = await player.takeConfig(
        (other) => listConfigItems(other).filter(({renditions}) => renditions.length === 2).length === 12,
    );

    assert.ok(config.configVersion - configVersion <= 6, `Expected at most 6 configs, got ${config.configVersion - configVersion}`);
});

test('a rendition is deleted 14 days after its last use, and made again when a screen needs it', async () => {
    const {operator, photo, playlistId} = await createPhotoPlaylist();
    const player = await pairTestPlayer(operator, {playlistId});
    const {rendition: fitRendition} = await takeRendition(player, '1440x1080@0');

    await operator.patch(`/screens/${player.screen.id}`, {resizeMode: 'fill'});

    const {rendition: fillRendition} = await takeRendition(player, '1920x1440@0');
    const readStatuses = () =>
        Promise.all([fitRendition, fillRendition, photo].map(async ({url}) => (await server.anonymous.request('GET', url)).status));

    for (const [dayCount, expectedStatuses] of [
        [13, [200, 200, 200]],
        [30, [404, 200, 200]],
    ]) {
        server.clock.advanceTime(dayCount * MS_PER_DAY);
        await runSweep(server);
        assert.deepEqual(await readStatuses(), expectedStatuses);
    }

    server.clock.resetTime();

    const {configVersion} = await operator.patch(`/screens/${player.screen.id}`, {resizeMode: 'fit'});
    const [item] = listConfigItems(await player.takeConfig((config) => config.configVersion > configVersion));

    assert.deepEqual(listFormats(item), ['1440x1080@0', '1920x1440@0', '4032x3024@0']);

    await operator.delete(`/media/${photo.id}?force=true`);
    assert.deepEqual(await readStatuses(), [404, 404, 404]);
});
