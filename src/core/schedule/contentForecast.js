import {
    addCalendarDays,
    formatTimeOfDay,
    getZonedTime,
    hasScheduleEnded,
    isOverrideActive,
    MS_PER_MINUTE,
    parseTimeOfDay,
    rankScreenPlaylists,
} from '@vitrina/contract';
import {ISO_WEEKDAYS} from 'core/schedule/weeklySchedule';
import {getActiveContent, getContentKey, isPlaylistPlaying} from 'core/screens/screenContent';

/**
 * @typedef {{date: string, minuteOfDay: number}} LocalTime A wall-clock time in a screen's time zone.
 * @typedef {Array<{startsAt: LocalTime, content: object}>} Forecast Starts with the current content. The last entry never ends.
 */

// Between two dates that a schedule names, the content repeats weekly. One more day covers a window that runs past midnight.
const DAY_OFFSETS = [0, ...ISO_WEEKDAYS, ISO_WEEKDAYS.length + 1];

/** Returns the instant at which a clock in UTC shows `localTime`. */
function toWallClockMs({date, minuteOfDay}) {
    return Date.parse(date) + minuteOfDay * MS_PER_MINUTE;
}

/** Returns the wall-clock instants after `now` at which the content can differ from that of all earlier weeks, in ascending order. */
function listBoundaries(schedules, now, expiry) {
    const namedDates = [now.date, expiry?.date, ...schedules.flatMap(({startDate, endDate}) => [startDate, endDate])];
    const dates = namedDates
        .filter((date) => date >= now.date)
        .flatMap((date) => DAY_OFFSETS.map((offset) => addCalendarDays(date, offset)));
    const minutes = [0, ...schedules.flatMap(({startTime, endTime}) => [startTime, endTime].map(parseTimeOfDay))];
    const localTimes = [expiry ?? now, ...dates.flatMap((date) => minutes.map((minuteOfDay) => ({date, minuteOfDay})))];
    const nowMs = toWallClockMs(now);

    return [...new Set(localTimes.map(toWallClockMs))].filter((instant) => instant > nowMs).sort((left, right) => left - right);
}

/** @returns {Forecast} The changes of what `screen` plays. Weeks that repeat an earlier one are left out. */
export function forecastContent(screen, getRecord, nowMs) {
    const {timeZone, contentOverride} = screen;
    const now = getZonedTime(nowMs, timeZone);
    const override = isOverrideActive(contentOverride, nowMs) ? contentOverride : null;
    // An override that expires within the current minute must still end after `now`.
    const expiry = override?.expiresAt && getZonedTime(Math.max(Date.parse(override.expiresAt), nowMs + MS_PER_MINUTE), timeZone);
    const schedules = rankScreenPlaylists(screen, (id) => getRecord('playlists', id)).flatMap(({schedule}) => schedule ?? []);
    // Schedules are in wall-clock time, so evaluating them in UTC needs no conversion from a local time to an instant.
    const wallClockScreen = {
        ...screen,
        timeZone: 'UTC',
        contentOverride: expiry ? {...override, expiresAt: `${expiry.date}T${formatTimeOfDay(expiry.minuteOfDay)}:00Z`} : override,
    };
    const forecast = [{startsAt: now, content: getActiveContent(screen, getRecord, nowMs)}];

    for (const instant of listBoundaries(schedules, now, expiry)) {
        const content = getActiveContent(wallClockScreen, getRecord, instant);

        if (getContentKey(content) !== getContentKey(forecast.at(-1).content)) {
            forecast.push({startsAt: getZonedTime(instant, 'UTC'), content});
        }
    }

    return forecast;
}

/**
 * When a playlist plays on a screen.
 *
 * @typedef {object} PlaylistTiming
 * @property {'playing' | 'upcoming' | 'ended' | 'empty' | 'overridden' | 'outranked'} state The last four are the reasons for no next start.
 * @property {LocalTime} [changesAt] The end of `playing`, if it has one, or the start of `upcoming`.
 */

/** @returns {PlaylistTiming} */
export function getPlaylistTiming([current, ...upcoming], {id, schedule, items}) {
    const isPlaying = isPlaylistPlaying(current.content, id);
    const changesAt = upcoming.find(({content}) => isPlaylistPlaying(content, id) !== isPlaying)?.startsAt;

    if (isPlaying || changesAt) {
        return {state: isPlaying ? 'playing' : 'upcoming', changesAt};
    }

    if (hasScheduleEnded(schedule, toWallClockMs(current.startsAt), 'UTC')) {
        return {state: 'ended'};
    }

    if (items.length === 0) {
        return {state: 'empty'};
    }

    const isOverridden = upcoming.length === 0 && current.content.type === 'override' && !current.content.basePlaylist;

    return {state: isOverridden ? 'overridden' : 'outranked'};
}
