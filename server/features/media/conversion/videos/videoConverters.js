import {computeRequiredRendition, UPRIGHT_FULL_HD_TARGET} from '@vitrina/contract';
import {applyVideoEdits, createSeekOptions, limitToTrim} from '../../editing/videoTrimming.js';
import {ConversionError} from '../conversionError.js';
import {getDecoderThreadCount} from './codecThreads.js';
import {getDemuxer} from './demuxers.js';
import {createProgressParser, formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';
import {createAudioOptions, measureGainDb} from './loudness.js';
import {verifyRemuxable} from './peakBitrate.js';
import {isMediaDataTruncated} from './quickTimeBoxes.js';
import {createRemuxOptions, createTranscodeOptions} from './videoEncoding.js';
import {probeVideo} from './videoProbe.js';
import {writeFirstFrame, writeVideoThumbnail} from './videoThumbnail.js';

// The messages of the MP4 and Matroska demuxers. ffmpeg converts a truncated file as far as it goes, and exits with code 0.
const TRUNCATION_ERROR = /partial file|File ended prematurely/;
// 20 s of Full HD, or 5 s of 4K.
const MAX_SHORT_PIXEL_SECONDS = 1_920 * 1_080 * 20;
const OUTPUTS = [
    {kind: 'primary', format: 'mp4'},
    {kind: 'thumbnail', format: 'jpg'},
    {kind: 'frame', format: 'jpg'},
];

/** Returns the RenditionFormat of a video's `url`. */
export function computePrimaryFormat({width, height}) {
    return computeRequiredRendition({type: 'video', width, height}, UPRIGHT_FULL_HD_TARGET);
}

/** True for a video that is encoded within seconds. One of an unknown duration is not. */
export function isShortVideo({width, height, durationSec}) {
    return durationSec > 0 && width * height * durationSec <= MAX_SHORT_PIXEL_SECONDS;
}

function assertNotTruncated({durationSec}, isTruncated) {
    // A live recording declares no length, and ends wherever it was stopped.
    if (durationSec && isTruncated) {
        throw new ConversionError('file_corrupt', `The video ends before its declared duration of ${durationSec} s`);
    }
}

async function probeSource({sourcePath, edits, signal}) {
    const video = await probeVideo(sourcePath, signal);

    assertNotTruncated(video, getDemuxer(sourcePath) === 'mov' && (await isMediaDataTruncated(sourcePath)));

    return applyVideoEdits(video, edits);
}

/** Runs `command` with the output `options`, and levels the sound. */
export async function writeVideo({sourcePath, signal, onProgress}, {command, video, options, outputPath}) {
    const audioOptions = createAudioOptions(await measureGainDb({sourcePath, signal}, video));
    const seekOptions = createSeekOptions(sourcePath, video.trim);
    const commandLine = [
        ...command,
        '-y',
        '-progress',
        'pipe:1',
        ...formatInput(sourcePath, seekOptions.input),
        ...formatOptions({...options, ...audioOptions, ...seekOptions.output}),
        outputPath,
    ];
    const {stderr} = await runFfmpegCommand(commandLine, signal, {onStdout: createProgressParser(video.durationSec, onProgress)});

    assertNotTruncated(video, TRUNCATION_ERROR.test(stderr));
}

/** An interrupted download can have its full size and end in zeros, which a remux would copy unnoticed. Parses the last packets only. */
async function assertIntactEnd({sourcePath, signal}) {
    const input = formatInput(sourcePath, {sseof: -1, 'skip_frame:v': 'nokey'});
    const {stderr} = await runFfmpegCommand(['ffmpeg', ...input, ...formatOptions({map: '0:V:0', f: 'null'}), '-'], signal);

    if (stderr.includes('Invalid NAL unit size')) {
        throw new ConversionError('file_corrupt', 'The last packets of the video are not H.264');
    }
}

/** The Converter for a video whose picture needs no encoding. */
export async function remuxVideo(input) {
    const {sourcePath, signal, writeRenditions} = input;
    const video = await probeSource(input);
    const {width, height, durationSec} = video;

    async function writeFiles([rendition, thumbnail, frame]) {
        const options = createRemuxOptions(video, {reservesIndex: true});
        // Every command must have ended before a failure deletes the outputs.
        const results = await Promise.allSettled([
            writeVideo(input, {command: ['ffmpeg'], video, options, outputPath: rendition.path}),
            writeVideoThumbnail({sourcePath, video, outputPath: thumbnail.path, signal}),
            writeFirstFrame({sourcePath, video, outputPath: frame.path, signal}),
            assertIntactEnd(input),
        ]);
        const failure = results.find(({status}) => status === 'rejected');

        if (failure) {
            throw failure.reason;
        }

        const [, thumbnailSize, frameSize] = results.map(({value}) => value);

        return [{width, height}, thumbnailSize, frameSize];
    }

    if (!(await verifyRemuxable(input, video, computePrimaryFormat(video)))) {
        return null;
    }

    try {
        return {renditions: await writeRenditions(OUTPUTS, writeFiles), width, height, durationSec};
    } catch (error) {
        // The header understated the frame rate.
        if (error.message.includes('reserved_moov_size is too small')) {
            return null;
        }

        throw error;
    }
}

/** Encoding runs at a low CPU priority, and that of a long video at the lowest, so requests and shorter jobs go first. */
export function getEncoderCommand(video) {
    return ['nice', '-n', isShortVideo(video) ? '5' : '19', 'ffmpeg', ...formatOptions({threads: getDecoderThreadCount(video)})];
}

async function transcodeProbedVideo(input, video) {
    const {signal, writeRenditions} = input;
    const options = createTranscodeOptions(video, computePrimaryFormat(video));
    let encodedVideo;

    const renditions = await writeRenditions(OUTPUTS, async ([rendition, thumbnail, frame]) => {
        await writeVideo(input, {command: getEncoderCommand(video), video, options, outputPath: rendition.path});
        encodedVideo = await probeVideo(rendition.path, signal);

        const source = {sourcePath: rendition.path, video: encodedVideo, signal};

        return [
            encodedVideo,
            await writeVideoThumbnail({...source, outputPath: thumbnail.path}),
            await writeFirstFrame({...source, outputPath: frame.path}),
        ];
    });

    return {renditions, width: video.width, height: video.height, durationSec: limitToTrim(encodedVideo.durationSec, video.trim)};
}

/** The Converter for a short video. */
export async function transcodeShortVideo(input) {
    const video = await probeSource(input);

    return isShortVideo(video) ? transcodeProbedVideo(input, video) : null;
}

/** The Converter for any video. */
export async function transcodeVideo(input) {
    return transcodeProbedVideo(input, await probeSource(input));
}
