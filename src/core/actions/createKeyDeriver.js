import {v4 as createUuid, v5 as deriveUuid} from 'uuid';

/**
 * Returns `deriveKey(value)`, which gives equal values the same Idempotency-Key. A form holds one deriver, so that submitting it again
 * after a lost response creates no second record.
 */
export function createKeyDeriver() {
    const namespace = createUuid();

    return (value) => deriveUuid(JSON.stringify(value), namespace);
}
