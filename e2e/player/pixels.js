import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import sharp from 'sharp';
import {decodeImage} from '../../server/testing/pixels.js';
import {runWithTemporaryPath} from '../../server/testing/temporaryPath.js';
import {runCommand} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';

// The index of a colour has one bit for each of red, green and blue, so it survives JPEG and H.264 compression.
const COLOR_NAMES = ['black', 'red', 'lime', 'yellow', 'blue', 'magenta', 'cyan', 'white'];
const PATTERN_CELL_COUNT = 6;
const SAMPLE_COUNT = 41;
// Samples closer than this share of the picture to a colour boundary are not compared.
const BOUNDARY_TOLERANCE = 0.012;

const PATTERN_SIZE = {width: 600, height: 400};

/** The pattern has no black cell, and no symmetry under rotation or mirroring. */
function getCellColor(column, row) {
    return COLOR_NAMES[1 + ((column + 2 * row) % 7)];
}

function listGridPositions(count) {
    return Array.from({length: count * count}, (_, index) => [index % count, Math.floor(index / count)]);
}

/** Resolves to a PNG of coloured cells, from which assertPatternLayout can tell rotation, scale and cropping. */
export function createPatternImage({width, height} = PATTERN_SIZE) {
    const cells = listGridPositions(PATTERN_CELL_COUNT).map(
        ([column, row]) => `<rect x="${column}" y="${row}" width="2" height="2" fill="${getCellColor(column, row)}"/>`,
    );
    const viewBox = `0 0 ${PATTERN_CELL_COUNT} ${PATTERN_CELL_COUNT}`;
    const svg = `<svg width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="none">${cells.join('')}</svg>`;

    return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}

/** Resolves to an H.264 video of the pattern. */
export function createPatternVideo(durationSec = 600) {
    return runWithTemporaryPath('pattern.png', async (imagePath) => {
        const outputArguments = `-t ${durationSec} -c:v libx264 -preset ultrafast -pix_fmt yuv420p`.split(' ');

        await fs.writeFile(imagePath, await createPatternImage());
        await runCommand('ffmpeg', ['-loop', '1', '-framerate', '1', '-i', imagePath, ...outputArguments, `${imagePath}.mp4`]);

        return fs.readFile(`${imagePath}.mp4`);
    });
}

/** Decodes an image. `getColor` takes coordinates from 0 to 1 and returns one of COLOR_NAMES. */
export async function readPixels(imageBytes) {
    const {width, height, getPixel} = await decodeImage(imageBytes);

    function getColor(x, y) {
        const pixel = getPixel(x, y);

        return COLOR_NAMES[[0, 1, 2].reduce((index, channel) => index + (pixel[channel] > 127 ? 2 ** channel : 0), 0)];
    }

    return {width, height, getColor};
}

/** Turns a picture of the panel as its viewer would, so that content shown at `rotation` is upright. */
export function rotateUpright(imageBytes, rotation) {
    return sharp(imageBytes).rotate(-rotation).toBuffer();
}

/** Asserts that an upright picture shows the pattern by `resizeMode`. It does not use the contract's geometry, which is under test. */
export async function assertPatternLayout(
    imageBytes,
    {resizeMode, contentSize = PATTERN_SIZE, tolerance = BOUNDARY_TOLERANCE},
    label = '',
) {
    const {width, height, getColor} = await readPixels(imageBytes);
    const relativeAspect = contentSize.width / contentSize.height / (width / height);
    const [widthRatio, heightRatio] = [relativeAspect, 1 / relativeAspect].map(
        (ratio) => ({fit: Math.min(1, ratio), fill: Math.max(1, ratio), stretch: 1})[resizeMode],
    );

    function getExpectedColor(x, y) {
        const cell = [(x - 0.5) / widthRatio, (y - 0.5) / heightRatio].map((offset) => Math.floor((offset + 0.5) * PATTERN_CELL_COUNT));

        return cell.every((index) => index >= 0 && index < PATTERN_CELL_COUNT) ? getCellColor(...cell) : 'black';
    }

    const isInsideCell = (x, y) => [-tolerance, tolerance].every((step) => getExpectedColor(x + step, y + step) === getExpectedColor(x, y));
    const mismatches = listGridPositions(SAMPLE_COUNT)
        .map((position) => position.map((index) => (index + 0.5) / SAMPLE_COUNT))
        .filter(([x, y]) => isInsideCell(x, y) && getColor(x, y) !== getExpectedColor(x, y))
        .map(([x, y]) => `${getColor(x, y)} at ${x.toFixed(2)}, ${y.toFixed(2)}, expected ${getExpectedColor(x, y)}`);

    assert.equal(mismatches.length, 0, `${label} ${resizeMode}: ${mismatches.length} samples differ, such as ${mismatches[0]}`);
}

/** Calls `handleFrame` with a small PNG of each frame that `page` presents, in order. */
export async function observeFrames(page, handleFrame) {
    const session = await page.context().newCDPSession(page);
    let lastFramePromise = Promise.resolve();

    session.on('Page.screencastFrame', ({data, sessionId}) => {
        // The acknowledgement fails when the page has closed.
        session.send('Page.screencastFrameAck', {sessionId}).catch(() => {});
        lastFramePromise = lastFramePromise.then(() => handleFrame(Buffer.from(data, 'base64')));
    });
    await session.send('Page.startScreencast', {format: 'png', maxWidth: 32, maxHeight: 32});
}

/** Resolves to a list that gains an entry whenever the centre of a frame that `page` presents has a new colour. */
export async function recordCenterColors(page) {
    const colors = [];

    await observeFrames(page, async (frame) => {
        const color = (await readPixels(frame)).getColor(0.5, 0.5);

        if (color !== colors.at(-1)) {
            colors.push(color);
        }
    });
    await waitUntil(() => colors.length > 0);

    return colors;
}
