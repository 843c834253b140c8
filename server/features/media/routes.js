import multipart from '@fastify/multipart';
import {
    bulkMediaDeletionSchema,
    bulkMediaMoveSchema,
    createPageSchema,
    idParamsSchema,
    idSchema,
    mediaChangesSchema,
    mediaItemSchema,
    mediaRequestSchema,
    mediaRotationSchema,
    mediaTypeSchema,
    pageQuerySchema,
    replacementQuerySchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {assertFolderExists} from '../folders/index.js';
import {rotateMedia} from './editing/editCommands.js';
import {createMedia, deleteMedia, deleteMediaItems, moveMediaItems, updateMedia, waitForPendingUpdate} from './mediaCommands.js';
import {presentMediaItem, presentMediaItems, readMediaPage} from './mediaItems.js';
import {readCommandMediaRow, readMediaRow} from './mediaRows.js';
import {drainRequest} from './upload/drainRequest.js';
import {MULTIPART_OPTIONS} from './upload/receiveUpload.js';
import {registerResumableUploads} from './upload/resumable/routes.js';
import {deleteUploadByKey} from './upload/resumable/uploadRows.js';
import {deriveUploadCommandId, storeMultipartUpload} from './upload/uploads.js';

const PAGE_RESPONSE = {200: createPageSchema(mediaItemSchema)};
const ITEM_ROUTE_SCHEMA = {params: idParamsSchema, response: {200: mediaItemSchema}};

export async function registerMediaRoutes(app, context) {
    const {database} = context;
    const runRequestCommand = (request, operation, overrides) => runCommand(context, createCommandOptions(request, overrides), operation);
    // A sign is drawn in a fraction of a second, so the response to a request with one has its new picture.
    const formatWrittenItem = async ({session, body}, row) =>
        presentMediaItem(context, session, body?.sign ? await waitForPendingUpdate(database, session, row) : row);

    await app.register(multipart, MULTIPART_OPTIONS);
    await app.register(registerResumableUploads, {context});

    app.get(
        '/media',
        {
            schema: {
                summary: 'Media items by name, in every folder unless folderId is given',
                querystring: pageQuerySchema.extend({folderId: idSchema.optional(), type: mediaTypeSchema.optional()}),
                response: PAGE_RESPONSE,
            },
        },
        async ({session, query}) => {
            await assertFolderExists(database, session, query.folderId);

            return readMediaPage(context, session, query);
        },
    );

    app.post(
        '/media',
        {
            config: {action: 'media.create'},
            onSend: drainRequest,
            schema: {
                summary: 'Upload an image or a video, or add a web page or a sign',
                description:
                    'A web page or a sign is JSON. A file is multipart/form-data: the optional fields `name` and `folderId`, then the part `file`.',
                // A multipart request has no parsed body.
                body: mediaRequestSchema.nullable(),
                headers: idempotencyHeadersSchema,
                response: {201: mediaItemSchema},
            },
        },
        async (request, reply) => {
            const row = request.body
                ? await runRequestCommand(request, (command) => createMedia(command, request.body), {readResult: readCommandMediaRow})
                : await storeMultipartUpload(context, request);

            return reply.code(201).send(await formatWrittenItem(request, row));
        },
    );

    app.delete(
        '/media/uploads/:idempotencyKey',
        {
            config: {action: 'media.delete'},
            schema: {
                summary: 'Cancel the unfinished upload with this Idempotency-Key, or delete its new item unless that is in a playlist',
                params: z.object({idempotencyKey: idempotencyHeadersSchema.shape['idempotency-key'].unwrap()}),
                response: NO_CONTENT_RESPONSE,
            },
        },
        async (request, reply) => {
            const {idempotencyKey} = request.params;

            await runRequestCommand(request, async (command) => {
                if (!(await deleteUploadByKey(command, idempotencyKey))) {
                    await deleteMedia(command, deriveUploadCommandId(command.actor, idempotencyKey, {isReplacement: false}));
                }
            });

            return reply.code(204).send();
        },
    );

    app.post(
        '/media/move',
        {
            config: {action: 'media.move'},
            schema: {summary: 'Move several items, all or none', body: bulkMediaMoveSchema, response: PAGE_RESPONSE},
        },
        async (request) => {
            const rows = await runRequestCommand(request, (command) => moveMediaItems(command, request.body));

            return {items: await presentMediaItems(context, request.session, rows), nextCursor: null};
        },
    );

    app.post(
        '/media/delete',
        {
            config: {action: 'media.delete'},
            schema: {summary: 'Delete several items, all or none', body: bulkMediaDeletionSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            await runRequestCommand(request, (command) => deleteMediaItems(command, request.body));

            return reply.code(204).send();
        },
    );

    app.get('/media/:id', {schema: {...ITEM_ROUTE_SCHEMA, summary: 'One media item'}}, async (request) =>
        presentMediaItem(context, request.session, await readMediaRow(database, request.session, request.params.id)),
    );

    app.patch(
        '/media/:id',
        {
            config: {action: 'media.update'},
            schema: {...ITEM_ROUTE_SCHEMA, summary: 'Rename, move or change an item', body: mediaChangesSchema},
        },
        async (request) =>
            formatWrittenItem(
                request,
                await runRequestCommand(request, (command) => updateMedia(command, request.params.id, request.body)),
            ),
    );

    app.put(
        '/media/:id/file',
        {
            config: {action: 'media.replaceFile'},
            onSend: drainRequest,
            schema: {
                ...ITEM_ROUTE_SCHEMA,
                summary: 'Replace the file, keeping the id, the name and the playlists',
                description: 'The body is multipart/form-data with the part `file`. The old file plays until `updatePending` is false.',
                querystring: replacementQuerySchema,
                headers: idempotencyHeadersSchema,
            },
        },
        async (request) =>
            presentMediaItem(
                context,
                request.session,
                await storeMultipartUpload(context, request, {...request.query, mediaId: request.params.id}),
            ),
    );

    app.post(
        '/media/:id/rotate',
        {
            config: {action: 'media.rotate'},
            schema: {
                ...ITEM_ROUTE_SCHEMA,
                summary: 'Turn an image clockwise',
                headers: idempotencyHeadersSchema,
                body: mediaRotationSchema,
            },
        },
        async (request) => {
            const {id} = request.params;
            const row = await runRequestCommand(request, (command) => rotateMedia(command, id, request.body.degrees), {
                targetIds: [id],
                readResult: (command) => readCommandMediaRow(command, id),
            });

            return presentMediaItem(context, request.session, await waitForPendingUpdate(database, request.session, row));
        },
    );

    app.delete(
        '/media/:id',
        {
            config: {action: 'media.delete'},
            schema: {
                summary: 'Delete an item; with force, also from its playlists',
                params: idParamsSchema,
                querystring: z.object({force: z.stringbool().default(false)}),
                response: NO_CONTENT_RESPONSE,
            },
        },
        async (request, reply) => {
            await runRequestCommand(request, (command) => deleteMedia(command, request.params.id, request.query));

            return reply.code(204).send();
        },
    );
}
