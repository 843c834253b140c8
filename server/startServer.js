import {registerAccessControl} from './features/auth/accessControl.js';
import {FEATURES, REACTIONS} from './features/index.js';
import {SYSTEM_CLOCK} from './platform/clock.js';
import {createChangeBus} from './platform/database/changeBus.js';
import {createDatabase} from './platform/database/database.js';
import {createLivenessLocks} from './platform/database/livenessLocks.js';
import {migrateDatabase} from './platform/database/migrate.js';
import {createPersistentConnection} from './platform/database/persistentConnection.js';
import {createFileStorage} from './platform/storage/fileStorage.js';
import {openMediaStore} from './platform/storage/fileStore.js';
import {createLocalEvents} from './platform/events/localEvents.js';
import {createApp, registerSharedPlugins} from './platform/http/app.js';
import {createJobRunner} from './platform/jobs/jobRunner.js';
import {createScheduler} from './platform/jobs/scheduler.js';
import {createMailer} from './platform/mail/mailer.js';
import {registerFileRoutes} from './platform/storage/routes.js';

/**
 * Migrates the database, then starts the HTTP server, the job workers and the periodic tasks.
 *
 * @param {object} options
 * @param {object} options.config The result of parseConfig.
 * @param {{now: () => Date}} [options.clock] The source of every stored or compared instant.
 * @param {(app: import('fastify').FastifyInstance) => void} [options.configureApp] Runs before any route is registered.
 */
export async function startServer({config, clock = SYSTEM_CLOCK, configureApp}) {
    const app = createApp(config);
    const logger = app.log;

    await migrateDatabase(config.databaseUrl, logger);

    const database = createDatabase(config.databaseUrl, {timeoutMs: config.databaseTimeoutMs});
    const maintenanceDatabase = createDatabase(config.databaseUrl, {maxConnectionCount: 1});
    const connection = createPersistentConnection({config, logger});
    const livenessLocks = createLivenessLocks({connection, database});
    const scheduler = createScheduler(logger);
    const jobs = createJobRunner({config, database, livenessLocks, logger, scheduler});
    const mediaStore = await openMediaStore(config);
    let publicUrl = config.publicUrl;
    let stopPromise;

    const getPublicUrl = () => (publicUrl ??= app.listeningOrigin.replace(/\/\/(0\.0\.0\.0|\[::\])/, '//localhost'));

    /** What each feature's `register` receives. */
    const context = {
        config,
        clock,
        logger,
        database,
        // For statements that may outlast `config.databaseTimeoutMs`.
        maintenanceDatabase,
        livenessLocks,
        scheduler,
        jobs,
        mailer: createMailer({config, jobs, logger}),
        getPublicUrl,
        bus: createChangeBus({connection, logger}),
        localEvents: createLocalEvents(),
        mediaStore,
        files: createFileStorage({mediaStore, database, livenessLocks, scheduler, getPublicUrl}),
        // Collection name to RecordSource: how `/events` reads changed records.
        recordSources: new Map(),
        // Media type name to RenditionRenderer: how the files for screens are made.
        renditionRenderers: new Map(),
        reactions: REACTIONS,
    };

    async function stopServer() {
        await Promise.all([scheduler.stop(), jobs.stop(), app.close()]);
        await Promise.all([connection.close(), database.close(), maintenanceDatabase.close()]);
    }

    try {
        configureApp?.(app);
        registerSharedPlugins(app);
        registerAccessControl(app, context);
        app.register(registerFileRoutes, context);
        FEATURES.forEach((feature) => app.register(feature.register, context));
        await connection.open();
        await app.listen({host: config.host, port: config.port, backlog: 4096});
        await jobs.start();
        scheduler.start();
    } catch (error) {
        await stopServer();
        throw error;
    }

    return {url: app.listeningOrigin, publicUrl: getPublicUrl(), context, stop: () => (stopPromise ??= stopServer())};
}
