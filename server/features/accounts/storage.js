import {computeFreeBytes} from '@vitrina/contract';
import {updateStorageAlert} from '../alerts/storageAlerts.js';
import {publishInvalidation} from '../../platform/database/changeBus.js';
import {ApiError} from '../../platform/http/apiError.js';

/** Resolves to `{storageUsedBytes, storageQuotaBytes}`. */
export function readStorage(executor, accountId) {
    return executor.queryRow(
        'SELECT storage_used_bytes AS "storageUsedBytes", storage_quota_bytes AS "storageQuotaBytes" FROM accounts WHERE id = $1',
        [accountId],
    );
}

/** Throws `quota_exceeded` unless `additionalBytes` fit in `storage`. */
export function assertWithinQuota(storage, additionalBytes) {
    const freeBytes = computeFreeBytes(storage);

    if (additionalBytes > freeBytes) {
        throw new ApiError(
            'quota_exceeded',
            `file needs ${additionalBytes} bytes, but ${freeBytes} of the ${storage.storageQuotaBytes}-byte quota are free`,
            {freeBytes},
        );
    }
}

async function writeStorage(transaction, {accountId, storage, now}) {
    await transaction.query(
        'UPDATE accounts SET storage_used_bytes = $2, storage_quota_bytes = $3, revision = revision + 1 WHERE id = $1',
        [accountId, storage.storageUsedBytes, storage.storageQuotaBytes],
    );
    await publishInvalidation(transaction, {accountId, resource: 'me'});
    await updateStorageAlert(transaction, {accountId, storage, now});
}

/** Adds `deltaBytes`, which may be negative, to the storage used. `transaction` must be an account transaction. */
export async function adjustStorageUsed(transaction, {accountId, deltaBytes, now}) {
    const storage = await readStorage(transaction, accountId);

    assertWithinQuota(storage, deltaBytes);
    await writeStorage(transaction, {accountId, now, storage: {...storage, storageUsedBytes: storage.storageUsedBytes + deltaBytes}});
}

/** `transaction` must be an account transaction. */
export async function setStorageQuota(transaction, {accountId, quotaBytes, now}) {
    await writeStorage(transaction, {
        accountId,
        now,
        storage: {...(await readStorage(transaction, accountId)), storageQuotaBytes: quotaBytes},
    });
}

/** Adds `deltaBytes`, which may be negative, to the storage used. */
export function changeStorageUsed({transaction, accountId, now}, deltaBytes) {
    return adjustStorageUsed(transaction, {accountId, deltaBytes, now});
}
