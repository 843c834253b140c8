import {createContext, useContext} from 'react';
import {useDenialReason} from './usePermission';

/** True while the device is offline. A context costs each control less than a store subscription. */
export const IsOfflineContext = createContext(false);

/** The Permission of each `isWrite` control below that names none, or null for any user. By default, a viewer is denied. */
export const WritePermissionContext = createContext('media.create');

/** Returns why the user may not use a control with these props, or null. */
export function useControlDenialReason({isWrite, permission}) {
    const writePermission = useContext(WritePermissionContext);

    return useDenialReason(isWrite && permission === undefined ? writePermission : permission);
}

/** Returns true for a control that is `disabled`, that is denied to the user, or that is a write while the device is offline. */
export function useIsDisabled({disabled, isWrite, permission}) {
    const isOffline = useContext(IsOfflineContext);
    const denialReason = useControlDenialReason({isWrite, permission});

    return Boolean(disabled || denialReason || (isWrite && isOffline));
}

/**
 * Returns the colour name of a disabled control's text, or null for an enabled control. A denied control still informs and takes a press,
 * so its text keeps a contrast of 4.5.
 */
export function useDisabledColor(controlProps) {
    const isDisabled = useIsDisabled(controlProps);
    const denialReason = useControlDenialReason(controlProps);

    if (denialReason) {
        return 'textSecondary';
    }

    return isDisabled ? 'textDisabled' : null;
}
