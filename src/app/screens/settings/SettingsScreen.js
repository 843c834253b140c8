import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {Button, Deferred, Icon, ListRow, Notice, Page, RowGroup, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {AboutSection} from 'app/screens/about/AboutSection';
import {isFailedCapture, isOutgoing} from 'core/uploads/upload';
import {AccountCard} from './AccountCard';
import {DeletionRows} from './DeletionRows';
import {DisplaySection} from './DisplaySection';
import {NotificationsSection} from './NotificationsSection';
import {SecuritySection} from './SecuritySection';

/**
 * The device's own settings and sign-out work without the server's data.
 *
 * @param {object} props `account`, `notifications`, `security`, `display`, `about` and `deletion` hold the props of their sections.
 * @param {Refresh} props.refreshState
 * @param {?Error} props.loadError Why the user or the notification preferences are missing.
 * @param {object[]} props.uploads The user's upload queue.
 */
export function SettingsScreen({
    account,
    notifications,
    security,
    display,
    deletion,
    about,
    refreshState,
    loadError,
    appVersion,
    uploads,
    onOpenPeople,
    onOpenActivity,
    onSignOut,
    onBack,
}) {
    const {t} = useTranslation();
    const {confirm} = useOverlays();

    async function confirmSignOut() {
        const queuedCount = uploads.filter(isOutgoing).length;
        const failedCaptureCount = uploads.filter(isFailedCapture).length;
        const uploadWarnings = [
            queuedCount > 0 && t('settings.signOut.queued', {count: queuedCount}),
            failedCaptureCount > 0 && t('settings.signOut.failedCaptures', {count: failedCaptureCount}),
        ].filter(Boolean);
        const isConfirmed = await confirm({
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
            destructive: true,
            children: uploadWarnings.length > 0 && <Notice tone="warning" message={uploadWarnings.join(' ')} testID="sign-out-uploads" />,
        });

        if (isConfirmed) {
            await onSignOut();
        }
    }

    return (
        <Page title={t('settings.title')} onBack={onBack} loadState={refreshState} testID="settings">
            {loadError && (
                <Notice
                    tone="warning"
                    message={getErrorMessage(t, loadError)}
                    action={{label: t('common.retry'), onPress: refreshState.refreshData, testID: 'retry'}}
                />
            )}
            {account.user && <AccountCard {...account} />}
            <RowGroup>
                {account.user?.isOwner && (
                    <ListRow
                        label={t('people.title')}
                        description={t('people.hint')}
                        leading={<Icon icon={faUsers} />}
                        onPress={onOpenPeople}
                        testID="settings-people"
                    />
                )}
                <ListRow
                    label={t('activity.title')}
                    description={t('activity.hint')}
                    leading={<Icon icon={faClockRotateLeft} />}
                    onPress={onOpenActivity}
                    testID="settings-activity"
                />
            </RowGroup>
            <NotificationsSection {...notifications} />
            <SecuritySection {...security} />
            <Deferred>
                <DisplaySection {...display} />
                <AboutSection {...about} />
                <Button
                    variant="outline"
                    color="error"
                    icon={faRightFromBracket}
                    label={t('settings.signOut.action')}
                    onPress={confirmSignOut}
                    testID="sign-out"
                />
                {account.user && <DeletionRows {...deletion} isOwner={account.user.isOwner} />}
                <Text variant="caption" color="textSecondary" align="center">
                    {t('settings.version', {version: appVersion})}
                </Text>
            </Deferred>
        </Page>
    );
}
