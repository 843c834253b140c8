import {createReadStream, createWriteStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {syncWhileWriting} from './syncWhileWriting.js';

const WRITE_BUFFER_BYTES = 1_048_576;
const MISSING_FILE_ERROR_CODES = ['ENOENT', 'ENOTDIR'];

async function syncPath(targetPath) {
    const handle = await fs.open(targetPath, 'r');

    await handle.sync().finally(() => handle.close());
}

/** @returns {import('./fileStore.js').FileStore} */
export function openDirectoryStore(directory, {location = directory} = {}) {
    const getFilePath = (key) => path.join(directory, key);
    // The extension stays last, because ffmpeg and sharp select a format by it.
    const getPartialPath = (key) => `${getFilePath(key)}.partial${path.extname(key)}`;
    const deletePaths = (filePaths) => Promise.all(filePaths.map((filePath) => fs.rm(filePath, {force: true})));

    async function* readChunks(key, range) {
        yield* createReadStream(getFilePath(key), range);
    }

    async function commitFile(key) {
        const [{size}] = await Promise.all([fs.stat(getPartialPath(key)), syncPath(getPartialPath(key))]);

        await fs.rename(getPartialPath(key), getFilePath(key));
        await syncPath(getFilePath(path.dirname(key)));

        return {key, sizeBytes: size};
    }

    async function writeLocalFiles(keys, writeFiles) {
        const partialPaths = keys.map(getPartialPath);

        await Promise.all(partialPaths.map((partialPath) => fs.mkdir(path.dirname(partialPath), {recursive: true})));

        try {
            await syncWhileWriting(partialPaths, () => writeFiles(partialPaths));

            return await Promise.all(keys.map(commitFile));
        } catch (error) {
            await deletePaths(partialPaths);
            throw error;
        }
    }

    return {
        location,
        writeLocalFiles,

        async writeStream(key, content) {
            // A pipeline can fail before its output opens. With `r+`, that late open cannot recreate the deleted file.
            const [file] = await writeLocalFiles([key], ([partialPath]) =>
                pipeline(content, createWriteStream(partialPath, {flags: 'r+', highWaterMark: WRITE_BUFFER_BYTES})),
            );

            return file;
        },

        readStream: (key, range) => Readable.from(readChunks(key, range), {objectMode: false}),

        async withLocalFile(key, readFile) {
            // A decoder would report a missing or unreadable file as a corrupt one.
            await fs.access(getFilePath(key), fs.constants.R_OK);

            return readFile(getFilePath(key));
        },

        readMetadata: (key) =>
            fs.stat(getFilePath(key)).then(
                ({size, mtime}) => ({sizeBytes: size, modifiedAt: mtime}),
                (error) => (MISSING_FILE_ERROR_CODES.includes(error.code) ? null : Promise.reject(error)),
            ),

        async deleteFiles(keys) {
            await deletePaths([...keys.map(getPartialPath), ...keys.map(getFilePath)]);
        },

        async listKeys() {
            const entries = await fs.readdir(directory, {recursive: true, withFileTypes: true});

            return entries
                .filter((entry) => entry.isFile())
                .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
        },
    };
}
