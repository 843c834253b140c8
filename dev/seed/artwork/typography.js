import path from 'node:path';
import {openSync} from 'fontkit';
import {FONT_DIRECTORY} from '../../paths.js';

const FONTS_BY_WEIGHT = {500: openFont('Medium'), 700: openFont('Bold'), 800: openFont('ExtraBold')};
const OFFSET_RATIOS_BY_ALIGNMENT = {left: 0, center: 0.5, right: 1};

function openFont(styleName) {
    return openSync(path.join(FONT_DIRECTORY, `Manrope-${styleName}.ttf`));
}

// Text is drawn as outlines, so the result does not depend on the fonts that the system has installed.
function drawTextLine(text, x, y, size, color, {weight, align = 'left', tracking = 0}) {
    const font = FONTS_BY_WEIGHT[weight];
    const {glyphs, positions} = font.layout(text, {liga: false, calt: false});
    const scale = size / font.unitsPerEm;
    let advance = 0;
    let pathData = '';

    glyphs.forEach((glyph, glyphIndex) => {
        pathData += glyph.path.translate(advance, 0).toSVG();
        advance += positions[glyphIndex].xAdvance + tracking * font.unitsPerEm;
    });

    const left = x - (advance * scale - tracking * size) * OFFSET_RATIOS_BY_ALIGNMENT[align];

    return `<path d="${pathData}" fill="${color}" transform="translate(${left} ${y}) scale(${scale} ${-scale})"/>`;
}

/** Returns a function that draws text in `style`. Its `y` is the baseline of the first line. */
function defineTextStyle({lineHeight = 1.4, ...style}) {
    return (text, x, y, size, color, align) =>
        text
            .split('\n')
            .map((line, lineIndex) => drawTextLine(line, x, y + lineIndex * lineHeight * size, size, color, {...style, align}))
            .join('');
}

export const drawTitle = defineTextStyle({weight: 800, tracking: -0.03, lineHeight: 1});
export const drawHeading = defineTextStyle({weight: 700});
export const drawBody = defineTextStyle({weight: 500});
export const drawOverline = defineTextStyle({weight: 800, tracking: 0.2});

/** @param {Array<[name: string, description: string, price: string]>} rows */
export function drawPriceList(rows, {left, right, top, rowHeight, color, accentColor}) {
    return rows
        .map(([name, description, price], rowIndex) => {
            const y = top + rowIndex * rowHeight;

            return `<path d="M${left} ${y - rowHeight / 2 + 6}H${right}" stroke="${color}" stroke-width="2" opacity=".2"/>
                ${drawHeading(name, left, y, 42, color)}
                <g opacity=".75">${drawBody(description, left, y + 40, 27, color)}</g>
                ${drawTitle(price, right, y + 4, 44, accentColor, 'right')}`;
        })
        .join('');
}
