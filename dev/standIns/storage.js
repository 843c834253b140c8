import {createStore, delMany, getMany, keys as listKeys, setMany} from 'idb-keyval';

const SECURE_STORE_KEY = 'vitrina-secure-store';
const store = createStore('vitrina-values', 'values');

export const secureStore = {
    readValue: async () => JSON.parse(localStorage.getItem(SECURE_STORE_KEY)),
    writeValue: async (value) => localStorage.setItem(SECURE_STORE_KEY, JSON.stringify(value)),
    clearValue: async () => localStorage.removeItem(SECURE_STORE_KEY),
};

export const keyValueStore = {
    listKeys: () => listKeys(store),
    readValues: async (keys) => (await getMany(keys, store)).map((value) => value ?? null),
    writeEntries: (entries) => setMany(entries, store),
    removeKeys: (keys) => delMany(keys, store),
};
