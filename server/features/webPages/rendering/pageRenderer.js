import {addAbortListener, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {SNAPSHOT_SIZES} from '@vitrina/contract';
import {ConversionError} from '../../media/index.js';
import {createBrowserPool} from './browserPool.js';
import {capturePage} from './capturePage.js';
import {downloadFile} from './downloadFile.js';
import {startFilteringProxy} from './filteringProxy.js';
import {captureFramedPage, isContentPreserved} from './framedAppearance.js';

// Longer than the refresh interval, so that a page on a screen does not relaunch Chromium each minute.
const IDLE_TIMEOUT_MS = 90_000;

/** Each capture has a browser context of its own, so no cookie or cache entry outlives it. Aborting `signal` closes the context. */
async function captureInNewContext(capture, {width, height}, {browser, proxy, signal, locale, timeZone, zoom = 1, ...page}) {
    const browserContext = await browser.newContext({
        // Without this rule, Chromium bypasses a proxy for loopback and link-local addresses.
        proxy: {server: proxy.url, bypass: '<-loopback>'},
        viewport: {width: Math.round(width / zoom), height: Math.round(height / zoom)},
        deviceScaleFactor: zoom,
        locale,
        timezoneId: timeZone,
        acceptDownloads: false,
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
    });

    addAbortListener(signal, () => Promise.allSettled([browserContext.close()]));
    browserContext.setDefaultTimeout(0);

    return capture(await browserContext.newPage(), {...page, blockedHosts: proxy.blockedHosts});
}

/** Resolves to null when the frame fails or uses half of `timeoutMs`. Screens then show the pictures, so the render does not fail. */
function captureInFrame(options) {
    return Promise.race([
        captureInNewContext(captureFramedPage, SNAPSHOT_SIZES.landscape, options),
        delay(options.timeoutMs / 2, null, {signal: options.signal}),
    ]).catch(() => null);
}

async function captureAllViews(options) {
    const landscapePromise = captureInNewContext(capturePage, SNAPSHOT_SIZES.landscape, options);
    const otherViewsPromise = Promise.all([
        captureInNewContext(capturePage, SNAPSHOT_SIZES.portrait, options),
        // A player cannot hide the overlays of a frame.
        options.hideOverlays ? null : captureInFrame(options),
    ]);

    // A file needs no other view. Ending the render then rejects them.
    otherViewsPromise.catch(() => {});

    const landscape = await landscapePromise;
    const [portrait, framed] = landscape.fileUrl ? [landscape] : await otherViewsPromise;

    if (portrait.fileUrl) {
        return {fileUrl: portrait.fileUrl};
    }

    const isFrameable = framed !== null && landscape.isFrameable && portrait.isFrameable && (await isContentPreserved(framed, landscape));

    return {landscape: landscape.image, portrait: portrait.image, isFrameable};
}

const downloadInNewContext = (options) => captureInNewContext(downloadFile, SNAPSHOT_SIZES.landscape, options);

export function createPageRenderer({chromiumPath, webPageAllowedHosts}) {
    const browserPool = createBrowserPool({chromiumPath, idleTimeoutMs: IDLE_TIMEOUT_MS});

    async function renderInBrowser(browser, render, {timeoutMs, ...page}) {
        const proxy = await startFilteringProxy(webPageAllowedHosts);
        const controller = new AbortController();
        const {signal} = controller;

        try {
            // Some Playwright calls never settle once their context or browser has closed, so closing it is not enough to end a render.
            return await Promise.race([
                render({...page, browser, proxy, signal, timeoutMs}),
                delay(timeoutMs, null, {signal}).then(() =>
                    Promise.reject(new ConversionError('page_timeout', `The render exceeded ${timeoutMs} ms`)),
                ),
                once(browser, 'disconnected', {signal}).then(() => Promise.reject(new Error('Chromium exited during the render'))),
            ]);
        } finally {
            controller.abort();
            proxy.stop();
        }
    }

    return {
        /** Closes Chromium, which rejects the renders in progress. */
        stop: browserPool.stop,

        /**
         * Rejects with a ConversionError when the cause is the page or the installation.
         *
         * @param {{url: string, hideOverlays: boolean, zoom?: number, timeoutMs: number, locale?: string, timeZone?: string}} page
         * @returns {Promise<{landscape: Buffer, portrait: Buffer, isFrameable: boolean} | {fileUrl: string}>} The images are PNG.
         */
        renderPage: (page) => browserPool.runWithBrowser((browser) => renderInBrowser(browser, captureAllViews, page)),

        /** Takes `timeoutMs` and the options of downloadFile, and has its result. */
        downloadFile: (options) => browserPool.runWithBrowser((browser) => renderInBrowser(browser, downloadInNewContext, options)),
    };
}
