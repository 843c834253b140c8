import {isOverrideActive, listOverrideMediaIds, listScreenPlaylistIds} from '@vitrina/contract';
import {getActiveContent, listDueMediaIds} from 'core/screens/screenContent';

/** Returns `{id, name, becomesEmpty}` for each playlist that has one of `mediaIds`. `becomesEmpty` means that it has no other item. */
export function listUsingPlaylists(playlists, mediaIds) {
    const mediaIdSet = new Set(mediaIds);
    const isListed = ({mediaId}) => mediaIdSet.has(mediaId);

    return playlists
        .filter(({items}) => items.some(isListed))
        .map(({id, name, items}) => ({id, name, becomesEmpty: items.every(isListed)}));
}

/** Returns the Set of the media ids that a playlist has, or that a screen's override shows at `instant`. */
export function collectUsedMediaIds({playlists, screens, instant}) {
    const overrides = screens.map(({contentOverride}) => contentOverride).filter((override) => isOverrideActive(override, instant));

    return new Set([...playlists.flatMap(({items}) => items.map(({mediaId}) => mediaId)), ...overrides.flatMap(listOverrideMediaIds)]);
}

/** Returns the connected screens whose active playlist or override has one of `mediaIds` at `instant`. */
export function listShowingScreens({screens, playlistIds, mediaIds, getRecord, instant}) {
    const mediaIdSet = new Set(mediaIds.filter((id) => getRecord('media', id)?.status === 'ready'));
    const playlistIdSet = new Set(
        playlistIds.filter((id) => getRecord('playlists', id)?.items.some(({mediaId}) => mediaIdSet.has(mediaId))),
    );
    // Evaluating a schedule is costly, so only the screens that refer to the items are resolved.
    const hasCandidatePlaylist = (screen) => listScreenPlaylistIds(screen).some((id) => playlistIdSet.has(id));
    const isCandidateOverride = (override) =>
        playlistIdSet.has(override?.playlistId) || listOverrideMediaIds(override).some((id) => mediaIdSet.has(id));

    return screens.filter((screen) => {
        if (
            screen.status === 'offline' ||
            screen.isConnected === false ||
            !(hasCandidatePlaylist(screen) || isCandidateOverride(screen.contentOverride))
        ) {
            return false;
        }

        const content = getActiveContent(screen, getRecord, instant);
        const playlistMediaIds = listDueMediaIds(content.basePlaylist ?? content.playlist, instant, screen.timeZone);

        return [content.mediaIds, playlistMediaIds].some((ids) => ids?.some((id) => mediaIdSet.has(id)));
    });
}
