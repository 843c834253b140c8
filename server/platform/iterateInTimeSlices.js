import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

const TIME_SLICE_MS = 10;

/** Yields each of `items`, and lets the event loop run whenever the consumer has worked for TIME_SLICE_MS. */
export async function* iterateInTimeSlices(items) {
    let sliceStartMs = performance.now();

    for (const item of items) {
        yield item;

        if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
            await yieldToEventLoop();
            sliceStartMs = performance.now();
        }
    }
}
