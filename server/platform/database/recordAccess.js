import {isLimitedToGroups} from '@vitrina/contract';

/**
 * Resolves to a Map from each of `ids`, which are playlists, media items or folders, to what `getRecordDenialReason` reads:
 * `{createdBy, isUsedOnOtherScreens}`. A media item is also used through a playlist, and as the photo of a sign.
 *
 * @param {import('./scopedQuery.js').Scope} scope Must be limited to groups.
 */
export async function readRecordAccess(executor, {groupIds}, ids) {
    const rows = await executor.queryRows(
        `SELECT id, (SELECT user_id FROM record_creators WHERE record_id = records.id) AS "createdBy", (
             SELECT true
             FROM (SELECT records.id UNION ALL
                   SELECT id FROM media WHERE sign IS NOT NULL AND sign ->> 'photoMediaId' = records.id::text) AS shown (id),
                 LATERAL (SELECT shown.id UNION ALL SELECT playlist_id FROM playlist_items WHERE media_id = shown.id) AS content (id),
                 LATERAL (SELECT FROM content_usage WHERE content_id = content.id AND NOT group_ids && $2 AND expires_at > now() LIMIT 1) AS usage
             LIMIT 1
         ) IS NOT NULL AS "isUsedOnOtherScreens"
         FROM unnest($1::uuid[]) AS records (id)`,
        [ids, groupIds],
    );

    return new Map(rows.map(({id, ...access}) => [id, access]));
}

/** Resolves to `records`, with the fields of readRecordAccess when `scope` is limited to groups. */
export async function addRecordAccess(executor, scope, records) {
    if (!isLimitedToGroups(scope) || records.length === 0) {
        return records;
    }

    const accessById = await readRecordAccess(
        executor,
        scope,
        records.map(({id}) => id),
    );

    return records.map((record) => ({...record, ...accessById.get(record.id)}));
}
