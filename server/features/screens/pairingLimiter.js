import {createRateLimiter} from '../../platform/http/rateLimiter.js';

const WRONG_CODE_ERRORS = new Set(['pairing_code_invalid', 'pairing_code_expired']);

/**
 * Returns `limitAttempt(userId, attemptPairing)`, which counts only wrong codes. A process runs one user's attempts in sequence, because
 * parallel guesses would all pass the check before any had been counted.
 */
export function createPairingLimiter(database) {
    const limiter = createRateLimiter(database, {name: 'pairingFailures', limit: 20, windowSec: 300});
    const lastAttemptsByUserId = new Map();

    async function runAttempt(userId, attemptPairing) {
        await limiter.assertAllowed(userId);

        try {
            return await attemptPairing();
        } catch (error) {
            if (WRONG_CODE_ERRORS.has(error.code)) {
                await limiter.countEvent(userId);
            }

            throw error;
        }
    }

    return (userId, attemptPairing) => {
        const attempt = Promise.allSettled([lastAttemptsByUserId.get(userId)]).then(() => runAttempt(userId, attemptPairing));

        lastAttemptsByUserId.set(userId, attempt);

        return attempt.finally(() => lastAttemptsByUserId.get(userId) === attempt && lastAttemptsByUserId.delete(userId));
    };
}
