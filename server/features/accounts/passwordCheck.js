import {ApiError} from '../../platform/http/apiError.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {verifyPassword} from '../auth/passwords.js';
import {readPasswordHash} from './users.js';

/** Returns `assertOwnPassword(request, fieldName)`, for a signed-in user's request. All callers count failures together. */
export function createPasswordCheck(database) {
    const failureLimiter = createRateLimiter(database, {name: 'passwordChangeFailures', limit: 10, windowSec: 900});

    return async function assertOwnPassword({session: {userId}, body}, fieldName) {
        await failureLimiter.countEvent(userId);

        if (!(await verifyPassword(await readPasswordHash(database, userId), body[fieldName]))) {
            throw new ApiError('password_incorrect', `${fieldName} is incorrect`);
        }

        await failureLimiter.resetCount(userId);
    };
}
