import sharp from 'sharp';
import {cropImage} from '../../editing/imageCropping.js';
import {ConversionError} from '../conversionError.js';
import {isDarkArtwork} from './darkArtwork.js';

export const RENDITION_SIZE = 4_096;
export const THUMBNAIL_SIZE = 480;
const UHD_PIXEL_COUNT = 3_840 * 2_160;

export const ENCODER_OPTIONS = {
    // Chroma subsampling would smear coloured text.
    jpg: {quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false},
    png: {adaptiveFiltering: true},
    gif: {effort: 3, keepDuplicateFrames: true},
    // Only animations are WebP. smartSubsample would double their encoding time.
    webp: {quality: 90, effort: 2},
};

// Each file is read once, so the operation cache would only keep memory and deleted files.
sharp.cache(false);

export function throwCorruptImageError(error) {
    throw new ConversionError('file_corrupt', error.message);
}

/** Tolerates decoder warnings, which the JPEG files of many phones cause. The caller checks the pixel count. */
export function openImage(source, options) {
    return sharp(source, {failOn: 'error', limitInputPixels: false, autoOrient: true, ...options});
}

/** Resolves to the size of one frame. */
export async function readImageSize(source) {
    const {width, height} = await openImage(source).metadata();

    return {width, height};
}

export function limitSize(pipeline, maxSize) {
    return pipeline.resize(maxSize, maxSize, {fit: 'inside', withoutEnlargement: true});
}

export function decodePixels(pipeline) {
    return pipeline.raw().toBuffer({resolveWithObject: true}).catch(throwCorruptImageError);
}

/** Resolves to one JPEG without metadata for each of `maxSizes`. They are encoded in turn, since each decodes the source. */
export async function encodeJpegCopies(source, maxSizes) {
    const copies = [];

    for (const maxSize of maxSizes) {
        copies.push(
            await limitSize(sharp(source, {autoOrient: true}), maxSize)
                .jpeg({quality: 85, optimiseCoding: false})
                .toBuffer(),
        );
    }

    return copies;
}

async function writeOutput(pipeline, {format, path}, encoderOptions) {
    pipeline.toFormat(format, encoderOptions);

    try {
        await pipeline.toFile(path);
    } catch (error) {
        // sharp's errors have no code. An image that encodes to memory is not corrupt, so the disk was at fault.
        await pipeline.toBuffer().catch(throwCorruptImageError);
        throw error;
    }
}

/** Encodes two pipelines to the outputs of `plan`. Waits for both also after a failure, so that neither recreates a discarded file. */
export async function encodeOutputs({rendition, thumbnail}, {renditionPipeline, thumbnailPipeline, encoderOptions}) {
    const writes = [
        writeOutput(renditionPipeline, rendition, {...ENCODER_OPTIONS[rendition.format], ...encoderOptions}),
        writeOutput(thumbnailPipeline, thumbnail),
    ];

    await Promise.all(writes).finally(() => Promise.allSettled(writes));
}

/**
 * True for a 4:2:0 file, such as a camera's, that keeps its size and has more pixels than a 4K panel. 4:4:4 would add no detail to it, and
 * double the samples that are encoded here and decoded for each screen.
 */
function canKeepSubsampling({image: {chromaSubsampling, width, height}, crop}) {
    return chromaSubsampling === '4:2:0' && !crop && width * height > UHD_PIXEL_COUNT && Math.max(width, height) <= RENDITION_SIZE;
}

/** Writes the rendition and the thumbnail of a still image: upright, 8-bit sRGB and without metadata. `source` is a path or a buffer. */
export async function renderImage(source, plan) {
    const openSource = async (maxSize) => limitSize(await cropImage(openImage(source), plan.crop), maxSize).rotate(plan.rotation);

    // The JPEG decoder can shrink by 8, which is faster than resizing. Anything else is decoded once for both outputs.
    if (plan.image.format === 'jpeg' && !plan.image.isProgressive) {
        return encodeOutputs(plan, {
            renditionPipeline: await openSource(RENDITION_SIZE),
            thumbnailPipeline: await openSource(THUMBNAIL_SIZE),
            encoderOptions: canKeepSubsampling(plan) ? {chromaSubsampling: '4:2:0'} : {},
        });
    }

    const {data, info} = await decodePixels(await openSource(RENDITION_SIZE));
    const flattenOptions = isDarkArtwork({data, info}) && {background: 'white'};
    const openPixels = () =>
        openImage(data, {raw: {width: info.width, height: info.height, channels: info.channels}}).flatten(flattenOptions);

    return encodeOutputs(plan, {renditionPipeline: openPixels(), thumbnailPipeline: limitSize(openPixels(), THUMBNAIL_SIZE)});
}
