import {accessChangesSchema, accountUserSchema, createPageSchema, idParamsSchema, pageQuerySchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {readUserPage, removeAccountUser, updateUserAccess} from './userAccess.js';

export function registerUserRoutes(app, context) {
    app.get(
        '/users',
        {
            config: {action: 'users.list'},
            schema: {
                summary: "The account's users, by name",
                querystring: pageQuerySchema,
                response: {200: createPageSchema(accountUserSchema)},
            },
        },
        ({session, query}) => readUserPage(context.database, session, query),
    );

    app.patch(
        '/users/:id',
        {
            config: {action: 'users.update'},
            schema: {
                summary: "Change a user's role, ownership or groups",
                params: idParamsSchema,
                body: accessChangesSchema,
                response: {200: accountUserSchema},
            },
        },
        (request) =>
            runCommand(context, createCommandOptions(request), (command) => updateUserAccess(command, request.params.id, request.body)),
    );

    app.delete(
        '/users/:id',
        {
            config: {action: 'users.delete'},
            schema: {summary: 'Remove a user and revoke their sessions', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            const {session, params} = request;
            // Users who remove themselves have no session left to hold the epoch.
            const options = createCommandOptions(request, params.id === session.userId ? {writeEpoch: undefined} : {});

            await runCommand(context, options, (command) => removeAccountUser(command, params.id));

            return reply.code(204).send();
        },
    );
}
