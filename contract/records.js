// The shapes of the API's records. Their schemas in schemas/ describe each field. Instants are ISO 8601 strings.

/** @typedef {{id: string, revision: number}} ApiRecord */

/** @typedef {{days: number[], startTime: string, endTime: string}} ScheduleWindow */

/** @typedef {ScheduleWindow & {startDate: ?string, endDate: ?string, additionalWindows?: ScheduleWindow[]}} Schedule */

/**
 * @typedef {{
 *     state: 'playing' | 'downloading' | 'idle' | 'closed' | 'failing', storedFileCount: number, fileCount: number,
 *     failedMediaIds: string[], failures: {mediaId: string, reason: string}[], isStorageFull: boolean, isRotationPending?: boolean,
 * }} Playback
 */

/** @typedef {{browser: ?string, startedAt: string, storageUsedBytes: ?number, storageQuotaBytes: ?number}} ScreenDevice */

/**
 * Also has each setting of screenSettings.js.
 *
 * @typedef {ApiRecord & {
 *     name: string, status: 'online' | 'offline' | 'pending', isConnected: boolean, lastSeenAt: string,
 *     playlistId: ?string, additionalPlaylistIds: string[], contentOverride: ?ContentOverride,
 *     groupIds: string[], groupPlaylistIds: string[],
 *     configVersion: number, appliedConfigVersion: number, configChangedAt: string,
 *     playerVersion: string, updateAvailable: boolean, resolution: string, soundBlocked: boolean, offlineCapable: ?boolean,
 *     playback: ?Playback, device: ?ScreenDevice, cloneCodes: string[],
 *     screenshotUrl: ?string, screenshotThumbnailUrl: ?string, screenshotAt: ?string,
 * }} Screen
 */

/** @typedef {{id: string, mediaId: string, position: number, durationSec: number, schedule?: Schedule}} PlaylistItem */

/**
 * @typedef {ApiRecord & {
 *     name: string, updatedAt: string, items: PlaylistItem[], schedule: ?Schedule, screenIds: string[], groupIds: string[],
 * }} Playlist
 */

/** @typedef {ApiRecord & {name: string}} Group */

/** @typedef {ApiRecord & {parentId: ?string, name: string}} Folder */

/**
 * @typedef {{
 *     type: string, url: ?string, width: ?number, height: ?number,
 *     displayMode?: ?('live' | 'snapshot'), snapshotUrls?: ?{landscape: string, portrait: string},
 * }} MediaSourceFields
 */

/**
 * @typedef {ApiRecord & MediaSourceFields & {
 *     folderId: ?string, name: string, thumbnailUrl: ?string, sizeBytes: number, durationSec: ?number, hideOverlays: boolean,
 *     uploadedAt: string, status: 'uploading' | 'processing' | 'ready' | 'failed', updatePending: boolean, failureCode: ?string,
 *     conversionProgress?: number,
 * }} MediaItem
 */

/**
 * @typedef {ApiRecord & {
 *     type: string, screenId: ?string, screenName: ?string, offlineSince: ?string, storagePercent: ?number,
 *     message: string, createdAt: string, resolvedAt: ?string, read: boolean,
 * }} Alert
 */

/**
 * @typedef {ApiRecord & {
 *     email: string, displayName: string, locale: string, role: string, isOwner: boolean, groupIds: ?string[],
 *     storageQuotaBytes: number, storageUsedBytes: number,
 * }} User
 */

/** @typedef {{offline: boolean, playerUpdate: boolean, storageLow: boolean}} NotificationPrefs */

/** @typedef {{id: string, type: string, title: string, body: string, alertId: ?string, screenId: ?string}} PushNotification */

/**
 * @typedef {{
 *     screensTotal: number, screensOnline: number, screensOffline: number, screens: Screen[], assignedScreenCount: number,
 *     mediaCount: number, playsLast24h: number, playsPerHour: number[], storageUsedBytes: number, storageQuotaBytes: number,
 *     screensFailing: number, unreadAlertCount: number, latestAlerts: Alert[], overrides: RunningOverride[],
 * }} Dashboard
 */
