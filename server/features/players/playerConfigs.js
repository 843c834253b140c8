import {getItemDurationRange, listOverrideMediaIds, listScreenPlaylistIds} from '@vitrina/contract';
import {createTextFrame} from '../../platform/http/sockets.js';
import {formatPlayerSource, MEDIA_SOURCE_COLUMNS} from '../media/index.js';

function listConfigPlaylistIds(settings) {
    return [...new Set(listScreenPlaylistIds(settings).concat(settings.contentOverride?.playlistId ?? []))];
}

async function readPlaylistJsonById(executor, files, playlistIds) {
    const rows = await executor.queryRows({
        name: 'readPlayerPlaylists',
        text: `SELECT playlists.id, schedule, media.id AS media_id, playlist_items.duration_sec, ${MEDIA_SOURCE_COLUMNS}
               FROM playlists
               LEFT JOIN (playlist_items JOIN media ON media.id = media_id AND status = 'ready') ON playlist_id = playlists.id
               WHERE playlists.id = ANY($1)
               ORDER BY position`,
        values: [playlistIds],
    });
    const playlistsById = new Map(rows.map(({id, schedule}) => [id, {id, schedule, items: []}]));

    for (const row of rows.filter(({media_id: mediaId}) => mediaId)) {
        playlistsById.get(row.id).items.push({mediaId: row.media_id, durationSec: row.duration_sec, ...formatPlayerSource(row, files)});
    }

    return new Map([...playlistsById].map(([id, playlist]) => [id, JSON.stringify(playlist)]));
}

async function readOverrideJsonById(executor, files, mediaIds) {
    const rows = await executor.queryRows(
        `SELECT id, duration_sec AS "durationSec", ${MEDIA_SOURCE_COLUMNS} FROM media WHERE id = ANY($1) AND status = 'ready'`,
        [mediaIds],
    );
    const formatItem = (row) => ({mediaId: row.id, durationSec: getItemDurationRange(row).defaultSec, ...formatPlayerSource(row, files)});

    return new Map(rows.map((row) => [row.id, JSON.stringify(formatItem(row))]));
}

/**
 * Reads the playlists and override items of `screenConfigs`, and serializes each once.
 *
 * @returns {Promise<(now: Date) => {id: string, configVersion: number, frame: Buffer[]}[]>} Returns each screen's config message. Screens
 *     with the same content share its buffer.
 */
export async function loadConfigSerializer(executor, files, screenConfigs) {
    const readJsonById = (readJson, ids) => (ids.length > 0 ? readJson(executor, files, [...new Set(ids)]) : new Map());
    const distinctSettings = [...new Set(screenConfigs.map(({settings}) => settings))];
    const playlistJsonById = await readJsonById(readPlaylistJsonById, distinctSettings.flatMap(listConfigPlaylistIds));
    const overrideJsonById = await readJsonById(
        readOverrideJsonById,
        distinctSettings.flatMap(({contentOverride}) => listOverrideMediaIds(contentOverride)),
    );
    const contentsByKey = new Map();

    function serializeContent(settings) {
        const playlistIds = listConfigPlaylistIds(settings);
        const {mediaId, mediaIds} = settings.contentOverride ?? {};
        const key = `${playlistIds} ${mediaId} ${mediaIds}`;

        if (!contentsByKey.has(key)) {
            // A playlist is missing when it was deleted after the screen was read. A newer config then follows.
            const playlistsJson = playlistIds.flatMap((id) => playlistJsonById.get(id) ?? []).join();
            const itemJson = overrideJsonById.get(mediaId) ?? 'null';
            const itemsField = mediaIds ? `,"overrideItems":[${mediaIds.flatMap((id) => overrideJsonById.get(id) ?? []).join()}]` : '';

            contentsByKey.set(key, Buffer.from(`,"playlists":[${playlistsJson}],"overrideItem":${itemJson}${itemsField}}`));
        }

        return contentsByKey.get(key);
    }

    const partsBySettings = new Map(
        distinctSettings.map((settings) => [
            settings,
            {
                settingsJson: JSON.stringify(settings).slice(1, -1),
                content: serializeContent(settings),
            },
        ]),
    );

    return (now) => {
        const startJson = JSON.stringify({type: 'config', serverTime: now}).slice(0, -1);

        return screenConfigs.map(({id, name, configVersion, settings}) => {
            const {settingsJson, content} = partsBySettings.get(settings);
            const prefixText = `${startJson},"name":${JSON.stringify(name)},"configVersion":${configVersion},${settingsJson}`;

            return {id, configVersion, frame: createTextFrame(prefixText, content)};
        });
    };
}
