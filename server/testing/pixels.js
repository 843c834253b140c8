import sharp from 'sharp';

const COLORS = {red: [255, 0, 0], lime: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255], black: [0, 0, 0]};
const COLOR_TOLERANCE = 12;

/** `getPixel(x, y)` takes fractions of the size and returns the channel values. Ignores any colour profile, as a TV's browser may. */
export async function decodeImage(imageBytes) {
    const {data, info} = await sharp(imageBytes, {ignoreIcc: true}).raw().toBuffer({resolveWithObject: true});
    const {width, height, channels} = info;

    function getPixel(x, y) {
        const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * channels;

        return [...data.subarray(offset, offset + channels)];
    }

    return {width, height, getPixel};
}

export function matchesColor(pixel, expectedColor, tolerance) {
    return expectedColor.every((value, channel) => Math.abs(value - pixel[channel]) <= tolerance);
}

/** Resolves to the name in COLORS of the pixel at `x` and `y`, or else to its channel values. */
export async function readColorName(imageBytes, x = 0.5, y = 0.5) {
    const pixel = (await decodeImage(imageBytes)).getPixel(x, y);

    return Object.keys(COLORS).find((name) => matchesColor(pixel, COLORS[name], COLOR_TOLERANCE)) ?? pixel.join();
}
