import {createReadStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

/**
 * Holds files under keys, which are relative paths.
 *
 * @typedef {object} FileStore
 * @property {(key: string) => string} getFilePath
 * @property {(key: string) => Promise<?number>} readFileSize Resolves to null for a missing file.
 * @property {(key: string) => AsyncIterable<Buffer>} readFile
 * @property {(key: string, content: string | AsyncIterable<Buffer>) => Promise<void>} writeFile Atomic and durable.
 * @property {(keys: string[]) => Promise<void>} syncFiles Flushes files that were written through getFilePath, and their directory entries.
 * @property {(key: string) => Promise<void>} deleteFile Ignores a missing file.
 * @property {() => Promise<string[]>} listKeys
 */

/** @returns {FileStore} */
export function openDirectoryStore(directory) {
    const getFilePath = (key) => path.join(directory, key);
    const deleteFile = (key) => fs.rm(getFilePath(key), {force: true});

    async function syncPath(key) {
        const handle = await fs.open(getFilePath(key), 'r');

        await handle.sync().finally(() => handle.close());
    }

    return {
        getFilePath,
        deleteFile,

        readFileSize: (key) =>
            fs.stat(getFilePath(key)).then(
                ({size}) => size,
                (error) => (error.code === 'ENOENT' ? null : Promise.reject(error)),
            ),

        async *readFile(key) {
            yield* createReadStream(getFilePath(key));
        },

        async writeFile(key, content) {
            const partialKey = `${key}.partial`;

            await fs.mkdir(getFilePath(path.dirname(key)), {recursive: true});

            try {
                await fs.writeFile(getFilePath(partialKey), content);
                await syncPath(partialKey);
                await fs.rename(getFilePath(partialKey), getFilePath(key));
            } finally {
                await deleteFile(partialKey);
            }

            await syncPath(path.dirname(key));
        },

        async syncFiles(keys) {
            await Promise.all([...new Set([...keys, ...keys.map((key) => path.dirname(key))])].map(syncPath));
        },

        async listKeys() {
            const entries = await fs.readdir(directory, {recursive: true, withFileTypes: true});

            return entries
                .filter((entry) => entry.isFile())
                .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
        },
    };
}

/** Returns the FileStore of originals, renditions and screenshots. */
export function openMediaStore(config) {
    return openDirectoryStore(config.mediaDirectory);
}
