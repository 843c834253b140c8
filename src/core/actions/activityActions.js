import {deduplicateActions} from 'core/actions/deduplicateActions';
import {refetchUnlessLive} from 'core/actions/recordWriter';
import {addIdempotencyKey} from 'core/actions/retryAttempts';

export function createActivityActions(store) {
    async function revertActivity(idempotencyKey, id) {
        try {
            return await store.api.revertActivity(id, idempotencyKey);
        } finally {
            // Also after an error, since the revert may have been applied without a response.
            refetchUnlessLive(store, 'screens', 'playlists', 'media', 'folders');
            store.resources.dashboard.loader.invalidateData();
        }
    }

    return {
        listActivityUsers: store.api.listActivityUsers,
        ...deduplicateActions({
            revertActivity: addIdempotencyKey(revertActivity, {watchEffect: () => undefined, retryWindowMs: Infinity}),
        }),
    };
}
