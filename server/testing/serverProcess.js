import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {createApiClient} from './apiClient.js';
import {createAccountFactory} from './testAccounts.js';
import {waitUntil} from './waitUntil.js';

const ENTRY_POINT = fileURLToPath(new URL('../main.js', import.meta.url));

/** Starts the server as a child process on the result of createTestStorage. Several can share one `storage`. */
export async function startServerProcess(storage, environment = {}) {
    const child = spawn(process.execPath, [ENTRY_POINT], {
        env: {...process.env, ...storage.environment, LOG_LEVEL: 'info', ...environment},
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exitPromise = once(child, 'exit');
    const killChild = () => child.kill('SIGKILL');
    let output = '';

    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (output += chunk)));

    const url = await waitUntil(() => {
        if (child.exitCode !== null) {
            throw new Error(`The server exited with code ${child.exitCode}: ${output}`);
        }

        return /Vitrina is ready at (http:[^"]+)/.exec(output)?.[1];
    });

    return {
        ...createAccountFactory(storage.database, url),
        url,
        pid: child.pid,
        anonymous: createApiClient(url),
        getOutput: () => output,

        /** Resolves to the exit code. */
        async stop(signal = 'SIGTERM') {
            child.kill(signal);

            return (await exitPromise)[0];
        },
    };
}
