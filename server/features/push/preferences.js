import {PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';

const PREFERENCE_ENTRIES = Object.entries(PREFERENCE_BY_ALERT_TYPE);

/** Resolves to the API's NotificationPrefs record. */
export async function readPreferences(executor, userId) {
    const user = await executor.queryRow('SELECT muted_alert_types FROM users WHERE id = $1', [userId]);

    return Object.fromEntries(PREFERENCE_ENTRIES.map(([alertType, field]) => [field, !user?.muted_alert_types.includes(alertType)]));
}

export async function savePreferences({transaction, actor: {userId}, recordChange}, preferences) {
    const before = await readPreferences(transaction, userId);
    const mutedAlertTypes = PREFERENCE_ENTRIES.filter(([, field]) => !preferences[field]).map(([alertType]) => alertType);

    await transaction.query('UPDATE users SET muted_alert_types = $2 WHERE id = $1', [userId, mutedAlertTypes]);
    recordChange({resource: 'notificationPrefs', userId, before, after: preferences});
}
