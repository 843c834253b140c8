// `npm run dev [-- --debug]`: the database, the mailbox, the server, the seed data, the simulated players and the preview.

import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {loadEnvironmentFile} from '../server/config.js';
import {startServer} from '../server/startServer.js';
import {startTestMailbox} from '../server/testing/testMailbox.js';
import {HAS_FFMPEG} from '../server/testing/testMedia.js';
import {buildPlayer} from './buildPlayer.js';
import {seedDatabase} from './seed/seedDatabase.js';
import {startSimulatedPlayers} from './simulatedPlayers/simulatedPlayers.js';
import {assertPortIsFree, parseDevConfig} from './startup/devConfig.js';
import {ensureDatabase} from './startup/ensureDatabase.js';
import {startPreview} from './startup/startPreview.js';
import {TEST_LOGINS} from './testLogins.js';

const SHUTDOWN_TIMEOUT_MS = 5_000;

const services = [];
let isShuttingDown = false;

function registerService(service) {
    services.unshift(service);

    return service;
}

async function shutDown(exitCode) {
    // Ctrl-C arrives twice: from the terminal and from npm.
    if (isShuttingDown) {
        return;
    }

    isShuttingDown = true;
    setTimeout(() => process.exit(exitCode), SHUTDOWN_TIMEOUT_MS);

    for (const service of [...services]) {
        await service.stop();
    }

    process.exit(exitCode);
}

async function assertFilesArePresent({config, database}) {
    const rows = await database.queryRows('SELECT key FROM renditions LIMIT 10');

    if (!config.s3 && rows.length > 0 && !rows.some((row) => existsSync(path.join(config.mediaDirectory, row.key)))) {
        throw new Error(
            `The database was seeded with another media directory than ${config.mediaDirectory}.\n` +
                'Set MEDIA_DIRECTORY to that one, or drop the database to have it seeded again.',
        );
    }
}

/** Resolves to whether the database holds the seed. */
async function startSeededData({url, publicUrl, context}) {
    const server = {url, publicUrl, database: context.database};
    const isSeeded = await seedDatabase(server, (step) => console.log(`Seed: ${step}`));

    if (isSeeded) {
        await assertFilesArePresent(context);
        registerService(await startSimulatedPlayers(server));
    }

    return isSeeded;
}

function printSummary({previewUrl, serverUrl, isSeeded}) {
    const loginLines = Object.values(TEST_LOGINS).map(
        ({email, password, description}) => `  ${email.padEnd(24)}${password}   ${description}`,
    );

    console.log(`
Vitrina is running. Ctrl-C stops it.

  App         ${previewUrl}
  Dev tools   ${previewUrl}/dev-tools
  Player      ${serverUrl}/player
  API         ${serverUrl}

${isSeeded ? `Test logins (email, password):\n\n${loginLines.join('\n')}` : 'The database has accounts of its own, so it was not seeded and has no test logins.'}
`);
}

async function startServices() {
    const {values: flags} = parseArgs({options: {debug: {type: 'boolean'}}});
    const mailbox = registerService(await startTestMailbox());
    // SMTP_URL replaces the mailbox, and an empty one switches mail off.
    const config = parseDevConfig({...mailbox.environment, ...process.env});

    await assertPortIsFree(config.host, config.port, 'PORT');
    await assertPortIsFree(config.host, config.previewPort, 'PREVIEW_PORT');
    await ensureDatabase(config.databaseUrl);

    if (!HAS_FFMPEG) {
        console.warn('ffmpeg is not on PATH. Video needs it, so the seed has no videos and video uploads fail.');
    }

    console.log('Starting the server');
    buildPlayer();

    const server = registerService(await startServer({config}));

    console.log('Building the app, which takes about a minute the first time');

    const [isSeeded, preview] = await Promise.all([
        startSeededData(server),
        startPreview({
            apiUrl: server.publicUrl,
            host: config.host,
            port: config.previewPort,
            mailMessages: mailbox.messages,
            mode: flags.debug ? 'development' : 'production',
            onProgress: (step) => console.log(`App: ${step}`),
        }).then(registerService),
    ]);

    printSummary({previewUrl: preview.url, serverUrl: server.publicUrl, isSeeded});
}

loadEnvironmentFile();
['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => shutDown(0)));

try {
    await startServices();
} catch (error) {
    if (!isShuttingDown) {
        console.error(`\n${error.message}\n`);
        await shutDown(1);
    }
}
