import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {uploadTestFile, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {encodeForScreen} from '../conversion/images/screenEncoding.js';
import {assertColor, assertQuadrantColors} from './assertions.js';
import {BLUE, drawImage, drawQuadrants, QUADRANT_COLORS, QUADRANT_FILTER, RED, WHITE} from './fixtures.js';

const DIM_QUADRANT_COLORS = QUADRANT_COLORS.map((color) => color.map((value) => value * 0.45));

const server = await startTestServer();
const client = await server.createOperator();

after(() => server.stop());

const drawGrain = (size) => sharp({create: {...size, channels: 3, noise: {type: 'gaussian', mean: 128, sigma: 30}}});

test('a grainy photo takes at most 0.25 bytes a pixel, also from an opaque PNG with an alpha channel', async () => {
    const source = await drawGrain({width: 600, height: 450}).ensureAlpha().png().toBuffer();
    const {format, bytes} = await encodeForScreen(source, {width: 400, height: 300, isLossless: true});

    assert.equal(format, 'jpg');
    assert.ok(bytes.length <= 30_000, `Expected at most 30,000 bytes, got ${bytes.length}`);
});

for (const [isLossless, expectedFormat] of [
    [true, 'png'],
    [false, 'jpg'],
]) {
    test(`the thin coloured strokes of a poster stay sharp as ${expectedFormat}`, async () => {
        const poster = drawImage({width: 256, height: 256}, (x, y) => (y < 128 ? [RED, BLUE][Math.floor(x / 6) % 2] : WHITE));
        const {format, bytes} = await encodeForScreen(await poster.png().toBuffer(), {width: 128, height: 128, isLossless});

        assert.equal(format, expectedFormat);
        await assertColor(bytes, RED, {x: 61.2 / 128, y: 0.25, tolerance: 16});
        await assertColor(bytes, BLUE, {x: 64.2 / 128, y: 0.25, tolerance: 16});
    });
}

test('a photo with transparency keeps it', async () => {
    const source = await drawGrain({width: 64, height: 64}).ensureAlpha(0.5).png().toBuffer();
    const {bytes} = await encodeForScreen(source, {width: 32, height: 32, isLossless: true});

    assert.equal((await sharp(bytes).stats()).isOpaque, false);
});

test('the backdrop of a picture with a plain margin is that colour', async () => {
    const poster = drawQuadrants().extend({top: 32, right: 32, bottom: 32, left: 32, background: '#808080'});

    assert.deepEqual((await uploadTestFile(client, await poster.png().toBuffer())).backdrop, {color: '#808080'});
});

test('the backdrop of any other picture is a tiny, dim and blurred copy', async () => {
    const {backdrop} = await uploadTestFile(client, await drawQuadrants().resize(640).jpeg().toBuffer());
    const bytes = await server.anonymous.get(backdrop.url);

    assert.ok(bytes.length < 5_000, `Expected fewer than 5,000 bytes, got ${bytes.length}`);
    await assertQuadrantColors(bytes, DIM_QUADRANT_COLORS);
    await assertColor(bytes, [57, 57, 0], {y: 0.1, tolerance: 15});
});

test('a video has a backdrop of either kind', VIDEO_TEST_OPTIONS, async () => {
    const {backdrop} = await uploadTestVideo(client, {outputOptions: {vf: QUADRANT_FILTER}});

    await assertQuadrantColors(await server.anonymous.get(backdrop.url), DIM_QUADRANT_COLORS);
    assert.deepEqual((await uploadTestVideo(client, {color: 'white'})).backdrop, {color: '#ffffff'});
});
