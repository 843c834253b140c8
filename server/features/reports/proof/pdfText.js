import {DISABLED_FONT_FEATURES, shapeText, splitGraphemes} from '../../../platform/fonts/glyphs.js';

const ELLIPSIS = '…';

/** Omits emoji, and characters that no font has. */
function shapeLine(text, weight) {
    const runs = shapeText(text, weight).filter(({fontName}) => fontName);

    return {runs, widthEm: runs.reduce((sum, run) => sum + run.widthEm, 0)};
}

export function measureLineWidth(text, {weight, size}) {
    return shapeLine(text, weight).widthEm * size;
}

function truncateLine(text, weight, maxWidthEm) {
    const graphemes = splitGraphemes(text);
    let line = shapeLine(text, weight);

    for (let length = graphemes.length; line.widthEm > maxWidthEm && length > 0;) {
        length = Math.min(length - 1, Math.floor((length * maxWidthEm) / line.widthEm));
        line = shapeLine(graphemes.slice(0, length).join('').trimEnd() + ELLIPSIS, weight);
    }

    return line;
}

/**
 * Draws one line on the baseline `y`. A line that exceeds `width` shrinks down to `minSize`, and is then truncated.
 *
 * @param {PDFKit.PDFDocument} document Has each of FONTS registered under its name.
 * @param {{x: number, y: number, width: number, size: number, minSize?: number, weight?: string, color: string, align?: string}} options
 */
export function drawLine(document, text, options) {
    const {x, y, width, size, minSize = size, weight = 'medium', color, align = 'left'} = options;
    const {runs, widthEm} = truncateLine(text, weight, width / minSize);
    const fontSize = Math.min(size, width / widthEm);
    const features = Object.fromEntries(DISABLED_FONT_FEATURES.map((tag) => [tag, false]));
    let runX = x + (width - widthEm * fontSize) * {left: 0, center: 0.5, right: 1}[align];

    for (const run of runs) {
        document
            .font(run.fontName, fontSize)
            .fillColor(color)
            .text(run.text, runX, y, {baseline: 'alphabetic', lineBreak: false, features});
        runX += run.widthEm * fontSize;
    }
}
