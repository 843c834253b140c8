import fs from 'node:fs/promises';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import pLimit from 'p-limit';
import {z} from 'zod';
import {openDirectoryStore} from '../platform/storage/directoryStore.js';

const MANIFEST_NAME = 'vitrina-backup.json';
const CONCURRENCY = 4;

const keySchema = z.string().regex(/^([\w-]+\/)*[\w-]+\.\w+$/);
const manifestSchema = z.object({
    // The same for a database and for every restored copy of it.
    databaseId: z.string(),
    // Null until the first backup is complete.
    snapshot: z
        .object({
            createdAt: z.string(),
            dumpKey: keySchema,
            dumpSize: z.int(),
            fileSizes: z.record(keySchema, z.int()),
            missingFileCount: z.int(),
        })
        .nullable(),
});

function isWithinDirectory(childPath, parentPath) {
    return path.relative(parentPath, childPath).split(path.sep)[0] !== '..';
}

/**
 * A backup is a dump in `database/`, files in `media/`, and a manifest that lists them with their sizes. Replacing the manifest commits a
 * backup, so the previous one can be restored until then.
 */
export function openBackupDirectory(directory, {mediaDirectory}) {
    const rootStore = openDirectoryStore(directory);
    const subdirectories = ['database', 'media'].map((name) => path.join(directory, name));
    const [dumpStore, mediaStore] = subdirectories.map((subdirectory) => openDirectoryStore(subdirectory));

    if (isWithinDirectory(directory, mediaDirectory) || isWithinDirectory(mediaDirectory, directory)) {
        throw new Error(`--directory (${directory}) must not overlap MEDIA_DIRECTORY (${mediaDirectory})`);
    }

    return {
        dumpStore,
        mediaStore,
        createSubdirectories: () =>
            Promise.all(subdirectories.map((subdirectory) => fs.mkdir(subdirectory, {recursive: true, mode: 0o700}))),
        writeManifest: (manifest) => rootStore.writeStream(MANIFEST_NAME, [Buffer.from(JSON.stringify(manifestSchema.parse(manifest)))]),

        /** Resolves to null when the directory has no manifest. */
        async readManifest() {
            if (!(await rootStore.readMetadata(MANIFEST_NAME))) {
                return null;
            }

            return json(rootStore.readStream(MANIFEST_NAME))
                .then(manifestSchema.parse)
                .catch(() => Promise.reject(new Error(`${path.join(directory, MANIFEST_NAME)} is damaged or unreadable`)));
        },
    };
}

/** Resolves to null when `store` lacks the file. */
export async function readFileSize(store, key) {
    return (await store.readMetadata(key))?.sizeBytes ?? null;
}

/** Resolves to the results of `operation(key)`, of which a few run at a time. */
export function mapKeys(keys, operation) {
    const runLimited = pLimit(CONCURRENCY);

    return Promise.all(keys.map((key) => runLimited(operation, key))).finally(runLimited.clearQueue);
}
