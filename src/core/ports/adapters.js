/**
 * What an entry point passes to `<App adapters={…}>`.
 *
 * @typedef {object} Adapters
 * @property {string} apiUrl The server's address, with no trailing slash: the build's own, which `createServerAdapters` replaces.
 * @property {boolean} isCleartextAllowed False in a release build, where the system refuses http.
 * @property {Function} createHttpClient
 * @property {Function} createEventSocket
 * @property {PushServiceFactory} createPushService
 * @property {SecureStore} secureStore
 * @property {KeyValueStore} keyValueStore
 * @property {Biometrics} biometrics
 * @property {MediaPicker} mediaPicker
 * @property {FileStore} fileStore
 * @property {FileUploader} fileUploader
 * @property {FileSharer} fileSharer
 * @property {Connectivity} connectivity
 * @property {AppLifecycle} appLifecycle
 * @property {Haptics} haptics
 * @property {WakeLock} wakeLock
 * @property {DeviceInfo} deviceInfo
 * @property {SystemAppearance} systemAppearance
 * @property {SystemLinks} systemLinks
 * @property {NativeViews} views
 */
