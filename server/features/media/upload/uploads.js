import {assertWithinQuota, readStorage} from '../../accounts/storage.js';
import {ApiError, createNotFoundError, createValidationError} from '../../../platform/http/apiError.js';
import {createRecordId} from '../../../platform/http/idempotency.js';
import {enqueueUploadConversion} from '../conversion/conversionState.js';
import {applyOperationOnce, isOperationApplied} from '../mediaOperations.js';
import {assertBelowMediaLimit, countQuotaBytes, findMediaRow, insertMediaRow, readMediaRow} from '../mediaRows.js';
import {receiveUpload} from './receiveUpload.js';

/** Resolves to null, the top level, for a folder that no longer exists: it can be deleted while a phone still queues files for it. */
async function resolveFolderId(executor, accountId, {folderId}) {
    const folder = folderId && (await executor.queryRow('SELECT account_id FROM folders WHERE id = $1', [folderId]));

    if (folder && folder.account_id !== accountId) {
        throw createNotFoundError('folderId', folderId);
    }

    return folder ? folderId : null;
}

/** Creates an item from a multipart request, and resolves to its row. */
export async function uploadMedia(context, request) {
    const {database, eagerConverter, files} = context;
    const {accountId} = request.session;
    const scope = {accountId, id: createRecordId(request)};
    // Read before the search for an earlier attempt, so that it never includes the bytes of a concurrent one.
    const storage = await readStorage(database, accountId);
    const existingRow = await findMediaRow(database, scope);

    async function insertUpload(transaction, upload) {
        return insertMediaRow(transaction, context, {
            id: scope.id,
            account_id: accountId,
            folder_id: await resolveFolderId(transaction, accountId, upload),
            name: upload.name,
            ...(await enqueueUploadConversion(transaction, upload, {isReady: false})),
        });
    }

    if (existingRow) {
        return existingRow;
    }

    await assertBelowMediaLimit(database, accountId);

    return files.runWithFiles(async (reserveFile) => {
        const receivedUpload = await receiveUpload(request, {
            files,
            reserveFile,
            assertQuota: (sizeBytes) => assertWithinQuota(storage, sizeBytes),
            checkFields: (fields) => resolveFolderId(database, accountId, fields),
        });

        return eagerConverter.commitUpload(accountId, receivedUpload, (upload) =>
            database.runAccountTransaction(
                accountId,
                async (transaction) => (await findMediaRow(transaction, scope)) ?? insertUpload(transaction, upload),
            ),
        );
    });
}

function assertNoNewerFile(row, {baseRevision = row.revision}) {
    const fileRevision = Math.max(row.file_revision, row.pending_file_revision);

    if (fileRevision > baseRevision) {
        throw new ApiError('media_conflict', `The file was replaced at revision ${fileRevision}, got baseRevision ${baseRevision}`, {
            revision: row.revision,
        });
    }
}

/** Replaces the file of the item in the path, and resolves to its row. Only the growth in size counts against the quota. */
export async function replaceMediaFile(context, request) {
    const {database, eagerConverter, files} = context;
    const operation = {accountId: request.session.accountId, id: request.params.id, operationId: createRecordId(request)};
    const storage = await readStorage(database, operation.accountId);
    const row = await readMediaRow(database, operation);

    if (row.type === 'webpage') {
        throw createValidationError([{field: 'id', message: 'must refer to an image or a video, got a webpage'}]);
    }

    if (await isOperationApplied(database, operation)) {
        return readMediaRow(database, operation);
    }

    assertNoNewerFile(row, request.query);

    return files.runWithFiles(async (reserveFile) => {
        const receivedUpload = await receiveUpload(request, {
            files,
            reserveFile,
            assertQuota: (sizeBytes) => assertWithinQuota(storage, sizeBytes - countQuotaBytes(row)),
        });

        return eagerConverter.commitUpload(operation.accountId, receivedUpload, (upload) =>
            applyOperationOnce(context, operation, async (transaction, currentRow) => {
                // Another file can arrive during the transfer.
                assertNoNewerFile(currentRow, request.query);

                return {
                    ...(await enqueueUploadConversion(transaction, upload, {isReady: currentRow.status === 'ready'})),
                    pending_file_revision: currentRow.revision + 1,
                };
            }),
        );
    });
}
