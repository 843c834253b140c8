import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useOverlays} from 'app/hooks';
import {useSession} from 'app/store';

/**
 * Returns `openRoute(name, params)`, for a tapped notification. It closes the overlays and leaves only the Dashboard beneath that route.
 * Unsaved changes ask first.
 */
export function useOpenRouteFromRoot() {
    const container = useContext(NavigationContainerRefContext);
    const {closeAllOverlays} = useOverlays();
    const {isBiometricOfferPending} = useSession();

    return useCallback(
        (name, params) => {
            const previousState = container.getState();
            const dashboardRoute = container.getRootState().routes.find((route) => route.name === 'Dashboard') ?? {name: 'Dashboard'};

            container.reset({index: 1, routes: [dashboardRoute, {name, params}]});

            // An unchanged navigation state means that a guard has prevented the action and opened its own dialog.
            if (container.getState() !== previousState && !isBiometricOfferPending) {
                closeAllOverlays();
            }
        },
        [container, closeAllOverlays, isBiometricOfferPending],
    );
}
