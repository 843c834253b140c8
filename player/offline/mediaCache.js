import {MS_PER_HOUR} from '@vitrina/contract';
import {createRetryTracker} from '../retryTracker.js';
import {createSerialTask} from '../serialTask.js';
import {createDownloadQueue} from './downloadQueue.js';

// The browser or another tab can delete files, so the store is listed again at this interval.
const LIST_INTERVAL_MS = 30_000;
const WRITE_BACKOFF = {baseMs: LIST_INTERVAL_MS, maxMs: 6 * MS_PER_HOUR};

/**
 * Downloads each file once and stores it. One that the store refuses stays a Blob, which is outside the quota and lasts until a restart.
 *
 * @param {object} options
 * @param {import('./fileStore.js').FileStore} options.fileStore
 * @param {ReturnType<import('./storageQuota.js').createStorageQuota>} options.quota
 * @param {typeof import('./fetchResumable.js').fetchResumable} options.fetchFile
 * @param {() => void} options.onChange Called asynchronously when a file, a failure or the quota may have changed.
 */
export async function loadMediaCache({fileStore, quota, fetchFile, onChange}) {
    const writeRetryTracker = createRetryTracker(WRITE_BACKOFF);
    // The values are `{blob, isRefused}`.
    const unstoredFiles = new Map();
    const corruptPaths = new Set();
    let storedPaths = new Set();
    let retainedPaths = null;
    let isListingStale = false;

    async function listStoredPaths() {
        isListingStale = false;
        storedPaths = new Set(await fileStore.listPaths().catch(() => storedPaths));
    }

    async function deleteObsoleteFiles() {
        for (const path of [...storedPaths, ...unstoredFiles.keys()]) {
            if (corruptPaths.delete(path) || !retainedPaths.has(path)) {
                storedPaths.delete(path);
                unstoredFiles.delete(path);
                writeRetryTracker.clearFailures();
                await fileStore.deleteFile(path).catch(console.warn);
            }
        }
    }

    async function storeFile(path, file) {
        await quota.refreshEstimate();

        try {
            if (quota.hasRoom(file.blob.size) && writeRetryTracker.isAllowed(path)) {
                await fileStore.writeFile(path, file.blob);
                storedPaths.add(path);
                unstoredFiles.delete(path);

                return;
            }
        } catch (error) {
            writeRetryTracker.recordFailure(path);

            if (error.name === 'QuotaExceededError') {
                quota.recordRefusal(file.blob.size);
            }
        }

        file.isRefused = true;
    }

    const syncStore = createSerialTask(async () => {
        if (isListingStale) {
            await listStoredPaths();
        }

        await deleteObsoleteFiles();

        for (const [path, file] of [...unstoredFiles]) {
            await storeFile(path, file);
        }

        await quota.refreshEstimate();
        onChange();
    });

    const downloadQueue = createDownloadQueue({
        fetchFile,
        isDownloaded: (path) => storedPaths.has(path) || unstoredFiles.has(path),
        onFailure: onChange,

        onDownload(path, blob) {
            unstoredFiles.set(path, {blob, isRefused: false});
            syncStore();
        },
    });

    const hasFile = (path) => storedPaths.has(path) || Boolean(unstoredFiles.get(path)?.isRefused);

    await Promise.all([listStoredPaths(), quota.refreshEstimate()]);
    setInterval(() => {
        isListingStale = true;

        if (retainedPaths) {
            syncStore();
        }
    }, LIST_INTERVAL_MS);

    return {
        /** True when the file plays without the network, whether or not it outlasts a restart. */
        hasFile,
        isStored: (path) => storedPaths.has(path),
        getFailureReason: downloadQueue.getFailureReason,
        resetBackoff: downloadQueue.resetBackoff,

        /** Resolves to a URL for an element's `src`, which the caller passes to URL.revokeObjectURL after use. */
        async createFileUrl(path) {
            if (storedPaths.has(path) && navigator.serviceWorker?.controller) {
                return path;
            }

            const blob = unstoredFiles.get(path)?.blob ?? (await fileStore.readFile(path).catch(console.warn));

            return blob ? URL.createObjectURL(blob) : path;
        },

        /** Deletes a file and downloads it again. */
        replaceFile(path) {
            if (hasFile(path)) {
                corruptPaths.add(path);
                downloadQueue.bypassHttpCache(path);
                syncStore();
            }
        },

        /** Downloads `downloadPaths` in order, and deletes each file that is in neither list. */
        setPaths(downloadPaths, keptPaths) {
            retainedPaths = new Set([...downloadPaths, ...keptPaths]);
            downloadQueue.setPaths(downloadPaths);

            if ([...storedPaths, ...unstoredFiles.keys()].some((path) => !retainedPaths.has(path))) {
                syncStore();
            }
        },
    };
}
