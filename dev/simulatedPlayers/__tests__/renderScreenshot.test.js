import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RESIZE_MODES} from '@vitrina/contract';
import sharp from 'sharp';
import {renderScreenshot} from '../renderScreenshot.js';

const whiteSquare = await sharp({create: {width: 301, height: 301, channels: 3, background: 'white'}})
    .png()
    .toBuffer();
const item = {type: 'image', url: `data:image/png;base64,${whiteSquare.toString('base64')}`};

for (const [rotation, expectedSize] of [
    [0, [1280, 720]],
    [90, [720, 1280]],
]) {
    for (const resizeMode of RESIZE_MODES) {
        test(`a square at rotation ${rotation} with ${resizeMode} is upright, with bars only for fit`, async () => {
            const jpeg = await renderScreenshot({config: {rotation, resizeMode}, item, resolution: '1920x1080', convertToLocalUrl: String});
            const {data, info} = await sharp(jpeg).raw().toBuffer({resolveWithObject: true});

            assert.deepEqual([info.width, info.height], expectedSize);
            assert.equal(data[0] < 128, resizeMode === 'fit');
        });
    }
}
