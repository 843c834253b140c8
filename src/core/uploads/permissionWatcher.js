import {ERROR_STATUSES, getDenialReason, getRecordDenialReason} from '@vitrina/contract';
import {combineCleanups} from '../primitives/observable';
import {createFailure} from './upload';

// An upload that is being imported is checked once its file is stored.
const UNSENT_STATUSES = ['checking', 'queued'];

/** Fails each unsent upload that the server would refuse the user, with the reason. Its file stays. Returns a function that stops it. */
export function startPermissionWatcher({uploadStore, currentStore}) {
    let unsubscribeFromStore;

    function failDeniedUploads() {
        const {resources, collections} = currentStore.getValue();
        const {data: user, isFromCache} = resources.me.loader.state.getValue();

        // A cached permission can be outdated.
        if (!user || isFromCache) {
            return;
        }

        const entries = uploadStore.userUploads.getValue().flatMap(({id, status, mediaId}) => {
            const media = !collections.media.loader.state.getValue().isFromCache && collections.media.recordSet.getConfirmedRecord(mediaId);
            const reason = media ? getRecordDenialReason(user, 'media.replaceFile', media) : getDenialReason(user, 'media.upload');
            const failure = createFailure({code: 'forbidden', status: ERROR_STATUSES.forbidden, details: {reason}});

            // The server has released the bytes that it had.
            return reason && UNSENT_STATUSES.includes(status) ? [[id, {...failure, confirmedOffset: undefined}]] : [];
        });

        if (entries.length > 0) {
            uploadStore.updateUploads(entries);
        }
    }

    function subscribeToStore() {
        const {resources, collections} = currentStore.getValue();

        unsubscribeFromStore?.();
        unsubscribeFromStore = combineCleanups(
            resources.me.loader.state.subscribe(failDeniedUploads),
            collections.media.recordSet.subscribeToConfirmedChanges(failDeniedUploads),
        );
    }

    subscribeToStore();

    return combineCleanups(currentStore.subscribe(subscribeToStore), uploadStore.userUploads.subscribe(failDeniedUploads), () =>
        unsubscribeFromStore(),
    );
}
