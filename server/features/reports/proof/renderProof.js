import {buffer as readBuffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {FONTS} from '../../../platform/fonts/glyphs.js';
import {drawLine, measureLineWidth} from './pdfText.js';
import {createProofTexts} from './proofTexts.js';

// Lengths are in points, on an A4 page.
const MARGIN = 44;
const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
const GAP = 14;
const TOTALS_TOP = 146;
const ARTWORK_TOP = 218;
const MAX_PICTURE_HEIGHTS = {regular: 200, compact: 110};
// More screens than this get room from the artwork.
const MAX_REGULAR_SCREEN_COUNT = 72;
const LIST_BOTTOM = 772;
const COLORS = {text: '#15171C', secondary: '#5C606B', accent: '#1D4AD1', surface: '#F5F4F0', border: '#DEDBD3'};
// The first layout that has room for every screen is used.
const LIST_LAYOUTS = [
    {columnCount: 1, rowHeight: 22, size: 10},
    {columnCount: 2, rowHeight: 17, size: 9},
    {columnCount: 3, rowHeight: 11, size: 7.5},
];

const sumPlays = (rows) => rows.reduce((sum, {plays}) => sum + plays, 0);

function getColumn(index, columnCount) {
    const width = (CONTENT_WIDTH - GAP * (columnCount - 1)) / columnCount;

    return {x: MARGIN + index * (width + GAP), width};
}

const FULL_WIDTH = getColumn(0, 1);

function drawRule(document, {x, y, width}) {
    document.rect(x, y, width, 0.5).fill(COLORS.border);
}

function drawHeader(document, texts, {mediaName, filterName, from, to}) {
    const subtitle = [texts.formatRange(from, to), filterName].filter(Boolean).join(' · ');

    drawLine(document, texts.title, {...FULL_WIDTH, y: 62, size: 12, weight: 'bold', color: COLORS.accent});
    drawLine(document, 'Vitrina', {...FULL_WIDTH, y: 62, size: 12, weight: 'extraBold', color: COLORS.text, align: 'right'});
    drawLine(document, mediaName, {...FULL_WIDTH, y: 102, size: 26, minSize: 11, weight: 'extraBold', color: COLORS.text});
    drawLine(document, subtitle, {...FULL_WIDTH, y: 124, size: 12, minSize: 9, color: COLORS.secondary});
}

function drawTotals(document, texts, {totals, screens, dayCount}) {
    const entries = [
        [texts.plays, texts.formatNumber(totals.plays)],
        [texts.time, texts.formatDuration(totals.secondsPlayed)],
        [texts.screens, texts.formatNumber(screens.length)],
        [texts.days, texts.formatNumber(dayCount)],
    ];

    entries.forEach(([label, value], index) => {
        const {x, width} = getColumn(index, entries.length);
        const inner = {x: x + 10, width: width - 20, minSize: 6};

        document.roundedRect(x, TOTALS_TOP, width, 54, 6).fill(COLORS.surface);
        drawLine(document, label, {...inner, y: TOTALS_TOP + 19, size: 9, color: COLORS.secondary});
        drawLine(document, value, {...inner, y: TOTALS_TOP + 41, size: 17, weight: 'extraBold', color: COLORS.text});
    });
}

/** Returns the y below the artwork. */
function drawVersions(document, texts, {shownVersions, earlierVersions, screens}) {
    const maxHeight = MAX_PICTURE_HEIGHTS[screens.length > MAX_REGULAR_SCREEN_COUNT ? 'compact' : 'regular'];
    const height = Math.min(maxHeight, getColumn(0, shownVersions.length).width * 0.7);
    const captionTop = ARTWORK_TOP + height;

    shownVersions.forEach(({picture, replacedAt, firstDate, lastDate, plays, secondsPlayed}, index) => {
        const column = getColumn(index, shownVersions.length);
        const caption = {...column, size: 9, minSize: 6, color: COLORS.secondary};
        const captionLines = [
            `${texts.plays}: ${texts.formatNumber(plays)} · ${texts.formatDuration(secondsPlayed)}`,
            firstDate ? texts.formatRange(firstDate, lastDate, 'short') : texts.noPlays,
        ];

        document.roundedRect(column.x, ARTWORK_TOP, column.width, height, 6).fill(COLORS.surface);

        if (picture) {
            document.image(Buffer.from(picture), column.x + 6, ARTWORK_TOP + 6, {
                fit: [column.width - 12, height - 12],
                align: 'center',
                valign: 'center',
            });
        } else {
            drawLine(document, texts.noPicture, {...caption, y: ARTWORK_TOP + height / 2 + 3, size: 7.5, align: 'center'});
        }

        drawLine(document, replacedAt ? texts.replacedFile : texts.currentFile, {
            ...caption,
            y: captionTop + 16,
            weight: 'bold',
            color: COLORS.text,
        });
        captionLines.forEach((line, lineIndex) => drawLine(document, line, {...caption, y: captionTop + 29 + lineIndex * 13}));
    });

    if (earlierVersions.length === 0) {
        return captionTop + 42;
    }

    const line = `${texts.earlierFiles}: ${earlierVersions.length} · ${texts.plays}: ${texts.formatNumber(sumPlays(earlierVersions))}`;

    drawLine(document, line, {...FULL_WIDTH, y: captionTop + 60, size: 9, color: COLORS.secondary});

    return captionTop + 60;
}

/** When the page has no room for every screen, the last row sums those with the fewest plays. */
function drawScreens(document, texts, {screens}, top) {
    const listTop = top + 38;
    const getCapacity = ({columnCount, rowHeight}) => columnCount * Math.floor((LIST_BOTTOM - listTop) / rowHeight);
    const layout = LIST_LAYOUTS.find((candidate) => getCapacity(candidate) >= screens.length) ?? LIST_LAYOUTS.at(-1);
    const {columnCount, rowHeight, size} = layout;
    const otherScreens = screens.slice(getCapacity(layout) - 1);
    const otherRow = {
        name: `${texts.otherScreens}: ${texts.formatNumber(otherScreens.length)}`,
        plays: sumPlays(otherScreens),
        weight: 'bold',
    };
    const rows = otherScreens.length > 1 ? [...screens.slice(0, -otherScreens.length), otherRow] : screens;
    const rowCount = Math.ceil(rows.length / columnCount);

    drawLine(document, texts.playsPerScreen, {...FULL_WIDTH, y: top + 30, size: 11, weight: 'bold', color: COLORS.text});
    rows.forEach(({name, plays, weight}, index) => {
        const column = getColumn(Math.floor(index / rowCount), columnCount);
        const rowTop = listTop + (index % rowCount) * rowHeight;
        const cell = {...column, y: rowTop + rowHeight / 2 + size * 0.38, size, color: COLORS.text};
        const value = texts.formatNumber(plays);
        const valueCell = {...cell, weight: 'bold', align: 'right'};

        drawRule(document, {...column, y: rowTop});
        drawLine(document, name, {...cell, width: column.width - measureLineWidth(value, valueCell) - 6, weight});
        drawLine(document, value, valueCell);
    });
}

function drawFooter(document, texts, {createdAt}) {
    const footer = {...FULL_WIDTH, size: 7.5, minSize: 6, color: COLORS.secondary};

    drawLine(document, texts.note, {...footer, y: 796});
    drawLine(document, `${texts.created}: ${texts.formatInstant(createdAt)}`, {...footer, y: 807});
}

/**
 * Resolves to the bytes of a one-page PDF. It runs in a child process, since shaping the text takes up to a second.
 *
 * @param {import('./readProof.js').Proof} proof
 */
export default function renderProof(proof) {
    const texts = createProofTexts(proof.locale);
    const document = new PDFDocument({
        size: 'A4',
        margin: 0,
        lang: proof.locale,
        info: {Title: `${texts.title}: ${proof.mediaName}`, Creator: 'Vitrina', CreationDate: proof.createdAt},
    });

    Object.entries(FONTS).forEach(([name, {data}]) => document.registerFont(name, data));
    drawHeader(document, texts, proof);
    drawTotals(document, texts, proof);

    const artworkBottom = drawVersions(document, texts, proof);

    if (proof.screens.length > 0) {
        drawScreens(document, texts, proof, artworkBottom);
    }

    drawFooter(document, texts, proof);
    document.end();

    return readBuffer(document);
}
