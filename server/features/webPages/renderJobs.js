import {ConversionError, enqueueRenderJob, findMediaRow} from '../media/index.js';
import {formatSettingSql} from '../screens/screenConfigs.js';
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

        return renderer.renderPage({url: row.page_url, hideOverlays: row.hide_overlays, timeoutMs: RENDER_TIMEOUT_MS, ...regionalSettings});
    }

    async function renderWebPage(scope) {
        const row = await findMediaRow(database, scope, scope.id);

        try {
            if (row && !isStopped) {
                await storeRender(context, row, await renderRow(row));
            }
        } catch (error) {
            if (!isStopped) {
                logger.warn({err: error, mediaId: row.id}, 'Web page render failed');
                await storeRenderFailure(context, row, error instanceof ConversionError ? error.code : 'processing_failed');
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
