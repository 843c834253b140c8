import {LIMITS} from '@vitrina/contract';
import {ConversionError} from '../conversionError.js';
import {openImage, throwCorruptImageError} from './imageRendering.js';

/** Reads an image's header. `width` and `height` are as displayed, after its orientation. */
export async function probeImage({sourcePath, rotation}) {
    const {format, autoOrient, hasAlpha, pages} = await openImage(sourcePath).metadata().catch(throwCorruptImageError);
    const isAnimated = pages > 1 && format !== 'heif';
    // Only a rotation holds every frame of an animation in memory.
    const pixelCount = autoOrient.width * autoOrient.height * (isAnimated && rotation !== 0 ? pages : 1);

    if (pixelCount > LIMITS.imagePixels) {
        throw new ConversionError('image_too_large', `An image must have at most ${LIMITS.imagePixels} pixels, got ${pixelCount}`);
    }

    return {format, ...autoOrient, hasAlpha, isAnimated};
}
