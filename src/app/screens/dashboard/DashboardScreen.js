import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {StyleSheet} from 'react-native';
import {Grid, IconButton, Notice, Page, Stack} from 'app/components';
import {useHasEmptyScope, useIsPermitted} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useIsWideLayout} from 'app/theme';
import {listSetupSteps} from 'core/dashboard/setupSteps';
import {OverrideBanners, useRunningOverrides} from '../screenManagement/OverrideBanners';
import {UploadQueueCard} from '../uploads/UploadQueueCard';
import {EmailReminder} from './EmailReminder';
import {LatestAlerts} from './LatestAlerts';
import {ScreensCard} from './ScreensCard';
import {SetupCard} from './SetupCard';
import {AreaTiles, QuickActions} from './Shortcuts';
import {PlaysCard, StorageCard} from './UsageCards';

/** A new account sees the setup steps in place of the figures that are still zero. */
function DashboardContent({dashboard, user, actions}) {
    const {t} = useTranslation();
    const isWideLayout = useIsWideLayout();
    const hasEmptyScope = useHasEmptyScope();
    const setupSteps = useIsPermitted('screens.pair') && !hasEmptyScope ? listSetupSteps(dashboard) : null;
    const overrides = useRunningOverrides();

    return (
        <Stack style={isWideLayout && styles.columns}>
            <Stack style={isWideLayout && styles.mainColumn}>
                {overrides.length > 0 && <OverrideBanners overrides={overrides} onOpenMedia={actions.openMedia} />}
                {hasEmptyScope && <Notice title={t('groups.noAccess')} message={t('people.denied.hint')} testID="dashboard-no-access" />}
                <UploadQueueCard />
                {user && !user.isEmailConfirmed && <EmailReminder user={user} />}
                {setupSteps && (
                    <SetupCard
                        steps={setupSteps}
                        actionByStep={{pair: actions.pairScreen, upload: actions.uploadMedia, show: actions.showMedia}}
                    />
                )}
                {dashboard.screensTotal > 0 && (
                    <ScreensCard dashboard={dashboard} onOpenScreens={actions.openScreens} onOpenScreen={actions.openScreen} />
                )}
                {(!setupSteps || dashboard.storageUsedBytes > 0) && (
                    <Grid columnCount={setupSteps ? 1 : 2}>
                        {!setupSteps && <PlaysCard dashboard={dashboard} onPress={() => actions.openArea('reports')} />}
                        <StorageCard dashboard={dashboard} onPress={actions.openLargestMedia} />
                    </Grid>
                )}
            </Stack>
            <Stack style={isWideLayout && styles.sideColumn}>
                <AreaTiles onOpenArea={actions.openArea} />
                <QuickActions onPairScreen={actions.pairScreen} onUpload={actions.uploadMedia} />
                {(!setupSteps || isWideLayout || dashboard.latestAlerts.length > 0) && (
                    <LatestAlerts
                        alerts={dashboard.latestAlerts}
                        onOpenAlert={actions.openAlert}
                        onOpenAlerts={() => actions.openArea('alerts')}
                    />
                )}
            </Stack>
        </Stack>
    );
}

/**
 * @param {object} props
 * @param {?Dashboard} props.dashboard
 * @param {?User} props.user
 * @param {LoadState & Refresh} props.loadState
 * @param {object} props.actions `openArea(area)`, `openScreens(filter)`, `openScreen(screenId)`, `openMedia(mediaId)`,
 *     `openLargestMedia()`, `openAlert(alert)`, `pairScreen()`, `uploadMedia()` and `showMedia()`.
 */
export function DashboardScreen({dashboard, user, loadState, actions}) {
    const {t} = useTranslation();

    const headerActions = (
        <>
            <IconButton
                icon={faBell}
                color="textSecondary"
                label={t('alerts.title')}
                badgeCount={dashboard?.unreadAlertCount}
                onPress={() => actions.openArea('alerts')}
                testID="open-alerts"
            />
            <IconButton
                icon={faGear}
                color="textSecondary"
                label={t('settings.title')}
                onPress={() => actions.openArea('settings')}
                testID="open-settings"
            />
        </>
    );

    return (
        <Page wide largeTitle title={t('common.appName')} actions={headerActions} loadState={loadState} testID="dashboard">
            {dashboard && <DashboardContent dashboard={dashboard} user={user} actions={actions} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    columns: {flexDirection: 'row', alignItems: 'flex-start'},
    mainColumn: {flex: 1},
    // Not `flex`: Yoga would add the column's share of the free space to its minWidth.
    sideColumn: {width: '37%', minWidth: 340},
});
