import path from 'node:path';
import {decodeBmp, readBmpHeader} from './bmpDecoding.js';
import {decodeHeif} from './heifDecoding.js';
import {openImage, throwCorruptImageError} from './imageRendering.js';
import {rasterizeSvg, readSvgHeader} from './svgDecoding.js';

/**
 * @typedef {object} ImageHeader
 * @property {string} format As sharp names it, or "bmp".
 * @property {number} width As displayed, after the orientation.
 * @property {number} height
 * @property {boolean} hasAlpha
 * @property {boolean} isProgressive Its decoder holds the whole picture in memory.
 * @property {string} [chromaSubsampling] Of a JPEG, such as "4:2:0".
 * @property {boolean} isAnimated
 * @property {number} frameCount
 */

// The further pages of a TIFF or HEIF file are no frames.
const ANIMATED_FORMATS = ['gif', 'webp'];
const HEADER_READERS = {'.bmp': readBmpHeader, '.svg': readSvgHeader};
const DECODERS = {
    bmp: ({sourcePath}) => decodeBmp(sourcePath),
    svg: ({sourcePath, image}) => rasterizeSvg(sourcePath, image).catch(throwCorruptImageError),
    // A crop is taken from the full resolution.
    heif: ({sourcePath, image, crop}) =>
        decodeHeif(sourcePath, crop ? Math.max(image.width, image.height) : undefined).catch(throwCorruptImageError),
};

async function readRasterHeader(sourcePath) {
    const {format, autoOrient, hasAlpha, isProgressive, chromaSubsampling, pages} = await openImage(sourcePath).metadata();

    return {
        format,
        ...autoOrient,
        hasAlpha,
        isProgressive,
        chromaSubsampling,
        ...(ANIMATED_FORMATS.includes(format) && {frameCount: pages ?? 1}),
    };
}

/** @returns {Promise<ImageHeader>} */
export async function readImageHeader(sourcePath) {
    const readHeader = HEADER_READERS[path.extname(sourcePath)] ?? readRasterHeader;
    const {frameCount = 1, isProgressive = false, ...header} = await readHeader(sourcePath).catch(throwCorruptImageError);

    return {...header, isProgressive, frameCount, isAnimated: frameCount > 1};
}

/** Resolves to the still image of a render plan, as a path or a buffer that sharp can open. */
export async function decodeSource(plan) {
    return DECODERS[plan.image.format]?.(plan) ?? plan.sourcePath;
}
