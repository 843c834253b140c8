import {emailChangeSchema, userSchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createPasswordCheck} from '../accounts/passwordCheck.js';
import {readUser} from '../accounts/users.js';
import {changeEmail, enqueueConfirmationMail, setPendingEmail} from './emailChanges.js';

export function registerEmailRoutes(app, context) {
    const {database} = context;
    const config = {action: 'me.changeEmail'};
    const assertOwnPassword = createPasswordCheck(database);
    // Each request can mail a stranger, or reveal that an address has a user.
    const limiter = createRateLimiter(database, {name: 'emailConfirmations', limit: 10, windowSec: 3_600});

    function runUserCommand(request, operation) {
        const readResult = ({transaction, actor}) => readUser(transaction, actor.userId);

        return runCommand(context, createCommandOptions(request, {locksAccount: false, readResult}), operation);
    }

    app.post(
        '/me/email',
        {
            config,
            schema: {summary: 'Change the address; with mail, once it is confirmed', body: emailChangeSchema, response: {200: userSchema}},
        },
        async (request) => {
            await assertOwnPassword(request, 'password');
            await limiter.countEvent(request.session.userId);

            return runUserCommand(request, (command) => changeEmail(command, request.body.email));
        },
    );

    app.delete('/me/pending-email', {config, schema: {summary: 'Cancel a change of the address', response: {200: userSchema}}}, (request) =>
        runUserCommand(request, (command) => setPendingEmail(command, request.session.userId, null)),
    );

    app.post(
        '/me/email-confirmation',
        {config, schema: {summary: 'Mail a new link to the pending or unconfirmed address', response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            await limiter.countEvent(request.session.userId);
            await runUserCommand(request, (command) => enqueueConfirmationMail(command, request.session.userId));

            return reply.code(204).send();
        },
    );
}
