import {MS_PER_MINUTE} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {isTransientError} from 'core/api/ApiError';

const DEFAULT_RETRY_WINDOW_MS = 2 * MS_PER_MINUTE;

/**
 * Wraps a write that the server may have applied although it failed. `sendWrite` receives the result of `createState` before the call's
 * arguments. A call with the same arguments within `retryWindowMs` of a transient error is a retry, and receives the same state, unless
 * `state.isEffectVisible()` is true.
 */
export function shareStateWithRetries(createState, sendWrite, {retryWindowMs = DEFAULT_RETRY_WINDOW_MS} = {}) {
    const failureByArguments = new Map();

    return async (...args) => {
        const argumentsKey = JSON.stringify(args);
        const failure = failureByArguments.get(argumentsKey);
        const isRetry = Date.now() - failure?.failedAt < retryWindowMs && !failure.state.isEffectVisible?.();
        const state = isRetry ? failure.state : createState(...args);

        failureByArguments.delete(argumentsKey);

        try {
            return await sendWrite(state, ...args);
        } catch (error) {
            if (isTransientError(error)) {
                failureByArguments.set(argumentsKey, {state, failedAt: Date.now()});
            }

            throw error;
        }
    };
}

/** Wraps `sendWrite(idempotencyKey, ...args)`, so that a retry repeats its key. `watchEffect(...args)` returns `isEffectVisible`. */
export function addIdempotencyKey(sendWrite, {watchEffect, ...options}) {
    return shareStateWithRetries(
        (...args) => ({idempotencyKey: createUuid(), isEffectVisible: watchEffect(...args)}),
        ({idempotencyKey}, ...args) => sendWrite(idempotencyKey, ...args),
        options,
    );
}

/** Returns a function that is true when each of `records` differs from its confirmed version in one of `fields`. */
export function watchFields(collection, records, fields) {
    return () =>
        records.every((record) => fields.some((field) => collection.recordSet.getConfirmedRecord(record.id)?.[field] !== record[field]));
}

/**
 * Settles like `pendingWrite`, except that a transient error resolves to the record `id` if `isApplied(record)`. The error would invite a
 * retry, which counts as a new write once the effect is visible.
 */
export async function resolveIfApplied(pendingWrite, {collection, id, isApplied}) {
    try {
        return await pendingWrite;
    } catch (error) {
        if (!isTransientError(error)) {
            throw error;
        }

        // After a timeout, the write's event has had time to arrive, and `refreshRecord` could time out too.
        if (error.code !== 'timeout') {
            await collection.refreshRecord(id);
        }

        const record = collection.recordSet.getConfirmedRecord(id);

        if (!record || !isApplied(record)) {
            throw error;
        }

        return record;
    }
}

/**
 * Wraps `createRecord(request, idempotencyKey)`. The server answers a repeated key with the record of an earlier attempt, so each of
 * `fields` that the user edited between the attempts is then sent with `updateRecord(id, changes)`.
 */
export function applyEditsOnRetry(createRecord, {updateRecord, fields}) {
    const requestsByKey = new Map();

    return async (request, idempotencyKey = createUuid()) => {
        const earlierRequests = requestsByKey.get(idempotencyKey) ?? [];
        const differsFromRequest = (other, field) => (other[field] ?? null) !== (request[field] ?? null);

        requestsByKey.set(idempotencyKey, [...earlierRequests, request]);

        const record = await createRecord(request, idempotencyKey);
        const edits = fields
            .filter((field) => differsFromRequest(record, field) && earlierRequests.some((other) => differsFromRequest(other, field)))
            .map((field) => [field, request[field] ?? null]);
        const editedRecord = edits.length > 0 ? await updateRecord(record.id, Object.fromEntries(edits)) : record;

        requestsByKey.delete(idempotencyKey);

        return editedRecord;
    };
}
