import {DEFAULT_SCREEN_SETTINGS, SCREEN_SETTINGS} from '@vitrina/contract';
import pg from 'pg';

/** Returns SQL for the jsonb value of a screen's setting. `name` is a key of SCREEN_SETTINGS. */
export function formatSettingSql(name) {
    return `coalesce(settings -> '${name}', ${pg.escapeLiteral(JSON.stringify(DEFAULT_SCREEN_SETTINGS[name]))})`;
}

/** Returns the SELECT list of a screen's playlists, groups, override and `settingNames`, under the API's field names. */
export function formatScreenFieldsSql(settingNames = Object.keys(SCREEN_SETTINGS)) {
    // pg parses JSON faster than an array.
    return `${settingNames.map((name) => `${formatSettingSql(name)} AS "${name}"`)}, playlist_id AS "playlistId",
        to_json(additional_playlist_ids) AS "additionalPlaylistIds", content_override AS "contentOverride",
        to_json(group_ids) AS "groupIds", to_json(group_playlist_ids) AS "groupPlaylistIds"`;
}

/** Returns the condition that a row of `screens` is in any of the groups `groupIdsSql`, a uuid[]. */
export function formatMembershipSql(groupIdsSql) {
    return `screens.id = ANY(ARRAY(SELECT screen_id FROM screen_groups WHERE group_id = ANY(${groupIdsSql})))`;
}

/** SQL for the ids of the playlists in a screen's config, as a uuid[] that can have nulls. */
export const CONFIG_PLAYLIST_IDS = `(additional_playlist_ids || playlist_id || group_playlist_ids || (content_override ->> 'playlistId')::uuid)`;

/** SQL for the ids of the media that a screen's override names, as a jsonb array that can have a null. */
export const OVERRIDE_MEDIA_IDS = `coalesce(content_override -> 'mediaIds', jsonb_build_array(content_override -> 'mediaId'))`;

/** Returns the ids of the screens whose configVersion `command` has raised. */
export function listReconfiguredScreenIds(command) {
    return command.listChanges('screens').flatMap(({ids, affectsPlayers}) => (affectsPlayers ? ids : []));
}

/**
 * Raises the configVersion of the account's screens that match `condition`, unless `command` already has. `condition` is SQL, in which
 * `values` are numbered from $4.
 */
export async function raiseConfigVersions(command, {condition, values}) {
    const rows = await command.transaction.queryRows(
        `UPDATE screens SET revision = revision + 1, config_version = config_version + 1, config_changed_at = $2
         WHERE account_id = $1 AND id NOT IN (SELECT unnest($3::uuid[])) AND (${condition}) RETURNING id`,
        [command.accountId, command.now, listReconfiguredScreenIds(command), ...values],
    );

    command.recordChange({resource: 'screens', ids: rows.map(({id}) => id), before: {}, after: {}, affectsPlayers: true});
}
