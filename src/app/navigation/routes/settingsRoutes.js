import {resolveLocale} from '@vitrina/contract';
import {useWriteAction} from 'app/hooks';
import {useAdapters} from 'app/providers/ServicesProvider';
import {LicensesScreen} from 'app/screens/about/LicensesScreen';
import {useServerLinks} from 'app/screens/about/useServerLinks';
import {useAlertMail} from 'app/screens/alerts/useAlertMail';
import {PhonesScreen} from 'app/screens/settings/PhonesScreen';
import {SettingsScreen} from 'app/screens/settings/SettingsScreen';
import {
    useActions,
    useDeletion,
    useNotifications,
    usePreference,
    useRefresh,
    useResource,
    useServerInfo,
    useSession,
    useUploads,
    useUserSessions,
} from 'app/store';

function SettingsRoute({navigation}) {
    const {apiUrl, deviceInfo, systemLinks} = useAdapters();
    const {updateUser, changePassword, changeEmail, cancelEmailChange, resendEmailConfirmation, updateNotificationPrefs, listUsers} =
        useActions();
    const session = useSession();
    const serverInfo = useServerInfo();
    const links = useServerLinks(serverInfo);
    const isMailEnabled = Boolean(serverInfo?.isMailEnabled);
    const {alertMail} = useAlertMail(isMailEnabled);
    const userResource = useResource('me');
    const prefsResource = useResource('notificationPrefs');
    const {permission, requestPermission} = useNotifications();
    const [language, onChangeLanguage] = usePreference('language');
    const [appearance, onChangeAppearance] = usePreference('appearance');
    const [onChangePrefs] = useWriteAction(updateNotificationPrefs, {allowsOverlap: true});
    const [onChangeBiometricEnabled] = useWriteAction(session.setBiometricEnabled, {allowsOverlap: true});
    const [onAllow] = useWriteAction(permission === 'denied' ? systemLinks.openAppSettings : requestPermission);

    return (
        <SettingsScreen
            onOpenPeople={() => navigation.navigate('People')}
            onOpenActivity={() => navigation.navigate('Activity')}
            account={{
                user: userResource.data,
                isMailEnabled,
                onUpdateUser: updateUser,
                onChangeEmail: changeEmail,
                onCancelEmailChange: cancelEmailChange,
                onResendConfirmation: resendEmailConfirmation,
            }}
            notifications={{permission, prefs: prefsResource.data, alertMail, onAllow, onChangePrefs}}
            security={{
                hasSensor: session.sensorType !== null,
                biometricEnabled: session.biometricEnabled,
                isMailEnabled,
                onChangeBiometricEnabled,
                onChangePassword: changePassword,
                onChangeEmail: changeEmail,
                onOpenPhones: () => navigation.navigate('Phones'),
            }}
            display={{
                language,
                deviceLanguage: resolveLocale(deviceInfo.getLanguageTag()),
                appearance,
                onChangeLanguage,
                onChangeAppearance,
            }}
            about={{apiUrl, links, onOpenLicenses: () => navigation.navigate('Licenses')}}
            deletion={{onListUsers: listUsers, onDelete: useDeletion()}}
            refreshState={useRefresh(['me', 'notificationPrefs'])}
            loadError={[userResource, prefsResource].find(({data, error}) => !data && error)?.error}
            appVersion={deviceInfo.getAppVersion()}
            uploads={useUploads()}
            onSignOut={session.signOut}
            onBack={navigation.goBack}
        />
    );
}

function PhonesRoute({navigation}) {
    const {revokeUserSession} = useActions();
    const loadState = useUserSessions();

    return (
        <PhonesScreen
            loadState={loadState}
            onRevokeSession={(id) => revokeUserSession(id).finally(loadState.refreshData)}
            onBack={navigation.goBack}
        />
    );
}

function LicensesRoute({navigation}) {
    return <LicensesScreen onBack={navigation.goBack} />;
}

export const settingsRoutes = [
    {name: 'Settings', path: 'settings', component: SettingsRoute, writePermission: null},
    {name: 'Phones', path: 'settings/phones', component: PhonesRoute, writePermission: null},
    {name: 'Licenses', path: 'settings/licenses', component: LicensesRoute},
];
