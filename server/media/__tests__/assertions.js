import assert from 'node:assert/strict';
import sharp from 'sharp';
import {assertFields} from '../../testing/assertFields.js';
import {createUploadForm, waitUntilProcessed} from '../../testing/testMedia.js';

const QUADRANT_CENTERS = [
    {x: 0.25, y: 0.25},
    {x: 0.75, y: 0.25},
    {x: 0.75, y: 0.75},
    {x: 0.25, y: 0.75},
];

/** `x` and `y` are fractions of the size. Ignores any colour profile, as a TV's browser may. */
export async function assertColor(image, expectedColor, {x = 0.5, y = 0.5, tolerance = 10} = {}) {
    const {data, info} = await sharp(image, {ignoreIcc: true}).raw().toBuffer({resolveWithObject: true});
    const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const actualColor = [...data.subarray(offset, offset + info.channels)];

    assert.ok(
        expectedColor.every((sample, index) => Math.abs(sample - actualColor[index]) <= tolerance),
        `Expected ${expectedColor} at (${x}, ${y}), got ${actualColor}`,
    );
}

export async function assertQuadrantColors(image, expectedColors) {
    for (const [index, center] of QUADRANT_CENTERS.entries()) {
        await assertColor(image, expectedColors[index], {...center, tolerance: 48});
    }
}

export async function readStorageUsed(client) {
    return (await client.get('/me')).storageUsedBytes;
}

export async function assertConversionFails(client, bytes, expectedCode) {
    const initialUsedBytes = await readStorageUsed(client);
    const item = await waitUntilProcessed(client, await client.post('/media', createUploadForm(bytes)));

    assertFields(item, {status: 'failed', failureCode: expectedCode, sizeBytes: 0, url: null});
    assert.equal(await readStorageUsed(client), initialUsedBytes);
}
