import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, test} from 'node:test';
import {assertFields} from '../../../testing/assertFields.js';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createTestVideo, runCommand, uploadTestFile, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {assertColor, assertConversionFails, assertQuadrantColors} from './assertions.js';
import {
    DISPLAY_P3_HEX_COLOR,
    findBox,
    QUADRANT_FILTER,
    RED,
    rotateQuadrantColors,
    setPortraitMatrix,
    SRGB_COLOR,
    truncateToHalf,
} from './fixtures.js';

const VP9_OPTIONS = {'c:v': 'libvpx-vp9', deadline: 'realtime'};

const server = await startTestServer();
const client = await server.createOperator();

after(() => server.stop());

/** Uploads a video, and checks what holds for every rendition. */
async function convertVideo(bytesPromise) {
    const item = await uploadTestFile(client, await bytesPromise);
    const rendition = await server.anonymous.get(item.url);
    const [videoStream, ...otherStreams] = await runWithTemporaryPath('rendition.mp4', async (filePath) => {
        await fs.writeFile(filePath, rendition);

        return JSON.parse((await runCommand('ffprobe', ['-show_streams', '-of', 'json', filePath])).stdout).streams;
    });

    // ffprobe 4.4 reports no field order. ffmpegBuilds.test.js covers interlacing for that version.
    videoStream.field_order ??= 'progressive';
    assertFields(videoStream, {
        codec_name: 'h264',
        pix_fmt: 'yuv420p',
        sample_aspect_ratio: '1:1',
        field_order: 'progressive',
        side_data_list: undefined,
    });
    assert.ok(rendition.indexOf('moov') < rendition.indexOf('mdat'), 'The index must precede the data');

    return {
        ...item,
        rendition,
        thumbnail: await server.anonymous.get(item.thumbnailUrl),
        renditionSize: [videoStream.width, videoStream.height],
        frameRate: videoStream.avg_frame_rate,
        otherCodecs: otherStreams.map((stream) => stream.codec_name),
    };
}

test('playable H.264 is remuxed, not encoded again', VIDEO_TEST_OPTIONS, async () => {
    const original = await createTestVideo();
    const video = await convertVideo(original);

    assertFields(video, {type: 'video', width: 64, height: 48, durationSec: 2, sizeBytes: original.length, otherCodecs: []});
    assert.deepEqual(findBox(video.rendition, 'mdat'), findBox(original, 'mdat'));
    await assertColor(video.thumbnail, RED);
});

for (const [name, options, expectedFields] of [
    ['H.264 with AAC', {hasAudio: true}, {otherCodecs: ['aac'], durationSec: 2}],
    [
        'a MOV with PCM audio and a timecode',
        {format: 'mov', hasAudio: true, outputOptions: {'c:a': 'pcm_s16le', timecode: '01:00:00:00'}},
        {otherCodecs: ['aac']},
    ],
    ['HEVC', {hasAudio: true, outputOptions: {'c:v': 'libx265'}}, {otherCodecs: ['aac'], durationSec: 2}],
    ['10-bit 4:2:2 H.264', {outputOptions: {pix_fmt: 'yuv422p10le'}}, {otherCodecs: []}],
    ['WebM with Opus', {format: 'webm', hasAudio: true, outputOptions: VP9_OPTIONS}, {otherCodecs: ['aac'], durationSec: 2}],
    ['a live WebM recording', {format: 'webm', outputOptions: {...VP9_OPTIONS, live: 1}}, {durationSec: 2}],
    ['a fragmented MP4', {outputOptions: {movflags: 'frag_keyframe+empty_moov', g: 5}}, {durationSec: 2}],
    ['an odd size', {outputOptions: {vf: 'scale=65:49,setsar=1', pix_fmt: 'yuv444p'}}, {width: 65, height: 49, renditionSize: [64, 48]}],
    ['anamorphic video', {outputOptions: {vf: 'setsar=2'}}, {width: 128, height: 48, renditionSize: [128, 48]}],
    ['interlaced video', {outputOptions: {vf: 'setfield=tff', flags: '+ildct'}}, {durationSec: 2}],
    ['240 frames per second', {frameRate: 240}, {frameRate: '60/1', durationSec: 2}],
    ['a frame wider than 4K', {width: 7680, height: 64, durationSec: 0.2}, {width: 7680, renditionSize: [1920, 16]}],
    [
        'a variable frame rate',
        {format: 'webm', frameRate: 25, outputOptions: {...VP9_OPTIONS, vf: "select='not(between(n,10,35))'"}},
        {frameRate: '25/1', durationSec: 2},
    ],
    ['H.264 shorter than a second', {durationSec: 0.3}, {durationSec: 0.3}],
    ['sound that outlasts the picture', {durationSec: 5, hasAudio: true, outputOptions: {vf: 'trim=end=1'}}, {durationSec: 5}],
    ['a single frame', {durationSec: 0.1, outputOptions: {pix_fmt: 'yuv444p'}}, {durationSec: 0.1}],
]) {
    test(`${name} becomes playable`, VIDEO_TEST_OPTIONS, async () => {
        const video = await convertVideo(createTestVideo(options));

        assertFields(video, expectedFields);
        await assertColor(video.thumbnail, RED);
    });
}

test('a video stored as 1920×1080 with 90° rotation metadata is 1080×1920 and upright', VIDEO_TEST_OPTIONS, async () => {
    const original = await createTestVideo({width: 1920, height: 1080, durationSec: 0.3, outputOptions: {vf: QUADRANT_FILTER}});
    const video = await convertVideo(setPortraitMatrix(original));

    assertFields(video, {width: 1080, height: 1920, renditionSize: [608, 1080]});
    await assertQuadrantColors(video.thumbnail, rotateQuadrantColors(90));
});

test('Display P3 video is converted to BT.709', VIDEO_TEST_OPTIONS, async () => {
    const video = await convertVideo(
        createTestVideo({color: DISPLAY_P3_HEX_COLOR, outputOptions: {vf: 'setparams=color_primaries=smpte432'}}),
    );

    await assertColor(video.thumbnail, SRGB_COLOR, {tolerance: 20});
});

test('the thumbnail skips a long fade from black', VIDEO_TEST_OPTIONS, async () => {
    const video = await convertVideo(createTestVideo({durationSec: 4, outputOptions: {vf: 'fade=in:start_time=1.5:duration=0.5'}}));

    await assertColor(video.thumbnail, RED);
});

test('neither a remux nor a transcode keeps the location', VIDEO_TEST_OPTIONS, async () => {
    for (const pixelFormat of ['yuv420p', 'yuv444p']) {
        const original = await createTestVideo({
            outputOptions: {pix_fmt: pixelFormat, metadata: ['location=+46.77+023.59/', 'title=Cluj']},
        });
        const {rendition, thumbnail} = await convertVideo(original);

        assert.deepEqual(
            [original, rendition, thumbnail].map((file) => /loci|46\.77|Cluj/.test(file.toString('latin1'))),
            [true, false, false],
        );
    }
});

for (const [name, format, outputOptions] of [
    ['an MP4 with its index last', 'mp4', {}],
    ['an MP4 with its index first', 'mp4', {movflags: '+faststart'}],
    ['an HEVC MOV with its index first', 'mov', {movflags: '+faststart', 'c:v': 'libx265'}],
    ['a WebM', 'webm', VP9_OPTIONS],
]) {
    test(`half of ${name} fails as file_corrupt`, VIDEO_TEST_OPTIONS, async () => {
        const original = await createTestVideo({format, outputOptions: {vf: 'noise=alls=60:allf=t', ...outputOptions}});

        await assertConversionFails(client, truncateToHalf(original), 'file_corrupt');
        await server.storage.waitUntilFilesMatchRows();
    });
}

test('a MOV that ends inside its last packet fails as file_corrupt', VIDEO_TEST_OPTIONS, async () => {
    const original = await createTestVideo({format: 'mov', outputOptions: {movflags: '+faststart', 'c:v': 'libx265'}});

    await assertConversionFails(client, original.subarray(0, -4), 'file_corrupt');
});

test('an MP4 whose second half is zeros fails as file_corrupt', VIDEO_TEST_OPTIONS, async () => {
    const original = await createTestVideo({outputOptions: {vf: 'noise=alls=60:allf=t', movflags: '+faststart'}});

    await assertConversionFails(client, Buffer.concat([truncateToHalf(original)], original.length), 'file_corrupt');
});

test('an MP4 with only audio, or with an unknown codec, fails as unsupported_codec', VIDEO_TEST_OPTIONS, async () => {
    const unknownCodecVideo = await createTestVideo();

    findBox(findBox(unknownCodecVideo, 'stsd'), 'avc1').write('zzzz', 4);

    await assertConversionFails(client, await createTestVideo({hasAudio: true, outputOptions: {map: '1:a'}}), 'unsupported_codec');
    await assertConversionFails(client, unknownCodecVideo, 'unsupported_codec');
});
