import {useState} from 'react';
import {Layer} from 'app/components';
import {OverlayProvider} from 'app/providers/OverlayProvider';
import {LockScreen} from 'app/screens/auth/LockScreen';
import {useSession} from 'app/store';
import {AppNavigator} from './AppNavigator';

/** At launch, nothing is mounted beneath the lock. A later lock covers the app and its overlays, which keep their state. */
export function SessionGate() {
    const {status, userId, sensorType, unlockSession, cancelUnlock} = useSession();
    const [hasOpened, setHasOpened] = useState(false);
    const isLocked = status === 'locked';

    if (!hasOpened && !isLocked && status !== 'restoring') {
        setHasOpened(true);
    }

    return (
        <>
            {hasOpened && (
                <Layer isCovered={isLocked}>
                    <OverlayProvider resetKey={userId}>
                        <AppNavigator />
                    </OverlayProvider>
                </Layer>
            )}
            {isLocked && (
                <Layer>
                    <LockScreen sensorType={sensorType} onUnlock={unlockSession} onUsePassword={cancelUnlock} />
                </Layer>
            )}
        </>
    );
}
