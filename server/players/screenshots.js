import fs from 'node:fs/promises';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {publishRecordChanges} from '../database/changeBus.js';
import {ApiError, createValidationError} from '../http/apiError.js';

// An 8K panel has 33.2 million pixels.
const MAX_PIXEL_COUNT = 36_000_000;
// The long side of the screenshot and of its thumbnail.
const OUTPUT_SIZES = [1_920, 480];
// An app that has just read a screen can still load the screenshot that it was given.
const RELEASE_DELAY_MS = 600_000;

/** Encoding again proves that the image is complete, and drops all metadata. */
async function encodeScreenshot(body) {
    if (!Buffer.isBuffer(body) || (await fileTypeFromBuffer(body))?.mime !== 'image/jpeg') {
        throw new ApiError('unsupported_media_type', 'body must be a JPEG image');
    }

    const encodeImage = (size) =>
        sharp(body, {limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true})
            .resize(size, size, {fit: 'inside', withoutEnlargement: true})
            .jpeg({quality: 85})
            .toBuffer();

    return Promise.all(OUTPUT_SIZES.map(encodeImage)).catch(() => {
        throw createValidationError([{field: 'body', message: `must be a complete JPEG image of at most ${MAX_PIXEL_COUNT} pixels`}]);
    });
}

export async function storeScreenshot({clock, database, files}, {accountId, screenId}, body) {
    const images = await encodeScreenshot(body);

    await files.runWithFiles(async (reserveFile) => {
        const keys = [];

        for (const image of images) {
            keys.push(await reserveFile('public', 'jpg'));
            await fs.writeFile(files.getFilePath(keys.at(-1)), image);
        }

        await files.syncFiles(keys);
        await database.runTransaction(async (transaction) => {
            const previous = await transaction.queryRow(
                'SELECT ARRAY[screenshot_key, screenshot_thumbnail_key] AS keys FROM players WHERE screen_id = $1 FOR NO KEY UPDATE',
                [screenId],
            );

            if (!previous) {
                throw new ApiError('unauthorized', 'The screen was unpaired during the request');
            }

            await transaction.query(
                `UPDATE players SET revision = revision + 1, screenshot_at = $2, screenshot_key = $3, screenshot_thumbnail_key = $4
                 WHERE screen_id = $1`,
                [screenId, clock.now(), ...keys],
            );
            await files.retainFiles(transaction, keys);
            await files.releaseFiles(transaction, previous.keys, {delayMs: RELEASE_DELAY_MS});
            await publishRecordChanges(transaction, {accountId, collection: 'screens', ids: [screenId]});
        });
    });
}
