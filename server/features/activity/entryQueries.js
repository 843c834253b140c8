import {z} from 'zod';
import {createPage, decodeCursor, formatLimitSql} from '../../platform/http/pagination.js';
import {assertRecordsExist} from '../screens/references.js';
import {listAudiences, listVisibleScreenIds} from './entryAccess.js';
import {readEntries} from './entryRecords.js';

/**
 * Resolves to the newest `rowCount` sequences of the entries for `audiences` and of those that concern one of `screenIds`. It reads at
 * most `rowCount` index entries of each audience, and of each distinct selection that contains one of the screens.
 */
async function listSequences(executor, {accountId, audiences, screenIds, userId, beforeSequence, rowCount}) {
    const clauses = `sequence < $4 ${userId ? 'AND user_id = $6' : ''} ORDER BY sequence DESC ${formatLimitSql('$5')}`;
    const rows = await executor.queryRows(
        `SELECT sequence FROM unnest($2::text[]) AS audiences (name), LATERAL (
             SELECT sequence FROM activity_entries WHERE account_id = $1 AND audience = audiences.name AND ${clauses}
         ) AS entries
         UNION
         SELECT sequence FROM activity_record_sets AS sets, LATERAL (
             SELECT sequence FROM activity_changes WHERE set_id = sets.id AND ${clauses}
         ) AS changes WHERE cardinality($3::uuid[]) > 0 AND resource = 'screens' AND record_ids && $3
         ORDER BY sequence DESC LIMIT $5`,
        [accountId, audiences, screenIds, beforeSequence, rowCount, ...(userId ? [userId] : [])],
    );

    return rows.map(({sequence}) => sequence);
}

/** Resolves to a page of the entries that `user` may read, newest first. */
export async function readEntryPage({database, clock}, user, {screenId, userId, limit, cursor}) {
    await assertRecordsExist({transaction: database, actor: user}, {table: 'screens', field: 'screenId', ids: screenId ? [screenId] : []});

    const visibleScreenIds = await listVisibleScreenIds(database, user);
    const sequences = await listSequences(database, {
        accountId: user.accountId,
        audiences: screenId ? [] : listAudiences(user),
        screenIds: screenId ? [screenId] : (visibleScreenIds ?? []),
        userId,
        beforeSequence: decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER,
        rowCount: limit + 1,
    });
    const {items, nextCursor} = createPage(sequences, limit, (sequence) => sequence);

    return {items: await readEntries(database, {user, visibleScreenIds, now: clock.now()}, items), nextCursor};
}
