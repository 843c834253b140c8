// Arithmetic on "YYYY-MM-DD" strings. It runs in UTC, so the runtime's own time zone has no effect.

import {MS_PER_DAY} from './timeUnits.js';

export function addCalendarDays(date, dayCount) {
    return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date) {
    return new Date(date).getUTCDay() || 7;
}

/** Counts the dates from `from` to `to`, both included. */
export function countRangeDays(from, to) {
    return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY + 1;
}

export function listRangeDates(from, to) {
    return Array.from({length: countRangeDays(from, to)}, (_, dayIndex) => addCalendarDays(from, dayIndex));
}
