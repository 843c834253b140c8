import {useServerSelection} from 'app/providers/ServerProvider';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useServerLinks} from 'app/screens/about/useServerLinks';
import {SignInScreen} from 'app/screens/auth/SignInScreen';
import {useConnection, useLanguage, usePreference, usePublicActions, useServerInfo, useSession} from 'app/store';

/** @param {{onUnlock?: () => Promise}} props The lock passes `onUnlock`, which opens the biometric prompt again. */
export function SignInRoute({onUnlock}) {
    const {signIn, isExpired, deletedSubject, sensorType} = useSession();
    const [lastEmail] = usePreference('lastEmail');
    const {apiUrl} = useAdapters();
    const {fetchServerInfo, signUp, requestPasswordReset} = usePublicActions();
    const {defaultUrl, verifyServer, selectServer} = useServerSelection();
    const isOffline = useConnection().status === 'offline';
    const serverInfo = useServerInfo();
    const links = useServerLinks(serverInfo);
    const locale = useLanguage();

    async function signUpAndSignIn(fields) {
        await signUp({...fields, locale});
        await signIn({email: fields.email, password: fields.password});
    }

    return (
        <SignInScreen
            initialEmail={lastEmail}
            isSessionExpired={isExpired}
            deletedSubject={deletedSubject}
            sensorType={sensorType}
            onUnlock={onUnlock}
            onSignIn={signIn}
            onFetchServerInfo={fetchServerInfo}
            onRequestReset={requestPasswordReset}
            server={{apiUrl, defaultUrl, isOffline, isLocked: Boolean(onUnlock), onVerify: verifyServer, onSelect: selectServer}}
            links={links}
            isSignupClosed={serverInfo?.isSignupEnabled === false}
            onSignUp={signUpAndSignIn}
        />
    );
}

export const authRoutes = [{name: 'SignIn', path: 'sign-in', component: SignInRoute}];
