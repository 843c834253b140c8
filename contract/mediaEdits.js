import {convertToPanelRect, rotatePoint} from './geometry.js';
import {getMediaType} from './mediaTypes.js';

/**
 * @typedef {{x: number, y: number, width: number, height: number}} Crop Fractions of the uncropped picture, after the item's rotation.
 * @typedef {{startSec: number, endSec: number}} Trim Positions in the untrimmed video.
 * @typedef {{crop: ?Crop, trim: ?Trim, isMuted: boolean}} MediaEdits
 */

export const NO_EDITS = Object.freeze({crop: null, trim: null, isMuted: false});
export const FULL_CROP = Object.freeze({x: 0, y: 0, width: 1, height: 1});
export const MIN_TRIM_DURATION_SEC = 1;
/** The picture at `frameStripUrl` has this many frames side by side, each from the middle of an equal part of the untrimmed video. */
export const STRIP_FRAME_COUNT = 8;

const UNIT_SIZE = {width: 1, height: 1};
// Removes floating-point error, so that an operation and its inverse restore a value exactly.
const FRACTION_SCALE = 1e9;

function roundFractions(fractions) {
    return Object.fromEntries(
        Object.entries(fractions).map(([name, value]) => [name, Math.round(value * FRACTION_SCALE) / FRACTION_SCALE + 0]),
    );
}

/** Returns the clockwise degrees from the rotation `from` to the rotation `to`. */
export function computeRotationDelta(from, to) {
    return (to - from + 360) % 360;
}

export function hasEdits(edits) {
    return Boolean(edits?.crop || edits?.trim || edits?.isMuted);
}

/** Returns the Crop that selects the same pixels after a clockwise `rotation` of the picture, or null without a `crop`. */
export function rotateCrop(crop, rotation) {
    return crop ? roundFractions(convertToPanelRect(crop, {panelSize: UNIT_SIZE, rotation})) : null;
}

function computePixelRange(start, length, pixelCount) {
    const count = Math.min(pixelCount, Math.max(1, Math.round(length * pixelCount)));

    return [Math.min(pixelCount - count, Math.round(start * pixelCount)), count];
}

/** Returns the pixels that `crop` selects in a picture of `size`: at least one, and without a `crop` all. */
export function computeCropRegion(crop, size) {
    const {x, y, width: widthRatio, height: heightRatio} = crop ?? FULL_CROP;
    const [left, width] = computePixelRange(x, widthRatio, size.width);
    const [top, height] = computePixelRange(y, heightRatio, size.height);

    return {left, top, width, height};
}

/**
 * Converts a point between two versions of a picture, each a `{rotation, crop}`. The result is outside 0 to 1 when `to.crop` excludes it.
 */
export function convertPicturePoint({x, y}, from, to) {
    const [source, target] = [from.crop ?? FULL_CROP, to.crop ?? FULL_CROP];
    const point = rotatePoint(
        {x: source.x + x * source.width, y: source.y + y * source.height},
        computeRotationDelta(from.rotation, to.rotation),
    );

    return roundFractions({x: (point.x - target.x) / target.width, y: (point.y - target.y) / target.height});
}

export function computeTrimDurationSec({startSec, endSec}) {
    return Math.round((endSec - startSec) * 1_000) / 1_000;
}

/**
 * Applies the fields of `changes` to `edits`. A crop or a trim that removes nothing becomes null.
 *
 * @param {?number} durationSec Of the untrimmed video.
 * @returns {MediaEdits}
 */
export function mergeEdits(edits, changes, durationSec) {
    const {crop, trim, isMuted} = {...NO_EDITS, ...edits, ...changes};
    const roundedCrop = crop && roundFractions(crop);

    return {
        crop: roundedCrop?.width < 1 || roundedCrop?.height < 1 ? roundedCrop : null,
        trim: trim?.startSec > 0 || trim?.endSec < durationSec ? trim : null,
        isMuted,
    };
}

/** Returns the `unedited` of a MediaItem, which is the item's own file when it has no edits. */
export function getUneditedFile({unedited, url, width, height, durationSec}) {
    return unedited ?? {url, width, height, durationSec, rotation: 0};
}

/** Returns a `{field, message}` for each field of `changes` that is invalid for the MediaItem `media`. */
export function listEditIssues(media, changes) {
    const {durationSec} = getUneditedFile(media);
    const issues = Object.keys(NO_EDITS)
        .filter((field) => changes[field] && !getMediaType(media).fileEdits.includes(field))
        .map((field) => ({field, message: `does not apply to type ${media.type}`}));

    return issues.length === 0 && changes.trim?.endSec > durationSec
        ? [{field: 'trim.endSec', message: `must be at most ${durationSec}, got ${changes.trim.endSec}`}]
        : issues;
}
