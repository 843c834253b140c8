import {MS_PER_HOUR, MS_PER_MINUTE} from '@vitrina/contract';
import {listReconfiguredScreenIds} from '../screens/screenConfigs.js';
import {planRenditions, RENDITION_ACTION, sweepRenditions} from './renditionPlanning.js';
import {publishAllRenditions} from './renditionPublishing.js';
import {enqueuePlan, enqueueSweep, TASK_NAMES} from './renditionQueue.js';
import {runRenderJob} from './renditionRendering.js';

// Below the 10 s for which a player waits for a picture's rendition.
const PUBLISH_INTERVAL_MS = 3_000;
const SWEEP_INTERVAL_MS = 6 * MS_PER_HOUR;
// Above this count a plan covers the account, so that the command does not wait for a job with that many ids to be stored.
const MAX_PLANNED_ID_COUNT = 500;

async function enqueueSweeps({database}) {
    const accounts = await database.queryRows(
        `SELECT id FROM accounts
         WHERE (screen_count > 0 AND media_count > 0) OR EXISTS (SELECT FROM rendition_requests WHERE account_id = accounts.id)`,
    );

    for (const {id} of accounts) {
        await enqueueSweep(database, id);
    }
}

export const renditionsFeature = {
    async register(_app, context) {
        const {jobs, scheduler} = context;
        const createRenderTask =
            (timeoutMs) =>
            (job, {abortSignal}) =>
                runRenderJob(context, job, {shutdownSignal: abortSignal, timeoutMs});

        jobs.addQueue({
            concurrency: 2,
            tasks: {
                [TASK_NAMES.plan]: (filter) => planRenditions(context, filter),
                [TASK_NAMES.sweep]: (filter) => sweepRenditions(context, filter),
                [TASK_NAMES.picture]: createRenderTask(10 * MS_PER_MINUTE),
            },
        });
        jobs.addQueue({concurrency: 1, tasks: {[TASK_NAMES.video]: createRenderTask(4 * MS_PER_HOUR)}});
        jobs.addQueue({concurrency: 1, tasks: {[TASK_NAMES.shortVideo]: createRenderTask(30 * MS_PER_MINUTE)}});
        scheduler.addTask('publishRenditions', PUBLISH_INTERVAL_MS, () => publishAllRenditions(context));
        scheduler.addTask('enqueueRenditionSweeps', SWEEP_INTERVAL_MS, () => enqueueSweeps(context));
    },

    /** Whatever a command changes about the files that a screen needs also raises its configVersion. A trigger covers a player's reports. */
    async reactToChanges(command) {
        const screenIds = listReconfiguredScreenIds(command);

        if (screenIds.length > 0 && command.action !== RENDITION_ACTION) {
            await enqueuePlan(command.transaction, {
                accountId: command.accountId,
                screenIds: screenIds.length > MAX_PLANNED_ID_COUNT ? undefined : screenIds,
            });
        }
    },
};
