import {DEVICE_PREFERENCE_KEYS} from 'core/preferences/preferences';
import {createObservable} from 'core/primitives/observable';
import {createServerAdapters} from 'core/servers/serverAdapters';
import {verifyServer} from 'core/servers/verifyServer';

// Absent while the build's own server is selected.
const SERVER_URL_KEY = 'serverUrl';

/**
 * Holds the selected server. `currentAdapters` has its Adapters, or null until `loadAdapters` resolves.
 *
 * @param {Adapters} adapters The entry point's.
 * @param {(serverAdapters: Adapters) => object} getServices
 */
export function createServerSelection(adapters, getServices) {
    const {apiUrl: defaultUrl, keyValueStore} = adapters;
    const currentAdapters = createObservable(null);
    // One instance per server, so that a return to it never runs two token managers or upload queues on the same storage.
    const adaptersByUrl = new Map();

    function getAdapters(apiUrl) {
        if (!adaptersByUrl.has(apiUrl)) {
            adaptersByUrl.set(apiUrl, createServerAdapters(adapters, apiUrl));
        }

        return adaptersByUrl.get(apiUrl);
    }

    async function loadAdapters() {
        const [storedUrl] = await keyValueStore.readValues([SERVER_URL_KEY]).catch(() => []);

        currentAdapters.setValue(currentAdapters.getValue() ?? getAdapters(storedUrl ?? defaultUrl));

        return currentAdapters.getValue();
    }

    async function selectServer({apiUrl, serverInfo}) {
        const previous = getServices(currentAdapters.getValue());
        const {preferences} = getServices(getAdapters(apiUrl));

        if (apiUrl === previous.adapters.apiUrl) {
            return;
        }

        await preferences.loadPreferences();
        await Promise.all([
            ...DEVICE_PREFERENCE_KEYS.map((key) => preferences.setPreference(key, previous.preferences.getPreference(key))),
            serverInfo && preferences.setPreference('serverInfo', serverInfo),
        ]);

        // Ending a locked session also ends its push registration and its background poll.
        if (previous.session.getCredentials()) {
            await previous.session.signOut();
        }

        await (apiUrl === defaultUrl ? keyValueStore.removeKeys([SERVER_URL_KEY]) : keyValueStore.writeEntries([[SERVER_URL_KEY, apiUrl]]));
        currentAdapters.setValue(getAdapters(apiUrl));
    }

    return {
        defaultUrl,
        currentAdapters,
        loadAdapters,
        selectServer,
        verifyServer: (address) => verifyServer(address, adapters),
    };
}
