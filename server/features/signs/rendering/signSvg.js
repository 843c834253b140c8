import {readFileSync} from 'node:fs';
import satori from 'satori';
import {DISABLED_FONT_FEATURES, FONTS} from '../../../platform/fonts/glyphs.js';
import {sumValues} from '../layout/textBlocks.js';

const EMOJI_ASCENT_EM = 0.86;
// satori caches its parsed fonts by the identity of this array.
const SATORI_FONTS = Object.entries(FONTS).map(([name, {data}]) => ({name, data}));
const FONT_FEATURE_SETTINGS = DISABLED_FONT_FEATURES.map((tag) => `"${tag}" 0`).join(', ');

function createEmojiElement({emojiPath, widthEm}, x, {baseline, fontSize}) {
    const src = `data:image/svg+xml;base64,${readFileSync(emojiPath, 'base64')}`;
    const style = {position: 'absolute', left: x + ((widthEm - 1) / 2) * fontSize, top: baseline - EMOJI_ASCENT_EM * fontSize};

    return {type: 'img', props: {src, width: fontSize, height: fontSize, style}};
}

function createTextElement({text, fontName}, x, {baseline, fontSize, color}) {
    const {ascent, descent, unitsPerEm} = FONTS[fontName].face;
    const style = {
        position: 'absolute',
        left: x,
        top: baseline - (ascent / unitsPerEm) * fontSize,
        lineHeight: (ascent - descent) / unitsPerEm,
        whiteSpace: 'pre',
        fontFamily: fontName,
        fontFeatureSettings: FONT_FEATURE_SETTINGS,
        fontSize,
        color,
    };

    return {type: 'div', props: {style, children: text}};
}

function createLineElements(line) {
    return line.runs.map((run, runIndex) => {
        const x = line.x + sumValues(line.runs.slice(0, runIndex).map(({widthEm}) => widthEm)) * line.fontSize;

        return (run.emojiPath ? createEmojiElement : createTextElement)(run, x, line);
    });
}

/**
 * Resolves to the shapes and the text of `layout` as a transparent SVG document. Text becomes outlines, so it is never parsed as markup.
 *
 * @param {import('../layout/signLayout.js').SignLayout} layout
 */
export function createSignSvg({shapes, lines}, {width, height}) {
    const shapeElements = shapes.map(({tag, ...props}) => ({type: tag, props}));
    const children = [
        {type: 'svg', props: {width, height, viewBox: `0 0 ${width} ${height}`, children: shapeElements}},
        ...lines.flatMap(createLineElements),
    ];
    const root = {type: 'div', props: {style: {display: 'flex', width, height}, children}};

    // A pointScaleFactor of 0 keeps fractional positions, whose rounding would show in a small preview.
    return satori(root, {width, height, fonts: SATORI_FONTS, pointScaleFactor: 0});
}
