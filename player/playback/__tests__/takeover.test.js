import {selectContent} from '../content.js';
import {disableEndedItems, listContentPaths, resolvePlayableContent} from '../takeover.js';

// A, B and C are stored, and R only in a previous version. Other media is downloading.
const STORED_PATHS = ['A', 'B', 'C', 'previous-R'];
const FAILURE_REASONS = {N: 'download_failed', M: 'file_missing'};

const library = {
    hasFile: (path) => STORED_PATHS.includes(path),
    getState: (mediaId) => (library.hasFile(mediaId) ? {file: {path: mediaId}} : {failureReason: FAILURE_REASONS[mediaId]}),
};

test.each([
    ['another playlist waits for its first item', 'A', 'other', 'XB', null],
    ['another playlist does not wait for a later item', 'A', 'other', 'BX', ['B']],
    ['a first item that failed is not awaited', 'A', 'other', 'NB', ['B']],
    ['an edit that keeps an item applies at once', 'AB', 'playing', 'XB', ['B']],
    ['an edit that replaces every item waits', 'A', 'playing', 'XB', null],
    ['an empty panel takes whatever is stored', '', 'other', 'XB', ['B']],
    ['a network failure leaves the old content', 'A', 'other', 'NM', null],
    ['files that the server lacks do not leave it', 'A', 'other', 'M', []],
    ['content without items applies at once', 'A', 'idle', '', []],
    ['replaced media plays in its previous version', 'RA', 'playing', 'RA', ['previous-R', 'A']],
])('%s', (_, playingIds, dueContentId, dueIds, expectedPaths) => {
    const playingItems = [...playingIds].map((mediaId) => ({mediaId, file: {path: STORED_PATHS.find((path) => path.endsWith(mediaId))}}));
    const dueContent = {id: dueContentId, items: [...dueIds].map((mediaId) => ({mediaId}))};
    const content = resolvePlayableContent(dueContent, {id: 'playing', items: playingItems}, library);

    expect(content && listContentPaths(content)).toEqual(expectedPaths);
});

describe('while new content downloads at 12:00', () => {
    const [startInstant, instant] = ['11:00', '12:00'].map((time) => Date.parse(`2027-01-04T${time}:00Z`));
    const schedule = {days: [1], startTime: '08:00', endTime: '12:00'};
    const expiresAt = '2027-01-04T12:00:00Z';
    const [itemA, itemB, itemX] = [...'ABX'].map((mediaId) => ({mediaId}));

    function createConfig(playlist, fields) {
        const playlists = [{id: 'old', schedule: null, ...playlist}];

        return {timeZone: 'UTC', playlistId: playlists[0].id, additionalPlaylistIds: [], playlists, ...fields};
    }

    function listVisiblePaths(oldPlaylist, oldFields, newConfig = createConfig({id: 'new', items: [itemX]})) {
        const playingContent = resolvePlayableContent(
            selectContent(createConfig(oldPlaylist, oldFields), startInstant),
            {items: []},
            library,
        );
        const dueContent = selectContent(newConfig, instant);
        const remainingContent = disableEndedItems(playingContent, dueContent, instant, newConfig);

        return listContentPaths(resolvePlayableContent(dueContent, remainingContent, library) ?? remainingContent);
    }

    test.each([
        ['an override that a new playlist replaces stays', {}, {contentOverride: {mediaId: 'B'}, overrideItem: itemB}, ['B']],
        ['an expired override leaves', {}, {contentOverride: {mediaId: 'B', expiresAt}, overrideItem: itemB}, []],
        [
            'an expired appended override leaves',
            {},
            {contentOverride: {mediaId: 'B', expiresAt, mode: 'append'}, overrideItem: itemB},
            ['A'],
        ],
        ['a playlist whose schedule has ended leaves', {schedule}, {}, []],
        ['that playlist stays as an override', {schedule}, {contentOverride: {playlistId: 'old'}}, ['A']],
        ['an item whose schedule has ended leaves', {items: [{...itemA, schedule}, itemB]}, {}, ['B']],
    ])('%s', (_, playlistFields, configFields, expectedPaths) => {
        expect(listVisiblePaths({items: [itemA], ...playlistFields}, configFields)).toEqual(expectedPaths);
    });

    test('an item leaves that only the new content ends', () => {
        expect(listVisiblePaths({items: [itemA]}, {}, createConfig({id: 'new', items: [{...itemA, schedule}, itemX]}))).toEqual([]);
    });

    test.each([
        ['a stopped override leaves', {}, {}, []],
        ['a stopped appended override leaves', {mode: 'append'}, {}, []],
        ['an override that another one replaces stays', {}, {contentOverride: {mediaId: 'X'}, overrideItem: itemX}, ['B']],
    ])('%s', (_, overrideFields, newFields, expectedPaths) => {
        const playlist = {items: [itemX]};
        const oldFields = {contentOverride: {mediaId: 'B', ...overrideFields}, overrideItem: itemB};

        expect(listVisiblePaths(playlist, oldFields, createConfig(playlist, newFields))).toEqual(expectedPaths);
    });
});
