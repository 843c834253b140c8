import {LIMITS} from '@vitrina/contract';
import {ConversionError} from '../conversionError.js';
import {runImageTask} from './imageProcessPool.js';

/** @returns {Promise<import('./imageDecoding.js').ImageHeader>} */
export async function probeImage({sourcePath, rotation, signal}) {
    const image = await runImageTask('readImageHeader', [sourcePath], {signal});
    // Only a rotation holds every frame of an animation in memory.
    const pixelCount = image.width * image.height * (rotation === 0 ? 1 : image.frameCount);

    if (pixelCount > LIMITS.imagePixels) {
        throw new ConversionError('image_too_large', `An image must have at most ${LIMITS.imagePixels} pixels, got ${pixelCount}`);
    }

    return image;
}
