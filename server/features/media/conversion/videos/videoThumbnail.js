import fs from 'node:fs/promises';
import {ConversionError} from '../conversionError.js';
import {formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';
import {openImage, THUMBNAIL_SIZE} from '../images/imageRendering.js';

// Fractions of the duration. The start comes last, because videos often fade in.
const CANDIDATE_POSITIONS = [0.3, 0.6, 0.9, 0];
const MIN_PEAK_BRIGHTNESS = 96;

/** Resolves to a PNG, which is empty when no frame follows `positionSec`. Uses `outputPath` as scratch space. */
async function extractFrame({sourcePath, outputPath, signal}, positionSec) {
    const scaleFilter = `scale='min(iw,${THUMBNAIL_SIZE})':'min(ih,${THUMBNAIL_SIZE})':force_original_aspect_ratio=decrease`;
    const outputOptions = {map: '0:V:0', 'frames:v': 1, vf: scaleFilter, 'c:v': 'png', compression_level: 0, f: 'image2pipe'};

    await runFfmpegCommand(
        ['ffmpeg', '-y', ...formatInput(sourcePath, {ss: positionSec.toFixed(3)}), ...formatOptions(outputOptions), outputPath],
        signal,
    );

    return fs.readFile(outputPath);
}

async function measurePeakBrightness(frame) {
    const samples = await openImage(frame).resize(32, 32, {fit: 'fill'}).raw().toBuffer();

    return Math.max(...samples);
}

/** Writes a JPEG of the first candidate frame that is not dark, or else of the brightest. The video must be upright SDR with square pixels. */
export async function writeVideoThumbnail({durationSec, ...options}) {
    let brightest = {brightness: -1};

    for (const position of CANDIDATE_POSITIONS) {
        const frame = await extractFrame(options, position * durationSec);
        const brightness = frame.length > 0 ? await measurePeakBrightness(frame) : -1;

        if (brightness > brightest.brightness) {
            brightest = {frame, brightness};
        }

        if (brightness >= MIN_PEAK_BRIGHTNESS) {
            break;
        }
    }

    if (!brightest.frame) {
        throw new ConversionError('file_corrupt', 'The video has no decodable frame');
    }

    await openImage(brightest.frame).jpeg().toFile(options.outputPath);
}
