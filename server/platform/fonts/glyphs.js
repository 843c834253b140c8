import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {create as parseFont} from 'fontkit';
import {ROOT_DIRECTORY} from '../../config.js';

/**
 * @typedef {'medium'|'bold'|'extraBold'} FontWeight
 * @typedef {{text: string, widthEm: number, fontName?: string, emojiPath?: string}} TextRun Text in one font, or one emoji.
 */

const require = createRequire(import.meta.url);

const EMOJI_DIRECTORY = path.dirname(require.resolve('@twemoji/svg/package.json'));
const EMOJI_WIDTH_EM = 1.15;
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\ufe0f|\u20e3/u;
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// The fallback font has glyphs for these, but lines run from left to right only, and a private-use glyph differs in each font.
const EXCLUDED_CHARACTERS = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}\p{Private_Use}]/u;

/** Manrope's ligatures would replace "->", "--" and "(c)" with other symbols. */
export const DISABLED_FONT_FEATURES = ['liga', 'calt'];

function loadFont(fontPath) {
    const data = readFileSync(fontPath);

    return {data, face: parseFont(data)};
}

export const FONTS = {
    medium: loadFont(path.join(ROOT_DIRECTORY, 'assets/fonts/Manrope-Medium.ttf')),
    bold: loadFont(path.join(ROOT_DIRECTORY, 'assets/fonts/Manrope-Bold.ttf')),
    extraBold: loadFont(path.join(ROOT_DIRECTORY, 'assets/fonts/Manrope-ExtraBold.ttf')),
    fallback: loadFont(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf')),
};

// A file's name is its code points in hexadecimal. Only some names include the variation selector.
const EMOJI_FILE_NAMES = new Map(readdirSync(EMOJI_DIRECTORY).map((fileName) => [fileName.replaceAll('-fe0f', ''), fileName]));

const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});

export function splitGraphemes(text) {
    return Array.from(graphemeSegmenter.segment(text), ({segment}) => segment);
}

function findEmoji(grapheme) {
    const codePoints = Array.from(grapheme.replace(/\ufe0e|\ufe0f/g, ''), (character) => character.codePointAt(0).toString(16));
    const fileName = EMOJI_FILE_NAMES.get(`${codePoints.join('-')}.svg`);

    return fileName && {text: grapheme, emojiPath: path.join(EMOJI_DIRECTORY, fileName)};
}

function findFontGlyphs(grapheme, weight) {
    const text = grapheme.replace(IGNORABLE_CHARACTERS, '');
    const hasGlyphs = (name) => Array.from(text).every((character) => FONTS[name].face.hasGlyphForCodePoint(character.codePointAt(0)));
    const fontName = EXCLUDED_CHARACTERS.test(text) ? undefined : [weight, 'fallback'].find(hasGlyphs);

    return fontName && {text, fontName};
}

/** Returns undefined when neither a font nor the emoji artwork has `grapheme`. */
function resolveGrapheme(grapheme, weight) {
    return EMOJI_PRESENTATION.test(grapheme)
        ? (findEmoji(grapheme) ?? findFontGlyphs(grapheme, weight))
        : (findFontGlyphs(grapheme, weight) ?? findEmoji(grapheme));
}

/** Splits at white space other than the no-break spaces. */
export function splitWords(text) {
    return text.match(/[\S\u00a0\u202f]+/g) ?? [];
}

/** Returns the distinct graphemes of `text` that cannot be drawn. All weights cover the same characters. */
export function findUnsupportedCharacters(text) {
    return [...new Set(splitWords(text).flatMap(splitGraphemes))].filter((grapheme) => !resolveGrapheme(grapheme, 'bold'));
}

function measureRun({text, fontName}) {
    if (!fontName) {
        return EMOJI_WIDTH_EM;
    }

    const {face} = FONTS[fontName];

    return face.layout(text, Object.fromEntries(DISABLED_FONT_FEATURES.map((tag) => [tag, false]))).advanceWidth / face.unitsPerEm;
}

/**
 * @param {string} text One line. Unsupported characters are omitted.
 * @param {FontWeight} weight
 * @returns {TextRun[]}
 */
export function shapeText(text, weight) {
    const runs = [];

    for (const grapheme of splitGraphemes(text)) {
        const run = resolveGrapheme(grapheme, weight);

        if (run?.fontName && run.fontName === runs.at(-1)?.fontName) {
            runs.at(-1).text += run.text;
        } else if (run?.text) {
            runs.push(run);
        }
    }

    return runs.map((run) => ({...run, widthEm: measureRun(run)}));
}
