import {getDecoderLimits} from './decoderLimits.js';
import {formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';
import {canRemux} from './videoEncoding.js';

// A key frame alone can double one second's bitrate.
const MAX_PEAK_RATIO = 3;

/** Resolves to the most bits that `videoStream` has in one second. Reads the packets' sizes, and decodes nothing. */
async function measurePeakBitsPerSec({sourcePath, signal}, {videoStream}) {
    const options = formatOptions({select_streams: videoStream.index, show_entries: 'packet=pts_time,size', of: 'csv=print_section=0'});
    const bitsBySecond = new Map();
    let partialLine = '';
    let peakBits = 0;

    function addPackets(text) {
        const lines = (partialLine + text).split('\n');

        partialLine = lines.pop();

        for (const [timeSec, sizeBytes] of lines.map((line) => line.split(',').map(Number))) {
            const bits = (bitsBySecond.get(Math.floor(timeSec)) ?? 0) + (sizeBytes || 0) * 8;

            bitsBySecond.set(Math.floor(timeSec), bits);
            peakBits = Math.max(peakBits, bits);
        }
    }

    await runFfmpegCommand(['ffprobe', ...formatInput(sourcePath), ...options], signal, {onStdout: addPackets});

    return peakBits;
}

/** Like canRemux, but false also when a peak is far above the decoder's limit. `source` is `{sourcePath, signal}`. */
export async function verifyRemuxable(source, video, format) {
    const maxPeakBits = MAX_PEAK_RATIO * getDecoderLimits(format).bitsPerSec;
    const totalBits = video.bitsPerSec * video.durationSec;

    return canRemux(video, format) && (totalBits <= maxPeakBits || (await measurePeakBitsPerSec(source, video)) <= maxPeakBits);
}
