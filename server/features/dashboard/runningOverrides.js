import {groupOverrideUsages, listOverrideMediaIds} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {getThumbnailUrl} from '../media/mediaSource.js';
import {formatSettingSql} from '../screens/screenConfigs.js';

/** Resolves to the name and the media keys of each of `ids`. A playlist has the keys of its first item. */
function readContentRows(database, ids) {
    return database.queryRows(
        `SELECT id, name, keys_by_kind FROM media WHERE id = ANY($1)
         UNION ALL
         SELECT playlists.id, playlists.name, keys_by_kind FROM playlists
         LEFT JOIN (playlist_items JOIN media ON media.id = media_id) ON playlist_id = playlists.id AND position = 0
         WHERE playlists.id = ANY($1)`,
        [ids],
    );
}

/** @returns {Promise<RunningOverride[]>} Those of the screens whose config changed last come first. */
export async function readRunningOverrides({database, files}, scope, now) {
    const allUsages = await queryInScope(database, scope, {
        text: (formatScopeSql) =>
            `SELECT content_override AS "contentOverride", ${formatSettingSql('timeZone')} AS "timeZone", count(*) AS "screenCount"
             FROM screens WHERE ${formatScopeSql('screens')} AND content_override IS NOT NULL
             GROUP BY 1, 2 ORDER BY max(config_changed_at) DESC, 1, 2`,
    });
    const groups = groupOverrideUsages(allUsages, now);
    const contentIds = groups.map(([{contentOverride}]) => contentOverride.playlistId ?? listOverrideMediaIds(contentOverride)[0]);
    const rows = groups.length > 0 ? await readContentRows(database, contentIds) : [];

    return groups.flatMap((usages, index) => {
        // The row is missing when the content was deleted between the two queries.
        const row = rows.find(({id}) => id === contentIds[index]);

        return row ? {name: row.name, thumbnailUrl: getThumbnailUrl(row, files), usages} : [];
    });
}
