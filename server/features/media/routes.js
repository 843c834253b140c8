import multipart from '@fastify/multipart';
import {
    bulkMediaDeletionSchema,
    bulkMediaMoveSchema,
    createPageSchema,
    idParamsSchema,
    idSchema,
    mediaChangesSchema,
    mediaItemSchema,
    mediaRotationSchema,
    mediaTypeSchema,
    pageQuerySchema,
    replacementQuerySchema,
    webPageRequestSchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {assertFolderExists} from '../folders/folders.js';
import {createRecordId, deriveRecordId} from '../../platform/http/idempotency.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createWebPage} from '../webPages/webPageEdits.js';
import {registerConversionJobs} from './conversion/conversionJobs.js';
import {createEagerConverter} from './conversion/eagerConversion.js';
import {deleteMedia, deleteMediaItems, moveMediaItems, rotateMedia, updateMedia} from './mediaEdits.js';
import {formatMediaItem, readMediaPage, readMediaItems} from './mediaItems.js';
import {readMediaRow} from './mediaRows.js';
import {drainRequest} from './upload/drainRequest.js';
import {MULTIPART_OPTIONS} from './upload/receiveUpload.js';
import {replaceMediaFile, uploadMedia} from './upload/uploads.js';

const PAGE_RESPONSE = {200: createPageSchema(mediaItemSchema)};
const ITEM_ROUTE_SCHEMA = {params: idParamsSchema, response: {200: mediaItemSchema}};

const getScope = ({session, params}) => ({accountId: session.accountId, id: params.id});

export async function registerMediaRoutes(app, context) {
    const {database, files, recordSources} = context;
    const eagerConverter = createEagerConverter(context, registerConversionJobs(context));
    const uploadContext = {...context, eagerConverter};

    await app.register(multipart, MULTIPART_OPTIONS);
    app.addHook('onClose', eagerConverter.waitUntilIdle);
    recordSources.set('media', {readRecords: (scope) => readMediaItems(context, scope)});

    app.get(
        '/media',
        {
            schema: {
                summary: 'Media items by name, in every folder unless folderId is given',
                querystring: pageQuerySchema.extend({folderId: idSchema.optional(), type: mediaTypeSchema.optional()}),
                response: PAGE_RESPONSE,
            },
        },
        async ({session: {accountId}, query}) => {
            await assertFolderExists(database, accountId, query.folderId);

            return readMediaPage(context, accountId, query);
        },
    );

    app.post(
        '/media',
        {
            onSend: drainRequest,
            schema: {
                summary: 'Upload an image or a video, or add a web page',
                description:
                    'A web page is JSON. A file is multipart/form-data: the optional fields `name` and `folderId`, then the part `file`.',
                // A multipart request has no parsed body.
                body: webPageRequestSchema.nullable(),
                headers: idempotencyHeadersSchema,
                response: {201: mediaItemSchema},
            },
        },
        async (request, reply) => {
            const createMedia = request.body ? createWebPage : uploadMedia;

            return reply.code(201).send(formatMediaItem(await createMedia(uploadContext, request), files));
        },
    );

    app.delete(
        '/media/uploads/:idempotencyKey',
        {
            schema: {
                summary: 'Delete the item that an upload with this Idempotency-Key created, unless it is in a playlist',
                params: z.object({idempotencyKey: idempotencyHeadersSchema.shape['idempotency-key'].unwrap()}),
                response: NO_CONTENT_RESPONSE,
            },
        },
        async ({session: {accountId}, params}, reply) => {
            await deleteMedia(context, {accountId, id: deriveRecordId(accountId, '/media', params.idempotencyKey)});

            return reply.code(204).send();
        },
    );

    app.post(
        '/media/move',
        {schema: {summary: 'Move several items, all or none', body: bulkMediaMoveSchema, response: PAGE_RESPONSE}},
        async ({session, body}) => {
            const rows = await moveMediaItems(context, session.accountId, body);

            return {items: rows.map((row) => formatMediaItem(row, files)), nextCursor: null};
        },
    );

    app.post(
        '/media/delete',
        {schema: {summary: 'Delete several items, all or none', body: bulkMediaDeletionSchema, response: NO_CONTENT_RESPONSE}},
        async ({session, body}, reply) => {
            await deleteMediaItems(context, session.accountId, body);

            return reply.code(204).send();
        },
    );

    app.get('/media/:id', {schema: {...ITEM_ROUTE_SCHEMA, summary: 'One media item'}}, async (request) =>
        formatMediaItem(await readMediaRow(database, getScope(request)), files),
    );

    app.patch(
        '/media/:id',
        {schema: {...ITEM_ROUTE_SCHEMA, summary: 'Rename, move or change an item', body: mediaChangesSchema}},
        async (request) => formatMediaItem(await updateMedia(context, getScope(request), request.body), files),
    );

    app.put(
        '/media/:id/file',
        {
            onSend: drainRequest,
            schema: {
                ...ITEM_ROUTE_SCHEMA,
                summary: 'Replace the file, keeping the id, the name and the playlists',
                description: 'The body is multipart/form-data with the part `file`. The old file plays until `updatePending` is false.',
                querystring: replacementQuerySchema,
                headers: idempotencyHeadersSchema,
            },
        },
        async (request) => formatMediaItem(await replaceMediaFile(uploadContext, request), files),
    );

    app.post(
        '/media/:id/rotate',
        {schema: {...ITEM_ROUTE_SCHEMA, summary: 'Turn an image clockwise', headers: idempotencyHeadersSchema, body: mediaRotationSchema}},
        async (request) => {
            const operation = {...getScope(request), operationId: createRecordId(request)};

            return formatMediaItem(await rotateMedia(context, operation, request.body.degrees), files);
        },
    );

    app.delete(
        '/media/:id',
        {
            schema: {
                summary: 'Delete an item; with force, also from its playlists',
                params: idParamsSchema,
                querystring: z.object({force: z.stringbool().default(false)}),
                response: NO_CONTENT_RESPONSE,
            },
        },
        async (request, reply) => {
            await deleteMedia(context, getScope(request), request.query);

            return reply.code(204).send();
        },
    );
}
