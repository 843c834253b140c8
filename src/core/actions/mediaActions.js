import {deduplicateActions} from 'core/actions/deduplicateActions';
import {addActivityId, createRecordWriter, refetchUnlessLive} from 'core/actions/recordWriter';
import {addIdempotencyKey, applyEditsOnRetry, resolveIfApplied, watchFields} from 'core/actions/retryAttempts';

const ROTATION_EFFECT_FIELDS = ['url', 'updatePending', 'failureCode'];

export function createMediaActions(store) {
    const {api} = store;
    const folderWriter = createRecordWriter(store, 'folders');
    const mediaWriter = createRecordWriter(store, 'media');
    const {media} = store.collections;
    const watchRotation = (id) => watchFields(media, [media.recordSet.getConfirmedRecord(id) ?? {id}], ROTATION_EFFECT_FIELDS);

    async function rotateMedia(idempotencyKey, id, degrees) {
        // With `updatePending`, an earlier update also changes ROTATION_EFFECT_FIELDS, so they cannot confirm this rotation.
        const isApplied = media.recordSet.getConfirmedRecord(id)?.updatePending ? () => false : watchRotation(id);
        const pendingWrite = mediaWriter.writeRecord(id, () => api.rotateMedia(id, degrees, idempotencyKey));

        await resolveIfApplied(pendingWrite, {collection: media, id, isApplied});

        // It is also the id of the activity entry.
        return idempotencyKey;
    }

    /** After `edit_conflict` the store has the other version, even when its event has not arrived. */
    async function editMedia(id, changes, activityId) {
        try {
            return await mediaWriter.writeRecord(id, () => api.editMedia(id, changes, activityId));
        } catch (error) {
            if (error.code === 'edit_conflict') {
                await mediaWriter.writeRecord(id, () => api.getRecord('media', id));
            }

            throw error;
        }
    }

    return {
        updateFolder: (id, changes, activityId) => {
            // An optimistic move could show a cycle of folders that the server is about to refuse.
            return folderWriter.updateRecord(id, changes, {name: changes.name}, activityId);
        },
        updateMedia: (id, changes, activityId) => mediaWriter.updateRecord(id, changes, changes, activityId),
        ...deduplicateActions({
            createFolder: applyEditsOnRetry(folderWriter.createRecord, {updateRecord: folderWriter.updateRecord, fields: ['name']}),
            deleteFolder: (id) => folderWriter.deleteRecord(id),
            createWebPage: applyEditsOnRetry((request, key) => mediaWriter.createRecord({...request, type: 'webpage'}, key), {
                updateRecord: mediaWriter.updateRecord,
                fields: ['name', 'url', 'hideOverlays'],
            }),
            moveMedia: addActivityId((activityId, ids, folderId) =>
                mediaWriter.writeRecords(ids, async () => (await api.moveMedia(ids, folderId, activityId)).items),
            ),
            rotateMedia: addIdempotencyKey(rotateMedia, {watchEffect: watchRotation, retryWindowMs: Infinity}),
            editMedia,
            requestFrameStrip: (id) => mediaWriter.writeRecord(id, () => api.requestFrameStrip(id)),
            retryMedia: (id) => mediaWriter.writeRecord(id, () => api.retryMedia(id)),
            deleteMedia: addActivityId(async (activityId, ids, confirmedPlaylistIds, confirmedSignIds) => {
                await mediaWriter.deleteRecords(ids, () => api.deleteMedia(ids, confirmedPlaylistIds, confirmedSignIds, activityId));
                refetchUnlessLive(store, 'playlists', 'screens');
            }),
        }),
    };
}
