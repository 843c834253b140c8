import {expandDocuments} from '../documentPages.js';
import {createHarness, playFor} from './sequencerHarness.js';

const PICTURE = {mediaId: 'picture', durationSec: 10};
const DOCUMENT = {
    mediaId: 'menu',
    durationSec: 10,
    pageCount: 3,
    renditions: [
        {page: 1, width: 100, height: 200},
        {page: 2, width: 200, height: 100},
        {page: 2, width: 400, height: 200},
        {page: 3, width: 100, height: 200},
    ],
};

test('each page of a playlist’s or an override’s document has its own size and renditions', () => {
    const {playlists, overrideItems} = expandDocuments({playlists: [{items: [DOCUMENT]}], overrideItem: DOCUMENT});

    expect(overrideItems).toEqual(playlists[0].items);
    expect(overrideItems.map(({page, width, renditions}) => [page, width, renditions.length])).toEqual([
        [1, 100, 1],
        [2, 400, 2],
        [3, 100, 1],
    ]);
});

test.each([false, true])('pages share the duration and count as one play, with isSynchronized %s', (isSynchronized) => {
    jest.useFakeTimers({now: 0});

    const [{items}] = expandDocuments({playlists: [{items: [DOCUMENT, PICTURE]}]}).playlists;
    const harness = playFor(createHarness(), {id: 'playlist', isSynchronized, items: items.map((item) => ({...item, file: {}}))}, 0);
    const pages = [3_000, 1_000, 5_000, 2_000, 10_000].map((durationMs) => {
        jest.advanceTimersByTime(durationMs);

        return harness.visibleLayer.item.page;
    });

    expect(pages).toEqual([1, 2, 3, undefined, 1]);
    expect(harness.playedIds).toEqual(['menu', 'picture', 'menu']);
});
