import {ConversionError} from './conversionError.js';
import {formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';
import {canRemux, createRemuxOptions, createTranscodeOptions} from './videoEncoding.js';
import {probeVideo} from './videoProbe.js';
import {writeVideoThumbnail} from './videoThumbnail.js';

// The messages of the MP4 and Matroska demuxers. ffmpeg converts a truncated file as far as it goes, and exits with code 0.
const TRUNCATION_ERROR = /partial file|File ended prematurely/;

async function writeRendition({sourcePath, signal}, {command, video, options, outputPath}) {
    const {stderr} = await runFfmpegCommand([...command, '-y', ...formatInput(sourcePath), ...formatOptions(options), outputPath], signal);

    // A live recording declares no length, and ends wherever it was stopped.
    if (video.durationSec && TRUNCATION_ERROR.test(stderr)) {
        throw new ConversionError('file_corrupt', `The video ends before its declared duration of ${video.durationSec} s`);
    }
}

/** The Converter for a video whose picture needs no encoding. */
export async function remuxVideo(input) {
    const {sourcePath, signal, reserveOutput} = input;
    const video = await probeVideo(sourcePath, signal);
    const {width, height, durationSec} = video;

    if (!canRemux(video)) {
        return null;
    }

    const rendition = await reserveOutput('mp4');
    const thumbnail = await reserveOutput('jpg');
    // Both commands must have ended before a failure deletes their outputs.
    const results = await Promise.allSettled([
        writeRendition(input, {command: ['ffmpeg'], video, options: createRemuxOptions(video), outputPath: rendition.path}),
        writeVideoThumbnail({sourcePath, outputPath: thumbnail.path, durationSec, signal}),
    ]);
    const error = results.find(({status}) => status === 'rejected')?.reason;

    // The header understated the frame rate.
    if (error?.message.includes('reserved_moov_size is too small')) {
        return null;
    }

    if (error) {
        throw error;
    }

    return {renditionKey: rendition.key, thumbnailKey: thumbnail.key, width, height, durationSec};
}

/** The Converter for any video. It runs at a low CPU priority, so requests and other conversions go first. */
export async function transcodeVideo(input) {
    const {sourcePath, signal, reserveOutput} = input;
    const video = await probeVideo(sourcePath, signal);
    const rendition = await reserveOutput('mp4');
    const thumbnail = await reserveOutput('jpg');

    await writeRendition(input, {command: ['nice', 'ffmpeg'], video, options: createTranscodeOptions(video), outputPath: rendition.path});

    const {durationSec} = await probeVideo(rendition.path, signal);

    await writeVideoThumbnail({sourcePath: rendition.path, outputPath: thumbnail.path, durationSec, signal});

    return {renditionKey: rendition.key, thumbnailKey: thumbnail.key, width: video.width, height: video.height, durationSec};
}
