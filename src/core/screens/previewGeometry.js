import {
    computeContentRect,
    computeResizeEffect,
    computeViewport,
    getMediaType,
    resolveLinkedFile,
    getOrientation,
    parseResolution,
    SNAPSHOT_SIZES,
} from '@vitrina/contract';

/** 4:3, so that the three resize modes differ on a 16:9 panel. */
export const TEST_PATTERN_SIZE = {width: 400, height: 300};

// A smaller effect would be shown as 0 %.
const MIN_EFFECT_RATIO = 0.005;

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size, bounds) {
    const {width, height} = computeContentRect({contentSize: size, panelSize: bounds, rotation: 0, resizeMode: 'fit'});

    return {width, height};
}

/** Returns the angle that equals `rotation` modulo 360 and is nearest to `currentAngle`, so that an animation takes the shorter direction. */
export function getNearestAngle(currentAngle, rotation) {
    return rotation + 360 * Math.round((currentAngle - rotation) / 360);
}

/** Returns the `settings` of `createPreview` for a Screen. */
export function getLayoutSettings({resolution, rotation, resizeMode, insets, background}) {
    return {panelSize: parseResolution(resolution), rotation, resizeMode, insets, background};
}

/**
 * Returns the picture that stands for `media` and the argument of `computeContentRect` for it. Without `media` it is the test pattern's.
 *
 * @param {{panelSize: object, rotation: number, resizeMode: string, insets?: object, background?: string}} settings
 * @returns {{picture: ?{uri: ?string, thumbnailUri: ?string}, backdrop?: ?object, layout: object}}
 */
export function createPreview(storedMedia, settings) {
    const media = resolveLinkedFile(storedMedia);

    if (!media) {
        return {picture: null, layout: {...settings, contentSize: TEST_PATTERN_SIZE}};
    }

    const {cropAllowed, focalPoint} = media;
    const backdrop = settings.background === 'auto' ? media.backdrop : undefined;

    if (getMediaType(media).hasSnapshots) {
        const orientation = getOrientation(settings);
        const uri = media.snapshotUrls?.[orientation] ?? media.thumbnailUrl;
        // A live frame covers the viewport in every resize mode.
        const contentSize = media.displayMode === 'live' ? computeViewport(settings) : SNAPSHOT_SIZES[orientation];

        return {picture: {uri, thumbnailUri: uri}, backdrop, layout: {...settings, cropAllowed, focalPoint, contentSize}};
    }

    return {
        picture: {uri: getMediaType(media).isPicture ? media.url : media.thumbnailUrl, thumbnailUri: media.thumbnailUrl},
        backdrop,
        layout: {...settings, cropAllowed, focalPoint, contentSize: {width: media.width, height: media.height}},
    };
}

/** @returns {{type: 'exact' | 'bars' | 'crop' | 'wider' | 'taller', ratio: number}} What `layout` does to its content, and by how much. */
export function classifyResizeEffect(layout) {
    const {croppedRatio, uncoveredRatio, stretchFactor} = computeResizeEffect(layout);
    const ratios = {crop: croppedRatio, bars: uncoveredRatio, wider: stretchFactor - 1, taller: 1 / stretchFactor - 1};
    const [type, ratio] = Object.entries(ratios).find(([, value]) => value >= MIN_EFFECT_RATIO) ?? ['exact', 0];

    return {type, ratio};
}
