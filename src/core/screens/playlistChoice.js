import {getZonedDayBounds, groupScreenUpdates, hasScheduleEnded, isDarkWhenClosed, isScreenClosed} from '@vitrina/contract';
import {findOverlaps} from 'core/playlists/playlistOverlaps';
import {buildDayTimeline} from 'core/schedule/dayTimeline';
import {getActiveContent, isPlaylistPlaying} from 'core/screens/screenContent';

/** Returns the bulk updates for `changes`. A main playlist that has a schedule stays as an additional one when another takes its place. */
export function planScreenChanges(screenIds, changes, getRecord, nowMs) {
    function getChanges({playlistId, additionalPlaylistIds, timeZone}) {
        const schedule = changes.playlistId && changes.playlistId !== playlistId && getRecord('playlists', playlistId)?.schedule;
        const isRetained = schedule && !additionalPlaylistIds.includes(playlistId) && !hasScheduleEnded(schedule, nowMs, timeZone);

        return isRetained ? {...changes, addPlaylistIds: [playlistId]} : changes;
    }

    return groupScreenUpdates(
        screenIds.map((id) => getRecord('screens', id) ?? {id}),
        getChanges,
    );
}

/** Returns `{screenIds, screen}` for each set of screens that play the same at all times. `screen` has the fields that decide that. */
function groupScreensByContent(screens) {
    const pickFields = ({
        timeZone,
        playlistId,
        additionalPlaylistIds,
        groupPlaylistIds,
        contentOverride,
        closedBehavior,
        operatingHours,
    }) => ({
        timeZone,
        playlistId,
        additionalPlaylistIds,
        groupPlaylistIds,
        contentOverride,
        ...(isDarkWhenClosed({closedBehavior, operatingHours}) && {closedBehavior, operatingHours}),
    });

    return groupScreenUpdates(screens, pickFields).map(({screenIds, changes}) => ({screenIds, screen: changes}));
}

export function groupScreensNotPlaying(screens, playlistId, getRecord, nowMs) {
    return groupScreensByContent(screens).filter(({screen}) => !isPlaylistPlaying(getActiveContent(screen, getRecord, nowMs), playlistId));
}

/** Returns the playlists that `playlist` would precede and follow in common hours, once it is added to `screens`. */
export function listAdditionOverlaps(screens, playlist, getRecord, instant) {
    const overlaps = groupScreensByContent(screens).flatMap(({screen}) => {
        const currentIds = screen.additionalPlaylistIds;
        const additionalPlaylistIds = currentIds.includes(playlist.id) ? currentIds : [playlist.id, ...currentIds];

        return findOverlaps({
            playlist,
            screen: {...screen, additionalPlaylistIds},
            getPlaylist: (id) => getRecord('playlists', id),
            instant,
        });
    });
    const listOthers = (isWinning) => [...new Set(overlaps.filter((overlap) => overlap.isWinning === isWinning).map(({other}) => other))];

    return {lowerPriority: listOthers(true), higherPriority: listOthers(false)};
}

/**
 * Returns the bulk updates of "Play it now" for those of `screens` that play something else. Each override ends when the playlist starts by
 * its schedule or the screen next goes dark that day, and otherwise at the screen's midnight. It lights a screen that is dark now.
 */
export function planImmediatePlay(screens, playlistId, getRecord, nowMs) {
    return groupScreensNotPlaying(screens, playlistId, getRecord, nowMs).map(({screenIds, screen}) => {
        const nextSegment = buildDayTimeline({...screen, contentOverride: null}, getRecord, nowMs).find(
            ({content, contentId, startMs}) => (contentId === playlistId || content.type === 'closed') && startMs > nowMs,
        );
        const expiresAt = new Date(nextSegment?.startMs ?? getZonedDayBounds(nowMs, screen.timeZone).endMs).toISOString();
        const isOnlyOverridden = isPlaylistPlaying(getActiveContent({...screen, contentOverride: null}, getRecord, nowMs), playlistId);
        const contentOverride = {playlistId, expiresAt, ...(isScreenClosed(screen, nowMs) && {showWhenClosed: true})};

        return {screenIds, changes: {contentOverride: isOnlyOverridden ? null : contentOverride}};
    });
}
