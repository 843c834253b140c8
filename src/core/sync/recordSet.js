import {createEmitter} from 'core/primitives/observable';
import {createRecordReplica} from 'core/sync/recordReplica';
import {createSortedIndex} from 'core/sync/sortedIndex';

const EVENT_BATCH_INTERVAL_MS = 250;

/**
 * The records of one collection as the user sees them: the confirmed records, with the changes of pending writes on top.
 * A record's subscribers are notified at once. The list's subscribers are notified in batches of the updates that events bring.
 */
export function createRecordSet(getSortKey) {
    const replica = createRecordReplica();
    const optimisticLayersById = new Map();
    const optimisticRecordById = new Map();
    const listenersById = new Map();
    const listChanges = createEmitter();
    const confirmedChanges = createEmitter();
    const getRecord = (id) => optimisticRecordById.get(id) ?? replica.getRecord(id);
    const sortedIndex = createSortedIndex({getRecord, getSortKey});
    let batchTimer = null;
    let listVersion = 0;

    function updateRecord(id) {
        const layers = optimisticLayersById.get(id);

        if (layers && replica.getRecord(id)) {
            optimisticRecordById.set(id, Object.assign({}, replica.getRecord(id), ...layers));
        } else {
            optimisticRecordById.delete(id);
        }

        sortedIndex.markDirty(id);
    }

    function flushBatch() {
        clearTimeout(batchTimer);
        batchTimer = null;
        listVersion += 1;
        listChanges.emit();
    }

    function publishRecords(ids, isBatched = false) {
        ids.forEach(updateRecord);
        ids.forEach((id) => listenersById.get(id)?.forEach((listener) => listener()));

        if (isBatched) {
            batchTimer ??= setTimeout(flushBatch, EVENT_BATCH_INTERVAL_MS);
        } else {
            flushBatch();
        }
    }

    function publishChanges(changes, source) {
        if (changes.length > 0) {
            publishRecords(
                changes.map(({id}) => id),
                source === 'event',
            );
            confirmedChanges.emit({changes, source});
        }
    }

    function setListEntry(listById, id, values) {
        if (values.length > 0) {
            listById.set(id, values);
        } else {
            listById.delete(id);
        }
    }

    /** Appends `value` to the list of each of `ids`, and returns a function that removes it. */
    function addToLists(listById, ids, value) {
        ids.forEach((id) => setListEntry(listById, id, [...(listById.get(id) ?? []), value]));

        return () => ids.forEach((id) => setListEntry(listById, id, listById.get(id)?.filter((other) => other !== value) ?? []));
    }

    return {
        getRecord,
        getConfirmedRecord: replica.getRecord,
        getRecords: sortedIndex.getRecords,
        getIds: sortedIndex.getIds,
        updateIndex: sortedIndex.applyChanges,
        /** Rises with each notification of the list's subscribers. */
        getListVersion: () => listVersion,
        subscribeToList: listChanges.subscribe,
        subscribeToRecords: (ids, listener) => addToLists(listenersById, ids, listener),
        /** Reports `{changes, source}`, where `source` is 'cache', 'event' or 'response'. */
        subscribeToConfirmedChanges: confirmedChanges.subscribe,
        flushBatch,

        beginRead: replica.beginRead,
        mergeRead: (records, requestTime) => publishChanges(replica.mergeRead(records, requestTime), 'response'),
        mergeWritten: (records) => publishChanges(replica.mergeUpdate(records), 'response'),
        mergeEvent: (records) => publishChanges(replica.mergeUpdate(records), 'event'),
        mergeCached: (records) => publishChanges(replica.mergeCached(records), 'cache'),
        removeRecords: (ids) => publishChanges(replica.removeRecords(ids), 'response'),
        findUnlistedIds: replica.findUnlistedIds,

        /** Shows `changes` on the records of `ids` until the returned function is called. */
        applyOptimisticChanges(ids, changes) {
            const layer = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
            const removeLayer = addToLists(optimisticLayersById, ids, layer);

            publishRecords(ids);

            return () => {
                removeLayer();
                publishRecords(ids);
            };
        },
    };
}
