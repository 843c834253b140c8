import {addAbortListener} from 'node:events';
import {createUneditedRenditions} from '../editing/editState.js';
import {TYPE_MODULES} from '../types/index.js';
import {ConversionError} from './conversionError.js';
import {runWithProgress} from './conversionProgress.js';
import {completeConversion, enqueueConversionJob, failConversion, failExhaustedConversions, findConversionRow} from './conversionState.js';
import {createBackdrop} from './images/backdrop.js';
import {createRenditionWriter} from './renditionWriter.js';

const SWEEP_INTERVAL_MS = 2_000;

/**
 * @typedef {import('../renditions.js').Rendition} Rendition
 *
 * @callback Converter
 * @param {object} input
 * @param {string} input.sourcePath The original, as a local file.
 * @param {number} input.rotation Clockwise degrees from the original to the item's upright picture.
 * @param {?import('@vitrina/contract').MediaEdits} [input.edits]
 * @param {AbortSignal} input.signal
 * @param {(ratio: number) => void} [input.onProgress] Takes 0 to 1.
 * @param {import('./renditionWriter.js').RenditionWriter} input.writeRenditions
 * @returns {Promise<?{renditions: Rendition[], width: number, height: number, durationSec?: number, pageKeys?: string[]}>}
 *     Null defers to the type's next task.
 *
 * @typedef {object} ConversionTask Each has its own queue, so slow files delay only each other.
 * @property {string} name Queued jobs store it, so it must not change.
 * @property {Converter} convertFile
 * @property {number} concurrency For one account.
 * @property {number} timeoutMs
 */

async function addBackdrop({mediaStore}, result, writeRenditions) {
    const thumbnail = result.renditions.find(({kind}) => kind === 'thumbnail');
    const {color, renditions} = await mediaStore.withLocalFile(thumbnail.key, (path) => createBackdrop(path, writeRenditions));

    return {...result, renditions: [...result.renditions, ...renditions], backdropColor: color};
}

/** The timeout excludes the download of the original, so that a slow media store fails no item. */
async function convertWithTimeout({name, convertFile, timeoutMs}, input) {
    const controller = new AbortController();
    const timer = setTimeout(
        () => controller.abort(new ConversionError('file_too_complex', `${name} exceeded its timeout of ${timeoutMs} ms`)),
        timeoutMs,
    );

    try {
        return await convertFile({...input, signal: AbortSignal.any([input.signal, controller.signal])});
    } finally {
        clearTimeout(timer);
    }
}

/**
 * Converts a restored original with its `edits`, and again without them for the editors. One transaction stores both results, so no player
 * receives the unedited file. Resolves to null when either needs a later task.
 */
async function convertRestoredFile(task, input) {
    const result = await convertWithTimeout(task, input);

    for (const uneditedTask of result ? [...task.previousTasks, task] : []) {
        const unedited = await convertWithTimeout(uneditedTask, {...input, edits: null, onProgress: undefined});

        if (unedited) {
            const {renditions, width, height, durationSec = null} = unedited;

            return {
                ...result,
                renditions: [...result.renditions, {...renditions.find(({kind}) => kind === 'primary'), kind: 'unedited'}],
                unedited: {width, height, durationSec, rotation: input.rotation},
            };
        }
    }

    return null;
}

function runConversion(context, {task, row, signal}) {
    const {database, files, mediaStore} = context;
    const restoredEdits = row.pending_restoration?.edits;
    const convertSource = restoredEdits ? convertRestoredFile : convertWithTimeout;

    return files.runWithFiles(async (fileWriter) => {
        const writeRenditions = createRenditionWriter(fileWriter);
        const result = await mediaStore.withLocalFile(row.source_key, (sourcePath) =>
            runWithProgress(context, row, (onProgress) =>
                convertSource(task, {
                    sourcePath,
                    rotation: row.pending_rotation,
                    edits: restoredEdits ?? row.pending_edits,
                    signal,
                    onProgress,
                    writeRenditions,
                }),
            ),
        );

        if (result) {
            const renditions = [...result.renditions, ...(await createUneditedRenditions(context, row, fileWriter))];

            await completeConversion(context, row, await addBackdrop(context, {...result, renditions}, writeRenditions));
        } else {
            await enqueueConversionJob(database, task.nextTaskName, {accountId: row.account_id, conversionId: row.conversion_id});
        }
    });
}

/** An error other than a ConversionError is rethrown, so that the queue retries the job. */
async function attemptConversion(context, {task, conversionId, signal}) {
    const row = await findConversionRow(context.database, conversionId);

    if (!row) {
        return;
    }

    try {
        await runConversion(context, {task, row, signal});
    } catch (error) {
        if (error instanceof ConversionError) {
            context.logger.warn({err: error, mediaId: row.id}, 'Media conversion failed');
            await failConversion(context, row, error.code);
        } else if (signal.aborted) {
            // A new job, so that a shutdown uses up no attempt. After a cancellation it finds no row.
            await enqueueConversionJob(context.database, task.name, {accountId: row.account_id, conversionId});
        } else {
            throw error;
        }
    }
}

export function registerConversionJobs(context) {
    const tasks = Object.values(TYPE_MODULES).flatMap(({conversionTasks = []}) =>
        conversionTasks.map((task, index) => ({
            ...task,
            previousTasks: conversionTasks.slice(0, index),
            nextTaskName: conversionTasks[index + 1]?.name,
        })),
    );
    const runningJobs = new Set();

    for (const [type, {renditionRenderer}] of Object.entries(TYPE_MODULES)) {
        if (renditionRenderer) {
            context.renditionRenderers.set(type, renditionRenderer);
        }
    }

    for (const task of tasks) {
        const {name: taskName, concurrency} = task;
        const executeTask = async ({conversionId}, {abortSignal: shutdownSignal}) => {
            const controller = new AbortController();
            const job = {conversionId, controller};
            const shutdownListener = addAbortListener(shutdownSignal, () => controller.abort());

            runningJobs.add(job);

            try {
                await attemptConversion(context, {task, conversionId, signal: controller.signal});
            } finally {
                runningJobs.delete(job);
                shutdownListener[Symbol.dispose]();
            }
        };

        context.jobs.addQueue({concurrency, tasks: {[taskName]: executeTask}});
    }

    context.bus.subscribe('conversionEnded', ({conversionId}) =>
        runningJobs.forEach((job) => job.conversionId === conversionId && job.controller.abort()),
    );
    context.scheduler.addTask('failExhaustedConversions', SWEEP_INTERVAL_MS, () => failExhaustedConversions(context));
}
