import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {buffer as readBuffer} from 'node:stream/consumers';
import {createSystemActor} from '../../../platform/commands/actors.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {enqueueJob} from '../../../platform/jobs/enqueueJob.js';
import {applyPendingEdits} from '../editing/editState.js';
import {updateMediaRow} from '../mediaRows.js';
import {deletePendingOriginal, storeNextVersion} from '../renditions.js';
import {findTypeByExtension, TYPE_MODULES} from '../types/index.js';

const MAX_ATTEMPTS = 4;
const SWEEP_BATCH_SIZE = 100;
export const IDLE_COLUMNS = {
    conversion_id: null,
    conversion_progress: null,
    pending_size_bytes: 0,
    pending_file_revision: 0,
    pending_rotation: null,
    pending_edits: null,
    pending_restoration: null,
    update_pending: false,
};

const getOriginalType = (key) => findTypeByExtension(path.extname(key).slice(1));

/** True while the item `row` has an uploaded file that is not converted yet. An empty file is never accepted. */
export const hasPendingOriginal = (row) => row.pending_size_bytes > 0;

/** The new job replaces the conversion's current job, if it has one. */
export function enqueueConversionJob(executor, taskName, {accountId, conversionId}) {
    return enqueueJob(executor, taskName, {conversionId}, {accountId, jobKey: conversionId, maxAttempts: MAX_ATTEMPTS});
}

/** Queues a conversion, and resolves to the columns that the command must store in the item. They supersede any earlier conversion. */
export async function enqueueConversion({transaction, accountId}, {type, rotation, edits = null}) {
    const conversionId = randomUUID();

    await enqueueConversionJob(transaction, TYPE_MODULES[type].conversionTasks[0].name, {accountId, conversionId});

    return {
        conversion_id: conversionId,
        conversion_progress: null,
        pending_rotation: rotation,
        pending_edits: edits,
        update_pending: true,
        failure_code: null,
    };
}

/** Like enqueueConversion, for a new original. An item that `isReady` keeps its current file until the conversion completes. */
export async function enqueueUploadConversion(command, {key, sizeBytes}, {isReady}) {
    const type = getOriginalType(key);

    return {
        ...(await enqueueConversion(command, {type, rotation: 0})),
        pending_size_bytes: sizeBytes,
        pending_restoration: null,
        ...(!isReady && {type, status: 'processing', update_pending: false, size_bytes: sizeBytes}),
    };
}

/**
 * Resolves to the item's row, with the key of its newest original as `source_key`. Resolves to undefined once the conversion has ended or
 * been superseded, or its item is deleted.
 */
export function findConversionRow(executor, conversionId) {
    return executor.queryRow(
        `SELECT *,
                (SELECT key FROM renditions WHERE media_id = media.id AND kind = 'original' ORDER BY version DESC LIMIT 1) AS source_key
         FROM media WHERE conversion_id = $1`,
        [conversionId],
    );
}

/** Stores the columns that `prepareColumns(command, row)` resolves to, unless the conversion has already ended. */
function updateConversion(context, {account_id: accountId, conversion_id: conversionId}, prepareColumns) {
    return runCommand(context, {actor: createSystemActor(accountId), action: 'media.convert'}, async (command) => {
        const row = await findConversionRow(command.transaction, conversionId);

        if (row) {
            await updateMediaRow(command, row, await prepareColumns(command, row));
        }
    });
}

function endConversion(context, conversion, prepareColumns) {
    return updateConversion(context, conversion, async (command, row) => ({...IDLE_COLUMNS, ...(await prepareColumns(command, row))}));
}

export function storeConversionProgress(context, conversion, ratio) {
    return updateConversion(context, conversion, () => ({conversion_progress: ratio}));
}

const isReplacingFile = (row) => hasPendingOriginal(row) && row.pending_file_revision !== row.file_revision;

/** Resolves to null for a lost or unreadable thumbnail, since replacing the file is the remedy for that. */
async function readReplacedThumbnail({mediaStore, logger}, row) {
    const key = isReplacingFile(row) && row.keys_by_kind?.thumbnail;

    try {
        return key ? await readBuffer(mediaStore.readStream(key)) : null;
    } catch (error) {
        if (error.code === 'storage_unavailable') {
            throw error;
        }

        logger.warn({err: error}, `Could not read the thumbnail ${key}`);

        return null;
    }
}

/** Returns the `file_revision` of the pending original, and records the replacement for the reports. */
function adoptFileRevision(command, row, replacedThumbnail) {
    if (isReplacingFile(row)) {
        command.recordChange({
            resource: 'fileVersions',
            ids: [row.id],
            before: {fileRevision: row.file_revision, thumbnail: replacedThumbnail},
            after: {fileRevision: row.pending_file_revision},
        });
    }

    return row.pending_file_revision;
}

export async function completeConversion(
    context,
    conversion,
    {renditions, width, height, durationSec = null, pageKeys = null, backdropColor = null, unedited = null},
) {
    // Read before the transaction, so that a stalled store does not hold the account's lock.
    const replacedThumbnail = await readReplacedThumbnail(context, conversion);

    return endConversion(context, conversion, async (command, row) => ({
        status: 'ready',
        ...(await applyPendingEdits(command, row)),
        version: await storeNextVersion(command, row, renditions),
        width,
        height,
        duration_sec: durationSec,
        page_keys: pageKeys,
        backdrop_color: backdropColor,
        ...(hasPendingOriginal(row) && {
            // The point belongs to the replaced picture.
            ...(row.update_pending && {focal_point: null}),
            [row.page_url ? 'linked_type' : 'type']: getOriginalType(row.source_key),
            size_bytes: row.pending_size_bytes,
            file_revision: adoptFileRevision(command, row, replacedThumbnail),
            edit_revision: row.revision + 1,
            uploaded_at: row.update_pending && !row.page_url ? command.now : row.uploaded_at,
            ...(row.pending_restoration && {
                focal_point: row.pending_restoration.focalPoint,
                edits: row.pending_restoration.edits,
                unedited,
            }),
        }),
    }));
}

export function failConversion(context, conversion, failureCode) {
    return endConversion(context, conversion, async (command, row) => {
        await deletePendingOriginal(command, row);

        return {failure_code: failureCode, ...(!row.update_pending && {status: 'failed', size_bytes: 0})};
    });
}

/** Fails each conversion whose job has no attempt left, whether the last one threw or died with its process. */
export async function failExhaustedConversions(context) {
    const rows = await context.database.queryRows(
        `SELECT * FROM media WHERE conversion_id IS NOT NULL AND NOT EXISTS (
             SELECT FROM graphile_worker.jobs WHERE key = conversion_id::text AND (attempts < max_attempts OR locked_at IS NOT NULL)
         ) ORDER BY conversion_id LIMIT ${SWEEP_BATCH_SIZE}`,
    );

    for (const row of rows) {
        await context.database.query('SELECT FROM graphile_worker.remove_job($1)', [row.conversion_id]);
        await failConversion(context, row, 'processing_failed');
    }
}
