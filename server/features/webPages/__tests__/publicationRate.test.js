import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MS_PER_MINUTE} from '@vitrina/contract';
import fc from 'fast-check';
import {computeNextAllowedAt} from '../publicationRate.js';

const START_MS = Date.parse('2027-01-04T00:00:00Z');
const DAY_MINUTES = Array.from({length: 1_440}, (_, minute) => minute);

/** Returns those of `changeMinutes` whose picture is published. */
function listPublishedMinutes(changeMinutes, sizeBytes) {
    let allowedAt = null;

    return changeMinutes.filter((minute) => {
        const now = new Date(START_MS + minute * MS_PER_MINUTE);
        const isAllowed = allowedAt <= now;

        allowedAt = isAllowed ? computeNextAllowedAt(allowedAt, now, sizeBytes) : allowedAt;

        return isAllowed;
    });
}

test('a page that always changes publishes at most every 5 minutes and about 100 MB a day', () => {
    const property = fc.property(fc.integer({min: 10_000, max: 3_000_000}), (sizeBytes) => {
        const pictureCount = listPublishedMinutes(DAY_MINUTES, sizeBytes).length;
        const expectedCount = Math.min(288, 100e6 / sizeBytes);

        assert.ok(pictureCount >= expectedCount && pictureCount <= expectedCount + 4, `pictureCount is ${pictureCount}`);
    });

    fc.assert(property, {seed: 1});
});

test('a page that rarely changes publishes each change at once, also several in a row', () => {
    const changeMinutes = [0, 1, 2, 3, 60, 61, 62, 90];

    assert.deepEqual(listPublishedMinutes(changeMinutes, 700_000), changeMinutes);
});
