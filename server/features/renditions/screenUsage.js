import {getOrCreate, isScheduleActive, LIMITS, mapScreenSettings, parseResolution, PLAYER_SETTING_NAMES} from '@vitrina/contract';
import {CONFIG_PLAYLIST_IDS, OVERRIDE_MEDIA_IDS} from '../screens/screenConfigs.js';
import {getOfflineCutoff} from '../screens/screenRecords.js';

/**
 * @typedef {object} UsageFilter
 * @property {string} accountId
 * @property {string[]} [screenIds]
 * @property {string[]} [mediaIds]
 *
 * @typedef {object} ScreenUsage A playlist or an override, and the screens that need the same files of it.
 * @property {Array<[number, string]>} entries The index and the media id of each item.
 * @property {import('@vitrina/contract').RenditionTarget & {isStorageFull: boolean}} target One object for equal targets.
 * @property {number} priority Of the first item. The lowest is the most urgent, and each item adds its index.
 * @property {string[]} screenIds
 */

const [OVERRIDE_PRIORITY, IN_SCHEDULE_PRIORITY, OUT_OF_SCHEDULE_PRIORITY, OFFLINE_PRIORITY] = [0, 1, 2, 3].map(
    (rank) => rank * LIMITS.playlistItems,
);

/** Resolves to one row for all screens with equal settings, content and state. */
function readScreenBatches(executor, {accountId, screenIds, mediaIds}, now) {
    return executor.queryRows(
        `SELECT settings, to_jsonb(${CONFIG_PLAYLIST_IDS}) AS "playlistIds", ${OVERRIDE_MEDIA_IDS} AS "overrideMediaIds", resolution,
                last_seen_at >= $4 AS "isOnline", playback @> '{"isStorageFull": true}' IS TRUE AS "isStorageFull", json_agg(id) AS ids
         FROM screens JOIN players ON screen_id = id
         WHERE screens.account_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2)) AND (
             $3::uuid[] IS NULL
             OR ${CONFIG_PLAYLIST_IDS} && ARRAY(SELECT DISTINCT playlist_items.playlist_id FROM playlist_items WHERE media_id = ANY($3))
             OR (content_override IS NOT NULL AND ${OVERRIDE_MEDIA_IDS} ?| $3::text[])
         )
         GROUP BY 1, 2, 3, 4, 5, 6`,
        [accountId, screenIds, mediaIds, getOfflineCutoff(now)],
    );
}

async function readPlaylistsById(executor, playlistIds, mediaIds) {
    const playlists = await executor.queryRows(
        `SELECT playlists.id, playlists.schedule, json_agg(json_build_array(position, media_id)) AS entries
         FROM playlists JOIN playlist_items ON playlist_id = playlists.id
         WHERE playlists.id = ANY($1) AND ($2::uuid[] IS NULL OR media_id = ANY($2)) GROUP BY playlists.id`,
        [[...new Set(playlistIds)], mediaIds],
    );

    return new Map(playlists.map((playlist) => [playlist.id, playlist]));
}

/**
 * @param {UsageFilter} filter
 * @returns {Promise<ScreenUsage[]>}
 */
export async function listScreenUsages(executor, filter, now) {
    const batches = await readScreenBatches(executor, filter, now);
    const playlistsById = await readPlaylistsById(
        executor,
        batches.flatMap(({playlistIds}) => playlistIds),
        filter.mediaIds,
    );
    const targetsByJson = new Map();
    const usagesByKey = new Map();

    for (const {ids, playlistIds, overrideMediaIds, resolution, isOnline, isStorageFull, ...batch} of batches) {
        const {timeZone, operatingHours, closedBehavior, ...settings} = mapScreenSettings(
            ({defaultValue}, name) => batch.settings[name] ?? defaultValue,
            PLAYER_SETTING_NAMES,
        );
        const targetFields = {...settings, panelSize: parseResolution(resolution), isStorageFull};
        const targetJson = JSON.stringify(targetFields);
        const target = getOrCreate(targetsByJson, targetJson, () => targetFields);
        const addUsage = (contentKey, entries, priority) => {
            const createUsage = () => ({entries, target, priority: OFFLINE_PRIORITY, screenIds: []});
            const usage = getOrCreate(usagesByKey, contentKey + targetJson, createUsage);

            usage.priority = isOnline ? Math.min(usage.priority, priority) : usage.priority;
            usage.screenIds.push(...ids);
        };
        const overrideEntries = [...overrideMediaIds.entries()].filter(([, id]) => filter.mediaIds?.includes(id) ?? id);

        addUsage(String(overrideMediaIds), overrideEntries, OVERRIDE_PRIORITY);

        for (const {id, entries, schedule} of playlistIds.flatMap((playlistId) => playlistsById.get(playlistId) ?? [])) {
            addUsage(id, entries, isScheduleActive(schedule, now, timeZone) ? IN_SCHEDULE_PRIORITY : OUT_OF_SCHEDULE_PRIORITY);
        }
    }

    return [...usagesByKey.values()];
}

/** True for the `priority` of an item that an online screen plays now. */
export function isScreenWaiting(priority) {
    return priority < OUT_OF_SCHEDULE_PRIORITY;
}
