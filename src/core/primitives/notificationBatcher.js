/** Passes notifications on at once, or, while batching, once per listener at most `intervalMs` later. */
export function createNotificationBatcher(intervalMs) {
    const pendingListeners = new Set();
    let isBatching = false;
    let flushTimer = null;

    function flushNotifications() {
        clearTimeout(flushTimer);
        flushTimer = null;
        [...pendingListeners].forEach((listener) => pendingListeners.delete(listener) && listener());
    }

    function notifyListener(listener) {
        if (isBatching) {
            pendingListeners.add(listener);
            flushTimer ??= setTimeout(flushNotifications, intervalMs);
        } else {
            listener();
        }
    }

    return {
        /** Subscribes `listener`, which gets no arguments, through `subscribe`. Returns a function that unsubscribes it. */
        connectListener(subscribe, listener) {
            const unsubscribe = subscribe(() => notifyListener(listener));

            return () => {
                unsubscribe();
                pendingListeners.delete(listener);
            };
        },
        /** Returns a function that stops the batching and delivers the pending notifications. */
        startBatching() {
            isBatching = true;

            return () => {
                isBatching = false;
                flushNotifications();
            };
        },
    };
}
