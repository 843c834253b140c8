/**
 * @typedef {import('./textBlocks.js').Rect} Rect
 *
 * @typedef {object} Canvas
 * @property {Rect} rect
 * @property {'landscape'|'portrait'|'square'|'strip'} shape
 * @property {number} unit The length in which templates state sizes: 1 at Full HD, and proportional to the root of the area.
 * @property {number} margin The space between text and an edge, which also covers a TV's overscan.
 * @property {import('@vitrina/contract').SignPalette} palette
 */

const FULL_HD_AREA = 1_920 * 1_080;
const SCALE_STEP = 0.96;
const MIN_SCALE = 0.01;

function classifyShape(aspectRatio) {
    if (aspectRatio >= 3) {
        return 'strip';
    }

    if (aspectRatio >= 1.25) {
        return 'landscape';
    }

    return aspectRatio > 0.8 ? 'square' : 'portrait';
}

/** @returns {Canvas} */
export function createCanvas({width, height}, palette) {
    const unit = Math.sqrt((width * height) / FULL_HD_AREA);

    return {
        rect: {x: 0, y: 0, width, height},
        shape: classifyShape(width / height),
        unit,
        margin: Math.min(96 * unit, 0.085 * width, 0.1 * height),
        palette,
    };
}

export function insetRect({x, y, width, height}, horizontalInset, verticalInset = horizontalInset) {
    return {x: x + horizontalInset, y: y + verticalInset, width: width - 2 * horizontalInset, height: height - 2 * verticalInset};
}

/** Splits `rect` along `axis`, 'x' or 'y', into a first part with `fraction` of its length and the rest after `gap`. */
export function splitRect(rect, axis, fraction, gap = 0) {
    const dimension = axis === 'x' ? 'width' : 'height';
    const length = rect[dimension] * fraction;

    return [
        {...rect, [dimension]: length},
        {...rect, [axis]: rect[axis] + length + gap, [dimension]: rect[dimension] - length - gap},
    ];
}

/** Gives a photo `fraction` of the canvas: the right of a landscape one, the left of a strip, and otherwise the top. */
export function splitCanvasForPhoto({rect, shape}, fraction) {
    const [photoRect, panelRect] =
        shape === 'landscape' ? splitRect(rect, 'x', 1 - fraction).reverse() : splitRect(rect, shape === 'strip' ? 'x' : 'y', fraction);

    return {photoRect, panelRect};
}

/** Returns the result of `measureAtScale`, with its `scale`, for the largest scale up to 1 at which its `height` is within `maxHeight`. */
export function shrinkToFit(maxHeight, measureAtScale) {
    for (let scale = 1; ; scale *= SCALE_STEP) {
        const result = measureAtScale(scale);

        if (result.height <= maxHeight || scale < MIN_SCALE) {
            return {...result, scale};
        }
    }
}

/** Returns the first of `candidates` whose `score` is at least `tolerance` times the highest one. */
export function selectCandidate(candidates, tolerance) {
    const maxScore = Math.max(...candidates.map(({score}) => score));

    return candidates.find(({score}) => score >= maxScore * tolerance);
}

/** Concatenates the `shapes` and the `lines` of `parts`, skipping falsy ones. */
export function mergeParts(...parts) {
    return {shapes: parts.flatMap((part) => part?.shapes ?? []), lines: parts.flatMap((part) => part?.lines ?? [])};
}
