import fc from 'fast-check';
import {createContent, createHarness, LOAD_DELAY_MS, playFor} from './sequencerHarness.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('loops through the items without an empty panel between them', () => {
    const harness = playFor(createHarness(), createContent('ABC'), LOAD_DELAY_MS + 40_000);

    expect(harness.visibleIds.join('')).toBe('-ABCAB');
    expect(harness.playedIds.join('')).toBe('ABCAB');
});

test('loads a single item once and records a play for each repetition', () => {
    const harness = playFor(createHarness(), createContent('A'), 35_000);

    expect(harness.loadedIds).toEqual(['A']);
    expect(harness.playedIds.join('')).toBe('AAAA');
});

test('advances when a video ends before its duration', () => {
    const harness = playFor(createHarness(), createContent('AB'), 9_300);

    harness.visibleLayer.events.onEnded();
    jest.advanceTimersByTime(9_999);

    expect(harness.playedIds.join('')).toBe('AB');
});

test('keeps the position and the elapsed time through an edit', () => {
    const harness = playFor(createHarness(), createContent('ABC'), LOAD_DELAY_MS + 15_000);

    expect(playFor(harness, createContent('XABYC'), 4_999).playedIds.join('')).toBe('AB');
    jest.advanceTimersByTime(1);
    expect(harness.playedIds.join('')).toBe('ABY');
});

test('ends the current item when its duration is cut below the elapsed time', () => {
    const harness = playFor(createHarness(), createContent('AB', {durationSec: 3_600}), 60_000);

    expect(playFor(harness, createContent('AB'), 1).playedIds.join('')).toBe('AB');
});

test('replaces a removed item at once', () => {
    const harness = playFor(createHarness(), createContent('AB', {durationSec: 3_600}), 1_000);

    expect(playFor(harness, createContent('B'), 0).visibleIds.join('')).toBe('-AB');
});

test('takes a removed item off within 2 s although its successor stalls', () => {
    const harness = playFor(createHarness({B: 'stall'}), createContent('A'), 1_000);

    expect(playFor(harness, createContent('B'), 1_999).visibleIds.join('')).toBe('-A-');
});

test('starts another playlist from its first item, and reports it visible only once it has loaded', () => {
    const harness = playFor(createHarness(), createContent('AB'), 15_000);

    expect(playFor(harness, createContent('CB', {id: 'other'}), 0).isContentVisible()).toBe(false);
    jest.advanceTimersByTime(LOAD_DELAY_MS);
    expect(harness.isContentVisible()).toBe(true);
    expect(harness.visibleIds.join('')).toBe('-ABC');
});

test('swaps in a replaced file without an empty panel', () => {
    const harness = playFor(createHarness(), createContent('A'), 1_000);

    playFor(harness, createContent('A', {url: '/files/new'}), LOAD_DELAY_MS);

    expect(harness.visibleLayer.item.url).toBe('/files/new');
    expect(harness.visibleIds.join('')).toBe('-A');
});

test('hands a new snapshot to the current layer without a new play', () => {
    const snapshotUrls = {landscape: '/files/new'};
    const harness = playFor(createHarness(), createContent('AB'), 1_000);

    expect(playFor(harness, createContent('AB', {snapshotUrls}), 0).visibleLayer.item.snapshotUrls).toBe(snapshotUrls);
    expect(harness.playedIds).toEqual(['A']);
});

test.each(['error', 'stall'])('skips an item whose load ends in %s, and plays it once it recovers', (outcome) => {
    const outcomes = {B: outcome};
    const harness = playFor(createHarness(outcomes), createContent('ABC'), 29_000);

    expect(harness.visibleIds.join('')).toBe('-ACA');
    delete outcomes.B;
    jest.advanceTimersByTime(60_000);
    expect(harness.visibleIds.join('')).toMatch(/^-[AC]+BC[ABC]*$/);
});

test('skips an item that fails while it plays', () => {
    const harness = playFor(createHarness(), createContent('AB'), 1_000);

    harness.visibleLayer.events.onError();

    expect(harness.visibleIds.join('')).toBe('-AB');
});

test('adds stalled time to the end of an item, and pauses its play meanwhile', () => {
    const harness = playFor(createHarness(), createContent('AB'), LOAD_DELAY_MS + 4_000);

    harness.visibleLayer.events.onStallChange(true);
    expect(playFor(harness, createContent('AB'), 20_000).isPaused).toBe(true);
    harness.visibleLayer.events.onStallChange(false);
    jest.advanceTimersByTime(5_999);
    expect([harness.playedIds.join(''), harness.isPaused]).toEqual(['A', false]);
    jest.advanceTimersByTime(1);
    expect(harness.playedIds.join('')).toBe('AB');
});

test('skips an item without a file, and plays it in its turn once it has one', () => {
    const content = createContent('ABC');

    delete content.items[1].file;

    const harness = playFor(createHarness(), content, 25_000);

    expect(playFor(harness, createContent('ABC'), 20_000).playedIds.join('')).toBe('ACABC');
});

test('reports a failure until the item has played for 2 s', () => {
    const harness = playFor(createHarness(), createContent('A'), 1_000);

    harness.visibleLayer.events.onError('stalled');
    expect(
        playFor(harness, createContent('A'), LOAD_DELAY_MS + 1_999)
            .getFailureReasons()
            .get('A'),
    ).toBe('stalled');
    jest.advanceTimersByTime(1);
    expect(harness.getFailureReasons().get('A')).toBeUndefined();
});

test('backs off when every item fails, and recovers', () => {
    const outcomes = {A: 'error', B: 'error'};
    const harness = playFor(createHarness(outcomes), createContent('AB'), 600_000);

    expect(harness.loadedIds.length).toBeLessThan(30);
    expect(harness.isContentVisible()).toBe(false);
    delete outcomes.B;
    jest.advanceTimersByTime(122_000);
    expect(harness.visibleIds.join('')).toBe('-B');
});

test('holds at most two layers and shows only listed media, after any sequence of edits', () => {
    const stepArbitrary = fc.record({
        mediaIds: fc.array(fc.constantFrom(...'ABCES'), {maxLength: 5}),
        id: fc.constantFrom('first', 'second'),
        durationMs: fc.constantFrom(0, 50, 2_000, 10_100, 45_000),
    });

    fc.assert(
        fc.property(fc.array(stepArbitrary), (steps) => {
            const harness = createHarness({E: 'error', S: 'stall'});

            for (const {mediaIds, id, durationMs} of steps) {
                const visibleId = playFor(harness, createContent(mediaIds, {id}), durationMs).visibleIds.at(-1);
                const playableIds = mediaIds.filter((mediaId) => 'ABC'.includes(mediaId));
                const mayBeEmpty = playableIds.length === 0 || durationMs < 10_000;

                expect(harness.layers.size).toBeLessThanOrEqual(2);
                expect(durationMs < 2_000 || playableIds.includes(visibleId) || (mayBeEmpty && visibleId === '-')).toBe(true);
            }

            jest.clearAllTimers();
        }),
        {seed: 1, numRuns: 300},
    );
});
