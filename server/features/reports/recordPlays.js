import {MS_PER_DAY} from '@vitrina/contract';
import {formatSettingSql} from '../screens/screenConfigs.js';
import {addDailyPlays} from './dailyPlays.js';
import {addMinutePlays} from './recentPlays.js';
import {readReplacedVersions, resolveFileRevision} from './replacedVersions.js';
import {PLAY_RETENTION_MS} from './retention.js';

// Covers a TV whose clock was set by hand in the wrong time zone.
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

/**
 * Stores the batch ids. Resolves to the batches that are new and whose account exists, each with the `accountId` and `timeZone` of its
 * screen if that exists. The accounts' lock conflicts only with their deletion, which then sees this transaction's rows.
 */
async function claimBatches(transaction, batches, now) {
    const rows = await transaction.queryRows(
        `WITH received AS (
             SELECT DISTINCT ON (screen_id, batch_id) screen_id, batch_id, ordinality - 1 AS batch_index,
                    coalesce(account_id, (SELECT account_id FROM screens WHERE id = screen_id)) AS account_id
             FROM unnest($1::uuid[], $2::text[], $4::uuid[]) WITH ORDINALITY AS batches (screen_id, batch_id, account_id) ORDER BY 1, 2, 3
         ), claimed AS (
             INSERT INTO play_batches (screen_id, batch_id, received_at) SELECT screen_id, batch_id, $3 FROM received
             WHERE account_id = ANY(ARRAY(SELECT id FROM accounts WHERE id = ANY(ARRAY(SELECT account_id FROM received)) FOR KEY SHARE))
             ORDER BY 1, 2 ON CONFLICT DO NOTHING RETURNING screen_id, batch_id
         )
         SELECT batch_index AS "batchIndex",
                (SELECT json_build_object('accountId', account_id, 'timeZone', ${formatSettingSql('timeZone')})
                 FROM screens WHERE id = screen_id) AS screen
         FROM claimed JOIN received USING (screen_id, batch_id)`,
        [batches.map(({screenId}) => screenId), batches.map(({batchId}) => batchId), now, batches.map(({accountId}) => accountId)],
    );

    return rows.map(({batchIndex, screen}) => ({...batches[batchIndex], ...screen})).filter(({accountId}) => accountId);
}

/** Includes deleted media, whose plays can arrive after the deletion. */
async function readAccountIdsByMediaId(transaction, batches) {
    const mediaIds = new Set();

    batches.forEach(({plays}) => plays.forEach(({mediaId}) => mediaIds.add(mediaId)));

    const rows = await transaction.queryRows("SELECT id, account_id FROM report_subjects WHERE collection = 'media' AND id = ANY($1)", [
        [...mediaIds],
    ]);

    return new Map(rows.map((row) => [row.id, row.account_id]));
}

/**
 * Adds batches of plays to the reports, in one transaction. It ignores a batch whose `batchId` its screen has already sent, a play of
 * media that the screen's account never had, and a play whose `startedAt` is before the retention period or over a day after `now`.
 *
 * @param {{screenId: string, batchId: string, plays: object[], accountId?: string, timeZone?: string}[]} batches `plays` are those of
 *     playBatchSchema. `accountId` and `timeZone` are needed for a deleted screen.
 * @param {Date} now
 */
export function recordPlayBatches(database, batches, now) {
    const minStartedAtMs = now.getTime() - PLAY_RETENTION_MS;
    const maxStartedAtMs = now.getTime() + MAX_CLOCK_SKEW_MS;

    return database.runTransaction(async (transaction) => {
        const newBatches = await claimBatches(transaction, batches, now);
        const accountIdsByMediaId = await readAccountIdsByMediaId(transaction, newBatches);
        const versionsByMediaId = await readReplacedVersions(transaction, [...accountIdsByMediaId.keys()]);
        const validBatches = newBatches.map((batch) => ({
            ...batch,
            plays: batch.plays
                .filter(({mediaId}) => accountIdsByMediaId.get(mediaId) === batch.accountId)
                .map(({mediaId, startedAt, durationMs, isContinuation, fileRevision}) => ({
                    mediaId,
                    durationMs,
                    playCount: isContinuation ? 0 : 1,
                    startedAtMs: Date.parse(startedAt),
                    fileRevision: resolveFileRevision({fileRevision, startedAt}, versionsByMediaId.get(mediaId)),
                }))
                .filter(({startedAtMs}) => startedAtMs >= minStartedAtMs && startedAtMs <= maxStartedAtMs),
        }));

        await addDailyPlays(transaction, validBatches);
        await addMinutePlays(transaction, validBatches, now);
    });
}
