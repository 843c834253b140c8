import assert from 'node:assert/strict';

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}
