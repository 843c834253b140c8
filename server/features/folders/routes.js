import {createPageSchema, folderChangesSchema, folderRequestSchema, folderSchema, idParamsSchema, pageQuerySchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createFolder, deleteFolder, readCreatedFolder, readFolderPage, updateFolder} from './folders.js';

export function registerFolderRoutes(app, context) {
    app.get(
        '/folders',
        {
            schema: {
                summary: 'Folders at every depth, by name',
                querystring: pageQuerySchema,
                response: {200: createPageSchema(folderSchema)},
            },
        },
        ({session, query}) => readFolderPage(context.database, session, query),
    );

    app.post(
        '/folders',
        {
            config: {action: 'folders.create'},
            schema: {
                summary: 'Create a folder',
                headers: idempotencyHeadersSchema,
                body: folderRequestSchema,
                response: {201: folderSchema},
            },
        },
        async (request, reply) => {
            const options = createCommandOptions(request, {readResult: readCreatedFolder});

            return reply.code(201).send(await runCommand(context, options, (command) => createFolder(command, request.body)));
        },
    );

    app.patch(
        '/folders/:id',
        {
            config: {action: 'folders.update'},
            schema: {summary: 'Rename or move a folder', params: idParamsSchema, body: folderChangesSchema, response: {200: folderSchema}},
        },
        (request) =>
            runCommand(context, createCommandOptions(request), (command) => updateFolder(command, request.params.id, request.body)),
    );

    app.delete(
        '/folders/:id',
        {
            config: {action: 'folders.delete'},
            schema: {summary: 'Delete an empty folder', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            await runCommand(context, createCommandOptions(request), (command) => deleteFolder(command, request.params.id));

            return reply.code(204).send();
        },
    );
}
