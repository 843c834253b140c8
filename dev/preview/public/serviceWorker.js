/* eslint-env serviceworker */

// Stands in for the app being installed: it launches while the browser is offline. Online, this worker handles no request.

const CACHE_NAME = 'vitrina-preview';
const APP_PATHS = [
    '/',
    '/app.css',
    '/camera.css',
    '/dev/preview/index.bundle',
    '/fonts/Manrope-Medium.ttf',
    '/fonts/Manrope-Bold.ttf',
    '/fonts/Manrope-ExtraBold.ttf',
];

async function cacheFile(appPath) {
    const cache = await caches.open(CACHE_NAME);
    const lastModified = (await cache.match(appPath))?.headers.get('last-modified');
    const response = await fetch(appPath, {headers: lastModified ? {'if-modified-since': lastModified} : {}});

    if (response.ok) {
        await cache.put(appPath, response);
    }
}

function cacheApp() {
    return Promise.allSettled(APP_PATHS.map(cacheFile));
}

self.addEventListener('install', (event) => event.waitUntil(Promise.all([cacheApp(), self.skipWaiting()])));

self.addEventListener('fetch', (event) => {
    const isNavigation = event.request.mode === 'navigate';
    const appPath = isNavigation ? '/' : event.request.url.replace(location.origin, '');

    if (!navigator.onLine && APP_PATHS.includes(appPath)) {
        event.respondWith(caches.match(appPath));
    } else if (isNavigation) {
        event.waitUntil(cacheApp());
    }
});
