import {createContext, useContext, useMemo} from 'react';
import {RecoilRoot} from 'recoil';
import {useObservable} from 'app/store/useObservable';
import {createActions} from 'core/actions/actions';

const StoreContext = createContext(null);

function UserStoreProvider({services, children}) {
    const store = useObservable(services.serverData.currentStore);
    const value = useMemo(() => ({services, store, actions: createActions({store, pushService: services.pushService})}), [services, store]);

    return <StoreContext value={value}>{children}</StoreContext>;
}

export function StoreProvider({services, children}) {
    return (
        <RecoilRoot>
            <UserStoreProvider services={services}>{children}</UserStoreProvider>
        </RecoilRoot>
    );
}

/** Returns `{services, store, actions}`, where `store` is the current user's. */
export function useStoreContext() {
    return useContext(StoreContext);
}
