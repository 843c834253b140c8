import {computeBackoffMs, HEARTBEAT_INTERVAL_MS} from '@vitrina/contract';

// Applies to opening the connection and to the reply to each heartbeat.
const RESPONSE_TIMEOUT_MS = 10_000;
// The first reply is a config, which can exceed a megabyte.
const HELLO_TIMEOUT_MS = 60_000;
const RECONNECT_BACKOFF = {maxMs: 20_000};

/**
 * Keeps a connection to `/player/socket` open until `close` is called.
 *
 * @param {object} options
 * @param {() => object} options.createHello Returns the first message of each connection.
 * @param {(message: object) => void} options.onMessage
 * @param {() => void} options.onDisconnect Called when a connection is lost or an attempt fails.
 */
export function openPlayerSocket({createHello, onMessage, onDisconnect}) {
    let webSocket = null;
    let retryCount = 0;
    let heartbeatTimer;
    let responseTimer = null;
    let reconnectTimer;

    function sendMessage(message) {
        if (webSocket?.readyState === WebSocket.OPEN) {
            webSocket.send(JSON.stringify(message));
        }
    }

    function startResponseTimer(timeoutMs = RESPONSE_TIMEOUT_MS) {
        responseTimer ??= setTimeout(handleConnectionLoss, timeoutMs);
    }

    function stopResponseTimer() {
        clearTimeout(responseTimer);
        responseTimer = null;
    }

    function sendHeartbeat() {
        if (webSocket) {
            sendMessage({type: 'heartbeat'});
            startResponseTimer();
        }
    }

    function handleOpen() {
        stopResponseTimer();
        startResponseTimer(HELLO_TIMEOUT_MS);
        sendMessage(createHello());
        sendHeartbeat();
        heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    }

    function handleMessage({data}) {
        const message = JSON.parse(data);

        // The server closes the connection after `unknownToken`, so that counts as a failed attempt.
        retryCount = message.type === 'unknownToken' ? retryCount : 0;
        stopResponseTimer();
        onMessage(message);
    }

    function disconnectSocket() {
        stopResponseTimer();
        clearInterval(heartbeatTimer);
        clearTimeout(reconnectTimer);

        if (webSocket) {
            // A dead connection fires `close` only after the closing handshake times out, so nothing waits for that event.
            Object.assign(webSocket, {onopen: null, onmessage: null, onclose: null}).close();
            webSocket = null;
        }
    }

    function handleConnectionLoss() {
        disconnectSocket();
        reconnectTimer = setTimeout(connectSocket, computeBackoffMs(retryCount++, RECONNECT_BACKOFF));
        onDisconnect();
    }

    function connectSocket() {
        disconnectSocket();
        webSocket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/player/socket`);
        Object.assign(webSocket, {onopen: handleOpen, onmessage: handleMessage, onclose: handleConnectionLoss});
        startResponseTimer();
    }

    window.addEventListener('online', connectSocket);
    window.addEventListener('offline', handleConnectionLoss);
    connectSocket();

    return {
        sendMessage,
        sendHeartbeat,
        reconnectSocket: connectSocket,

        close() {
            window.removeEventListener('online', connectSocket);
            window.removeEventListener('offline', handleConnectionLoss);
            disconnectSocket();
        },
    };
}
