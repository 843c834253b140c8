import {isAlertOpen} from 'core/alerts/alertRules';

/** Words an alert from its type, in the past tense once it no longer applies. */
export function getAlertTitle(t, alert) {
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

    return t(`alerts.batch.${isUniform ? type : 'mixed'}`, {count: batch.length});
}
