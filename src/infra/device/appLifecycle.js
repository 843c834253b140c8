import {AppState} from 'react-native';

/**
 * iOS reports "inactive" under a system prompt such as Face ID, which counts as the foreground. Android has no such state: its permission
 * dialog and photo picker are other activities, so it reports "background" for them.
 */
function isForegroundState(appState) {
    return appState !== 'background';
}

/** @type {AppLifecycle} */
export const appLifecycle = {
    isForeground: () => isForegroundState(AppState.currentState),

    subscribe(listener) {
        let wasForeground = appLifecycle.isForeground();
        const subscription = AppState.addEventListener('change', (appState) => {
            const isForeground = isForegroundState(appState);

            if (isForeground !== wasForeground) {
                wasForeground = isForeground;
                listener(isForeground);
            }
        });

        return () => subscription.remove();
    },
};
