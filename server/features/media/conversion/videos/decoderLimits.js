/**
 * What the hardware decoders of a class of TVs accept.
 *
 * @typedef {object} DecoderLimits
 * @property {number} pixelCount Of one frame.
 * @property {number} level The H.264 level, times 10.
 * @property {number} bitsPerSec Of the video stream. Sound and the container add up to 200 kbit/s.
 */

const FULL_HD_LIMITS = {pixelCount: 1_920 * 1_080, level: 42, bitsPerSec: 5_800_000};
const UHD_LIMITS = {pixelCount: 3_840 * 2_160, level: 51, bitsPerSec: 19_800_000};
// A phone's "30 fps" averages slightly more at times.
const FRAME_RATE_TOLERANCE = 1.02;
// For equal quality, the bitrate grows more slowly than the pixel count.
const BITRATE_EXPONENT = 0.75;
const MIN_BITS_PER_SEC = 1_500_000;
const BUFFER_SEC = 1;

/** @returns {DecoderLimits} */
export function getDecoderLimits({width, height}) {
    return width * height <= FULL_HD_LIMITS.pixelCount ? FULL_HD_LIMITS : UHD_LIMITS;
}

export function getMaxFrameRate({width, height}) {
    return (width * height * 2 <= UHD_LIMITS.pixelCount ? 60 : 30) * FRAME_RATE_TOLERANCE;
}

/** Returns the x264 options that keep a video of `size` within its DecoderLimits. An unknown duration counts as a short one. */
export function createRateOptions(size, durationSec = 5) {
    const {pixelCount, level, bitsPerSec} = getDecoderLimits(size);
    const meanBitsPerSec = Math.max(MIN_BITS_PER_SEC, bitsPerSec * ((size.width * size.height) / pixelCount) ** BITRATE_EXPONENT);
    // The encoder can spend one full buffer on top of `maxrate`.
    const maxrate = Math.floor(meanBitsPerSec / (1 + BUFFER_SEC / durationSec));

    return {'level:v': (level / 10).toFixed(1), maxrate, bufsize: maxrate * BUFFER_SEC};
}
