import {createStore, del, get, keys, set} from 'idb-keyval';
import {MEDIA_CACHE_NAME} from './mediaPaths.js';

/**
 * @typedef {object} FileStore
 * @property {() => Promise<string[]>} listPaths
 * @property {(path: string) => Promise<Blob | undefined>} readFile
 * @property {(path: string, blob: Blob) => Promise} writeFile Rejects with a QuotaExceededError when the browser has no room.
 * @property {(path: string) => Promise} deleteFile
 */

const MATCH_OPTIONS = {ignoreVary: true};

function openCacheFileStore() {
    const openCache = () => caches.open(MEDIA_CACHE_NAME);

    return {
        listPaths: async () => (await (await openCache()).keys()).map(({url}) => new URL(url).pathname),
        readFile: async (path) => (await (await openCache()).match(path, MATCH_OPTIONS))?.blob(),
        writeFile: async (path, blob) => (await openCache()).put(path, new Response(blob, {headers: {'Content-Length': blob.size}})),
        deleteFile: async (path) => (await openCache()).delete(path, MATCH_OPTIONS),
    };
}

function openIndexedDbFileStore() {
    const store = createStore('vitrina-media', 'media');

    return {
        listPaths: () => keys(store),
        readFile: (path) => get(path, store),
        writeFile: (path, blob) => set(path, blob, store),
        deleteFile: (path) => del(path, store),
    };
}

/** @returns {FileStore} Cache Storage, which the service worker serves, or IndexedDB in an insecure context, which has neither. */
export function openFileStore() {
    return window.caches ? openCacheFileStore() : openIndexedDbFileStore();
}
