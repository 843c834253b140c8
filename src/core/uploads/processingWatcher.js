import {v4 as createUuid} from 'uuid';
import {combineCleanups} from 'core/primitives/observable';
import {createFailure} from 'core/uploads/upload';

/** Returns the changes of a processing upload, null when its item was deleted, or undefined while the result is unknown. */
function resolveProcessing({mediaId, mediaRevision}, mediaCollection) {
    const media = mediaCollection.getConfirmedRecord(mediaId);
    const {hasData, isFromCache} = mediaCollection.state.getValue();

    if (!media) {
        return hasData && !isFromCache ? null : undefined;
    }

    // A cached copy can be older than the replacement.
    if (media.revision < mediaRevision || media.updatePending) {
        return undefined;
    }

    if (media.status === 'failed' || (media.status === 'ready' && media.failureCode)) {
        const failure = createFailure({code: 'conversion_failed', details: {failureCode: media.failureCode}});

        // A retry is a new request, which replaces the file of the same item.
        return {...failure, idempotencyKey: createUuid(), attemptCount: 0};
    }

    return media.status === 'ready' ? {status: 'ready', fileId: null, localUri: null} : undefined;
}

/** Moves each processing upload to ready or failed when its item does. Returns a function that stops it. */
export function startProcessingWatcher({uploadStore, currentStore}) {
    const getMediaCollection = () => currentStore.getValue().collections.media;
    let unsubscribeFromMedia;

    function settleUploads() {
        const processingUploads = uploadStore.userUploads.getValue().filter(({status}) => status === 'processing');
        const entries = processingUploads.map((upload) => [upload.id, resolveProcessing(upload, getMediaCollection())]);

        uploadStore.updateUploads(entries.filter(([, changes]) => changes !== undefined));
    }

    function subscribeToMedia() {
        const {state, subscribeToConfirmedChanges} = getMediaCollection();

        unsubscribeFromMedia?.();
        unsubscribeFromMedia = combineCleanups(subscribeToConfirmedChanges(settleUploads), state.subscribe(settleUploads));
    }

    subscribeToMedia();

    return combineCleanups(currentStore.subscribe(subscribeToMedia), uploadStore.userUploads.subscribe(settleUploads), () =>
        unsubscribeFromMedia(),
    );
}
