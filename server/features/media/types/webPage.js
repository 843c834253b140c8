import {randomUUID} from 'node:crypto';
import {enqueueJob} from '../../../platform/jobs/enqueueJob.js';
import {deletePendingOriginal} from '../renditions.js';

export const RENDER_JOB_KEY_PREFIX = 'renderWebPage:';

/** The feature `webPages` runs the job. */
export function enqueueRenderJob(executor, {accountId, id}, priority) {
    return enqueueJob(executor, 'renderWebPage', {accountId, id}, {accountId, jobKey: `${RENDER_JOB_KEY_PREFIX}${id}`, priority});
}

/** Queues a render of the item `row`, and resolves to the columns that `command` must store in it. They cancel a linked file's conversion. */
export async function enqueueRender(command, row) {
    const {transaction, accountId, now} = command;
    const isReady = row.status === 'ready';

    await enqueueRenderJob(transaction, {accountId, id: row.id});

    if (row.conversion_id) {
        await deletePendingOriginal(command, row);
    }

    return {
        status: isReady ? 'ready' : 'processing',
        update_pending: isReady,
        failure_code: null,
        render_id: randomUUID(),
        render_queued_at: now,
        download_allowed_at: null,
        conversion_id: null,
        conversion_progress: null,
        pending_size_bytes: 0,
    };
}

/** A client that does not know `linkedFile` shows a picture of the file as the page's snapshots. */
function formatLinkedFile({linked_type: type, keys_by_kind: keys, page_keys: pageKeys}, files) {
    const pictureUrl = files.getFileUrl(keys.frame ?? keys.primary);

    return {
        linkedFile: {type, url: files.getFileUrl(keys.primary)},
        pageCount: pageKeys?.length,
        displayMode: 'snapshot',
        snapshotUrls: {landscape: pictureUrl, portrait: pictureUrl},
    };
}

function formatSnapshots({display_mode: displayMode, keys_by_kind: keys}, files) {
    return {
        displayMode,
        snapshotUrls: keys?.landscape_snapshot
            ? {landscape: files.getFileUrl(keys.landscape_snapshot), portrait: files.getFileUrl(keys.portrait_snapshot)}
            : null,
    };
}

/** @type {import('./index.js').TypeModule} */
export const webPageModule = {
    async prepareCreation(command, {url, hideOverlays, zoom}) {
        return {page_url: url, hide_overlays: hideOverlays, zoom, ...(await enqueueRender(command, {id: command.id}))};
    },

    async prepareChanges(command, row, {url = row.page_url, hideOverlays = row.hide_overlays, zoom = row.zoom}) {
        const isSamePage = url === row.page_url && hideOverlays === row.hide_overlays;

        if (isSamePage && zoom === row.zoom) {
            return {};
        }

        return {
            page_url: url,
            hide_overlays: hideOverlays,
            zoom,
            // Screens keep the last picture until the render shows whether the page can be framed.
            display_mode: isSamePage ? row.display_mode : row.display_mode && 'snapshot',
            ...(await enqueueRender(command, row)),
        };
    },

    formatSource: (row, files) => ({
        url: row.page_url,
        zoom: row.zoom,
        ...(row.failure_code?.startsWith('page_') && {isPageFailing: true}),
        ...(row.linked_type ? formatLinkedFile : formatSnapshots)(row, files),
    }),
};
