import {randomBytes} from 'node:crypto';
import {loadEnvironmentFile} from '../config.js';
import {createDatabase} from '../platform/database/database.js';

loadEnvironmentFile();

function getDatabaseUrl(databaseName) {
    const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');

    url.pathname = databaseName;

    return url.href;
}

/** Runs a statement on the maintenance database of the PostgreSQL server that DATABASE_URL names. */
export async function queryMaintenanceDatabase(statement, values) {
    const database = createDatabase(getDatabaseUrl('postgres'));

    return database.queryRows(statement, values).finally(() => database.close());
}

export async function createTestDatabase() {
    const name = `vitrina_test_${randomBytes(6).toString('hex')}`;

    await queryMaintenanceDatabase(`CREATE DATABASE ${name}`);

    return {name, url: getDatabaseUrl(name), drop: () => queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`)};
}
