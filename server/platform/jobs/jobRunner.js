import {EventEmitter} from 'node:events';
import {Logger, run as startWorkers} from 'graphile-worker';
import {createPool} from '../database/database.js';

const SUPERVISION_INTERVAL_MS = 2_000;
// Each lane also holds one connection for LISTEN.
const SHARED_CONNECTION_COUNT = 2;
// Without batching, a job result that cannot be recorded is an unhandled rejection, which ends the process. With it, only the lane exits.
const WORKER_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

/** A fetch whose response was lost can have locked a job that no worker runs. `takeSuspectWorkerIds` reports the lane once it is idle. */
function trackFailedFetches(lane, events) {
    let suspectWorkerIds = [];
    let runningJobCount = 0;

    events.on('worker:getJob:error', ({worker}) => (suspectWorkerIds = [worker.workerPool.id]));
    events.on('job:start', () => (runningJobCount += 1));
    events.on('job:complete', () => (runningJobCount -= 1));
    lane.takeSuspectWorkerIds = () => (runningJobCount === 0 ? suspectWorkerIds.splice(0) : []);
}

/** Runs queued jobs in lanes. Each lane has its own workers, so a long job delays only jobs of the same lane. */
export function createJobRunner({config, database, livenessLocks, logger, scheduler}) {
    const lanes = [];
    const workerLogger = new Logger(() => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)));
    const listDeadWorkerIds = livenessLocks.createDeadOwnerDetector('SELECT locked_by AS owner_id FROM graphile_worker.jobs');
    let pgPool;
    let isStopped = false;

    async function startLane(lane) {
        const events = new EventEmitter();
        let workerPoolId;

        events.on('pool:create', ({workerPool}) => {
            workerPoolId = workerPool.id;
            livenessLocks.acquireLock(workerPoolId);
        });
        trackFailedFetches(lane, events);

        const runner = await startWorkers({
            pgPool,
            events,
            preset: WORKER_PRESET,
            logger: workerLogger,
            taskList: lane.tasks,
            concurrency: lane.concurrency,
            parsedCronItems: [],
            noHandleSignals: true,
            gracefulShutdownAbortTimeout: 0,
        });
        const handleExit = () => {
            lane.runnerPromise = null;
            livenessLocks.releaseLock(workerPoolId);
        };

        runner.promise.then(handleExit, handleExit);

        return runner;
    }

    /** graphile-worker exits when it cannot record a job's result, as during a database outage. */
    async function startExitedLanes() {
        for (const lane of lanes.filter(({runnerPromise}) => !runnerPromise && !isStopped)) {
            lane.runnerPromise = startLane(lane);
            lane.runnerPromise.catch(() => (lane.runnerPromise = null));
        }

        await Promise.all(lanes.map((lane) => lane.runnerPromise));
    }

    scheduler.addTask('superviseJobs', SUPERVISION_INTERVAL_MS, async () => {
        const workerIds = [...(await listDeadWorkerIds()), ...lanes.flatMap((lane) => lane.takeSuspectWorkerIds())];

        // graphile-worker itself keeps a dead process's jobs locked for 4 hours.
        if (workerIds.length > 0) {
            await database.query('SELECT graphile_worker.force_unlock_workers($1)', [workerIds]);
        }

        await startExitedLanes();
    });

    return {
        /** `tasks` is a graphile-worker task list. `helpers.abortSignal` fires at shutdown; a task that then throws runs again later. */
        addLane: ({concurrency, tasks}) => lanes.push({concurrency, tasks}),

        async start() {
            pgPool = createPool(config.databaseUrl, {
                maxConnectionCount: lanes.length + SHARED_CONNECTION_COUNT,
                timeoutMs: config.databaseTimeoutMs,
            });
            await startExitedLanes();
        },

        async stop() {
            isStopped = true;
            await Promise.allSettled(lanes.map(async (lane) => (await lane.runnerPromise)?.stop()));
            await pgPool?.end();
        },
    };
}
