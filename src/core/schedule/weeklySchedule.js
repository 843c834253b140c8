import {
    addCalendarDays,
    getIsoWeekday,
    hasScheduleEnded,
    isOvernightWindow,
    isScheduleLimitedToDaysOrHours,
    listScheduleWindows,
    MINUTES_PER_DAY,
    parseTimeOfDay,
} from '@vitrina/contract';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DAY_PRESETS = {everyDay: ISO_WEEKDAYS, weekdays: [1, 2, 3, 4, 5], weekend: [6, 7]};
export const ALL_DAY_TIMES = {startTime: '00:00', endTime: '24:00'};
export const DEFAULT_TIMES = {startTime: '09:00', endTime: '17:00'};
export const DEFAULT_SCHEDULE = {startDate: null, endDate: null, days: ISO_WEEKDAYS, ...DEFAULT_TIMES};
export const UNRESTRICTED_SCHEDULE = {...DEFAULT_SCHEDULE, ...ALL_DAY_TIMES};

export function getNextWeekday(isoWeekday) {
    return (isoWeekday % 7) + 1;
}

export function toggleWeekday(days, isoWeekday) {
    return ISO_WEEKDAYS.filter((day) => days.includes(day) !== (day === isoWeekday));
}

export function isAllDaySchedule({startTime, endTime}) {
    return startTime === ALL_DAY_TIMES.startTime && endTime === ALL_DAY_TIMES.endTime;
}

export function isDailySchedule({days}) {
    return days.length === ISO_WEEKDAYS.length;
}

/** True when `schedule` is active at every instant, as a null one is. */
export function isUnrestrictedSchedule(schedule) {
    return !isScheduleLimitedToDaysOrHours(schedule) && !schedule.startDate && !schedule.endDate;
}

/** Splits sorted `days` into runs of consecutive ones: [1, 2, 3, 6] gives [[1, 2, 3], [6]]. */
export function groupConsecutiveDays(days) {
    const runs = [];

    days.forEach((day) => (days.includes(day - 1) ? runs.at(-1).push(day) : runs.push([day])));

    return runs;
}

/** Returns the `{startMinute, endMinute}` ranges in which `schedule` is active on `isoWeekday`, ignoring its dates. */
export function listWeekdayRanges(schedule, isoWeekday) {
    return listScheduleWindows(schedule).flatMap((timeWindow) => {
        const [startMinute, endMinute] = [timeWindow.startTime, timeWindow.endTime].map(parseTimeOfDay);
        const isOvernight = isOvernightWindow(timeWindow);

        return [
            isOvernight && timeWindow.days.map(getNextWeekday).includes(isoWeekday) && {startMinute: 0, endMinute},
            timeWindow.days.includes(isoWeekday) && {startMinute, endMinute: isOvernight ? MINUTES_PER_DAY : endMinute},
        ].filter((range) => range && range.startMinute < range.endMinute);
    });
}

/** Returns each minute of the day at which a window of `schedules` starts or ends, once. */
export function listBoundaryMinutes(schedules) {
    const times = schedules.flatMap(listScheduleWindows).flatMap(({startTime, endTime}) => [startTime, endTime]);

    return [...new Set(times)].map(parseTimeOfDay);
}

/**
 * Returns why `schedule` is never active from `instant` on, or null when it is or will be.
 *
 * @returns {'noMatchingDay' | 'ended' | null}
 */
export function getInactiveReason(schedule, instant, timeZone) {
    if (!schedule?.endDate) {
        return null;
    }

    const days = listScheduleWindows(schedule).flatMap((timeWindow) => timeWindow.days);
    const hasMatchingDay = ISO_WEEKDAYS.map((_, dayOffset) => addCalendarDays(schedule.endDate, -dayOffset)).some(
        (date) => date >= (schedule.startDate ?? date) && days.includes(getIsoWeekday(date)),
    );

    if (!hasMatchingDay) {
        return 'noMatchingDay';
    }

    return hasScheduleEnded(schedule, instant, timeZone) ? 'ended' : null;
}
