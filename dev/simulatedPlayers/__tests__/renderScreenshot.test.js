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

test('a screenshot has the size of the display area, and the backdrop beside an item that may not be cropped', async () => {
    const jpeg = await renderScreenshot({
        config: {rotation: 0, resizeMode: 'fill', background: 'auto', insets: {top: 0, right: 0, bottom: 0.5, left: 0}},
        item: {...item, cropAllowed: false, backdrop: {color: '#ff0000'}},
        resolution: '1920x1080',
        convertToLocalUrl: String,
    });
    const {data, info} = await sharp(jpeg).raw().toBuffer({resolveWithObject: true});

    assert.deepEqual([info.width, info.height, data[0] > 240, data[1] < 16], [1280, 360, true, true]);
});
