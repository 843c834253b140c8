import {isStorageLow} from '@vitrina/contract';
import {writeAlerts} from './alertWrites.js';

/** Raises one alert when `storage` becomes low, and resolves it when it no longer is. */
export function updateStorageAlert(command, storage) {
    const {accountId, now} = command;

    if (!isStorageLow(storage)) {
        return writeAlerts(
            command,
            "UPDATE alerts SET resolved_at = $2, revision = revision + 1 WHERE account_id = $1 AND is_open AND type = 'storage_low'",
            [accountId, now],
        );
    }

    // An administrator can set the quota below the storage used.
    const storagePercent = Math.min(100, Math.floor((storage.storageUsedBytes * 100) / storage.storageQuotaBytes));

    return writeAlerts(
        command,
        `INSERT INTO alerts (account_id, type, storage_percent, created_at) VALUES ($1, 'storage_low', $2, $3)
         ON CONFLICT (account_id) WHERE is_open AND type = 'storage_low'
         DO UPDATE SET storage_percent = $2, revision = alerts.revision + 1 WHERE alerts.storage_percent <> $2`,
        [accountId, storagePercent, now],
    );
}
