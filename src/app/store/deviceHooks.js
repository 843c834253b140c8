import {useCallback, useEffect, useMemo} from 'react';
import {useStoreContext} from 'app/store/StoreProvider';
import {useObservable} from 'app/store/useObservable';
import {useSubscription} from 'app/store/useSubscription';

/**
 * Returns the SessionState with these functions:
 * - `signIn({email, password})` rejects with an ApiError.
 * - `signOut()` works offline.
 * - `unlockSession({promptMessage, cancelLabel})` shows the system's prompt and resolves to its result.
 * - `setBiometricEnabled(isEnabled)` also answers the pending offer.
 */
export function useSession() {
    const {session} = useStoreContext().services;
    const state = useObservable(session.state);

    return useMemo(() => {
        const {signIn, signOut, unlockSession, setBiometricEnabled} = session;

        return {...state, signIn, signOut, unlockSession, setBiometricEnabled};
    }, [session, state]);
}

/** Returns `[value, setValue]` for a key of `preferencesSchema` in `core/preferences/preferences`. */
export function usePreference(key) {
    const {preferences} = useStoreContext().services;
    const setValue = useCallback((value) => preferences.setPreference(key, value), [preferences, key]);

    return [useObservable(preferences.state)[key], setValue];
}

/** Returns the effective language: the `language` preference, or else the device's. */
export function useLanguage() {
    return useObservable(useStoreContext().services.language);
}

/** @returns {{status: 'online' | 'offline' | 'unreachable', isOnline: boolean}} */
export function useConnection() {
    const status = useObservable(useStoreContext().services.connection.status);

    return {status, isOnline: status === 'online'};
}

/** Calls `listener(error)` when a request times out; once for requests that time out together. */
export function useRequestTimeoutListener(listener) {
    useSubscription(useStoreContext().services.connection.subscribeToTimeouts, listener);
}

/**
 * Returns `{permission, requestPermission, openedNotification, clearOpenedNotification}`. `openedNotification` is a tapped notification,
 * present only while the session is signed in and unlocked. Clear it after navigating.
 */
export function useNotifications() {
    const {state, requestPermission, clearOpenedNotification} = useStoreContext().services.notifications;

    return {...useObservable(state), requestPermission, clearOpenedNotification};
}

/** Calls `listener(batch)` with the Announcements of alerts that are raised while the app is open and unlocked. */
export function useAlertAnnouncementListener(listener) {
    useSubscription(useStoreContext().services.notifications.subscribeToAnnouncements, listener);
}

/** Registers the device for push after each sign-in. `channelName` is the translated name of Android's notification channel. */
export function usePushRegistration(channelName) {
    const {notifications} = useStoreContext().services;

    useEffect(() => notifications.setChannelName(channelName), [notifications, channelName]);
}
