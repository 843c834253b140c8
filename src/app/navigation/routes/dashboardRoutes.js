import {DashboardScreen} from 'app/screens/dashboard/DashboardScreen';
import {useDashboard} from 'app/store';

function DashboardRoute() {
    const {data, ...loadState} = useDashboard();

    return <DashboardScreen dashboard={data} loadState={loadState} />;
}

export const dashboardRoutes = [{name: 'Dashboard', path: '', component: DashboardRoute}];
