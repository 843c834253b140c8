import {insetRect, mergeParts, splitCanvasForPhoto, splitRect} from './canvas.js';
import {layOutOffer} from './offer.js';
import {layOutPriceRows} from './priceRows.js';
import {createStackFitter} from './textStack.js';

// From this many rows, the header, the photo and the margins give room to the rows.
const DENSE_ROW_COUNT = 17;

function layOutStrip(sign, rect, isDense, canvas) {
    const {margin, unit, palette} = canvas;
    const isHeaderLong = sign.headline.length + (sign.body?.length ?? 0) > 120;
    const [headerRect, rowsRect] = splitRect(rect, 'x', isHeaderLong ? 0.26 : isDense ? 0.13 : 0.2, 2 * margin);
    const header = createStackFitter({...sign, price: null}, {headlineSize: 140, bodySize: 52}, canvas)(headerRect);
    const rule = {tag: 'rect', x: rowsRect.x - margin, y: rect.y, width: 5 * unit, height: rect.height, fill: palette.accent};

    return mergeParts(header.positionStack(), {shapes: [rule]}, layOutPriceRows(sign, rowsRect, canvas));
}

function layOutPage(sign, rect, isDense, canvas) {
    const {margin, unit, palette, shape} = canvas;
    const isHeaderLong = sign.headline.length + (sign.body?.length ?? 0) > 120 || `${sign.headline}${sign.body}`.includes('\n');
    const style = {headlineSize: isDense ? 96 : 144, bodySize: isDense ? 40 : 54, verticalAnchor: 0};
    const headerFraction = (shape === 'portrait' ? 0.22 : 0.27) + (isHeaderLong ? 0.1 : 0) - (isDense ? 0.09 : 0);
    const header = createStackFitter({...sign, price: null}, style, canvas)(splitRect(rect, 'y', headerFraction)[0]);
    const gap = margin * (isDense ? 0.22 : 0.36);
    const rule = {
        tag: 'rect',
        x: rect.x,
        y: rect.y + header.bounds.height + gap,
        width: rect.width,
        height: 5 * unit,
        fill: palette.accent,
    };
    const [, rowsRect] = splitRect(rect, 'y', header.bounds.height / rect.height, 2.5 * gap);

    return mergeParts(header.positionStack(), {shapes: [rule]}, layOutPriceRows(sign, rowsRect, canvas));
}

/** A header and rows with dot leaders, beside a photo if there is one. */
export function layOutPriceList(sign, canvas) {
    if (!sign.rows?.length) {
        return layOutOffer({...sign, price: null}, canvas);
    }

    const isStrip = canvas.shape === 'strip';
    const isDense = sign.rows.length >= DENSE_ROW_COUNT;
    const photoFraction = (isDense ? 0.15 : 0.28) * (isStrip ? 0.55 : 1);
    const {photoRect, panelRect} = sign.photoMediaId ? splitCanvasForPhoto(canvas, photoFraction) : {panelRect: canvas.rect};
    const margin = canvas.margin * (isDense ? 0.66 : 1);
    const rect = insetRect(panelRect, margin * (isStrip ? 1.6 : 1), margin * 0.9);

    return {photoRect, ...(isStrip ? layOutStrip : layOutPage)(sign, rect, isDense, canvas)};
}
