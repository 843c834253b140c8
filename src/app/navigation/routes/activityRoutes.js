import {ActivityScreen} from 'app/screens/activity/ActivityScreen';
import {useResource} from 'app/store';

function ActivityRoute({navigation, route}) {
    const {screenId, userId} = route.params ?? {};
    // The loaded entries are discarded when the user's access changes.
    const {groupIds, isOwner} = useResource('me').data ?? {};

    return (
        <ActivityScreen
            key={JSON.stringify([groupIds, isOwner])}
            query={{screenId, userId}}
            onChangeFilters={navigation.setParams}
            onBack={navigation.goBack}
        />
    );
}

export const activityRoutes = [{name: 'Activity', path: 'activity', component: ActivityRoute}];
