import {publishIds, publishInvalidation, publishMessages, publishRecordChanges} from '../database/changeBus.js';
import {formatInstantSql} from '../database/instantSql.js';
import {MAX_RECORDS_PER_EVENT} from '../events/accountChannel.js';

/** The fields of screenConfigSchema. */
export const SCREEN_CONFIG_COLUMNS = `
    screens.name, rotation, resize_mode AS "resizeMode", sound_enabled AS "soundEnabled", time_zone AS "timeZone",
    playlist_id AS "playlistId", to_json(additional_playlist_ids) AS "additionalPlaylistIds",
    CASE WHEN override_media_id IS NOT NULL
        THEN json_build_object('mediaId', override_media_id, 'expiresAt', ${formatInstantSql('override_expires_at')})
    END AS "contentOverride",
    config_version AS "configVersion"`;

/** A ScreenConfig: the screen's `id` and its own part of the player's config message. */
export const PLAYER_CONFIG_COLUMNS = `screens.id, locale, ${SCREEN_CONFIG_COLUMNS}`;

/**
 * Applies `assignments` to the account's screens that match `condition` and raises their configVersion. Both are SQL, in which `values`
 * are numbered from $3. Resolves to the ScreenConfig of each, which the caller must publish.
 */
export function updateScreenConfigs(transaction, {accountId, now}, {assignments = [], condition, values}) {
    const versionAssignments = ['revision = revision + 1', 'config_version = config_version + 1', 'config_changed_at = $2'];

    return transaction.queryRows(
        `UPDATE screens SET ${[...versionAssignments, ...assignments].join(', ')}
         WHERE account_id = $1 AND (${condition})
         RETURNING ${PLAYER_CONFIG_COLUMNS}`,
        [accountId, now, ...values],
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
