import {ConversionError} from '../../media/index.js';
import {blockAds} from './adBlocking.js';
import {CONSENT_REJECTION_SCRIPT} from './consentRejection.js';
import {readAppearance} from './framedAppearance.js';
import {isFramingAllowed} from './framing.js';
import {forceOpenShadowRoots, hideOverlaysInFrame} from './overlayHiding.js';
import {waitUntilSettled} from './waitUntilSettled.js';

const MAX_CAPTURE_ATTEMPTS = 3;
// The types for which Chromium shows a viewer of its own.
const FILE_TYPE_PATTERN = /^(image\/|video\/|application\/pdf)/;

/** Returns an array that collects the main frame's requests, including those of HTTP redirects and of scripts that navigate. */
export function trackNavigations(page) {
    const requests = [];

    page.on('request', (request) => request.isNavigationRequest() && request.frame() === page.mainFrame() && requests.push(request));

    return requests;
}

function getNetworkFailureCode(errorText, isBlocked) {
    if (isBlocked) {
        return 'page_address_blocked';
    }

    return errorText.includes('ERR_CERT_') ? 'page_certificate_invalid' : 'page_unreachable';
}

/** Messages name only the host, because the rest of a URL can hold a secret. */
export async function assertPageLoaded(request, blockedHosts) {
    const response = await request.response();
    const {hostname} = new URL(request.url());

    if (!response) {
        const errorText = request.failure()?.errorText ?? 'no response';

        throw new ConversionError(getNetworkFailureCode(errorText, blockedHosts.has(hostname)), `Loading ${hostname} failed: ${errorText}`);
    }

    if (response.status() >= 400) {
        throw new ConversionError('page_http_error', `${hostname} responded with status ${response.status()}`);
    }
}

/** A browser applies the framing headers to each document, but not to a redirect. It refuses any http URL as mixed content. */
async function isNavigationFrameable(request) {
    const response = await request.response();
    const isDocument = response !== null && request.redirectedTo() === null;

    return request.url().startsWith('https:') && (!isDocument || isFramingAllowed(await response.allHeaders()));
}

/**
 * Loads `url` in the blank `page`, and resolves to its Appearance and `isFrameable`, which is what its headers say.
 * Resolves to `{fileUrl}` when it leads to a file.
 */
export async function capturePage(page, {url, hideOverlays, blockedHosts}) {
    const navigations = trackNavigations(page);
    const hideBlockedAds = hideOverlays && (await blockAds(page));

    async function captureDocument() {
        // `evaluate` rejects in a page that disables `eval`, which no viewer does.
        if (FILE_TYPE_PATTERN.test(await page.evaluate('document.contentType').catch(() => ''))) {
            return {fileUrl: page.url()};
        }

        await waitUntilSettled(page.mainFrame());
        await assertPageLoaded(navigations.at(-1), blockedHosts);

        // This follows the delay, because autoconsent rejects only a dialog that is visible.
        if (hideOverlays) {
            await hideBlockedAds();
            await hideOverlaysInFrame(page.mainFrame());
        }

        return readAppearance(page.mainFrame());
    }

    if (hideOverlays) {
        await page.addInitScript(forceOpenShadowRoots);
        await page.addInitScript(CONSENT_REJECTION_SCRIPT);
    }

    const [navigation] = await Promise.allSettled([page.goto(url, {waitUntil: 'commit'})]);

    if (navigations.length > 0) {
        await assertPageLoaded(navigations.at(-1), blockedHosts);
    }

    if (navigation.status === 'rejected') {
        // Chromium treats the response as a download.
        if ((await navigations.at(-1)?.response())?.status() === 200) {
            return {fileUrl: url};
        }

        throw new ConversionError('page_unreachable', 'url does not lead to a document that Chromium can display');
    }

    // A page can navigate while it is captured, as many do after a rejection.
    for (let attemptCount = 1; ; attemptCount++) {
        const navigationCount = navigations.length;
        const appearancePromise = captureDocument();

        await Promise.allSettled([appearancePromise]);

        if (navigations.length === navigationCount || attemptCount === MAX_CAPTURE_ATTEMPTS) {
            return {...(await appearancePromise), isFrameable: (await Promise.all(navigations.map(isNavigationFrameable))).every(Boolean)};
        }
    }
}
