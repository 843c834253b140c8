import {publishIds, publishInvalidation, publishMessages, publishRecordChanges} from '../database/changeBus.js';
import {formatInstantSql} from '../database/instantSql.js';
import {MAX_RECORDS_PER_EVENT} from '../events/accountChannel.js';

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
export const SCREEN_SETTINGS_COLUMNS = `
    rotation, resize_mode AS "resizeMode", sound_enabled AS "soundEnabled", time_zone AS "timeZone",
    playlist_id AS "playlistId", to_json(additional_playlist_ids) AS "additionalPlaylistIds",
    CASE WHEN override_media_id IS NOT NULL
        THEN json_build_object('mediaId', override_media_id, 'expiresAt', ${formatInstantSql('override_expires_at')})
    END AS "contentOverride"`;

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
         GROUP BY locale, rotation, resize_mode, sound_enabled, time_zone, playlist_id, additional_playlist_ids, override_media_id,
             override_expires_at`,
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
