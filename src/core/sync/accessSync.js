import isEqual from 'fast-deep-equal';
import {isLimitedToGroups} from '@vitrina/contract';
import {combineCleanups} from '../primitives/observable';

function removeHiddenRecords({screens, groups, alerts}, {groupIds}) {
    const removeRecords = ({recordSet}, isHidden) =>
        recordSet.removeRecords(recordSet.getRecords().flatMap((record) => (isHidden(record) ? record.id : [])));

    removeRecords(groups, ({id}) => !groupIds.includes(id));
    removeRecords(screens, (screen) => !screen.groupIds.some((id) => groupIds.includes(id)));
    removeRecords(alerts, ({screenId, screenName}) => screenName !== null && !screens.recordSet.getRecord(screenId));
}

/**
 * Drops what the user may no longer see when their groups change, without waiting for the lists, and then fetches everything again.
 * Returns a function that stops it.
 */
export function startAccessSync(store) {
    const {collections, resources} = store;
    const {state: userState} = resources.me.loader;
    let user = userState.getValue().data;

    function handleUserState({data}) {
        const previousUser = user;

        user = data;

        if (previousUser && !isEqual(previousUser.groupIds, user.groupIds)) {
            if (isLimitedToGroups(user)) {
                removeHiddenRecords(collections, user);
            }

            store.discardReports();
            [resources.dashboard, ...Object.values(collections)].forEach(({loader}) => loader.refreshData());
        }
    }

    // A stored report names and counts a screen that has left the user's groups.
    function handleScreenChanges({changes}) {
        if (user && isLimitedToGroups(user) && changes.some(({record}) => !record)) {
            store.discardReports();
        }
    }

    return combineCleanups(
        userState.subscribe(handleUserState),
        collections.screens.recordSet.subscribeToConfirmedChanges(handleScreenChanges),
    );
}
