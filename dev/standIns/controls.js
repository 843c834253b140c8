const STORAGE_KEY = 'vitrina-controls';

const DEFAULT_CONTROLS = {
    isAirplaneMode: false,
    isForeground: true,
    // Added to the time that the app measures for its next stay in the background.
    backgroundDurationMs: 0,
    // 'success', 'failure', 'pending' (the prompt stays open until this changes) or 'unavailable' (no sensor).
    biometricResult: 'success',
    // Any of 'camera', 'microphone', 'photos' and 'notifications'.
    deniedPermissions: [],
    hasRequestedNotifications: false,
    // The notification whose tap launches the app at the next page load.
    launchNotification: null,
};

/** Returns the state of the simulated phone. It is kept in localStorage, so it survives a reload and is shared with the dev tools page. */
export function getControls() {
    return {...DEFAULT_CONTROLS, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function setControls(changes) {
    const unknownName = Object.keys(changes).find((name) => !(name in DEFAULT_CONTROLS));

    if (unknownName) {
        throw new Error(`Unknown control ${unknownName}, expected one of ${Object.keys(DEFAULT_CONTROLS).join(', ')}`);
    }

    localStorage.setItem(STORAGE_KEY, JSON.stringify({...getControls(), ...changes}));
    // The browser sends this event to every other document of the origin, but not to this one.
    window.dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

export function isPermissionDenied(permission) {
    return getControls().deniedPermissions.includes(permission);
}

/**
 * Calls `listener` when the result of `getValue` changes, which is checked after each change of the controls and each of the window's
 * `eventTypes`. Returns a function that unsubscribes.
 */
export function watchValue(getValue, listener, eventTypes = []) {
    const subscription = new AbortController();
    let value = getValue();

    function checkValue() {
        const previousValue = value;

        value = getValue();

        if (value !== previousValue) {
            listener(value);
        }
    }

    ['storage', ...eventTypes].forEach((eventType) => window.addEventListener(eventType, checkValue, {signal: subscription.signal}));

    return () => subscription.abort();
}
