import {addCalendarDays, formatTimeOfDay, getZonedTime, MS_PER_HOUR} from '@vitrina/contract';
import fc from 'fast-check';
import {getActiveContent, isPlaylistPlaying} from 'core/screens/screenContent';
import {forecastContent, getPlaylistTiming} from '../contentForecast';
import {ISO_WEEKDAYS} from '../weeklySchedule';

const TIME_ZONE = 'Europe/Bucharest';
const NOW_MS = Date.parse('2027-01-04T12:00:00+02:00');
// Every generated time is a multiple of the step, and every date is within 30 days.
const STEP_HOURS = 6;
const INSTANTS = Array.from({length: (40 * 24) / STEP_HOURS}, (_, index) => NOW_MS + index * STEP_HOURS * MS_PER_HOUR);

const dateArbitrary = fc.option(
    fc.integer({min: -3, max: 30}).map((offset) => addCalendarDays('2027-01-04', offset)),
    {freq: 2},
);
const createTimeArbitrary = (maxStep) => fc.nat(maxStep).map((step) => formatTimeOfDay(step * STEP_HOURS * 60));
const scheduleArbitrary = fc
    .record({
        startDate: dateArbitrary,
        endDate: dateArbitrary,
        days: fc.subarray(ISO_WEEKDAYS, {minLength: 1}),
        startTime: createTimeArbitrary(3),
        endTime: createTimeArbitrary(4),
    })
    .filter(({startTime, endTime}) => startTime !== endTime);
const overrideArbitrary = fc.record({
    playlistId: fc.constant('0'),
    mode: fc.constantFrom('replace', 'append'),
    expiresAt: fc.option(fc.nat(80).map((index) => new Date(INSTANTS[index]).toISOString())),
});

test("each playlist's next start or end agrees with a step-by-step evaluation", () => {
    fc.assert(
        fc.property(
            fc.array(fc.option(scheduleArbitrary), {minLength: 1, maxLength: 4}),
            fc.option(overrideArbitrary, {freq: 2}),
            (schedules, contentOverride) => {
                const playlists = schedules.map((schedule, index) => ({id: String(index), schedule, items: [{mediaId: 'poster'}]}));
                const screen = {timeZone: TIME_ZONE, additionalPlaylistIds: playlists.map(({id}) => id), contentOverride};
                const getRecord = (name, id) => (name === 'media' ? {status: 'ready'} : playlists[id]);
                const contents = INSTANTS.map((instant) => getActiveContent(screen, getRecord, instant));
                const forecast = forecastContent(screen, getRecord, NOW_MS);

                for (const playlist of playlists) {
                    const playingFlags = contents.map((content) => isPlaylistPlaying(content, playlist.id));
                    const changeMs = INSTANTS[playingFlags.indexOf(!playingFlags[0])];
                    const {state, changesAt} = getPlaylistTiming(forecast, playlist);

                    expect([state === 'playing', changesAt]).toEqual([playingFlags[0], changeMs && getZonedTime(changeMs, TIME_ZONE)]);
                }
            },
        ),
        {seed: 1, numRuns: 150},
    );
});
