import {passwordChangeSchema, userChangesSchema, userSchema} from '@vitrina/contract';
import {hashPassword} from '../auth/passwords.js';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createPasswordCheck} from './passwordCheck.js';
import {readUser, replacePassword, updateUser} from './users.js';

export async function registerAccountRoutes(app, context) {
    const {database} = context;
    const assertOwnPassword = createPasswordCheck(database);

    app.get('/me', {schema: {summary: 'The signed-in user', response: {200: userSchema}}}, ({session}) =>
        readUser(database, session.userId),
    );

    app.patch(
        '/me',
        {
            config: {action: 'me.update'},
            schema: {
                summary: 'Change the display name, the language or alerts by mail',
                body: userChangesSchema,
                response: {200: userSchema},
            },
        },
        (request) =>
            runCommand(context, createCommandOptions(request, {locksAccount: false}), (command) =>
                updateUser(command, request.session.userId, request.body),
            ),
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

            await assertOwnPassword(request, 'currentPassword');

            const passwordHash = await hashPassword(body.newPassword);

            await runCommand(context, createCommandOptions(request, {locksAccount: false}), (command) =>
                replacePassword(command, {userId: session.userId, passwordHash}),
            );

            return reply.code(204).send();
        },
    );
}
