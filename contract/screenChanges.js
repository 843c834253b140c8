// A function that returns a screen returns it as a write leaves it, and changes no version or revision.

import isEqual from 'fast-deep-equal';
import {isOverrideActive, listOverrideMediaIds, listOwnPlaylistIds} from './activeContent.js';
import {getMediaType} from './mediaTypes.js';
import {LIMITS} from './limits.js';
import {hasScheduleEnded} from './schedule.js';
import {SCREEN_SETTINGS} from './screenSettings.js';

const WRITABLE_FIELDS = ['name', 'playlistId', 'additionalPlaylistIds', 'contentOverride', 'groupIds', ...Object.keys(SCREEN_SETTINGS)];

function isUsedByPlayer(field, screen) {
    // Groups reach a player only through `groupPlaylistIds`, which is derived after the write.
    if (field === 'groupIds') {
        return false;
    }

    return field === 'operatingHours' ? screen.closedBehavior === 'black' : (SCREEN_SETTINGS[field]?.isSentToPlayers ?? true);
}

/**
 * Compares a screen before and after a write. `before` and `after` have only the fields that differ. The write raises the configVersion
 * exactly when `affectsPlayers` is true, and stores nothing unless `isChanged` is.
 *
 * @param {{isContentChanged?: boolean}} [options] True when a playlist or media item in the screen's config has changed.
 */
export function diffScreens(screen, nextScreen, {isContentChanged = false} = {}) {
    const fields = WRITABLE_FIELDS.filter((field) => !isEqual(screen[field], nextScreen[field]));
    const pickFields = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));

    return {
        before: pickFields(screen),
        after: pickFields(nextScreen),
        isChanged: isContentChanged || fields.length > 0,
        affectsPlayers: isContentChanged || fields.some((field) => isUsedByPlayer(field, nextScreen)),
    };
}

/** Puts the missing ones of `addedIds` first. Beyond the limit, the last playlists that have ended make room; null when too few have. */
function prependPlaylists(screen, addedIds, {getPlaylist, instant}) {
    const currentIds = screen.additionalPlaylistIds;
    const allIds = [...addedIds.filter((id) => !currentIds.includes(id)), ...currentIds];
    const excessCount = allIds.length - LIMITS.additionalPlaylists;
    const hasEnded = (id) => hasScheduleEnded(getPlaylist(id)?.schedule, instant, screen.timeZone);
    const evictedIds = excessCount > 0 ? currentIds.filter(hasEnded).slice(-excessCount) : [];

    return evictedIds.length < excessCount ? null : {...screen, additionalPlaylistIds: allIds.filter((id) => !evictedIds.includes(id))};
}

/**
 * Applies the body of `PATCH /screens/{id}`. Setting `playlistId` ends the override, unless `changes` sets one. Returns null when
 * the screen has no room for `addPlaylistIds`.
 *
 * @param {{getPlaylist: Function, instant: Date | number}} [context] As in `assignPlaylist`. Required with `addPlaylistIds`.
 */
export function applyScreenChanges(screen, request, context) {
    const {addPlaylistIds, removePlaylistIds, addGroupIds, removeGroupIds, ...changes} = request;
    const endsOverride = changes.playlistId !== undefined && changes.contentOverride === undefined;
    const nextScreen = {...screen, ...changes, ...(endsOverride && {contentOverride: null})};

    if (removePlaylistIds) {
        nextScreen.additionalPlaylistIds = nextScreen.additionalPlaylistIds.filter((id) => !removePlaylistIds.includes(id));
    }

    if (addGroupIds || removeGroupIds) {
        nextScreen.groupIds = [...new Set([...nextScreen.groupIds.filter((id) => !removeGroupIds?.includes(id)), ...(addGroupIds ?? [])])];
    }

    return addPlaylistIds ? prependPlaylists(nextScreen, addPlaylistIds, context) : nextScreen;
}

/**
 * Adds a screen to a playlist's `screenIds`. Returns `screen` itself when it has the playlist, and null when it has no room for it.
 *
 * @param {object} assignment
 * @param {string} assignment.playlistId
 * @param {boolean} [assignment.keepExisting] Adds the playlist as the first additional one instead of making it the main one. At the
 *     limit, it displaces the last additional playlist whose schedule has ended at `instant`.
 * @param {string[]} [assignment.replacedPlaylistIds] The screen loses these playlists first.
 * @param {(playlistId: string) => ({schedule: ?object} | undefined)} assignment.getPlaylist
 * @param {Date | number} assignment.instant
 */
export function assignPlaylist(screen, {playlistId, keepExisting, replacedPlaylistIds = [], getPlaylist, instant}) {
    if (listOwnPlaylistIds(screen).includes(playlistId)) {
        return screen;
    }

    const clearedScreen = replacedPlaylistIds.reduce(unassignPlaylist, screen);

    return applyScreenChanges(clearedScreen, keepExisting ? {addPlaylistIds: [playlistId]} : {playlistId}, {getPlaylist, instant});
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
export function isFailedFile(media) {
    return media.status === 'failed' && getMediaType(media).isFile;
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

/** Returns `changes` with its override as it is stored. `failedMediaIds` are left out, as if those files had failed after the write. */
export function normalizeOverride(changes, failedMediaIds) {
    if (!changes.contentOverride) {
        return changes;
    }

    const {expiresAt} = changes.contentOverride;
    const contentOverride = {...changes.contentOverride, expiresAt: expiresAt && new Date(expiresAt).toISOString()};

    return removeOverrideMedia({...changes, contentOverride}, failedMediaIds);
}

/** @returns {Array<{screenIds: string[], changes: object}>} One bulk update per distinct result of `getChanges(screen)`. */
export function groupScreenUpdates(screens, getChanges) {
    const updateByKey = new Map();

    for (const screen of screens) {
        const changes = getChanges(screen);
        const key = JSON.stringify(changes);

        if (!updateByKey.has(key)) {
            updateByKey.set(key, {screenIds: [], changes});
        }

        updateByKey.get(key).screenIds.push(screen.id);
    }

    return [...updateByKey.values()];
}

/** Returns the changes that give `screen` the values `before` and leave its other fields. An override that has expired is not restored. */
export function planScreenRestoration(screen, before, instant) {
    if ('contentOverride' in before) {
        return {...before, contentOverride: isOverrideActive(before.contentOverride, instant) ? before.contentOverride : null};
    }

    // Setting playlistId alone would end the override.
    return 'playlistId' in before ? {...before, contentOverride: screen.contentOverride} : before;
}
