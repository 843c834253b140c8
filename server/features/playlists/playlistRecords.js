import {filterVisibleGroupIds} from '@vitrina/contract';
import {addRecordAccess} from '../../platform/database/recordAccess.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';
import {PLAYLIST_GROUP_IDS} from './groupAssignments.js';

const PLAYLIST_COLUMNS = `
    id, revision, name, updated_at AS "updatedAt", updated_by AS "updatedBy", schedule, ${PLAYLIST_GROUP_IDS} AS "groupIds",
    (SELECT coalesce(json_agg(items ORDER BY position), '[]')
     FROM (SELECT id, media_id AS "mediaId", position, duration_sec AS "durationSec", playlist_items.schedule
           FROM playlist_items WHERE playlist_id = playlists.id) AS items) AS items`;

async function queryPlaylists(executor, scope, {clauses, values}) {
    const text = (formatScopeSql) =>
        `WITH selected AS (SELECT ${PLAYLIST_COLUMNS} FROM playlists WHERE ${formatScopeSql('playlists')} ${clauses}),
         assignments AS MATERIALIZED (
             SELECT assigned_id, json_agg(screens.id ORDER BY screens.id) AS screen_ids
             FROM (SELECT id, unnest(array_remove(additional_playlist_ids, playlist_id) || playlist_id) AS assigned_id FROM screens
                   WHERE ${formatScopeSql('screens')}
                       AND (playlist_id IN (SELECT id FROM selected) OR cardinality(additional_playlist_ids) > 0)) AS screens
             WHERE assigned_id IN (SELECT id FROM selected)
             GROUP BY assigned_id
         )
         SELECT selected.*, coalesce(screen_ids, '[]') AS "screenIds"
         FROM selected LEFT JOIN assignments ON assigned_id = selected.id
         ORDER BY name, id`;

    const playlists = await queryInScope(executor, scope, {text, values});

    // An item without a schedule has no such field.
    playlists.forEach(({items}) => items.forEach((item) => (item.schedule ??= undefined)));

    playlists.forEach((playlist) => (playlist.groupIds = filterVisibleGroupIds(scope, playlist.groupIds)));

    return addRecordAccess(executor, scope, playlists);
}

export function readPlaylists(executor, scope, ids) {
    return queryPlaylists(executor, scope, {clauses: 'AND id = ANY($2)', values: [ids]});
}

export async function readPlaylist(executor, scope, playlistId) {
    const [playlist] = await readPlaylists(executor, scope, [playlistId]);

    if (!playlist) {
        throw createNotFoundError('playlistId', playlistId);
    }

    return playlist;
}

export function readPlaylistPage(executor, scope, pageQuery) {
    return readPageByName(pageQuery, ({afterName, afterId, rowCount}) =>
        queryPlaylists(executor, scope, {
            clauses: `AND (name, id) > ($2, $3) ORDER BY name, id ${formatLimitSql('$4')}`,
            values: [afterName, afterId, rowCount],
        }),
    );
}

/** Raises the playlists' `revision` and `updatedAt`. The latter detects conflicts, so it rises even when the clock does not. */
export function markPlaylistsUpdated({transaction, actor, now}, playlistIds) {
    return transaction.query(
        `UPDATE playlists SET revision = revision + 1, updated_at = greatest($2, updated_at + interval '1 millisecond'), updated_by = $3
         WHERE id = ANY($1)`,
        [playlistIds, now, actor.userId],
    );
}
