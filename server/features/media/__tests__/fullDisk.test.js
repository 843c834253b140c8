import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import {test} from 'node:test';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {ConversionError} from '../conversion/conversionError.js';
import {renderImage} from '../conversion/images/imageRendering.js';
import {drawTexture} from './fixtures.js';

// Every write to this device fails with ENOSPC.
const FULL_DEVICE_PATH = '/dev/full';
const TEST_OPTIONS = {skip: !existsSync(FULL_DEVICE_PATH) && `${FULL_DEVICE_PATH} does not exist`};

for (const format of ['jpg', 'png', 'gif', 'webp']) {
    test(`a ${format} rendition that does not fit on the disk is an error, and not a corrupt file`, TEST_OPTIONS, async () => {
        // The smaller output fits in the encoder's buffer, and so fails only when it is closed.
        for (const size of [8, 400]) {
            await runWithTemporaryPath(`rendition.${format}`, async (path) => {
                const plan = {
                    image: {format: 'jpeg'},
                    rotation: 0,
                    rendition: {format, path},
                    thumbnail: {format: 'jpg', path: `${path}.jpg`},
                };

                await fs.symlink(FULL_DEVICE_PATH, path);
                await assert.rejects(
                    renderImage(await drawTexture({width: size, height: size}).jpeg().toBuffer(), plan),
                    (error) => !(error instanceof ConversionError),
                    `size ${size}`,
                );
                assert.ok((await fs.stat(plan.thumbnail.path)).size > 0);
            });
        }
    });
}
