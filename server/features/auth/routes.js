import {idParamsSchema, loginRequestSchema, refreshRequestSchema, sessionSchema, userDeletionSchema} from '@vitrina/contract';
import {ApiError} from '../../platform/http/apiError.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createAuthenticator} from './credentials.js';
import {createSession, findSessionDeletion, isUserDeleted, refreshSession, revokeSessionByToken} from './sessions.js';
import {getBearerToken} from '../../platform/http/tokens.js';

export async function registerAuthRoutes(app, {database, clock}) {
    const config = {access: 'public'};
    const authenticateUser = createAuthenticator(database);

    app.post(
        '/auth/login',
        {config, schema: {summary: 'Sign in', body: loginRequestSchema, response: {200: sessionSchema}}},
        async (request) => {
            const user = await authenticateUser(request, request.body);
            const {deviceName} = request.body;
            const session =
                user && (await createSession(database, {userId: user.id, passwordHash: user.passwordHash, deviceName, now: clock.now()}));

            if (!session) {
                throw new ApiError('invalid_credentials', 'email or password is incorrect');
            }

            return session;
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
                const details = await findSessionDeletion(database, body.refreshToken);

                throw new ApiError('unauthorized', 'refreshToken is unknown, used or expired', details);
            }

            return session;
        },
    );

    app.get(
        '/auth/deletions/:id',
        {
            config,
            schema: {summary: 'Whether the user with this id was deleted', params: idParamsSchema, response: {200: userDeletionSchema}},
        },
        async ({params}) => ({isDeleted: await isUserDeleted(database, params.id)}),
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
