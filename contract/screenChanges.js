// Each function returns the screen as a write leaves it, and changes no version or revision.

import {listOverrideMediaIds, listScreenPlaylistIds} from './activeContent.js';
import {LIMITS} from './limits.js';
import {hasScheduleEnded} from './schedule.js';

/** Applies the body of `PATCH /screens/{id}`. Setting `playlistId` ends the override, unless `changes` sets one. */
export function applyScreenChanges(screen, changes) {
    const endsOverride = changes.playlistId !== undefined && changes.contentOverride === undefined;

    return {...screen, ...changes, ...(endsOverride && {contentOverride: null})};
}

/**
 * Adds a screen to a playlist's `screenIds`. Returns `screen` itself when it has the playlist, and null when it has no room for it.
 *
 * @param {object} assignment
 * @param {string} assignment.playlistId
 * @param {boolean} [assignment.keepExisting] Adds the playlist as the first additional one instead of making it the main one. At the
 *     limit, it displaces the last additional playlist whose schedule has ended at `instant`.
 * @param {(playlistId: string) => ({schedule: ?object} | undefined)} assignment.getPlaylist
 * @param {Date | number} assignment.instant
 */
export function assignPlaylist(screen, {playlistId, keepExisting, getPlaylist, instant}) {
    if (listScreenPlaylistIds(screen).includes(playlistId)) {
        return screen;
    }

    if (!keepExisting) {
        return applyScreenChanges(screen, {playlistId});
    }

    const currentIds = screen.additionalPlaylistIds;
    const hasEnded = (id) => hasScheduleEnded(getPlaylist(id)?.schedule, instant, screen.timeZone);
    const displacedId = currentIds.length >= LIMITS.additionalPlaylists ? currentIds.filter(hasEnded).pop() : undefined;
    const additionalPlaylistIds = [playlistId, ...currentIds.filter((id) => id !== displacedId)];

    return additionalPlaylistIds.length > LIMITS.additionalPlaylists ? null : {...screen, additionalPlaylistIds};
}

/** Removes a screen from a playlist's `screenIds`. An override that shows the playlist stays. */
export function unassignPlaylist(screen, playlistId) {
    return {
        ...screen,
        playlistId: screen.playlistId === playlistId ? null : screen.playlistId,
        additionalPlaylistIds: screen.additionalPlaylistIds.filter((id) => id !== playlistId),
    };
}

/** Removes every reference to a deleted playlist. */
export function removePlaylistReferences(screen, playlistId) {
    const contentOverride = screen.contentOverride?.playlistId === playlistId ? null : screen.contentOverride;

    return {...unassignPlaylist(screen, playlistId), contentOverride};
}

/** A failed file leaves every override. A failed web page stays, because the server renders it again while a screen uses it. */
export function isFailedFile({type, status}) {
    return status === 'failed' && type !== 'webpage';
}

/** Removes deleted or failed media from the override, which ends with its last item. */
export function removeOverrideMedia(screen, removedMediaIds) {
    const currentIds = listOverrideMediaIds(screen.contentOverride);
    const mediaIds = currentIds.filter((id) => !removedMediaIds.includes(id));

    if (mediaIds.length === currentIds.length) {
        return screen;
    }

    return {...screen, contentOverride: mediaIds.length > 0 ? {...screen.contentOverride, mediaIds} : null};
}
