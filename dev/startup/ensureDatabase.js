import pg from 'pg';
import {createConnectionOptions} from '../../server/platform/database/database.js';

const MISSING_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl, statement) {
    const client = new pg.Client(createConnectionOptions(databaseUrl));

    try {
        await client.connect();
        await client.query(statement);
    } finally {
        await client.end();
    }
}

/** Returns the cause of a failure to connect to or to create the database, with its fix. */
export function describeDatabaseError(error, databaseUrl) {
    const {host, port, user, database} = new pg.Client(createConnectionOptions(databaseUrl));
    const urlHint = `set DATABASE_URL in .env:\n  DATABASE_URL=postgres://USER:PASSWORD@${host}:${port}/${database}`;

    // With no password in the URL, pg's SASL client fails before the server can refuse it.
    if (error.code === '28P01' || error.message.startsWith('SASL')) {
        return `PostgreSQL did not accept the password of the role "${user}". To give a role and its password, ${urlHint}`;
    }

    if (error.code === '28000' && error.routine === 'InitializeSessionUserId') {
        return `PostgreSQL has no role "${user}" that can log in. Create it:\n  sudo -u postgres createuser --createdb ${user}\nTo use another role, ${urlHint}`;
    }

    if (error.code === '42501' && error.routine === 'createdb') {
        return `The role "${user}" may not create the database "${database}". Allow it:\n  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    }

    if (error instanceof pg.DatabaseError) {
        return `PostgreSQL refused the database "${database}": ${error.message}\nTo use another one, ${urlHint}`;
    }

    return `No PostgreSQL server answers at ${host}:${port}. Start it:\n  sudo service postgresql start (Linux)\n  brew services start postgresql (macOS)\nTo use another server, ${urlHint}`;
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function ensureDatabase(databaseUrl) {
    async function createIfMissing(error) {
        if (error.code !== MISSING_DATABASE_CODE) {
            throw error;
        }

        const {database} = new pg.Client(createConnectionOptions(databaseUrl));
        const maintenanceUrl = Object.assign(new URL(databaseUrl), {pathname: '/postgres'});

        await runStatement(maintenanceUrl.href, `CREATE DATABASE ${pg.escapeIdentifier(database)}`);
    }

    try {
        await runStatement(databaseUrl, 'SELECT').catch(createIfMissing);
    } catch (cause) {
        throw new Error(describeDatabaseError(cause, databaseUrl), {cause});
    }
}
