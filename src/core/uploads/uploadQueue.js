import {MS_PER_MINUTE} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {combineCleanups, createObservable} from 'core/primitives/observable';
import {ignoreError} from 'core/primitives/tasks';
import {startCancellationWorker} from 'core/uploads/cancellationWorker';
import {startDeletedUserWatcher} from 'core/uploads/deletedUserWatcher';
import {isOfficeFile} from 'core/uploads/fileTypes';
import {startPermissionWatcher} from 'core/uploads/permissionWatcher';
import {startProcessingWatcher} from 'core/uploads/processingWatcher';
import {createProgressTracker} from 'core/uploads/progressTracker';
import {isOversized} from 'core/uploads/quotaCheck';
import {createFailure, isAccepted, isReady, isRetryable, isSettled} from 'core/uploads/upload';
import {createUpload, getCancellationChanges, getRetryChanges} from 'core/uploads/uploadChanges';
import {createUploadScheduler} from 'core/uploads/uploadScheduler';
import {createUploadStore} from 'core/uploads/uploadStore';

const READY_RETENTION_MS = 10 * MS_PER_MINUTE;

/** The upload queue. Uploads belong to the user who picked them, and outlast a sign-out and a restart. */
export function createUploadQueue({api, session, connection, serverData, adapters}) {
    const {currentStore} = serverData;
    const {keyValueStore, fileStore, mediaPicker, appLifecycle} = adapters;
    const uploadStore = createUploadStore({keyValueStore, fileStore, currentStore});
    const progressTracker = createProgressTracker();
    const startScheduler = createUploadScheduler({uploadStore, progressTracker, session, connection, serverData, adapters});
    const {userUploads, removeUploads} = uploadStore;
    const pendingPicks = createObservable([]);
    let lastPosition = 0;
    let retentionTimer;
    let captureRecovery;

    session.subscribeToSessionEnd(({userId, reason}) => reason === 'deleted' && uploadStore.removeUserUploads(userId));

    const listCurrentVersions = (uploads) => uploads.map(({id}) => uploadStore.getUpload(id)).filter(Boolean);

    /** Photos do not wait for the import of other files. */
    function importPickedFiles(uploads) {
        const pickedUploads = uploads.filter(({pickedFile}) => pickedFile);
        const groups = [pickedUploads.filter(({type}) => type === 'image'), pickedUploads.filter(({type}) => type !== 'image')];

        return Promise.all(groups.map(uploadStore.importFiles));
    }

    /** Lists `destination` in `pendingPicks` until the picker has handed its files over. Resolves to the PickResult. */
    async function trackPick(destination, pendingResult) {
        pendingPicks.setValue([...pendingPicks.getValue(), destination]);

        return pendingResult.finally(() => pendingPicks.setValue(pendingPicks.getValue().filter((other) => other !== destination)));
    }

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

    /** Fails a file that the server would refuse. The phone still has the original of any but a capture, so the copy is deleted at once. */
    function refuseUnusableCopy(upload) {
        const code = (isOfficeFile(upload.pickedFile) && 'office_file') || (isOversized(upload) && 'file_too_large');

        if (!code || upload.isCapture) {
            return upload;
        }

        fileStore.discardPickedFile(upload.pickedFile).catch(ignoreError);

        return {...upload, ...createFailure({code}), pickedFile: null, localUri: null};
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
            .map(refuseUnusableCopy);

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
        const result = await trackPick(context, type === 'image' ? mediaPicker.takePhoto(context) : mediaPicker.recordVideo(context));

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
        /** The destinations of the pickers that are open or still loading their files. */
        pendingPicks,
        trackPick,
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
                startPermissionWatcher({uploadStore, currentStore}),
                startScheduler(),
                startProcessingWatcher({uploadStore, currentStore}),
                startCancellationWorker({uploadStore, currentStore, connection}),
                startDeletedUserWatcher({uploadStore, session, api, appLifecycle}),
                userUploads.subscribe(restartRetentionTimer),
                () => clearTimeout(retentionTimer),
            );
        },
    };
}
