import {DashboardScreen} from 'app/screens/dashboard/DashboardScreen';
import {useMediaPicker} from 'app/screens/media/useMediaPicker';
import {useShowOnScreen} from 'app/screens/uploads/useShowOnScreen';
import {useUploadSheet} from 'app/screens/uploads/useUploadSheet';
import {useDashboard, useResource} from 'app/store';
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
    const {data: user} = useResource('me');
    const openUploadSheet = useUploadSheet();
    const {pickMediaItem} = useMediaPicker();
    const showOnScreen = useShowOnScreen();

    const actions = {
        openArea: (area) => navigation.navigate(ROUTE_NAME_BY_AREA[area]),
        openScreens: (filter) => navigation.navigate('Screens', filter && {filter}),
        openScreen: (screenId) => navigation.navigate('ScreenDetail', {screenId}),
        openMedia: (mediaId) => navigation.navigate('MediaDetail', {mediaId}),
        openLargestMedia: () => navigation.navigate('Media', {sort: 'size'}),
        openAlert: useOpenAlert(),
        pairScreen: () => navigation.navigate('PairScreen'),
        uploadMedia: () =>
            openUploadSheet({onWriteSign: () => navigation.navigate('WriteSign'), onAddWebPage: () => navigation.navigate('AddWebPage')}),
        async showMedia() {
            const mediaId = await pickMediaItem();

            if (mediaId) {
                await showOnScreen(mediaId);
            }
        },
    };

    return <DashboardScreen dashboard={data} user={user} loadState={loadState} actions={actions} />;
}

export const dashboardRoutes = [{name: 'Dashboard', path: '', component: DashboardRoute}];
