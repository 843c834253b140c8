import fc from 'fast-check';
import {
    computeContentRect,
    computeDisplayRect,
    computeRequiredRendition,
    computeViewport,
    computeViewportSize,
    convertToPanelRect,
    mediaChangesSchema,
    RESIZE_MODES,
    rotateInsets,
    rotatePoint,
    ROTATIONS,
    screenChangesSchema,
    ZERO_INSETS,
} from '../index.js';

const FULL_HD = {width: 1920, height: 1080};
const TOLERANCE = 1e-4;
const createFractionArbitrary = (max) => fc.integer({min: 0, max: max * 1_000}).map((value) => value / 1_000);
const sizeArbitrary = fc.record({width: fc.integer({min: 16, max: 8_000}), height: fc.integer({min: 16, max: 8_000})});
const insetArbitrary = createFractionArbitrary(0.475);
const layoutArbitrary = fc.record({
    contentSize: sizeArbitrary,
    panelSize: sizeArbitrary,
    rotation: fc.constantFrom(...ROTATIONS),
    resizeMode: fc.constantFrom(...RESIZE_MODES),
    insets: fc.record({top: insetArbitrary, right: insetArbitrary, bottom: insetArbitrary, left: insetArbitrary}),
    focalPoint: fc.record({x: createFractionArbitrary(1), y: createFractionArbitrary(1)}),
});

const checkLayouts = (assertLayout) => fc.assert(fc.property(layoutArbitrary, assertLayout), {seed: 1});
const expectCloseTo = (actual, expected) => Object.keys(expected).forEach((key) => expect(actual[key]).toBeCloseTo(expected[key], 4));

test('stretch covers exactly the display area at every rotation', () => {
    checkLayouts((layout) => {
        expectCloseTo(convertToPanelRect(computeContentRect({...layout, resizeMode: 'stretch'}), layout), computeDisplayRect(layout));
    });
});

test('content that may not be cropped is whole, undistorted and centred in the display area in every mode', () => {
    checkLayouts((layout) => {
        const rect = computeContentRect({...layout, cropAllowed: false});
        const {x, y, width, height} = convertToPanelRect(rect, layout);
        const area = computeDisplayRect(layout);

        expect(rect.width / rect.height).toBeCloseTo(layout.contentSize.width / layout.contentSize.height, 6);
        expect(Math.max(width / area.width, height / area.height)).toBeCloseTo(1, 9);
        expectCloseTo({x: x + width / 2, y: y + height / 2}, {x: area.x + area.width / 2, y: area.y + area.height / 2});
    });
});

test.each([
    ['x', 'width'],
    ['y', 'height'],
])('fill covers the viewport on the %s axis, and only an edge keeps the focal point from its centre', (axis, length) => {
    checkLayouts((layout) => {
        const rect = computeContentRect({...layout, resizeMode: 'fill'});
        const viewportLength = computeViewport(layout)[length];
        const [startOverflow, endOverflow] = [-rect[axis], rect[axis] + rect[length] - viewportLength];
        const centerOffset = rect[axis] + rect[length] * layout.focalPoint[axis] - viewportLength / 2;

        expect(Math.min(startOverflow, endOverflow)).toBeGreaterThan(-TOLERANCE);
        expect(Math.min(Math.abs(centerOffset), centerOffset < 0 ? startOverflow : endOverflow)).toBeLessThan(TOLERANCE);
    });
});

test('rotateInsets names the edges that the viewer sees, and the opposite rotation reverts it', () => {
    checkLayouts(({panelSize, rotation, insets}) => {
        const viewerInsets = rotateInsets(insets, rotation);
        const viewerRect = computeDisplayRect({panelSize: computeViewportSize(panelSize, rotation), insets: viewerInsets});

        expectCloseTo(convertToPanelRect(viewerRect, {panelSize, rotation}), computeDisplayRect({panelSize, insets}));
        expect(rotateInsets(viewerInsets, 360 - rotation)).toEqual(insets);
    });
});

test('rotatePoint turns clockwise', () => {
    expect(rotatePoint({x: 0.25, y: 0}, 90)).toEqual({x: 1, y: 0.25});
});

test.each([
    [{type: 'sign'}, {insets: {...ZERO_INSETS, right: 0.6, bottom: 0.8}}, {width: 768, height: 216}],
    [{type: 'image'}, {insets: {...ZERO_INSETS, right: 0.6, bottom: 0.8}}, {width: 1280, height: 960}],
    [{type: 'image', cropAllowed: false}, {}, {width: 1440, height: 1080}],
])('the rendition of %j under fill and %j is %j', (media, settings, expectedSize) => {
    const target = {panelSize: FULL_HD, rotation: 0, resizeMode: 'fill', ...settings};

    expect(computeRequiredRendition({...media, width: 4000, height: 3000}, target)).toMatchObject(expectedSize);
});

test('an omitted inset is 0, and opposite insets may sum to exactly 0.95', () => {
    expect(screenChangesSchema.parse({insets: {left: 0.9, right: 0.05}}).insets).toEqual({top: 0, right: 0.05, bottom: 0, left: 0.9});
});

test.each([
    [{insets: {top: 5}}, 'insets.top must be between 0 and 0.95, got 5', screenChangesSchema],
    [{insets: {left: 0.5, right: 0.46}}, 'insets left and right must sum to at most 0.95, got 0.5 and 0.46', screenChangesSchema],
    [{focalPoint: {x: 0, y: -0.1}}, 'focalPoint.y must be between 0 and 1, got -0.1', mediaChangesSchema],
])('%j is refused with "%s"', (changes, expectedMessage, schema) => {
    expect(schema.safeParse(changes).error.issues.map(({path, message}) => `${path.join('.')} ${message}`)).toEqual([expectedMessage]);
});
