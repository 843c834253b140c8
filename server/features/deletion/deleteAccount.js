import {publishMessages} from '../../platform/database/changeBus.js';
import {removeAccountJobs} from '../../platform/jobs/removeAccountJobs.js';
import {scheduleFileDeletion} from '../../platform/storage/fileStorage.js';
import {revokeDeletedUserSessions} from '../auth/sessions.js';

/** Resolves to the account's `{userCount, screenCount, mediaCount}`. */
export function readAccountCounts(executor, accountId) {
    return executor.queryRow(
        `SELECT (SELECT count(*) FROM users WHERE account_id = $1) AS "userCount", screen_count AS "screenCount", media_count AS "mediaCount"
         FROM accounts WHERE id = $1`,
        [accountId],
    );
}

/** Resolves to the ids that outlive a cascade. Reports also have rows for unpaired screens, which only a tombstone names. */
function readAccountIds(transaction, accountId) {
    return transaction.queryRow(
        `SELECT ARRAY(SELECT id FROM users WHERE account_id = $1) AS "userIds",
                ARRAY(SELECT id FROM screens WHERE account_id = $1
                      UNION SELECT id FROM tombstones WHERE account_id = $1 AND collection = 'screens') AS "screenIds",
                ARRAY(SELECT id FROM playlists WHERE account_id = $1 UNION SELECT id FROM media WHERE account_id = $1) AS "contentIds",
                ARRAY(SELECT conversion_id FROM media WHERE account_id = $1 AND conversion_id IS NOT NULL) AS "conversionIds",
                ARRAY(SELECT id FROM rendition_requests WHERE account_id = $1) AS "renditionRequestIds"`,
        [accountId],
    );
}

/** Deletes the rows that hold file keys, since a screenshot or an upload's part can be stored without the account's lock. */
async function releaseAccountFiles(transaction, accountId, screenIds) {
    await transaction.query('SELECT FROM uploads WHERE account_id = $1 FOR UPDATE', [accountId]);

    const rows = await transaction.queryRows(
        `WITH deleted_players AS (DELETE FROM players WHERE account_id = $1 RETURNING screenshot_key, screenshot_thumbnail_key),
              deleted_parts AS (DELETE FROM upload_parts USING uploads WHERE uploads.id = upload_id AND account_id = $1 RETURNING key)
         SELECT key FROM renditions JOIN media ON media.id = media_id WHERE account_id = $1
         UNION ALL SELECT key FROM deleted_parts
         UNION ALL SELECT key FROM deleted_players, unnest(ARRAY[screenshot_key, screenshot_thumbnail_key]) AS key WHERE key IS NOT NULL`,
        [accountId],
    );

    await scheduleFileDeletion(
        transaction,
        rows.map(({key}) => key),
    );
    await transaction.query('UPDATE unreferenced_files SET delete_after = now(), record_id = NULL WHERE record_id = ANY($1)', [screenIds]);
}

/** Reports have no foreign keys, which would slow their writes. The tables are looked up, so that a new one cannot be forgotten. */
async function deleteUnlinkedRows(transaction, idsByColumn) {
    const tables = await transaction.queryRows(
        `SELECT DISTINCT ON (table_name) format('DELETE FROM %I WHERE %I = ANY($1)', table_name, column_name) AS text, column_name
         FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
         WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name = ANY($1::text[])
           AND NOT EXISTS (SELECT FROM pg_constraint WHERE conrelid = quote_ident(table_name)::regclass AND confdeltype = 'c')
         ORDER BY table_name, array_position($1::text[], column_name::text)`,
        [Object.keys(idsByColumn)],
    );

    for (const {text, column_name: columnName} of tables) {
        await transaction.query(text, [idsByColumn[columnName]]);
    }
}

/**
 * Deletes the command's account with all of its rows and jobs, signs its users out and unpairs its players. The servers' periodic task
 * deletes the files. It records no change, since a reaction would write to the deleted account.
 */
export async function deleteAccount({transaction, accountId}) {
    const {userIds, screenIds, contentIds, conversionIds, renditionRequestIds} = await readAccountIds(transaction, accountId);

    for (const userId of userIds) {
        await revokeDeletedUserSessions(transaction, userId, 'account');
    }

    await releaseAccountFiles(transaction, accountId, screenIds);
    await transaction.query('DELETE FROM accounts WHERE id = $1', [accountId]);
    await deleteUnlinkedRows(transaction, {account_id: [accountId], screen_id: screenIds, content_id: contentIds});
    await transaction.query(
        'UPDATE player_registrations SET cloned_screen_id = NULL, clone_seen_at = NULL WHERE cloned_screen_id = ANY($1)',
        [screenIds],
    );
    await removeAccountJobs(transaction, accountId, renditionRequestIds);
    await publishMessages(
        transaction,
        'conversionEnded',
        conversionIds.map((conversionId) => ({conversionId})),
    );
    await publishMessages(transaction, 'playersChanged', [{accountId}]);
}
