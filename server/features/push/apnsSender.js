import apn from '@parse/node-apn';
import {deleteApnsToken} from './devices.js';
import {deleteNotification, findDelivery, NOTIFICATION_TTL_MS} from './notifications.js';

const INVALID_TOKEN_REASONS = new Set(['BadDeviceToken', 'ExpiredToken', 'Unregistered']);

/** Requires `config.apns`. */
export function createApnsSender({config, clock, database}) {
    const {keyPath, keyId, teamId, topic, url} = config.apns;
    const {hostname, port} = new URL(url);
    const provider = new apn.Provider({token: {key: keyPath, keyId, teamId}, address: hostname, port: Number(port || 443)});

    function createApnsNotification({title, body, ...payload}) {
        return new apn.Notification({
            topic,
            payload,
            alert: {title, body},
            pushType: 'alert',
            sound: 'default',
            threadId: payload.type,
            // A job that is repeated after a crash replaces its first copy on the phone.
            collapseId: payload.id,
            expiry: Math.floor((clock.now().getTime() + NOTIFICATION_TTL_MS) / 1_000),
        });
    }

    return {
        /** The job's task. It throws when the queue should retry. */
        async sendNotification({notificationId}) {
            const delivery = await findDelivery(database, notificationId);

            if (!delivery) {
                return;
            }

            // The library puts the token into the request path as it is.
            const {failed} = await provider.send(createApnsNotification(delivery.notification), encodeURIComponent(delivery.token));
            const [failure] = failed;

            if (!failure) {
                await deleteNotification(database, notificationId);
            } else if (INVALID_TOKEN_REASONS.has(failure.response?.reason)) {
                await deleteApnsToken(database, delivery.token);
            } else {
                throw new Error(
                    `APNs did not accept notification ${notificationId}: ${failure.response?.reason ?? failure.error?.message}`,
                );
            }
        },

        closeProvider: () => new Promise((resolve) => provider.shutdown(resolve)),
    };
}
