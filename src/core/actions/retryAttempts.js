import {MS_PER_MINUTE} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {isTransientError} from 'core/api/ApiError';

const RETRY_WINDOW_MS = 2 * MS_PER_MINUTE;

/**
 * Wraps a write that the server may have applied although it failed. `sendWrite` receives the result of `createState` before the call's
 * arguments. A call with the same arguments within RETRY_WINDOW_MS of a transient error is a retry, and receives the same state.
 */
export function shareStateWithRetries(createState, sendWrite) {
    const failureByArguments = new Map();

    return async (...args) => {
        const argumentsKey = JSON.stringify(args);
        const failure = failureByArguments.get(argumentsKey);
        const state = Date.now() - failure?.failedAt < RETRY_WINDOW_MS ? failure.state : createState(...args);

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

/** Wraps `sendWrite(idempotencyKey, ...args)`, so that a retry repeats its key. */
export function addIdempotencyKey(sendWrite) {
    return shareStateWithRetries(() => createUuid(), sendWrite);
}
