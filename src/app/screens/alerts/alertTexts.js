import {isScreenUnpaired} from 'core/alerts/alertRules';

/** Words an alert from its type, in the past tense once it no longer applies. */
export function getAlertTitle(t, alert) {
    const tense = alert.resolvedAt || isScreenUnpaired(alert) ? 'past' : 'present';

    return t(`alerts.types.${alert.type}.${tense}`, {name: alert.screenName, percent: alert.storagePercent});
}
