import {formatTimeOfDay, getZonedDayBounds, MS_PER_MINUTE} from '@vitrina/contract';
import fc from 'fast-check';
import {getActiveContent} from 'core/screens/screenContent';
import {buildDayTimeline} from '../dayTimeline';
import {DEFAULT_SCHEDULE} from '../weeklySchedule';
import {scheduleArbitrary} from './scheduleArbitrary';

function createFixture(schedules, screenFields) {
    const playlists = schedules.map((schedule, index) => ({id: `playlist-${index}`, schedule, items: [{mediaId: 'poster'}]}));

    return {
        screen: {timeZone: 'Europe/Bucharest', additionalPlaylistIds: playlists.map(({id}) => id), ...screenFields},
        getRecord: (name, recordId) => (name === 'media' ? {status: 'ready'} : playlists.find(({id}) => id === recordId)),
    };
}

function describeTimeline(timeRanges, instant, screenFields) {
    const schedules = timeRanges.map((range) => ({...DEFAULT_SCHEDULE, startTime: range.slice(0, 5), endTime: range.slice(6)}));
    const {screen, getRecord} = createFixture(schedules, screenFields);

    return buildDayTimeline(screen, getRecord, Date.parse(instant)).map(
        ({startMinute, endMinute, contentId = 'idle'}) => `${formatTimeOfDay(startMinute)}-${formatTimeOfDay(endMinute)} ${contentId}`,
    );
}

test('lists playlists by priority, with gaps, in the time zone of the screen', () => {
    expect(describeTimeline(['10:30-12:07', '11:00-02:00'], '2027-01-07T12:00Z', {timeZone: 'Europe/Rome'})).toEqual([
        '00:00-02:00 playlist-1',
        '02:00-10:30 idle',
        '10:30-12:07 playlist-0',
        '12:07-24:00 playlist-1',
    ]);
});

test('a start time that daylight-saving time skips moves to the first existing minute', () => {
    expect(describeTimeline(['03:30-05:00'], '2027-03-28T12:00Z')).toContain('04:00-05:00 playlist-0');
});

test('an override runs from the current time until it expires', () => {
    const contentOverride = {mediaId: 'poster', expiresAt: '2027-01-07T11:20:30Z'};

    expect(describeTimeline(['00:00-24:00'], '2027-01-07T10:20Z', {contentOverride})).toEqual([
        '00:00-12:20 playlist-0',
        '12:20-13:20 poster',
        '13:20-24:00 playlist-0',
    ]);
});

test('agrees with a minute-by-minute evaluation, also on days with a daylight-saving change', () => {
    const dayArbitrary = fc.constantFrom(
        ['Europe/Bucharest', '2027-03-28T12:00Z'],
        ['Europe/Bucharest', '2027-10-31T12:00Z'],
        ['America/Detroit', '2027-11-07T12:00Z'],
        ['Australia/Lord_Howe', '2027-10-03T01:00Z'],
        ['Asia/Kathmandu', '2027-01-07T12:00Z'],
    );

    fc.assert(
        fc.property(fc.array(fc.option(scheduleArbitrary), {maxLength: 4}), dayArbitrary, (schedules, [timeZone, now]) => {
            const {screen, getRecord} = createFixture(schedules, {timeZone});
            const segments = buildDayTimeline(screen, getRecord, Date.parse(now));
            const {startMs, endMs} = getZonedDayBounds(Date.parse(now), timeZone);
            const instants = Array.from({length: (endMs - startMs) / MS_PER_MINUTE}, (_, index) => startMs + index * MS_PER_MINUTE);
            const expectedSegments = instants
                .map((instant) => ({startMs: instant, contentId: getActiveContent(screen, getRecord, instant).playlist?.id}))
                .filter(({contentId}, index, minutes) => index === 0 || contentId !== minutes[index - 1].contentId);

            expect(segments).toMatchObject(expectedSegments);
        }),
        {seed: 1, numRuns: 60},
    );
});
