import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {createDatabase} from '../platform/database/database.js';
import {createTestDatabase, queryMaintenanceDatabase} from './testDatabase.js';
import {waitUntil} from './waitUntil.js';

/** Creates a database and a media directory, with the `environment` of a server that uses them on a free port. */
export async function createTestStorage() {
    const testDatabase = await createTestDatabase();
    const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-media-'));
    const database = createDatabase(testDatabase.url);

    /** Resolves to the sorted keys of the files on disk. */
    async function listFileKeys() {
        const entries = await fs.readdir(mediaDirectory, {recursive: true, withFileTypes: true});

        return entries
            .filter((entry) => entry.isFile())
            .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
            .sort();
    }

    return {
        database,
        mediaDirectory,
        // An empty value overrides the developer's `.env` in a child process.
        environment: {
            DATABASE_URL: testDatabase.url,
            DATABASE_TIMEOUT_MS: '60000',
            MEDIA_DIRECTORY: mediaDirectory,
            S3_BUCKET: '',
            S3_ENDPOINT: '',
            HOST: '127.0.0.1',
            PORT: '0',
            PUBLIC_URL: '',
            TRUSTED_PROXIES: '',
            WEB_PAGE_ALLOW_UNSANDBOXED: 'true',
            APNS_KEY_PATH: '',
        },

        listFileKeys,

        /** Waits until the media directory holds exactly the files that rows refer to, and those whose delayed deletion is scheduled. */
        waitUntilFilesMatchRows: () =>
            waitUntil(async () => {
                const rows = await database.queryRows(
                    `SELECT key FROM renditions UNION SELECT key FROM upload_parts
                     UNION SELECT original_key FROM retained_media WHERE original_key IS NOT NULL
                     UNION SELECT key FROM unreferenced_files WHERE owner_id IS NULL AND NOT is_deleting`,
                );

                return String(rows.map(({key}) => key).sort()) === String(await listFileKeys());
            }),

        /** Terminates every connection to this database, and refuses new ones until `operation` has ended. */
        async runDuringOutage(operation) {
            await queryMaintenanceDatabase(`ALTER DATABASE ${testDatabase.name} ALLOW_CONNECTIONS false`);
            await waitUntil(async () => {
                const terminatedRows = await queryMaintenanceDatabase(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'",
                    [testDatabase.name],
                );

                return terminatedRows.length === 0;
            });
            await operation().finally(() => queryMaintenanceDatabase(`ALTER DATABASE ${testDatabase.name} ALLOW_CONNECTIONS true`));
        },

        async destroy() {
            await database.close();
            await testDatabase.drop();
            await fs.rm(mediaDirectory, {recursive: true, force: true});
        },
    };
}
