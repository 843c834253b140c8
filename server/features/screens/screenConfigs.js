import {publishIds, publishInvalidation, publishMessages, publishRecordChanges} from '../../platform/database/changeBus.js';
import {MAX_RECORDS_PER_EVENT} from '../../platform/events/accountChannel.js';

/**
 * A screen's own part of the player's config message.
 *
 * @typedef {object} ScreenConfig
 * @property {string} id
 * @property {string} name
 * @property {number} configVersion
 * @property {object} settings `locale` and SCREEN_SETTINGS_COLUMNS. Screens with equal settings can share the object.
 */

/** The fields of screenConfigSchema, except `name` and `configVersion`. */
export const COLUMN_BY_SETTING = {
    rotation: 'rotation',
    resizeMode: 'resize_mode',
    soundEnabled: 'sound_enabled',
    timeZone: 'time_zone',
    playlistId: 'playlist_id',
    additionalPlaylistIds: 'additional_playlist_ids',
    contentOverride: 'content_override',
};

// pg parses JSON faster than an array.
export const SCREEN_SETTINGS_COLUMNS = Object.entries({...COLUMN_BY_SETTING, additionalPlaylistIds: 'to_json(additional_playlist_ids)'})
    .map(([field, expression]) => `${expression} AS "${field}"`)
    .join(', ');

/** SQL for the ids of the playlists in a screen's config, as a uuid[] that can have nulls. */
export const CONFIG_PLAYLIST_IDS = `(additional_playlist_ids || playlist_id || (content_override ->> 'playlistId')::uuid)`;

/** SQL for the ids of the media that a screen's override names, as a jsonb array that can have a null. */
export const OVERRIDE_MEDIA_IDS = `coalesce(content_override -> 'mediaIds', jsonb_build_array(content_override -> 'mediaId'))`;

/** Returns SQL that is true when a screen's override names one of the ids in `parameter`. Its first term selects the partial index. */
export function formatOverrideHasMediaSql(parameter) {
    return `(content_override IS NOT NULL AND ${OVERRIDE_MEDIA_IDS} ?| ${parameter}::text[])`;
}

/**
 * Applies `assignments` to the account's screens that match `condition` and raises their configVersion. Both are SQL, in which `values`
 * are numbered from $3. Resolves to the ScreenConfig of each, which the caller must publish.
 */
export async function updateScreenConfigs(transaction, {accountId, now}, {assignments = [], condition, values}) {
    const versionAssignments = ['revision = revision + 1', 'config_version = config_version + 1', 'config_changed_at = $2'];
    // Grouped, so that settings that thousands of screens share are transferred, parsed and serialized once.
    const groups = await transaction.queryRows(
        `WITH updated AS (
             UPDATE screens SET ${[...versionAssignments, ...assignments].join(', ')} WHERE account_id = $1 AND (${condition}) RETURNING *
         )
         SELECT json_agg(id) AS ids, json_agg(name) AS names, json_agg(config_version) AS versions, locale, ${SCREEN_SETTINGS_COLUMNS}
         FROM updated
         GROUP BY locale, ${Object.values(COLUMN_BY_SETTING)}`,
        [accountId, now, ...values],
    );

    return groups.flatMap(({ids, names, versions, ...settings}) =>
        ids.map((id, index) => ({id, name: names[index], configVersion: versions[index], settings})),
    );
}

/** Tells the apps and the players about changed configs. The player hub whose id is `originId` delivers them without a notification. */
export async function publishScreenConfigs(transaction, {accountId, screenConfigs, originId}) {
    if (screenConfigs.length > MAX_RECORDS_PER_EVENT) {
        await publishInvalidation(transaction, {accountId, resource: 'screens'});
        await publishMessages(transaction, 'playersChanged', [{originId, accountId}]);
    } else {
        const ids = screenConfigs.map(({id}) => id);

        await publishRecordChanges(transaction, {accountId, collection: 'screens', ids});
        await publishIds(transaction, 'playersChanged', {originId, ids});
    }
}
