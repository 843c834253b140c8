import {inferOverrideDuration, OVERRIDE_DURATIONS, planOverride} from 'core/screens/contentOverrides';

// The clocks go forward in Europe on this day.
const NOW_MS = Date.parse('2027-03-28T00:10:00Z');

const buildScreen = (id, timeZone = 'Europe/Bucharest', contentOverride = null) => ({id, timeZone, contentOverride});

test("today ends at each screen's own midnight, with one update per expiry", () => {
    const screens = [buildScreen('a'), buildScreen('b', 'America/Detroit'), buildScreen('c', 'Europe/Athens'), buildScreen('d')];

    expect(planOverride(screens, {mediaId: 'photo', screenIds: ['a', 'b', 'c'], duration: 'today'}, NOW_MS).updates).toEqual([
        {screenIds: ['a', 'c'], changes: {contentOverride: {mediaId: 'photo', expiresAt: '2027-03-28T21:00:00.000Z'}}},
        {screenIds: ['b'], changes: {contentOverride: {mediaId: 'photo', expiresAt: '2027-03-28T04:00:00.000Z'}}},
    ]);
});

test('ends the override on a deselected screen', () => {
    const [ownOverride, otherOverride] = ['photo', 'menu'].map((mediaId) => ({mediaId, expiresAt: null}));
    const expiredOverride = {mediaId: 'menu', expiresAt: '2027-03-27T12:00:00Z'};
    const screens = [
        buildScreen('a', 'UTC', otherOverride),
        buildScreen('b', 'UTC', expiredOverride),
        buildScreen('c', 'UTC', ownOverride),
    ];

    expect(planOverride(screens, {mediaId: 'photo', screenIds: ['a', 'b', 'deleted'], duration: 'hour'}, NOW_MS)).toMatchObject({
        updates: [
            {screenIds: ['a', 'b'], changes: {contentOverride: {mediaId: 'photo', expiresAt: '2027-03-28T01:10:00.000Z'}}},
            {screenIds: ['c'], changes: {contentOverride: null}},
        ],
    });
});

test.each(OVERRIDE_DURATIONS)('infers the duration "%s" from its override', (duration) => {
    const [
        {
            changes: {contentOverride},
        },
    ] = planOverride([buildScreen('a')], {mediaId: 'photo', screenIds: ['a'], duration}, NOW_MS).updates;

    expect(inferOverrideDuration({...buildScreen('a'), contentOverride}, NOW_MS)).toBe(duration);
});

describe('changing where an item shows', () => {
    const screens = [
        buildScreen('a', 'UTC', {mediaId: 'photo', expiresAt: '2027-03-28T00:30:00.000Z'}),
        buildScreen('b', 'UTC', {mediaIds: ['menu', 'photo'], expiresAt: null}),
        buildScreen('c', 'UTC'),
    ];
    const expiresAt = '2027-03-28T01:10:00.000Z';

    test.each([
        ['deselecting a screen leaves the others alone', {screenIds: ['b']}, {a: null}],
        ['selecting a screen leaves the others alone', {screenIds: ['a', 'b', 'c']}, {c: {mediaId: 'photo', expiresAt}}],
        ['a deselected screen keeps its other files', {screenIds: ['a']}, {b: {mediaIds: ['menu'], expiresAt: null}}],
        ['screens that were changed elsewhere meanwhile stay so', {initialIds: ['a', 'c'], screenIds: ['a', 'c']}, {}],
        [
            'a chosen duration applies to every selected screen',
            {screenIds: ['a', 'b'], isDurationChosen: true},
            {a: {mediaId: 'photo', expiresAt}, b: {mediaIds: ['menu', 'photo'], expiresAt}},
        ],
    ])('%s', (_, request, expectedOverrides) => {
        expect(planOverride(screens, {mediaId: 'photo', duration: 'hour', ...request}, NOW_MS).updates).toEqual(
            Object.entries(expectedOverrides).map(([id, contentOverride]) => ({screenIds: [id], changes: {contentOverride}})),
        );
    });
});
