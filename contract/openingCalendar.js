import {addCalendarDays} from './calendarDate.js';
import {getOrCreate} from './primitives.js';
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

/**
 * @typedef {{operatingHours: ?object, timeZone: string}} OpeningHours
 * @typedef {OpeningHours & {endMs: number}} PreviousHours Those that applied until `endMs`. A screen's are sorted by it.
 */

function memoizeByValue(computeResult) {
    const resultsByKey = new Map();

    return (...args) => getOrCreate(resultsByKey, JSON.stringify(args), () => computeResult(...args));
}

function clipIntervals(intervals, [minMs, maxMs]) {
    return intervals
        .map(([startMs, endMs]) => [Math.max(startMs, minMs), Math.min(endMs, maxMs)])
        .filter(([startMs, endMs]) => endMs > startMs);
}

/** A wall-clock time that daylight saving skips gives no instant, and one that it repeats gives two. */
function convertToInstants(wallClockIntervals, offsetPeriods) {
    return offsetPeriods.flatMap(({startMs, endMs, offsetMs}) =>
        clipIntervals(
            wallClockIntervals.map((interval) => interval.map((wallClockMs) => wallClockMs - offsetMs)),
            [startMs, endMs],
        ),
    );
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
 * Screens with equal settings share one calendar. The dates are those of a screen's current `timeZone`.
 *
 * @param {{from: string, to: string}[]} dateRanges The consecutive parts of the range.
 * @returns {(screen: OpeningHours & {previousHours?: PreviousHours[]}) => OpeningCalendar}
 */
export function createOpeningCalendarFactory(dateRanges) {
    // The dates of a previous time zone can differ from the current one's by up to 26 hours.
    const from = addCalendarDays(dateRanges[0].from, -2);
    const to = addCalendarDays(dateRanges[dateRanges.length - 1].to, 2);
    const listOffsetPeriods = memoizeByValue((timeZone) =>
        listUtcOffsetPeriods(Date.parse(from) - MS_PER_DAY, Date.parse(to) + 2 * MS_PER_DAY, timeZone),
    );
    const listIntervals = (schedule, timeZone, range) =>
        convertToInstants(listWallClockIntervals(schedule, range), listOffsetPeriods(timeZone));
    const listOpenIntervals = memoizeByValue((operatingHours, timeZone) => listIntervals(operatingHours, timeZone, {from, to}));
    const listRangeBounds = memoizeByValue((timeZone) => dateRanges.map((range) => listIntervals(null, timeZone, range).flat()));

    const getCalendar = memoizeByValue((hours, previousHours) => {
        const rangeBounds = listRangeBounds(hours.timeZone);
        const rangeInterval = [Math.min(...rangeBounds.flat()), Math.max(...rangeBounds.flat())];
        const intervals = [...previousHours, hours].flatMap(({operatingHours, timeZone, endMs = Infinity}, index) =>
            clipIntervals(listOpenIntervals(operatingHours, timeZone), [index > 0 ? previousHours[index - 1].endMs : -Infinity, endMs]),
        );
        const getOpenMs = createOpenTimeReader(clipIntervals(intervals, rangeInterval));
        const segments = rangeBounds.map((bounds) =>
            bounds.length > 0 ? [Math.min(...bounds), Math.max(...bounds)].map(getOpenMs) : [0, 0],
        );

        return {getOpenMs, segments};
    });

    return ({operatingHours, timeZone, previousHours = []}) => getCalendar({operatingHours, timeZone}, previousHours);
}
