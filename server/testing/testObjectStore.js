import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {CreateBucketCommand, ListMultipartUploadsCommand, S3Client} from '@aws-sdk/client-s3';
import {parseConfig} from '../config.js';
import {openBucketStore} from '../platform/storage/bucketStore.js';
import {startOutageProxy} from './outageProxy.js';
import {formatSkipReason, getBinaryDirectory} from './testPrograms.js';
import {waitUntil} from './waitUntil.js';

const WEED_PATH = path.join(getBinaryDirectory('seaweedfs'), 'weed');
const SERVICES = ['s3', 'master', 'volume', 'filer'];
const PORT_FLAGS = SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`]);
const REGION = 'us-east-1';
const CREDENTIALS = {accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key'};
const IDENTITY = {
    name: 'test',
    credentials: [{accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey}],
    actions: ['Admin', 'Read', 'Write', 'List'],
};

// Child processes inherit it.
process.env.AWS_EC2_METADATA_DISABLED = 'true';

/** The options of a test that needs SeaweedFS. `npm test` counts a skipped test as a failure under CI=true. */
export const BUCKET_TEST_OPTIONS = {skip: !existsSync(WEED_PATH) && formatSkipReason('seaweedfs')};

async function findFreePorts(portCount) {
    const servers = Array.from({length: portCount}, () => net.createServer().listen(0, '127.0.0.1'));

    await Promise.all(servers.map((server) => once(server, 'listening')));

    const ports = servers.map((server) => server.address().port);

    await Promise.all(servers.map((server) => once(server.close(), 'close')));

    return ports;
}

async function spawnSeaweed(directory, ports) {
    const configPath = path.join(directory, 's3.json');
    const flags = {
        ...Object.fromEntries(PORT_FLAGS.map((name, index) => [name, ports[index]])),
        dir: directory,
        ip: '127.0.0.1',
        'ip.bind': '127.0.0.1',
        // Skips the election of a leader.
        'master.peers': 'none',
        'master.telemetry': false,
        'master.volumeSizeLimitMB': 64,
        'volume.max': 500,
        'filer.localSocket': path.join(directory, 'filer.sock'),
        s3: true,
        's3.config': configPath,
        's3.ip.bind': '127.0.0.1',
        's3.localSocket': path.join(directory, 's3.sock'),
        's3.port.iceberg': 0,
    };

    await fs.writeFile(configPath, JSON.stringify({identities: [IDENTITY]}));

    return spawn(WEED_PATH, ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)], {
        cwd: directory,
        stdio: ['ignore', 'ignore', 'pipe'],
    });
}

/** Starts SeaweedFS on the loopback interface. Its buckets are reached through a proxy, which `runDuringOutage` interrupts. */
export async function startTestObjectStore() {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-seaweedfs-'));
    const ports = await findFreePorts(PORT_FLAGS.length);
    const child = await spawnSeaweed(directory, ports);
    const exitPromise = once(child, 'exit');
    const killChild = () => child.kill('SIGKILL');
    const client = new S3Client({endpoint: `http://127.0.0.1:${ports[0]}`, region: REGION, credentials: CREDENTIALS, forcePathStyle: true});
    let output = '';

    process.once('exit', killChild);
    child.stderr.on('data', (chunk) => (output += chunk));
    await waitUntil(
        () => {
            if (child.exitCode !== null) {
                throw new Error(`SeaweedFS exited with code ${child.exitCode}: ${output}`);
            }

            return client.send(new CreateBucketCommand({Bucket: randomUUID()})).catch(() => false);
        },
        {intervalMs: 100},
    );

    const proxy = await startOutageProxy(ports[0]);

    return {
        runDuringOutage: proxy.runDuringOutage,

        /** Resolves to an empty bucket, with the `environment` of a server that uses it. */
        async createBucket() {
            const Bucket = randomUUID();
            const environment = {
                S3_BUCKET: Bucket,
                S3_ENDPOINT: `http://127.0.0.1:${proxy.port}`,
                S3_TIMEOUT_MS: '60000',
                AWS_REGION: REGION,
                AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
                AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
                AWS_SESSION_TOKEN: '',
            };
            const openStore = (options) => openBucketStore({...parseConfig({DATABASE_URL: 'unused', ...environment}).s3, ...options});

            await client.send(new CreateBucketCommand({Bucket}));

            return {
                environment,
                openStore,
                store: openStore(),
                listMultipartKeys: async () =>
                    (await client.send(new ListMultipartUploadsCommand({Bucket}))).Uploads?.map(({Key}) => Key) ?? [],
            };
        },

        async stop() {
            proxy.stop();
            killChild();
            await exitPromise;

            // No flag sets the directory of these sockets.
            const socketPaths = SERVICES.map((service, index) => `/tmp/seaweedfs-${service}-grpc-${ports[2 * index + 1]}.sock`);

            await Promise.all([directory, ...socketPaths].map((entryPath) => fs.rm(entryPath, {recursive: true, force: true})));
        },
    };
}
