import {PassThrough} from 'node:stream';
import {DataStore, ERRORS, Server, TUS_RESUMABLE, Upload} from '@tus/server';
import {runCommand} from '../../../../platform/commands/runCommand.js';
import {ApiError, createNotFoundError} from '../../../../platform/http/apiError.js';
import {assertFileSize, parseUploadMetadata} from '../uploadFields.js';
import {deriveUploadCommandId} from '../uploads.js';
import {appendContent, completeUpload, terminateUpload} from './uploadContent.js';
import {createUploadLocker} from './uploadLocker.js';
import {createOffsetError} from './uploadParts.js';
import {deriveUploadId, findUploadRow, insertUploadRow} from './uploadRows.js';

export const CHUNK_CONTENT_TYPE = 'application/offset+octet-stream';

// How long a request may go on receiving after another one has asked for its lock.
const LOCK_DRAIN_TIMEOUT_MS = 250;

/** The tus DataStore of one request. `row` is the upload as the request left it. */
class UploadStore extends DataStore {
    constructor(context, {session, headers}) {
        super();
        this.context = context;
        this.session = session;
        this.idempotencyKey = headers['idempotency-key'];
    }

    /** Returns the id of the upload that `create` will store. */
    prepareCreation(metadata) {
        this.destination = parseUploadMetadata(metadata);
        this.commandId = deriveUploadCommandId(this.session, this.idempotencyKey, {isReplacement: Boolean(this.destination.mediaId)});

        return deriveUploadId(this.session, this.commandId);
    }

    async readRow(id) {
        const {database, clock} = this.context;
        const row = await findUploadRow(database, this.session, id, clock.now());

        if (!row) {
            throw createNotFoundError('id', id);
        }

        return row;
    }

    async create({size: sizeBytes}) {
        const {context, session, commandId, destination} = this;

        assertFileSize(sizeBytes);

        if (sizeBytes === 0) {
            throw new ApiError('unsupported_media_type', 'Upload-Length must be above 0, got an empty file');
        }

        const row = await runCommand(context, {actor: session, action: 'media.upload'}, (command) =>
            insertUploadRow(command, {commandId, sizeBytes, destination}),
        );

        this.row = await completeUpload(context, session, row);
    }

    async getUpload(id) {
        this.row = await completeUpload(this.context, this.session, await this.readRow(id));

        const metadata = Object.fromEntries(Object.entries(this.row.metadata).map(([name, value]) => [name, String(value)]));

        return new Upload({id, size: this.row.size_bytes, offset: this.row.received_bytes, metadata});
    }

    async write(stream) {
        this.row = await appendContent(this.context, this.session, this.row, stream);

        return this.row.received_bytes;
    }

    async remove(id) {
        await this.readRow(id);
        await terminateUpload(this.context, this.session, id);
    }
}

/** The body ends normally when the connection is lost, so that the bytes which have arrived are kept. */
function openBody(requestStream) {
    const body = new PassThrough();

    if (requestStream.destroyed) {
        return body.end();
    }

    return requestStream.once('close', () => body.end()).pipe(body);
}

function createWebRequest({method, params, headers, raw}) {
    const tusHeaders = Object.entries(headers).filter(
        ([name, value]) => (name.startsWith('upload-') && value) || (name === 'tus-resumable' && value === TUS_RESUMABLE),
    );

    return new Request(`http://localhost/uploads/${params.id ?? ''}`, {
        method,
        headers: tusHeaders,
        ...(method === 'PATCH' && {headers: [...tusHeaders, ['content-type', CHUNK_CONTENT_TYPE]], body: openBody(raw), duplex: 'half'}),
    });
}

function createProtocolError(statusCode, text) {
    if (statusCode === 413) {
        return new ApiError('body_too_large', 'body must not extend beyond Upload-Length');
    }

    return Object.assign(new ApiError('validation_failed', text.trim()), statusCode === 412 && {statusCode});
}

/** Lets @tus/server handle `request`, and sets the status and the headers of `reply`. Resolves to the upload's row, unless it is deleted. */
export async function handleTusRequest(context, request, reply) {
    const store = new UploadStore(context, request);
    const tusServer = new Server({
        path: '/uploads',
        datastore: store,
        locker: createUploadLocker(context.database, request.session.userId),
        lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
        relativeLocation: true,
        namingFunction: (_, metadata) => store.prepareCreation(metadata),

        // Leaves the response to the API's error handler.
        onResponseError(_, error) {
            if (error === ERRORS.INVALID_OFFSET) {
                throw createOffsetError(request.headers['upload-offset']);
            }

            throw error.status_code ? createProtocolError(error.status_code, error.body) : error;
        },
    });
    const response = await tusServer.handleWeb(createWebRequest(request));
    const {row} = store;

    if (!response.ok) {
        throw createProtocolError(response.status, await response.text());
    }

    reply.code(response.status).headers({
        ...Object.fromEntries([...response.headers].filter(([name]) => /^(upload-|location|connection)/.test(name))),
        ...(row && {'upload-offset': row.received_bytes}),
        ...(row && (row.media_id ? {'media-id': row.media_id} : {'upload-expires': row.expires_at.toUTCString()})),
    });

    return row;
}
