import {createRecordWriter, refetchUnlessLive} from 'core/actions/recordWriter';
import {addIdempotencyKey, applyEditsOnRetry, resolveIfApplied, shareStateWithRetries, watchFields} from 'core/actions/retryAttempts';
import {createScreenUpdateActions} from 'core/actions/screenUpdates';
import {hasAppendedItems} from 'core/playlists/appendedItems';
import {deduplicateCalls} from 'core/primitives/tasks';
import {downloadPlaysCsv} from 'core/reports/csvExport';

// A player that has restarted reports its version and sends a screenshot.
const RESTART_EFFECT_FIELDS = ['status', 'playerVersion', 'screenshotAt'];
const ROTATION_EFFECT_FIELDS = ['url', 'updatePending', 'failureCode'];

/** Wraps each action with `deduplicateCalls`, so that a double tap sends one request. */
function deduplicateActions(actions) {
    return Object.fromEntries(Object.entries(actions).map(([name, action]) => [name, deduplicateCalls(action)]));
}

function createScreenActions(store) {
    const {api} = store;
    const writer = createRecordWriter(store, 'screens');
    const {screens} = store.collections;

    function watchRestart(ids) {
        const onlineScreens = ids.map(screens.getConfirmedRecord).filter((screen) => screen?.status === 'online');

        return watchFields(screens, onlineScreens, RESTART_EFFECT_FIELDS);
    }

    return {
        ...createScreenUpdateActions(store, writer),
        ...deduplicateActions({
            pairScreen: applyEditsOnRetry((request, key) => writer.writeRecord(request.screenId, () => api.pairScreen(request, key)), {
                updateRecord: writer.updateRecord,
                fields: ['name', 'playlistId'],
            }),
            deleteScreen: (id) => writer.deleteRecord(id),
            restartScreen: addIdempotencyKey((key, id) => api.sendScreenCommand(id, 'restart', key), {
                watchEffect: (id) => watchRestart([id]),
            }),
            restartScreens: addIdempotencyKey((key, ids) => api.restartScreens(ids, key), {watchEffect: watchRestart}),
            identifyScreen: (id) => api.sendScreenCommand(id, 'identify'),
            stopIdentifyingScreen: (id) => api.sendScreenCommand(id, 'stop-identify'),
            requestScreenshot: (id) => api.sendScreenCommand(id, 'screenshot'),
        }),
    };
}

function createPlaylistActions(store) {
    const {playlists} = store.collections;
    const writer = createRecordWriter(store, 'playlists');

    async function awaitSave(pendingSave, {screenIds}) {
        const playlist = await pendingSave;

        if (screenIds) {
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
            const playlist = playlists.getRecord(id);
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
        const initialItems = playlists.getRecord(id)?.items ?? [];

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

function createMediaActions(store) {
    const {api} = store;
    const folderWriter = createRecordWriter(store, 'folders');
    const mediaWriter = createRecordWriter(store, 'media');
    const {media} = store.collections;
    const watchRotation = (id) => watchFields(media, [media.getConfirmedRecord(id) ?? {id}], ROTATION_EFFECT_FIELDS);

    function rotateMedia(idempotencyKey, id, degrees) {
        // The end of an earlier update changes the same fields.
        const isApplied = media.getConfirmedRecord(id)?.updatePending ? () => false : watchRotation(id);
        const pendingWrite = mediaWriter.writeRecord(id, () => api.rotateMedia(id, degrees, idempotencyKey));

        return resolveIfApplied(pendingWrite, {collection: media, id, isApplied});
    }

    return {
        updateFolder: (id, changes) => {
            // An optimistic move could show a cycle of folders that the server is about to refuse.
            return folderWriter.updateRecord(id, changes, {name: changes.name});
        },
        updateMedia: (id, changes) => mediaWriter.updateRecord(id, changes),
        ...deduplicateActions({
            createFolder: applyEditsOnRetry(folderWriter.createRecord, {updateRecord: folderWriter.updateRecord, fields: ['name']}),
            deleteFolder: (id) => folderWriter.deleteRecord(id),
            createWebPage: applyEditsOnRetry((request, key) => mediaWriter.createRecord({...request, type: 'webpage'}, key), {
                updateRecord: mediaWriter.updateRecord,
                fields: ['name', 'url', 'hideOverlays'],
            }),
            moveMedia: (ids, folderId) => mediaWriter.writeRecords(ids, async () => (await api.moveMedia(ids, folderId)).items),
            rotateMedia: addIdempotencyKey(rotateMedia, {watchEffect: watchRotation, retryWindowMs: Infinity}),
            retryMedia: (id) => mediaWriter.writeRecord(id, () => api.retryMedia(id)),
            async deleteMedia(ids, confirmedPlaylistIds) {
                await mediaWriter.deleteRecords(ids, () => api.deleteMedia(ids, confirmedPlaylistIds));
                refetchUnlessLive(store, 'playlists', 'screens');
            },
        }),
    };
}

function createAlertActions(store) {
    const {alerts} = store.collections;
    const writer = createRecordWriter(store, 'alerts');

    const markAllRead = deduplicateCalls(async () => {
        const unreadIds = alerts.getIds().filter((id) => !alerts.getRecord(id).read);

        async function sendRequest() {
            await store.api.markAllAlertsRead();

            return unreadIds.filter(alerts.getConfirmedRecord).map((id) => ({...alerts.getConfirmedRecord(id), read: true}));
        }

        await writer.writeRecords(unreadIds, sendRequest, {read: true});
        // The unread count includes alerts that are not loaded.
        store.resources.dashboard.invalidate();
    });

    return {markAlertRead: store.alertReadQueue.markRead, markAllAlertsRead: () => markAllRead()};
}

function createUserActions({api, resources}, pushService) {
    async function changePassword(state, {currentPassword, newPassword}) {
        state.attemptCount += 1;

        try {
            await api.changePassword({currentPassword, newPassword});
        } catch (error) {
            if (error.code !== 'password_incorrect' || state.attemptCount === 1) {
                throw error;
            }

            // This succeeds only if an attempt without a response has already changed the password.
            await api.changePassword({currentPassword: newPassword, newPassword});
        }
    }

    return {
        updateUser: (changes) => resources.me.saveChanges(changes, () => api.updateUser(changes)),
        changePassword: deduplicateCalls(shareStateWithRetries(() => ({attemptCount: 0}), changePassword)),
        updateNotificationPrefs: (changes) => resources.notificationPrefs.saveChanges(changes, (prefs) => pushService.setPrefs(prefs)),
    };
}

/** Every write of the app, bound to one user's store. `useActions` documents them. */
export function createActions({store, pushService}) {
    return {
        ...createScreenActions(store),
        ...createPlaylistActions(store),
        ...createMediaActions(store),
        ...createAlertActions(store),
        ...createUserActions(store, pushService),
        downloadPlaysCsv: (query) => downloadPlaysCsv(store.api, query),
    };
}
