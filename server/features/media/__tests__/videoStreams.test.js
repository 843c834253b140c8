import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {test} from 'node:test';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createTestVideo, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {verifyRemuxable} from '../conversion/videos/peakBitrate.js';
import {computePrimaryFormat, writeVideo} from '../conversion/videos/videoConverters.js';
import {canRemux, createTranscodeOptions} from '../conversion/videos/videoEncoding.js';
import {probeVideo} from '../conversion/videos/videoProbe.js';

function runWithVideo(options, operation) {
    return runWithTemporaryPath('video.mp4', async (sourcePath) => {
        await fs.writeFile(sourcePath, await createTestVideo(options));

        const video = await probeVideo(sourcePath);

        return operation({sourcePath}, video, computePrimaryFormat(video));
    });
}

// Ten frames of noise take over 25 Mbit, and the Full HD limit is 5.8 Mbit/s.
for (const [name, noiseCondition, expected] of [
    ['in one second is encoded', 'between(n,10,19)', false],
    ['spread over ten seconds is remuxed', 'not(mod(n,10))', true],
]) {
    test(`a video within the mean bitrate that has its bits ${name}`, VIDEO_TEST_OPTIONS, () => {
        const outputOptions = {vf: `noise=alls=100:allf=t:enable='${noiseCondition}'`, qp: 12};

        return runWithVideo({width: 640, height: 360, color: 'gray', durationSec: 10, outputOptions}, async (source, video, format) => {
            assert.ok(canRemux(video, format) && video.bitsPerSec > 2_000_000, `Got ${video.bitsPerSec} bit/s`);
            assert.equal(await verifyRemuxable(source, video, format), expected);
        });
    });
}

test("onProgress follows ffmpeg's output to its end", VIDEO_TEST_OPTIONS, () =>
    runWithVideo({durationSec: 10}, async ({sourcePath}, video, format) => {
        const ratios = [];
        const options = createTranscodeOptions(video, format);

        await writeVideo(
            {sourcePath, onProgress: (ratio) => ratios.push(ratio)},
            {command: ['ffmpeg'], video, options, outputPath: `${sourcePath}.mp4`},
        );
        assert.ok(ratios.at(-1) > 0.9 && ratios.at(-1) <= 1, `Got ${ratios}`);
    }),
);
