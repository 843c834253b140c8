/* eslint-env browser */
// A page can permit framing in its headers and still hide or replace its content, with a script or by the request's Sec-Fetch-Dest.
import {openImage} from '../../media/index.js';
import {waitUntilSettled} from './waitUntilSettled.js';

// Fulfilled inside the browser. The reserved top-level domain makes every page cross-site, as it is in a player.
const HOST_PAGE_URL = 'https://player.invalid/';
const SAMPLE_SIZE = 64;
const COLOR_TOLERANCE = 4;
const MIN_TEXT_RATIO = 0.5;

/**
 * @typedef {object} Appearance
 * @property {Buffer} image A PNG of the viewport.
 * @property {number} textLength The length of the document's visible text.
 */

function measureVisibleText() {
    return document.body?.checkVisibility({checkOpacity: true}) ? document.body.innerText.trim().length : 0;
}

/** Resolves to the Appearance of a frame that fills its page. */
export async function readAppearance(frame) {
    // `evaluate` rejects in a page that disables `eval`, and such a page still needs its picture.
    const textLength = await frame.evaluate(measureVisibleText).catch(() => 0);

    return {textLength, image: await frame.page().screenshot({animations: 'disabled'})};
}

/** Loads `url` in a frame of the blank `page`, with the player's sandbox flags, and resolves to its Appearance. */
export async function captureFramedPage(page, {url}) {
    const body = `<iframe sandbox="allow-scripts allow-same-origin" scrolling="no" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>`;

    await page.route(HOST_PAGE_URL, (route) => route.fulfill({contentType: 'text/html', body}), {times: 1});
    await page.goto(HOST_PAGE_URL);

    const [frame] = page.mainFrame().childFrames();

    await Promise.all([
        frame.waitForURL(({protocol}) => protocol !== 'about:', {waitUntil: 'commit'}),
        page.locator('iframe').evaluate((element, source) => (element.src = source), url),
    ]);
    await waitUntilSettled(frame);

    return readAppearance(frame);
}

function sampleImage(image) {
    return openImage(image).resize(SAMPLE_SIZE, SAMPLE_SIZE, {fit: 'fill'}).removeAlpha().raw().toBuffer();
}

/** False when the `framed` Appearance lacks most of the text of `unframed`, or is one colour whereas `unframed` shows anything else. */
export async function isContentPreserved(framed, unframed) {
    const [framedSamples, unframedSamples] = await Promise.all([sampleImage(framed.image), sampleImage(unframed.image)]);
    const isBlank = (samples) => samples.every((value, index) => Math.abs(value - framedSamples[index % 3]) <= COLOR_TOLERANCE);

    return framed.textLength >= unframed.textLength * MIN_TEXT_RATIO && (!isBlank(framedSamples) || isBlank(unframedSamples));
}
