import {createCacheStorage} from 'core/cache/cacheStorage';
import {startLocaleSync} from 'core/preferences/language';
import {combineCleanups, createObservable} from 'core/primitives/observable';
import {startLastEmailSync} from 'core/session/lastEmail';
import {startStoreSync} from 'core/sync/storeSync';
import {createUserStore} from 'core/sync/userStore';

/**
 * Holds the signed-in user's store in `currentStore`. Until sign-in, and until the lock is passed at launch, that is an empty store.
 * The store is kept current while the session is unlocked, the app is in the foreground and the server is reachable.
 */
export function createServerData({api, session, connection, language, preferences, openSocket, keyValueStore, appLifecycle}) {
    const cacheStorage = createCacheStorage(keyValueStore);
    const openStore = (userId) => createUserStore({userId, api, cache: cacheStorage.openUserCache(userId)});
    const emptyStore = openStore(null);
    const currentStore = createObservable(emptyStore);
    let stopSync = null;

    emptyStore.closeStore();
    session.subscribeToSessionEnd(({userId}) => cacheStorage.eraseUser(userId));

    function setSyncActive(isActive) {
        const store = currentStore.getValue();

        if (isActive) {
            stopSync ??= combineCleanups(
                startStoreSync({store, openSocket, credentialSource: session}),
                startLocaleSync({language, userResource: store.resources.me, api: store.api}),
                startLastEmailSync({preferences, userResource: store.resources.me}),
            );
        } else {
            stopSync?.();
            stopSync = null;
        }
    }

    async function selectUser(userId) {
        if (userId === currentStore.getValue().userId) {
            return;
        }

        const store = userId ? openStore(userId) : emptyStore;

        setSyncActive(false);
        currentStore.getValue().closeStore();
        currentStore.setValue(store);

        if (userId) {
            await store.hydrateStore();

            if (currentStore.getValue() === store) {
                cacheStorage.eraseOtherUsers(userId);
                failUnavailableSources();
            }
        }
    }

    /** Without a connection, a source that has no cached data must end in an error and not load forever. */
    function failUnavailableSources() {
        const store = currentStore.getValue();

        if (store.userId && !connection.isOnline()) {
            store.hydrateStore().then(() => {
                const pendingSources = store
                    .listSources()
                    .filter((source) => source.loader.state.getValue().isLoading && !source.loader.isFetching());

                pendingSources.forEach((source) => source.loader.invalidateData());
            });
        }
    }

    function updateSync() {
        const {status, userId} = session.state.getValue();

        // A lock after time in the background keeps the store, so that an open form outlasts it.
        if (status !== 'locked') {
            selectUser(userId);
        }

        setSyncActive(status === 'signedIn' && appLifecycle.isForeground() && connection.isOnline());
    }

    return {
        currentStore,
        /** Merges a record from a response that did not pass through the actions, such as an upload's. */
        mergeRecord: (name, record) => currentStore.getValue().collections[name].recordSet.mergeWritten([record]),
        /** Returns a function that stops it and closes the store. */
        startSync() {
            updateSync();

            return combineCleanups(
                session.state.subscribe(updateSync),
                connection.status.subscribe(updateSync),
                connection.status.subscribe(failUnavailableSources),
                appLifecycle.subscribe(updateSync),
                () => selectUser(null),
            );
        },
    };
}
