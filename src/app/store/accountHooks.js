import {useCallback, useEffect, useMemo, useSyncExternalStore} from 'react';
import {useConnection, usePreference} from 'app/store/deviceHooks';
import {useRefreshState} from 'app/store/loadingHooks';
import {useStoreContext} from 'app/store/StoreProvider';
import {ignoreError} from 'core/primitives/tasks';
import {createDeletion} from 'core/session/deletion';
import {createLoader} from 'core/sync/loader';

/** The calls that need no session. `fetchServerInfo` also stores its result. */
export function usePublicActions() {
    const {api, preferences} = useStoreContext().services;

    const fetchServerInfo = useCallback(async () => {
        const serverInfo = await api.getServerInfo();

        await preferences.setPreference('serverInfo', serverInfo);

        return serverInfo;
    }, [api, preferences]);

    return {fetchServerInfo, signUp: api.signUp, requestPasswordReset: api.requestPasswordReset};
}

/** Returns the last known result of `GET /server-info`, or null, and fetches it again. */
export function useServerInfo() {
    const {fetchServerInfo} = usePublicActions();
    const {isOnline} = useConnection();

    useEffect(() => {
        if (isOnline) {
            fetchServerInfo().catch(ignoreError);
        }
    }, [fetchServerInfo, isOnline]);

    return usePreference('serverInfo')[0];
}

/**
 * The user's sessions. They are not cached: an outdated list could hide a stranger's phone.
 *
 * @returns {LoadState & Refresh & {data: ?object[]}}
 */
export function useUserSessions() {
    const {api} = useStoreContext().store;
    const {isOnline} = useConnection();
    const loader = useMemo(() => createLoader(async () => ({data: (await api.listSessions()).items}), {data: null}), [api]);

    useEffect(() => {
        loader.invalidateData();
    }, [loader, isOnline]);

    return {...useSyncExternalStore(loader.state.subscribe, loader.state.getValue), ...useRefreshState(loader.refreshData)};
}

/**
 * For an owner only.
 *
 * @returns {LoadState & Refresh & {data: ?{users: object[], invitations: object[]}}}
 */
export function usePeople() {
    const {loader, watchPeople} = useStoreContext().store.people;

    useEffect(() => watchPeople(), [watchPeople]);

    return {...useSyncExternalStore(loader.state.subscribe, loader.state.getValue), ...useRefreshState(loader.refreshData)};
}

/** Returns the function of `createDeletion`. */
export function useDeletion() {
    return createDeletion(useStoreContext().services);
}
