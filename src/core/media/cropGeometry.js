// Lengths are fractions of the picture. `ratio` is a Crop's width divided by its height in those fractions, or undefined for a free shape.
import {clampValue, computeViewport} from '@vitrina/contract';
import {getLayoutSettings} from 'core/screens/previewGeometry';

const MIN_CROP_LENGTH = 0.05;
export const CORNERS = [
    {x: 0, y: 0},
    {x: 1, y: 0},
    {x: 1, y: 1},
    {x: 0, y: 1},
];

// 1366 × 768 and 1920 × 1080 count as one shape.
const SHAPE_TOLERANCE = 0.005;
const FULL_SIZE = {width: 1, height: 1};

/** Returns `size` within the minimum and `maxSize`, which takes precedence. With a `ratio`, only `size.width` counts. */
function limitSize(size, maxSize, ratio) {
    if (!ratio) {
        return {
            width: clampValue(size.width, MIN_CROP_LENGTH, maxSize.width),
            height: clampValue(size.height, MIN_CROP_LENGTH, maxSize.height),
        };
    }

    const width = clampValue(size.width, MIN_CROP_LENGTH * Math.max(1, ratio), Math.min(maxSize.width, maxSize.height * ratio));

    return {width, height: Math.min(maxSize.height, width / ratio)};
}

export function moveCrop({x, y, width, height}, {dx = 0, dy = 0}) {
    return {x: clampValue(x + dx, 0, 1 - width), y: clampValue(y + dy, 0, 1 - height), width, height};
}

/** Adds `dx` to the width and `dy` to the height, and keeps the centre as far as the picture allows. */
export function growCrop(crop, {dx = 0, dy = 0}, ratio) {
    const size = limitSize({width: crop.width + dx + (ratio ? dy * ratio : 0), height: crop.height + dy}, FULL_SIZE, ratio);

    return moveCrop({...crop, ...size}, {dx: (crop.width - size.width) / 2, dy: (crop.height - size.height) / 2});
}

/** Returns the largest Crop of `ratio`, as near the centre of `crop` as the picture allows. */
export function fitCropToRatio(crop, ratio) {
    return growCrop(crop, {dx: 1}, ratio);
}

/** Moves one of CORNERS, while the opposite corner stays. */
export function dragCorner(crop, corner, {dx, dy}, ratio) {
    const anchor = {x: crop.x + (1 - corner.x) * crop.width, y: crop.y + (1 - corner.y) * crop.height};
    const [widthChange, heightChange] = [corner.x ? dx : -dx, corner.y ? dy : -dy];
    const size = limitSize(
        {width: crop.width + (ratio ? (widthChange + heightChange * ratio) / 2 : widthChange), height: crop.height + heightChange},
        {width: corner.x ? 1 - anchor.x : anchor.x, height: corner.y ? 1 - anchor.y : anchor.y},
        ratio,
    );

    return moveCrop({x: anchor.x - (1 - corner.x) * size.width, y: anchor.y - (1 - corner.y) * size.height, ...size}, {});
}

/**
 * Returns the one of CORNERS that a touch at `point` takes, or undefined when it moves the crop, as it always does in the middle third.
 * `point` and `maxDistance` are in the units of `pictureSize`.
 */
export function findTouchedCorner(crop, point, {pictureSize, maxDistance}) {
    const [width, height] = [crop.width * pictureSize.width, crop.height * pictureSize.height];
    const [x, y] = [point.x - crop.x * pictureSize.width, point.y - crop.y * pictureSize.height];
    const corner = {x: Number(x > width / 2), y: Number(y > height / 2)};
    const isInMiddle = Math.abs(x - width / 2) < width / 6 && Math.abs(y - height / 2) < height / 6;

    return !isInMiddle && Math.hypot(x - corner.x * width, y - corner.y * height) <= maxDistance ? corner : undefined;
}

/** Returns the aspect ratio that a Screen's viewer sees, after its rotation and insets. */
export function computeScreenAspectRatio(screen) {
    const {width, height} = computeViewport(getLayoutSettings(screen));

    return width / height;
}

export function isSameShape(aspectRatio, otherAspectRatio) {
    return Math.abs(aspectRatio / otherAspectRatio - 1) < SHAPE_TOLERANCE;
}

/** @returns {{aspectRatio: number, name: string, screenCount: number}[]} The most common first. `name` is that of a shape's first screen. */
export function listScreenShapes(screens) {
    const shapes = [];

    for (const screen of screens) {
        const aspectRatio = computeScreenAspectRatio(screen);
        const shape = shapes.find((candidate) => isSameShape(candidate.aspectRatio, aspectRatio));

        if (shape) {
            shape.screenCount += 1;
        } else {
            shapes.push({aspectRatio, name: screen.name, screenCount: 1});
        }
    }

    return shapes.sort((left, right) => right.screenCount - left.screenCount);
}
