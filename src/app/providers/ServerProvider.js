import {createContext, useContext, useEffect, useSyncExternalStore} from 'react';
import {getServerSelection} from 'app/composition/services';
import {ServicesProvider} from './ServicesProvider';

const ServerSelectionContext = createContext(null);

/** Provides the services of the selected server. A change of server remounts `children`, so that no state carries over. */
export function ServerProvider({adapters, children}) {
    const selection = getServerSelection(adapters);
    const serverAdapters = useSyncExternalStore(selection.currentAdapters.subscribe, selection.currentAdapters.getValue);

    useEffect(() => {
        selection.loadAdapters();
    }, [selection]);

    return (
        <ServerSelectionContext value={selection}>
            {serverAdapters && (
                <ServicesProvider key={serverAdapters.apiUrl} adapters={serverAdapters}>
                    {children}
                </ServicesProvider>
            )}
        </ServerSelectionContext>
    );
}

export function useServerSelection() {
    return useContext(ServerSelectionContext);
}
