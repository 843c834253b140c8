import {getMediaType} from '@vitrina/contract';
import {listPendingTargetIds} from '../../../platform/commands/commandResults.js';
import {createCommandOptions} from '../../../platform/commands/requestCommands.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {ApiError, createNotFoundError, createValidationError} from '../../../platform/http/apiError.js';
import {assertWithinQuota, readStorage} from '../../accounts/storage.js';
import {enqueueUploadConversion} from '../conversion/conversionState.js';
import {assertBelowMediaLimit, countQuotaBytes, insertMediaRow, readCommandMediaRow, readMediaRow, updateMediaRow} from '../mediaRows.js';
import {deletePendingOriginal, insertPendingOriginal} from '../renditions.js';
import {receiveUpload} from './receiveUpload.js';

/** Resolves to null, the top level, for a folder that no longer exists: it can be deleted while a phone still queues files for it. */
async function resolveFolderId(executor, accountId, folderId) {
    const folder = folderId && (await executor.queryRow('SELECT account_id FROM folders WHERE id = $1', [folderId]));

    if (folder && folder.account_id !== accountId) {
        throw createNotFoundError('folderId', folderId);
    }

    return folder ? folderId : null;
}

function assertNoNewerFile(row, {baseRevision = row.revision}) {
    const fileRevision = Math.max(row.file_revision, row.pending_file_revision);

    if (fileRevision > baseRevision) {
        throw new ApiError('media_conflict', `The file was replaced at revision ${fileRevision}, got baseRevision ${baseRevision}`, {
            revision: row.revision,
        });
    }
}

/** Creates an item from the StoredFile `original`. */
async function insertUpload(command, {original, name, folderId}) {
    const row = await insertMediaRow(command, {
        folder_id: await resolveFolderId(command.transaction, command.accountId, folderId),
        name,
        ...(await enqueueUploadConversion(command.transaction, original, {isReady: false})),
    });

    await insertPendingOriginal(command, row, original);
}

/** Makes the StoredFile `original` the next file of the item `id`. */
async function storeReplacement(command, {id, original, baseRevision}) {
    const row = await readCommandMediaRow(command, id);

    assertNoNewerFile(row, {baseRevision});
    await deletePendingOriginal(command, row);
    await insertPendingOriginal(command, row, original);
    await updateMediaRow(command, row, {
        ...(await enqueueUploadConversion(command.transaction, original, {isReady: row.status === 'ready'})),
        pending_file_revision: row.revision + 1,
    });
}

async function isCommandApplied(database, options) {
    return (await listPendingTargetIds(database, options)).length === 0;
}

/** Creates an item from a multipart request, and resolves to its row. */
export async function uploadMedia(context, request) {
    const {database, files} = context;
    const {session} = request;
    const options = createCommandOptions(request, {readResult: readCommandMediaRow});
    // Read before the search for an earlier attempt, so that it never includes the bytes of a concurrent one.
    const storage = await readStorage(database, session.accountId);

    if (await isCommandApplied(database, options)) {
        return readMediaRow(database, session, options.id);
    }

    await assertBelowMediaLimit(database, session.accountId);

    return files.runWithFiles(async (fileWriter) => {
        const upload = await receiveUpload(request, {
            fileWriter,
            assertQuota: (sizeBytes) => assertWithinQuota(storage, sizeBytes),
            checkFields: ({folderId}) => resolveFolderId(database, session.accountId, folderId),
        });

        return runCommand(context, options, (command) => insertUpload(command, upload));
    });
}

/** Replaces the file of the item in the path, and resolves to its row. Only the growth in size counts against the quota. */
export async function replaceMediaFile(context, request) {
    const {database, files} = context;
    const {session, query} = request;
    const {id} = request.params;
    const options = createCommandOptions(request, {targetIds: [id], readResult: (command) => readCommandMediaRow(command, id)});
    const storage = await readStorage(database, session.accountId);
    const row = await readMediaRow(database, session, id);

    if (!getMediaType(row).isFile) {
        throw createValidationError([{field: 'id', message: `must refer to an image or a video, got a ${row.type}`}]);
    }

    if (await isCommandApplied(database, options)) {
        return readMediaRow(database, session, id);
    }

    // Checked again after the transfer, during which another file can arrive.
    assertNoNewerFile(row, query);

    return files.runWithFiles(async (fileWriter) => {
        const {original} = await receiveUpload(request, {
            fileWriter,
            assertQuota: (sizeBytes) => assertWithinQuota(storage, sizeBytes - countQuotaBytes(row)),
        });

        return runCommand(context, options, (command) => storeReplacement(command, {id, original, baseRevision: query.baseRevision}));
    });
}
