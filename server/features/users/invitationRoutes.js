import {
    createdInvitationSchema,
    createPageSchema,
    idParamsSchema,
    invitationAcceptanceSchema,
    invitationRequestSchema,
    invitationSchema,
    sessionSchema,
} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createToken} from '../../platform/http/tokens.js';
import {createSession} from '../auth/sessions.js';
import {acceptInvitation, createInvitation, deleteInvitation, listInvitations, readCreatedInvitation} from './invitations.js';

export function registerInvitationRoutes(app, context) {
    const {database, clock} = context;

    app.get(
        '/invitations',
        {
            config: {action: 'invitations.list'},
            schema: {summary: 'The open invitations, newest first, in one page', response: {200: createPageSchema(invitationSchema)}},
        },
        async ({session}) => ({items: await listInvitations(database, session, clock.now()), nextCursor: null}),
    );

    app.post(
        '/invitations',
        {
            config: {action: 'invitations.create'},
            schema: {
                summary: 'Create a link that adds one user',
                headers: idempotencyHeadersSchema,
                body: invitationRequestSchema,
                response: {201: createdInvitationSchema},
            },
        },
        async (request, reply) => {
            const tokenSeed = request.headers['idempotency-key'] ?? createToken();
            const options = createCommandOptions(request, {readResult: (command) => readCreatedInvitation(command, tokenSeed)});

            return reply
                .code(201)
                .send(await runCommand(context, options, (command) => createInvitation(command, request.body, tokenSeed)));
        },
    );

    app.delete(
        '/invitations/:id',
        {
            config: {action: 'invitations.delete'},
            schema: {summary: 'Revoke an invitation', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            await runCommand(context, createCommandOptions(request), (command) => deleteInvitation(command, request.params.id));

            return reply.code(204).send();
        },
    );

    app.post(
        '/auth/accept-invitation',
        {
            config: {access: 'public'},
            schema: {summary: 'Create the invited user and sign in', body: invitationAcceptanceSchema, response: {200: sessionSchema}},
        },
        async ({body}) => createSession(database, {...(await acceptInvitation(context, body)), now: clock.now()}),
    );
}
