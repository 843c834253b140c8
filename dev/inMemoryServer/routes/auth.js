import {
    loginRequestSchema,
    MS_PER_MINUTE,
    notificationPrefsSchema,
    passwordChangeSchema,
    pushDeviceSchema,
    refreshRequestSchema,
    userChangesSchema,
} from '@vitrina/contract';
import {createId} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';

/** Gives `session` a new token pair, and returns the response body. */
export function issueTokens(session) {
    const tokens = {accessToken: `access-${createId()}`, refreshToken: `refresh-${createId()}`};
    const now = new Date().toISOString();

    Object.assign(session, {id: createId(), createdAt: now, ...session}, tokens, {lastActiveAt: now});

    return {...tokens, expiresAt: new Date(Date.now() + 15 * MS_PER_MINUTE).toISOString(), userId: session.user.id};
}

export function createAuthRoutes({database, sessions, deletionByRefreshToken, notifications, serverInfo}) {
    function updateUser(user, changes) {
        return database.serializeUser(Object.assign(user, changes, {revision: user.revision + 1}));
    }

    return {
        'GET /server-info': () => serverInfo,
        'POST /auth/login': ({body}) => {
            const {email, password, deviceName} = parseInput(loginRequestSchema, body);
            const session = {deviceName, user: database.users.find((user) => user.email === email && user.password === password)};

            if (!session.user) {
                throw new HttpError('invalid_credentials');
            }

            sessions.add(session);

            return issueTokens(session);
        },
        'POST /auth/refresh': ({body, headers}) => {
            const {refreshToken} = parseInput(refreshRequestSchema, body);
            const retryKey = `${refreshToken}:${headers['idempotency-key'] ?? createId()}`;
            const session = [...sessions].find((other) => other.refreshToken === refreshToken || other.retryKey === retryKey);

            if (!session) {
                throw new HttpError('unauthorized', deletionByRefreshToken.get(refreshToken));
            }

            session.retryKey = retryKey;

            return issueTokens(session);
        },
        'POST /auth/logout': ({body, session}) => {
            sessions.delete(session ?? [...sessions].find((other) => other.refreshToken === body?.refreshToken));
        },
        'GET /me': ({user}) => database.serializeUser(user),
        'PATCH /me': ({user, body}) => updateUser(user, parseInput(userChangesSchema, body)),
        'POST /me/password': ({user, session, body}) => {
            const {currentPassword, newPassword} = parseInput(passwordChangeSchema, body);

            if (currentPassword !== user.password) {
                throw new HttpError('password_incorrect');
            }

            updateUser(user, {password: newPassword, pendingEmail: null});
            [...sessions].filter((other) => other.user === user && other !== session).forEach((other) => sessions.delete(other));
        },
        'GET /me/notification-prefs': ({user}) => user.notificationPrefs,
        'PUT /me/notification-prefs': ({user, body}) => (user.notificationPrefs = parseInput(notificationPrefsSchema, body)),
        'PUT /push/devices/:id': ({session, body}) => (session.pushDevice = parseInput(pushDeviceSchema, body)),
        'GET /push/devices/:id/notifications': ({query}) => ({
            items: notifications.slice(notifications.findIndex(({id}) => id === query.after) + 1),
        }),
    };
}
