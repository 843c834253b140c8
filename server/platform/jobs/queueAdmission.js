// The slots of a queue that one account cannot take, so that another account's job starts at once.
const RESERVED_SLOT_COUNT = 1;
const NO_ACCOUNT = '';

const formatAccountFlag = (taskName, accountId) => `${taskName}:${accountId}`;

/** Returns the graphile-worker flags by which a QueueAdmission holds a job back. */
export function listJobFlags(taskName, accountId = NO_ACCOUNT) {
    return [taskName, formatAccountFlag(taskName, accountId)];
}

export function parseAccountId({flags}) {
    return Object.keys(flags ?? {}).flatMap((flag) => flag.split(':').slice(1))[0] ?? NO_ACCOUNT;
}

/**
 * Decides which jobs of one queue this process may start. Accounts are served round-robin, and each runs at most `concurrency` jobs.
 * A job without an account starts only between rounds, and never in a reserved slot.
 *
 * @typedef {ReturnType<typeof createQueueAdmission>} QueueAdmission
 */
export function createQueueAdmission({taskNames, concurrency}) {
    const slotCount = concurrency + RESERVED_SLOT_COUNT;
    const accountIdByRunningJob = new Map();
    const servedAccountIds = new Set();
    const isAtLimit = (accountId) => [...accountIdByRunningJob.values()].filter((id) => id === accountId).length >= concurrency;
    let wasFullAtFetch = false;

    return {
        slotCount,

        /** To be called before each fetch. */
        listForbiddenFlags() {
            const runningAccountIds = [...accountIdByRunningJob.values()];
            const forbiddenAccountIds = new Set([...servedAccountIds, ...runningAccountIds.filter(isAtLimit)]);

            if (servedAccountIds.size > 0 || runningAccountIds.length >= concurrency) {
                forbiddenAccountIds.add(NO_ACCOUNT);
            }

            wasFullAtFetch = runningAccountIds.length >= slotCount;

            return wasFullAtFetch
                ? taskNames
                : taskNames.flatMap((name) => [...forbiddenAccountIds].map((id) => formatAccountFlag(name, id)));
        },

        /** To be called after a fetch that found no job. Returns true when a new round has begun, so that another fetch may find one. */
        endRound() {
            // An account at its limit stays served, so that an account that arrives meanwhile precedes its next job.
            const accountIds = wasFullAtFetch ? [] : [...servedAccountIds].filter((accountId) => !isAtLimit(accountId));

            accountIds.forEach((accountId) => servedAccountIds.delete(accountId));

            return accountIds.length > 0;
        },

        addRunningJob(job) {
            if (taskNames.includes(job.task_identifier)) {
                accountIdByRunningJob.set(job, parseAccountId(job));
                servedAccountIds.add(parseAccountId(job));
            }
        },

        removeRunningJob: (job) => accountIdByRunningJob.delete(job),
    };
}

/**
 * Applies `admissions` to the worker pool that emits `events`. Fetches run one at a time, so that each sees the job of the previous one.
 *
 * @param {QueueAdmission[]} admissions
 * @returns {() => Promise<string[]>} The pool's `forbiddenFlags` option.
 */
export function createFetchFilter(admissions, events) {
    // The first entry belongs to the fetch in progress.
    const fetchStarters = [];
    let isShuttingDown = false;

    function endFetch() {
        fetchStarters.shift();
        fetchStarters[0]?.();
    }

    events.on('job:start', ({job}) => {
        admissions.forEach((admission) => admission.addRunningJob(job));
        endFetch();
    });
    events.on('worker:getJob:empty', ({worker}) => {
        if (admissions.filter((admission) => admission.endRound()).length > 0 && !isShuttingDown) {
            worker.nudge();
        }

        endFetch();
    });
    events.on('worker:getJob:error', () => endFetch());
    events.on('job:complete', ({job}) => admissions.forEach((admission) => admission.removeRunningJob(job)));
    // One fetch at a time would multiply the timeout of a stalled database by the worker count.
    events.on('pool:gracefulShutdown', () => {
        isShuttingDown = true;
        fetchStarters.splice(0).forEach((startFetch) => startFetch());
    });

    return async () => {
        await new Promise((startFetch) => fetchStarters.push(startFetch) === 1 && startFetch());

        return admissions.flatMap((admission) => admission.listForbiddenFlags());
    };
}
