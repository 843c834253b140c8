import {computeViewportSize} from '@vitrina/contract';
import {getFramePath} from '../offline/mediaPaths.js';
import {createElement} from '../views/elements.js';
import {drawIdleView} from '../views/idleView.js';
import {getBackdropSettings} from './backdrop.js';
import {computePictureRect, getItemSettings} from './layout.js';

/** Resolves to the picture that replaces a video's frame, which a browser does not load in a background tab, or to null on an error. */
function loadFramePicture(item) {
    return new Promise((resolve) => {
        const element = createElement('img', {
            onload: () => resolve({element, width: item.width, height: item.height, rotation: 0}),
            onerror: () => resolve(null),
            src: getFramePath(item),
        });
    });
}

function drawUprightPicture(context, picture, settings) {
    const rect = computePictureRect(picture, settings);
    const {width, height} = computeViewportSize(rect, picture.rotation);

    context.save();
    context.translate(rect.x + rect.width / 2, rect.y + rect.height / 2);
    context.rotate((-picture.rotation * Math.PI) / 180);
    context.drawImage(picture.element, -width / 2, -height / 2, width, height);
    context.restore();
}

function drawBackdrop(context, backdrop, settings) {
    const {width, height} = computeViewportSize(settings.panelSize, settings.rotation);

    if (backdrop.getPicture()) {
        drawUprightPicture(context, backdrop.getPicture(), getBackdropSettings(settings));
    } else if (backdrop.getColor()) {
        context.fillStyle = backdrop.getColor();
        context.fillRect(0, 0, width, height);
    }
}

/** Avoids toBlob, which Chromium runs only in idle time and can delay by several seconds. */
function encodeJpeg(canvas, quality) {
    const [, base64Text] = canvas.toDataURL('image/jpeg', quality).split(',');

    return new Blob([Uint8Array.from(atob(base64Text), (character) => character.charCodeAt(0))], {type: 'image/jpeg'});
}

/** Returns an upright JPEG of `layer`, or of the idle view when `layer` is null. Returns null for a layer that has no picture yet. */
export async function captureScreenshot(layer, settings, {maxLongSide, quality}) {
    const picture = layer?.getPicture() ?? (layer && getFramePath(layer.item) && (await loadFramePicture(layer.item)));

    if (layer && !picture) {
        return null;
    }

    const viewport = computeViewportSize(settings.panelSize, settings.rotation);
    const scale = Math.min(window.devicePixelRatio, maxLongSide / Math.max(viewport.width, viewport.height));
    const canvas = createElement('canvas', {width: Math.round(viewport.width * scale), height: Math.round(viewport.height * scale)});
    const context = canvas.getContext('2d', {alpha: false});

    context.scale(scale, scale);
    context.imageSmoothingQuality = 'medium';

    if (picture) {
        drawBackdrop(context, layer.backdrop, settings);
        drawUprightPicture(context, picture, getItemSettings(layer.item, settings));
    } else {
        drawIdleView(context);
    }

    return encodeJpeg(canvas, quality);
}
