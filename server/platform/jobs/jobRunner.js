import {EventEmitter} from 'node:events';
import {Logger, run as startWorkers} from 'graphile-worker';
import {createPool} from '../database/database.js';
import {createFetchFilter, createQueueAdmission} from './queueAdmission.js';
import {addStorageRetry} from './storageRetry.js';

const SUPERVISION_INTERVAL_MS = 2_000;
// One for LISTEN, and one that fetches jobs and records their results.
const CONNECTION_COUNT = 2;
// Without batching, a job result that cannot be recorded is an unhandled rejection, which ends the process. With it, only the pool exits.
const WORKER_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

/**
 * A fetch whose response was lost can have locked a job that no worker runs. Returns a function that drains the ids of the worker pools
 * with such locks, once they run no job.
 */
function trackFailedFetches(events) {
    let workerIdsToUnlock = [];
    let runningJobCount = 0;

    events.on('worker:getJob:error', ({worker}) => (workerIdsToUnlock = [worker.workerPool.id]));
    events.on('job:start', () => (runningJobCount += 1));
    events.on('job:complete', () => (runningJobCount -= 1));

    return () => (runningJobCount === 0 ? workerIdsToUnlock.splice(0) : []);
}

/** Runs jobs in one worker pool. Each queue has its own slots in it, so a long job delays only jobs of the same queue. */
export function createJobRunner({config, database, livenessLocks, logger, scheduler}) {
    const queues = [];
    const workerLogger = new Logger(() => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)));
    const listDeadWorkerIds = livenessLocks.createDeadOwnerDetector('SELECT locked_by AS owner_id FROM graphile_worker.jobs');
    let drainWorkerIdsToUnlock = () => [];
    let pgPool;
    let runnerPromise;
    let isRunning = false;

    async function startRunner() {
        const events = new EventEmitter();
        const admissions = queues.map(({concurrency, tasks}) => createQueueAdmission({taskNames: Object.keys(tasks), concurrency}));
        let workerPoolId;

        events.on('pool:create', ({workerPool}) => {
            workerPoolId = workerPool.id;
            livenessLocks.acquireLock(workerPoolId);
        });
        drainWorkerIdsToUnlock = trackFailedFetches(events);

        const runner = await startWorkers({
            pgPool,
            events,
            preset: WORKER_PRESET,
            logger: workerLogger,
            taskList: Object.fromEntries(
                queues.flatMap(({tasks}) => Object.entries(tasks)).map(([name, task]) => [name, addStorageRetry(task, {database, logger})]),
            ),
            concurrency: admissions.reduce((sum, {slotCount}) => sum + slotCount, 0),
            forbiddenFlags: createFetchFilter(admissions, events),
            parsedCronItems: [],
            noHandleSignals: true,
            gracefulShutdownAbortTimeout: 0,
        });
        const handleExit = () => {
            runnerPromise = null;
            livenessLocks.releaseLock(workerPoolId);
        };

        runner.promise.then(handleExit, handleExit);

        return runner;
    }

    /** graphile-worker exits when it cannot record a job's result, as during a database outage. */
    async function ensureRunner() {
        if (isRunning && !runnerPromise) {
            runnerPromise = startRunner();
            runnerPromise.catch(() => (runnerPromise = null));
        }

        await runnerPromise;
    }

    scheduler.addTask('superviseJobs', SUPERVISION_INTERVAL_MS, async () => {
        const workerIds = [...(await listDeadWorkerIds()), ...drainWorkerIdsToUnlock()];

        // graphile-worker itself keeps a dead process's jobs locked for 4 hours.
        if (workerIds.length > 0) {
            await database.query('SELECT graphile_worker.force_unlock_workers($1)', [workerIds]);
        }

        await ensureRunner();
    });

    return {
        /**
         * `tasks` is a graphile-worker task list. `helpers.abortSignal` fires at shutdown; a task that then throws runs again later.
         * `concurrency` limits one account, and the queue has one more slot for the others.
         */
        addQueue: ({concurrency, tasks}) => queues.push({concurrency, tasks}),

        async start() {
            pgPool = createPool(config.databaseUrl, {maxConnectionCount: CONNECTION_COUNT, timeoutMs: config.databaseTimeoutMs});
            isRunning = config.areJobsEnabled;
            await ensureRunner();
        },

        async stop() {
            isRunning = false;
            await Promise.allSettled([runnerPromise?.then((runner) => runner.stop())]);
            await pgPool?.end();
        },
    };
}
