import {isScheduleActive, MS_PER_MINUTE} from '@vitrina/contract';
import fc from 'fast-check';
import {DEFAULT_SCHEDULE, getInactiveReason, groupConsecutiveDays, listWeekdayRanges, toggleWeekday} from '../weeklySchedule';
import {scheduleArbitrary} from './scheduleArbitrary';

test('groupConsecutiveDays and toggleWeekday keep days sorted', () => {
    expect(groupConsecutiveDays([1, 2, 3, 5, 7])).toEqual([[1, 2, 3], [5], [7]]);
    expect(toggleWeekday([2, 6], 4)).toEqual([2, 4, 6]);
    expect(toggleWeekday([2, 6], 2)).toEqual([6]);
});

test('listWeekdayRanges agrees with isScheduleActive', () => {
    fc.assert(
        fc.property(scheduleArbitrary, fc.integer({min: 1, max: 7}), fc.nat(1_439), (schedule, isoWeekday, minute) => {
            // 2024-01-01 is a Monday.
            const instant = Date.UTC(2024, 0, isoWeekday) + minute * MS_PER_MINUTE;
            const isInRange = listWeekdayRanges(schedule, isoWeekday).some(
                (range) => minute >= range.startMinute && minute < range.endMinute,
            );

            expect(isInRange).toBe(isScheduleActive(schedule, instant, 'UTC'));
        }),
        {seed: 1, numRuns: 500},
    );
});

// 2027-01-08 is a Friday.
test.each([
    [{}, '2030-01-01T00:00', null],
    [{endDate: '2027-01-08'}, '2027-01-08T16:59', null],
    [{endDate: '2027-01-08'}, '2027-01-08T17:00', 'ended'],
    [{endDate: '2027-01-08', startTime: '00:00', endTime: '24:00'}, '2027-01-08T23:59', null],
    [{endDate: '2027-01-08', startTime: '22:00', endTime: '02:00'}, '2027-01-09T01:59', null],
    [{endDate: '2027-01-08', startTime: '22:00', endTime: '02:00'}, '2027-01-09T02:00', 'ended'],
    [{endDate: '2027-01-10', days: [5]}, '2027-01-09T08:00', 'ended'],
    [{startDate: '2027-01-04', endDate: '2027-01-08', days: [6, 7]}, '2027-01-01T00:00', 'noMatchingDay'],
])('getInactiveReason for %j at %s is %s', (fields, wallClockTime, expectedReason) => {
    expect(getInactiveReason({...DEFAULT_SCHEDULE, ...fields}, Date.parse(`${wallClockTime}+02:00`), 'Europe/Bucharest')).toBe(
        expectedReason,
    );
});
