import {computeContentRect, computeViewportSize, convertToPanelRect, getMediaType} from '@vitrina/contract';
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
export function getItemSettings(item, settings) {
    const {width, height, cropAllowed, focalPoint} = item;

    return {...settings, cropAllowed, focalPoint, sourceSize: getMediaType(item).isLaidOutPerScreen ? null : {width, height}};
}

/**
 * Positions an element of a layer at `viewportRect`. CSS applies only the rotation that is not baked in, and only to the element itself,
 * because TVs draw video on a plane that ignores transforms. Without its transform the element has the same centre, so it stays in view.
 *
 * @param {{bakedRotation?: number, scale?: number}} options The element is laid out at its visible size divided by `scale`.
 */
export function layOutElement(element, viewportRect, settings, {bakedRotation = 0, scale = 1}) {
    const cssRotation = (settings.rotation - bakedRotation + 360) % 360;
    const panelRect = convertToPanelRect(viewportRect, settings);
    const {width, height} = computeViewportSize(panelRect, cssRotation);
    const origin = getRotatedOrigin(panelRect, cssRotation);
    // Whole pixels, so that the translation does not resample the picture.
    const offsetX = Math.round(origin.x - panelRect.x - (panelRect.width - width) / 2);
    const offsetY = Math.round(origin.y - panelRect.y - (panelRect.height - height) / 2);

    setElementRect(element, {x: origin.x - offsetX, y: origin.y - offsetY, width: width / scale, height: height / scale});
    element.style.transform =
        cssRotation === 0 && scale === 1 ? '' : `translate(${offsetX}px, ${offsetY}px) rotate(${cssRotation}deg) scale(${scale})`;
}

/** True when `size` is `sourceSize` scaled, with each side rounded by at most one pixel. */
function isScaledFrom(size, sourceSize) {
    return Math.abs(size.width * sourceSize.height - size.height * sourceSize.width) < sourceSize.width + sourceSize.height;
}

/** Returns the rectangle of a Picture in viewport coordinates. The rounded size of a rendition would leave a line of the panel uncovered. */
export function computePictureRect(picture, {sourceSize, ...settings}) {
    const pictureSize = computeViewportSize(picture, picture.rotation);

    return computeContentRect({...settings, contentSize: sourceSize && isScaledFrom(pictureSize, sourceSize) ? sourceSize : pictureSize});
}

/** Does nothing when `picture` is null. */
export function layOutPicture(picture, settings) {
    if (picture) {
        layOutElement(picture.element, computePictureRect(picture, settings), settings, {bakedRotation: picture.rotation});
    }
}
