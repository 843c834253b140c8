/** Stores the page, so that it starts without a network. Browsers allow that only in a secure context. */
export function createOfflineSupport({onCapabilityChange}) {
    let isCapable = Boolean(navigator.serviceWorker);

    // Registering an installed worker again succeeds without a network, so a rejection means that there is none.
    function handleRegistrationError(error) {
        console.warn('Service worker registration failed', error);
        isCapable = false;
        onCapabilityChange();
    }

    function registerWorker() {
        if (isCapable) {
            navigator.serviceWorker.register('/player/service-worker.js', {scope: '/player'}).catch(handleRegistrationError);
            navigator.storage.persist();
        }
    }

    return {registerWorker, isCapable: () => isCapable};
}
