import {useRef} from 'react';

/** Returns a function that calls `action`, except while the promise of an earlier call is pending: then it returns undefined. */
export function useSingleFlight(action) {
    const isRunningRef = useRef(false);

    return (...args) => {
        if (isRunningRef.current) {
            return undefined;
        }

        const result = action(...args);

        if (typeof result?.finally !== 'function') {
            return result;
        }

        isRunningRef.current = true;

        return result.finally(() => {
            isRunningRef.current = false;
        });
    };
}
