import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {SIGN_LIMITS, SIGN_PALETTES, SIGN_TEMPLATES, signSchema, truncateText} from '@vitrina/contract';
import fc from 'fast-check';
import {findUnsupportedCharacters} from '../../../platform/fonts/glyphs.js';
import {layOutSign} from '../layout/signLayout.js';

const PHOTO_ID = '00000000-0000-4000-8000-000000000001';
const SIZES = [
    {width: 1_920, height: 1_080},
    {width: 1_080, height: 1_920},
    {width: 1_080, height: 1_080},
    {width: 1_920, height: 360},
];
const UNUSUAL_SIZES = [
    {width: 1_024, height: 768},
    {width: 2_560, height: 1_080},
    {width: 360, height: 1_920},
];
const WORDS = [
    'a',
    'Plăcintă',
    'ȘTIRI',
    'Őszi',
    '<b>&amp;',
    '->',
    '12,50',
    '€',
    '🥐',
    '👩‍🍳',
    '★',
    'Привет',
    'W'.repeat(45),
    'AVAT'.repeat(9),
];

const createTextArbitrary = (maxLength, words = WORDS) =>
    fc.array(fc.constantFrom(...words), {minLength: 1, maxLength: maxLength / 4, size: 'max'}).map((list) => {
        const fittingWords = list.filter((_, index) => Array.from(list.slice(0, index + 1).join(' ')).length <= maxLength);

        return fittingWords.join(' ') || truncateText(list[0], maxLength);
    });

const priceArbitrary = fc.oneof(fc.constant(''), createTextArbitrary(SIGN_LIMITS.priceLength));
const rowArbitrary = fc.record({label: createTextArbitrary(SIGN_LIMITS.rowLabelLength), price: priceArbitrary, isSoldOut: fc.boolean()});
const signArbitrary = fc
    .record({
        template: fc.constantFrom(...SIGN_TEMPLATES),
        headline: createTextArbitrary(SIGN_LIMITS.headlineLength, [...WORDS, '\n']),
        body: fc.oneof(fc.constant(''), createTextArbitrary(SIGN_LIMITS.bodyLength, [...WORDS, '\n'])),
        price: priceArbitrary,
        rows: fc.array(rowArbitrary, {maxLength: SIGN_LIMITS.rows, size: 'max'}),
        photoMediaId: fc.constantFrom(null, PHOTO_ID),
    })
    .filter((sign) => signSchema.safeParse(sign).success)
    .map((sign) => signSchema.parse(sign));

const getLineText = (line) => line.runs.map((run) => run.text).join('');
const sortCharacters = (texts) => Array.from(texts.join('').replace(/\s/g, '')).sort().join('');

function areOverlapping(first, second) {
    const measureOverlap = (axis, length) =>
        Math.min(first[axis] + first[length], second[axis] + second[length]) - Math.max(first[axis], second[axis]);

    return measureOverlap('x', 'width') > 0.01 && measureOverlap('y', 'height') > 0.01;
}

function computeContrast(...colors) {
    const [darker, lighter] = colors
        .map((color) =>
            [...Buffer.from(color.slice(1), 'hex')].map((byte) => (byte <= 10 ? byte / 3_294.6 : ((byte / 255 + 0.055) / 1.055) ** 2.4)),
        )
        .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
        .sort((first, second) => first - second);

    return (lighter + 0.05) / (darker + 0.05);
}

describe('layOutSign', () => {
    it('draws every character once, inside the margins, and never over other text', () => {
        fc.assert(
            fc.property(signArbitrary, fc.constantFrom(...SIZES, ...UNUSUAL_SIZES), (sign, size) => {
                const {lines} = layOutSign(sign, size);
                const margin = 0.03 * Math.min(size.width, size.height);
                const prices = sign.template === 'priceList' ? sign.rows.flatMap(({label, price}) => [label, price]) : [sign.price];

                assert.equal(sortCharacters(lines.map(getLineText)), sortCharacters([sign.headline, sign.body, ...prices]));

                for (const [index, line] of lines.entries()) {
                    assert.ok(line.x >= margin && line.x + line.width <= size.width - margin, `x of "${getLineText(line)}"`);
                    assert.ok(line.y >= margin && line.y + line.height <= size.height - margin, `y of "${getLineText(line)}"`);
                    assert.ok(!lines.slice(0, index).some((other) => areOverlapping(line, other)), `overlap of "${getLineText(line)}"`);
                }
            }),
            {seed: 18, numRuns: 100},
        );
    });

    it('keeps a list of 40 dishes readable on every shape', () => {
        const labels = ['Espresso', 'Sarmale cu mămăliguță', 'Kürtőskalács', 'Papanași cu smântână'];
        const rows = Array.from({length: 40}, (_, index) => ({label: labels[index % labels.length], price: `${index + 9},50 lei`}));
        const minFontSizes = [28, 26, 24, 18];

        for (const [index, size] of SIZES.entries()) {
            const {lines} = layOutSign({template: 'priceList', headline: 'Menu', rows}, size);

            assert.ok(Math.min(...lines.map((line) => line.fontSize)) >= minFontSizes[index], JSON.stringify(size));
        }
    });

    it('breaks the lines of a preview as on the TV, and keeps long words whole', () => {
        const sign = {template: 'notice', headline: 'Különlegességeink ma', body: 'See you on Tuesday from 7:00, with fresh bread'};
        const listLines = (size) => layOutSign(sign, size).lines.map(getLineText);

        assert.deepEqual(listLines({width: 270, height: 480}), listLines(SIZES[1]));
        assert.equal(listLines(SIZES[1])[0], 'Különlegességeink');
    });

    it('strikes a sold-out row through, and replaces its price with soldOutLabel', () => {
        const sign = {template: 'priceList', headline: 'Cakes', rows: [{label: 'Dobos', price: '16 lei', isSoldOut: true}]};
        const countStrikes = ({shapes}) => shapes.filter((shape) => shape.tag === 'line' && !shape.strokeDasharray).length;
        const labelledLayout = layOutSign({...sign, soldOutLabel: 'Elfogyott'}, SIZES[0]);

        assert.equal(countStrikes(layOutSign(sign, SIZES[0])), 2);
        assert.equal(countStrikes(labelledLayout), 1);
        assert.deepEqual(labelledLayout.lines.map(getLineText), ['Cakes', 'Dobos', 'Elfogyott']);
    });
});

describe('SIGN_PALETTES', () => {
    it('gives every text colour a contrast of 4.5', () => {
        for (const [name, {background, onAccent, ...textColors}] of Object.entries(SIGN_PALETTES)) {
            const contrasts = Object.values(textColors).map((color) => computeContrast(color, background));

            assert.ok(Math.min(...contrasts, computeContrast(onAccent, textColors.accent)) >= 4.5, name);
        }
    });
});

describe('findUnsupportedCharacters', () => {
    it('accepts accents, symbols, emoji sequences and invisible characters', () => {
        assert.deepEqual(
            findUnsupportedCharacters('șțşţőű ßñ Ελλάδα Привет Phở €½★✓© ❤️🇷🇴👍🏽👩‍🍳1️⃣🏳️‍🌈 7:00\u202fAM\u00a0a\u200bb\u00adc\t\n'),
            [],
        );
    });

    it('lists once each character without a glyph, and right-to-left letters', () => {
        assert.deepEqual(findUnsupportedCharacters('Sushi 寿司 寿 ש \uf8ff'), ['寿', '司', 'ש', '\uf8ff']);
    });
});
