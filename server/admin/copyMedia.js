import {createHash} from 'node:crypto';
import {openDirectoryStore} from '../platform/storage/directoryStore.js';
import {mapKeys, readFileSize} from './backupDirectory.js';
import {listReferencedKeys} from './referencedKeys.js';

const PROGRESS_INTERVAL_MS = 2_000;

async function computeDigest(store, key) {
    const hash = createHash('sha256');

    for await (const chunk of store.readStream(key)) {
        hash.update(chunk);
    }

    return hash.digest('hex');
}

/** Resolves to "copied", "present" (`target` had the file already) or "missing" (neither store has it). */
async function copyFile(key, {source, target}) {
    const [sourceSize, targetSize] = await Promise.all([readFileSize(source, key), readFileSize(target, key)]);

    if (sourceSize === null) {
        return targetSize === null ? 'missing' : 'present';
    }

    const expectedDigest = await computeDigest(source, key);

    if (targetSize === sourceSize && (await computeDigest(target, key)) === expectedDigest) {
        return 'present';
    }

    await target.writeStream(key, source.readStream(key));

    if ((await computeDigest(target, key)) !== expectedDigest) {
        throw new Error(`The copy of ${key} in ${target.location} has another SHA-256 than its source. Repeat the command.`);
    }

    return 'copied';
}

/** Includes released files whose deletion is delayed, because screens can still request them. */
async function listKeysInUse(database) {
    const referencedKeys = await listReferencedKeys(database);
    const rows = await database.queryRows('SELECT key FROM unreferenced_files WHERE owner_id IS NULL AND delete_after > now()');

    return new Set([...referencedKeys, ...rows.map(({key}) => key)]);
}

/** A server that still uses the directory deletes a file only there, and its copy would stay at its URL. */
async function deleteObsoleteCopies({database, mediaStore}) {
    const rows = await database.queryRows('SELECT key FROM copied_files');
    const keysInUse = await listKeysInUse(database);
    const obsoleteKeys = rows.map(({key}) => key).filter((key) => !keysInUse.has(key));

    await mediaStore.deleteFiles(obsoleteKeys);
    await database.query('DELETE FROM copied_files WHERE key = ANY($1)', [obsoleteKeys]);
}

/**
 * Copies the files in use from MEDIA_DIRECTORY to the bucket, and compares each with its source. Does not change the directory.
 *
 * @param {(progress: {completedCount: number, fileCount: number}) => void} onProgress
 * @returns {Promise<{copiedCount: number, presentCount: number, missingKeys: string[]}>}
 */
export async function copyMedia({config, database, mediaStore}, onProgress) {
    if (!config.s3) {
        throw new Error('copy-media requires S3_BUCKET');
    }

    const source = openDirectoryStore(config.mediaDirectory);
    const keys = [...(await listKeysInUse(database))];
    let completedCount = 0;

    async function copyCountedFile(key) {
        // A running server can delete the source during its copy.
        const outcome = await copyFile(key, {source, target: mediaStore}).catch((error) =>
            error.code === 'ENOENT' ? 'missing' : Promise.reject(error),
        );

        completedCount += 1;

        return outcome;
    }

    await database.query('INSERT INTO copied_files SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [keys]);

    const reportProgress = () => onProgress({completedCount, fileCount: keys.length});
    const timer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
    const outcomes = await mapKeys(keys, copyCountedFile).finally(() => clearInterval(timer));
    const selectKeys = (outcome) => keys.filter((_, index) => outcomes[index] === outcome);

    reportProgress();
    await deleteObsoleteCopies({database, mediaStore});

    const referencedKeys = new Set(await listReferencedKeys(database));

    return {
        copiedCount: selectKeys('copied').length,
        presentCount: selectKeys('present').length,
        missingKeys: selectKeys('missing').filter((key) => referencedKeys.has(key)),
    };
}
