import {OUTAGE_SPREAD_MS, PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';
import {isAlertOpen, isOutageIncomplete} from 'core/alerts/alertRules';
import {combineCleanups} from 'core/primitives/observable';

// The time over which the alerts of one outage arrive, allowing for the interval between the server's checks.
const GROUPING_WINDOW_MS = OUTAGE_SPREAD_MS + 5_000;

/**
 * @typedef {object} Announcement
 * @property {string} type
 * @property {?string} alertId Null for a notification that stands for several alerts.
 * @property {?string} screenId
 * @property {Alert} [alert] Present when it came as a record.
 * @property {string} [title] Present when it came as a push notification.
 */

const isUnreadAndOpen = (alert) => !alert.read && isAlertOpen(alert);

/**
 * Reports each alert that is raised while the app is open once, whether `/events`, a response or a push notification delivers it first.
 * An outage waits up to GROUPING_WINDOW_MS for the alerts of the screens that disconnected with it.
 *
 * @param {object} options
 * @param {object} options.store
 * @param {AppLifecycle} options.appLifecycle
 * @param {(batch: Announcement[]) => void} options.onAnnounce Receives the batch so far. A pause of GROUPING_WINDOW_MS starts a new one.
 */
export function startAlertAnnouncer({store, appLifecycle, onAnnounce}) {
    const {alerts, screens} = store.collections;
    const knownAlertIds = new Set();
    let pendingAnnouncements = [];
    let flushTimer = null;
    let batch = [];
    let lastAnnouncedAt = 0;
    let foregroundedAt = Date.now();

    function isKnown({type, alertId}) {
        // A combined notification lists no ids. While the socket is live, the newest alert of its type is among its alerts.
        const findNewestAlertId = () => store.isLive.getValue() && alerts.recordSet.getRecords().find((alert) => alert.type === type)?.id;

        return knownAlertIds.has(alertId ?? findNewestAlertId());
    }

    const isEnabled = ({type}) =>
        store.resources.notificationPrefs.loader.state.getValue().data?.[PREFERENCE_BY_ALERT_TYPE[type]] !== false;
    const isRelevant = ({alertId}) => !alerts.recordSet.getRecord(alertId) || isUnreadAndOpen(alerts.recordSet.getRecord(alertId));

    function takePendingAnnouncements() {
        clearTimeout(flushTimer);
        flushTimer = null;

        return pendingAnnouncements.splice(0);
    }

    function flushAnnouncements() {
        const announcements = takePendingAnnouncements().filter(isRelevant);

        if (announcements.length > 0) {
            batch = Date.now() - lastAnnouncedAt < GROUPING_WINDOW_MS ? [...batch.filter(isRelevant), ...announcements] : announcements;
            lastAnnouncedAt = Date.now();
            onAnnounce(batch);
        }
    }

    function flushIfComplete() {
        const outageAlerts = pendingAnnouncements.flatMap(({alert}) => (alert?.offlineSince ? alert : []));

        if (outageAlerts.length > 0 && isOutageIncomplete(outageAlerts, screens.recordSet.getRecords())) {
            flushTimer ??= setTimeout(flushAnnouncements, GROUPING_WINDOW_MS);
        } else {
            flushAnnouncements();
        }
    }

    function queueAnnouncements(candidates) {
        const announcements = candidates.filter((candidate) => isEnabled(candidate) && !isKnown(candidate));

        announcements.filter(({alertId}) => alertId).forEach(({alertId}) => knownAlertIds.add(alertId));
        pendingAnnouncements = pendingAnnouncements.concat(announcements);
    }

    function handleAlertChanges({changes, source}) {
        // A response also brings the alerts from before the app was opened, which the system's notifications cover.
        const isRaisedInForeground = (alert) => source === 'event' || Date.parse(alert.createdAt) > foregroundedAt;
        const newAlerts = changes.filter(({previous, record}) => !previous && isUnreadAndOpen(record) && isRaisedInForeground(record));

        queueAnnouncements(newAlerts.map(({record: alert}) => ({type: alert.type, alertId: alert.id, screenId: alert.screenId, alert})));
        flushIfComplete();
    }

    function handleLifecycleChange(isForeground) {
        foregroundedAt = isForeground ? Date.now() : Infinity;

        // In the background, pending announcements are discarded: `onAnnounce` would suppress their system notification.
        if (!isForeground) {
            takePendingAnnouncements();
        }
    }

    return {
        /** Does not wait, since the server sends a notification only once its outage is complete. */
        announceNotification(notification) {
            queueAnnouncements([notification]);
            flushAnnouncements();
        },
        stopAnnouncer: combineCleanups(
            alerts.recordSet.subscribeToConfirmedChanges(handleAlertChanges),
            screens.recordSet.subscribeToConfirmedChanges(flushIfComplete),
            appLifecycle.subscribe(handleLifecycleChange),
            takePendingAnnouncements,
        ),
    };
}
