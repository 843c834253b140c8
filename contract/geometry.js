// Panel coordinates are the TV's own. The display area is the panel without its insets. The viewport is that area as the viewer sees it,
// so viewport coordinates are upright and start at its top left corner.

/**
 * @typedef {{top: number, right: number, bottom: number, left: number}} Insets Fractions of the panel's own height and width.
 * @typedef {{panelSize: {width: number, height: number}, rotation: number, insets?: Insets}} PanelSettings
 */

export const ROTATIONS = Object.freeze([0, 90, 180, 270]);
export const RESIZE_MODES = Object.freeze(['fit', 'fill', 'stretch']);

/** In clockwise order. */
export const EDGES = Object.freeze(['top', 'right', 'bottom', 'left']);
export const MAX_INSET_SUM = 0.95;

const createUniformInsets = (inset) => Object.freeze({top: inset, right: inset, bottom: inset, left: inset});

export const ZERO_INSETS = createUniformInsets(0);

/** The frames that the `calibrate` command draws, from the outermost. The outer edge of each is the display area of its `insets`. */
export const CALIBRATION_FRAMES = Object.freeze([
    {number: 1, color: '#FFFFFF', insets: ZERO_INSETS},
    {number: 2, color: '#FFC233', insets: createUniformInsets(0.015)},
    {number: 3, color: '#2FC774', insets: createUniformInsets(0.03)},
    {number: 4, color: '#4C8DFF', insets: createUniformInsets(0.045)},
    {number: 5, color: '#FF5A4E', insets: createUniformInsets(0.06)},
    {number: 6, color: '#C792FF', insets: createUniformInsets(0.075)},
]);

const CENTER_POINT = {x: 0.5, y: 0.5};

/**
 * The marks that Identify draws on the panel's own edges, whatever the rotation.
 * `rotation` makes content upright when that edge is physically at the top.
 * `path` is SVG path data in a 100 × 100 box.
 */
export const EDGE_MARKS = Object.freeze([
    {edge: 'top', rotation: 0, shape: 'circle', color: '#FF5A4E', path: 'M50 6a44 44 0 1 0 0 88a44 44 0 1 0 0-88Z'},
    {edge: 'right', rotation: 90, shape: 'square', color: '#4C8DFF', path: 'M10 10H90V90H10Z'},
    {edge: 'bottom', rotation: 180, shape: 'cross', color: '#2FC774', path: 'M35 6H65V35H94V65H65V94H35V65H6V35H35Z'},
    {edge: 'left', rotation: 270, shape: 'star', color: '#FFC233', path: 'M50 4L63 35L97 38L71 61L79 94L50 76L21 94L29 61L3 38L37 35Z'},
]);

/** The sizes of the pictures in a web page's `snapshotUrls`. */
export const SNAPSHOT_SIZES = Object.freeze({landscape: {width: 1_920, height: 1_080}, portrait: {width: 1_080, height: 1_920}});

/** Parses a `resolution` such as "1920x1080". */
export function parseResolution(resolution) {
    const [width, height] = resolution.split('x').map(Number);

    return {width, height};
}

/** Returns `panelSize` with width and height swapped at 90 and 270. */
export function computeViewportSize(panelSize, rotation) {
    return rotation % 180 === 0 ? {width: panelSize.width, height: panelSize.height} : {width: panelSize.height, height: panelSize.width};
}

/** Returns the display area in panel coordinates. */
export function computeDisplayRect({panelSize: {width, height}, insets: {top, right, bottom, left} = ZERO_INSETS}) {
    return {x: width * left, y: height * top, width: width * (1 - left - right), height: height * (1 - top - bottom)};
}

/** Returns the size for which content is laid out under PanelSettings. */
export function computeViewport(settings) {
    return computeViewportSize(computeDisplayRect(settings), settings.rotation);
}

/** Converts a rectangle from viewport coordinates to panel coordinates under PanelSettings. */
export function convertToPanelRect({x, y, width, height}, settings) {
    const area = computeDisplayRect(settings);
    const rect = {
        0: {x, y, width, height},
        90: {x: area.width - y - height, y: x, width: height, height: width},
        180: {x: area.width - x - width, y: area.height - y - height, width, height},
        270: {x: y, y: area.height - x - width, width: height, height: width},
    }[settings.rotation];

    return {...rect, x: area.x + rect.x, y: area.y + rect.y};
}

/** Returns a panel's `insets` by the edges that its viewer sees at `rotation`. `360 - rotation` converts them back. */
export function rotateInsets(insets, rotation) {
    const [top, right, bottom, left] = EDGES.map((_, index) => insets[EDGES[(index + rotation / 90) % EDGES.length]]);

    return {top, right, bottom, left};
}

/** Returns where a point, in fractions of a picture, is after a clockwise `rotation` of that picture. */
export function rotatePoint({x, y}, rotation) {
    const rect = convertToPanelRect({x, y, width: 0, height: 0}, {panelSize: {width: 1, height: 1}, rotation});

    return {x: rect.x, y: rect.y};
}

/** Returns the orientation of the viewport, which is also the key of a web page's `snapshotUrls`. */
export function getOrientation(settings) {
    const {width, height} = computeViewport(settings);

    return height > width ? 'portrait' : 'landscape';
}

/** Returns the offset that brings `focalRatio` of a covering length as near the viewport's centre as covering allows. */
function computeCoveringOffset(viewportLength, contentLength, focalRatio) {
    return Math.min(0, Math.max(viewportLength - contentLength, viewportLength / 2 - contentLength * focalRatio));
}

/**
 * Returns the content's rectangle in viewport coordinates. An unknown `resizeMode` is `fit`, and so is any when `cropAllowed` is false.
 *
 * @param {PanelSettings & {contentSize: object, resizeMode: string, cropAllowed?: boolean, focalPoint?: ?{x: number, y: number}}} layout
 */
export function computeContentRect(layout) {
    const {contentSize, cropAllowed = true} = layout;
    const resizeMode = cropAllowed ? layout.resizeMode : 'fit';
    const viewport = computeViewport(layout);

    if (resizeMode === 'stretch') {
        return {x: 0, y: 0, width: viewport.width, height: viewport.height};
    }

    const selectScale = resizeMode === 'fill' ? Math.max : Math.min;
    const scale = selectScale(viewport.width / contentSize.width, viewport.height / contentSize.height);
    const width = contentSize.width * scale;
    const height = contentSize.height * scale;
    const {x, y} = layout.focalPoint ?? CENTER_POINT;

    return resizeMode === 'fill'
        ? {x: computeCoveringOffset(viewport.width, width, x), y: computeCoveringOffset(viewport.height, height, y), width, height}
        : {x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height};
}

/**
 * Measures what a layout does to the content. Takes the same options as computeContentRect.
 *
 * @returns {{croppedRatio: number, uncoveredRatio: number, stretchFactor: number}} The share of the content outside the viewport, the share
 *     of the viewport left empty, and the horizontal scale divided by the vertical scale.
 */
export function computeResizeEffect(layout) {
    const viewport = computeViewport(layout);
    const rect = computeContentRect(layout);
    const visibleArea = Math.min(rect.width, viewport.width) * Math.min(rect.height, viewport.height);

    return {
        croppedRatio: 1 - visibleArea / (rect.width * rect.height),
        uncoveredRatio: 1 - visibleArea / (viewport.width * viewport.height),
        stretchFactor: rect.width / layout.contentSize.width / (rect.height / layout.contentSize.height),
    };
}
