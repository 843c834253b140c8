import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, afterEach, test} from 'node:test';
import {STRIP_FRAME_COUNT} from '@vitrina/contract';
import sharp from 'sharp';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {decodeImage} from '../../../testing/pixels.js';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {
    createTestVideo,
    createUploadForm,
    runCommand,
    uploadTestFile,
    VIDEO_TEST_OPTIONS,
    waitUntilProcessed,
} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {showMedia, takeRendition} from '../../renditions/__tests__/support.js';
import {assertColor, assertQuadrantColors} from './assertions.js';
import {BLUE, createHeic, drawImage, drawQuadrants, GREEN, QUADRANT_COLORS, QUADRANT_FILTER, RED, WHITE} from './fixtures.js';

const PNG = await drawQuadrants().png().toBuffer();
const RIGHT_HALF = {x: 0.5, y: 0, width: 0.5, height: 1};
const TOP_RIGHT_QUARTER = {x: 0.5, y: 0, width: 0.5, height: 0.5};
// Red for 1 s, green for 2 s and blue for 1 s.
const COLOR_SEQUENCE_FILTER = "drawbox=c=lime:t=fill:enable='gte(t,1)',drawbox=c=blue:t=fill:enable='gte(t,3)'";

const server = await startTestServer();
const operator = await server.createOperator();

afterEach(() => server.storage.waitUntilFilesMatchRows());
after(() => server.stop());

const downloadFile = (url) => server.anonymous.get(url);
const requestEdits = ({id, revision}, changes) => operator.request('PATCH', `/media/${id}/edits`, {...changes, baseRevision: revision});
const applyEdits = async ({id}, changes) => waitUntilProcessed(operator, await operator.patch(`/media/${id}/edits`, changes));
const rotateImage = async ({id}, degrees) => waitUntilProcessed(operator, await operator.post(`/media/${id}/rotate`, {degrees}));
const replaceFile = async ({id}, bytes) => waitUntilProcessed(operator, await operator.put(`/media/${id}/file`, createUploadForm(bytes)));

async function assertPicture(item, expectedSize, expectedColors) {
    const picture = await downloadFile(item.url);
    const {width, height} = await sharp(picture).metadata();

    assert.deepEqual([item.failureCode, [item.width, item.height], [width, height]], [null, expectedSize, expectedSize]);
    await assertQuadrantColors(picture, expectedColors);
    await assertQuadrantColors(await downloadFile(item.thumbnailUrl), expectedColors);
}

async function uploadColorSequence(options) {
    const outputOptions = {vf: COLOR_SEQUENCE_FILTER, ...options?.outputOptions};

    return uploadTestFile(
        operator,
        await createTestVideo({width: 128, height: 72, durationSec: 4, hasAudio: true, ...options, outputOptions}),
    );
}

function analyzeVideo(url) {
    return runWithTemporaryPath('video.mp4', async (filePath) => {
        await fs.writeFile(filePath, await downloadFile(url));

        const {streams} = JSON.parse((await runCommand('ffprobe', ['-show_streams', '-of', 'json', filePath])).stdout);
        const decodeOptions = ['-i', filePath, '-vf', 'scale=2:2', '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'];
        const {stdout: pixels} = await runCommand('ffmpeg', decodeOptions, {encoding: 'buffer'});
        const listBrightestChannels = () =>
            Array.from({length: pixels.length / 12}, (_, index) => 'rgb'[pixels.subarray(index * 12).findIndex((value) => value > 128)]);

        return {streamTypes: streams.map((stream) => stream.codec_type), frameColors: listBrightestChannels().join('')};
    });
}

test('a crop applies to the original, so it can be changed and removed', async () => {
    const original = await uploadTestFile(operator, PNG);
    const cropped = await applyEdits(original, {crop: TOP_RIGHT_QUARTER});

    await assertPicture(cropped, [32, 16], [GREEN, GREEN, GREEN, GREEN]);
    assert.deepEqual(cropped.edits, {crop: TOP_RIGHT_QUARTER, trim: null, isMuted: false});
    assert.match(cropped.backdrop.color, /^#0.f.0.$/);

    // Players keep the uncropped file until its delayed deletion.
    await assertQuadrantColors(await downloadFile(original.url), QUADRANT_COLORS);
    await server.database.query('UPDATE unreferenced_files SET delete_after = now()');
    await waitUntil(async () => (await server.anonymous.request('GET', original.url)).status === 404);

    const recropped = await applyEdits(original, {crop: RIGHT_HALF});

    await assertPicture(recropped, [32, 32], [GREEN, GREEN, BLUE, BLUE]);
    assert.deepEqual(recropped.unedited, {url: cropped.unedited.url, rotation: 0, width: 64, height: 32, durationSec: null});
    await assertQuadrantColors(await downloadFile(recropped.unedited.url), QUADRANT_COLORS);

    const restored = await applyEdits(original, {crop: {x: 0, y: 0, width: 1, height: 1}});

    await assertPicture(restored, [64, 32], QUADRANT_COLORS);
    assert.deepEqual([restored.edits, restored.unedited], [undefined, undefined]);
});

test('a rotation keeps the pixels of a crop, and a later crop refers to the rotated picture', async () => {
    const item = await uploadTestFile(operator, PNG);

    // The rotation arrives while the crop may still be pending.
    await operator.patch(`/media/${item.id}/edits`, {crop: RIGHT_HALF});

    const rotated = await rotateImage(item, 90);

    await assertPicture(rotated, [32, 32], [BLUE, GREEN, GREEN, BLUE]);
    assert.deepEqual(rotated.edits.crop, {x: 0, y: 0.5, width: 1, height: 0.5});
    assertFields(rotated.unedited, {rotation: 90, width: 32, height: 64});
    await assertPicture(await applyEdits(item, {crop: RIGHT_HALF}), [16, 64], [RED, RED, GREEN, GREEN]);
});

test('the focal point stays on its spot, and returns after a crop that excluded it', async () => {
    const item = await uploadTestFile(operator, PNG);

    await operator.patch(`/media/${item.id}`, {focalPoint: {x: 0.6, y: 0.7}});
    assert.deepEqual((await applyEdits(item, {crop: RIGHT_HALF})).focalPoint, {x: 0.2, y: 0.7});
    assert.deepEqual((await applyEdits(item, {crop: TOP_RIGHT_QUARTER})).focalPoint, {x: 0.2, y: 1});
    assert.deepEqual((await rotateImage(item, 90)).focalPoint, {x: 0, y: 0.2});
    assert.deepEqual((await applyEdits(item, {crop: null})).focalPoint, {x: 0.3, y: 0.6});
});

test('a crop of a JPEG refers to its upright picture', async () => {
    const item = await uploadTestFile(operator, await drawQuadrants().resize(256).withMetadata({orientation: 6}).jpeg().toBuffer());

    await assertPicture(await applyEdits(item, {crop: RIGHT_HALF}), [64, 256], [RED, RED, GREEN, GREEN]);
    await assertPicture(await rotateImage(item, 90), [256, 64], [GREEN, RED, RED, GREEN]);
});

test('a crop of a HEIC refers to its upright picture', VIDEO_TEST_OPTIONS, async () => {
    const item = await uploadTestFile(operator, await createHeic({filter: QUADRANT_FILTER, clockwiseDegrees: 90}));

    await assertPicture(await applyEdits(item, {crop: RIGHT_HALF}), [32, 128], [RED, RED, GREEN, GREEN]);
});

test('a crop has the resolution of the original, and keeps transparency', async () => {
    const png = await drawImage({width: 5_000, height: 4}, (x) => [...WHITE, x < 3_750 ? 255 : 0])
        .png()
        .toBuffer();
    const item = await applyEdits(await uploadTestFile(operator, png), {crop: RIGHT_HALF});
    const {width, getPixel} = await decodeImage(await downloadFile(item.url));

    assert.deepEqual([width, getPixel(0.25, 0.5)[3], getPixel(0.75, 0.5)[3]], [2_500, 255, 0]);
});

for (const [format, rotation, crop] of [
    ['gif', 0, {x: 0, y: 0, width: 0.5, height: 0.5}],
    ['webp', 90, {x: 0.5, y: 0, width: 0.5, height: 0.5}],
]) {
    test(`a cropped ${format} at rotation ${rotation} keeps its frames and timing`, async () => {
        const frameColors = [RED, GREEN, BLUE];
        const timing = {delay: [100, 200, 300], loop: 0};
        const getPixel = (x, y) => (x < 32 && y % 32 < 16 ? frameColors[Math.floor(y / 32)] : WHITE);
        const animation = await drawImage({width: 64, height: 96, pageHeight: 32}, getPixel).toFormat(format, timing).toBuffer();
        const original = await uploadTestFile(operator, animation);
        const item = await applyEdits(rotation ? await rotateImage(original, rotation) : original, {crop});
        const picture = await downloadFile(item.url);

        assertFields(await sharp(picture).metadata(), {...timing, width: item.width, height: item.height});
        assert.equal(item.width * item.height, 32 * 16);
        await assertQuadrantColors(await downloadFile(item.thumbnailUrl), Array(4).fill(GREEN));

        for (const [page, color] of frameColors.entries()) {
            await assertQuadrantColors(await sharp(picture, {page}).png().toBuffer(), Array(4).fill(color));
        }
    });
}

test('an edit is refused after an edit, a rotation or a replacement that its sender has not seen', async () => {
    let item = await uploadTestFile(operator, PNG);

    await operator.patch(`/media/${item.id}`, {name: 'Renamed'});
    assert.equal((await requestEdits(item, {crop: RIGHT_HALF})).status, 200);
    assert.equal((await requestEdits(item, {crop: RIGHT_HALF})).status, 200, 'A repeated request succeeds');

    for (const changeFile of [() => applyEdits(item, {crop: RIGHT_HALF}), () => rotateImage(item, 90), () => replaceFile(item, PNG)]) {
        const changedItem = await changeFile();

        assertApiError(await requestEdits(item, {crop: TOP_RIGHT_QUARTER}), 409, 'edit_conflict');
        item = changedItem;
    }

    await assertPicture(item, [64, 32], QUADRANT_COLORS);
    assert.deepEqual([item.edits, item.unedited], [undefined, undefined], 'A replacement clears the edits');
    assert.equal((await requestEdits(item, {crop: RIGHT_HALF})).status, 200);
    await waitUntilProcessed(operator, item);
});

test('invalid edits are refused', VIDEO_TEST_OPTIONS, async () => {
    const [image, video] = await Promise.all([uploadTestFile(operator, PNG), uploadColorSequence()]);

    for (const [item, changes] of [
        [image, {crop: {...RIGHT_HALF, width: 0.6}}],
        [image, {crop: {...RIGHT_HALF, height: 0}}],
        [image, {isMuted: true}],
        [video, {crop: RIGHT_HALF}],
        [video, {trim: {startSec: 2, endSec: 2.9}}],
        [video, {trim: {startSec: 2, endSec: 4.1}}],
    ]) {
        assertApiError(await requestEdits(item, changes), 400, 'validation_failed');
    }
});

test('playlists and screens follow a trim, muting and their removal', VIDEO_TEST_OPTIONS, async () => {
    const original = await uploadColorSequence();
    const items = [{mediaId: original.id}, {mediaId: original.id, durationSec: 3}];
    const playlist = await operator.post('/playlists', {name: 'Tour', items});
    const readDurations = async () => (await operator.get(`/playlists/${playlist.id}`)).items.map(({durationSec}) => durationSec);
    const muted = await applyEdits(original, {isMuted: true});

    assertFields(await analyzeVideo(muted.url), {streamTypes: ['video']});

    const trimmed = await applyEdits(original, {trim: {startSec: 1.5, endSec: 3.5}});
    const expectedVideo = {streamTypes: ['video'], frameColors: 'g'.repeat(15) + 'b'.repeat(5)};
    const player = await pairTestPlayer(operator);

    assert.deepEqual([trimmed.durationSec, trimmed.unedited.durationSec, trimmed.unedited.url], [2, 4, muted.unedited.url]);
    assert.notEqual(muted.unedited.url, original.url);
    assert.deepEqual(await analyzeVideo(trimmed.url), expectedVideo);
    assert.deepEqual(await readDurations(), [2, 2]);
    await assertColor(await downloadFile(trimmed.thumbnailUrl), GREEN, {tolerance: 48});
    await showMedia(operator, player, trimmed, {rotation: 90});

    const {item, rendition} = await takeRendition(player, '72x128@90');

    assert.deepEqual([item.durationSec, await analyzeVideo(rendition.url)], [2, expectedVideo]);
    await assertColor(await downloadFile(item.frameUrl), GREEN, {tolerance: 48});
    await operator.delete(`/screens/${player.screen.id}`);

    const restored = await applyEdits(original, {trim: null, isMuted: false});

    assert.deepEqual([restored.durationSec, (await analyzeVideo(restored.url)).streamTypes], [4, ['video', 'audio']]);
    assert.deepEqual(await readDurations(), [4, 3]);
});

test('a trim at 29.97 frames a second keeps the sound and a whole number of seconds', VIDEO_TEST_OPTIONS, async () => {
    const item = await applyEdits(await uploadColorSequence({frameRate: '30000/1001'}), {trim: {startSec: 1, endSec: 3}});
    const {streamTypes, frameColors} = await analyzeVideo(item.url);

    assert.deepEqual([item.durationSec, streamTypes], [2, ['video', 'audio']]);
    assert.match(frameColors, /^g{59,60}$/);
});

test('a trim of an MPEG transport stream starts between two keyframes', VIDEO_TEST_OPTIONS, async () => {
    const original = await uploadColorSequence({format: 'm2ts', hasAudio: false});
    const item = await applyEdits(original, {trim: {startSec: 0.5, endSec: 2}});

    assert.equal((await analyzeVideo(item.url)).frameColors, 'r'.repeat(5) + 'g'.repeat(10));
});

test('the frame strip shows the untrimmed video, outlasts edits, and ends with a replacement', VIDEO_TEST_OPTIONS, async () => {
    const item = await applyEdits(await uploadColorSequence(), {trim: {startSec: 1, endSec: 3}});

    await operator.post(`/media/${item.id}/frame-strip`);

    const stripUrl = await waitUntil(async () => (await operator.get(`/media/${item.id}`)).frameStripUrl);
    const strip = await downloadFile(stripUrl);

    for (const [index, color] of [RED, RED, GREEN, GREEN, GREEN, GREEN, BLUE, BLUE].entries()) {
        await assertColor(strip, color, {x: (index + 0.5) / STRIP_FRAME_COUNT, tolerance: 48});
    }

    assert.equal((await requestEdits(item, {trim: null})).status, 200, 'The strip causes no conflict');
    assert.equal((await waitUntilProcessed(operator, item)).frameStripUrl, stripUrl);
    assert.equal((await replaceFile(item, await createTestVideo())).frameStripUrl, undefined);
});
