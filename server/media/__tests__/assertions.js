import assert from 'node:assert/strict';
import sharp from 'sharp';
import {createUploadForm, waitUntilProcessed} from '../../testing/testMedia.js';
import {waitUntil} from '../../testing/waitUntil.js';

const QUADRANT_CENTERS = [
    {x: 0.25, y: 0.25},
    {x: 0.75, y: 0.25},
    {x: 0.75, y: 0.75},
    {x: 0.25, y: 0.75},
];

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])), expected);
}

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

/** Waits until the media directory holds exactly the files that items refer to, and those whose delayed deletion is scheduled. */
export function waitUntilFilesMatchRows(storage) {
    return waitUntil(async () => {
        const rows = await storage.database.queryRows(
            `SELECT key FROM media, unnest(ARRAY[original_key, rendition_key, thumbnail_key]) AS key WHERE key IS NOT NULL
             UNION SELECT key FROM unreferenced_files WHERE owner_id IS NULL`,
        );

        return String(rows.map(({key}) => key).sort()) === String(await storage.listFileKeys());
    });
}
