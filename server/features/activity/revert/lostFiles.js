import pLimit from 'p-limit';

const CONCURRENCY = 8;

/**
 * Resolves to the Set of the media ids that the entry `entryId` would restore from a retained file which the store lacks. It runs before the
 * revert's transaction, so that a stalled store does not hold the account's lock.
 */
export async function findLostMediaIds({database, mediaStore}, accountId, entryId) {
    const files = await database.queryRows(
        `SELECT media_id AS "mediaId", original_key AS key
         FROM activity_entries AS entries JOIN activity_changes USING (sequence) JOIN activity_record_sets AS sets ON sets.id = set_id
         JOIN retained_media ON retained_media.account_id = $1 AND original_key IS NOT NULL AND media_id = ANY(record_ids)
             AND (is_deleted AND after IS NULL OR original_key = before ->> 'fileKey')
         WHERE entries.account_id = $1 AND entries.id = $2 AND resource = 'media'`,
        [accountId, entryId],
    );
    const runLimited = pLimit(CONCURRENCY);
    const metadata = await Promise.all(files.map(({key}) => runLimited(mediaStore.readMetadata, key))).finally(runLimited.clearQueue);

    return new Set(files.filter((_, index) => metadata[index] === null).map(({mediaId}) => mediaId));
}
