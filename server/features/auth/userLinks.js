import {createToken, hashToken} from '../../platform/http/tokens.js';

/**
 * @typedef {object} LinkType
 * @property {string} path The page that the link opens. Also stored, so that a token works on no other page.
 * @property {number} ttlMs
 */

/**
 * Resolves to `{url, expiresAt}`. The link works only while `email` is the user's address or pending address.
 *
 * @param {LinkType} linkType
 * @param {{userId: string, email: string, locale: string, createdBy?: string}} link `createdBy` is the owner who shares the link.
 */
export async function createUserLink({clock, getPublicUrl}, executor, {path, ttlMs}, {userId, email, locale, createdBy = null}) {
    const token = createToken();
    const expiresAt = new Date(clock.now().getTime() + ttlMs);

    await executor.query(
        'INSERT INTO user_links (token_hash, path, user_id, email, created_by, expires_at) VALUES ($1, $2, $3, $4, $5, $6)',
        [hashToken(token), path, userId, email, createdBy, expiresAt],
    );

    return {url: `${getPublicUrl()}${path}?lang=${locale}&token=${token}`, expiresAt};
}

/** Resolves to `{userId, accountId, email, isShared, isCurrentEmail, isEmailConfirmed}`, or to undefined when `token` does not work. */
export function findUserLink(executor, {path}, token, now) {
    return executor.queryRow(
        `SELECT user_id AS "userId", account_id AS "accountId", links.email, created_by IS NOT NULL AS "isShared",
                links.email = users.email AS "isCurrentEmail", is_email_confirmed AS "isEmailConfirmed"
         FROM user_links AS links JOIN users ON users.id = user_id
         WHERE token_hash = $1 AND path = $2 AND expires_at > $3 AND links.email IN (users.email, pending_email)`,
        [hashToken(token), path, now],
    );
}

/** Like findUserLink, but waits for other writes to the link's user, and then locks that row. */
export async function lockUserLink({transaction, now}, linkType, token) {
    await transaction.query('SELECT FROM users WHERE id = (SELECT user_id FROM user_links WHERE token_hash = $1) FOR UPDATE', [
        hashToken(token),
    ]);

    return findUserLink(transaction, linkType, token, now);
}

export async function deleteUserLinks(executor, {path}, userId) {
    await executor.query('DELETE FROM user_links WHERE user_id = $1 AND path = $2', [userId, path]);
}

export async function deleteExpiredUserLinks(executor, now) {
    await executor.query('DELETE FROM user_links WHERE expires_at <= $1', [now]);
}
