import {ConversionError} from '../conversionError.js';
import {getDemuxer} from './demuxers.js';
import {formatInput, formatOptions, runFfmpegCommand} from './ffmpeg.js';

const MAX_FRAME_PIXELS = 8_192 * 8_192;
// An audio encoder's padding makes the container slightly longer than the picture.
const MAX_AUDIO_PADDING_SEC = 0.5;
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
// Browsers and phones write these, always progressive.
const PROGRESSIVE_CODECS = ['hevc', 'vp8', 'vp9', 'av1'];
// Only these containers have the timestamps that a copy of the stream needs.
const REMUXABLE_DEMUXERS = ['mov', 'matroska'];
const PROBED_ENTRIES = [
    'format=duration,bit_rate',
    'stream=index,codec_type,codec_name,profile,width,height,pix_fmt,field_order,sample_aspect_ratio,r_frame_rate,avg_frame_rate,duration',
    'stream=color_space,color_transfer,color_primaries,level,bit_rate,channels',
    'stream_disposition=attached_pic',
    // ffmpeg 4.4 has a section name only for the whole list.
    'stream_side_data_list',
].join(':');

/** Parses "30000/1001" or "4:3". Returns undefined for an unknown ratio. */
function parseRatio(text = '') {
    const [numerator, denominator] = text.split(/[/:]/).map(Number);

    return numerator > 0 && denominator > 0 ? numerator / denominator : undefined;
}

async function runProbe({sourcePath, signal}, options) {
    const commandLine = ['ffprobe', ...formatInput(sourcePath), ...formatOptions({...options, of: 'json=compact=1'})];

    return JSON.parse((await runFfmpegCommand(commandLine, signal)).stdout);
}

/** Without a field order, as for DV or for H.264 under ffprobe 4.4, the first frame decides. */
async function detectInterlacing(source, {index, codec_name: codecName, field_order: fieldOrder}) {
    if (fieldOrder || PROGRESSIVE_CODECS.includes(codecName)) {
        return INTERLACED_FIELD_ORDERS.includes(fieldOrder);
    }

    const {frames} = await runProbe(source, {select_streams: index, read_intervals: '%+#1', show_entries: 'frame=interlaced_frame'});

    return frames?.[0]?.interlaced_frame === 1;
}

function findSideData(videoStream, fieldName) {
    return videoStream.side_data_list?.find((sideData) => fieldName in sideData);
}

/** From version 7.1, ffmpeg reports and applies a container's cropping. Earlier versions do neither. */
function computeCroppedSize(videoStream) {
    const {
        crop_left: left = 0,
        crop_right: right = 0,
        crop_top: top = 0,
        crop_bottom: bottom = 0,
    } = findSideData(videoStream, 'crop_top') ?? {};

    return {width: videoStream.width - left - right, height: videoStream.height - top - bottom};
}

function selectDurationSec(format, videoStream) {
    const isAudioPadding = format.duration - videoStream.duration < MAX_AUDIO_PADDING_SEC;

    return Math.round((isAudioPadding ? videoStream.duration : format.duration) * 1_000) / 1_000 || undefined;
}

/** Matroska states no bitrate of a stream, and a fragmented MP4 can understate it, so the rest of the file's bitrate counts too. */
function estimateBitsPerSec({format, streams}, videoStream) {
    const getBitsPerSec = (stream) => Number(stream.bit_rate ?? 0);
    const statedBitsPerSec = streams.reduce((sum, stream) => sum + getBitsPerSec(stream), 0);

    return getBitsPerSec(videoStream) + Math.max(0, format.bit_rate - statedBitsPerSec);
}

/**
 * Describes a file's first video and audio streams. `width` and `height` are as displayed, after the pixel aspect ratio and the rotation.
 * `durationSec` is undefined for a live recording, whose header has none.
 */
export async function probeVideo(sourcePath, signal) {
    const {streams, format} = await runProbe({sourcePath, signal}, {show_entries: PROBED_ENTRIES});
    const knownStreams = streams.filter((stream) => stream.codec_name && !stream.disposition.attached_pic);
    const videoStream = knownStreams.find((stream) => stream.codec_type === 'video');

    if (streams.length === 0 || videoStream?.width === 0) {
        throw new ConversionError('file_corrupt', 'The file has no readable stream header');
    }

    if (!videoStream || videoStream.width * videoStream.height > MAX_FRAME_PIXELS) {
        throw new ConversionError(
            'unsupported_codec',
            `The file has no video stream of a known codec and at most ${MAX_FRAME_PIXELS} pixels`,
        );
    }

    const displayMatrix = findSideData(videoStream, 'rotation');
    const croppedSize = computeCroppedSize(videoStream);
    const sides = [Math.round(croppedSize.width * (parseRatio(videoStream.sample_aspect_ratio) ?? 1)), croppedSize.height];
    const [width, height] = Math.abs(displayMatrix?.rotation) % 180 === 90 ? sides.reverse() : sides;

    return {
        videoStream,
        audioStream: knownStreams.find((stream) => stream.codec_type === 'audio' && stream.channels > 0),
        width,
        height,
        hasDisplayMatrix: Boolean(displayMatrix),
        hasRemuxableContainer: REMUXABLE_DEMUXERS.includes(getDemuxer(sourcePath)),
        isInterlaced: await detectInterlacing({sourcePath, signal}, videoStream),
        durationSec: selectDurationSec(format, videoStream),
        bitsPerSec: estimateBitsPerSec({format, streams}, videoStream),
        baseFrameRate: parseRatio(videoStream.r_frame_rate),
        averageFrameRate: parseRatio(videoStream.avg_frame_rate),
    };
}
