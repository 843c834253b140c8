import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorToast, useOverlays} from 'app/hooks';
import {IsOfflineContext} from 'app/hooks/useIsDisabled';
import {useActions} from 'app/store';
import {isScreenUnpaired} from 'core/alerts/alertRules';

/** Returns the route name and params that an alert or a notification opens. */
export function getAlertRoute({type, screenId}) {
    if (type === 'storage_low') {
        return ['Media', {sort: 'size'}];
    }

    return screenId ? ['ScreenDetail', {screenId}] : ['Alerts'];
}

/** Returns `openAlert(alert)`. Offline, the alert opens and stays unread. */
export function useOpenAlert() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {markAlertRead} = useActions();
    const {showToast} = useOverlays();
    const showErrorToast = useErrorToast();
    const isOffline = useContext(IsOfflineContext);

    return useCallback(
        (alert) => {
            if (!alert.read && !isOffline) {
                markAlertRead(alert.id).catch(showErrorToast);
            }

            if (isScreenUnpaired(alert)) {
                showToast({message: t('alerts.unpairedMessage', {name: alert.screenName})});
            } else {
                navigation.navigate(...getAlertRoute(alert));
            }
        },
        [isOffline, markAlertRead, navigation, showErrorToast, showToast, t],
    );
}
