import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, mock, test} from 'node:test';
import {parseConfig} from '../../../config.js';
import {startTestMailbox, waitUntilMailQueueIsEmpty} from '../../../testing/testMailbox.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';

const mailbox = await startTestMailbox();
const environment = {...mailbox.environment};
const server = await startTestServer(environment);
const {database} = server;

after(() => Promise.all([server.stop(), mailbox.stop()]));

const readJob = () => database.queryRow("SELECT * FROM graphile_worker.jobs WHERE task_identifier = 'sendMail'");

function enqueueMail(mail) {
    const {mailer} = server.context;

    mailer.addMailType('test', async () => ({locale: 'en', subject: 'Hello', paragraphs: [], ...mail}));

    return mailer.enqueueMail(database, 'test', {});
}

async function rescheduleFailedJob(attempts) {
    const job = await waitUntil(async () => {
        const row = await readJob();

        return row?.last_error && !row.locked_at && row;
    });

    await database.query('SELECT graphile_worker.reschedule_jobs(ARRAY[$1::bigint], run_at => now(), attempts => $2)', [job.id, attempts]);

    return job;
}

test('SMTP_URL must be an SMTP URL, and needs MAIL_FROM', async () => {
    const parseVariables = (variables) => parseConfig({DATABASE_URL: 'postgres://', ...variables});

    assert.throws(() => parseVariables({...environment, SMTP_URL: 'mail.example.com:587'}), /SMTP_URL: must be an smtp or smtps URL/);
    assert.throws(() => parseVariables({SMTP_URL: environment.SMTP_URL}), /SMTP_URL requires MAIL_FROM/);
    assert.equal((await server.anonymous.get('/server-info')).isMailEnabled, true);
});

test("a user's text stays text in the headers and the HTML", async () => {
    await enqueueMail({to: 'text@example.com', subject: 'Terasă\r\nBcc: other@example.com', items: ['<b>Bár</b>']});

    const {recipients, from, subject, bcc, html, text} = await mailbox.waitForMessage('text@example.com');

    assert.deepEqual([recipients, bcc, from.address], [['text@example.com'], undefined, 'mail@vitrina.example']);
    assert.equal(subject, 'Terasă Bcc: other@example.com');
    assert.match(html, /<li>&lt;b&gt;Bár/);
    assert.match(text, /^- <b>Bár<\/b>$/m);
});

test('an address that SMTP would read as another one gets no mail', async () => {
    const messageCount = mailbox.messages.length;

    await enqueueMail({to: 'ana,maria@example.com'});
    await waitUntilMailQueueIsEmpty(database);
    assert.equal(mailbox.messages.length, messageCount);
});

test('a temporary refusal is retried, and its text is not stored', async () => {
    mailbox.refusalCodes.push(451);
    await enqueueMail({to: 'retry@example.com'});

    assert.equal((await rescheduleFailedJob()).last_error, 'Mail of type test was not sent through SMTP_URL: RCPT TO returned 451');
    await waitUntilMailQueueIsEmpty(database);
    assert.equal(mailbox.listMessages('retry@example.com').length, 1);
});

test('a permanent refusal and the last failure are logged, and leave no job', async (t) => {
    const logError = t.mock.method(server.context.logger, 'error', mock.fn());

    mailbox.refusalCodes.push(550);
    await enqueueMail({to: 'refused@example.com'});
    await waitUntilMailQueueIsEmpty(database);

    mailbox.refusalCodes.push(451, 452);
    await enqueueMail({to: 'refused@example.com'});
    await rescheduleFailedJob(9);
    await waitUntilMailQueueIsEmpty(database);

    assert.deepEqual(mailbox.listMessages('refused@example.com'), []);
    assert.deepEqual(
        logError.mock.calls.map((call) => call.arguments[0].slice(-3)),
        ['550', '452'],
    );
});

test('a stalled SMTP server does not block a restart, after which the mail is sent', async () => {
    const {credentials} = await server.createOperator();
    const stalledServer = createServer().listen(0, '127.0.0.1');

    await once(stalledServer, 'listening');
    await server.restart(() => (environment.SMTP_URL = `smtp://127.0.0.1:${stalledServer.address().port}?greetingTimeout=600000`));

    const [[socket]] = await Promise.all([
        once(stalledServer, 'connection'),
        server.anonymous.post('/auth/request-password-reset', credentials),
    ]);

    await server.restart(() => Object.assign(environment, mailbox.environment));
    socket.destroy();
    stalledServer.close();

    assert.equal((await mailbox.waitForMessage(credentials.email)).subject, 'Reset your Vitrina password');
});
