import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {assertFields} from '../../../testing/assertFields.js';
import {createTestImage, uploadTestFile, VIDEO_TEST_OPTIONS, waitUntilProcessed} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {assertColor, assertConversionFails, assertQuadrantColors, downloadFiles} from './assertions.js';
import {
    BLUE,
    createHeic,
    DISPLAY_P3_HEX_COLOR,
    drawImage,
    drawQuadrants,
    drawTexture,
    GREEN,
    QUADRANT_COLORS,
    QUADRANT_FILTER,
    RED,
    rotateQuadrantColors,
    SRGB_COLOR,
    truncateToHalf,
    WHITE,
} from './fixtures.js';

const server = await startTestServer();
const client = await server.createOperator();

after(() => server.stop());

const drawSrgbColor = () => drawImage({width: 32, height: 32}, () => SRGB_COLOR);

async function convertImage(bytesPromise) {
    return downloadFiles(server.anonymous, await uploadTestFile(client, await bytesPromise));
}

async function rotateImage({id}, degrees) {
    return downloadFiles(server.anonymous, await waitUntilProcessed(client, await client.post(`/media/${id}/rotate`, {degrees})));
}

async function readSize(image) {
    const {width, height} = await sharp(image).metadata();

    return [width, height];
}

for (const [orientation, transformToStored] of [
    [1, (image) => image],
    [2, (image) => image.flop()],
    [3, (image) => image.rotate(180)],
    [4, (image) => image.flip()],
    [5, (image) => image.flop().rotate(270)],
    [6, (image) => image.rotate(270)],
    [7, (image) => image.flop().rotate(90)],
    [8, (image) => image.rotate(90)],
]) {
    test(`a JPEG with EXIF orientation ${orientation} is upright, and rotates clockwise`, async () => {
        const item = await convertImage(transformToStored(drawQuadrants()).withMetadata({orientation}).jpeg().toBuffer());

        assert.deepEqual([item.width, item.height], [64, 32]);
        await assertQuadrantColors(item.rendition, QUADRANT_COLORS);
        await assertQuadrantColors(item.thumbnail, QUADRANT_COLORS);
        await assertQuadrantColors((await rotateImage(item, 90)).rendition, rotateQuadrantColors(90));
    });
}

test('a photo stored as 4032×3024 with orientation 6 is 3024×4032', async () => {
    const storedImage = sharp({create: {width: 4032, height: 3024, channels: 3, background: 'red'}});
    const item = await convertImage(storedImage.withMetadata({orientation: 6}).jpeg().toBuffer());

    assert.deepEqual([item.width, item.height], [3024, 4032]);
    assert.deepEqual(await readSize(item.rendition), [3024, 4032]);
    assert.deepEqual(await readSize(item.thumbnail), [360, 480]);
});

test('a panorama reports its own size and is served at 4096 pixels', async () => {
    const item = await convertImage(createTestImage({width: 32_768, height: 16, format: 'jpeg'}));

    assert.deepEqual([item.width, item.height], [32_768, 16]);
    assert.deepEqual(await readSize(item.rendition), [4096, 2]);
    assert.deepEqual(await readSize(item.thumbnail), [480, 1]);
});

test('250 megapixels are accepted, and one more row is refused', async () => {
    const jpeg = await sharp({limitInputPixels: false, create: {width: 50_000, height: 5_000, channels: 3, background: 'red'}})
        .jpeg({optimiseCoding: false})
        .toBuffer();

    assert.deepEqual(await readSize((await convertImage(jpeg)).rendition), [4096, 410]);

    jpeg.writeUInt16BE(5_001, jpeg.indexOf('ffc0', 'hex') + 5);
    await assertConversionFails(client, jpeg, 'image_too_large');
});

for (const [name, encodeImage] of [
    ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
    ['a Display P3 PNG', (image) => image.withIccProfile('p3').png()],
    ['a Display P3 WebP', (image) => image.withIccProfile('p3').webp()],
    ['a Display P3 AVIF', (image) => image.withIccProfile('p3').avif({effort: 0})],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
]) {
    test(`${name} is served in 8-bit sRGB, with a JPEG thumbnail`, async () => {
        const {rendition, thumbnail} = await convertImage(encodeImage(drawSrgbColor()).toBuffer());

        await assertColor(rendition, SRGB_COLOR);
        await assertColor(thumbnail, SRGB_COLOR);
        assert.equal((await sharp(rendition).metadata()).depth, 'uchar');
        assert.equal((await sharp(thumbnail).metadata()).format, 'jpeg');
    });
}

test('a CMYK JPEG is served in sRGB', async () => {
    const printableColor = [190, 70, 60];
    const image = drawImage({width: 32, height: 32}, () => printableColor);
    const {rendition} = await convertImage(image.withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer());

    assert.equal((await sharp(rendition).metadata()).space, 'srgb');
    await assertColor(rendition, printableColor, {tolerance: 18});
});

test('a HEIC is upright', VIDEO_TEST_OPTIONS, async () => {
    const item = await convertImage(createHeic({filter: QUADRANT_FILTER, clockwiseDegrees: 90}));

    assert.deepEqual([item.width, item.height], [64, 128]);
    await assertQuadrantColors(item.rendition, rotateQuadrantColors(90));
    await assertQuadrantColors((await rotateImage(item, 90)).thumbnail, rotateQuadrantColors(180));
});

test('a Display P3 HEIC is served in sRGB, whether it embeds a profile or names its primaries', VIDEO_TEST_OPTIONS, async () => {
    const {icc} = await sharp(await drawSrgbColor().withIccProfile('p3').png().toBuffer()).metadata();
    const filter = `drawbox=color=${DISPLAY_P3_HEX_COLOR}:thickness=fill`;

    for (const colorInformation of [Buffer.concat([Buffer.from('prof'), icc]), Buffer.from('nclx\0\x0c\0\x0d\0\x06\x80', 'latin1')]) {
        await assertColor((await convertImage(createHeic({filter, colorInformation}))).rendition, SRGB_COLOR, {tolerance: 20});
    }
});

for (const [name, encodeImage] of [
    ['PNG', (image) => image.png()],
    ['16-bit greyscale PNG', (image) => image.toColourspace('grey16').png()],
    ['WebP', (image) => image.webp()],
    ['AVIF', (image) => image.avif({effort: 0})],
    ['GIF', (image) => image.gif()],
]) {
    test(`${name} keeps its transparency`, async () => {
        const image = drawImage({width: 32, height: 32}, (x) => [...WHITE, x < 16 ? 0 : 255]);
        const {rendition, thumbnail} = await convertImage(encodeImage(image).toBuffer());

        for (const file of [rendition, thumbnail]) {
            assert.equal((await sharp(file).metadata()).format, 'png');
            await assertQuadrantColors(await sharp(file).flatten({background: 'red'}).toBuffer(), [RED, WHITE, WHITE, RED]);
        }
    });
}

for (const format of ['gif', 'webp']) {
    test(`an animated ${format} keeps its frames and timing, also when rotated`, async () => {
        const frameColors = [RED, GREEN, BLUE];
        const timing = {delay: [100, 200, 300], loop: 0};
        const frames = drawImage({width: 64, height: 96, pageHeight: 32}, (x, y) => (x < 32 ? frameColors[Math.floor(y / 32)] : WHITE));
        const item = await convertImage(frames.toFormat(format, timing).toBuffer());

        for (const [{rendition, thumbnail, width, height}, expectedSize, getExpectedColors] of [
            [item, [64, 32], (color) => [color, WHITE, WHITE, color]],
            [await rotateImage(item, 90), [32, 64], (color) => [color, color, WHITE, WHITE]],
            [await rotateImage(item, 90), [64, 32], (color) => [WHITE, color, color, WHITE]],
        ]) {
            assertFields(await sharp(rendition).metadata(), timing);
            assert.deepEqual([[width, height], await readSize(rendition)], [expectedSize, expectedSize]);
            await assertQuadrantColors(thumbnail, getExpectedColors(GREEN));

            for (const [page, color] of frameColors.entries()) {
                await assertQuadrantColors(await sharp(rendition, {page}).png().toBuffer(), getExpectedColors(color));
            }
        }
    });

    test(`half an animated ${format} fails as file_corrupt`, async () => {
        const animation = await drawTexture({width: 64, height: 320, pageHeight: 64}).toFormat(format).toBuffer();

        await assertConversionFails(client, truncateToHalf(animation), 'file_corrupt');
    });
}

for (const [width, height, sourceSubsampling, expectedSubsampling] of [
    [4_032, 3_024, '4:2:0', '4:2:0'],
    [4_032, 3_024, '4:4:4', '4:4:4'],
    [1_920, 1_080, '4:2:0', '4:4:4'],
    [4_200, 2_100, '4:2:0', '4:4:4'],
]) {
    test(`a ${width}×${height} JPEG in ${sourceSubsampling} is served in ${expectedSubsampling}`, async () => {
        const source = sharp({create: {width, height, channels: 3, background: 'red'}}).jpeg({chromaSubsampling: sourceSubsampling});
        const {rendition} = await convertImage(source.toBuffer());

        assert.equal((await sharp(rendition).metadata()).chromaSubsampling, expectedSubsampling);
    });
}

test('coloured strokes one pixel wide are not smeared', async () => {
    const stripes = drawImage({width: 32, height: 32}, (x) => (x % 2 === 0 ? RED : BLUE));

    await assertColor((await convertImage(stripes.clone().png().toBuffer())).rendition, RED, {tolerance: 0});
    await assertColor((await convertImage(stripes.jpeg({quality: 100, chromaSubsampling: '4:4:4'}).toBuffer())).rendition, RED);
});

for (const format of ['jpeg', 'png', 'webp', 'avif']) {
    test(`no file served for a ${format} has its location metadata`, async () => {
        const original = await drawQuadrants()
            .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '46/1 46/1 12/1'}})
            .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>')
            .toFormat(format)
            .toBuffer();
        const {rendition, thumbnail} = await convertImage(original);
        const hasMetadata = async (file) =>
            Object.keys(await sharp(file).metadata()).some((key) => ['exif', 'xmp', 'comments'].includes(key));

        assert.deepEqual(await Promise.all([original, rendition, thumbnail].map(hasMetadata)), [true, false, false]);
    });
}

for (const format of ['jpeg', 'png', 'webp', 'avif', 'gif']) {
    test(`half a ${format} fails as file_corrupt`, async () => {
        const image = await drawTexture({width: 128, height: 128}).toFormat(format, {effort: 1}).toBuffer();

        await assertConversionFails(client, truncateToHalf(image), 'file_corrupt');
    });
}

test('a truncated HEIC fails as file_corrupt', VIDEO_TEST_OPTIONS, async () => {
    await assertConversionFails(client, (await createHeic({filter: 'noise=alls=100'})).subarray(0, -500), 'file_corrupt');
});

test('a JPEG that only causes a decoder warning is accepted', async () => {
    const jpeg = await drawQuadrants().jpeg().toBuffer();
    const scanOffset = jpeg.indexOf('ffda', 'hex');
    const item = await convertImage(Buffer.concat([jpeg.subarray(0, scanOffset), Buffer.of(1, 2, 3), jpeg.subarray(scanOffset)]));

    await assertQuadrantColors(item.rendition, QUADRANT_COLORS);
});

test('a PNG is recognized when a large metadata chunk precedes its pixels', async () => {
    const png = await drawQuadrants().png().toBuffer();
    const chunk = Buffer.alloc(300_012, 'a');

    chunk.writeUInt32BE(300_000);
    chunk.write('tEXtComment\0', 4);
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);

    await assertQuadrantColors(
        (await convertImage(Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]))).rendition,
        QUADRANT_COLORS,
    );
});

for (const [color, side, expectedCorner] of [
    ['black', 10, [255, 255, 255, 255]],
    ['red', 10, [0, 0, 0, 0]],
    ['black', 38, [0, 0, 0, 0]],
]) {
    test(`a ${color} square of ${side} px on a transparent 40 px image gets the background ${expectedCorner}`, async () => {
        const margin = (40 - side) / 2;
        const original = await sharp({create: {width: side, height: side, channels: 4, background: color}})
            .extend({top: margin, right: margin, bottom: margin, left: margin, background: 'transparent'})
            .png()
            .toBuffer();
        const rendition = await client.get((await uploadTestFile(client, original)).url);
        const pixels = await sharp(rendition).ensureAlpha().raw().toBuffer();

        assert.deepEqual([...pixels.subarray(0, 4)], expectedCorner);
    });
}
