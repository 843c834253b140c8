import {randomUUID} from 'node:crypto';
import {enqueueJob} from '../../../platform/jobs/enqueueJob.js';

export const RENDER_JOB_KEY_PREFIX = 'renderWebPage:';

/** The feature `webPages` runs the job. */
export function enqueueRenderJob(executor, {accountId, id}, priority) {
    return enqueueJob(executor, 'renderWebPage', {accountId, id}, {accountId, jobKey: `${RENDER_JOB_KEY_PREFIX}${id}`, priority});
}

/** Queues a render of the item `{id, status}`, and resolves to the columns that `command` must store in it. */
export async function enqueueRender({transaction, accountId, now}, {id, status}) {
    const isReady = status === 'ready';

    await enqueueRenderJob(transaction, {accountId, id});

    return {
        status: isReady ? 'ready' : 'processing',
        update_pending: isReady,
        failure_code: null,
        render_id: randomUUID(),
        render_queued_at: now,
    };
}

/** @type {import('./index.js').TypeModule} */
export const webPageModule = {
    async prepareCreation(command, {url, hideOverlays}) {
        return {page_url: url, hide_overlays: hideOverlays, ...(await enqueueRender(command, {id: command.id}))};
    },

    async prepareChanges(command, row, {url = row.page_url, hideOverlays = row.hide_overlays}) {
        if (url === row.page_url && hideOverlays === row.hide_overlays) {
            return {};
        }

        return {
            page_url: url,
            hide_overlays: hideOverlays,
            // Screens keep the last picture until the render shows whether the page can be framed.
            display_mode: row.display_mode && 'snapshot',
            ...(await enqueueRender(command, row)),
        };
    },

    formatSource: ({page_url: url, display_mode: displayMode, failure_code: failureCode, keys_by_kind: keys}, files) => ({
        url,
        displayMode,
        ...(failureCode?.startsWith('page_') && {isPageFailing: true}),
        snapshotUrls: keys?.landscape_snapshot
            ? {landscape: files.getFileUrl(keys.landscape_snapshot), portrait: files.getFileUrl(keys.portrait_snapshot)}
            : null,
    }),
};
