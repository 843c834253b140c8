// Compares resolveActiveContent with a model that lists each window's wall-clock interval and reads the clock from Intl.

import fc from 'fast-check';
import {
    addCalendarDays,
    findNextWindowStart,
    formatTimeOfDay,
    getZonedDateEndMs,
    hasScheduleEnded,
    isScheduleLimitedToDaysOrHours,
    LIMITS,
    listGroupPlaylistIds,
    MS_PER_MINUTE,
    resolveActiveContent,
    scheduleSchema,
} from '../index.js';

const OPTIONS = {seed: 16, numRuns: 900};
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const PLAYLIST_IDS = [...'abcd'];
const GROUP_IDS = ['cluj', 'sibiu', 'windows'];
const ASSIGNMENTS = GROUP_IDS.flatMap((groupId) => PLAYLIST_IDS.map((playlistId) => ({groupId, playlistId})));
const TIMES = ['00:00', '01:30', '02:30', '03:30', '08:00', '13:00', '23:30'];
// Each zone with a date on which its UTC offset changes, except for the last two, which have the extreme offsets.
const TRANSITIONS = [
    ['Europe/Bucharest', '2027-03-28'],
    ['Europe/Budapest', '2027-10-31'],
    ['America/Los_Angeles', '2027-11-07'],
    ['America/Santiago', '2027-09-05'],
    ['America/Santiago', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Pacific/Kiritimati', '2027-01-01'],
    ['Pacific/Pago_Pago', '2027-01-01'],
];
const CLOCKS = new Map(
    TRANSITIONS.map(([timeZone]) => [timeZone, new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'short'})]),
);

const windowArbitrary = fc
    .tuple(
        fc.oneof(fc.constantFrom(EVERY_DAY, [1, 2, 3, 4, 5], [6, 7]), fc.subarray(EVERY_DAY, {minLength: 1})),
        fc.oneof(fc.constant(['00:00', '24:00']), fc.shuffledSubarray(TIMES, {minLength: 2, maxLength: 2})),
    )
    .map(([days, [startTime, endTime]]) => ({days, startTime, endTime}));

const scenarioArbitrary = fc.constantFrom(...TRANSITIONS).chain(([timeZone, baseDate]) => {
    const dateArbitrary = fc.option(
        fc.integer({min: -3, max: 3}).map((offset) => addCalendarDays(baseDate, offset)),
        {freq: 2},
    );
    const instantArbitrary = fc
        .tuple(fc.oneof(fc.integer({min: -24, max: 24}), fc.integer({min: -150, max: 150})), fc.constantFrom(0, -1))
        .map(([halfHourCount, offsetMs]) => Date.parse(baseDate) + halfHourCount * 30 * MS_PER_MINUTE + offsetMs);
    const scheduleArbitrary = fc
        .tuple(dateArbitrary, dateArbitrary, windowArbitrary, fc.option(fc.array(windowArbitrary, {maxLength: 3}), {nil: undefined}))
        .map(([startDate, endDate, timeWindow, additionalWindows]) => ({startDate, endDate, ...timeWindow, additionalWindows}))
        .filter((schedule) => scheduleSchema.safeParse(schedule).success);
    const optionalSchedule = fc.option(scheduleArbitrary, {freq: 3});
    const itemArbitrary = fc.record({mediaId: fc.constantFrom('photo', 'video', 'failed'), schedule: optionalSchedule});
    const overrideArbitrary = fc
        .tuple(
            fc.constantFrom({mediaId: 'photo'}, {mediaId: 'failed'}, {mediaIds: ['failed', 'video']}, {playlistId: 'a'}),
            fc.record({expiresAt: fc.option(instantArbitrary), showWhenClosed: fc.boolean(), mode: fc.constantFrom('replace', 'append')}),
        )
        .map(([source, fields]) => ({...source, ...fields}));

    return fc.record({
        baseDate: fc.constant(baseDate),
        instant: instantArbitrary,
        schedule: scheduleArbitrary,
        playlists: fc.tuple(
            ...PLAYLIST_IDS.map((id) =>
                fc.record({id: fc.constant(id), schedule: optionalSchedule, items: fc.array(itemArbitrary, {maxLength: 3})}),
            ),
        ),
        // In the order in which they were made.
        assignments: fc.shuffledSubarray(ASSIGNMENTS),
        screen: fc.record({
            timeZone: fc.constant(timeZone),
            playlistId: fc.option(fc.constantFrom(...PLAYLIST_IDS), {freq: 2}),
            additionalPlaylistIds: fc.oneof(fc.constant([]), fc.shuffledSubarray(PLAYLIST_IDS)),
            groupIds: fc.shuffledSubarray(GROUP_IDS),
            operatingHours: optionalSchedule,
            closedBehavior: fc.constantFrom('play', 'black'),
            contentOverride: fc.option(overrideArbitrary),
        }),
    });
});

/** Returns `[start, end]` of each window in the days around `baseDate`, as "YYYY-MM-DD HH:mm". */
function listIntervals({startDate, endDate, additionalWindows = [], ...firstWindow}, baseDate) {
    const dates = Array.from({length: 22}, (_, index) => addCalendarDays(baseDate, index - 8));

    return [firstWindow, ...additionalWindows].flatMap(({days, startTime, endTime}) =>
        dates
            .filter((date) => date >= (startDate ?? date) && date <= (endDate ?? date) && days.includes(new Date(date).getUTCDay() || 7))
            .map((date) => [`${date} ${startTime}`, `${addCalendarDays(date, endTime < startTime ? 1 : 0)} ${endTime}`]),
    );
}

const isInIntervals = (intervals, clockText) => intervals.some(([start, end]) => start <= clockText && clockText < end);

function hasWeeklyGap(schedule, baseDate) {
    const intervals = listIntervals({...schedule, startDate: null, endDate: null}, baseDate);

    return EVERY_DAY.some((offset) => TIMES.some((time) => !isInIntervals(intervals, `${addCalendarDays(baseDate, offset)} ${time}`)));
}

function resolveModelContent({screen, playlists, assignments, instant, baseDate}) {
    const clockText = CLOCKS.get(screen.timeZone).format(instant);
    const isActive = (schedule) => !schedule || isInIntervals(listIntervals(schedule, baseDate), clockText);
    const listDueIds = (items) => items.filter((item) => item.mediaId !== 'failed' && isActive(item.schedule)).map(({mediaId}) => mediaId);
    const findPlaylist = (playlistId) => playlists.find(({id}) => id === playlistId);
    const findLastAssignmentIndex = (id) =>
        assignments.findLastIndex(({playlistId, groupId}) => playlistId === id && screen.groupIds.includes(groupId));
    const inheritedIds = PLAYLIST_IDS.filter((id) => findLastAssignmentIndex(id) >= 0).sort(
        (left, right) => findLastAssignmentIndex(right) - findLastAssignmentIndex(left),
    );
    const candidates = [screen.playlistId, ...screen.additionalPlaylistIds, ...inheritedIds]
        .map(findPlaylist)
        .filter((candidate) => candidate && isActive(candidate.schedule) && listDueIds(candidate.items).length > 0);
    const playlist =
        candidates.find(({schedule}) => schedule?.endDate) ??
        candidates.find(({schedule}) => schedule && hasWeeklyGap(schedule, baseDate)) ??
        candidates.find(({schedule}) => schedule) ??
        candidates[0];
    const override = screen.contentOverride;
    const overrideIds =
        override && (!override.expiresAt || override.expiresAt > instant)
            ? listDueIds(
                  findPlaylist(override.playlistId)?.items ?? (override.mediaIds ?? [override.mediaId]).map((mediaId) => ({mediaId})),
              )
            : [];

    if (screen.closedBehavior === 'black' && !isActive(screen.operatingHours) && !(overrideIds.length > 0 && override.showWhenClosed)) {
        return {type: 'closed'};
    }

    if (overrideIds.length > 0) {
        return {type: 'override', mediaIds: overrideIds, loopId: override.mode === 'append' ? playlist?.id : undefined};
    }

    return {type: playlist ? 'playlist' : 'idle', loopId: playlist?.id};
}

test('a screen plays what the model plays, also around changes of daylight saving time', () => {
    const countByType = {closed: 0, override: 0, playlist: 0, groupPlaylist: 0, idle: 0};

    fc.assert(
        fc.property(scenarioArbitrary, (scenario) => {
            const {screen, playlists, assignments, instant} = scenario;
            const groupPlaylistIds = listGroupPlaylistIds(screen.groupIds, [...assignments].reverse());
            const expiresAt = screen.contentOverride?.expiresAt && new Date(screen.contentOverride.expiresAt).toISOString();
            const {type, mediaIds, playlist, basePlaylist} = resolveActiveContent({
                screen: {...screen, groupPlaylistIds, contentOverride: screen.contentOverride && {...screen.contentOverride, expiresAt}},
                getPlaylist: (playlistId) => playlists.find(({id}) => id === playlistId),
                isMediaPlayable: (mediaId) => mediaId !== 'failed',
                instant,
            });

            const isInherited = type === 'playlist' && ![screen.playlistId, ...screen.additionalPlaylistIds].includes(playlist.id);

            countByType[isInherited ? 'groupPlaylist' : type] += 1;
            expect({type, mediaIds, loopId: (type === 'override' ? basePlaylist : playlist)?.id}).toEqual(resolveModelContent(scenario));
        }),
        OPTIONS,
    );
    expect(Math.min(...Object.values(countByType))).toBeGreaterThan(50);
});

test('the next start, the end and the weekly coverage of a schedule follow all of its windows', () => {
    fc.assert(
        fc.property(scenarioArbitrary, ({schedule, instant, baseDate, screen: {timeZone}}) => {
            const clockText = CLOCKS.get(timeZone).format(instant);
            const intervals = listIntervals(schedule, baseDate).sort();
            const nextStart = findNextWindowStart(schedule, instant, timeZone);

            expect(nextStart && `${nextStart.date} ${formatTimeOfDay(nextStart.minuteOfDay)}`).toBe(
                intervals.find(([start]) => start > clockText)?.[0] ?? null,
            );
            expect(hasScheduleEnded(schedule, instant, timeZone)).toBe(intervals.every(([, end]) => end <= clockText));
            expect(isScheduleLimitedToDaysOrHours(schedule)).toBe(hasWeeklyGap(schedule, baseDate));
        }),
        {...OPTIONS, numRuns: 300},
    );
});

test.each(TRANSITIONS)('a date in %s ends at its last midnight, around %s', (timeZone, baseDate) => {
    for (const date of [-1, 0, 1].map((offset) => addCalendarDays(baseDate, offset))) {
        const endMs = getZonedDateEndMs(date, timeZone);

        expect([endMs - 1, endMs].map((instant) => CLOCKS.get(timeZone).format(instant).slice(0, 10))).toEqual([
            date,
            addCalendarDays(date, 1),
        ]);
    }
});

test('additionalWindows is optional, limited in length, and validated like the first window', () => {
    const timeWindow = {days: [1], startTime: '08:00', endTime: '12:00'};
    const listIssuePaths = (additionalWindows) =>
        scheduleSchema.safeParse({...timeWindow, additionalWindows}).error?.issues.map(({path}) => path.join('.'));

    expect(scheduleSchema.parse(timeWindow)).toStrictEqual({startDate: null, endDate: null, ...timeWindow});
    expect(listIssuePaths(Array(LIMITS.additionalWindows).fill(timeWindow))).toBeUndefined();
    expect(listIssuePaths(Array(LIMITS.additionalWindows + 1).fill(timeWindow))).toEqual(['additionalWindows']);
    expect(
        listIssuePaths([
            {...timeWindow, days: []},
            {...timeWindow, endTime: '08:00'},
        ]),
    ).toEqual(['additionalWindows.0.days', 'additionalWindows.1.endTime']);
});
