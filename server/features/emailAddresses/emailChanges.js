import {ApiError} from '../../platform/http/apiError.js';
import {findUserByEmail} from '../auth/credentials.js';
import {CONFIRMATION_LINK, RESET_LINK} from '../auth/linkTypes.js';
import {deleteUserLinks, lockUserLink} from '../auth/userLinks.js';

const UNIQUE_VIOLATION = '23505';

const createEmailTakenError = (email) => new ApiError('email_taken', `A user with email ${email} already exists`);

export function enqueueConfirmationMail({context, transaction, accountId}, userId) {
    return context.mailer.enqueueMail(transaction, 'emailConfirmation', {userId}, {accountId});
}

/** For a new user who typed the address. One from the admin command counts as confirmed. */
export async function requireEmailConfirmation(command, userId) {
    await command.transaction.query('UPDATE users SET is_email_confirmed = false WHERE id = $1', [userId]);
    await enqueueConfirmationMail(command, userId);
}

export async function setPendingEmail({transaction, recordChange}, userId, email) {
    await transaction.query('UPDATE users SET pending_email = $2, revision = revision + 1 WHERE id = $1', [userId, email]);
    recordChange({resource: 'me', userId});
}

export async function markEmailConfirmed({transaction, recordChange}, userId) {
    await transaction.query('UPDATE users SET is_email_confirmed = true, revision = revision + 1 WHERE id = $1', [userId]);
    recordChange({resource: 'me', userId});
}

function lockUser(transaction, userId) {
    return transaction.queryRow('SELECT email, locale, is_email_confirmed AS "isEmailConfirmed" FROM users WHERE id = $1 FOR UPDATE', [
        userId,
    ]);
}

/** Tells the previous address, unless that was never confirmed and can be a stranger's. */
async function replaceEmail({context, transaction, accountId, recordChange}, userId, {email, isConfirmed}) {
    const user = await lockUser(transaction, userId);

    await transaction
        .query('UPDATE users SET email = $2, is_email_confirmed = $3, pending_email = NULL, revision = revision + 1 WHERE id = $1', [
            userId,
            email,
            isConfirmed,
        ])
        .catch((error) => Promise.reject(error.code === UNIQUE_VIOLATION ? createEmailTakenError(email) : error));
    await deleteUserLinks(transaction, RESET_LINK, userId);
    recordChange({resource: 'me', userId, before: {email: user.email}, after: {email}});

    if (user.isEmailConfirmed) {
        await context.mailer.enqueueMail(transaction, 'emailChanged', {to: user.email, locale: user.locale, email}, {accountId});
    }
}

/** With mail, `email` stays pending until it is confirmed. The actor's current address cancels a pending one. */
export async function changeEmail(command, email) {
    const {transaction, context, actor} = command;

    if ((await lockUser(transaction, actor.userId))?.email === email) {
        await setPendingEmail(command, actor.userId, null);
    } else if (await findUserByEmail(transaction, email)) {
        throw createEmailTakenError(email);
    } else if (context.mailer.isEnabled) {
        await setPendingEmail(command, actor.userId, email);
        await enqueueConfirmationMail(command, actor.userId);
    } else {
        await replaceEmail(command, actor.userId, {email, isConfirmed: false});
    }
}

/** Idempotent. Does nothing when `token` no longer works. */
export async function confirmEmail(command, token) {
    const link = await lockUserLink(command, CONFIRMATION_LINK, token);

    if (link?.isCurrentEmail) {
        await markEmailConfirmed(command, link.userId);
    } else if (link) {
        await replaceEmail(command, link.userId, {email: link.email, isConfirmed: true});
    }
}
