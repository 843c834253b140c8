import {decodePixels, limitSize, openImage} from './imageRendering.js';

const MAX_CHANNEL_DIFFERENCE = 10;
const MIN_UNIFORM_RATIO = 0.92;
const BACKDROP_SIZE = 128;
const BLUR_SIGMA = 6;
const BRIGHTNESS = 0.45;

function listEdgePixels({data, info: {width, height, channels}}) {
    const getPixel = (x, y) => data.subarray((y * width + x) * channels, (y * width + x + 1) * channels);

    return [
        ...Array.from({length: width}, (_, x) => [getPixel(x, 0), getPixel(x, height - 1)]),
        ...Array.from({length: height}, (_, y) => [getPixel(0, y), getPixel(width - 1, y)]),
    ].flat();
}

/** Returns the median colour of the outermost pixels as "#rrggbb", or null unless MIN_UNIFORM_RATIO of them have it. */
function findEdgeColor(pixels) {
    const edgePixels = listEdgePixels(pixels);
    const median = [0, 1, 2].map(
        (channel) => Uint8Array.from(edgePixels, (pixel) => pixel[channel]).sort()[Math.floor(edgePixels.length / 2)],
    );
    const matchesMedian = (pixel) => median.every((value, channel) => Math.abs(pixel[channel] - value) <= MAX_CHANNEL_DIFFERENCE);

    return edgePixels.filter(matchesMedian).length >= MIN_UNIFORM_RATIO * edgePixels.length
        ? `#${Buffer.from(median).toString('hex')}`
        : null;
}

/**
 * Prepares what covers the empty edges of a screen around an item: the colour of its edges, or else a dim, blurred copy.
 *
 * @param {import('../renditionWriter.js').RenditionWriter} writeRenditions
 * @returns {Promise<{color: ?string, renditions: import('../../renditions.js').Rendition[]}>}
 */
export async function createBackdrop(thumbnailPath, writeRenditions) {
    const openThumbnail = () => openImage(thumbnailPath).flatten();
    const color = findEdgeColor(await decodePixels(openThumbnail()));
    const writeFiles = async ([{path}]) => [
        await limitSize(openThumbnail(), BACKDROP_SIZE)
            .blur(BLUR_SIGMA)
            .linear(BRIGHTNESS)
            .jpeg({quality: 95, chromaSubsampling: '4:4:4'})
            .toFile(path),
    ];

    return {color, renditions: color ? [] : await writeRenditions([{kind: 'backdrop', format: 'jpg'}], writeFiles)};
}
