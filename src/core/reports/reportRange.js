import {addCalendarDays} from '@vitrina/contract';
import {format} from 'date-fns/format';

/** @typedef {{preset: string} | {from: string, to: string}} RangeSelection A preset follows the current date; a custom range does not. */

const getMonthStart = (date) => `${date.slice(0, 8)}01`;
const getTrailingRange = (to, dayCount) => ({from: addCalendarDays(to, 1 - dayCount), to});
const getMonthToDateRange = (to) => ({from: getMonthStart(to), to});

const RANGE_RESOLVERS = {
    today: (today) => getTrailingRange(today, 1),
    yesterday: (today) => getTrailingRange(addCalendarDays(today, -1), 1),
    last7Days: (today) => getTrailingRange(today, 7),
    last30Days: (today) => getTrailingRange(today, 30),
    last90Days: (today) => getTrailingRange(today, 90),
    last365Days: (today) => getTrailingRange(today, 365),
    thisMonth: getMonthToDateRange,
    lastMonth: (today) => getMonthToDateRange(addCalendarDays(getMonthStart(today), -1)),
};

export const RANGE_PRESETS = Object.keys(RANGE_RESOLVERS);
export const DEFAULT_RANGE_SELECTION = {preset: 'last7Days'};

/** Returns the `{from, to}` of a RangeSelection on the device's date at `nowMs`. */
export function resolveRange(selection, nowMs) {
    return selection.preset ? RANGE_RESOLVERS[selection.preset](format(nowMs, 'yyyy-MM-dd')) : selection;
}

export function getSummaryRange({days}) {
    return {from: days[0].date, to: days[days.length - 1].date};
}
