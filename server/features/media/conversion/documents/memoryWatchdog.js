import {isMainThread, Worker, workerData} from 'node:worker_threads';

const CHECK_INTERVAL_MS = 20;

export const MEMORY_LIMIT_SIGNAL = 'SIGUSR2';

/** Ends this process by MEMORY_LIMIT_SIGNAL once its resident memory exceeds `maxMemoryMb`, even while the main thread is blocked. */
export function startMemoryWatchdog(maxMemoryMb) {
    new Worker(new URL(import.meta.url), {workerData: {maxMemoryMb}}).unref();
}

if (!isMainThread) {
    setInterval(() => {
        if (process.memoryUsage.rss() > workerData.maxMemoryMb * 2 ** 20) {
            process.kill(process.pid, MEMORY_LIMIT_SIGNAL);
        }
    }, CHECK_INTERVAL_MS);
}
