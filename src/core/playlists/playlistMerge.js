import isEqual from 'fast-deep-equal/es6';

/**
 * @typedef {{name: string, schedule: ?Schedule, items: DraftItem[]}} DraftFields
 *
 * @typedef {string} ConflictKey The part that both sides changed: 'name', 'schedule', 'order' or the key of an item.
 */

const SCALAR_FIELD_NAMES = ['name', 'schedule'];
const ITEM_FIELD_NAMES = ['durationSec', 'schedule'];

const listKeys = (items) => items.map(({key}) => key);
const indexByKey = (items) => new Map(items.map((item) => [item.key, item]));

/** Returns the keys of each of `itemLists` that all of them have. */
function listCommonKeys(...itemLists) {
    const itemMaps = itemLists.map(indexByKey);

    return itemLists.map((items) => listKeys(items).filter((key) => itemMaps.every((itemMap) => itemMap.has(key))));
}

function mergeValue(base, local, remote) {
    const isLocalChanged = !isEqual(local, base);

    return {value: isLocalChanged ? local : remote, hasConflict: isLocalChanged && !isEqual(remote, base) && !isEqual(remote, local)};
}

/** Moves each key by the sum of its offsets on both sides. The moves conflict when that is no permutation. */
function mergeOrder(base, local, remote) {
    const result = mergeValue(base, local, remote);

    if (!result.hasConflict) {
        return result;
    }

    const keyByIndex = new Map(base.map((key, baseIndex) => [local.indexOf(key) + remote.indexOf(key) - baseIndex, key]));
    const keys = base.map((_, index) => keyByIndex.get(index));

    return keys.includes(undefined) ? result : {value: keys, hasConflict: false};
}

/** Inserts each of `sourceKeys` that `keys` lacks after its predecessor there. Those after the last common key are appended. */
function insertMissingKeys(keys, sourceKeys) {
    const keySet = new Set(keys);
    const result = [...keys];
    let missingKeys = [];
    let previousKey;

    for (const key of sourceKeys) {
        if (keySet.has(key)) {
            result.splice(result.indexOf(previousKey) + 1, 0, ...missingKeys);
            missingKeys = [];
            previousKey = key;
        } else {
            missingKeys.push(key);
        }
    }

    return [...result, ...missingKeys];
}

/** An item is undefined on a side that lacks it, so a removal conflicts with any edit. */
function mergeItem(base, local, remote) {
    const [duration, schedule] = ITEM_FIELD_NAMES.map((fieldName) =>
        mergeValue(base?.[fieldName], local?.[fieldName], remote?.[fieldName]),
    );
    const hasConflict = duration.hasConflict || schedule.hasConflict;

    if (local && remote) {
        return {value: {...local, ...remote, durationSec: duration.value, schedule: schedule.value}, hasConflict};
    }

    return {value: hasConflict ? local : !base && (local ?? remote), hasConflict};
}

function mergeItems(base, local, remote) {
    const listResult = mergeValue(base, local, remote);

    if (!listResult.hasConflict) {
        return {items: listResult.value, conflictKeys: []};
    }

    const itemMaps = [base, local, remote].map(indexByKey);
    const order = mergeOrder(...listCommonKeys(base, local, remote));
    const conflictKeys = order.hasConflict ? ['order'] : [];
    const mergedItems = new Map();

    for (const key of new Set(listKeys([...local, ...remote]))) {
        const {value: item, hasConflict} = mergeItem(...itemMaps.map((itemMap) => itemMap.get(key)));

        if (item) {
            mergedItems.set(key, item);
        }

        if (hasConflict) {
            conflictKeys.push(key);
        }
    }

    const keys = [remote, local]
        .map((items) => listKeys(items).filter((key) => mergedItems.has(key)))
        .reduce(insertMissingKeys, order.value);

    return {items: keys.map((key) => mergedItems.get(key)), conflictKeys};
}

/**
 * The three-way merge of DraftFields. A part that both sides changed in different ways has its value from `local`.
 *
 * @returns {{fields: DraftFields, conflictKeys: ConflictKey[]}}
 */
export function mergeFields(base, local, remote) {
    const [name, schedule] = SCALAR_FIELD_NAMES.map((fieldName) => mergeValue(base[fieldName], local[fieldName], remote[fieldName]));
    const {items, conflictKeys} = mergeItems(base.items, local.items, remote.items);

    return {
        fields: {name: name.value, schedule: schedule.value, items},
        conflictKeys: [name.hasConflict && 'name', schedule.hasConflict && 'schedule', ...conflictKeys].filter(Boolean),
    };
}

/**
 * Returns both values of the part `key`, or null when they are equal. A value is a name, a schedule, the common items in their order, or
 * an item, which is undefined on the side that removed it.
 *
 * @returns {?{key: ConflictKey, type: 'name' | 'schedule' | 'order' | 'item', local: *, remote: *}}
 */
export function describeConflict(key, local, remote) {
    const buildConflict = (type, values, getComparedValue) =>
        isEqual(...values.map(getComparedValue)) ? null : {key, type, local: values[0], remote: values[1]};

    if (SCALAR_FIELD_NAMES.includes(key)) {
        return buildConflict(key, [local[key], remote[key]], (value) => value);
    }

    const itemMaps = [local.items, remote.items].map(indexByKey);

    if (key === 'order') {
        const itemLists = listCommonKeys(local.items, remote.items).map((keys) => keys.map((itemKey) => itemMaps[0].get(itemKey)));

        return buildConflict(key, itemLists, listKeys);
    }

    const items = itemMaps.map((itemMap) => itemMap.get(key));

    return buildConflict('item', items, (item) => ITEM_FIELD_NAMES.map((fieldName) => item?.[fieldName]));
}

/** Returns the edits that give the part `key` of `target` the value that it has in `source`. */
export function copyPart(key, target, source) {
    if (SCALAR_FIELD_NAMES.includes(key)) {
        return {[key]: source[key]};
    }

    const itemMap = indexByKey(target.items).set(key, indexByKey(source.items).get(key));
    const targetKeys = listKeys(target.items);
    const sourceKeys = listKeys(source.items).filter((itemKey) => itemMap.has(itemKey));
    const keys = key === 'order' ? insertMissingKeys(sourceKeys, targetKeys) : insertMissingKeys(targetKeys, sourceKeys);

    return {items: keys.map((itemKey) => itemMap.get(itemKey)).filter(Boolean)};
}
