import {EDGES, screenChangesSchema, ZERO_INSETS} from '@vitrina/contract';
import fc from 'fast-check';
import {formatPixelArea, parsePixelArea, stepInset} from '../insetEditing';
import {suggestNextScreenName} from '../pairing';

const PANEL_SIZE = {width: 1366, height: 768};

const isAccepted = (insets) => screenChangesSchema.safeParse({insets}).success;

test('a pixel area is either refused with a range, or accepted by the server and shown again as typed', () => {
    const textArbitrary = fc.nat(800).map(String);

    fc.assert(
        fc.property(fc.record({x: textArbitrary, y: textArbitrary, width: textArbitrary, height: textArbitrary}), (texts) => {
            const {insets, rangeByInvalidField} = parsePixelArea(texts, PANEL_SIZE);

            fc.pre(Object.keys(rangeByInvalidField).length === 0);
            expect(isAccepted(insets)).toBe(true);
            expect(formatPixelArea(insets, PANEL_SIZE)).toEqual(texts);
        }),
        {seed: 1},
    );
});

test.each(['1024', ' 1 024', '1.024', '1,024 px'])('the width "%s" is 1024', (width) => {
    expect(parsePixelArea({x: '', y: '0', width, height: '768'}, PANEL_SIZE).insets).toEqual({...ZERO_INSETS, right: 342 / 1366});
});

test.each(['', '68', '1367', '-100', '100.5', 'wide'])('the width "%s" is refused with its range', (width) => {
    expect(parsePixelArea({x: '0', y: '0', width, height: '768'}, PANEL_SIZE)).toEqual({
        insets: null,
        rangeByInvalidField: {width: {min: 69, max: 1366}},
    });
});

test.each([1, -1])('steps in direction %d stop at insets that the server accepts', (direction) => {
    const steps = EDGES.flatMap((edge) => Array(400).fill({edge, direction, panelSize: PANEL_SIZE}));

    expect(isAccepted(steps.reduce(stepInset, ZERO_INSETS))).toBe(true);
});

test.each([
    ['Window', 'Window 2'],
    ['Menu 1', 'Menu 3'],
    ['Floor 2, TV 09 (left)', 'Floor 2, TV 10 (left)'],
    ['TV01', 'TV02'],
])('the name after "%s" is "%s"', (previousName, expectedName) => {
    expect(suggestNextScreenName([{name: 'Menu 2'}], previousName)).toBe(expectedName);
});
