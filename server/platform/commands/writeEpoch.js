import {z} from 'zod';
import {ApiError} from '../http/apiError.js';

export const writeEpochSchema = z
    .string()
    .regex(/^\d{1,15}$/, 'must be a non-negative integer of at most 15 digits')
    .optional()
    .describe('A fencing token. The write is refused if the session has committed one with a higher value.');

/**
 * Raises the session's epoch to `writeEpoch`, and throws when it is already higher. This locks the session's row until the commit, so a
 * lower epoch cannot commit after a higher one. It must be the transaction's last lock, or it could deadlock with a revocation of sessions.
 */
export async function claimWriteEpoch(transaction, sessionId, writeEpoch) {
    const session = await transaction.queryRow({
        name: 'raiseWriteEpoch',
        text: 'UPDATE sessions SET write_epoch = greatest(write_epoch, $2) WHERE id = $1 RETURNING write_epoch AS "currentEpoch"',
        values: [sessionId, writeEpoch],
    });

    if (!session) {
        throw new ApiError('unauthorized', 'The session of accessToken was revoked');
    }

    const {currentEpoch} = session;

    if (currentEpoch > writeEpoch) {
        throw new ApiError('write_epoch_stale', `Write-Epoch must be at least ${currentEpoch}, got ${writeEpoch}`, {currentEpoch});
    }
}
