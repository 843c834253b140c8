import {getTolerantSchema} from 'core/api/tolerantSchema';
import {computeBackoffMs, EVENT_PING_INTERVAL_MS, eventMessageSchema, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {parseJson} from 'core/primitives/parseJson';
import {ignoreError} from 'core/primitives/tasks';

const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 1.5 * EVENT_PING_INTERVAL_MS;

/**
 * Keeps a connection to `/events` open until the returned function is called.
 *
 * @param {object} options
 * @param {Function} options.openSocket An EventSocketFactory with `baseUrl` bound.
 * @param {CredentialSource} options.credentialSource
 * @param {(message: object) => void} options.onMessage Receives each message that matches eventMessageSchema.
 * @param {() => void} options.onDisconnect Also called after each failed attempt to connect.
 */
export function startEventStream({openSocket, credentialSource, onMessage, onDisconnect}) {
    let socket = null;
    let timer = null;
    let retryCount = 0;
    let isStopped = false;

    function restartTimer(callback, delayMs) {
        clearTimeout(timer);

        if (!isStopped) {
            timer = setTimeout(callback, delayMs);
        }
    }

    function connectSocket() {
        const credentials = credentialSource.getCredentials();

        async function handleClose(closeCode) {
            clearTimeout(timer);
            socket.close();
            onDisconnect();

            if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
                // A refused refresh ends the session, which stops this stream.
                await credentialSource.refreshCredentials(credentials).catch(ignoreError);
            }

            restartTimer(connectSocket, computeBackoffMs(retryCount++));
        }

        function handleMessage(text) {
            const message = parseJson(text, getTolerantSchema(eventMessageSchema));

            restartTimer(handleClose, IDLE_TIMEOUT_MS);

            // `retryCount` resets at the first ping and not at `ready`, because each new connection causes a full refetch.
            if (message?.type === 'ping') {
                retryCount = 0;
            } else if (message) {
                onMessage(message);
            }
        }

        restartTimer(handleClose, CONNECT_TIMEOUT_MS);
        socket = openSocket({accessToken: credentials.accessToken, onMessage: handleMessage, onClose: handleClose});
    }

    connectSocket();

    return () => {
        isStopped = true;
        clearTimeout(timer);
        socket.close();
    };
}
