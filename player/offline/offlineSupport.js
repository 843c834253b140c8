import {getPanelSize} from '../display/panel.js';
import {createMediaCache} from './mediaCache.js';
import {listMediaPaths} from './mediaPaths.js';

/** Stores the page and its media for playback without a network. Browsers allow that only in a secure context. */
export function startOfflineSupport({onCapabilityChange}) {
    let mediaCache = null;

    // Registering an installed worker again succeeds without a network, so a rejection means that there is none.
    function handleRegistrationError(error) {
        console.warn('Service worker registration failed', error);
        mediaCache = null;
        onCapabilityChange();
    }

    if (navigator.serviceWorker) {
        mediaCache = createMediaCache();
        navigator.serviceWorker.register('/player/service-worker.js', {scope: '/player'}).catch(handleRegistrationError);
        navigator.storage.persist();
    }

    return {
        isCapable: () => mediaCache !== null,
        discardFile: (path) => mediaCache?.discardFile(path).catch(console.warn),

        /** A null `config` erases the cached media. */
        setConfig: (config) => mediaCache?.setPaths(config ? listMediaPaths(config, getPanelSize()) : []),
    };
}
