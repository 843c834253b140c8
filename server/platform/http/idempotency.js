import {randomUUID} from 'node:crypto';
import {v5 as deriveUuid} from 'uuid';

export function deriveRecordId(accountId, routeUrl, idempotencyKey) {
    return deriveUuid(`${routeUrl} ${idempotencyKey}`, accountId);
}

/**
 * Returns the id for the record that `request` creates. With an Idempotency-Key the id is derived from it, so a retry finds the record of
 * the first attempt.
 */
export function createRecordId({session, headers, routeOptions}) {
    const idempotencyKey = headers['idempotency-key'];

    return idempotencyKey ? deriveRecordId(session.accountId, routeOptions.url, idempotencyKey) : randomUUID();
}
