import {v4 as createUuid} from 'uuid';
import {createLateCancellation, hasConflict, hasReservation, isAccepted, isFailed, isReplacement} from 'core/uploads/upload';

export function createUpload(
    pickedFile,
    position,
    {id = createUuid(), userId, isCapture = false, folderId = null, replacedMedia, mediaRevision},
) {
    const {name, type, sizeBytes, uri} = pickedFile;

    return {
        id,
        userId,
        position,
        status: 'importing',
        name,
        type,
        sizeBytes,
        isCapture,
        fileId: null,
        folderId,
        mediaId: replacedMedia?.id ?? null,
        mediaRevision,
        replacedSizeBytes: replacedMedia?.sizeBytes ?? null,
        idempotencyKey: createUuid(),
        attemptCount: 0,
        error: null,
        pickedFile,
        localUri: uri,
    };
}

export function getRetryChanges(upload) {
    const {pickedFile, error} = upload;

    if (pickedFile) {
        return {status: 'importing'};
    }

    // The item to replace was deleted, so the file becomes a new one.
    if (error.code === 'not_found') {
        return {status: 'checking', mediaId: null, replacedSizeBytes: null, folderId: null, confirmedOffset: undefined};
    }

    if (hasConflict(upload)) {
        return {status: 'checking', mediaRevision: error.details.revision, confirmedOffset: undefined};
    }

    // After a lost response or a reservation, the server's figures include the file, so a second quota check could count it twice.
    return {status: error.isTransient || hasReservation(upload) ? 'queued' : 'checking'};
}

/** Returns null when no request was sent, or when the server refused the last one and reserved nothing. */
export function getCancellationChanges(upload) {
    if (isReplacement(upload) && isAccepted(upload)) {
        return createLateCancellation();
    }

    const isRefused = isFailed(upload) && !upload.error.isTransient && !hasReservation(upload);

    return upload.attemptCount > 0 && !isRefused ? {status: 'cancelled'} : null;
}
