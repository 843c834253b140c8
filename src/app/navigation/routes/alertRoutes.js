import {useWriteAction} from 'app/hooks';
import {AlertsScreen} from 'app/screens/alerts/AlertsScreen';
import {useActions, useCollectionStatus, useDerivedValue, useUnreadAlertCount} from 'app/store';
import {groupAlertsByDay} from 'core/alerts/alertDays';
import {useOpenAlert} from '../alertNavigation';

function AlertsRoute({navigation}) {
    const loadState = useCollectionStatus('alerts');
    const [markAllRead] = useWriteAction(useActions().markAllAlertsRead);

    return (
        <AlertsScreen
            rows={useDerivedValue('alerts', groupAlertsByDay)}
            unreadCount={useUnreadAlertCount()}
            loadState={loadState}
            onOpenAlert={useOpenAlert()}
            onMarkAllRead={markAllRead}
            onBack={navigation.goBack}
        />
    );
}

export const alertRoutes = [{name: 'Alerts', path: 'alerts', component: AlertsRoute}];
