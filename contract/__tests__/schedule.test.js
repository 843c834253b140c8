import fc from 'fast-check';
import {addCalendarDays, formatTimeOfDay, getZonedDayBounds, isScheduleActive, parseTimeOfDay, resolveActiveContent} from '../index.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const FRIDAY_NIGHT = {days: [5], startTime: '16:00', endTime: '01:00'};
const WEEKDAYS = {days: [1, 2, 3, 4, 5], startTime: '00:00', endTime: '24:00'};
const EARLY_MORNING = {days: EVERY_DAY, startTime: '03:30', endTime: '05:00'};
const LATE_MORNING = {days: EVERY_DAY, startTime: '10:30', endTime: '12:00'};

test.each([
    [FRIDAY_NIGHT, '2027-01-09T00:30Z', 'UTC', true],
    [FRIDAY_NIGHT, '2027-01-09T01:00Z', 'UTC', false],
    [FRIDAY_NIGHT, '2027-01-08T00:30Z', 'UTC', false],
    [{...FRIDAY_NIGHT, endDate: '2027-01-08'}, '2027-01-09T00:30Z', 'UTC', true],
    [{...FRIDAY_NIGHT, startDate: '2027-01-09'}, '2027-01-09T00:30Z', 'UTC', false],
    [WEEKDAYS, '2027-01-04T23:59:30Z', 'UTC', true],
    [{...WEEKDAYS, endDate: '2027-01-04'}, '2027-01-04T23:59:59Z', 'UTC', true],
    [{...WEEKDAYS, endDate: '2027-01-04'}, '2027-01-05T00:00Z', 'UTC', false],
    [EARLY_MORNING, '2027-03-28T02:59+02:00', 'Europe/Bucharest', false],
    [EARLY_MORNING, '2027-03-28T04:00+03:00', 'Europe/Bucharest', true],
    [EARLY_MORNING, '2027-03-28T05:00+03:00', 'Europe/Bucharest', false],
    [EARLY_MORNING, '2027-03-29T03:30+03:00', 'Europe/Bucharest', true],
    [LATE_MORNING, '2027-01-07T10:29+01:00', 'Europe/Rome', false],
    [LATE_MORNING, '2027-01-07T10:30+01:00', 'Europe/Rome', true],
])('isScheduleActive(%j, %s, %s) is %s', (schedule, instant, timeZone, expected) => {
    expect(isScheduleActive(schedule, new Date(instant), timeZone)).toBe(expected);
});

/** The reference: enumerates every wall-clock minute of every window that starts within 3 days of `centerDate`. */
function listActiveMinutes(schedule, centerDate) {
    const activeMinutes = new Set();
    const lengthMinutes = (parseTimeOfDay(schedule.endTime) - parseTimeOfDay(schedule.startTime) + 1440) % 1440 || 1440;

    for (let dayOffset = -3; dayOffset <= 3; dayOffset += 1) {
        const date = addCalendarDays(centerDate, dayOffset);
        const start = new Date(`${date}T${schedule.startTime}Z`);
        const isIncluded =
            schedule.days.some((day) => day % 7 === start.getUTCDay()) && date >= schedule.startDate && date <= schedule.endDate;

        for (let minute = 0; isIncluded && minute < lengthMinutes; minute += 1) {
            activeMinutes.add(new Date(start.getTime() + minute * 60_000).toISOString().slice(0, 16).replace('T', ' '));
        }
    }

    return activeMinutes;
}

test.each([
    ['Europe/Bucharest', '2027-03-28'],
    ['Europe/Bucharest', '2027-10-31'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Asia/Kathmandu', '2027-01-01'],
])('isScheduleActive agrees with a minute-by-minute reference in %s around %s', (timeZone, centerDate) => {
    const formatter = new Intl.DateTimeFormat('sv-SE', {timeZone, dateStyle: 'short', timeStyle: 'short'});
    const samples = Array.from({length: 2 * 1440}, (_, index) => Date.parse(centerDate) + (index - 1440) * 60_000).map((instantMs) => ({
        instantMs,
        wallClock: formatter.format(instantMs),
    }));
    const scheduleArbitrary = fc
        .record({
            days: fc.subarray(EVERY_DAY, {minLength: 1}),
            startTime: fc.integer({min: 0, max: 1439}).map(formatTimeOfDay),
            endTime: fc.integer({min: 0, max: 1440}).map(formatTimeOfDay),
            startDate: fc.integer({min: -3, max: 0}).map((dayOffset) => addCalendarDays(centerDate, dayOffset)),
            endDate: fc.integer({min: -1, max: 2}).map((dayOffset) => addCalendarDays(centerDate, dayOffset)),
        })
        .filter((schedule) => schedule.startTime !== schedule.endTime);

    fc.assert(
        fc.property(scheduleArbitrary, (schedule) => {
            const activeMinutes = listActiveMinutes(schedule, centerDate);

            expect(
                samples.filter(
                    ({instantMs, wallClock}) => isScheduleActive(schedule, instantMs, timeZone) !== activeMinutes.has(wallClock),
                ),
            ).toEqual([]);
        }),
        {seed: 1, numRuns: 25},
    );
});

test.each([
    ['2027-03-28T12:00Z', 'Europe/Bucharest', '2027-03-28T00:00+02:00', '2027-03-29T00:00+03:00'],
    ['2027-01-07T18:14Z', 'Asia/Kathmandu', '2027-01-07T00:00+05:45', '2027-01-08T00:00+05:45'],
])('getZonedDayBounds(%s, %s) spans the local day', (instant, timeZone, expectedStart, expectedEnd) => {
    expect(getZonedDayBounds(new Date(instant), timeZone)).toEqual({startMs: Date.parse(expectedStart), endMs: Date.parse(expectedEnd)});
});

describe('resolveActiveContent', () => {
    const playlists = [
        {id: 'breakfast', schedule: {days: EVERY_DAY, startTime: '07:00', endTime: '11:00'}, items: [{mediaId: 'ready'}]},
        {id: 'unplayable', schedule: null, items: [{mediaId: 'failed'}]},
        {id: 'lunch', schedule: {days: EVERY_DAY, startTime: '10:00', endTime: '15:00'}, items: [{mediaId: 'ready'}]},
        {id: 'dinner', schedule: {days: EVERY_DAY, startTime: '18:00', endTime: '22:00'}, items: [{mediaId: 'ready'}]},
    ];

    function resolveContentId(instant, contentOverride = null) {
        const content = resolveActiveContent({
            screen: {playlistId: 'breakfast', additionalPlaylistIds: ['unplayable', 'lunch', 'dinner'], timeZone: 'UTC', contentOverride},
            getPlaylist: (playlistId) => playlists.find(({id}) => id === playlistId),
            isMediaPlayable: (mediaId) => mediaId === 'ready',
            instant: new Date(instant),
        });

        return content.playlist?.id ?? content.type;
    }

    test.each(['2027-01-07', '2027-01-08'])('plays breakfast, lunch and dinner in their hours on %s', (date) => {
        const contentIds = ['06:59', '10:30', '11:00', '15:00', '21:59'].map((time) => resolveContentId(`${date}T${time}Z`));

        expect(contentIds).toEqual(['idle', 'breakfast', 'lunch', 'idle', 'dinner']);
    });

    test.each([
        [{mediaId: 'ready', expiresAt: null}, 'override'],
        [{mediaId: 'ready', expiresAt: '2027-01-07T08:00:01Z'}, 'override'],
        [{mediaId: 'ready', expiresAt: '2027-01-07T08:00:00Z'}, 'breakfast'],
        [{mediaId: 'failed', expiresAt: null}, 'breakfast'],
    ])('with contentOverride %j resolves to %s', (contentOverride, expected) => {
        expect(resolveContentId('2027-01-07T08:00Z', contentOverride)).toBe(expected);
    });
});
