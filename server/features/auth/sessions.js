import {MS_PER_DAY, MS_PER_HOUR} from '@vitrina/contract';
import {publishIds} from '../../platform/database/changeBus.js';
import {createToken, hashToken} from '../../platform/http/tokens.js';

const ACCESS_TOKEN_TTL_MS = MS_PER_HOUR;
export const REFRESH_TOKEN_TTL_MS = 90 * MS_PER_DAY;
const MAX_LISTED_SESSION_COUNT = 100;

/** `columnValues` are access_token_hash, access_expires_at, refresh_token_hash and refresh_expires_at. */
function createTokenPair(now) {
    const tokens = {accessToken: createToken(), refreshToken: createToken(), expiresAt: new Date(now.getTime() + ACCESS_TOKEN_TTL_MS)};
    const refreshExpiresAt = new Date(now.getTime() + REFRESH_TOKEN_TTL_MS);

    return {tokens, columnValues: [hashToken(tokens.accessToken), tokens.expiresAt, hashToken(tokens.refreshToken), refreshExpiresAt]};
}

/** Resolves to undefined when the user was removed, or `passwordHash` replaced, after the password was verified. */
export async function createSession(executor, {userId, passwordHash, deviceName = null, now}) {
    const {tokens, columnValues} = createTokenPair(now);
    const row = await executor.queryRow(
        `INSERT INTO sessions (access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at, created_at, device_name, user_id)
         SELECT $1, $2, $3, $4, $7, $8, id FROM users WHERE id = $5 AND password_hash = $6 FOR SHARE
         RETURNING user_id`,
        [...columnValues, userId, passwordHash, now, deviceName],
    );

    return row && {...tokens, userId};
}

/**
 * Replaces the session's token pair, or resolves to undefined. A used `refreshToken` is accepted again only with the `idempotencyKey` of its
 * first use, until the next refresh.
 */
export async function refreshSession(executor, {refreshToken, idempotencyKey, now}) {
    const {tokens, columnValues} = createTokenPair(now);
    const retryHash = idempotencyKey ? hashToken(JSON.stringify([refreshToken, idempotencyKey])) : null;
    const row = await executor.queryRow(
        `UPDATE sessions SET access_token_hash = $1, access_expires_at = $2, refresh_token_hash = $3, refresh_expires_at = $4,
             retry_hash = $5, previous_refresh_token_hash = $6
         WHERE (refresh_token_hash = $6 OR retry_hash = $5) AND refresh_expires_at > $7
         RETURNING user_id`,
        [...columnValues, retryHash, hashToken(refreshToken), now],
    );

    return row && {...tokens, userId: row.user_id};
}

/** Resolves to the Actor with `locale` and `expiresAt`, or undefined for an unknown or expired `accessToken`. */
export function findSession(executor, accessToken, now) {
    return executor.queryRow({
        name: 'findSession',
        text: `SELECT 'user' AS type, sessions.id, user_id AS "userId", account_id AS "accountId", role, is_owner AS "isOwner",
                      group_ids AS "groupIds", locale, access_expires_at AS "expiresAt"
               FROM sessions JOIN users ON users.id = user_id
               WHERE access_token_hash = $1 AND access_expires_at > $2`,
        values: [hashToken(accessToken), now],
    });
}

/** Resolves to the items of `GET /me/sessions` for the user of `session`. */
export function listUserSessions(executor, session, now) {
    return executor.queryRows(
        `SELECT id, device_name AS "deviceName", created_at AS "createdAt", id = $2 AS "isCurrent",
                access_expires_at - $4 * interval '1 millisecond' AS "lastActiveAt"
         FROM sessions WHERE user_id = $1 AND refresh_expires_at > $3
         ORDER BY "isCurrent" DESC, access_expires_at DESC, id LIMIT ${MAX_LISTED_SESSION_COUNT}`,
        [session.userId, session.id, now, ACCESS_TOKEN_TTL_MS],
    );
}

/** Resolves to the number of revoked sessions. */
async function revokeSessions(transaction, condition, values) {
    const rows = await transaction.queryRows(`DELETE FROM sessions WHERE ${condition} RETURNING id`, values);

    await publishIds(transaction, 'sessionsRevoked', {ids: rows.map(({id}) => id)});

    return rows.length;
}

/** Revokes the session of either token, expired or not, also when the response to its last refresh was lost. */
export function revokeSessionByToken(transaction, {accessToken, refreshToken = ''}) {
    return revokeSessions(transaction, 'access_token_hash = $1 OR refresh_token_hash = $2 OR previous_refresh_token_hash = $2', [
        hashToken(accessToken),
        hashToken(refreshToken),
    ]);
}

export function revokeUserSession(transaction, userId, sessionId) {
    return revokeSessions(transaction, 'user_id = $1 AND id = $2', [userId, sessionId]);
}

export function revokeUserSessions(transaction, userId, exceptSessionId = null) {
    return revokeSessions(transaction, 'user_id = $1 AND id IS DISTINCT FROM $2', [userId, exceptSessionId]);
}

/** Revokes the sessions of a user who is being deleted, alone or with the account: `subject` is "user" or "account". */
export async function revokeDeletedUserSessions(transaction, userId, subject) {
    await transaction.query(
        `WITH deleted_user AS (INSERT INTO deleted_users VALUES ($3) ON CONFLICT DO NOTHING)
         INSERT INTO deleted_sessions (refresh_token_hash, subject, expires_at)
         SELECT token_hash, $2, refresh_expires_at FROM sessions, unnest(ARRAY[refresh_token_hash, previous_refresh_token_hash]) AS token_hash
         WHERE user_id = $1 AND token_hash IS NOT NULL`,
        [userId, subject, hashToken(userId)],
    );
    await revokeUserSessions(transaction, userId);
}

/** Resolves to `{deletedSubject}` when a deletion ended the session of `refreshToken`, and otherwise to undefined. */
export function findSessionDeletion(executor, refreshToken) {
    return executor.queryRow('SELECT subject AS "deletedSubject" FROM deleted_sessions WHERE refresh_token_hash = $1', [
        hashToken(refreshToken),
    ]);
}

export async function isUserDeleted(executor, userId) {
    return Boolean(await executor.queryRow('SELECT FROM deleted_users WHERE id_hash = $1', [hashToken(userId)]));
}

export async function deleteExpiredSessions(executor, now) {
    await executor.query('DELETE FROM deleted_sessions WHERE expires_at <= $1', [now]);
    await executor.query('DELETE FROM sessions WHERE refresh_expires_at <= $1', [now]);
}
