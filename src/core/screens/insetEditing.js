// Each function takes `insets` and `panelSize` in the same orientation.

import {clampValue, computeDisplayRect, MAX_INSET_SUM} from '@vitrina/contract';

const AXES = [
    {offsetField: 'x', lengthField: 'width', edges: ['left', 'right']},
    {offsetField: 'y', lengthField: 'height', edges: ['top', 'bottom']},
];
// Of the panel's shorter side: 5 px on Full HD.
const STEP_RATIO = 0.005;

const getAxis = (edge) => AXES.find(({edges}) => edges.includes(edge));
const computeMaxInsetPixels = (panelLength) => Math.floor(panelLength * MAX_INSET_SUM);

export function computeInsetPixels(insets, edge, panelSize) {
    return Math.round(insets[edge] * panelSize[getAxis(edge).lengthField]);
}

/** Moves `edge` by one step: inwards for a `direction` of 1, and outwards for -1. */
export function stepInset(insets, {edge, direction, panelSize}) {
    const {lengthField, edges} = getAxis(edge);
    const panelLength = panelSize[lengthField];
    const stepPixels = Math.max(1, Math.round(Math.min(panelSize.width, panelSize.height) * STEP_RATIO));
    const inset = (computeInsetPixels(insets, edge, panelSize) + direction * stepPixels) / panelLength;

    return {...insets, [edge]: clampValue(inset, 0, MAX_INSET_SUM - insets[edges.find((other) => other !== edge)])};
}

/** Returns the display area's `x`, `y`, `width` and `height` as the texts of pixel fields. */
export function formatPixelArea(insets, panelSize) {
    const rect = computeDisplayRect({panelSize, insets});

    return Object.fromEntries(
        AXES.flatMap(({offsetField, lengthField}) => [
            [offsetField, String(Math.round(rect[offsetField]))],
            [lengthField, String(Math.round(rect[offsetField] + rect[lengthField]) - Math.round(rect[offsetField]))],
        ]),
    );
}

/** Accepts "1024", "1 024", "1.024" and "1,024 px". A blank text is 0, and any other is NaN. */
function parsePixelText(text) {
    const digits = text.replace(/\s|px/gi, '').replace(/[.,](?=\d{3}$)/, '');

    return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

/**
 * The inverse of formatPixelArea.
 *
 * @returns {{insets: ?object, rangeByInvalidField: Object<string, {min: number, max: number}>}} `insets` is null when a field is invalid.
 */
export function parsePixelArea(texts, panelSize) {
    const insets = {};
    const rangeByInvalidField = {};

    for (const {offsetField, lengthField, edges} of AXES) {
        const panelLength = panelSize[lengthField];
        const minLength = panelLength - computeMaxInsetPixels(panelLength);
        const [offset, length] = [texts[offsetField], texts[lengthField]].map(parsePixelText);

        if (!(length >= minLength && length <= panelLength)) {
            rangeByInvalidField[lengthField] = {min: minLength, max: panelLength};
        } else if (!(offset <= panelLength - length)) {
            rangeByInvalidField[offsetField] = {min: 0, max: panelLength - length};
        }

        insets[edges[0]] = offset / panelLength;
        insets[edges[1]] = (panelLength - offset - length) / panelLength;
    }

    return {insets: Object.keys(rangeByInvalidField).length === 0 ? insets : null, rangeByInvalidField};
}
