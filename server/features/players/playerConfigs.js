import {getItemDurationRange, listConfigPlaylistIds, listOverrideMediaIds} from '@vitrina/contract';
import {formatPlayerSource, PLAYER_SOURCE_COLUMNS} from '../media/index.js';

async function readPlaylistsById({database, files}, playlistIds) {
    const rows = await database.queryRows({
        name: 'readPlayerPlaylists',
        text: `SELECT playlists.id, playlists.schedule, media.id AS media_id, playlist_items.duration_sec,
                      playlist_items.schedule AS item_schedule, ${PLAYER_SOURCE_COLUMNS}
               FROM playlists
               LEFT JOIN (playlist_items JOIN media ON media.id = media_id AND status = 'ready') ON playlist_id = playlists.id
               WHERE playlists.id = ANY($1)
               ORDER BY position`,
        values: [playlistIds],
    });
    const playlistsById = new Map(rows.map(({id, schedule}) => [id, {id, schedule, items: []}]));

    for (const row of rows.filter(({media_id: mediaId}) => mediaId)) {
        playlistsById.get(row.id).items.push({
            mediaId: row.media_id,
            durationSec: row.duration_sec,
            schedule: row.item_schedule ?? undefined,
            ...formatPlayerSource(row, files),
        });
    }

    return playlistsById;
}

async function readOverrideItemsById({database, files}, mediaIds) {
    const rows = await database.queryRows(
        `SELECT id, duration_sec AS "durationSec", ${PLAYER_SOURCE_COLUMNS} FROM media WHERE id = ANY($1) AND status = 'ready'`,
        [mediaIds],
    );

    function formatItem(row) {
        const source = formatPlayerSource(row, files);

        return {mediaId: row.id, durationSec: getItemDurationRange({...source, durationSec: row.durationSec}).defaultSec, ...source};
    }

    return new Map(rows.map((row) => [row.id, formatItem(row)]));
}

/** Reads the playlists and override items of `screens`, each once. Resolves to a Map from each of `screens` to its config's settings and content. */
export async function readSharedConfigs(context, screens) {
    const readById = (readRecords, ids) => (ids.length > 0 ? readRecords(context, [...new Set(ids)]) : new Map());
    const playlistsById = await readById(readPlaylistsById, screens.flatMap(listConfigPlaylistIds));
    const itemsById = await readById(
        readOverrideItemsById,
        screens.flatMap(({contentOverride}) => listOverrideMediaIds(contentOverride)),
    );

    const buildConfig = ({groupIds, groupPlaylistIds, ...screen}) => ({
        ...screen,
        additionalPlaylistIds: [...new Set([...screen.additionalPlaylistIds, ...groupPlaylistIds])],
        // A playlist is missing when it was deleted after the screen was read. A newer config then follows.
        playlists: listConfigPlaylistIds({...screen, groupPlaylistIds}).flatMap((id) => playlistsById.get(id) ?? []),
        overrideItem: itemsById.get(screen.contentOverride?.mediaId) ?? null,
        overrideItems: screen.contentOverride?.mediaIds?.flatMap((id) => itemsById.get(id) ?? []),
    });

    return new Map(screens.map((screen) => [screen, buildConfig(screen)]));
}
