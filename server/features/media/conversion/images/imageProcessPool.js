import {fork} from 'node:child_process';
import {addAbortListener} from 'node:events';
import {MS_PER_MINUTE} from '@vitrina/contract';
import {ConversionError} from '../conversionError.js';

const MAX_MEMORY_MB = 2_048;
// A process that keeps more after a task is replaced, which returns its memory to the system.
const MAX_IDLE_MEMORY_MB = 400;
const MAX_IDLE_PROCESS_COUNT = 2;
const IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;
const FORK_OPTIONS = {
    // A signal to the server's process group must not fail the tasks that its shutdown queues again.
    detached: true,
    execArgv: ['--expose-gc'],
    serialization: 'advanced',
    // The decoders write their own messages to standard output and standard error.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
};

// Starting a process takes as long as converting a photo, so the next task reuses it.
const idleTimerByProcess = new Map();

function removeIdleProcess(child) {
    clearTimeout(idleTimerByProcess.get(child));
    idleTimerByProcess.delete(child);
}

function destroyProcess(child) {
    removeIdleProcess(child);
    child.kill('SIGKILL');
}

function acquireProcess() {
    // The latest one, so that the others reach their timeout.
    const child = [...idleTimerByProcess.keys()].at(-1);

    if (!child) {
        const newChild = fork(new URL('imageProcess.js', import.meta.url), FORK_OPTIONS);

        return newChild.once('exit', () => removeIdleProcess(newChild));
    }

    removeIdleProcess(child);
    child.ref();
    child.channel?.ref();

    return child;
}

function releaseProcess(child) {
    child.unref();
    child.channel?.unref();
    idleTimerByProcess.set(child, setTimeout(destroyProcess, IDLE_TIMEOUT_MS, child).unref());
}

/** Resolves to the reply of a process that stays, or once it has exited, so that it writes no file afterwards. */
function requestReply(child, request) {
    return new Promise((resolve, reject) => {
        let reply;

        function finishRequest(settlePromise, value) {
            child.off('message', handleMessage).off('exit', handleExit).off('error', reject);
            settlePromise(value);
        }

        function handleMessage(message) {
            reply = message;

            if (!child.killed && reply.memoryMb <= MAX_IDLE_MEMORY_MB && idleTimerByProcess.size < MAX_IDLE_PROCESS_COUNT) {
                releaseProcess(child);
                finishRequest(resolve, reply);
            } else {
                destroyProcess(child);
            }
        }

        function handleExit(exitCode, signalName) {
            finishRequest(resolve, reply ?? {error: {message: `The image process exited with ${signalName ?? `code ${exitCode}`}`}});
        }

        child.on('message', handleMessage).on('exit', handleExit).on('error', reject).send(request);
    });
}

/**
 * Calls a function of imageProcess.js in a child process that runs nothing else, and never outlives this one or `signal`. The job queues
 * limit the number of processes.
 *
 * @param {string} taskName
 * @param {unknown[]} taskArguments
 * @param {{signal?: AbortSignal, maxMemoryMb?: number}} [options] With more resident memory, the task fails with `file_too_complex`.
 */
export async function runImageTask(taskName, taskArguments, {signal, maxMemoryMb = MAX_MEMORY_MB} = {}) {
    signal?.throwIfAborted();

    const child = acquireProcess();
    const abortListener = signal && addAbortListener(signal, () => destroyProcess(child));
    const {result, error} = await requestReply(child, {taskName, taskArguments, maxMemoryMb}).finally(() =>
        abortListener?.[Symbol.dispose](),
    );

    signal?.throwIfAborted();

    if (error) {
        throw error.failureCode ? new ConversionError(error.failureCode, error.message) : new Error(error.message);
    }

    return result;
}
