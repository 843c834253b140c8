import {getZonedTime, MS_PER_DAY, MS_PER_HOUR} from '@vitrina/contract';
import {deleteExpiredFinalPlayGrants} from './finalPlays.js';
import {deleteExpiredMinutePlays} from './recentPlays.js';
import {deleteExpiredVersionPictures} from './replacedVersions.js';

/** Daily totals are kept for three years. */
export const PLAY_RETENTION_MS = 3 * 366 * MS_PER_DAY;

// A player repeats a batch either at once or when it is next online, however much later. So a screen keeps the batch ids of the last
// hour, and the newest of those before it.
const BATCH_RETENTION_MS = MS_PER_HOUR;
const RETAINED_OLDER_BATCH_COUNT = 100;

function deleteExpiredBatchIds(executor, now) {
    return executor.query(
        `DELETE FROM play_batches USING (
             SELECT screen_id, batch_id, rank() OVER (PARTITION BY screen_id ORDER BY received_at DESC)
             FROM play_batches WHERE received_at < $1
         ) AS older LEFT JOIN screens ON screens.id = older.screen_id
         WHERE (play_batches.screen_id, play_batches.batch_id) = (older.screen_id, older.batch_id) AND (rank > $2 OR screens.id IS NULL)`,
        [new Date(now - BATCH_RETENTION_MS), RETAINED_OLDER_BATCH_COUNT],
    );
}

async function deleteExpiredTotals(executor, now) {
    const cutoff = new Date(now - PLAY_RETENTION_MS);

    for (const table of ['daily_plays', 'daily_screen_plays', 'daily_media_plays', 'daily_version_plays']) {
        // The account ids make this a primary key scan. A screen's local date can be one day behind UTC's.
        await executor.query(`DELETE FROM ${table} WHERE account_id = ANY(ARRAY(SELECT id FROM accounts)) AND date < $1::date - 1`, [
            getZonedTime(cutoff, 'UTC').date,
        ]);
    }

    await deleteExpiredVersionPictures(executor, {now, cutoff});

    // An offline player goes on playing deleted media, so its plays can be newer than its tombstone.
    await executor.query(
        `DELETE FROM tombstones WHERE deleted_at < $1
             AND NOT EXISTS (SELECT FROM daily_plays WHERE media_id = tombstones.id)
             AND NOT EXISTS (SELECT FROM daily_plays WHERE screen_id = tombstones.id)`,
        [cutoff],
    );
}

export function deleteExpiredPlays(database, now) {
    return database.runTransaction(async (transaction) => {
        const lock = await transaction.queryRow(`SELECT pg_try_advisory_xact_lock(hashtextextended('deleteExpiredPlays', 0)) AS "isHeld"`);

        if (lock.isHeld) {
            await deleteExpiredBatchIds(transaction, now);
            await deleteExpiredFinalPlayGrants(transaction, now);
            await deleteExpiredTotals(transaction, now);
            await deleteExpiredMinutePlays(transaction, now);
        }
    });
}
