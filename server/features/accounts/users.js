import {revokeUserSessions} from '../auth/sessions.js';
import {publishInvalidation} from '../../platform/database/changeBus.js';
import {ApiError} from '../../platform/http/apiError.js';

/** Resolves to `{id, accountId, passwordHash}`, or undefined. */
export function findUserByEmail(executor, email) {
    return executor.queryRow('SELECT id, account_id AS "accountId", password_hash AS "passwordHash" FROM users WHERE email = $1', [email]);
}

export async function readPasswordHash(executor, userId) {
    return (await executor.queryRow('SELECT password_hash FROM users WHERE id = $1', [userId]))?.password_hash;
}

/** Resolves to the API's User record. */
export function readUser(executor, userId) {
    return executor.queryRow(
        `SELECT users.id, users.revision + accounts.revision AS revision, email, display_name AS "displayName", locale, role,
                storage_quota_bytes AS "storageQuotaBytes", storage_used_bytes AS "storageUsedBytes"
         FROM users JOIN accounts ON accounts.id = account_id WHERE users.id = $1`,
        [userId],
    );
}

/** Resolves to the new user's id. */
export async function insertUser(executor, {accountId, email, displayName, role, passwordHash, locale = 'en'}) {
    const row = await executor.queryRow(
        `INSERT INTO users (account_id, email, display_name, role, password_hash, locale) VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (email) DO NOTHING RETURNING id`,
        [accountId, email, displayName, role, passwordHash, locale],
    );

    if (!row) {
        throw new ApiError('email_taken', `A user with email ${email} already exists`);
    }

    return row.id;
}

export async function updateUser(transaction, {accountId, userId}, {displayName, locale}) {
    await transaction.query(
        'UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale), revision = revision + 1 WHERE id = $1',
        [userId, displayName, locale],
    );
    await publishInvalidation(transaction, {accountId, userId, resource: 'me'});

    return readUser(transaction, userId);
}

/** Also revokes every session of the user but `currentSessionId`. */
export async function replacePassword(transaction, {userId, passwordHash, currentSessionId}) {
    await transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
    await revokeUserSessions(transaction, userId, currentSessionId);
}

/** Resolves to the number of users that the account has left. */
export async function deleteUser(transaction, {id, accountId}) {
    await revokeUserSessions(transaction, id);
    await transaction.query('DELETE FROM users WHERE id = $1', [id]);

    return (await transaction.queryRow('SELECT count(*) FROM users WHERE account_id = $1', [accountId])).count;
}
