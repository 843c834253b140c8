import {isActionAllowed} from '@vitrina/contract';
import {useContext, useEffect} from 'react';
import {IsPageFocusedContext} from 'app/components';
import {useActions, useIsLive, useResource} from 'app/store';
import {ignoreError} from 'core/primitives/tasks';

/**
 * Requests a full screenshot whenever the page comes into view, and after each change that the TV applies meanwhile. A failure is not
 * reported, because the caption goes on showing the time of the previous screenshot.
 */
export function useCurrentScreenshot({id, status, isConnected, appliedConfigVersion}) {
    const {requestScreenshot} = useActions();
    const {data: user} = useResource('me');
    const isFocused = useContext(IsPageFocusedContext);
    const isLive = useIsLive();
    const isAllowed = Boolean(user) && isActionAllowed(user, 'screens.requestScreenshot');
    const shouldRequest = isAllowed && isFocused && isLive && isConnected && status === 'online';

    useEffect(() => {
        if (shouldRequest) {
            requestScreenshot(id).catch(ignoreError);
        }
    }, [id, appliedConfigVersion, shouldRequest, requestScreenshot]);
}
