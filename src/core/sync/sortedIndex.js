function compareEntries(left, right) {
    if (left.sortKey !== right.sortKey) {
        return left.sortKey < right.sortKey ? -1 : 1;
    }

    return left.id < right.id ? -1 : 1;
}

function mergeSortedEntries(leftEntries, rightEntries) {
    const entries = [];
    let rightIndex = 0;

    for (const leftEntry of leftEntries) {
        while (rightIndex < rightEntries.length && compareEntries(rightEntries[rightIndex], leftEntry) < 0) {
            entries.push(rightEntries[rightIndex++]);
        }

        entries.push(leftEntry);
    }

    return entries.concat(rightEntries.slice(rightIndex));
}

/**
 * Orders records by `getSortKey` and then by id. The work is deferred until the order is read, and only the records whose key changed are
 * sorted. The array of ids keeps its identity until a key changes or a record is added or removed.
 */
export function createSortedIndex({getRecord, getSortKey}) {
    const entryById = new Map();
    const dirtyIds = new Set();
    let entries = [];
    let ids = [];
    let records = [];

    function applyChanges() {
        const addedEntries = [];
        let hasRemovedEntries = false;

        for (const id of dirtyIds) {
            const record = getRecord(id);
            const sortKey = record && getSortKey(record);
            const entry = entryById.get(id);

            if (entry && entry.sortKey === sortKey) {
                entry.record = record;
                continue;
            }

            if (entry) {
                entry.record = null;
                entryById.delete(id);
                hasRemovedEntries = true;
            }

            if (record) {
                entryById.set(id, {id, sortKey, record});
                addedEntries.push(entryById.get(id));
            }
        }

        dirtyIds.clear();

        if (hasRemovedEntries || addedEntries.length > 0) {
            const retainedEntries = entries.filter((entry) => entry.record);

            entries = mergeSortedEntries(retainedEntries, addedEntries.sort(compareEntries));
            ids = entries.map((entry) => entry.id);
        }
    }

    return {
        applyChanges,
        markDirty(id) {
            dirtyIds.add(id);
            records = null;
        },
        getIds() {
            applyChanges();

            return ids;
        },
        getRecords() {
            applyChanges();
            records ??= entries.map((entry) => entry.record);

            return records;
        },
    };
}
