import {createHash} from 'node:crypto';
import {ENCODER_OPTIONS, limitSize, openImage, THUMBNAIL_SIZE} from '../media/conversion/images/imageRendering.js';
import {findMediaRow, updateMediaRow} from '../media/mediaRows.js';

/** Writes `columns`, unless they change nothing, the item is deleted, or another render was queued after the one of `renderedRow`. */
function storeColumns(context, renderedRow, columns) {
    const {account_id: accountId, id} = renderedRow;

    return context.database.runAccountTransaction(accountId, async (transaction) => {
        const row = await findMediaRow(transaction, {accountId, id});
        const isCurrent = row?.render_id === renderedRow.render_id;

        if (isCurrent && Object.entries(columns).some(([name, value]) => row[name] !== value)) {
            await updateMediaRow(transaction, context, row, columns);
        }
    });
}

/** Encodes the images, and resolves to the columns that hold their keys. */
async function writeSnapshots(files, reserveFile, {landscape, portrait}) {
    async function writeImage(pipeline) {
        const key = await reserveFile('public', 'jpg');

        await pipeline.jpeg(ENCODER_OPTIONS.jpg).toFile(files.getFilePath(key));

        return key;
    }

    const columns = {
        landscape_snapshot_key: await writeImage(openImage(landscape)),
        portrait_snapshot_key: await writeImage(openImage(portrait)),
        thumbnail_key: await writeImage(limitSize(openImage(landscape), THUMBNAIL_SIZE)),
    };

    await files.syncFiles(Object.values(columns));

    return columns;
}

/** Stores the result of `renderPage`. Unchanged images keep their files, so players download nothing. */
export function storeRender(context, row, render) {
    const digest = createHash('sha256').update(render.landscape).update(render.portrait).digest('base64');

    return context.files.runWithFiles(async (reserveFile) =>
        storeColumns(context, row, {
            status: 'ready',
            update_pending: false,
            failure_code: null,
            display_mode: render.isFrameable ? 'live' : 'snapshot',
            snapshot_digest: digest,
            ...(digest !== row.snapshot_digest && (await writeSnapshots(context.files, reserveFile, render))),
        }),
    );
}

/** A ready item keeps its pictures. When the fault is the page's, screens show those in place of a live frame with the site's error. */
export function storeRenderFailure(context, row, failureCode) {
    const isReady = row.status === 'ready';

    return storeColumns(context, row, {
        status: isReady ? 'ready' : 'failed',
        update_pending: false,
        failure_code: failureCode,
        ...(isReady && failureCode.startsWith('page_') && {display_mode: 'snapshot'}),
    });
}
