import isEqual from 'fast-deep-equal/es6';

/**
 * The records of one collection as the server confirmed them. Responses and events may arrive in any order:
 * - The higher revision wins. At equal revisions, the later request wins.
 * - A read that started after a record arrived wins with any revision, since a restored database has lower ones.
 * - A removed record leaves a tombstone, which only a read that started after the removal can lift.
 * - A complete list removes only the records that were last received before its request started.
 *
 * Order is measured by a logical clock. Each method that changes records returns the changes, as `{id, previous, record}`.
 */
export function createRecordReplica() {
    const entryById = new Map();
    const removalTimeById = new Map();
    let clock = 0;

    function mergeRecords(records, {requestTime, isRead}) {
        const receiptTime = ++clock;
        const changes = [];

        for (const record of records) {
            const {id, revision} = record;
            const entry = entryById.get(id);

            if (!entry) {
                if (!removalTimeById.has(id) || (isRead && requestTime > removalTimeById.get(id))) {
                    removalTimeById.delete(id);
                    entryById.set(id, {record, requestTime, receiptTime, acceptanceTime: receiptTime});
                    changes.push({id, record});
                }

                continue;
            }

            const previous = entry.record;
            const isNewer = revision === previous.revision ? requestTime > entry.requestTime : revision > previous.revision;

            entry.receiptTime = receiptTime;

            if (isNewer || (isRead && requestTime > entry.acceptanceTime)) {
                entry.requestTime = requestTime;
                entry.acceptanceTime = receiptTime;

                // An equal record keeps its identity, so that its row does not render again.
                if (revision > previous.revision || !isEqual(previous, record)) {
                    entry.record = record;
                    changes.push({id, previous, record});
                }
            }
        }

        return changes;
    }

    function removeRecords(ids) {
        const removalTime = ++clock;
        const changes = ids.filter((id) => entryById.has(id)).map((id) => ({id, previous: entryById.get(id).record}));

        for (const id of ids) {
            entryById.delete(id);
            removalTimeById.set(id, removalTime);
        }

        return changes;
    }

    return {
        getRecord: (id) => entryById.get(id)?.record,
        /** Returns the `requestTime` of a read that is about to be sent. */
        beginRead: () => ++clock,
        mergeRead: (records, requestTime) => mergeRecords(records, {requestTime, isRead: true}),
        /** For an event or a write's response. It counts from its arrival, since a read sent meanwhile may have been served before it. */
        mergeUpdate: (records) => mergeRecords(records, {requestTime: ++clock, isRead: false}),
        mergeCached: (records) => mergeRecords(records, {requestTime: 0, isRead: false}),
        removeRecords,
        /** Returns the ids that a complete list, requested at `requestTime`, should have held and did not. */
        findUnlistedIds: (listedIds, requestTime) =>
            [...entryById.keys()].filter((id) => !listedIds.has(id) && entryById.get(id).receiptTime < requestTime),
    };
}
