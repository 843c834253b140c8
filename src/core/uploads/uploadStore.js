import {createEmitter, createObservable} from 'core/primitives/observable';
import {createTaskQueue, ignoreError} from 'core/primitives/tasks';
import {createFailure, isCancelled, isFailed, isReady, isRetryable, isSettled} from 'core/uploads/upload';
import {createUploadStorage} from 'core/uploads/uploadStorage';

/** Drops the copy of a file that will never be sent, unless it is the only one. */
function releaseUnusedFile(upload) {
    const isFileUnused = isCancelled(upload) || (isFailed(upload) && !isRetryable(upload) && !upload.isCapture);

    return isFileUnused ? {...upload, fileId: null, localUri: null} : upload;
}

/** Holds every user's uploads, and keeps their stored entries and files in step with them. */
export function createUploadStore({keyValueStore, fileStore, currentStore}) {
    const storage = createUploadStorage(keyValueStore);
    const uploadById = new Map();
    const userUploads = createObservable([]);
    const cancelledUploads = createObservable([]);
    const settlements = createEmitter();
    const enqueueSync = createTaskQueue();
    let isLoaded = false;

    const removeFiles = (fileIds) => Promise.allSettled(fileIds.map((fileId) => fileStore.removeFile(fileId)));
    const findLocalUri = (fileId) => fileId && fileStore.getFileUri(fileId).catch(() => null);
    const listUserUploads = () => [...uploadById.values()].filter(({userId}) => userId === currentStore.getValue().userId);

    /** Returns undefined for an upload that was removed or cancelled. */
    function getUpload(id) {
        const upload = uploadById.get(id);

        return upload && !isCancelled(upload) ? upload : undefined;
    }

    function publishUploads() {
        userUploads.setValue(listUserUploads().filter((upload) => !isCancelled(upload)));
        cancelledUploads.setValue(listUserUploads().filter(isCancelled));
    }

    /** A ready upload outlasts a restart only while others are not ready, so that the batch keeps its count. */
    function removeFinishedEntries() {
        const uploads = listUserUploads().filter((upload) => !isCancelled(upload));

        if (uploads.every(isReady)) {
            uploads.forEach(({id}) => storage.scheduleRemoval(id));
        }
    }

    /** Applies `[id, upload]` pairs, where null removes the upload. Resolves when they are stored. */
    async function commitUploads(entries) {
        const releasedFileIds = [];
        const settledUploads = [];

        for (const [id, upload] of entries) {
            const previous = uploadById.get(id);

            if (upload) {
                uploadById.set(id, upload);
                storage.scheduleWrite(upload);
            } else {
                uploadById.delete(id);
                storage.scheduleRemoval(id);
            }

            if (previous?.fileId && !upload?.fileId) {
                releasedFileIds.push(previous.fileId);
            }

            if (upload?.userId === currentStore.getValue().userId && upload.status !== previous?.status && isSettled(upload)) {
                settledUploads.push(upload);
            }
        }

        removeFinishedEntries();

        // Started before the listeners run, so that commits resolve in order when a listener makes another.
        const pendingWrite = storage.flushWrites();

        publishUploads();
        settledUploads.forEach(settlements.emit);
        await pendingWrite;
        await removeFiles(releasedFileIds);
    }

    /** Applies `[id, changes]` pairs, where null removes the upload. Skips the changes of one that was removed or cancelled. */
    async function updateUploads(entries) {
        const existingEntries = entries.filter(([id, changes]) => (changes ? getUpload(id) : uploadById.has(id)));

        if (existingEntries.length > 0) {
            await commitUploads(existingEntries.map(([id, changes]) => [id, changes && releaseUnusedFile({...getUpload(id), ...changes})]));
        }
    }

    async function restoreUpload(upload) {
        // A picked file's temporary location does not outlast the process.
        const failure =
            upload.status === 'importing' || upload.error?.code === 'import_failed' ? createFailure({code: 'file_missing'}) : {};

        return {...upload, ...failure, localUri: await findLocalUri(upload.fileId)};
    }

    async function removeOrphanFiles() {
        const fileIds = await fileStore.listFileIds();
        const uploads = [...uploadById.values()];
        const usedFileIds = new Set(uploads.map(({fileId}) => fileId));

        // The file of an upload that is being imported exists before its id is known.
        if (uploads.every(({status}) => status !== 'importing')) {
            await removeFiles(fileIds.filter((fileId) => !usedFileIds.has(fileId)));
        }
    }

    async function loadStoredUploads() {
        const {uploads, isComplete} = await storage.readUploads();
        const restoredUploads = await Promise.all(uploads.filter(({id}) => !uploadById.has(id)).map(restoreUpload));

        isLoaded = true;
        restoredUploads.forEach((upload) => uploadById.set(upload.id, upload));
        publishUploads();

        if (isComplete) {
            await removeOrphanFiles();
        }
    }

    async function importFile({id, pickedFile}) {
        try {
            const fileId = await fileStore.importFile(pickedFile);

            return [id, {status: 'checking', fileId, pickedFile: null, localUri: await findLocalUri(fileId)}];
        } catch {
            return [id, createFailure({code: 'import_failed'})];
        }
    }

    async function importFiles(uploads) {
        const entries = await Promise.all(uploads.map(importFile));
        const cancelledFileIds = entries.filter(([id, {fileId}]) => fileId && !uploadById.has(id)).map(([, {fileId}]) => fileId);

        await Promise.all([updateUploads(entries), removeFiles(cancelledFileIds)]);
    }

    const syncStorage = () => enqueueSync(() => (isLoaded ? storage.flushWrites() : loadStoredUploads())).catch(ignoreError);
    const removeUploads = (uploads) => updateUploads(uploads.map(({id}) => [id, null]));

    async function listUserIds() {
        await syncStorage();

        return [...new Set([...uploadById.values()].map(({userId}) => userId))];
    }

    async function removeUserUploads(userId) {
        await syncStorage();
        await removeUploads([...uploadById.values()].filter((upload) => upload.userId === userId));
    }

    currentStore.subscribe(publishUploads);

    return {
        /** The current user's uploads, oldest first. */
        userUploads,
        cancelledUploads,
        /** Reports each upload of the current user that becomes ready or failed. */
        subscribeToSettlements: settlements.subscribe,
        getUpload,
        addUploads: (uploads) => commitUploads(uploads.map((upload) => [upload.id, upload])),
        updateUploads,
        updateUpload: (id, changes) => updateUploads([[id, changes]]),
        removeUploads,
        /** Resolves to the ids of the users who have uploads. */
        listUserIds,
        removeUserUploads,
        /** Moves the picked file of each of `uploads` to durable storage. */
        importFiles,
        /** Reads the stored uploads, unless an earlier call has, and repeats the writes that failed. Never rejects. */
        syncStorage,
    };
}
