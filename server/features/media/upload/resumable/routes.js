import {TUS_RESUMABLE} from '@tus/server';
import {idParamsSchema, LIMITS, MS_PER_MINUTE, TUS_HEADERS, uploadStateSchema} from '@vitrina/contract';
import {z} from 'zod';
import {ApiError} from '../../../../platform/http/apiError.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../../../platform/http/schemas.js';
import {drainRequest} from '../drainRequest.js';
import {CHUNK_CONTENT_TYPE, handleTusRequest} from './tusHandler.js';
import {deleteExpiredUploads} from './uploadRows.js';

const PROTOCOL_HEADERS = {
    ...TUS_HEADERS,
    'Tus-Version': TUS_RESUMABLE,
    'Tus-Extension': 'creation,termination,expiration',
    'Tus-Max-Size': LIMITS.fileBytes,
};
const STATE_HEADER_NAMES = ['Location', 'Media-Id', 'Upload-Expires', 'Upload-Length', 'Upload-Metadata', 'Upload-Offset'];
const CORS_OPTIONS = {exposedHeaders: [...Object.keys(PROTOCOL_HEADERS), ...STATE_HEADER_NAMES]};
const ROUTE_CONFIG = {action: 'media.upload', cors: CORS_OPTIONS};
// After these a client asks for the offset again, whether it reads the response or only sees the connection close.
const RESUMABLE_ERROR_STATUSES = [401, 404, 409];
const REFUSED_CHUNK_DRAIN_MS = 200;

const byteCountSchema = z.string().regex(/^(0|[1-9]\d{0,14})$/, 'must be a non-negative integer of at most 15 digits');

/**
 * An onSend hook that stops the transfer of a refused chunk. Chromium and OkHttp repeat a request by themselves when its connection drops,
 * with the outdated Upload-Offset, and read no response until they have sent the whole body.
 */
async function interruptRefusedChunk({raw: requestStream}, reply) {
    if (RESUMABLE_ERROR_STATUSES.includes(reply.statusCode)) {
        setTimeout(() => requestStream.complete || requestStream.destroy(), REFUSED_CHUNK_DRAIN_MS);
    }
}

/** A Fastify plugin for tus 1.0. Any process can serve any request, because an upload's state is in PostgreSQL and the media store. */
export async function registerResumableUploads(app, {context}) {
    async function respondWithoutBody(request, reply) {
        await handleTusRequest(context, request, reply);

        return reply.send();
    }

    context.scheduler.addTask('deleteExpiredUploads', MS_PER_MINUTE, () => deleteExpiredUploads(context));
    context.bus.subscribe('uploadsExpired', () => deleteExpiredUploads(context));
    app.addContentTypeParser(CHUNK_CONTENT_TYPE, async () => undefined);
    app.addHook('onSend', async (_request, reply) => {
        reply.headers(PROTOCOL_HEADERS);
    });

    app.options(
        '/uploads',
        {
            config: {access: 'public', cors: {...CORS_OPTIONS, strictPreflight: false, preflightContinue: true}},
            schema: {summary: 'The tus version, extensions and size limit', response: NO_CONTENT_RESPONSE},
        },
        (_request, reply) => reply.code(204).send(),
    );

    app.post(
        '/uploads',
        {
            config: ROUTE_CONFIG,
            schema: {
                summary: 'Create a resumable upload (tus 1.0) and reserve its storage',
                description: 'Upload-Metadata has `name` and `folderId` for a new item, or `mediaId` and `baseRevision` for a replacement.',
                headers: idempotencyHeadersSchema.extend({'upload-length': byteCountSchema, 'upload-metadata': z.string().optional()}),
                response: {201: uploadStateSchema},
            },
        },
        async (request, reply) => {
            const row = await handleTusRequest(context, request, reply);

            return {id: row.id, offset: row.received_bytes, mediaId: row.media_id};
        },
    );

    app.head(
        '/uploads/:id',
        {
            config: ROUTE_CONFIG,
            schema: {summary: 'Upload-Offset and, once it is complete, Media-Id', params: idParamsSchema, response: {200: z.null()}},
        },
        respondWithoutBody,
    );

    app.patch(
        '/uploads/:id',
        {
            config: ROUTE_CONFIG,
            onSend: [interruptRefusedChunk, drainRequest],
            schema: {
                summary: 'Append bytes at Upload-Offset',
                description: `The body is ${CHUNK_CONTENT_TYPE}. The response to the last bytes has the header Media-Id.`,
                params: idParamsSchema,
                headers: z.looseObject({'upload-offset': byteCountSchema}),
                response: NO_CONTENT_RESPONSE,
            },
        },
        (request, reply) => {
            if ((request.headers['content-type'] ?? CHUNK_CONTENT_TYPE) !== CHUNK_CONTENT_TYPE) {
                throw new ApiError('unsupported_media_type', `Content-Type must be ${CHUNK_CONTENT_TYPE}`);
            }

            return respondWithoutBody(request, reply);
        },
    );

    app.delete(
        '/uploads/:id',
        {
            config: ROUTE_CONFIG,
            schema: {summary: 'Cancel an upload and release its storage', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        respondWithoutBody,
    );
}
