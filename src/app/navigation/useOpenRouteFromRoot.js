import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useOverlays} from 'app/hooks';

/** Returns `openRoute(name, params)`, for a tapped notification: it leaves only the Dashboard beneath that route. Unsaved changes ask first. */
export function useOpenRouteFromRoot() {
    const container = useContext(NavigationContainerRefContext);
    const {closeAllOverlays} = useOverlays();

    return useCallback(
        (name, params) => {
            const previousState = container.getState();
            const [dashboardRoute] = container.getRootState().routes;

            container.reset({index: 1, routes: [dashboardRoute, {name, params}]});

            // An unchanged state means that a guard is asking, in an overlay of its own.
            if (container.getState() !== previousState) {
                closeAllOverlays();
            }
        },
        [container, closeAllOverlays],
    );
}
