import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {isTransientError} from 'core/api/ApiError';
import {combineCleanups, createObservable} from 'core/primitives/observable';
import {ignoreError} from 'core/primitives/tasks';
import {checkQuota, computeAvailableBytes, isOversized} from 'core/uploads/quotaCheck';
import {createRetryDelays} from 'core/uploads/retryDelays';
import {sendUpload} from 'core/uploads/sendUpload';
import {CHUNK_BYTES, computeConfirmedRatio, createFailure, hasReservation, isAccepted, isOutgoing} from 'core/uploads/upload';

const LARGE_IMAGE_BYTES = 25 * BYTES_PER_MEGABYTE;
// Each class has its own limit, so a photo never waits for a video.
const CONCURRENCY_LIMITS = {image: 2, largeImage: 1, video: 1, document: 1};
// Counts consecutive attempts without progress while the server is reachable.
const MAX_RETRY_COUNT = 7;

const getTransferClass = ({type, sizeBytes}) => (type === 'image' && sizeBytes > LARGE_IMAGE_BYTES ? 'largeImage' : type);

/** Checks and sends the current user's uploads while the session is unlocked, the app is in the foreground and the server is reachable. */
export function createUploadScheduler({uploadStore, progressTracker, session, connection, serverData, adapters}) {
    const {appLifecycle, wakeLock} = adapters;
    const {userUploads, updateUpload, updateUploads} = uploadStore;
    const transferById = new Map();
    const retryDelays = createRetryDelays(scheduleWork);
    const isSending = createObservable(false);
    let isStarted = false;
    let isCheckingQuota = false;

    const listUploads = (status) => userUploads.getValue().filter((upload) => upload.status === status);
    const listDueUploads = (status) => listUploads(status).filter(({id}) => !retryDelays.isDelayed(id) && !transferById.has(id));

    /**
     * The figures in the store can be outdated in either direction. They suffice to accept `candidates` that are small together, which
     * saves a round trip: the server checks each request again before it reads the file.
     */
    async function fetchQuotaUser(candidates, unreservedUploads) {
        const {api, resources} = serverData.currentStore.getValue();
        const {data: storedUser, isFromCache} = resources.me.loader.state.getValue();
        const sizeBytes = candidates.reduce((sum, upload) => sum + upload.sizeBytes, 0);
        const canAccept =
            storedUser && !isFromCache && sizeBytes <= Math.min(CHUNK_BYTES, computeAvailableBytes(storedUser, unreservedUploads));

        return canAccept ? storedUser : api.getUser();
    }

    async function runQuotaCheck(candidates) {
        const unreservedUploads = listUploads('queued').filter((upload) => !hasReservation(upload));
        // After any attempt the server may count the file, although no response has said so.
        const isUnsent = ({id}) => uploadStore.getUpload(id)?.attemptCount === 0;

        isCheckingQuota = true;

        // Without a response the check is repeated later.
        const user = await fetchQuotaUser(candidates, unreservedUploads).catch(() => null);
        const entries = user
            ? checkQuota(
                  candidates.filter(({id}) => uploadStore.getUpload(id)),
                  {
                      user,
                      uncountedUploads: unreservedUploads.filter(isUnsent),
                      ambiguousUploads: unreservedUploads.filter((upload) => !isUnsent(upload)),
                  },
              )
            : [];
        const decidedIds = new Set(entries.map(([id]) => id));

        candidates.forEach(({id}) => (decidedIds.has(id) || !isStarted ? retryDelays.resetDelay(id) : retryDelays.startDelay(id)));
        isCheckingQuota = false;
        updateUploads(entries);
        scheduleWork();
    }

    function handleTransferError({id}, error) {
        const isTransient = error.code === 'unauthorized' || (error.code !== 'file_missing' && isTransientError(error));

        // Space is freed in another app, and the return from it resumes the upload.
        if (isTransient && error.code !== 'device_storage_full' && retryDelays.getRetryCount(id) < MAX_RETRY_COUNT) {
            retryDelays.startDelay(id);
        } else {
            retryDelays.resetDelay(id);
            updateUpload(id, createFailure(error, {isTransient}));
        }
    }

    /** An interrupted replacement must not resume by itself once a later one has been accepted, because it would overwrite that one. */
    function stopSupersededUploads({mediaId, position}, api) {
        const supersededUploads = listUploads('failed').filter(
            (other) => mediaId && other.mediaId === mediaId && other.position < position,
        );

        supersededUploads.filter(hasReservation).forEach(({idempotencyKey}) => api.deleteUpload(idempotencyKey).catch(ignoreError));
        updateUploads(supersededUploads.map(({id, isCapture, error}) => [id, isCapture ? createFailure(error) : null]));
    }

    /** The user chose the later replacements of an item in order to overwrite this one. */
    function rebaseLaterUploads({mediaId, position, attemptCount, mediaRevision: baseRevision}, media) {
        // The response to a repeated request can include another user's later file.
        const mediaRevision = attemptCount === 0 ? media.revision : baseRevision + 1;
        const laterUploads = userUploads.getValue().filter((other) => mediaId && other.mediaId === mediaId && other.position > position);

        updateUploads(laterUploads.filter((other) => !isAccepted(other)).map(({id}) => [id, {mediaRevision}]));
    }

    async function runTransfer(upload) {
        const {id} = upload;
        const {api} = serverData.currentStore.getValue();
        const transfer = {upload, controller: new AbortController()};
        const {signal} = transfer.controller;

        transferById.set(id, transfer);

        const {reportProgress: onProgress, stopTracking} = progressTracker.trackTransfer(id, computeConfirmedRatio(upload));

        function onOffsetConfirmed(confirmedOffset) {
            if (confirmedOffset > uploadStore.getUpload(id)?.confirmedOffset) {
                retryDelays.resetDelay(id);
            }

            updateUpload(id, {confirmedOffset});
        }

        try {
            await updateUpload(id, {attemptCount: upload.attemptCount + 1});

            const media = await sendUpload(upload, {adapters, api, credentialSource: session, signal, onProgress, onOffsetConfirmed});

            // After an abort the store can be another user's. The idempotency key returns this item to the next attempt.
            if (!signal.aborted) {
                [upload, ...listUploads('checking')].forEach((other) => retryDelays.resetDelay(other.id));
                serverData.mergeRecord('media', media);
                rebaseLaterUploads(upload, media);
                updateUpload(id, {status: 'processing', mediaId: media.id, mediaRevision: media.revision, confirmedOffset: undefined});
                stopSupersededUploads(upload, api);
            }
        } catch (error) {
            if (!signal.aborted) {
                handleTransferError(upload, error);
            }
        }

        stopTracking();
        transferById.delete(id);
        scheduleWork();
    }

    /** The background aborts nothing: Android reports it while the camera is open, and keeps sending. */
    function abortObsoleteTransfers() {
        const {userId} = serverData.currentStore.getValue();
        const canContinue = isStarted && connection.status.getValue() !== 'offline';

        for (const [id, {controller}] of transferById) {
            const upload = uploadStore.getUpload(id);

            if (!canContinue || upload?.userId !== userId || upload.error?.code === 'forbidden') {
                controller.abort();
            }
        }
    }

    function hasCapacity(upload) {
        const transferClass = getTransferClass(upload);
        const transfers = [...transferById.values()].filter((transfer) => getTransferClass(transfer.upload) === transferClass);

        return transfers.length < CONCURRENCY_LIMITS[transferClass];
    }

    /** Replacements of one item are sent in order, so that the latest one stays. */
    function isNextForItem({id, mediaId}) {
        return !mediaId || userUploads.getValue().find((upload) => upload.mediaId === mediaId && isOutgoing(upload)).id === id;
    }

    /** Runs on every change of the uploads. Starting a transfer is such a change, so one call starts at most one. */
    function scheduleWork() {
        const canSend = isStarted && session.state.getValue().status === 'signedIn' && appLifecycle.isForeground() && connection.isOnline();
        const oversizedUploads = listUploads('checking').filter(isOversized);

        updateUploads(oversizedUploads.map(({id}) => [id, createFailure({code: 'file_too_large'})]));
        abortObsoleteTransfers();
        isSending.setValue(canSend && userUploads.getValue().some(isOutgoing));

        if (!canSend) {
            return;
        }

        const candidates = listDueUploads('checking');
        const sendableUploads = listDueUploads('queued').filter(hasCapacity).filter(isNextForItem);
        const nextUpload = sendableUploads.find(({isCapture}) => isCapture) ?? sendableUploads[0];

        if (candidates.length > 0 && !isCheckingQuota) {
            runQuotaCheck(candidates);
        }

        if (nextUpload) {
            runTransfer(nextUpload);
        }
    }

    /** Resets the retry backoff and requeues transient failures after a change of the connection, the session or the lifecycle. */
    function resumeWork() {
        const interruptedUploads = listUploads('failed').filter(({error}) => error.isTransient);

        retryDelays.resetAllDelays();
        updateUploads(interruptedUploads.map(({id}) => [id, {status: 'queued', error: null}]));
        scheduleWork();
    }

    function resumeFromStorage() {
        scheduleWork();
        uploadStore.syncStorage().then(resumeWork);
    }

    isSending.subscribe((isActive) => wakeLock.setActive(isActive));

    /** Returns a function that stops it and aborts the running transfers. */
    return function startScheduler() {
        isStarted = true;
        resumeFromStorage();

        return combineCleanups(
            userUploads.subscribe(scheduleWork),
            session.state.subscribe(resumeWork),
            connection.status.subscribe(resumeWork),
            appLifecycle.subscribe(resumeFromStorage),
            () => {
                isStarted = false;
                retryDelays.resetAllDelays();
                scheduleWork();
            },
        );
    };
}
