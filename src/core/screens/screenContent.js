import {isDarkWhenClosed, isScheduleActive, listConfigPlaylistIds, listScreenPlaylistIds, resolveActiveContent} from '@vitrina/contract';

/** The server removes every reference to deleted media, so an unknown record is one that has not loaded yet. */
function isMediaPlayable(mediaId, getRecord) {
    return (getRecord('media', mediaId)?.status ?? 'ready') === 'ready';
}

/**
 * Returns the result of `resolveActiveContent` for the records of `getRecord(collectionName, id)`. An override of files also has the first
 * one as `media`. `name` is that of `media` or of the playlist.
 */
export function getActiveContent(screen, getRecord, instant) {
    const content = resolveActiveContent({
        screen,
        instant,
        getPlaylist: (playlistId) => getRecord('playlists', playlistId),
        isMediaPlayable: (mediaId) => isMediaPlayable(mediaId, getRecord),
    });
    const media = content.mediaId && getRecord('media', content.mediaId);

    return {...content, media, name: (media ?? content.playlist)?.name};
}

/** Two contents of one screen have the same key when they play the same loop. */
export function getContentKey({type, playlist, mediaId, basePlaylist}) {
    return [playlist?.id ?? mediaId ?? type, basePlaylist?.id].join();
}

/** Returns the schedules that can change the screen's content key. Those of items count only where they can leave a playlist with no item. */
export function listContentSchedules(screen, getRecord) {
    const playlists = listConfigPlaylistIds(screen).flatMap((playlistId) => getRecord('playlists', playlistId) ?? []);
    const isAlwaysDue = ({mediaId, schedule}) => !schedule && isMediaPlayable(mediaId, getRecord);
    const items = playlists.flatMap((playlist) => (playlist.items.some(isAlwaysDue) ? [] : playlist.items));

    return [...playlists, ...items].flatMap(({schedule}) => schedule ?? []).concat(isDarkWhenClosed(screen) ? screen.operatingHours : []);
}

/** Returns the media ids of the items of `playlist`, which may be undefined, that are in schedule at `instant`. */
export function listDueMediaIds(playlist, instant, timeZone) {
    return (playlist?.items ?? []).filter(({schedule}) => isScheduleActive(schedule, instant, timeZone)).map(({mediaId}) => mediaId);
}

/** True when the loop of `content` contains the playlist: by its schedule, as an override, or beside an appended override. */
export function isPlaylistPlaying({playlist, basePlaylist}, playlistId) {
    return playlist?.id === playlistId || basePlaylist?.id === playlistId;
}

/** Returns the ids of the ready media that a preview steps through: the override, then the playlist that plays now or else the first one. */
export function listPreviewMediaIds(screen, getRecord, instant) {
    const openScreen = {...screen, closedBehavior: 'play'};
    const {mediaIds: overrideMediaIds = []} = getActiveContent(openScreen, getRecord, instant);
    const playlist =
        getActiveContent({...openScreen, contentOverride: null}, getRecord, instant).playlist ??
        getRecord('playlists', listScreenPlaylistIds(screen)[0]);
    const mediaIds = new Set([...overrideMediaIds, ...listDueMediaIds(playlist, instant, screen.timeZone)]);

    return [...mediaIds].filter((mediaId) => getRecord('media', mediaId)?.status === 'ready');
}
