/** Runs periodic tasks in this process. Every process runs them, so each must be safe to run concurrently with itself elsewhere. */
export function createScheduler(logger) {
    const tasks = new Map();
    let isRunning = false;

    /** Runs the task after its current run, if any, and rejects when it fails. */
    function runTask(name) {
        const task = tasks.get(name);
        const execution = task.lastExecution.then(() => task.executeTask());

        task.lastExecution = execution.catch((error) => logger.warn({err: error}, `Periodic task ${name} failed`));

        return execution;
    }

    function scheduleTask(name, delayMs) {
        const task = tasks.get(name);
        const scheduleNextRun = () => isRunning && scheduleTask(name, task.intervalMs);

        task.timer = setTimeout(() => runTask(name).then(scheduleNextRun, scheduleNextRun), delayMs);
    }

    return {
        runTask,

        /** `executeTask` runs at start, and then `intervalMs` after each run ends. */
        addTask: (name, intervalMs, executeTask) => tasks.set(name, {intervalMs, executeTask, lastExecution: Promise.resolve()}),

        start() {
            isRunning = true;
            tasks.forEach((_, name) => scheduleTask(name, 0));
        },

        async stop() {
            isRunning = false;
            tasks.forEach((task) => clearTimeout(task.timer));
            await Promise.all([...tasks.values()].map((task) => task.lastExecution));
        },
    };
}
