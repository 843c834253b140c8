import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * AsyncStorage rejects an empty batch, so none is passed on.
 *
 * @type {KeyValueStore}
 */
export const keyValueStore = {
    listKeys: () => AsyncStorage.getAllKeys(),

    async readValues(keys) {
        const valuesByKey = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);

        return keys.map((key) => valuesByKey.get(key) ?? null);
    },

    async writeEntries(entries) {
        if (entries.length > 0) {
            await AsyncStorage.multiSet(entries);
        }
    },

    async removeKeys(keys) {
        if (keys.length > 0) {
            await AsyncStorage.multiRemove(keys);
        }
    },
};
