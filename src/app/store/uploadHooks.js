import {useCallback, useSyncExternalStore} from 'react';
import {useStoreContext} from 'app/store/StoreProvider';
import {useObservable} from 'app/store/useObservable';
import {useSubscription} from 'app/store/useSubscription';
import {computeAvailableBytes} from 'core/uploads/quotaCheck';
import {isOutgoing} from 'core/uploads/upload';

/** Returns the queue, for `enqueueFiles`, `retryUploads`, `cancelUploads` and `removeUploads`. It subscribes to nothing. */
export function useUploadQueue() {
    return useStoreContext().services.uploadQueue;
}

/** Returns the current user's uploads, oldest first. Does not render on progress. */
export function useUploads() {
    return useObservable(useUploadQueue().userUploads);
}

/** Returns the current user's uploads whose cancellation has not completed yet. */
export function useCancelledUploads() {
    return useObservable(useUploadQueue().cancelledUploads);
}

/** Returns the destinations of the pickers that have not handed their files over yet. */
export function usePendingPicks() {
    return useObservable(useUploadQueue().pendingPicks);
}

/** Returns `{ratio, remainingSec}`, or undefined unless the upload is being sent. Renders only on that upload's progress. */
export function useUploadProgress(id) {
    const {subscribeToProgress, getProgress} = useUploadQueue();

    return useSyncExternalStore(subscribeToProgress, () => getProgress(id));
}

/** Calls `listener(uploads)` on each change of the current user's uploads. */
export function useUploadsListener(listener) {
    useSubscription(useUploadQueue().userUploads.subscribe, listener);
}

/** Calls `listener(upload, uploads)` when one of the current user's uploads becomes ready or failed. */
export function useUploadSettlementListener(listener) {
    const {subscribeToSettlements, userUploads} = useUploadQueue();

    useSubscription(subscribeToSettlements, (upload) => listener(upload, userUploads.getValue()));
}

/** Returns the storage that is left once the queued files have arrived, or undefined until the user has loaded. */
export function useAvailableBytes() {
    const {data: user} = useObservable(useStoreContext().store.resources.me.loader.state);
    const uploads = useUploads();

    return user ? computeAvailableBytes(user, uploads.filter(isOutgoing)) : undefined;
}

/**
 * Returns a function for event handlers that returns `{userId, availableBytes}`. `availableBytes` allows for the queued files,
 * and is null until the user has loaded.
 */
export function useUploadAccessGetter() {
    const {store} = useStoreContext();
    const {userUploads} = useUploadQueue();

    return useCallback(() => {
        const user = store.resources.me.loader.state.getValue().data;
        const availableBytes = user && computeAvailableBytes(user, userUploads.getValue().filter(isOutgoing));

        return {userId: store.userId, availableBytes};
    }, [store, userUploads]);
}
