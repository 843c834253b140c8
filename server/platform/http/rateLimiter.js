import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {hashToken} from './tokens.js';
import {ApiError} from './apiError.js';

/** Allows `limit` counted events per key in each window. The counters are in PostgreSQL, so they hold across processes. */
export function createRateLimiter(database, {name, limit, windowSec}) {
    const limiter = new RateLimiterPostgres({
        storeClient: database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: limit,
        duration: windowSec,
    });
    const hashKey = (key) => hashToken(key).toString('base64url');

    function assertAtMost(counter, maxCount) {
        if (counter?.consumedPoints > maxCount) {
            const retryAfterSec = Math.max(1, Math.ceil(counter.msBeforeNext / 1_000));

            throw new ApiError('rate_limited', `${name} is limited to ${limit} in ${windowSec} s; retry in ${retryAfterSec} s`, {
                retryAfterSec,
            });
        }
    }

    return {
        /** Throws `rate_limited` when `key` has reached the limit. Counts nothing. */
        assertAllowed: async (key) => assertAtMost(await limiter.get(hashKey(key)), limit - 1),

        /** Counts one event, and throws `rate_limited` when it is past the limit. */
        countEvent: async (key) => assertAtMost(await limiter.penalty(hashKey(key)), limit),

        resetCount: (key) => limiter.delete(hashKey(key)),
    };
}
