import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {isScreenUnpaired} from 'core/alerts/alertRules';

/** Returns the route name and params that an alert or a notification opens. */
export function getAlertRoute({type, screenId}) {
    if (type === 'storage_low') {
        return ['Media', {sort: 'size'}];
    }

    return screenId ? ['ScreenDetail', {screenId}] : ['Alerts'];
}

/** Returns `openAlert(alert)`, which also marks it read. */
export function useOpenAlert() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {markAlertRead} = useActions();
    const {showToast} = useOverlays();

    return useCallback(
        (alert) => {
            if (!alert.read) {
                markAlertRead(alert.id);
            }

            if (isScreenUnpaired(alert)) {
                showToast({message: t('alerts.unpairedMessage', {name: alert.screenName})});
            } else {
                navigation.navigate(...getAlertRoute(alert));
            }
        },
        [markAlertRead, navigation, showToast, t],
    );
}
