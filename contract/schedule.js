import {addCalendarDays, getIsoWeekday, listRangeDates} from './calendarDate.js';
import {MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE} from './timeUnits.js';
import {getZonedTime} from './zonedTime.js';

const DAYS_PER_WEEK = 7;
// Adding an ISO weekday to this date gives a date with that weekday.
const REFERENCE_SUNDAY = '2023-12-31';

/** Converts "HH:mm" to minutes after midnight. */
export function parseTimeOfDay(time) {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes after midnight, 0 to 1440, to "HH:mm". */
export function formatTimeOfDay(minuteOfDay) {
    return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((value) => String(value).padStart(2, '0')).join(':');
}

/** @returns {ScheduleWindow[]} The schedule's own window, then its `additionalWindows`. */
export function listScheduleWindows({days, startTime, endTime, additionalWindows = []}) {
    return [{days, startTime, endTime}, ...additionalWindows];
}

export function isOvernightWindow({startTime, endTime}) {
    return endTime < startTime;
}

/** Counts from the midnight before the window's start. */
function getEndMinute(timeWindow) {
    return parseTimeOfDay(timeWindow.endTime) + (isOvernightWindow(timeWindow) ? MINUTES_PER_DAY : 0);
}

function isWindowStartDate({startDate, endDate}, {days}, date) {
    return (!startDate || date >= startDate) && (!endDate || date <= endDate) && days.includes(getIsoWeekday(date));
}

function isActiveAtLocalTime(schedule, {date, minuteOfDay}) {
    return listScheduleWindows(schedule).some((timeWindow) => {
        const isBeforeEndTime = minuteOfDay < parseTimeOfDay(timeWindow.endTime);

        if (minuteOfDay >= parseTimeOfDay(timeWindow.startTime)) {
            return (isBeforeEndTime || isOvernightWindow(timeWindow)) && isWindowStartDate(schedule, timeWindow, date);
        }

        return isBeforeEndTime && isOvernightWindow(timeWindow) && isWindowStartDate(schedule, timeWindow, addCalendarDays(date, -1));
    });
}

/** A null `schedule` is always active. A window that runs past midnight belongs to the date on which it starts. */
export function isScheduleActive(schedule, instant, timeZone) {
    return !schedule || isActiveAtLocalTime(schedule, getZonedTime(instant, timeZone));
}

/**
 * Returns when `schedule` is active on the dates `from` to `to`, as sorted, disjoint `[startMs, endMs]` pairs. The values are wall-clock
 * times, read as if they were UTC.
 */
export function listWallClockIntervals(schedule, {from, to}) {
    const rangeStartMs = Date.parse(from);
    const rangeEndMs = Date.parse(to) + MS_PER_DAY;

    if (!schedule) {
        return [[rangeStartMs, rangeEndMs]];
    }

    const timeWindows = listScheduleWindows(schedule).sort(
        (left, right) => parseTimeOfDay(left.startTime) - parseTimeOfDay(right.startTime),
    );
    const intervals = [];
    let coveredUntilMs = rangeStartMs;

    for (const date of listRangeDates(addCalendarDays(from, -1), to)) {
        for (const timeWindow of timeWindows.filter((candidate) => isWindowStartDate(schedule, candidate, date))) {
            const startMs = Math.max(Date.parse(date) + parseTimeOfDay(timeWindow.startTime) * MS_PER_MINUTE, coveredUntilMs);
            const endMs = Math.min(Date.parse(date) + getEndMinute(timeWindow) * MS_PER_MINUTE, rangeEndMs);

            if (endMs > startMs) {
                intervals.push([startMs, endMs]);
                coveredUntilMs = endMs;
            }
        }
    }

    return intervals;
}

/** False when the windows together cover the whole week. Any gap begins at the end of a window. */
export function isScheduleLimitedToDaysOrHours(schedule) {
    const weeklySchedule = {...schedule, startDate: null, endDate: null};

    return listScheduleWindows(schedule).some((timeWindow) => {
        const endMinute = getEndMinute(timeWindow);
        const getEndTime = (day) => ({
            date: addCalendarDays(REFERENCE_SUNDAY, day + Math.floor(endMinute / MINUTES_PER_DAY)),
            minuteOfDay: endMinute % MINUTES_PER_DAY,
        });

        return timeWindow.days.some((day) => !isActiveAtLocalTime(weeklySchedule, getEndTime(day)));
    });
}

/** Returns the wall-clock `{date, minuteOfDay}` at which the first window after `instant` starts, or null when none does. */
export function findNextWindowStart(schedule, instant, timeZone) {
    const now = getZonedTime(instant, timeZone);
    const firstDate = schedule.startDate && schedule.startDate > now.date ? schedule.startDate : now.date;

    for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
        const date = addCalendarDays(firstDate, dayOffset);
        const startMinutes = listScheduleWindows(schedule)
            .filter((timeWindow) => isWindowStartDate(schedule, timeWindow, date))
            .map(({startTime}) => parseTimeOfDay(startTime))
            .filter((minuteOfDay) => date > now.date || minuteOfDay > now.minuteOfDay);

        if (startMinutes.length > 0) {
            return {date, minuteOfDay: Math.min(...startMinutes)};
        }
    }

    return null;
}

/** Returns true when the last window of `schedule` is over, which can be before or, for an overnight window, after its `endDate`. */
export function hasScheduleEnded(schedule, instant, timeZone) {
    return (
        Boolean(schedule?.endDate) && !isScheduleActive(schedule, instant, timeZone) && !findNextWindowStart(schedule, instant, timeZone)
    );
}
