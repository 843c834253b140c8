import {useCallback, useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {useDerivedValue, useRecordsById} from 'app/store/recordHooks';
import {useStoreContext} from 'app/store/StoreProvider';
import {useObservable} from 'app/store/useObservable';
import {createActivityFeed} from 'core/activity/activityFeed';

/**
 * @typedef {object} Refresh
 * @property {() => Promise<?ApiError>} refreshData Always ends and never rejects: resolves to the error, or to null.
 * @property {boolean} isRefreshing True during this hook's own `refreshData`, and not during a background fetch.
 */

export function useRefreshState(fetchSources) {
    const [pendingCount, setPendingCount] = useState(0);

    const refreshData = useCallback(() => {
        setPendingCount((count) => count + 1);

        return fetchSources().finally(() => setPendingCount((count) => count - 1));
    }, [fetchSources]);

    return {refreshData, isRefreshing: pendingCount > 0};
}

/**
 * Pull-to-refresh for a screen that shows several collections or resources.
 *
 * @param {string[]} names
 * @returns {Refresh}
 */
export function useRefresh(names) {
    const {store} = useStoreContext();
    const joinedNames = names.join();

    return useRefreshState(
        useCallback(async () => {
            const errors = await Promise.all(joinedNames.split(',').map((name) => store.getSource(name).loader.refreshData()));

            return errors.find(Boolean) ?? null;
        }, [store, joinedNames]),
    );
}

/** @returns {LoadState & Refresh & {hasMore: boolean, loadMore: Function}} Only alerts can have more. */
export function useCollectionStatus(name) {
    const {loader, loadMore} = useStoreContext().store.collections[name];

    return {...useObservable(loader.state), ...useRefreshState(loader.refreshData), loadMore};
}

/** Like `useCollectionStatus('alerts')`. With `groupId`, it loads that group's alerts too, and `hasMore` and `loadMore` refer to them. */
export function useAlertStatus(groupId) {
    const {setFilter} = useStoreContext().store.collections.alerts;
    const status = useCollectionStatus('alerts');

    useEffect(() => {
        if (!groupId) {
            return undefined;
        }

        setFilter({groupId});

        return () => {
            setFilter(null);
        };
    }, [setFilter, groupId]);

    return {...status, hasMore: status.hasMore && !status.isFilterComplete};
}

/**
 * @param {'me' | 'notificationPrefs' | 'dashboard'} name
 * @returns {LoadState & Refresh & {data: ?object}}
 */
export function useResource(name) {
    const {loader} = useStoreContext().store.resources[name];

    return {...useObservable(loader.state), ...useRefreshState(loader.refreshData)};
}

const countUnreadAlerts = (alerts) => alerts.filter(({read}) => !read).length;

export function useUnreadAlertCount() {
    const {hasData, hasMore} = useCollectionStatus('alerts');
    const loadedUnreadCount = useDerivedValue('alerts', countUnreadAlerts);
    // The server's count lags behind a tap, but it includes the alerts that are not loaded.
    const summary = useResource('dashboard').data;

    return summary && (hasMore || !hasData) ? summary.unreadAlertCount : loadedUnreadCount;
}

/** Like `useResource('dashboard')`, with the newest known `data.latestAlerts` and `data.unreadAlertCount`. */
export function useDashboard() {
    const {data: summary, ...loadState} = useResource('dashboard');
    const latestAlerts = useRecordsById('alerts', summary?.latestAlerts.map(({id}) => id) ?? []);
    const unreadAlertCount = useUnreadAlertCount();
    const data = useMemo(() => summary && {...summary, latestAlerts, unreadAlertCount}, [summary, latestAlerts, unreadAlertCount]);

    return {...loadState, data};
}

/**
 * Fetches the summary of `query`, and shows a cached one meanwhile.
 *
 * @param {{from: string, to: string, screenId?: ?string, mediaId?: ?string}} query
 * @returns {LoadState & Refresh & {data: ?object, invalidateData: () => void}}
 */
export function useReportSummary(query) {
    const {loader, watchReport} = useStoreContext().store.getReport(query);

    // The default report is one resource on every date, so `query.to` triggers its fetch at midnight.
    useEffect(() => watchReport(), [watchReport, query.to]);

    // An atom per query would never be released.
    return {
        ...useSyncExternalStore(loader.state.subscribe, loader.state.getValue),
        ...useRefreshState(loader.refreshData),
        invalidateData: loader.invalidateData,
    };
}

/**
 * Fetches the activity entries of `query`.
 *
 * @returns {LoadState & Refresh & {items: object[], loadMore: () => Promise, reloadData: () => Promise}} `reloadData` shows no spinner.
 */
export function useActivityFeed({screenId, userId}) {
    const {api} = useStoreContext().store;
    const {loader, loadMore} = useMemo(() => createActivityFeed(api, {screenId, userId}), [api, screenId, userId]);
    const isLive = useIsLive();

    // Also after a reconnection, and on returning to the foreground.
    useEffect(() => {
        if (isLive || !loader.state.getValue().hasData) {
            loader.invalidateData();
        }
    }, [loader, isLive]);

    return {
        ...useSyncExternalStore(loader.state.subscribe, loader.state.getValue),
        ...useRefreshState(loader.refreshData),
        loadMore,
        reloadData: loader.refreshData,
    };
}

/**
 * Returns the time for the "Last updated" note, in epoch milliseconds, while the data comes from the cache or the server cannot be
 * reached. Returns null while the data is current.
 */
export function useLastUpdatedAt() {
    const {services, store} = useStoreContext();
    const connectionStatus = useObservable(services.connection.status);
    // The dashboard's `updatedAt` is used for all data: it is fetched each minute, and events update the collections.
    const {updatedAt, isFromCache} = useObservable(store.resources.dashboard.loader.state);

    return isFromCache || connectionStatus !== 'online' ? updatedAt : null;
}

/** True while the event socket delivers every change, which is never the case in the background. */
export function useIsLive() {
    return useObservable(useStoreContext().store.isLive);
}
