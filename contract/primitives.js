export function clampValue(value, min, max) {
    return Math.min(Math.max(value, min), max);
}

/** Returns the value of `key` in `map`, after storing the result of `createValue` if it has none. */
export function getOrCreate(map, key, createValue) {
    return map.get(key) ?? map.set(key, createValue()).get(key);
}

/** `Map.groupBy`, which Node 20, Hermes and older TVs lack. */
export function groupByKey(items, getKey) {
    const itemsByKey = new Map();

    for (const item of items) {
        getOrCreate(itemsByKey, getKey(item), () => []).push(item);
    }

    return itemsByKey;
}
