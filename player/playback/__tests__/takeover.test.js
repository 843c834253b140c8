import {listContentPaths, resolvePlayableContent} from '../takeover.js';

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
