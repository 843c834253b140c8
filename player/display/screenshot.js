import {computeContentRect, computeViewportSize} from '@vitrina/contract';
import {createElement} from '../views/elements.js';
import {drawIdleView} from '../views/idleView.js';

const MAX_LONG_SIDE = 1_920;
const JPEG_QUALITY = 0.85;

/** Resolves to the picture that replaces a video's frame, which a browser does not load in a background tab, or to null on an error. */
function loadThumbnailPicture({thumbnailUrl, width, height}) {
    return new Promise((resolve) => {
        const element = createElement('img', {
            onload: () => resolve({element, width, height}),
            onerror: () => resolve(null),
            src: new URL(thumbnailUrl).pathname,
        });
    });
}

/** Avoids toBlob, which Chromium runs only in idle time and can delay by several seconds. */
function encodeJpeg(canvas) {
    const [, base64Text] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');

    return new Blob([Uint8Array.from(atob(base64Text), (character) => character.charCodeAt(0))], {type: 'image/jpeg'});
}

/** Returns an upright JPEG of `layer`, or of the idle view when `layer` is null. Returns null for a layer that has no picture yet. */
export async function captureScreenshot(layer, settings) {
    const picture = layer?.getPicture() ?? (layer?.item.thumbnailUrl && (await loadThumbnailPicture(layer.item)));

    if (layer && !picture) {
        return null;
    }

    const viewport = computeViewportSize(settings.panelSize, settings.rotation);
    const scale = Math.min(window.devicePixelRatio, MAX_LONG_SIDE / Math.max(viewport.width, viewport.height));
    const canvas = createElement('canvas', {width: Math.round(viewport.width * scale), height: Math.round(viewport.height * scale)});
    const context = canvas.getContext('2d', {alpha: false});

    context.scale(scale, scale);
    context.imageSmoothingQuality = 'medium';

    if (picture) {
        const {x, y, width, height} = computeContentRect({...settings, contentSize: picture});

        context.drawImage(picture.element, x, y, width, height);
    } else {
        drawIdleView(context);
    }

    return encodeJpeg(canvas);
}
