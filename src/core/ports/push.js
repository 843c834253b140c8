/**
 * @typedef {object} PushEvent
 * @property {PushNotification} notification Matches `notificationSchema`.
 * @property {boolean} isOpened True when the user tapped it, false when it arrived while the app was in the foreground.
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<string>} getToken
 * @property {(callback: (event: PushEvent) => void) => (() => void)} onNotification Also reports the notification that launched the app, once.
 * @property {(prefs: NotificationPrefs) => Promise<NotificationPrefs>} setPrefs Stores NotificationPrefs on the server, which applies them.
 * @property {(options: {channelName: string}) => Promise<void>} registerDevice Registers the token for the signed-in user. Idempotent.
 *     `channelName` is the translated name of Android's notification channel.
 * @property {() => Promise<void>} unregisterDevice Stops delivery on this device and clears its notifications. Needs no network: the server
 *     deletes the registration with the session.
 * @property {() => Promise<void>} deliverPendingNotifications Android's background poll. Has no work on iOS, where APNs delivers.
 */

/**
 * The calls of the API client that a PushService uses.
 *
 * @typedef {object} PushApi
 * @property {(installationId: string, device: {platform: string, token: string}) => Promise<object>} registerPushDevice
 * @property {(installationId: string, afterId: ?string) => Promise<{items: PushNotification[]}>} listPendingNotifications
 * @property {(prefs: NotificationPrefs) => Promise<NotificationPrefs>} saveNotificationPrefs
 */

/** @typedef {(dependencies: {api: PushApi, getInstallationId: () => Promise<string>}) => PushService} PushServiceFactory */
