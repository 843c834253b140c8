import assert from 'node:assert/strict';
import {once} from 'node:events';
import net from 'node:net';
import {after, test} from 'node:test';
import {assertFields} from '../testing/assertFields.js';
import {readColorName} from '../testing/pixels.js';
import {startServerProcess} from '../testing/serverProcess.js';
import {createTestDocument} from '../testing/testDocuments.js';
import {startTestMailbox} from '../testing/testMailbox.js';
import {createTestImage, createUploadForm, uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../testing/testMedia.js';
import {insertScreen} from '../testing/testRecords.js';
import {startTestServer} from '../testing/testServer.js';
import {startTestSite} from '../testing/testSite.js';
import {waitUntil} from '../testing/waitUntil.js';

const KILLED_TASK_NAMES = [
    'convertDocument',
    'convertImage',
    'planRenditions',
    'renderFrameStrip',
    'renderSign',
    'renderWebPage',
    'sendMail',
];
const TASK_NAMES_TESTED_ELSEWHERE = [
    // media/__tests__/conversionJobs.test.js kills attemptConversion, which these share.
    'convertLargeImage',
    'remuxVideo',
    'transcodeShortVideo',
    'transcodeVideo',
    // renditions/__tests__/jobs.test.js kills runRenderJob, which these share.
    'renderPictureRendition',
    'renderShortVideoRendition',
    'renderVideoRendition',
    // Every process enqueues it at its start.
    'sweepRenditions',
];

const [site, mailbox] = await Promise.all([startTestSite(), startTestMailbox()]);
// It sends no SMTP greeting, so a sendMail job stays in progress.
const stalledSmtpServer = net.createServer((socket) => socket.on('error', () => {}));
const environment = {...site.environment, ...mailbox.environment};
const server = await startTestServer(environment);
const {database, storage} = server;

await once(stalledSmtpServer.listen(0, '127.0.0.1'), 'listening');

after(async () => {
    await server.stop();
    await Promise.all([site.stop(), mailbox.stop()]);
    stalledSmtpServer.close();
});

async function listRunningTaskNames() {
    const rows = await database.queryRows('SELECT task_identifier FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');

    return rows.map((row) => row.task_identifier);
}

/** Queues a job of each of KILLED_TASK_NAMES, and resolves to the media items that they change. */
async function enqueueJobs(operator, {photo, clip, screen}) {
    const linkedImage = {body: await createTestImage({color: 'blue'}), headers: {'content-type': 'image/png'}};

    await operator.patch(`/screens/${screen.id}`, {rotation: 90, contentOverride: {mediaId: clip.id}});
    await operator.post('/auth/request-password-reset', {email: operator.credentials.email});

    return {
        photo: await operator.patch(`/media/${photo.id}/edits`, {crop: {x: 0, y: 0, width: 0.5, height: 1}}),
        clip: await operator.post(`/media/${clip.id}/frame-strip`),
        sign: await operator.post('/media', {type: 'sign', sign: {template: 'notice', headline: 'Closed'}}),
        link: await operator.post('/media', {type: 'webpage', name: 'Menu', url: site.servePage('/menu.png', linkedImage)}),
        document: await operator.post('/media', createUploadForm(await createTestDocument(['red', 'blue']))),
    };
}

/** Starts a process, and kills it once each of KILLED_TASK_NAMES runs and a job has written files that it cannot commit. */
async function killDuringJobs() {
    const initialFileCount = (await storage.listFileKeys()).length;
    const smtpUrl = `smtp://127.0.0.1:${stalledSmtpServer.address().port}`;

    await database.runTransaction(async (transaction) => {
        await transaction.query('LOCK TABLE renditions, rendition_requests IN SHARE MODE');

        const childServer = await startServerProcess(storage, {...environment, SMTP_URL: smtpUrl});

        await waitUntil(async () => {
            const runningNames = await listRunningTaskNames();

            return (
                KILLED_TASK_NAMES.every((name) => runningNames.includes(name)) && (await storage.listFileKeys()).length > initialFileCount
            );
        });
        await childServer.stop('SIGKILL');
    });
}

test('every registered task has a SIGKILL test', async () => {
    const rows = await database.queryRows('SELECT identifier FROM graphile_worker._private_tasks');

    assert.deepEqual(rows.map(({identifier}) => identifier).sort(), [...KILLED_TASK_NAMES, ...TASK_NAMES_TESTED_ELSEWHERE].sort());
});

test('the next process completes each job that SIGKILL interrupted, and leaves no orphaned file', VIDEO_TEST_OPTIONS, async () => {
    const operator = await server.createOperator();
    const [photo, clip] = await Promise.all([uploadTestImage(operator), uploadTestVideo(operator)]);
    const screen = await insertScreen(database, operator);
    let items;

    await server.restart(async () => {
        const apiServer = await startServerProcess(storage, {...environment, JOBS_ENABLED: 'false'});

        operator.baseUrl = apiServer.url;
        items = await enqueueJobs(operator, {photo, clip, screen});
        await apiServer.stop();
        await killDuringJobs();
    });
    operator.baseUrl = server.url;

    // graphile-worker exhausts the attempts of a locked job that a new one with its jobKey replaces.
    await waitUntil(async () => !(await database.queryRow('SELECT FROM graphile_worker.jobs WHERE attempts < max_attempts')));

    const readItem = (name) => operator.get(`/media/${items[name].id}`);

    assertFields(await readItem('photo'), {updatePending: false, failureCode: null, width: photo.width / 2});
    assertFields(await readItem('document'), {status: 'ready', pageCount: 2});
    assertFields(await readItem('sign'), {status: 'ready'});
    assert.equal(await readColorName(await server.anonymous.get((await readItem('link')).linkedFile.url)), 'blue');
    assert.equal(await readColorName(await server.anonymous.get((await readItem('clip')).frameStripUrl)), 'red');
    assert.ok(await database.queryRow("SELECT FROM renditions WHERE media_id = $1 AND kind = 'variant'", [clip.id]));
    assert.equal(mailbox.listMessages(operator.credentials.email).length, 1);
    await storage.waitUntilFilesMatchRows();
});
