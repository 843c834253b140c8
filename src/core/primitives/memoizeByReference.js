/** Runs `computeValue` once per object, and releases the result with that object. */
export function memoizeByReference(computeValue) {
    const valueByKey = new WeakMap();

    return (key) => {
        if (!valueByKey.has(key)) {
            valueByKey.set(key, computeValue(key));
        }

        return valueByKey.get(key);
    };
}
