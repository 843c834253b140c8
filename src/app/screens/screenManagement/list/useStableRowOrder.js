import {useCallback, useEffect, useRef, useState} from 'react';

const IDLE_TIMEOUT_MS = 4_000;

/**
 * Defers a change of `latestIds` until IDLE_TIMEOUT_MS after the last call of `recordInteraction`, so that no row moves during a touch or
 * just before the next one. A change of `resetKey` is never deferred.
 *
 * @returns {{rowIds: string[], recordInteraction: () => void}}
 */
export function useStableRowOrder(latestIds, resetKey) {
    const [displayed, setDisplayed] = useState({ids: latestIds, resetKey});
    const lastInteractionMsRef = useRef(0);

    useEffect(() => {
        let idleTimer;

        function applyWhenIdle() {
            const remainingMs = lastInteractionMsRef.current + IDLE_TIMEOUT_MS - Date.now();

            if (remainingMs > 0 && resetKey === displayed.resetKey) {
                idleTimer = setTimeout(applyWhenIdle, remainingMs);
            } else {
                setDisplayed({ids: latestIds, resetKey});
            }
        }

        if (latestIds !== displayed.ids || resetKey !== displayed.resetKey) {
            applyWhenIdle();
        }

        return () => clearTimeout(idleTimer);
    }, [latestIds, resetKey, displayed]);

    return {
        rowIds: resetKey === displayed.resetKey ? displayed.ids : latestIds,
        recordInteraction: useCallback(() => {
            lastInteractionMsRef.current = Date.now();
        }, []),
    };
}
