import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {createDatabase} from '../database/database.js';
import {createTestDatabase} from './testDatabase.js';

/** Creates a database and a media directory, with the `environment` of a server that uses them on a free port. */
export async function createTestStorage() {
    const testDatabase = await createTestDatabase();
    const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-media-'));
    const database = createDatabase(testDatabase.url);

    return {
        database,
        databaseName: testDatabase.name,
        mediaDirectory,
        // An empty value overrides the developer's `.env` in a child process.
        environment: {
            DATABASE_URL: testDatabase.url,
            DATABASE_TIMEOUT_MS: '60000',
            MEDIA_DIRECTORY: mediaDirectory,
            HOST: '127.0.0.1',
            PORT: '0',
            PUBLIC_URL: '',
            TRUSTED_PROXIES: '',
            APNS_KEY_PATH: '',
        },

        /** Resolves to the sorted keys of the files on disk. */
        async listFileKeys() {
            const entries = await fs.readdir(mediaDirectory, {recursive: true, withFileTypes: true});

            return entries
                .filter((entry) => entry.isFile())
                .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
                .sort();
        },

        async destroy() {
            await database.close();
            await testDatabase.drop();
            await fs.rm(mediaDirectory, {recursive: true, force: true});
        },
    };
}
