import fc from 'fast-check';
import {createContent, createHarness, LOAD_DELAY_MS, playFor} from './sequencerHarness.js';

// A multiple of every loop length in the examples.
const START_TIME_MS = 1_800_000_000_000;

const createLoop = (mediaIds, options) => ({...createContent(mediaIds, options), isSynchronized: true});
const getVisibleId = (harness) => harness.visibleLayer?.item.mediaId;

/** Returns the visible mediaId after each of `count` intervals of 10 s. */
function sampleVisibleIds(harness, count) {
    return Array.from({length: count}, () => {
        jest.advanceTimersByTime(10_000);

        return getVisibleId(harness);
    }).join('');
}

beforeEach(() => jest.useFakeTimers({now: START_TIME_MS}));

test('shows the item at the Unix time modulo the loop’s length, whenever it started', () => {
    const durationsArbitrary = fc.array(fc.integer({min: 1, max: 30}), {minLength: 1, maxLength: 6});

    fc.assert(
        fc.property(durationsArbitrary, fc.nat(1e9), fc.integer({min: 1_200, max: 300_000}), (durationsSec, offsetMs, elapsedMs) => {
            jest.useFakeTimers({now: START_TIME_MS + offsetMs});

            const content = createLoop('ABCDEF'.slice(0, durationsSec.length));

            content.items.forEach((item, index) => (item.durationSec = durationsSec[index]));

            const harness = playFor(createHarness(), content, elapsedMs);
            const idsBySecond = content.items.flatMap(({mediaId, durationSec}) => Array(durationSec).fill(mediaId));

            expect(getVisibleId(harness)).toBe(idsBySecond[Math.floor(Date.now() / 1_000) % idsBySecond.length]);
        }),
        {seed: 1},
    );
});

test.each([
    ['fails', {B: 'error'}, {}],
    ['never loads', {B: 'stall'}, {}],
    ['has no file', {}, {file: undefined}],
])('an item that %s keeps its slot, and the previous one stays up', (_, outcomes, itemFields) => {
    const content = createLoop('ABC');

    Object.assign(content.items[1], itemFields);

    const harness = playFor(createHarness(outcomes), content, 5_000);

    expect(sampleVisibleIds(harness, 8)).toBe('ACAACAAC');
    expect(harness.playedIds.join('')).toBe('ACACAC');
});

test('neither a stall nor the end of a video moves the next switch', () => {
    const harness = playFor(createHarness(), createLoop('AB'), 2_000);

    harness.visibleLayer.events.onStallChange(true);
    jest.advanceTimersByTime(3_000);
    harness.visibleLayer.events.onStallChange(false);
    harness.visibleLayer.events.onEnded();
    jest.advanceTimersByTime(4_999);
    expect(getVisibleId(harness)).toBe('A');
    jest.advanceTimersByTime(1);
    expect(getVisibleId(harness)).toBe('B');
});

test('an edit moves to the position in the new loop, and tells a video where to be', () => {
    const harness = playFor(createHarness(), createLoop('AB'), 24_000);

    playFor(harness, createLoop('ABC'), LOAD_DELAY_MS);

    expect([getVisibleId(harness), harness.visibleLayer.events.getSyncPositionSec()]).toEqual(['C', 4.1]);
});

test('a clock that is set back across a switch does not show the previous item again', () => {
    const harness = playFor(createHarness(), createLoop('AB'), 10_010);

    jest.setSystemTime(Date.now() - 50);
    playFor(harness, createLoop('AB'), 1_000);

    expect(harness.playedIds).toEqual(['A', 'B']);
});

test('continues by its own timer when synchronization is turned off', () => {
    const harness = playFor(createHarness(), createLoop('ABC'), 5_000);

    harness.setContent(createContent('ABC'));

    expect(harness.visibleLayer.events.getSyncPositionSec()).toBeNull();
    expect(sampleVisibleIds(harness, 3)).toBe('BCA');
});
