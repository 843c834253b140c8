import {createHash} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {SNAPSHOT_SIZES} from '@vitrina/contract';
import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {
    deleteOriginals,
    ENCODER_OPTIONS,
    findMediaRow,
    limitSize,
    openImage,
    storeNextVersion,
    THUMBNAIL_SIZE,
    updateMediaRow,
} from '../media/index.js';
import {computeNextAllowedAt} from './publicationRate.js';

const UNLINKED_COLUMNS = {
    linked_type: null,
    link_state: null,
    size_bytes: 0,
    width: null,
    height: null,
    duration_sec: null,
    page_keys: null,
    backdrop_color: null,
};

/** Runs `operation(command, row)`, unless the item is deleted, or another render or a conversion began after the render of `renderedRow`. */
export function runResultCommand(context, renderedRow, operation) {
    return runCommand(context, {actor: createSystemActor(renderedRow.account_id), action: 'media.render'}, async (command) => {
        const row = await findMediaRow(command.transaction, command.actor, renderedRow.id);

        if (row?.render_id === renderedRow.render_id && !row.conversion_id) {
            await operation(command, row);
        }
    });
}

/** Stores `columns` and the optional snapshot `renditions`, unless they change nothing. */
export function storeResult(context, renderedRow, columns, renditions) {
    return runResultCommand(context, renderedRow, async (command, row) => {
        if (renditions && row.linked_type) {
            await deleteOriginals(command, row);
        }

        if (Object.entries(columns).some(([name, value]) => !isDeepStrictEqual(row[name], value))) {
            await updateMediaRow(command, row, {...columns, version: renditions && (await storeNextVersion(command, row, renditions))});
        }
    });
}

/** Encodes the images, and resolves to their renditions. A zoomed viewport is rounded, so its image can be a few pixels off. */
async function writeSnapshots(fileWriter, {landscape, portrait}) {
    async function writeImage(kind, pipeline) {
        const {data, info} = await pipeline.jpeg(ENCODER_OPTIONS.jpg).toBuffer({resolveWithObject: true});

        return {...(await fileWriter.writeStream('public', 'jpg', [data])), kind, width: info.width, height: info.height};
    }

    return [
        await writeImage('landscape_snapshot', openImage(landscape).resize({...SNAPSHOT_SIZES.landscape, position: 'left top'})),
        await writeImage('portrait_snapshot', openImage(portrait).resize({...SNAPSHOT_SIZES.portrait, position: 'left top'})),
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
        ...UNLINKED_COLUMNS,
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
