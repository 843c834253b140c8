import {selectContent} from '../content.js';

function createPlaylist(id, startTime, endTime, scheduleFields) {
    return {id, schedule: {days: [1, 2, 3, 4, 5, 6, 7], startTime, endTime, ...scheduleFields}, items: [{mediaId: `${id}-poster`}]};
}

function createConfig(playlists, fields) {
    const [playlistId, ...additionalPlaylistIds] = playlists.map(({id}) => id);

    return {
        timeZone: 'Europe/Bucharest',
        playlistId,
        additionalPlaylistIds,
        playlists,
        contentOverride: null,
        overrideItem: null,
        ...fields,
    };
}

const MEALS = [
    createPlaylist('breakfast', '07:00', '11:00'),
    createPlaylist('lunch', '11:00', '16:00'),
    createPlaylist('dinner', '18:00', '23:00'),
];
const FRIDAY_NIGHT = [createPlaylist('bar', '16:00', '01:00', {days: [5]})];
const WEEKDAYS = [createPlaylist('office', '00:00', '24:00', {days: [1, 2, 3, 4, 5], endDate: '2027-01-11'})];
const EARLY_MORNING = [createPlaylist('bakery', '03:30', '05:00')];

test.each([
    ['2027-01-04T07:00:00+02:00', 'breakfast', MEALS],
    ['2027-01-04T11:00:00+02:00', 'lunch', MEALS],
    ['2027-01-04T17:00:00+02:00', 'idle', MEALS],
    ['2027-01-04T22:59:59+02:00', 'dinner', MEALS],
    ['2027-01-05T08:00:00+02:00', 'breakfast', MEALS],
    ['2027-01-09T00:30:00+02:00', 'bar', FRIDAY_NIGHT],
    ['2027-01-09T01:00:00+02:00', 'idle', FRIDAY_NIGHT],
    ['2027-01-08T00:30:00+02:00', 'idle', FRIDAY_NIGHT],
    ['2027-01-11T23:59:30+02:00', 'office', WEEKDAYS],
    ['2027-01-12T00:00:00+02:00', 'idle', WEEKDAYS],
    ['2027-03-28T02:59:59+02:00', 'idle', EARLY_MORNING],
    ['2027-03-28T04:00:00+03:00', 'bakery', EARLY_MORNING],
    ['2027-03-29T03:30:00+03:00', 'bakery', EARLY_MORNING],
])('at %s selects %s', (instant, expectedId, playlists) => {
    expect(selectContent(createConfig(playlists), Date.parse(instant)).id).toBe(expectedId);
});

test('plays an override until it expires', () => {
    const expiresAt = '2027-01-04T10:00:00Z';
    const overrideItem = {mediaId: 'notice'};
    const config = createConfig(MEALS, {contentOverride: {mediaId: 'notice', expiresAt}, overrideItem});

    expect(selectContent(config, Date.parse(expiresAt) - 1).items).toEqual([
        {...overrideItem, expiresAt, overriddenPlaylistId: 'breakfast'},
    ]);
    expect(selectContent(config, Date.parse(expiresAt)).id).toBe('lunch');
});

test('ignores an override that is not ready, and a playlist without items', () => {
    const config = createConfig([{id: 'empty', schedule: null, items: []}, ...MEALS], {
        contentOverride: {mediaId: 'notice', expiresAt: null},
    });

    expect(selectContent(config, Date.parse('2027-01-04T10:00:00Z')).id).toBe('lunch');
});

describe('at 12:00', () => {
    const instant = Date.parse('2027-01-04T12:00:00+02:00');
    const overrideItems = [{mediaId: 'first'}, {mediaId: 'second'}];
    const mediaIds = ['first', 'processing', 'second'];

    test.each([
        [{contentOverride: {mediaIds}, overrideItems}, 'override', ['first', 'second']],
        [{contentOverride: {mediaIds}, overrideItems: []}, 'lunch', ['lunch-poster']],
        [{contentOverride: {mediaIds, mode: 'append'}, overrideItems}, 'lunch', ['lunch-poster', 'first', 'second']],
        [{contentOverride: {mediaIds, mode: 'append'}, overrideItems, additionalPlaylistIds: []}, 'override', ['first', 'second']],
        [{contentOverride: {playlistId: 'dinner'}}, 'dinner', ['dinner-poster']],
        [{contentOverride: {playlistId: 'dinner', mode: 'append'}}, 'lunch', ['lunch-poster', 'dinner-poster']],
        [{contentOverride: {playlistId: 'lunch', mode: 'append'}}, 'lunch', ['lunch-poster']],
        [{contentOverride: {playlistId: 'deleted'}}, 'lunch', ['lunch-poster']],
    ])('%j selects %s with %j', (fields, expectedId, expectedMediaIds) => {
        const {id, items} = selectContent(createConfig(MEALS, fields), instant);

        expect([id, items.map(({mediaId}) => mediaId)]).toEqual([expectedId, expectedMediaIds]);
    });
});
