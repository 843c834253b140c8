import {useState} from 'react';
import {Layer} from 'app/components';
import {WritePermissionContext} from 'app/hooks';
import {OverlayProvider} from 'app/providers/OverlayProvider';
import {useSession} from 'app/store';
import {AppNavigator} from './AppNavigator';
import {SessionLock} from './SessionLock';

const HOME_STATE = {routes: [{name: 'Dashboard'}]};

/** Counts the sign-ins that replaced another user's locked session. */
function useReplacementCount(userId) {
    const [previous, setPrevious] = useState({userId, count: 0});

    if (previous.userId !== userId) {
        setPrevious({userId, count: previous.userId && userId ? previous.count + 1 : previous.count});
    }

    return previous.count;
}

/**
 * At launch, nothing is mounted beneath the lock. A later lock covers the app and its overlays, which keep their state for the same user.
 * For another user they are remounted, since a closing transition would show them.
 */
export function SessionGate() {
    const {status, userId} = useSession();
    const replacementCount = useReplacementCount(userId);
    const [hasOpened, setHasOpened] = useState(false);
    const isLocked = status === 'locked';

    if (!hasOpened && !isLocked && status !== 'restoring') {
        setHasOpened(true);
    }

    return (
        <>
            {hasOpened && (
                <Layer key={replacementCount} isCovered={isLocked}>
                    <OverlayProvider resetKey={userId}>
                        <AppNavigator initialState={replacementCount > 0 ? HOME_STATE : undefined} />
                    </OverlayProvider>
                </Layer>
            )}
            {isLocked && (
                <WritePermissionContext value={null}>
                    <OverlayProvider>
                        <SessionLock />
                    </OverlayProvider>
                </WritePermissionContext>
            )}
        </>
    );
}
