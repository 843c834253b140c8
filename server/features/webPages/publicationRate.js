import {BYTES_PER_MEGABYTE, MS_PER_DAY, MS_PER_MINUTE} from '@vitrina/contract';

const MIN_INTERVAL_MS = 5 * MS_PER_MINUTE;
// What one TV may download of one page's pictures.
const BYTES_PER_DAY = 100 * BYTES_PER_MEGABYTE;
const BURST_SIZE = 4;

/**
 * Returns the earliest time for a page's next picture, after one of `sizeBytes` is published at `now`. It is a token bucket: a page that
 * has been unchanged for a while can publish BURST_SIZE changes in a row.
 *
 * @param {?Date} allowedAt The previous result.
 */
export function computeNextAllowedAt(allowedAt, now, sizeBytes) {
    const intervalMs = Math.max(MIN_INTERVAL_MS, (sizeBytes / BYTES_PER_DAY) * MS_PER_DAY);

    return new Date(Math.max(Math.min(allowedAt ?? 0, now), now - (BURST_SIZE - 1) * intervalMs) + intervalMs);
}
