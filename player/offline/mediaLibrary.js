import {getMediaType, MS_PER_HOUR, MS_PER_MINUTE} from '@vitrina/contract';
import {createRetryTracker} from '../retryTracker.js';
import {isProvisionalFile, selectFiles} from './fileSelection.js';
import {loadMediaCache} from './mediaCache.js';
import {getBackdropPath, getFileKey, getFramePath, listItemFiles} from './mediaPaths.js';

/**
 * @typedef {object} MediaState A document has one for each page.
 * @property {string} mediaId
 * @property {number} [page]
 * @property {import('./mediaPaths.js').MediaFile} [file] The best file that plays without the network.
 * @property {?string} framePath The first frame of a video, where it is needed and downloaded.
 * @property {?string} backdropPath The picture of the backdrop, where it is needed and downloaded.
 * @property {boolean} isStored `file` outlasts a restart.
 * @property {boolean} isPending The item needs a download that has not failed: its backdrop, or a `file` that the TV shows upright.
 * @property {boolean} isRotationPending The TV shows `file` in another rotation than the screen's.
 * @property {string} [failureReason] Why there is no `file`.
 */

// How long after the latest config a picture waits for its rendition, before an oversized file is downloaded in its place.
const RENDITION_TIMEOUT_MS = 10_000;
const DECODE_BACKOFF = {baseMs: 10 * MS_PER_MINUTE, maxMs: 6 * MS_PER_HOUR};

const isVideo = (item) => getMediaType(item).hasOwnDuration;
const sortVideosLast = (items) => [...items.filter((item) => !isVideo(item)), ...items.filter(isVideo)];

/**
 * Decides which file of each media item is downloaded, kept and played. Other options go to loadMediaCache.
 *
 * @param {object} options
 * @param {boolean} options.hasVideoPlane Whether a video needs its first frame, and the baked rotation.
 * @param {() => void} options.onChange Called asynchronously when a MediaState may have changed.
 */
export async function loadMediaLibrary({fileStore, quota, fetchFile, hasVideoPlane, onChange}) {
    const decodeRetryTracker = createRetryTracker(DECODE_BACKOFF);
    const replacedPaths = new Set();
    // `{item, framePath, backdropPath, files, usableFiles, selectedFile}` by getFileKey, in the order of download.
    let entries = new Map();
    let target;
    let pinnedPaths = [];
    let renditionTimer = null;

    const cache = await loadMediaCache({fileStore, quota, fetchFile, onChange: handleChange});

    function findPlayableFile({selectedFile, usableFiles}) {
        return [selectedFile, ...usableFiles].find(({path}) => cache.hasFile(path));
    }

    function isTooLarge({path}) {
        return cache.getFailureReason(path) === 'storage_full';
    }

    function listUsableFiles({files}) {
        const tooLargeBytes = Math.min(...files.filter(isTooLarge).map(({sizeBytes}) => sizeBytes));
        const usableFiles = files.filter(({path, sizeBytes}) => decodeRetryTracker.isAllowed(path) && sizeBytes < tooLargeBytes);

        return usableFiles.length > 0 ? usableFiles : files;
    }

    function isDownloadDue(entry) {
        const {item, selectedFile} = entry;

        return !isProvisionalFile(selectedFile, item, target) || (!findPlayableFile(entry) && (isVideo(item) || renditionTimer === null));
    }

    function updateCachePaths() {
        const downloadPaths = [];
        const keptPaths = [...pinnedPaths];

        entries.forEach((entry) => {
            downloadPaths.push(entry.backdropPath, entry.framePath, isDownloadDue(entry) && entry.selectedFile.path);
            // A file that failed to decode is kept, so that its retry costs no download.
            keptPaths.push(findPlayableFile(entry)?.path, ...entry.files.map(({path}) => path).filter((path) => replacedPaths.has(path)));
        });
        cache.setPaths(downloadPaths.filter(Boolean), keptPaths);
    }

    function updateSelection() {
        const entryList = [...entries.values()];
        const fileLists = entryList.map(listUsableFiles);

        selectFiles(fileLists, quota.getCapacityBytes()).forEach((selectedFile, index) => {
            Object.assign(entryList[index], {selectedFile, usableFiles: fileLists[index]});
        });
        updateCachePaths();
    }

    function handleChange() {
        updateSelection();
        onChange();
    }

    function handleRenditionTimeout() {
        renditionTimer = null;
        handleChange();
    }

    function createEntry(item) {
        return {
            item,
            files: listItemFiles(item, target),
            framePath: hasVideoPlane ? getFramePath(item) : null,
            backdropPath: target.background === 'auto' ? getBackdropPath(item) : null,
        };
    }

    function isBackdropPending({backdropPath}) {
        return backdropPath !== null && !cache.hasFile(backdropPath) && !cache.getFailureReason(backdropPath);
    }

    /** @returns {MediaState} */
    function getState(mediaId, page) {
        const entry = entries.get(getFileKey({mediaId, page}));
        const file = findPlayableFile(entry);
        const failureReason = cache.getFailureReason(entry.selectedFile.path);

        return {
            mediaId,
            page,
            file,
            framePath: cache.hasFile(entry.framePath) ? entry.framePath : null,
            backdropPath: cache.hasFile(entry.backdropPath) ? entry.backdropPath : null,
            isStored: cache.isStored(file?.path),
            isPending:
                !failureReason &&
                (!file ||
                    isBackdropPending(entry) ||
                    (hasVideoPlane && file.rotation !== entry.selectedFile.rotation && isDownloadDue(entry))),
            isRotationPending: hasVideoPlane && isVideo(entry.item) && Boolean(file) && file.rotation !== target.rotation,
            failureReason: file ? undefined : failureReason,
        };
    }

    const listStates = () => [...entries.values()].map(({item}) => getState(item.mediaId, item.page));
    const canStoreAll = () => listStates().every(({file, isStored, failureReason}) => (file ? isStored : failureReason !== 'storage_full'));
    const isDowngraded = ({files, usableFiles, selectedFile}) => selectedFile !== usableFiles[0] || files.some(isTooLarge);

    return {
        getState,
        listStates,
        /** False when an item has no room in the store in any rendition. */
        canStoreAll,
        isStorageFull: () => !canStoreAll() || [...entries.values()].some(isDowngraded),
        hasFile: cache.hasFile,
        createFileUrl: cache.createFileUrl,

        /**
         * @param {object[]} dueItems The config items that should play now. They are downloaded first.
         * @param {object[]} allItems Every item of the config. The files of other items are deleted, unless they are pinned.
         * @param {import('@vitrina/contract').RenditionTarget} nextTarget
         */
        setItems(dueItems, allItems, nextTarget) {
            const items = [...dueItems.slice(0, 1), ...sortVideosLast(dueItems), ...sortVideosLast(allItems)];
            const itemsByKey = new Map(items.map((item) => [getFileKey(item), item]));

            target = nextTarget;
            entries = new Map([...itemsByKey].map(([key, item]) => [key, createEntry(item)]));
            clearTimeout(renditionTimer);
            renditionTimer = setTimeout(handleRenditionTimeout, RENDITION_TIMEOUT_MS);
            cache.resetBackoff();
            updateSelection();
        },

        /** Keeps the files of `paths`, which are playing, until the next call. */
        pinPaths(paths) {
            pinnedPaths = paths;
            updateCachePaths();
        },

        /** A file that fails to decode is downloaded again, once. After that, the item's other renditions are preferred for a time. */
        reportDecodeError(path) {
            if (replacedPaths.has(path)) {
                decodeRetryTracker.recordFailure(path);
                setTimeout(handleChange);
            } else {
                replacedPaths.add(path);
                cache.replaceFile(path);
            }
        },
    };
}
