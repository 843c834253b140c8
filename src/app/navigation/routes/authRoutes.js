import {useErrorToast} from 'app/hooks';
import {useAdapters} from 'app/providers/ServicesProvider';
import {SignInScreen} from 'app/screens/auth/SignInScreen';
import {usePreference, usePublicActions, useSession} from 'app/store';

/** @param {{onUnlock?: () => Promise}} props The lock passes `onUnlock`, which opens the biometric prompt again. */
export function SignInRoute({onUnlock}) {
    const {signIn, isExpired, sensorType} = useSession();
    const [lastEmail] = usePreference('lastEmail');
    const {apiUrl, systemLinks} = useAdapters();
    const {fetchServerInfo, requestPasswordReset} = usePublicActions();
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
            onSignUp={() => systemLinks.openUrl(`${apiUrl}/signup`).catch(showErrorToast)}
        />
    );
}

export const authRoutes = [{name: 'SignIn', path: 'sign-in', component: SignInRoute}];
