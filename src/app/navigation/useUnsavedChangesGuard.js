import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {createContext, useCallback, useContext, useImperativeHandle, useRef} from 'react';
import {useConfirmDiscard} from 'app/hooks/useConfirmDiscard';
import {useOverlays} from 'app/hooks/useOverlays';
import {useSingleFlight} from 'app/hooks/useSingleFlight';

/** A ref in which the guard of a detail pane stores `requestLeave(leave)`, because closing a pane removes no route. */
export const DetailGuardContext = createContext(null);

/**
 * While `isDirty`, asks before the route is left by any way, and before a ListDetailRoute replaces the pane.
 *
 * @returns {(navigate: () => void) => void} `leaveWithoutPrompt`, for leaving after a save or a delete. `navigate` must be synchronous.
 */
export function useUnsavedChangesGuard(isDirty) {
    const navigation = useNavigation();
    const {closeAllOverlays} = useOverlays();
    const confirmDiscard = useSingleFlight(useConfirmDiscard());
    const isBypassedRef = useRef(false);

    async function requestLeave(leave) {
        if (!isDirty || isBypassedRef.current) {
            leave();
        } else if (await confirmDiscard()) {
            closeAllOverlays();
            leave();
        }
    }

    usePreventRemove(isDirty, ({data}) => requestLeave(() => navigation.dispatch(data.action)));
    useImperativeHandle(useContext(DetailGuardContext), () => requestLeave);

    return useCallback((navigate) => {
        isBypassedRef.current = true;
        navigate();
        isBypassedRef.current = false;
    }, []);
}
