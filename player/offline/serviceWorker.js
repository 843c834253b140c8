/* eslint-env serviceworker */
import {clientsClaim} from 'workbox-core';
import {precacheAndRoute, PrecacheFallbackPlugin} from 'workbox-precaching';
import {RangeRequestsPlugin} from 'workbox-range-requests';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {CacheFirst, NetworkOnly} from 'workbox-strategies';
import {MEDIA_CACHE_NAME} from './mediaPaths.js';

const PAGE_TIMEOUT_SEC = 5;

// A reverse proxy responds with an error page while the server is down.
const rejectErrorStatusPlugin = {
    async fetchDidSucceed({response}) {
        if (response.status >= 400) {
            throw new Error(`${response.url} responded with status ${response.status}`);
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
            plugins: [rejectErrorStatusPlugin, new PrecacheFallbackPlugin({fallbackURL: '/player'})],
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
precacheAndRoute(process.env.PRECACHE_MANIFEST);
