import fc from 'fast-check';
import {computeCropRegion, convertPicturePoint, mediaEditChangesSchema, mergeEdits, NO_EDITS, rotateCrop, ROTATIONS} from '../index.js';

const OPTIONS = {seed: 17};
const fraction = fc.integer({min: 0, max: 1_000}).map((value) => value / 1_000);
const range = fc.uniqueArray(fc.integer({min: 0, max: 1_000}), {minLength: 2, maxLength: 2}).map((ends) => ({
    start: Math.min(...ends) / 1_000,
    length: Math.abs(ends[0] - ends[1]) / 1_000,
}));
const anyCrop = fc.tuple(range, range).map(([x, y]) => ({x: x.start, y: y.start, width: x.length, height: y.length}));
const anyPoint = fc.record({x: fraction, y: fraction});
const anyRotation = fc.constantFrom(...ROTATIONS);
const anyPicture = fc.record({rotation: anyRotation, crop: fc.option(anyCrop)});

function expectClosePoint(actual, expected) {
    expect(actual).toEqual({x: expect.closeTo(expected.x, 4), y: expect.closeTo(expected.y, 4)});
}

test('a rotated crop is valid, and the inverse rotation restores it exactly', () => {
    fc.assert(
        fc.property(anyCrop, anyRotation, (crop, rotation) => {
            expect(mediaEditChangesSchema.safeParse({crop: rotateCrop(crop, rotation)}).success).toBe(true);
            expect(rotateCrop(rotateCrop(crop, rotation), (360 - rotation) % 360)).toEqual(crop);
        }),
        OPTIONS,
    );
});

test('a crop that rotates with its picture keeps its content', () => {
    fc.assert(
        fc.property(anyCrop, anyPoint, (crop, {x, y}) => {
            expectClosePoint(convertPicturePoint({x, y}, {rotation: 270, crop}, {rotation: 0, crop: rotateCrop(crop, 90)}), {
                x: 1 - y,
                y: x,
            });
        }),
        OPTIONS,
    );
});

test('a point returns to its spot after any other crop and rotation', () => {
    fc.assert(
        fc.property(anyPoint, anyPicture, anyPicture, (point, from, to) => {
            expectClosePoint(convertPicturePoint(convertPicturePoint(point, from, to), to, from), point);
        }),
        OPTIONS,
    );
});

test('a region has at least one pixel, is inside the picture, and is within a pixel of the crop', () => {
    const length = fc.integer({min: 1, max: 12_000});

    fc.assert(
        fc.property(anyCrop, fc.record({width: length, height: length}), (crop, size) => {
            const region = computeCropRegion(crop, size);

            for (const [offset, pixelOffset, side] of [
                ['x', 'left', 'width'],
                ['y', 'top', 'height'],
            ]) {
                expect([region[side] >= 1, region[pixelOffset] >= 0, region[pixelOffset] + region[side] <= size[side]]).not.toContain(
                    false,
                );
                expect(Math.abs(region[side] - crop[side] * size[side])).toBeLessThanOrEqual(1);
                expect(Math.abs(region[pixelOffset] - crop[offset] * size[side])).toBeLessThanOrEqual(1);
            }
        }),
        OPTIONS,
    );
});

test('mergeEdits keeps the other edits, and drops one that removes nothing', () => {
    const trim = {startSec: 0, endSec: 4};

    expect(mergeEdits({...NO_EDITS, trim}, {isMuted: true}, 5)).toEqual({crop: null, trim, isMuted: true});
    expect(mergeEdits(null, {trim, crop: {x: 0, y: 0, width: 1 - 1e-12, height: 1}}, 4)).toEqual(NO_EDITS);
});
