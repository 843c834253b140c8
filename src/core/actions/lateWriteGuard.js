import {MS_PER_MINUTE} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';

// How long a request is assumed to stay in the network or in a proxy after it failed: TCP's maximum segment lifetime.
const MAX_REQUEST_DELAY_MS = 2 * MS_PER_MINUTE;

const mayStillArrive = ({status, code}) => !status || code === 'service_unavailable';

/**
 * A request that got no response can reach the server after a later one. The guard detects this by a field of `collection` that changes to
 * the value of such a request, and calls `restoreValues(ids, changes)` with the values that it overwrote. `ids` has several entries only
 * for a late bulk request.
 */
export function createLateWriteGuard(collection, restoreValues) {
    // Maps a record's id to a Map from each tracked field to `{confirmedValue, latestValue, pendingCount, unansweredWrites}`.
    const fieldStatesById = new Map();
    let writeCount = 0;

    function getFieldState(id, field) {
        const fieldStates = fieldStatesById.get(id) ?? new Map();
        const confirmedValue = collection.getConfirmedRecord(id)?.[field];
        const state = fieldStates.get(field) ?? {confirmedValue, pendingCount: 0, unansweredWrites: []};

        fieldStatesById.set(id, fieldStates.set(field, state));

        return state;
    }

    /** Returns the unanswered write that has set `value` over a later one, or null. */
    function observeValue(state, value) {
        if (isEqual(value, state.confirmedValue)) {
            return null;
        }

        const arrivedWrite = state.unansweredWrites.find((write) => isEqual(write.value, value));

        state.unansweredWrites = state.unansweredWrites.filter((write) => write !== arrivedWrite);
        state.confirmedValue = value;
        state.latestValue = arrivedWrite ? state.latestValue : value;

        return isEqual(value, state.latestValue) ? null : arrivedWrite;
    }

    /** Returns `{field, value, writeId}` for each value of the record `id` that a late write has overwritten. */
    function findOverwrittenValues(id) {
        const fieldStates = fieldStatesById.get(id) ?? new Map();
        const overwrittenValues = [];

        // A field with a pending write is checked when that write settles.
        for (const [field, state] of [...fieldStates].filter(([, {pendingCount}]) => pendingCount === 0)) {
            state.unansweredWrites = state.unansweredWrites.filter(({failedAt}) => Date.now() - failedAt < MAX_REQUEST_DELAY_MS);

            const lateWrite = observeValue(state, collection.getConfirmedRecord(id)?.[field]);

            if (lateWrite) {
                overwrittenValues.push({field, value: state.latestValue, writeId: lateWrite.writeId});
            }

            if (state.unansweredWrites.length === 0) {
                fieldStates.delete(field);
            }
        }

        if (fieldStates.size === 0) {
            fieldStatesById.delete(id);
        }

        return overwrittenValues;
    }

    function checkRecords(ids) {
        const groupByKey = new Map();

        for (const id of ids) {
            const values = findOverwrittenValues(id);

            if (values.length > 0) {
                const key = JSON.stringify(values);
                const group = groupByKey.get(key) ?? {ids: [], changes: Object.fromEntries(values.map(({field, value}) => [field, value]))};

                group.ids.push(id);
                groupByKey.set(key, group);
            }
        }

        groupByKey.forEach((group) => restoreValues(group.ids, group.changes));
    }

    collection.subscribeToConfirmedChanges(({changes}) => fieldStatesById.size > 0 && checkRecords(changes.map(({id}) => id)));

    return {
        /** Returns `settleWrite(error)`. On success, call it without an error once the response is merged. */
        trackWrite(ids, changes) {
            const writeId = ++writeCount;
            const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
            const fieldWrites = ids.flatMap((id) => entries.map(([field, value]) => ({state: getFieldState(id, field), value})));

            fieldWrites.forEach(({state}) => (state.pendingCount += 1));

            return function settleWrite(error) {
                for (const {state, value} of fieldWrites) {
                    state.pendingCount -= 1;

                    if (!error) {
                        Object.assign(state, {confirmedValue: value, latestValue: value});
                    } else if (mayStillArrive(error)) {
                        state.latestValue = value;
                        state.unansweredWrites.push({writeId, value, failedAt: Date.now()});
                    }
                }

                checkRecords(ids);
            };
        },
        /** Call it before a write that changes records without `trackWrite`, so that it is not taken for a late one. */
        clearTrackedWrites: () => fieldStatesById.clear(),
    };
}
