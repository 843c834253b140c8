import {addCalendarDays, formatTimeOfDay, isScheduleActive} from '@vitrina/contract';
import fc from 'fast-check';
import {ISO_WEEKDAYS} from 'core/schedule/weeklySchedule';
import {findOverlaps} from '../playlistOverlaps';

const MS_PER_HOUR = 3_600_000;
const TIME_ZONE = 'Europe/Bucharest';
const screen = {playlistId: null, additionalPlaylistIds: ['new', 'other'], timeZone: TIME_ZONE};
const hourArbitrary = (maxHour) => fc.nat(maxHour).map((hour) => formatTimeOfDay(hour * 60));
const dateArbitrary = fc.option(
    fc.nat(12).map((dayOffset) => addCalendarDays('2027-01-06', dayOffset)),
    {freq: 2},
);
const scheduleArbitrary = fc
    .record({
        startDate: dateArbitrary,
        endDate: dateArbitrary,
        days: fc.subarray(ISO_WEEKDAYS, {minLength: 1}),
        startTime: hourArbitrary(23),
        endTime: hourArbitrary(24),
    })
    .filter(({startTime, endTime}) => startTime !== endTime);

test('two playlists overlap exactly when a remaining hour is in both schedules', () => {
    const property = fc.property(scheduleArbitrary, scheduleArbitrary, fc.nat(23), (schedule, otherSchedule, hour) => {
        const instant = Date.UTC(2027, 0, 8, hour);
        const other = {id: 'other', schedule: otherSchedule, items: [{}]};
        const hasCommonHour = Array.from({length: 21 * 24}).some((_, hourOffset) =>
            [schedule, otherSchedule].every((value) => isScheduleActive(value, instant + hourOffset * MS_PER_HOUR, TIME_ZONE)),
        );

        expect(findOverlaps({playlist: {id: 'new', schedule}, screen, getPlaylist: () => other, instant})).toMatchObject(
            hasCommonHour ? [{other}] : [],
        );
    });

    fc.assert(property, {seed: 1, numRuns: 200});
});
