import {v4 as createUuid} from 'uuid';
import {combineCleanups} from 'core/primitives/observable';
import {collectTargetScreens} from 'core/uploads/targetScreens';
import {createFailure, isAccepted} from 'core/uploads/upload';

/** Returns the changes of an accepted upload, null when its item was deleted, or undefined when there are none. */
function resolveProcessing({status, mediaId, mediaRevision, isCancelledLate}, mediaCollection) {
    const media = mediaCollection.recordSet.getConfirmedRecord(mediaId);
    const {hasData, isFromCache} = mediaCollection.loader.state.getValue();

    if (!media) {
        return hasData && !isFromCache ? null : undefined;
    }

    // A cached copy can be older than the replacement.
    if (status === 'ready' || media.revision < mediaRevision || media.updatePending) {
        return undefined;
    }

    if (media.status === 'failed' || (media.status === 'ready' && media.failureCode)) {
        const failure = createFailure({code: 'conversion_failed', details: {failureCode: media.failureCode}});

        // The old file stays, as a cancellation intended. A retry is a new request, which replaces the file of the same item.
        return isCancelledLate ? null : {...failure, idempotencyKey: createUuid(), attemptCount: 0};
    }

    return media.status === 'ready' ? {status: 'ready', fileId: null, localUri: null} : undefined;
}

/** Makes each accepted upload follow its item to ready, failed or deleted. Returns a function that stops it. */
export function startProcessingWatcher({uploadStore, currentStore}) {
    const getMediaCollection = () => currentStore.getValue().collections.media;
    let unsubscribeFromStore;

    function updateAcceptedUploads() {
        const acceptedUploads = uploadStore.userUploads.getValue().filter(isAccepted);
        const entries = acceptedUploads.map((upload) => [upload.id, resolveProcessing(upload, getMediaCollection())]);

        uploadStore.updateUploads(entries.filter(([, changes]) => changes !== undefined));
    }

    function updateTargetScreens() {
        const {getRecords} = currentStore.getValue().collections.screens.recordSet;

        uploadStore.updateUploads(collectTargetScreens(uploadStore.userUploads.getValue(), getRecords, Date.now()));
    }

    function subscribeToStore() {
        const {media, screens} = currentStore.getValue().collections;

        unsubscribeFromStore?.();
        unsubscribeFromStore = combineCleanups(
            media.recordSet.subscribeToConfirmedChanges(updateAcceptedUploads),
            media.loader.state.subscribe(updateAcceptedUploads),
            screens.recordSet.subscribeToConfirmedChanges(updateTargetScreens),
        );
    }

    subscribeToStore();

    return combineCleanups(currentStore.subscribe(subscribeToStore), uploadStore.userUploads.subscribe(updateAcceptedUploads), () =>
        unsubscribeFromStore(),
    );
}
