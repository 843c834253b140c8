import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useNavigation} from '@react-navigation/native';
import {screenChangesSchema} from '@vitrina/contract';
import {EmptyState} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {requirePermission} from 'app/navigation/requirePermission';
import {useAdapters} from 'app/providers/ServicesProvider';
import {ScreenDetailScreen} from 'app/screens/screenManagement/detail/ScreenDetailScreen';
import {ScreenListScreen} from 'app/screens/screenManagement/list/ScreenListScreen';
import {MissingScreenPage} from 'app/screens/screenManagement/MissingScreenPage';
import {PairScreen} from 'app/screens/screenManagement/pairing/PairScreen';
import {usePairingForm} from 'app/screens/screenManagement/pairing/usePairingForm';
import {ScreenSettingsScreen} from 'app/screens/screenManagement/settings/ScreenSettingsScreen';
import {useSettingsDraft} from 'app/screens/screenManagement/settings/useSettingsDraft';
import {useCollectionStatus, useRecord, useRecordFields, useRefresh} from 'app/store';
import {formatPlayerAddress} from 'core/screens/pairing';
import {SCREEN_FILTERS} from 'core/screens/screenList';
import {ListDetailRoute} from '../ListDetailRoute';
import {useUnsavedChangesGuard} from '../useUnsavedChangesGuard';

// Without the fields that each report and screenshot of the player changes.
const SETTINGS_PAGE_FIELDS = ['id', 'status', 'resolution', ...Object.keys(screenChangesSchema.shape)];

function useScreensLoadState() {
    return {...useCollectionStatus('screens'), ...useRefresh(['screens', 'playlists'])};
}

/** Removes every route and detail pane of an unpaired screen. */
function closeScreenRoutes(navigation, screenId) {
    const state = navigation.getState();
    const routes = state.routes
        .filter(({params}) => params?.screenId !== screenId)
        .map((route) => (route.params?.selectedId === screenId ? {...route, params: {...route.params, selectedId: undefined}} : route));

    navigation.reset({...state, routes, index: routes.length - 1});
}

function ScreenDetailPane({id: screenId, isNewlyPaired, onBack, onClose}) {
    const navigation = useNavigation();
    const screen = useRecord('screens', screenId);
    const loadState = useScreensLoadState();

    if (!screen) {
        return <MissingScreenPage loadState={loadState} onBack={onBack} onClose={onClose} />;
    }

    return (
        <ScreenDetailScreen
            key={screenId}
            screen={screen}
            loadState={loadState}
            isNewlyPaired={isNewlyPaired}
            onOpenSettings={() => navigation.navigate('ScreenSettings', {screenId})}
            onEditPlaylist={(playlistId) => navigation.navigate('PlaylistEditor', {playlistId})}
            onOpenReports={() => navigation.navigate('Reports', {screenId})}
            onOpenActivity={() => navigation.navigate('Activity', {screenId})}
            onPairAnother={() => navigation.replace('PairScreen', {previousScreenId: screenId})}
            onPairClone={(code) => navigation.navigate('PairScreen', {code})}
            onBack={onBack}
        />
    );
}

function ScreensRoute({navigation, route}) {
    const {t} = useTranslation();
    const loadState = useScreensLoadState();

    return (
        <ListDetailRoute
            collectionName="screens"
            detailRouteName="ScreenDetail"
            idParamName="screenId"
            placeholder={
                <EmptyState icon={faTv} tone="neutral" title={t('screenContent.picker.single')} message={t('screens.list.placeholder')} />
            }
            renderDetail={(detailProps) => <ScreenDetailPane {...detailProps} />}
            renderList={({selectedId, openDetail}) => (
                <ScreenListScreen
                    loadState={loadState}
                    filter={SCREEN_FILTERS.find((filter) => filter === route.params?.filter) ?? 'all'}
                    selectedId={selectedId}
                    onFilterChange={(filter) => navigation.setParams({filter})}
                    onOpenScreen={openDetail}
                    onOpenMedia={(mediaId) => navigation.navigate('MediaDetail', {mediaId})}
                    onPair={() => navigation.navigate('PairScreen')}
                    onBack={navigation.goBack}
                />
            )}
        />
    );
}

function ScreenDetailRoute({navigation, route}) {
    const {screenId, source} = route.params;

    return <ScreenDetailPane id={screenId} isNewlyPaired={source === 'pairing'} onBack={navigation.goBack} onClose={navigation.goBack} />;
}

function PairScreenRoute({navigation, route}) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {apiUrl} = useAdapters();
    const screenId = route.params?.screenId;
    const form = usePairingForm({
        screenId,
        previousScreenId: route.params?.previousScreenId,
        initialCode: route.params?.code,
        onPaired: handlePaired,
    });
    const leaveWithoutPrompt = useUnsavedChangesGuard(Boolean(form.values.name));

    function handlePaired(screen) {
        if (screenId) {
            showToast({message: t('screenPairing.replace.done', {name: screen.name})});
        }

        // The operator can leave while the request is in flight.
        if (navigation.isFocused()) {
            leaveWithoutPrompt(
                screenId ? navigation.goBack : () => navigation.replace('ScreenDetail', {screenId: screen.id, source: 'pairing'}),
            );
        }
    }

    return (
        <PairScreen form={form} playerAddress={formatPlayerAddress(apiUrl)} isReplacement={Boolean(screenId)} onBack={navigation.goBack} />
    );
}

function ScreenSettingsRoute({navigation, route}) {
    const {screenId} = route.params;
    const screen = useRecordFields('screens', screenId, SETTINGS_PAGE_FIELDS);
    const loadState = useScreensLoadState();
    const draft = useSettingsDraft(screen);
    const leaveWithoutPrompt = useUnsavedChangesGuard(draft.isDirty);
    const closeScreen = () => leaveWithoutPrompt(() => closeScreenRoutes(navigation, screenId));

    if (!screen) {
        return <MissingScreenPage loadState={loadState} onBack={closeScreen} onClose={closeScreen} />;
    }

    return (
        <ScreenSettingsScreen
            screen={screen}
            draft={draft}
            onSaved={() => navigation.isFocused() && leaveWithoutPrompt(navigation.goBack)}
            onReplacePlayer={() => navigation.navigate('PairScreen', {screenId})}
            onUnpaired={closeScreen}
            onBack={navigation.goBack}
        />
    );
}

export const screenRoutes = [
    {name: 'Screens', path: 'screens', component: ScreensRoute},
    {name: 'PairScreen', path: 'screens/pair', component: requirePermission('screens.pair', PairScreenRoute)},
    {name: 'ScreenDetail', path: 'screens/:screenId', component: ScreenDetailRoute},
    {name: 'ScreenSettings', path: 'screens/:screenId/settings', component: ScreenSettingsRoute, writePermission: 'screens.updateSettings'},
];
