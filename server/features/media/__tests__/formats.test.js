import assert from 'node:assert/strict';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {assertFields} from '../../../testing/assertFields.js';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createTestImage, createTestVideo, runCommand, uploadTestFile, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {detectExtension} from '../upload/fileFormats.js';
import {assertColor, assertConversionFails, assertQuadrantColors, downloadFiles} from './assertions.js';
import {
    BLUE,
    drawImage,
    drawQuadrants,
    drawTexture,
    GREEN,
    QUADRANT_COLORS,
    QUADRANT_FILTER,
    RED,
    truncateToHalf,
    WHITE,
} from './fixtures.js';
import {createGridHeic, createHevcItem} from './heifFixtures.js';

const server = await startTestServer();
const client = await server.createOperator();

after(() => server.stop());

const convertFile = async (bytes) => downloadFiles(server.anonymous, await uploadTestFile(client, await bytes));
const createSvg = (content, prolog = '') =>
    Buffer.from(`${prolog}<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 2">${content}</svg>`);
const createBmp = (pixelFormat) =>
    createTestVideo({format: 'bmp', outputOptions: {'c:v': 'bmp', vf: QUADRANT_FILTER, pix_fmt: pixelFormat, 'frames:v': 1}});

for (const pixelFormat of ['bgr24', 'bgra', 'pal8']) {
    test(`a ${pixelFormat} BMP is converted`, VIDEO_TEST_OPTIONS, async () => {
        const item = await convertFile(createBmp(pixelFormat));

        assertFields(item, {type: 'image', width: 64, height: 48});
        await assertQuadrantColors(item.rendition, QUADRANT_COLORS);
    });
}

test('half a BMP fails as file_corrupt, and one with too many pixels as image_too_large', VIDEO_TEST_OPTIONS, async () => {
    const bmp = await createBmp('bgr24');

    await assertConversionFails(client, truncateToHalf(bmp), 'file_corrupt');
    bmp.writeInt32LE(-4_000_000, 22);
    await assertConversionFails(client, bmp, 'image_too_large');
});

test('a TIFF is upright, and one of several pages shows the first', async () => {
    const pages = drawImage({width: 128, height: 128, pageHeight: 64}, (_, y) => (y < 64 ? RED : BLUE));
    const upright = await convertFile(drawQuadrants().rotate(270).withMetadata({orientation: 6}).tiff({compression: 'lzw'}).toBuffer());
    const firstPage = await convertFile(pages.tiff({compression: 'none'}).toBuffer());

    await assertQuadrantColors(upright.rendition, QUADRANT_COLORS);
    assertFields(firstPage, {width: 128, height: 64});
    await assertColor(firstPage.rendition, RED, {y: 0.9});
    await assertConversionFails(client, truncateToHalf(await drawTexture({width: 128, height: 128}).tiff().toBuffer()), 'file_corrupt');
});

test('an SVG is drawn at 3,840 pixels with sharp edges, also after a long prolog', async () => {
    const prolog = `\ufeff<?xml version="1.0"?>\n<!-- ${'Generator '.repeat(200)} -->\n<!DOCTYPE svg [<!ENTITY color "blue">]>\n`;
    const item = await convertFile(
        createSvg('<rect width="32" height="2" fill="red"/><rect width="16" height="2" fill="&color;"/>', prolog),
    );

    assertFields(item, {type: 'image', width: 3_840, height: 240});
    assert.equal((await sharp(item.rendition).metadata()).format, 'png');
    await assertColor(item.rendition, BLUE, {x: 0.499});
    await assertColor(item.rendition, RED, {x: 0.501});
    await assertConversionFails(client, truncateToHalf(createSvg('<rect/>'.repeat(20))), 'file_corrupt');
});

test('an SVG shows an embedded picture, runs no script, and loads no file or URL', async (testContext) => {
    const redPng = await createTestImage();
    let requestCount = 0;
    const pictureServer = http.createServer((_, response) => response.end(redPng, () => (requestCount += 1))).listen(0, '127.0.0.1');

    testContext.after(() => pictureServer.close());
    await once(pictureServer, 'listening');

    await runWithTemporaryPath('red.png', async (filePath) => {
        const url = `http://127.0.0.1:${pictureServer.address().port}/${path.basename(filePath)}`;
        const formatImage = (href, x) => `<image href="${href}" x="${x}" width="16" height="2" preserveAspectRatio="none"/>`;

        await fs.writeFile(filePath, redPng);

        const {rendition} = await convertFile(
            createSvg(
                [
                    `<style>@import url(${url});</style><rect id="ground" width="32" height="2" fill="lime"/>`,
                    '<script>document.getElementById("ground").setAttribute("fill", "red")</script>',
                    ...[url, filePath, `file://${filePath}`].map((href) => formatImage(href, 0)),
                    formatImage(`data:image/png;base64,${redPng.toString('base64')}`, 16),
                ].join(''),
            ),
        );

        await assertColor(rendition, GREEN, {x: 0.25});
        await assertColor(rendition, RED, {x: 0.75});
        assert.equal(requestCount, 0);
    });
});

test('the tiles of a HEIC grid that exceeds the picture keep their positions in every orientation', VIDEO_TEST_OPTIONS, async () => {
    const tiles = await Promise.all(['red', 'lime', 'white', 'blue'].map((color) => createHevcItem(`drawbox=c=${color}:t=fill`)));
    const stored = drawImage({width: 160, height: 80}, (x, y) => (y < 64 ? [RED, GREEN] : [WHITE, BLUE])[Math.floor(x / 128)]);
    const positions = [0.1, 0.3, 0.7, 0.9];

    for (const clockwiseDegrees of [0, 90, 180, 270]) {
        const {rendition} = await convertFile(createGridHeic(tiles, {width: 160, height: 80, clockwiseDegrees}));
        const {data, info} = await stored.clone().rotate(clockwiseDegrees).raw().toBuffer({resolveWithObject: true});

        for (const [x, y] of positions.flatMap((left) => positions.map((top) => [left, top]))) {
            const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;

            await assertColor(rendition, [...data.subarray(offset, offset + 3)], {x, y, tolerance: 48});
        }
    }
});

// The even lines of the source are black and the odd ones white, so a frame that was not deinterlaced has stripes.
const INTERLACED_OPTIONS = {vf: "geq=lum='if(mod(Y,2),235,16)':cb=128:cr=128,setfield=tff,setsar=4/3", flags: '+ilme+ildct'};

function readFirstFrame(rendition) {
    return runWithTemporaryPath('rendition.mp4', async (filePath) => {
        await fs.writeFile(filePath, rendition);

        const frameOptions = ['-frames:v', '1', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'];
        const {streams} = JSON.parse((await runCommand('ffprobe', ['-show_streams', '-of', 'json', filePath])).stdout);

        return {streams, samples: (await runCommand('ffmpeg', ['-i', filePath, ...frameOptions], {encoding: 'buffer'})).stdout};
    });
}

for (const [name, format, outputOptions] of [
    ['an AVI with MPEG-4', 'avi', {'c:v': 'mpeg4'}],
    ['an AVI with H.264', 'avi', {bf: 2}],
    ['a WMV', 'wmv', {'c:v': 'wmv2'}],
    ['an MPEG-1 file', 'mpg', {'c:v': 'mpeg1video'}],
    ['MPEG-2 without a container', 'm2v', {'c:v': 'mpeg2video'}],
    ['a progressive transport stream', 'ts', {}],
]) {
    test(`${name} becomes an H.264 MP4`, VIDEO_TEST_OPTIONS, async () => {
        const hasAudio = format !== 'm2v';
        const options = {format, frameRate: 25, durationSec: 1, hasAudio, outputOptions: {vf: QUADRANT_FILTER, ...outputOptions}};
        const item = await convertFile(createTestVideo(options));
        const {streams} = await readFirstFrame(item.rendition);

        assertFields(item, {type: 'video', width: 64, height: 48});
        assert.ok(Math.abs(item.durationSec - 1) < 0.2, `Expected 1 s, got ${item.durationSec}`);
        assert.deepEqual(
            streams.map((stream) => stream.codec_name),
            hasAudio ? ['h264', 'aac'] : ['h264'],
        );
        await assertQuadrantColors(item.thumbnail, QUADRANT_COLORS);
    });
}

for (const [name, format, outputOptions] of [
    ['AVCHD', 'm2ts', {'c:a': 'ac3', qp: 5}],
    ['MPEG-2', 'vob', {'c:v': 'mpeg2video', 'q:v': 2, aspect: '16:9'}],
]) {
    test(`interlaced, anamorphic ${name} becomes progressive with square pixels`, VIDEO_TEST_OPTIONS, async () => {
        const source = {width: 192, height: 144, frameRate: 25, durationSec: 1, hasAudio: true, format};
        const item = await convertFile(createTestVideo({...source, outputOptions: {...INTERLACED_OPTIONS, ...outputOptions}}));
        const {streams, samples} = await readFirstFrame(item.rendition);
        const readSample = (y) => samples[y * 256 + 128];

        assertFields(item, {width: 256, height: 144});
        assertFields(streams[0], {width: 256, height: 144, sample_aspect_ratio: '1:1', avg_frame_rate: '25/1'});
        assert.equal(streams[1].codec_name, 'aac');
        assert.ok(Math.abs(readSample(70) - readSample(71)) < 32, `Expected no stripes, got ${readSample(70)} and ${readSample(71)}`);
    });
}

test('a TIFF or WMV is recognized from 512 bytes that end inside its header', async () => {
    const detectFromHex = (hex) => detectExtension(Buffer.concat([Buffer.from(hex, 'hex')], 512));

    assert.equal(await detectFromHex('49492a0000001000'), 'tif');
    assert.equal(await detectFromHex(`3026b2758e66cf11a6d900aa0062ce6c${'00'.repeat(30)}0010`), 'asf');
});

test('a PowerPoint or Word file is refused with the advice to save it as a PDF', async () => {
    const createZipStart = (name) => {
        const header = Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(26), Buffer.from(name)]);

        header.writeUInt32LE(20_000, 18);
        header.writeUInt16LE(name.length, 26);

        return header;
    };
    const signatures = [
        ...['[Content_Types].xml', 'ppt/slides/slide1.xml', 'word/document.xml'].map(createZipStart),
        Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ];

    for (const signature of signatures) {
        await assert.rejects(detectExtension(Buffer.concat([signature], 8_192)), {
            code: 'unsupported_media_type',
            message: /save it as a PDF/,
            details: {reason: 'office_file'},
        });
    }

    await assert.rejects(detectExtension(createZipStart('photos/menu.jpg')), {details: undefined});
});
