import {useStoreContext} from 'app/store/StoreProvider';

/**
 * Returns every write. Each merges its response into the store, resolves to the record where the API returns one, and rejects with an
 * ApiError. Those marked * show their changes at once and roll back on failure. The others share a request that is in flight with the
 * same arguments. `idempotencyKey` is optional; pass the same one when the user retries a create. A retried restart, rotation or
 * append is applied once.
 *
 * `revertActivity(activityId)` undoes a write. An update and `stopOverrides` take that id as a last argument, and `createPlaylist` uses its
 * `idempotencyKey`. `appendPlaylistItems`, `deletePlaylist`, `rotateMedia`, `moveMedia` and `deleteMedia` resolve to theirs.
 *
 * - Screens: `pairScreen(request, idempotencyKey)`, `updateScreen(id, changes)`*, `updateScreens(ids, changes)`*, `deleteScreen(id)`,
 *   `restartScreen(id)`, `restartScreens(ids)`, `identifyScreen(id)`, `stopIdentifyingScreen(id)`, `requestScreenshot(id)`
 * - Groups: `createGroup(request, idempotencyKey)`, `updateGroup(id, changes)`*, `deleteGroup(id)`
 * - Overrides: `stopOverrides(contentOverrides)`
 * - Playlists: `createPlaylist(request, idempotencyKey)`, `updatePlaylist(id, changes)`, `appendPlaylistItems(id, mediaIds)`,
 *   `deletePlaylist(id)`
 * - Folders: `createFolder(request, idempotencyKey)`, `updateFolder(id, changes)`*, `deleteFolder(id)`
 * - Media: `createWebPage(request, idempotencyKey)`, `updateMedia(id, changes)`*, `rotateMedia(id, degrees)`, `retryMedia(id)`,
 *   `editMedia(id, changes)`, `requestFrameStrip(id)`, `moveMedia(ids, folderId)`, `deleteMedia(ids, confirmedPlaylistIds, confirmedSignIds)`
 * - Signs: `createSign(request, idempotencyKey)`, `updateSign(id, {base, local, chooseSide})`; `previewSign(request)`, which writes nothing
 * - Reports: `downloadReportFile(exportName, query)`, which writes nothing
 * - Alerts: `markAlertRead(id)`*, which waits for a connection and never rejects; `markAllAlertsRead()`*
 * - People: `createInvitation(request, idempotencyKey)`, `cancelInvitation(id)`, `updateUserAccess(id, changes)`, `removeUser(id)`,
 *   `createResetLink(id)`; `listUsers()`, which writes nothing
 * - User: `updateUser(changes)`*, `changePassword({currentPassword, newPassword})`, `updateNotificationPrefs(changes)`*,
 *   `changeEmail({email, password})`, `cancelEmailChange()`*, `resendEmailConfirmation()`, `revokeUserSession(id)`
 */
export function useActions() {
    return useStoreContext().actions;
}
