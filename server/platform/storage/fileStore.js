import {openDirectoryStore} from './directoryStore.js';

/**
 * Holds files under keys such as "public/1f3a.jpg". A write is atomic, and durable once it resolves. A store that cannot be reached rejects
 * with a file system error or with the ApiError `storage_unavailable`. Each implementation must pass `testing/fileStoreSuite.js`.
 *
 * @typedef {object} FileStore
 * @property {string} location Names the store in a message for the administrator.
 * @property {(key: string, content: Iterable<Buffer> | AsyncIterable<Buffer>) => Promise<StoredFile>} writeStream
 *     Rejects with the error that `content` throws.
 * @property {(keys: string[], writeFiles: (paths: string[]) => Promise<unknown>) => Promise<StoredFile[]>} writeLocalFiles
 *     For tools that write to a path. Each path has the extension of its key. Stores nothing when `writeFiles` rejects.
 * @property {(key: string, range?: {start: number, end: number}) => import('node:stream').Readable} readStream
 *     `end` is inclusive. The file is opened at the first read, which fails when it is missing.
 * @property {<T>(key: string, readFile: (path: string) => Promise<T>) => Promise<T>} withLocalFile
 *     For tools that read a path. The path has the extension of `key`, and is valid until `readFile` settles.
 * @property {(key: string) => Promise<?{sizeBytes: number, modifiedAt: Date}>} readMetadata Resolves to null for a missing file.
 * @property {(keys: string[]) => Promise<void>} deleteFiles Ignores a missing file. Also deletes the data of an interrupted write.
 * @property {() => Promise<string[]>} listKeys
 */

/** @typedef {{key: string, sizeBytes: number}} StoredFile */

/** @returns {Promise<FileStore>} The store of originals, renditions and screenshots. */
export async function openMediaStore({mediaDirectory, s3}) {
    if (s3) {
        // The AWS SDK is loaded only by a process that uses a bucket.
        const {openBucketStore} = await import('./bucketStore.js');

        return openBucketStore(s3);
    }

    return openDirectoryStore(mediaDirectory, {location: `MEDIA_DIRECTORY (${mediaDirectory})`});
}
