import assert from 'node:assert/strict';
import {assertFields} from '../../../testing/assertFields.js';
import {decodeImage, matchesColor} from '../../../testing/pixels.js';
import {createUploadForm, waitUntilProcessed} from '../../../testing/testMedia.js';

const QUADRANT_CENTERS = [
    {x: 0.25, y: 0.25},
    {x: 0.75, y: 0.25},
    {x: 0.75, y: 0.75},
    {x: 0.25, y: 0.75},
];

/** `x` and `y` are fractions of the size. */
export async function assertColor(image, expectedColor, {x = 0.5, y = 0.5, tolerance = 10} = {}) {
    const actualColor = (await decodeImage(image)).getPixel(x, y);

    assert.ok(matchesColor(actualColor, expectedColor, tolerance), `Expected ${expectedColor} at (${x}, ${y}), got ${actualColor}`);
}

export async function assertQuadrantColors(image, expectedColors) {
    for (const [index, center] of QUADRANT_CENTERS.entries()) {
        await assertColor(image, expectedColors[index], {...center, tolerance: 48});
    }
}

/** Resolves to `item` with the bytes of its `rendition` and `thumbnail`. */
export async function downloadFiles(client, item) {
    return {...item, rendition: await client.get(item.url), thumbnail: await client.get(item.thumbnailUrl)};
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
