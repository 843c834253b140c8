import {isScheduleActive} from './schedule.js';

/** Returns the ids of a screen's playlists in priority order. */
export function listScreenPlaylistIds(screen) {
    return screen.playlistId ? [screen.playlistId, ...screen.additionalPlaylistIds] : screen.additionalPlaylistIds;
}

export function isOverrideActive(contentOverride, instant) {
    return Boolean(contentOverride) && (!contentOverride.expiresAt || Date.parse(contentOverride.expiresAt) > Number(instant));
}

/**
 * Decides what a screen plays at `instant`.
 *
 * @param {object} options
 * @param {object} options.screen A Screen, or the player's config message.
 * @param {(playlistId: string) => ({schedule: ?object, items: {mediaId: string}[]} | undefined)} options.getPlaylist
 * @param {(mediaId: string) => boolean} options.isMediaPlayable
 * @param {Date | number} options.instant
 * @returns {{type: 'override', mediaId: string} | {type: 'playlist', playlist: object} | {type: 'idle'}}
 */
export function resolveActiveContent({screen, getPlaylist, isMediaPlayable, instant}) {
    if (isOverrideActive(screen.contentOverride, instant) && isMediaPlayable(screen.contentOverride.mediaId)) {
        return {type: 'override', mediaId: screen.contentOverride.mediaId};
    }

    for (const playlistId of listScreenPlaylistIds(screen)) {
        const playlist = getPlaylist(playlistId);

        if (
            playlist &&
            isScheduleActive(playlist.schedule, instant, screen.timeZone) &&
            playlist.items.some((item) => isMediaPlayable(item.mediaId))
        ) {
            return {type: 'playlist', playlist};
        }
    }

    return {type: 'idle'};
}
