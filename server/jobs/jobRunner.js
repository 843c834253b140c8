import {EventEmitter} from 'node:events';
import {Logger, run as startWorkers} from 'graphile-worker';
import {createPool} from '../database/database.js';

const SUPERVISION_INTERVAL_MS = 2_000;
// Each lane also holds one connection for LISTEN.
const SHARED_CONNECTION_COUNT = 2;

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

        const runner = await startWorkers({
            pgPool,
            events,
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
        const deadWorkerIds = await listDeadWorkerIds();

        // graphile-worker itself keeps a dead process's jobs locked for 4 hours.
        if (deadWorkerIds.length > 0) {
            await database.query('SELECT graphile_worker.force_unlock_workers($1)', [deadWorkerIds]);
        }

        await startExitedLanes();
    });

    return {
        /** `tasks` is a graphile-worker task list. `helpers.abortSignal` fires at shutdown; a task that then throws runs again later. */
        addLane: ({concurrency, tasks}) => lanes.push({concurrency, tasks}),

        async start() {
            pgPool = createPool(config.databaseUrl, lanes.length + SHARED_CONNECTION_COUNT);
            await startExitedLanes();
        },

        async stop() {
            isStopped = true;
            await Promise.allSettled(lanes.map(async (lane) => (await lane.runnerPromise)?.stop()));
            await pgPool?.end();
        },
    };
}
