import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {discardPendingOpenEvent, emitOpenedEvent, emitReceivedEvent, subscribeToPushEvents} from './pushEvents';

const TOKEN_TIMEOUT_MS = 15_000;
const {UNAuthorizationStatusNotDetermined, UNAuthorizationStatusDenied} = PushNotificationIOS.AuthorizationStatus;

let pendingToken = null;

function convertPermission({authorizationStatus}) {
    if (authorizationStatus === UNAuthorizationStatusNotDetermined) {
        return 'undetermined';
    }

    return authorizationStatus === UNAuthorizationStatusDenied ? 'denied' : 'granted';
}

function readPayload(nativeNotification) {
    return {...nativeNotification.getData(), title: nativeNotification.getTitle(), body: nativeNotification.getMessage()};
}

/** Prompts only while the permission is undetermined. Registers with APNs whatever the user's answer is. */
function requestAuthorization() {
    return PushNotificationIOS.requestPermissions({alert: true, sound: true});
}

function requestToken() {
    let timeoutId;

    return new Promise((resolve, reject) => {
        // With no connection to APNs, iOS reports neither a token nor an error.
        timeoutId = setTimeout(() => reject(new Error(`APNs returned no device token within ${TOKEN_TIMEOUT_MS} ms`)), TOKEN_TIMEOUT_MS);
        PushNotificationIOS.addEventListener('register', resolve);
        PushNotificationIOS.addEventListener('registrationError', ({code, message}) =>
            reject(new Error(`APNs registration failed with code ${code}: ${message}`)),
        );
        requestAuthorization().catch(reject);
    }).finally(() => {
        clearTimeout(timeoutId);
        PushNotificationIOS.removeEventListener('register');
        PushNotificationIOS.removeEventListener('registrationError');
        pendingToken = null;
    });
}

/** Concurrent calls share one request, because the library tracks one listener per event type. */
function getToken() {
    pendingToken ??= requestToken();

    return pendingToken;
}

/** Call once from the entry point. APNs delivers in the background, so iOS has no poll to register. */
export function registerPushHandlers() {
    PushNotificationIOS.addEventListener('notification', (notification) => emitReceivedEvent(readPayload(notification)));
    // The library reports a tap on a remote notification under this name too.
    PushNotificationIOS.addEventListener('localNotification', (notification) => emitOpenedEvent(readPayload(notification)));
}

/** @type {PushServiceFactory} */
export function createPushService({api, getInstallationId}) {
    return {
        getPermission: () => new Promise((resolve) => PushNotificationIOS.checkPermissions(resolve)).then(convertPermission),
        requestPermission: async () => (convertPermission(await requestAuthorization()) === 'granted' ? 'granted' : 'denied'),
        getToken,
        setPrefs: (prefs) => api.saveNotificationPrefs(prefs),

        onNotification(callback) {
            PushNotificationIOS.getInitialNotification().then((notification) => notification && emitOpenedEvent(readPayload(notification)));

            return subscribeToPushEvents(callback);
        },

        async registerDevice() {
            await api.registerPushDevice(await getInstallationId(), {platform: 'ios', token: await getToken()});
        },

        async unregisterDevice() {
            discardPendingOpenEvent();
            // Despite its name this keeps the user's permission: it calls unregisterForRemoteNotifications.
            PushNotificationIOS.abandonPermissions();
            PushNotificationIOS.removeAllDeliveredNotifications();
        },

        async deliverPendingNotifications() {},
    };
}
