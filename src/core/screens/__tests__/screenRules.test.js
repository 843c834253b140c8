import {createSearchMatcher, normalizeSearchText} from '@vitrina/contract';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';
import {computeRemainingReportMs, findChangedGroup, getApplyState} from '../applyState';
import {formatPlayerAddress, normalizePairingCode, suggestScreenName} from '../pairing';
import {getCommonSettings} from '../screenChanges';
import {getActiveContent, listPreviewMediaIds} from '../screenContent';
import {filterScreens} from '../screenList';
import {listTimeZoneOptions} from '../timeZones';

describe('pairing', () => {
    test.each([
        ['ab1', '', 'AB1'],
        [' k7 m4\n', '', 'K7M4'],
        ['k7-m4', '', 'K7M4'],
        ['K7\u2013M4\u200b', '', 'K7M4'],
        ['ｋ７ｍ４', '', 'K7M4'],
        ['AB12x', 'AB12', 'AB12'],
        ['AB1', 'AB12', 'AB1'],
        ['AB12k7-m4', 'AB12', 'K7M4'],
        ['Ak7m4', 'A', 'K7M4'],
    ])('text %j after %j is the code %j', (text, previousCode, expectedCode) => {
        expect(normalizePairingCode(text, previousCode)).toBe(expectedCode);
    });

    test('the suggested name skips names in use', () => {
        expect(suggestScreenName([{name: 'Screen 3'}, {name: 'Screen 4'}], (number) => `Screen ${number}`)).toBe('Screen 5');
    });

    test('the player address omits only the https scheme', () => {
        expect(formatPlayerAddress('https://signs.example.com')).toBe('signs.example.com/player');
        expect(formatPlayerAddress('http://signs.test:3000')).toBe('http://signs.test:3000/player');
    });
});

describe('filterScreens', () => {
    const screens = [
        {id: 'a', name: 'Café counter', status: 'online'},
        {id: 'b', name: 'Café terrace', status: 'offline'},
        {id: 'c', name: 'Lobby', status: 'pending'},
        {id: 'd', name: 'Spa', status: 'offline'},
    ];

    test.each([
        ['all', '', ['b', 'd', 'a', 'c']],
        ['online', '', ['a']],
        ['offline', ' ', ['b', 'd']],
        ['all', 'TERR cafe', ['b']],
    ])('filter %s with query %j lists %j', (filter, query, expectedIds) => {
        expect(filterScreens(screens, {filter, query}).screenIds).toEqual(expectedIds);
    });

    test('counts follow the query and ignore the filter', () => {
        expect(filterScreens(screens, {filter: 'online', query: 'cafe'})).toMatchObject({
            counts: {all: 2, online: 1, offline: 1},
            totalCount: 4,
        });
    });
});

describe('apply state', () => {
    test.each([
        ['online', 2, {}, 'applied'],
        ['online', 2, {isSaving: true}, 'applying'],
        ['online', 2, {hasFailed: true}, 'failed'],
        ['online', 1, {}, 'applying'],
        ['pending', 1, {isOverdue: true}, 'unconfirmed'],
        ['online', 1, {isOverdue: true, isSaving: true}, 'applying'],
        ['offline', 1, {isOverdue: true}, 'queued'],
        ['offline', 2, {isSaving: true}, 'queued'],
        ['offline', 2, {}, null],
    ])('%s at version %i of 2 with %j is %s', (status, appliedConfigVersion, flags, expectedState) => {
        expect(getApplyState({status, appliedConfigVersion, configVersion: 2, playerVersion: '1.1.0'}, flags)).toBe(expectedState);
    });

    test.each([
        [5_000, 10_000],
        [60_000, 0],
        [-3_600_000, 15_000],
    ])('%i ms after a change, %i ms remain', (elapsedMs, expectedMs) => {
        expect(computeRemainingReportMs('1970-01-01T00:00:00Z', elapsedMs)).toBe(expectedMs);
    });

    test.each([
        [{playlistId: 'a', additionalPlaylistIds: ['b']}, 'content'],
        [{rotation: 90}, 'settings'],
        [{soundEnabled: true}, 'sound'],
        [{appliedConfigVersion: 9, additionalPlaylistIds: []}, null],
    ])('%j changes the group %s', (changes, expectedGroup) => {
        expect(findChangedGroup(buildScreen(), buildScreen(changes))).toBe(expectedGroup);
    });
});

describe('changes', () => {
    test('common settings omit the fields that differ', () => {
        const settings = getCommonSettings([buildScreen({rotation: 90}), buildScreen()]);

        expect(settings).not.toHaveProperty('rotation');
        expect(settings).toMatchObject({resizeMode: 'fit', operatingHours: null});
    });
});

describe('content', () => {
    const [poster, special, failedMedia] = [buildMedia(), buildMedia({name: 'Special'}), buildMedia({status: 'failed'})];
    const schedule = {days: [1, 2, 3, 4, 5, 6, 7], startTime: '11:00', endTime: '15:00'};
    const lunch = buildPlaylist({name: 'Lunch', schedule, items: [failedMedia, poster, poster].map(({id}) => ({mediaId: id}))});
    const getRecord = (collectionName, id) => [poster, special, failedMedia, lunch].find((record) => record.id === id);
    const screen = buildScreen({
        timeZone: 'UTC',
        playlistId: lunch.id,
        contentOverride: {mediaId: special.id, expiresAt: '2027-01-04T12:00:00Z'},
    });

    test.each([
        ['11:30', 'override', 'Special', [special.id, poster.id]],
        ['12:00', 'playlist', 'Lunch', [poster.id]],
        ['15:00', 'idle', undefined, [poster.id]],
    ])('at %s the content is %s, and the preview has each ready item once', (time, type, name, expectedMediaIds) => {
        const instant = Date.parse(`2027-01-04T${time}:00Z`);

        expect(getActiveContent(screen, getRecord, instant)).toMatchObject({type, name});
        expect(listPreviewMediaIds(screen, getRecord, instant)).toEqual(expectedMediaIds);
    });
});

describe('time zones', () => {
    test('pinned zones come first and once, also when they are aliases', () => {
        const options = listTimeZoneOptions(['Europe/Kiev', 'Europe/Budapest', 'Europe/Budapest'], 'en');

        expect(options.slice(0, 2)).toMatchObject([
            {value: 'Europe/Kiev', description: 'Ukraine'},
            {label: 'Budapest', description: 'Hungary'},
        ]);
        expect(new Set(options.map(({value}) => value)).size).toBe(options.length);
    });

    test.each([
        ['Europe/Bucharest', ['bucharest', 'România', 'iași', 'Europe/Bucharest', 'București', 'bucuresti', 'Bukarest', 'Kolozsvár']],
        ['Europe/Budapest', ['Budapesta', 'Ungaria', 'magyarorszag', 'Kecskemét']],
        ['Europe/Vienna', ['Bécs', 'Viena', 'Ausztria']],
    ])('%s is the only match of its names in each language', (expectedTimeZone, queries) => {
        const options = listTimeZoneOptions([], 'en');
        const findTimeZones = (query) =>
            options.filter(({searchText}) => createSearchMatcher(query)(normalizeSearchText(searchText))).map(({value}) => value);

        expect(queries.map(findTimeZones)).toEqual(queries.map(() => [expectedTimeZone]));
    });

    test('names and their order follow the locale', () => {
        const options = listTimeZoneOptions([], 'hu').filter(({value}) => /Vienna|Berlin|Bratislava/.test(value));

        expect(options.map(({label, description}) => `${label}, ${description}`)).toEqual([
            'Bécs, Ausztria',
            'Berlin, Németország',
            'Pozsony, Szlovákia',
        ]);
    });
});
