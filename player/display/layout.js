import {computeContentRect, computeViewportSize, convertToPanelRect} from '@vitrina/contract';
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

/** Returns the DisplaySettings `settings` with the fields of `item` that affect its layout. */
export function getItemSettings({cropAllowed, focalPoint}, settings) {
    return {...settings, cropAllowed, focalPoint};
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
