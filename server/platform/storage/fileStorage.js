import {randomBytes, randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {MS_PER_HOUR} from '@vitrina/contract';
import {ApiError} from '../http/apiError.js';
import {deleteStaleTemporaryDirectories} from './temporaryDirectories.js';

const CLEANUP_INTERVAL_MS = 2_000;
// How long a request waits for a deletion, which then continues in the background.
const DISCARD_TIMEOUT_MS = 3_000;
const CLEANUP_BATCH_CLAUSES = 'LIMIT 1000 FOR UPDATE SKIP LOCKED';
const DELETION_LOCK_SQL = "hashtextextended('fileDeletion', 0)";

/**
 * The write methods of a FileStore, for new files with random keys.
 *
 * @typedef {import('./fileStore.js').StoredFile} StoredFile
 * @typedef {object} FileWriter
 * @property {(area: string, extension: string, content: Iterable<Buffer> | AsyncIterable<Buffer>) => Promise<StoredFile>} writeStream
 * @property {(area: string, extensions: string[], writeFiles: (paths: string[]) => Promise<unknown>) => Promise<StoredFile[]>} writeLocalFiles
 */

/** No server process deletes a file while `operation` runs. Their periodic task catches up afterwards. */
export function runWithoutFileDeletion(database, operation) {
    return database.runTransaction(async (transaction) => {
        await transaction.query(`SET LOCAL idle_in_transaction_session_timeout = 0; SELECT pg_advisory_xact_lock(${DELETION_LOCK_SQL})`);

        return operation();
    });
}

/** Leaves the files to the periodic task of any server process. */
export async function scheduleFileDeletion(transaction, keys, {delayMs = 0, recordId = null} = {}) {
    await transaction.query(
        `INSERT INTO unreferenced_files (key, delete_after, record_id)
         SELECT unnest($1::text[]), now() + $2 * interval '1 millisecond', $3 ON CONFLICT DO NOTHING`,
        [keys, delayMs, recordId],
    );
}

/**
 * The lifecycle of the files in `mediaStore`. A file's key is "<area>/<random name>"; only the area `public` is served.
 *
 * The table `unreferenced_files` lists every file that no record refers to, from before it is written until a transaction retains it, and
 * again after a transaction releases it. So a crash orphans no file, and cleanup never deletes a file that this database did not create.
 */
export function createFileStorage({mediaStore, database, livenessLocks, scheduler, getPublicUrl}) {
    const ownerId = randomUUID();
    const unretainedKeys = new Set();
    const keysToRetry = new Set();
    // ORDER BY makes the planner use the index also before the table has statistics.
    const listDeadOwnerIds = livenessLocks.createDeadOwnerDetector(
        'SELECT owner_id FROM unreferenced_files WHERE owner_id IS NOT NULL ORDER BY owner_id',
    );

    /**
     * Resolves to false, and deletes nothing, during runWithoutFileDeletion. The files are first marked in a transaction of its own. So
     * a deletion with an unknown outcome cannot hit a file that is retained afterwards, and a stalled store occupies no database connection.
     */
    async function deleteUnreferencedFiles(clauses, values) {
        const rows = await database.runTransaction(
            async (transaction) =>
                (await transaction.queryRow(`SELECT WHERE pg_try_advisory_xact_lock_shared(${DELETION_LOCK_SQL})`)) &&
                transaction.queryRows(
                    `UPDATE unreferenced_files SET is_deleting = true, owner_id = NULL, delete_after = now()
                     WHERE key IN (SELECT key FROM unreferenced_files WHERE ${clauses})
                     RETURNING key`,
                    values,
                ),
        );

        if (rows?.length > 0) {
            const keys = rows.map(({key}) => key);

            await mediaStore.deleteFiles(keys);
            await database.query('DELETE FROM unreferenced_files WHERE key = ANY($1)', [keys]);
        }

        return Boolean(rows);
    }

    /** Deletes those of `keys` that are unreferenced. Never rejects: the periodic task retries. */
    async function discardFiles(keys) {
        if (keys.length > 0) {
            keys.forEach((key) => keysToRetry.delete(key));

            // Waits for the outcome of a transaction that retained the files and then lost its connection.
            const deletion = deleteUnreferencedFiles('key = ANY($1) FOR UPDATE', [keys])
                .catch(() => false)
                .then((isDeleted) => isDeleted || keys.forEach((key) => keysToRetry.add(key)));

            await Promise.race([deletion, delay(DISCARD_TIMEOUT_MS, undefined, {ref: false})]);
        }
    }

    /** A write that timed out can still complete in the store, and must not follow the deletion of its key. */
    function postponeDeletion(keys) {
        return database.query(
            "UPDATE unreferenced_files SET owner_id = NULL, delete_after = now() + interval '10 minutes' WHERE key = ANY($1)",
            [keys],
        );
    }

    livenessLocks.acquireLock(ownerId);
    scheduler.addTask('deleteUnreferencedFiles', CLEANUP_INTERVAL_MS, async () => {
        const deadOwnerIds = await listDeadOwnerIds();

        if (deadOwnerIds.length > 0) {
            await deleteUnreferencedFiles(`owner_id = ANY($1) ${CLEANUP_BATCH_CLAUSES}`, [deadOwnerIds]);
        }

        await deleteUnreferencedFiles(`delete_after <= now() ORDER BY delete_after ${CLEANUP_BATCH_CLAUSES}`);
        await discardFiles([...keysToRetry]);
    });
    scheduler.addTask('deleteStaleTemporaryDirectories', MS_PER_HOUR, deleteStaleTemporaryDirectories);

    return {
        /** Returns null for a null or undefined `key`. */
        getFileUrl: (key) => (key ? `${getPublicUrl()}/files/${key.slice('public/'.length)}` : null),

        /**
         * Calls `operation`, then deletes each file that it wrote and that no committed transaction retained.
         *
         * @param {(fileWriter: FileWriter) => Promise<unknown>} operation
         */
        async runWithFiles(operation) {
            const reservedKeys = [];
            const takeUnretainedKeys = () => reservedKeys.filter((key) => unretainedKeys.delete(key));

            async function reserveKeys(area, extensions) {
                const keys = extensions.map((extension) => `${area}/${randomBytes(16).toString('hex')}.${extension}`);

                reservedKeys.push(...keys);
                keys.forEach((key) => unretainedKeys.add(key));
                await database.query("INSERT INTO unreferenced_files SELECT unnest($1::text[]), $2, now() + interval '1 day'", [
                    keys,
                    ownerId,
                ]);

                return keys;
            }

            try {
                return await operation({
                    writeStream: async (area, extension, content) =>
                        mediaStore.writeStream((await reserveKeys(area, [extension]))[0], content),
                    writeLocalFiles: async (area, extensions, writeFiles) =>
                        mediaStore.writeLocalFiles(await reserveKeys(area, extensions), writeFiles),
                });
            } catch (error) {
                if (error.code === 'storage_unavailable') {
                    await postponeDeletion(takeUnretainedKeys());
                }

                throw error;
            } finally {
                await discardFiles(takeUnretainedKeys());
            }
        },

        /** Marks files of a FileWriter as referenced, in the transaction that stores their keys. */
        async retainFiles(transaction, keys) {
            if (keys.length === 0) {
                return;
            }

            const {rowCount} = await transaction.query('DELETE FROM unreferenced_files WHERE key = ANY($1) AND NOT is_deleting', [keys]);

            if (rowCount !== keys.length) {
                throw new ApiError('service_unavailable', 'A file reservation expired while the database was unavailable');
            }

            transaction.afterCommit(() => keys.forEach((key) => unretainedKeys.delete(key)));
        },

        /** Deletes files `delayMs` after the commit of the transaction that removes their keys. Ignores null keys. */
        async releaseFiles(transaction, nullableKeys, {delayMs = 0, recordId = null} = {}) {
            const keys = nullableKeys.filter(Boolean);

            if (keys.length === 0) {
                return;
            }

            await scheduleFileDeletion(transaction, keys, {delayMs, recordId});

            if (delayMs === 0) {
                transaction.afterCommit(() => discardFiles(keys));
            }
        },

        /** Ends the delay of the files that were released with `recordId`: they are deleted at the commit. */
        async expireReleasedFiles(transaction, recordId) {
            const rows = await transaction.queryRows(
                'UPDATE unreferenced_files SET delete_after = now() WHERE record_id = $1 RETURNING key',
                [recordId],
            );

            transaction.afterCommit(() => discardFiles(rows.map(({key}) => key)));
        },
    };
}
