import fc from 'fast-check';
import {
    applyScreenChanges,
    assignPlaylist,
    hasScheduleEnded,
    isPlayerRestartRequired,
    isScheduleActive,
    LIMITS,
    listScreenPlaylistIds,
    MS_PER_HOUR,
    resolveActiveContent,
    screenConfigSchema,
    unassignPlaylist,
} from '../index.js';

const OPTIONS = {seed: 13, numRuns: 500};
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const PLAYLIST_IDS = [...'abcdefghijkl'];
const FIRST_INSTANT = Date.parse('2027-01-01T00:00Z');
// Every generated date lies within these hours, and every window starts and ends on one.
const HOURLY_INSTANTS = Array.from({length: 22 * 24}, (_, index) => FIRST_INSTANT + index * MS_PER_HOUR);

const playlistIdArbitrary = fc.constantFrom(...PLAYLIST_IDS);
const instantArbitrary = fc.constantFrom(...HOURLY_INSTANTS);
const timeZoneArbitrary = fc.constantFrom('UTC', 'Europe/Bucharest', 'America/Los_Angeles');
const scheduleArbitrary = fc
    .record({
        startDate: fc.constantFrom(null, '2027-01-03', '2027-01-10'),
        endDate: fc.constantFrom(null, null, '2027-01-10', '2027-01-19'),
        days: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, {minLength: 1})),
        hours: fc.constantFrom('00:00-24:00', '00:00-11:00', '11:00-24:00', '22:00-02:00'),
    })
    .map(({hours, ...fields}) => ({...fields, startTime: hours.slice(0, 5), endTime: hours.slice(6)}));
const playlistArbitrary = fc.record({
    schedule: fc.option(scheduleArbitrary, {freq: 4}),
    items: fc.constantFrom([{mediaId: 'ready'}], [{mediaId: 'failed'}, {mediaId: 'ready'}], [{mediaId: 'failed'}], []),
});
const scenarioArbitrary = fc
    .record({
        screen: fc.record({
            timeZone: timeZoneArbitrary,
            playlistId: fc.option(playlistIdArbitrary),
            additionalPlaylistIds: fc
                .constantFrom(0, 2, 4, LIMITS.additionalPlaylists - 1, LIMITS.additionalPlaylists)
                .chain((length) => fc.shuffledSubarray(PLAYLIST_IDS, {minLength: length, maxLength: length})),
        }),
        playlists: fc.tuple(...PLAYLIST_IDS.map((id) => playlistArbitrary.map((playlist) => ({id, ...playlist})))),
        instant: instantArbitrary,
    })
    .map((scenario) => ({
        ...scenario,
        getPlaylist: (playlistId) => scenario.playlists.find(({id}) => id === playlistId),
        isMediaPlayable: (mediaId) => mediaId !== 'failed',
    }));

/** The reference: takes the first candidate of the first kind that has any. */
function findExpectedPlaylist({screen, getPlaylist, instant}) {
    const candidates = [screen.playlistId, ...screen.additionalPlaylistIds]
        .map(getPlaylist)
        .filter((playlist) => playlist?.items.at(-1)?.mediaId === 'ready' && isScheduleActive(playlist.schedule, instant, screen.timeZone));
    const scheduledCandidates = candidates.filter(({schedule}) => schedule);

    return (
        scheduledCandidates.find(({schedule}) => schedule.endDate) ??
        scheduledCandidates.find(
            ({schedule}) => `${schedule.days} ${schedule.startTime} ${schedule.endTime}` !== `${EVERY_DAY} 00:00 24:00`,
        ) ??
        scheduledCandidates[0] ??
        candidates[0]
    );
}

describe('resolveActiveContent', () => {
    test('prefers an end date, then limited days or hours, then any schedule, then the order on the screen', () => {
        const property = fc.property(scenarioArbitrary, (scenario) => {
            const playlist = findExpectedPlaylist(scenario);

            expect(resolveActiveContent(scenario)).toEqual({type: playlist ? 'playlist' : 'idle', playlist});
        });

        fc.assert(property, OPTIONS);
    });

    test('plays a playlist override whatever its schedule, and appends it to the playlist that would play without it', () => {
        const property = fc.property(
            scenarioArbitrary,
            playlistIdArbitrary,
            fc.constantFrom('replace', 'append'),
            (scenario, playlistId, mode) => {
                const playlist = scenario.getPlaylist(playlistId);
                const basePlaylist = mode === 'append' ? findExpectedPlaylist(scenario) : undefined;
                const isPlayable = playlist.items.at(-1)?.mediaId === 'ready';

                expect(resolveActiveContent({...scenario, screen: {...scenario.screen, contentOverride: {playlistId, mode}}})).toEqual(
                    isPlayable ? {type: 'override', mediaIds: ['ready'], playlist, basePlaylist} : resolveActiveContent(scenario),
                );
            },
        );

        fc.assert(property, OPTIONS);
    });
});

test('hasScheduleEnded is true exactly when a schedule with an end date is never active again', () => {
    const property = fc.property(scheduleArbitrary, instantArbitrary, timeZoneArbitrary, (schedule, instant, timeZone) => {
        const isActiveLater = HOURLY_INSTANTS.some(
            (laterInstant) => laterInstant >= instant && isScheduleActive(schedule, laterInstant, timeZone),
        );

        expect(hasScheduleEnded(schedule, instant, timeZone)).toBe(schedule.endDate !== null && !isActiveLater);
    });

    fc.assert(property, OPTIONS);
});

describe('assignments', () => {
    const contentOverride = {mediaId: 'photo', expiresAt: null};

    test('keepExisting removes nothing, except one ended playlist from a full screen', () => {
        const property = fc.property(scenarioArbitrary, ({screen: settings, getPlaylist, instant}) => {
            const screen = {...settings, contentOverride};
            const previousIds = screen.additionalPlaylistIds;
            const isFull = previousIds.length === LIMITS.additionalPlaylists;
            const endedId = previousIds.findLast((id) => hasScheduleEnded(getPlaylist(id).schedule, instant, screen.timeZone));
            const retainedIds = previousIds.filter((id) => !isFull || id !== endedId);

            expect(assignPlaylist(screen, {playlistId: 'new', keepExisting: true, getPlaylist, instant})).toEqual(
                isFull && !endedId ? null : {...screen, additionalPlaylistIds: ['new', ...retainedIds]},
            );
        });

        fc.assert(property, OPTIONS);
    });

    test('a new main playlist keeps the additional ones, and ends an override that the write does not set', () => {
        const property = fc.property(scenarioArbitrary, fc.option(playlistIdArbitrary), ({screen: settings}, playlistId) => {
            const screen = {...settings, contentOverride};

            expect(applyScreenChanges(screen, {playlistId})).toEqual({...screen, playlistId, contentOverride: null});
            expect(applyScreenChanges(screen, {playlistId, contentOverride})).toEqual({...screen, playlistId});
            expect(assignPlaylist(screen, {playlistId: 'new'})).toEqual({...screen, playlistId: 'new', contentOverride: null});
        });

        fc.assert(property, OPTIONS);
    });

    test('assigning a playlist again changes nothing, and unassigning it removes nothing else', () => {
        const property = fc.property(scenarioArbitrary, fc.boolean(), ({screen: settings, getPlaylist, instant}, keepExisting) => {
            const screen = {...settings, contentOverride};
            const playlistIds = listScreenPlaylistIds(screen);

            for (const playlistId of playlistIds) {
                const unassignedScreen = unassignPlaylist(screen, playlistId);

                expect(assignPlaylist(screen, {playlistId, keepExisting, getPlaylist, instant})).toEqual(screen);
                expect(listScreenPlaylistIds(unassignedScreen)).toEqual(playlistIds.filter((id) => id !== playlistId));
                expect(unassignedScreen.contentOverride).toBe(contentOverride);
            }
        });

        fc.assert(property, {...OPTIONS, numRuns: 100});
    });
});

test('an override that version 1.0.0 stored parses unchanged', () => {
    const contentOverride = {mediaId: 'photo', expiresAt: null};

    expect(screenConfigSchema.shape.contentOverride.parse(contentOverride)).toStrictEqual(contentOverride);
});

test.each([
    ['1.0.0', true],
    ['unknown', true],
    ['1.1.0', false],
    ['1.10.0', false],
])('isPlayerRestartRequired for version %s is %s', (playerVersion, expected) => {
    expect(isPlayerRestartRequired({playerVersion})).toBe(expected);
});
