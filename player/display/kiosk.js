// A refused wake lock or full screen request is repeated at the next gesture.
function ignoreRefusal() {}

export function addGestureListener(listener) {
    document.addEventListener('click', listener);
    document.addEventListener('keydown', listener);
}

/** Keeps the panel on, where the browser has the Screen Wake Lock API (Chromium 84, in a secure context). */
export function holdWakeLock() {
    let wakeLock;

    async function requestWakeLock() {
        if (!document.hidden && (!wakeLock || wakeLock.released)) {
            wakeLock = await navigator.wakeLock?.request('screen').catch(ignoreRefusal);
        }
    }

    // The browser releases the lock whenever the page is hidden.
    document.addEventListener('visibilitychange', requestWakeLock);
    addGestureListener(requestWakeLock);
    requestWakeLock();
}

function isBrowserShortcut({key, altKey, ctrlKey, metaKey}) {
    return key === 'Escape' || altKey || ctrlKey || metaKey;
}

export function enterFullScreenOnGesture() {
    // The unprefixed API needs Chromium 71.
    const root = document.documentElement;
    const requestFullscreen = root.requestFullscreen ?? root.webkitRequestFullscreen;

    if (document.fullscreenEnabled ?? document.webkitFullscreenEnabled) {
        addGestureListener((event) => !isBrowserShortcut(event) && requestFullscreen.call(root)?.catch(ignoreRefusal));
    }
}
