/**
 * Returns the steps that take a new account to its first content on a screen, or null for an account that is past them. An account whose
 * screens played in the last 24 hours is past them even while nothing is assigned.
 *
 * @returns {?Array<{name: 'pair' | 'upload' | 'show', isDone: boolean, isAvailable: boolean}>}
 */
export function listSetupSteps({screensTotal, mediaCount, assignedScreenCount, playsLast24h}) {
    const hasScreen = screensTotal > 0;
    const hasMedia = mediaCount > 0;

    if (assignedScreenCount > 0 || (hasScreen && playsLast24h > 0)) {
        return null;
    }

    return [
        {name: 'pair', isDone: hasScreen, isAvailable: true},
        {name: 'upload', isDone: hasMedia, isAvailable: true},
        {name: 'show', isDone: false, isAvailable: hasScreen && hasMedia},
    ];
}
