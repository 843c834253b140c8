import {deduplicateActions} from 'core/actions/deduplicateActions';
import {addActivityId, createRecordWriter, refetchUnlessLive} from 'core/actions/recordWriter';
import {resolveIfApplied} from 'core/actions/retryAttempts';
import {hasAppendedItems} from 'core/playlists/appendedItems';

export function createPlaylistActions(store) {
    const {playlists} = store.collections;
    const writer = createRecordWriter(store, 'playlists');

    async function awaitSave(pendingSave, {screenIds, groupIds}) {
        const playlist = await pendingSave;

        if (screenIds || groupIds) {
            refetchUnlessLive(store, 'screens');
        }

        return playlist;
    }

    /** Not optimistic. On `playlist_conflict`, the store holds the other version by the time that it rejects. */
    async function updatePlaylist(id, changes, activityId) {
        try {
            return await awaitSave(writer.updateRecord(id, changes, null, activityId), changes);
        } catch (error) {
            if (error.code === 'playlist_conflict') {
                await playlists.refreshRecord(id);
            }

            throw error;
        }
    }

    /** Appends to the newest version of the playlist, unless an attempt without a response has already done so. */
    function appendPlaylistItems(activityId, id, mediaIds) {
        const initialItems = playlists.recordSet.getRecord(id)?.items ?? [];
        const isApplied = ({items}) => hasAppendedItems(items, initialItems, mediaIds);

        async function updateStoredVersion() {
            const {items = [], updatedAt} = playlists.recordSet.getRecord(id) ?? {};

            if (!isApplied({items})) {
                await updatePlaylist(id, {items: [...items, ...mediaIds.map((mediaId) => ({mediaId}))], updatedAt}, activityId);
            }
        }

        // The conflicting version is another user's, or that of an attempt without a response.
        const pendingWrite = updateStoredVersion().catch((error) =>
            error.code === 'playlist_conflict' ? updateStoredVersion() : Promise.reject(error),
        );

        return resolveIfApplied(pendingWrite, {collection: playlists, id, isApplied});
    }

    return deduplicateActions({
        createPlaylist: (request, idempotencyKey) => awaitSave(writer.createRecord(request, idempotencyKey, idempotencyKey), request),
        updatePlaylist,
        appendPlaylistItems: addActivityId(appendPlaylistItems),
        deletePlaylist: addActivityId(async (activityId, id) => {
            await writer.deleteRecord(id, activityId);
            refetchUnlessLive(store, 'screens');
        }),
    });
}
