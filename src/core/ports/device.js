/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'faceId' | 'touchId' | 'generic' | null>} getSensorType Null when no sensor is available or enrolled.
 * @property {(labels: {promptMessage: string, cancelLabel: string}) => Promise<boolean>} authenticateUser False on cancel and on failure.
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isConnected: boolean) => void) => (() => void)} subscribe Reports the current state soon after the call, then each change.
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isForeground
 * @property {(listener: (isForeground: boolean) => void) => (() => void)} subscribe Reports each change. A system prompt over the app is not one.
 */

/**
 * @typedef {object} Haptics
 * @property {(type: 'selection' | 'impact' | 'success' | 'warning') => void} triggerFeedback
 */

/**
 * @typedef {object} WakeLock
 * @property {(isActive: boolean) => void} setActive Keeps the display on while true.
 */

/**
 * @typedef {object} DeviceInfo
 * @property {() => string} getLanguageTag The device's first language, such as "ro-RO".
 * @property {() => string} getTimeZone An IANA name.
 * @property {() => string} getModelName Such as "iPhone 15" or "Samsung SM-S911B". Never the name that its owner gave it.
 * @property {() => string} getAppVersion Such as "1.0.0 (1)".
 */

/**
 * @typedef {object} SystemAppearance
 * @property {(appearance: 'system' | 'light' | 'dark') => void} setAppearance Sets the colour scheme of native dialogs and pickers.
 */

/**
 * @typedef {object} SystemLinks
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<void>} openAppSettings
 */
