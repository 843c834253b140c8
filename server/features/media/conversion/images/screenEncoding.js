import {decodePixels, ENCODER_OPTIONS, openImage} from './imageRendering.js';

const PHOTO_BYTES_PER_PIXEL = 0.22;
const GRAPHIC_BYTES_PER_PIXEL = 0.75;
// The share of pixels that equal their left neighbour, from which a picture is text or artwork. A camera's noise keeps a photo below it.
const MIN_GRAPHIC_FLAT_RATIO = 0.35;
const OPAQUE_ALPHA = 255;

// Each list runs from the best quality to the smallest file.
const LOSSLESS_ENCODING = {format: 'png', options: ENCODER_OPTIONS.png};
const JPEG_ENCODINGS = [
    {quality: 90, chromaSubsampling: '4:4:4'},
    {quality: 80, chromaSubsampling: '4:4:4'},
    {quality: 75},
    {quality: 60},
    {quality: 45},
].map((options) => ({format: 'jpg', options}));
const TRANSPARENT_ENCODINGS = [90, 70].map((quality) => ({format: 'webp', options: {quality, effort: 2, smartSubsample: true}}));

function analyzePixels({data, info: {width, height, channels}}) {
    let flatCount = 0;
    let isOpaque = true;

    for (let offset = 0; offset < data.length; offset += channels) {
        const leftOffset = offset - channels;

        flatCount += data[offset] === data[leftOffset] && data[offset + 1] === data[leftOffset + 1] ? 1 : 0;
        isOpaque &&= channels < 4 || data[offset + 3] === OPAQUE_ALPHA;
    }

    return {isGraphic: flatCount >= MIN_GRAPHIC_FLAT_RATIO * width * height, isOpaque};
}

/**
 * Scales a still picture to `width` × `height`, and encodes it in the best quality that fits a size limit for its kind of content.
 *
 * @param {boolean} options.isLossless The source has no compression artefacts, so PNG is tried first.
 * @returns {Promise<{format: string, bytes: Buffer}>}
 */
export async function encodeForScreen(source, {width, height, isLossless}) {
    // The JPEG decoder's own shrinking would blur small text.
    const pixels = await decodePixels(openImage(source).resize(width, height, {fit: 'fill', fastShrinkOnLoad: false}));
    const {isGraphic, isOpaque} = analyzePixels(pixels);
    const maxBytes = width * height * (isGraphic ? GRAPHIC_BYTES_PER_PIXEL : PHOTO_BYTES_PER_PIXEL);
    const encodings = [...(isLossless && isGraphic ? [LOSSLESS_ENCODING] : []), ...(isOpaque ? JPEG_ENCODINGS : TRANSPARENT_ENCODINGS)];
    const raw = {width, height, channels: pixels.info.channels};
    let result;

    for (const {format, options} of encodings) {
        result = {format, bytes: await openImage(pixels.data, {raw}).toFormat(format, options).toBuffer()};

        if (result.bytes.length <= maxBytes) {
            break;
        }
    }

    return result;
}
