import {computeFreeBytes} from '@vitrina/contract';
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

async function writeStorage(command, storage, changes) {
    const nextStorage = {...storage, ...changes};

    await command.transaction.query(
        'UPDATE accounts SET storage_used_bytes = $2, storage_quota_bytes = $3, revision = revision + 1 WHERE id = $1',
        [command.accountId, nextStorage.storageUsedBytes, nextStorage.storageQuotaBytes],
    );
    command.recordChange({resource: 'storage', before: storage, after: nextStorage});
    // Every User record of the account has these values.
    command.recordChange({resource: 'me'});
}

/** Adds `deltaBytes`, which may be negative, to the storage used. */
export async function changeStorageUsed(command, deltaBytes) {
    const storage = await readStorage(command.transaction, command.accountId);

    assertWithinQuota(storage, deltaBytes);
    await writeStorage(command, storage, {storageUsedBytes: storage.storageUsedBytes + deltaBytes});
}

export async function setStorageQuota(command, storageQuotaBytes) {
    await writeStorage(command, await readStorage(command.transaction, command.accountId), {storageQuotaBytes});
}
