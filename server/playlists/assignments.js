import {LIMITS} from '@vitrina/contract';
import {encodeIdArray} from '../database/idArray.js';
import {createLimitError} from '../http/apiError.js';
import {assertScreensExist} from '../screens/references.js';
import {updateScreenConfigs} from '../screens/screenConfigs.js';

// Each function resolves to the ScreenConfigs that it changed. In their SQL, $3 is the playlist's id and $4 is `screenIds`.
const HAS_PLAYLIST = '(playlist_id IS NOT DISTINCT FROM $3 OR $3 = ANY(additional_playlist_ids))';
const IS_LISTED = '(id = ANY($4))';

/** Raises the configVersion of the screens that have the playlist. */
export function updateAssignedScreens(transaction, scope, playlistId) {
    return updateScreenConfigs(transaction, scope, {condition: HAS_PLAYLIST, values: [playlistId]});
}

/** Returns SQL that sets `column` to `added` on a screen that gains the playlist, and to `removed` on one that loses it. */
function formatAssignmentSql(column, {added = column, removed = column}) {
    return `${column} = CASE WHEN NOT ${HAS_PLAYLIST} THEN ${added} WHEN ${IS_LISTED} THEN ${column} ELSE ${removed} END`;
}

/**
 * Makes `screenIds` the screens that have the playlist. An added screen gets it as its main playlist, which ends its override.
 *
 * @param {object} assignment
 * @param {boolean} [assignment.isContentChanged] Also raises the configVersion of the screens that keep the playlist.
 * @param {boolean} [assignment.isNew] No screen has the playlist yet, so the account's other screens are not scanned.
 */
export async function setPlaylistScreens(transaction, scope, {playlistId, screenIds, keepExisting, isContentChanged, isNew}) {
    const screenConfigs = await updateScreenConfigs(transaction, scope, {
        assignments: [
            formatAssignmentSql('playlist_id', {added: '$3', removed: 'nullif(playlist_id, $3)'}),
            formatAssignmentSql('additional_playlist_ids', {
                added: keepExisting ? 'array_remove(playlist_id || additional_playlist_ids, NULL)' : undefined,
                removed: 'array_remove(additional_playlist_ids, $3)',
            }),
            formatAssignmentSql('override_media_id', {added: 'NULL'}),
            formatAssignmentSql('override_expires_at', {added: 'NULL'}),
        ],
        condition: isNew ? IS_LISTED : `${IS_LISTED} ${isContentChanged ? 'OR' : '<>'} ${HAS_PLAYLIST}`,
        values: [playlistId, encodeIdArray(screenIds)],
    });

    await assertScreensExist(transaction, {accountId: scope.accountId, screenIds, screenConfigs});

    if (screenConfigs.some(({settings}) => settings.additionalPlaylistIds.length > LIMITS.additionalPlaylists)) {
        throw createLimitError('additionalPlaylists');
    }

    return screenConfigs;
}
