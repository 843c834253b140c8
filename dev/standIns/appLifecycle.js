import {getControls, setControls, watchValue} from './controls.js';

function isForeground() {
    return !document.hidden && getControls().isForeground;
}

/**
 * Follows the tab's visibility and the `isForeground` control. To simulate `backgroundDurationMs`, Date.now runs behind by that much while the move
 * to the background is reported, so the clock agrees with the server's at all other times.
 */
export function createAppLifecycle() {
    const getSystemTime = Date.now;
    let clockLagMs = 0;

    Date.now = () => getSystemTime() - clockLagMs;
    // A launch always brings the app to the foreground.
    setControls({isForeground: true});

    return {
        isForeground,
        subscribe(listener) {
            function reportChange(value) {
                const controls = getControls();

                clockLagMs = controls.isForeground ? 0 : controls.backgroundDurationMs;

                try {
                    listener(value);
                } finally {
                    clockLagMs = 0;
                }
            }

            return watchValue(isForeground, reportChange, ['visibilitychange']);
        },
    };
}
