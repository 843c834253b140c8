// Each exported function resolves to the ScreenConfigs that it changed.

import {assignPlaylist, removePlaylistReferences, unassignPlaylist} from '@vitrina/contract';
import {encodeIdArray} from '../../platform/database/idArray.js';
import {assertScreensFound} from '../screens/references.js';
import {assertPlaylistLimit, loadPlaylistLookup, readScreenBatches, writeScreenBatches} from '../screens/screenBatches.js';
import {CONFIG_PLAYLIST_IDS, updateScreenConfigs} from '../screens/screenConfigs.js';

/** Raises the configVersion of the screens that have the playlist, also as their override. */
export function updateAssignedScreens(transaction, scope, playlistId) {
    return updateScreenConfigs(transaction, scope, {condition: `$3 = ANY(${CONFIG_PLAYLIST_IDS})`, values: [playlistId]});
}

/**
 * Makes `screenIds` the screens that have the playlist.
 *
 * @param {object} assignment
 * @param {boolean} [assignment.isContentChanged] Also raises the configVersion of the screens that keep the playlist.
 * @param {boolean} [assignment.isNew] No screen has the playlist yet, so the account's other screens are not scanned.
 */
export async function setPlaylistScreens(
    transaction,
    scope,
    {playlistId, screenIds, keepExisting, replacedPlaylistIds, isContentChanged, isNew},
) {
    const isListed = 'id = ANY($2)';
    const batches = await readScreenBatches(transaction, scope.accountId, {
        condition: isNew ? isListed : `${isListed} OR $3 = ANY(${CONFIG_PLAYLIST_IDS})`,
        values: [encodeIdArray(screenIds), ...(isNew ? [] : [playlistId])],
        extraFields: {isListed},
    });

    assertScreensFound(screenIds, batches);

    const getPlaylist = keepExisting && (await loadPlaylistLookup(transaction, batches));
    const assignment = {playlistId, keepExisting, replacedPlaylistIds, getPlaylist, instant: scope.now};
    const updates = batches.map(({ids, screen}) => ({
        ids,
        screen,
        nextScreen: screen.isListed ? assignPlaylist(screen, assignment) : unassignPlaylist(screen, playlistId),
        isContentChanged,
    }));

    assertPlaylistLimit(updates);

    return writeScreenBatches(transaction, scope, updates);
}

/** Takes a deleted playlist off its screens, and ends the overrides that show it. */
export async function removePlaylistUsage(transaction, scope, playlistId) {
    const batches = await readScreenBatches(transaction, scope.accountId, {
        condition: `$2 = ANY(${CONFIG_PLAYLIST_IDS})`,
        values: [playlistId],
    });
    const updates = batches.map((batch) => ({...batch, nextScreen: removePlaylistReferences(batch.screen, playlistId)}));

    return writeScreenBatches(transaction, scope, updates);
}
