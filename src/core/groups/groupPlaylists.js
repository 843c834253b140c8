import {listOwnPlaylistIds} from '@vitrina/contract';

const isEverydayPlaylist = (playlist) => Boolean(playlist) && !playlist.schedule && playlist.items.length > 0;

/** Returns the ids of the playlists that a screen has only through its groups, the latest assigned first. */
export function listInheritedPlaylistIds(screen) {
    const ownIds = listOwnPlaylistIds(screen);

    return screen.groupPlaylistIds.filter((id) => !ownIds.includes(id));
}

/** Returns the screen's own playlists that hide an unscheduled playlist of its groups: the unscheduled ones with items. */
function listHidingPlaylists(screen, getRecord) {
    return listOwnPlaylistIds(screen)
        .map((id) => getRecord('playlists', id))
        .filter(isEverydayPlaylist);
}

/** Returns the everyday playlist that the screen would play through its groups, but for one of its own. */
export function findHiddenGroupPlaylist(screen, getRecord) {
    const groupPlaylist = screen.groupPlaylistIds.map((id) => getRecord('playlists', id)).find(isEverydayPlaylist);
    const [ownPlaylist] = groupPlaylist ? listHidingPlaylists(screen, getRecord) : [];

    return ownPlaylist && ownPlaylist.id !== groupPlaylist.id ? groupPlaylist : undefined;
}

/** Returns the screen changes that remove the own playlists which hide `playlistId`. */
export function planOwnPlaylistRemoval(screen, playlistId, getRecord) {
    const hidingIds = listHidingPlaylists(screen, getRecord).flatMap(({id}) => (id === playlistId ? [] : id));
    const removePlaylistIds = screen.additionalPlaylistIds.filter((id) => hidingIds.includes(id));

    return {...(hidingIds.includes(screen.playlistId) && {playlistId: null}), ...(removePlaylistIds.length > 0 && {removePlaylistIds})};
}

/**
 * Returns those of `members` whose own playlists would hide the unscheduled playlist `playlistId` of their group, and those playlists.
 *
 * @returns {{screens: Screen[], playlists: Playlist[]}}
 */
export function findHidingMembers(members, playlistId, getRecord) {
    const entries = members
        .map((screen) => ({screen, playlists: listHidingPlaylists(screen, getRecord)}))
        .filter(({playlists}) => playlists.length > 0 && playlists[0].id !== playlistId);
    const playlists = [...new Set(entries.flatMap((entry) => entry.playlists))].filter(({id}) => id !== playlistId);

    return {screens: entries.map(({screen}) => screen), playlists};
}
