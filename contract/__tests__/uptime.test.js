import fc from 'fast-check';
import {addCalendarDays} from '../calendarDate.js';
import {formatTimeOfDay, isScheduleActive} from '../schedule.js';
import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from '../timeUnits.js';
import {computeOnlineRatio, createUptimeCalculator} from '../uptime.js';
import {getZonedTime} from '../zonedTime.js';

const MODEL_MINUTES = 5 * 1_440;
// Each range of three dates contains a change of the zone's offset, except Kathmandu's.
const RANGE_STARTS = [
    ['Europe/Bucharest', '2027-03-27'],
    ['Europe/Bucharest', '2027-10-30'],
    ['America/Santiago', '2027-04-03'],
    ['America/Santiago', '2027-09-04'],
    ['Australia/Lord_Howe', '2027-04-03'],
    ['Asia/Kathmandu', '2027-06-01'],
];

const timeArbitrary = fc.oneof(fc.nat(1_439), fc.integer({min: 120, max: 240})).map(formatTimeOfDay);
const windowArbitrary = fc
    .record({
        days: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 3}),
        startTime: timeArbitrary,
        endTime: fc.oneof(timeArbitrary, fc.constant('24:00')),
    })
    .filter(({startTime, endTime}) => startTime !== endTime);
const hoursArbitrary = fc.option(
    fc.array(windowArbitrary, {minLength: 1, maxLength: 3}).map(([first, ...additionalWindows]) => ({...first, additionalWindows})),
);
const boundsArbitrary = fc
    .uniqueArray(fc.nat(MODEL_MINUTES), {maxLength: 10})
    .map((minutes) => minutes.sort((left, right) => left - right));
const listPairs = (bounds) => bounds.flatMap((bound, index) => (index % 2 === 1 ? [[bounds[index - 1], bound]] : []));

test('agrees with a minute-by-minute model, for any change of opening hours and across daylight-saving changes', () => {
    const inputArbitrary = fc.record({
        rangeStart: fc.constantFrom(...RANGE_STARTS),
        operatingHours: hoursArbitrary,
        previous: fc.record({
            operatingHours: hoursArbitrary,
            timeZone: fc.constantFrom('Europe/Bucharest', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
            endMinute: fc.nat(MODEL_MINUTES),
        }),
        outageBounds: boundsArbitrary,
        downtimeBounds: boundsArbitrary.map((bounds) => bounds.slice(0, 4)),
        recordStartMinute: fc.nat(2_500),
        nowMinute: fc.integer({min: 4_000, max: MODEL_MINUTES}),
    });

    fc.assert(
        fc.property(inputArbitrary, ({rangeStart: [timeZone, from], operatingHours, previous, recordStartMinute, nowMinute, ...bounds}) => {
            const to = addCalendarDays(from, 2);
            const getInstant = (minute) => Date.parse(from) - MS_PER_DAY + minute * MS_PER_MINUTE;
            const [outages, downtimes] = [bounds.outageBounds, bounds.downtimeBounds].map(listPairs);
            const getType = (index) => (index % 3 === 2 ? 'failing' : 'offline');
            const expected = {openSec: 0, offlineSec: 0, failingSec: 0};
            const countedIndexes = {offline: new Set(), failing: new Set()};

            for (let minute = recordStartMinute; minute < nowMinute; minute++) {
                const {date} = getZonedTime(getInstant(minute), timeZone);
                const hours = minute < previous.endMinute ? previous : {operatingHours, timeZone};

                if (date >= from && date <= to && isScheduleActive(hours.operatingHours, getInstant(minute), hours.timeZone)) {
                    const index = outages.findIndex(([start, end]) => minute >= start && minute < end);

                    expected.openSec += 60;

                    if (index >= 0 && !downtimes.some(([start, end]) => minute >= start - 2 && minute < end + 2)) {
                        expected[`${getType(index)}Sec`] += 60;
                        countedIndexes[getType(index)].add(index);
                    }
                }
            }

            const screen = {
                timeZone,
                operatingHours,
                previousHours: [{...previous, endMs: getInstant(previous.endMinute)}],
                recordStartMs: getInstant(recordStartMinute),
                outages: outages.map(([start, end], index) => ({type: getType(index), startMs: getInstant(start), endMs: getInstant(end)})),
            };
            const computeUptime = createUptimeCalculator({
                downtimes: downtimes.map((pair) => pair.map(getInstant)),
                from,
                to,
                nowMs: getInstant(nowMinute),
            });

            expect(computeUptime(screen)).toMatchObject({
                ...expected,
                outageCount: countedIndexes.offline.size,
                failureCount: countedIndexes.failing.size,
            });
        }),
        {seed: 19, numRuns: 80},
    );
});

function computeItem(outages) {
    const operatingHours = {days: [1, 2, 3, 4, 5], startTime: '08:00', endTime: '16:00'};
    const screen = {timeZone: 'UTC', operatingHours, recordStartMs: 0, outages};

    return createUptimeCalculator({
        downtimes: [],
        from: '2027-03-01',
        to: '2027-03-07',
        nowMs: Date.parse('2027-03-05T12:00Z'),
    })(screen);
}

test('the timeline places each outage in its day, and leaves closed and future time unrecorded', () => {
    const startMs = Date.parse('2027-03-02T12:00Z');
    const {timeline} = computeItem([{type: 'offline', startMs, endMs: startMs + 22 * MS_PER_HOUR}]);
    const repeatCodes = (...runs) => runs.map(([code, count]) => code.repeat(count)).join('');

    expect(timeline.slice(1, 6)).toEqual([
        repeatCodes(['+', 12], ['o', 12]),
        repeatCodes(['o', 6], ['+', 18]),
        repeatCodes(['+', 24]),
        repeatCodes(['+', 12], ['-', 12]),
        repeatCodes(['-', 24]),
    ]);
});

test('a TV that is switched off at closing time, after its last heartbeat, has no outage', () => {
    const outage = {type: 'offline', startMs: Date.parse('2027-03-02T15:59:35Z'), endMs: Date.parse('2027-03-03T07:50Z')};

    expect(computeItem([outage])).toMatchObject({offlineSec: 0, outageCount: 0});
});

test('the online ratio is below 1 after any outage, and null without open time', () => {
    expect(computeOnlineRatio({openSec: 1e7, offlineSec: 121})).toBe(0.999);
    expect(computeOnlineRatio({openSec: 0, offlineSec: 0})).toBeNull();
});
