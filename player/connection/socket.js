import {computeBackoffMs, HEARTBEAT_INTERVAL_MS} from '@vitrina/contract';

// Applies to opening the connection and to the reply to each heartbeat.
const RESPONSE_TIMEOUT_MS = 10_000;
// The first reply is a config, which can exceed a megabyte.
const HELLO_TIMEOUT_MS = 60_000;
const RECONNECT_BACKOFF = {maxMs: 20_000};
// Heartbeats in one measurement of the clock, which keeps the reply with the shortest round trip.
const CLOCK_PROBE_COUNT = 6;

/**
 * Keeps a connection to `/player/socket` open until `close` is called.
 *
 * @param {object} options
 * @param {() => object} options.createHello Returns the first message of each connection.
 * @param {(message: object, roundTripMs?: number) => void} options.onMessage Gets `roundTripMs` with a heartbeatAck.
 * @param {() => void} options.onDisconnect Called when a connection is lost or an attempt fails.
 */
export function openPlayerSocket({createHello, onMessage, onDisconnect}) {
    let webSocket = null;
    let retryCount = 0;
    // When each unanswered heartbeat was sent, the oldest first.
    let heartbeatTimesMs = [];
    let remainingProbeCount = 0;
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
        if (webSocket?.readyState === WebSocket.OPEN) {
            heartbeatTimesMs.push(performance.now());
            sendMessage({type: 'heartbeat'});
            startResponseTimer();
        }
    }

    function sendProbeIfDue() {
        if (remainingProbeCount > 0 && heartbeatTimesMs.length === 0) {
            remainingProbeCount -= 1;
            sendHeartbeat();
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
        const sentAtMs = message.type === 'heartbeatAck' ? heartbeatTimesMs.shift() : undefined;

        // The server closes the connection after `unknownToken`, so that counts as a failed attempt.
        retryCount = message.type === 'unknownToken' ? retryCount : 0;
        stopResponseTimer();
        onMessage(message, sentAtMs === undefined ? undefined : performance.now() - sentAtMs);
        sendProbeIfDue();
    }

    function disconnectSocket() {
        stopResponseTimer();
        clearInterval(heartbeatTimer);
        clearTimeout(reconnectTimer);
        heartbeatTimesMs = [];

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

        /** Sends CLOCK_PROBE_COUNT heartbeats, each after the reply to the previous one. */
        probeClock() {
            remainingProbeCount = CLOCK_PROBE_COUNT;
            sendProbeIfDue();
        },

        close() {
            window.removeEventListener('online', connectSocket);
            window.removeEventListener('offline', handleConnectionLoss);
            disconnectSocket();
        },
    };
}
