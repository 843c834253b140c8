import {MS_PER_DAY} from '@vitrina/contract';
import {hashToken} from '../../platform/http/tokens.js';
import {ApiError} from '../../platform/http/apiError.js';

// Covers a TV that was switched off for the night when it was unpaired.
const GRANT_LIFETIME_MS = MS_PER_DAY;
// A connected player starts items until the message `unpaired` reaches it.
const DELIVERY_GRACE_MS = 5_000;

/** Lets each player that `command` has unpaired or replaced report its unsent plays. */
export async function allowFinalPlays({transaction, accountId, now, listChanges}) {
    for (const {ids, before} of listChanges('players').filter((change) => change.before)) {
        await transaction.query(
            'INSERT INTO final_play_grants (token_hash, account_id, screen_id, time_zone, revoked_at) VALUES ($1, $2, $3, $4, $5)',
            [before.tokenHash, accountId, ids[0], before.timeZone, now],
        );
    }
}

/** Resolves to a batch for recordPlayBatches, with the plays that started before `playerToken` was revoked. */
export async function resolveFinalBatch(executor, {playerToken, batchId, plays}, now) {
    const grant = await executor.queryRow(
        `SELECT account_id AS "accountId", screen_id AS "screenId", time_zone AS "timeZone", revoked_at AS "revokedAt"
         FROM final_play_grants WHERE token_hash = $1 AND revoked_at > $2`,
        [hashToken(playerToken), new Date(now - GRANT_LIFETIME_MS)],
    );

    if (!grant) {
        throw new ApiError('unauthorized', 'playerToken must have been unpaired within the last 24 hours');
    }

    const {revokedAt, ...screen} = grant;

    return {...screen, batchId, plays: plays.filter(({startedAt}) => Date.parse(startedAt) - revokedAt <= DELIVERY_GRACE_MS)};
}

export function deleteExpiredFinalPlayGrants(executor, now) {
    return executor.query('DELETE FROM final_play_grants WHERE revoked_at <= $1', [new Date(now - GRANT_LIFETIME_MS)]);
}
