import {getMediaType, MS_PER_MINUTE, STRIP_FRAME_COUNT} from '@vitrina/contract';
import sharp from 'sharp';
import {createSystemActor} from '../../../platform/commands/actors.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {enqueueJob} from '../../../platform/jobs/enqueueJob.js';
import {createRenditionWriter} from '../conversion/renditionWriter.js';
import {probeVideo} from '../conversion/videos/videoProbe.js';
import {extractFrame} from '../conversion/videos/videoThumbnail.js';
import {findMediaRow, readCommandMediaRow, updateMediaRow} from '../mediaRows.js';
import {insertRenditions} from '../renditions.js';
import {getUneditedKey} from './editState.js';

const MAX_ATTEMPTS = 3;
const TIMEOUT_MS = 2 * MS_PER_MINUTE;
const FRAME_SIZE = 240;

const isStripMissing = (row) => getMediaType(row).fileEdits.includes('trim') && row.status === 'ready' && !row.keys_by_kind.frame_strip;

/** Queues the strip of a ready video that has none, and resolves to the item's row. */
export async function requestFrameStrip(command, id) {
    const {transaction, accountId} = command;
    const row = await readCommandMediaRow(command, id);

    if (isStripMissing(row)) {
        await enqueueJob(
            transaction,
            'renderFrameStrip',
            {accountId, id},
            {accountId, jobKey: `frameStrip:${id}`, maxAttempts: MAX_ATTEMPTS},
        );
    }

    return row;
}

async function writeStrip({sourcePath, outputPath, signal}) {
    const video = await probeVideo(sourcePath, signal);
    const frames = [];

    for (let index = 0; index < STRIP_FRAME_COUNT; index++) {
        const positionSec = ((index + 0.5) / STRIP_FRAME_COUNT) * video.durationSec;
        const extractFrameAt = (position) =>
            extractFrame({sourcePath, video, outputPath, signal}, {positionSec: position, maxSize: FRAME_SIZE});
        const frame = await extractFrameAt(positionSec);

        // No frame starts after a position within the last one.
        frames.push(frame.length > 0 ? frame : (frames.at(-1) ?? (await extractFrameAt(0))));
    }

    return sharp(frames, {join: {across: STRIP_FRAME_COUNT}})
        .jpeg()
        .toFile(outputPath);
}

async function renderFrameStrip(context, {accountId, id}, shutdownSignal) {
    const {database, files, mediaStore} = context;
    const actor = createSystemActor(accountId);
    const row = await findMediaRow(database, actor, id);

    if (!isStripMissing(row)) {
        return;
    }

    const sourceKey = getUneditedKey(row);
    const signal = AbortSignal.any([shutdownSignal, AbortSignal.timeout(TIMEOUT_MS)]);

    await files.runWithFiles(async (fileWriter) => {
        const renditions = await createRenditionWriter(fileWriter)([{kind: 'frame_strip', format: 'jpg'}], async ([{path: outputPath}]) => [
            await mediaStore.withLocalFile(sourceKey, (sourcePath) => writeStrip({sourcePath, outputPath, signal})),
        ]);

        await runCommand(context, {actor, action: 'media.convert'}, async (command) => {
            const currentRow = await findMediaRow(command.transaction, actor, id);

            if (isStripMissing(currentRow) && getUneditedKey(currentRow) === sourceKey) {
                await insertRenditions(command, {mediaId: id, version: currentRow.version}, renditions);
                await updateMediaRow(command, currentRow, {});
            }
        });
    });
}

export function registerFrameStripJob(context) {
    context.jobs.addQueue({
        concurrency: 1,
        tasks: {renderFrameStrip: (payload, {abortSignal}) => renderFrameStrip(context, payload, abortSignal)},
    });
}
