// Edits of a schedule's windows, in the order of `listScheduleWindows`.

import {formatTimeOfDay, isOvernightWindow, MINUTES_PER_DAY, parseTimeOfDay} from '@vitrina/contract';
import {DAY_PRESETS, DEFAULT_TIMES, ISO_WEEKDAYS} from 'core/schedule/weeklySchedule';

const BREAK_MINUTES = 60;
const LUNCH_START_MINUTE = 12 * 60;

/** A schedule with one window has no `additionalWindows` field. */
export function buildSchedule({startDate, endDate}, [firstWindow, ...additionalWindows]) {
    return {startDate, endDate, ...firstWindow, ...(additionalWindows.length > 0 && {additionalWindows})};
}

export function replaceWindow(windows, windowIndex, replacements) {
    return windows.flatMap((timeWindow, index) => (index === windowIndex ? replacements : timeWindow));
}

/** Returns the two windows around a break of an hour, at noon or else near the middle. Returns null when `timeWindow` is too short. */
export function splitWindowAtBreak(timeWindow) {
    const startMinute = parseTimeOfDay(timeWindow.startTime);
    const endMinute = isOvernightWindow(timeWindow) ? MINUTES_PER_DAY : parseTimeOfDay(timeWindow.endTime);
    const middleMinute = Math.round((startMinute + endMinute - BREAK_MINUTES) / 2 / 60) * 60;
    const breakMinute = [LUNCH_START_MINUTE, middleMinute].find((minute) => minute > startMinute && minute + BREAK_MINUTES < endMinute);

    return breakMinute
        ? [
              {...timeWindow, endTime: formatTimeOfDay(breakMinute)},
              {...timeWindow, startTime: formatTimeOfDay(breakMinute + BREAK_MINUTES)},
          ]
        : null;
}

/** Appends a window for the first day that has none. When every day has one, it takes over the weekend of the windows that also have weekdays. */
export function addWindow(windows) {
    const unusedDay = ISO_WEEKDAYS.find((day) => windows.every(({days}) => !days.includes(day)));
    const {startTime} = windows[0];
    const {endTime} = windows.at(-1);
    const times = startTime === endTime ? DEFAULT_TIMES : {startTime, endTime};

    if (unusedDay) {
        return [...windows, {days: [unusedDay], ...times}];
    }

    function removeWeekend(timeWindow) {
        const days = timeWindow.days.filter((day) => DAY_PRESETS.weekdays.includes(day));

        return days.length > 0 ? {...timeWindow, days} : timeWindow;
    }

    return [...windows.map(removeWeekend), {days: DAY_PRESETS.weekend, ...times}];
}

/** Returns one array for each set of days, by first day. Each has its windows by start time. */
export function groupWindowsByDays(windows) {
    const getSortKey = ({days, startTime}) => `${days.join('')} ${startTime}`;
    const sortedWindows = [...windows].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));

    return [...new Set(sortedWindows.map(({days}) => days.join()))].map((key) => sortedWindows.filter(({days}) => days.join() === key));
}
