import {createPageSchema, folderChangesSchema, folderRequestSchema, folderSchema, idParamsSchema, pageQuerySchema} from '@vitrina/contract';
import {createRecordId} from '../../platform/http/idempotency.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createFolder, deleteFolder, readFolderPage, readFolders, updateFolder} from './folders.js';

export async function registerFolderRoutes(app, {database, recordSources}) {
    const runFolderWrite = (writeFolder, {session: {accountId}, body}, id) =>
        database.runAccountTransaction(accountId, (transaction) => writeFolder(transaction, {accountId, id}, body));

    recordSources.set('folders', {readRecords: (scope) => readFolders(database, scope)});

    app.get(
        '/folders',
        {
            schema: {
                summary: 'Folders at every depth, by name',
                querystring: pageQuerySchema,
                response: {200: createPageSchema(folderSchema)},
            },
        },
        ({session, query}) => readFolderPage(database, session.accountId, query),
    );

    app.post(
        '/folders',
        {schema: {summary: 'Create a folder', headers: idempotencyHeadersSchema, body: folderRequestSchema, response: {201: folderSchema}}},
        async (request, reply) => reply.code(201).send(await runFolderWrite(createFolder, request, createRecordId(request))),
    );

    app.patch(
        '/folders/:id',
        {schema: {summary: 'Rename or move a folder', params: idParamsSchema, body: folderChangesSchema, response: {200: folderSchema}}},
        (request) => runFolderWrite(updateFolder, request, request.params.id),
    );

    app.delete(
        '/folders/:id',
        {schema: {summary: 'Delete an empty folder', params: idParamsSchema, response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            await runFolderWrite(deleteFolder, request, request.params.id);

            return reply.code(204).send();
        },
    );
}
