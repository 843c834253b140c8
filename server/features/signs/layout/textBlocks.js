import {shapeText, splitGraphemes, splitWords} from '../../../platform/fonts/glyphs.js';

/**
 * @typedef {{x: number, y: number, width: number, height: number}} Rect
 * @typedef {Rect & {runs: import('../../../platform/fonts/glyphs.js').TextRun[], fontSize: number, baseline: number, color: string}} TextLine
 *
 * @typedef {object} TextBlock Text that is wrapped at one font size.
 * @property {number} fontSize
 * @property {number} width Of the longest line.
 * @property {number} height
 * @property {number} lineCount
 * @property {(position: {x: number, y: number, color: string, anchor?: number}) => TextLine[]} positionLines `anchor` is the fraction of
 * each line that lies left of `x`: 0 aligns left, 0.5 centres and 1 aligns right.
 */

// The distance from the middle of a line to its baseline that centres capitals and digits.
const BASELINE_OFFSET_EM = 0.36;
const BALANCING_STEP_COUNT = 8;
const WIDTH_TOLERANCE_EM = 1e-6;

export function sumValues(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

function createMeasurer(weight) {
    const widths = new Map();

    return (text) => {
        if (!widths.has(text)) {
            widths.set(text, sumValues(shapeText(text, weight).map((run) => run.widthEm)));
        }

        return widths.get(text);
    };
}

/** Fills lines of at most `maxWidthEm` with `tokens`, each a `{text, widthEm}`, joined by the token `separator`. */
function fillLines(tokens, separator, maxWidthEm) {
    const lines = [];

    for (const token of tokens) {
        const line = lines.at(-1);

        if (line && line.widthEm + separator.widthEm + token.widthEm <= maxWidthEm) {
            line.text += separator.text + token.text;
            line.widthEm += separator.widthEm + token.widthEm;
        } else {
            lines.push({...token});
        }
    }

    return lines;
}

/** Splits `word` between graphemes when it is wider than `maxWidthEm`. */
function breakWord(word, maxWidthEm, measureText) {
    if (measureText(word) <= maxWidthEm) {
        return [{text: word, widthEm: measureText(word)}];
    }

    // Kerning with the previous grapheme can widen a pair.
    const tokens = splitGraphemes(word).map((text, index, graphemes) => {
        const previous = graphemes[index - 1] ?? '';

        return {text, widthEm: Math.max(measureText(text), measureText(previous + text) - measureText(previous))};
    });

    return fillLines(tokens, {text: '', widthEm: 0}, maxWidthEm);
}

/** Wraps `words` in the fewest lines, at the narrowest width that keeps that count, so that the lines are of similar length. */
function wrapParagraph(words, maxWidthEm, measureText) {
    const tokens = words.flatMap((word) => breakWord(word, maxWidthEm, measureText));
    const space = {text: ' ', widthEm: measureText(' ')};
    let lines = fillLines(tokens, space, maxWidthEm);
    let [lowerEm, upperEm] = [0, maxWidthEm];

    for (let step = 0; step < BALANCING_STEP_COUNT && lines.length > 1; step += 1) {
        const middleEm = (lowerEm + upperEm) / 2;
        const candidateLines = fillLines(tokens, space, middleEm);

        if (candidateLines.length === lines.length) {
            [lines, upperEm] = [candidateLines, middleEm];
        } else {
            lowerEm = middleEm;
        }
    }

    return lines.length > 0 ? lines : [{text: '', widthEm: 0}];
}

/**
 * Measures each word of `text` once, so that wrapping it at many sizes is cheap.
 *
 * @param {?string} text
 * @param {{weight: import('../../../platform/fonts/glyphs.js').FontWeight, lineHeight: number}} style
 */
export function prepareText(text, {weight, lineHeight}) {
    const measureText = createMeasurer(weight);
    const paragraphs = text ? text.split('\n').map(splitWords) : [];
    const longestWordEm = Math.max(0, ...paragraphs.flat().map(measureText));

    /**
     * Reduces `maxFontSize` as far as `wordBreakFontSize` to keep the longest word whole, and below that breaks the word.
     *
     * @returns {TextBlock}
     */
    function wrapText({maxWidth, maxFontSize, wordBreakFontSize = maxFontSize}) {
        const fontSize = Math.min(maxFontSize, Math.max(maxWidth / longestWordEm, wordBreakFontSize));
        const lines = paragraphs.flatMap((words) => wrapParagraph(words, maxWidth / fontSize + WIDTH_TOLERANCE_EM, measureText));
        const height = fontSize * lineHeight;

        const positionLines = ({x, y, color, anchor = 0}) =>
            lines.map((line, lineIndex) => {
                const runs = shapeText(line.text, weight);
                const width = sumValues(runs.map((run) => run.widthEm)) * fontSize;
                const top = y + lineIndex * height;
                const baseline = top + height / 2 + BASELINE_OFFSET_EM * fontSize;

                return {x: x - anchor * width, y: top, width, height, baseline, runs, fontSize, color};
            });

        return {
            fontSize,
            width: Math.max(0, ...lines.map((line) => line.widthEm)) * fontSize,
            height: lines.length * height,
            lineCount: lines.length,
            positionLines,
        };
    }

    return {longestWordEm, wrapText};
}
