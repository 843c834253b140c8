/** Has the interface of openStore, and like IndexedDB keeps copies of the values. */
export function createMemoryStore() {
    const values = new Map();
    const setValue = (key, value) => values.set(key, JSON.parse(JSON.stringify(value)));

    return {
        getValue: async (key) => values.get(key),
        getEntries: async () => [...values],
        setEntries: async (keyValuePairs) => keyValuePairs.forEach(([key, value]) => setValue(key, value)),
        updateValue: async (key, updater) => setValue(key, updater(values.get(key))),
        deleteValue: async (key) => values.delete(key),
        clearValues: async () => values.clear(),
    };
}
