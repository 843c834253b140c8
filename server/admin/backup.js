import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import {runWithoutFileDeletion} from '../platform/storage/fileStorage.js';
import {mapKeys, openBackupDirectory, readFileSize} from './backupDirectory.js';
import {runPostgresTool} from './postgresTools.js';
import {listReferencedKeys} from './referencedKeys.js';

/** The time of the first migration identifies a database. */
async function readDatabaseId(database) {
    if (!(await database.queryRow("SELECT WHERE to_regclass('players') IS NOT NULL"))) {
        throw new Error('DATABASE_URL names a database without Vitrina data, so there is nothing to back up');
    }

    return (await database.queryRow('SELECT to_json(min(run_on)) AS id FROM migrations')).id;
}

/** Resolves to the manifest of `directory`, and creates both if necessary. Refuses a directory in which a backup would destroy other data. */
async function prepareDirectory(backup, {directory, databaseId}) {
    await fs.mkdir(directory, {recursive: true});

    let manifest = await backup.readManifest();

    if (!manifest) {
        if ((await fs.readdir(directory)).some((name) => name !== 'lost+found')) {
            throw new Error(`--directory (${directory}) is neither empty nor a Vitrina backup`);
        }

        manifest = {databaseId, snapshot: null};
        await backup.writeManifest(manifest);
    } else if (manifest.databaseId !== databaseId) {
        throw new Error(`--directory (${directory}) holds the backup of another database. Restore it, or choose another directory.`);
    }

    await backup.createSubdirectories();

    return manifest;
}

/**
 * Copies the files that `target` lacks or holds with a wrong size. Resolves to the size of each key that `target` then has. Files never
 * change, so a copy that has its size in `knownSizes` is kept even if its source has since been lost or damaged.
 */
async function copyFiles(keys, {source, target, knownSizes}) {
    async function copyFile(key) {
        const expectedSize = knownSizes[key] ?? (await readFileSize(source, key));

        if ((await readFileSize(target, key)) === expectedSize) {
            return expectedSize;
        }

        try {
            return (await target.writeStream(key, source.readStream(key))).sizeBytes;
        } catch (error) {
            return (await readFileSize(source, key)) === null ? null : Promise.reject(error);
        }
    }

    const entries = await mapKeys(keys, async (key) => [key, await copyFile(key)]);

    return Object.fromEntries(entries.filter(([, size]) => size !== null));
}

async function deleteOtherFiles(store, keys) {
    const retainedKeys = new Set(keys);

    await store.deleteFiles((await store.listKeys()).filter((key) => !retainedKeys.has(key)));
}

/** Writes a dump and exactly the files that it refers to. Resolves to the manifest's `snapshot`. */
async function writeSnapshot({config, database, mediaStore}, backup, previousSizes) {
    const stores = {source: mediaStore, target: backup.mediaStore};
    // This pass does most of the copying, so that deletions are suspended only briefly.
    const knownSizes = await copyFiles(await listReferencedKeys(database), {...stores, knownSizes: previousSizes});
    const dumpKey = `${randomUUID()}.dump`;

    return database.runTransaction(async (transaction) => {
        await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; SET LOCAL idle_in_transaction_session_timeout = 0');

        // The transaction's first SELECT fixes its snapshot, which pg_dump then shares.
        const fileSizes = await runWithoutFileDeletion(database, async () =>
            copyFiles(await listReferencedKeys(transaction), {...stores, knownSizes}),
        );
        const missingFileCount = (await listReferencedKeys(transaction)).length - Object.keys(fileSizes).length;
        const {id, now} = await transaction.queryRow('SELECT pg_export_snapshot() AS id, now()');
        const [dump] = await backup.dumpStore.writeLocalFiles([dumpKey], ([dumpPath]) =>
            runPostgresTool('pg_dump', config.databaseUrl, ['--format=custom', `--snapshot=${id}`, `--file=${dumpPath}`]),
        );

        return {createdAt: now.toISOString(), dumpKey, dumpSize: dump.sizeBytes, fileSizes, missingFileCount};
    });
}

/** Creates or updates the backup in `directory`. Servers can keep running. */
export async function createBackup(context, directory) {
    const {config, database} = context;
    const backup = openBackupDirectory(directory, config);
    const databaseId = await readDatabaseId(database);

    return database.runTransaction(async (lockTransaction) => {
        await lockTransaction.query('SET LOCAL idle_in_transaction_session_timeout = 0');

        if (!(await lockTransaction.queryRow("SELECT WHERE pg_try_advisory_xact_lock(hashtextextended('backup', 0))"))) {
            throw new Error('Another backup of this database is running');
        }

        const previousManifest = await prepareDirectory(backup, {directory, databaseId});
        const snapshot = await writeSnapshot(context, backup, previousManifest.snapshot?.fileSizes ?? {});
        const keys = Object.keys(snapshot.fileSizes);

        await backup.writeManifest({databaseId, snapshot});
        await deleteOtherFiles(backup.dumpStore, [snapshot.dumpKey]);
        await deleteOtherFiles(backup.mediaStore, keys);

        return {fileCount: keys.length, missingFileCount: snapshot.missingFileCount};
    });
}
