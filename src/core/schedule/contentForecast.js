import {addCalendarDays, formatTimeOfDay, getZonedTime, hasScheduleEnded, isOverrideActive, MS_PER_MINUTE} from '@vitrina/contract';
import {ISO_WEEKDAYS, listBoundaryMinutes} from 'core/schedule/weeklySchedule';
import {getActiveContent, getContentKey, isPlaylistPlaying, listContentSchedules} from 'core/screens/screenContent';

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
    const dates = [...new Set(namedDates)]
        .filter((date) => date >= now.date)
        .flatMap((date) => DAY_OFFSETS.map((offset) => addCalendarDays(date, offset)));
    const minutes = [0, ...listBoundaryMinutes(schedules)];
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
    const schedules = listContentSchedules(screen, getRecord);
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
 * @property {'playing' | 'upcoming' | 'ended' | 'empty' | 'itemsEnded' | 'overridden' | 'closed' | 'outranked'} state All but the first
 *     two are reasons for no next start. With `closed`, the screen is dark or plays something else in all of the playlist's hours.
 * @property {LocalTime} [changesAt] The end of `playing`, if it has one, or the start of `upcoming`.
 */

/** @returns {PlaylistTiming} */
export function getPlaylistTiming([current, ...upcoming], {id, schedule, items}) {
    const isPlaying = isPlaylistPlaying(current.content, id);
    const changesAt = upcoming.find(({content}) => isPlaylistPlaying(content, id) !== isPlaying)?.startsAt;

    if (isPlaying || changesAt) {
        return {state: isPlaying ? 'playing' : 'upcoming', changesAt};
    }

    const nowMs = toWallClockMs(current.startsAt);

    if (hasScheduleEnded(schedule, nowMs, 'UTC')) {
        return {state: 'ended'};
    }

    if (items.length === 0) {
        return {state: 'empty'};
    }

    if (items.every((item) => hasScheduleEnded(item.schedule, nowMs, 'UTC'))) {
        return {state: 'itemsEnded'};
    }

    const contents = [current, ...upcoming].map(({content}) => content);
    const openContents = contents.filter(({type}) => type !== 'closed');

    if (openContents.length > 0 && openContents.every(({type, basePlaylist}) => type === 'override' && !basePlaylist)) {
        return {state: 'overridden'};
    }

    return {state: openContents.length < contents.length ? 'closed' : 'outranked'};
}
