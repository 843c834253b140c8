import {once} from 'node:events';
import {createServer} from 'node:net';
import {homedir} from 'node:os';
import path from 'node:path';
import {parseConfig} from '../../server/config.js';

// Every checkout shares the default database, so its files are kept outside the checkout too.
const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/vitrina_dev';
const DEFAULT_MEDIA_DIRECTORY = path.join(homedir(), '.local/share/vitrina/dev-media');
const DEFAULT_PREVIEW_PORT = 8080;

/** Returns the server's config with the defaults for development, and `previewPort`. */
export function parseDevConfig(environment) {
    const config = parseConfig({
        ...environment,
        LOG_LEVEL: environment.LOG_LEVEL || 'warn',
        // The bundler shares the server's process, and can block it during the seed.
        DATABASE_TIMEOUT_MS: environment.DATABASE_TIMEOUT_MS || '120000',
        SIGNUP_ENABLED: environment.SIGNUP_ENABLED || 'true',
        WEB_PAGE_ALLOW_UNSANDBOXED: environment.WEB_PAGE_ALLOW_UNSANDBOXED || 'true',
        ...(!environment.DATABASE_URL && {
            DATABASE_URL: DEFAULT_DATABASE_URL,
            MEDIA_DIRECTORY: environment.MEDIA_DIRECTORY || DEFAULT_MEDIA_DIRECTORY,
        }),
    });
    const previewPort = Number(environment.PREVIEW_PORT || DEFAULT_PREVIEW_PORT);

    if (!Number.isInteger(previewPort) || previewPort < 0 || previewPort > 65_535 || (previewPort > 0 && previewPort === config.port)) {
        throw new Error(
            `PREVIEW_PORT must be a port number other than PORT (${config.port}), got ${environment.PREVIEW_PORT || previewPort}`,
        );
    }

    return {...config, previewPort};
}

export async function assertPortIsFree(host, port, variableName) {
    const server = createServer().listen(port, host);

    try {
        await once(server, 'listening');
        await once(server.close(), 'close');
    } catch (error) {
        throw error.code === 'EADDRINUSE'
            ? new Error(
                  `Port ${port} is in use. Stop the program that has it, or choose another port:\n  ${variableName}=${port + 10} npm run dev`,
              )
            : error;
    }
}
