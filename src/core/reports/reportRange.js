import {addCalendarDays, getZonedTime} from '@vitrina/contract';
import {format} from 'date-fns/format';

/** @typedef {{preset: string} | {from: string, to: string}} RangeSelection A preset follows the current date; a custom range does not. */

const getMonthStart = (date) => `${date.slice(0, 8)}01`;
const getTrailingRange = (to, dayCount) => ({from: addCalendarDays(to, 1 - dayCount), to});
const getMonthToDateRange = (to) => ({from: getMonthStart(to), to});

// `from` and `to` are the earliest and the latest current date among the screens. A period that includes today does so for every screen,
// and a past period has ended for every screen.
const RANGE_RESOLVERS = {
    today: ({from, to}) => ({from, to}),
    yesterday: ({from}) => getTrailingRange(addCalendarDays(from, -1), 1),
    last7Days: ({to}) => getTrailingRange(to, 7),
    last30Days: ({to}) => getTrailingRange(to, 30),
    last90Days: ({to}) => getTrailingRange(to, 90),
    last365Days: ({to}) => getTrailingRange(to, 365),
    thisMonth: ({from, to}) => ({from: getMonthStart(from), to}),
    lastMonth: ({from}) => getMonthToDateRange(addCalendarDays(getMonthStart(from), -1)),
};

export const RANGE_PRESETS = Object.keys(RANGE_RESOLVERS);
export const DEFAULT_RANGE_SELECTION = {preset: 'last7Days'};

function getCurrentDateRange(nowMs, screens) {
    const timeZones = new Set(screens.map(({timeZone}) => timeZone));
    const [from = format(nowMs, 'yyyy-MM-dd'), ...laterDates] = Array.from(
        timeZones,
        (timeZone) => getZonedTime(nowMs, timeZone).date,
    ).sort();

    return {from, to: laterDates.pop() ?? from};
}

/** Returns the `{from, to}` of a RangeSelection at `nowMs`. Like plays, presets use the local dates of `screens`; without any, the device's. */
export function resolveRange(selection, nowMs, screens) {
    return selection.preset ? RANGE_RESOLVERS[selection.preset](getCurrentDateRange(nowMs, screens)) : selection;
}

export function getSummaryRange({days}) {
    return {from: days[0].date, to: days[days.length - 1].date};
}
