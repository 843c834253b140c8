/**
 * Native views, which an entry point hands in as React components.
 *
 * @typedef {object} NativeViews
 * @property {(props: WebViewProps) => object} WebView
 * @property {(props: VideoProps) => object} Video
 * @property {(props: DateTimePickerProps) => object} DateTimePicker
 * @property {Function} RefreshControl Takes the props of React Native's RefreshControl.
 */

/**
 * Shows https pages only.
 *
 * @typedef {object} WebViewProps
 * @property {string} url
 * @property {string} [injectedScript] Idempotent JavaScript that runs before and after each page load. A change reloads the page.
 * @property {() => void} [onLoad]
 * @property {() => void} [onError]
 * @property {string} accessibilityLabel
 * @property {object} [style]
 * @property {string} [testID]
 */

/**
 * @typedef {object} VideoProps
 * @property {string} uri
 * @property {'contain' | 'cover' | 'stretch'} [resizeMode] Defaults to `contain`.
 * @property {boolean} [paused]
 * @property {boolean} [muted]
 * @property {boolean} [repeat]
 * @property {boolean} [controls]
 * @property {() => void} [onLoad]
 * @property {?{positionSec: number}} [seekTarget] Each new object seeks to its position.
 * @property {(progress: {currentTime: number}) => void} [onProgress] The position in seconds, about 4 times a second during playback.
 * @property {() => void} [onEnd]
 * @property {() => void} [onError]
 * @property {object} [style]
 * @property {string} [testID]
 */

/**
 * A field that opens the system's picker. `children` is the app's rendering of the value; a platform whose picker has its own compact
 * field, as iOS does, shows that instead. Values are wall-clock strings, so the device's time zone has no effect.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value "YYYY-MM-DD" or "HH:mm".
 * @property {(value: string) => void} onChange
 * @property {string} [maximumDate]
 * @property {string} locale
 * @property {'light' | 'dark'} colorScheme
 * @property {boolean} [disabled]
 * @property {string} accessibilityLabel
 * @property {string} [testID]
 * @property {object} children
 */
