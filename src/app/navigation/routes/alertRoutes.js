import {useWriteAction} from 'app/hooks';
import {AlertsScreen} from 'app/screens/alerts/AlertsScreen';
import {useActions, useCollectionStatus, useDerivedValue, useResource} from 'app/store';
import {groupAlertsByDay} from 'core/alerts/alertDays';
import {useOpenAlert} from '../alertNavigation';

function countUnreadAlerts(alerts) {
    return alerts.filter(({read}) => !read).length;
}

function AlertsRoute({navigation}) {
    const loadState = useCollectionStatus('alerts');
    const loadedUnreadCount = useDerivedValue('alerts', countUnreadAlerts);
    // The dashboard's count lags behind a tap, but it includes the alerts that are not loaded.
    const dashboard = useResource('dashboard').data;
    const [markAllRead] = useWriteAction(useActions().markAllAlertsRead);

    return (
        <AlertsScreen
            rows={useDerivedValue('alerts', groupAlertsByDay)}
            unreadCount={loadState.hasMore && dashboard ? dashboard.unreadAlertCount : loadedUnreadCount}
            loadState={loadState}
            onOpenAlert={useOpenAlert()}
            onMarkAllRead={markAllRead}
            onBack={navigation.goBack}
        />
    );
}

export const alertRoutes = [{name: 'Alerts', path: 'alerts', component: AlertsRoute}];
