import {resolveActiveContent} from '@vitrina/contract';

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
