import {useEffect, useState} from 'react';
import {AlertsScreen} from 'app/screens/alerts/AlertsScreen';
import {useAlertList} from 'app/screens/alerts/useAlertList';
import {useAlertMail} from 'app/screens/alerts/useAlertMail';
import {useExistingGroupId} from 'app/screens/groups/groupHooks';
import {useCollectionStatus, useServerInfo} from 'app/store';
import {useOpenAlert} from '../alertNavigation';

// The group filter runs on the phone, and one group's alerts are spread over many pages.
const FILTERED_PAGE_COUNT = 25;

function AlertsRoute({navigation}) {
    const loadState = useCollectionStatus('alerts');
    const [chosenGroupId, setGroupId] = useState();
    const groupId = useExistingGroupId(chosenGroupId);
    const {rows, unreadCount, markAllRead} = useAlertList(groupId);
    const {mailOffer} = useAlertMail(useServerInfo()?.isMailEnabled);
    const {hasMore, loadPages} = loadState;

    useEffect(() => {
        if (groupId && hasMore) {
            loadPages(FILTERED_PAGE_COUNT);
        }
    }, [groupId, hasMore, loadPages]);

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
