import assert from 'node:assert/strict';
import {test} from 'node:test';
import {iterateInTimeSlices} from '../iterateInTimeSlices.js';

test('the event loop runs between items only once a time slice has passed', async (context) => {
    const events = [];
    let nowMs = 0;

    context.mock.method(performance, 'now', () => nowMs);
    setImmediate(() => events.push('immediate'));

    for await (const durationMs of iterateInTimeSlices([4, 7, 1])) {
        nowMs += durationMs;
        events.push(durationMs);
    }

    assert.deepEqual(events, [4, 7, 'immediate', 1]);
});
