export const ROTATIONS = Object.freeze([0, 90, 180, 270]);
export const RESIZE_MODES = Object.freeze(['fit', 'fill', 'stretch']);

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

/** Returns the size for which content is laid out: the panel's, with width and height swapped at 90 and 270. */
export function computeViewportSize(panelSize, rotation) {
    return rotation % 180 === 0 ? {width: panelSize.width, height: panelSize.height} : {width: panelSize.height, height: panelSize.width};
}

/** Returns the orientation of the rotated viewport, which is also the key of a web page's `snapshotUrls`. */
export function getOrientation({panelSize, rotation}) {
    const {width, height} = computeViewportSize(panelSize, rotation);

    return height > width ? 'portrait' : 'landscape';
}

/** Returns the content's rectangle in viewport coordinates, before the viewport is rotated onto the panel. An unknown `resizeMode` is `fit`. */
export function computeContentRect({contentSize, panelSize, rotation, resizeMode}) {
    const viewport = computeViewportSize(panelSize, rotation);

    if (resizeMode === 'stretch') {
        return {x: 0, y: 0, width: viewport.width, height: viewport.height};
    }

    const selectScale = resizeMode === 'fill' ? Math.max : Math.min;
    const scale = selectScale(viewport.width / contentSize.width, viewport.height / contentSize.height);
    const width = contentSize.width * scale;
    const height = contentSize.height * scale;

    return {x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height};
}

/**
 * Measures what a layout does to the content. Takes the same options as computeContentRect.
 *
 * @returns {{croppedRatio: number, uncoveredRatio: number, stretchFactor: number}} The share of the content outside the panel, the share of
 *     the panel left black, and the horizontal scale divided by the vertical scale.
 */
export function computeResizeEffect(layout) {
    const viewport = computeViewportSize(layout.panelSize, layout.rotation);
    const rect = computeContentRect(layout);
    const visibleArea = Math.min(rect.width, viewport.width) * Math.min(rect.height, viewport.height);

    return {
        croppedRatio: 1 - visibleArea / (rect.width * rect.height),
        uncoveredRatio: 1 - visibleArea / (viewport.width * viewport.height),
        stretchFactor: rect.width / layout.contentSize.width / (rect.height / layout.contentSize.height),
    };
}
