import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Runs pg_dump or pg_restore. The password goes in the environment, because other users can read a process's arguments. */
export async function runPostgresTool(program, databaseUrl, args) {
    const url = new URL(databaseUrl);
    const env = {...process.env, ...(url.password && {PGPASSWORD: decodeURIComponent(url.password)})};

    url.password = '';

    try {
        await promisify(execFile)(program, ['--no-password', `--dbname=${url.href}`, ...args], {env});
    } catch (error) {
        throw new Error(
            error.code === 'ENOENT'
                ? `${program} is not on PATH. Install PostgreSQL's client programs.`
                : `${program} failed: ${error.stderr?.trim() || error.message}`,
        );
    }
}
