import {MEDIA_FAILURE_CODES} from '@vitrina/contract';
import {ConversionError, enqueueRenderJob, findMediaRow} from '../media/index.js';
import {formatSettingSql} from '../screens/screenConfigs.js';
import {updateLinkedFile} from './linkedFiles.js';
import {isRenderingAllowed, SANDBOX_REFUSAL_MESSAGE} from './rendering/sandboxPolicy.js';
import {enqueueDueRefreshes} from './renderQueue.js';
import {storeRender, storeRenderFailure} from './renderResults.js';

const RENDER_CONCURRENCY = 2;
const RENDER_TIMEOUT_MS = 60_000;
const REFRESH_CHECK_INTERVAL_MS = 5_000;

/** Resolves to the most common `{timeZone, locale}` of the account's screens, so that a page's clock and language suit them. */
function findRegionalSettings(database, accountId) {
    return database.queryRow(
        `SELECT ${formatSettingSql('timeZone')} AS "timeZone", locale FROM screens WHERE account_id = $1
         GROUP BY 1, 2 ORDER BY count(*) DESC, 1, 2 LIMIT 1`,
        [accountId],
    );
}

/** Resolves to false when the address no longer has a file of an accepted format, so that it may be a page. */
async function refreshLinkedFile(context, renderer, row) {
    try {
        await updateLinkedFile(context, {renderer, row, url: row.page_url});

        return true;
    } catch (error) {
        if (error.code === 'unsupported_media_type') {
            return false;
        }

        throw error;
    }
}

/** Returns a function that ends the renders in progress and closes Chromium. */
export function registerRenderJobs(context) {
    const {config, database, logger} = context;
    let rendererPromise;
    let isStopped = false;

    async function stopRendering() {
        isStopped = true;
        await (await rendererPromise)?.stop();
    }

    async function renderRow(row) {
        if (!isRenderingAllowed(config)) {
            throw new ConversionError('renderer_unavailable', SANDBOX_REFUSAL_MESSAGE);
        }

        // Playwright and the rule lists are loaded only by a process that renders a page.
        rendererPromise ??= import('./rendering/pageRenderer.js').then(({createPageRenderer}) => createPageRenderer(config));

        const [renderer, regionalSettings] = await Promise.all([rendererPromise, findRegionalSettings(database, row.account_id)]);

        if (row.link_state && (await refreshLinkedFile(context, renderer, row))) {
            return;
        }

        const {page_url: url, hide_overlays: hideOverlays, zoom} = row;
        const render = await renderer.renderPage({url, hideOverlays, zoom, timeoutMs: RENDER_TIMEOUT_MS, ...regionalSettings});

        await (render.fileUrl ? updateLinkedFile(context, {renderer, row, url: render.fileUrl}) : storeRender(context, row, render));
    }

    async function renderWebPage(scope) {
        const row = await findMediaRow(database, scope, scope.id);

        try {
            if (row && !row.conversion_id && !(row.download_allowed_at > context.clock.now()) && !isStopped) {
                await renderRow(row);
            }
        } catch (error) {
            // The job runner repeats the job.
            if (error.code === 'storage_unavailable') {
                throw error;
            }

            if (!isStopped) {
                logger.warn({err: error, mediaId: row.id}, 'Web page render failed');
                await storeRenderFailure(context, row, MEDIA_FAILURE_CODES.includes(error.code) ? error.code : 'processing_failed');
            }
        }

        // Another process, or the next start, repeats a render that the shutdown interrupted.
        if (isStopped) {
            await enqueueRenderJob(database, scope);
        }
    }

    if (!isRenderingAllowed(config)) {
        logger.warn(SANDBOX_REFUSAL_MESSAGE);
    }

    context.jobs.addQueue({concurrency: RENDER_CONCURRENCY, tasks: {renderWebPage}});
    context.scheduler.addTask('refreshWebPages', REFRESH_CHECK_INTERVAL_MS, () => enqueueDueRefreshes(context));

    return stopRendering;
}
