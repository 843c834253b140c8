import {randomUUID} from 'node:crypto';
import {enqueueJob} from '../../../platform/jobs/enqueueJob.js';
import {getFileFormat} from '../fileFormats.js';
import {updateMediaRow} from '../mediaRows.js';

const MAX_ATTEMPTS = 4;
const SWEEP_BATCH_SIZE = 100;
const FIRST_TASK_NAMES = {image: 'convertImage', video: 'remuxVideo'};
const IDLE_COLUMNS = {
    conversion_id: null,
    pending_original_key: null,
    pending_size_bytes: 0,
    pending_file_revision: 0,
    pending_rotation: null,
    update_pending: false,
};

/** The new job takes over from the conversion's current job, if it has one. */
export function enqueueConversionJob(executor, taskName, conversionId, {delayMs} = {}) {
    return enqueueJob(executor, taskName, {conversionId}, {jobKey: conversionId, maxAttempts: MAX_ATTEMPTS, delayMs});
}

/** Queues a conversion, and resolves to the columns that the transaction must store in the item. They supersede any earlier conversion. */
export async function enqueueConversion(transaction, {type, rotation, conversionId = randomUUID(), delayMs}) {
    await enqueueConversionJob(transaction, FIRST_TASK_NAMES[type], conversionId, {delayMs});

    return {conversion_id: conversionId, pending_rotation: rotation, update_pending: true, failure_code: null};
}

/** Like enqueueConversion, for a new original. An item that `isReady` keeps its current file until the conversion completes. */
export async function enqueueUploadConversion(transaction, {key, sizeBytes, conversionId, delayMs}, {isReady}) {
    const {type} = getFileFormat(key);

    return {
        ...(await enqueueConversion(transaction, {type, rotation: 0, conversionId, delayMs})),
        pending_original_key: key,
        pending_size_bytes: sizeBytes,
        ...(!isReady && {type, status: 'processing', update_pending: false, size_bytes: sizeBytes}),
    };
}

/** Resolves to undefined once the conversion has ended or been superseded, or its item is deleted. */
export function findConversionRow(executor, conversionId) {
    return executor.queryRow('SELECT * FROM media WHERE conversion_id = $1', [conversionId]);
}

function endConversion(context, {account_id: accountId, conversion_id: conversionId}, getColumns) {
    return context.database.runAccountTransaction(accountId, async (transaction) => {
        const row = await findConversionRow(transaction, conversionId);

        if (row) {
            await updateMediaRow(transaction, context, row, {...IDLE_COLUMNS, ...getColumns(row)});
        }
    });
}

export function completeConversion(context, conversion, {renditionKey, thumbnailKey, width, height, durationSec = null}) {
    return endConversion(context, conversion, (row) => ({
        status: 'ready',
        rendition_key: renditionKey,
        thumbnail_key: thumbnailKey,
        width,
        height,
        duration_sec: durationSec,
        original_rotation: row.pending_rotation,
        ...(row.pending_original_key && {
            type: getFileFormat(row.pending_original_key).type,
            original_key: row.pending_original_key,
            size_bytes: row.pending_size_bytes,
            file_revision: row.pending_file_revision,
            uploaded_at: row.update_pending ? context.clock.now() : row.uploaded_at,
        }),
    }));
}

export function failConversion(context, conversion, failureCode) {
    return endConversion(context, conversion, (row) => ({
        failure_code: failureCode,
        ...(!row.update_pending && {status: 'failed', size_bytes: 0}),
    }));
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
