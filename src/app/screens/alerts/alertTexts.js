import {PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';
import {isAlertOpen} from 'core/alerts/alertRules';

/** Translates `alert.type`, in the past tense once the alert no longer applies. An unknown type has the server's `message`. */
export function getAlertTitle(t, alert) {
    if (!(alert.type in PREFERENCE_BY_ALERT_TYPE)) {
        return alert.message;
    }

    const tense = isAlertOpen(alert) ? 'present' : 'past';

    return t(`alerts.types.${alert.type}.${tense}`, {name: alert.screenName, percent: alert.storagePercent});
}

/** @param {Announcement[]} batch */
export function getAnnouncementText(t, batch) {
    const [{type, alert, title}] = batch;

    if (batch.length === 1) {
        return alert ? getAlertTitle(t, alert) : title;
    }

    const isUniform = batch.every((announcement) => announcement.type === type && announcement.screenId);

    return t([`alerts.batch.${isUniform ? type : 'mixed'}`, 'alerts.batch.mixed'], {count: batch.length});
}
