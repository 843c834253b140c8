import {FiltersEngine, Request} from '@ghostery/adblocker';
import thirdPartyWeb from 'third-party-web/nostats-subset.js';

/** A company's domains are not blocked on its own sites, where they also serve content. */
function createEntityFilters({domains}) {
    const hosts = domains.map((domain) => domain.replace(/^\*\./, ''));

    return hosts.map((host) => `||${host}^$third-party,domain=~${hosts.join('|~')}`);
}

const engine = FiltersEngine.parse(
    thirdPartyWeb.entities
        .filter(({category}) => category === 'ad')
        .flatMap(createEntityFilters)
        .join('\n'),
);

/** @param {{url: string, sourceUrl: string, type: string}} request `sourceUrl` is the page's URL. */
export function isAdRequest(request) {
    return engine.match(Request.fromRawDetails(request)).match;
}

/** Blocks the page's requests to ad hosts. Resolves to a function that hides the images and frames that are left broken. */
export async function blockAds(page) {
    const blockedUrls = [];

    await page.route('**', (route, request) => {
        const isPageRequest = request.isNavigationRequest() && request.frame() === page.mainFrame();
        const isBlocked = !isPageRequest && isAdRequest({url: request.url(), sourceUrl: page.url(), type: request.resourceType()});

        if (isBlocked) {
            blockedUrls.push(request.url());
        }

        // Both reject when the page has closed.
        return Promise.allSettled([isBlocked ? route.abort('blockedbyclient') : route.continue()]);
    });

    return () =>
        page.locator('img, iframe').evaluateAll((elements, urls) => {
            elements.filter(({src}) => urls.includes(src)).forEach(({style}) => style.setProperty('display', 'none', 'important'));
        }, blockedUrls);
}
