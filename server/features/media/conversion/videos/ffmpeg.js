import {COMMAND_NOT_FOUND_EXIT_CODE, runChildProcess} from '../childProcess.js';
import {ConversionError} from '../conversionError.js';
import {getDemuxer} from './demuxers.js';

// Enough for 8K video.
const MAX_MEMORY_MB = 4_096;
const SIGNAL_EXIT_CODE = 255;
const MAX_MESSAGE_LENGTH = 2_000;
const SYSTEM_ERROR =
    /No space left|Disk quota exceeded|Permission denied|Read-only file system|No such file|Not a directory|Cannot allocate memory|Too many open files|Resource temporarily unavailable/;
const MISSING_COMPONENT_ERROR = /Unknown encoder|No such filter/;
const MISSING_DECODER_ERROR = /Decoder \(.*\) not found|no decoder found/;

function createExitError({exitCode, stderr}) {
    const message = `ffmpeg exited with code ${exitCode}: ${stderr.slice(-MAX_MESSAGE_LENGTH)}`;

    if (exitCode === COMMAND_NOT_FOUND_EXIT_CODE || MISSING_COMPONENT_ERROR.test(stderr)) {
        return new ConversionError('video_unavailable', message);
    }

    if (exitCode === SIGNAL_EXIT_CODE || SYSTEM_ERROR.test(stderr)) {
        return new Error(message);
    }

    return new ConversionError(MISSING_DECODER_ERROR.test(stderr) ? 'unsupported_codec' : 'file_corrupt', message);
}

/** Converts `{crf: 20, map: ['0:0', '0:1']}` to `-crf 20 -map 0:0 -map 0:1`. */
export function formatOptions(options) {
    return Object.entries(options).flatMap(([name, values]) => [values].flat().flatMap((value) => [`-${name}`, String(value)]));
}

/** The arguments that open an original. With a fixed demuxer and protocol, its content cannot make ffmpeg open another file or a URL. */
export function formatInput(sourcePath, options) {
    return formatOptions({loglevel: 'error', protocol_whitelist: 'file', f: getDemuxer(sourcePath), ...options, i: sourcePath});
}

/** Runs ffmpeg or ffprobe, and resolves to `{stdout, stderr}`. Takes the options of runChildProcess. */
export async function runFfmpegCommand(commandLine, signal, options) {
    const result = await runChildProcess(commandLine, signal, {maxMemoryMb: MAX_MEMORY_MB, ...options});

    // ffmpeg 5 exits with code 0 after some write errors.
    if (result.exitCode !== 0 || SYSTEM_ERROR.test(result.stderr) || result.stderr.includes('Error writing trailer')) {
        throw createExitError(result);
    }

    return result;
}

/** Returns the `onStdout` option for an ffmpeg command with `-progress pipe:1`, whose output lasts `durationSec`. */
export function createProgressParser(durationSec, onProgress) {
    return (text) => {
        const outputTimeUs = [...text.matchAll(/^out_time_us=(\d+)\n/gm)].at(-1)?.[1];

        if (outputTimeUs && durationSec > 0) {
            onProgress?.(outputTimeUs / 1e6 / durationSec);
        }
    };
}
