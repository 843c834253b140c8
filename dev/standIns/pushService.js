import {getControls, isPermissionDenied, setControls} from './controls.js';

const CURSOR_KEY = 'vitrina-last-notification-id';

const callbacks = new Set();
let dependencies;

/** With the permission refused nothing arrives, but an earlier notification can still be tapped. */
export function emitPushEvent(event) {
    if (event.isOpened || !isPermissionDenied('notifications')) {
        callbacks.forEach((callback) => callback(event));
    }
}

/** Resolves to the notifications that the server has queued for this device since the previous call. */
export async function fetchNotifications() {
    const {api, getInstallationId} = dependencies;
    const {items} = await api.listPendingNotifications(await getInstallationId(), localStorage.getItem(CURSOR_KEY));

    if (items.length > 0) {
        localStorage.setItem(CURSOR_KEY, items.at(-1).id);
    }

    return items;
}

const pushService = {
    async getPermission() {
        if (isPermissionDenied('notifications')) {
            return 'denied';
        }

        return getControls().hasRequestedNotifications ? 'granted' : 'undetermined';
    },

    requestPermission() {
        setControls({hasRequestedNotifications: true});

        return pushService.getPermission();
    },

    getToken: async () => `browser-${await dependencies.getInstallationId()}`,

    onNotification(callback) {
        const {launchNotification} = getControls();

        callbacks.add(callback);

        if (launchNotification) {
            setControls({launchNotification: null});
            setTimeout(() => emitPushEvent({notification: launchNotification, isOpened: true}));
        }

        return () => callbacks.delete(callback);
    },

    setPrefs: (prefs) => dependencies.api.saveNotificationPrefs(prefs),

    async registerDevice() {
        const device = {platform: 'android', token: await pushService.getToken()};

        await dependencies.api.registerPushDevice(await dependencies.getInstallationId(), device);
    },

    unregisterDevice: async () => localStorage.removeItem(CURSOR_KEY),

    async deliverPendingNotifications() {
        (await fetchNotifications()).forEach((notification) => emitPushEvent({notification, isOpened: false}));
    },
};

/** The fake PushService. It registers with the server as an Android device, so the server queues real notifications for it. */
export function createPushService(serviceDependencies) {
    dependencies = serviceDependencies;

    return pushService;
}
