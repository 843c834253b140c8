import {PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';
import {publishInvalidation} from '../../platform/database/changeBus.js';

const PREFERENCE_ENTRIES = Object.entries(PREFERENCE_BY_ALERT_TYPE);

/** Resolves to the API's NotificationPrefs record. */
export async function readPreferences(executor, userId) {
    const user = await executor.queryRow('SELECT muted_alert_types FROM users WHERE id = $1', [userId]);

    return Object.fromEntries(PREFERENCE_ENTRIES.map(([alertType, field]) => [field, !user?.muted_alert_types.includes(alertType)]));
}

export async function savePreferences(transaction, {accountId, userId}, preferences) {
    const mutedAlertTypes = PREFERENCE_ENTRIES.filter(([, field]) => !preferences[field]).map(([alertType]) => alertType);

    await transaction.query('UPDATE users SET muted_alert_types = $2 WHERE id = $1', [userId, mutedAlertTypes]);
    await publishInvalidation(transaction, {accountId, userId, resource: 'notificationPrefs'});
}
