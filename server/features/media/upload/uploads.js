import {randomUUID} from 'node:crypto';
import {getMediaType} from '@vitrina/contract';
import {listPendingTargetIds} from '../../../platform/commands/commandResults.js';
import {deriveCommandId} from '../../../platform/commands/requestCommands.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {assertRecordsWritable} from '../../../platform/commands/scopeRules.js';
import {ApiError, createNotFoundError, createValidationError} from '../../../platform/http/apiError.js';
import {assertWithinQuota, readStorage} from '../../accounts/storage.js';
import {enqueueUploadConversion} from '../conversion/conversionState.js';
import {assertBelowMediaLimit, countQuotaBytes, insertMediaRow, readCommandMediaRow, readMediaRow, updateMediaRow} from '../mediaRows.js';
import {deletePendingOriginal, insertPendingOriginal, listOriginalKeys} from '../renditions.js';
import {receiveUpload} from './receiveUpload.js';

/**
 * Where an uploaded file goes: in place of the file of `mediaId`, or else into a new item.
 *
 * @typedef {{name?: string, folderId?: string, mediaId?: string, baseRevision?: number}} Destination
 */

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
        ...(await enqueueUploadConversion(command, original, {isReady: false})),
    });

    await insertPendingOriginal(command, row, original);
}

/** Makes the StoredFile `original` the next file of the item `id`. */
async function storeReplacement(command, {id, original, baseRevision}) {
    const row = await readCommandMediaRow(command, id);

    assertNoNewerFile(row, {baseRevision});
    await deletePendingOriginal(command, row);

    const [fileKey = null] = await listOriginalKeys(command.transaction, id);

    command.recordChange({resource: 'mediaFiles', ids: [id], before: {fileKey}, after: {fileKey: original.key}});
    await insertPendingOriginal(command, row, original);
    await updateMediaRow(command, row, {
        ...(await enqueueUploadConversion(command, original, {isReady: row.status === 'ready'})),
        pending_file_revision: row.revision + 1,
    });
}

/** @param {Destination & {original: import('../../../platform/storage/fileStore.js').StoredFile}} upload */
export function storeUpload(command, {mediaId, ...upload}) {
    return mediaId ? storeReplacement(command, {...upload, id: mediaId}) : insertUpload(command, upload);
}

/** Multipart and resumable uploads derive the same id from an Idempotency-Key, so a file that is sent both ways is stored once. */
export function deriveUploadCommandId({accountId}, idempotencyKey, {isReplacement}) {
    return idempotencyKey ? deriveCommandId(accountId, isReplacement ? '/media/:id/file' : '/media', idempotencyKey) : randomUUID();
}

/** Returns the CommandOptions for storeUpload. They have no write epoch, because a transfer outlasts later writes. */
export function createUploadOptions(actor, commandId, {mediaId}) {
    return {
        actor,
        action: mediaId ? 'media.replaceFile' : 'media.create',
        id: commandId,
        isIdempotent: true,
        targetIds: [mediaId ?? commandId],
    };
}

export async function isCommandApplied(executor, options) {
    return (await listPendingTargetIds(executor, options)).length === 0;
}

/**
 * Refuses a destination before the transfer; storeUpload checks it again. Resolves to the bytes of quota that the replaced file uses.
 *
 * @param {Destination} destination
 */
export async function checkDestination(executor, session, {mediaId, baseRevision, folderId}) {
    if (!mediaId) {
        await assertBelowMediaLimit(executor, session.accountId);
        await resolveFolderId(executor, session.accountId, folderId);

        return 0;
    }

    const row = await readMediaRow(executor, session, mediaId);

    if (!getMediaType(row).isFile) {
        throw createValidationError([{field: 'id', message: `must refer to an uploaded file, got a ${row.type}`}]);
    }

    await assertRecordsWritable(executor, session, {action: 'media.replaceFile', ids: [mediaId]});
    assertNoNewerFile(row, {baseRevision});

    return countQuotaBytes(row);
}

/**
 * Stores the file of a multipart request, and resolves to the item's row.
 *
 * @param {Destination} [destination] For a replacement. The request's fields describe a new item.
 */
export async function storeMultipartUpload(context, request, destination = {}) {
    const {database, files} = context;
    const {session, headers} = request;
    const isReplacement = Boolean(destination.mediaId);
    const options = createUploadOptions(session, deriveUploadCommandId(session, headers['idempotency-key'], {isReplacement}), destination);
    const [mediaId] = options.targetIds;
    // Read before the search for an earlier attempt, so that it never includes the bytes of a concurrent one.
    const storage = await readStorage(database, session.accountId);

    if (await isCommandApplied(database, options)) {
        return readMediaRow(database, session, mediaId);
    }

    const replacedBytes = await checkDestination(database, session, destination);

    return files.runWithFiles(async (fileWriter) => {
        const upload = await receiveUpload(request, {
            fileWriter,
            assertQuota: (sizeBytes) => assertWithinQuota(storage, sizeBytes - replacedBytes),
            checkFields: ({folderId}) => isReplacement || resolveFolderId(database, session.accountId, folderId),
        });
        const readResult = (command) => readCommandMediaRow(command, mediaId);

        return runCommand(context, {...options, activityId: headers['activity-id'], readResult}, (command) =>
            storeUpload(command, {...upload, ...destination}),
        );
    });
}
