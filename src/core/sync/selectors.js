import {getOrCreate, listOwnPlaylistIds} from '@vitrina/contract';
import {memoizeByReference} from 'core/primitives/memoizeByReference';

/**
 * Returns a Map from a playlist's id to the ids of the screens that have it. `Playlist.screenIds` is not updated by a change made on a
 * screen, so the app derives it. The result is computed once per `screens` array.
 */
export const groupScreenIdsByPlaylist = memoizeByReference((screens) => {
    const screenIdsByPlaylistId = new Map();

    for (const screen of screens) {
        for (const playlistId of listOwnPlaylistIds(screen)) {
            getOrCreate(screenIdsByPlaylistId, playlistId, () => []).push(screen.id);
        }
    }

    return screenIdsByPlaylistId;
});
