import sharp from 'sharp';
import {findBox} from './heifFixtures.js';

export {createHeic, findBox} from './heifFixtures.js';

export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];
export const WHITE = [255, 255, 255];
/** Clockwise from the top left. */
export const QUADRANT_COLORS = [RED, GREEN, BLUE, WHITE];
/** Draws QUADRANT_COLORS over a red video. */
export const QUADRANT_FILTER =
    'drawbox=iw/2:0:iw/2:ih/2:lime:fill,drawbox=iw/2:ih/2:iw/2:ih/2:blue:fill,drawbox=0:ih/2:iw/2:ih/2:white:fill';
// One colour in both spaces.
export const SRGB_COLOR = [20, 180, 60];
export const DISPLAY_P3_HEX_COLOR = '#53b14e';

export function rotateQuadrantColors(degrees) {
    return QUADRANT_COLORS.map((_, index) => QUADRANT_COLORS.at(index - degrees / 90));
}

/** Returns a sharp pipeline whose pixels are `getPixel(x, y)`. */
export function drawImage({width, height, pageHeight}, getPixel) {
    const samples = Array.from({length: width * height}, (_, index) => getPixel(index % width, Math.floor(index / width))).flat();

    return sharp(Buffer.from(samples), {animated: Boolean(pageHeight), raw: {width, height, pageHeight, channels: getPixel(0, 0).length}});
}

/** 64 × 32 pixels. */
export function drawQuadrants() {
    return drawImage({width: 64, height: 32}, (x, y) => (y < 16 ? [RED, GREEN] : [WHITE, BLUE])[Math.floor(x / 32)]);
}

export function drawTexture(size) {
    return drawImage(size, (x, y) => [(x * y) % 251, (x * 37 + y * y) % 241, (x * x + y * 11) % 239]);
}

/** A valid JPEG of exactly `sizeBytes`. */
export async function createPaddedJpeg(sizeBytes) {
    return Buffer.concat([await drawQuadrants().jpeg().toBuffer()], sizeBytes);
}

export function truncateToHalf(bytes) {
    return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/** Sets the first track's display matrix to 90° clockwise, as a phone held upright does. ffmpeg's option for it differs between versions. */
export function setPortraitMatrix(video) {
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => findBox(video, 'tkhd').writeInt32BE(value, 48 + index * 4));

    return video;
}
