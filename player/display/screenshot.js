import {computeContentRect, computeViewportSize} from '@vitrina/contract';
import {createElement} from '../views/elements.js';
import {drawIdleView} from '../views/idleView.js';

const MAX_LONG_SIDE = 1_920;
const JPEG_QUALITY = 0.85;

/** Returns an upright JPEG of `layer`, or of the idle view when `layer` is null. Returns null for a video that has no frame yet. */
export async function captureScreenshot(layer, settings) {
    const picture = layer?.getPicture();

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

    return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}
