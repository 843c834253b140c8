import fc from 'fast-check';
import {computeContentRect, computeResizeEffect, computeViewportSize, ROTATIONS} from '../index.js';

const FULL_HD = {width: 1920, height: 1080};
const sizeArbitrary = fc.record({width: fc.integer({min: 1, max: 16_000}), height: fc.integer({min: 1, max: 16_000})});
const layoutArbitrary = fc.record({contentSize: sizeArbitrary, panelSize: sizeArbitrary, rotation: fc.constantFrom(...ROTATIONS)});

test('a 1080x1920 image covers a 1920x1080 panel at rotation 90', () => {
    const rect = computeContentRect({contentSize: {width: 1080, height: 1920}, panelSize: FULL_HD, rotation: 90, resizeMode: 'fit'});

    expect(rect).toEqual({x: 0, y: 0, width: 1080, height: 1920});
});

test('fit enlarges a 640x480 image to 1440x1080', () => {
    const rect = computeContentRect({contentSize: {width: 640, height: 480}, panelSize: FULL_HD, rotation: 0, resizeMode: 'fit'});

    expect(rect).toEqual({x: 240, y: 0, width: 1440, height: 1080});
});

test.each([
    ['fit', {croppedRatio: 0, uncoveredRatio: 0.6836, stretchFactor: 1}],
    ['fill', {croppedRatio: 0.6836, uncoveredRatio: 0, stretchFactor: 1}],
    ['stretch', {croppedRatio: 0, uncoveredRatio: 0, stretchFactor: 0.3164}],
])('computeResizeEffect measures %s for landscape content on a portrait viewport', (resizeMode, expectedEffect) => {
    const effect = computeResizeEffect({contentSize: FULL_HD, panelSize: FULL_HD, rotation: 90, resizeMode});

    Object.entries(expectedEffect).forEach(([key, expectedValue]) => expect(effect[key]).toBeCloseTo(expectedValue, 3));
});

test.each([
    ['fit', Math.max],
    ['fill', Math.min],
])('%s centres the content, keeps its aspect ratio and meets the viewport on one axis', (resizeMode, selectAxisRatio) => {
    fc.assert(
        fc.property(layoutArbitrary, (layout) => {
            const viewport = computeViewportSize(layout.panelSize, layout.rotation);
            const rect = computeContentRect({...layout, resizeMode});

            expect(rect.x + rect.width / 2).toBeCloseTo(viewport.width / 2);
            expect(rect.y + rect.height / 2).toBeCloseTo(viewport.height / 2);
            expect(rect.width / rect.height).toBeCloseTo(layout.contentSize.width / layout.contentSize.height, 6);
            expect(selectAxisRatio(rect.width / viewport.width, rect.height / viewport.height)).toBeCloseTo(1, 9);
        }),
        {seed: 1},
    );
});
