import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {ApiError} from '../../../../platform/http/apiError.js';

// The lock of a killed process is free after this time.
const LEASE_END_SQL = "now() + interval '3 seconds'";
const RENEWAL_INTERVAL_MS = 500;
const POLL_INTERVAL_MS = 100;
const ACQUISITION_TIMEOUT_MS = 30_000;

/**
 * A tus Locker for the uploads of `userId` that works across processes. A lock is a lease in the upload's row, so it occupies no database
 * connection. A waiting request asks the holder to finish, because the holder's client may have lost its connection unnoticed.
 */
export function createUploadLocker(database, userId) {
    function newLock(uploadId) {
        const lockId = randomUUID();
        let renewalTimer;

        /** Also resolves to true when the user has no such upload. */
        async function tryLock() {
            const row = await database.queryRow(
                `UPDATE uploads
                 SET is_lock_requested = lock_expires_at > now(),
                     lock_id = CASE WHEN lock_expires_at > now() THEN lock_id ELSE $3 END,
                     lock_expires_at = CASE WHEN lock_expires_at > now() THEN lock_expires_at ELSE ${LEASE_END_SQL} END
                 WHERE id = $1 AND user_id = $2
                 RETURNING lock_id`,
                [uploadId, userId, lockId],
            );

            return !row || row.lock_id === lockId;
        }

        async function renewLease(requestRelease) {
            const row = await database.queryRow(
                `UPDATE uploads SET lock_expires_at = ${LEASE_END_SQL} WHERE id = $1 AND lock_id = $2 RETURNING is_lock_requested`,
                [uploadId, lockId],
            );

            if (!row || row.is_lock_requested) {
                requestRelease();
            }
        }

        return {
            async lock(_signal, requestRelease) {
                const deadlineMs = performance.now() + ACQUISITION_TIMEOUT_MS;

                while (!(await tryLock())) {
                    if (performance.now() > deadlineMs) {
                        throw new ApiError('service_unavailable', `Upload ${uploadId} stayed locked for ${ACQUISITION_TIMEOUT_MS} ms`);
                    }

                    await delay(POLL_INTERVAL_MS);
                }

                renewalTimer = setInterval(() => renewLease(requestRelease).catch(requestRelease), RENEWAL_INTERVAL_MS);
            },

            async unlock() {
                clearInterval(renewalTimer);
                await database.query('UPDATE uploads SET lock_id = NULL, lock_expires_at = DEFAULT WHERE id = $1 AND lock_id = $2', [
                    uploadId,
                    lockId,
                ]);
            },
        };
    }

    return {newLock};
}
