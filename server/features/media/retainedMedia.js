// Deleted items and replaced files wait in `retained_media`, outside the quota, until they expire or newer ones displace them.

import {FILE_RETENTION_DAYS, MS_PER_DAY} from '@vitrina/contract';

/** Keeps the newest files that together fit in their account's quota. `condition` selects accounts. */
function deleteExcessFiles(executor, condition, values) {
    return executor.query(
        `DELETE FROM retained_media WHERE sequence IN (
             SELECT sequence FROM (
                 SELECT sequence, storage_quota_bytes, sum(size_bytes) OVER (PARTITION BY account_id ORDER BY sequence DESC) AS total_bytes
                 FROM retained_media JOIN accounts ON accounts.id = account_id WHERE original_key IS NOT NULL AND ${condition}
             ) AS totals WHERE total_bytes > storage_quota_bytes
         )`,
        values,
    );
}

/** Moves the original that each item shows from `renditions` to `retained_media`. A failed upload has none. A link is fetched again. */
export async function retainMedia({transaction, accountId, now}, mediaIds, {isDeleted}) {
    await transaction.query(
        `WITH originals AS (
             DELETE FROM renditions WHERE key IN (
                 SELECT DISTINCT ON (media_id) key FROM renditions JOIN media ON id = media_id
                 WHERE id = ANY($1) AND kind = 'original' AND page_url IS NULL ORDER BY media_id, renditions.version
             ) RETURNING media_id, key, size_bytes
         )
         INSERT INTO retained_media (account_id, media_id, is_deleted, original_key, size_bytes, media_row, expires_at)
         SELECT account_id, id, $2, key, coalesce(originals.size_bytes, 0), to_jsonb(media), $3
         FROM media LEFT JOIN originals ON media_id = id
         WHERE id = ANY($1) AND (key IS NOT NULL OR sign IS NOT NULL OR page_url IS NOT NULL) ORDER BY uploaded_at`,
        [mediaIds, isDeleted, new Date(now.getTime() + FILE_RETENTION_DAYS * MS_PER_DAY)],
    );
    await deleteExcessFiles(transaction, 'account_id = $1', [accountId]);
}

/** Also applies a quota that was lowered. */
export async function deleteExpiredMedia({database, clock}) {
    await database.query('DELETE FROM retained_media WHERE expires_at <= $1', [clock.now()]);
    await deleteExcessFiles(database, 'true');
}
