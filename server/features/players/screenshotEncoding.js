import {fileTypeFromBuffer} from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {ApiError, createValidationError} from '../../platform/http/apiError.js';
import {runImageTask} from '../media/conversion/images/imageProcessPool.js';
import {encodeJpegCopies, THUMBNAIL_SIZE} from '../media/conversion/images/imageRendering.js';

// An 8K panel has 33.2 million pixels.
const MAX_PIXEL_COUNT = 36_000_000;
const SCREENSHOT_SIZE = 1_920;
// A comment, an application segment other than JFIF and ICC, or data after the end marker. Compressed pixels never contain a marker.
const METADATA_PATTERN = /\xff([\xe1\xe3-\xef\xfe]|\xd9.)/s;

// The decoder of a progressive JPEG holds the whole picture in memory. A canvas never makes one.
const limitProgressiveDecoding = pLimit(1);

/** Resolves to the screenshot and its thumbnail, both without metadata. A JPEG that needs no change, as from a canvas, is kept as it is. */
export async function encodeScreenshot(body) {
    if (!Buffer.isBuffer(body) || (await fileTypeFromBuffer(body))?.mime !== 'image/jpeg') {
        throw new ApiError('unsupported_media_type', 'body must be a JPEG image');
    }

    try {
        const {width, height, isProgressive} = await sharp(body, {limitInputPixels: MAX_PIXEL_COUNT}).metadata();
        const needsEncoding = Math.max(width, height) > SCREENSHOT_SIZE || METADATA_PATTERN.test(body.toString('latin1'));
        // Decoding the image for its thumbnail proves that it is complete.
        const maxSizes = needsEncoding ? [THUMBNAIL_SIZE, SCREENSHOT_SIZE] : [THUMBNAIL_SIZE];
        const [thumbnail, screenshot = body] = await (isProgressive
            ? limitProgressiveDecoding(() => runImageTask('encodeJpegCopies', [body, maxSizes]))
            : encodeJpegCopies(body, maxSizes));

        return [screenshot, thumbnail];
    } catch {
        throw createValidationError([{field: 'body', message: `must be a complete JPEG image of at most ${MAX_PIXEL_COUNT} pixels`}]);
    }
}
