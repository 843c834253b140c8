import {insetRect, mergeParts} from './canvas.js';
import {layOutOffer} from './offer.js';
import {createStackFitter} from './textStack.js';

const STYLE = {headlineSize: 132, bodySize: 60, priceSize: 84, verticalAnchor: 1};
const STRIP_STYLE = {headlineSize: 160, bodySize: 72, priceSize: 130, isRowAllowed: true};
// The fractions of the width and the height that the text may cover, in order of preference.
const TEXT_FRACTIONS = {
    landscape: [
        [0.8, 0.36],
        [0.8, 0.6],
        [1, 0.8],
    ],
    portrait: [
        [1, 0.3],
        [1, 0.5],
        [1, 0.7],
    ],
    square: [
        [1, 0.34],
        [1, 0.55],
        [1, 0.8],
    ],
    strip: [
        [0.55, 1],
        [0.75, 1],
        [0.9, 1],
    ],
};
const PREFERRED_MIN_SIZE = 48;

/** A photo over the whole canvas. The text is on an opaque label, so its contrast does not depend on the photo. */
export function layOutCaption(sign, canvas) {
    if (!sign.photoMediaId) {
        return layOutOffer(sign, canvas);
    }

    const {rect, margin, unit, palette, shape} = canvas;
    const fitStack = createStackFitter(sign, shape === 'strip' ? STRIP_STYLE : STYLE, canvas);
    const safeRect = insetRect(rect, margin * (shape === 'strip' ? 2 : 1.1), 1.25 * margin);
    const candidates = TEXT_FRACTIONS[shape].map(([widthFraction, heightFraction]) =>
        fitStack({
            x: safeRect.x,
            y: safeRect.y + safeRect.height * (1 - heightFraction),
            width: safeRect.width * widthFraction,
            height: safeRect.height * heightFraction,
        }),
    );
    const {bounds, positionStack} = candidates.find(({score}) => score >= PREFERRED_MIN_SIZE * unit) ?? candidates.at(-1);
    const {x, y, width, height} = insetRect(bounds, -margin * (shape === 'strip' ? 1.2 : 0.65), -0.5 * margin);
    const radius = 0.3 * margin;
    const shapes = [
        // Starts outside the canvas, so that only its right corners are round.
        {tag: 'rect', x: -radius, y, width: x + width + radius, height, rx: radius, fill: palette.background},
        {tag: 'rect', x: 0, y, width: 0.36 * margin, height, fill: palette.accent},
    ];

    return {photoRect: rect, ...mergeParts({shapes}, positionStack())};
}
