import {createAccount} from '../accounts/accounts.js';
import {readUser} from '../accounts/users.js';
import {createAuthenticator} from '../auth/credentials.js';
import {requireEmailConfirmation} from '../emailAddresses/emailChanges.js';
import {getClientNetwork} from '../../platform/http/clientNetwork.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';

/** Returns `signUpUser(request, fields)`. It is idempotent: an existing user with the same name, email and password is a success. */
export function createSignupHandler(context) {
    const {database} = context;
    const limiter = createRateLimiter(database, {name: 'signups', limit: 10, windowSec: 3_600});
    const authenticateUser = createAuthenticator(database);

    return async function signUpUser(request, fields) {
        await limiter.countEvent(getClientNetwork(request));

        try {
            await createAccount(database, fields, ({transaction, accountId, userId}) =>
                requireEmailConfirmation({context, transaction, accountId}, userId),
            );
        } catch (error) {
            const user = error.code === 'email_taken' && (await authenticateUser(request, fields).catch(() => null));

            if (!user || (await readUser(database, user.id))?.displayName !== fields.displayName) {
                throw error;
            }
        }
    };
}
