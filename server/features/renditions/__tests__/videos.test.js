import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, test} from 'node:test';
import {assertFields} from '../../../testing/assertFields.js';
import {describeFfmpegBuilds} from '../../../testing/ffmpegBuilds.js';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createTestVideo, runCommand, uploadTestFile, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {assertColor, assertQuadrantColors} from '../../media/__tests__/assertions.js';
import {QUADRANT_FILTER, RED, rotateQuadrantColors, setPortraitMatrix} from '../../media/__tests__/fixtures.js';
import {listFormats, showMedia, takeRendition, waitUntilIdle} from './support.js';

const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

/** Resolves to the fields of the video stream, the file's `bitsPerSec`, its `firstFrame` and, with sound, `loudnessLufs` and `peakDb`. */
function analyzeVideo({url}) {
    return runWithTemporaryPath('video.mp4', async (filePath) => {
        await fs.writeFile(filePath, await server.anonymous.get(url));

        const {streams, format} = JSON.parse(
            (await runCommand('ffprobe', ['-show_streams', '-show_format', '-of', 'json', filePath])).stdout,
        );
        const {stderr} = await runCommand('ffmpeg', [
            '-i',
            filePath,
            '-frames:v',
            '1',
            `${filePath}.png`,
            '-af',
            'ebur128=peak=sample',
            '-f',
            'null',
            '-',
        ]);

        return {
            ...streams[0],
            bitsPerSec: Number(format.bit_rate),
            firstFrame: await fs.readFile(`${filePath}.png`),
            loudnessLufs: Number(stderr.match(/.*\n +I: +(\S+)/s)?.[1]),
            peakDb: Number(stderr.match(/.*\n +Peak: +(\S+)/s)?.[1]),
        };
    });
}

/** The unfiltered tone has about -22 LUFS. */
async function analyzeTone(audioFilter, outputOptions) {
    return analyzeVideo(await uploadTestVideo(operator, {hasAudio: true, outputOptions: {af: audioFilter, ...outputOptions}}));
}

function assertBetween(actual, min, max) {
    assert.ok(actual >= min && actual <= max, `Expected a value between ${min} and ${max}, got ${actual}`);
}

describeFfmpegBuilds((testOptions) => {
    test('a portrait clip on a rotated TV has the rotation baked in, at its full resolution', testOptions, async () => {
        const original = await createTestVideo({width: 1_920, height: 1_080, durationSec: 0.1, outputOptions: {vf: QUADRANT_FILTER}});
        const player = await pairTestPlayer(operator);

        await showMedia(operator, player, await uploadTestFile(operator, setPortraitMatrix(original)), {rotation: 90});

        const {item, rendition} = await takeRendition(player, '1920x1080@90');
        const video = await analyzeVideo(rendition);

        assert.deepEqual(listFormats(item), ['1920x1080@90', '608x1080@0']);
        assertFields(video, {width: 1_920, height: 1_080, level: 42, side_data_list: undefined});
        await assertQuadrantColors(video.firstFrame, rotateQuadrantColors(180));
    });

    test('a remuxed and a transcoded clip that are 26 LU apart get one loudness', testOptions, async () => {
        const videos = await Promise.all([analyzeTone('volume=10dB'), analyzeTone('volume=-16dB', {pix_fmt: 'yuv444p', ac: 6})]);

        videos.forEach(({loudnessLufs}) => assertBetween(loudnessLufs, -23.5, -22.5));
    });
});

test('near-silence and silence are not amplified', VIDEO_TEST_OPTIONS, async () => {
    assertBetween((await analyzeTone('volume=-38dB')).loudnessLufs, -61, -59);
    assert.equal((await analyzeTone('volume=0')).loudnessLufs, -70);
});

test('a click in a quiet clip does not clip after the gain', VIDEO_TEST_OPTIONS, async () => {
    assertBetween((await analyzeTone("aeval='if(eq(n,20000),0.9,val(0)/10)':c=same")).peakDb, -12, 0);
});

for (const [rotation, format] of [
    [180, '64x48@180'],
    [270, '48x64@270'],
]) {
    test(`a screen at ${rotation}° gets ${format}, with level sound`, VIDEO_TEST_OPTIONS, async () => {
        const player = await pairTestPlayer(operator);

        await showMedia(
            operator,
            player,
            await uploadTestVideo(operator, {hasAudio: true, outputOptions: {vf: QUADRANT_FILTER, af: 'volume=10dB'}}),
            {rotation},
        );

        const {firstFrame, loudnessLufs} = await analyzeVideo((await takeRendition(player, format)).rendition);

        await assertQuadrantColors(firstFrame, rotateQuadrantColors(rotation));
        assertBetween(loudnessLufs, -23.5, -22.5);
    });
}

test('H.264 above 6 Mbit/s or level 4.2 is encoded again within both', VIDEO_TEST_OPTIONS, async () => {
    const noisyClip = await uploadTestVideo(operator, {
        width: 1_920,
        height: 1_080,
        durationSec: 0.4,
        outputOptions: {vf: 'noise=alls=30:allf=t'},
    });

    assertBetween((noisyClip.sizeBytes * 8) / 0.4, 20_000_000, Infinity);
    assertBetween((await analyzeVideo(noisyClip)).bitsPerSec, 1, 6_000_000);
    assert.equal((await analyzeVideo(await uploadTestVideo(operator, {outputOptions: {'level:v': '5.2'}}))).level, 42);
});

test('4K is made only for a screen that has uhdVideoEnabled or reports more than Full HD', VIDEO_TEST_OPTIONS, async () => {
    const clip = await uploadTestVideo(operator, {width: 3_840, height: 2_160, durationSec: 0.1, outputOptions: {'level:v': '6.0'}});
    const player = await pairTestPlayer(operator);
    const uhdPlayer = await pairTestPlayer(operator, {resolution: '3840x2160'});

    await showMedia(operator, player, clip);
    await waitUntilIdle(server.database);
    assertFields(await analyzeVideo(clip), {width: 1_920, height: 1_080, level: 42});
    assert.deepEqual(await server.database.queryRows('SELECT id FROM rendition_requests WHERE media_id = $1', [clip.id]), []);

    await operator.patch(`/screens/${player.screen.id}`, {uhdVideoEnabled: true});
    assertFields(await analyzeVideo((await takeRendition(player, '3840x2160@0')).rendition), {width: 3_840, height: 2_160, level: 51});

    await showMedia(operator, uhdPlayer, clip, {rotation: 180});
    await takeRendition(uhdPlayer, '3840x2160@180');
});

test('frameUrl is the first frame, where the thumbnail is a later one', VIDEO_TEST_OPTIONS, async () => {
    const player = await pairTestPlayer(operator);

    await showMedia(operator, player, await uploadTestVideo(operator, {outputOptions: {vf: "drawbox=c=blue:t=fill:enable='eq(n,0)'"}}));

    const {item} = await takeRendition(player, '64x48@0');

    await assertColor(await server.anonymous.get(item.frameUrl), [0, 0, 255]);
    await assertColor(await server.anonymous.get(item.thumbnailUrl), RED);
});
