import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {encodeScreenshot} from '../screenshotEncoding.js';

test('a progressive screenshot is scaled like any other, and half of one is refused', async () => {
    const body = await sharp({create: {width: 2_400, height: 120, channels: 3, noise: {type: 'gaussian'}}})
        .jpeg({progressive: true})
        .toBuffer();
    const widths = await Promise.all((await encodeScreenshot(body)).map(async (image) => (await sharp(image).metadata()).width));

    assert.deepEqual(widths, [1_920, 480]);
    await assert.rejects(encodeScreenshot(body.subarray(0, body.length / 2)), {statusCode: 400});
});
