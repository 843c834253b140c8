// A FileStore cannot append, so an unfinished upload is a sequence of files.
import {PassThrough} from 'node:stream';
import {runCommand} from '../../../../platform/commands/runCommand.js';
import {ApiError} from '../../../../platform/http/apiError.js';

// A killed process loses only its open part. The minimum size limits the number of parts on a slow connection.
const PART_INTERVAL_MS = 1_000;
const MIN_PART_BYTES = 250_000;

export function createOffsetError(actualOffset) {
    return new ApiError('upload_offset_mismatch', `Upload-Offset must be the offset that HEAD reports, got ${actualOffset}`);
}

/** Writes the next bytes of `source` to a new file, and resolves to its StoredFile. */
async function writePart(source, fileWriter) {
    const part = new PassThrough();
    let sizeBytes = 0;

    const timer = setInterval(() => {
        if (sizeBytes >= MIN_PART_BYTES) {
            source.unpipe(part);
            part.end();
        }
    }, PART_INTERVAL_MS);
    const abortPart = () => part.destroy();

    async function* readChunks() {
        for await (const chunk of part) {
            sizeBytes += chunk.length;
            yield chunk;
        }
    }

    source.once('error', abortPart).pipe(part);

    try {
        return await fileWriter.writeStream('uploads', 'part', readChunks());
    } finally {
        clearInterval(timer);
        source.off('error', abortPart);
    }
}

/** The offset is checked again, because the lease of a stalled request can expire. */
async function insertPart({transaction, context}, upload, {key, sizeBytes}) {
    const row = await transaction.queryRow(
        'UPDATE uploads SET received_bytes = received_bytes + $3 WHERE id = $1 AND received_bytes = $2 RETURNING *',
        [upload.id, upload.received_bytes, sizeBytes],
    );

    if (!row) {
        throw createOffsetError(upload.received_bytes);
    }

    await transaction.query('INSERT INTO upload_parts VALUES ($1, $2, $3)', [upload.id, upload.received_bytes, key]);
    await context.files.retainFiles(transaction, [key]);

    return row;
}

/** Appends the next part of the stream `source` to `upload`, and resolves to the upload's new row. */
export function appendPart(context, session, upload, source) {
    const options = {actor: session, action: 'media.upload', locksAccount: false};

    return context.files.runWithFiles(async (fileWriter) => {
        const part = await writePart(source, fileWriter);

        return part.sizeBytes > 0 ? runCommand(context, options, (command) => insertPart(command, upload, part)) : upload;
    });
}

/** Calls `readContent` with an async iterator of the bytes that the upload has received, and resolves to its result. */
export async function readParts({database, mediaStore}, uploadId, readContent) {
    const parts = await database.queryRows('SELECT key FROM upload_parts WHERE upload_id = $1 ORDER BY start_offset', [uploadId]);

    async function* readChunks() {
        for (const {key} of parts) {
            yield* mediaStore.readStream(key);
        }
    }

    const chunkIterator = readChunks();

    return readContent(chunkIterator).finally(() => chunkIterator.return());
}

/** The transaction of `command` must have locked the upload's row. */
export async function deleteParts({transaction, context}, uploadId) {
    const parts = await transaction.queryRows('DELETE FROM upload_parts WHERE upload_id = $1 RETURNING key', [uploadId]);
    const keys = parts.map(({key}) => key);

    await context.files.releaseFiles(transaction, keys);
}
