import {mediaItemSchema, TUS_HEADERS} from '@vitrina/contract';
import {ApiError, createResponseError} from 'core/api/ApiError';
import {getTolerantSchema} from 'core/api/tolerantSchema';
import {parseJson} from 'core/primitives/parseJson';
import {sendFileRequest} from 'core/uploads/fileRequests';
import {CHUNK_BYTES, isResumable} from 'core/uploads/upload';

// The server has another offset, or the upload has expired. The next attempt asks where to continue.
const OUTDATED_OFFSET_CODES = ['upload_offset_mismatch', 'not_found'];

/**
 * @typedef {object} SendOptions
 * @property {Adapters} adapters
 * @property {object} api The API client of the upload's user.
 * @property {CredentialSource} credentialSource
 * @property {AbortSignal} signal
 * @property {(progress: {sentBytes: number, totalBytes: number}) => void} onProgress
 * @property {(offset: number) => void} onOffsetConfirmed Called with the number of bytes that the server has of a resumable upload.
 */

const getNewItemFields = ({name, folderId}) => ({name, ...(folderId && {folderId})});

async function sendMultipart(upload, {adapters: {fileUploader, apiUrl}, credentialSource, signal, onProgress}) {
    const {userId, fileId, mediaId, mediaRevision, idempotencyKey} = upload;
    const target = mediaId
        ? {method: 'PUT', url: `${apiUrl}/media/${mediaId}/file?baseRevision=${mediaRevision ?? 0}`, fields: {}}
        : {method: 'POST', url: `${apiUrl}/media`, fields: getNewItemFields(upload)};
    const request = {...target, headers: {'Idempotency-Key': idempotencyKey}, fileId, signal, onProgress};
    const {status, bodyText} = await sendFileRequest(fileUploader.uploadFile, request, {userId, credentialSource});
    const media = parseJson(bodyText, getTolerantSchema(mediaItemSchema));

    if (!media) {
        throw createResponseError(status, bodyText);
    }

    return media;
}

/** Sends the chunk at `offset`, and resolves to the upload's next state. */
async function sendChunk({userId, fileId, sizeBytes}, {id, offset}, {adapters, credentialSource, signal, onProgress}) {
    const request = {
        method: 'PATCH',
        url: `${adapters.apiUrl}/uploads/${id}`,
        headers: {...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': String(offset)},
        fileId,
        startOffset: offset,
        endOffset: Math.min(offset + CHUNK_BYTES, sizeBytes),
        signal,
        onProgress: ({sentBytes}) => onProgress({sentBytes: offset + sentBytes, totalBytes: sizeBytes}),
    };
    const {headers} = await sendFileRequest(adapters.fileUploader.uploadChunk, request, {userId, credentialSource}).catch((error) => {
        throw OUTDATED_OFFSET_CODES.includes(error.code) ? new ApiError({code: 'transfer_failed', message: error.message}) : error;
    });
    const nextOffset = Number(headers['upload-offset']);

    // A captive portal can respond with 200.
    if (!(nextOffset > offset)) {
        throw new ApiError({code: 'transfer_failed', message: `Upload-Offset must be above ${offset}, got ${nextOffset}`});
    }

    return {id, offset: nextOffset, mediaId: headers['media-id']};
}

async function sendResumable(upload, options) {
    const {sizeBytes, mediaId, mediaRevision, idempotencyKey} = upload;
    const {api, onOffsetConfirmed} = options;
    const metadata = mediaId ? {mediaId, baseRevision: String(mediaRevision ?? 0)} : getNewItemFields(upload);
    // With the same key, the server returns the state of an earlier attempt, also of a multipart one.
    let state = await api.createUpload({sizeBytes, metadata}, idempotencyKey);

    while (!state.mediaId) {
        onOffsetConfirmed(state.offset);
        state = await sendChunk(upload, state, options);
    }

    return api.getRecord('media', state.mediaId);
}

/**
 * Sends the file of `upload`, or what the server lacks of it. Resolves to the MediaItem and rejects with an ApiError.
 *
 * @param {object} upload
 * @param {SendOptions} options
 */
export async function sendUpload(upload, options) {
    if ((await options.adapters.fileStore.getFileUri(upload.fileId).catch(() => undefined)) === null) {
        throw new ApiError({code: 'file_missing', message: `No stored file has fileId ${upload.fileId}`});
    }

    return isResumable(upload) ? sendResumable(upload, options) : sendMultipart(upload, options);
}
