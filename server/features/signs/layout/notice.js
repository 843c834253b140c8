import {insetRect, mergeParts} from './canvas.js';
import {createStackFitter} from './textStack.js';

const STYLE = {headlineSize: 222, bodySize: 76, priceSize: 120, anchor: 0.5, hasDivider: true};

/** Centred text in a frame. A photo shows as a wide border around it. */
export function layOutNotice(sign, canvas) {
    const {rect, margin, unit, palette, shape} = canvas;
    const isStrip = shape === 'strip';
    const hasPhoto = Boolean(sign.photoMediaId);
    const [horizontalFraction, verticalFraction] = {
        landscape: [0.17, 0.14],
        portrait: [0.08, 0.22],
        square: [0.12, 0.14],
        strip: [0.14, 0],
    }[shape];
    const panelRect = hasPhoto ? insetRect(rect, horizontalFraction * rect.width, verticalFraction * rect.height) : rect;
    const frameRect = insetRect(panelRect, margin * (hasPhoto ? 0.28 : 0.46));
    const textRect = insetRect(frameRect, margin * (isStrip ? 1.6 : 0.85), margin * (isStrip ? 0.55 : 0.7));
    const shapes = [
        {tag: 'rect', ...panelRect, rx: hasPhoto && !isStrip ? 0.4 * margin : 0, fill: palette.background},
        {tag: 'rect', ...frameRect, rx: 0.2 * margin, fill: 'none', stroke: palette.accent, strokeWidth: 4 * unit},
    ];

    return {
        photoRect: hasPhoto ? rect : undefined,
        ...mergeParts({shapes}, createStackFitter(sign, {...STYLE, isRowAllowed: isStrip}, canvas)(textRect).positionStack()),
    };
}
