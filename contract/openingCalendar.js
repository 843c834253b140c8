import {listWallClockIntervals} from './schedule.js';
import {MS_PER_DAY} from './timeUnits.js';
import {listUtcOffsetPeriods} from './zonedTime.js';

/**
 * Measures a screen's opening hours within a range of local dates.
 *
 * @typedef {object} OpeningCalendar
 * @property {(instantMs: number) => number} getOpenMs The open time from the start of the range to `instantMs`.
 * @property {import('./uptime.js').Interval[]} segments The open time at the start and the end of each part of the range.
 */

function getOrCreate(map, key, createValue) {
    return map.get(key) ?? map.set(key, createValue()).get(key);
}

/** A wall-clock time that daylight saving skips gives no instant, and one that it repeats gives two. */
function convertToInstants(wallClockIntervals, offsetPeriods) {
    return offsetPeriods
        .flatMap(({startMs, endMs, offsetMs}) =>
            wallClockIntervals.map((interval) => [Math.max(interval[0] - offsetMs, startMs), Math.min(interval[1] - offsetMs, endMs)]),
        )
        .filter(([startMs, endMs]) => endMs > startMs);
}

function createOpenTimeReader(intervals) {
    const precedingMs = [0];

    intervals.forEach(([startMs, endMs], index) => precedingMs.push(precedingMs[index] + endMs - startMs));

    return (instantMs) => {
        let lowIndex = 0;
        let highIndex = intervals.length;

        // Finds the first interval that ends after instantMs.
        while (lowIndex < highIndex) {
            const middleIndex = Math.floor((lowIndex + highIndex) / 2);

            if (intervals[middleIndex][1] > instantMs) {
                highIndex = middleIndex;
            } else {
                lowIndex = middleIndex + 1;
            }
        }

        return precedingMs[lowIndex] + (lowIndex < intervals.length ? Math.max(0, instantMs - intervals[lowIndex][0]) : 0);
    };
}

/**
 * Screens with equal settings share one calendar.
 *
 * @param {{from: string, to: string}[]} dateRanges The consecutive parts of the range.
 * @returns {(screen: {operatingHours: ?object, timeZone: string}) => OpeningCalendar}
 */
export function createOpeningCalendarFactory(dateRanges) {
    const [{from}] = dateRanges;
    const {to} = dateRanges[dateRanges.length - 1];
    const periodsByZone = new Map();
    const calendarsByKey = new Map();

    function createCalendar({operatingHours, timeZone}) {
        const offsetPeriods = getOrCreate(periodsByZone, timeZone, () =>
            listUtcOffsetPeriods(Date.parse(from) - MS_PER_DAY, Date.parse(to) + 2 * MS_PER_DAY, timeZone),
        );
        const listIntervals = (schedule, range) => convertToInstants(listWallClockIntervals(schedule, range), offsetPeriods);
        const getOpenMs = createOpenTimeReader(listIntervals(operatingHours, {from, to}));
        const segments = dateRanges.map((range) => {
            const bounds = listIntervals(null, range).flat();

            return bounds.length > 0 ? [Math.min(...bounds), Math.max(...bounds)].map(getOpenMs) : [0, 0];
        });

        return {getOpenMs, segments};
    }

    return (screen) => getOrCreate(calendarsByKey, JSON.stringify([screen.timeZone, screen.operatingHours]), () => createCalendar(screen));
}
