import {createScreenshotReporter} from '../screenshotReporter.js';

/** `sentSizes` holds the long side of each screenshot that the server received. */
function createHarness() {
    const harness = {isOnline: true, contentKey: 'lunch', failureCount: 0, sentSizes: []};
    const reporter = createScreenshotReporter({
        isOnline: () => harness.isOnline,
        getContentKey: () => harness.contentKey,
        captureScreenshot: async ({maxLongSide}) => (harness.failureCount-- > 0 ? null : maxLongSide),
        sendScreenshot: async (size) => harness.sentSizes.push(size),
    });

    harness.runDayAfter = async (methodName, changes) => {
        Object.assign(harness, changes);
        reporter[methodName]();
        await jest.advanceTimersByTimeAsync(86_400_000);

        return harness.sentSizes.splice(0);
    };

    return harness;
}

beforeEach(() => jest.useFakeTimers());

test('sends one small screenshot for each content, and a full one at each request', async () => {
    const {runDayAfter} = createHarness();

    expect(await runDayAfter('reportChange')).toEqual([640]);
    expect(await runDayAfter('reportChange')).toEqual([]);
    expect(await runDayAfter('requestFullScreenshot')).toEqual([1_920]);
    expect(await runDayAfter('reportChange')).toEqual([]);
    expect(await runDayAfter('reportChange', {contentKey: 'dinner'})).toEqual([640]);
});

test('sends a change that happened offline after the reconnection, and retries until it has a picture', async () => {
    const {runDayAfter} = createHarness();

    expect(await runDayAfter('reportChange', {isOnline: false})).toEqual([]);
    expect(await runDayAfter('reportChange', {isOnline: true, failureCount: 3})).toEqual([640]);
});
