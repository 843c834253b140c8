import {HDR_TRANSFERS, listToneMappingFilters} from './toneMapping.js';

// What the hardware decoders of 4K TVs accept: H.264 level 5.1 in a landscape frame.
const MAX_WIDTH = 3_840;
const MAX_HEIGHT = 2_160;
// A phone's "30 fps" averages slightly more at times.
const FRAME_RATE_TOLERANCE = 1.02;
const DEFAULT_FRAME_RATE = 30;
// ffprobe reports a stream's time base when it finds no frame rate.
const MIN_TIME_BASE_RATE = 1_000;
const MAX_SAMPLE_RATE = 48_000;
const AAC_FRAME_SAMPLES = 1_024;
// The most that one packet adds to the sample tables of an MP4 index, and an allowance for the rest of the index.
const INDEX_BYTES_PER_PACKET = 44;
const INDEX_HEADER_BYTES = 8_192;
const MAX_RESERVED_INDEX_BYTES = 4_000_000;

const PLAYABLE_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const WIDE_GAMUT_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];

function getMaxFrameRate({width, height}) {
    return (width * height * 2 <= MAX_WIDTH * MAX_HEIGHT ? 60 : 30) * FRAME_RATE_TOLERANCE;
}

/** 4:2:0 chroma needs even sides. */
function computeOutputSize({width, height}) {
    const scale = Math.min(1, MAX_WIDTH / width, MAX_HEIGHT / height);
    const scaleSide = (side) => Math.max(2, Math.floor(Math.round(side * scale) / 2) * 2);

    return {width: scaleSide(width), height: scaleSide(height)};
}

/** The base rate keeps every frame of a variable-rate video. A rate that is too high is divided by an integer, so motion stays even. */
function computeOutputFrameRate({baseFrameRate, averageFrameRate}, outputSize) {
    const maxFrameRate = getMaxFrameRate(outputSize);

    if (baseFrameRate <= maxFrameRate) {
        return baseFrameRate;
    }

    return averageFrameRate < MIN_TIME_BASE_RATE ? averageFrameRate / Math.ceil(averageFrameRate / maxFrameRate) : DEFAULT_FRAME_RATE;
}

/** Scales to `width` × `height`, and converts to 8-bit BT.709. */
function listColorFilters(videoStream, {width, height}) {
    const {color_space: matrix, color_transfer: transfer, color_primaries: primaries} = videoStream;

    if (HDR_TRANSFERS.includes(transfer)) {
        return listToneMappingFilters(videoStream, {width, height});
    }

    // Players assume BT.709 for untagged HD video, whereas the scaler assumes BT.601.
    const inputMatrix = !matrix && videoStream.height >= 720 ? 'bt709' : 'auto';

    return [
        `scale=${width}:${height}:in_color_matrix=${inputMatrix}:out_color_matrix=bt709:out_range=tv,format=yuv420p`,
        WIDE_GAMUT_PRIMARIES.includes(primaries) && `colorspace=all=bt709:iall=bt709:iprimaries=${primaries}:irange=tv:range=tv`,
    ];
}

function createCommonOptions({videoStream, audioStream}) {
    const isAudioPlayable =
        audioStream?.codec_name === 'aac' &&
        /^(LC|HE-AAC)/.test(audioStream.profile) &&
        audioStream.channels <= 6 &&
        audioStream.sample_rate <= MAX_SAMPLE_RATE;

    return {
        map: [videoStream, audioStream].filter(Boolean).map((stream) => `0:${stream.index}`),
        map_metadata: -1,
        map_chapters: -1,
        ...(isAudioPlayable ? {'c:a': 'copy'} : {'c:a': 'aac', 'b:a': '160k', ac: 2, ar: MAX_SAMPLE_RATE}),
        f: 'mp4',
    };
}

/** True when a player can show the video stream as it is. `video` is the result of probeVideo. */
export function canRemux(video) {
    const {videoStream} = video;
    const outputSize = computeOutputSize(video);

    return (
        videoStream.codec_name === 'h264' &&
        PLAYABLE_PROFILES.includes(videoStream.profile) &&
        PLAYABLE_PIXEL_FORMATS.includes(videoStream.pix_fmt) &&
        !HDR_TRANSFERS.includes(videoStream.color_transfer) &&
        !WIDE_GAMUT_PRIMARIES.includes(videoStream.color_primaries) &&
        !video.isInterlaced &&
        !video.hasDisplayMatrix &&
        outputSize.width === videoStream.width &&
        outputSize.height === videoStream.height &&
        video.averageFrameRate <= getMaxFrameRate(outputSize) &&
        video.durationSec > 0
    );
}

export function createRemuxOptions(video) {
    const packetCount = Math.ceil(
        video.durationSec * (video.averageFrameRate + (video.audioStream ? MAX_SAMPLE_RATE / AAC_FRAME_SAMPLES : 0)),
    );
    const indexBytes = INDEX_HEADER_BYTES + packetCount * INDEX_BYTES_PER_PACKET;

    return {
        ...createCommonOptions(video),
        'c:v': 'copy',
        flush_packets: 0,
        // Space reserved for the index saves the second pass over the file that `faststart` makes.
        ...(indexBytes <= MAX_RESERVED_INDEX_BYTES ? {moov_size: indexBytes} : {movflags: '+faststart'}),
    };
}

export function createTranscodeOptions(video) {
    const outputSize = computeOutputSize(video);
    const filters = [
        video.isInterlaced && 'yadif',
        `fps=${computeOutputFrameRate(video, outputSize)}`,
        ...listColorFilters(video.videoStream, outputSize),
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
        maxrate: '30M',
        bufsize: '60M',
        colorspace: 'bt709',
        color_primaries: 'bt709',
        color_trc: 'bt709',
        color_range: 'tv',
        movflags: '+faststart',
    };
}
