import {ActivityScreen} from 'app/screens/activity/ActivityScreen';

function ActivityRoute({navigation, route}) {
    const {screenId, userId} = route.params ?? {};

    return <ActivityScreen query={{screenId, userId}} onChangeFilters={navigation.setParams} onBack={navigation.goBack} />;
}

export const activityRoutes = [{name: 'Activity', path: 'activity', component: ActivityRoute}];
