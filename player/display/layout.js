import {computeContentRect, computeViewportSize} from '@vitrina/contract';
import {setElementRect} from '../views/elements.js';

/**
 * @typedef {object} Picture
 * @property {Element} element An image, a video or a canvas.
 * @property {number} width As encoded.
 * @property {number} height
 * @property {number} rotation The rotation that is baked in.
 */

/** Returns the top left corner of `rect` after `rotation`, clockwise, has moved it. */
function getRotatedOrigin({x, y, width, height}, rotation) {
    return {x: rotation === 90 || rotation === 180 ? x + width : x, y: rotation >= 180 ? y + height : y};
}

function convertToPanelRect({x, y, width, height}, {panelSize, rotation}) {
    return {
        0: {x, y, width, height},
        90: {x: panelSize.width - y - height, y: x, width: height, height: width},
        180: {x: panelSize.width - x - width, y: panelSize.height - y - height, width, height},
        270: {x: y, y: panelSize.height - x - width, width: height, height: width},
    }[rotation];
}

/**
 * Positions an element of a layer at `viewportRect`. CSS applies only the rotation that is not baked in, and only to the element itself,
 * because TVs draw video on a plane that ignores transforms.
 *
 * @param {{bakedRotation?: number, scale?: number}} options The element is laid out at its visible size divided by `scale`.
 */
export function layOutElement(element, viewportRect, settings, {bakedRotation = 0, scale = 1}) {
    const cssRotation = (settings.rotation - bakedRotation + 360) % 360;
    const panelRect = convertToPanelRect(viewportRect, settings);
    const {width, height} = computeViewportSize(panelRect, cssRotation);

    setElementRect(element, {...getRotatedOrigin(panelRect, cssRotation), width: width / scale, height: height / scale});
    element.style.transform = cssRotation === 0 && scale === 1 ? '' : `rotate(${cssRotation}deg) scale(${scale})`;
}

/** Returns the rectangle of a Picture in viewport coordinates. */
export function computePictureRect(picture, settings) {
    return computeContentRect({...settings, contentSize: computeViewportSize(picture, picture.rotation)});
}

/** Does nothing when `picture` is null. */
export function layOutPicture(picture, settings) {
    if (picture) {
        layOutElement(picture.element, computePictureRect(picture, settings), settings, {bakedRotation: picture.rotation});
    }
}
