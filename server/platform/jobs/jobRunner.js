import {EventEmitter} from 'node:events';
import {Logger, run as startWorkers} from 'graphile-worker';
import {createPool} from '../database/database.js';

const SUPERVISION_INTERVAL_MS = 2_000;
// Each queue also holds one connection for LISTEN.
const SHARED_CONNECTION_COUNT = 2;
// Without batching, a job result that cannot be recorded is an unhandled rejection, which ends the process. With it, only the pool exits.
const WORKER_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

/** A fetch whose response was lost can have locked a job that no worker runs. Such locks are released once `queue` runs no job. */
function trackFailedFetches(queue, events) {
    let workerIdsToUnlock = [];
    let runningJobCount = 0;

    events.on('worker:getJob:error', ({worker}) => (workerIdsToUnlock = [worker.workerPool.id]));
    events.on('job:start', () => (runningJobCount += 1));
    events.on('job:complete', () => (runningJobCount -= 1));
    queue.drainWorkerIdsToUnlock = () => (runningJobCount === 0 ? workerIdsToUnlock.splice(0) : []);
}

/** Runs jobs. Each queue has its own worker pool, so a long job delays only jobs of the same queue. */
export function createJobRunner({config, database, livenessLocks, logger, scheduler}) {
    const queues = [];
    const workerLogger = new Logger(() => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)));
    const listDeadWorkerIds = livenessLocks.createDeadOwnerDetector('SELECT locked_by AS owner_id FROM graphile_worker.jobs');
    let pgPool;
    let isStopped = false;

    async function startQueue(queue) {
        const events = new EventEmitter();
        let workerPoolId;

        events.on('pool:create', ({workerPool}) => {
            workerPoolId = workerPool.id;
            livenessLocks.acquireLock(workerPoolId);
        });
        trackFailedFetches(queue, events);

        const runner = await startWorkers({
            pgPool,
            events,
            preset: WORKER_PRESET,
            logger: workerLogger,
            taskList: queue.tasks,
            concurrency: queue.concurrency,
            parsedCronItems: [],
            noHandleSignals: true,
            gracefulShutdownAbortTimeout: 0,
        });
        const handleExit = () => {
            queue.runnerPromise = null;
            livenessLocks.releaseLock(workerPoolId);
        };

        runner.promise.then(handleExit, handleExit);

        return runner;
    }

    /** graphile-worker exits when it cannot record a job's result, as during a database outage. */
    async function startExitedQueues() {
        for (const queue of queues.filter(({runnerPromise}) => !runnerPromise && !isStopped)) {
            queue.runnerPromise = startQueue(queue);
            queue.runnerPromise.catch(() => (queue.runnerPromise = null));
        }

        await Promise.all(queues.map((queue) => queue.runnerPromise));
    }

    scheduler.addTask('superviseJobs', SUPERVISION_INTERVAL_MS, async () => {
        const workerIds = [...(await listDeadWorkerIds()), ...queues.flatMap((queue) => queue.drainWorkerIdsToUnlock())];

        // graphile-worker itself keeps a dead process's jobs locked for 4 hours.
        if (workerIds.length > 0) {
            await database.query('SELECT graphile_worker.force_unlock_workers($1)', [workerIds]);
        }

        await startExitedQueues();
    });

    return {
        /** `tasks` is a graphile-worker task list. `helpers.abortSignal` fires at shutdown; a task that then throws runs again later. */
        addQueue: ({concurrency, tasks}) => queues.push({concurrency, tasks}),

        async start() {
            pgPool = createPool(config.databaseUrl, {
                maxConnectionCount: queues.length + SHARED_CONNECTION_COUNT,
                timeoutMs: config.databaseTimeoutMs,
            });
            await startExitedQueues();
        },

        async stop() {
            isStopped = true;
            await Promise.allSettled(queues.map(async (queue) => (await queue.runnerPromise)?.stop()));
            await pgPool?.end();
        },
    };
}
