import os from 'node:os';
import {MS_PER_HOUR} from '@vitrina/contract';
import pg from 'pg';
import {ApiError} from '../http/apiError.js';

// pg takes its default role from USER, which services and containers often leave unset.
pg.defaults.user ??= os.userInfo().username;
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

// With 2 connections for jobs, 1 for notifications and 1 for maintenance, a server process takes at most 10.
const POOL_SIZE = 6;
// For connections that serve no request: migrations, admin commands and the deletion of expired rows.
const MAINTENANCE_TIMEOUT_MS = MS_PER_HOUR;
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator intervention.
const TRANSIENT_ERROR_CODE = /^(08|40|53|57)/;
// JIT compilation takes longer than any query here. The default page cost is a spinning disk's, and turns batched lookups into table scans.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

/** Both ends enforce `timeoutMs`: this one against a stalled database, and PostgreSQL against a stalled process that holds row locks. */
export function createConnectionOptions(databaseUrl, timeoutMs = MAINTENANCE_TIMEOUT_MS) {
    return {
        connectionString: databaseUrl,
        application_name: 'vitrina',
        options: PLANNER_OPTIONS,
        keepAlive: true,
        connectionTimeoutMillis: Math.min(timeoutMs, 30_000),
        query_timeout: timeoutMs,
        statement_timeout: timeoutMs,
        idle_in_transaction_session_timeout: timeoutMs,
    };
}

export function createPool(databaseUrl, {maxConnectionCount = POOL_SIZE, timeoutMs} = {}) {
    const pool = new pg.Pool({...createConnectionOptions(databaseUrl, timeoutMs), max: maxConnectionCount});
    // A lost connection also rejects its pending query, and the pool replaces it. Without a listener the event would end the process.
    const ignoreError = () => {};

    pool.on('error', ignoreError);
    pool.on('connect', (client) => client.on('error', ignoreError));
    // After a query timeout the connection still waits for that reply, so every later query on it would time out too.
    pool.on('release', (error, client) => error || client.readyForQuery || client.end());

    return pool;
}

function throwUnavailableError(cause) {
    throw new ApiError('service_unavailable', 'The database is unavailable', undefined, {cause});
}

function createExecutor(sendQuery) {
    const query = (statement, values) =>
        sendQuery(statement, values).catch((error) =>
            error instanceof pg.DatabaseError && error.severity !== 'FATAL' && !TRANSIENT_ERROR_CODE.test(error.code)
                ? Promise.reject(error)
                : throwUnavailableError(error),
        );

    return {
        query,
        queryRows: async (statement, values) => (await query(statement, values)).rows,
        /** Resolves to the first row, or undefined. */
        queryRow: async (statement, values) => (await query(statement, values)).rows[0],
        /** For SQL without parameters or a result. A transaction sends it in one round trip with its COMMIT. */
        queryAtCommit: query,
    };
}

/** The database and each transaction are both an "executor": an object with query, queryRows, queryRow and queryAtCommit. */
export function createDatabase(databaseUrl, poolOptions) {
    const pool = createPool(databaseUrl, poolOptions);
    const poolExecutor = createExecutor(pool.query.bind(pool));

    async function executeTransaction(beginStatement, operation) {
        const client = await pool.connect().catch(throwUnavailableError);
        const commitCallbacks = [];
        const deferredStatements = [];
        const transaction = {
            ...createExecutor(client.query.bind(client)),
            queryAtCommit: (statement) => deferredStatements.push(statement),
            afterCommit: (callback) => commitCallbacks.push(callback),
        };
        let result;

        try {
            await transaction.query(beginStatement);
            result = await operation(transaction);
            await transaction.query([...deferredStatements, 'COMMIT'].join(';'));
            client.release();
        } catch (error) {
            if (error.code === 'service_unavailable') {
                // Closing the connection also rolls back, and waits for no reply.
                client.release(error);
            } else {
                await client.query('ROLLBACK').then(() => client.release(), client.release);
            }

            throw error;
        }

        await Promise.all(commitCallbacks.map((callback) => callback()));

        return result;
    }

    return {
        ...poolExecutor,

        /** `operation` must query only through its transaction: waiting for a second connection can exhaust the pool. */
        runTransaction: (operation) => executeTransaction('BEGIN', operation),

        /** First locks the account, so that limits and references are checked atomically and multi-row updates cannot deadlock. */
        runAccountTransaction: (accountId, operation) =>
            executeTransaction(`BEGIN; SELECT FROM accounts WHERE id = ${pg.escapeLiteral(accountId)} FOR NO KEY UPDATE`, operation),

        close: () => pool.end(),
    };
}
