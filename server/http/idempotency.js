import {randomUUID} from 'node:crypto';
import {v5 as deriveUuid} from 'uuid';

/**
 * Returns the id for the record that `request` creates. With an Idempotency-Key the id is derived from it, so a retry finds the record of
 * the first attempt.
 */
export function createRecordId({session, headers, routeOptions}) {
    const idempotencyKey = headers['idempotency-key'];

    return idempotencyKey ? deriveUuid(`${routeOptions.url} ${idempotencyKey}`, session.accountId) : randomUUID();
}
