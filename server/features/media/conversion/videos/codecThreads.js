// Each thread of a codec holds frames, and ffmpeg's default count grows with the machine. These keep a 4K job under 800 MB.

const isAboveFullHd = ({width, height}) => width * height > 1_920 * 1_088;

export function getDecoderThreadCount(sourceSize) {
    return isAboveFullHd(sourceSize) ? 3 : 4;
}

/** Above Full HD, x264's threads share one frame, and it looks only a few frames ahead. */
export function createEncoderThreadOptions(outputSize) {
    return isAboveFullHd(outputSize)
        ? {'threads:v': 4, 'x264-params': 'sliced-threads=1:rc-lookahead=4:sync-lookahead=0:bframes=1'}
        : {'threads:v': 6};
}
