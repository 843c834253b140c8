import {createHash} from 'node:crypto';
import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {ENCODER_OPTIONS, findMediaRow, limitSize, openImage, storeNextVersion, THUMBNAIL_SIZE, updateMediaRow} from '../media/index.js';
import {computeNextAllowedAt} from './publicationRate.js';

/**
 * Stores `columns` and the optional `renditions`, unless they change nothing, the item is deleted, or another render was queued after the
 * one of `renderedRow`.
 */
function storeResult(context, renderedRow, columns, renditions) {
    return runCommand(context, {actor: createSystemActor(renderedRow.account_id), action: 'media.render'}, async (command) => {
        const row = await findMediaRow(command.transaction, command.actor, renderedRow.id);
        const isCurrent = row?.render_id === renderedRow.render_id;

        if (isCurrent && Object.entries(columns).some(([name, value]) => row[name] !== value)) {
            await updateMediaRow(command, row, {...columns, version: renditions && (await storeNextVersion(command, row, renditions))});
        }
    });
}

/** Encodes the images, and resolves to their renditions. */
async function writeSnapshots(fileWriter, {landscape, portrait}) {
    async function writeImage(kind, pipeline) {
        const {data, info} = await pipeline.jpeg(ENCODER_OPTIONS.jpg).toBuffer({resolveWithObject: true});

        return {...(await fileWriter.writeStream('public', 'jpg', [data])), kind, width: info.width, height: info.height};
    }

    return [
        await writeImage('landscape_snapshot', openImage(landscape)),
        await writeImage('portrait_snapshot', openImage(portrait)),
        await writeImage('thumbnail', limitSize(openImage(landscape), THUMBNAIL_SIZE)),
    ];
}

/**
 * Stores the result of `renderPage`. The images are published only when they have changed and, unless an operator waits for them, the
 * page's rate allows it. Otherwise players get no config and download nothing.
 */
export function storeRender(context, row, render) {
    const digest = createHash('sha256').update(render.landscape).update(render.portrait).digest('base64');
    const columns = {
        status: 'ready',
        update_pending: false,
        failure_code: null,
        display_mode: render.isFrameable ? 'live' : 'snapshot',
    };
    const now = context.clock.now();
    const isDeferred = row.status === 'ready' && !row.update_pending && row.snapshot_allowed_at > now;

    if (digest === row.snapshot_digest || isDeferred) {
        return storeResult(context, row, columns);
    }

    return context.files.runWithFiles(async (fileWriter) => {
        const renditions = await writeSnapshots(fileWriter, render);
        const allowedAt = computeNextAllowedAt(row.snapshot_allowed_at, now, Math.max(...renditions.map(({sizeBytes}) => sizeBytes)));

        await storeResult(context, row, {...columns, snapshot_digest: digest, snapshot_allowed_at: allowedAt}, renditions);
    });
}

/** A ready item keeps its pictures. When the fault is the page's, screens show those in place of a live frame with the site's error. */
export function storeRenderFailure(context, row, failureCode) {
    const isReady = row.status === 'ready';

    return storeResult(context, row, {
        status: isReady ? 'ready' : 'failed',
        update_pending: false,
        failure_code: failureCode,
        ...(isReady && failureCode.startsWith('page_') && {display_mode: 'snapshot'}),
    });
}
