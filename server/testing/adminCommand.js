import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const ENTRY_POINT = fileURLToPath(new URL('../admin/main.js', import.meta.url));

/** Runs `npm run admin` on the result of createTestStorage. Resolves to `{stdout, stderr}`, and rejects with those and `code`. */
export function runAdminProcess({environment}, args, password = '') {
    const execution = promisify(execFile)(process.execPath, [ENTRY_POINT, ...args], {env: {...process.env, ...environment}});

    execution.child.stdin.end(`${password}\n`);

    return execution;
}
