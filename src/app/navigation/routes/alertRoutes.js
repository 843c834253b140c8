import {useState} from 'react';
import {AlertsScreen} from 'app/screens/alerts/AlertsScreen';
import {useAlertList} from 'app/screens/alerts/useAlertList';
import {useAlertMail} from 'app/screens/alerts/useAlertMail';
import {useExistingGroupId} from 'app/screens/groups/groupHooks';
import {useAlertStatus, useServerInfo} from 'app/store';
import {useOpenAlert} from '../alertNavigation';

function AlertsRoute({navigation}) {
    const [chosenGroupId, setGroupId] = useState();
    const groupId = useExistingGroupId(chosenGroupId);
    const loadState = useAlertStatus(groupId);
    const {rows, unreadCount, markAllRead} = useAlertList(groupId);
    const {mailOffer} = useAlertMail(useServerInfo()?.isMailEnabled);

    return (
        <AlertsScreen
            rows={rows}
            unreadCount={unreadCount}
            groupId={groupId}
            onChangeGroup={setGroupId}
            loadState={loadState}
            mailOffer={mailOffer}
            onOpenAlert={useOpenAlert()}
            onMarkAllRead={markAllRead}
            onBack={navigation.goBack}
        />
    );
}

export const alertRoutes = [{name: 'Alerts', path: 'alerts', component: AlertsRoute, writePermission: null}];
