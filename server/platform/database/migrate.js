import {fileURLToPath} from 'node:url';
import {Logger, runMigrations as migrateJobQueue} from 'graphile-worker';
import {runner as migrateSchema} from 'node-pg-migrate';
import {createPool} from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const WARNING_SQLSTATE = '01000';

/** `logger` receives each message that a migration raises with RAISE WARNING. */
export async function migrateDatabase(databaseUrl, logger = console) {
    const pool = createPool(databaseUrl, {maxConnectionCount: 2});
    const discardLog = () => {};
    const client = await pool.connect();

    client.on('notice', ({code, message}) => code === WARNING_SQLSTATE && logger.warn(message));

    try {
        // Serializes processes that start together. Closing the connection releases the lock.
        await client.query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))");
        await migrateJobQueue({pgPool: pool, logger: new Logger(() => discardLog)});
        await migrateSchema({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            migrationsTable: 'migrations',
            singleTransaction: true,
            log: discardLog,
        });
    } finally {
        client.release();
        await pool.end();
    }
}
