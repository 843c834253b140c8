import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, test} from 'node:test';
import {assertFields} from '../../../testing/assertFields.js';
import {describeFfmpegBuilds} from '../../../testing/ffmpegBuilds.js';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createTestVideo, uploadTestFile} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {probeVideo} from '../conversion/videos/videoProbe.js';
import {assertColor, assertConversionFails} from './assertions.js';
import {findBox, RED, setPortraitMatrix, truncateToHalf} from './fixtures.js';

// 10-bit Y'CbCr codes of a grey card, reference white, a 1,000-nit highlight (ITU-R BT.2408), and of the last SDR colour as zimg encodes it.
const HDR_STRIPES = {
    smpte2084: [
        [397, 512, 512],
        [573, 512, 512],
        [723, 512, 512],
        [389, 461, 565],
    ],
    'arib-std-b67': [
        [397, 512, 512],
        [721, 512, 512],
        [940, 512, 512],
        [389, 435, 610],
    ],
};
const SDR_STRIPES = [
    [108, 108, 108],
    [228, 228, 228],
    [255, 255, 255],
    [180, 80, 50],
];

const server = await startTestServer();
const client = await server.createOperator();

after(() => server.stop());

/** A portrait HEVC clip as a phone stores it. Upright, HDR_STRIPES run from top to bottom. */
async function createHdrClip(transfer) {
    const formatPlane = (planeIndex) =>
        HDR_STRIPES[transfer].map((codes, index) => `eq(floor(4*X/W),${index})*${codes[planeIndex]}`).join('+');
    const outputOptions = {
        vf: [
            `format=yuv420p10le,geq='${formatPlane(0)}':'${formatPlane(1)}':'${formatPlane(2)}'`,
            `setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transfer}:range=tv`,
        ].join(),
        'c:v': 'libx265',
        pix_fmt: 'yuv420p10le',
    };

    return setPortraitMatrix(await createTestVideo({width: 128, height: 64, durationSec: 0.3, format: 'mov', outputOptions}));
}

function probeRendition(item, signal) {
    return runWithTemporaryPath('rendition.mp4', async (filePath) => {
        await fs.writeFile(filePath, await server.anonymous.get(item.url));

        return probeVideo(filePath, signal);
    });
}

function defineBuildTests(testOptions) {
    for (const transfer of Object.keys(HDR_STRIPES)) {
        test(`a rotated ${transfer} clip becomes upright BT.709`, testOptions, async ({signal}) => {
            const item = await uploadTestFile(client, await createHdrClip(transfer));
            const rendition = await probeRendition(item, signal);
            const thumbnail = await server.anonymous.get(item.thumbnailUrl);

            assertFields(item, {width: 64, height: 128});
            assertFields(rendition, {width: 64, height: 128, hasDisplayMatrix: false});
            assertFields(rendition.videoStream, {
                pix_fmt: 'yuv420p',
                color_space: 'bt709',
                color_primaries: 'bt709',
                color_transfer: 'bt709',
            });

            for (const [index, expectedColor] of SDR_STRIPES.entries()) {
                await assertColor(thumbnail, expectedColor, {y: (index + 0.5) / SDR_STRIPES.length, tolerance: 5});
            }
        });
    }

    test('playable H.264 is remuxed', testOptions, async () => {
        const original = await createTestVideo({durationSec: 0.3});
        const item = await uploadTestFile(client, original);

        assert.deepEqual(findBox(await server.anonymous.get(item.url), 'mdat'), findBox(original, 'mdat'));
        await assertColor(await server.anonymous.get(item.thumbnailUrl), RED);
    });

    test('interlaced H.264 is encoded again as progressive', testOptions, async ({signal}) => {
        const original = await createTestVideo({durationSec: 0.3, outputOptions: {vf: 'setfield=tff', flags: '+ildct'}});
        const item = await uploadTestFile(client, original);

        assert.notDeepEqual(findBox(await server.anonymous.get(item.url), 'mdat'), findBox(original, 'mdat'));
        assertFields(await probeRendition(item, signal), {isInterlaced: false});
    });

    test('a file that ends in zeros fails as file_corrupt', testOptions, async () => {
        const original = await createTestVideo({outputOptions: {vf: 'noise=alls=60:allf=t', movflags: '+faststart'}});

        await assertConversionFails(client, Buffer.concat([truncateToHalf(original)], original.length), 'file_corrupt');
    });
}

describeFfmpegBuilds(defineBuildTests);
