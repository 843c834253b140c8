import {MS_PER_MINUTE} from '@vitrina/contract';
import {createRetryTracker} from '../retryTracker.js';

const POLL_INTERVAL_MS = 1_000;
const RETRY_BACKOFF = {baseMs: 4_000, maxMs: 2 * MS_PER_MINUTE};
// A download that has received nothing for this long no longer delays the next one.
const STALL_TIMEOUT_MS = 3_000;
const MAX_DOWNLOAD_COUNT = 3;

function getFailureReason(error) {
    if (error.name === 'QuotaExceededError') {
        return 'storage_full';
    }

    return error.status === 404 ? 'file_missing' : 'download_failed';
}

/**
 * Downloads files in order. A path that moves to the front starts beside the download in progress, whose bytes are therefore not lost.
 *
 * @param {object} options
 * @param {typeof import('./fetchResumable.js').fetchResumable} options.fetchFile
 * @param {(path: string) => boolean} options.isDownloaded
 * @param {(path: string, blob: Blob) => void} options.onDownload
 * @param {() => void} options.onFailure
 */
export function createDownloadQueue({fetchFile, isDownloaded, onDownload, onFailure}) {
    const retryTracker = createRetryTracker(RETRY_BACKOFF);
    const downloadsByPath = new Map();
    const failureReasonsByPath = new Map();
    // The HTTP cache may hold a faulty response for these paths, so their downloads bypass it.
    const uncachedPaths = new Set();
    let paths = new Set();

    async function downloadFile(path) {
        const download = {controller: new AbortController(), progressAtMs: performance.now()};
        const {signal} = download.controller;
        const onProgress = () => (download.progressAtMs = performance.now());

        downloadsByPath.set(path, download);

        try {
            const blob = await fetchFile(path, {signal, onProgress, cache: uncachedPaths.has(path) ? 'reload' : 'default'});

            failureReasonsByPath.delete(path);
            onDownload(path, blob);
        } catch (error) {
            if (!signal.aborted) {
                download.controller.abort();
                uncachedPaths.add(path);
                failureReasonsByPath.set(path, getFailureReason(error));
                retryTracker.recordFailure(path);
                onFailure();
            }
        }

        downloadsByPath.delete(path);
        startNextDownload();
    }

    function isEligible(path) {
        if (downloadsByPath.has(path)) {
            return performance.now() - downloadsByPath.get(path).progressAtMs < STALL_TIMEOUT_MS;
        }

        return !isDownloaded(path) && retryTracker.isAllowed(path) && failureReasonsByPath.get(path) !== 'storage_full';
    }

    function startNextDownload() {
        const path = [...paths].find(isEligible);

        if (path && !downloadsByPath.has(path) && downloadsByPath.size < MAX_DOWNLOAD_COUNT) {
            downloadFile(path);
        }
    }

    setInterval(startNextDownload, POLL_INTERVAL_MS);

    return {
        getFailureReason: (path) => failureReasonsByPath.get(path),
        bypassHttpCache: (path) => uncachedPaths.add(path),
        resetBackoff: retryTracker.clearFailures,

        setPaths(nextPaths) {
            paths = new Set(nextPaths);
            downloadsByPath.forEach(({controller}, path) => !paths.has(path) && controller.abort());
            startNextDownload();
        },
    };
}
