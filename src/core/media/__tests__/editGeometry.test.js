import {FULL_CROP, mediaEditChangesSchema} from '@vitrina/contract';
import fc from 'fast-check';
import {CORNERS, dragCorner, findTouchedCorner, fitCropToRatio, growCrop, listScreenShapes, moveCrop} from 'core/media/cropGeometry';
import {moveTrimEdge, TRIM_EDGES} from 'core/media/trimRange';

const OPTIONS = {seed: 17, numRuns: 300};
const createNumber = (min, max) => fc.integer({min: min * 1_000, max: max * 1_000}).map((value) => value / 1_000);
const anyOffset = fc.record({dx: createNumber(-1.5, 1.5), dy: createNumber(-1.5, 1.5)});
const anyRatio = createNumber(0.02, 40);
const anyGesture = fc.record({name: fc.constantFrom('move', 'grow', 'drag'), corner: fc.constantFrom(...CORNERS), offset: anyOffset});

const GESTURE_FUNCTIONS = {
    move: (crop, {offset}) => moveCrop(crop, offset),
    grow: (crop, {offset}, ratio) => growCrop(crop, offset, ratio),
    drag: (crop, {corner, offset}, ratio) => dragCorner(crop, corner, offset, ratio),
};
const applyGestures = (gestures, ratio) =>
    gestures.reduce(
        (crop, gesture) => GESTURE_FUNCTIONS[gesture.name](crop, gesture, ratio),
        ratio ? fitCropToRatio(FULL_CROP, ratio) : FULL_CROP,
    );

test('any gestures leave a crop that the server accepts, in the chosen shape', () => {
    fc.assert(
        fc.property(fc.array(anyGesture), fc.option(anyRatio, {nil: undefined}), (gestures, ratio) => {
            const crop = applyGestures(gestures, ratio);

            expect(mediaEditChangesSchema.safeParse({crop}).error).toBeUndefined();
            expect(crop.width / crop.height).toBeCloseTo(ratio ?? crop.width / crop.height, 6);
        }),
        OPTIONS,
    );
});

test('the opposite corner stays during a drag', () => {
    fc.assert(
        fc.property(fc.array(anyGesture), anyGesture, fc.option(anyRatio, {nil: undefined}), (gestures, {corner, offset}, ratio) => {
            const crop = applyGestures(gestures, ratio);
            const getAnchor = ({x, y, width, height}) => [x + (1 - corner.x) * width, y + (1 - corner.y) * height];

            expect(getAnchor(dragCorner(crop, corner, offset, ratio))).toEqual(getAnchor(crop).map((value) => expect.closeTo(value, 6)));
        }),
        OPTIONS,
    );
});

test('a new shape is as large as the picture allows', () => {
    fc.assert(
        fc.property(fc.array(anyGesture), anyRatio, (gestures, ratio) => {
            const {width, height} = fitCropToRatio(applyGestures(gestures), ratio);

            expect(Math.max(width, height)).toBeCloseTo(1, 6);
        }),
        OPTIONS,
    );
});

test('a touch takes a near corner, except in the middle of a small crop', () => {
    const crop = {x: 0.1, y: 0.1, width: 0.1, height: 0.1};
    const findCorner = (x, y) => findTouchedCorner(crop, {x, y}, {pictureSize: {width: 300, height: 300}, maxDistance: 32});

    expect([findCorner(20, 20), findCorner(75, 25), findCorner(46, 44), findCorner(200, 200)]).toEqual([
        CORNERS[0],
        CORNERS[1],
        undefined,
        undefined,
    ]);
});

test('a shape follows the rotation and the insets, and nearly equal ones count as one', () => {
    const screens = [
        {name: 'Shelf', resolution: '1920x1080', rotation: 90, insets: {top: 0.5, right: 0, bottom: 0, left: 0}},
        {name: 'Lobby', resolution: '1920x1080', rotation: 0},
        {name: 'Bar', resolution: '1366x768', rotation: 180},
    ];

    expect(listScreenShapes(screens)).toEqual([
        {name: 'Lobby', aspectRatio: 16 / 9, screenCount: 2},
        {name: 'Shelf', aspectRatio: 540 / 1_920, screenCount: 1},
    ]);
});

test('any moves of the handles leave a trim that the server accepts', () => {
    const anyMove = fc.tuple(fc.constantFrom(...TRIM_EDGES), createNumber(-5, 25));

    fc.assert(
        fc.property(createNumber(1, 20), fc.array(anyMove), (durationSec, moves) => {
            const trim = moves.reduce((current, move) => moveTrimEdge(current, ...move, durationSec), {startSec: 0, endSec: durationSec});

            expect(mediaEditChangesSchema.safeParse({trim}).error).toBeUndefined();
            expect(trim.endSec).toBeLessThanOrEqual(durationSec);
        }),
        OPTIONS,
    );
});
