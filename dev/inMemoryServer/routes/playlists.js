import {isDeepStrictEqual} from 'node:util';
import {
    assignItemIds,
    assignPlaylist,
    getItemDurationRange,
    isInAnyGroup,
    listConfigPlaylistIds,
    playlistChangesSchema,
    playlistRequestSchema,
    removePlaylistReferences,
    resolveItemSchedule,
    unassignPlaylist,
} from '@vitrina/contract';
import {buildPlaylist, buildPlaylistItems, createId} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {transformScreens} from './screens.js';

export function createPlaylistRoutes({database}) {
    function resolveItems(items, storedItems = []) {
        return buildPlaylistItems(
            assignItemIds(items, storedItems, createId).map((item) => {
                const {id, mediaId, durationSec} = item;
                const schedule = resolveItemSchedule(
                    item,
                    storedItems.find((storedItem) => storedItem.id === id),
                );
                const {minSec, maxSec, defaultSec} = getItemDurationRange(database.getRecord('media', mediaId));

                if (durationSec < minSec || durationSec > maxSec) {
                    throw new HttpError(
                        'validation_failed',
                        undefined,
                        `durationSec must be between ${minSec} and ${maxSec}, got ${durationSec}`,
                    );
                }

                return {id, mediaId, durationSec: durationSec ?? defaultSec, ...(schedule && {schedule})};
            }),
        );
    }

    /** Changes nothing when it throws. */
    function assignScreens(playlistId, screenIds, {isContentChanged, ...options}) {
        const assignment = {...options, playlistId, getPlaylist: (id) => database.getRecord('playlists', id), instant: Date.now()};
        const listedScreens = new Set(screenIds.map((id) => database.getRecord('screens', id)));

        transformScreens(
            database,
            (screen) => (listedScreens.has(screen) ? assignPlaylist(screen, assignment) : unassignPlaylist(screen, playlistId)),
            (screen) => isContentChanged && listConfigPlaylistIds(screen).includes(playlistId),
        );
    }

    /** Returns the playlist's `groupIds` in their stored order. */
    function assignGroups(playlist, groupIds, clearedPlaylistIds = []) {
        const addedIds = groupIds.filter((id) => !playlist.groupIds.includes(id));

        database.groupAssignments = [
            ...addedIds.map((groupId) => ({playlistId: playlist.id, groupId})),
            ...database.groupAssignments.filter(({playlistId, groupId}) => playlistId !== playlist.id || groupIds.includes(groupId)),
        ];
        transformScreens(database, (screen) =>
            isInAnyGroup(screen, addedIds) ? clearedPlaylistIds.reduce(unassignPlaylist, screen) : screen,
        );

        return [...playlist.groupIds.filter((id) => groupIds.includes(id)), ...addedIds];
    }

    const assertGroupsExist = (groupIds) => groupIds.forEach((id) => database.getRecord('groups', id));

    return {
        'POST /playlists': ({body}) => {
            const {
                items,
                screenIds = [],
                keepExisting,
                replacedPlaylistIds,
                groupIds = [],
                clearedPlaylistIds,
                ...fields
            } = parseInput(playlistRequestSchema, body);
            const playlist = buildPlaylist({...fields, items: resolveItems(items)});

            assertGroupsExist(groupIds);
            assignScreens(playlist.id, screenIds, {keepExisting, replacedPlaylistIds});

            return database.insertRecord('playlists', {...playlist, groupIds: assignGroups(playlist, groupIds, clearedPlaylistIds)});
        },
        'PATCH /playlists/:id': ({id, body, user}) => {
            const playlist = database.getRecord('playlists', id);
            const {
                items,
                screenIds = playlist.screenIds,
                keepExisting,
                replacedPlaylistIds,
                groupIds = playlist.groupIds,
                clearedPlaylistIds,
                updatedAt,
                ...fields
            } = parseInput(playlistChangesSchema, body);

            if (updatedAt && updatedAt !== playlist.updatedAt) {
                throw new HttpError('playlist_conflict', {
                    userName: database.users.find((other) => other.id === playlist.updatedBy)?.displayName ?? null,
                });
            }

            const changes = {
                ...fields,
                items: items ? resolveItems(items, playlist.items) : playlist.items,
                updatedBy: user.id,
                updatedAt: new Date(Math.max(Date.now(), Date.parse(playlist.updatedAt) + 1)).toISOString(),
            };
            const isContentChanged = ['items', 'schedule'].some(
                (field) => field in changes && !isDeepStrictEqual(changes[field], playlist[field]),
            );

            assertGroupsExist(groupIds);
            assignScreens(id, screenIds, {keepExisting, replacedPlaylistIds, isContentChanged});

            return database.updateRecord('playlists', id, {...changes, groupIds: assignGroups(playlist, groupIds, clearedPlaylistIds)});
        },
        'DELETE /playlists/:id': ({id}) => {
            database.groupAssignments = database.groupAssignments.filter(({playlistId}) => playlistId !== id);
            transformScreens(database, (screen) => removePlaylistReferences(screen, id));
            database.deleteRecord('playlists', id);
        },
    };
}
