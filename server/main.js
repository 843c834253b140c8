import {loadEnvironmentFile, parseConfig} from './config.js';
import {startServer} from './startServer.js';

loadEnvironmentFile();

try {
    const server = await startServer({config: parseConfig(process.env)});

    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => server.stop().then(() => process.exit(0)));
    }

    server.context.logger.info(`Vitrina is ready at ${server.url}`);
} catch (error) {
    console.error(`The server could not start. ${error.cause?.message || error.message}`);
    process.exit(1);
}
