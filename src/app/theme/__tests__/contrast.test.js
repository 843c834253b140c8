import {PALETTES, TONES} from '../tokens';

const SURFACES = ['background', 'surface', 'surfaceInset'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'success', 'warningText', 'error'];
const TEXT_PAIRS = [
    ...TEXT_COLORS.flatMap((color) => [...SURFACES, 'accentSubtle'].map((surface) => [color, surface])),
    ...Object.values(TONES).flatMap(({color, backgroundColor}) => [color, 'textPrimary'].map((text) => [text, backgroundColor])),
    ...['textInverse', 'accentInverse', 'errorInverse'].map((color) => [color, 'surfaceInverse']),
    ['onAccent', 'accent'],
    ['onAccent', 'error'],
    ['onMedia', 'panel'],
];

function computeLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
        const channel = parseInt(hexByte, 16) / 255;

        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
    const luminances = hexColors.map(computeLuminance);

    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computeContrast gives 21 for black on white', () => {
    expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('%s palette', (_, colors) => {
    test('text has a contrast of at least 4.5', () => {
        expect(TEXT_PAIRS.filter(([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5)).toEqual([]);
    });

    test('unchecked controls have a contrast of at least 3', () => {
        expect(computeContrast(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
    });
});
