import {diffValues} from '../../platform/commands/changes.js';
import {ApiError} from '../../platform/http/apiError.js';
import {RESET_LINK} from '../auth/linkTypes.js';
import {revokeDeletedUserSessions, revokeUserSessions} from '../auth/sessions.js';
import {deleteUserLinks} from '../auth/userLinks.js';

export async function readPasswordHash(executor, userId) {
    return (await executor.queryRow('SELECT password_hash FROM users WHERE id = $1', [userId]))?.password_hash;
}

/** Resolves to the API's User record. */
export function readUser(executor, userId) {
    return executor.queryRow(
        `SELECT users.id, users.revision + accounts.revision AS revision, email, display_name AS "displayName", locale, role,
                is_owner AS "isOwner", group_ids AS "groupIds", storage_quota_bytes AS "storageQuotaBytes", storage_used_bytes AS "storageUsedBytes",
                is_email_confirmed AS "isEmailConfirmed", pending_email AS "pendingEmail", is_alert_mail_enabled AS "isAlertMailEnabled"
         FROM users JOIN accounts ON accounts.id = account_id WHERE users.id = $1`,
        [userId],
    );
}

/** Resolves to the new user's id. An operator with all screens who is the account's first user is its owner. */
export async function insertUser(executor, {accountId, email, displayName, role, groupIds = null, passwordHash, locale = 'en'}) {
    const row = await executor.queryRow(
        `INSERT INTO users (account_id, email, display_name, role, password_hash, locale, group_ids, is_owner)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $4 = 'operator' AND $7::uuid[] IS NULL AND NOT EXISTS (SELECT FROM users WHERE account_id = $1))
         ON CONFLICT (email) DO NOTHING RETURNING id`,
        [accountId, email, displayName, role, passwordHash, locale, groupIds],
    );

    if (!row) {
        throw new ApiError('email_taken', `A user with email ${email} already exists`);
    }

    return row.id;
}

/** Applies the body of `PATCH /me`, and resolves to the User record. */
export async function updateUser(command, userId, changes) {
    const {transaction} = command;
    const stored = await transaction.queryRow(
        'SELECT display_name AS "displayName", locale, is_alert_mail_enabled AS "isAlertMailEnabled" FROM users WHERE id = $1 FOR NO KEY UPDATE',
        [userId],
    );
    const {displayName, locale, isAlertMailEnabled} = {...stored, ...changes};

    await transaction.query(
        'UPDATE users SET display_name = $2, locale = $3, is_alert_mail_enabled = $4, revision = revision + 1 WHERE id = $1',
        [userId, displayName, locale, isAlertMailEnabled],
    );
    command.recordChange({resource: 'me', userId, ...diffValues({...stored}, changes)});

    return readUser(transaction, userId);
}

/** Also ends each way in that the previous password gave: the sessions but the actor's, a pending address, and reset links. */
export async function replacePassword({transaction, actor, recordChange}, {userId, passwordHash}) {
    await transaction.query('UPDATE users SET password_hash = $2, pending_email = NULL, revision = revision + 1 WHERE id = $1', [
        userId,
        passwordHash,
    ]);
    await revokeUserSessions(transaction, userId, actor.id);
    await deleteUserLinks(transaction, RESET_LINK, userId);
    recordChange({resource: 'me', userId});
}

/** Resolves to the number of users that the account has left. */
export async function deleteUser(command, userId) {
    const {transaction, accountId} = command;

    await revokeDeletedUserSessions(transaction, userId, 'user');

    const user = await transaction.queryRow('DELETE FROM users WHERE id = $1 RETURNING email, display_name AS "displayName", role', [
        userId,
    ]);

    command.recordChange({resource: 'users', ids: [userId], before: user, after: null});

    return (await transaction.queryRow('SELECT count(*) FROM users WHERE account_id = $1', [accountId])).count;
}
