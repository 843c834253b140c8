import {createWriteScheduler} from 'core/cache/writeScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createScheduler = () => createWriteScheduler(async (source) => source());
const createSource = (characterCount) => jest.fn(() => characterCount);

test.each([
    [1_000, 1_000],
    [1_280_000, 10_000],
    [20_000_000, 30_000],
])('after a write of %i characters, the next one waits %i ms', async (characterCount, expectedDelayMs) => {
    const {scheduleWrite} = createScheduler();
    const source = createSource(characterCount);

    scheduleWrite(source);
    await jest.advanceTimersByTimeAsync(1_000);
    scheduleWrite(source);
    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    scheduleWrite(source);
    expect(source).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(source).toHaveBeenCalledTimes(2);
    expect(jest.getTimerCount()).toBe(0);
});

test('a large write delays neither another source nor a flush', async () => {
    const {scheduleWrite, flushWrites} = createScheduler();
    const sources = [createSource(20_000_000), createSource(1_000)];
    const listWriteCounts = () => sources.map(({mock}) => mock.calls.length);

    scheduleWrite(sources[0]);
    await jest.advanceTimersByTimeAsync(1_000);
    sources.forEach(scheduleWrite);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(listWriteCounts()).toEqual([1, 1]);

    flushWrites();
    expect(listWriteCounts()).toEqual([2, 1]);
    expect(jest.getTimerCount()).toBe(0);
});
