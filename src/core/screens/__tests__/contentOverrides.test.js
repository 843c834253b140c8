import {
    DEFAULT_OVERRIDE_OPTIONS,
    findDisplacedOverride,
    inferOverrideOptions,
    OVERRIDE_DURATIONS,
    planOverride,
} from 'core/screens/contentOverrides';

// The clocks go forward in Europe on this day.
const NOW_MS = Date.parse('2027-03-28T00:10:00Z');

const buildScreen = (id, timeZone = 'Europe/Bucharest', contentOverride = null) => ({id, timeZone, contentOverride});

function planPhoto(screens, {screenIds, initialIds, editedNames, ...options}) {
    return planOverride(
        screens,
        {
            mediaIds: ['photo'],
            screenIds,
            initialIds,
            editedNames,
            options: {...DEFAULT_OVERRIDE_OPTIONS, endDate: '2027-03-30', ...options},
        },
        NOW_MS,
    );
}

test("today ends at each screen's own midnight, with one update per expiry", () => {
    const screens = [buildScreen('a'), buildScreen('b', 'America/Detroit'), buildScreen('c', 'Europe/Athens'), buildScreen('d')];

    expect(planPhoto(screens, {screenIds: ['a', 'b', 'c'], duration: 'today'}).updates).toEqual([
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

    expect(planPhoto(screens, {screenIds: ['a', 'b', 'deleted'], duration: 'hour'})).toMatchObject({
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
    ] = planPhoto([buildScreen('a')], {screenIds: ['a'], duration}).updates;

    expect(inferOverrideOptions([{...buildScreen('a'), contentOverride}], NOW_MS)).toEqual({
        ...DEFAULT_OVERRIDE_OPTIONS,
        duration,
        ...(duration === 'date' && {endDate: '2027-03-30'}),
    });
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
            {screenIds: ['a', 'b'], editedNames: ['duration']},
            {a: {mediaId: 'photo', expiresAt}, b: {mediaIds: ['menu', 'photo'], expiresAt}},
        ],
        [
            'another option leaves the expiry alone',
            {screenIds: ['a'], initialIds: ['a'], mode: 'append', editedNames: ['mode']},
            {a: {...screens[0].contentOverride, mode: 'append'}},
        ],
    ])('%s', (_, request, expectedOverrides) => {
        expect(planPhoto(screens, {duration: 'hour', ...request}).updates).toEqual(
            Object.entries(expectedOverrides).map(([id, contentOverride]) => ({screenIds: [id], changes: {contentOverride}})),
        );
    });
});

test('an addition to the loop joins an earlier one only when both end together', () => {
    const screens = [null, '2027-04-01T00:00:00.000Z'].map((expiresAt, index) =>
        buildScreen(`screen${index}`, 'UTC', {mediaId: 'menu', mode: 'append', expiresAt}),
    );
    const {updates} = planPhoto(screens, {screenIds: ['screen0', 'screen1'], duration: 'indefinite', mode: 'append'});

    expect(updates.map(({changes}) => changes.contentOverride)).toEqual([
        {mediaIds: ['menu', 'photo'], mode: 'append', expiresAt: null},
        {mediaId: 'photo', mode: 'append', expiresAt: null},
    ]);
});

test.each([
    ['2027-03-30T21:00:00.000Z', true],
    [null, true],
    ['2027-03-28T21:00:00.000Z', false],
    ['2027-03-28T01:00:00.000Z', false],
])('an override with expiresAt %s is reported as displaced by one for today: %s', (expiresAt, isDisplaced) => {
    const contentOverride = {mediaId: 'notice', expiresAt};
    const nextScreen = {contentOverride: {mediaId: 'photo', expiresAt: '2027-03-28T21:00:00.000Z'}};

    expect(findDisplacedOverride({contentOverride}, nextScreen, NOW_MS)).toBe(isDisplaced ? contentOverride : null);
});
