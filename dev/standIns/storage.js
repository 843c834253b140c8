import {createStore, delMany, getMany, keys as listKeys, setMany} from 'idb-keyval';

const getSecureStoreKey = (namespace = '') => `vitrina-secure-store${namespace}`;
const store = createStore('vitrina-values', 'values');

export const secureStore = {
    readValue: async (namespace) => JSON.parse(localStorage.getItem(getSecureStoreKey(namespace))),
    writeValue: async (value, namespace) => localStorage.setItem(getSecureStoreKey(namespace), JSON.stringify(value)),
    clearValue: async (namespace) => localStorage.removeItem(getSecureStoreKey(namespace)),
};

export const keyValueStore = {
    listKeys: () => listKeys(store),
    readValues: async (keys) => (await getMany(keys, store)).map((value) => value ?? null),
    writeEntries: (entries) => setMany(entries, store),
    removeKeys: (keys) => delMany(keys, store),
};
