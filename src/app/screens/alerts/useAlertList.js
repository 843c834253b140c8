import {useCallback} from 'react';
import {useWriteAction} from 'app/hooks';
import {useActions, useDerivedValue, useUnreadAlertCount} from 'app/store';
import {groupRecordsByDay} from 'core/primitives/dayRows';
import {filterByGroup} from 'core/groups/membership';

function selectGroupAlerts(alerts, screens, groupId) {
    const memberIds = new Set(filterByGroup(screens, groupId).map(({id}) => id));
    const groupAlerts = alerts.filter(({screenId}) => memberIds.has(screenId));

    return {rows: groupRecordsByDay(groupAlerts), unreadIds: groupAlerts.filter(({read}) => !read).map(({id}) => id)};
}

/** Returns `{rows, unreadCount, markAllRead}`. With `groupId`, all three cover only the loaded alerts of that group's screens. */
export function useAlertList(groupId) {
    const {markAlertRead, markAllAlertsRead} = useActions();
    const totalUnreadCount = useUnreadAlertCount();
    const {rows, unreadIds} = useDerivedValue(
        groupId ? ['alerts', 'screens'] : 'alerts',
        useCallback(
            (alerts, screens) => (groupId ? selectGroupAlerts(alerts, screens, groupId) : {rows: groupRecordsByDay(alerts)}),
            [groupId],
        ),
    );
    const [markAllRead] = useWriteAction(() => (unreadIds ? Promise.all(unreadIds.map((id) => markAlertRead(id))) : markAllAlertsRead()));

    return {rows, unreadCount: unreadIds?.length ?? totalUnreadCount, markAllRead};
}
