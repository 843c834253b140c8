import {addAbortListener} from 'node:events';
import {ConversionError} from '../media/conversion/conversionError.js';
import {createBackdrop} from '../media/conversion/images/backdrop.js';
import {createRenditionWriter} from '../media/conversion/renditionWriter.js';
import {insertRenditions, storeUpgradedRenditions} from '../media/renditions.js';
import {readDemands} from './renditionDemand.js';
import {runRenditionCommand} from './renditionPlanning.js';
import {publishRenditions} from './renditionPublishing.js';
import {enqueuePlan, enqueueRender, selectRenderTaskName} from './renditionQueue.js';

const DEMAND_CHECK_INTERVAL_MS = 2_000;

async function findDemand(context, {accountId, mediaId, requestId}) {
    return (await readDemands(context, {accountId, mediaIds: [mediaId]})).get(requestId);
}

/** The plan covers a screen that has begun to need the file since the check. */
function cancelRequest(context, {accountId, mediaId, requestId}) {
    return runRenditionCommand(context, accountId, async ({transaction}) => {
        await transaction.query("DELETE FROM rendition_requests WHERE id = $1 AND status = 'started'", [requestId]);
        await enqueuePlan(transaction, {accountId, mediaIds: [mediaId]});
    });
}

// Both functions below write files, and resolve to a function that stores them in a command. That one resolves to the key of the file that
// is deleted with the request, if any.

async function renderFormat(renderer, input) {
    const renditions = await renderer.renderRendition(input);

    return async (command) => {
        await insertRenditions(command, {mediaId: input.row.id, version: input.row.version}, renditions);

        return renditions[0]?.key;
    };
}

async function renderUpgrade(renderer, input, {mediaStore}) {
    const {row, primary, writeRenditions} = input;
    const {sizeBytes} = (await mediaStore.readMetadata(primary.key)) ?? {};
    const renditions = await renderer.upgradePrimary({...input, primary: {...primary, sizeBytes}});
    const backdrop = await mediaStore.withLocalFile(row.keys_by_kind.thumbnail, (path) => createBackdrop(path, writeRenditions));

    return (command) =>
        storeUpgradedRenditions(command, row, {renditions: [...renditions, ...backdrop.renditions], backdropColor: backdrop.color});
}

/** Does nothing when the item has another version, or another process has completed the request. */
async function completeRequest(command, {id, media}, storeFiles) {
    const {transaction, accountId} = command;
    const isCurrent = await transaction.queryRow(
        `SELECT FROM rendition_requests AS requests JOIN media ON media.id = media_id
         WHERE requests.id = $1 AND requests.status = 'started' AND version = $2`,
        [id, media.version],
    );

    if (!isCurrent) {
        return;
    }

    await transaction.query("UPDATE rendition_requests SET status = 'rendered', rendition_key = $2, used_at = $3 WHERE id = $1", [
        id,
        await storeFiles(command),
        command.now,
    ]);

    const hasBacklog = await transaction.queryRow(
        "SELECT FROM rendition_requests WHERE status = 'queued' AND account_id = $1 AND task_name = $2 LIMIT 1",
        [accountId, selectRenderTaskName(media)],
    );

    // During a backlog the periodic task publishes, so that a playlist of 500 pictures does not send 500 configs to each screen.
    if (!hasBacklog) {
        await publishRenditions(command);
    }
}

async function renderDemand(context, demand, signal) {
    const {database, files, mediaStore, renditionRenderers} = context;
    const {media, primary, format} = demand;
    const row = await database.queryRow(
        `SELECT *, (SELECT key FROM renditions WHERE media_id = id AND version = media.version AND kind = 'original') AS original_key
         FROM media WHERE id = $1 AND version = $2`,
        [media.id, media.version],
    );

    if (!row) {
        return;
    }

    await files.runWithFiles(async (fileWriter) => {
        const writeRenditions = createRenditionWriter(fileWriter);
        const input = {
            row,
            primary,
            format,
            originalKey: row.original_key,
            signal,
            withLocalFile: mediaStore.withLocalFile,
            writeRenditions,
        };
        const storeFiles = await (format ? renderFormat : renderUpgrade)(renditionRenderers.get(media.type), input, context);

        await runRenditionCommand(context, row.account_id, (command) => completeRequest(command, demand, storeFiles));
    });
}

/**
 * Renders the file of one request, and stops when no screen needs it any more. After a ConversionError the request stays `started` until the
 * next sweep, and its screens play another file of the item. Any other error is rethrown, so that the queue retries the job.
 *
 * @param {{accountId: string, mediaId: string, requestId: string}} job
 */
export async function runRenderJob(context, job, {shutdownSignal, timeoutMs}) {
    const {database, logger} = context;
    const {rowCount} = await database.query(
        "UPDATE rendition_requests SET status = 'started' WHERE id = $1 AND status IN ('queued', 'started')",
        [job.requestId],
    );

    if (rowCount === 0) {
        return;
    }

    const demand = await findDemand(context, job);

    if (!demand) {
        await cancelRequest(context, job);

        return;
    }

    const controller = new AbortController();
    const shutdownListener = addAbortListener(shutdownSignal, () => controller.abort());
    const timeoutTimer = setTimeout(
        () => controller.abort(new ConversionError('processing_failed', `The render exceeded its timeout of ${timeoutMs} ms`)),
        timeoutMs,
    );
    const demandTimer = setInterval(async () => {
        // The render continues through a database outage.
        if (!(await findDemand(context, job).catch(() => demand))) {
            controller.abort();
        }
    }, DEMAND_CHECK_INTERVAL_MS);

    try {
        await renderDemand(context, demand, controller.signal);
    } catch (error) {
        if (error instanceof ConversionError) {
            logger.warn({err: error, requestId: job.requestId}, 'Could not render a file for screens');
        } else if (controller.signal.aborted) {
            // A new job, so that a shutdown uses up no attempt. Without a demand, it cancels the request.
            await enqueueRender(database, job.accountId, demand);
        } else {
            throw error;
        }
    } finally {
        clearTimeout(timeoutTimer);
        clearInterval(demandTimer);
        shutdownListener[Symbol.dispose]();
    }
}
