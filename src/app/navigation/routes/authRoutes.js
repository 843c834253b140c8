import {useErrorToast} from 'app/hooks';
import {useServerSelection} from 'app/providers/ServerProvider';
import {useAdapters} from 'app/providers/ServicesProvider';
import {SignInScreen} from 'app/screens/auth/SignInScreen';
import {useConnection, usePreference, usePublicActions, useSession} from 'app/store';

/** @param {{onUnlock?: () => Promise}} props The lock passes `onUnlock`, which opens the biometric prompt again. */
export function SignInRoute({onUnlock}) {
    const {signIn, isExpired, sensorType} = useSession();
    const [lastEmail] = usePreference('lastEmail');
    const {apiUrl, systemLinks} = useAdapters();
    const {fetchServerInfo, requestPasswordReset} = usePublicActions();
    const {defaultUrl, verifyServer, selectServer} = useServerSelection();
    const isOffline = useConnection().status === 'offline';
    const showErrorToast = useErrorToast();

    return (
        <SignInScreen
            initialEmail={lastEmail}
            isSessionExpired={isExpired}
            sensorType={sensorType}
            onUnlock={onUnlock}
            onSignIn={signIn}
            onFetchServerInfo={fetchServerInfo}
            onRequestReset={requestPasswordReset}
            server={{apiUrl, defaultUrl, isOffline, isLocked: Boolean(onUnlock), onVerify: verifyServer, onSelect: selectServer}}
            onSignUp={() => systemLinks.openUrl(`${apiUrl}/signup`).catch(showErrorToast)}
        />
    );
}

export const authRoutes = [{name: 'SignIn', path: 'sign-in', component: SignInRoute}];
