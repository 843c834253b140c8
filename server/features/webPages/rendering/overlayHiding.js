/* eslint-env browser */
import {setTimeout as delay} from 'node:timers/promises';
import {OVERLAY_HIDING_SCRIPT} from '@vitrina/contract';

// A stalled or busy frame never runs the script, and must not fail the page.
const FRAME_TIMEOUT_MS = 10_000;

/** An init script. Neither autoconsent nor OVERLAY_HIDING_SCRIPT can read a dialog in a closed shadow root. */
export function forceOpenShadowRoots() {
    const {attachShadow} = Element.prototype;

    Element.prototype.attachShadow = function attachOpenShadow(options) {
        return attachShadow.call(this, {...options, mode: 'open'});
    };
}

async function hideOverlaysInChildFrame(frame) {
    const frameElement = await frame.frameElement();
    // The URL alone does not show this: Playwright can also miss the URL of a loaded frame that has its own process.
    const isDeferred = frame.url() === '' && (await frameElement.getAttribute('loading')) === 'lazy';

    if (!isDeferred && (await hideOverlaysInFrame(frame))) {
        await frameElement.evaluate((element) => element.toggleAttribute('data-consent-frame', true));
    }
}

/**
 * Runs OVERLAY_HIDING_SCRIPT in `frame` and its descendants, and resolves to its value in `frame`. Descendants come first, because a
 * document cannot read whether a frame from another origin is a consent dialog.
 */
export async function hideOverlaysInFrame(frame) {
    const childResults = Promise.allSettled(frame.childFrames().map(hideOverlaysInChildFrame));

    await Promise.race([childResults, delay(FRAME_TIMEOUT_MS, null, {ref: false})]);

    return frame.evaluate(OVERLAY_HIDING_SCRIPT);
}
