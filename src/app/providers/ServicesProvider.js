import {createContext, useContext, useEffect} from 'react';
import {getServices} from 'app/composition/services';
import {StoreProvider} from 'app/store/StoreProvider';

const ServicesContext = createContext(null);

/** Runs the services of `adapters` while it is mounted, and provides them and the hooks of `app/store`. */
export function ServicesProvider({adapters, children}) {
    const services = getServices(adapters);

    useEffect(() => services.startServices(), [services]);

    return (
        <ServicesContext value={services}>
            <StoreProvider services={services}>{children}</StoreProvider>
        </ServicesContext>
    );
}

export function useServices() {
    return useContext(ServicesContext);
}

/** @returns {Adapters} */
export function useAdapters() {
    return useServices().adapters;
}
