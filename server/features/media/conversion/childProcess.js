import {spawn} from 'node:child_process';
import {addAbortListener, once} from 'node:events';
import {ConversionError} from './conversionError.js';

const MAX_OUTPUT_LENGTH = 262_144;
// Descriptor 3 reaches end-of-file when this process closes it or dies, even by SIGKILL. The subshell then kills the command's process group.
const WATCHDOG_SCRIPT = '(read -r line <&3; kill -s KILL -- -$$) >/dev/null 2>&1 & exec "$@" 3<&-';

export const COMMAND_NOT_FOUND_EXIT_CODE = 127;

/**
 * Runs a command that never outlives this process or `signal`. The shell passes `commandLine` on as it is, without interpreting it.
 *
 * @param {string[]} commandLine
 * @param {AbortSignal} [signal]
 * @param {object} [options]
 * @param {number} [options.maxMemoryMb] Allocations beyond it fail. It counts writable memory that is not resident too, such as thread stacks.
 * @param {number} [options.timeoutMs] Afterwards the command is killed, and the call rejects with a ConversionError.
 * @param {BufferEncoding} [options.encoding] Of the output. 'latin1' keeps every byte.
 * @param {(text: string) => void} [options.onStdout]
 * @returns {Promise<{exitCode: number, stdout: string, stderr: string}>} Long output keeps its end. When the command was killed, rejects
 *     with an error that has `signalName`.
 */
export async function runChildProcess(commandLine, signal, {maxMemoryMb, timeoutMs, encoding = 'utf8', onStdout = () => {}} = {}) {
    const limitScript = maxMemoryMb ? `ulimit -d ${maxMemoryMb * 1_024}; ` : '';
    const child = spawn('/bin/sh', ['-c', limitScript + WATCHDOG_SCRIPT, 'sh', ...commandLine], {
        detached: true,
        stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
    });

    await once(child, 'spawn');

    const triggerWatchdog = () => child.stdio[3].destroy();
    const timeoutSignal = timeoutMs && AbortSignal.timeout(timeoutMs);
    const abortListeners = [signal, timeoutSignal].filter(Boolean).map((source) => addAbortListener(source, triggerWatchdog));
    const output = {stdout: '', stderr: ''};

    for (const name of Object.keys(output)) {
        child[name].setEncoding(encoding).on('data', (text) => (output[name] = (output[name] + text).slice(-MAX_OUTPUT_LENGTH)));
    }

    child.stdout.on('data', onStdout);
    child.once('exit', triggerWatchdog);

    const [exitCode, signalName] = await once(child, 'close');

    abortListeners.forEach((listener) => listener[Symbol.dispose]());
    signal?.throwIfAborted();

    if (timeoutSignal?.aborted) {
        throw new ConversionError('file_too_complex', `${commandLine[0]} exceeded its timeout of ${timeoutMs} ms`);
    }

    if (signalName) {
        throw Object.assign(new Error(`${commandLine.join(' ')} was killed by ${signalName}`), {signalName});
    }

    return {exitCode, ...output};
}
