import {listScreenPlaylistIds, resolveActiveContent} from '@vitrina/contract';

/**
 * Returns the result of `resolveActiveContent` for the records of `getRecord(collectionName, id)`. An override of files also has the first
 * one as `media`. `name` is that of `media` or of the playlist.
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

/** Two contents of one screen have the same key when they play the same loop. */
export function getContentKey({playlist, mediaId, basePlaylist}) {
    return [playlist?.id ?? mediaId, basePlaylist?.id].join();
}

/** True when the loop of `content` contains the playlist: by its schedule, as an override, or beside an appended override. */
export function isPlaylistPlaying({playlist, basePlaylist}, playlistId) {
    return playlist?.id === playlistId || basePlaylist?.id === playlistId;
}

/** Returns the ids of the ready media that a preview steps through: the override, then the playlist that plays now or else the first one. */
export function listPreviewMediaIds(screen, getRecord, instant) {
    const {mediaIds: overrideMediaIds = []} = getActiveContent(screen, getRecord, instant);
    const playlist =
        getActiveContent({...screen, contentOverride: null}, getRecord, instant).playlist ??
        getRecord('playlists', listScreenPlaylistIds(screen)[0]);
    const mediaIds = new Set([...overrideMediaIds, ...(playlist?.items ?? []).map(({mediaId}) => mediaId)]);

    return [...mediaIds].filter((mediaId) => getRecord('media', mediaId)?.status === 'ready');
}
