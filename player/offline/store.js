import {clear, createStore, del, entries, get, promisifyRequest, update} from 'idb-keyval';

/** Playback goes on from memory when storage is full or disabled, so a failed operation is logged and resolves to undefined. */
function logStorageError(error) {
    console.warn('IndexedDB operation failed', error);
}

function putEntries(objectStore, keyValuePairs) {
    keyValuePairs.forEach(([key, value]) => objectStore.put(value, key));
    // An automatic commit needs a later task, which an unloading page never runs. The explicit one needs Chromium 76.
    objectStore.transaction.commit?.();

    return promisifyRequest(objectStore.transaction);
}

/** Opens a key-value store in IndexedDB. Operations run in the order of their calls. */
export function openStore(name) {
    const store = createStore(`vitrina-${name}`, name);

    return {
        getValue: (key) => get(key, store).catch(logStorageError),
        getEntries: () => entries(store).catch(logStorageError),
        setEntries: (keyValuePairs) => store('readwrite', (objectStore) => putEntries(objectStore, keyValuePairs)).catch(logStorageError),
        updateValue: (key, updater) => update(key, updater, store).catch(logStorageError),
        deleteValue: (key) => del(key, store).catch(logStorageError),
        clearValues: () => clear(store).catch(logStorageError),
    };
}
