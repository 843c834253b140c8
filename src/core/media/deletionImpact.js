import {
    getScheduleRank,
    hasScheduleEnded,
    isOverrideActive,
    isScheduleActive,
    listOverrideMediaIds,
    listScreenPlaylistIds,
} from '@vitrina/contract';

/**
 * @typedef {object} AffectedScreen
 * @property {string} id
 * @property {string} name
 * @property {'none' | 'scheduled' | 'other'} remainingContent `scheduled` when the screen loses a whole playlist or its override, and keeps
 *     only playlists or items that are limited to some dates, days or hours. An override that expires does not count as
 *     remaining.
 */

const ALL_HOURS_RANK = 2;

/**
 * Returns an AffectedScreen for each of `screens`, online or not, that refers to the deleted media or playlist at any hour.
 *
 * @param {{mediaIds?: string[], playlistId?: string}} deletion
 */
export function listAffectedScreens({mediaIds, playlistId}, {screens, playlists, getRecord, instant}) {
    const deletedMediaIds = new Set(mediaIds);
    const isRemaining = (id) => !deletedMediaIds.has(id) && getRecord('media', id)?.status !== 'failed';
    const describeMedia = (ids) => ({isAffected: ids.some((id) => deletedMediaIds.has(id)), isPlayable: ids.some(isRemaining)});
    const describePlaylist = ({id, items}) =>
        id === playlistId ? {isAffected: true, isPlayable: false} : describeMedia(items.map(({mediaId}) => mediaId));
    const hasOnlyScheduledItems = ({items}) => items.every(({mediaId, schedule}) => schedule || !isRemaining(mediaId));
    const sourceByPlaylistId = new Map(
        playlists.map((playlist) => [
            playlist.id,
            {...describePlaylist(playlist), schedule: playlist.schedule, hasItemGaps: hasOnlyScheduledItems(playlist)},
        ]),
    );

    function describeOverride(override) {
        const source = sourceByPlaylistId.get(override.playlistId) ?? describeMedia(listOverrideMediaIds(override));

        return {...source, schedule: null, isTemporary: Boolean(override.expiresAt)};
    }

    function getRemainingContent(sources, timeZone) {
        const remainingSources = sources.filter(
            ({isPlayable, isTemporary, schedule}) => isPlayable && !isTemporary && !hasScheduleEnded(schedule, instant, timeZone),
        );
        const losesSource = sources.some(({isAffected, isPlayable, hasItemGaps}) => isAffected && (!isPlayable || hasItemGaps));
        const coversAllHours = ({schedule, hasItemGaps}) =>
            !hasItemGaps && getScheduleRank(schedule) >= ALL_HOURS_RANK && isScheduleActive(schedule, instant, timeZone);

        if (remainingSources.length === 0) {
            return losesSource ? 'none' : 'other';
        }

        return losesSource && !remainingSources.some(coversAllHours) ? 'scheduled' : 'other';
    }

    return screens.flatMap((screen) => {
        const {id, name, contentOverride, timeZone} = screen;
        const sources = [
            ...listScreenPlaylistIds(screen).map((assignedId) => sourceByPlaylistId.get(assignedId)),
            isOverrideActive(contentOverride, instant) && describeOverride(contentOverride),
        ].filter(Boolean);

        return sources.some(({isAffected}) => isAffected) ? [{id, name, remainingContent: getRemainingContent(sources, timeZone)}] : [];
    });
}
