import {createPageSchema, idParamsSchema, userSessionSchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {listUserSessions, revokeUserSession} from './sessions.js';

export function registerSessionRoutes(app, context) {
    const {database, clock} = context;

    app.get(
        '/me/sessions',
        {
            schema: {
                summary: "The user's sessions, the current one first, in one page",
                response: {200: createPageSchema(userSessionSchema)},
            },
        },
        async ({session}) => ({items: await listUserSessions(database, session, clock.now()), nextCursor: null}),
    );

    app.delete(
        '/me/sessions/:id',
        {
            config: {action: 'me.revokeSession'},
            schema: {summary: "Revoke one of the user's sessions", params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            const {session, params} = request;
            // A session that revokes itself has no row left to hold its write epoch.
            const options = createCommandOptions(request, {locksAccount: false, ...(params.id === session.id && {writeEpoch: undefined})});

            if (!(await runCommand(context, options, ({transaction}) => revokeUserSession(transaction, session.userId, params.id)))) {
                throw createNotFoundError('id', params.id);
            }

            return reply.code(204).send();
        },
    );
}
