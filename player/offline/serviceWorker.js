/* eslint-env serviceworker */
import {clientsClaim} from 'workbox-core';
import {addPlugins, precacheAndRoute, PrecacheFallbackPlugin} from 'workbox-precaching';
import {RangeRequestsPlugin} from 'workbox-range-requests';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {CacheFirst, NetworkOnly} from 'workbox-strategies';
import {MEDIA_CACHE_NAME} from './mediaPaths.js';

const PAGE_TIMEOUT_SEC = 5;
const ASSET_PATH = '/player/assets/';

async function isPlayerFile(request, response) {
    return new URL(request.url).pathname.startsWith(ASSET_PATH)
        ? !response.headers.get('Content-Type')?.startsWith('text/html')
        : (await response.clone().text()).includes(ASSET_PATH);
}

// A captive portal, or a reverse proxy while the server is down, responds with a page of its own. Its status can be 200.
const rejectForeignPagePlugin = {
    async fetchDidSucceed({request, response}) {
        if (!response.ok || !(await isPlayerFile(request, response))) {
            throw new Error(`${request.url} responded with status ${response.status} and a body that is not the player's`);
        }

        return response;
    },
};

// Only mediaCache.js writes to the media cache, so a late response cannot restore an evicted file.
const readOnlyCachePlugin = {cacheWillUpdate: async () => null};

self.skipWaiting();
clientsClaim();

// The page comes from the network whenever possible, so one reload is enough to run the newest version.
registerRoute(
    new NavigationRoute(
        new NetworkOnly({
            networkTimeoutSeconds: PAGE_TIMEOUT_SEC,
            plugins: [rejectForeignPagePlugin, new PrecacheFallbackPlugin({fallbackURL: '/player'})],
        }),
    ),
);
registerRoute(
    ({url, sameOrigin}) => sameOrigin && url.pathname.startsWith('/files/'),
    new CacheFirst({
        cacheName: MEDIA_CACHE_NAME,
        matchOptions: {ignoreVary: true},
        plugins: [new RangeRequestsPlugin(), readOnlyCachePlugin],
    }),
);
addPlugins([rejectForeignPagePlugin]);
precacheAndRoute(process.env.PRECACHE_MANIFEST);
