import {clear, createStore, del, entries, get, setMany, update} from 'idb-keyval';

/** Playback goes on from memory when storage is full or disabled, so a failed operation is logged and resolves to undefined. */
function logStorageError(error) {
    console.warn('IndexedDB operation failed', error);
}

/** Opens a key-value store in IndexedDB. Operations run in the order of their calls. */
export function openStore(name) {
    const store = createStore(`vitrina-${name}`, name);

    return {
        get: (key) => get(key, store).catch(logStorageError),
        getEntries: () => entries(store).catch(logStorageError),
        setEntries: (keyValuePairs) => setMany(keyValuePairs, store).catch(logStorageError),
        update: (key, updater) => update(key, updater, store).catch(logStorageError),
        delete: (key) => del(key, store).catch(logStorageError),
        clear: () => clear(store).catch(logStorageError),
    };
}
