import {v4 as createUuid} from 'uuid';
import {isTransientError} from 'core/api/ApiError';

/** The writes that every collection shares. Writes to one record are sent one at a time, in the order of their calls. */
export function createRecordWriter(store, name) {
    const {api, enqueueWrite} = store;
    const collection = store.collections[name];

    /** Merges the records that `sendRequest` resolves to. The records of `ids` show `optimisticChanges` meanwhile. */
    async function writeRecords(ids, sendRequest, optimisticChanges) {
        const revertChanges = optimisticChanges && collection.recordSet.applyOptimisticChanges(ids, optimisticChanges);

        try {
            const records = await enqueueWrite(sendRequest, ids);

            collection.recordSet.mergeWritten(records);

            return records;
        } catch (error) {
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
    async function writeRecord(id, sendRequest, optimisticChanges) {
        const [record] = await writeRecords(id ? [id] : [], async () => [await sendRequest()], optimisticChanges);

        return record;
    }

    function updateRecord(id, changes, optimisticChanges = changes, activityId) {
        return writeRecord(id, () => api.updateRecord(name, id, changes, activityId), optimisticChanges);
    }

    async function deleteRecords(ids, sendRequest) {
        try {
            await enqueueWrite(sendRequest, ids);
        } catch (error) {
            if (error.code !== 'not_found') {
                throw error;
            }
        }

        collection.recordSet.removeRecords(ids);
    }

    return {
        writeRecords,
        writeRecord,
        createRecord: (body, idempotencyKey, activityId) =>
            writeRecord(undefined, () => api.createRecord(name, body, idempotencyKey, activityId)),
        updateRecord,
        deleteRecords,
        deleteRecord: (id, activityId) => deleteRecords([id], () => api.deleteRecord(name, id, activityId)),
    };
}

/** Refetches the collections of `names`, unless events deliver their changes. */
export function refetchUnlessLive(store, ...names) {
    if (!store.isLive.getValue()) {
        names.forEach((name) => store.collections[name].loader.invalidateData());
    }
}

/** Wraps `sendWrite(activityId, ...args)`. The result resolves to that id, with which the write can be undone. */
export function addActivityId(sendWrite) {
    return async (...args) => {
        const activityId = createUuid();

        await sendWrite(activityId, ...args);

        return activityId;
    };
}
