import {computeCropRegion, computeViewportSize} from '@vitrina/contract';
import {computeSourceCrop} from '../../editing/imageCropping.js';
import {probeImage} from './imageProbe.js';
import {runImageTask} from './imageProcessPool.js';

// Above the 64-megapixel mode of phone cameras.
const LARGE_IMAGE_PIXELS = 65_000_000;
// A progressive JPEG takes 6 bytes a pixel while it is decoded, and several times as long.
const LARGE_PROGRESSIVE_IMAGE_PIXELS = 25_000_000;
const LOSSLESS_FORMATS = ['png', 'gif', 'bmp'];

/** Graphics stay lossless, and photos become JPEG. */
function selectRenditionFormat({format, isAnimated, hasAlpha}) {
    if (isAnimated) {
        return format;
    }

    return hasAlpha || LOSSLESS_FORMATS.includes(format) ? 'png' : 'jpg';
}

async function writeOutputs({sourcePath, rotation, edits, size, signal, writeRenditions}, image) {
    const crop = computeSourceCrop({rotation, edits});
    const outputs = [
        {kind: 'primary', format: selectRenditionFormat(image)},
        {kind: 'thumbnail', format: image.hasAlpha ? 'png' : 'jpg'},
    ];
    const renditions = await writeRenditions(outputs, ([rendition, thumbnail]) =>
        runImageTask('renderPlan', [{sourcePath, image, rotation, crop, size, rendition, thumbnail}], {signal}),
    );

    return {renditions, ...computeViewportSize(computeCropRegion(crop, image), rotation)};
}

/** The Converter for still images of an ordinary size. */
export async function convertImage(input) {
    const image = await probeImage(input);
    const maxPixelCount = image.isProgressive ? LARGE_PROGRESSIVE_IMAGE_PIXELS : LARGE_IMAGE_PIXELS;

    return image.isAnimated || image.width * image.height > maxPixelCount ? null : writeOutputs(input, image);
}

/** The Converter for any image. */
export async function convertLargeImage(input) {
    return writeOutputs(input, await probeImage(input));
}
