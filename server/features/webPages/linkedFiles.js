import {createHash} from 'node:crypto';
import {MS_PER_MINUTE} from '@vitrina/contract';
import {assertWithinQuota, readStorage} from '../accounts/storage.js';
import {
    assertFileSize,
    ConversionError,
    enqueueUploadConversion,
    insertPendingOriginal,
    updateMediaRow,
    writeOriginal,
} from '../media/index.js';
import {computeNextAllowedAt} from './publicationRate.js';
import {runResultCommand, storeResult} from './renderResults.js';

const DOWNLOAD_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/**
 * The column `link_state`: the file that was last downloaded from the item's address.
 *
 * @typedef {object} LinkState
 * @property {import('./rendering/downloadFile.js').Validators} validators
 * @property {string} digest
 * @property {number} version The item's `version` once the file is converted.
 */

/** Writes the body as an original, within the limits of an upload. Every byte that it reads counts against the item's download rate. */
async function receiveFile({database, clock}, {row, fileWriter}, {validators, declaredBytes, chunks}) {
    const storage = await readStorage(database, row.account_id);
    const hash = createHash('sha256');
    let receivedBytes = 0;

    function assertSizeAllowed(sizeBytes) {
        assertFileSize(sizeBytes);
        assertWithinQuota(storage, sizeBytes - row.size_bytes);
    }

    async function* readChunks() {
        for await (const chunk of chunks) {
            receivedBytes += chunk.length;
            hash.update(chunk);
            yield chunk;
        }
    }

    try {
        assertSizeAllowed(declaredBytes);

        const {original} = await writeOriginal(readChunks(), {fileWriter, assertSizeAllowed});

        return {original, validators, digest: hash.digest('base64')};
    } finally {
        await database.query('UPDATE media SET download_allowed_at = $3 WHERE id = $1 AND render_id = $2', [
            row.id,
            row.render_id,
            computeNextAllowedAt(row.download_allowed_at, clock.now(), receivedBytes),
        ]);
    }
}

function queueConversion(context, downloadedRow, {original, validators, digest}) {
    return runResultCommand(context, downloadedRow, async (command, row) => {
        await insertPendingOriginal(command, row, original);
        await updateMediaRow(command, row, {
            ...(await enqueueUploadConversion(command, original, {isReady: row.status === 'ready'})),
            type: row.type,
            link_state: {validators, digest, version: row.version + 1},
            snapshot_digest: null,
            snapshot_allowed_at: null,
        });
    });
}

/** Downloads `url` and queues its conversion, unless the item `row` already shows the same bytes. */
export function updateLinkedFile(context, {renderer, row, url}) {
    // A file whose conversion failed or was cancelled is downloaded again.
    const shownFile = row.link_state?.version === row.version ? row.link_state : null;

    return context.files.runWithFiles(async (fileWriter) => {
        const file = await renderer.downloadFile({
            url,
            validators: shownFile?.validators,
            receiveFile: (response) => receiveFile(context, {row, fileWriter}, response),
            timeoutMs: DOWNLOAD_TIMEOUT_MS,
        });

        if (file && file.digest !== shownFile?.digest) {
            await queueConversion(context, row, file);
        } else if (shownFile) {
            const linkState = {...shownFile, validators: (file ?? shownFile).validators};

            await storeResult(context, row, {update_pending: false, failure_code: null, link_state: linkState});
        } else {
            throw new ConversionError('page_http_error', 'The response to an unconditional request has status 304');
        }
    });
}
