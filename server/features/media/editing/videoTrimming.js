import {computeTrimDurationSec} from '@vitrina/contract';
import {getDemuxer} from '../conversion/videos/demuxers.js';

// Their index finds the keyframe before a position. In any other container a seek can skip the frames up to the next keyframe.
const INDEXED_DEMUXERS = ['mov', 'matroska'];

/** Returns the result of probeVideo as it is after the MediaEdits `edits`, with their `trim`. */
export function applyVideoEdits(video, edits) {
    return {
        ...video,
        ...(edits?.isMuted && {audioStream: undefined}),
        ...(edits?.trim && {trim: edits.trim, durationSec: computeTrimDurationSec(edits.trim)}),
    };
}

/** Returns the ffmpeg options that select `trim`, for an input or an output. */
export function createTrimOptions(trim) {
    return trim ? {ss: trim.startSec.toFixed(3), t: computeTrimDurationSec(trim)} : {};
}

/** As an output option, the trim decodes and discards the start, which is slower. */
export function createSeekOptions(sourcePath, trim) {
    return INDEXED_DEMUXERS.includes(getDemuxer(sourcePath)) ? {input: createTrimOptions(trim)} : {output: createTrimOptions(trim)};
}

/** The last frame can end after `trim`, which would add a second to the item's playlists. */
export function limitToTrim(durationSec, trim) {
    return trim ? Math.min(durationSec, computeTrimDurationSec(trim)) : durationSec;
}
