import {computeBackoffMs} from '@vitrina/contract';
import pg from 'pg';
import {createConnectionOptions} from './database.js';

const HEALTH_CHECK_INTERVAL_MS = 2_000;
// PostgreSQL then releases the locks of a process whose machine or network failed without closing the connection.
const IDLE_SESSION_TIMEOUT_MS = 60_000;

/** The process's one long-lived connection, for session state (LISTEN and advisory locks). It reconnects until it is closed. */
export function createPersistentConnection({config, logger}) {
    const initializers = [() => executeStatement(`SET idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`)];
    const notificationListeners = [];
    let activeClient = null;
    let isClosed = false;
    let lastStatement = Promise.resolve();
    let reconnectTimer;
    let healthCheckTimer;

    function scheduleReconnect(retryCount) {
        if (!isClosed) {
            const delayMs = computeBackoffMs(retryCount, {baseMs: 100, maxMs: 1_000});

            reconnectTimer = setTimeout(() => connectClient().catch(() => scheduleReconnect(retryCount + 1)), delayMs);
        }
    }

    function handleFailure(client, error) {
        if (client === activeClient) {
            logger.warn({err: error}, 'Lost the listening database connection');
            activeClient = null;
            client.end();
            scheduleReconnect(0);
        }
    }

    async function connectClient() {
        const client = new pg.Client(createConnectionOptions(config.databaseUrl, config.databaseTimeoutMs));

        client.on('error', (error) => handleFailure(client, error));
        notificationListeners.forEach((listener) => client.on('notification', listener));
        await client.connect();

        if (isClosed) {
            await client.end();
            return;
        }

        activeClient = client;

        for (const initializeSession of initializers) {
            await initializeSession();
        }
    }

    /** Resolves to whether the statement succeeded. After a failure, the initializers restore the session's state on the next connection. */
    function executeStatement(statement, values) {
        lastStatement = lastStatement.then(async () => {
            const client = activeClient;

            return Boolean(await client?.query(statement, values).catch((error) => handleFailure(client, error)));
        });

        return lastStatement;
    }

    return {
        executeStatement,
        onNotification: (listener) => notificationListeners.push(listener),

        /** Runs `initializer` on the first connection and after each reconnection. */
        addInitializer: (initializer) => initializers.push(initializer),

        async open() {
            await connectClient();
            healthCheckTimer = setInterval(() => executeStatement('SELECT'), HEALTH_CHECK_INTERVAL_MS);
        },

        async close() {
            const client = activeClient;

            isClosed = true;
            activeClient = null;
            clearTimeout(reconnectTimer);
            clearInterval(healthCheckTimer);
            await client?.end();
        },
    };
}
