import {mergeParts, selectCandidate, shrinkToFit, splitRect} from './canvas.js';
import {prepareText, sumValues} from './textBlocks.js';

/**
 * @typedef {object} StackItem
 * @property {number} width
 * @property {number} height
 * @property {number} [gap] The space above the item, unless it is the first.
 * @property {(position: {x: number, y: number, anchor: number}) => {shapes?: object[], lines?: object[]}} positionItem
 *
 * @typedef {object} StackStyle The sizes are maximums, in canvas units.
 * @property {number} headlineSize
 * @property {number} bodySize
 * @property {number} [priceSize]
 * @property {number} [anchor] 0 aligns left and 0.5 centres.
 * @property {number} [verticalAnchor] 0 aligns at the top and 1 at the bottom. The default centres.
 * @property {boolean} [isRowAllowed] In a wide rectangle, the texts may be side by side.
 * @property {boolean} [hasDivider] A short rule separates the headline from the body.
 */

const WORD_BREAK_SIZE = 44;
const MAX_BODY_TO_HEADLINE_RATIO = 0.66;
// Accents on capitals and commas below letters would touch the neighbouring line at the tight line height.
const TALL_CHARACTERS = /\p{Lu}\p{M}|[\u0323-\u0328]|\p{Extended_Pictographic}/u;

function createTextItem(block, color, gap) {
    return {...block, gap, positionItem: (position) => ({lines: block.positionLines({...position, color})})};
}

function createDivider(fontSize, color) {
    const [width, height] = [fontSize * 2.2, fontSize * 0.14];

    return {
        width,
        height,
        gap: fontSize * 0.7,
        positionItem: ({x, y, anchor}) => ({shapes: [{tag: 'rect', x: x - anchor * width, y, width, height, rx: height / 2, fill: color}]}),
    };
}

function createPriceBadge(price, {maxWidth, maxFontSize}, {palette, unit}) {
    const singleLineEm = price.wrapText({maxWidth: Infinity, maxFontSize: 1}).width;
    const fontSize = Math.min(maxFontSize, maxWidth / 3, Math.max(maxWidth / (singleLineEm + 0.9), WORD_BREAK_SIZE * unit));
    const block = price.wrapText({maxWidth: maxWidth - 0.9 * fontSize, maxFontSize: fontSize});
    const [width, height] = [block.width + 0.9 * fontSize, block.height + 0.36 * fontSize];

    return {
        width,
        height,
        gap: 0.42 * fontSize,
        positionItem: ({x, y, anchor}) => ({
            shapes: [{tag: 'rect', x: x - anchor * width, y, width, height, rx: 0.26 * fontSize, fill: palette.accent}],
            lines: block.positionLines({x: x + (0.5 - anchor) * width, y: y + 0.18 * fontSize, anchor: 0.5, color: palette.onAccent}),
        }),
    };
}

export function preparePrice(price) {
    return prepareText(price, {weight: 'extraBold', lineHeight: 1.12});
}

function prepareTexts({headline, body, price}) {
    return {
        headline: prepareText(headline, {weight: 'extraBold', lineHeight: TALL_CHARACTERS.test(headline.normalize('NFD')) ? 1.2 : 1.07}),
        body: body && prepareText(body, {weight: 'medium', lineHeight: 1.3}),
        price: price && preparePrice(price),
    };
}

/** Stacks those of `headline`, `body` and `price` that are given in the middle of `rect`, as large as fits. */
function fitColumn({headline, body, price}, rect, style, canvas) {
    const {unit, palette} = canvas;
    const {anchor = 0} = style;
    const limits = {maxWidth: rect.width, wordBreakFontSize: WORD_BREAK_SIZE * unit};

    // The headline starts largest, so it shrinks fastest.
    const stack = shrinkToFit(rect.height, (scale) => {
        const headlineBlock = headline?.wrapText({...limits, maxFontSize: style.headlineSize * unit * scale});
        const headlineSize = headlineBlock?.fontSize ?? style.headlineSize * unit * scale;
        const bodySize = Math.min(style.bodySize * unit * scale ** 0.45, headlineSize * MAX_BODY_TO_HEADLINE_RATIO);
        const items = [
            headline && createTextItem(headlineBlock, palette.headline),
            headline && body && style.hasDivider && createDivider(bodySize, palette.accent),
            body &&
                createTextItem(body.wrapText({...limits, maxFontSize: bodySize}), palette.text, bodySize * (style.hasDivider ? 0.6 : 0.4)),
            price && createPriceBadge(price, {...limits, maxFontSize: style.priceSize * unit * scale ** 0.7}, canvas),
        ].filter(Boolean);
        const extents = items.map((item, index) => item.height + (index > 0 ? item.gap : 0));

        return {items, extents, height: sumValues(extents), score: Math.min(...items.map((item) => item.fontSize ?? Infinity))};
    });

    const width = Math.max(...stack.items.map((item) => item.width));
    const [x, y] = [rect.x + anchor * rect.width, rect.y + (rect.height - stack.height) * (style.verticalAnchor ?? 0.5)];
    const positionItem = (item, index) => item.positionItem({x, y: y + sumValues(stack.extents.slice(0, index + 1)) - item.height, anchor});

    return {
        score: stack.score,
        bounds: {x: x - anchor * width, y, width, height: stack.height},
        positionStack: () => mergeParts(...stack.items.map(positionItem)),
    };
}

function joinColumns(columns, bounds) {
    return {
        score: Math.min(...columns.map(({score}) => score)),
        bounds,
        positionStack: () => mergeParts(...columns.map((column) => column.positionStack())),
    };
}

/** Puts the price at the right end of `rect`, and the body under the headline or, where that makes it much larger, beside it. */
function fitRow({headline, body, price}, rect, style, canvas) {
    const gap = canvas.margin * 1.5;
    const fitPart = (texts, partRect, anchor) =>
        fitColumn(texts, partRect, {...style, anchor, verticalAnchor: 0.5, hasDivider: false}, canvas);
    const priceColumn = price && fitPart({price}, splitRect(rect, 'x', 0.68)[1], 1);
    const textRect = price ? {...rect, width: rect.width - priceColumn.bounds.width - gap} : rect;
    const [headlineRect, bodyRect] = splitRect(textRect, 'x', 0.38, gap);
    const candidates = [fitPart({headline, body}, textRect, price ? 0 : style.anchor)];

    if (body) {
        candidates.push(joinColumns([fitPart({headline}, headlineRect, 0), fitPart({body}, bodyRect, 0)], textRect));
    }

    const textColumn = selectCandidate(candidates, 0.75);

    return price ? joinColumns([textColumn, priceColumn], rect) : textColumn;
}

/**
 * Returns a function that fits the headline, the body and the price of `sign` in a rectangle. Its result has the `bounds` of the text,
 * its smallest font size as `score`, and `positionStack`, which returns the shapes and lines.
 *
 * @param {{headline: string, body?: ?string, price?: ?string}} sign
 * @param {StackStyle} style
 * @param {import('./canvas.js').Canvas} canvas
 */
export function createStackFitter(sign, style, canvas) {
    const texts = prepareTexts(sign);

    return (rect) => (rect.width > 2.4 * rect.height && style.isRowAllowed ? fitRow : fitColumn)(texts, rect, style, canvas);
}
