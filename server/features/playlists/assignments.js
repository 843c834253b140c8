import {assignPlaylist, removePlaylistReferences, unassignPlaylist} from '@vitrina/contract';
import {assertScreensFound} from '../screens/references.js';
import {assertPlaylistLimit, loadPlaylistLookup, readScreenBatches, writeScreenBatches} from '../screens/screenBatches.js';
import {CONFIG_PLAYLIST_IDS, raiseConfigVersions} from '../screens/screenConfigs.js';

/** Raises the configVersion of the screens that have one of `playlistIds`, also as their override. */
export function updateAssignedScreens(command, playlistIds) {
    return raiseConfigVersions(command, {condition: `${CONFIG_PLAYLIST_IDS} && $4`, values: [playlistIds]});
}

/**
 * Makes `screenIds` the screens that have the playlist, among those in the actor's scope.
 *
 * @param {object} assignment
 * @param {boolean} [assignment.isContentChanged] Also raises the configVersion of the screens that keep the playlist.
 * @param {boolean} [assignment.isNew] No screen has the playlist yet, so the account's other screens are not scanned.
 */
export async function setPlaylistScreens(command, {playlistId, screenIds, keepExisting, replacedPlaylistIds, isContentChanged, isNew}) {
    const isListed = 'id = ANY($2)';
    const batches = await readScreenBatches(command, {
        scope: command.actor,
        condition: isNew ? isListed : `${isListed} OR $3 = ANY(${CONFIG_PLAYLIST_IDS})`,
        values: [screenIds, ...(isNew ? [] : [playlistId])],
        extraFields: {isListed},
    });

    assertScreensFound(screenIds, batches);

    const getPlaylist = keepExisting && (await loadPlaylistLookup(command.transaction, batches));
    const assignment = {playlistId, keepExisting, replacedPlaylistIds, getPlaylist, instant: command.now};
    const updates = batches.map(({ids, screen}) => ({
        ids,
        screen,
        nextScreen: screen.isListed ? assignPlaylist(screen, assignment) : unassignPlaylist(screen, playlistId),
        isContentChanged,
    }));

    assertPlaylistLimit(updates);

    await writeScreenBatches(command, updates);
}

/** Takes a deleted playlist off its screens, and ends the overrides that show it. */
export async function removePlaylistUsage(command, playlistId) {
    const batches = await readScreenBatches(command, {
        condition: `$2 = ANY(${CONFIG_PLAYLIST_IDS})`,
        values: [playlistId],
    });
    const updates = batches.map((batch) => ({...batch, nextScreen: removePlaylistReferences(batch.screen, playlistId)}));

    await writeScreenBatches(command, updates);
}
