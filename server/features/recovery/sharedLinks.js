import {queryInScope} from '../../platform/database/scopedQuery.js';
import {ApiError, createNotFoundError} from '../../platform/http/apiError.js';
import {RESET_LINK, SHARED_RESET_LINK} from '../auth/linkTypes.js';
import {createUserLink, deleteUserLinks} from '../auth/userLinks.js';

/** Resolves to `{url, expiresAt}`. The user's earlier reset links end. */
export async function createSharedResetLink({context, transaction, actor}, userId) {
    const [user] = await queryInScope(transaction, actor, {
        text: (formatScopeSql) => `SELECT email, locale, is_owner AS "isOwner" FROM users WHERE ${formatScopeSql('users')} AND id = $2`,
        values: [userId],
    });

    if (!user) {
        throw createNotFoundError('id', userId);
    }

    // The link lets its creator sign in as the user, so it exists only where the user has no other way back in.
    if (user.isOwner || context.mailer.isEnabled) {
        throw new ApiError('forbidden', 'A reset link is only for a user who is not an owner, on a server without SMTP_URL');
    }

    await deleteUserLinks(transaction, RESET_LINK, userId);

    return createUserLink(context, transaction, SHARED_RESET_LINK, {...user, userId, createdBy: actor.userId});
}

/** Deletes each shared link whose creator is no longer an owner, or whose user has become one. */
export async function revokeUnauthorizedLinks({transaction, accountId, listChanges}) {
    if (listChanges('users').length > 0) {
        await transaction.query(
            `DELETE FROM user_links USING users AS creators, users
             WHERE creators.account_id = $1 AND creators.id = created_by AND users.id = user_id AND (NOT creators.is_owner OR users.is_owner)`,
            [accountId],
        );
    }
}
