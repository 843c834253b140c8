import {mergeParts, selectCandidate, shrinkToFit} from './canvas.js';
import {prepareText, sumValues} from './textBlocks.js';

const MAX_FONT_SIZE = 72;
const LINE_HEIGHT = 1.2;
const COLUMN_GAP_EM = 1.7;
const PRICE_GAP_EM = 0.9;
const MIN_ROW_GAP_EM = 0.32;
const MAX_ROW_GAP_EM = 1.15;
const MIN_COLUMN_WIDTH_EM = 7;
const MAX_PRICE_FRACTION = 0.42;
// A longer word may be broken.
const MAX_WHOLE_WORD_EM = 14;
const MAX_COLUMN_COUNTS = {landscape: 4, portrait: 2, square: 3, strip: 8};
// The fraction of the font size above SMALL_FONT_SIZE that is given up to keep every row on one line.
const WRAPPING_PENALTY = 0.7;
const SMALL_FONT_SIZE = 22;

function prepareRow(row, {rows, soldOutLabel}) {
    const isHeading = !row.price && !row.isSoldOut && rows.some(({price}) => price);
    const hasSoldOutLabel = Boolean(row.isSoldOut && soldOutLabel);

    return {
        isHeading,
        hasSoldOutLabel,
        isSoldOut: row.isSoldOut,
        label: prepareText(row.label, {weight: isHeading ? 'extraBold' : row.isSoldOut ? 'medium' : 'bold', lineHeight: LINE_HEIGHT}),
        price: prepareText(hasSoldOutLabel ? soldOutLabel : row.price, {
            weight: row.isSoldOut ? 'medium' : 'extraBold',
            lineHeight: LINE_HEIGHT,
        }),
    };
}

/** Returns null when `fontSize` is too large for `columnWidth`. */
function wrapRow(row, columnWidth, fontSize) {
    const maxPriceWidth = Math.max(columnWidth * MAX_PRICE_FRACTION, Math.min(row.price.longestWordEm, MAX_WHOLE_WORD_EM) * fontSize);
    const price = row.price.wrapText({maxWidth: maxPriceWidth, maxFontSize: fontSize});
    const maxWidth = columnWidth - (price.width && price.width + PRICE_GAP_EM * fontSize);

    if (maxWidth < Math.min(row.label.longestWordEm, MAX_WHOLE_WORD_EM) * fontSize) {
        return null;
    }

    const label = row.label.wrapText({maxWidth, maxFontSize: fontSize});

    return {...row, label, price, height: Math.max(label.height, price.height), isWrapped: label.lineCount > 1 || price.lineCount > 1};
}

/** Splits `rows` into columns of equal count, in reading order. A heading never ends a column that another follows. */
function splitColumns(rows, columnCount) {
    const columns = [];
    let startIndex = 0;

    for (let remainingCount = columnCount; remainingCount > 0; remainingCount -= 1) {
        const rowCount = Math.ceil((rows.length - startIndex) / remainingCount);
        const endsWithHeading = remainingCount > 1 && rowCount > 1 && rows[startIndex + rowCount - 1].isHeading;

        columns.push(rows.slice(startIndex, startIndex + rowCount - Number(endsWithHeading)));
        startIndex += columns.at(-1).length;
    }

    return columns;
}

function measureColumn(rows, rowGap) {
    return sumValues(rows.map(({height}) => height)) + (rows.length - 1) * rowGap;
}

function fitTable(rows, {columnCount, isWrappingAllowed}, rect, unit) {
    return shrinkToFit(rect.height, (scale) => {
        const fontSize = MAX_FONT_SIZE * unit * scale;
        const columnWidth = (rect.width - (columnCount - 1) * COLUMN_GAP_EM * fontSize) / columnCount;
        const minHeight = Math.ceil(rows.length / columnCount) * LINE_HEIGHT * fontSize;
        const canFit = minHeight <= rect.height && columnWidth >= MIN_COLUMN_WIDTH_EM * fontSize;
        const wrappedRows = canFit ? rows.map((row) => wrapRow(row, columnWidth, fontSize)) : [null];

        if (wrappedRows.some((row) => !row || (row.isWrapped && !isWrappingAllowed))) {
            return {height: Infinity, score: 0};
        }

        const columns = splitColumns(wrappedRows, columnCount);
        const wrappedFraction = wrappedRows.filter((row) => row.isWrapped).length / rows.length;

        return {
            columns,
            columnWidth,
            fontSize,
            height: Math.max(...columns.map((column) => measureColumn(column, MIN_ROW_GAP_EM * fontSize))),
            score: fontSize - Math.max(fontSize - SMALL_FONT_SIZE * unit, 0) * WRAPPING_PENALTY * Math.sqrt(wrappedFraction),
        };
    });
}

function createRule(x1, x2, y, attributes) {
    return {tag: 'line', x1, x2, y1: y, y2: y, strokeLinecap: 'round', ...attributes};
}

function positionRow(row, {x, y, width}, palette) {
    const {label, price, height, isHeading, isSoldOut} = row;
    const {fontSize} = label;
    const labelColor = isHeading ? palette.accent : palette.text;
    const labelLines = label.positionLines({x, y, color: isSoldOut ? palette.secondaryText : labelColor});
    const priceLines = price.positionLines({
        x: x + width,
        y: y + height - price.height,
        anchor: 1,
        color: isSoldOut ? palette.secondaryText : palette.accent,
    });
    const struckLines = isSoldOut ? [...labelLines, ...(row.hasSoldOutLabel ? [] : priceLines)] : [];
    const shapes = struckLines.map((line) =>
        createRule(line.x, line.x + line.width, line.baseline - 0.28 * fontSize, {stroke: line.color, strokeWidth: 0.065 * fontSize}),
    );
    const {width: lastLineWidth, baseline} = labelLines.at(-1);
    const leaderStart = x + lastLineWidth + 0.35 * fontSize;
    const leaderEnd = x + width - (price.width && price.width + 0.35 * fontSize);

    if (leaderEnd - leaderStart > 0.5 * fontSize && isHeading) {
        shapes.push(createRule(leaderStart, leaderEnd, baseline - 0.3 * fontSize, {stroke: palette.accent, strokeWidth: 0.05 * fontSize}));
    } else if (leaderEnd - leaderStart > 0.5 * fontSize && price.width > 0) {
        // Starting on a grid aligns the dots of all rows.
        const pitch = 0.26 * fontSize;
        const style = {stroke: palette.secondaryText, strokeWidth: 0.085 * fontSize, strokeDasharray: `0 ${pitch}`, opacity: 0.8};

        shapes.push(createRule(Math.ceil(leaderStart / pitch) * pitch, leaderEnd, baseline - 0.04 * fontSize, style));
    }

    return {shapes, lines: [...labelLines, ...priceLines]};
}

/** Lays out the rows of `sign` in `rect`, in the number of columns that makes them most readable. */
export function layOutPriceRows(sign, rect, {shape, unit, palette}) {
    const rows = sign.rows.map((row) => prepareRow(row, sign));
    const columnCounts = Array.from({length: Math.min(MAX_COLUMN_COUNTS[shape], rows.length)}, (_, index) => index + 1);
    const tables = columnCounts.flatMap((columnCount) =>
        [false, true].map((isWrappingAllowed) => fitTable(rows, {columnCount, isWrappingAllowed}, rect, unit)),
    );
    const {columns, columnWidth, fontSize} = selectCandidate(tables, 0.93);
    const rowGap = Math.min(
        MAX_ROW_GAP_EM * fontSize,
        ...columns.map((column) => (rect.height - measureColumn(column, 0)) / Math.max(column.length - 1, 1)),
    );
    const freeHeight = rect.height - Math.max(...columns.map((column) => measureColumn(column, rowGap)));
    const parts = columns.flatMap((column, columnIndex) =>
        column.map((row, rowIndex) => {
            const x = rect.x + columnIndex * (columnWidth + COLUMN_GAP_EM * fontSize);
            const y =
                rect.y + freeHeight * (shape === 'strip' ? 0.5 : 0.15) + measureColumn(column.slice(0, rowIndex + 1), rowGap) - row.height;

            return positionRow(row, {x, y, width: columnWidth}, palette);
        }),
    );

    return mergeParts(...parts);
}
