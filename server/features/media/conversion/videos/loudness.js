import {createTrimOptions} from '../../editing/videoTrimming.js';
import {formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';

export const SAMPLE_RATE = 48_000;

// The level of television programmes (EBU R 128).
const TARGET_LUFS = -23;
// Room noise and hiss are below this.
const NEAR_SILENCE_LUFS = -52;
// -2 dBFS, which leaves room for the encoder's overshoot.
const PEAK_LIMIT = 0.79;
// Precedes both the measurement and the gain, because a downmix changes the loudness.
const STEREO_FILTER = `aformat=sample_fmts=fltp:sample_rates=${SAMPLE_RATE}:channel_layouts=stereo`;

/** Resolves to the gain in dB that brings `audioStream` to TARGET_LUFS. It is 0 for near-silence, and without a stream. */
export async function measureGainDb({sourcePath, signal}, {audioStream, trim}) {
    if (!audioStream) {
        return 0;
    }

    const filters = `${STEREO_FILTER},ebur128=metadata=1,ametadata=mode=print:key=lavfi.r128.I:file=-`;
    const outputOptions = formatOptions({map: `0:${audioStream.index}`, af: filters, f: 'null'});
    const input = formatInput(sourcePath, createTrimOptions(trim));
    const {stdout} = await runFfmpegCommand(['ffmpeg', ...input, ...outputOptions, '-'], signal);
    // The filter prints the integrated loudness so far every 100 ms, and nothing for a shorter stream.
    const loudness = Number([...stdout.matchAll(/r128\.I=(\S+)/g)].at(-1)?.[1]);

    return loudness > NEAR_SILENCE_LUFS ? TARGET_LUFS - loudness : 0;
}

export function createAudioOptions(gainDb) {
    return {af: `${STEREO_FILTER},volume=${gainDb.toFixed(1)}dB,alimiter=limit=${PEAK_LIMIT}:level=0`, 'c:a': 'aac', 'b:a': '160k'};
}
