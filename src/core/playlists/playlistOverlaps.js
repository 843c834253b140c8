import {
    addCalendarDays,
    formatTimeOfDay,
    getZonedTime,
    isScheduleActive,
    listScheduleWindows,
    rankScreenPlaylists,
} from '@vitrina/contract';

// A week after the first date, whose windows may be over.
const SEARCHED_DAY_COUNT = 8;

/** True when both schedules are active at one time from `instant` on. The earliest such time is `instant` or the start of a window. */
function hasCommonTime(schedules, instant, timeZone) {
    const {date, minuteOfDay} = getZonedTime(instant, timeZone);
    const currentTime = `${date}T${formatTimeOfDay(minuteOfDay)}`;
    const firstDate = [date, ...schedules.map(({startDate}) => startDate ?? date)].sort().at(-1);
    const windowStartTimes = Array.from({length: SEARCHED_DAY_COUNT}).flatMap((_, dayOffset) =>
        schedules.flatMap(listScheduleWindows).map(({startTime}) => `${addCalendarDays(firstDate, dayOffset)}T${startTime}`),
    );

    // These are wall-clock times, which UTC leaves unchanged.
    return [currentTime, ...windowStartTimes.filter((time) => time > currentTime)].some((time) =>
        schedules.every((schedule) => isScheduleActive(schedule, Date.parse(`${time}:00Z`), 'UTC')),
    );
}

/**
 * Returns the other scheduled playlists of `screen` that have items and share time with `playlist` from `instant` on, in order of
 * precedence. `screen` must have `playlist`. An unscheduled playlist only fills the remaining time, so it overlaps nothing.
 *
 * @returns {Array<{other: Playlist, isWinning: boolean}>} `isWinning` is true when `playlist` precedes `other`.
 */
export function findOverlaps({playlist, screen, getPlaylist, instant}) {
    const rankedPlaylists = rankScreenPlaylists(screen, (id) => (id === playlist.id ? playlist : getPlaylist(id)));

    return rankedPlaylists
        .filter((other) => other !== playlist && playlist.schedule && other.schedule && other.items.length > 0)
        .filter((other) => hasCommonTime([playlist.schedule, other.schedule], instant, screen.timeZone))
        .map((other) => ({other, isWinning: rankedPlaylists.indexOf(playlist) < rankedPlaylists.indexOf(other)}));
}
