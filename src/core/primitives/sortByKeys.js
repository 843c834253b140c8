/** Returns `values` in the order of their `keys`, which is descending for a `direction` of -1. Values with equal keys keep their order. */
export function sortByKeys(values, keys, direction = 1) {
    const compareIndexes = (left, right) => direction * ((keys[left] > keys[right]) - (keys[left] < keys[right])) || left - right;

    return values
        .map((_, index) => index)
        .sort(compareIndexes)
        .map((index) => values[index]);
}
