import {MS_PER_MINUTE} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {combineCleanups} from 'core/primitives/observable';
import {ignoreError} from 'core/primitives/tasks';
import {startCancellationWorker} from 'core/uploads/cancellationWorker';
import {startProcessingWatcher} from 'core/uploads/processingWatcher';
import {createProgressTracker} from 'core/uploads/progressTracker';
import {isOversized} from 'core/uploads/quotaCheck';
import {
    createFailure,
    createLateCancellation,
    hasConflict,
    isAccepted,
    isFailed,
    isReady,
    isReplacement,
    isRetryable,
    isSettled,
} from 'core/uploads/upload';
import {createUploadScheduler} from 'core/uploads/uploadScheduler';
import {createUploadStore} from 'core/uploads/uploadStore';

const READY_RETENTION_MS = 10 * MS_PER_MINUTE;

function createUpload(pickedFile, position, {id = createUuid(), userId, isCapture = false, folderId = null, replacedMedia, mediaRevision}) {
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

function getRetryChanges({pickedFile, error}) {
    if (pickedFile) {
        return {status: 'importing'};
    }

    // The item to replace was deleted, so the file becomes a new one.
    if (error.code === 'not_found') {
        return {status: 'checking', mediaId: null, replacedSizeBytes: null, folderId: null};
    }

    if (hasConflict({error})) {
        return {status: 'checking', mediaRevision: error.details.revision};
    }

    // After a lost response the server's figures already include the file, so a second quota check could count it twice.
    return {status: error.isTransient ? 'queued' : 'checking'};
}

/** Returns null when no request was sent, or when the server refused the last one. */
function getCancellationChanges(upload) {
    if (isReplacement(upload) && isAccepted(upload)) {
        return createLateCancellation();
    }

    return upload.attemptCount > 0 && (!isFailed(upload) || upload.error.isTransient) ? {status: 'cancelled'} : null;
}

/** The upload queue. Uploads belong to the user who picked them, and outlast a sign-out and a restart. */
export function createUploadQueue({session, connection, serverData, adapters}) {
    const {currentStore} = serverData;
    const {keyValueStore, fileStore, mediaPicker} = adapters;
    const uploadStore = createUploadStore({keyValueStore, fileStore, currentStore});
    const progressTracker = createProgressTracker();
    const startScheduler = createUploadScheduler({uploadStore, progressTracker, session, connection, serverData, adapters});
    const {userUploads, removeUploads} = uploadStore;
    let lastPosition = 0;
    let retentionTimer;
    let captureRecovery;

    const listCurrentVersions = (uploads) => uploads.map(({id}) => uploadStore.getUpload(id)).filter(Boolean);
    const importPickedFiles = (uploads) => uploadStore.importFiles(uploads.filter(({pickedFile}) => pickedFile));

    /** Keeps the ready uploads of an unfinished batch, whose count includes them. */
    function removeFinishedBatch() {
        const uploads = userUploads.getValue();

        return removeUploads(uploads.every(isSettled) ? uploads.filter(isReady) : []);
    }

    function restartRetentionTimer(uploads) {
        clearTimeout(retentionTimer);

        if (uploads.some(isReady) && uploads.every(isSettled)) {
            retentionTimer = setTimeout(removeFinishedBatch, READY_RETENTION_MS);
        }
    }

    /** The library still has the original, so the copy is deleted at once. */
    function refuseOversizedCopy(upload) {
        fileStore.discardPickedFile(upload.pickedFile).catch(ignoreError);

        return {...upload, ...createFailure({code: 'file_too_large'}), pickedFile: null, localUri: null};
    }

    /** The user's own previous replacement can be accepted while the picker is open. */
    function getBaseRevision({id, revision}) {
        const acceptedUploads = userUploads.getValue().filter((upload) => upload.mediaId === id && isAccepted(upload));

        return Math.max(revision, ...acceptedUploads.map(({mediaRevision}) => mediaRevision));
    }

    /**
     * Queues `files` in place of a finished batch. Resolves when they are stored, and never rejects.
     *
     * @param {PickedFile[]} files Each must have a name.
     * @param {{userId: string, isCapture?: boolean, folderId?: ?string, replacedMedia?: MediaItem}} options `userId` is the user who opened the
     *     picker, whose session may have ended since.
     */
    async function enqueueFiles(files, options) {
        const firstPosition = Math.max(Date.now(), lastPosition + 1);
        const mediaRevision = options.replacedMedia ? getBaseRevision(options.replacedMedia) : null;
        const uploads = files
            .map((file, index) => createUpload(file, firstPosition + index, {...options, mediaRevision}))
            .map((upload) => (isOversized(upload) && !upload.isCapture ? refuseOversizedCopy(upload) : upload));

        lastPosition = firstPosition + files.length;
        await Promise.all([removeFinishedBatch(), uploadStore.addUploads(uploads), importPickedFiles(uploads)]);
    }

    const enqueueCapture = (file, {name, ...options}) => enqueueFiles([{...file, name}], {...options, isCapture: true});

    /**
     * Opens the camera and queues its file: at the next launch, if the process is killed meanwhile. Resolves to the PickResult.
     *
     * @param {'image' | 'video'} type
     * @param {{name: string, userId: string, folderId?: ?string, replacedMedia?: MediaItem}} options
     */
    async function captureFile(type, options) {
        // With a fixed id, a repeated recovery overwrites the upload that an interrupted one stored.
        const context = {...options, id: createUuid()};
        const result = await (type === 'image' ? mediaPicker.takePhoto(context) : mediaPicker.recordVideo(context));

        if (result.status === 'picked') {
            enqueueCapture(result.files[0], context);
        }

        return result;
    }

    async function recoverCapture() {
        const [capture] = await Promise.all([mediaPicker.recoverCapture(), uploadStore.syncStorage()]);

        if (capture) {
            await enqueueCapture(capture.file, capture.context);
        }
    }

    /** The retry of an upload with a conflict overwrites the newer file. */
    function retryUploads(uploads) {
        const retryableUploads = listCurrentVersions(uploads).filter(isRetryable);

        uploadStore.updateUploads(
            retryableUploads.map((upload) => [upload.id, {...getRetryChanges(upload), error: null, targetScreenIds: undefined}]),
        );
        importPickedFiles(retryableUploads);
    }

    /** Aborts the transfers of `uploads`, deletes their files and, unless a playlist has them, the new items that they created. */
    function cancelUploads(uploads) {
        return uploadStore.updateUploads(listCurrentVersions(uploads).map((upload) => [upload.id, getCancellationChanges(upload)]));
    }

    return {
        userUploads,
        cancelledUploads: uploadStore.cancelledUploads,
        subscribeToSettlements: uploadStore.subscribeToSettlements,
        getProgress: progressTracker.getProgress,
        subscribeToProgress: progressTracker.subscribeToProgress,
        enqueueFiles,
        captureFile,
        retryUploads,
        cancelUploads,
        /** Removes `uploads` from the queue and deletes their files. What the server already has stays there. */
        removeUploads,
        /** Returns a function that stops it. */
        startUploads() {
            captureRecovery ??= recoverCapture();

            return combineCleanups(
                startScheduler(),
                startProcessingWatcher({uploadStore, currentStore}),
                startCancellationWorker({uploadStore, currentStore, connection}),
                userUploads.subscribe(restartRetentionTimer),
                () => clearTimeout(retentionTimer),
            );
        },
    };
}
