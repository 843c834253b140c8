import {startAlertAnnouncer} from 'core/alerts/alertAnnouncer';
import {combineCleanups, createEmitter, createObservable} from 'core/primitives/observable';
import {createTaskQueue, deduplicateCalls, ignoreError} from 'core/primitives/tasks';

/**
 * Connects the PushService to the session. In `state`, `permission` is null until it is read, and `openedNotification` is a tapped
 * notification that the app has yet to navigate to. It is withheld until the session is signed in and unlocked.
 */
export function createNotificationService({pushService, session, currentStore, preferences, language, appLifecycle}) {
    const state = createObservable({permission: null, openedNotification: null});
    const announcements = createEmitter();
    const enqueueTask = createTaskQueue();
    const isSignedIn = () => session.state.getValue().status === 'signedIn';
    let pendingNotification = null;
    let channelName = null;
    let registration = null;
    let isRegistrationQueued = false;
    let hasRequestedPermission = false;

    function setPendingNotification(notification) {
        pendingNotification = notification;
        state.patchValue({openedNotification: isSignedIn() ? notification : null});
    }

    session.subscribeToSessionEnd(({reason}) => {
        enqueueTask(() => pushService.unregisterDevice()).catch(ignoreError);

        // After an expiry, the same user may sign in again to see it.
        if (reason !== 'expired') {
            setPendingNotification(null);
        }
    });

    /** Registers once per sign-in, channel name and language. A failure is retried on the next call. */
    function syncRegistration() {
        if (isRegistrationQueued) {
            return;
        }

        isRegistrationQueued = true;
        enqueueTask(async () => {
            isRegistrationQueued = false;

            const target = {
                store: currentStore.getValue(),
                signInCount: session.state.getValue().signInCount,
                channelName,
                locale: language.getValue(),
            };
            const isRegistered = Object.keys(target).every((key) => registration?.[key] === target[key]);

            if (!isRegistered && channelName && isSignedIn() && state.getValue().permission === 'granted') {
                await pushService.registerDevice({channelName});
                registration = target;
            }
        }).catch(ignoreError);
    }

    function setPermission(permission) {
        state.patchValue({permission});
        syncNotifications();
    }

    function readPermission() {
        pushService.getPermission().then(setPermission, ignoreError);
    }

    const requestPermission = deduplicateCalls(() => {
        hasRequestedPermission = true;

        return pushService.requestPermission().then(setPermission, ignoreError);
    });

    /** The system's prompt waits until the account has a screen to be notified about, and the biometric offer is answered. */
    function shouldRequestPermission() {
        return (
            !hasRequestedPermission &&
            state.getValue().permission === 'undetermined' &&
            isSignedIn() &&
            !session.state.getValue().isBiometricOfferPending &&
            appLifecycle.isForeground() &&
            currentStore.getValue().resources.dashboard.loader.state.getValue().data?.screensTotal > 0
        );
    }

    function syncNotifications() {
        setPendingNotification(pendingNotification);
        syncRegistration();

        if (shouldRequestPermission()) {
            requestPermission();
        }
    }

    function handleAnnouncement(batch) {
        const latestCreatedAt = batch
            .flatMap(({alert}) => alert?.createdAt ?? [])
            .sort()
            .pop();

        if (latestCreatedAt) {
            preferences.setPreference('alertsAnnouncedUntil', latestCreatedAt);
        }

        announcements.emit(batch);
    }

    function watchStore(store) {
        const {announceNotification, stopAnnouncer} = startAlertAnnouncer({store, appLifecycle, onAnnounce: handleAnnouncement});

        return {
            announceNotification,
            stopWatching: combineCleanups(stopAnnouncer, store.resources.dashboard.loader.state.subscribe(syncNotifications)),
        };
    }

    /** Returns a function that stops it. */
    function startNotifications() {
        let storeWatcher = watchStore(currentStore.getValue());

        function handlePushEvent({notification, isOpened}) {
            if (isOpened) {
                setPendingNotification(notification);
            } else if (isSignedIn()) {
                storeWatcher.announceNotification(notification);
            }
        }

        readPermission();

        return combineCleanups(
            pushService.onNotification(handlePushEvent),
            appLifecycle.subscribe((isForeground) => isForeground && readPermission()),
            session.state.subscribe(syncNotifications),
            language.subscribe(syncRegistration),
            currentStore.subscribe((store) => {
                storeWatcher.stopWatching();
                storeWatcher = watchStore(store);
            }),
            () => storeWatcher.stopWatching(),
        );
    }

    return {
        state,
        subscribeToAnnouncements: announcements.subscribe,
        startNotifications,
        requestPermission: () => requestPermission(),
        clearOpenedNotification: () => setPendingNotification(null),
        /** Registration waits for the translated name of Android's notification channel. */
        setChannelName(name) {
            channelName = name;
            syncRegistration();
        },
    };
}
