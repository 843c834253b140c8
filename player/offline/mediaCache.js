import {MS_PER_HOUR} from '@vitrina/contract';
import {createRetryTracker} from '../retryTracker.js';
import {createSerialTask} from '../serialTask.js';
import {fetchResumable} from './fetchResumable.js';
import {MEDIA_CACHE_NAME} from './mediaPaths.js';

const SYNC_INTERVAL_MS = 30_000;
// A file that exceeds the browser's quota, or that it cannot decode, fails only after it has been downloaded, so retries become rare.
const RETRY_BACKOFF = {baseMs: 10_000, maxMs: 6 * MS_PER_HOUR};

/** Keeps exactly the files of `setPaths` in the cache from which the service worker serves media. */
export function createMediaCache() {
    const retryTracker = createRetryTracker(RETRY_BACKOFF);
    // The HTTP cache may hold the faulty response of a path in failedPaths, so its next download bypasses that cache.
    const failedPaths = new Set();
    const discardedPaths = new Set();
    let requiredPaths = null;
    let download = null;

    async function downloadFile(cache, path) {
        download = {path, controller: new AbortController()};

        try {
            await cache.put(
                path,
                await fetchResumable(path, download.controller.signal, {cache: failedPaths.has(path) ? 'reload' : 'default'}),
            );
        } catch (error) {
            download.controller.abort();
            failedPaths.add(path);

            // After any other error, the next sync downloads the file again.
            if (error.name === 'QuotaExceededError') {
                retryTracker.recordFailure(path);
            }
        }
    }

    const syncCache = createSerialTask(async () => {
        const paths = requiredPaths;
        const cache = await caches.open(MEDIA_CACHE_NAME);
        const cachedPaths = new Set((await cache.keys()).map(({url}) => new URL(url).pathname));

        await Promise.all([...cachedPaths].filter((path) => !paths.has(path)).map((path) => cache.delete(path, {ignoreVary: true})));

        for (const path of paths) {
            if (paths === requiredPaths && !cachedPaths.has(path) && retryTracker.isAllowed(path)) {
                await downloadFile(cache, path);
            }
        }
    });

    setInterval(() => requiredPaths && syncCache(), SYNC_INTERVAL_MS);

    return {
        /** Drops a stored file and downloads it again: at once the first time, and then with backoff. */
        async discardFile(path) {
            if (await (await caches.open(MEDIA_CACHE_NAME)).delete(path, {ignoreVary: true})) {
                if (discardedPaths.has(path)) {
                    retryTracker.recordFailure(path);
                }

                discardedPaths.add(path);
                failedPaths.add(path);
                syncCache();
            }
        },

        setPaths(paths) {
            requiredPaths = new Set(paths);

            if (download && !requiredPaths.has(download.path)) {
                download.controller.abort();
            }

            syncCache();
        },
    };
}
