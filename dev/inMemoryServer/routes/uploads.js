import {Buffer} from 'node:buffer';
import {computeFreeBytes, LIMITS, replacementQuerySchema} from '@vitrina/contract';
import {buildMedia, createId} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';

function parseMetadata(header) {
    const pairs = header.split(',').map((pair) => pair.split(' '));

    return Object.fromEntries(pairs.map(([name, value]) => [name, Buffer.from(value, 'base64').toString()]));
}

/** Multipart and resumable uploads. A `destination` is `{name, folderId}` for a new item, and `{mediaId, baseRevision}` for a replacement. */
export function createUploadHandlers(database) {
    const {unfinishedUploadByKey} = database;
    const acceptedUploadByKey = new Map();

    function checkDestination(user, {mediaId, ...destination}, sizeBytes) {
        const media = mediaId && database.getRecord('media', mediaId);
        const {baseRevision} = parseInput(replacementQuerySchema, destination);
        const freeBytes = computeFreeBytes(database.serializeUser(user));

        if ([...acceptedUploadByKey.values()].some((upload) => upload.mediaId === mediaId && upload.fileRevision > baseRevision)) {
            throw new HttpError('media_conflict', {revision: media.revision});
        }

        if (sizeBytes === undefined) {
            throw new HttpError('unsupported_media_type');
        }

        if (sizeBytes > LIMITS.fileBytes) {
            throw new HttpError('file_too_large');
        }

        const requiredBytes = Math.max(0, sizeBytes - (media?.sizeBytes ?? 0));

        if (requiredBytes > freeBytes) {
            throw new HttpError('quota_exceeded', {freeBytes});
        }

        return requiredBytes;
    }

    // The item stays `processing` until a test updates it.
    function insertMedia({name, folderId}, {type, sizeBytes, ...file}) {
        const fields = {
            type,
            sizeBytes,
            name: name ?? file.name,
            folderId: database.listRecords('folders').find(({id}) => id === folderId)?.id ?? null,
        };

        return database.insertRecord('media', buildMedia({...fields, status: 'processing', url: null, thumbnailUrl: null}));
    }

    function acceptFile({user, file}, key, destination) {
        if (!acceptedUploadByKey.has(key)) {
            checkDestination(user, destination, file?.sizeBytes);

            const {id, revision} = destination.mediaId
                ? database.updateRecord('media', destination.mediaId, {sizeBytes: file.sizeBytes, updatePending: true})
                : insertMedia(destination, file);

            acceptedUploadByKey.set(key, {mediaId: id, fileRevision: destination.mediaId && revision});
        }

        return database.getRecord('media', acceptedUploadByKey.get(key).mediaId);
    }

    const getKey = ({headers}) => headers['idempotency-key'] ?? createId();

    return {
        acceptMultipart: (request, destination) => acceptFile(request, getKey(request), destination),

        createUpload({user, headers}) {
            const key = getKey({headers});
            const sizeBytes = Number(headers['upload-length']);
            const destination = parseMetadata(headers['upload-metadata']);

            if (acceptedUploadByKey.has(key)) {
                return {id: createId(), offset: sizeBytes, mediaId: acceptedUploadByKey.get(key).mediaId};
            }

            if (!unfinishedUploadByKey.has(key)) {
                const reservedBytes = checkDestination(user, destination, sizeBytes);

                unfinishedUploadByKey.set(key, {id: createId(), key, userId: user.id, offset: 0, destination, reservedBytes});
            }

            const {id, offset} = unfinishedUploadByKey.get(key);

            return {id, offset, mediaId: null};
        },

        /** `request.body` is `{endOffset}`. Returns the response's headers. */
        appendChunk(request) {
            const upload = [...unfinishedUploadByKey.values()].find(({id, userId}) => id === request.id && userId === request.user.id);

            if (upload?.offset !== Number(request.headers['upload-offset'])) {
                throw new HttpError(upload ? 'upload_offset_mismatch' : 'not_found');
            }

            upload.offset = request.body.endOffset;

            if (upload.offset < request.file.sizeBytes) {
                return {'upload-offset': String(upload.offset)};
            }

            unfinishedUploadByKey.delete(upload.key);

            return {'upload-offset': String(upload.offset), 'media-id': acceptFile(request, upload.key, upload.destination).id};
        },

        /** Returns the id of the new item that the upload with `key` created, or undefined. */
        findCreatedMediaId(key) {
            const {mediaId, fileRevision} = acceptedUploadByKey.get(key) ?? {};

            return fileRevision ? undefined : mediaId;
        },
    };
}
