import {loadEnvironmentFile, parseConfig} from './config.js';
import {startServer} from './startServer.js';

// Longer than the time that requests in flight get. Closing a connection to a database that does not respond can take many minutes.
const EXIT_TIMEOUT_MS = 75_000;

loadEnvironmentFile();

try {
    const server = await startServer({config: parseConfig(process.env)});

    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => {
            setTimeout(() => process.exit(1), EXIT_TIMEOUT_MS);
            server.stop().then(() => process.exit(0));
        });
    }

    server.context.logger.info(`Vitrina is ready at ${server.url}`);
} catch (error) {
    console.error(`The server could not start. ${error.cause?.message || error.message}`);
    process.exit(1);
}
