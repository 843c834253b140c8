import {computeViewportSize} from '@vitrina/contract';
import {createEncoderThreadOptions} from './codecThreads.js';
import {createRateOptions, getDecoderLimits, getMaxFrameRate} from './decoderLimits.js';
import {SAMPLE_RATE} from './loudness.js';
import {HDR_TRANSFERS, listToneMappingFilters} from './toneMapping.js';

const DEFAULT_FRAME_RATE = 30;
// ffprobe reports a stream's time base when it finds no frame rate.
const MIN_TIME_BASE_RATE = 1_000;
const AAC_FRAME_SAMPLES = 1_024;
// The most that one packet adds to the sample tables of an MP4 index, and an allowance for the rest of the index.
const INDEX_BYTES_PER_PACKET = 44;
const INDEX_HEADER_BYTES = 8_192;
const MAX_RESERVED_INDEX_BYTES = 4_000_000;

const PLAYABLE_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const WIDE_GAMUT_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];
const ROTATION_FILTERS = {90: 'transpose=clock', 180: 'hflip,vflip', 270: 'transpose=cclock'};

/** The base rate keeps every frame of a variable-rate video. A rate that is too high is divided by an integer, so motion stays even. */
function computeOutputFrameRate({baseFrameRate, averageFrameRate}, outputSize) {
    const maxFrameRate = getMaxFrameRate(outputSize);

    if (baseFrameRate <= maxFrameRate) {
        return baseFrameRate;
    }

    return averageFrameRate < MIN_TIME_BASE_RATE ? averageFrameRate / Math.ceil(averageFrameRate / maxFrameRate) : DEFAULT_FRAME_RATE;
}

/** Players assume BT.709 for untagged HD video, whereas the scaler assumes BT.601. */
export function selectInputMatrix({color_space: matrix, height}) {
    return !matrix && height >= 720 ? 'bt709' : 'auto';
}

/** Scales to `width` × `height`, and converts to 8-bit BT.709. */
function listColorFilters(videoStream, {width, height}) {
    const {color_transfer: transfer, color_primaries: primaries} = videoStream;

    if (HDR_TRANSFERS.includes(transfer)) {
        return listToneMappingFilters(videoStream, {width, height});
    }

    return [
        `scale=${width}:${height}:in_color_matrix=${selectInputMatrix(videoStream)}:out_color_matrix=bt709:out_range=tv,format=yuv420p`,
        WIDE_GAMUT_PRIMARIES.includes(primaries) && `colorspace=all=bt709:iall=bt709:iprimaries=${primaries}:irange=tv:range=tv`,
    ];
}

function createCommonOptions({videoStream, audioStream}) {
    return {
        map: [videoStream, audioStream].filter(Boolean).map((stream) => `0:${stream.index}`),
        map_metadata: -1,
        map_chapters: -1,
        f: 'mp4',
    };
}

/** True when the video stream, as it is, has the RenditionFormat `format` within its decoder's limits. `video` is the result of probeVideo. */
export function canRemux(video, format) {
    const {videoStream} = video;
    const {level, bitsPerSec} = getDecoderLimits(format);

    return (
        video.hasRemuxableContainer &&
        videoStream.codec_name === 'h264' &&
        PLAYABLE_PROFILES.includes(videoStream.profile) &&
        PLAYABLE_PIXEL_FORMATS.includes(videoStream.pix_fmt) &&
        !HDR_TRANSFERS.includes(videoStream.color_transfer) &&
        !WIDE_GAMUT_PRIMARIES.includes(videoStream.color_primaries) &&
        !video.trim &&
        !video.isInterlaced &&
        !video.hasDisplayMatrix &&
        format.rotation === 0 &&
        format.width === videoStream.width &&
        format.height === videoStream.height &&
        videoStream.level > 0 &&
        videoStream.level <= level &&
        video.bitsPerSec <= bitsPerSec &&
        video.averageFrameRate <= getMaxFrameRate(format) &&
        video.durationSec > 0
    );
}

/** With `reservesIndex`, ffmpeg is faster, but fails when the header understates the frame rate. */
export function createRemuxOptions(video, {reservesIndex} = {}) {
    const packetCount = Math.ceil(video.durationSec * (video.averageFrameRate + (video.audioStream ? SAMPLE_RATE / AAC_FRAME_SAMPLES : 0)));
    const indexBytes = INDEX_HEADER_BYTES + packetCount * INDEX_BYTES_PER_PACKET;

    return {
        ...createCommonOptions(video),
        'c:v': 'copy',
        flush_packets: 0,
        // Space reserved for the index saves the second pass over the file that `faststart` makes.
        ...(reservesIndex && indexBytes <= MAX_RESERVED_INDEX_BYTES ? {moov_size: indexBytes} : {movflags: '+faststart'}),
    };
}

export function createTranscodeOptions(video, format) {
    const filters = [
        video.isInterlaced && 'yadif',
        `fps=${computeOutputFrameRate(video, format)}`,
        ...listColorFilters(video.videoStream, computeViewportSize(format, format.rotation)),
        ROTATION_FILTERS[format.rotation],
        'setsar=1',
        // ffmpeg 7 tags the output with the frames' values, and ffmpeg 4 with the options below.
        'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709:range=tv',
    ];

    return {
        ...createCommonOptions(video),
        vf: filters.filter(Boolean).join(','),
        'c:v': 'libx264',
        preset: 'veryfast',
        crf: 20,
        ...createEncoderThreadOptions(format),
        ...createRateOptions(format, video.durationSec),
        colorspace: 'bt709',
        color_primaries: 'bt709',
        color_trc: 'bt709',
        color_range: 'tv',
        movflags: '+faststart',
    };
}
