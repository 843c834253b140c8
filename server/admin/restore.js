import {mapKeys, openBackupDirectory, readFileSize} from './backupDirectory.js';
import {runPostgresTool} from './postgresTools.js';

async function assertFileSizes(store, fileSizes) {
    await mapKeys(Object.keys(fileSizes), async (key) => {
        const size = await readFileSize(store, key);

        if (size !== fileSizes[key]) {
            const fault = size === null ? 'is missing' : `has ${size} bytes, expected ${fileSizes[key]}`;

            throw new Error(`The backup is damaged: ${store.location}/${key} ${fault}`);
        }
    });
}

/** Refuses a database that holds data or is in use. Resolves to true when it has the empty tables that a server's start creates. */
async function checkTargetDatabase(database) {
    // Each server process holds advisory locks for as long as it runs.
    const {isMigrated, hasTables, isInUse} = await database.queryRow(
        `SELECT to_regclass('player_registrations') IS NOT NULL AS "isMigrated",
                EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public') AS "hasTables",
                EXISTS (SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
                        WHERE locktype = 'advisory' AND datname = current_database()) AS "isInUse"`,
    );

    if (isMigrated ? await database.queryRow('SELECT FROM accounts LIMIT 1') : hasTables) {
        throw new Error('DATABASE_URL names a database that is not empty. Create an empty database and restore into that.');
    }

    if (isInUse) {
        throw new Error('A server is running on the database of DATABASE_URL. Stop every server process first.');
    }

    return isMigrated;
}

/**
 * Restores the backup in `directory` into an empty database, and adds its files to the media store. The database comes last and in one
 * transaction, so an interrupted restore can be repeated.
 */
export async function restoreBackup({config, database, mediaStore}, directory) {
    const backup = openBackupDirectory(directory, config);
    const snapshot = (await backup.readManifest())?.snapshot;

    if (!snapshot) {
        throw new Error(`--directory (${directory}) holds no complete Vitrina backup`);
    }

    const {createdAt, dumpKey, dumpSize, fileSizes, missingFileCount} = snapshot;
    const keys = Object.keys(fileSizes);

    await checkTargetDatabase(database);
    await assertFileSizes(backup.dumpStore, {[dumpKey]: dumpSize});
    await assertFileSizes(backup.mediaStore, fileSizes);
    await mapKeys(keys, async (key) => {
        if ((await readFileSize(mediaStore, key)) !== fileSizes[key]) {
            await mediaStore.writeStream(key, backup.mediaStore.readStream(key));
        }
    });

    // Checked again, because copying can take hours.
    if (await checkTargetDatabase(database)) {
        await database.query('DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public');
    }

    await backup.dumpStore.withLocalFile(dumpKey, (dumpPath) =>
        runPostgresTool('pg_restore', config.databaseUrl, ['--single-transaction', '--no-owner', '--no-privileges', dumpPath]),
    );
    // A session that was revoked after the backup must not work again.
    await database.query('DELETE FROM sessions');

    return {createdAt, fileCount: keys.length, missingFileCount};
}
