import {listScreenPlaylistIds, resolveActiveContent} from '@vitrina/contract';

/**
 * Returns the result of `resolveActiveContent` for the records of `getRecord(collectionName, id)`. An override also has its `media`, and
 * both it and a playlist have a `name`.
 */
export function getActiveContent(screen, getRecord, instant) {
    const content = resolveActiveContent({
        screen,
        instant,
        getPlaylist: (playlistId) => getRecord('playlists', playlistId),
        // The server removes every reference to deleted media, so an unknown record is one that has not loaded yet.
        isMediaPlayable: (mediaId) => (getRecord('media', mediaId)?.status ?? 'ready') === 'ready',
    });
    const media = content.mediaId && getRecord('media', content.mediaId);

    return {...content, media, name: (media ?? content.playlist)?.name};
}

/** Returns the ids of the ready media that a preview steps through: the override, then the playlist that plays now or else the first one. */
export function listPreviewMediaIds(screen, getRecord, instant) {
    const {mediaId: overrideMediaId} = getActiveContent(screen, getRecord, instant);
    const playlist =
        getActiveContent({...screen, contentOverride: null}, getRecord, instant).playlist ??
        getRecord('playlists', listScreenPlaylistIds(screen)[0]);
    const mediaIds = new Set([overrideMediaId, ...(playlist?.items ?? []).map(({mediaId}) => mediaId)]);

    return [...mediaIds].filter((mediaId) => getRecord('media', mediaId)?.status === 'ready');
}

/** Returns the first of `playlists` that plays at all hours, so that no playlist after it ever does. Entries may be undefined. */
export function findBlockingPlaylist(playlists) {
    return playlists.find((playlist) => playlist && !playlist.schedule && playlist.items.length > 0);
}
