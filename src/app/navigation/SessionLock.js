import {useEffect, useEffectEvent, useState} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {useAndroidBack} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {LockScreen} from 'app/screens/auth/LockScreen';
import {useSession} from 'app/store';
import {SignInRoute} from './routes/authRoutes';

/** Opens the system's biometric prompt when it mounts. A failed prompt falls back to Sign-in, while the session stays locked. */
export function SessionLock() {
    const {t} = useTranslation();
    const {sensorType, unlockSession} = useSession();
    const [isSignInVisible, setIsSignInVisible] = useState(false);
    const showSignIn = () => setIsSignInVisible(true);

    const requestUnlock = () =>
        unlockSession({promptMessage: t('auth.lock.prompt'), cancelLabel: t('auth.lock.usePassword')}).then(
            (isAuthenticated) => isAuthenticated || showSignIn(),
        );
    const requestInitialUnlock = useEffectEvent(requestUnlock);

    useEffect(() => {
        Keyboard.dismiss();
        requestInitialUnlock();
    }, []);

    // Otherwise the back action would reach the routes and overlays beneath the lock.
    useAndroidBack(() => BackHandler.exitApp());

    return isSignInVisible ? (
        <SignInRoute onUnlock={requestUnlock} />
    ) : (
        <LockScreen sensorType={sensorType} onUnlock={requestUnlock} onUsePassword={showSignIn} />
    );
}
