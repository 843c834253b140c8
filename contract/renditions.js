import {computeContentRect, computeDisplayRect, computeViewportSize} from './geometry.js';
import {getMediaType} from './mediaTypes.js';

/**
 * @typedef {object} RenditionFormat
 * @property {number} width As encoded, so after `rotation`.
 * @property {number} height
 * @property {number} rotation The clockwise rotation that is baked into the pixels. Always 0 for a picture.
 *
 * @typedef {RenditionFormat & {url: string, sizeBytes: number}} Rendition
 *
 * @typedef {object} RenditionTarget
 * @property {{width: number, height: number}} panelSize In device pixels, before rotation.
 * @property {number} rotation
 * @property {string} resizeMode
 * @property {import('./geometry.js').Insets} [insets]
 * @property {boolean} [uhdVideoEnabled]
 */

const HD_SIZE = {width: 1_280, height: 720};
const FULL_HD_SIZE = {width: 1_920, height: 1_080};
const UHD_SIZE = {width: 3_840, height: 2_160};
// A panel is rounded up to one of these, so that screens share files and a standard panel shows a picture without resampling it.
const STANDARD_PANEL_SIZES = [HD_SIZE, FULL_HD_SIZE, {width: 2_560, height: 1_440}, UHD_SIZE];
// Above 1,920, because a fractional devicePixelRatio makes a Full HD panel report a few pixels more.
const MAX_FULL_HD_LONG_SIDE = 2_048;
const ASPECT_RATIO_TOLERANCE = 0.01;

/** The target for which computeRequiredRendition returns the format of a video's `url`. */
export const UPRIGHT_FULL_HD_TARGET = Object.freeze({panelSize: FULL_HD_SIZE, rotation: 0, resizeMode: 'fit'});

function isVideo(media) {
    return getMediaType(media).hasOwnDuration;
}

function isWithinSize(size, maxSize) {
    return size.width <= maxSize.width && size.height <= maxSize.height;
}

function orientToPanel(landscapeSize, panelSize) {
    return computeViewportSize(landscapeSize, panelSize.height > panelSize.width ? 90 : 0);
}

function scaleSize({width, height}, scale, multiple) {
    const scaleLength = (length) =>
        multiple * Math.max(1, Math.min(Math.round((length * scale) / multiple), Math.floor(length / multiple)));

    return {width: scaleLength(width), height: scaleLength(height)};
}

function getMaxVideoSize({panelSize, uhdVideoEnabled}) {
    return uhdVideoEnabled || Math.max(panelSize.width, panelSize.height) > MAX_FULL_HD_LONG_SIDE ? UHD_SIZE : FULL_HD_SIZE;
}

/** Returns the scale at which `size` fits `maxSize`. A device that reports a portrait panel also decodes portrait frames. */
function computeDecoderScale(size, maxSize, panelSize) {
    const computeScale = (frameSize) => Math.min(frameSize.width / size.width, frameSize.height / size.height);

    return Math.max(computeScale(maxSize), computeScale(orientToPanel(maxSize, panelSize)));
}

function computeVideoFormat(media, {panelSize, rotation}, maxSize) {
    const rotatedSize = computeViewportSize(media, rotation);

    // H.264 with 4:2:0 chroma needs even dimensions.
    return {...scaleSize(rotatedSize, computeDecoderScale(rotatedSize, maxSize, panelSize), 2), rotation};
}

/** Returns the size of the display area in whole pixels. */
function computeDisplaySize(target) {
    const {width, height} = computeDisplayRect(target);

    return {width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height))};
}

/** Returns the size of the viewport, reduced to at most the pixel count of `maxSize`. */
function computeLayoutFormat(target, maxSize = UHD_SIZE) {
    const viewport = computeViewportSize(computeDisplaySize(target), target.rotation);

    return {...scaleSize(viewport, Math.sqrt((maxSize.width * maxSize.height) / (viewport.width * viewport.height)), 1), rotation: 0};
}

function computePictureFormat(media, target, standardSize) {
    if (getMediaType(media).isLaidOutPerScreen) {
        return computeLayoutFormat(target, standardSize);
    }

    const {rotation, resizeMode} = target;
    const displaySize = computeDisplaySize(target);
    const panelSize = standardSize ? orientToPanel(standardSize, displaySize) : displaySize;
    const rect = computeContentRect({contentSize: media, panelSize, rotation, resizeMode, cropAllowed: media.cropAllowed});

    return {...scaleSize(media, Math.max(rect.width / media.width, rect.height / media.height), 1), rotation: 0};
}

/**
 * Returns the format in which `target` needs `media`. Unless its type `isLaidOutPerScreen`, it is never cropped or enlarged.
 *
 * @param {{type: string, width: number, height: number, cropAllowed?: boolean}} media With the largest upright size from which a
 *     rendition can be made.
 * @param {RenditionTarget} target
 * @returns {RenditionFormat}
 */
export function computeRequiredRendition(media, target) {
    if (isVideo(media)) {
        return computeVideoFormat(media, target, getMaxVideoSize(target));
    }

    const displaySize = computeDisplaySize(target);
    const standardSize = STANDARD_PANEL_SIZES.find((size) => isWithinSize(displaySize, orientToPanel(size, displaySize)));

    return computePictureFormat(media, target, standardSize);
}

/** Returns the 720p format that `target` also needs while its player reports `isStorageFull`. Parameters as in computeRequiredRendition. */
export function computeFallbackRendition(media, target) {
    return (isVideo(media) ? computeVideoFormat : computePictureFormat)(media, target, HD_SIZE);
}

/** Returns numbers that are compared in order. The rendition with the lower one is preferred. */
function computeSortKey(item, rendition, target) {
    const pixelCount = rendition.width * rendition.height;

    if (!isVideo(item)) {
        const required = computeRequiredRendition(item, target);
        const aspectRatioError = Math.abs(Math.log((rendition.width * required.height) / (rendition.height * required.width)));
        const shapeRank = getMediaType(item).isLaidOutPerScreen ? Math.round(aspectRatioError / ASPECT_RATIO_TOLERANCE) : 0;

        return isWithinSize(required, rendition) ? [shapeRank, 0, pixelCount] : [shapeRank, 1, -pixelCount];
    }

    const isDecodable = computeDecoderScale(rendition, getMaxVideoSize(target), target.panelSize) >= 1;
    const rotationRank = [target.rotation, 0, rendition.rotation].indexOf(rendition.rotation);

    return isDecodable ? [0, rotationRank, -pixelCount] : [1, rotationRank, pixelCount];
}

/**
 * Returns the `renditions` of a config item, the best for `target` first. For a picture, that is the smallest that need not be enlarged.
 * For a video, it is one that the decoder accepts, with the target's rotation or else upright, and then the largest.
 *
 * @param {{type: string, width: number, height: number, renditions: Rendition[]}} item
 * @param {RenditionTarget} target
 * @returns {Rendition[]}
 */
export function rankRenditions(item, target) {
    // The index breaks ties, because Array.prototype.sort is not stable in the Chromium of older TVs.
    return item.renditions
        .map((rendition, index) => ({rendition, key: [...computeSortKey(item, rendition, target), rendition.sizeBytes, index]}))
        .sort((left, right) => left.key.map((value, index) => value - right.key[index]).find(Boolean) ?? 0)
        .map(({rendition}) => rendition);
}
