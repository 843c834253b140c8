import {assignItemIds, getItemDurationRange, listScreenPlaylistIds, playlistChangesSchema, playlistRequestSchema} from '@vitrina/contract';
import {buildPlaylist, buildPlaylistItems, createId} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {configureScreen} from './screens.js';

export function createPlaylistRoutes({database}) {
    function resolveItems(items, storedItems = []) {
        return buildPlaylistItems(
            assignItemIds(items, storedItems, createId).map(({id, mediaId, durationSec}) => {
                const {maxSec, defaultSec} = getItemDurationRange(database.getRecord('media', mediaId));

                if (durationSec > maxSec) {
                    throw new HttpError('validation_failed', undefined, `durationSec must be at most ${maxSec}, got ${durationSec}`);
                }

                return {id, mediaId, durationSec: durationSec ?? defaultSec};
            }),
        );
    }

    function assignScreens(id, screenIds, keepExisting) {
        for (const screen of database.listRecords('screens')) {
            const playlistIds = listScreenPlaylistIds(screen);

            if (screenIds.includes(screen.id) && !playlistIds.includes(id)) {
                configureScreen(database, screen.id, {playlistId: id, ...(keepExisting && {additionalPlaylistIds: playlistIds})});
            } else if (!screenIds.includes(screen.id) && playlistIds.includes(id)) {
                configureScreen(database, screen.id, {
                    ...(screen.playlistId === id && {playlistId: null}),
                    additionalPlaylistIds: screen.additionalPlaylistIds.filter((otherId) => otherId !== id),
                });
            }
        }
    }

    return {
        'POST /playlists': ({body}) => {
            const {items, screenIds = [], keepExisting, ...fields} = parseInput(playlistRequestSchema, body);
            const {id} = database.insertRecord('playlists', buildPlaylist({...fields, items: resolveItems(items)}));

            assignScreens(id, screenIds, keepExisting);

            return database.getRecord('playlists', id);
        },
        'PATCH /playlists/:id': ({id, body}) => {
            const playlist = database.getRecord('playlists', id);
            const {items, screenIds = playlist.screenIds, keepExisting, updatedAt, ...fields} = parseInput(playlistChangesSchema, body);

            if (updatedAt && updatedAt !== playlist.updatedAt) {
                throw new HttpError('playlist_conflict');
            }

            const changes = {
                ...fields,
                items: items ? resolveItems(items, playlist.items) : playlist.items,
                updatedAt: new Date(Math.max(Date.now(), Date.parse(playlist.updatedAt) + 1)).toISOString(),
            };

            assignScreens(id, screenIds, keepExisting);

            return database.updateRecord('playlists', id, changes);
        },
        'DELETE /playlists/:id': ({id}) => {
            assignScreens(id, []);
            database.deleteRecord('playlists', id);
        },
    };
}
