import {getControls, watchValue} from './controls.js';

function isConnected() {
    return navigator.onLine && !getControls().isAirplaneMode;
}

function watchConnection(listener) {
    return watchValue(isConnected, listener, ['online', 'offline']);
}

class InterruptibleRequest extends XMLHttpRequest {
    send(body) {
        const failRequest = () => {
            // Clients settle on the first event, so they see a network failure and not a cancellation.
            this.dispatchEvent(new ProgressEvent('error'));
            this.abort();
        };

        if (isConnected()) {
            this.addEventListener('loadend', watchConnection(failRequest));
            super.send(body);
        } else {
            setTimeout(failRequest);
        }
    }
}

class InterruptibleSocket extends WebSocket {
    constructor(url, protocols) {
        super(url, protocols);

        if (isConnected()) {
            const unsubscribe = watchConnection(() => this.close());

            this.addEventListener('close', unsubscribe);
        } else {
            this.close();
        }
    }
}

/** Follows the browser's connection and airplane mode. Also replaces the page's transports with ones that airplane mode cuts. */
export function createConnectivity() {
    window.XMLHttpRequest = InterruptibleRequest;
    window.WebSocket = InterruptibleSocket;

    return {
        subscribe(listener) {
            const timeoutId = setTimeout(() => listener(isConnected()));
            const unsubscribe = watchConnection(listener);

            return () => {
                clearTimeout(timeoutId);
                unsubscribe();
            };
        },
    };
}
