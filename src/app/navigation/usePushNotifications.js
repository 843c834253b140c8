import {useEffect, useEffectEvent} from 'react';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {getAnnouncementText} from 'app/screens/alerts/alertTexts';
import {useActions, useAlertAnnouncementListener, useNotifications, usePushRegistration} from 'app/store';
import {getAlertRoute} from './alertNavigation';
import {useOpenRouteFromRoot} from './useOpenRouteFromRoot';

/** Registers the device, shows a toast for alerts that are raised while the app is open, and opens a tapped notification. */
export function usePushNotifications() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {markAlertRead} = useActions();
    const {openedNotification, clearOpenedNotification} = useNotifications();
    const openRoute = useOpenRouteFromRoot();

    function openNotification(notification) {
        if (notification.alertId) {
            markAlertRead(notification.alertId);
        }

        openRoute(...getAlertRoute(notification));
    }

    const handleOpenedNotification = useEffectEvent((notification) => {
        clearOpenedNotification();
        openNotification(notification);
    });

    usePushRegistration(t('alerts.title'));

    useAlertAnnouncementListener((batch) =>
        showToast({
            message: getAnnouncementText(t, batch),
            action: {label: t('alerts.view'), onPress: () => (batch.length === 1 ? openNotification(batch[0]) : openRoute('Alerts'))},
        }),
    );

    useEffect(() => {
        if (openedNotification) {
            handleOpenedNotification(openedNotification);
        }
    }, [openedNotification]);
}
