import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {ApiError} from '../../platform/http/apiError.js';
import {replacePassword} from '../accounts/users.js';
import {createLoginUnblocker} from '../auth/credentials.js';
import {RESET_LINK} from '../auth/linkTypes.js';
import {hashPassword} from '../auth/passwords.js';
import {findUserLink, lockUserLink} from '../auth/userLinks.js';
import {markEmailConfirmed} from '../emailAddresses/emailChanges.js';

function throwTokenError() {
    throw new ApiError('reset_token_invalid', 'token is unknown, used, revoked or expired');
}

/** Returns `resetPassword(request, {token, newPassword})`, which ends all of the user's sessions and reset links. */
export function createPasswordResetter(context) {
    const {database, clock} = context;
    const unblockLogin = createLoginUnblocker(database);

    return async function resetPassword(request, {token, newPassword}) {
        // The token is checked first, so that only its holder can make the server hash a password.
        const {accountId, email} = (await findUserLink(database, RESET_LINK, token, clock.now())) ?? throwTokenError();
        const passwordHash = await hashPassword(newPassword);

        await runCommand(context, {actor: createSystemActor(accountId), action: 'me.resetPassword'}, async (command) => {
            const {userId, isShared} = (await lockUserLink(command, RESET_LINK, token)) ?? throwTokenError();

            await replacePassword(command, {userId, passwordHash});

            if (!isShared) {
                await markEmailConfirmed(command, userId);
            }
        });
        await unblockLogin(request, email);
    };
}
