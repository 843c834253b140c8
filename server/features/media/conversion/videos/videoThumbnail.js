import fs from 'node:fs/promises';
import {ConversionError} from '../conversionError.js';
import {openImage, THUMBNAIL_SIZE} from '../images/imageRendering.js';
import {formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';
import {selectInputMatrix} from './videoEncoding.js';

// The functions below take `{sourcePath, video, outputPath, signal}`, where `video` is the result of probeVideo for an upright SDR file with
// square pixels. They resolve to the size of the JPEG that they write.

// Fractions of the duration. The start comes last, because videos often fade in.
const CANDIDATE_POSITIONS = [0.3, 0.6, 0.9, 0];
const MIN_PEAK_BRIGHTNESS = 96;
const FRAME_SIZE = 1_920;

/** Resolves to a PNG, which is empty when no frame follows `positionSec`. Uses `outputPath` as scratch space. */
export async function extractFrame({sourcePath, video, outputPath, signal}, {positionSec, maxSize}) {
    const scaleFilter = [
        `scale='min(iw,${maxSize})':'min(ih,${maxSize})':force_original_aspect_ratio=decrease`,
        `in_color_matrix=${selectInputMatrix(video.videoStream)}:flags=bicubic+accurate_rnd+full_chroma_int`,
    ].join(':');
    const outputOptions = {map: '0:V:0', 'frames:v': 1, vf: scaleFilter, 'c:v': 'png', compression_level: 0, f: 'image2pipe'};

    await runFfmpegCommand(
        ['ffmpeg', '-y', ...formatInput(sourcePath, {ss: positionSec.toFixed(3)}), ...formatOptions(outputOptions), outputPath],
        signal,
    );

    return fs.readFile(outputPath);
}

function writeJpeg(frame, outputPath, options) {
    if (!frame?.length) {
        throw new ConversionError('file_corrupt', 'The video has no decodable frame');
    }

    return openImage(frame).jpeg(options).toFile(outputPath);
}

async function measurePeakBrightness(frame) {
    const samples = await openImage(frame).resize(32, 32, {fit: 'fill'}).raw().toBuffer();

    return Math.max(...samples);
}

/** Writes the first candidate frame that is not dark, or else the brightest. */
export async function writeVideoThumbnail(options) {
    let brightest = {brightness: -1};

    for (const position of CANDIDATE_POSITIONS) {
        const frame = await extractFrame(options, {positionSec: position * options.video.durationSec, maxSize: THUMBNAIL_SIZE});
        const brightness = frame.length > 0 ? await measurePeakBrightness(frame) : -1;

        if (brightness > brightest.brightness) {
            brightest = {frame, brightness};
        }

        if (brightness >= MIN_PEAK_BRIGHTNESS) {
            break;
        }
    }

    return writeJpeg(brightest.frame, options.outputPath);
}

export async function writeFirstFrame(options) {
    return writeJpeg(await extractFrame(options, {positionSec: 0, maxSize: FRAME_SIZE}), options.outputPath, {quality: 65});
}
