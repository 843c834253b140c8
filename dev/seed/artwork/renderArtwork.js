import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {runWithTemporaryPath} from '../../../server/testing/temporaryPath.js';
import {runCommand} from '../../../server/testing/testMedia.js';

const POSTER_SCALE = 1.2;
const VIDEO_SCALE = 0.8;
const FRAME_RATE = 24;

/** Artwork is drawn on a canvas of 1600 × 900, or 900 × 1600 in portrait. */
function rasterizeSvg(content, scale, isPortrait) {
    const [width, height] = isPortrait ? [900, 1600] : [1600, 900];
    const size = `width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}"`;

    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

/** Resolves to a Full HD JPEG. */
export function renderPoster({draw, isPortrait}) {
    return rasterizeSvg(draw(), POSTER_SCALE, isPortrait).jpeg({quality: 92, chromaSubsampling: '4:4:4'}).toBuffer();
}

/** Resolves to a 720p H.264 MP4. Needs ffmpeg. */
export function renderVideo({draw, drawMovingLayer, direction, durationSec}) {
    const frameCount = durationSec * FRAME_RATE;
    const filters = [
        '[0]format=yuv420p,loop=-1:1[still]',
        `[1]format=yuva420p,loop=-1:1,scroll=h=${-direction.x / frameCount}:v=${-direction.y / frameCount}[moving]`,
        '[still][moving]overlay',
    ];
    const inputOptions = `-v error -r ${FRAME_RATE} -i still.png -r ${FRAME_RATE} -i moving.png -filter_complex ${filters.join(';')}`;
    const outputOptions = `-frames:v ${frameCount} -c:v libx264 -preset ultrafast -crf 24 video.mp4`;

    return runWithTemporaryPath('video.mp4', async (outputPath) => {
        const directory = path.dirname(outputPath);

        await rasterizeSvg(draw(), VIDEO_SCALE).toFile(path.join(directory, 'still.png'));
        await rasterizeSvg(drawMovingLayer(), VIDEO_SCALE).toFile(path.join(directory, 'moving.png'));
        await runCommand('ffmpeg', `${inputOptions} ${outputOptions}`.split(' '), {cwd: directory});

        return readFile(outputPath);
    });
}
