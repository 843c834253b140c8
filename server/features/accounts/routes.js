import {passwordChangeSchema, userChangesSchema, userSchema} from '@vitrina/contract';
import {hashPassword, verifyPassword} from '../auth/passwords.js';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {ApiError} from '../../platform/http/apiError.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {readPasswordHash, readUser, replacePassword, updateUser} from './users.js';

export async function registerAccountRoutes(app, context) {
    const {database} = context;
    const failureLimiter = createRateLimiter(database, {name: 'passwordChangeFailures', limit: 10, windowSec: 900});

    app.get('/me', {schema: {summary: 'The signed-in user', response: {200: userSchema}}}, ({session}) =>
        readUser(database, session.userId),
    );

    app.patch(
        '/me',
        {
            config: {action: 'me.update'},
            schema: {summary: 'Change the display name or the language', body: userChangesSchema, response: {200: userSchema}},
        },
        (request) =>
            runCommand(context, createCommandOptions(request, {locksAccount: false}), (command) => updateUser(command, request.body)),
    );

    app.post(
        '/me/password',
        {
            config: {action: 'me.changePassword'},
            schema: {
                summary: "Change the password and revoke the user's other sessions",
                body: passwordChangeSchema,
                response: NO_CONTENT_RESPONSE,
            },
        },
        async (request, reply) => {
            const {session, body} = request;

            await failureLimiter.countEvent(session.userId);

            if (!(await verifyPassword(await readPasswordHash(database, session.userId), body.currentPassword))) {
                throw new ApiError('password_incorrect', 'currentPassword is incorrect');
            }

            const passwordHash = await hashPassword(body.newPassword);

            await failureLimiter.resetCount(session.userId);
            await runCommand(context, createCommandOptions(request, {locksAccount: false}), (command) =>
                replacePassword(command, {userId: session.userId, passwordHash}),
            );

            return reply.code(204).send();
        },
    );
}
