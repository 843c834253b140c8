import {DashboardScreen} from 'app/screens/dashboard/DashboardScreen';
import {useDashboard} from 'app/store';
import {useOpenAlert} from '../alertNavigation';

const ROUTE_NAME_BY_AREA = {
    screens: 'Screens',
    media: 'Media',
    playlists: 'Playlists',
    reports: 'Reports',
    alerts: 'Alerts',
    settings: 'Settings',
};

function DashboardRoute({navigation}) {
    const {data, ...loadState} = useDashboard();

    const actions = {
        openArea: (area) => navigation.navigate(ROUTE_NAME_BY_AREA[area]),
        openScreens: (filter) => navigation.navigate('Screens', filter && {filter}),
        openScreen: (screenId) => navigation.navigate('ScreenDetail', {screenId}),
        openLargestMedia: () => navigation.navigate('Media', {sort: 'size'}),
        openAlert: useOpenAlert(),
        pairScreen: () => navigation.navigate('PairScreen'),
        uploadMedia: () => navigation.navigate('Media'),
        showMedia: () => navigation.navigate('Media'),
    };

    return <DashboardScreen dashboard={data} loadState={loadState} actions={actions} />;
}

export const dashboardRoutes = [{name: 'Dashboard', path: '', component: DashboardRoute}];
