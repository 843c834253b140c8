import {deduplicateActions} from 'core/actions/deduplicateActions';
import {createRecordWriter, refetchUnlessLive} from 'core/actions/recordWriter';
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
    async function updatePlaylist(id, changes) {
        try {
            return await awaitSave(writer.updateRecord(id, changes, null), changes);
        } catch (error) {
            if (error.code === 'playlist_conflict') {
                await playlists.refreshRecord(id);
            }

            throw error;
        }
    }

    /** Saves `computeItems(items)` for the newest version of a playlist, unless `isApplied` is true for that version. */
    function updatePlaylistItems(id, {computeItems, isApplied}) {
        async function updateStoredVersion() {
            const playlist = playlists.recordSet.getRecord(id);
            const {items = [], updatedAt} = playlist ?? {};

            return isApplied({items}) ? playlist : updatePlaylist(id, {items: computeItems(items), updatedAt});
        }

        // The conflicting version is another user's, or that of an attempt without a response.
        const pendingWrite = updateStoredVersion().catch((error) =>
            error.code === 'playlist_conflict' ? updateStoredVersion() : Promise.reject(error),
        );

        return resolveIfApplied(pendingWrite, {collection: playlists, id, isApplied});
    }

    function appendPlaylistItems(id, mediaIds) {
        const initialItems = playlists.recordSet.getRecord(id)?.items ?? [];

        return updatePlaylistItems(id, {
            computeItems: (items) => [...items, ...mediaIds.map((mediaId) => ({mediaId}))],
            isApplied: ({items}) => hasAppendedItems(items, initialItems, mediaIds),
        });
    }

    function removePlaylistItems(id, itemIds) {
        const isRetained = (item) => !itemIds.includes(item.id);

        return updatePlaylistItems(id, {
            computeItems: (items) => items.filter(isRetained),
            isApplied: ({items}) => items.every(isRetained),
        });
    }

    return deduplicateActions({
        createPlaylist: (request, idempotencyKey) => awaitSave(writer.createRecord(request, idempotencyKey), request),
        updatePlaylist,
        appendPlaylistItems,
        removePlaylistItems,
        async deletePlaylist(id) {
            await writer.deleteRecord(id);
            refetchUnlessLive(store, 'screens');
        },
    });
}
