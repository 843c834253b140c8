import {idParamsSchema, passwordResetRequestSchema, passwordResetSchema, resetLinkSchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {getClientNetwork} from '../../platform/http/clientNetwork.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createPasswordResetter} from './passwordReset.js';
import {createSharedResetLink} from './sharedLinks.js';

export function registerRecoveryRoutes(app, context) {
    const {database, mailer} = context;
    const config = {access: 'public'};
    const networkLimiter = createRateLimiter(database, {name: 'resetRequestsPerAddress', limit: 20, windowSec: 3_600});
    const emailLimiter = createRateLimiter(database, {name: 'resetRequestsPerEmail', limit: 5, windowSec: 3_600});
    const resetPassword = createPasswordResetter(context);

    app.post(
        '/auth/request-password-reset',
        {
            config,
            schema: {summary: 'Mail a reset link, if the user exists', body: passwordResetRequestSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            const {email} = request.body;

            await networkLimiter.countEvent(getClientNetwork(request));
            await emailLimiter.countEvent(email);
            // Only the job looks for the user, so that the response and its timing are the same for every address.
            await mailer.enqueueMail(database, 'passwordReset', {email});

            return reply.code(204).send();
        },
    );

    app.post(
        '/auth/reset-password',
        {
            config,
            schema: {
                summary: "Set a new password and revoke the user's sessions",
                body: passwordResetSchema,
                response: NO_CONTENT_RESPONSE,
            },
        },
        async (request, reply) => {
            await resetPassword(request, request.body);

            return reply.code(204).send();
        },
    );

    app.post(
        '/users/:id/password-reset-link',
        {
            config: {action: 'users.createResetLink'},
            schema: {
                summary: 'Without mail, create a reset link for a non-owner',
                params: idParamsSchema,
                response: {201: resetLinkSchema},
            },
        },
        async (request, reply) =>
            reply
                .code(201)
                .send(
                    await runCommand(context, createCommandOptions(request), (command) =>
                        createSharedResetLink(command, request.params.id),
                    ),
                ),
    );
}
