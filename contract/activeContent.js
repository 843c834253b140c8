import {isScheduleActive, isScheduleLimitedToDaysOrHours} from './schedule.js';

/**
 * Has exactly one of `mediaId`, `mediaIds` and `playlistId`.
 *
 * @typedef {object} ContentOverride
 * @property {string} [mediaId]
 * @property {string[]} [mediaIds]
 * @property {string} [playlistId] Plays whatever its schedule.
 * @property {?string} expiresAt
 * @property {'replace' | 'append'} [mode] `replace` when absent.
 * @property {boolean} [showWhenClosed] Also plays while the screen would be dark.
 */

/**
 * @typedef {object} ActiveContent
 * @property {'closed' | 'override' | 'playlist' | 'idle'} type `closed` is a black panel.
 * @property {Playlist} [playlist] The playlist that plays, which for an override is the one of its `playlistId`.
 * @property {string[]} [mediaIds] The playable media of an override of any shape, in order.
 * @property {string} [mediaId] The first of `mediaIds`, unless the override is a playlist.
 * @property {Playlist} [basePlaylist] The playlist to whose loop an `append` override is added.
 */

/** Returns the ids of the playlists that have the screen in `screenIds`, each once, the main one first. */
export function listOwnPlaylistIds({playlistId, additionalPlaylistIds}) {
    return playlistId ? [playlistId, ...additionalPlaylistIds.filter((id) => id !== playlistId)] : additionalPlaylistIds;
}

/**
 * Returns the ids of a screen's own and its groups' playlists, each once, in the order that breaks ties between equal ranks. A player's
 * config has no `groupPlaylistIds`: they end its `additionalPlaylistIds`.
 */
export function listScreenPlaylistIds(screen) {
    const ownIds = listOwnPlaylistIds(screen);

    return screen.groupPlaylistIds?.length > 0 ? [...new Set([...ownIds, ...screen.groupPlaylistIds])] : ownIds;
}

/** Returns the ids of the media that an override names itself: none for null or for a playlist override. */
export function listOverrideMediaIds(contentOverride) {
    return contentOverride?.mediaId ? [contentOverride.mediaId] : (contentOverride?.mediaIds ?? []);
}

export function isOverrideActive(contentOverride, instant) {
    return Boolean(contentOverride) && (!contentOverride.expiresAt || Date.parse(contentOverride.expiresAt) > Number(instant));
}

/** True when the screen has hours in which its panel is black. */
export function isDarkWhenClosed({closedBehavior, operatingHours}) {
    return closedBehavior === 'black' && Boolean(operatingHours);
}

/** True when the panel is black at `instant`, unless an override has `showWhenClosed`. */
export function isScreenClosed(screen, instant) {
    return isDarkWhenClosed(screen) && !isScheduleActive(screen.operatingHours, instant, screen.timeZone);
}

/** Of two playlists that are in schedule, the one with the lower rank plays. */
export function getScheduleRank(schedule) {
    if (!schedule) {
        return 3;
    }

    if (schedule.endDate) {
        return 0;
    }

    return isScheduleLimitedToDaysOrHours(schedule) ? 1 : 2;
}

/** Returns a screen's playlists in order of precedence, without those for which `getPlaylist` returns undefined. */
export function rankScreenPlaylists(screen, getPlaylist) {
    const playlists = listScreenPlaylistIds(screen)
        .map((playlistId) => getPlaylist(playlistId))
        .filter(Boolean);

    // Array.prototype.sort is not stable in the Chromium of older TVs.
    return [...playlists].sort(
        (left, right) =>
            getScheduleRank(left.schedule) - getScheduleRank(right.schedule) || playlists.indexOf(left) - playlists.indexOf(right),
    );
}

function isItemDue({mediaId, schedule}, {screen, isMediaPlayable, instant}) {
    return isScheduleActive(schedule, instant, screen.timeZone) && isMediaPlayable(mediaId);
}

function findActivePlaylist(options) {
    const {screen, getPlaylist, instant} = options;

    return rankScreenPlaylists(screen, getPlaylist).find(
        ({schedule, items}) => isScheduleActive(schedule, instant, screen.timeZone) && items.some((item) => isItemDue(item, options)),
    );
}

/** Returns null when the override has nothing to play. */
function resolveOverride(options) {
    const {screen, getPlaylist} = options;
    const {playlistId, mode} = screen.contentOverride;
    const playlist = playlistId && getPlaylist(playlistId);
    const items = playlist ? playlist.items : listOverrideMediaIds(screen.contentOverride).map((mediaId) => ({mediaId}));
    const mediaIds = items.filter((item) => isItemDue(item, options)).map(({mediaId}) => mediaId);

    if (mediaIds.length === 0) {
        return null;
    }

    return {
        type: 'override',
        mediaIds,
        ...(playlist ? {playlist} : {mediaId: mediaIds[0]}),
        ...(mode === 'append' && {basePlaylist: findActivePlaylist(options)}),
    };
}

/**
 * Decides what a screen plays at `instant`.
 *
 * @param {object} options
 * @param {Screen} options.screen A Screen, or the player's config message.
 * @param {(playlistId: string) => ({schedule: ?Schedule, items: PlaylistItem[]} | undefined)} options.getPlaylist
 * @param {(mediaId: string) => boolean} options.isMediaPlayable
 * @param {Date | number} options.instant
 * @returns {ActiveContent}
 */
export function resolveActiveContent(options) {
    const {screen, instant} = options;
    const override = isOverrideActive(screen.contentOverride, instant) && resolveOverride(options);

    if (isScreenClosed(screen, instant) && !(override && screen.contentOverride.showWhenClosed)) {
        return {type: 'closed'};
    }

    if (override) {
        return override;
    }

    const playlist = findActivePlaylist(options);

    return playlist ? {type: 'playlist', playlist} : {type: 'idle'};
}

/** Returns the ids of the playlists in the screen's config: its own, its groups' and its override's. */
export function listConfigPlaylistIds(screen) {
    return [...new Set(listScreenPlaylistIds(screen).concat(screen.contentOverride?.playlistId ?? []))];
}
