import {createContext, useContext} from 'react';

/** True while the device is offline. A context costs each control less than a store subscription. */
export const IsOfflineContext = createContext(false);

/** Returns true for a control that is `disabled`, or that is a write while the device is offline. */
export function useIsDisabled({disabled, isWrite}) {
    const isOffline = useContext(IsOfflineContext);

    return Boolean(disabled || (isWrite && isOffline));
}
