/* eslint-env browser */
import {setTimeout as delay} from 'node:timers/promises';
import {OVERLAY_HIDING_SCRIPT} from '@vitrina/contract';

// A frame whose process is busy never answers, and must not fail the page.
const FRAME_TIMEOUT_MS = 10_000;

/** An init script. Neither autoconsent nor OVERLAY_HIDING_SCRIPT can read a dialog in a closed shadow root. */
export function forceOpenShadowRoots() {
    const {attachShadow} = Element.prototype;

    Element.prototype.attachShadow = function attachOpenShadow(options) {
        return attachShadow.call(this, {...options, mode: 'open'});
    };
}

async function hideOverlaysInChildFrame(frame) {
    if (await hideOverlaysInFrame(frame)) {
        await (await frame.frameElement()).evaluate((element) => element.toggleAttribute('data-consent-frame', true));
    }
}

/**
 * Runs OVERLAY_HIDING_SCRIPT in `frame` and its descendants, and resolves to its value in `frame`. Descendants come first, because a
 * document cannot read whether a frame from another origin is a consent dialog.
 */
export async function hideOverlaysInFrame(frame) {
    // A lazy or stalled frame has no URL, and no document to run a script in.
    const loadedFrames = frame.childFrames().filter((childFrame) => childFrame.url() !== '');

    await Promise.race([Promise.allSettled(loadedFrames.map(hideOverlaysInChildFrame)), delay(FRAME_TIMEOUT_MS, null, {ref: false})]);

    return frame.evaluate(OVERLAY_HIDING_SCRIPT);
}
