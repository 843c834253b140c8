import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';

const ABNORMAL_CLOSE_CODE = 1006;

// Not queueMicrotask, which Jest's fake timers replace.
const deferTask = (task) => Promise.resolve().then(task);

/** `/events`, with a class that stands in for the client's WebSocket. */
export function createEventHub({findSession, isReachable}) {
    const sockets = new Set();
    let isEnabled = true;

    class InMemoryWebSocket {
        constructor() {
            deferTask(() => (isEnabled && isReachable() ? this.onopen?.() : this.close(ABNORMAL_CLOSE_CODE)));
        }

        send(text) {
            const session = findSession(JSON.parse(text).accessToken);

            if (session) {
                sockets.add(this);
                sendMessage(this, {type: 'ready'});
            } else {
                this.close(UNAUTHORIZED_CLOSE_CODE);
            }
        }

        close(code) {
            sockets.delete(this);
            deferTask(() => this.onclose?.({code}));
        }
    }

    function sendMessage(socket, message) {
        const data = JSON.stringify(message);

        deferTask(() => socket.onmessage?.({data}));
    }

    function closeSockets(code = ABNORMAL_CLOSE_CODE) {
        [...sockets].forEach((socket) => socket.close(code));
    }

    return {
        WebSocketClass: InMemoryWebSocket,
        publishEvent: (message) => sockets.forEach((socket) => sendMessage(socket, message)),
        countSockets: () => sockets.size,
        closeSockets,
        /** Stops delivering to the open sockets, with no close event. */
        dropSockets: () => sockets.clear(),
        /** While false, every socket is refused, so that the client polls. */
        setSocketsEnabled(value) {
            isEnabled = value;

            if (!isEnabled) {
                closeSockets();
            }
        },
    };
}
