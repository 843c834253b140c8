import {getClientNetwork} from '../../platform/http/clientNetwork.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {verifyPassword} from './passwords.js';

const LOGIN_WINDOW_SEC = 900;

// The lowest limit is per email and address together, so that failures from another address or for another email do not lock a user out.
const LOGIN_FAILURE_LIMITS = [
    {name: 'loginFailures', limit: 10, getKey: ({network, email}) => `${network} ${email}`},
    {name: 'loginFailuresPerEmail', limit: 100, getKey: ({email}) => email},
    {name: 'loginFailuresPerAddress', limit: 500, getKey: ({network}) => network},
];

function createLoginLimiter(database, {getKey, ...options}) {
    return {getKey, ...createRateLimiter(database, {...options, windowSec: LOGIN_WINDOW_SEC})};
}

/** Returns `unblockLogin(request, email)`, which forgets the failures for `email` after a password reset. */
export function createLoginUnblocker(database) {
    const limiters = LOGIN_FAILURE_LIMITS.slice(0, 2).map((options) => createLoginLimiter(database, options));

    return (request, email) =>
        Promise.all(limiters.map(({resetCount, getKey}) => resetCount(getKey({email, network: getClientNetwork(request)}))));
}

/** Resolves to `{id, accountId, passwordHash}`, or undefined. */
export function findUserByEmail(executor, email) {
    return executor.queryRow('SELECT id, account_id AS "accountId", password_hash AS "passwordHash" FROM users WHERE email = $1', [email]);
}

/**
 * Returns `authenticateUser(request, {email, password})`, which resolves to the result of `findUserByEmail`, or to null for incorrect
 * credentials. It throws `rate_limited` after too many failures, which all callers count together.
 */
export function createAuthenticator(database) {
    const limiters = LOGIN_FAILURE_LIMITS.map((options) => createLoginLimiter(database, options));
    const assertAttemptAllowed = (attempt) => Promise.all(limiters.map(({assertAllowed, getKey}) => assertAllowed(getKey(attempt))));

    return async function authenticateUser(request, {email, password}) {
        const attempt = {email, network: getClientNetwork(request)};

        await assertAttemptAllowed(attempt);

        const user = await findUserByEmail(database, email);

        if (!(await verifyPassword(user?.passwordHash, password))) {
            await Promise.all(limiters.map(({countEvent, getKey}) => countEvent(getKey(attempt))));

            return null;
        }

        const [{resetCount, getKey}] = limiters;

        // Parallel attempts all pass the first check.
        await assertAttemptAllowed(attempt);
        await resetCount(getKey(attempt));

        return user;
    };
}
