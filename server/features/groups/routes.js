import {createPageSchema, groupChangesSchema, groupRequestSchema, groupSchema, idParamsSchema, pageQuerySchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createGroup, deleteGroup, renameGroup} from './groupChanges.js';
import {readGroup, readGroupPage} from './groupRecords.js';

export function registerGroupRoutes(app, context) {
    function runGroupWrite(request, operation) {
        const readResult = ({transaction, actor, id}) => readGroup(transaction, actor, request.params.id ?? id);

        return runCommand(context, createCommandOptions(request, {readResult}), operation);
    }

    app.get(
        '/groups',
        {schema: {summary: 'List groups by name', querystring: pageQuerySchema, response: {200: createPageSchema(groupSchema)}}},
        ({session, query}) => readGroupPage(context.database, session, query),
    );

    app.post(
        '/groups',
        {
            config: {action: 'groups.create'},
            schema: {summary: 'Create a group', headers: idempotencyHeadersSchema, body: groupRequestSchema, response: {201: groupSchema}},
        },
        async (request, reply) => reply.code(201).send(await runGroupWrite(request, (command) => createGroup(command, request.body))),
    );

    app.patch(
        '/groups/:id',
        {
            config: {action: 'groups.update'},
            schema: {summary: 'Rename a group', params: idParamsSchema, body: groupChangesSchema, response: {200: groupSchema}},
        },
        (request) => runGroupWrite(request, (command) => renameGroup(command, request.params.id, request.body.name)),
    );

    app.delete(
        '/groups/:id',
        {
            config: {action: 'groups.delete'},
            schema: {summary: 'Delete a group, but not its screens or playlists', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            await runCommand(context, createCommandOptions(request), (command) => deleteGroup(command, request.params.id));

            return reply.code(204).send();
        },
    );
}
