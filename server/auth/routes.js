import {loginRequestSchema, MS_PER_HOUR, refreshRequestSchema, sessionSchema} from '@vitrina/contract';
import {findUserByEmail} from '../accounts/users.js';
import {ApiError} from '../http/apiError.js';
import {getClientNetwork} from '../http/clientNetwork.js';
import {createRateLimiter} from '../http/rateLimiter.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../http/schemas.js';
import {verifyPassword} from './passwords.js';
import {createSession, deleteExpiredSessions, refreshSession, revokeSessionByToken} from './sessions.js';
import {getBearerToken} from './tokens.js';

const LOGIN_WINDOW_SEC = 900;

// The lowest limit is per email and address together, so that failures elsewhere or for a colleague do not lock a user out.
const LOGIN_FAILURE_LIMITS = [
    {name: 'loginFailures', limit: 10, getKey: (request) => `${getClientNetwork(request)} ${request.body.email}`},
    {name: 'loginFailuresPerEmail', limit: 100, getKey: (request) => request.body.email},
    {name: 'loginFailuresPerAddress', limit: 500, getKey: getClientNetwork},
];

export async function registerAuthRoutes(app, {database, clock, scheduler}) {
    const config = {access: 'public'};
    const failureLimiters = LOGIN_FAILURE_LIMITS.map(({getKey, ...options}) => ({
        getKey,
        ...createRateLimiter(database, {...options, windowSec: LOGIN_WINDOW_SEC}),
    }));
    const assertLoginAllowed = (request) => Promise.all(failureLimiters.map(({assertAllowed, getKey}) => assertAllowed(getKey(request))));

    scheduler.addTask('deleteExpiredSessions', MS_PER_HOUR, () => deleteExpiredSessions(database, clock.now()));

    app.post(
        '/auth/login',
        {config, schema: {summary: 'Sign in', body: loginRequestSchema, response: {200: sessionSchema}}},
        async (request) => {
            await assertLoginAllowed(request);

            const user = await findUserByEmail(database, request.body.email);

            if (await verifyPassword(user?.passwordHash, request.body.password)) {
                // Parallel attempts all pass the first check.
                await assertLoginAllowed(request);

                const session = await createSession(database, {userId: user.id, passwordHash: user.passwordHash, now: clock.now()});
                const [{resetCount, getKey}] = failureLimiters;

                if (session) {
                    await resetCount(getKey(request));
                    return session;
                }
            }

            await Promise.all(failureLimiters.map(({countEvent, getKey}) => countEvent(getKey(request))));
            throw new ApiError('invalid_credentials', 'email or password is incorrect');
        },
    );

    app.post(
        '/auth/refresh',
        {
            config,
            schema: {
                summary: 'Exchange a refresh token for a new pair',
                headers: idempotencyHeadersSchema,
                body: refreshRequestSchema,
                response: {200: sessionSchema},
            },
        },
        async ({body, headers}) => {
            const session = await refreshSession(database, {
                refreshToken: body.refreshToken,
                idempotencyKey: headers['idempotency-key'],
                now: clock.now(),
            });

            if (!session) {
                throw new ApiError('unauthorized', 'refreshToken is unknown, used or expired');
            }

            return session;
        },
    );

    app.post(
        '/auth/logout',
        {
            config,
            schema: {
                summary: 'Revoke the session of the bearer token or of refreshToken',
                body: refreshRequestSchema.partial().nullish(),
                response: NO_CONTENT_RESPONSE,
            },
        },
        async (request, reply) => {
            const tokens = {accessToken: getBearerToken(request), refreshToken: request.body?.refreshToken};

            if (!tokens.accessToken && !tokens.refreshToken) {
                throw new ApiError('unauthorized', 'Authorization or refreshToken is required');
            }

            await database.runTransaction((transaction) => revokeSessionByToken(transaction, tokens));

            return reply.code(204).send();
        },
    );
}
