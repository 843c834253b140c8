import {spawn} from 'node:child_process';
import {addAbortListener, once} from 'node:events';

const MAX_OUTPUT_LENGTH = 262_144;
// Descriptor 3 reaches end-of-file when this process closes it or dies, even by SIGKILL. The subshell then kills the command's process group.
const WATCHDOG_SCRIPT = '(read -r line <&3; kill -s KILL -- -$$) >/dev/null 2>&1 & exec "$@" 3<&-';

export const COMMAND_NOT_FOUND_EXIT_CODE = 127;

/**
 * Runs a command that never outlives this process or `signal`. The shell passes `commandLine` on as it is, without interpreting it.
 *
 * @param {string[]} commandLine
 * @returns {Promise<{exitCode: number, stdout: string, stderr: string}>} Rejects when the command was killed. Long output keeps its end.
 */
export async function runChildProcess(commandLine, signal) {
    const child = spawn('/bin/sh', ['-c', WATCHDOG_SCRIPT, 'sh', ...commandLine], {
        detached: true,
        stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
    });

    await once(child, 'spawn');

    const triggerWatchdog = () => child.stdio[3].destroy();
    const abortListener = addAbortListener(signal, triggerWatchdog);
    const output = {stdout: '', stderr: ''};

    for (const name of Object.keys(output)) {
        child[name].setEncoding('utf8').on('data', (text) => (output[name] = (output[name] + text).slice(-MAX_OUTPUT_LENGTH)));
    }

    child.once('exit', triggerWatchdog);

    const [exitCode, signalName] = await once(child, 'close');

    abortListener[Symbol.dispose]();
    signal.throwIfAborted();

    if (signalName) {
        throw new Error(`${commandLine.join(' ')} was killed by ${signalName}`);
    }

    return {exitCode, ...output};
}
