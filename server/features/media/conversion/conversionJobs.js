import {addAbortListener} from 'node:events';
import {MS_PER_MINUTE} from '@vitrina/contract';
import {ConversionError} from './conversionError.js';
import {completeConversion, enqueueConversionJob, failConversion, failExhaustedConversions, findConversionRow} from './conversionState.js';
import {convertImage, convertLargeImage} from './images/imageConverters.js';
import {remuxVideo, transcodeVideo} from './videos/videoConverters.js';

const SWEEP_INTERVAL_MS = 2_000;

/**
 * @callback Converter
 * @param {{sourcePath: string, rotation: number, signal?: AbortSignal, reserveOutputs: (formats) => Promise<{key, format, path}[]>}} input
 * @returns {Promise<?{renditionKey, thumbnailKey, width, height, durationSec?}>} null leaves the file to the lane `nextTaskName`.
 */

/** Each task has its own lane, so slow files delay only each other. */
const CONVERSION_TASKS = {
    convertImage: {convertFile: convertImage, concurrency: 2, timeoutMs: 10 * MS_PER_MINUTE, nextTaskName: 'convertLargeImage'},
    convertLargeImage: {convertFile: convertLargeImage, concurrency: 1, timeoutMs: 15 * MS_PER_MINUTE},
    remuxVideo: {convertFile: remuxVideo, concurrency: 2, timeoutMs: 30 * MS_PER_MINUTE, nextTaskName: 'transcodeVideo'},
    transcodeVideo: {convertFile: transcodeVideo, concurrency: 1, timeoutMs: 240 * MS_PER_MINUTE},
};

/** With `commitPromise`, `row` is not stored yet, and the result waits for the transaction that stores it. */
export function runConversion(context, {taskName, row, signal, commitPromise}) {
    const {database, files} = context;
    const {convertFile, nextTaskName} = CONVERSION_TASKS[taskName];

    return files.runWithFiles(async (reserveFile) => {
        async function reserveOutput(format) {
            const key = await reserveFile('public', format);

            return {key, format, path: files.getFilePath(key)};
        }

        const result = await convertFile({
            sourcePath: files.getFilePath(row.pending_original_key ?? row.original_key),
            rotation: row.pending_rotation,
            signal,
            reserveOutputs: (formats) => Promise.all(formats.map(reserveOutput)),
        });

        await commitPromise;

        if (result) {
            await files.syncFiles([result.renditionKey, result.thumbnailKey]);
            await completeConversion(context, row, result);
        } else {
            await enqueueConversionJob(database, nextTaskName, row.conversion_id);
        }
    });
}

/** An error other than a ConversionError is rethrown, so that the queue retries the job. */
async function attemptConversion(context, {taskName, conversionId, signal}) {
    const row = await findConversionRow(context.database, conversionId);

    if (!row) {
        return;
    }

    try {
        await runConversion(context, {taskName, row, signal});
    } catch (error) {
        if (error instanceof ConversionError) {
            context.logger.warn({err: error, mediaId: row.id}, 'Media conversion failed');
            await failConversion(context, row, error.code);
        } else if (signal.aborted) {
            // A new job, so that a shutdown uses up no attempt. After a cancellation it finds no row.
            await enqueueConversionJob(context.database, taskName, conversionId);
        } else {
            throw error;
        }
    }
}

export function registerConversionJobs(context) {
    const runningJobs = new Set();

    for (const [taskName, {concurrency, timeoutMs}] of Object.entries(CONVERSION_TASKS)) {
        const executeTask = async ({conversionId}, {abortSignal: shutdownSignal}) => {
            const controller = new AbortController();
            const job = {conversionId, controller};
            const shutdownListener = addAbortListener(shutdownSignal, () => controller.abort());
            const timer = setTimeout(
                () => controller.abort(new ConversionError('processing_failed', `${taskName} exceeded its timeout of ${timeoutMs} ms`)),
                timeoutMs,
            );

            runningJobs.add(job);

            try {
                await attemptConversion(context, {taskName, conversionId, signal: controller.signal});
            } finally {
                runningJobs.delete(job);
                clearTimeout(timer);
                shutdownListener[Symbol.dispose]();
            }
        };

        context.jobs.addQueue({concurrency, tasks: {[taskName]: executeTask}});
    }

    context.bus.subscribe('conversionEnded', ({conversionId}) =>
        runningJobs.forEach((job) => job.conversionId === conversionId && job.controller.abort()),
    );
    context.scheduler.addTask('failExhaustedConversions', SWEEP_INTERVAL_MS, () => failExhaustedConversions(context));

    return {hasRunningJobs: () => runningJobs.size > 0};
}
