import {addAbortListener, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {SNAPSHOT_SIZES} from '@vitrina/contract';
import {ConversionError} from '../../media/conversion/conversionError.js';
import {createBrowserPool} from './browserPool.js';
import {capturePage} from './capturePage.js';
import {startFilteringProxy} from './filteringProxy.js';

// Longer than the refresh interval, so that a page on a screen does not relaunch Chromium each minute.
const IDLE_TIMEOUT_MS = 90_000;
const VIEWPORTS = [SNAPSHOT_SIZES.landscape, SNAPSHOT_SIZES.portrait];

/** Each capture has a browser context of its own, so no cookie or cache entry outlives it. Aborting `signal` closes the context. */
async function captureInNewContext(browser, {proxy, viewport, signal, locale, timeZone, ...page}) {
    const browserContext = await browser.newContext({
        // Without this rule, Chromium bypasses a proxy for loopback and link-local addresses.
        proxy: {server: proxy.url, bypass: '<-loopback>'},
        viewport,
        locale,
        timezoneId: timeZone,
        acceptDownloads: false,
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
    });

    addAbortListener(signal, () => Promise.allSettled([browserContext.close()]));
    browserContext.setDefaultTimeout(0);

    return capturePage(await browserContext.newPage(), {...page, blockedHosts: proxy.blockedHosts});
}

export function createPageRenderer({chromiumPath, webPageAllowedHosts}) {
    const browserPool = createBrowserPool({chromiumPath, idleTimeoutMs: IDLE_TIMEOUT_MS});

    async function renderInBrowser(browser, {timeoutMs, ...page}) {
        const proxy = await startFilteringProxy(webPageAllowedHosts);
        const controller = new AbortController();
        const {signal} = controller;

        try {
            // Some Playwright calls never settle once their context or browser has closed, so closing it is not enough to end a render.
            const [landscape, portrait] = await Promise.race([
                Promise.all(VIEWPORTS.map((viewport) => captureInNewContext(browser, {...page, proxy, viewport, signal}))),
                delay(timeoutMs, null, {signal}).then(() =>
                    Promise.reject(new ConversionError('page_timeout', `The render exceeded ${timeoutMs} ms`)),
                ),
                once(browser, 'disconnected', {signal}).then(() => Promise.reject(new Error('Chromium exited during the render'))),
            ]);

            return {landscape: landscape.image, portrait: portrait.image, isFrameable: landscape.isFrameable && portrait.isFrameable};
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
         * @param {{url: string, hideOverlays: boolean, timeoutMs: number, locale?: string, timeZone?: string}} page
         * @returns {Promise<{landscape: Buffer, portrait: Buffer, isFrameable: boolean}>} The images are PNG.
         */
        renderPage: (page) => browserPool.runWithBrowser((browser) => renderInBrowser(browser, page)),
    };
}
