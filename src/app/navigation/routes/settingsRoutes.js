import {resolveLocale} from '@vitrina/contract';
import {useWriteAction} from 'app/hooks';
import {useAdapters} from 'app/providers/ServicesProvider';
import {SettingsScreen} from 'app/screens/settings/SettingsScreen';
import {useActions, useNotifications, usePreference, useRefresh, useResource, useSession, useUploads} from 'app/store';

function SettingsRoute({navigation}) {
    const {deviceInfo, systemLinks} = useAdapters();
    const {updateUser, changePassword, updateNotificationPrefs} = useActions();
    const session = useSession();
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
            account={{user: userResource.data, onUpdateUser: updateUser}}
            notifications={{permission, prefs: prefsResource.data, onAllow, onChangePrefs}}
            security={{
                hasSensor: session.sensorType !== null,
                biometricEnabled: session.biometricEnabled,
                onChangeBiometricEnabled,
                onChangePassword: changePassword,
            }}
            display={{
                language,
                deviceLanguage: resolveLocale(deviceInfo.getLanguageTag()),
                appearance,
                onChangeLanguage,
                onChangeAppearance,
            }}
            refreshState={useRefresh(['me', 'notificationPrefs'])}
            loadError={[userResource, prefsResource].find(({data, error}) => !data && error)?.error}
            appVersion={deviceInfo.getAppVersion()}
            uploads={useUploads()}
            onSignOut={session.signOut}
            onBack={navigation.goBack}
        />
    );
}

export const settingsRoutes = [{name: 'Settings', path: 'settings', component: SettingsRoute}];
