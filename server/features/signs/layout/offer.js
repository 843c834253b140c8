import {insetRect, mergeParts, selectCandidate, shrinkToFit, splitCanvasForPhoto, splitRect} from './canvas.js';
import {createStackFitter, preparePrice} from './textStack.js';

const STYLE = {headlineSize: 184, bodySize: 62, priceSize: 132, isRowAllowed: true};
const STRIP_STYLE = {headlineSize: 250, bodySize: 88, priceSize: 200, isRowAllowed: true};
// In order of preference. Long text takes room from the photo or the price.
const PHOTO_FRACTIONS = {landscape: [0.48, 0.34], portrait: [0.52, 0.36], square: [0.56, 0.42, 0.3], strip: [0.28, 0.18]};
const PRICE_FRACTIONS = [0.44, 0.32];

function layOutWithPhoto(sign, style, canvas) {
    const fitStack = createStackFitter(sign, style, canvas);
    const candidates = PHOTO_FRACTIONS[canvas.shape].map((fraction) => {
        const {photoRect, panelRect} = splitCanvasForPhoto(canvas, fraction);

        return {photoRect, ...fitStack(insetRect(panelRect, canvas.margin * (canvas.shape === 'strip' ? 1.6 : 1), canvas.margin))};
    });
    const {photoRect, positionStack} = selectCandidate(candidates, 0.8);

    return {photoRect, ...positionStack()};
}

function layOutPriceDisc(priceText, {cx, cy, radius}, {palette, unit}) {
    const price = preparePrice(priceText);
    // The diagonal of the text must fit in the disc.
    const {block} = shrinkToFit(1.68 * radius, (scale) => {
        const wrappedBlock = price.wrapText({maxWidth: 1.5 * radius, maxFontSize: 0.56 * radius * scale, wordBreakFontSize: 56 * unit});

        return {block: wrappedBlock, height: Math.hypot(wrappedBlock.width, wrappedBlock.height)};
    });

    return {
        shapes: [
            {tag: 'path', d: formatScallopedCircle(cx, cy, radius), fill: palette.accent},
            {tag: 'circle', cx, cy, r: 0.87 * radius, fill: 'none', stroke: palette.onAccent, strokeWidth: 0.008 * radius, opacity: 0.4},
        ],
        lines: block.positionLines({x: cx, y: cy - block.height / 2, anchor: 0.5, color: palette.onAccent}),
    };
}

/** Returns the SVG path data of a circle whose edge is made of small arcs. */
function formatScallopedCircle(cx, cy, radius) {
    const arcCount = 28;
    const points = Array.from({length: arcCount + 1}, (_, index) => {
        const angle = (2 * Math.PI * index) / arcCount;

        return `${cx + 0.95 * radius * Math.cos(angle)} ${cy + 0.95 * radius * Math.sin(angle)}`;
    });

    return `M${points.join(`A${0.15 * radius} ${0.15 * radius} 0 0 1 `)}Z`;
}

/** Without a photo, the price is the picture. */
function layOutWithPriceDisc(sign, canvas) {
    const isLandscape = canvas.shape === 'landscape';
    const fitStack = createStackFitter({...sign, price: null}, {headlineSize: 212, bodySize: 66, anchor: isLandscape ? 0 : 0.5}, canvas);
    const candidates = PRICE_FRACTIONS.map((fraction) => {
        const [textRect, priceRect] = splitRect(
            insetRect(canvas.rect, canvas.margin),
            isLandscape ? 'x' : 'y',
            0.97 - fraction,
            canvas.margin / 2,
        );

        return {priceRect, ...fitStack(textRect)};
    });
    const {priceRect, positionStack} = selectCandidate(candidates, 0.8);
    const radius = Math.min(priceRect.width, priceRect.height) / 2;
    const disc = {cx: priceRect.x + priceRect.width / 2, cy: priceRect.y + (isLandscape ? priceRect.height / 2 : radius), radius};

    return mergeParts(positionStack(), layOutPriceDisc(sign.price, disc, canvas));
}

/** A headline, a body and a price beside a photo. */
export function layOutOffer(sign, canvas) {
    const isStrip = canvas.shape === 'strip';
    const style = isStrip ? STRIP_STYLE : STYLE;

    if (sign.photoMediaId) {
        return layOutWithPhoto(sign, style, canvas);
    }

    if (sign.price && !isStrip) {
        return layOutWithPriceDisc(sign, canvas);
    }

    const [bandRect, panelRect] = splitRect(canvas.rect, 'x', (0.5 * canvas.margin) / canvas.rect.width);
    const textRect = insetRect(panelRect, canvas.margin * (isStrip ? 2 : 1.2), canvas.margin);

    return mergeParts(
        {shapes: [{tag: 'rect', ...bandRect, fill: canvas.palette.accent}]},
        createStackFitter(sign, {...style, headlineSize: 232, bodySize: 80}, canvas)(textRect).positionStack(),
    );
}
