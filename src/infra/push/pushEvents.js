import {getTolerantSchema} from 'core/api/tolerantSchema';
import {notificationSchema} from '@vitrina/contract';

// The native listeners are registered once per process, before any PushService exists, so this state is per process too.
const listeners = new Set();
const openedIds = new Set();
let pendingOpenEvent = null;

/** Returns undefined when `payload` is not one of the server's notifications. The native modules can omit null fields. */
function parseNotification(payload) {
    return getTolerantSchema(notificationSchema).safeParse({
        ...payload,
        alertId: payload.alertId ?? null,
        screenId: payload.screenId ?? null,
    }).data;
}

function notifyListeners(event) {
    listeners.forEach((listener) => listener(event));
}

export function emitReceivedEvent(payload) {
    const notification = parseNotification(payload);

    if (notification) {
        notifyListeners({notification, isOpened: false});
    }
}

/** Reports a tap once, although one that launches the app can arrive both as an event and as the initial notification. */
export function emitOpenedEvent(payload) {
    const notification = parseNotification(payload);

    if (!notification || openedIds.has(notification.id)) {
        return;
    }

    openedIds.add(notification.id);
    pendingOpenEvent = {notification, isOpened: true};
    flushPendingOpenEvent();
}

function flushPendingOpenEvent() {
    const event = pendingOpenEvent;

    if (event && listeners.size > 0) {
        discardPendingOpenEvent();
        notifyListeners(event);
    }
}

export function discardPendingOpenEvent() {
    pendingOpenEvent = null;
}

/** The first listener also receives the latest tap that had no listener. */
export function subscribeToPushEvents(listener) {
    listeners.add(listener);
    flushPendingOpenEvent();

    return () => {
        listeners.delete(listener);
    };
}
