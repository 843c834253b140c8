import {computeViewport, SIGN_LIMITS} from '@vitrina/contract';
import {getLayoutSettings} from 'core/screens/previewGeometry';

const DEFAULT_ASPECT_RATIOS = [16 / 9, 9 / 16];
// Shapes whose aspect ratios are within this factor share a preview.
const SIMILARITY_FACTOR = 1.15;
// Sharp on a phone, and small enough to load between two words.
const PREVIEW_PIXEL_COUNT = 768 * 432;

/** Returns the size in pixels in which to request a preview with `aspectRatio`. */
export function computePreviewSize(aspectRatio) {
    const {minPreviewLength, maxPreviewLength} = SIGN_LIMITS;
    const height = Math.min(Math.sqrt(PREVIEW_PIXEL_COUNT / aspectRatio), maxPreviewLength, maxPreviewLength / aspectRatio);
    const roundLength = (length) => Math.max(Math.round(length), minPreviewLength);

    return {width: roundLength(height * aspectRatio), height: roundLength(height)};
}

/** Returns the distinct aspect ratios of `screens`, the widest first. Without screens, those of a landscape and a portrait TV. */
export function listPreviewAspectRatios(screens) {
    const aspectRatios = [];

    for (const screen of screens.filter(({resolution}) => resolution)) {
        const {width, height} = computeViewport(getLayoutSettings(screen));
        const isSimilar = (aspectRatio) => Math.abs(Math.log(width / height / aspectRatio)) < Math.log(SIMILARITY_FACTOR);

        if (aspectRatios.length < SIGN_LIMITS.previewSizes && !aspectRatios.some(isSimilar)) {
            aspectRatios.push(width / height);
        }
    }

    return aspectRatios.length > 0 ? aspectRatios.sort((left, right) => right - left) : DEFAULT_ASPECT_RATIOS;
}
