import {LIMITS} from '@vitrina/contract';
import {createLimitError} from '../http/apiError.js';
import {assertScreensExist} from '../screens/references.js';
import {updateScreenConfigs} from '../screens/screenConfigs.js';

// Each function resolves to the ScreenConfigs that it changed. In their SQL, $3 is the playlist's id.
const HAS_PLAYLIST = '(playlist_id IS NOT DISTINCT FROM $3 OR $3 = ANY(additional_playlist_ids))';

/** Takes the playlist from every screen but `retainedScreenIds`. */
export function unassignPlaylist(transaction, scope, {playlistId, retainedScreenIds}) {
    return updateScreenConfigs(transaction, scope, {
        assignments: ['playlist_id = nullif(playlist_id, $3)', 'additional_playlist_ids = array_remove(additional_playlist_ids, $3)'],
        condition: `${HAS_PLAYLIST} AND id NOT IN (SELECT unnest($4::uuid[]))`,
        values: [playlistId, retainedScreenIds],
    });
}

/** Raises the configVersion of the screens that have the playlist. */
export function updateAssignedScreens(transaction, scope, playlistId) {
    return updateScreenConfigs(transaction, scope, {condition: HAS_PLAYLIST, values: [playlistId]});
}

/** Makes it the main playlist of those of `screenIds` that do not have it yet, which ends their override. */
export async function assignPlaylist(transaction, scope, {playlistId, screenIds, keepExisting}) {
    const screenConfigs = await updateScreenConfigs(transaction, scope, {
        assignments: [
            'playlist_id = $3',
            'override_media_id = NULL',
            'override_expires_at = NULL',
            ...(keepExisting ? ['additional_playlist_ids = array_remove(playlist_id || additional_playlist_ids, NULL)'] : []),
        ],
        condition: `id = ANY($4) AND NOT ${HAS_PLAYLIST}`,
        values: [playlistId, screenIds],
    });

    await assertScreensExist(transaction, {accountId: scope.accountId, screenIds, screenConfigs});

    if (screenConfigs.some(({additionalPlaylistIds}) => additionalPlaylistIds.length > LIMITS.additionalPlaylists)) {
        throw createLimitError('additionalPlaylists');
    }

    return screenConfigs;
}
