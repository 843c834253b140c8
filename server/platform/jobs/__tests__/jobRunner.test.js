import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestImage, createUploadForm, uploadTestImage, waitUntilProcessed} from '../../../testing/testMedia.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {createTestStorage} from '../../../testing/testStorage.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {migrateDatabase} from '../../database/migrate.js';
import {enqueueJob} from '../enqueueJob.js';
import {createJobRunner} from '../jobRunner.js';

const storage = await createTestStorage();

await migrateDatabase(storage.environment.DATABASE_URL);
after(() => storage.destroy());

/** Starts the queues `short` and `long`. The first letter of a job's name is its account, and "-" is none. A job runs until `finishJob`. */
async function startQueues(testContext) {
    const ignoreCall = () => {};
    const runner = createJobRunner({
        config: {databaseUrl: storage.environment.DATABASE_URL, areJobsEnabled: true},
        livenessLocks: {acquireLock: ignoreCall, releaseLock: ignoreCall, createDeadOwnerDetector: ignoreCall},
        logger: {warn: console.warn, debug: ignoreCall},
        scheduler: {addTask: ignoreCall},
    });
    const resolversByName = new Map();
    const executeTask = ({name}, {abortSignal}) =>
        new Promise((resolve) => {
            resolversByName.set(name, resolve);
            abortSignal.addEventListener('abort', () => resolve());
        });

    runner.addQueue({concurrency: 1, tasks: {short: executeTask}});
    runner.addQueue({concurrency: 1, tasks: {long: executeTask}});
    await runner.start();
    testContext.after(async () => {
        await runner.stop();
        await storage.database.query('SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs');
    });

    return {
        finishJob: (name) => resolversByName.get(name)(),

        async enqueueJobs(taskName, names) {
            for (const name of names) {
                await enqueueJob(storage.database, taskName, {name}, {accountId: name[0] === '-' ? undefined : name[0]});
            }
        },

        async assertStarted(expectedNames) {
            await waitUntil(() => resolversByName.size >= expectedNames.length);
            assert.deepEqual([...resolversByName.keys()], expectedNames);
        },
    };
}

test("an account's backlog delays neither another account nor another queue", async (testContext) => {
    const queues = await startQueues(testContext);

    await queues.enqueueJobs('long', ['a1', 'a2', 'a3', 'b1']);
    await queues.enqueueJobs('short', ['a4']);
    await queues.assertStarted(['a1', 'b1', 'a4']);
});

test('a full queue serves accounts round-robin, and a job without an account last', async (testContext) => {
    const queues = await startQueues(testContext);
    const expectedNames = ['a1', 'b1', 'c1', 'a2', 'b2', 'a3'];

    await queues.enqueueJobs('long', ['a1']);
    await queues.assertStarted(['a1']);
    await queues.enqueueJobs('long', ['-1', 'a2', 'a3', 'b1', 'b2', 'c1']);

    for (const [index, name] of expectedNames.entries()) {
        await queues.assertStarted(expectedNames.slice(0, index + 2));
        queues.finishJob(name);
    }

    await queues.assertStarted([...expectedNames, '-1']);
});

test('a process with JOBS_ENABLED=false leaves conversions to another', async (testContext) => {
    const apiServer = await startServerProcess(storage, {JOBS_ENABLED: 'false'});

    testContext.after(() => apiServer.stop());

    const client = await apiServer.createOperator();
    const item = await client.post('/media', createUploadForm(await createTestImage()));

    await apiServer.createOperator();
    assert.deepEqual(await storage.database.queryRows("SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'convertImage'"), [
        {attempts: 0},
    ]);

    const jobServer = await startServerProcess(storage);

    testContext.after(() => jobServer.stop());
    assert.equal((await waitUntilProcessed(client, item)).status, 'ready');
});

test('a busy process takes at most 10 database connections', async (testContext) => {
    const databaseUrl = new URL(storage.environment.DATABASE_URL);

    databaseUrl.searchParams.set('application_name', 'counted');

    const server = await startServerProcess(storage, {DATABASE_URL: databaseUrl.href});

    testContext.after(() => server.stop());

    const client = await server.createOperator();

    await Promise.all(Array.from({length: 20}, () => uploadTestImage(client)));

    const {count} = await storage.database.queryRow(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'counted'",
    );

    assert.ok(count >= 5 && count <= 10, `Expected 5 to 10 connections, got ${count}`);
});
