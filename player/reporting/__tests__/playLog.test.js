import {playBatchSchema} from '@vitrina/contract';
import fc from 'fast-check';
import {createMemoryStore} from '../../__tests__/memoryStore.js';
import {loadPlayLog} from '../playLog.js';

const MEDIA_ID = '00000000-0000-4000-8000-000000000001';
const START_TIME_MS = Date.parse('2027-01-04T08:00:00Z');

/** Adds each continuation to the play that it continues. */
function mergeContinuations(parts) {
    const plays = parts.filter(({isContinuation}) => !isContinuation).map((play) => ({...play}));

    for (const {startedAt, durationMs} of parts.filter(({isContinuation}) => isContinuation)) {
        plays.find((play) => play.startedAt === startedAt).durationMs += durationMs;
    }

    return plays;
}

/** Its server counts each batchId once. Each request takes one entry of `failures`: an HTTP status, "lostRequest" or "lostResponse". */
async function createHarness() {
    const receivedBatches = new Map();
    const harness = {
        store: createMemoryStore(),
        isOnline: true,
        failures: [],
        listReceivedPlays: () => mergeContinuations([...receivedBatches.values()].flat()),
        countReceivedBatches: () => receivedBatches.size,
        sendBatch,
    };

    async function sendBatch(batch) {
        const failure = harness.failures.shift();

        if ((!failure || failure === 'lostResponse') && !receivedBatches.has(batch.batchId)) {
            receivedBatches.set(batch.batchId, playBatchSchema.parse(batch).plays);
        }

        if (failure) {
            throw Object.assign(new Error(`Request failed with ${failure}`), {status: failure});
        }
    }

    harness.reload = async () => {
        const nowMs = Date.now();

        jest.clearAllTimers();
        jest.setSystemTime(nowMs);
        harness.playLog = await loadPlayLog({
            store: harness.store,
            clock: {getTime: Date.now},
            isOnline: () => harness.isOnline,
            sendBatch,
        });
    };

    harness.recordPlays = async (durationsMs) => {
        for (const durationMs of durationsMs) {
            harness.playLog.startPlay(MEDIA_ID);
            await jest.advanceTimersByTimeAsync(durationMs);
        }

        harness.playLog.endPlay();
    };

    harness.receiveDurations = async (timeoutMs = 25_000) => {
        await jest.advanceTimersByTimeAsync(timeoutMs);

        return harness.listReceivedPlays().map(({durationMs}) => durationMs);
    };

    await harness.reload();

    return harness;
}

beforeEach(() => jest.useFakeTimers({now: START_TIME_MS}));
afterEach(() => jest.restoreAllMocks());

test('sends each play within 25 s, with the time for which it was shown', async () => {
    const harness = await createHarness();

    await harness.recordPlays([2_500, 20_000]);

    expect(await harness.receiveDurations()).toEqual([2_500, 20_000]);
    expect(harness.listReceivedPlays()[1]).toEqual({mediaId: MEDIA_ID, startedAt: '2027-01-04T08:00:02.500Z', durationMs: 20_000});
    expect(await harness.store.getEntries()).toEqual([]);
});

test('a loop sends its first play after 8 s, and then one batch every 24 s', async () => {
    const harness = await createHarness();

    await harness.recordPlays(Array(25).fill(10_000));

    expect(harness.countReceivedBatches()).toBe(11);
});

test('reports a 3,600 s play while it is in progress, and counts it once', async () => {
    const harness = await createHarness();

    harness.playLog.startPlay(MEDIA_ID);
    expect(await harness.receiveDurations(10_000)).toEqual([8_000]);
    await jest.advanceTimersByTimeAsync(3_590_000);
    harness.playLog.endPlay();

    expect(await harness.receiveDurations()).toEqual([3_600_000]);
});

test('drain delivers the unsent plays and the one in progress, through failures', async () => {
    const harness = Object.assign(await createHarness(), {failures: ['lostResponse', 503]});

    await harness.recordPlays([1_000, 8_000]);
    harness.playLog.startPlay(MEDIA_ID);
    await jest.advanceTimersByTimeAsync(2_500);
    harness.playLog.drainPlays(harness.sendBatch);

    expect(await harness.store.getEntries()).toEqual([]);
    expect(await harness.receiveDurations()).toEqual([1_000, 8_000, 2_500]);
});

test('delivers 2,160 plays from 6 hours offline once, with their own times, across a reload', async () => {
    const harness = Object.assign(await createHarness(), {isOnline: false});
    const expectedStartTimes = Array.from({length: 2_160}, (_, index) => new Date(START_TIME_MS + index * 10_000).toISOString());

    await harness.recordPlays(expectedStartTimes.map(() => 10_000));
    await harness.reload();
    harness.isOnline = true;
    await harness.receiveDurations();

    expect(harness.listReceivedPlays().map(({startedAt}) => startedAt)).toEqual(expectedStartTimes);
});

test('keeps the saved part of a play that a power cut interrupts', async () => {
    const harness = await createHarness();

    await harness.recordPlays([1_000]);
    harness.playLog.startPlay(MEDIA_ID);
    await jest.advanceTimersByTimeAsync(20_000);
    await harness.reload();

    expect(await harness.receiveDurations()).toEqual([1_000, 15_000]);
});

test('does not count standby as time shown', async () => {
    const harness = await createHarness();

    harness.playLog.startPlay(MEDIA_ID);
    await jest.advanceTimersByTimeAsync(8_000);
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 3_600_000);
    harness.playLog.endPlay();

    expect(await harness.receiveDurations()).toEqual([8_000]);
});

test('discards a batch that the server refuses as invalid, and sends the next', async () => {
    const harness = Object.assign(await createHarness(), {failures: [400]});

    jest.spyOn(console, 'warn').mockImplementation();
    await harness.recordPlays([8_000, 10_000]);

    expect(await harness.receiveDurations()).toEqual([10_000]);
    expect(await harness.store.getEntries()).toEqual([]);
});

test('clear erases pending plays', async () => {
    const harness = await createHarness();

    await harness.recordPlays([1_000]);
    harness.playLog.clearPlays();

    expect(await harness.store.getEntries()).toEqual([]);
    expect(await harness.receiveDurations()).toEqual([]);
});

test('delivers every play exactly once through any failures and reloads', async () => {
    const stepsArbitrary = fc.array(fc.record({durationMs: fc.integer({min: 1, max: 20_000}), isReloaded: fc.boolean()}));
    const failuresArbitrary = fc.array(fc.constantFrom(null, 'lostRequest', 'lostResponse', 401, 429, 503), {maxLength: 5});

    await fc.assert(
        fc.asyncProperty(stepsArbitrary, failuresArbitrary, async (steps, failures) => {
            const harness = Object.assign(await createHarness(), {failures: [...failures]});

            for (const {durationMs, isReloaded} of steps) {
                await harness.recordPlays([durationMs]);

                if (isReloaded) {
                    await harness.reload();
                }
            }

            expect(await harness.receiveDurations(120_000)).toEqual(steps.map(({durationMs}) => durationMs));
        }),
        {seed: 1, numRuns: 40},
    );
});

test('adds no time while paused, and records no play that never advanced', async () => {
    const {playLog, listReceivedPlays} = await createHarness();

    playLog.startPlay(MEDIA_ID);

    for (const isPaused of [true, false, true]) {
        await jest.advanceTimersByTimeAsync(5_000);
        playLog.setPaused(isPaused);
    }

    playLog.startPlay(MEDIA_ID);
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(listReceivedPlays().map(({durationMs}) => durationMs)).toEqual([10_000]);
});
