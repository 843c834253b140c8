import {PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';
import {isScreenUnpaired} from 'core/alerts/alertRules';
import {combineCleanups} from 'core/primitives/observable';

// Screens that lose power together pass the offline threshold in several of the server's checks.
const BATCH_GAP_MS = 10_000;

/**
 * @typedef {object} Announcement
 * @property {string} type
 * @property {?string} alertId Null for a notification that stands for several alerts.
 * @property {?string} screenId
 * @property {object} [alert] Present when it came as a record.
 * @property {string} [title] Present when it came as a push notification.
 */

function isNewOpenAlert({previous, record}) {
    return !previous && !record.read && !record.resolvedAt && !isScreenUnpaired(record);
}

/**
 * Reports each alert that is raised while the app is open once, whether `/events`, a response or a push notification delivers it first.
 *
 * @param {object} options
 * @param {object} options.store
 * @param {AppLifecycle} options.appLifecycle
 * @param {(batch: Announcement[]) => void} options.onAnnounce Receives the batch so far. A pause of BATCH_GAP_MS starts a new one.
 */
export function startAlertAnnouncer({store, appLifecycle, onAnnounce}) {
    const {alerts} = store.collections;
    const announcedAlertIds = new Set();
    let batch = [];
    let lastAnnouncedAt = 0;
    let foregroundedAt = Date.now();

    function isAnnounced({type, alertId}) {
        // A combined notification lists no ids. While the socket is live, the newest alert of its type is among its alerts.
        const findNewestAlertId = () => store.isLive.getValue() && alerts.getRecords().find((alert) => alert.type === type)?.id;

        return announcedAlertIds.has(alertId ?? findNewestAlertId());
    }

    const isEnabled = ({type}) => store.resources.notificationPrefs.state.getValue().data?.[PREFERENCE_BY_ALERT_TYPE[type]] !== false;
    const isUnread = ({alertId}) => !alerts.getRecord(alertId)?.read;

    function announceAlerts(candidates) {
        const announcements = candidates.filter((candidate) => isEnabled(candidate) && isUnread(candidate) && !isAnnounced(candidate));

        if (announcements.length === 0) {
            return;
        }

        announcements.filter(({alertId}) => alertId).forEach(({alertId}) => announcedAlertIds.add(alertId));
        batch = Date.now() - lastAnnouncedAt < BATCH_GAP_MS ? [...batch.filter(isUnread), ...announcements] : announcements;
        lastAnnouncedAt = Date.now();
        onAnnounce(batch);
    }

    function handleAlertChanges({changes, source}) {
        // A response also brings the alerts from before the app was opened, which the system's notifications cover.
        const isRaisedInForeground = ({record}) => source === 'event' || Date.parse(record.createdAt) > foregroundedAt;
        const newAlerts = changes.filter((change) => isNewOpenAlert(change) && isRaisedInForeground(change)).map(({record}) => record);

        announceAlerts(newAlerts.map((alert) => ({type: alert.type, alertId: alert.id, screenId: alert.screenId, alert})));
    }

    return {
        announceNotification: (notification) => announceAlerts([notification]),
        stopAnnouncer: combineCleanups(
            alerts.subscribeToConfirmedChanges(handleAlertChanges),
            appLifecycle.subscribe((isForeground) => (foregroundedAt = isForeground ? Date.now() : Infinity)),
        ),
    };
}
