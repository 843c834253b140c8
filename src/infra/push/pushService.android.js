import notifee, {AndroidImportance, AndroidStyle, AuthorizationStatus, EventType} from 'react-native-notify-kit';
import {appLifecycle} from 'infra/device/appLifecycle';
import {keyValueStore} from 'infra/storage/keyValueStore';
import {registerHeadlessPoll, startPolling, stopPolling} from './backgroundPoll.android';
import {discardPendingOpenEvent, emitOpenedEvent, emitReceivedEvent, subscribeToPushEvents} from './pushEvents';

const CHANNEL_ID = 'alerts';
const IS_POLLING_KEY = 'push:isPolling';
const LAST_DELIVERED_ID_KEY = 'push:lastDeliveredId';
const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

// Incremented at sign-out, so that a poll in flight delivers nothing for the previous user.
let registrationVersion = 0;
let pendingDelivery = null;

function convertPermission({authorizationStatus}) {
    return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

/** The library parses titles and bodies as HTML, and they contain screen names. */
function escapeHtml(text) {
    return text.replace(/[&<>]/g, (character) => HTML_ENTITIES[character]);
}

function displayNotification(notification) {
    const body = escapeHtml(notification.body);

    return notifee.displayNotification({
        id: notification.id,
        title: escapeHtml(notification.title),
        body,
        // `data` cannot hold null values.
        data: {payload: JSON.stringify(notification)},
        android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            pressAction: {id: 'default'},
            ...(body && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
        },
    });
}

function handlePress({notification}) {
    emitOpenedEvent(JSON.parse(notification.data.payload));
}

async function handleNotificationEvent({type, detail}) {
    if (type === EventType.PRESS) {
        handlePress(detail);
    }
}

async function deliverNotifications({api, getInstallationId}) {
    const initialVersion = registrationVersion;
    const [lastDeliveredId] = await keyValueStore.readValues([LAST_DELIVERED_ID_KEY]);
    const {items} = await api.listPendingNotifications(await getInstallationId(), lastDeliveredId);

    for (const notification of items) {
        if (registrationVersion !== initialVersion) {
            return;
        }

        if (appLifecycle.isForeground()) {
            emitReceivedEvent(notification);
        } else {
            await displayNotification(notification);
        }
    }

    // After an interrupted poll the next one displays the same ids, which replace their earlier copies.
    if (items.length > 0 && registrationVersion === initialVersion) {
        await keyValueStore.writeEntries([[LAST_DELIVERED_ID_KEY, items.at(-1).id]]);
    }
}

/** Call once from the entry point: Android runs these handlers without mounting a component. */
export function registerPushHandlers({onBackgroundPoll}) {
    registerHeadlessPoll(onBackgroundPoll);
    notifee.onBackgroundEvent(handleNotificationEvent);
    notifee.onForegroundEvent(handleNotificationEvent);
}

/** @type {PushServiceFactory} */
export function createPushService({api, getInstallationId}) {
    function deliverPendingNotifications() {
        pendingDelivery ??= deliverNotifications({api, getInstallationId}).finally(() => {
            pendingDelivery = null;
        });

        return pendingDelivery;
    }

    /** While an activity exists, a due poll needs a handler in this process, also when the session stays locked or offline. */
    async function resumePolling() {
        const initialVersion = registrationVersion;
        const [isPolling] = await keyValueStore.readValues([IS_POLLING_KEY]);

        if (isPolling && registrationVersion === initialVersion) {
            await startPolling(deliverPendingNotifications);
        }
    }

    return {
        async getPermission() {
            const settings = await notifee.getNotificationSettings();

            return settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED ? 'undetermined' : convertPermission(settings);
        },

        requestPermission: () => notifee.requestPermission().then(convertPermission),
        getToken: getInstallationId,
        setPrefs: (prefs) => api.saveNotificationPrefs(prefs),
        deliverPendingNotifications,

        onNotification(callback) {
            resumePolling();
            notifee.getInitialNotification().then((initialPress) => initialPress && handlePress(initialPress));

            return subscribeToPushEvents(callback);
        },

        async registerDevice({channelName}) {
            const installationId = await getInstallationId();

            await Promise.all([
                notifee.createChannel({id: CHANNEL_ID, name: channelName, importance: AndroidImportance.HIGH, sound: 'default'}),
                startPolling(deliverPendingNotifications),
                keyValueStore.writeEntries([[IS_POLLING_KEY, 'true']]),
            ]);
            await api.registerPushDevice(installationId, {platform: 'android', token: installationId});
        },

        async unregisterDevice() {
            registrationVersion += 1;
            discardPendingOpenEvent();
            await Promise.all([
                stopPolling(),
                notifee.cancelDisplayedNotifications(),
                keyValueStore.removeKeys([IS_POLLING_KEY, LAST_DELIVERED_ID_KEY]),
            ]);
        },
    };
}
