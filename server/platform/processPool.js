import {MS_PER_MINUTE} from '@vitrina/contract';
import {Tinypool} from 'tinypool';

const IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;

/** Returns a pool whose `run(input)` calls the default export of `moduleUrl` in one child process, which starts with the first call. */
export function createProcessPool(moduleUrl, logger) {
    const processPool = new Tinypool({
        filename: moduleUrl.href,
        runtime: 'child_process',
        serialization: 'advanced',
        execArgv: [],
        minThreads: 0,
        maxThreads: 1,
        concurrentTasksPerWorker: 3,
        idleTimeout: IDLE_TIMEOUT_MS,
    });

    processPool.on('error', (error) => logger.warn({err: error}, `The child process of ${moduleUrl.pathname} has exited`));

    return processPool;
}
