import {runCommand} from '../../../../platform/commands/runCommand.js';
import {ApiError, createNotFoundError} from '../../../../platform/http/apiError.js';
import {changeStorageUsed} from '../../../accounts/storage.js';
import {MAX_SIGNATURE_BYTES} from '../fileFormats.js';
import {readFileFormat, writeOriginal} from '../receiveUpload.js';
import {createUploadOptions, storeUpload} from '../uploads.js';
import {appendPart, deleteParts, readParts} from './uploadParts.js';
import {computeExpiry, deleteUpload, lockUploadRow} from './uploadRows.js';

export function terminateUpload(context, session, id) {
    return runCommand(context, {actor: session, action: 'media.upload'}, (command) => deleteUpload(command, id));
}

/** Terminates the upload when `operation` refuses its file, so that it reserves nothing. After a server error it can continue. */
async function terminateOnRefusal(context, session, upload, operation) {
    try {
        return await operation();
    } catch (error) {
        if (error instanceof ApiError && error.statusCode < 500) {
            await terminateUpload(context, session, upload.id);
        }

        throw error;
    }
}

/** Exchanges the upload's parts and reservation for the item that `storeFile()` writes, unless it is complete. Resolves to its row. */
async function markComplete(command, {id, mediaId, storeFile}) {
    const row = await lockUploadRow(command, id);

    if (!row) {
        throw createNotFoundError('id', id);
    }

    if (row.media_id) {
        return row;
    }

    await changeStorageUsed(command, -row.reserved_bytes);
    await storeFile();
    await deleteParts(command, id);

    return command.transaction.queryRow('UPDATE uploads SET media_id = $2, reserved_bytes = 0, expires_at = $3 WHERE id = $1 RETURNING *', [
        id,
        mediaId,
        computeExpiry(command.now),
    ]);
}

function joinParts(context, session, {id, command_id: commandId, metadata: destination}) {
    const options = createUploadOptions(session, commandId, destination);
    const [mediaId] = options.targetIds;
    // runCommand skips the operation when a multipart request with the same Idempotency-Key has stored the file meanwhile.
    const readResult = (command) => markComplete(command, {id, mediaId, storeFile: () => {}});

    return context.files.runWithFiles(async (fileWriter) => {
        const {original, defaultName} = await readParts(context, id, (content) => writeOriginal(content, {fileWriter}));

        return runCommand(context, {...options, readResult}, (command) =>
            markComplete(command, {id, mediaId, storeFile: () => storeUpload(command, {name: defaultName, ...destination, original})}),
        );
    });
}

/** Stores the file of an upload that has all of its bytes and no item, also after a killed process. Resolves to the upload's row. */
export async function completeUpload(context, session, upload) {
    const isPending = upload.received_bytes === upload.size_bytes && !upload.media_id;

    return isPending ? terminateOnRefusal(context, session, upload, () => joinParts(context, session, upload)) : upload;
}

/** Appends the stream `source` to the upload, and resolves to its new row. An unsupported file is refused at its first part. */
export async function appendContent(context, session, initialUpload, source) {
    let upload = initialUpload;

    while (source.readable) {
        const startOffset = upload.received_bytes;

        upload = await appendPart(context, session, upload, source);

        if (startOffset < MAX_SIGNATURE_BYTES && upload.received_bytes >= MAX_SIGNATURE_BYTES) {
            await terminateOnRefusal(context, session, upload, () => readParts(context, initialUpload.id, readFileFormat));
        }
    }

    return completeUpload(context, session, upload);
}
