import {createLateWriteGuard} from 'core/actions/lateWriteGuard';
import {isTransientError} from 'core/api/ApiError';
import {ignoreError} from 'core/primitives/tasks';

/**
 * The writes that every collection shares. Writes to one record are sent one at a time, in the order of their calls.
 *
 * @param {(ids: string[], changes: object) => Promise<{items: object[]}>} [sendBulkUpdate] The collection's request for several records.
 */
export function createRecordWriter(store, name, sendBulkUpdate) {
    const {api, enqueueWrite} = store;
    const collection = store.collections[name];
    const {trackWrite, clearTrackedWrites} = createLateWriteGuard(collection, restoreValues);

    /**
     * Merges the records that `sendRequest` resolves to. `expectedChanges` are the values that it sets on the records of `ids`, which show
     * them meanwhile unless `isOptimistic` is false.
     */
    async function writeRecords(ids, sendRequest, expectedChanges, {isOptimistic = true} = {}) {
        const revertChanges = expectedChanges && isOptimistic ? collection.applyOptimisticChanges(ids, expectedChanges) : null;
        const settleWrite = trackWrite(ids, expectedChanges ?? {});

        try {
            const records = await enqueueWrite(sendRequest, ids);

            collection.mergeWritten(records);
            settleWrite();

            return records;
        } catch (error) {
            settleWrite(error);

            // The write may have been applied without a response, or the record may have been deleted.
            if (isTransientError(error) || error.code === 'not_found') {
                refetchUnlessLive(store, name);
            }

            throw error;
        } finally {
            revertChanges?.();
        }
    }

    /** `id` is undefined for a request that creates its record. */
    async function writeRecord(id, sendRequest, expectedChanges) {
        const [record] = await writeRecords(id ? [id] : [], async () => [await sendRequest()], expectedChanges);

        return record;
    }

    function updateRecord(id, changes, expectedChanges = changes) {
        return writeRecord(id, () => api.updateRecord(name, id, changes), expectedChanges);
    }

    function updateRecords(ids, changes, expectedChanges = changes, options) {
        return writeRecords(ids, async () => (await sendBulkUpdate(ids, changes)).items, expectedChanges, options);
    }

    /** A failure leaves the records showing the server's state. */
    function restoreValues(ids, changes) {
        (ids.length > 1 ? updateRecords(ids, changes) : updateRecord(ids[0], changes)).catch(ignoreError);
    }

    async function deleteRecords(ids, sendRequest) {
        try {
            await enqueueWrite(sendRequest, ids);
        } catch (error) {
            if (error.code !== 'not_found') {
                throw error;
            }
        }

        collection.removeRecords(ids);
    }

    return {
        writeRecords,
        writeRecord,
        createRecord: (body, idempotencyKey) => writeRecord(undefined, () => api.createRecord(name, body, idempotencyKey)),
        updateRecord,
        updateRecords,
        clearTrackedWrites,
        deleteRecords,
        deleteRecord: (id) => deleteRecords([id], () => api.deleteRecord(name, id)),
    };
}

/** Refetches the collections of `names`, unless events deliver their changes. */
export function refetchUnlessLive(store, ...names) {
    if (!store.isLive.getValue()) {
        names.forEach((name) => store.collections[name].invalidate());
    }
}
