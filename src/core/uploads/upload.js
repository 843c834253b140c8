import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {z} from 'zod';

/** The most that one request carries. A larger file is sent in chunks through `/uploads`. */
export const CHUNK_BYTES = 4 * BYTES_PER_MEGABYTE;

/**
 * One file in the queue. Its status moves through importing, checking (the quota), queued (which includes sending), processing and ready,
 * and from any of them to failed. A cancelled one is kept until its file is known not to exist on the server.
 * In memory it also has `localUri`, `pickedFile` until it is imported, and `isAbsentFromServer` once the server has confirmed a cancellation.
 */
export const uploadSchema = z.object({
    id: z.string(),
    userId: z.string(),
    position: z.number(),
    status: z.enum(['importing', 'checking', 'queued', 'processing', 'ready', 'failed', 'cancelled']),
    name: z.string(),
    type: z.enum(['image', 'video', 'document']),
    sizeBytes: z.number(),
    // When `isCapture` is true, the queue holds the only copy of the file.
    isCapture: z.boolean(),
    fileId: z.string().nullable(),
    folderId: z.string().nullable(),
    // The item that the file replaces, or else the one that it created.
    mediaId: z.string().nullable(),
    // The item's revision that a replacement may overwrite and, once the server has accepted the file, its revision then.
    mediaRevision: z.number().nullable(),
    // Null unless the file is a replacement.
    replacedSizeBytes: z.number().nullable(),
    idempotencyKey: z.string(),
    attemptCount: z.number(),
    // The bytes that the server has of a resumable upload. Absent until it has reserved the file's storage.
    confirmedOffset: z.number().optional(),
    // True for a replacement that the server accepted although it was cancelled.
    isCancelledLate: z.boolean().optional(),
    // The screens whose override waited for the file while it was processed.
    targetScreenIds: z.array(z.string()).optional(),
    // The fields of an ApiError. The queue's own codes are `import_failed`, `file_missing`, `office_file`, `device_storage_full`,
    // `transfer_failed` and `conversion_failed`.
    error: z.looseObject({code: z.string()}).nullable(),
});

const PERMANENT_ERROR_CODES = ['file_missing', 'file_too_large', 'office_file', 'unsupported_media_type'];
const PERMANENT_FAILURE_CODES = ['file_corrupt', 'unsupported_codec', 'image_too_large', 'document_encrypted', 'document_too_long'];

export const isReplacement = ({replacedSizeBytes}) => replacedSizeBytes !== null;
export const isResumable = ({sizeBytes}) => sizeBytes > CHUNK_BYTES;
/** True when the user's `storageUsedBytes` includes the file, although it has not arrived. */
export const hasReservation = ({confirmedOffset}) => confirmedOffset !== undefined;
export const computeConfirmedRatio = ({confirmedOffset, sizeBytes}) => (confirmedOffset ? confirmedOffset / sizeBytes : 0);
export const isReady = ({status}) => status === 'ready';
export const isFailed = ({status}) => status === 'failed';
export const isCancelled = ({status}) => status === 'cancelled';
/** True when the server has the file. */
export const isAccepted = (upload) => upload.status === 'processing' || isReady(upload);
export const isOutgoing = (upload) => !isAccepted(upload) && !isFailed(upload);
export const isSettled = (upload) => isReady(upload) || isFailed(upload);
/** True for a replacement that the server refused because the item has a newer file. */
export const hasConflict = ({error}) => error?.code === 'media_conflict';
export const isFailedCapture = (upload) => upload.isCapture && isFailed(upload) && upload.error.code !== 'file_missing';

export const sortFailedFirst = (uploads) => [...uploads.filter(isFailed), ...uploads.filter((upload) => !isFailed(upload))];

/** False unless the upload failed for a reason that can go away while the file stays the same. */
export function isRetryable({error}) {
    return error !== null && !PERMANENT_ERROR_CODES.includes(error.code) && !PERMANENT_FAILURE_CODES.includes(error.details?.failureCode);
}

export const createLateCancellation = () => ({status: 'processing', error: null, isCancelledLate: true});

/** Returns the changes that fail an upload. With `isTransient`, it is queued again when the connection or the app comes back. */
export function createFailure({code, status, message, details}, {isTransient = false} = {}) {
    return {status: 'failed', error: {code, status, message, details, isTransient}};
}
